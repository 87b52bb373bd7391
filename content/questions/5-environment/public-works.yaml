- id: q5-067
  type: recall
  stem:
    ja: 国土交通省が鋼製防護柵の基本色としたダークブラウン、グレーベージュ、ダークグレーに共通するマンセル色相は何か。
    en: Which Munsell hue is shared by dark brown, gray beige and dark gray, the basic colors that Japan’s land ministry set for steel road barriers?
  recallAnswer: 10YR
  explanation:
    ja: 日本の町並みや土、樹皮の色はYR系が中心であるため、防護柵もこれになじむ10YRの低彩度色が基本とされた。ダークグレーも完全な無彩色ではなく、10YRの色みをわずかに含む。
    en: Japanese townscapes, soil and bark center on YR hues, so low-chroma 10YR colors were chosen to blend with them. Even the dark gray is not a true neutral but carries a trace of 10YR.
  explanationFigure:
    kind: hueCircle
    system: munsell
    marked: [10YR]
  basis:
    ja: 景観に配慮した防護柵の整備ガイドライン
    en: Guideline for Landscape-Conscious Road Barriers

- id: q5-068
  type: recall
  stem:
    ja: 2017年の「景観に配慮した道路附属物等ガイドライン」で、周辺が比較的明るい地域向けに基本色へ加えられた色は何か。
    en: Which color did Japan’s 2017 guideline on landscape-conscious road fittings add to the basic colors for relatively bright surroundings?
  recallAnswer:
    ja: オフグレー
    en: Off-gray
  explanation:
    ja: 従来のダークブラウン、グレーベージュ、ダークグレーにオフグレーが加わり、基本色は4色になった。明るく開放的な場所では暗い色の柵や柱がかえって目立つため、明るい灰色が候補とされる。
    en: Off-gray joined dark brown, gray beige and dark gray, making four basic colors. In bright, open places dark railings and poles stand out, so a light gray is offered.
  basis:
    ja: 景観に配慮した道路附属物等ガイドライン
    en: Guideline for Landscape-Conscious Road Fittings

- id: q5-069
  type: recall
  stem:
    ja: 防護柵を白から目立たない色に変えるとき、夜間に道路の線形を運転者へ示す役割を補うため、路側に設ける反射式の施設は何か。
    en: When barriers change from white to an unobtrusive color, which reflective roadside device takes over the job of showing drivers the road’s alignment at night?
  recallAnswer:
    ja: 視線誘導標（デリニエーター）
    en: Delineators
  explanation:
    ja: 白い防護柵には運転者の視線を導く効果があるが、景観からは浮きやすい。国のガイドラインは、柵の色は景観に合わせて選び、視線誘導は視線誘導標など別の手段で確保するという考え方をとる。
    en: A white barrier guides the driver’s eye but stands out from the landscape. The national guideline has the barrier’s color chosen for its setting and leaves visual guidance to other means such as delineators.
  basis:
    ja: 景観に配慮した防護柵の整備ガイドライン
    en: Guideline for Landscape-Conscious Road Barriers

- id: q5-070
  type: recall
  stem:
    ja: 道路標識が夜間にヘッドライトで明るく見えるのは、光を来た方向へ返す材料による。この反射を何というか。
    en: Road signs look bright in headlights because their sheeting sends light back the way it came. What is this kind of reflection called?
  recallAnswer:
    ja: 再帰反射（再帰性反射）
    en: Retroreflection
  explanation:
    ja: 微小なガラス球やプリズムが光を光源の方向へ戻すので、ヘッドライトの近くに目がある運転者には標識が明るく見える。鏡のような正反射では、斜めに当たった光は光源と反対の側へ逃げてしまう。
    en: Tiny glass beads or prisms return light toward its source, so the sign looks bright to a driver whose eyes are near the headlights. With mirror-like specular reflection, light striking at an angle would go off to the other side.
  basis:
    ja: 再帰性反射材の原理
    en: Principle of retroreflective materials

- id: q5-071
  type: recall
  stem:
    ja: 国のガイドラインで、車道上の自転車の通行位置を示す矢羽根型の路面表示に、標準として用いる色は何系か。
    en: Under Japan’s national guideline, what is the standard color family for the chevron road markings that show where bicycles ride?
  recallAnswer:
    ja: 青系
    en: Blue
  explanation:
    ja: 地域ごとに異なっていた表示による混乱を避けるため、矢羽根は青系、自転車のピクトグラムは白系に標準化された。景観への配慮が必要な地区では、別の色を選ぶこともできる。
    en: To end confusion from markings that varied by region, the chevrons were standardized in blue and the bicycle pictogram in white. Another color may be chosen where the landscape calls for it.
  basis:
    ja: 安全で快適な自転車利用環境創出ガイドライン
    en: Guideline for Creating a Safe and Comfortable Cycling Environment

- id: q5-072
  type: recall
  stem:
    ja: 航空法で、煙突や鉄塔などに昼間障害標識が原則として求められるのは、地表からの高さが何m以上の場合か。
    en: Under Japan’s Civil Aeronautics Act, from what height above ground do chimneys, pylons and similar structures normally need daytime obstacle marking?
  recallAnswer:
    ja: 60m以上
    en: 60 m
  explanation:
    ja: 煙突や鉄塔のように細く、昼間に航空機から見つけにくい物件は、高さ60m以上で塗色などによる標識が必要になる。これは航空の安全のための規定で、景観への配慮だけを理由に省くことはできない。
    en: Slender structures such as chimneys and pylons are hard for pilots to spot by day and need marking, usually paint, from 60 m up. The rule is for aviation safety and cannot be waived on landscape grounds alone.
  basis:
    ja: 航空法（昼間障害標識）
    en: Civil Aeronautics Act (daytime obstacle marking)

- id: q5-073
  type: recall
  stem:
    ja: 視覚障害者誘導用ブロックが周囲の路面から見分けやすいかを評価するために、両者の明るさの測定値から求める指標は何か。
    en: Which index, calculated from the measured brightness of both surfaces, is used to judge whether tactile paving stands out from the pavement around it?
  recallAnswer:
    ja: 輝度比
    en: The luminance ratio
  explanation:
    ja: ロービジョンの人は、ブロックを足裏だけでなく路面との明暗の差でもたどっている。道路のガイドラインは、周囲の路面との輝度比を2.0程度確保することを目安としている。色相が違っても、輝度が近ければ見分けにくい。
    en: People with low vision follow the paving by its light-dark contrast as well as by touch. Japan’s road guideline suggests a luminance ratio of about 2.0 against the surrounding surface. A different hue is little help if the luminances are close.
  basis:
    ja: 道路の移動等円滑化に関するガイドライン
    en: Japan’s guideline on accessible roads

- id: q5-074
  type: recall
  stem:
    ja: 1967年に岡山で世界で初めて敷設された、点字ブロックの考案者は誰か。
    en: Who invented the tactile paving that was first laid in Okayama in 1967?
  recallAnswer:
    ja: 三宅精一
    en: Seiichi Miyake
  explanation:
    ja: 三宅精一が1965年に考案し、1967年に岡山の盲学校に近い交差点に敷設された。正式には視覚障害者誘導用ブロックといい、現在はロービジョンの人にも見つけやすい黄色が基本とされている。
    en: Miyake devised it in 1965, and it was laid in 1967 at a crossing near a school for the blind in Okayama. Yellow is now the basic color because people with low vision can find it easily.
  basis:
    ja: 視覚障害者誘導用ブロックの歴史
    en: History of tactile paving

- id: q5-075
  type: recall
  stem:
    ja: 富士山の眺めとの調和を目指し、アクアブルーと白をシンボルカラーとして、官民でクレーンや倉庫を塗り替えてきた港はどこか。
    en: Which port has had its cranes and warehouses repainted in the symbol colors aqua blue and white, in a public-private effort to harmonize with the view of Mount Fuji?
  recallAnswer:
    ja: 清水港
    en: The Port of Shimizu
  explanation:
    ja: 1990年代初めに始まった「清水港・みなと色彩計画」は、港をゾーンに分けて配色の方針を定めた。企業が塗り替えの時期に合わせて自主的に協力する方式で、産業施設の景観を長い時間をかけて整えた事例である。
    en: The Shimizu port color plan, begun in the early 1990s, divides the port into zones with their own schemes. Companies take part voluntarily as their facilities come due for repainting, so the industrial landscape has improved gradually.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 10B 7/8, label: 10B 7/8 }
      - { color: N9.5, label: N9.5 }
  basis:
    ja: 清水港・みなと色彩計画
    en: Shimizu Port Color Plan

- id: q5-076
  type: recall
  stem:
    ja: 1963年の国体を機に、特産の夏みかんにちなむ黄色のガードレールを県の管理する道路に採用した県はどこか。
    en: Which prefecture, on hosting the 1963 National Sports Festival, began painting guardrails on its roads the yellow of its local natsumikan citrus?
  recallAnswer:
    ja: 山口県
    en: Yamaguchi Prefecture
  explanation:
    ja: 山口県の黄色いガードレールは、特産品の色を地域の象徴として道路施設に使った例である。周囲になじむ低彩度色を基本とする国の景観ガイドラインとは、色を選ぶ発想が異なる。
    en: Yamaguchi’s yellow guardrails use the color of a local product as a regional emblem. That is a different idea from the national landscape guideline, which starts from low-chroma colors that blend in.
  basis:
    ja: 山口県の道路施設の色彩
    en: Colors of road fittings in Yamaguchi Prefecture

- id: q5-077
  type: choice
  stem:
    ja: 2004年の国のガイドラインが、景観に配慮した鋼製防護柵の基本とした3色の組はどれか。
    en: Which set shows the three basic colors that Japan’s 2004 guideline gave for landscape-conscious steel road barriers?
  choices:
    - ja: こげ茶、薄い灰茶、濃い灰色
      en: Dark brown, gray beige, dark gray
    - ja: 深緑、薄い緑、灰みの緑
      en: Deep green, light green, gray green
    - ja: 赤茶、クリーム色、黄土色
      en: Red brown, cream, ocher
    - ja: 紺、空色、灰みの青
      en: Navy blue, sky blue, grayish slate blue
  choiceSwatches:
    - [10YR 2/1, 10YR 6/1, 10YR 3/0.2]
    - [5G 2.5/4, 5G 7/4, 5G 4.5/3]
    - [10R 3/6, 5Y 9/3, 10YR 6/6]
    - [5PB 2/5, 10B 7/6, 5PB 4.5/4]
  answerIndex: 0
  explanation:
    ja: 基本色はダークブラウン（10YR 2/1）、グレーベージュ（10YR 6/1）、ダークグレー（10YR 3/0.2）で、いずれも彩度は1以下である。樹木や空からの連想で選んだ緑や青、色みの強い茶は、実際の背景から浮きやすい。
    en: The basic colors are dark brown (10YR 2/1), gray beige (10YR 6/1) and dark gray (10YR 3/0.2), none above chroma 1. Greens and blues chosen by association with trees and sky, and stronger browns, tend to stand out from real backdrops.
  basis:
    ja: 景観に配慮した防護柵の整備ガイドライン
    en: Guideline for Landscape-Conscious Road Barriers

- id: q5-078
  type: choice
  stem:
    ja: 道路の防護柵について、国の景観ガイドラインの考え方に合わないものはどれか。
    en: Which practice goes against Japan’s national landscape guideline for road barriers?
  choices:
    - ja: 植樹帯などで代えられないかを先に検討する
      en: First asking whether a planted strip could serve instead
    - ja: 景観が同じ区間では、形と色を統一する
      en: Keeping one shape and color where the scenery is the same
    - ja: 眺望のよい区間では、透過性の高い形にする
      en: Using a see-through design where there is a view
    - ja: 地域の名物の絵柄を柵に付け、個性を出す
      en: Adding pictures of local specialties for character
  answerIndex: 3
  explanation:
    ja: ガイドラインは防護柵を景観の脇役と捉え、付加的な装飾を抑えたシンプルな形を求めている。地域特性への配慮とは、周囲になじむ色や形を選ぶことであり、絵柄を付けることではない。必要性の検討、統一、透過性はいずれも推奨されている。
    en: The guideline treats barriers as background and calls for simple shapes without added ornament. Respecting local character means choosing colors and forms that fit the place, not attaching pictures. Questioning the need, consistency and transparency are all recommended.
  basis:
    ja: 景観に配慮した防護柵の整備ガイドライン
    en: Guideline for Landscape-Conscious Road Barriers

- id: q5-079
  type: choice
  stem:
    ja: 図は、同じダークブラウンの道路施設を三つの背景の前に置いた模式図である。ここから導かれる判断として適切なものはどれか。
    en: The figure places the same dark brown road fitting against three backdrops. Which conclusion follows?
  figure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: 7.5GY 3/3, figure: 10YR 2/1, label: { ja: 樹林, en: Woods } }
      - { ground: 7.5YR 3.5/2, figure: 10YR 2/1, label: { ja: 板壁, en: Timber wall } }
      - { ground: N9, figure: 10YR 2/1, label: { ja: 雪原, en: Snowfield } }
  choices:
    - ja: 雪原では彩度差が大きいので、同じ明度の無彩色にする
      en: On snow the chroma gap is large, so use a neutral of equal value
    - ja: 雪原では明度差が大きいので、より明るい色を検討する
      en: On snow the value gap is large, so consider a lighter color
    - ja: 樹林では色相差が大きいので、鮮やかな緑を検討する
      en: In woods the hue gap is large, so consider a vivid green
    - ja: 板壁では明度差が小さいので、白に近い色を検討する
      en: By timber the value gap is small, so consider a near-white
  answerIndex: 1
  explanation:
    ja: 明度2のダークブラウンは暗い樹林や木造の町並みにはなじむが、雪や空を背景にすると強い明度対比で目立つ。彩度は1しかないので、無彩色にしても改善しない。景観への配慮は、こげ茶に塗ることではなく背景に応じて選ぶことである。
    en: At value 2, dark brown blends with dark woods and timber streets but contrasts sharply with snow or sky. Its chroma is only 1, so going neutral would not help. Caring for landscape means choosing for the backdrop, not painting everything brown.
  basis:
    ja: 景観に配慮した道路附属物等ガイドライン、寒地土木研究所の色彩研究
    en: Guideline for Landscape-Conscious Road Fittings; cold-region road color research

- id: q5-080
  type: choice
  stem:
    ja: アルミ製やステンレス製の防護柵の色について、国の景観ガイドラインが基本としている扱いはどれか。
    en: What is the national landscape guideline’s basic approach to the color of aluminum and stainless steel barriers?
  choices:
    - ja: 鋼製と同じこげ茶に塗る
      en: Paint them dark brown like steel ones
    - ja: 素材そのものの色を生かす
      en: Keep the material’s own color
    - ja: 視線誘導のため白く塗る
      en: Paint them white to guide drivers
    - ja: 樹木に合わせて深緑に着色する
      en: Color them deep green to match trees
  answerIndex: 1
  explanation:
    ja: 鋼製の防護柵は塗装色を選ぶことになるため、必要以上に目立たない基本色が示されている。アルミやステンレスは塗装をしなくても使える素材なので、その素材の色を生かすことが基本とされる。
    en: Steel barriers are normally coated, so the guideline gives basic colors that keep them unobtrusive. Aluminum and stainless steel need no paint, and the basic approach is to use their natural color.
  basis:
    ja: 景観に配慮した道路附属物等ガイドライン
    en: Guideline for Landscape-Conscious Road Fittings

- id: q5-081
  type: choice
  stem:
    ja: 2017年の「景観に配慮した道路附属物等ガイドライン」が、2004年の防護柵のガイドラインから変えた点はどれか。
    en: What did Japan’s 2017 guideline on landscape-conscious road fittings change from the 2004 guideline on barriers?
  choices:
    - ja: 標識の表示板も低彩度色にすると定めた
      en: It called for low-chroma colors on sign faces
    - ja: 基本色の色相をGY系に改めた
      en: It changed the hue of the basic colors to GY
    - ja: 基本色からダークブラウンを除いた
      en: It dropped dark brown from the list of basic colors
    - ja: 照明柱や標識柱、歩道橋も対象に加えた
      en: It added lighting poles, sign posts and footbridges
  answerIndex: 3
  explanation:
    ja: 防護柵だけを整えても、隣り合う柱や歩道橋の色がばらばらでは道路景観はまとまらないため、対象が道路附属物等に広げられた。ダークブラウンなど10YRの3色は、基本色として引き継がれている。景観色にするのは標識の柱などであり、意味を伝える表示板の色は法令で決まっている。
    en: Matching barriers achieves little if the poles and footbridges beside them clash, so the scope was widened to road fittings in general. The three 10YR colors, dark brown included, remain basic colors. Landscape colors go on the posts; the colors of sign faces carry meaning and are fixed by law.
  basis:
    ja: 景観に配慮した道路附属物等ガイドライン
    en: Guideline for Landscape-Conscious Road Fittings

- id: q5-082
  type: choice
  stem:
    ja: 図は、日本の道路標識の地色（外側）と文字・記号の色（中央）である。標識の種類との対応として正しいものはどれか。
    en: The figure shows the ground colors (outside) and legend colors (center) of Japanese road signs. Which matching of colors to sign types is correct?
  figure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: 5G 4/8, figure: N9.5, label: P }
      - { ground: 2.5Y 8/12, figure: N1.5, label: Q }
      - { ground: 5PB 3.5/11, figure: N9.5, label: R }
  choices:
    - ja: Pは高速道路の案内、Qは警戒、Rは一般道路の案内
      en: P expressway guide, Q warning, R ordinary road guide
    - ja: Pは一般道路の案内、Qは警戒、Rは高速道路の案内
      en: P ordinary road guide, Q warning, R expressway guide
    - ja: Pは高速道路の案内、Qは規制、Rは一般道路の案内
      en: P expressway guide, Q regulatory, R ordinary road guide
    - ja: Pは一般道路の案内、Qは規制、Rは高速道路の案内
      en: P ordinary road guide, Q regulatory, R expressway guide
  answerIndex: 0
  explanation:
    ja: 方面や距離を示す案内標識は、高速道路では緑地、一般道路では青地に白い文字で表す。黄地に黒の記号は、カーブや踏切などを予告する警戒標識である。禁止や制限を示す規制標識には、主に赤や青が使われる。
    en: Guide signs for destinations and distances are white on green on expressways and white on blue on ordinary roads. Black on yellow marks warning signs for curves, crossings and the like. Regulatory signs mainly use red or blue.
  basis:
    ja: 道路標識、区画線及び道路標示に関する命令
    en: Order on Road Signs, Lane Lines and Road Markings

- id: q5-083
  type: choice
  stem:
    ja: 航空法に基づく昼間障害標識として、鉄塔や煙突を帯状に塗り分ける配色はどれか。
    en: Which banding is used on pylons and chimneys as daytime obstacle marking under Japan’s Civil Aeronautics Act?
  choices:
    - ja: 黄と黒
      en: Yellow and black
    - ja: 黄赤と黒
      en: Yellow-red and black
    - ja: 黄赤と白
      en: Yellow-red and white
    - ja: 赤紫と黄
      en: Red-purple and yellow
  choiceSwatches:
    - [5Y 8/12, N1.5, 5Y 8/12, N1.5, 5Y 8/12]
    - [10R 5/14, N1.5, 10R 5/14, N1.5, 10R 5/14]
    - [10R 5/14, N9.5, 10R 5/14, N9.5, 10R 5/14]
    - [10P 4/10, 5Y 8/12, 10P 4/10, 5Y 8/12, 10P 4/10]
  answerIndex: 2
  explanation:
    ja: 昼間障害標識の塗色は、赤または黄赤と白の組み合わせである。明るい空が背景なら黄赤が、暗い地表が背景なら白が目立つ。黄と黒は、地上の障害物や踏切などで注意を促す配色である。
    en: Obstacle marking combines red or yellow-red with white. The yellow-red shows against bright sky and the white against dark ground. Yellow and black is the warning scheme for obstacles and rail crossings at ground level.
  basis:
    ja: 航空法（昼間障害標識）
    en: Civil Aeronautics Act (daytime obstacle marking)

- id: q5-084
  type: choice
  stem:
    ja: 昼間障害標識の対象となる高さ100mの細い煙突を、縞に塗らず淡い灰色で仕上げたい。航空法上の方法はどれか。
    en: A slender 100 m chimney is subject to daytime obstacle marking, but the owner wants it pale gray instead of banded. How can this be done under the Civil Aeronautics Act?
  choices:
    - ja: 夜間だけ点灯する赤色航空障害灯を設ける
      en: Fit red obstacle lights that run only at night
    - ja: 頂部に再帰性反射材の帯を巻く
      en: Wrap the top in a retroreflective band
    - ja: 景観計画の色彩基準への適合を届け出る
      en: File notice that it meets the landscape plan’s colors
    - ja: 昼間も点灯する所定の白色航空障害灯を設ける
      en: Fit approved white obstacle lights that also run by day
  answerIndex: 3
  explanation:
    ja: 基準を満たす白色の航空障害灯を設ければ、昼間の視認性を光で確保できるため、塗色による標識を省くことができる。夜間だけの赤色灯や反射材は昼間の標識の代わりにならず、景観法の届出で航空法の義務がなくなることもない。
    en: Qualifying white obstacle lights make the structure visible by day, so the painted marking may be omitted. Red night lights and reflective bands are no substitute in daytime, and a landscape notification does not lift an aviation duty.
  basis:
    ja: 航空法（航空障害灯、昼間障害標識）
    en: Civil Aeronautics Act (obstacle lights and daytime marking)

- id: q5-085
  type: choice
  stem:
    ja: 黄色の点字ブロック（5Y 8/12）とその両側の舗装の組み合わせのうち、輝度比2.0以上を確保できるものはどれか。
    en: Which pavement, shown on both sides of yellow tactile paving (5Y 8/12), gives a luminance ratio of 2.0 or more?
  choices:
    - ja: 明るい灰色の舗装（N8）
      en: Light gray pavement (N8)
    - ja: 暗い灰色の舗装（N4）
      en: Dark gray pavement (N4)
    - ja: ベージュの舗装（10YR 7/4）
      en: Beige pavement (10YR 7/4)
    - ja: 淡い青の舗装（5PB 7.5/6）
      en: Pale blue pavement (5PB 7.5/6)
  choiceSwatches:
    - [N8, 5Y 8/12, N8]
    - [N4, 5Y 8/12, N4]
    - [10YR 7/4, 5Y 8/12, 10YR 7/4]
    - [5PB 7.5/6, 5Y 8/12, 5PB 7.5/6]
  answerIndex: 1
  explanation:
    ja: 同じ照明の下では輝度比は視感反射率の比になり、色相や彩度ではなく明度で決まる。明度8は約58%、明度4は約12%なので、比は約5になる。淡い青は色相が対照的でも明度が近く、比は約1.2にとどまる。
    en: Under the same light the luminance ratio is the ratio of reflectances, which depends on value, not hue or chroma. Value 8 reflects about 58% and value 4 about 12%, a ratio near 5. Pale blue contrasts in hue but is close in value, giving only about 1.2.
  basis:
    ja: 道路の移動等円滑化に関するガイドライン、マンセル明度
    en: Japan’s guideline on accessible roads; Munsell value

- id: q5-086
  type: choice
  stem:
    ja: 図の広場では、ロービジョンの人から点字ブロックが見つけにくいと指摘された。舗装の大部分とブロックの色を変えずに改善する方法はどれか。
    en: People with low vision report that the tactile paving in this plaza is hard to find. How can it be improved while keeping the block color and most of the pavement?
  figure:
    kind: swatches
    colors:
      - { color: 10YR 8/2, label: { ja: 舗装, en: Pavement }, ratio: 38 }
      - { color: 5Y 8/12, label: { ja: ブロック, en: Blocks }, ratio: 24 }
      - { color: 10YR 8/2, label: { ja: 舗装, en: Pavement }, ratio: 38 }
  choices:
    - ja: 両側に、同じ明度で補色の帯を添える
      en: Edge the blocks with a complement of equal value
    - ja: 両側に、舗装との中間の色の帯を添える
      en: Edge the blocks with a color midway to the pavement
    - ja: 両側に、明度の低い灰色の帯を添える
      en: Edge the blocks with bands of dark gray
    - ja: 照明を増やし、広場全体の照度を上げる
      en: Raise the illuminance over the whole plaza
  answerIndex: 2
  explanation:
    ja: 舗装とブロックの明度がほぼ同じで、輝度比が1に近いことが原因である。暗い帯を添えれば、黄色を保ったまま境界に明暗の差ができる。同じ明度の補色や中間の色では差が生まれず、全体を明るくしても輝度の比は変わらない。
    en: Pavement and blocks have nearly the same value, so their luminance ratio is close to 1. Dark bands create a light-dark edge while the blocks stay yellow. An equal-value complement or an in-between color adds no such edge, and more light leaves the ratio unchanged.
  explanationFigure:
    kind: swatches
    colors:
      - { color: 10YR 8/2, ratio: 28 }
      - { color: N3.5, ratio: 10 }
      - { color: 5Y 8/12, ratio: 24 }
      - { color: N3.5, ratio: 10 }
      - { color: 10YR 8/2, ratio: 28 }
  basis:
    ja: 視覚障害者誘導用ブロックの輝度比
    en: Luminance contrast of tactile paving

- id: q5-087
  type: choice
  stem:
    ja: 歩道の視覚障害者誘導用ブロックの色について、国の道路のガイドラインの考え方に合うものはどれか。
    en: Which statement matches Japan’s national road guideline on the color of tactile paving on sidewalks?
  choices:
    - ja: 黄色が基本だが、対比が得られない路面では他の色も使える
      en: Yellow is basic, but another color may be used where yellow lacks contrast
    - ja: 黄色に限られ、路面が黄色に近い場合も他の色は使えない
      en: Only yellow is allowed, even where the pavement is close to yellow
    - ja: 線状ブロックは黄色、点状ブロックは赤と決められている
      en: Bar-type blocks must be yellow and dot-type blocks must be red
    - ja: 景観を重視する地区では、路面と同じ色にするのが基本である
      en: In scenic areas the basic rule is to match the pavement’s color
  answerIndex: 0
  explanation:
    ja: 黄色は広く認知され、一般的な舗装との対比も大きいため基本とされる。ただし目的は見分けやすさなので、黄色では対比が出ない路面では、輝度比や明度差を確保できる他の色を使う。誘導と警告の区別は、色ではなく突起の形で示す。
    en: Yellow is the basic color because it is widely recognized and contrasts with ordinary pavement. The goal is visibility, so where yellow would not stand out, another color with enough luminance contrast is used. Guidance and warning are told apart by the shape of the studs, not by color.
  basis:
    ja: 道路の移動等円滑化に関するガイドライン
    en: Japan’s guideline on accessible roads

- id: q5-088
  type: choice
  stem:
    ja: 渓谷の風景を主役にするため、鋼橋を背景に融和させる方針を立てた。図の環境色に対して、方針に最も合う橋の色はどれか。
    en: To let a gorge’s scenery take the lead, a steel bridge is to blend into its backdrop. Given the site colors in the figure, which bridge color best fits that policy?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5GY 4/4, label: { ja: 樹林, en: Woods } }
      - { color: 2.5Y 5/1, label: { ja: 岩肌, en: Rock } }
      - { color: 7.5YR 4/3, label: { ja: 落葉期, en: Bare trees } }
  choices:
    - ja: 鮮やかな緑（2.5G 4.5/9）
      en: Vivid green (2.5G 4.5/9)
    - ja: アイボリー（2.5Y 9/1.5）
      en: Ivory (2.5Y 9/1.5)
    - ja: 灰みの茶（10YR 4/1.5）
      en: Grayish brown (10YR 4/1.5)
    - ja: 明るい空色（10B 7/6）
      en: Light sky blue (10B 7/6)
  choiceSwatches:
    - [2.5G 4.5/9]
    - [2.5Y 9/1.5]
    - [10YR 4/1.5]
    - [10B 7/6]
  answerIndex: 2
  explanation:
    ja: 環境色は色相YR〜GY、明度4〜5、彩度4以下に集まっており、三属性ともその範囲に入る色なら四季を通じてなじむ。鮮やかな緑は明度が合っても彩度が、アイボリーは色相と彩度が合っても明度が大きく外れる。
    en: The site colors lie in hues YR to GY at value 4 to 5 and chroma 4 or less, and a color inside that range on all three attributes blends in all year. The vivid green matches in value but not chroma, and the ivory matches in hue and chroma but not value.
  basis:
    ja: 土木構造物の色彩計画（環境色との調和）
    en: Color planning for civil structures (harmony with site colors)
