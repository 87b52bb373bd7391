- id: q7-089
  type: recall
  stem:
    ja: 光源を天井や壁の中に組み込み、器具を見せずに建物と一体化させる照明方式を総称して何というか。
    en: What is the general term for lighting that is built into ceilings or walls so that the fixtures are hidden and become part of the building?
  recallAnswer:
    ja: 建築化照明
    en: Architectural lighting
  explanation:
    ja: 建築化照明には、コーブ照明、コーニス照明、バランス照明、光天井などがある。天井や壁の形と一緒につくるため、設計の早い段階から計画する必要がある。間接照明では、光を受ける面の色が室内の光の色にも影響する。
    en: It includes cove, cornice and valance lighting and luminous ceilings. Because it is built with the ceiling or wall, it has to be planned early in the design. In the indirect types, the color of the lit surface also tints the light in the room.
  basis:
    ja: 照明方式の分類（建築化照明）
    en: Types of lighting (architectural lighting)

- id: q7-090
  type: recall
  stem:
    ja: 壁の上部や折り上げ天井の縁に光源を隠し、天井面を照らしてその反射光を利用する照明を何というか。
    en: Which type of lighting hides the lamps on a ledge high on the wall, or at the edge of a raised ceiling, and bounces their light off the ceiling?
  recallAnswer:
    ja: コーブ照明
    en: Cove lighting
  explanation:
    ja: コーブ照明は天井を明るくするので、天井が高く感じられ、影の柔らかな空間になる。名前の似たコーニス照明は、光を下へ向けて壁面を照らす方式である。
    en: Cove lighting brightens the ceiling, which makes it seem higher and fills the room with soft-shadowed light. Cornice lighting, easily confused with it, directs light downward over a wall.
  basis:
    ja: 建築化照明の種類
    en: Types of architectural lighting

- id: q7-091
  type: recall
  stem:
    ja: 消石灰を主原料とし、城や土蔵の白壁のほか、住宅の内壁にも使われる伝統的な塗り壁材は何か。
    en: Which traditional wall finish, made mainly of slaked lime, forms the white walls of Japanese castles and storehouses and is also used inside homes?
  recallAnswer:
    ja: 漆喰（しっくい）
    en: Shikkui (lime plaster)
  explanation:
    ja: 漆喰は消石灰に糊や繊維を混ぜて練ったもので、素材そのものが白いため室内を明るくする。顔料を加えて色漆喰にすることもできる。和室に多い聚楽壁は土壁の一種で、土に由来する茶褐色系の色をもつ。
    en: Shikkui is slaked lime kneaded with glue and fiber, and its natural whiteness brightens a room. Pigment can be added to color it. Juraku, common in Japanese-style rooms, is an earthen plaster whose brownish color comes from the clay.
  basis:
    ja: 左官材料の種類と色
    en: Plastering materials and their colors

- id: q7-092
  type: recall
  stem:
    ja: 木目の美しい天然木を薄くスライスしたもので、合板などの表面に張って家具や建具に使う材料を何というか。
    en: What is the term for thin slices of attractively grained natural wood that are glued over plywood or a similar core for furniture and doors?
  recallAnswer:
    ja: 突板（つきいた）
    en: Sliced wood veneer
  explanation:
    ja: 突板は表面が本物の木なので、一枚ごとに色や木目が異なり、年月とともに色も変わる。木目を印刷した化粧シートは色柄が均一で、木のような色の変化はしない。両者を隣り合わせると、当初は合っていた色が後にずれることがある。
    en: Veneer is real wood, so each sheet differs in color and grain and changes color with age. Printed woodgrain film is uniform and does not age as wood does. Where the two meet, colors that matched at first may drift apart.
  basis:
    ja: 木質系内装材の種類
    en: Types of wood-based interior finish

- id: q7-093
  type: recall
  stem:
    ja: 木材や石材に水や透明な塗料をつけたときに現れる、乾いた状態より濃く深い色を何というか。
    en: What is the term for the darker, richer color that wood or stone takes on when water or a clear finish is applied?
  recallAnswer:
    ja: 濡れ色
    en: Wet color (nure-iro)
  explanation:
    ja: 表面の細かな凹凸が液体で埋まると、白っぽく散乱する光が減り、色が濃く見える。無色の塗料でも仕上がりは無塗装の見本より濃くなる。見本を水で湿らせると、塗装後の色の見当をつけられる。
    en: Liquid fills the fine roughness of the surface and cuts the whitish scattered light, so the color deepens. Even a colorless finish ends up darker than the unfinished sample. Dampening the sample gives a rough preview of the finished color.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 8YR 7/3, label: { ja: 乾いた状態, en: Dry } }
      - { color: 7YR 5.5/5, label: { ja: 濡れた状態, en: Wet } }
    caption:
      ja: 木材の色の変化の例
      en: An example in wood
  basis:
    ja: 表面の散乱と色の見え
    en: Surface scattering and color appearance

- id: q7-094
  type: recall
  stem:
    ja: 部屋全体は控えめな明るさで照らし、机などの作業面には専用の器具で必要な照度を与える照明方式を何というか。
    en: Which lighting approach keeps the room as a whole at a modest level and gives desks and other work surfaces their own fixtures?
  recallAnswer:
    ja: タスク・アンビエント照明
    en: Task-ambient lighting
  explanation:
    ja: 作業（タスク）用と周囲（アンビエント）用の照明を分けることで、部屋全体を均一に明るくするより電力を抑えられる。ただし、周囲を暗くしすぎると明暗の差で目が疲れる。壁や天井を高明度にすると、低い照度でも明るさ感を保ちやすい。
    en: Separating task light from ambient light uses less power than lighting the whole room evenly. If the surroundings are too dark, however, the contrast tires the eyes. Light-colored walls and ceilings help the room feel bright at a lower illuminance.
  basis:
    ja: 照明方式の分類（タスク・アンビエント照明）
    en: Types of lighting (task-ambient lighting)

- id: q7-095
  type: recall
  stem:
    ja: タイルを焼くときに、炎の当たり方や窯の中の酸素の量、釉薬の性質によって、一枚ごとに異なる色むらが生じる現象を何というか。
    en: When tiles are fired, the flame, the oxygen in the kiln and the nature of the glaze can give each piece a different, mottled color. What is this phenomenon called?
  recallAnswer:
    ja: 窯変（ようへん）
    en: Yohen (kiln transformation)
  explanation:
    ja: 窯変による色の幅は欠点ではなく、焼き物らしい表情として意図的に利用される。一枚の見本では全体の色を判断できないため、複数枚を並べ、目地の色も含めて確認する。
    en: The variation is not a defect; it is used on purpose for the character it gives to ceramics. One tile cannot represent the whole wall, so several are laid out together and judged along with the grout color.
  basis:
    ja: 陶磁器質タイルの焼成と発色
    en: Firing and color of ceramic tile

- id: q7-096
  type: recall
  stem:
    ja: JIS Z 9110:2010で、事務所の事務室に推奨されている維持照度は何lxか。
    en: What maintained illuminance does JIS Z 9110:2010 recommend for a general office room?
  recallAnswer: 750 lx
  explanation:
    ja: 事務室の推奨照度は、机上などの作業面で750lxである。維持照度とは、使用中に下回らないよう保つべき平均照度をいう。光源の劣化や汚れで照度は下がるため、新設時はこれより高くなるように設計する。
    en: The recommendation is 750 lx on the work surface. Maintained illuminance is the average level below which the lighting should not fall in use. Lamps age and gather dirt, so a new installation is designed to exceed it.
  basis:
    ja: JIS Z 9110:2010「照明基準総則」
    en: JIS Z 9110:2010, General rules of recommended lighting levels

- id: q7-097
  type: recall
  stem:
    ja: 照明が快適に感じられる照度の範囲は光の色温度によって異なるとして、その関係を曲線で示した研究者は誰か。
    en: Which researcher proposed that the range of illuminance felt as pleasant depends on the color temperature of the light, and drew curves to show it?
  recallAnswer:
    ja: クルーゾフ（クルイトフ）
    en: Kruithof
  explanation:
    ja: クルーゾフは、色温度の低い光は低い照度で、色温度の高い光は高い照度で快適に感じられるとした。照明計画の目安として広く知られるが、後の研究では必ずしも再現されておらず、絶対的な基準ではない。
    en: Kruithof held that warm light is pleasant at low illuminance and cool light at high illuminance. The idea is a well-known guide in lighting design, but later studies have not always reproduced it, so it is not a strict rule.
  basis:
    ja: クルーゾフの快適領域（照度と色温度）
    en: The Kruithof curve (illuminance and color temperature)

- id: q7-098
  type: recall
  stem:
    ja: 木材の主成分の一つで、紫外線を吸収して変化しやすく、床や家具が日焼けで変色する主な原因となる物質は何か。
    en: Which major component of wood readily absorbs ultraviolet light and is a main cause of floors and furniture changing color in the sun?
  recallAnswer:
    ja: リグニン
    en: Lignin
  explanation:
    ja: リグニンが光で分解・変化すると着色した物質ができ、淡い色の木は黄みや褐色みを増す。ラグや家具の下は光が当たらないため、露出した部分との間に色の差が残る。木の内装は、変化した後の色も見込んで選ぶ。
    en: As light breaks lignin down, colored compounds form and pale woods turn yellower or browner. Areas under rugs and furniture are shielded and end up a different color from the exposed floor. Wood finishes should be chosen with their aged color in mind.
  basis:
    ja: 木材の光変色
    en: Photodiscoloration of wood

- id: q7-099
  type: choice
  stem:
    ja: 窓の上に幕板を付けて光源を隠し、1列の光源でカーテンと天井の両方を照らしたい。この目的に合う照明はどれか。
    en: A board above a window will hide one row of lamps that lights both the curtains below and the ceiling above. Which type of lighting is this?
  choices:
    - ja: コーニス照明
      en: Cornice lighting
    - ja: バランス照明
      en: Valance lighting
    - ja: コーブ照明
      en: Cove lighting
    - ja: ルーバー天井照明
      en: Louvered ceiling lighting
  answerIndex: 1
  explanation:
    ja: バランス照明は、上下が開いた幕板の裏に光源を置き、光を上下両方向へ出す。コーニス照明は下向きに壁やカーテンだけを、コーブ照明は上向きに天井を照らす。ルーバー天井は、格子の上に光源を並べる直接照明である。
    en: Valance lighting puts the lamps behind a board that is open at top and bottom, sending light both ways. Cornice lighting shines only down over a wall or curtain, and cove lighting shines up at the ceiling. A louvered ceiling is direct lighting from lamps above a grid.
  basis:
    ja: 建築化照明の種類
    en: Types of architectural lighting

- id: q7-100
  type: choice
  stem:
    ja: 天井を照らす間接照明で、光源を見せずに、柔らかな光を効率よく室内へ広げたい。天井の仕上げとして最も適切なものはどれか。
    en: Indirect lighting aimed at a ceiling should spread soft light efficiently without revealing the lamps. Which ceiling finish is best?
  choices:
    - ja: 高明度で、つやのある仕上げ
      en: A light, glossy finish
    - ja: 低明度で、つや消しの仕上げ
      en: A dark, matte finish
    - ja: 高明度で、つや消しの仕上げ
      en: A light, matte finish
    - ja: 低明度で、つやのある仕上げ
      en: A dark, glossy finish
  answerIndex: 2
  explanation:
    ja: 高明度の面は光を多く反射し、つや消しの面はそれを広い方向へ拡散する。つやのある面は正反射が強く、明るい色であっても、隠したはずの光源が鏡のように映り込む。低明度の面は光の大半を吸収してしまう。
    en: A light surface reflects most of the light, and a matte one scatters it in all directions. A glossy surface reflects specularly, so even in a light color it mirrors the lamps that were meant to be hidden. A dark surface absorbs most of the light.
  basis:
    ja: 正反射と拡散反射、間接照明の設計
    en: Specular and diffuse reflection; indirect lighting design

- id: q7-101
  type: choice
  stem:
    ja: 同じ黒御影石をカウンターに使う。石の色が最も濃く、模様がはっきり見える表面仕上げはどれか。
    en: The same black granite is available for a counter in four finishes. Which makes its color deepest and its pattern clearest?
  choices:
    - ja: 本磨き
      en: Polished
    - ja: 水磨き
      en: Honed
    - ja: ジェットバーナー
      en: Flamed
    - ja: サンドブラスト
      en: Sandblasted
  answerIndex: 0
  explanation:
    ja: 本磨きは光沢が出るまで研磨した仕上げで、表面で白っぽく散乱する光が少ないため、石本来の色が濃く現れる。水磨きはつやが出る手前で止めるので、色がやや淡い。ジェットバーナーやサンドブラストは表面を粗くし、滑りにくい反面、白っぽく見える。
    en: A polished surface is ground to a gloss and scatters little whitish light, so the stone’s own color shows at full depth. Honing stops short of a gloss and looks somewhat paler. Flaming and sandblasting roughen the surface, which resists slipping but looks grayer.
  basis:
    ja: 石材の表面仕上げと色の見え
    en: Stone finishes and color appearance

- id: q7-102
  type: choice
  stem:
    ja: 図は、無着色のブラックチェリー材の新しい天板の色である。明るい室内で数年使った後の色として、最も考えられるものはどれか。
    en: The figure shows a new tabletop of unstained black cherry. Which color is it most likely to be after a few years in a bright room?
  figure:
    kind: swatches
    colors: [5YR 6.8/4]
  choices:
    - ja: 白っぽいクリーム色
      en: Whitish cream
    - ja: 銀灰色
      en: Silver gray
    - ja: 緑みの暗い褐色
      en: Dark greenish brown
    - ja: 深い赤褐色
      en: Deep reddish brown
  choiceSwatches:
    - [2.5Y 8.5/2]
    - [N6.5]
    - [10Y 4/3]
    - [1.5YR 4/6]
  answerIndex: 3
  explanation:
    ja: ブラックチェリーは経年変化が大きく、初めの淡い色から、光を受けて深い赤褐色に変わる。変化の向きは樹種によって異なり、濃色のウォールナットは反対に明るくなっていく。銀灰色になるのは、屋外で雨風にさらされた木材である。
    en: 'Black cherry changes markedly, deepening in the light from its pale initial color to a rich reddish brown. The direction depends on the species: dark walnut grows lighter instead. Silver gray is what wood becomes when it weathers outdoors.'
  basis:
    ja: 木材の経年変化（樹種による違い）
    en: Aging of wood by species

- id: q7-103
  type: choice
  stem:
    ja: 高齢者が読書をする居間の照明を見直す。加齢による見え方の変化に合った方針はどれか。
    en: You are revising the lighting of a living room where an older person reads. Which approach suits the way vision changes with age?
  choices:
    - ja: 照度を上げ、光源が直接見える透明な器具にする
      en: Raise illuminance with clear fixtures that expose the lamps
    - ja: 照度を上げ、光源をシェードなどで覆う
      en: Raise illuminance and shield the lamps with shades or covers
    - ja: 照度を下げ、光源をシェードなどで覆う
      en: Lower illuminance and shield the lamps with shades
    - ja: 手元だけを強く照らし、周囲の照明は消す
      en: Light only the page brightly and turn off the rest
  answerIndex: 1
  explanation:
    ja: 加齢で瞳孔が小さくなり水晶体の透過率も下がるため、若い人より多くの光が必要になる。一方、眼の中で光が散乱しやすくなり、まぶしさには弱くなる。むき出しの光源や極端な明暗差を避けながら照度を確保するのがよい。
    en: With age the pupil shrinks and the lens transmits less, so more light is needed. At the same time more light scatters inside the eye, which makes glare worse. The answer is more illuminance without bare lamps or extreme differences in brightness.
  basis:
    ja: 加齢による視覚の変化と照明計画
    en: Aging of vision and lighting design

- id: q7-104
  type: choice
  stem:
    ja: 図のP〜Sは、4種の照明光の色度で、内側の曲線は黒体軌跡である。夜の寝室を75lx程度で照らすとき、クルーゾフの考え方で最も快適とされる光はどれか。
    en: P to S are the chromaticities of four lights, and the inner curve is the blackbody locus. By Kruithof’s principle, which is most pleasant for a bedroom lit at about 75 lx in the evening?
  figure:
    kind: chromaticity
    blackbodyLocus: true
    points:
      - { x: 0.2718, y: 0.2776, label: P }
      - { x: 0.3608, y: 0.3636, label: Q }
      - { x: 0.4599, y: 0.4106, label: R }
      - { x: 0.31, y: 0.45, label: S }
  choices:
    - ja: 光P
      en: Light P
    - ja: 光Q
      en: Light Q
    - ja: 光R
      en: Light R
    - ja: 光S
      en: Light S
  answerIndex: 2
  explanation:
    ja: 低い照度では色温度の低い光が快適とされ、黒体軌跡上ではxが大きい側ほど色温度が低い。Rは約2700Kの電球色である。Qは約4500K、Pは約12000Kで、暗いと寒々しく感じられやすく、Sは軌跡から大きく外れた緑みの光である。
    en: Dim light is considered pleasant at a low color temperature, and along the blackbody locus the temperature falls as x increases. R is a warm white of about 2700 K. Q at about 4500 K and P at about 12,000 K tend to feel bleak when dim, and S is a greenish light far off the locus.
  basis:
    ja: クルーゾフの快適領域、黒体軌跡
    en: The Kruithof curve; the blackbody locus

- id: q7-105
  type: choice
  stem:
    ja: 図の分光透過率をもつ薄手のカーテンを閉めた。昼光がカーテン越しに入るとき、室内の白い壁はどの色みを帯びるか。
    en: A sheer curtain with the spectral transmittance shown is drawn across a window. What tint does daylight passing through it give the white walls?
  figure:
    kind: spectrum
    yAxis: transmittance
    curves:
      - points:
          - [380, 0.08]
          - [450, 0.1]
          - [480, 0.2]
          - [520, 0.52]
          - [560, 0.6]
          - [660, 0.62]
          - [780, 0.62]
  choices:
    - ja: 黄み
      en: Yellowish
    - ja: 青み
      en: Bluish
    - ja: 赤紫み
      en: Pinkish purple
    - ja: 青緑み
      en: Blue-greenish
  choiceSwatches:
    - [5Y 8.5/5]
    - [5PB 8/5]
    - [5RP 8/5]
    - [5BG 8.5/3]
  answerIndex: 0
  explanation:
    ja: このカーテンは短波長の光を吸収し、中波長と長波長の光を通すので、透過光は黄になる。白い壁はどの波長もほぼ均等に反射するため、その光の色を帯びる。青は吸収される側の色であり、透過光の色ではない。
    en: The curtain absorbs short wavelengths and passes middle and long ones, so the transmitted light is yellow. White walls reflect all wavelengths about equally and take on the color of that light. Blue is what the curtain removes, not what it lets through.
  basis:
    ja: 分光透過率と透過色
    en: Spectral transmittance and transmitted color

- id: q7-106
  type: choice
  stem:
    ja: 深い赤の張り地の分光反射率は、約630nmより長波長側だけが高い。図の照明Pを、同じ照度の照明Qに替えると、この張り地はどう見えるか。
    en: A deep red upholstery fabric reflects strongly only beyond about 630 nm. If lamp P in the figure is replaced by lamp Q at the same illuminance, how will the fabric look?
  figure:
    kind: spectrum
    yAxis: relativePower
    curves:
      - kelvin: 3000
        label: P
      - label: Q
        points:
          - [380, 0]
          - [425, 0.08]
          - [450, 0.5]
          - [480, 0.16]
          - [530, 0.58]
          - [585, 1]
          - [620, 0.62]
          - [650, 0.2]
          - [700, 0.03]
          - [780, 0]
  choices:
    - ja: より明るく鮮やかな赤に見える
      en: A lighter, more vivid red
    - ja: 明るさが増し、白っぽい赤に見える
      en: A lighter, more whitish red
    - ja: 照度が同じなので変わらない
      en: Unchanged, as illuminance is equal
    - ja: 明るさが減り、暗くくすんだ赤に見える
      en: A darker, duller red
  answerIndex: 3
  explanation:
    ja: 物体から届く光は、波長ごとの光源の強さと反射率の積で決まる。Qは張り地がよく反射する長波長の光が少ないので、赤は暗くくすむ。照度は主に中波長の光で決まる量であり、照度が同じでも色の見え方が同じになるとは限らない。
    en: The light from an object is the lamp’s power times the object’s reflectance at each wavelength. Q has little power at the long wavelengths this fabric reflects, so the red turns dark and dull. Illuminance depends mostly on middle wavelengths, so equal illuminance does not ensure equal color.
  basis:
    ja: 光源の分光分布と物体色（演色）
    en: Lamp spectra and object color (color rendering)

- id: q7-107
  type: choice
  stem:
    ja: 照明器具はそのままで、白い壁と天井を濃いグレーに塗り替えると、机上の平均照度が下がった。光束法の計算で、この低下を表す要素はどれか。
    en: White walls and ceiling are repainted dark gray with the same fixtures, and the average illuminance on the desks drops. Which term in the lumen method accounts for this?
  choices:
    - ja: 保守率
      en: The maintenance factor
    - ja: 照明率
      en: The utilization factor
    - ja: 室指数
      en: The room index
    - ja: ランプ光束
      en: The luminous flux of the lamps
  answerIndex: 1
  explanation:
    ja: 照明率は光源の光束のうち作業面に届く割合で、天井や壁で反射して届く分を含むため、内装の反射率が下がると小さくなる。保守率は光源の劣化や器具の汚れによる低下を見込む係数である。室指数は部屋の寸法と光源の高さで決まり、色には左右されない。
    en: The utilization factor is the share of lamp flux that reaches the work plane, including light reflected from walls and ceiling, so it falls with their reflectance. The maintenance factor allows for lamp aging and dirt. The room index depends only on room dimensions and mounting height, not on color.
  basis:
    ja: 光束法による照度計算
    en: The lumen method of illuminance calculation

- id: q7-108
  type: choice
  stem:
    ja: 壁の色を図のPからQに替える。壁が反射する光の量は、元のおよそ何倍になるか。
    en: A wall is repainted from P to Q in the figure. About how much light does it now reflect, compared with before?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: N8, label: 'P: N8' }
      - { color: N5, label: 'Q: N5' }
  choices:
    - ja: 約3分の1
      en: About one third
    - ja: 約8分の5
      en: About five eighths
    - ja: 約5分の4
      en: About four fifths
    - ja: 約10分の1
      en: About one tenth
  answerIndex: 0
  explanation:
    ja: 反射率は明度8で約58%、明度5で約19%なので、およそ3分の1になる。マンセル明度は見た目に等間隔な尺度で反射率には比例しないため、明度の比の8分の5にはならない。内装の明度を下げると、数値の印象以上に反射光が減る。
    en: Value 8 reflects about 58% and value 5 about 19%, so the wall returns roughly one third as much light. Munsell value is spaced evenly to the eye and is not proportional to reflectance, so the ratio is not five eighths. Darkening a finish costs more light than the value numbers suggest.
  basis:
    ja: マンセル明度と視感反射率の関係（JIS Z 8721）
    en: Munsell value and luminous reflectance (JIS Z 8721)

- id: q7-109
  type: choice
  stem:
    ja: 床面積24平方メートルの部屋に、1台3000lmの器具を8台設ける。照明率を0.5、保守率を0.8とすると、光束法による平均照度はいくらか。
    en: A room of 24 square meters has eight fixtures of 3000 lm each. With a utilization factor of 0.5 and a maintenance factor of 0.8, what is the average illuminance by the lumen method?
  choices:
    - 500 lx
    - 800 lx
    - 400 lx
    - 1000 lx
  answerIndex: 2
  explanation:
    ja: 平均照度は「光束×台数×照明率×保守率÷面積」で求め、3000×8×0.5×0.8÷24＝400lxとなる。1000lxは光がすべて作業面に届くとした値である。500lxは保守率を掛けていないので、新設時の照度に当たる。
    en: Average illuminance is flux × number of fixtures × utilization factor × maintenance factor ÷ area, or 3000 × 8 × 0.5 × 0.8 ÷ 24 = 400 lx. The figure of 1000 lx assumes that all the light reaches the work plane. Leaving out the maintenance factor gives 500 lx, the level when new.
  basis:
    ja: 光束法による照度計算
    en: The lumen method of illuminance calculation

- id: q7-110
  type: choice
  stem:
    ja: つや消しの壁について、壁面の照度と反射率の組み合わせを4案比べる。壁の輝度が最も高くなる案はどれか。
    en: Four combinations of wall illuminance and reflectance are proposed for a matte wall. Which gives the wall the highest luminance?
  choices:
    - ja: 照度600lx、反射率20%
      en: 600 lx on 20% reflectance
    - ja: 照度400lx、反射率30%
      en: 400 lx on 30% reflectance
    - ja: 照度300lx、反射率50%
      en: 300 lx on 50% reflectance
    - ja: 照度200lx、反射率80%
      en: 200 lx on 80% reflectance
  answerIndex: 3
  explanation:
    ja: 拡散面の輝度は、照度と反射率の積に比例する。200×0.8＝160が最大で、300×0.5＝150がこれに次ぎ、照度が最も高い案は600×0.2＝120にとどまる。明るい内装にすれば、少ない光でも壁を明るく見せられる。
    en: The luminance of a diffuse surface is proportional to illuminance times reflectance. The largest product is 200 × 0.8 = 160, ahead of 300 × 0.5 = 150, while the most strongly lit wall reaches only 600 × 0.2 = 120. Light finishes make walls bright with less light.
  basis:
    ja: 均等拡散面の輝度と照度・反射率の関係
    en: Luminance of a diffuse surface from illuminance and reflectance
