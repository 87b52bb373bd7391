- id: q8-023
  type: recall
  stem:
    ja: イカの墨からつくった絵の具に由来し、古びた写真の色の形容にも使われる、ごく暗い褐色の色名は何か。
    en: Which name for a very dark brown comes from a paint made of cuttlefish ink and is also used for the color of old photographs?
  recallAnswer:
    ja: セピア
    en: Sepia
  explanation:
    ja: セピアはもともとコウイカを指す語で、その墨からつくる絵の具やインクの色名になった。JISの代表値は10YR 2.5/2で、古い写真から連想される淡い茶色よりかなり暗い。
    en: Sepia originally meant the cuttlefish and came to name the paint and ink made from it. Its JIS notation is 10YR 2.5/2, much darker than the faded brown that old photographs bring to mind.
  explanationFigure:
    kind: swatches
    colors:
      - { color: 10YR 2.5/2, label: 10YR 2.5/2 }
  basis:
    ja: 西洋の顔料史、JIS Z 8102:2001（代表値）
    en: History of Western pigments; JIS Z 8102:2001 for the notation

- id: q8-024
  type: recall
  stem:
    ja: 藍染めの色のうち、染液にほんの少し浸しただけのごく淡い色を、染液の容器にちなんで何というか。
    en: Which name, referring to the dye vat, is given to the very pale indigo produced by only the briefest dip?
  recallAnswer:
    ja: 甕覗き（かめのぞき）
    en: Kamenozoki (a peek into the vat)
  explanation:
    ja: 藍甕をちょっと覗いた程度に染めた色、という意味だとされる。藍染めは浸す回数を重ねるほど濃くなり、段階ごとに浅葱色、縹色、紺色などの名がある。JISの系統色名は「やわらかい緑みの青」である。
    en: The name is usually explained as cloth that has only peeked into the indigo vat. Indigo deepens with every dip, and the later stages have names such as asagi, hanada and kon. Its JIS systematic name is soft greenish blue.
  explanationFigure:
    kind: swatches
    colors:
      - { color: 4.5B 7/4, label: 4.5B 7/4 }
  basis:
    ja: 日本の染色史（藍染め）、JIS Z 8102:2001（系統色名）
    en: History of Japanese indigo dyeing; JIS Z 8102:2001 for the systematic name

- id: q8-025
  type: recall
  stem:
    ja: 「土ぼこり」を意味する語に由来し、軍服の色として広まった、くすんだ赤みの黄の外来色名は何か。
    en: Which borrowed color name, from a word meaning “dusty,” denotes a dull reddish yellow that spread as a color for military uniforms?
  recallAnswer:
    ja: カーキー（カーキ）
    en: Khaki
  explanation:
    ja: 乾いた大地に紛れる軍服の色として広まった色名である。ファッションでは緑みの暗い色までカーキと呼ぶことが多いが、JISのカーキーは1Y 5/5.5の黄褐色である。緑みの軍服色には、オリーブドラブという別の色名がある。
    en: The name spread with uniforms meant to blend into dry terrain. Japanese fashion often applies it to dark greenish shades as well, but JIS khaki is a yellowish brown, 1Y 5/5.5. The greenish military color has its own name, olive drab.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 1Y 5/5.5, label: { ja: カーキー, en: Khaki } }
      - { color: 7.5Y 4/2, label: { ja: オリーブドラブ, en: Olive drab } }
  basis:
    ja: 外来色名の語源、JIS Z 8102:2001（代表値）
    en: Etymology of borrowed color names; JIS Z 8102:2001 for the notation

- id: q8-026
  type: recall
  stem:
    ja: イタリア語で「焼いた土」を意味し、図のようなくすんだ黄みの赤を指す色名は何か。
    en: Which color name means “baked earth” in Italian and denotes a dull yellowish red like the one shown?
  figure:
    kind: swatches
    colors: [7.5R 4.5/8]
  recallAnswer:
    ja: テラコッタ
    en: Terracotta
  explanation:
    ja: テラコッタは素焼きの器や瓦、像のことで、粘土に含まれる鉄分が焼成によって赤く発色する。色の近いバーントシェンナは焼き物ではなく、シエナの土を焼いた顔料に由来する。
    en: Terracotta is unglazed pottery, tile or sculpture, reddened in firing by the iron in the clay. The similar burnt sienna is named not for pottery but for a pigment made by roasting earth from Siena.
  basis:
    ja: 外来色名の語源、JIS Z 8102:2001（系統色名）
    en: Etymology of borrowed color names; JIS Z 8102:2001 for the systematic name

- id: q8-027
  type: recall
  stem:
    ja: 図の色の和色名は、ある鳥が飛ぶときに見せる翼の羽の色に由来する。この色名は何か。
    en: The Japanese name of this color comes from the wing feathers that a certain bird shows in flight. What is the name?
  figure:
    kind: swatches
    colors: [7RP 7.5/8]
  recallAnswer:
    ja: 鴇色（ときいろ）
    en: Toki-iro (crested ibis pink)
  explanation:
    ja: トキは体が白っぽく、翼の裏や風切羽が淡い紅色を帯びる。JISの系統色名は「明るい紫みの赤」である。鳥に由来する和色名にはほかに、黄緑系の鶸色や鶯色、暗い赤褐色の鳶色がある。
    en: The crested ibis is whitish, with a pink flush on its flight feathers and underwings. The JIS systematic name is light purplish red. Other bird names include the yellow greens hiwa-iro (siskin) and uguisu-iro (bush warbler) and the dark reddish brown tobi-iro (kite).
  basis:
    ja: 和色名の由来、JIS Z 8102:2001（系統色名）
    en: Origins of Japanese color names; JIS Z 8102:2001 for the systematic name

- id: q8-028
  type: recall
  stem:
    ja: インドの地名に由来するとされ、町家の格子の塗装などに使われてきた酸化鉄の赤い顔料の色を何というか。
    en: Which Japanese color name, said to come from a region of India, denotes the red iron oxide pigment long used on the latticework of townhouses?
  recallAnswer:
    ja: 弁柄色（べんがらいろ）
    en: Bengara-iro
  explanation:
    ja: 弁柄の名はベンガルに由来するとされる。酸化鉄の顔料は日光や風雨に強く、建物の木部に広く塗られた。同じ赤の顔料でも、朱は硫化水銀で、弁柄よりずっと鮮やかである。
    en: The name is traced to Bengal. Iron oxide withstands sun and rain, so it was widely painted on exterior woodwork. Shu (vermilion), another red pigment, is mercury sulfide and far more vivid.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 8R 3.5/7, label: { ja: 弁柄色, en: Bengara-iro } }
      - { color: 6R 5.5/14, label: { ja: 朱色, en: Shu-iro } }
  basis:
    ja: 日本の顔料史
    en: History of Japanese pigments

- id: q8-029
  type: recall
  stem:
    ja: 図の明るい緑みの青は、合成染料による新しい色として東京のある花街の芸者に好まれた。その地名が付いた色名は何か。
    en: This light greenish blue, a novelty made with synthetic dye, was favored by the geisha of one Tokyo district and is named after it. What is the name?
  figure:
    kind: swatches
    colors: [2.5B 6.5/5.5]
  recallAnswer:
    ja: 新橋色
    en: Shinbashi-iro
  explanation:
    ja: 新橋色は、天然染料にはない明るさがハイカラと受け止められ、新橋の芸者から流行した。和色名であるが、藍染めの古い色名とは違い、合成染料が入ってきた近代に生まれた名である。
    en: Its brightness, unlike that of natural dyes, struck people as stylishly Western, and the fashion spread from the geisha of Shinbashi. Although it is a Japanese name, it dates from the modern era of synthetic dyes, unlike the old indigo names.
  basis:
    ja: 和色名の由来、JIS Z 8102:2001（系統色名）
    en: Origins of Japanese color names; JIS Z 8102:2001 for the systematic name

- id: q8-030
  type: recall
  stem:
    ja: 図のような暗い灰みの黄緑を指し、浅い海の岩に生える海藻の名に由来する和色名は何か。
    en: Which Japanese color name, taken from a seaweed that grows on rocks in shallow water, denotes a dark grayish yellow green like this one?
  figure:
    kind: swatches
    colors: [9.5Y 4.5/2.5]
  recallAnswer:
    ja: 海松色（みるいろ）
    en: Miru-iro
  explanation:
    ja: 海松（ミル）は枝分かれした形の緑藻で、その渋いオリーブ系の色が色名になった。字に「松」を含むが、樹木の松とは関係がない。松の葉に由来する松葉色は、これより緑みが強い。
    en: Miru is a branching green alga, and its somber olive color gave the name. It is written with the characters for sea pine but has nothing to do with the tree. Matsuba-iro, named for pine needles, is distinctly greener.
  basis:
    ja: 和色名の由来、JIS Z 8102:2001（系統色名）
    en: Origins of Japanese color names; JIS Z 8102:2001 for the systematic name

- id: q8-031
  type: recall
  stem:
    ja: 貝殻からつくり、日本画や人形の肌に使う白色顔料に由来する、わずかに黄みを帯びた白の色名は何か。
    en: Which name for a faintly yellowish white comes from the shell-based pigment used in Japanese painting and on the faces of dolls?
  recallAnswer:
    ja: 胡粉色（ごふんいろ）
    en: Gofun-iro
  explanation:
    ja: 胡粉は貝殻を砕いて精製した顔料で、白の絵の具や下地に使われる。JISの代表値は2.5Y 9.2/0.5である。同じ白系の生成り色は、顔料ではなく、さらしていない繊維の色に由来する。
    en: Gofun is made by grinding and refining shells and serves as both white paint and ground. Its JIS notation is 2.5Y 9.2/0.5. Kinari-iro, another off-white, is named for unbleached fiber rather than a pigment.
  basis:
    ja: 日本画の顔料、JIS Z 8102:2001（代表値）
    en: Pigments of Japanese painting; JIS Z 8102:2001 for the notation

- id: q8-032
  type: recall
  stem:
    ja: フランスの修道院でつくられた薬草のリキュールに由来する、図のような明るい黄緑の外来色名は何か。
    en: Which color name, for a light yellow green like this one, comes from an herbal liqueur made at a French monastery?
  figure:
    kind: swatches
    colors: [4GY 8/10]
  recallAnswer:
    ja: シャトルーズグリーン（シャルトルーズグリーン）
    en: Chartreuse green
  explanation:
    ja: グランド・シャルトルーズ修道院の名がリキュールの名になり、さらにその色の名になった。酒に由来する外来色名にはほかに、赤ワインの産地にちなむボルドーやバーガンディーがある。
    en: The Grande Chartreuse monastery gave its name to the liqueur, and the liqueur to the color. Other names taken from drinks include bordeaux and burgundy, after regions known for red wine.
  basis:
    ja: 外来色名の語源、JIS Z 8102:2001（系統色名）
    en: Etymology of borrowed color names; JIS Z 8102:2001 for the systematic name

- id: q8-033
  type: choice
  stem:
    ja: JISの慣用色名「鶯色」に当たる色はどれか。
    en: Which color is uguisu-iro (鶯色, bush warbler) as defined among the JIS customary names?
  choices:
    - ja: 萌黄（4GY 6.5/9）
      en: Moegi (4GY 6.5/9)
    - ja: 鶸色（1GY 7.5/8）
      en: Hiwa-iro (1GY 7.5/8)
    - ja: 鶯色（1GY 4.5/3.5）
      en: Uguisu-iro (1GY 4.5/3.5)
    - ja: 若竹色（6G 6/7.5）
      en: Wakatake-iro (6G 6/7.5)
  choiceSwatches:
    - [4GY 6.5/9]
    - [1GY 7.5/8]
    - [1GY 4.5/3.5]
    - [6G 6/7.5]
  answerIndex: 2
  explanation:
    ja: 鶯色はウグイスの羽のような、褐色がかったくすんだ黄緑である。菓子などから明るい黄緑を思い浮かべやすいが、それは萌黄や鶸色に近い。鶸色は鶯色と色相が同じで、明度と彩度がずっと高い。
    en: Uguisu-iro is the dull, brownish yellow green of the bush warbler’s plumage. Sweets named for the bird suggest a bright yellow green, but that is closer to moegi or hiwa-iro. Hiwa-iro has the same hue at much higher value and chroma.
  basis:
    ja: JIS Z 8102:2001（慣用色名）
    en: JIS Z 8102:2001 (customary color names)

- id: q8-034
  type: choice
  stem:
    ja: 和菓子店から「包装紙は利休鼠で」と指定された。この色名に当たる色はどれか。
    en: A confectioner asks for wrapping paper in rikyu-nezumi (利休鼠). Which color is that?
  choices:
    - ja: 緑みの灰色（2.5G 5/1）
      en: Greenish gray (2.5G 5/1)
    - ja: 黄赤みの灰色（5YR 6/1）
      en: Brownish gray (5YR 6/1)
    - ja: くすんだ青紫（2.5P 4/3.5）
      en: Dull purple blue (2.5P 4/3.5)
    - ja: 紫みの暗い灰色（5P 3/1）
      en: Purplish dark gray (5P 3/1)
  choiceSwatches:
    - [2.5G 5/1]
    - [5YR 6/1]
    - [2.5P 4/3.5]
    - [5P 3/1]
  answerIndex: 0
  explanation:
    ja: 利休鼠は緑みを帯びた灰色である。色名の「利休」は、茶人の千利休から茶の葉を連想し、緑みを表すとされる。黄赤みの灰色は茶鼠で、こちらの「茶」は茶色を指し、くすんだ青紫は鳩羽色である。
    en: Rikyu-nezumi is a gray tinged with green. In color names, Rikyu is taken to suggest tea, by way of the tea master Sen no Rikyu, and hence greenness. The brownish gray is cha-nezumi, where cha means brown, and the dull purple blue is hatoba-iro.
  basis:
    ja: 和色名の由来、JIS Z 8102:2001（慣用色名）
    en: Origins of Japanese color names; JIS Z 8102:2001 (customary color names)

- id: q8-035
  type: choice
  stem:
    ja: 図の色に当たるJISの慣用色名はどれか。
    en: Which JIS customary name matches the color shown?
  figure:
    kind: swatches
    colors: [5.5G 3/5]
  choices:
    - ja: 萌黄
      en: Moegi (萌黄)
    - ja: 萌葱色
      en: Moegi-iro (萌葱色)
    - ja: 浅葱色
      en: Asagi-iro (浅葱色)
    - ja: 刈安色
      en: Kariyasu-iro (刈安色)
  answerIndex: 1
  explanation:
    ja: 図は5.5G 3/5の暗い緑で、萌葱色である。読みが同じ「もえぎ」でも、萌黄は若芽のような黄緑で、JISでは別の色として扱われる。同じ「葱」の字をもつ浅葱色は緑みの青、刈安色はうすい緑みの黄である。
    en: The swatch is a dark green, 5.5G 3/5, the moegi written with the character for scallion. The moegi written with the character for yellow is the yellow green of new shoots, and JIS lists the two separately. Asagi-iro is a greenish blue and kariyasu-iro a pale greenish yellow.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5.5G 3/5, label: { ja: 萌葱色, en: Moegi-iro } }
      - { color: 4GY 6.5/9, label: { ja: 萌黄, en: Moegi } }
      - { color: 2.5B 5/8, label: { ja: 浅葱色, en: Asagi-iro } }
      - { color: 7Y 8.5/7, label: { ja: 刈安色, en: Kariyasu-iro } }
  basis:
    ja: JIS Z 8102:2001（慣用色名）
    en: JIS Z 8102:2001 (customary color names)

- id: q8-036
  type: choice
  stem:
    ja: 赤系の外来色名のうち、サボテンにつく昆虫から採った色素に由来するものはどれか。
    en: Which of these names for red comes from a colorant extracted from an insect that lives on cactus?
  choices:
    - ja: バーミリオン
      en: Vermilion
    - ja: マゼンタ
      en: Magenta
    - ja: ボルドー
      en: Bordeaux
    - ja: カーマイン
      en: Carmine
  answerIndex: 3
  explanation:
    ja: カーマインは、中南米のサボテンにつくコチニールカイガラムシから得る赤である。バーミリオンは硫化水銀の顔料、マゼンタは19世紀の合成染料、ボルドーは赤ワインの色に由来する。
    en: Carmine is the red obtained from the cochineal scale insect, which lives on cactus in Latin America. Vermilion is a mercury sulfide pigment, magenta a 19th-century synthetic dye, and bordeaux the color of red wine.
  basis:
    ja: 西洋の染料・顔料史
    en: History of Western dyes and pigments

- id: q8-037
  type: choice
  stem:
    ja: エクルベイジュの「エクル（エクリュ）」と、語の意味が最も近い和色名はどれか。
    en: Which Japanese color name is closest in literal meaning to the “ecru” of ecru beige?
  choices:
    - ja: 象牙色
      en: Zoge-iro (象牙色)
    - ja: 砂色
      en: Suna-iro (砂色)
    - ja: 生成り色
      en: Kinari-iro (生成り色)
    - ja: 朽葉色
      en: Kuchiba-iro (朽葉色)
  answerIndex: 2
  explanation:
    ja: エクリュはフランス語で「未加工の、さらしていない」を意味し、漂白も染色もしていない糸や布の色を指す生成り色と発想が同じである。象牙色は色こそ近いが、対応する語はアイボリーである。朽葉色は、落ちて朽ちた葉の色を指す。
    en: Écru is French for raw or unbleached, the same idea as kinari, the color of yarn or cloth that is neither bleached nor dyed. Zoge-iro is similar in color but means ivory. Kuchiba-iro is the color of fallen, decaying leaves.
  basis:
    ja: 和色名と外来色名の語源
    en: Etymology of Japanese and borrowed color names

- id: q8-038
  type: choice
  stem:
    ja: 藍染めに由来する色名を、JISの代表値で明度の高いものから順に並べたものはどれか。
    en: Which sequence lists these indigo color names from lightest to darkest by their JIS notations?
  choices:
    - ja: 浅葱色 → 縹色 → 紺色
      en: Asagi (浅葱) → hanada (縹) → kon (紺)
    - ja: 縹色 → 浅葱色 → 紺色
      en: Hanada (縹) → asagi (浅葱) → kon (紺)
    - ja: 浅葱色 → 紺色 → 縹色
      en: Asagi (浅葱) → kon (紺) → hanada (縹)
    - ja: 縹色 → 紺色 → 浅葱色
      en: Hanada (縹) → kon (紺) → asagi (浅葱)
  answerIndex: 0
  explanation:
    ja: 明度は浅葱色が5、縹色が4、紺色が2.5である。縹色は藍染めの中ほどの濃さの青で、浅葱色より暗い。色相も、淡い段階の緑みの青から、濃い段階の紫みの青へと移っていく。
    en: Their Munsell values are 5 for asagi, 4 for hanada and 2.5 for kon. Hanada is the mid-depth blue of indigo dyeing and is darker than asagi. The hue shifts as well, from greenish blue in the light stages to purplish blue in the deep ones.
  explanationFigure:
    kind: swatches
    colors:
      - { color: 2.5B 5/8, label: { ja: 浅葱色, en: Asagi } }
      - { color: 3PB 4/7.5, label: { ja: 縹色, en: Hanada } }
      - { color: 6PB 2.5/4, label: { ja: 紺色, en: Kon } }
  basis:
    ja: JIS Z 8102:2001（慣用色名の代表的な色記号）
    en: JIS Z 8102:2001 (notations of customary names)

- id: q8-039
  type: choice
  stem:
    ja: 黄色を染める植物染料に由来する色名だけを並べたものはどれか。
    en: Which list contains only color names that come from plants used to dye yellow?
  choices:
    - ja: 刈安色・蘇芳・鬱金色
      en: Kariyasu (刈安), suo (蘇芳), ukon (鬱金)
    - ja: 刈安色・黄蘗色・鬱金色
      en: Kariyasu (刈安), kihada (黄蘗), ukon (鬱金)
    - ja: 茜色・黄蘗色・刈安色
      en: Akane (茜), kihada (黄蘗), kariyasu (刈安)
    - ja: 黄蘗色・鬱金色・韓紅花
      en: Kihada (黄蘗), ukon (鬱金), karakurenai (韓紅花)
  answerIndex: 1
  explanation:
    ja: 刈安はイネ科の草、黄蘗は樹皮、鬱金はショウガ科の根茎で、いずれも黄を染める。蘇芳はマメ科の木、茜は根を使う赤の染料である。韓紅花は、紅花で濃く染めた鮮やかな赤を指す。
    en: Kariyasu is a grass, kihada a tree bark and ukon the turmeric rhizome, and all three dye yellow. Suo (sappanwood) and akane (madder root) are red dyes. Karakurenai is the vivid red of deep safflower dyeing.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 7Y 8.5/7, label: { ja: 刈安色, en: Kariyasu } }
      - { color: 9Y 8/8, label: { ja: 黄蘗色, en: Kihada } }
      - { color: 2Y 7.5/12, label: { ja: 鬱金色, en: Ukon } }
      - { color: 4R 4/7, label: { ja: 蘇芳, en: Suo } }
      - { color: 4R 3.5/11, label: { ja: 茜色, en: Akane } }
      - { color: 1.5R 5.5/13, label: { ja: 韓紅花, en: Karakurenai } }
  basis:
    ja: 日本の染色史（植物染料）
    en: History of Japanese plant dyes

- id: q8-040
  type: choice
  stem:
    ja: JISの代表値の色相が、図のマンセル色相環の印の位置にある外来色名はどれか。
    en: Which borrowed color name has a JIS notation with the hue marked on this Munsell hue circle?
  figure:
    kind: hueCircle
    system: munsell
    marked: [5Y]
  choices:
    - ja: マルーン
      en: Maroon
    - ja: ビリジアン
      en: Viridian
    - ja: ヘリオトロープ
      en: Heliotrope
    - ja: ジョンブリアン
      en: Jaune brillant
  answerIndex: 3
  explanation:
    ja: 印は5Yの黄である。ジョンブリアンはフランス語で「輝く黄」を意味し、JISの代表値は5Y 8.5/14である。マルーンは5Rの暗い赤、ビリジアンは8Gの青みの緑、ヘリオトロープは2Pの青紫である。
    en: The mark is at 5Y, yellow. Jaune brillant is French for brilliant yellow, and its JIS notation is 5Y 8.5/14. Maroon is a dark red at 5R, viridian a bluish green at 8G, and heliotrope a violet at 2P.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5Y 8.5/14, label: { ja: ジョンブリアン, en: Jaune brillant } }
      - { color: 5R 2.5/6, label: { ja: マルーン, en: Maroon } }
      - { color: 8G 4/6, label: { ja: ビリジアン, en: Viridian } }
      - { color: 2P 5/10.5, label: { ja: ヘリオトロープ, en: Heliotrope } }
  basis:
    ja: JIS Z 8102:2001（慣用色名の代表的な色記号）
    en: JIS Z 8102:2001 (notations of customary names)

- id: q8-041
  type: choice
  stem:
    ja: 図は、天然の土の顔料に由来するローシェンナである。この土を焼いてつくるバーントシェンナは、どのような色になるか。
    en: The figure shows raw sienna, named for a natural earth pigment. How does burnt sienna, made by roasting that earth, differ from it?
  figure:
    kind: swatches
    colors:
      - { color: 4YR 5/9, label: 4YR 5/9 }
  choices:
    - ja: 赤みが増し、やや暗くなる
      en: It is redder and a little darker
    - ja: 黄みが増し、やや明るくなる
      en: It is yellower and a little lighter
    - ja: 緑みが増し、やや暗くなる
      en: It is greener and a little darker
    - ja: 色みを失い、ほぼ黒になる
      en: It loses its hue and is nearly black
  answerIndex: 0
  explanation:
    ja: ローは「生の」、バーントは「焼いた」の意味である。土に含まれる黄褐色の含水酸化鉄は、加熱で水分を失って赤い酸化鉄に変わるため、バーントシェンナは10R 4.5/7.5の赤褐色になる。鉱物なので、木や骨のように焦げて黒くなるのではない。
    en: Heating drives the water out of the yellowish hydrated iron oxide in the earth and turns it into red iron oxide. Burnt sienna is therefore a reddish brown, 10R 4.5/7.5. Being a mineral, the earth does not char to black as wood or bone does.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 4YR 5/9, label: { ja: ロー, en: Raw } }
      - { color: 10R 4.5/7.5, label: { ja: バーント, en: Burnt } }
  basis:
    ja: 土性顔料の焼成、JIS Z 8102:2001（代表値）
    en: Roasting of earth pigments; JIS Z 8102:2001 for the notations

- id: q8-042
  type: choice
  stem:
    ja: 図のPとQは、JISの慣用色名にある2種の紫である。色名の組み合わせとして正しいものはどれか。
    en: P and Q are two purples among the JIS customary names. Which pair of names is correct?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: 3P 3.5/7, label: 'P: 3P 3.5/7' }
      - { color: 7.5P 4/6, label: 'Q: 7.5P 4/6' }
  choices:
    - ja: Pが古代紫、Qが江戸紫
      en: P is kodai-murasaki; Q is Edo-murasaki
    - ja: Pが藤色、Qが茄子紺
      en: P is fuji-iro; Q is nasukon
    - ja: Pが江戸紫、Qが古代紫
      en: P is Edo-murasaki; Q is kodai-murasaki
    - ja: Pが茄子紺、Qが牡丹色
      en: P is nasukon; Q is botan-iro
  answerIndex: 2
  explanation:
    ja: 江戸紫は青みの強い紫で、系統色名は「こい青みの紫」である。古代紫はそれより赤み寄りの「くすんだ紫」である。藤色はずっと明るく、茄子紺はずっと暗く、牡丹色は鮮やかな赤紫なので、いずれも図には当たらない。
    en: Edo-murasaki leans toward blue, and its systematic name is deep bluish purple. Kodai-murasaki (ancient purple) is a redder, dull purple. Fuji-iro is much lighter, nasukon much darker, and botan-iro a vivid red purple.
  basis:
    ja: JIS Z 8102:2001（慣用色名）
    en: JIS Z 8102:2001 (customary color names)

- id: q8-043
  type: choice
  stem:
    ja: 図のPは緑青色、Qは白緑で、どちらも孔雀石の岩絵の具に由来する色名である。Qの絵の具は、Pの絵の具と何が違うか。
    en: P is rokusho-iro and Q is byakuroku, both named for mineral paints made from malachite. How does the paint for Q differ from the paint for P?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: 4G 5/4, label: P }
      - { color: 2.5G 8.5/2.5, label: Q }
  choices:
    - ja: 貝殻の白い粉を混ぜてある
      en: It is mixed with shell white
    - ja: 粒子をより細かく砕いてある
      en: It is ground more finely
    - ja: 火で熱して変色させてある
      en: It is heated until it changes color
    - ja: 日光にさらして退色させてある
      en: It is bleached by sunlight
  answerIndex: 1
  explanation:
    ja: 岩絵の具は、粒子が細かいほど表面で散乱する光が増えて白っぽくなる。最も細かいものを「白（びゃく）」と呼び、緑青なら白緑、群青なら白群となる。名に「白」とあっても白い顔料を混ぜるのではなく、また加熱すると色はむしろ暗くなる。
    en: The finer a mineral paint is ground, the more light its particles scatter and the paler it looks. The finest grade is called byaku (white), giving byakuroku from malachite and byakugun from azurite. No white pigment is added despite the name, and heating would darken the color.
  basis:
    ja: 日本画の岩絵の具（粒子の大きさと色）
    en: Mineral pigments of Japanese painting (particle size and color)

- id: q8-044
  type: choice
  stem:
    ja: JISの慣用色名には「アンバー」と「ローアンバー」がある。それぞれの名の由来の組み合わせとして正しいものはどれか。
    en: The JIS customary names include anba (アンバー) and ro-anba (ローアンバー). Which statement gives the origin of each?
  choices:
    - ja: どちらも樹脂の化石である琥珀
      en: Both come from a fossil resin
    - ja: どちらも褐色の土の顔料
      en: Both come from a brown earth pigment
    - ja: 前者は土の顔料、後者は琥珀
      en: The former is an earth pigment, the latter a fossil resin
    - ja: 前者は琥珀、後者は土の顔料
      en: The former is a fossil resin, the latter an earth pigment
  answerIndex: 3
  explanation:
    ja: カタカナでは同じでも、アンバーは琥珀（amber）、ローアンバーは土の顔料（raw umber）で、別の語である。アンバーの代表値は琥珀色と同じ8YR 5.5/6.5である。ローアンバーは「生の琥珀」ではなく、焼いていない土を指す。
    en: 'Katakana spells two different English words alike: anba is amber, while ro-anba is raw umber. Amber shares its notation, 8YR 5.5/6.5, with the Japanese kohaku-iro. Raw umber is unroasted earth, not a raw form of the resin.'
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 8YR 5.5/6.5, label: { ja: アンバー, en: Amber } }
      - { color: 2.5Y 4/6, label: { ja: ローアンバー, en: Raw umber } }
  basis:
    ja: 外来色名の語源、JIS Z 8102:2001（対応英語と代表値）
    en: Etymology of borrowed color names; JIS Z 8102:2001 for the English names and notations
