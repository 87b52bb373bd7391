- id: q5-001
  type: recall
  stem:
    ja: 周辺の景観から突出して調和を乱し、人に不快感を与える色を、音の公害になぞらえて何というか。
    en: What is the term, coined by analogy with a form of sound pollution, for color that clashes with its setting and disturbs the people who see it?
  recallAnswer:
    ja: 騒色
    en: Color noise (sōshoku)
  explanation:
    ja: 騒色は騒音になぞらえた語で、建物の外壁や屋外広告物、車体などの色が問題になってきた。特定の色そのものが騒色なのではなく、面積や場所、周囲との関係によって決まる。
    en: The word echoes sōon, “noise,” and has been applied to building walls, outdoor signs and vehicle liveries. No color is noise in itself; its size, location and relation to its surroundings make it so.
  basis:
    ja: 三星宗雄「騒色公害と景観問題」
    en: Muneo Mitsuboshi, on color noise and landscape disputes

- id: q5-002
  type: recall
  stem:
    ja: 各地の土や建材の色を採集して地域ごとの色の特徴を示し、「色彩の地理学」を提唱したフランスのカラリストは誰か。
    en: Which French colorist collected the colors of soils and building materials region by region and proposed a “geography of color”?
  recallAnswer:
    ja: ジャン・フィリップ・ランクロ
    en: Jean-Philippe Lenclos
  explanation:
    ja: ランクロは、地質や気候、伝統の違いが地域ごとに固有の建築の色を生むことを現地調査で示した。まず土地の色を調べてから設計するという姿勢は、日本の環境色彩計画にも受け継がれている。
    en: Lenclos showed through fieldwork that geology, climate and tradition give each region its own architectural colors. His practice of surveying local color before designing carries on in Japanese environmental color planning.
  basis:
    ja: ランクロの色彩の地理学
    en: Lenclos, the geography of color

- id: q5-003
  type: recall
  stem:
    ja: その土地の気候や土、石、木などの地場の材料に根ざし、長い年月をかけて形づくられた地域固有の色を何というか。
    en: What is the term for a region’s own colors, shaped over a long time by its climate and by local materials such as soil, stone and wood?
  recallAnswer:
    ja: 風土色
    en: Vernacular color (fūdoshoku)
  explanation:
    ja: 伝統的な建物は近くで採れる材料で造られたため、町並みの色は大地の色とつながっている。風土色は、自治体などが意図して定めるシンボルカラーとは異なり、調査によって見いだされるものである。
    en: Traditional buildings were made of materials found nearby, so a town’s colors are continuous with those of its ground. Unlike a symbol color that a city adopts on purpose, vernacular color is discovered by surveying.
  basis:
    ja: 環境色彩の原則（地域性）
    en: Principles of environmental color (regional character)

- id: q5-004
  type: recall
  stem:
    ja: 工場・病院・学校などで、安全や作業能率、快適さを高めるために色の心理的・生理的効果を計画的に使う手法を何というか。
    en: What is the practice of applying the psychological and physiological effects of color to improve safety, efficiency and comfort in factories, hospitals and schools?
  recallAnswer:
    ja: 色彩調節（カラーコンディショニング）
    en: Color conditioning
  explanation:
    ja: 色彩調節は、好みや装飾ではなく、疲労の軽減や事故の防止といった機能を根拠に色を決める。製品の色を目標の範囲に保つ色彩管理とは別の概念である。
    en: Color conditioning chooses colors for function, such as reducing fatigue and preventing accidents, rather than for taste or decoration. It is distinct from color control, which keeps a product’s color within tolerance.
  basis:
    ja: 色彩調節
    en: Color conditioning

- id: q5-005
  type: recall
  stem:
    ja: 景観の把握において、展望台や橋の上など、眺める人が立つ位置とその周囲の空間を何というか。
    en: In landscape analysis, what is the term for the spot where an observer stands together with the space immediately around it, such as a lookout or a bridge?
  recallAnswer:
    ja: 視点場
    en: The viewpoint field (shitenba)
  explanation:
    ja: 景観は、見る側の視点場と、見られる側の視対象との関係で成り立つ。同じ建物でも視点場が変われば距離や背景が変わるため、色彩計画では主要な視点場を先に定める。
    en: A view is a relation between the viewpoint field and the object seen from it. A building’s distance and backdrop change with the viewpoint, so a color plan identifies the main viewpoints first.
  basis:
    ja: 篠原修の景観把握モデル
    en: Osamu Shinohara’s model of landscape perception

- id: q5-006
  type: recall
  stem:
    ja: 歩行者や車窓からの眺めのように、視点の移動につれて連続的に移り変わる景観を何というか。
    en: What is the term for a landscape that unfolds continuously as the viewpoint moves, as it does for a pedestrian or from a car window?
  recallAnswer:
    ja: シークエンス景観
    en: Sequence landscape
  explanation:
    ja: 固定した視点からの眺めであるシーン景観に対し、移動しながら体験する眺めをシークエンス景観という。街路や沿道の色彩計画では、一棟ごとの色に加えて、順に現れる色のつながりが問われる。
    en: A scene landscape is viewed from a fixed point, while a sequence landscape is experienced in motion. Along a street, the plan must consider how colors follow one another as well as the color of each building.
  basis:
    ja: 景観工学における景観の類型
    en: Types of view in landscape engineering

- id: q5-007
  type: recall
  stem:
    ja: 並木や沿道の建物によって視線が一方向に導かれる、奥行きのある見通しの景観を何というか。
    en: What is the term for a long, framed view in which rows of trees or buildings lead the eye in one direction?
  recallAnswer:
    ja: ビスタ（ビスタ景観）
    en: A vista
  explanation:
    ja: ビスタでは視線が奥へ集まるため、突き当たりの建物（アイストップ）の色が通り全体の印象を左右する。展望台などから広い範囲を見渡す眺めはパノラマ景観という。
    en: A vista draws the eye to its far end, so the color of the building that terminates it affects the whole street. A wide view from a lookout is a panorama instead.
  basis:
    ja: 景観工学における景観の類型
    en: Types of view in landscape engineering

- id: q5-008
  type: recall
  stem:
    ja: ケヴィン・リンチが挙げた都市のイメージの5要素のうち、海岸線や城壁のように、二つの領域の境界として認識される線状の要素は何か。
    en: Of Kevin Lynch’s five elements of the city image, which is the linear one perceived as a boundary between two areas, such as a shoreline or a city wall?
  recallAnswer:
    ja: エッジ
    en: The edge
  explanation:
    ja: 5要素はパス、エッジ、ディストリクト、ノード、ランドマークである。同じ線状の要素でも、人が通る道筋はパスと呼ばれる。この分類は、色をそろえる範囲や際立たせる対象を考える手がかりになる。
    en: The five elements are paths, edges, districts, nodes and landmarks. A path is also linear, but it is a route that people travel. The scheme helps a planner decide where colors should be unified and what should stand out.
  basis:
    ja: リンチ『都市のイメージ』
    en: Lynch, The Image of the City

- id: q5-009
  type: recall
  stem:
    ja: 大気による光の散乱のために遠くの物ほどかすんで見え、それが奥行きの手がかりになる。この効果を、絵画の技法名で何というか。
    en: Light scattered by the atmosphere makes distant things look hazy, which serves as a cue to depth. What is this effect called, after the painting technique?
  recallAnswer:
    ja: 空気遠近法（大気遠近法）
    en: Aerial (atmospheric) perspective
  explanation:
    ja: 対象と目の間の大気が散乱した光が重なるため、距離とともに色の差や明暗の差が小さくなる。平行線が一点に集まることで奥行きを表す線遠近法とは別の手がかりである。
    en: Light scattered by the air between object and eye veils the object, so differences of color and lightness shrink with distance. Linear perspective, in which parallel lines converge, is a separate depth cue.
  basis:
    ja: 空気遠近法
    en: Aerial perspective

- id: q5-010
  type: recall
  stem:
    ja: 来待石を原料とする釉薬による赤褐色で知られ、山陰地方の集落の屋根景観を特徴づけている瓦は何か。
    en: Which roof tile, known for the reddish brown of a glaze made from Kimachi stone, gives villages of the San’in region their distinctive roofscape?
  recallAnswer:
    ja: 石州瓦
    en: Sekishū tile
  explanation:
    ja: 石州瓦は島根県の石見地方で焼かれ、来待石に含まれる鉄分が赤褐色を生む。地場の材料が地域の色をつくる好例である。同じく主要な産地の瓦である三州瓦は愛知県、淡路瓦は兵庫県のものである。
    en: Sekishū tile is fired in the Iwami area of Shimane, and iron in the Kimachi stone turns the glaze reddish brown. It is a clear case of a local material creating a regional color. The other major tiles, Sanshū and Awaji, come from Aichi and Hyōgo.
  basis:
    ja: 地場の建築材料（石州瓦）
    en: Regional building materials (Sekishū tile)

- id: q5-011
  type: choice
  stem:
    ja: 日本各地の土や砂、木材、土壁の色を集めたとき、その中心となる色群に最も近いものはどれか。
    en: If you gathered the colors of soil, sand, timber and earthen walls from across Japan, which group would lie closest to the center of the collection?
  choices:
    - ja: YR〜Y系の高彩度色
      en: High-chroma YR to Y hues
    - ja: G〜BG系の低彩度色
      en: Low-chroma G to BG hues
    - ja: YR〜Y系の低彩度色
      en: Low-chroma YR to Y hues
    - ja: P〜RP系の低彩度色
      en: Low-chroma P to RP hues
  choiceSwatches:
    - [10YR 7.5/12, 2.5YR 5/12, 5Y 8/12]
    - [5G 7/3, 5BG 4/3, 10G 6/3]
    - [10YR 7/2, 7.5YR 4/3, 2.5Y 6/3]
    - [5P 7/3, 10P 4/3, 5RP 6/3]
  answerIndex: 2
  explanation:
    ja: 土や木などの自然素材の色は、マンセル色相のYRからYにかけての低彩度域に集まる。これらで造られてきた日本の町並みも、穏やかなベージュや茶を基調とする。同じ色相でも高彩度の色は、花や紅葉などに限られる。
    en: Natural materials such as earth and wood cluster at low chroma in the Munsell hues YR to Y. Japanese towns built from them have quiet beiges and browns as their base. High chroma in those hues belongs to things like flowers and autumn leaves.
  basis:
    ja: 環境色彩の原則（風土色）
    en: Principles of environmental color (vernacular color)

- id: q5-012
  type: choice
  stem:
    ja: 「自然界の色の秩序」にならって街の色彩を計画する。高彩度色を使う対象として、最も適切なものはどれか。
    en: A town’s colors are planned after the order of color in nature. Which is the most appropriate place for high-chroma color?
  choices:
    - { ja: 季節ごとに掛け替えるバナー, en: Banners that change with the seasons }
    - { ja: 通り沿いに連続する防護柵, en: Barriers that line the whole street }
    - { ja: 遠くからも見える高層棟の頂部, en: The top of a tower seen from far away }
    - { ja: 人が多く集まる広場の舗装, en: The pavement of a busy plaza }
  answerIndex: 0
  explanation:
    ja: 自然界で鮮やかなのは主に花や実、昆虫など小さく一時的なもので、土や岩のように大きく動かないものは低彩度である。この秩序にならえば、高彩度色は小さく取り替えられるものに使う。防護柵や建物、舗装は長く残って景観の地になるため、彩度を抑える。
    en: In nature the vivid things are mostly small and fleeting, like flowers, fruit and insects, while large, permanent things like soil and rock are low in chroma. By that order, vivid color goes on small, replaceable items. Barriers, buildings and pavement last long and form the ground of the view, so they stay muted.
  explanationFigure:
    kind: swatches
    colors:
      - { color: 10YR 5/2, label: { ja: 土・岩, en: Earth }, ratio: 55 }
      - { color: 5GY 4/4, label: { ja: 樹木, en: Trees }, ratio: 37 }
      - { color: 5R 5/12, label: { ja: 花, en: Flower }, ratio: 8 }
  basis:
    ja: 環境色彩の原則（自然界の色の秩序）
    en: Principles of environmental color (the order of color in nature)

- id: q5-013
  type: choice
  stem:
    ja: 図は、山林を背景に建つ倉庫の外壁色を示す。倉庫を景観の「地」になじませる修正として、最も効果が大きいものはどれか。
    en: The figure shows a warehouse wall against a wooded hillside. Which change would do most to make the warehouse part of the landscape’s “ground”?
  figure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: 5GY 3.5/4, figure: 10YR 9/0.5 }
    caption:
      ja: 外壁 10YR 9/0.5、背景 5GY 3.5/4
      en: Wall 10YR 9/0.5, backdrop 5GY 3.5/4
  choices:
    - ja: 彩度を0にして無彩色にする
      en: Drop the chroma to 0
    - ja: 色相を背景と同じ5GYにする
      en: Match the backdrop’s hue, 5GY
    - ja: 明度を5程度まで下げる
      en: Lower the value to about 5
    - ja: 彩度を背景と同じ4まで上げる
      en: Raise the chroma to the backdrop’s 4
  answerIndex: 2
  explanation:
    ja: この外壁が「図」として浮き出る原因は、背景との5.5もの明度差である。彩度0.5では色相を変えても無彩色にしても見え方はほとんど変わらず、彩度をそろえても明度差は残る。白に近い色は、暗い緑の中では目立つ色になる。
    en: The wall stands out as a figure because it is 5.5 value steps lighter than the hill. At chroma 0.5, changing the hue or going neutral makes almost no visible difference, and matching the chroma leaves the gap in value. Near-white is a conspicuous color among dark greens.
  explanationFigure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: 5GY 3.5/4, figure: 10YR 9/0.5, label: { ja: 明度9, en: Value 9 } }
      - { ground: 5GY 3.5/4, figure: 10YR 5/0.5, label: { ja: 明度5, en: Value 5 } }
  basis:
    ja: 図と地の関係
    en: Figure and ground

- id: q5-014
  type: choice
  stem:
    ja: 図は、同じ樹種に覆われた四つの山を、晴れた日中に一つの地点から見たときの色である。近い山から順に並べたものはどれか。
    en: The figure shows four hills covered in the same kind of trees, seen from one spot on a clear day. Which order runs from nearest to farthest?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5B 5.5/2, label: P }
      - { color: 7.5GY 3.5/5, label: Q }
      - { color: 2.5PB 7/2, label: R }
      - { color: 5G 4.5/3, label: S }
  choices: [Q → S → P → R, Q → P → S → R, S → Q → R → P, R → P → S → Q]
  answerIndex: 0
  explanation:
    ja: 距離が増すほど大気の散乱光が重なり、暗い緑は明るく低彩度になって、色相は空の青に近づく。樹木本来の黄みの緑が残る山が最も近く、淡い青灰色の山が最も遠い。
    en: With distance, more scattered light is laid over the hill, so its dark green grows lighter and weaker and its hue moves toward the blue of the sky. The hill that keeps the foliage’s own yellowish green is nearest, and the pale blue-gray one is farthest.
  explanationFigure:
    kind: swatches
    colors:
      - { color: 7.5GY 3.5/5, label: Q }
      - { color: 5G 4.5/3, label: S }
      - { color: 5B 5.5/2, label: P }
      - { color: 2.5PB 7/2, label: R }
    caption:
      ja: 近い山から遠い山へ
      en: From nearest to farthest
  basis:
    ja: 空気遠近法
    en: Aerial perspective

- id: q5-015
  type: choice
  stem:
    ja: 高層建築の色彩を近景・中景・遠景に分けて検討する。主に遠景で検討する事項はどれか。
    en: The colors of a high-rise are studied at near, middle and distant range. Which matter belongs mainly to the distant view?
  choices:
    - ja: 隣り合う建物の壁面どうしの色のつながり
      en: Continuity of its walls with those of its neighbors
    - ja: 外装タイルの質感と目地の色との関係
      en: Texture of its tiles and color of the joints
    - ja: 低層部の入口や日よけに使う強調色
      en: Accents on its entrance and awnings
    - ja: 建物の輪郭と空や山並みとの明暗の対比
      en: Contrast of its outline with the sky and hills
  answerIndex: 3
  explanation:
    ja: 遠景では建物が背景と一体に見え、輪郭と背景との対比、つまりスカイラインへの影響が問題になる。隣の建物との色のつながりは町並みとして見る中景で、素材の質感や入口まわりの色は近景で検討する。
    en: From afar a building merges with its backdrop, and what counts is its outline against that backdrop, its effect on the skyline. Continuity with neighbors is a middle-range matter, while texture and entrance colors are seen at close range.
  basis:
    ja: 視距離による景観の区分
    en: Classification of views by viewing distance

- id: q5-016
  type: choice
  stem:
    ja: 手術室の白い壁に残像がちらつくという問題に対し、色彩調節の考え方から採用された壁の色はどれか。
    en: Surgeons were troubled by afterimages on the white walls of operating rooms. Which wall color did color conditioning adopt as the remedy?
  choices:
    - ja: 淡い黄赤
      en: Pale orange
    - ja: 淡い青緑
      en: Pale blue-green
    - ja: 淡い赤紫
      en: Pale red-purple
    - ja: 淡い青紫
      en: Pale violet
  choiceSwatches:
    - [5YR 8/4]
    - [5BG 8/3]
    - [5RP 8/4]
    - [10PB 7.5/5]
  answerIndex: 1
  explanation:
    ja: 血液の赤を見続けた後に白い壁を見ると、補色である青緑の残像が現れる。壁を残像と同系の淡い青緑にすれば残像が目立たず、まぶしさも抑えられる。この色はアイレストグリーンと呼ばれた。
    en: After a long look at red blood, a white wall shows an afterimage in the complement, blue-green. A pale wall of that same hue hides the afterimage and also cuts glare. The color became known as eye-rest green.
  basis:
    ja: 色彩調節、補色残像
    en: Color conditioning; complementary afterimages

- id: q5-017
  type: choice
  stem:
    ja: 1981年に東京で配色が派手すぎると批判を浴び、公共空間の色をめぐる議論の先駆けとなったものはどれか。
    en: In Tokyo in 1981, which color scheme was criticized as garish and became a landmark case in the debate over color in public space?
  choices:
    - ja: 首都高速道路の橋桁
      en: The girders of the expressway
    - ja: 都営バスの車体
      en: The livery of the city buses
    - ja: 都庁舎の外壁
      en: The walls of the city hall
    - ja: 地下鉄駅の出入口
      en: The subway station entrances
  answerIndex: 1
  explanation:
    ja: 都営バスの新しい車体色は街の景観を乱すと批判され、騒色問題の代表例となった。建物や土木構造物だけでなく、街を走る車両も環境色彩の一部であることを示した事例である。
    en: The new livery of the Toei buses was attacked for disturbing the streetscape and became a leading case of color noise. It showed that vehicles, not only buildings and civil structures, are part of environmental color.
  basis:
    ja: 三星宗雄「騒色公害と景観問題」
    en: Muneo Mitsuboshi, on color noise and landscape disputes

- id: q5-018
  type: choice
  stem:
    ja: 街路景観を「図」と「地」の関係で整理するとき、沿道の一般的な民間建築の外壁の扱いとして最も適切なものはどれか。
    en: When a streetscape is organized in terms of figure and ground, how should the walls of an ordinary private building be treated?
  choices:
    - ja: 単体では地でも、町並みの中では図として扱う
      en: As ground on its own, but as a figure within the street
    - ja: 面積が大きいので、交通標識より強い図として扱う
      en: As a stronger figure than traffic signs, since it is larger
    - ja: 私有物なので、図と地の関係の外にあるものとする
      en: As neither figure nor ground, since it is privately owned
    - ja: 単体では図でも、町並みの中では地として扱う
      en: As a figure on its own, but as ground within the street
  answerIndex: 3
  explanation:
    ja: 建物は一棟だけを見れば図であるが、連なると人の活動や標識、季節の花などを引き立てる地になる。外観は私有物でも誰の目にも入る公共的な景観の一部である。図として優先すべきなのは、信号や標識など安全に関わるものである。
    en: One building is a figure, but a row of them is the ground against which people, signs and seasonal flowers are seen. An exterior is part of the public view even when privately owned. Priority as figure goes to things that bear on safety, such as signals and traffic signs.
  basis:
    ja: 図と地の関係、外観の公共性
    en: Figure and ground; the public nature of exteriors

- id: q5-019
  type: choice
  stem:
    ja: 「緑色なら自然になじむ」として塗った橋が、背景の樹林から浮いて見えた。図の測色値から読み取れる原因はどれか。
    en: A bridge was painted green on the assumption that green blends with nature, yet it stands out from the woods. Which cause do the measurements in the figure show?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5GY 5/5, label: { ja: 葉 5GY 5/5, en: Leaf 5GY 5/5 } }
      - { color: 7.5GY 4/4, label: { ja: 葉 7.5GY 4/4, en: Leaf 7.5GY 4/4 } }
      - { color: 5G 5/8, label: { ja: 橋 5G 5/8, en: Bridge 5G 5/8 } }
  choices:
    - ja: 葉より色相が青みに寄り、彩度が高い
      en: It is bluer in hue and higher in chroma than the leaves
    - ja: 葉より色相が黄みに寄り、彩度が高い
      en: It is yellower in hue and higher in chroma than the leaves
    - ja: 葉より色相が青みに寄り、明度が低い
      en: It is bluer in hue and lower in value than the leaves
    - ja: 葉より色相が黄みに寄り、明度が低い
      en: It is yellower in hue and lower in value than the leaves
  answerIndex: 0
  explanation:
    ja: マンセル色相はY、GY、G、BGの順に青みを増すので、5Gの橋はGYの葉より青みに寄る。明度はほぼ同じだが、彩度8は葉の4〜5を上回る。色名が同じ「緑」でも、植物の緑は黄みで穏やかである。
    en: Munsell hues grow bluer in the order Y, GY, G, BG, so the 5G bridge is bluer than the GY leaves. Its value is about the same, but its chroma of 8 exceeds their 4 to 5. Both are called green, yet foliage is yellower and quieter than green paint.
  explanationFigure:
    kind: hueCircle
    system: munsell
    marked: [5GY, 5G]
  basis:
    ja: マンセル表色系（JIS Z 8721）
    en: Munsell system (JIS Z 8721)

- id: q5-020
  type: choice
  stem:
    ja: ランクロが「色彩の地理学」で用いた調査の進め方として、最も適切なものはどれか。
    en: Which best describes the survey method that Lenclos used in his geography of color?
  choices:
    - ja: 住民に好きな色を尋ね、上位の色を地域の基調色に定める
      en: Poll residents on favorite colors and adopt the winners as base colors
    - ja: 緯度と日照時間から、その地域で映える色相を算出する
      en: Calculate the best hues from latitude and hours of sunshine
    - ja: 現地の素材を採集し、色票に置き換えてパレットにまとめる
      en: Collect materials on site, match them to chips and build palettes
    - ja: 古い文献の色名を数え、頻度の高い色を伝統色として復元する
      en: Count color names in old texts and revive the most frequent ones
  answerIndex: 2
  explanation:
    ja: ランクロは土や石、塗装片などを採集し、建物の色を色票で記録して、地域の色をカラーパレットに整理した。実際にそこにある色の観察が出発点であり、嗜好調査や気候からの計算、文献研究で色を導く方法ではない。
    en: Lenclos gathered soil, stone and paint fragments, recorded building colors with chips and organized them into regional palettes. He started from the colors actually present, not from preference polls, climate calculations or documents.
  basis:
    ja: ランクロの色彩の地理学
    en: Lenclos, the geography of color

- id: q5-021
  type: choice
  stem:
    ja: 図は、景観調査で採集した四つの試料の分光反射率である。乾いた土（10YR 5/3程度）に当たるものはどれか。
    en: The figure shows the spectral reflectance of four samples from a landscape survey. Which one is dry soil of about 10YR 5/3?
  figure:
    kind: spectrum
    yAxis: reflectance
    curves:
      - points: [[380, 0.7], [450, 0.8], [600, 0.83], [780, 0.84]]
        label: P
      - points:
          [[380, 0.04], [480, 0.05], [550, 0.15], [620, 0.07], [675, 0.05], [740, 0.45], [780, 0.5]]
        label: Q
      - points: [[380, 0.08], [450, 0.11], [520, 0.16], [580, 0.23], [680, 0.28], [780, 0.32]]
        label: R
      - points: [[380, 0.04], [480, 0.07], [530, 0.55], [580, 0.68], [780, 0.7]]
        label: S
  choices: [P, Q, R, S]
  answerIndex: 2
  explanation:
    ja: 明度5の視感反射率は約20%で、低彩度のYR系は長波長側へ緩やかに上がる曲線になる。500nm付近で急に立ち上がる曲線は鮮やかな黄色の花、550nm付近に小さな山がある曲線は葉、全域で高い曲線は白い漆喰に当たる。
    en: Value 5 means a luminous reflectance near 20%, and a low-chroma YR color rises gently toward long wavelengths. The curve that climbs steeply near 500 nm is a vivid yellow flower, the one with a small hump near 550 nm is a leaf, and the uniformly high one is white plaster.
  basis:
    ja: 分光反射率とマンセル表色系（JIS Z 8721）
    en: Spectral reflectance and the Munsell system (JIS Z 8721)

- id: q5-022
  type: choice
  stem:
    ja: 積雪地に建つ施設の背景は、季節により図のように変わる。年間を通じた背景との明度差の最大値が、最も小さくなる外壁色はどれか。
    en: The backdrop of a facility in snow country changes with the seasons as shown. Which wall color keeps its largest seasonal difference in value as small as possible?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5GY 4/4, label: { ja: 夏 5GY 4/4, en: Summer 5GY 4/4 } }
      - { color: 10YR 5/3, label: { ja: 秋 10YR 5/3, en: Fall 10YR 5/3 } }
      - { color: N9, label: { ja: 冬 N9, en: Winter N9 } }
  choices: [5GY 4/1, 10YR 5/1, 10YR 6.5/1, 2.5Y 8.5/1]
  answerIndex: 2
  explanation:
    ja: 背景の明度は4から9まで変わるので、その中間の明度6.5なら差は最大でも2.5に収まる。夏に合わせた明度4は冬に5、秋に合わせた明度5は冬に4、雪に近い明度8.5は夏に4.5の差が生じる。背景が変わる土地では、一つの季節だけで色を決めない。
    en: The backdrop ranges from value 4 to 9, so the midpoint, 6.5, is never more than 2.5 away. Value 4 is 5 steps off in winter, value 5 is 4 steps off in winter, and value 8.5 is 4.5 steps off in summer. Where the backdrop changes, one season alone should not decide the color.
  explanationFigure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: 5GY 4/4, figure: 10YR 6.5/1, label: { ja: 夏, en: Summer } }
      - { ground: 10YR 5/3, figure: 10YR 6.5/1, label: { ja: 秋, en: Fall } }
      - { ground: N9, figure: 10YR 6.5/1, label: { ja: 冬, en: Winter } }
  basis:
    ja: 環境色彩の原則（季節変化）、マンセル明度
    en: Principles of environmental color (seasonal change); Munsell value
