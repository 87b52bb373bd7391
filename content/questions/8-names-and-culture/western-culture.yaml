- id: q8-067
  type: recall
  stem:
    ja: 古代フェニキアの特産で、わずかしか採れないためローマでは皇帝の権威の象徴となった動物性の染料は何か。
    en: Which animal dye, a specialty of ancient Phoenicia, was so scarce that it became a symbol of imperial authority in Rome?
  recallAnswer:
    ja: 貝紫（ティリアンパープル）
    en: Tyrian (shellfish) purple
  explanation:
    ja: 貝紫は巻貝の分泌液から得る染料で、一着を染めるのに膨大な数の貝を要した。その希少さから、紫は西洋で帝王の色となった。日本で高位の色とされた紫は、紫草の根による植物染料である。
    en: The dye came from a secretion of sea snails, and a single garment took a vast number of them. Its rarity made purple the color of rulers in the West. The purple of high rank in Japan, by contrast, was a plant dye from gromwell root.
  basis:
    ja: 西洋の染色史（古代の貝紫）
    en: History of Western dyes (Tyrian purple)

- id: q8-068
  type: recall
  stem:
    ja: フェルメールも用いた天然のウルトラマリンは、何という石を砕いて精製した顔料か。
    en: Natural ultramarine, which Vermeer used, is made by grinding and refining which stone?
  recallAnswer:
    ja: ラピスラズリ（瑠璃）
    en: Lapis lazuli
  explanation:
    ja: ラピスラズリはアフガニスタンから海路を経てヨーロッパへ運ばれ、その青は「海を越えてきたもの」を意味するウルトラマリンと呼ばれた。金に並ぶほど高価で、19世紀に合成品ができるまでは特別な部分に使われた。
    en: Lapis lazuli reached Europe from Afghanistan by sea, and its blue was named ultramarine, from beyond the sea. It rivaled gold in price and was saved for special passages until a synthetic version appeared in the 19th century.
  explanationFigure:
    kind: swatches
    colors:
      - { color: 7.5PB 3.5/11, label: { ja: ウルトラマリン, en: Ultramarine } }
  basis:
    ja: 西洋の顔料史（ウルトラマリン）
    en: History of Western pigments (ultramarine)

- id: q8-069
  type: recall
  stem:
    ja: 色は光と闇、すなわち白と黒の間に生じると説き、ニュートン以前の西洋の色彩観に長く影響した古代ギリシャの哲学者は誰か。
    en: Which ancient Greek philosopher held that colors arise between light and dark, or white and black, a view that dominated Western thought until Newton?
  recallAnswer:
    ja: アリストテレス
    en: Aristotle
  explanation:
    ja: アリストテレスは、さまざまな色を白と黒の混ざり方の違いとして説明した。この考えでは、色は色相の環ではなく明暗の系列に並ぶ。白色光がさまざまな色の光を含むことは、ニュートンのプリズムの実験で示された。
    en: Aristotle explained the various colors as different blends of white and black. On this view colors form a scale from light to dark rather than a circle of hues. Newton’s prism experiments later showed that white light contains the colors.
  basis:
    ja: アリストテレスの色彩論
    en: Aristotle’s theory of color

- id: q8-070
  type: recall
  stem:
    ja: 12〜13世紀のステンドグラスが数多く残り、その澄んだ青が町の名を冠して呼ばれるフランスのゴシック大聖堂はどこか。
    en: Which French Gothic cathedral preserves so much 12th- and 13th-century stained glass that its luminous blue is named after the town?
  recallAnswer:
    ja: シャルトル大聖堂
    en: Chartres Cathedral
  explanation:
    ja: この青はシャルトルブルーと呼ばれ、「美しき絵ガラスの聖母」の窓などで知られる。ゴシック建築は壁に大きな窓を開けることを可能にし、色ガラスを透過する光で聖書の物語と神聖さを表した。
    en: Chartres blue is best known from the window called Notre-Dame de la Belle Verrière. Gothic construction allowed huge windows, and light passing through colored glass conveyed both Bible stories and a sense of the sacred.
  basis:
    ja: 西洋美術史（ゴシックのステンドグラス）
    en: Western art history (Gothic stained glass)

- id: q8-071
  type: recall
  stem:
    ja: 1856年、マラリアの薬キニーネの合成を試みる中で紫の染料モーブを発見し、合成染料工業の道を開いたイギリスの化学者は誰か。
    en: Which British chemist discovered the purple dye mauve in 1856 while trying to synthesize the malaria drug quinine, launching the synthetic dye industry?
  recallAnswer:
    ja: ウィリアム・パーキン
    en: William Perkin
  explanation:
    ja: パーキンはコールタール由来の物質から偶然に紫の染料を得て、自ら工業化した。モーブは一般に最初の合成染料とされる。高価だった紫の服が広く手に入るようになり、1859年にはマゼンタも続いた。
    en: Perkin obtained the purple by accident from a coal-tar derivative and went on to manufacture it. Mauve is conventionally counted as the first synthetic dye. It put once-costly purple clothing within wide reach, and magenta followed in 1859.
  explanationFigure:
    kind: swatches
    colors:
      - { color: 5P 4.5/9, label: { ja: モーブ, en: Mauve } }
  basis:
    ja: 合成染料の歴史
    en: History of synthetic dyes

- id: q8-072
  type: recall
  stem:
    ja: レオナルド・ダ・ヴィンチが『モナ・リザ』で用いた、輪郭線を描かず、色や明暗の境目を煙のようにぼかす技法を何というか。
    en: What is the name of Leonardo da Vinci’s technique, seen in the Mona Lisa, of blending tones and colors like smoke, without outlines?
  recallAnswer:
    ja: スフマート
    en: Sfumato
  explanation:
    ja: スフマートはイタリア語の「煙」に由来し、薄い絵の具の層を何度も重ねて、境目の分からない階調をつくる。明暗の対比によって立体感や劇的な効果を出すキアロスクーロとは区別される。
    en: The word derives from the Italian for smoke, and the effect is built from many thin layers of paint whose transitions cannot be seen. It is distinct from chiaroscuro, which creates volume and drama through contrast of light and dark.
  basis:
    ja: 西洋美術史（ルネサンスの絵画技法）
    en: Western art history (Renaissance painting techniques)

- id: q8-073
  type: recall
  stem:
    ja: 1905年のパリの展覧会で注目された、マティスやドランらが対象の実際の色にとらわれず強烈な原色で描いた絵画運動は何か。
    en: Which movement, noticed at a Paris exhibition in 1905, saw Matisse, Derain and others paint in intense pure colors regardless of the real colors of things?
  recallAnswer:
    ja: フォーヴィスム（野獣派）
    en: Fauvism
  explanation:
    ja: 激しい色彩の作品が並ぶ展示室を、批評家が野獣（フォーヴ）にたとえたことが名の由来である。目に映る光の再現を目指した印象派と異なり、色を再現の役割から解放して、表現の手段として用いた。
    en: The name comes from a critic who likened the painters of a violently colored room to wild beasts, or fauves. Unlike the Impressionists, who sought to record the light they saw, they freed color from description and used it for expression.
  basis:
    ja: 西洋美術史（フォーヴィスム）
    en: Western art history (Fauvism)

- id: q8-074
  type: recall
  stem:
    ja: ロココ時代にセーヴルの磁器製作所を庇護し、その磁器の華やかなピンクに名を残した人物は誰か。
    en: Which patron of the Sèvres porcelain factory in the Rococo period has its celebrated pink named after her?
  recallAnswer:
    ja: ポンパドゥール夫人
    en: Madame de Pompadour
  explanation:
    ja: ルイ15世の寵愛を受けたポンパドゥール夫人は宮廷の趣味を主導し、セーヴルのピンクはローズ・ポンパドゥールと呼ばれる。重厚で劇的なバロックに対し、ロココではピンクや空色などの軽やかで優美な色が好まれた。
    en: As the favorite of Louis XV she led court taste, and the Sèvres pink is known as rose Pompadour. After the weight and drama of the Baroque, the Rococo preferred light, graceful colors such as pink and sky blue.
  basis:
    ja: 西洋工芸史（ロココとセーヴル磁器）
    en: History of Western decorative arts (Rococo and Sèvres porcelain)

- id: q8-075
  type: recall
  stem:
    ja: 砂、石灰、銅を含む原料を高温で焼いてつくられ、最古の合成顔料とされる古代の青は何か。
    en: Which ancient blue, made by firing sand, lime and a copper-bearing material, is regarded as the oldest synthetic pigment?
  recallAnswer:
    ja: エジプシャンブルー（エジプト青）
    en: Egyptian blue
  explanation:
    ja: 青は天然の土からはほとんど得られないため、古代エジプトでは人工的につくり、壁画や彫像に用いた。この顔料はギリシャやローマでも広く使われた。18世紀初めのプルシャンブルーは、近代の合成顔料の始まりとされる。
    en: Natural earths yield almost no blue, so the Egyptians manufactured one for murals and statues. It was widely used in Greece and Rome as well. Prussian blue, from the early 18th century, counts as the first modern synthetic pigment.
  basis:
    ja: 西洋の顔料史（古代の青）
    en: History of Western pigments (ancient blues)

- id: q8-076
  type: recall
  stem:
    ja: 中世ヨーロッパで青の染料として広く栽培され、後に輸入されたインド藍に取って代わられたアブラナ科の植物は何か。
    en: Which plant of the mustard family was widely grown for blue dye in medieval Europe until imported indigo displaced it?
  recallAnswer:
    ja: ウォード（大青）
    en: Woad
  explanation:
    ja: ウォードの葉からは藍と同じ青の色素が得られ、フランスのトゥールーズなどの産地は大いに栄えた。しかし、より濃く染まる輸入の藍に市場を奪われた。その天然の藍も、19世紀末に合成インディゴが発売されると衰退した。
    en: Woad leaves yield the same blue colorant as indigo, and centers such as Toulouse grew rich on it. It lost its market to imported indigo, which dyes more strongly. Natural indigo in turn declined after synthetic indigo went on sale at the end of the 19th century.
  basis:
    ja: 西洋の染色史（ウォードとインディゴ）
    en: History of Western dyes (woad and indigo)

- id: q8-077
  type: choice
  stem:
    ja: ラスコーなど旧石器時代の洞窟壁画を、当時の顔料の色で再現する。用意する色の組み合わせとして適切なものはどれか。
    en: You are reproducing a Paleolithic cave painting like those of Lascaux in the colors of its own pigments. Which palette do you need?
  choices:
    - ja: 赤褐色・青・黒
      en: Reddish brown, blue, black
    - ja: 赤褐色・黄土色・黒
      en: Reddish brown, ocher, black
    - ja: 緑・黄土色・黒
      en: Green, ocher, black
    - ja: 紫・黄土色・青
      en: Purple, ocher, blue
  choiceSwatches:
    - [10R 4/7, 5PB 4/10, N2]
    - [10R 4/7, 10YR 6/7.5, N2]
    - [4G 5/7, 10YR 6/7.5, N2]
    - [7.5P 3.5/9, 10YR 6/7.5, 5PB 4/10]
  answerIndex: 1
  explanation:
    ja: 洞窟壁画の色は、酸化鉄を含む土の赤と黄、マンガンの酸化物や木炭の黒が中心である。いずれも身近に採れて変質しにくい材料である。青や緑の顔料が広く使われるのは、鉱物の加工や合成が進んだ古代文明の時代からである。
    en: Cave painters worked mainly with red and yellow from iron-bearing earths and black from manganese oxide or charcoal. All were close at hand and very stable. Blue and green pigments came into wide use only with the mineral processing and synthesis of the ancient civilizations.
  basis:
    ja: 西洋の顔料史（旧石器時代の洞窟壁画）
    en: History of Western pigments (Paleolithic cave painting)

- id: q8-078
  type: choice
  stem:
    ja: ルネサンスの宗教画で、聖母マリアを示す約束事となっていた衣（左）とマント（右）の色の組み合わせはどれか。
    en: In Renaissance religious painting, which colors of dress (left) and mantle (right) conventionally identify the Virgin Mary?
  choices:
    - ja: 黄の衣と緑のマント
      en: Yellow dress, green mantle
    - ja: 緑の衣と赤のマント
      en: Green dress, red mantle
    - ja: 赤の衣と青のマント
      en: Red dress, blue mantle
    - ja: 白の衣と黄のマント
      en: White dress, yellow mantle
  choiceSwatches:
    - [s8, dp12]
    - [dp12, s2]
    - [s2, 7.5PB 3.5/11]
    - [W, s8]
  answerIndex: 2
  explanation:
    ja: 聖母は、慈愛を表す赤い衣に、天の真実を表す青いマントをまとう姿で描かれるのが通例であった。マントにはしばしば、最も高価な顔料のウルトラマリンが使われた。色は、白百合などの持ち物とともに、人物を見分ける手がかりになる。
    en: Mary was customarily shown in a red dress, for divine love, under a blue mantle, for heavenly truth. The mantle was often painted in ultramarine, the costliest pigment. Like attributes such as the white lily, the colors tell the viewer who a figure is.
  basis:
    ja: キリスト教図像学
    en: Christian iconography

- id: q8-079
  type: choice
  stem:
    ja: 古代ギリシャの大理石の神殿や彫刻の色について、現在の研究で認められている見方はどれか。
    en: What does current research accept about the color of ancient Greek marble temples and statues?
  choices:
    - ja: 神殿も彫刻も、多くは彩色されていた
      en: Both were often brightly painted
    - ja: 白さを尊び、彩色は避けられていた
      en: Paint was avoided because whiteness was prized
    - ja: 彩色はローマ時代に初めて加えられた
      en: Paint was first added to them in Roman times
    - ja: 神殿は彩色されたが、彫刻は白いままだった
      en: Temples were painted but statues were left white
  answerIndex: 0
  explanation:
    ja: 表面に残る顔料の分析から、神殿も彫刻も鮮やかに彩色されていたことが分かっており、これをポリクロミーという。「白い古代」という印象は、彩色が失われた遺物を見たルネサンス以降の人々がつくり、新古典主義が広めたものである。
    en: Analysis of surviving pigment shows that both temples and statues were brightly painted, a practice called polychromy. The image of a white antiquity was formed from the Renaissance on by people who saw works that had lost their paint, and Neoclassicism spread it.
  basis:
    ja: 西洋美術史（古代のポリクロミー）
    en: Western art history (ancient polychromy)

- id: q8-080
  type: choice
  stem:
    ja: ルネサンス期のイタリアで、素描を重んじる立場に対し、色彩を重んじたことで知られる画派と代表的な画家の組み合わせはどれか。
    en: In Renaissance Italy, which school and painter are known for putting color first, against those who put drawing first?
  choices:
    - ja: フィレンツェ派とミケランジェロ
      en: The Florentine school and Michelangelo
    - ja: フィレンツェ派とティツィアーノ
      en: The Florentine school and Titian
    - ja: ヴェネツィア派とボッティチェリ
      en: The Venetian school and Botticelli
    - ja: ヴェネツィア派とティツィアーノ
      en: The Venetian school and Titian
  answerIndex: 3
  explanation:
    ja: ティツィアーノらのヴェネツィア派は、油絵の具を重ねて溶け合わせる彩色（コロリート）で形と生気を表した。これに対し、ミケランジェロやボッティチェリが活動したフィレンツェでは、素描（ディゼーニョ）が芸術の基礎とされた。
    en: Titian and the Venetians built form and life through colorito, the layering and blending of oil color. In Florence, home to Michelangelo and Botticelli, disegno, or drawing, was held to be the foundation of art.
  basis:
    ja: 西洋美術史（素描と色彩の論争）
    en: Western art history (disegno and colorito)

- id: q8-081
  type: choice
  stem:
    ja: 図は、ある絵画の色の面積比を模式的に示す。闇の中から人物を強い光で浮かび上がらせる、このような画面で知られる画家は誰か。
    en: The figure sketches the proportions of color in a painting whose figures emerge from darkness in a strong light. Which painter is known for such pictures?
  figure:
    kind: swatches
    colors:
      - { color: 5YR 1.5/1, ratio: 62 }
      - { color: 5YR 3/3, ratio: 18 }
      - { color: 7.5R 3.5/9, ratio: 9 }
      - { color: 10YR 8/4, ratio: 11 }
  choices:
    - ja: ボッティチェリ
      en: Botticelli
    - ja: カラヴァッジョ
      en: Caravaggio
    - ja: フラゴナール
      en: Fragonard
    - ja: ルノワール
      en: Renoir
  answerIndex: 1
  explanation:
    ja: バロックの画家カラヴァッジョは、明暗法（キアロスクーロ）を極端に強め、画面の大半を闇に沈めて劇的な効果を生んだ。ボッティチェリは明るい画面と輪郭線、ロココのフラゴナールは軽やかな色調、印象派のルノワールは戸外の光の色で知られる。
    en: The Baroque painter Caravaggio pushed chiaroscuro to an extreme, sinking most of the canvas in darkness for dramatic effect. Botticelli is known for clear light and contour, the Rococo painter Fragonard for airy color, and the Impressionist Renoir for the colors of outdoor light.
  basis:
    ja: 西洋美術史（バロックの明暗法）
    en: Western art history (Baroque chiaroscuro)

- id: q8-082
  type: choice
  stem:
    ja: モネら印象派の画家による、晴れた戸外の影の描き方として、特徴的なものはどれか。
    en: How did Monet and the other Impressionists characteristically paint shadows on a sunny day outdoors?
  choices:
    - ja: 物の固有色に黒を混ぜて暗くする
      en: By mixing black into each object’s own color
    - ja: 褐色の透明な層を重ねて深く沈める
      en: By sinking them under layers of transparent brown
    - ja: 青や紫などの有彩色の筆触を並べる
      en: By laying down strokes of blue and violet
    - ja: 影を省き、輪郭線と平らな色面で表す
      en: By omitting them for outlines and flat color
  answerIndex: 2
  explanation:
    ja: 印象派は戸外での観察から、影にも空や周囲の光による色があると捉え、日なたの黄や橙と対比する青や紫で描いた。絵の具をあまり混ぜずに並べるこの描き方を、筆触分割という。黒や褐色で暗くするのはそれ以前の伝統的な陰影法で、輪郭線と平らな色面はゴーギャンらの特徴である。
    en: Working outdoors, the Impressionists saw that shadows take color from the sky and their surroundings, and painted them in blues and violets against sunlit yellows and oranges. Setting barely mixed paints side by side in this way is called divided brushwork. Darkening with black or brown is the older tradition, and outlines with flat color are the mark of Gauguin and his circle.
  basis:
    ja: 西洋美術史（印象派の色彩と筆触分割）
    en: Western art history (Impressionist color and divided brushwork)

- id: q8-083
  type: choice
  stem:
    ja: スーラが点描の技法を築く際に、よりどころとした色彩理論の著者の組み合わせはどれか。
    en: Which two authors’ color theories did Seurat draw on in developing pointillism?
  choices:
    - ja: シュヴルールとルード
      en: Chevreul and Rood
    - ja: マンセルとオストワルト
      en: Munsell and Ostwald
    - ja: イッテンとアルバース
      en: Itten and Albers
    - ja: ムーンとスペンサー
      en: Moon and Spencer
  answerIndex: 0
  explanation:
    ja: スーラは1880年代に、シュヴルールの同時対比の法則と、ルードの『現代色彩学』の視覚混合の考えを絵画に応用した。マンセルとオストワルトの表色系、イッテンやアルバースの色彩教育、ムーンとスペンサーの調和論は、いずれもスーラの没後の20世紀のものである。
    en: In the 1880s Seurat applied Chevreul’s law of simultaneous contrast and the account of optical mixture in Rood’s Modern Chromatics. The systems of Munsell and Ostwald, the teaching of Itten and Albers, and Moon and Spencer’s harmony theory all belong to the 20th century, after his death.
  basis:
    ja: 西洋美術史（新印象主義）
    en: Western art history (Neo-Impressionism)

- id: q8-084
  type: choice
  stem:
    ja: 15世紀のフランドルでファン・エイクらが高めた油彩は、それまでの卵テンペラと比べて、どのような色彩表現を得意としたか。
    en: Compared with egg tempera, what did oil painting, as refined by Van Eyck and others in 15th-century Flanders, do especially well?
  choices:
    - ja: すぐ乾く性質を生かし、細い線の集まりで明暗を描く
      en: Modeling with fine hatched lines in a paint that dries at once
    - ja: 生乾きの漆喰に顔料を染み込ませ、壁と一体化させる
      en: Soaking pigment into damp plaster to bond it with the wall
    - ja: 色ガラスの小片を並べ、光をきらめかせる
      en: Setting small pieces of colored glass to make light sparkle
    - ja: 透明な層を重ね、深い色となめらかな階調をつくる
      en: Layering transparent glazes for deep color and smooth shading
  answerIndex: 3
  explanation:
    ja: 油絵の具は乾きが遅く透明感があるため、画面上でぼかしたり、薄い層を重ねて深い色を出したりできる。すぐに乾くので細い線を重ねて描くのは、テンペラの特徴である。生乾きの漆喰に描くのはフレスコ、小片を並べるのはモザイクである。
    en: Oil paint dries slowly and is translucent, so it can be blended on the panel and built up in thin glazes for deep color. Hatching with fast-drying paint is the mark of tempera. Painting into damp plaster is fresco, and setting small pieces is mosaic.
  basis:
    ja: 西洋絵画の技法史（テンペラと油彩）
    en: History of Western painting techniques (tempera and oil)

- id: q8-085
  type: choice
  stem:
    ja: 19世紀のヨーロッパで壁紙やドレスに大流行したシェーレグリーンなどの鮮やかな緑は、健康被害を招いて使われなくなった。原因となった成分はどれか。
    en: Scheele’s green and similar vivid greens were hugely popular for wallpaper and dresses in 19th-century Europe until they proved harmful. Which ingredient was to blame?
  choices:
    - ja: 水銀
      en: Mercury
    - ja: ヒ素
      en: Arsenic
    - ja: 鉛
      en: Lead
    - ja: カドミウム
      en: Cadmium
  answerIndex: 1
  explanation:
    ja: シェーレグリーンは銅とヒ素の化合物で、それまでにない鮮やかな緑として広まったが、中毒が相次いだ。ほかの元素も有害な顔料に関わるが、水銀は赤のバーミリオン、鉛は鉛白や鉛丹、カドミウムは黄や赤の顔料の成分である。
    en: 'Scheele’s green is a compound of copper and arsenic; it spread as a green of new brilliance and caused repeated poisonings. The other elements occur in toxic pigments too: mercury in vermilion, lead in white and red lead, and cadmium in yellows and reds.'
  basis:
    ja: 西洋の顔料史（ヒ素系の緑）
    en: History of Western pigments (arsenic greens)

- id: q8-086
  type: choice
  stem:
    ja: 西洋の紋章には、遠くから見分けられるようにするための配色の原則がある。盾の地の色（左）と、その上に置く図形の色（右）が原則に合うものはどれか。
    en: Western heraldry has a rule of tincture that keeps arms recognizable at a distance. Which pair of field (left) and charge placed on it (right) obeys the rule?
  choices:
    - ja: 銀（白）の地に金（黄）
      en: Gold (yellow) on silver (white)
    - ja: 赤の地に青
      en: Blue on red
    - ja: 青の地に金（黄）
      en: Gold (yellow) on blue
    - ja: 緑の地に赤
      en: Red on green
  choiceSwatches:
    - [W, v8]
    - [v2, v18]
    - [v18, v8]
    - [dp12, v2]
  answerIndex: 2
  explanation:
    ja: 紋章の色は、金（黄）と銀（白）の金属色と、赤・青・緑・黒などの原色に分けられ、同じ群の色どうしを重ねてはならない。青の地に金は群が異なり、明度差も大きい。赤と青、緑と赤は色相が離れていても原色どうしで、銀と金は金属色どうしである。
    en: Heraldic tinctures divide into the metals, gold (yellow) and silver (white), and the colors, such as red, blue, green and black, and neither may be placed on its own kind. Gold on blue crosses the groups and has strong lightness contrast. Blue on red and red on green are color on color despite their distant hues, and gold on silver is metal on metal.
  explanationFigure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: v18, figure: v8, label: { ja: 原色に金属色, en: Metal on color } }
      - { ground: v2, figure: v18, label: { ja: 原色どうし, en: Color on color } }
      - { ground: W, figure: v8, label: { ja: 金属色どうし, en: Metal on metal } }
  basis:
    ja: 紋章学の彩色の原則
    en: The heraldic rule of tincture

- id: q8-087
  type: choice
  stem:
    ja: 1860年代末にドイツで色素アリザリンが合成されたことで、ヨーロッパでの生産が急速に衰えた天然染料はどれか。
    en: When German chemists synthesized alizarin in the late 1860s, which natural dye’s production in Europe collapsed?
  choices:
    - ja: 茜（マダー）の赤
      en: Madder red
    - ja: ウォードの青
      en: Woad blue
    - ja: サフランの黄
      en: Saffron yellow
    - ja: ケルメスの赤
      en: Kermes red
  answerIndex: 0
  explanation:
    ja: アリザリンは西洋茜の根に含まれる赤の色素で、グレーベとリーバーマンがコールタールの成分から合成した。同じ色素が安く得られるようになり、茜の栽培は短期間で衰えた。ケルメスも赤の染料であるが昆虫由来で、16世紀以降にコチニールに取って代わられている。
    en: Alizarin is the red colorant of madder root, and Graebe and Liebermann made it from a component of coal tar. With the same substance available cheaply, madder growing soon died out. Kermes is also red but comes from an insect and had been displaced by cochineal from the 16th century.
  basis:
    ja: 合成染料の歴史（アリザリン）
    en: History of synthetic dyes (alizarin)

- id: q8-088
  type: choice
  stem:
    ja: 人工の色材を、登場した時期の早い順に並べたものはどれか。
    en: Which sequence lists these artificial colorants in the order in which they appeared?
  choices:
    - ja: モーブ → プルシャンブルー → 合成インディゴ
      en: Mauve → Prussian blue → synthetic indigo
    - ja: プルシャンブルー → 合成インディゴ → モーブ
      en: Prussian blue → synthetic indigo → mauve
    - ja: モーブ → 合成インディゴ → プルシャンブルー
      en: Mauve → synthetic indigo → Prussian blue
    - ja: プルシャンブルー → モーブ → 合成インディゴ
      en: Prussian blue → mauve → synthetic indigo
  answerIndex: 3
  explanation:
    ja: プルシャンブルーは18世紀初め、モーブは1856年、合成インディゴの発売は1897年である。モーブは「最初の合成染料」とされるが、顔料の合成はそれより早い。インディゴは構造の解明と量産の方法に時間がかかり、19世紀末になった。
    en: Prussian blue dates from the early 18th century, mauve from 1856, and commercial synthetic indigo from 1897. Mauve is called the first synthetic dye, but synthetic pigments came earlier. Indigo had to wait until its structure and a workable process had been found.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5PB 3/4, label: { ja: 18世紀初め, en: Early 1700s } }
      - { color: 5P 4.5/9, label: '1856' }
      - { color: 2PB 3/5, label: '1897' }
  basis:
    ja: 合成顔料と合成染料の歴史
    en: History of synthetic pigments and dyes
