- id: q5-045
  type: recall
  stem:
    ja: 日本の自治体の景観計画で、外壁や屋根に使える色の範囲を数値で示すのに最も広く用いられている表色系は何か。
    en: Which color system do Japanese landscape plans most widely use to state the permitted range of wall and roof colors numerically?
  recallAnswer:
    ja: マンセル表色系
    en: The Munsell system
  explanation:
    ja: 「落ち着いた色」のような言葉だけでは、人によって解釈が分かれる。JISに採用されているマンセル表色系なら、色相ごとに明度と彩度の範囲を示すことができ、現場でも色票で確かめられる。
    en: Words such as “subdued” mean different things to different people. The Munsell system, adopted in JIS, lets a plan give value and chroma limits for each hue, and the result can be checked on site with chips.
  basis:
    ja: 自治体の景観計画、JIS Z 8721
    en: Local landscape plans; JIS Z 8721

- id: q5-046
  type: recall
  stem:
    ja: 景観の現地調査で、外壁や舗装に色票を当て、目で見比べてマンセル値を読み取る測色方法を何というか。
    en: In a landscape survey, what is the method of holding chips against a wall or pavement and reading off the Munsell value by eye?
  recallAnswer:
    ja: 視感測色
    en: Visual color measurement
  explanation:
    ja: 視感測色は機器が要らず、凹凸や色むらのある素材、手の届かない部位にも対応できる。色票と対象に同じように光が当たる状態で比べることが大切である。測色計を使う方法は物理測色という。
    en: Visual measurement needs no instrument and copes with rough or mottled materials and parts that are out of reach. Chip and surface must be lit in the same way when compared. Measuring with a colorimeter is called physical, or instrumental, measurement.
  basis:
    ja: 環境色彩調査の手法
    en: Methods of environmental color surveying

- id: q5-047
  type: recall
  stem:
    ja: 自治体の景観色彩ガイドラインで、守るべき色彩基準の範囲の中から、地域の特性に特にふさわしいものとして示される色を何というか。
    en: In local landscape color guidelines, what are the colors called that are singled out, within the mandatory limits, as especially suited to an area?
  recallAnswer:
    ja: 推奨色
    en: Recommended colors
  explanation:
    ja: 色彩基準は周囲から著しく浮く色を避けるための広い枠であり、範囲内ならどの色でも調和するとは限らない。推奨色は地区の特性に応じてより狭い範囲を示し、望ましい町並みへ誘導する。
    en: Color limits are a broad fence meant to exclude glaring misfits, and not every color inside them will harmonize. Recommended colors mark a narrower range suited to the district and steer it toward the desired streetscape.
  basis:
    ja: 自治体の景観色彩ガイドライン
    en: Local landscape color guidelines

- id: q5-048
  type: recall
  stem:
    ja: 現地の写真に計画中の建物や橋の画像を合成し、完成後の色の見え方を検討する景観シミュレーションの手法を何というか。
    en: Which landscape simulation technique inserts an image of a planned building or bridge into a photograph of the site to preview its colors?
  recallAnswer:
    ja: フォトモンタージュ
    en: Photomontage
  explanation:
    ja: 実際の背景の中で複数の色彩案を同じ条件で比べられるため、住民や発注者との合意形成に役立つ。ただし画面や印刷の色は実物と一致しないので、最終的な色は見本で確かめる。
    en: It compares alternative schemes against the real backdrop under identical conditions, which helps residents and clients reach agreement. Screen and print colors differ from the real thing, so the final color is confirmed with samples.
  basis:
    ja: 景観予測の手法
    en: Methods of landscape simulation

- id: q5-049
  type: recall
  stem:
    ja: 景観計画の色彩基準に「色相0R〜4.9YR」とある。この0Rを、マンセル表色系の通常の表記に直すと何になるか。
    en: A landscape plan’s color rule covers “hues 0R to 4.9YR.” How is 0R written in ordinary Munsell notation?
  recallAnswer: 10RP
  explanation:
    ja: マンセル色相は各色相を10に分けて連続しているので、Rの始点の0Rは、一つ前のRPの終点である10RPと同じ色相である。同様に0YRは10R、0Yは10YRに当たる。
    en: Each Munsell hue family runs through ten steps into the next, so 0R, the start of R, is the same hue as 10RP, the end of RP. Likewise 0YR equals 10R and 0Y equals 10YR.
  explanationFigure:
    kind: hueCircle
    system: munsell
    marked: [10RP, 5R, 10R]
  basis:
    ja: JIS Z 8721、自治体の景観計画
    en: JIS Z 8721; local landscape plans

- id: q5-050
  type: recall
  stem:
    ja: 建築や土木の塗装色の指定に広く使われる色見本帳「塗料用標準色」を発行している団体はどこか。
    en: Which organization publishes Standard Paint Colors (塗料用標準色), the fan deck widely used in Japan to specify paint for buildings and civil works?
  recallAnswer:
    ja: 日本塗料工業会（日塗工）
    en: The Japan Paint Manufacturers Association
  explanation:
    ja: 塗料用標準色は特定のメーカーに依存しない共通の見本帳で、色票番号を伝えればどの塗料メーカーにも色を指定できる。各色にマンセル値が添えられているため、景観計画の色彩基準とも照合しやすい。
    en: The deck is common to the whole industry, so a chip number specifies a color to any paint maker. Each chip carries a Munsell value, which makes it easy to check against a landscape plan.
  basis:
    ja: 日本塗料工業会「塗料用標準色」
    en: Japan Paint Manufacturers Association, Standard Paint Colors

- id: q5-051
  type: recall
  stem:
    ja: 塗料用標準色の色票番号「K25-70B」で、先頭のアルファベットKは何を表すか。
    en: In the Standard Paint Colors chip number K25-70B, what does the leading letter K indicate?
  recallAnswer:
    ja: 見本帳の発行年（版）
    en: The edition (year of issue) of the fan deck
  explanation:
    ja: 先頭の記号は改訂のたびに変わるが、残りの部分が同じなら同じ色を指すので、K25-70BとL25-70Bは同色である。25は色相、70は明度、末尾の文字は彩度の区分を表す。
    en: The leading letter changes with each edition, but if the rest matches the color is the same, so K25-70B and L25-70B are identical. The 25 codes the hue, the 70 the value and the final letter the chroma.
  basis:
    ja: 日本塗料工業会「塗料用標準色」
    en: Japan Paint Manufacturers Association, Standard Paint Colors

- id: q5-052
  type: recall
  stem:
    ja: 東京都などの色彩基準では、外壁各面の5分の4以上に外壁基本色を使う。残る5分の1以下で、外壁に表情をつけるために使える色の区分を何というか。
    en: In color rules such as Tokyo’s, the base color covers at least four-fifths of each wall. What is the class of color that may articulate up to the remaining fifth?
  recallAnswer:
    ja: 強調色
    en: Emphasis color (kyōchōshoku)
  explanation:
    ja: 強調色には、外壁基本色よりも広い範囲の色が認められる。配色理論では強調色とアクセントカラーは同義だが、景観の基準では別の区分であり、アクセント色は20分の1以下など、さらに小さな面積に限られる。
    en: Emphasis colors are allowed a wider range than base colors. Scheme theory treats emphasis and accent color as synonyms, but landscape rules separate them and confine accents to a still smaller share, such as one-twentieth.
  explanationFigure:
    kind: swatches
    colors:
      - { color: 10YR 8/1.5, label: { ja: 基本色, en: Base }, ratio: 80 }
      - { color: 10YR 4/3, label: { ja: 強調色, en: Emphasis }, ratio: 20 }
  basis:
    ja: 東京都と特別区の景観計画
    en: Landscape plans of Tokyo and its wards

- id: q5-053
  type: recall
  stem:
    ja: 紫外線や風雨で塗膜の樹脂が劣化し、顔料が粉状に現れて外壁が白っぽく見える現象を何というか。
    en: What is the name for the whitish look a painted wall takes on when sun and rain break down the resin and leave the pigment as powder?
  recallAnswer:
    ja: チョーキング（白亜化）
    en: Chalking
  explanation:
    ja: 表面が粉状になると光が拡散し、光沢と彩度が下がって見えるため、濃い色ほど変化が目立つ。外装の色は経年変化も見込んで選ぶ。コンクリートの成分が白く析出する白華（エフロレッセンス）は別の現象である。
    en: The powdery surface scatters light and lowers gloss and chroma, so deep colors show the change most. Exterior colors should be chosen with such aging in mind. Efflorescence, white salts leaching from concrete, is a different phenomenon.
  basis:
    ja: 塗膜の劣化
    en: Degradation of paint films

- id: q5-054
  type: recall
  stem:
    ja: 高日射反射率塗料は、景観に配慮した暗い屋根色でも温度上昇を抑えられる。主に太陽光のどの波長域をよく反射するからか。
    en: Solar-reflective paint can keep a roof cooler even in the dark colors that landscape rules favor. Which band of sunlight does it mainly reflect?
  recallAnswer:
    ja: 近赤外域（近赤外線）
    en: The near infrared
  explanation:
    ja: 太陽光のエネルギーの約半分は、目に見えない近赤外域にある。色は可視域の反射で決まるので、近赤外域の反射率だけを高めれば、見た目の色を変えずに熱の吸収を減らせる。
    en: About half of the sun’s energy lies in the invisible near infrared. Color depends only on visible reflectance, so raising near-infrared reflectance cuts heat gain without changing the look.
  basis:
    ja: JIS K 5675
    en: JIS K 5675

- id: q5-055
  type: choice
  stem:
    ja: 建築物の環境色彩計画の進め方として、最も適切な順序はどれか。
    en: Which is the most appropriate order of work in an environmental color plan for a building?
  choices:
    - ja: 条件の把握→配色設計→現地調査→方針の設定→施工時の確認
      en: Conditions, scheme design, site survey, direction, site control
    - ja: 方針の設定→配色設計→条件の把握→現地調査→施工時の確認
      en: Direction, scheme design, conditions, site survey, site control
    - ja: 現地調査→配色設計→方針の設定→条件の把握→施工時の確認
      en: Site survey, scheme design, direction, conditions, site control
    - ja: 条件の把握→現地調査→方針の設定→配色設計→施工時の確認
      en: Conditions, site survey, direction, scheme design, site control
  answerIndex: 3
  explanation:
    ja: まず用途や法規制などの条件を押さえ、周辺の色を調べたうえで方針を立て、具体的な配色に進む。配色を先に決めると、調査や方針が後付けの理由になってしまう。施工段階でも、見本で色を確認する。
    en: The planner first establishes conditions such as use and regulations, surveys the surrounding colors, sets a direction and only then designs the scheme. Choosing colors first turns the survey and direction into after-the-fact justification. Colors are checked against samples again during construction.
  basis:
    ja: 環境色彩計画の手順
    en: The environmental color planning process

- id: q5-056
  type: choice
  stem:
    ja: 日本の自治体が定める外壁の基調色の基準に、一般的に見られる傾向はどれか。
    en: Which pattern is typical of the limits that Japanese local governments set on the base color of walls?
  choices:
    - ja: 彩度の上限は、GY・G・BG系で他の色相より高い
      en: The chroma limit is higher for GY, G and BG than for other hues
    - ja: 彩度の上限は、R・YR・Y系で他の色相より高い
      en: The chroma limit is higher for R, YR and Y than for other hues
    - ja: 彩度の上限は、明度が非常に高い色で最も高い
      en: The chroma limit is highest for colors of very high value
    - ja: 彩度の上限は、色相によらず同じ値である
      en: The chroma limit is the same for every hue
  answerIndex: 1
  explanation:
    ja: 既存の建物や土、木の色は暖色系に集まっているため、この範囲はある程度の彩度があってもなじみやすい。緑や青の塗装色は低い彩度でも目立つので、上限が低い。明度が非常に高い色では、上限をさらに下げる例が多い。
    en: Existing buildings, soil and wood cluster in the warm hues, so some chroma there still fits in. Green and blue paints stand out even when weak and get lower limits. Many plans tighten the limit further at very high value.
  basis:
    ja: 自治体の景観計画
    en: Local landscape plans

- id: q5-057
  type: choice
  stem:
    ja: ある市の外壁の基準は「色相10R〜5Yは、明度4以上8.5未満なら彩度3以下、明度8.5以上なら彩度1.5以下。その他の色相は明度4以上、彩度1以下」である。適合する色はどれか。
    en: 'A city’s wall rule reads “Hues 10R to 5Y: chroma up to 3 at value 4 to under 8.5, chroma up to 1.5 at value 8.5 or more. Other hues: value 4 or more, chroma up to 1.” Which color complies?'
  choices: [2.5Y 9/2, 7.5Y 7/2, 7.5YR 6/3, 5YR 3/2]
  answerIndex: 2
  explanation:
    ja: 7.5YR 6/3は10R〜5Yの範囲にあり、明度6での上限である彩度3に収まる。2.5Y 9/2は高明度での上限1.5を超え、5YR 3/2は明度が4に満たない。7.5Yは5Yを過ぎて「その他の色相」に入るので、彩度2では適合しない。
    en: 7.5YR 6/3 lies within 10R to 5Y and meets the chroma limit of 3 at value 6. 2.5Y 9/2 exceeds the high-value limit of 1.5, and 5YR 3/2 falls below value 4. 7.5Y is past 5Y and counts as another hue, so chroma 2 is too high.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 7.5YR 6/3, label: 7.5YR 6/3 }
      - { color: 2.5Y 9/2, label: 2.5Y 9/2 }
      - { color: 7.5Y 7/2, label: 7.5Y 7/2 }
      - { color: 5YR 3/2, label: 5YR 3/2 }
  basis:
    ja: 自治体の景観計画、JIS Z 8721
    en: Local landscape plans; JIS Z 8721

- id: q5-058
  type: choice
  stem:
    ja: 「基本色は壁面の4/5以上、強調色は1/5以下、アクセント色は1/20以下」という基準がある。基本色310、強調色72、アクセント色18（単位は平方メートル）からなる壁面の判定はどれか。
    en: A rule requires the base color on at least 4/5 of a wall, emphasis color on at most 1/5 and accent color on at most 1/20. A wall has 310, 72 and 18 square meters of them respectively. What is the verdict?
  choices:
    - ja: 基本色の面積が足りない
      en: There is too little base color
    - ja: 強調色が上限を超える
      en: Emphasis color is over its limit
    - ja: アクセント色が上限を超える
      en: Accent color is over its limit
    - ja: すべての条件を満たす
      en: Every condition is met
  answerIndex: 0
  explanation:
    ja: 壁面は合計400平方メートルなので、基本色は320以上、強調色は80以下、アクセント色は20以下でなければならない。強調色とアクセント色はそれぞれ上限内だが、合わせると90になり、基本色が77.5%にとどまる。
    en: The wall totals 400 square meters, so it needs at least 320 of base color and at most 80 of emphasis and 20 of accent. The two smaller colors each pass, but together they take 90 and leave the base at only 77.5%.
  explanationFigure:
    kind: swatches
    colors:
      - { color: 2.5Y 8/1, label: 77.5%, ratio: 310 }
      - { color: 7.5YR 4/3, label: 18%, ratio: 72 }
      - { color: 10R 4/6, label: 4.5%, ratio: 18 }
  basis:
    ja: 自治体の景観計画（面積比の基準）
    en: Local landscape plans (area ratios)

- id: q5-059
  type: choice
  stem:
    ja: 図は、ある通りに並ぶ5棟の外壁色である。この町並みにまとまりを与えている方法はどれか。
    en: The figure shows the wall colors of five buildings along a street. What gives this street its unity?
  figure:
    kind: swatches
    colors: [10YR 8.5/1.5, 10YR 5/3, 10YR 7/4, 10YR 3.5/2, 10YR 6.5/1.5]
  choices:
    - ja: 明度と彩度をそろえ、色相に変化をつける
      en: Shared value and chroma, with varied hue
    - ja: 色相と明度をそろえ、彩度に変化をつける
      en: Shared hue and value, with varied chroma
    - ja: 色相をそろえ、明度と彩度に変化をつける
      en: A shared hue, with varied value and chroma
    - ja: 明度をそろえ、色相と彩度に変化をつける
      en: A shared value, with varied hue and chroma
  answerIndex: 2
  explanation:
    ja: 5棟はいずれも色相が10YRで、明度は3.5から8.5、彩度は1.5から4まで異なる。明るいベージュと暗い茶は色名こそ違うが同じ色相である。木や土を使った伝統的な町並みには、この型のまとまりが多い。
    en: All five walls are 10YR, with values from 3.5 to 8.5 and chromas from 1.5 to 4. Light beige and dark brown have different names but the same hue. Traditional streets of wood and earth often hold together in this way.
  basis:
    ja: 町並みの色彩調和（色相の共通性）
    en: Color harmony in streetscapes (shared hue)

- id: q5-060
  type: choice
  stem:
    ja: 新しい住宅地で「トーンをそろえ、色相で各戸の個性を出す」という方針を立てた。方針に合う4戸の外壁色はどれか。
    en: A new subdivision adopts the policy “share one tone, and let hue give each house its identity.” Which set of four wall colors follows it?
  choices:
    - ja: 高明度・低彩度で、色相が異なる4色
      en: Four light, weak colors of different hues
    - ja: 同じ色相で、明度が異なる4色
      en: Four colors of one hue at different values
    - ja: 色相もトーンも異なる4色
      en: Four colors differing in both hue and tone
    - ja: 明度が異なる無彩色の4色
      en: Four neutrals at different values
  choiceSwatches:
    - [10R 8/2, 2.5Y 8/2, 7.5GY 8/2, 10B 8/2]
    - [7.5YR 8/3, 7.5YR 4/3, 7.5YR 6/3, 7.5YR 3/3]
    - [5R 3/6, 5Y 9/2, 5G 5/8, 5PB 6/2]
    - [N4, N9, N3, N6]
  answerIndex: 0
  explanation:
    ja: トーンをそろえるとは、明度と彩度をほぼ同じにすることである。明度8、彩度2で色相だけを変えた4色は、穏やかな連続性の中に各戸の違いを出せる。同じ色相の濃淡は、色相をそろえてトーンを変える逆の手法である。
    en: Sharing a tone means keeping value and chroma nearly the same. Four hues at value 8 and chroma 2 distinguish the houses while keeping the street continuous. Light and dark versions of one hue are the opposite method, sharing hue and varying tone.
  basis:
    ja: 町並みの色彩調和（トーンの共通性）
    en: Color harmony in streetscapes (shared tone)

- id: q5-061
  type: choice
  stem:
    ja: 図は、ある地区で測った外壁色の色相の分布を、マンセル色相環に示したものである。この色相の範囲に入る色はどれか。
    en: The figure marks on the Munsell hue circle the spread of wall hues measured in a district. Which color falls within that range of hues?
  figure:
    kind: hueCircle
    system: munsell
    marked: [5YR, 10YR, 5Y]
  choices: [2.5YR 7/2, 7.5Y 7/2, 10R 7/2, 2.5Y 7/2]
  answerIndex: 3
  explanation:
    ja: 分布は5YRから10YRを経て5Yまでである。色相は10R、2.5YR、5YR、10YR、2.5Y、5Y、7.5Yの順に並ぶので、2.5Yは範囲に入る。2.5YRと10Rは赤側に、7.5Yは緑側に外れる。
    en: The spread runs from 5YR through 10YR to 5Y. Hues go in the order 10R, 2.5YR, 5YR, 10YR, 2.5Y, 5Y, 7.5Y, so 2.5Y is inside it. 2.5YR and 10R fall off the red end and 7.5Y off the green end.
  basis:
    ja: JIS Z 8721、環境色彩調査の手法
    en: JIS Z 8721; methods of environmental color surveying

- id: q5-062
  type: choice
  stem:
    ja: 塗料用標準色では、色票番号19-60Bがマンセル値10YR 6/1に当たる。番号19-85Aの色はどれか。
    en: In Standard Paint Colors, chip number 19-60B is Munsell 10YR 6/1. Which color is chip 19-85A?
  choices: [10YR 8.5/5, 10YR 8.5/0.5, 10YR 6/8.5, 10YR 2/0.5]
  choiceSwatches:
    - [10YR 8.5/5]
    - [10YR 8.5/0.5]
    - [10YR 6/8.5]
    - [10YR 2/0.5]
  answerIndex: 1
  explanation:
    ja: 色票番号は色相区分、明度区分、彩度区分の順に並ぶ。19は10YR、85は明度8.5を表し、末尾のアルファベットはAが最も低い彩度0.5で、後の文字ほど彩度が高い。したがって19-85Aは、わずかに暖かみのあるオフホワイトである。
    en: A chip number gives hue, value and chroma in that order. Here 19 is 10YR and 85 is value 8.5, while the final letter starts at chroma 0.5 and rises through the alphabet. Chip 19-85A is therefore a faintly warm off-white.
  basis:
    ja: 日本塗料工業会「塗料用標準色」
    en: Japan Paint Manufacturers Association, Standard Paint Colors

- id: q5-063
  type: choice
  stem:
    ja: 図のPとQは、同じ茶色のタイルで目地の色だけを変えた外壁である。目地が見分けられないほど離れて見ると、PはQに比べてどう見えるか。
    en: Walls P and Q in the figure use the same brown tile and differ only in joint color. From too far away to make out the joints, how does P look compared with Q?
  figure:
    kind: contrastComparison
    pattern: grid
    panels:
      - { ground: 5YR 5/5, figure: N9, label: P }
      - { ground: 5YR 5/5, figure: N2, label: Q }
  choices:
    - ja: 明度対比により、暗く見える
      en: Darker, through lightness contrast
    - ja: 併置加法混色により、明るく見える
      en: Lighter, through juxtaposed additive mixture
    - ja: 減法混色により、暗く見える
      en: Darker, through subtractive mixture
    - ja: 継時加法混色により、明るく見える
      en: Lighter, through successive additive mixture
  answerIndex: 1
  explanation:
    ja: 遠くから見るとタイルと目地の光が目の中で混ざり、面積比に応じた平均の色になる。これは併置加法混色であり、白い目地の壁は黒い目地の壁より明るく見える。タイルの色は単体ではなく、目地を入れた見本で確認する。
    en: At a distance the light from tile and joint blends in the eye into an area-weighted average. This is juxtaposed additive mixture, and it makes the white-jointed wall lighter than the black-jointed one. Tile should be approved on a grouted panel, not as a single piece.
  basis:
    ja: 併置加法混色
    en: Juxtaposed additive mixture

- id: q5-064
  type: choice
  stem:
    ja: 日陰にある外壁の色を、直射日光の当たる位置にかざした色票と見比べ、同じ明るさに見える色票を選んだ。記録される明度はどうなりやすいか。
    en: A shaded wall is compared with chips held out in direct sunlight, and the chip that looks equally bright is chosen. How is the recorded value likely to turn out?
  choices:
    - { ja: 外壁の実際の明度より高くなる, en: Higher than the wall’s true value }
    - { ja: 外壁の実際の明度と一致する, en: Equal to the wall’s true value }
    - {
        ja: 暖色の壁では高く、寒色の壁では低くなる,
        en: Too high for warm walls and too low for cool ones,
      }
    - { ja: 外壁の実際の明度より低くなる, en: Lower than the wall’s true value }
  answerIndex: 3
  explanation:
    ja: 眼に届く光の量は、照度と反射率の積で決まる。色票のほうが強く照らされていると、壁より反射率の低い色票が同じ明るさに見えるため、色相によらず明度を低く読み誤る。色票は壁と同じ向きにし、同じ光の下で比べる。
    en: The light reaching the eye is proportional to illuminance times reflectance. When the chips are lit more strongly, one of lower reflectance than the wall looks equally bright, so the value is read too low whatever the hue. Chips should be held in the wall’s plane, under the same light.
  basis:
    ja: 環境色彩調査の手法、表面色の視感比較
    en: Environmental color surveying; visual comparison of surface colors

- id: q5-065
  type: choice
  stem:
    ja: 図は、海辺に建つ高層住宅の外壁の配色案である。高層部をこの色にする主なねらいはどれか。
    en: The figure shows the wall scheme proposed for a residential tower by the sea. What is the main aim of the color on the upper floors?
  figure:
    kind: swatches
    colors:
      - { color: 7.5YR 4.5/3, label: { ja: 低層部, en: Lower }, ratio: 25 }
      - { color: 10YR 7/1.5, label: { ja: 中層部, en: Middle }, ratio: 35 }
      - { color: 10YR 8.5/0.5, label: { ja: 高層部, en: Upper }, ratio: 40 }
  choices:
    - ja: 空との明度差を縮め、圧迫感を減らす
      en: To lessen its bulk by nearing the sky’s lightness
    - ja: 空との明度差を広げ、輪郭を際立たせる
      en: To sharpen its outline by contrasting with the sky’s lightness
    - ja: 収縮色の効果で、建物の幅を細く見せる
      en: To make it look slimmer with a contracting color
    - ja: 海と色相をそろえ、水辺との連続性を出す
      en: To tie it to the waterfront by sharing the sea’s hue
  answerIndex: 0
  explanation:
    ja: 高層部は明るい空を背景に見られるので、高明度・低彩度にすると対比が弱まり、軽く見える。低層部は地面や街路樹に近い明度にして安定感を出す。高明度色は収縮色ではなく膨張色であり、色相も海の青とは異なる。
    en: Upper floors are seen against a bright sky, so a light, weak color lowers the contrast and looks less heavy. The lower floors take a value near that of the ground and street trees for stability. A light color expands rather than contracts, and this one does not share the sea’s hue.
  basis:
    ja: 環境色彩設計（背景との対比、色の軽重感）
    en: Environmental color design (backdrop contrast and apparent weight)

- id: q5-066
  type: choice
  stem:
    ja: 企業色が5R 4/14の店が、「看板の地色は彩度6以下」と定められた地区に出店する。企業色の色相と明度を保ったまま基準を満たす地色はどれか。
    en: A chain whose corporate color is 5R 4/14 is opening where sign backgrounds are limited to chroma 6. Which background meets the limit while keeping the corporate hue and value?
  choices: [5R 7/6, 5YR 4/6, 5R 4/6, 5R 2/6]
  choiceSwatches:
    - [5R 7/6]
    - [5YR 4/6]
    - [5R 4/6]
    - [5R 2/6]
  answerIndex: 2
  explanation:
    ja: 色相5Rと明度4を保ち、彩度だけを14から6に下げた5R 4/6が条件に合う。5R 7/6と5R 2/6は明度が、5YR 4/6は色相が変わっている。彩度を下げるほか、地色と文字色を反転して鮮やかな色の面積を減らす方法もある。
    en: 5R 4/6 keeps hue 5R and value 4 and lowers only the chroma, from 14 to 6. 5R 7/6 and 5R 2/6 change the value, and 5YR 4/6 changes the hue. Another common remedy is to swap background and lettering so that the vivid color covers less area.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5R 4/14, label: 5R 4/14 }
      - { color: 5R 4/10, label: 5R 4/10 }
      - { color: 5R 4/6, label: 5R 4/6 }
  basis:
    ja: 自治体の屋外広告物の色彩基準、JIS Z 8721
    en: Local color rules for outdoor signs; JIS Z 8721
