- id: q8-045
  type: recall
  stem:
    ja: 603年に定められ、朝廷に仕える人の序列を冠の色で示した制度は何か。
    en: Which system, established in 603, showed the rank of those serving at the Japanese court by the color of their caps?
  recallAnswer:
    ja: 冠位十二階
    en: The Twelve Cap Ranks
  explanation:
    ja: 冠位十二階は、色を身分の標識として制度化した早い例である。最上位は紫であったとされるが、各位の具体的な色は当時の記録になく、後世の推定である。色で位を示す考え方は、律令の服制に受け継がれた。
    en: The Twelve Cap Ranks are an early case of color made an official sign of status. Purple is traditionally placed at the top, but the color of each rank is a later inference, not a matter of record. The idea carried over into the dress code of the ritsuryo state.
  basis:
    ja: 日本服飾史（冠位十二階）
    en: History of Japanese court dress (the Twelve Cap Ranks)

- id: q8-046
  type: recall
  stem:
    ja: 平安時代の貴族が、衣の表と裏や重ね着の配色に「紅梅」「卯の花」などの名を付け、季節に合わせて用いたものを何というか。
    en: Heian aristocrats gave names such as “red plum” and “deutzia” to color combinations of a robe and its lining, or of layered robes, and wore them by season. What are these combinations called?
  recallAnswer:
    ja: かさねの色目（襲の色目・重ねの色目）
    en: Kasane no irome
  explanation:
    ja: かさねの色目は、四季の草花や風物を配色で表したもので、着る時期が決まっていた。一つの色ではなく色の組み合わせに名が付いている点が特徴で、季節に合った選び方が教養の表れとされた。
    en: These combinations rendered seasonal plants and scenes in color, and each had its proper time of year. The names belong to combinations rather than single colors, and choosing well for the season was a mark of cultivation.
  basis:
    ja: 日本服飾史（平安時代の装束）
    en: History of Japanese court dress (Heian period)

- id: q8-047
  type: recall
  stem:
    ja: 平安時代の朝廷で、天皇や高位の人に限られ、許しがなければ着用できなかった色を総称して何というか。
    en: At the Heian court, what was the collective term for colors reserved for the emperor and the high-ranking, which others could not wear without permission?
  recallAnswer:
    ja: 禁色（きんじき）
    en: Kinjiki (forbidden colors)
  explanation:
    ja: 高価な染料を大量に使う濃い紫や濃い紅などは、着用が制限された。これに対し、誰でも着てよい淡い色を「ゆるし色（聴色）」という。自分の位階に定められた色は「当色（とうじき）」である。
    en: Colors such as deep purple and deep crimson, which consumed great amounts of costly dye, were restricted. Pale shades open to everyone were called yurushi-iro, the permitted colors. The color assigned to one’s own rank was tojiki.
  basis:
    ja: 日本服飾史（禁色とゆるし色）
    en: History of Japanese court dress (forbidden and permitted colors)

- id: q8-048
  type: recall
  stem:
    ja: 江戸時代、ぜいたくを禁じられた町人が、茶色や灰色の微妙な違いを数多く染め分けて楽しんだことを表す言葉は何か。
    en: Which phrase describes how Edo townspeople, barred from luxury, enjoyed a multitude of subtly different browns and grays?
  recallAnswer:
    ja: 四十八茶百鼠（しじゅうはっちゃひゃくねずみ）
    en: Forty-eight browns and a hundred grays
  explanation:
    ja: 奢侈禁止令で華やかな色を制限された町人は、許された茶・鼠・藍の中でわずかな色みの差を競い、それを粋とした。四十八や百は実際の色数ではなく、数が多いことのたとえである。
    en: With showy colors restricted by sumptuary laws, townspeople competed in fine shades of the permitted browns, grays and indigos and thought this chic. The numbers are not a real count; they simply mean a great many.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5Y 4/3.5, label: { ja: 鶯茶, en: Uguisu-cha } }
      - { color: 5YR 3/2, label: { ja: 焦茶, en: Kogecha } }
      - { color: N6.5, label: { ja: 銀鼠, en: Ginnezu } }
      - { color: 7.5B 4.5/2.5, label: { ja: 藍鼠, en: Ainezu } }
    caption:
      ja: 茶と鼠の色名の例
      en: Examples of named browns and grays
  basis:
    ja: 江戸時代の染色史（奢侈禁止令）
    en: History of Edo dyeing (sumptuary laws)

- id: q8-049
  type: recall
  stem:
    ja: 平安時代以来、天皇が儀式で着る袍に限って用いられてきた、櫨と蘇芳で染める黄褐色を何というか。
    en: Which yellowish brown, dyed with wax tree and sappanwood, has been reserved since the Heian period for the emperor’s ceremonial robe?
  recallAnswer:
    ja: 黄櫨染（こうろぜん）
    en: Korozen
  explanation:
    ja: 黄櫨染は、櫨の黄に蘇芳の赤を重ねた色で、天皇だけが着用する。現在も即位の礼などの装束に用いられている。字の似た黄丹は皇太子の袍の色である。
    en: Korozen layers the red of sappanwood over the yellow of the wax tree and is worn by the emperor alone. It still appears at ceremonies such as the enthronement. Ouni, written with the same first character, is the crown prince’s color.
  basis:
    ja: 日本服飾史（天皇の袍の色）
    en: History of Japanese court dress (the emperor’s robe)

- id: q8-050
  type: recall
  stem:
    ja: 葛飾北斎の『冨嶽三十六景』の青に使われた輸入の合成顔料は、江戸で何と呼ばれたか。
    en: What did people in Edo call the imported synthetic pigment used for the blues of Hokusai’s Thirty-six Views of Mount Fuji?
  recallAnswer:
    ja: ベロ藍
    en: Bero-ai (Berlin blue)
  explanation:
    ja: ベロ藍は18世紀初めにベルリンで生まれたプルシャンブルーのことで、「ベルリンの藍」がなまった呼び名とされる。退色しやすい露草や、濃淡を出しにくい藍と違って鮮やかなぼかしができ、空や水を描く風景版画を発展させた。
    en: Bero-ai is Prussian blue, discovered in Berlin in the early 18th century, and the name is thought to be a corruption of Berlin indigo. Unlike fugitive dayflower blue or hard-to-grade indigo, it gave vivid gradations and helped landscape prints of sky and water flourish.
  basis:
    ja: 浮世絵の色材の歴史
    en: History of colorants in ukiyo-e

- id: q8-051
  type: recall
  stem:
    ja: 黒に近いほど濃い藍染めの色で、その名の響きが縁起がよいとして武士に好まれ、武具に使われた色は何か。
    en: Which nearly black indigo was favored by samurai for their armor because its name sounded auspicious?
  recallAnswer:
    ja: 勝色（かちいろ・褐色）
    en: Kachi-iro (victory color)
  explanation:
    ja: 藍をよく染み込ませるために布をたたくことを「かつ」といい、その音が「勝つ」に通じるため武士に好まれたとされる。「褐色」とも書くが、「かっしょく」と読む茶系の色とは別である。
    en: The cloth was pounded to work the indigo in, and the verb for this, katsu, sounds like the verb to win, which is said to explain its appeal to warriors. It can be written with the same characters as kasshoku, an unrelated brown.
  explanationFigure:
    kind: swatches
    colors:
      - { color: 7PB 2.5/3, label: 7PB 2.5/3 }
  basis:
    ja: 日本の染色史（武家の色）
    en: History of Japanese dyeing (colors of the samurai)

- id: q8-052
  type: recall
  stem:
    ja: 江戸時代の町人が、羽織の表は地味にしながら、見えない裏地に華やかな色柄や高価な生地を用いたおしゃれを何というか。
    en: What is the term for the Edo townsman’s practice of keeping the outside of a haori coat plain while lining it with showy patterns or costly cloth?
  recallAnswer:
    ja: 裏勝り（うらまさり）
    en: Uramasari (the lining outdoes the face)
  explanation:
    ja: 奢侈禁止令のもとでは、人目につく表地に派手な色や高価な素材を使えなかった。そこで、脱いだときにだけ見える裏地に趣向を凝らし、表立って誇示しないことを粋とした。
    en: Sumptuary laws ruled out bright colors and rich materials on the visible side of a garment. People lavished care on linings seen only when the coat came off, and this refusal to show off was considered chic.
  basis:
    ja: 江戸時代の服飾史（奢侈禁止令と粋）
    en: History of Edo dress (sumptuary laws and iki)

- id: q8-053
  type: recall
  stem:
    ja: 図のように、同系色の濃淡をぼかさず、帯状に段階をつけて並べる彩色法で、奈良時代の仏教美術や正倉院宝物に見られるものは何か。
    en: Which coloring technique, seen in Nara-period Buddhist art and the Shosoin treasures, sets shades of one hue side by side in distinct bands without blending, as in the figure?
  figure:
    kind: swatches
    colors: [5PB 8.5/2, 5PB 6.5/6, 5PB 4.5/9, 5PB 2.5/6, 7.5R 8.5/3, 7.5R 7/8, 7.5R 5/12, 7.5R 3/7]
  recallAnswer:
    ja: 繧繝彩色（うんげんさいしき）
    en: Ungen coloring
  explanation:
    ja: 繧繝彩色は中国から伝わった技法で、限られた顔料でも立体感と華やかさを出せる。寺院の内部や仏像、工芸品の文様に用いられた。境目をなめらかにつなぐぼかしとは、段をはっきり見せる点で異なる。
    en: Ungen coloring came from China and creates depth and splendor with only a few pigments. It decorated temple interiors, statues and craft objects. It differs from blended shading in that every step stays distinct.
  basis:
    ja: 日本美術史（奈良時代の彩色技法）
    en: Japanese art history (coloring techniques of the Nara period)

- id: q8-054
  type: recall
  stem:
    ja: 平安時代に好まれた、藍と紅花を染め重ねてつくる紫系の色で、若い人ほど赤みを強くしたとされるものは何か。
    en: Which purple, popular in the Heian period, was made by dyeing with both indigo and safflower and is said to have been redder for younger wearers?
  recallAnswer:
    ja: 二藍（ふたあい）
    en: Futaai
  explanation:
    ja: 「藍」はかつて染料の総称でもあり、紅花は「呉の藍（くれない）」と呼ばれた。二つの「藍」で染めるので二藍という。配合によって赤紫から青紫まで幅があり、紫草の根で染める紫とは染料が異なる。
    en: Ai once meant dye in general, and safflower was kure no ai, the dye from Wu, which became the word kurenai. Futaai thus means two dyes. It ranges from red purple to blue purple with the mix, and differs from the purple dyed with gromwell root.
  explanationFigure:
    kind: swatches
    colors:
      - { color: 10P 5/7, label: { ja: 紅が多い, en: More safflower } }
      - 5P 4.5/6
      - { color: 10PB 4.5/5, label: { ja: 藍が多い, en: More indigo } }
  basis:
    ja: 日本の染色史（平安時代の染め色）
    en: History of Japanese dyeing (Heian period)

- id: q8-055
  type: choice
  stem:
    ja: 五行説で、方位の「西」と季節の「秋」に配当される色はどれか。
    en: In the theory of the five phases, which color is assigned to the west and to autumn?
  choices:
    - ja: 赤
      en: Red
    - ja: 白
      en: White
    - ja: 黄
      en: Yellow
    - ja: 黒
      en: Black
  choiceSwatches:
    - [v3]
    - [W]
    - [v8]
    - [Bk]
  answerIndex: 1
  explanation:
    ja: 五行説では、青が東と春、赤が南と夏、白が西と秋、黒が北と冬、黄が中央に当たる。西を守る白虎や、「白秋」という語はこの配当による。紅葉や稲穂から連想される赤や黄は、秋の色ではない。
    en: The five phases pair blue with east and spring, red with south and summer, white with west and autumn, black with north and winter, and yellow with the center. Hence the White Tiger of the west and the word hakushu, white autumn. Fall foliage suggests red or yellow, but neither stands for autumn here.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: s16, label: { ja: 東・春, en: 'East, spring' } }
      - { color: v3, label: { ja: 南・夏, en: 'South, summer' } }
      - { color: v8, label: { ja: 中央, en: Center } }
      - { color: W, label: { ja: 西・秋, en: 'West, autumn' } }
      - { color: Bk, label: { ja: 北・冬, en: 'North, winter' } }
  basis:
    ja: 五行説の五色
    en: The five colors of the five phases

- id: q8-056
  type: choice
  stem:
    ja: 皇太子が儀式で着る袍の色として定められてきたものはどれか。
    en: Which color has traditionally been reserved for the ceremonial robe of Japan’s crown prince?
  choices:
    - ja: 深紫
      en: Deep purple
    - ja: 縹
      en: Hanada blue
    - ja: 黄丹
      en: Ouni orange
    - ja: 深緑
      en: Deep green
  choiceSwatches:
    - [5P 2.5/6]
    - [3PB 4/7.5]
    - [10R 6/12]
    - [5G 3/5]
  answerIndex: 2
  explanation:
    ja: 皇太子の袍の色は黄丹（おうに）で、梔子の黄に紅花の赤を重ねた強い黄赤である。深紫は臣下の最上位の色であり、皇太子の色ではない。緑や縹は、それより下位の官人の色である。
    en: The crown prince’s robe is ouni, a strong yellow red dyed with safflower over gardenia yellow. Deep purple marked the highest rank among subjects, not the heir. Green and hanada blue were for lower officials.
  basis:
    ja: 衣服令、日本服飾史（皇太子の袍の色）
    en: The ritsuryo dress code (Ebukuryo); history of Japanese court dress

- id: q8-057
  type: choice
  stem:
    ja: 明治初期に来日したイギリスの化学者アトキンソンが「ジャパン・ブルー」と呼んだとされるのは、何の色か。
    en: The British chemist Robert Atkinson, who came to Japan in the early Meiji era, is said to have coined “Japan blue.” What was he describing?
  choices:
    - ja: 庶民の衣服に広く使われた藍染め
      en: The indigo dye of everyday clothing
    - ja: 輸出用の磁器に描かれた呉須の染付
      en: The cobalt underglaze of export porcelain
    - ja: 風景版画の空に摺られた輸入顔料
      en: The imported pigment in print skies
    - ja: 屏風絵に塗られた岩絵の具の群青
      en: The azurite painted on folding screens
  answerIndex: 0
  explanation:
    ja: 江戸時代に木綿とともに普及した藍染めは、着物や仕事着、のれんなど暮らしの至る所に使われ、来日した外国人の目を引いた。染付や浮世絵の青も海外で知られたが、アトキンソンが書き留めたのは全国で見かけた藍色の衣服である。
    en: Indigo spread with cotton in the Edo period and colored kimonos, work clothes and shop curtains everywhere, which struck foreign visitors. The blues of porcelain and prints were also known abroad, but what Atkinson recorded was the indigo clothing he saw all over the country.
  basis:
    ja: 日本の染色史（藍染め）
    en: History of Japanese indigo dyeing

- id: q8-058
  type: choice
  stem:
    ja: 明治時代後半、図の色の袴が流行し、それをはいた人々は色名にちなんで「○○式部」と呼ばれた。色名と着用者の組み合わせとして正しいものはどれか。
    en: In the later Meiji era, hakama of this color were so popular that their wearers were nicknamed “Shikibu” with the color’s name in front. Which pair gives the color and the wearers?
  figure:
    kind: swatches
    colors: [8R 3/4.5]
  choices:
    - ja: 団十郎茶と歌舞伎役者
      en: Danjuro-cha and kabuki actors
    - ja: 海老茶と芸者
      en: Ebicha and geisha
    - ja: 路考茶と女学生
      en: Roko-cha and schoolgirls
    - ja: 海老茶と女学生
      en: Ebicha and schoolgirls
  answerIndex: 3
  explanation:
    ja: 図は暗い黄みの赤の海老茶で、女学生の袴の色として流行した。学問をする新しい時代の女性を紫式部になぞらえて「海老茶式部」と呼んだ。団十郎茶と路考茶は、江戸時代の歌舞伎役者に由来する色である。
    en: The swatch is ebicha, a dark yellowish red that became the fashion for schoolgirls’ hakama. These newly educated women were dubbed Ebicha Shikibu, a play on the author Murasaki (purple) Shikibu. Danjuro-cha and roko-cha are Edo-period colors named for kabuki actors.
  basis:
    ja: 近代日本の服飾史（女学生の袴）
    en: History of modern Japanese dress (schoolgirls’ hakama)

- id: q8-059
  type: choice
  stem:
    ja: 江戸時代の流行色「路考茶」「梅幸茶」「芝翫茶」に共通する、名前の由来はどれか。
    en: What do the names of the Edo-period trend colors roko-cha, baiko-cha and shikan-cha have in common?
  choices:
    - ja: 名高い茶人の号
      en: They are art names of famous tea masters
    - ja: 人気の歌舞伎役者の俳名
      en: They are pen names of popular kabuki actors
    - ja: 評判の染物屋の屋号
      en: They are trade names of well-known dye shops
    - ja: 宇治でつくられた銘茶の名
      en: They are names of fine teas grown in Uji
  answerIndex: 1
  explanation:
    ja: 路考は二代目瀬川菊之丞、梅幸は初代尾上菊五郎、芝翫は三代目中村歌右衛門の俳名である。役者が好んだ色は役者色と呼ばれ、ひいきの人々がまねて流行した。名の「茶」は色の系統を示すもので、茶人や茶の銘柄とは関係がない。
    en: Roko was the haiku pen name of Segawa Kikunojo II, Baiko of Onoe Kikugoro I, and Shikan of Nakamura Utaemon III. Colors that stars favored, known as actors’ colors, were copied by their fans. The cha in the names denotes the color family, not tea masters or brands of tea.
  basis:
    ja: 江戸時代の染色史（役者色）
    en: History of Edo dyeing (actors’ colors)

- id: q8-060
  type: choice
  stem:
    ja: 古代の装束の濃い緑を、当時の植物染料で再現したい。伝統的な染め方はどれか。
    en: You want to reproduce the deep green of an ancient court robe with the plant dyes of its time. What is the traditional method?
  choices:
    - ja: 蓬の葉を煮出した液で繰り返し染める
      en: Dye repeatedly in a bath of boiled mugwort leaves
    - ja: 藍で染めてから紅花を染め重ねる
      en: Dye with indigo, then with safflower
    - ja: 藍と刈安を染め重ねる
      en: Dye with both indigo and kariyasu grass
    - ja: 茜と黄蘗を染め重ねる
      en: Dye with both madder and kihada bark
  answerIndex: 2
  explanation:
    ja: 葉の緑である葉緑素は布に定着しにくく、単独で丈夫な濃い緑に染まる植物はほとんどない。そのため、藍の青に刈安や黄蘗の黄を重ねて緑を得た。藍と紅花では紫系に、茜と黄蘗では橙系になる。
    en: Chlorophyll, the green of leaves, does not hold on cloth, and hardly any plant gives a fast, deep green by itself. Dyers therefore combined indigo blue with a yellow such as kariyasu or kihada. Indigo with safflower gives purple, and madder with kihada gives orange.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 3PB 4/7.5, label: { ja: 藍, en: Indigo } }
      - { color: 7Y 8.5/7, label: { ja: 刈安, en: Kariyasu } }
      - { color: 3G 4/5, label: { ja: 染め重ねた色, en: Overdyed } }
  basis:
    ja: 日本の染色史（重ね染め）
    en: History of Japanese dyeing (overdyeing)

- id: q8-061
  type: choice
  stem:
    ja: 律令の衣服令が定めた官人の服の色を、位の高い順に左から並べたものはどれか。
    en: Which sequence shows the robe colors of officials under Japan’s ritsuryo dress code, with the highest rank on the left?
  choices:
    - ja: 紫・緋・緑・縹
      en: Purple, scarlet, green, blue
    - ja: 緋・紫・縹・緑
      en: Scarlet, purple, blue, green
    - ja: 紫・縹・緋・緑
      en: Purple, blue, scarlet, green
    - ja: 紫・緑・縹・緋
      en: Purple, green, blue, scarlet
  choiceSwatches:
    - [7.5P 3/8, 7.5R 4.5/12, 2.5G 4.5/6, 10B 5/6]
    - [7.5R 4.5/12, 7.5P 3/8, 10B 5/6, 2.5G 4.5/6]
    - [7.5P 3/8, 10B 5/6, 7.5R 4.5/12, 2.5G 4.5/6]
    - [7.5P 3/8, 2.5G 4.5/6, 10B 5/6, 7.5R 4.5/12]
  answerIndex: 0
  explanation:
    ja: 位階に応じた色は、高いほうから紫、緋、緑、縹の順である。染料が貴重で手間のかかる紫が最上位に置かれ、藍で染める縹は下位であった。青を紫のすぐ下に置く順序は、冠位十二階の色の推定に見られるもので、衣服令とは異なる。
    en: From the top, the rank colors ran purple, scarlet (ake), green and blue (hanada). Purple, whose dye was precious and laborious, stood highest, while indigo-dyed hanada was for low ranks. Blue directly below purple appears in reconstructions of the Twelve Cap Ranks, not in this code.
  basis:
    ja: 衣服令（位階と当色）
    en: The ritsuryo dress code (Ebukuryo)

- id: q8-062
  type: choice
  stem:
    ja: 浮世絵版画の色彩表現を、現れた時期の早い順に並べたものはどれか。
    en: Which sequence lists these kinds of ukiyo-e print in the order in which they appeared?
  choices:
    - ja: 丹絵 → 墨摺絵 → 錦絵 → 紅摺絵
      en: Tan-e → sumizuri-e → nishiki-e → benizuri-e
    - ja: 墨摺絵 → 紅摺絵 → 錦絵 → 丹絵
      en: Sumizuri-e → benizuri-e → nishiki-e → tan-e
    - ja: 墨摺絵 → 錦絵 → 丹絵 → 紅摺絵
      en: Sumizuri-e → nishiki-e → tan-e → benizuri-e
    - ja: 墨摺絵 → 丹絵 → 紅摺絵 → 錦絵
      en: Sumizuri-e → tan-e → benizuri-e → nishiki-e
  answerIndex: 3
  explanation:
    ja: 浮世絵版画は墨一色の墨摺絵に始まり、筆で丹などを彩色する丹絵、紅や緑の数色を版で摺る紅摺絵へと進んだ。多色摺りの錦絵は最後で、18世紀後半に鈴木春信らが完成させた。手彩色から色版へ、少ない色から多色へという流れである。
    en: Prints began as black-only sumizuri-e, then came tan-e, hand-colored with red lead, and benizuri-e, printed with a few blocks such as pink and green. Full-color nishiki-e came last, perfected by Suzuki Harunobu and others in the later 18th century. The path runs from hand coloring to color blocks and from few colors to many.
  basis:
    ja: 浮世絵版画の技法史
    en: History of ukiyo-e printing techniques

- id: q8-063
  type: choice
  stem:
    ja: 古代日本語の色名アカ・クロ・シロ・アオは、光の状態を表す「明・暗・顕・漠」に由来するという説がある。この説でシロの反対に当たる語と、その意味の組み合わせはどれか。
    en: One theory traces the old Japanese color words aka, kuro, shiro and ao to four states of light (bright, dark, distinct and vague). In that theory, which word is the opposite of shiro, and what did it mean?
  choices:
    - ja: クロで、光がなく暗い状態
      en: Kuro, meaning dark and unlit
    - ja: アオで、ぼんやりした状態
      en: Ao, meaning dim and indistinct
    - ja: アカで、夜が明けて明るい状態
      en: Aka, meaning bright as at daybreak
    - ja: アオで、はっきり見える状態
      en: Ao, meaning clearly visible
  answerIndex: 1
  explanation:
    ja: この説では、アカ（明）とクロ（暗）、シロ（顕）とアオ（漠）がそれぞれ対になる。シロははっきり見える状態、アオはぼんやりした状態を指す。現代の感覚では白の反対は黒であるが、クロと対になるのはアカである。
    en: The theory pairs aka (bright) with kuro (dark), and shiro (distinct) with ao (vague). Shiro described what is clearly seen and ao what is hazy. Today black is the opposite of white, but here kuro is the opposite of aka.
  basis:
    ja: 佐竹昭広「古代日本語における色名の性格」
    en: Akihiro Satake’s study of color terms in Old Japanese

- id: q8-064
  type: choice
  stem:
    ja: 平安時代の女房装束で、図のように濃い色から順に淡くし、最後は白に至る重ね方を何というか。
    en: In the layered robes of Heian court women, what is the name of the arrangement shown, which fades step by step from a deep color and ends in white?
  figure:
    kind: swatches
    colors: [5P 3/8, 5P 5/7, 5P 7/5, W, W]
  choices:
    - ja: 村濃（むらご）
      en: Murago (村濃)
    - ja: 匂（におい）
      en: Nioi (匂)
    - ja: 薄様（うすよう）
      en: Usuyo (薄様)
    - ja: 単重（ひとえがさね）
      en: Hitoe-gasane (単重)
  answerIndex: 2
  explanation:
    ja: 薄様は、同系色を次第に淡くして白で終える重ね方である。匂も同系色の濃淡であるが、白まで至る薄様とは区別される。村濃は所々に濃淡を置く配色、単重は裏地のない夏の衣を重ねて透ける色を楽しむものである。
    en: Usuyo lightens one hue layer by layer and finishes in white. Nioi is also a gradation of one hue but does not run to white. Murago scatters dark and light irregularly, and hitoe-gasane layers unlined summer robes so that one color shows through another.
  basis:
    ja: 日本服飾史（かさねの色目の配色法）
    en: History of Japanese court dress (layering patterns of kasane no irome)

- id: q8-065
  type: choice
  stem:
    ja: 『万葉集』の歌に「紫は灰さすものそ」とあるように、紫草の根による紫染めには灰が欠かせなかった。用いられた灰と、その役割の組み合わせはどれか。
    en: A poem in the Man’yoshu notes that purple needs ash, as dyeing with gromwell root did. Which ash was used, and for what purpose?
  choices:
    - ja: 椿の灰で、色素を繊維に定着させ発色させる
      en: Camellia ash, to fix the dye and bring out its color
    - ja: 椿の灰で、色素を還元して水に溶かす
      en: Camellia ash, to reduce the dye so that it dissolves
    - ja: 貝殻の灰で、染めた布の表面に光沢を出す
      en: Shell ash, to give the dyed cloth a glossy surface
    - ja: 貝殻の灰で、模様の部分が染まるのを防ぐ
      en: Shell ash, to keep the dye out of the patterned areas
  answerIndex: 0
  explanation:
    ja: 紫根染めでは、椿の枝葉を焼いた灰の灰汁を媒染剤として使った。灰に含まれるアルミニウムが色素と結びつき、紫を発色させて繊維に定着させる。色素を還元して水に溶かすのは、藍の建て染めの工程である。
    en: Gromwell dyeing used lye from burned camellia branches and leaves as a mordant. Aluminum in the ash binds to the colorant, developing the purple and fixing it to the fiber. Reducing a dye to make it soluble belongs to vat dyeing with indigo.
  basis:
    ja: 『万葉集』、日本の染色史（紫根染めと媒染）
    en: The Man’yoshu; history of Japanese dyeing (gromwell and mordants)

- id: q8-066
  type: choice
  stem:
    ja: 奈良・平安時代の仏教美術の彩色には、4系統の色を二つずつ対にして配する決まりがあった。図の青系と赤系の対と並ぶ、もう一つの対はどれか。
    en: Buddhist art of the Nara and Heian periods followed a rule that arranged four color families in two pairs. One pair is the blue and red shown. What is the other?
  figure:
    kind: swatches
    colors: [7.5PB 3.5/11, 7.5R 5/12]
  choices:
    - ja: 黄系と紫系
      en: Yellow and purple
    - ja: 緑系と紫系
      en: Green and purple
    - ja: 緑系と黄系
      en: Green and yellow
    - ja: 白と黒
      en: White and black
  choiceSwatches:
    - [s8, 7.5P 3.5/7]
    - [4G 5/6, 7.5P 3.5/7]
    - [4G 5/6, s8]
    - [W, Bk]
  answerIndex: 1
  explanation:
    ja: この配色法は「紺丹緑紫（こんたんりょくし）」と呼ばれ、青系の紺に赤系の丹を、緑に紫を組み合わせる。色相の対照的な色を規則的に隣り合わせ、文様を華やかに見せた。黄・白・黒は、青・赤とともに五行説の五色に入るが、この4系統には含まれない。
    en: 'The rule is called kon-tan-ryoku-shi: blue (kon) goes with red (tan), and green (ryoku) with purple (shi). Setting contrasting hues side by side in a regular order made ornament look rich. Yellow, white and black join blue and red in the five phases but are not among these four families.'
  basis:
    ja: 『二中歴』に記された彩色法（紺丹緑紫）
    en: The kon-tan-ryoku-shi rule recorded in the Nichureki
