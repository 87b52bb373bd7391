- id: q7-067
  type: recall
  stem:
    ja: 部屋の中央から四方の壁面をそれぞれ正面に見て描き、着彩して壁や建具の色の配分を検討するのに使う図面を何というか。
    en: Which drawing shows each wall head-on from the middle of the room and, once colored, is used to study how color is distributed over walls and doors?
  recallAnswer:
    ja: 展開図
    en: An interior elevation
  explanation:
    ja: 展開図には窓や建具、造り付け家具の位置と高さが表れるため、視野に入りやすい壁面での色の面積比を確かめられる。床材や家具の配置は、上から見た平面図で検討する。立面図は、建物の外観を描いた図面である。
    en: An interior elevation gives the position and height of windows, doors and built-in furniture, so it shows the proportions of color on the surfaces most in view. Flooring and furniture layout are studied on the floor plan. An exterior elevation shows the outside of the building.
  basis:
    ja: インテリアの設計図面
    en: Interior design drawings

- id: q7-068
  type: recall
  stem:
    ja: 作品の見え方に干渉しないよう、装飾をなくして壁と天井を白一色にした、近代以降の美術館に典型的な展示空間を何というか。
    en: What is the term for the typical modern gallery space, stripped of ornament and painted all white so that nothing interferes with the works?
  recallAnswer:
    ja: ホワイトキューブ
    en: The white cube
  explanation:
    ja: 1929年に開館したニューヨーク近代美術館が採用し、展示空間の標準として広まった。無彩色の壁は、反射光や対比によって作品に色みを加えることがない。ただし明度対比は働くので、暗い作品は白い壁の上でいっそう暗く見える。
    en: New York’s Museum of Modern Art, opened in 1929, adopted it, and it became the standard for exhibitions. A neutral wall adds no tint to a work, either by reflection or by contrast. Lightness contrast still operates, however, so a dark picture looks even darker on white.
  basis:
    ja: オドハティ『Inside the White Cube』、明度対比
    en: O’Doherty, Inside the White Cube; lightness contrast

- id: q7-069
  type: recall
  stem:
    ja: 部屋の壁のうち一面だけを、ほかと異なる色や素材で仕上げて空間に変化をつける手法を何というか。
    en: What is the term for finishing just one wall of a room in a different color or material to add interest?
  recallAnswer:
    ja: アクセントウォール
    en: An accent wall
  explanation:
    ja: 四方に使うと圧迫感が出る濃い色でも、一面に限れば取り入れやすい。色の進出・後退を利用して、部屋の奥行きの印象を変えることもできる。壁紙で行う場合はアクセントクロスともいう。
    en: A deep color that would feel oppressive on all four sides is easy to live with on one. Because colors seem to advance or recede, the wall can also change the apparent depth of the room. In Japan the wallpaper used for it is called accent cloth.
  basis:
    ja: インテリアの配色手法
    en: Interior color techniques

- id: q7-070
  type: recall
  stem:
    ja: 床の間や暖炉、入口の正面に飾った絵のように、室内で自然に視線が集まる見せ場を何というか。
    en: What is the term for the spot in a room that naturally draws the eye, such as a tokonoma alcove, a fireplace or a picture facing the entrance?
  recallAnswer:
    ja: フォーカルポイント
    en: The focal point
  explanation:
    ja: フォーカルポイントに周囲と対比する色や照明を集めると、空間に中心ができて印象がまとまる。強い色を部屋のあちこちに無計画に置くと視線が分散し、この効果は弱まる。
    en: Concentrating contrasting color or light at the focal point gives a room a center and pulls it together. Strong colors scattered without a plan divide attention and weaken the effect.
  basis:
    ja: インテリアの空間構成の原則
    en: Principles of interior composition

- id: q7-071
  type: recall
  stem:
    ja: 住宅の色彩計画に先立ち、用途や性格の近い部屋をまとめて、空間をいくつかの領域に区分することを何というか。
    en: Before colors are planned for a home, rooms with similar uses are grouped so that the house is divided into a few areas. What is this step called?
  recallAnswer:
    ja: ゾーニング
    en: Zoning
  explanation:
    ja: 領域ごとに使う人や過ごし方が異なるため、色に求められる条件も変わる。家族や来客が共有する領域では誰にでも受け入れられる色を、個室では使う人の好みを優先するというように、区分ごとに方針を立てる。
    en: 'Each zone has different users and activities, so it makes different demands on color. A policy is set for each: widely acceptable colors where family and guests gather, for instance, and personal taste in private rooms.'
  basis:
    ja: 住宅のゾーニング
    en: Residential zoning

- id: q7-072
  type: recall
  stem:
    ja: 住宅を三つのゾーンに分けるとき、パブリックゾーンとプライベートゾーンに対し、浴室や洗面所などの水まわりが属するゾーンを何というか。
    en: A home is often divided into three zones. Besides the public and private zones, which zone holds utility spaces such as the bathroom and washroom?
  recallAnswer:
    ja: サービスゾーン
    en: The service zone
  explanation:
    ja: サービスゾーンは家事や衛生のための空間で、清潔感や作業のしやすさが色彩計画の条件になる。居間や食堂はパブリックゾーン、寝室や子ども部屋はプライベートゾーンに属する。
    en: The service zone is for housework and hygiene, so its colors should look clean and make tasks easy. Living and dining rooms belong to the public zone, and bedrooms and children’s rooms to the private zone.
  basis:
    ja: 住宅のゾーニング
    en: Residential zoning

- id: q7-073
  type: recall
  stem:
    ja: 四方の壁を同じ淡いピンクにすると、壁から届く光は、一面だけを塗った場合より測色上も色みが強くなる。その原因となる光の現象を何というか。
    en: When all four walls are painted the same pale pink, the light coming from them measures as more strongly colored than when only one is. Which behavior of light causes this?
  recallAnswer:
    ja: 相互反射（多重反射）
    en: Interreflection
  explanation:
    ja: 壁で反射して色づいた光が別の壁を照らし、反射のたびに同じ波長域が吸収されるため、色みが強まる。この影響は、面どうしが近い部屋の隅で特に大きい。面積効果も色を強く感じさせるが、そちらは知覚の現象であり、測色値は変わらない。
    en: Light tinted by one wall falls on another, and each bounce absorbs the same wavelengths again, so the color builds up. The effect is strongest in corners, where surfaces are close together. The area effect also makes a color seem stronger, but it is perceptual and does not change the measurement.
  explanationFigure:
    kind: spectrum
    yAxis: reflectance
    curves:
      - label: { ja: 1回の反射, en: One bounce }
        points: [[380, 0.7], [450, 0.7], [530, 0.6], [620, 0.9], [780, 0.9]]
      - label: { ja: 2回の反射, en: Two bounces }
        points: [[380, 0.49], [450, 0.49], [530, 0.36], [620, 0.81], [780, 0.81]]
  basis:
    ja: 室内の相互反射と色の見え
    en: Interreflection and color appearance in rooms

- id: q7-074
  type: recall
  stem:
    ja: 壁の最下部に床に沿って取り付ける細長い部材で、壁と同色にすると目立たず、濃い色にすると床との境界が際立つものは何か。
    en: Which narrow strip runs along the foot of a wall, disappearing when it matches the wall and outlining the floor when it is dark?
  recallAnswer:
    ja: 幅木（巾木）
    en: The baseboard
  explanation:
    ja: 幅木は壁と床の隙間を隠し、壁の下部を傷や汚れから守る。面積は小さいが部屋を一周する線になるため、床・壁・建具のどれに色を合わせるかで印象が変わる。壁と天井の境に付ける部材は回り縁である。
    en: A baseboard hides the gap between wall and floor and protects the wall from scuffs. Its area is small, but it draws a line around the whole room, so matching it to the floor, wall or doors changes the impression. The strip where wall meets ceiling is the crown molding.
  basis:
    ja: 内装の造作材と配色
    en: Interior trim and color

- id: q7-075
  type: recall
  stem:
    ja: 壁の下部、床からおよそ1mまでを板張りなどで上部と仕上げ分けした部分で、濃いめの色にすると部屋の重心が下がるものを何というか。
    en: What is the term for the lower part of a wall, up to about 1 m, that is paneled or otherwise finished differently and, in a darker color, visually anchors the room?
  recallAnswer:
    ja: 腰壁（腰板）
    en: Wainscoting
  explanation:
    ja: 腰壁は、傷や汚れの付きやすい高さを保護するとともに、壁を上下2色に分ける。暗い色は重く感じられるので、下部を上部より低明度にすると安定感が生まれる。上部を明るく保てば、部屋全体は暗くなりにくい。
    en: Wainscoting protects the part of the wall most exposed to wear and splits the wall into two colors. Dark colors feel heavy, so a lower section darker than the upper one feels stable. Keeping the upper wall light stops the room from turning gloomy.
  basis:
    ja: 内装の造作材と配色、色の軽重感
    en: Interior trim and color; apparent weight of color

- id: q7-076
  type: recall
  stem:
    ja: 木の床やベージュの壁など、日本の住宅内装の基調色が集中する色相は、マンセルの10色相でいうと隣り合う三つである。その中央の色相は何か。
    en: The base colors of Japanese home interiors, such as wood floors and beige walls, cluster in three neighboring families of the ten Munsell hues. Which is the middle one?
  recallAnswer:
    ja: YR（黄赤）
    en: YR (yellow red)
  explanation:
    ja: 住宅の基調色は、オフホワイトか、R・YR・Yの低彩度色が大半を占める。木、土、紙などの自然素材がこの範囲にあり、見慣れていて飽きにくいためである。茶色やベージュは、色相で見れば黄赤付近の色である。
    en: Most residential base colors are off-whites or low-chroma colors in R, YR and Y. Wood, earth and paper lie in this range, so it is familiar and easy to live with. In terms of hue, brown and beige are colors near yellow red.
  explanationFigure:
    kind: hueCircle
    system: munsell
    marked: [5R, 10R, 5YR, 10YR, 5Y]
  basis:
    ja: 住宅インテリアの基調色の傾向
    en: Typical base colors of residential interiors

- id: q7-077
  type: choice
  stem:
    ja: 安定感があり、天井が高く感じられる居間にしたい。左から床・壁・天井の順に示した配色のうち、最も適切なものはどれか。
    en: A living room should feel stable, with a ceiling that seems high. Each option shows floor, walls and ceiling from left to right. Which is best?
  choices:
    - ja: 床が明るく、天井が暗い配色
      en: Light floor, dark ceiling
    - ja: 床が暗く、天井が明るい配色
      en: Dark floor, light ceiling
    - ja: 床と天井が暗く、壁が明るい配色
      en: Dark floor and ceiling, light walls
    - ja: 床・壁・天井がすべて中明度の配色
      en: Medium floor, walls and ceiling
  choiceSwatches:
    - [10YR 9/1, 10YR 7.5/2, 7.5YR 4/3]
    - [7.5YR 4/3, 10YR 7.5/2, 10YR 9/1]
    - [7.5YR 4/3, 10YR 9/1, 7.5YR 3/2]
    - [7.5YR 5.5/3, 10YR 5.5/1, 7.5YR 5.5/3]
  answerIndex: 1
  explanation:
    ja: 暗い色は重く、明るい色は軽く感じられるので、床、壁、天井の順に明度を上げると足元が安定し、上方が開けて見える。天井を暗くすると実際より低く感じられる。こもった落ち着きを狙う部屋には使えるが、この目的には合わない。
    en: Dark colors feel heavy and light colors weightless, so raising the lightness from floor to walls to ceiling grounds the room and opens it upward. A dark ceiling seems lower than it is. That can suit a snug retreat but not this brief.
  basis:
    ja: 色の軽重感とインテリアの明度構成
    en: Apparent weight of color; lightness order in interiors

- id: q7-078
  type: choice
  stem:
    ja: 図は、ある居間の配色を面積比で示したものである。Rの色を使う場所として最も適切なものはどれか。
    en: The figure shows a living room’s colors in proportion to their areas. Where is color R best used?
  figure:
    kind: swatches
    colors:
      - { color: 10YR 8.5/1, ratio: 68, label: P }
      - { color: g18, ratio: 25, label: Q }
      - { color: s6, ratio: 7, label: R }
  choices:
    - ja: 天井と壁
      en: The ceiling and walls
    - ja: ソファとカーテン
      en: The sofa and curtains
    - ja: クッションと花器
      en: The cushions and a vase
    - ja: ドアと大型の収納家具
      en: The doors and a large cabinet
  answerIndex: 2
  explanation:
    ja: Rは面積が最も小さく彩度が高いので、アクセントカラーである。クッションや花器など、小さくて取り替えやすいものに使う。天井と壁はベースカラーのP、ソファやカーテン、建具はアソートカラーのQが受け持つ。
    en: R has the smallest area and the highest chroma, so it is the accent color. It belongs on small, easily replaced things such as cushions and a vase. Ceiling and walls take the base color P, and the sofa, curtains and doors take the assort color Q.
  basis:
    ja: インテリアの配色構成（ベース・アソート・アクセント）
    en: Interior color roles (base, assort and accent)

- id: q7-079
  type: choice
  stem:
    ja: 新築住宅の居間で、イメージを決めた後に各部の色を選んでいく。基本とされる順序はどれか。
    en: The concept for a new living room is set, and the colors of its parts must now be chosen. Which order is standard practice?
  choices:
    - ja: 床材 → ソファとカーテン → クッション
      en: Flooring → sofa and curtains → cushions
    - ja: クッション → ソファとカーテン → 床材
      en: Cushions → sofa and curtains → flooring
    - ja: ソファとカーテン → クッション → 床材
      en: Sofa and curtains → cushions → flooring
    - ja: 床材 → クッション → ソファとカーテン
      en: Flooring → cushions → sofa and curtains
  answerIndex: 0
  explanation:
    ja: 色は、面積が大きく後から替えにくいものから決める。床材は工事をしなければ替えられず、ほかのすべての色の背景になる。クッションなどのアクセントは、ベースとアソートが決まって初めて効果を判断できるので最後に選ぶ。
    en: Colors are chosen starting with the largest and hardest-to-change elements. Flooring cannot be replaced without construction work and is the background to everything else. Accents such as cushions come last, because their effect can be judged only against the base and assort colors.
  basis:
    ja: インテリアの色彩計画の手順
    en: Interior color planning practice

- id: q7-080
  type: choice
  stem:
    ja: 入居者の家具を選ばない、一般的な賃貸住宅の居間の壁の色を指定する。マンセル値として最も適切なものはどれか。
    en: You are specifying the living-room walls of a typical rental home so that they suit any tenant’s furniture. Which Munsell notation is most suitable?
  choices:
    - 10YR 8/8
    - 10YR 3/1
    - 10BG 8/4
    - 10YR 8.5/1
  answerIndex: 3
  explanation:
    ja: 壁の基調色には、暖色系で高明度・低彩度のオフホワイトが広く使われ、10YR 8.5/1がこれに当たる。10YR 8/8は色相と明度が近くても彩度が高く、大面積では刺激が強い。10YR 3/1は部屋を暗くし、10BG 8/4は青緑の色みがはっきり出て家具を選ぶ。
    en: Walls usually take a warm off-white of high value and low chroma, which is what 10YR 8.5/1 is. 10YR 8/8 has a similar hue and value but too much chroma for a large area. 10YR 3/1 darkens the room, and 10BG 8/4 is a distinct blue green that limits the choice of furniture.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 10YR 8.5/1, label: 10YR 8.5/1 }
      - { color: 10YR 8/8, label: 10YR 8/8 }
      - { color: 10YR 3/1, label: 10YR 3/1 }
      - { color: 10BG 8/4, label: 10BG 8/4 }
  basis:
    ja: 住宅インテリアの基調色の傾向、JIS Z 8721
    en: Typical base colors of residential interiors; JIS Z 8721

- id: q7-081
  type: choice
  stem:
    ja: 北向きで寒々しく、狭く感じられる部屋がある。暖かさと広がりの両方を感じさせる壁の色として、最も適切なものはどれか。
    en: A north-facing room feels both chilly and cramped. Which wall color best makes it seem warmer and more spacious at once?
  choices:
    - ja: 明るく淡い青（5B 8.5/2）
      en: Pale blue (5B 8.5/2)
    - ja: 明るく淡い黄赤（7.5YR 8.5/3）
      en: Pale yellow red (7.5YR 8.5/3)
    - ja: 暗い赤茶（10R 3/6）
      en: Dark reddish brown (10R 3/6)
    - ja: 鮮やかな橙（10R 5.5/14）
      en: Vivid reddish orange (10R 5.5/14)
  choiceSwatches:
    - [5B 8.5/2]
    - [7.5YR 8.5/3]
    - [10R 3/6]
    - [10R 5.5/14]
  answerIndex: 1
  explanation:
    ja: 暖かさは主に色相で、広がりは主に明度と彩度で決まるので、高明度・低彩度の暖色が両方を満たす。淡い青は広く見えるが、寒々しさを強める。鮮やかな橙や暗い赤茶は暖かいものの、壁が迫って見え、部屋を狭く感じさせる。
    en: Warmth depends mainly on hue and spaciousness on lightness and chroma, so a light, low-chroma warm color does both jobs. Pale blue looks roomy but adds to the chill. Vivid orange and dark reddish brown are warm, yet they make the walls close in.
  basis:
    ja: 色の寒暖感と進出・後退
    en: Apparent warmth of color; advancing and receding colors

- id: q7-082
  type: choice
  stem:
    ja: 寝室の配色として図の案が出された。休息の場にふさわしくするための修正として、最も効果的なものはどれか。
    en: The scheme shown is proposed for a bedroom. Which revision would do most to make it restful?
  figure:
    kind: swatches
    colors:
      - { color: v16, ratio: 55, label: { ja: 壁, en: Walls } }
      - { color: v8, ratio: 25, label: { ja: 寝具, en: Bedding } }
      - { color: 7.5YR 5/3, ratio: 20, label: { ja: 床, en: Floor } }
  choices:
    - ja: トーンは変えず、壁と寝具の色を入れ替える
      en: Swap the wall and bedding colors without changing tone
    - ja: トーンは変えず、寝具を壁の補色に替える
      en: Change the bedding to the walls’ complement in the same tone
    - ja: 壁と寝具の彩度を下げ、明度差も小さくする
      en: Mute the walls and bedding and narrow their lightness gap
    - ja: 壁と寝具はそのままで、床を白に替える
      en: Keep the walls and bedding and change the floor to white
  answerIndex: 2
  explanation:
    ja: この案の問題は、高彩度の色が大面積を占め、しかも対比が強いことである。彩度を下げて明度差を縮めれば、同じ色相のままでも穏やかになる。色を入れ替えたり補色にしたりしてもビビッドトーンの刺激は残り、床を白にすると対比がさらに増える。
    en: The trouble is that vivid colors cover large areas and contrast sharply. Lower chroma and a smaller lightness difference calm the room even with the same hues. Swapping the colors or using a complement keeps the vivid tone, and a white floor only adds contrast.
  explanationFigure:
    kind: swatches
    colors:
      - { color: ltg16, ratio: 55, label: { ja: 壁, en: Walls } }
      - { color: ltg8, ratio: 25, label: { ja: 寝具, en: Bedding } }
      - { color: 7.5YR 5/3, ratio: 20, label: { ja: 床, en: Floor } }
    caption:
      ja: 修正後の配色
      en: The revised scheme
  basis:
    ja: 住宅の部屋別の色彩計画（寝室）
    en: Color planning by room (bedrooms)

- id: q7-083
  type: choice
  stem:
    ja: 高齢者の住まいで、図の色の階段の踏み面に、段の先端を示す滑り止めを付ける。段差が最も分かりやすくなる色はどれか。
    en: In an older person’s home, a nonslip strip will mark the edge of stair treads of the color shown. Which strip makes the steps easiest to see?
  figure:
    kind: swatches
    colors:
      - { color: 5YR 3/3, label: 5YR 3/3 }
  choices:
    - ja: 明るいベージュ（10YR 8/2）
      en: Light beige (10YR 8/2)
    - ja: こい青（5PB 3/8）
      en: Deep blue (5PB 3/8)
    - ja: こい赤（5R 3.5/10）
      en: Deep red (5R 3.5/10)
    - ja: 暗い灰色（N2.5）
      en: Dark gray (N2.5)
  choiceSwatches:
    - [10YR 8/2]
    - [5PB 3/8]
    - [5R 3.5/10]
    - [N2.5]
  answerIndex: 0
  explanation:
    ja: 段の縁の見やすさは主に明度差で決まり、明度3の踏み面に対して差が5あるベージュが最も分かりやすい。青や赤は色相や彩度が違っても明度差がほとんどなく、薄暗いと縁が見えにくい。特に暗い青は、加齢で水晶体が黄変すると黒に近づいて見える。
    en: An edge is seen mainly by lightness difference, and the beige differs from the value-3 tread by five steps. The blue and red differ in hue or chroma but hardly in value, so the edge fades in dim light. Dark blue in particular looks nearly black through a lens yellowed by age.
  explanationFigure:
    kind: contrastComparison
    pattern: stripes
    panels:
      - { ground: 5YR 3/3, figure: 10YR 8/2, label: { ja: 明度差5, en: Value gap 5 } }
      - { ground: 5YR 3/3, figure: 5PB 3/8, label: { ja: 明度差0, en: Value gap 0 } }
  basis:
    ja: 明度差と視認性、高齢者に配慮した色彩計画
    en: Lightness contrast and visibility; color planning for older people

- id: q7-084
  type: choice
  stem:
    ja: 側面の壁がオフホワイトの細長い部屋で、突き当たりの壁を手前に感じさせ、奥行きの長さを和らげたい。突き当たりの壁の色として最も適切なものはどれか。
    en: In a long, narrow room with off-white side walls, the far wall should seem closer so that the room feels less like a corridor. Which color suits the far wall best?
  choices:
    - ja: 薄い青（p18）
      en: Pale blue (p18)
    - ja: 明るい灰みの青緑（ltg14）
      en: Light grayish blue green (ltg14)
    - ja: オフホワイト（10YR 9/1）
      en: Off-white (10YR 9/1)
    - ja: 強い赤みの橙（s4）
      en: Strong reddish orange (s4)
  choiceSwatches:
    - [p18]
    - [ltg14]
    - [10YR 9/1]
    - [s4]
  answerIndex: 3
  explanation:
    ja: 彩度の高い暖色は進出色で、実際より手前にあるように見える。突き当たりに使えば、奥行きが縮まって感じられる。淡い寒色は後退して部屋をさらに長く見せ、側面と同じオフホワイトでは印象が変わらない。
    en: Saturated warm colors advance, seeming nearer than they are. On the far wall such a color shortens the apparent depth. Pale cool colors recede and make the room look longer still, and the same off-white as the side walls changes nothing.
  basis:
    ja: 進出色と後退色
    en: Advancing and receding colors

- id: q7-085
  type: choice
  stem:
    ja: ソファとカーテンを、図に示したPCCSの二つの色相でまとめた。どちらに対しても色相差が8以上になるアクセントのクッションはどれか。
    en: A sofa and curtains use the two PCCS hues marked in the figure. Which accent cushion has a hue difference of 8 or more from both?
  figure:
    kind: hueCircle
    system: pccs
    marked: [14, 18]
    labels: all
  choices:
    - v10
    - v4
    - v22
    - v8
  answerIndex: 1
  explanation:
    ja: 色相4は、色相14とも色相18とも色相差が10で、どちらに対しても対照色相になる。色相22は14とは8離れるが18とは4しか離れず、色相8は18とは10離れるが14とは6である。色相差は、色相環を近いほうに回って数える。
    en: Hue 4 is 10 steps from both hue 14 and hue 18, a contrasting hue to each. Hue 22 is 8 from 14 but only 4 from 18, and hue 8 is 10 from 18 but only 6 from 14. Hue difference is always counted the short way around the circle.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [4, 14, 18]
    connect: true
    labels: all
  basis:
    ja: PCCSの色相差、アクセントカラー
    en: PCCS hue difference; accent color

- id: q7-086
  type: choice
  stem:
    ja: 壁と床が図の色の居間にソファを置き、3色をトーンオントーン配色でまとめたい。ソファの色として最も適切なものはどれか。
    en: A living room has the wall and floor colors shown. Which sofa makes the three colors a tone-on-tone scheme?
  figure:
    kind: swatches
    colors:
      - { color: p6, ratio: 60, label: { ja: 壁, en: Walls } }
      - { color: dk6, ratio: 40, label: { ja: 床, en: Floor } }
  choices:
    - { ja: 柔らかい黄みの橙（sf6）, en: Soft yellowish orange (sf6) }
    - { ja: 薄い青緑（p14）, en: Pale blue green (p14) }
    - { ja: 暗い青（dk18）, en: Dark blue (dk18) }
    - { ja: 柔らかい紫（sf22）, en: Soft purple (sf22) }
  choiceSwatches: [[sf6], [p14], [dk18], [sf22]]
  answerIndex: 0
  explanation:
    ja: ベージュの壁（p6）と茶色の床（dk6）は、どちらもPCCSの色相6である。同じ色相で中間の明度のsf6を加えると同系色の濃淡になり、まとまりを保ちながら各部位の形がはっきりする。p14は壁と、dk18は床とトーンが同じであるが、sf22とともに色相が離れている。
    en: The beige walls (p6) and the brown floor (dk6) are both PCCS hue 6. Adding sf6, the same hue at a lightness between them, keeps the room unified while each element stays distinct. Although p14 shares the walls’ tone and dk18 the floor’s, their hues are far away, as is that of sf22.
  explanationFigure:
    kind: swatches
    colors:
      - { color: p6, ratio: 50, label: { ja: 壁, en: Walls } }
      - { color: sf6, ratio: 22, label: { ja: ソファ, en: Sofa } }
      - { color: dk6, ratio: 28, label: { ja: 床, en: Floor } }
  basis:
    ja: PCCSのトーン、トーンオントーン配色
    en: PCCS tones; tone-on-tone schemes

- id: q7-087
  type: choice
  stem:
    ja: カフェの椅子を「色相は1脚ずつ変え、トーンをそろえて統一感を出す」方針で選び、図の3色が決まった。4脚目の色として最も適切なものはどれか。
    en: Café chairs are being chosen so that each has a different hue while all share one tone. The three colors shown are fixed. Which color suits the fourth chair?
  figure:
    kind: swatches
    layout: separate
    colors: [d2, d8, d12]
  choices:
    - ja: 薄い青（p18）
      en: Pale blue (p18)
    - ja: 鮮やかな赤紫（v24）
      en: Vivid red purple (v24)
    - ja: 鈍い青（d18）
      en: Dull blue (d18)
    - ja: 明るい緑（b12）
      en: Bright green (b12)
  choiceSwatches:
    - [p18]
    - [v24]
    - [d18]
    - [b12]
  answerIndex: 2
  explanation:
    ja: 図の赤・黄・緑は、いずれも灰みを含む中彩度のダルトーンである。同じトーンで色相の異なるd18を加えると、多色でも落ち着いた印象でまとまる。p18やv24は色相の条件は満たすがトーンが離れ、b12は色相も既存の緑と重なる。
    en: The red, yellow and green shown are all in the dull tone, grayed and of medium saturation. Adding d18, a new hue in the same tone, keeps the many colors calm and unified. The hues of p18 and v24 would do but their tones are far off, and b12 also repeats the existing green hue.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: d2, label: d2 }
      - { color: d8, label: d8 }
      - { color: d12, label: d12 }
      - { color: d18, label: d18 }
  basis:
    ja: PCCSのトーン、ドミナントトーン配色
    en: PCCS tones; dominant-tone schemes

- id: q7-088
  type: choice
  stem:
    ja: 四方の壁が中明度の灰色で、一面だけに窓がある部屋で、昼間は窓がまぶしく感じられる。壁の色でこのまぶしさを和らげる方法として、最も効果的なものはどれか。
    en: A room has medium gray walls and a window in just one of them, and by day the window feels glaring. Which change of wall color does most to ease the glare?
  choices:
    - { ja: 窓のある壁の明度を下げる, en: Darken the wall around the window }
    - { ja: 窓と向かい合う壁の明度を下げる, en: Darken the wall opposite the window }
    - { ja: 窓のある壁を同じ明度の寒色にする, en: Give the window wall a cool hue of equal value }
    - { ja: 窓のある壁の明度を上げる, en: Lighten the wall around the window }
  answerIndex: 3
  explanation:
    ja: 窓のある壁には昼光が直接当たらないため暗くなりやすく、明るい窓との輝度の差がまぶしさを強める。この壁を高明度にすれば差が縮まる。暗い色にすると差は広がり、向かいの壁を暗くしても窓側へ戻る反射光が減るので逆効果になる。色相だけを変えても、輝度の差は変わらない。
    en: The window wall receives no direct daylight and tends to be dim, and its luminance contrast with the bright window aggravates glare. A light finish narrows that contrast. A dark one widens it, and so does darkening the opposite wall, which then reflects less light back. Changing only the hue leaves the contrast as it was.
  explanationFigure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: N4, figure: N9.5, label: { ja: 変更前, en: Before } }
      - { ground: N7.5, figure: N9.5, label: { ja: 変更後, en: After } }
    caption: { ja: 窓と周囲の壁の模式図, en: Schematic of the window and its wall }
  basis:
    ja: 昼光照明の不快グレアと輝度対比
    en: Discomfort glare and luminance contrast in daylighting
