- id: c1-001
  front: 茜色
  reading: { ja: あかねいろ, en: akane-iro }
  back: { ja: こい赤, en: Deep red }
  color: 4R 3.5/11
  description:
    ja: アカネの根で染めた赤で、夕焼け空の形容にも使われる。
    en: Dyed with madder root, and a stock word for the sky at sunset.

- id: c1-002
  front: 山吹色
  reading: { ja: やまぶきいろ, en: yamabuki-iro }
  back: { ja: あざやかな赤みの黄, en: Vivid reddish yellow }
  color: 10YR 7.5/13
  description:
    ja: 晩春に咲くヤマブキの花の色で、小判のたとえにも使われた。
    en: The color of kerria flowers in late spring, once a byword for gold coins.

- id: c1-003
  front: 萌黄
  reading: { ja: もえぎ, en: moegi }
  back: { ja: つよい黄緑, en: Strong yellow-green }
  color: 4GY 6.5/9
  description:
    ja: 春に萌え出る若芽の色である。同じ読みの萌葱色はずっと暗い。
    en: The color of buds opening in spring. The like-sounding moegi-iro (萌葱色) is much darker.

- id: c1-004
  front: 浅葱色
  reading: { ja: あさぎいろ, en: asagi-iro }
  back: { ja: あざやかな緑みの青, en: Vivid greenish blue }
  color: 2.5B 5/8
  description:
    ja: 浅めの藍染めの色で、名は若いネギの葉にちなむ。
    en: A light indigo dye, named after the color of young leek leaves.

- id: c1-005
  front: 藤色
  reading: { ja: ふじいろ, en: fuji-iro }
  back: { ja: 明るい青紫, en: Light purple-blue }
  color: 10PB 6.5/6.5
  description:
    ja: 房になって垂れるフジの花の色で、ウィスタリアより淡い。
    en: The color of hanging wisteria blossoms, paler than the loan word Wistaria.

- id: c1-006
  front: 瑠璃色
  reading: { ja: るりいろ, en: ruri-iro }
  aliases: [るり色]
  back: { ja: こい紫みの青, en: Deep purplish blue }
  color: 6PB 3.5/11
  description:
    ja: 仏教の七宝に数えられる宝石、瑠璃（ラピスラズリ）の色である。
    en: The color of lapis lazuli, counted among the seven treasures of Buddhism.

- id: c1-007
  front: 鴇色
  reading: { ja: ときいろ, en: toki-iro }
  aliases: [とき色]
  back: { ja: 明るい紫みの赤, en: Light purplish red }
  color: 7RP 7.5/8
  description:
    ja: トキが羽ばたくときに翼の裏にのぞく、淡い紅の色である。
    en: The pink that shows under the wings of a crested ibis in flight.

- id: c1-008
  front: 鶯色
  reading: { ja: うぐいすいろ, en: uguisu-iro }
  back: { ja: くすんだ黄緑, en: Dull yellow-green }
  color: 1GY 4.5/3.5
  description:
    ja: ウグイスの羽の地味なオリーブ色で、明るい黄緑ではない。
    en: The drab olive of the bush warbler’s feathers, not the bright green many expect.

- id: c1-009
  front: { ja: マゼンタ, en: Magenta }
  reading: { ja: Magenta, en: マゼンタ }
  back: { ja: あざやかな赤紫, en: Vivid red-purple }
  color: 5RP 5/14
  description:
    ja: 色料の三原色の一つで、名は1859年に戦場となったイタリアの町にちなむ。
    en: A subtractive primary, named for an Italian town where a battle was fought in 1859.

- id: c1-010
  front: { ja: セピア, en: Sepia }
  reading: { ja: Sepia, en: セピア }
  back: { ja: ごく暗い赤みの黄, en: Very dark reddish yellow }
  color: 10YR 2.5/2
  description:
    ja: イカの墨からつくった絵の具の色で、古い写真の形容にも使われる。
    en: A pigment made from cuttlefish ink, and the word for the tone of old photographs.

- id: c1-011
  front: 韓紅花
  reading: { ja: からくれない, en: karakurenai }
  aliases: [韓紅, 唐紅]
  back: { ja: あざやかな赤, en: Vivid red }
  color: 1.5R 5.5/13
  description:
    ja: 紅花で濃く染めた赤で、名は舶来品のような美しさをたたえる。
    en: A rich safflower red whose name praises it as fine as goods from overseas.

- id: c1-012
  front: { ja: ゴールデンイエロー, en: Golden yellow }
  reading: { ja: Golden yellow, en: ゴールデンイエロー }
  back: { ja: つよい赤みの黄, en: Strong reddish yellow }
  color: 7.5YR 7/10
  description:
    ja: 黄金の輝きを思わせる色で、金色と違ってマンセル値をもつ。
    en: A yellow that suggests the gleam of gold. Unlike metallic gold (金色), it has a Munsell value.

- id: c1-013
  front: 海松色
  reading: { ja: みるいろ, en: miru-iro }
  aliases: [みる色]
  back: { ja: 暗い灰みの黄緑, en: Dark grayish yellow-green }
  color: 9.5Y 4.5/2.5
  description:
    ja: 浅い海の岩に生える海藻、ミルにちなむ渋い色である。
    en: A subdued olive named for miru, a seaweed that grows on rocks in shallow water.

- id: c1-014
  front: { ja: ターコイズブルー, en: Turquoise blue }
  reading: { ja: Turquoise blue, en: ターコイズブルー }
  back: { ja: 明るい緑みの青, en: Light greenish blue }
  color: 5B 6/8
  description:
    ja: 古くから装身具に使われてきた、トルコ石の色である。
    en: The color of turquoise, a stone used in jewelry since ancient times.

- id: c1-015
  front: 鳶色
  reading: { ja: とびいろ, en: tobi-iro }
  aliases: [とび色]
  back: { ja: 暗い黄みの赤, en: Dark yellowish red }
  color: 7.5R 3.5/5
  description:
    ja: 猛禽のトビの羽にちなむ、赤みの強い茶色である。
    en: A reddish brown named for the plumage of the black kite, a bird of prey.

- id: c1-016
  front: 桔梗色
  reading: { ja: ききょういろ, en: kikyo-iro }
  aliases: [ききょう色]
  back: { ja: こい青紫, en: Deep purple-blue }
  color: 9PB 3.5/13
  description:
    ja: 秋の七草に数えられるキキョウの、星形の花の色である。
    en: The color of the star-shaped balloon flower, one of Japan’s seven autumn plants.

- id: c1-017
  front: { ja: ローズピンク, en: Rose pink }
  reading: { ja: Rose pink, en: ローズピンク }
  back: { ja: 明るい紫みの赤, en: Light purplish red }
  color: 10RP 7/8
  description:
    ja: ピンクのバラの花びらのような、甘い色である。
    en: The sweet color of pink rose petals.

- id: c1-018
  front: { ja: オリーブ, en: Olive }
  reading: { ja: Olive, en: オリーブ }
  back: { ja: 暗い緑みの黄, en: Dark greenish yellow }
  color: 7.5Y 3.5/4
  description:
    ja: オリーブの実の色で、緑に見えるが色相は黄に属する。
    en: The color of the olive fruit. It looks green, but its hue belongs to yellow.

- id: c1-019
  front: 新橋色
  reading: { ja: しんばしいろ, en: shinbashi-iro }
  back: { ja: 明るい緑みの青, en: Light greenish blue }
  color: 2.5B 6.5/5.5
  description:
    ja: 合成染料によるハイカラな青で、東京・新橋の芸者に好まれた。
    en: A modish synthetic-dye blue favored by the geisha of Shinbashi in Tokyo.

- id: c1-020
  front: { ja: マルーン, en: Maroon }
  reading: { ja: Maroon, en: マルーン }
  back: { ja: 暗い赤, en: Dark red }
  color: 5R 2.5/6
  description:
    ja: 名は栗を意味するフランス語に由来するが、栗色より赤みが強い。
    en: The name comes from the French for chestnut, but it is redder than kuri-iro (栗色).

- id: c1-021
  front: { ja: マリーゴールド, en: Marigold }
  reading: { ja: Marigold, en: マリーゴールド }
  back: { ja: あざやかな赤みの黄, en: Vivid reddish yellow }
  color: 8YR 7.5/13
  description:
    ja: 花壇でおなじみの、キク科のマリーゴールドの花の色である。
    en: The color of the marigold, a flower-bed favorite in the daisy family.

- id: c1-022
  front: { ja: シルバーグレイ, en: Silver gray }
  reading: { ja: Silver gray, en: シルバーグレイ }
  aliases: [シルバーグレー, silver grey]
  back: { ja: 明るい灰色, en: Light gray }
  color: N6.5
  description:
    ja: 銀にちなむが光沢は伴わない色で、白髪の形容にも使われる。
    en: Named for silver but without its luster, and often used to describe graying hair.

- id: c1-023
  front: { ja: ワインレッド, en: Wine red }
  reading: { ja: Wine red, en: ワインレッド }
  back: { ja: こい紫みの赤, en: Deep purplish red }
  color: 10RP 3/9
  description:
    ja: グラスに注いだ赤ワインの色で、ボルドーより彩度が高い。
    en: The color of red wine in a glass, more saturated than Bordeaux.

- id: c1-024
  front: { ja: ウィスタリア, en: Wistaria }
  reading: { ja: Wistaria, en: ウィスタリア }
  aliases: [ウイスタリア, wisteria]
  back: { ja: あざやかな青紫, en: Vivid purple-blue }
  color: 10PB 5/12
  description:
    ja: フジの花を指す英語だが、JISでは藤色より暗く彩度が高い。
    en: Named for the wisteria flower, but JIS sets it darker and more saturated than fuji-iro (藤色).

- id: c1-025
  front: { ja: オリーブグリーン, en: Olive green }
  reading: { ja: Olive green, en: オリーブグリーン }
  back: { ja: 暗い灰みの黄緑, en: Dark grayish yellow-green }
  color: 2.5GY 3.5/3
  description:
    ja: オリーブを緑に寄せた、深く渋い色である。
    en: 'A deep, subdued color: Olive shifted toward green.'

- id: c1-026
  front: 弁柄色
  reading: { ja: べんがらいろ, en: bengara-iro }
  aliases: [紅殻色]
  back: { ja: 暗い黄みの赤, en: Dark yellowish red }
  color: 8R 3.5/7
  description:
    ja: 酸化鉄の赤い顔料の色で、名はインドのベンガルに由来する。
    en: A red iron oxide pigment whose name comes from Bengal.

- id: c1-027
  front: { ja: マリンブルー, en: Marine blue }
  reading: { ja: Marine blue, en: マリンブルー }
  back: { ja: こい緑みの青, en: Deep greenish blue }
  color: 5B 3/7
  description:
    ja: 深い海を思わせる色で、ネービーブルーより緑に寄る。
    en: A blue that evokes deep seawater, greener than Navy blue.

- id: c1-028
  front: 黄丹
  reading: { ja: おうに, en: o-ni }
  aliases: [おうたん, ouni]
  back: { ja: つよい黄赤, en: Strong yellow-red }
  color: 10R 6/12
  description:
    ja: 皇太子の袍（ほう）に用いられ、ほかの者には禁じられた色である。
    en: The color of the crown prince’s ceremonial robe, forbidden to everyone else.

- id: c1-029
  front: { ja: テラコッタ, en: Terracotta }
  reading: { ja: Terracotta, en: テラコッタ }
  back: { ja: くすんだ黄みの赤, en: Dull yellowish red }
  color: 7.5R 4.5/8
  description:
    ja: 「焼いた土」を意味する名で、素焼きの鉢や瓦の色である。
    en: 'The name means baked earth: the color of unglazed pots and roof tiles.'

- id: c1-030
  front: 鶸色
  reading: { ja: ひわいろ, en: hiwa-iro }
  aliases: [ひわ色]
  back: { ja: つよい黄緑, en: Strong yellow-green }
  color: 1GY 7.5/8
  description:
    ja: 小鳥のヒワの羽にちなむ、黄みの勝った色である。
    en: A yellow-leaning green named for the feathers of the siskin, a small finch.

- id: c1-031
  front: { ja: シアン, en: Cyan }
  reading: { ja: Cyan, en: シアン }
  back: { ja: 明るい青, en: Light blue }
  color: 7.5B 6/10
  description:
    ja: 色料の三原色の一つで、印刷のCMYKのCにあたる。
    en: One of the three subtractive primaries, the C in CMYK printing.

- id: c1-032
  front: 鬱金色
  reading: { ja: うこんいろ, en: ukon-iro }
  aliases: [うこん色]
  back: { ja: つよい黄, en: Strong yellow }
  color: 2Y 7.5/12
  description:
    ja: カレーの色づけにも使う、ウコンの根茎で染めた黄である。
    en: A yellow dyed with turmeric, the same rhizome that colors curry.

- id: c1-033
  front: 桜色
  reading: { ja: さくらいろ, en: sakura-iro }
  back: { ja: ごくうすい紫みの赤, en: Very pale purplish red }
  color: 10RP 9/2.5
  description:
    ja: 桜の花びらのように、白にほんのり紅がさした色である。
    en: Almost white, with the faint blush of a cherry petal.

- id: c1-034
  front: 菖蒲色
  reading: { ja: しょうぶいろ, en: shobu-iro }
  aliases: [しょうぶ色]
  back: { ja: あざやかな青みの紫, en: Vivid bluish purple }
  color: 3P 4/11
  description:
    ja: ハナショウブの花の色で、同じ漢字の「あやめいろ」より青みに寄る。
    en: The color of the Japanese iris, bluer than ayame-iro, which is written with the same kanji.

- id: c1-035
  front: { ja: バーガンディー, en: Burgundy }
  reading: { ja: Burgundy, en: バーガンディー }
  aliases: [バーガンディ]
  back: { ja: ごく暗い紫みの赤, en: Very dark purplish red }
  color: 10RP 2/2.5
  description:
    ja: フランスのブルゴーニュ産赤ワインにちなみ、名は産地の英語名である。
    en: Named for the red wine of Bourgogne in France, using the region’s English name.

- id: c1-036
  front: 海老茶
  reading: { ja: えびちゃ, en: ebicha }
  aliases: [葡萄茶]
  back: { ja: 暗い黄みの赤, en: Dark yellowish red }
  color: 8R 3/4.5
  description:
    ja: もとは山葡萄にちなんで葡萄茶と書いた色で、明治の女学生の袴に流行した。
    en: First written 葡萄茶, after wild grapes, and fashionable for schoolgirls’ hakama in the Meiji era.

- id: c1-037
  front: { ja: シャトルーズグリーン, en: Chartreuse green }
  reading: { ja: Chartreuse green, en: シャトルーズグリーン }
  aliases: [シャルトルーズグリーン]
  back: { ja: 明るい黄緑, en: Light yellow-green }
  color: 4GY 8/10
  description:
    ja: フランスの修道院で生まれた、薬草のリキュールの色である。
    en: The color of an herbal liqueur first made at a French monastery.

- id: c1-038
  front: 納戸色
  reading: { ja: なんどいろ, en: nando-iro }
  back: { ja: つよい緑みの青, en: Strong greenish blue }
  color: 4B 4/6
  description:
    ja: 江戸時代に好まれた藍染めの色で、名の由来には納戸の暗がりなど諸説ある。
    en: An indigo shade popular in the Edo period. One of several theories ties it to a dim storeroom (nando).

- id: c1-039
  front: { ja: ピーコックグリーン, en: Peacock green }
  reading: { ja: Peacock green, en: ピーコックグリーン }
  back: { ja: あざやかな青緑, en: Vivid blue-green }
  color: 7.5BG 4.5/9
  description:
    ja: クジャクの羽の、緑に輝く部分の色である。
    en: The color of the shimmering green parts of a peacock’s feathers.

- id: c1-040
  front: { ja: ブロンド, en: Blond }
  reading: { ja: Blond, en: ブロンド }
  aliases: [blonde]
  back: { ja: やわらかい黄, en: Soft yellow }
  color: 2Y 7.5/7
  description:
    ja: つやのある金髪のような色である。
    en: The color of glossy golden hair.

- id: c1-041
  front: { ja: バーントシェンナ, en: Burnt sienna }
  reading: { ja: Burnt sienna, en: バーントシェンナ }
  aliases: [バーントシエナ]
  back: { ja: くすんだ黄赤, en: Dull yellow-red }
  color: 10R 4.5/7.5
  description:
    ja: イタリアのシエナの土を焼いて、赤みを出した顔料の色である。
    en: Earth pigment from Siena in Italy, roasted to bring out its red.

- id: c1-042
  front: 銀鼠
  reading: { ja: ぎんねず, en: ginnezu }
  back: { ja: 明るい灰色, en: Light gray }
  color: N6.5
  description:
    ja: 銀を思わせる鼠色で、マンセル値はシルバーグレイと同じである。
    en: A gray that suggests silver. It shares its Munsell value with Silver gray.

- id: c1-043
  front: { ja: リーフグリーン, en: Leaf green }
  reading: { ja: Leaf green, en: リーフグリーン }
  back: { ja: つよい黄緑, en: Strong yellow-green }
  color: 5GY 6/7
  description:
    ja: 日ざしを受けた木の葉のような色で、グラスグリーンより明るい。
    en: The color of sunlit tree leaves, lighter than Grass green.

- id: c1-044
  front: { ja: スカイブルー, en: Sky blue }
  reading: { ja: Sky blue, en: スカイブルー }
  back: { ja: 明るい青, en: Light blue }
  color: 9B 7.5/5.5
  description:
    ja: 晴天の空を指す英語で、和名の空色にあたる。
    en: The English name for a fair-weather sky, matching the Japanese sora-iro (空色).

- id: c1-045
  front: { ja: バイオレット, en: Violet }
  reading: { ja: Violet, en: バイオレット }
  back: { ja: あざやかな青紫, en: Vivid purple-blue }
  color: 2.5P 4/11
  description:
    ja: スミレの花の色で、パープルより青みに寄る。
    en: The color of the violet flower, bluer than Purple.

- id: c1-046
  front: { ja: オールドローズ, en: Old rose }
  reading: { ja: Old rose, en: オールドローズ }
  back: { ja: やわらかい赤, en: Soft red }
  color: 1R 6/6.5
  description:
    ja: 色あせたバラのように、灰みを含んだ落ち着いたピンクである。
    en: A calm, dusty pink like a faded rose.

- id: c1-047
  front: { ja: ボルドー, en: Bordeaux }
  reading: { ja: Bordeaux, en: ボルドー }
  back: { ja: ごく暗い赤, en: Very dark red }
  color: 2.5R 2.5/3
  description:
    ja: フランス南西部、ボルドー産の赤ワインにちなむ色である。
    en: Named for the red wine of Bordeaux in southwestern France.

- id: c1-048
  front: 煉瓦色
  reading: { ja: れんがいろ, en: renga-iro }
  aliases: [れんが色]
  back: { ja: 暗い黄赤, en: Dark yellow-red }
  color: 10R 4/7
  description:
    ja: 粘土を焼いた赤れんがの色で、明治の洋風建築を思わせる。
    en: The color of fired red brick, recalling Western-style buildings of the Meiji era.

- id: c1-049
  front: 松葉色
  reading: { ja: まつばいろ, en: matsuba-iro }
  back: { ja: くすんだ黄緑, en: Dull yellow-green }
  color: 7.5GY 5/4
  description:
    ja: 一年を通して緑を保つ、松の針葉の色である。
    en: The color of pine needles, which stay green all year.

- id: c1-050
  front: 甕覗き
  reading: { ja: かめのぞき, en: kamenozoki }
  aliases: [瓶覗]
  back: { ja: やわらかい緑みの青, en: Soft greenish blue }
  color: 4.5B 7/4
  description:
    ja: 藍甕をちょっと覗いた程度に浸したという、ごく浅い藍染めの色である。
    en: A very light indigo, as if the cloth had only peeked into the dye vat.

- id: c1-051
  front: { ja: ネープルスイエロー, en: Naples yellow }
  reading: { ja: Naples yellow, en: ネープルスイエロー }
  back: { ja: つよい黄, en: Strong yellow }
  color: 2.5Y 8/7.5
  description:
    ja: 「ナポリの黄」を意味する、西洋絵画で古くから使われた顔料の色である。
    en: A pigment long used in European painting, named for the Italian city.

- id: c1-052
  front: { ja: チョコレート, en: Chocolate }
  reading: { ja: Chocolate, en: チョコレート }
  back: { ja: ごく暗い黄赤, en: Very dark yellow-red }
  color: 10R 2.5/2.5
  description:
    ja: ビターチョコレートのような、黒に近い茶色である。
    en: A brown close to black, like dark chocolate.

- id: c1-053
  front: 江戸紫
  reading: { ja: えどむらさき, en: edo-murasaki }
  back: { ja: こい青みの紫, en: Deep bluish purple }
  color: 3P 3.5/7
  description:
    ja: 江戸で染められた紫で、歌舞伎の助六が締める鉢巻の色として知られる。
    en: The purple dyed in Edo, famous from the headband of the kabuki hero Sukeroku.

- id: c1-054
  front: { ja: グラスグリーン, en: Grass green }
  reading: { ja: Grass green, en: グラスグリーン }
  back: { ja: くすんだ黄緑, en: Dull yellow-green }
  color: 5GY 5/5
  description:
    ja: 牧草や芝の色で、マンセル値は草色と同じである。
    en: The color of pasture and lawn. It shares its Munsell value with kusa-iro (草色).

- id: c1-055
  front: { ja: セルリアンブルー, en: Cerulean blue }
  reading: { ja: Cerulean blue, en: セルリアンブルー }
  back: { ja: あざやかな青, en: Vivid blue }
  color: 9B 4.5/9
  description:
    ja: 空の青を表すラテン語に由来する、コバルト系の絵の具の色である。
    en: A cobalt-based paint whose name comes from a Latin word for the blue of the sky.

- id: c1-056
  front: 蘇芳
  reading: { ja: すおう, en: suo }
  back: { ja: くすんだ赤, en: Dull red }
  color: 4R 4/7
  description:
    ja: マメ科の木スオウの心材を煮出して染めた赤である。
    en: A red dyed with the heartwood of sappan, a tree in the legume family.

- id: c1-057
  front: 生成り色
  reading: { ja: きなりいろ, en: kinari-iro }
  back: { ja: 赤みを帯びた黄みの白, en: Reddish-yellowish white }
  color: 10YR 9/1
  description:
    ja: 染めも漂白もしていない、糸や布そのままの色である。
    en: The natural color of thread or cloth that is neither dyed nor bleached.

- id: c1-058
  front: 檜皮色
  reading: { ja: ひわだいろ, en: hiwada-iro }
  aliases: [桧皮色]
  back: { ja: 暗い灰みの黄赤, en: Dark grayish yellow-red }
  color: 1YR 4.3/4
  description:
    ja: 社寺の屋根を葺くのに使う、ヒノキの樹皮の色である。
    en: The color of cypress bark, used to roof shrines and temples.

- id: c1-059
  front: { ja: チャイニーズレッド, en: Chinese red }
  reading: { ja: Chinese red, en: チャイニーズレッド }
  back: { ja: あざやかな黄赤, en: Vivid yellow-red }
  color: 10R 6/15
  description:
    ja: 中国の朱塗りを思わせる色で、名はレッドだがオレンジに近い。
    en: It recalls Chinese vermilion lacquer and, despite the name, is close to orange.

- id: c1-060
  front: 芥子色
  reading: { ja: からしいろ, en: karashi-iro }
  back: { ja: やわらかい黄, en: Soft yellow }
  color: 3Y 7/6
  description:
    ja: カラシナの種からつくる、練りがらしのような色である。
    en: The color of the hot paste made from ground mustard seeds.

- id: c1-061
  front: 珊瑚色
  reading: { ja: さんごいろ, en: sango-iro }
  aliases: [さんご色]
  back: { ja: 明るい赤, en: Light red }
  color: 2.5R 7/11
  description:
    ja: かんざしや帯留めに細工される、宝石サンゴの色である。
    en: The color of precious coral, carved into hairpins and sash ornaments.

- id: c1-062
  front: { ja: スレートグレイ, en: Slate gray }
  reading: { ja: Slate gray, en: スレートグレイ }
  aliases: [スレートグレー, slate grey]
  back: { ja: 暗い灰色, en: Dark gray }
  color: 2.5PB 3.5/0.5
  description:
    ja: 屋根材に使われる粘板岩、スレートの色である。
    en: The color of slate, the layered rock used for roofing.

- id: c1-063
  front: 常磐色
  reading: { ja: ときわいろ, en: tokiwa-iro }
  aliases: [常盤色]
  back: { ja: こい緑, en: Deep green }
  color: 3G 4.5/7
  description:
    ja: 松や杉など常緑樹の葉の色で、「常磐」は永く変わらないことをいう。
    en: The color of evergreens such as pine and cedar. Tokiwa means everlasting.

- id: c1-064
  front: 空色
  reading: { ja: そらいろ, en: sora-iro }
  back: { ja: 明るい青, en: Light blue }
  color: 9B 7.5/5.5
  description:
    ja: 晴れた昼の空の色で、マンセル値はスカイブルーと同じである。
    en: The color of a clear daytime sky. It shares its Munsell value with Sky blue.

- id: c1-065
  front: { ja: エクルベイジュ, en: Ecru beige }
  reading: { ja: Ecru beige, en: エクルベイジュ }
  aliases: [エクルベージュ]
  back: { ja: うすい赤みの黄, en: Pale reddish yellow }
  color: 7.5YR 8.5/4
  description:
    ja: さらしていない麻や絹の色で、「エクル」はフランス語で未加工をいう。
    en: The color of unbleached linen or silk. Ecru is French for raw.

- id: c1-066
  front: { ja: ラベンダー, en: Lavender }
  reading: { ja: Lavender, en: ラベンダー }
  back: { ja: 灰みの青みを帯びた紫, en: Grayish bluish purple }
  color: 5P 6/3
  description:
    ja: 香料に使うハーブの花にちなむ色で、ライラックより灰みが強い。
    en: Named for the flowers of the fragrant herb, and grayer than Lilac.

- id: c1-067
  front: { ja: ローシェンナ, en: Raw sienna }
  reading: { ja: Raw sienna, en: ローシェンナ }
  aliases: [ローシエナ]
  back: { ja: つよい黄赤, en: Strong yellow-red }
  color: 4YR 5/9
  description:
    ja: シエナの土を焼かずに使う顔料の色で、「ロー」は生の意味である。
    en: Earth pigment from Siena used unroasted, which is what raw means here.

- id: c1-068
  front: { ja: アップルグリーン, en: Apple green }
  reading: { ja: Apple green, en: アップルグリーン }
  back: { ja: やわらかい黄みの緑, en: Soft yellowish green }
  color: 10GY 8/5
  description:
    ja: 青リンゴの皮のような、みずみずしい色である。
    en: The fresh color of a green apple’s skin.

- id: c1-069
  front: { ja: ベビーブルー, en: Baby blue }
  reading: { ja: Baby blue, en: ベビーブルー }
  back: { ja: 明るい灰みの青, en: Light grayish blue }
  color: 10B 7.5/3
  description:
    ja: ベビーピンクと並んで乳児の服に使われる、やさしい青である。
    en: A gentle blue used, like Baby pink, for infants’ clothes.

- id: c1-070
  front: 栗色
  reading: { ja: くりいろ, en: kuri-iro }
  back: { ja: 暗い灰みの黄赤, en: Dark grayish yellow-red }
  color: 2YR 3.5/4
  description:
    ja: 栗の実の皮の色で、髪の色の形容にもよく使われる。
    en: The brown of a chestnut shell, often used to describe hair.

- id: c1-071
  front: { ja: ポピーレッド, en: Poppy red }
  reading: { ja: Poppy red, en: ポピーレッド }
  back: { ja: あざやかな赤, en: Vivid red }
  color: 4R 5/14
  description:
    ja: 野に咲くヒナゲシなど、ケシの仲間の花の色である。
    en: The color of poppies blooming in a field.

- id: c1-072
  front: { ja: クリームイエロー, en: Cream yellow }
  reading: { ja: Cream yellow, en: クリームイエロー }
  back: { ja: ごくうすい黄, en: Very pale yellow }
  color: 5Y 8.5/3.5
  description:
    ja: 牛乳からとれるクリームのような、まろやかな色である。
    en: The mellow color of dairy cream.

- id: c1-073
  front: 古代紫
  reading: { ja: こだいむらさき, en: kodai-murasaki }
  back: { ja: くすんだ紫, en: Dull purple }
  color: 7.5P 4/6
  description:
    ja: 古風な趣の渋い紫で、江戸紫より赤みに寄る。
    en: 'Literally ancient purple: a subdued shade, redder than edo-murasaki (江戸紫).'

- id: c1-074
  front: { ja: ミントグリーン, en: Mint green }
  reading: { ja: Mint green, en: ミントグリーン }
  back: { ja: 明るい緑, en: Light green }
  color: 2.5G 7.5/8
  description:
    ja: ハッカの清涼感を思わせる、すっきりした色である。
    en: A crisp green that evokes the coolness of mint.

- id: c1-075
  front: { ja: サックスブルー, en: Saxe blue }
  reading: { ja: Saxe blue, en: サックスブルー }
  back: { ja: くすんだ青, en: Dull blue }
  color: 1PB 5/4.5
  description:
    ja: 名はドイツの地方名にちなみ、「ザクセンの青」を意味する。
    en: The name means blue of Saxony, a region of Germany.

- id: c1-076
  front: 代赭
  reading: { ja: たいしゃ, en: taisha }
  back: { ja: くすんだ黄赤, en: Dull yellow-red }
  color: 2.5YR 5/8.5
  description:
    ja: 酸化鉄を含む赤土からつくる顔料の色である。
    en: The color of a pigment made from red earth rich in iron oxide.

- id: c1-077
  front: { ja: ベビーピンク, en: Baby pink }
  reading: { ja: Baby pink, en: ベビーピンク }
  back: { ja: うすい赤, en: Pale red }
  color: 4R 8.5/4
  description:
    ja: 乳児の服によく使われる、淡くやさしいピンクである。
    en: The tender pink commonly used for infants’ clothes.

- id: c1-078
  front: { ja: ナイルブルー, en: Nile blue }
  reading: { ja: Nile blue, en: ナイルブルー }
  back: { ja: くすんだ青緑, en: Dull blue-green }
  color: 10BG 5.5/5
  description:
    ja: エジプトを流れるナイル川の水にちなむ色である。
    en: Named for the waters of the Nile in Egypt.

- id: c1-079
  front: 緑青色
  reading: { ja: ろくしょういろ, en: rokusho-iro }
  back: { ja: くすんだ緑, en: Dull green }
  color: 4G 5/4
  description:
    ja: 孔雀石からつくる絵の具の色で、銅に生じるさびも同じ名で呼ぶ。
    en: The color of a paint made from malachite. The patina on copper goes by the same name.

- id: c1-080
  front: { ja: ジョンブリアン, en: Jaune brillant }
  reading: { ja: Jaune brillant, en: ジョンブリアン }
  back: { ja: あざやかな黄, en: Vivid yellow }
  color: 5Y 8.5/14
  description:
    ja: フランス語で「輝く黄」を意味する、絵の具の名である。
    en: An artists’ paint name, French for brilliant yellow.

- id: c1-081
  front: 藍色
  reading: { ja: あいいろ, en: ai-iro }
  back: { ja: 暗い青, en: Dark blue }
  color: 2PB 3/5
  description:
    ja: タデアイの葉からとる染料で、繰り返し染めた色である。
    en: The result of repeated dips in dye made from Japanese indigo leaves.

- id: c1-082
  front: { ja: タン, en: Tan }
  reading: { ja: Tan, en: タン }
  back: { ja: くすんだ黄赤, en: Dull yellow-red }
  color: 6YR 5/6
  description:
    ja: 樹皮のタンニンでなめした革の色である。
    en: The color of leather cured with tannin from tree bark.

- id: c1-083
  front: 茶鼠
  reading: { ja: ちゃねずみ, en: cha-nezumi }
  aliases: [ちゃねず]
  back: { ja: 黄赤みの灰色, en: Yellow-reddish gray }
  color: 5YR 6/1
  description:
    ja: 茶の色みをかすかに含んだ、温かみのある鼠色である。
    en: A warm gray with just a hint of brown.

- id: c1-084
  front: { ja: カーマイン, en: Carmine }
  reading: { ja: Carmine, en: カーマイン }
  back: { ja: あざやかな赤, en: Vivid red }
  color: 4R 4/14
  description:
    ja: サボテンにつく虫からとる色素に由来する、絵の具でおなじみの赤である。
    en: A paint-box red that originally came from an insect living on cacti.

- id: c1-085
  front: { ja: モーブ, en: Mauve }
  reading: { ja: Mauve, en: モーブ }
  back: { ja: つよい青みの紫, en: Strong bluish purple }
  color: 5P 4.5/9
  description:
    ja: 1856年にパーキンが発見し、最初の合成染料とされる紫である。
    en: The purple that Perkin discovered in 1856, counted as the first synthetic dye.

- id: c1-086
  front: { ja: コバルトグリーン, en: Cobalt green }
  reading: { ja: Cobalt green, en: コバルトグリーン }
  back: { ja: 明るい緑, en: Light green }
  color: 4G 7/9
  description:
    ja: コバルトと亜鉛の酸化物からつくる顔料に由来する色である。
    en: Named for a pigment made from the oxides of cobalt and zinc.

- id: c1-087
  front: 琥珀色
  reading: { ja: こはくいろ, en: kohaku-iro }
  aliases: [こはく色]
  back: { ja: くすんだ赤みの黄, en: Dull reddish yellow }
  color: 8YR 5.5/6.5
  description:
    ja: 樹脂の化石である琥珀の色で、ウイスキーの形容にも使われる。
    en: The color of amber, a fossil resin, and a favorite word for whiskey.

- id: c1-088
  front: { ja: コバルトブルー, en: Cobalt blue }
  reading: { ja: Cobalt blue, en: コバルトブルー }
  back: { ja: あざやかな青, en: Vivid blue }
  color: 3PB 4/10
  description:
    ja: コバルトとアルミニウムの酸化物からつくる顔料の色である。
    en: The color of a pigment made from the oxides of cobalt and aluminum.

- id: c1-089
  front: 柑子色
  reading: { ja: こうじいろ, en: koji-iro }
  aliases: [こうじ色]
  back: { ja: 明るい黄赤, en: Light yellow-red }
  color: 5.5YR 7.5/9
  description:
    ja: 古くからある小ぶりの柑橘、コウジの実の色である。
    en: The color of the koji, a small citrus fruit long grown in Japan.

- id: c1-090
  front: 刈安色
  reading: { ja: かりやすいろ, en: kariyasu-iro }
  back: { ja: うすい緑みの黄, en: Pale greenish yellow }
  color: 7Y 8.5/7
  description:
    ja: ススキに似た草、カリヤスで染めた涼しげな黄である。
    en: A cool yellow dyed with kariyasu, a grass that resembles silver grass.

- id: c1-091
  front: 紅梅色
  reading: { ja: こうばいいろ, en: kobai-iro }
  back: { ja: やわらかい赤, en: Soft red }
  color: 2.5R 6.5/7.5
  description:
    ja: 早春に咲く紅梅の花の色で、かさねの色目にも名が見える。
    en: The color of pink plum blossoms in early spring, and the name of a court robe combination (kasane no irome).

- id: c1-092
  front: { ja: アンバー, en: Amber }
  reading: { ja: Amber, en: アンバー }
  back: { ja: くすんだ赤みの黄, en: Dull reddish yellow }
  color: 8YR 5.5/6.5
  description:
    ja: 樹脂の化石、琥珀の色である。土の顔料のアンバー（umber）とは別の語である。
    en: The color of fossil resin. In katakana it is spelled like umber, an unrelated earth pigment.

- id: c1-093
  front: { ja: エメラルドグリーン, en: Emerald green }
  reading: { ja: Emerald green, en: エメラルドグリーン }
  back: { ja: つよい緑, en: Strong green }
  color: 4G 6/8
  description:
    ja: 宝石のエメラルドのような色で、南の海の形容にも使われる。
    en: The color of the gemstone, often used to describe tropical seas.

- id: c1-094
  front: 茄子紺
  reading: { ja: なすこん, en: nasukon }
  aliases: [なす紺]
  back: { ja: ごく暗い紫, en: Very dark purple }
  color: 7.5P 2.5/2.5
  description:
    ja: ナスの実の皮の色で、「紺」とつくが色相は紫である。
    en: The color of eggplant skin. The name says navy (kon), but the hue is purple.

- id: c1-095
  front: 縹色
  reading: { ja: はなだいろ, en: hanada-iro }
  aliases: [はなだ色]
  back: { ja: つよい青, en: Strong blue }
  color: 3PB 4/7.5
  description:
    ja: 藍だけで染めた青の古い呼び名で、浅葱色より暗く藍色より明るい。
    en: An old name for blue dyed with indigo alone, darker than asagi-iro and lighter than ai-iro.

- id: c1-096
  front: 朱色
  reading: { ja: しゅいろ, en: shu-iro }
  back: { ja: あざやかな黄みの赤, en: Vivid yellowish red }
  color: 6R 5.5/14
  description:
    ja: 硫化水銀の顔料「朱」の色で、朱肉や漆器でなじみ深い。
    en: The color of mercury sulfide pigment, familiar from seal ink and lacquerware.

- id: c1-097
  front: 黄土色
  reading: { ja: おうどいろ, en: odo-iro }
  back: { ja: くすんだ赤みの黄, en: Dull reddish yellow }
  color: 10YR 6/7.5
  description:
    ja: 黄色い土の色で、その土は太古から顔料にされてきた。
    en: The color of yellow earth, used as a pigment since prehistoric times.

- id: c1-098
  front: 若竹色
  reading: { ja: わかたけいろ, en: wakatake-iro }
  back: { ja: つよい緑, en: Strong green }
  color: 6G 6/7.5
  description:
    ja: その年に伸びた若い竹の幹のような、さわやかな緑である。
    en: The fresh green of a bamboo stalk in its first year.

- id: c1-099
  front: { ja: ミッドナイトブルー, en: Midnight blue }
  reading: { ja: Midnight blue, en: ミッドナイトブルー }
  back: { ja: ごく暗い紫みの青, en: Very dark purplish blue }
  color: 5PB 1.5/2
  description:
    ja: 真夜中の空のような、黒と見分けにくいほどの青である。
    en: A blue like the midnight sky, hard to tell from black.

- id: c1-100
  front: { ja: カナリヤ, en: Canary yellow }
  reading: { ja: Canary yellow, en: カナリヤ }
  aliases: [カナリア]
  back: { ja: 明るい緑みの黄, en: Light greenish yellow }
  color: 7Y 8.5/10
  description:
    ja: 飼い鳥として親しまれる、カナリアの羽の色である。
    en: The color of a pet canary’s feathers.

- id: c1-101
  front: { ja: チャコールグレイ, en: Charcoal gray }
  reading: { ja: Charcoal gray, en: チャコールグレイ }
  aliases: [チャコールグレー, charcoal grey]
  back: { ja: 紫みの暗い灰色, en: Purplish dark gray }
  color: 5P 3/1
  description:
    ja: 木炭のような黒に近い色で、スーツの定番色である。
    en: A near-black named for charred wood, and a standard color for suits.

- id: c1-102
  front: { ja: ライラック, en: Lilac }
  reading: { ja: Lilac, en: ライラック }
  back: { ja: やわらかい紫, en: Soft purple }
  color: 6P 7/6
  description:
    ja: リラとも呼ばれる木が、春に房状につける花の色である。
    en: The color of the flower clusters that the lilac shrub bears in spring.

- id: c1-103
  front: { ja: バーントアンバー, en: Burnt umber }
  reading: { ja: Burnt umber, en: バーントアンバー }
  back: { ja: ごく暗い赤みの黄, en: Very dark reddish yellow }
  color: 10YR 3/3
  description:
    ja: 土の顔料アンバーを焼いた色で、ローアンバーより暗く赤みに寄る。
    en: Umber earth after roasting, darker and redder than Raw umber.

- id: c1-104
  front: { ja: マラカイトグリーン, en: Malachite green }
  reading: { ja: Malachite green, en: マラカイトグリーン }
  back: { ja: こい緑, en: Deep green }
  color: 4G 4.5/9
  description:
    ja: しま模様をもつ銅の鉱物、孔雀石の色である。
    en: The color of malachite, a banded copper mineral.

- id: c1-105
  front: { ja: サーモンピンク, en: Salmon pink }
  reading: { ja: Salmon pink, en: サーモンピンク }
  back: { ja: やわらかい黄みの赤, en: Soft yellowish red }
  color: 8R 7.5/7.5
  description:
    ja: サケの身のような、オレンジがかったピンクである。
    en: The orange-tinged pink of salmon flesh.

- id: c1-106
  front: { ja: ネービーブルー, en: Navy blue }
  reading: { ja: Navy blue, en: ネービーブルー }
  aliases: [ネイビーブルー]
  back: { ja: 暗い紫みの青, en: Dark purplish blue }
  color: 6PB 2.5/4
  description:
    ja: 海軍の制服にちなむ色で、マンセル値は紺色と同じである。
    en: Named for naval uniforms. It shares its Munsell value with kon-iro (紺色).

- id: c1-107
  front: { ja: バーミリオン, en: Vermilion }
  reading: { ja: Vermilion, en: バーミリオン }
  back: { ja: あざやかな黄みの赤, en: Vivid yellowish red }
  color: 6R 5.5/14
  description:
    ja: 硫化水銀からつくる顔料の色で、マンセル値は朱色と同じである。
    en: A pigment made from mercury sulfide. It shares its Munsell value with shu-iro (朱色).

- id: c1-108
  front: 朽葉色
  reading: { ja: くちばいろ, en: kuchiba-iro }
  back: { ja: 灰みの赤みを帯びた黄, en: Grayish reddish yellow }
  color: 10YR 5/2
  description:
    ja: 地面に落ちて朽ちていく木の葉の色である。
    en: The color of fallen leaves decaying on the ground.

- id: c1-109
  front: { ja: レモンイエロー, en: Lemon yellow }
  reading: { ja: Lemon yellow, en: レモンイエロー }
  back: { ja: あざやかな緑みの黄, en: Vivid greenish yellow }
  color: 8Y 8/12
  description:
    ja: レモンの皮のような、さわやかで冷たさのある黄である。
    en: The cool, zesty yellow of lemon peel.

- id: c1-110
  front: 青磁色
  reading: { ja: せいじいろ, en: seiji-iro }
  back: { ja: やわらかい青みの緑, en: Soft bluish green }
  color: 7.5G 6.5/4
  description:
    ja: 中国で発達した焼き物、青磁の釉薬の色である。
    en: The color of the glaze on celadon, a ceramic ware developed in China.

- id: c1-111
  front: 杜若色
  reading: { ja: かきつばたいろ, en: kakitsubata-iro }
  aliases: [かきつばた色]
  back: { ja: あざやかな紫みの青, en: Vivid purplish blue }
  color: 7PB 4/10
  description:
    ja: 初夏の水辺に咲く、カキツバタの花の色である。
    en: The color of the rabbit-ear iris, which blooms by the water in early summer.

- id: c1-112
  front: 菖蒲色
  reading: { ja: あやめいろ, en: ayame-iro }
  aliases: [あやめ色]
  back: { ja: 明るい赤みの紫, en: Light reddish purple }
  color: 10P 6/10
  description:
    ja: アヤメの花にちなむ色で、同じ漢字の「しょうぶいろ」より赤みに寄る。
    en: Named for the ayame iris, and redder than shobu-iro, which is written with the same kanji.

- id: c1-113
  front: { ja: カーキー, en: Khaki }
  reading: { ja: Khaki, en: カーキー }
  aliases: [カーキ]
  back: { ja: くすんだ赤みの黄, en: Dull reddish yellow }
  color: 1Y 5/5.5
  description:
    ja: 「土ぼこりの」を意味する語に由来し、軍服の色として広まった。
    en: From a word that means dusty. It spread as a color for military uniforms.

- id: c1-114
  front: { ja: スカーレット, en: Scarlet }
  reading: { ja: Scarlet, en: スカーレット }
  back: { ja: あざやかな黄みの赤, en: Vivid yellowish red }
  color: 7R 5/14
  description:
    ja: 炎を思わせる赤で、日本語では緋色と訳されることが多い。
    en: A flame-like red, usually translated into Japanese as hi-iro (緋色).

- id: c1-115
  front: { ja: アイボリー, en: Ivory }
  reading: { ja: Ivory, en: アイボリー }
  back: { ja: 黄みのうすい灰色, en: Yellowish pale gray }
  color: 2.5Y 8.5/1.5
  description:
    ja: 象牙の色である。白に近く見えるが、系統色名では灰色に入る。
    en: The color of elephant tusk. It looks off-white, but its systematic name classes it as a gray.

- id: c1-116
  front: { ja: ボトルグリーン, en: Bottle green }
  reading: { ja: Bottle green, en: ボトルグリーン }
  back: { ja: ごく暗い緑, en: Very dark green }
  color: 5G 2.5/3
  description:
    ja: ワインなどを詰める、厚いガラス瓶の色である。
    en: The color of the thick glass used for wine bottles.

- id: c1-117
  front: { ja: ウルトラマリンブルー, en: Ultramarine blue }
  reading: { ja: Ultramarine blue, en: ウルトラマリンブルー }
  back: { ja: こい紫みの青, en: Deep purplish blue }
  color: 7.5PB 3.5/11
  description:
    ja: ラピスラズリを砕いた顔料の色で、名は「海を越えて来た青」を意味する。
    en: Originally ground lapis lazuli. The name means blue from beyond the sea.

- id: c1-118
  front: 鉄色
  reading: { ja: てついろ, en: tetsu-iro }
  back: { ja: ごく暗い青緑, en: Very dark blue-green }
  color: 2.5BG 2.5/2.5
  description:
    ja: 焼いた鉄の肌を思わせる、緑を含んだ黒っぽい色である。
    en: A near-black with green in it, suggesting the surface of forged iron.

- id: c1-119
  front: { ja: ピーチ, en: Peach }
  reading: { ja: Peach, en: ピーチ }
  back: { ja: 明るい灰みの黄赤, en: Light grayish yellow-red }
  color: 3YR 8/3.5
  description:
    ja: 桃の果肉の色である。花の色を指す桃色より黄みに寄る。
    en: The color of peach flesh, yellower than momo-iro (桃色), which refers to the blossom.

- id: c1-120
  front: 黄蘗色
  reading: { ja: きはだいろ, en: kihada-iro }
  aliases: [きはだ色, 黄檗色]
  back: { ja: 明るい黄緑, en: Light yellow-green }
  color: 9Y 8/8
  description:
    ja: キハダの樹皮の黄色い内側で染めた色である。
    en: Dyed with the yellow inner bark of the Amur cork tree.

- id: c1-121
  front: 牡丹色
  reading: { ja: ぼたんいろ, en: botan-iro }
  back: { ja: あざやかな赤紫, en: Vivid red-purple }
  color: 3RP 5/14
  description:
    ja: 幾重にも花びらを重ねる、大輪のボタンの花の色である。
    en: The color of a large, many-petaled tree peony blossom.

- id: c1-122
  front: 煤竹色
  reading: { ja: すすたけいろ, en: susutake-iro }
  aliases: [すす竹色]
  back: { ja: 赤みを帯びた黄みの暗い灰色, en: Reddish-yellowish dark gray }
  color: 9.5YR 3.5/1.5
  description:
    ja: いろりの煙で長年いぶされた竹の色である。
    en: The color of bamboo darkened by years of smoke from the hearth.

- id: c1-123
  front: 利休鼠
  reading: { ja: りきゅうねずみ, en: rikyu-nezumi }
  aliases: [りきゅうねず]
  back: { ja: 緑みの灰色, en: Greenish gray }
  color: 2.5G 5/1
  description:
    ja: 茶人の千利休の名を借りた鼠色で、茶葉を思わせる緑みをもつ。
    en: A gray with a tea-leaf tinge that borrows the name of the tea master Sen no Rikyu.

- id: c1-124
  front: { ja: ベージュ, en: Beige }
  reading: { ja: Beige, en: ベージュ }
  back: { ja: 明るい灰みの赤みを帯びた黄, en: Light grayish reddish yellow }
  color: 10YR 7/2.5
  description:
    ja: 染めも漂白もしていない羊毛を指すフランス語に由来する。
    en: From the French word for wool that is neither dyed nor bleached.

- id: c1-125
  front: { ja: パープル, en: Purple }
  reading: { ja: Purple, en: パープル }
  back: { ja: あざやかな紫, en: Vivid purple }
  color: 7.5P 5/12
  description:
    ja: 語源は、古代に高価な染料をとった巻貝にさかのぼる。
    en: The word goes back to the sea snail that yielded a costly dye in antiquity.

- id: c1-126
  front: { ja: ビリジアン, en: Viridian }
  reading: { ja: Viridian, en: ビリジアン }
  aliases: [ビリジャン]
  back: { ja: くすんだ青みの緑, en: Dull bluish green }
  color: 8G 4/6
  description:
    ja: 含水酸化クロムの顔料の色で、水彩絵の具の緑としておなじみである。
    en: A hydrated chromium oxide pigment, the familiar green of watercolor sets.

- id: c1-127
  front: 群青色
  reading: { ja: ぐんじょういろ, en: gunjo-iro }
  back: { ja: こい紫みの青, en: Deep purplish blue }
  color: 7.5PB 3.5/11
  description:
    ja: 青い鉱物の藍銅鉱を砕いてつくる、日本画の岩絵の具に由来する色である。
    en: Named for a Japanese painting pigment made by crushing azurite, a blue mineral.

- id: c1-128
  front: { ja: ランプブラック, en: Lamp black }
  reading: { ja: Lamp black, en: ランプブラック }
  back: { ja: 黒, en: Black }
  color: N1
  description:
    ja: 油を燃やして出るすすを集めた、黒い顔料の色である。
    en: A black pigment made of soot collected from burning oil.

- id: c1-129
  front: { ja: ローアンバー, en: Raw umber }
  reading: { ja: Raw umber, en: ローアンバー }
  back: { ja: 暗い黄, en: Dark yellow }
  color: 2.5Y 4/6
  description:
    ja: 鉄とマンガンの酸化物を含む土を、焼かずに使う顔料の色である。
    en: An unroasted earth pigment that contains iron and manganese oxides.

- id: c1-130
  front: 薔薇色
  reading: { ja: ばらいろ, en: bara-iro }
  aliases: [ばら色]
  back: { ja: 赤系の色, en: A shade of red }
  color: 1R 5/13
  description:
    ja: 赤いバラの花の色で、幸福や希望のたとえにも使われる。
    en: The color of a red rose, and a figure of speech for happiness and hope.

- id: c1-131
  front: 抹茶色
  reading: { ja: まっちゃいろ, en: matcha-iro }
  back: { ja: 黄緑系の色, en: A shade of yellow-green }
  color: 2GY 7.5/4
  description:
    ja: 点てた抹茶の泡のような、穏やかな色である。
    en: A gentle green like the froth on a bowl of whisked matcha.

- id: c1-132
  front: { ja: ホリゾンブルー, en: Horizon blue }
  reading: { ja: Horizon blue, en: ホリゾンブルー }
  back: { ja: 青系の色, en: A shade of blue }
  color: 7.5B 7/4
  description:
    ja: 地平線近くの、白くかすんだ空の色である。
    en: The color of the hazy sky just above the horizon.

- id: c1-133
  front: { ja: クロムイエロー, en: Chrome yellow }
  reading: { ja: Chrome yellow, en: クロムイエロー }
  back: { ja: 黄系の色, en: A shade of yellow }
  color: 3Y 8/12
  description:
    ja: クロム酸鉛を主成分とする合成顔料、黄鉛の色である。
    en: The color of a synthetic pigment made mainly of lead chromate.

- id: c1-134
  front: 紅海老茶
  reading: { ja: べにえびちゃ, en: beni-ebicha }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 7.5R 3/5
  description:
    ja: 海老茶の赤みをわずかに強めた色である。
    en: A slightly redder version of the maroon brown ebicha (海老茶).

- id: c1-135
  front: 藤納戸
  reading: { ja: ふじなんど, en: fuji-nando }
  back: { ja: 青紫系の色, en: A shade of purple-blue }
  color: 9PB 4.5/7.5
  description:
    ja: 藤色と納戸色の名を合わせた色で、藤色より暗く青みに寄る。
    en: Its name joins fuji-iro and nando-iro, and it is darker and bluer than fuji-iro (藤色).

- id: c1-136
  front: 赤橙
  reading: { ja: あかだいだい, en: aka-daidai }
  back: { ja: オレンジ系の色, en: A shade of orange }
  color: 10R 5.5/14
  description:
    ja: 赤と橙の間にある、おき火のような色である。
    en: A color between red and orange, like glowing embers.

- id: c1-137
  front: { ja: スカイグレイ, en: Sky gray }
  reading: { ja: Sky gray, en: スカイグレイ }
  aliases: [スカイグレー, sky grey]
  back: { ja: グレー系の色, en: A shade of gray }
  color: 7.5B 7.5/0.5
  description:
    ja: 薄曇りの空のような、かすかに青を含む灰色である。
    en: A gray with a trace of blue, like a thinly clouded sky.

- id: c1-138
  front: { ja: コーラルレッド, en: Coral red }
  reading: { ja: Coral red, en: コーラルレッド }
  back: { ja: ピンク系の色, en: A shade of pink }
  color: 2.5R 7/11
  description:
    ja: 磨いたサンゴの色で、名はレッドだが見た目はピンクに近い。
    en: The color of polished coral. Despite the name, it looks closer to pink.

- id: c1-139
  front: { ja: ローズレッド, en: Rose red }
  reading: { ja: Rose red, en: ローズレッド }
  back: { ja: 赤系の色, en: A shade of red }
  color: 7.5RP 5/12
  description:
    ja: 紅バラの花の色で、ローズよりやや紫に寄る。
    en: The color of a crimson rose, a little more purple than Rose.

- id: c1-140
  front: 小豆色
  reading: { ja: あずきいろ, en: azuki-iro }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 8R 4.5/4.5
  description:
    ja: 小豆の皮のような、落ち着いた赤茶色である。
    en: The quiet reddish brown of azuki bean skins.

- id: c1-141
  front: 黄緑
  reading: { ja: きみどり, en: kimidori }
  back: { ja: 黄緑系の色, en: A shade of yellow-green }
  color: 2.5GY 7.5/11
  description:
    ja: 黄と緑の間の色で、JISの基本色名の一つでもある。
    en: The hue between yellow and green, and one of the JIS basic color names.

- id: c1-142
  front: 白群
  reading: { ja: びゃくぐん, en: byakugun }
  back: { ja: 青系の色, en: A shade of blue }
  color: 3B 7/4.5
  description:
    ja: 岩絵の具の群青を細かく砕いて得る、白っぽい青である。
    en: The whitish blue made by grinding the mineral pigment gunjo very fine.

- id: c1-143
  front: { ja: ココアブラウン, en: Cocoa brown }
  reading: { ja: Cocoa brown, en: ココアブラウン }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 2YR 3.5/4
  description:
    ja: 飲み物のココアの色で、チョコレートより明るい。
    en: The color of a cup of cocoa, lighter than Chocolate.

- id: c1-144
  front: 紺藍
  reading: { ja: こんあい, en: kon-ai }
  back: { ja: 青紫系の色, en: A shade of purple-blue }
  color: 9PB 2.5/9.5
  description:
    ja: 紺と藍の名を重ねた色で、そのどちらよりも紫に寄る。
    en: Its name joins navy and indigo, yet it leans more toward violet than either.

- id: c1-145
  front: 紅色
  reading: { ja: べにいろ, en: beni-iro }
  back: { ja: 赤系の色, en: A shade of red }
  color: 3R 4/14
  description:
    ja: 紅花の花びらからとれる色素の赤で、口紅にも使われた。
    en: The red drawn from safflower petals, once used as lip rouge.

- id: c1-146
  front: 青竹色
  reading: { ja: あおたけいろ, en: aotake-iro }
  back: { ja: 青緑系の色, en: A shade of blue-green }
  color: 2.5BG 6.5/4
  description:
    ja: 成長した竹の幹の色で、若竹色より青みに寄る。
    en: The color of a full-grown bamboo stalk, bluer than young bamboo (若竹色).

- id: c1-147
  front: { ja: オリーブドラブ, en: Olive drab }
  reading: { ja: Olive drab, en: オリーブドラブ }
  back: { ja: オリーブ系の色, en: A shade of olive }
  color: 7.5Y 4/2
  description:
    ja: オリーブをさらにくすませた色で、軍用の服や車両に多い。
    en: An even duller olive, common on military clothing and vehicles.

- id: c1-148
  front: 柿色
  reading: { ja: かきいろ, en: kaki-iro }
  back: { ja: オレンジ系の色, en: A shade of orange }
  color: 10R 5.5/12
  description:
    ja: 秋に熟した柿の実の皮のような色である。
    en: The color of a persimmon’s skin when it ripens in autumn.

- id: c1-149
  front: 水色
  reading: { ja: みずいろ, en: mizu-iro }
  back: { ja: 青系の色, en: A shade of blue }
  color: 6B 8/4
  description:
    ja: 澄んだ水を思わせる淡い色で、空色よりやや緑に寄る。
    en: A pale color that evokes clear water, a little greener than sora-iro (空色).

- id: c1-150
  front: 白
  reading: { ja: しろ, en: shiro }
  back: { ja: 白系の色, en: A shade of white }
  color: N9.5
  description:
    ja: 最も明るい無彩色で、どの波長の光もよく反射する。
    en: The lightest neutral, which reflects every visible wavelength strongly.

- id: c1-151
  front: 赤茶
  reading: { ja: あかちゃ, en: akacha }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 9R 4.5/9
  description:
    ja: 赤土や素焼きの鉢に見られるような、赤みの勝った茶色である。
    en: A brown in which red dominates, as in red clay or an unglazed pot.

- id: c1-152
  front: 藍鼠
  reading: { ja: あいねず, en: ainezu }
  back: { ja: グレー系の色, en: A shade of gray }
  color: 7.5B 4.5/2.5
  description:
    ja: 藍の色みを含んだ鼠色で、雨雲のように青みがある。
    en: A gray tinged with indigo, bluish like a rain cloud.

- id: c1-153
  front: 卵色
  reading: { ja: たまごいろ, en: tamago-iro }
  back: { ja: 黄系の色, en: A shade of yellow }
  color: 10YR 8/7.5
  description:
    ja: 卵の黄身を溶いたような、温かみのある黄である。
    en: A warm, mellow yellow like beaten egg yolk.

- id: c1-154
  front: { ja: コチニールレッド, en: Cochineal red }
  reading: { ja: Cochineal red, en: コチニールレッド }
  back: { ja: 赤系の色, en: A shade of red }
  color: 10RP 4/12
  description:
    ja: サボテンにつく昆虫、コチニールカイガラムシからとる染料の色である。
    en: The color of the dye taken from cochineal, a scale insect that lives on cacti.

- id: c1-155
  front: 苔色
  reading: { ja: こけいろ, en: koke-iro }
  back: { ja: 黄緑系の色, en: A shade of yellow-green }
  color: 2.5GY 5/5
  description:
    ja: 庭石や古木をおおうコケのような、渋い緑である。
    en: The subdued green of moss on garden stones and old trees.

- id: c1-156
  front: { ja: ブルー, en: Blue }
  reading: { ja: Blue, en: ブルー }
  back: { ja: 青系の色, en: A shade of blue }
  color: 2.5PB 4.5/10
  description:
    ja: 英語の基本色名で、JISでは和名の青より彩度が低い。
    en: The basic English term. JIS sets it less saturated than the Japanese ao (青).

- id: c1-157
  front: 藤紫
  reading: { ja: ふじむらさき, en: fuji-murasaki }
  back: { ja: 青紫系の色, en: A shade of purple-blue }
  color: 0.5P 6/9
  description:
    ja: 藤色の紫みを強め、ひときわはっきりさせた色である。
    en: A stronger, more purple version of fuji-iro (藤色).

- id: c1-158
  front: 赤錆色
  reading: { ja: あかさびいろ, en: akasabi-iro }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 9R 3.5/8.5
  description:
    ja: 鉄に浮いた赤さびの色で、錆色よりずっと彩度が高い。
    en: The color of red rust on iron, far more saturated than sabi-iro (錆色).

- id: c1-159
  front: { ja: ピンク, en: Pink }
  reading: { ja: Pink, en: ピンク }
  back: { ja: ピンク系の色, en: A shade of pink }
  color: 2.5R 7/7
  description:
    ja: 赤に白を混ぜたような色で、英語ではナデシコ類の花の名でもある。
    en: Red lightened with white. The word also names flowers of the genus Dianthus.

- id: c1-160
  front: 墨
  reading: { ja: すみ, en: sumi }
  back: { ja: 黒系の色, en: A shade of black }
  color: N2
  description:
    ja: すすをにかわで固めた墨の色で、JISでは黒よりわずかに明るい。
    en: The color of ink made from soot and glue. JIS sets it slightly lighter than kuro (黒).

- id: c1-161
  front: { ja: キャロットオレンジ, en: Carrot orange }
  reading: { ja: Carrot orange, en: キャロットオレンジ }
  back: { ja: オレンジ系の色, en: A shade of orange }
  color: 10R 5/11
  description:
    ja: ニンジンの根のような、赤みの強いオレンジである。
    en: The red-leaning orange of a carrot.

- id: c1-162
  front: 肉桂色
  reading: { ja: にっけいいろ, en: nikkei-iro }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 10R 5.5/6
  description:
    ja: 香辛料になるニッケイの樹皮の色で、シナモンの色にあたる。
    en: The color of cinnamon bark, dried for use as a spice.

- id: c1-163
  front: 紅赤
  reading: { ja: べにあか, en: beni-aka }
  back: { ja: 赤系の色, en: A shade of red }
  color: 3.5R 4/13
  description:
    ja: 紅色と赤の間に位置する、華やかな赤である。
    en: A showy red that falls between beni-iro (紅色) and plain red (赤).

- id: c1-164
  front: { ja: シーグリーン, en: Sea green }
  reading: { ja: Sea green, en: シーグリーン }
  back: { ja: 黄緑系の色, en: A shade of yellow-green }
  color: 6GY 7/8
  description:
    ja: 海にちなむ名だが、JISの色は青緑ではなく若葉の色に近い。
    en: Named for the sea, yet the JIS color is closer to young leaves than to blue-green.

- id: c1-165
  front: 青
  reading: { ja: あお, en: ao }
  back: { ja: 青系の色, en: A shade of blue }
  color: 10B 4/14
  description:
    ja: 基本色名の一つで、「青葉」のように緑まで含めて使われてきた。
    en: A basic color term that has long covered green too, as in aoba (green leaves).

- id: c1-166
  front: { ja: パールグレイ, en: Pearl gray }
  reading: { ja: Pearl gray, en: パールグレイ }
  aliases: [パールグレー, pearl grey]
  back: { ja: グレー系の色, en: A shade of gray }
  color: N7
  description:
    ja: 真珠を思わせる上品な灰色で、シルバーグレイよりわずかに明るい。
    en: A refined gray that suggests pearls, slightly lighter than Silver gray.

- id: c1-167
  front: { ja: パンジー, en: Pansy }
  reading: { ja: Pansy, en: パンジー }
  back: { ja: 青紫系の色, en: A shade of purple-blue }
  color: 1P 2.5/10
  description:
    ja: パンジーの花びらの、ビロードのような濃い紫である。
    en: The velvety, dense purple of pansy petals.

- id: c1-168
  front: { ja: ブラウン, en: Brown }
  reading: { ja: Brown, en: ブラウン }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 5YR 3.5/4
  description:
    ja: 木や土の色を広く指す英語で、マンセル値は茶色と同じである。
    en: The broad English term for wood and soil colors. It shares its Munsell value with cha-iro (茶色).

- id: c1-169
  front: { ja: ルビーレッド, en: Ruby red }
  reading: { ja: Ruby red, en: ルビーレッド }
  back: { ja: 赤系の色, en: A shade of red }
  color: 10RP 4/14
  description:
    ja: 宝石のルビーのような、紫を含んださえた赤である。
    en: A brilliant red with a hint of purple, like the gemstone.

- id: c1-170
  front: 樺色
  reading: { ja: かばいろ, en: kaba-iro }
  back: { ja: オレンジ系の色, en: A shade of orange }
  color: 10R 4.5/11
  description:
    ja: カバザクラの樹皮の色とも、ガマの穂の色ともいわれる、茶みの橙である。
    en: A brownish orange, traced either to wild cherry bark or to the heads of cattails.

- id: c1-171
  front: 向日葵色
  reading: { ja: ひまわりいろ, en: himawari-iro }
  aliases: [ひまわり色]
  back: { ja: 黄系の色, en: A shade of yellow }
  color: 2Y 8/14
  description:
    ja: 真夏のヒマワリの花びらの色で、蒲公英色より赤みに寄る。
    en: The color of sunflower petals in midsummer, warmer than dandelion yellow (蒲公英色).

- id: c1-172
  front: 若草色
  reading: { ja: わかくさいろ, en: wakakusa-iro }
  back: { ja: 黄緑系の色, en: A shade of yellow-green }
  color: 3GY 7/10
  description:
    ja: 早春に芽を出したばかりの草の色で、草色より明るくさえている。
    en: The color of grass just sprouting in spring, lighter and brighter than kusa-iro (草色).

- id: c1-173
  front: 濃藍
  reading: { ja: こいあい, en: koiai }
  back: { ja: 青系の色, en: A shade of blue }
  color: 2PB 2/3.5
  description:
    ja: 藍色をさらに染め重ねた、夜の海のような色である。
    en: Indigo dyed well past ai-iro (藍色), as dark as the sea at night.

- id: c1-174
  front: 錆色
  reading: { ja: さびいろ, en: sabi-iro }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 10R 3/3.5
  description:
    ja: 古びた鉄をおおうさびのような、沈んだ茶色である。
    en: The somber brown of rust on long-weathered iron.

- id: c1-175
  front: { ja: ピーコックブルー, en: Peacock blue }
  reading: { ja: Peacock blue, en: ピーコックブルー }
  back: { ja: 青緑系の色, en: A shade of blue-green }
  color: 10BG 4/8.5
  description:
    ja: クジャクの羽の青い輝きの色で、ピーコックグリーンより青みに寄る。
    en: The blue sheen of peacock plumage, bluer than Peacock green.

- id: c1-176
  front: 躑躅色
  reading: { ja: つつじいろ, en: tsutsuji-iro }
  aliases: [つつじ色]
  back: { ja: ピンク系の色, en: A shade of pink }
  color: 7RP 5/13
  description:
    ja: 春の植え込みを埋めるツツジの花のような、強いピンクである。
    en: The intense pink of azaleas that cover hedges in spring.

- id: c1-177
  front: { ja: ホワイト, en: White }
  reading: { ja: White, en: ホワイト }
  back: { ja: 白系の色, en: A shade of white }
  color: N9.5
  description:
    ja: 英語の基本色名で、マンセル値は和名の白と同じである。
    en: The basic English term. It shares its Munsell value with the Japanese shiro (白).

- id: c1-178
  front: { ja: アッシュグレイ, en: Ash gray }
  reading: { ja: Ash gray, en: アッシュグレイ }
  aliases: [アッシュグレー, ash grey]
  back: { ja: グレー系の色, en: A shade of gray }
  color: N6
  description:
    ja: 木を燃やしたあとの灰の色で、JISでは和名の灰色より明るい。
    en: The color of wood ash. JIS sets it lighter than the Japanese hai-iro (灰色).

- id: c1-179
  front: 臙脂
  reading: { ja: えんじ, en: enji }
  back: { ja: 赤系の色, en: A shade of red }
  color: 4R 4/11
  description:
    ja: 深みのある赤で、校旗やネクタイでもなじみ深い。
    en: A full-bodied crimson, familiar from school flags and neckties.

- id: c1-180
  front: 青紫
  reading: { ja: あおむらさき, en: aomurasaki }
  back: { ja: 青紫系の色, en: A shade of purple-blue }
  color: 2.5P 4/14
  description:
    ja: 青と紫の間の基本色名で、スペクトルの短波長の端の色に近い。
    en: The basic name for the hue between blue and purple, near the short-wave end of the spectrum.

- id: c1-181
  front: 草色
  reading: { ja: くさいろ, en: kusa-iro }
  back: { ja: 黄緑系の色, en: A shade of yellow-green }
  color: 5GY 5/5
  description:
    ja: 夏に向かって茂り、色を深めた草の色である。
    en: The color of grass that has thickened and darkened toward summer.

- id: c1-182
  front: { ja: アイアンブルー, en: Iron blue }
  reading: { ja: Iron blue, en: アイアンブルー }
  back: { ja: 青系の色, en: A shade of blue }
  color: 5PB 3/4
  description:
    ja: 鉄を含む青色顔料を成分から呼んだ名で、プルシャンブルーの別名である。
    en: Another name for Prussian blue, after the iron in the pigment.

- id: c1-183
  front: 駱駝色
  reading: { ja: らくだいろ, en: rakuda-iro }
  aliases: [らくだ色]
  back: { ja: 茶系の色, en: A shade of brown }
  color: 4YR 5.5/6
  description:
    ja: ラクダの毛や、その毛織物のような色である。
    en: The color of camel hair and the cloth woven from it.

- id: c1-184
  front: 黄赤
  reading: { ja: きあか, en: kiaka }
  back: { ja: オレンジ系の色, en: A shade of orange }
  color: 2.5YR 5.5/13
  description:
    ja: 赤と黄の間の色で、JISは「橙」ではなくこの名を基本色名とする。
    en: The hue between red and yellow. JIS uses this word, not daidai (橙), as its basic name.

- id: c1-185
  front: { ja: レグホーン, en: Leghorn }
  reading: { ja: Leghorn, en: レグホーン }
  back: { ja: ベージュ系の色, en: A shade of beige }
  color: 2.5Y 8/4
  description:
    ja: 麦わら帽子のような、乾いた淡い黄である。
    en: A dry, pale yellow like a straw hat.

- id: c1-186
  front: 黄茶
  reading: { ja: きちゃ, en: kicha }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 4YR 5/9
  description:
    ja: こんがり焼けたパンの皮のような、黄みの強い茶色である。
    en: A yellow-leaning brown, like a well-baked bread crust.

- id: c1-187
  front: { ja: ローズ, en: Rose }
  reading: { ja: Rose, en: ローズ }
  back: { ja: 赤系の色, en: A shade of red }
  color: 1R 5/14
  description:
    ja: バラの花を代表する赤で、和名の薔薇色とごく近い。
    en: The classic red of a rose, very close to the Japanese bara-iro (薔薇色).

- id: c1-188
  front: { ja: アイビーグリーン, en: Ivy green }
  reading: { ja: Ivy green, en: アイビーグリーン }
  back: { ja: 黄緑系の色, en: A shade of yellow-green }
  color: 7.5GY 4/5
  description:
    ja: 壁をはうキヅタの葉のような、深い緑である。
    en: The deep green of ivy leaves climbing a wall.

- id: c1-189
  front: 勿忘草色
  reading: { ja: わすれなぐさいろ, en: wasurenagusa-iro }
  back: { ja: 青系の色, en: A shade of blue }
  color: 3PB 7/6
  description:
    ja: 春に咲くワスレナグサの、小さな花の色である。
    en: The color of the tiny forget-me-not flowers of spring.

- id: c1-190
  front: 菫色
  reading: { ja: すみれいろ, en: sumire-iro }
  back: { ja: 青紫系の色, en: A shade of purple-blue }
  color: 2.5P 4/11
  description:
    ja: 春の道端に咲くスミレの花の色で、マンセル値はバイオレットと同じである。
    en: The color of wild violets in spring. It shares its Munsell value with the loan word Violet.

- id: c1-191
  front: 黄色
  reading: { ja: きいろ, en: ki-iro }
  back: { ja: 黄系の色, en: A shade of yellow }
  color: 5Y 8/14
  description:
    ja: 純色の中で最も明るい色相で、JISではイエローより明度がやや低い。
    en: The lightest of the pure hues. JIS sets it slightly darker than the loan word Yellow.

- id: c1-192
  front: 鼠色
  reading: { ja: ねずみいろ, en: nezumi-iro }
  back: { ja: グレー系の色, en: A shade of gray }
  color: N5.5
  description:
    ja: ネズミの毛にちなむ色で、江戸時代に多くの派生色が生まれた。
    en: Mouse gray, which gave rise to a host of variations in the Edo period.

- id: c1-193
  front: { ja: コルク, en: Cork }
  reading: { ja: Cork, en: コルク }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 7YR 5.5/4
  description:
    ja: ワインの栓に使われる、コルクガシの樹皮の色である。
    en: The color of cork oak bark, as seen in wine stoppers.

- id: c1-194
  front: 黒
  reading: { ja: くろ, en: kuro }
  back: { ja: 黒系の色, en: A shade of black }
  color: N1.5
  description:
    ja: 光をほとんど吸収する色で、JISではブラックよりわずかに明るい。
    en: The color that absorbs nearly all light. JIS sets it slightly lighter than the loan word Black.

- id: c1-195
  front: { ja: オレンジ, en: Orange }
  reading: { ja: Orange, en: オレンジ }
  back: { ja: オレンジ系の色, en: A shade of orange }
  color: 5YR 6.5/13
  description:
    ja: 果物のオレンジの皮の色で、マンセル値は橙色と同じである。
    en: The color of orange peel. It shares its Munsell value with daidai-iro (橙色).

- id: c1-196
  front: 赤
  reading: { ja: あか, en: aka }
  back: { ja: 赤系の色, en: A shade of red }
  color: 5R 4/14
  description:
    ja: 血や火を思わせる基本色名で、JISではレッドより明度が低い。
    en: The basic term that evokes blood and fire. JIS sets it darker than the loan word Red.

- id: c1-197
  front: 若葉色
  reading: { ja: わかばいろ, en: wakaba-iro }
  back: { ja: 黄緑系の色, en: A shade of yellow-green }
  color: 7GY 7.5/4.5
  description:
    ja: 初夏の木々の、開いて間もない葉の色である。
    en: The tender green of newly opened leaves in early summer.

- id: c1-198
  front: { ja: シェルピンク, en: Shell pink }
  reading: { ja: Shell pink, en: シェルピンク }
  back: { ja: ピンク系の色, en: A shade of pink }
  color: 10R 8.5/3.5
  description:
    ja: 貝殻の内側に見られるような、ほのかなピンクである。
    en: The delicate pink found inside a seashell.

- id: c1-199
  front: 露草色
  reading: { ja: つゆくさいろ, en: tsuyukusa-iro }
  back: { ja: 青系の色, en: A shade of blue }
  color: 3PB 5/11
  description:
    ja: 夏の朝に咲くツユクサの花の色で、その汁の色は水で落ちやすい。
    en: The color of the dayflower on a summer morning. Its juice washes out easily in water.

- id: c1-200
  front: 灰茶
  reading: { ja: はいちゃ, en: haicha }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 5YR 4.5/3
  description:
    ja: 灰をまぶしたように色みを抑えた茶色である。
    en: A brown toned down as though dusted with ash.

- id: c1-201
  front: 鳩羽色
  reading: { ja: はとばいろ, en: hatoba-iro }
  back: { ja: 青紫系の色, en: A shade of purple-blue }
  color: 2.5P 4/3.5
  description:
    ja: ハトの羽に見られるような、灰色がかった紫である。
    en: The grayish purple seen in a pigeon’s feathers.

- id: c1-202
  front: 青緑
  reading: { ja: あおみどり, en: aomidori }
  back: { ja: 青緑系の色, en: A shade of blue-green }
  color: 7.5BG 5/12
  description:
    ja: 青と緑の間の基本色名で、色相環では赤のほぼ反対にある。
    en: The basic name for the hue between blue and green, roughly opposite red on the hue circle.

- id: c1-203
  front: 紅樺色
  reading: { ja: べにかばいろ, en: benikaba-iro }
  back: { ja: 赤系の色, en: A shade of red }
  color: 6R 4/8.5
  description:
    ja: 樺色に紅を加えたような、茶色がかった赤である。
    en: A brownish red, like kaba-iro (樺色) with crimson added.

- id: c1-204
  front: 白緑
  reading: { ja: びゃくろく, en: byakuroku }
  back: { ja: 緑系の色, en: A shade of green }
  color: 2.5G 8.5/2.5
  description:
    ja: 緑青の粒を細かく砕いて白っぽくした、日本画の絵の具の色である。
    en: 'A Japanese painting pigment: malachite ground so fine that it turns whitish.'

- id: c1-205
  front: 胡粉色
  reading: { ja: ごふんいろ, en: gofun-iro }
  back: { ja: 白系の色, en: A shade of white }
  color: 2.5Y 9.2/0.5
  description:
    ja: 貝殻を砕いてつくる白い顔料の色で、日本画や人形の顔に使われる。
    en: A white pigment of crushed shells, used in Japanese painting and on dolls’ faces.

- id: c1-206
  front: 茶色
  reading: { ja: ちゃいろ, en: cha-iro }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 5YR 3.5/4
  description:
    ja: 茶を煎じた汁で染めた色に由来するとされる。
    en: Literally tea color, said to come from cloth dyed in brewed tea.

- id: c1-207
  front: { ja: プルシャンブルー, en: Prussian blue }
  reading: { ja: Prussian blue, en: プルシャンブルー }
  aliases: [プルシアンブルー]
  back: { ja: 青系の色, en: A shade of blue }
  color: 5PB 3/4
  description:
    ja: ベルリンで生まれた合成顔料の色で、北斎の版画にも使われた。
    en: A synthetic pigment first made in Berlin and used in Hokusai’s prints.

- id: c1-208
  front: 肌色
  reading: { ja: はだいろ, en: hada-iro }
  back: { ja: オレンジ系の色, en: A shade of orange }
  color: 5YR 8/5
  description:
    ja: 淡いオレンジを指す慣用名である。実際の肌の色は人によって異なる。
    en: A conventional name, literally skin color, for a pale orange. Real skin tones vary widely.

- id: c1-209
  front: { ja: ローズグレイ, en: Rose gray }
  reading: { ja: Rose gray, en: ローズグレイ }
  aliases: [ローズグレー, rose grey]
  back: { ja: グレー系の色, en: A shade of gray }
  color: 2.5R 5.5/1
  description:
    ja: バラの赤をほんの少し溶かしたような、温かい灰色である。
    en: A warm gray with the slightest touch of rose.

- id: c1-210
  front: 焦茶
  reading: { ja: こげちゃ, en: kogecha }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 5YR 3/2
  description:
    ja: 物が焦げたあとのような、黒に近づいた茶色である。
    en: A blackish brown, like something that has been scorched.

- id: c1-211
  front: { ja: イエロー, en: Yellow }
  reading: { ja: Yellow, en: イエロー }
  back: { ja: 黄系の色, en: A shade of yellow }
  color: 5Y 8.5/14
  description:
    ja: 英語の基本色名で、色料の三原色の一つの名でもある。
    en: The basic English term, and the name of one of the three subtractive primaries.

- id: c1-212
  front: { ja: ストロベリー, en: Strawberry }
  reading: { ja: Strawberry, en: ストロベリー }
  back: { ja: 赤系の色, en: A shade of red }
  color: 1R 4/14
  description:
    ja: よく熟したイチゴの実にちなむ赤である。
    en: A red named for fully ripe strawberries.

- id: c1-213
  front: { ja: グリーン, en: Green }
  reading: { ja: Green, en: グリーン }
  back: { ja: 緑系の色, en: A shade of green }
  color: 2.5G 5.5/10
  description:
    ja: 英語の基本色名で、JISでは和名の緑より明度が1低い。
    en: The basic English term. JIS sets it one value step darker than the Japanese midori (緑).

- id: c1-214
  front: 紺青
  reading: { ja: こんじょう, en: konjo }
  back: { ja: 青系の色, en: A shade of blue }
  color: 5PB 3/4
  description:
    ja: 鉄を含む青色顔料の名でもあり、マンセル値はプルシャンブルーと同じである。
    en: Also the name of an iron-based pigment. It shares its Munsell value with Prussian blue.

- id: c1-215
  front: { ja: ヘリオトロープ, en: Heliotrope }
  reading: { ja: Heliotrope, en: ヘリオトロープ }
  back: { ja: 青紫系の色, en: A shade of purple-blue }
  color: 2P 5/10.5
  description:
    ja: 甘い香りで知られる、ヘリオトロープの花の色である。
    en: The color of heliotrope flowers, known for their sweet scent.

- id: c1-216
  front: { ja: ネールピンク, en: Nail pink }
  reading: { ja: Nail pink, en: ネールピンク }
  aliases: [ネイルピンク]
  back: { ja: ピンク系の色, en: A shade of pink }
  color: 10R 8/4
  description:
    ja: 血色のよい爪のような、ベージュ寄りのピンクである。
    en: A beige-leaning pink like a healthy fingernail.

- id: c1-217
  front: { ja: バフ, en: Buff }
  reading: { ja: Buff, en: バフ }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 8YR 6.5/5
  description:
    ja: 牛や鹿の皮を柔らかく仕上げた、もみ革の色である。
    en: The color of soft, napped leather made from ox or deer hide.

- id: c1-218
  front: 橙色
  reading: { ja: だいだいいろ, en: daidai-iro }
  back: { ja: オレンジ系の色, en: A shade of orange }
  color: 5YR 6.5/13
  description:
    ja: 正月飾りに使う柑橘、ダイダイの実の色である。
    en: The color of the bitter orange used in New Year decorations.

- id: c1-219
  front: 紅緋
  reading: { ja: べにひ, en: benihi }
  back: { ja: 赤系の色, en: A shade of red }
  color: 6.8R 5.5/14
  description:
    ja: 紅と緋という二つの赤の名を重ねた、炎のような色である。
    en: A fiery color whose name joins two words for red, crimson and scarlet.

- id: c1-220
  front: 鉛色
  reading: { ja: なまりいろ, en: namari-iro }
  back: { ja: グレー系の色, en: A shade of gray }
  color: 2.5PB 5/1
  description:
    ja: 鉛の表面のような色で、重く曇った空の形容に使われる。
    en: The color of lead, used to describe a heavy, overcast sky.

- id: c1-221
  front: 緑
  reading: { ja: みどり, en: midori }
  back: { ja: 緑系の色, en: A shade of green }
  color: 2.5G 6.5/10
  description:
    ja: 草木の葉を思わせる基本色名で、JISではグリーンより明度が高い。
    en: The basic term that evokes foliage. JIS sets it lighter than the loan word Green.

- id: c1-222
  front: 瑠璃紺
  reading: { ja: るりこん, en: rurikon }
  aliases: [るり紺]
  back: { ja: 青系の色, en: A shade of blue }
  color: 6PB 3/8
  description:
    ja: 瑠璃色がかった紺で、明度も彩度も瑠璃色と紺色の間にある。
    en: A navy with a lapis cast, between ruri-iro and kon-iro in both value and chroma.

- id: c1-223
  front: 褐色
  reading: { ja: かっしょく, en: kasshoku }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 6YR 3/7
  description:
    ja: 深く煎ったコーヒー豆を思わせる、濃い茶色である。
    en: A rich brown that recalls well-roasted coffee beans.

- id: c1-224
  front: 紫
  reading: { ja: むらさき, en: murasaki }
  back: { ja: 紫系の色, en: A shade of purple }
  color: 7.5P 5/12
  description:
    ja: 根を染料にする草ムラサキに由来し、古くから高位の色とされた。
    en: Named for the gromwell plant, whose root gave a dye long linked with high rank.

- id: c1-225
  front: { ja: シグナルレッド, en: Signal red }
  reading: { ja: Signal red, en: シグナルレッド }
  back: { ja: 赤系の色, en: A shade of red }
  color: 4R 4.5/14
  description:
    ja: 停止信号のように、遠くからでも目を引く赤である。
    en: A red that catches the eye from afar, like a stop signal.

- id: c1-226
  front: 鉄黒
  reading: { ja: てつぐろ, en: tetsuguro }
  back: { ja: 黒系の色, en: A shade of black }
  color: N1.5
  description:
    ja: 黒い酸化鉄の顔料の色で、マンセル値は黒と同じである。
    en: The color of black iron oxide pigment. It shares its Munsell value with kuro (黒).

- id: c1-227
  front: { ja: アプリコット, en: Apricot }
  reading: { ja: Apricot, en: アプリコット }
  back: { ja: オレンジ系の色, en: A shade of orange }
  color: 6YR 7/6
  description:
    ja: アンズの実を指す英語で、マンセル値は杏色と同じである。
    en: Named for the fruit. It shares its Munsell value with anzu-iro (杏色).

- id: c1-228
  front: 土色
  reading: { ja: つちいろ, en: tsuchi-iro }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 7.5YR 5/7
  description:
    ja: むき出しの地面や土壁のような、黄みの茶色である。
    en: The yellowish brown of bare ground or an earthen wall.

- id: c1-229
  front: 千歳緑
  reading: { ja: ちとせみどり, en: chitose-midori }
  back: { ja: 緑系の色, en: A shade of green }
  color: 4G 4/3.5
  description:
    ja: 千年も変わらないという松の緑にちなむ、めでたい色名である。
    en: Literally thousand-year green, an auspicious name for the unchanging pine.

- id: c1-230
  front: { ja: ヒヤシンス, en: Hyacinth }
  reading: { ja: Hyacinth, en: ヒヤシンス }
  back: { ja: 青系の色, en: A shade of blue }
  color: 5.5PB 5.5/6
  description:
    ja: 春に香り高く咲く、青いヒヤシンスの花の色である。
    en: The color of fragrant blue hyacinths in spring.

- id: c1-231
  front: 錆浅葱
  reading: { ja: さびあさぎ, en: sabi-asagi }
  back: { ja: 青緑系の色, en: A shade of blue-green }
  color: 10BG 5.5/3
  description:
    ja: 浅葱色をくすませた色で、「錆」は彩度の低さを表す。
    en: A muted asagi-iro (浅葱色). In color names, sabi (rust) signals low saturation.

- id: c1-232
  front: 蒲公英色
  reading: { ja: たんぽぽいろ, en: tanpopo-iro }
  aliases: [たんぽぽ色]
  back: { ja: 黄系の色, en: A shade of yellow }
  color: 5Y 8/14
  description:
    ja: 春の野に咲くタンポポの花の色で、マンセル値は黄色と同じである。
    en: The color of dandelions in a spring field. It shares its Munsell value with ki-iro (黄色).

- id: c1-233
  front: 象牙色
  reading: { ja: ぞうげいろ, en: zoge-iro }
  back: { ja: オフホワイト系の色, en: A shade of off-white }
  color: 2.5Y 8.5/1.5
  description:
    ja: 象牙のような温かみのある色で、マンセル値はアイボリーと同じである。
    en: The warm off-white of elephant tusk. It shares its Munsell value with Ivory.

- id: c1-234
  front: { ja: グレイ, en: Gray }
  reading: { ja: Gray, en: グレイ }
  aliases: [グレー, grey]
  back: { ja: グレー系の色, en: A shade of gray }
  color: N5
  description:
    ja: 白と黒の間の無彩色を指す英語で、マンセル値は灰色と同じである。
    en: The English term for neutrals between white and black. It shares its Munsell value with hai-iro (灰色).

- id: c1-235
  front: 小麦色
  reading: { ja: こむぎいろ, en: komugi-iro }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 8YR 7/6
  description:
    ja: 実った小麦の粒の色で、日焼けした肌の形容にも使われる。
    en: The color of ripe wheat grains, also used to describe a suntan.

- id: c1-236
  front: 鉛丹色
  reading: { ja: えんたんいろ, en: entan-iro }
  back: { ja: 赤系の色, en: A shade of red }
  color: 7.5R 5/12
  description:
    ja: 鉛の酸化物からつくる顔料の色で、さび止め塗料に使われてきた。
    en: The color of red lead, a pigment long used in rust-proofing paint.

- id: c1-237
  front: { ja: チェリーピンク, en: Cherry pink }
  reading: { ja: Cherry pink, en: チェリーピンク }
  back: { ja: ピンク系の色, en: A shade of pink }
  color: 6RP 5.5/11.5
  description:
    ja: サクランボの実にちなむ色で、花にちなむ桜色よりずっと濃い。
    en: Named for the cherry fruit, and far stronger than the blossom color sakura-iro (桜色).

- id: c1-238
  front: { ja: フォレストグリーン, en: Forest green }
  reading: { ja: Forest green, en: フォレストグリーン }
  back: { ja: 緑系の色, en: A shade of green }
  color: 7.5G 4.5/5
  description:
    ja: 針葉樹の森を遠くから眺めたような、静かな緑である。
    en: A quiet green, like a conifer forest seen from a distance.

- id: c1-239
  front: 紫紺
  reading: { ja: しこん, en: shikon }
  back: { ja: 紫系の色, en: A shade of purple }
  color: 8P 2/4
  description:
    ja: 紺のように深い紫で、優勝旗の色としてなじみ深い。
    en: A purple as deep as navy, familiar in Japan from championship flags.

- id: c1-240
  front: 紺色
  reading: { ja: こんいろ, en: kon-iro }
  back: { ja: 青系の色, en: A shade of blue }
  color: 6PB 2.5/4
  description:
    ja: ごく濃い藍染めの色で、染物屋を指す「紺屋」にも名が残る。
    en: A very deep indigo. Its name survives in koya (紺屋), a word for a dyer’s shop.

- id: c1-241
  front: 杏色
  reading: { ja: あんずいろ, en: anzu-iro }
  back: { ja: オレンジ系の色, en: A shade of orange }
  color: 6YR 7/6
  description:
    ja: 熟したアンズの実の色で、花の色ではない。
    en: 'The color of a ripe apricot: the fruit, not the blossom.'

- id: c1-242
  front: { ja: ブロンズ, en: Bronze }
  reading: { ja: Bronze, en: ブロンズ }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 8.5YR 4/5
  description:
    ja: 銅とスズの合金である青銅の、さびていない地金の色である。
    en: The color of the copper and tin alloy before a patina forms.

- id: c1-243
  front: { ja: レッド, en: Red }
  reading: { ja: Red, en: レッド }
  back: { ja: 赤系の色, en: A shade of red }
  color: 5R 5/14
  description:
    ja: 英語の基本色名で、JISでは和名の赤より明度が1高い。
    en: The basic English term. JIS sets it one value step lighter than the Japanese aka (赤).

- id: c1-244
  front: 深緑
  reading: { ja: ふかみどり, en: fukamidori }
  back: { ja: 緑系の色, en: A shade of green }
  color: 5G 3/7
  description:
    ja: 生い茂った森の奥を思わせる、深い緑である。
    en: A green that suggests the depths of a dense forest.

- id: c1-245
  front: { ja: オリエンタルブルー, en: Oriental blue }
  reading: { ja: Oriental blue, en: オリエンタルブルー }
  back: { ja: 青系の色, en: A shade of blue }
  color: 7.5PB 3/10
  description:
    ja: 「東洋の青」という名で、染付の磁器の深い青を思わせる。
    en: A deep blue that recalls East Asian blue-and-white porcelain.

- id: c1-246
  front: 金茶
  reading: { ja: きんちゃ, en: kincha }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 9YR 5.5/10
  description:
    ja: 金を思わせる黄みをもった、華やかな茶色である。
    en: A lively brown with enough yellow to suggest gold.

- id: c1-247
  front: { ja: スチールグレイ, en: Steel gray }
  reading: { ja: Steel gray, en: スチールグレイ }
  aliases: [スチールグレー, steel grey]
  back: { ja: グレー系の色, en: A shade of gray }
  color: 5P 4.5/1
  description:
    ja: 鋼鉄の表面のような、硬く冷たい印象の灰色である。
    en: A hard, cold-looking gray like the surface of steel.

- id: c1-248
  front: 赤紫
  reading: { ja: あかむらさき, en: akamurasaki }
  back: { ja: 赤紫系の色, en: A shade of red-purple }
  color: 5RP 5.5/13
  description:
    ja: 赤と紫の間の基本色名で、スペクトルには現れない色相である。
    en: The basic name for the hue between red and purple, which does not appear in the spectrum.

- id: c1-249
  front: 中黄
  reading: { ja: ちゅうき, en: chuki }
  back: { ja: 黄系の色, en: A shade of yellow }
  color: 7Y 8.5/11
  description:
    ja: 赤みのない黄で、JISでは黄色よりわずかに緑みに寄る。
    en: A yellow with no trace of red. JIS sets it slightly greener than ki-iro (黄色).

- id: c1-250
  front: 蜜柑色
  reading: { ja: みかんいろ, en: mikan-iro }
  back: { ja: オレンジ系の色, en: A shade of orange }
  color: 6YR 6.5/13
  description:
    ja: ミカンの皮の色で、橙色よりわずかに黄に寄る。
    en: The color of satsuma peel, a touch yellower than daidai-iro (橙色).

- id: c1-251
  front: 砂色
  reading: { ja: すないろ, en: suna-iro }
  back: { ja: ベージュ系の色, en: A shade of beige }
  color: 2.5Y 7.5/2
  description:
    ja: 乾いた浜の砂のような、色みの穏やかな色である。
    en: The quiet color of dry sand on a beach.

- id: c1-252
  front: 金赤
  reading: { ja: きんあか, en: kin-aka }
  back: { ja: 赤系の色, en: A shade of red }
  color: 9R 5.5/14
  description:
    ja: 黄みに寄った目立つ赤で、印刷の現場でもよく使う呼び名である。
    en: An eye-catching red that leans orange, and an everyday word among Japanese printers.

- id: c1-253
  front: 鶯茶
  reading: { ja: うぐいすちゃ, en: uguisu-cha }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 5Y 4/3.5
  description:
    ja: 鶯色を茶に寄せた、オリーブに近い色である。
    en: Bush-warbler green (鶯色) pushed toward brown, close to olive.

- id: c1-254
  front: 萌葱色
  reading: { ja: もえぎいろ, en: moegi-iro }
  aliases: [もえぎ色]
  back: { ja: 緑系の色, en: A shade of green }
  color: 5.5G 3/5
  description:
    ja: ネギの芽にちなむ名で、黄緑の萌黄とは別の色である。
    en: Named for sprouting leeks, and a different color from the yellow-green moegi (萌黄).

- id: c1-255
  front: 勝色
  reading: { ja: かちいろ, en: kachi-iro }
  back: { ja: 青系の色, en: A shade of blue }
  color: 7PB 2.5/3
  description:
    ja: 黒に近い藍染めの色で、「勝ち」に通じるとして武士が好んだ。
    en: A near-black indigo that samurai favored because its name sounds like victory.

- id: c1-256
  front: 金色
  reading: { ja: きんいろ, en: kin-iro }
  back: { ja: 黄系の金属色, en: A metallic shade of yellow }
  description:
    ja: 黄金の輝きを伴う色で、JISはマンセル値を定めていない。
    en: The color of gold, luster included. JIS gives it no Munsell value.

- id: c1-257
  front: 桃色
  reading: { ja: ももいろ, en: momo-iro }
  back: { ja: ピンク系の色, en: A shade of pink }
  color: 2.5R 6.5/8
  description:
    ja: 桃の花の色である。果肉の色を指すピーチとは異なる。
    en: The color of peach blossoms. The loan word Peach refers to the fruit’s flesh instead.

- id: c1-258
  front: 水浅葱
  reading: { ja: みずあさぎ, en: mizu-asagi }
  back: { ja: 青緑系の色, en: A shade of blue-green }
  color: 1.5B 6/3
  description:
    ja: 浅葱色を水で薄めたような、淡い藍染めの色である。
    en: A faint indigo dye, like asagi-iro (浅葱色) thinned with water.

- id: c1-259
  front: 黒茶
  reading: { ja: くろちゃ, en: kurocha }
  back: { ja: 茶系の色, en: A shade of brown }
  color: 2.5YR 2/1.5
  description:
    ja: 黒と見まがうほど暗い茶色で、焦茶よりさらに明度が低い。
    en: A brown that could be mistaken for black, darker still than kogecha (焦茶).

- id: c1-260
  front: { ja: スノーホワイト, en: Snow white }
  reading: { ja: Snow white, en: スノーホワイト }
  back: { ja: 白系の色, en: A shade of white }
  color: N9.5
  description:
    ja: 降り積もったばかりの雪のような、まじりけのない白である。
    en: The pure white of freshly fallen snow.

- id: c1-261
  front: { ja: オーキッド, en: Orchid }
  reading: { ja: Orchid, en: オーキッド }
  back: { ja: 紫系の色, en: A shade of purple }
  color: 7.5P 7/6
  description:
    ja: ランの花のような、ピンクに近い淡い紫である。
    en: A light, pinkish purple like an orchid flower.

- id: c1-262
  front: { ja: トマトレッド, en: Tomato red }
  reading: { ja: Tomato red, en: トマトレッド }
  back: { ja: 赤系の色, en: A shade of red }
  color: 5R 5/14
  description:
    ja: 完熟したトマトの色で、マンセル値はレッドと同じである。
    en: The color of a ripe tomato. It shares its Munsell value with Red.

- id: c1-263
  front: 灰色
  reading: { ja: はいいろ, en: hai-iro }
  back: { ja: グレー系の色, en: A shade of gray }
  color: N5
  description:
    ja: 物が燃えたあとに残る灰の色で、白と黒の中ほどの明るさである。
    en: The color of ashes, about midway in lightness between white and black.

- id: c1-264
  front: { ja: ビリヤードグリーン, en: Billiard green }
  reading: { ja: Billiard green, en: ビリヤードグリーン }
  back: { ja: 緑系の色, en: A shade of green }
  color: 10G 2.5/5
  description:
    ja: ビリヤード台に張るラシャの色である。
    en: The color of the cloth that covers a billiard table.

- id: c1-265
  front: 鉄紺
  reading: { ja: てつこん, en: tetsukon }
  back: { ja: 青系の色, en: A shade of blue }
  color: 7.5PB 1.5/2
  description:
    ja: 鉄のような重さを感じさせる、ほとんど黒に見える紺である。
    en: A navy as heavy as iron, so dark that it passes for black.

- id: c1-266
  front: { ja: ブラック, en: Black }
  reading: { ja: Black, en: ブラック }
  back: { ja: 黒系の色, en: A shade of black }
  color: N1
  description:
    ja: 英語の基本色名で、ランプブラックと並びJISの慣用色名で最も暗い。
    en: The basic English term. With Lamp black, it is the darkest of the JIS customary names.

- id: c1-267
  front: { ja: マンダリンオレンジ, en: Mandarin orange }
  reading: { ja: Mandarin orange, en: マンダリンオレンジ }
  back: { ja: オレンジ系の色, en: A shade of orange }
  color: 7YR 7/11.5
  description:
    ja: ミカンの仲間、マンダリンの実の色で、オレンジより黄みに寄る。
    en: The color of the mandarin fruit, yellower than Orange.

- id: c1-268
  front: 銀色
  reading: { ja: ぎんいろ, en: gin-iro }
  back: { ja: グレー系の金属色, en: A metallic shade of gray }
  description:
    ja: 銀の白い光沢を伴う色で、金色と同じくマンセル値をもたない。
    en: The color of silver, with its white gleam. Like gold, it has no Munsell value.

- id: c1-269
  front: { ja: イエローオーカー, en: Yellow ocher }
  reading: { ja: Yellow ocher, en: イエローオーカー }
  aliases: [yellow ochre]
  back: { ja: 茶系の色, en: A shade of brown }
  color: 10YR 6/7.5
  description:
    ja: 黄土からつくる絵の具の色で、マンセル値は黄土色と同じである。
    en: A paint made from yellow earth. It shares its Munsell value with odo-iro (黄土色).
