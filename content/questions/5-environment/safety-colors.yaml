- id: q5-089
  type: recall
  stem:
    ja: JISの安全色の規格で、安全色を引き立てるために図記号や地に組み合わせる白と黒を何と呼ぶか。
    en: In the JIS standards on safety colors, what are white and black called when used for symbols and grounds to set off a safety color?
  recallAnswer:
    ja: 対比色
    en: Contrast colors
  explanation:
    ja: JISは赤、黄赤、黄、緑、青、赤紫の6色を安全色とし、白と黒の2色を対比色としている。安全上の意味を担うのは安全色で、対比色は明度差によってその形や図記号を読み取りやすくする。
    en: JIS defines six safety colors (red, yellow-red, yellow, green, blue and red-purple) and two contrast colors, white and black. The safety color carries the meaning, and the contrast color makes its shape and symbol legible through a difference in lightness.
  basis:
    ja: JIS Z 9103:2018
    en: JIS Z 9103:2018

- id: q5-090
  type: recall
  stem:
    ja: JISの安全色のうち、放射能に関する表示に用いる色は何か。
    en: Which JIS safety color is used for markings about radioactivity?
  recallAnswer:
    ja: 赤紫
    en: Red-purple
  explanation:
    ja: 赤紫は放射能を表す安全色で、標識では黄と組み合わせて使われることが多い。2018年の改正による参考値は10P 4/10である。禁止や防火を表す赤とは区別される。
    en: Red-purple is the safety color for radioactivity and is often paired with yellow on signs. Its reference value since the 2018 revision is 10P 4/10. It is distinct from red, which means prohibition and fire safety.
  explanationFigure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: 7.5Y 8/12, figure: 10P 4/10 }
  basis:
    ja: JIS Z 9103
    en: JIS Z 9103

- id: q5-091
  type: recall
  stem:
    ja: JISの安全標識で、青い円の中に白い図記号を描いたものは、どのような種類の意味を伝えるか。
    en: What kind of message does a JIS safety sign convey when it shows a white symbol on a blue disc?
  recallAnswer:
    ja: 指示（義務的な行動）
    en: A mandatory action
  explanation:
    ja: 青い円は「保護帽着用」のように、必ず行うべき行動を示す指示標識である。同じ円形でも、赤い輪に斜線を入れたものは、してはならない行動を示す禁止標識である。
    en: A blue disc is a mandatory sign, telling people what they must do, such as wear a hard hat. A red ring with a slash is also round but is a prohibition sign, telling them what they must not do.
  basis:
    ja: JIS Z 9101
    en: JIS Z 9101

- id: q5-092
  type: recall
  stem:
    ja: 安全色の色度座標の範囲と測定方法を定め、2018年に多様な色覚に配慮して色が見直されたJISの規格番号は何か。
    en: Which JIS standard sets the chromaticity ranges and measuring methods for safety colors, and had its colors revised in 2018 for diverse color vision?
  recallAnswer: JIS Z 9103
  explanation:
    ja: JIS Z 9103は色そのものを定める規格で、2018年の改正では1型・2型色覚やロービジョンの人にも見分けやすいよう各色が調整された。標識の形やデザインはJIS Z 9101、配管の識別はJIS Z 9102が定める。
    en: JIS Z 9103 defines the colors themselves, and its 2018 revision adjusted each for people with type 1 or type 2 color vision and low vision. Sign shapes and layouts are in JIS Z 9101 and pipe identification in JIS Z 9102.
  basis:
    ja: JIS Z 9103:2018
    en: JIS Z 9103:2018

- id: q5-093
  type: recall
  stem:
    ja: 安全標識と安全マーキングのデザイン通則であるJIS Z 9101:2018と内容が一致する国際規格は何か。
    en: Which international standard is identical in content to JIS Z 9101:2018, the design principles for safety signs and markings?
  recallAnswer: ISO 3864-1
  explanation:
    ja: 安全標識は言語が違っても伝わる必要があるため、形と色の意味は国際規格にそろえられている。一方、色の範囲を定めるJIS Z 9103は、ISO 3864-4をもとに日本独自の修正を加えた規格である。
    en: Safety signs have to work across languages, so the meanings of their shapes and colors follow the international standard. JIS Z 9103, which sets the color ranges, is based on ISO 3864-4 but includes Japanese modifications.
  basis:
    ja: JIS Z 9101:2018
    en: JIS Z 9101:2018

- id: q5-094
  type: recall
  stem:
    ja: 駅や公共施設で使うピクトグラムを定め、禁止や注意の図記号に安全色を用いているJIS Z 8210の名称は何か。
    en: What is the title of JIS Z 8210, which defines the pictograms used in stations and public buildings and applies safety colors to those for prohibition and warning?
  recallAnswer:
    ja: 案内用図記号
    en: Public information symbols
  explanation:
    ja: 案内用図記号は、文字が読めなくても施設や注意事項が分かるよう、不特定多数の人に向けて定められた図記号である。禁止、注意、指示、安全を表すものは、安全標識と共通の色と形を用いる。
    en: These symbols let the general public find facilities and understand cautions without reading. Those for prohibition, warning, mandatory action and safety share their colors and shapes with safety signs.
  basis:
    ja: JIS Z 8210
    en: JIS Z 8210

- id: q5-095
  type: recall
  stem:
    ja: 照明や日光のエネルギーを蓄え、停電後の暗闇でもしばらく光り続けるため、避難誘導の標識に使われる材料を何というか。
    en: What kind of material stores energy from lamps or daylight and keeps glowing after a blackout, making it useful for evacuation signs?
  recallAnswer:
    ja: 蓄光材料
    en: Phosphorescent (photoluminescent) material
  explanation:
    ja: 蓄光材料は、光が当たらなくなった後も徐々に弱まりながら発光する。蛍光材料は光が当たっている間だけ発光し、再帰性反射材は当たった光を返すだけなので、どちらも完全な暗闇では見えない。
    en: A phosphorescent material goes on emitting, ever more faintly, after the light is gone. Fluorescent material emits only while lit and retroreflective material only returns light, so neither shows in total darkness.
  basis:
    ja: JIS Z 9103:2018
    en: JIS Z 9103:2018

- id: q5-096
  type: recall
  stem:
    ja: JISの配管系の識別表示で、暗い赤の識別色が示す管内の物質は何か。
    en: In the JIS identification marking for pipes, what substance does dark red indicate?
  recallAnswer:
    ja: 蒸気
    en: Steam
  explanation:
    ja: 識別色は7種あり、蒸気は暗い赤（7.5R 3/6）で示す。消火に使える配管であることを示す消火表示には安全色の赤を用いるので、暗い赤と混同しないようにする。
    en: There are seven identification colors, and steam is dark red (7.5R 3/6). It should not be confused with the safety red used to mark pipes that can serve for firefighting.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 7.5R 3/6, label: { ja: 蒸気, en: Steam } }
      - { color: 8.75R 5/12, label: { ja: 安全色の赤, en: Safety red } }
  basis:
    ja: JIS Z 9102
    en: JIS Z 9102

- id: q5-097
  type: recall
  stem:
    ja: 日本の容器保安規則で、酸素ガスの高圧ガス容器（ボンベ）に定められている塗色は何か。
    en: What color must a high-pressure oxygen cylinder be painted under Japan’s Container Safety Regulations?
  recallAnswer:
    ja: 黒
    en: Black
  explanation:
    ja: 容器の塗色は酸素が黒、水素が赤、液化炭酸ガスが緑と定められている。病院の医療ガス配管では酸素を緑で示すため、緑のボンベを酸素と思い込む取り違えに注意が必要である。
    en: Cylinders are black for oxygen, red for hydrogen and green for liquefied carbon dioxide. Hospital gas piping marks oxygen in green, so there is a real risk of mistaking a green cylinder for oxygen.
  basis:
    ja: 高圧ガス保安法に基づく容器保安規則
    en: Container Safety Regulations under the High Pressure Gas Safety Act

- id: q5-098
  type: recall
  stem:
    ja: 消防法令の誘導灯のうち、白地に緑の矢印などで避難の方向を示すものを何というか。
    en: Among the illuminated signs required by Japanese fire law, what is the one that shows the direction of escape with a green arrow on a white ground?
  recallAnswer:
    ja: 通路誘導灯
    en: The passage guide light
  explanation:
    ja: 白地の通路誘導灯は、廊下などで避難口のある方向を示す。緑地のものは避難口誘導灯で、そこが避難口であることを示す。同じ2色の地と図を入れ替えて、二つの意味を区別している。
    en: The white-ground passage light points along corridors toward an exit. The green-ground sign is the exit light and marks the exit itself. Swapping figure and ground lets two colors carry two meanings.
  basis:
    ja: 消防法令（誘導灯）
    en: Fire Service Act regulations (guide lights)

- id: q5-099
  type: choice
  stem:
    ja: 次の4色のうち、JIS Z 9103:2018の安全色に含まれないものはどれか。
    en: Which of these four colors is not a safety color in JIS Z 9103:2018?
  choices:
    - ja: 黄緑
      en: Yellow-green
    - ja: 黄赤
      en: Yellow-red
    - ja: 赤紫
      en: Red-purple
    - ja: 青
      en: Blue
  choiceSwatches:
    - [5GY 7/10]
    - [5YR 6.5/14]
    - [10P 4/10]
    - [2.5PB 4.5/10]
  answerIndex: 0
  explanation:
    ja: 安全色は赤、黄赤、黄、緑、青、赤紫の6色で、黄緑は含まれない。安全状態を示す緑の参考値は5G 5.5/10で、黄緑よりかなり青みに寄った色である。
    en: The six safety colors are red, yellow-red, yellow, green, blue and red-purple, and yellow-green is not among them. The green for a safe condition has the reference value 5G 5.5/10, considerably bluer than yellow-green.
  explanationFigure:
    kind: swatches
    layout: separate
    colors: [8.75R 5/12, 5YR 6.5/14, 7.5Y 8/12, 5G 5.5/10, 2.5PB 4.5/10, 10P 4/10]
    caption:
      ja: 6色の安全色
      en: The six safety colors
  basis:
    ja: JIS Z 9103:2018
    en: JIS Z 9103:2018

- id: q5-100
  type: choice
  stem:
    ja: JIS Z 9101に従って、消火器の位置を示す標識をつくる。形と安全色の組み合わせはどれか。
    en: You are making a sign to JIS Z 9101 that shows where a fire extinguisher is. Which shape and safety color should it have?
  choices:
    - ja: 赤の斜線付きの円
      en: A red ring with a slash
    - ja: 緑の正方形
      en: A green square
    - ja: 赤の正方形
      en: A red square
    - ja: 黄の正三角形
      en: A yellow triangle
  answerIndex: 2
  explanation:
    ja: 消火設備の位置は、赤い正方形に白い図記号の防火標識で示す。同じ赤でも斜線付きの円は禁止を表し、形によって意味が区別される。緑の正方形は避難口や救護などの安全状態、黄の正三角形は注意警告を表す。
    en: Fire equipment is marked by a white symbol on a red square. A slashed ring in the same red means prohibition, so shape separates the two meanings. A green square shows a safe condition such as an exit or first aid, and a yellow triangle is a warning.
  basis:
    ja: JIS Z 9101
    en: JIS Z 9101

- id: q5-101
  type: choice
  stem:
    ja: 図は、安全標識の地色（安全色）と図記号の色の案である。JIS Z 9101に合わせるための修正はどれか。
    en: The figure shows proposed ground (safety) colors and symbol colors for safety signs. Which correction brings them in line with JIS Z 9101?
  figure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: 5G 5.5/10, figure: N1.5, label: P }
      - { ground: 7.5Y 8/12, figure: N1.5, label: Q }
      - { ground: 2.5PB 4.5/10, figure: N9.3, label: R }
  choices:
    - ja: Qの図記号を白にする
      en: Make the symbol on Q white
    - ja: Rの図記号を黒にする
      en: Make the symbol on R black
    - ja: Qの図記号を赤にする
      en: Make the symbol on Q red
    - ja: Pの図記号を白にする
      en: Make the symbol on P white
  answerIndex: 3
  explanation:
    ja: 安全状態を示す緑の標識と指示を示す青の標識では、図記号を白で描く。注意警告の黄は明度が高く白では読み取れないため、図記号を黒にする。図の案では、緑地に黒の組み合わせだけが規格と異なる。
    en: Symbols are white on green safe-condition signs and on blue mandatory signs. Warning yellow is too light for white to read, so its symbols are black. Only the black on green in the figure departs from the standard.
  explanationFigure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: 5G 5.5/10, figure: N9.3, label: P }
      - { ground: 7.5Y 8/12, figure: N1.5, label: Q }
      - { ground: 2.5PB 4.5/10, figure: N9.3, label: R }
  basis:
    ja: JIS Z 9101
    en: JIS Z 9101

- id: q5-102
  type: choice
  stem:
    ja: 2018年のJIS Z 9103の改正で、安全色の赤に加えられた調整とその理由はどれか。
    en: How was safety red adjusted in the 2018 revision of JIS Z 9103, and why?
  choices:
    - ja: 1型色覚で黒と紛れないよう、紫みに寄せた
      en: Made more purple, so type 1 viewers do not take it for black
    - ja: 1型色覚で黒と紛れないよう、黄みに寄せた
      en: Made yellower, so type 1 viewers do not take it for black
    - ja: 3型色覚で青と紛れないよう、明度を下げた
      en: Made darker, so type 3 viewers do not take it for blue
    - ja: 高齢者が黄赤と間違えないよう、紫みに寄せた
      en: Made more purple, so older viewers do not take it for orange
  answerIndex: 1
  explanation:
    ja: 1型色覚では長波長の光への感度が低く、深い赤が暗く見えて黒と紛れやすい。そこで赤を黄みに寄せ、参考値を8.75R 5/12とした。これに伴い、黄赤も赤との色相差を保つために黄みへ動かされた。
    en: People with type 1 color vision are less sensitive to long wavelengths, so a deep red looks dark and is confused with black. Red was therefore moved toward yellow, to 8.75R 5/12. Yellow-red was then moved toward yellow too, to keep its distance.
  basis:
    ja: JIS Z 9103:2018
    en: JIS Z 9103:2018

- id: q5-103
  type: choice
  stem:
    ja: 2018年の改正前の安全色の緑は、1型・2型色覚では灰色に感じられ、ロービジョンでは青と見分けにくかった。改正で行われた調整はどれか。
    en: Before 2018, safety green looked gray to type 1 and type 2 viewers and was hard to tell from blue with low vision. What did the revision do?
  choices:
    - ja: 色相を青みに寄せた
      en: It shifted the hue toward blue
    - ja: 色相を保ち、明度を下げた
      en: It kept the hue and lowered the value
    - ja: 色相を黄みに寄せた
      en: It shifted the hue toward yellow
    - ja: 色相を保ち、彩度を下げた
      en: It kept the hue and lowered the chroma
  answerIndex: 2
  explanation:
    ja: 青みの強い緑は、1型・2型色覚では色みが消えて無彩色に近く見える。色相を黄みに寄せて5G 5.5/10とすることで、灰色とも青とも区別しやすくした。青みに寄せたり彩度を下げたりすると、問題はかえって強まる。
    en: A strongly bluish green loses its color for type 1 and type 2 viewers and looks nearly neutral. Moving it toward yellow, to 5G 5.5/10, separates it from both gray and blue. A bluer or weaker green would have made the problem worse.
  basis:
    ja: JIS Z 9103:2018
    en: JIS Z 9103:2018

- id: q5-104
  type: choice
  stem:
    ja: JIS Z 9103:2018の参考値のうち、つまずきや感電などの危険を知らせる三角形の標識の地色に使うものはどれか。
    en: Which reference value in JIS Z 9103:2018 is the ground color of the triangular signs that warn of hazards such as tripping or electric shock?
  choices: [7.5Y 8/12, 5YR 6.5/14, 8.75R 5/12, 10P 4/10]
  answerIndex: 0
  explanation:
    ja: 三角形の注意警告標識の地色は黄で、参考値は7.5Y 8/12である。2018年の改正で赤みが除かれ、黄赤と区別しやすくなった。5YR 6.5/14は黄赤、8.75R 5/12は赤、10P 4/10は赤紫の参考値である。
    en: The triangular warning sign is yellow, whose reference value is 7.5Y 8/12. The 2018 revision removed its reddish cast to set it apart from yellow-red. 5YR 6.5/14 is yellow-red, 8.75R 5/12 is red and 10P 4/10 is red-purple.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 7.5Y 8/12, label: 7.5Y 8/12 }
      - { color: 5YR 6.5/14, label: 5YR 6.5/14 }
      - { color: 8.75R 5/12, label: 8.75R 5/12 }
      - { color: 10P 4/10, label: 10P 4/10 }
  basis:
    ja: JIS Z 9101、JIS Z 9103:2018
    en: JIS Z 9101; JIS Z 9103:2018

- id: q5-105
  type: choice
  stem:
    ja: 図は、工場の3本の配管に施されたJISの識別色である。管内の物質の組み合わせとして正しいものはどれか。
    en: The figure shows the JIS identification colors on three pipes in a plant. What does each pipe carry?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: N9.5, label: P }
      - { color: 2.5Y 8/6, label: Q }
      - { color: 7.5YR 5/6, label: R }
  choices:
    - ja: Pは蒸気、Qはガス、Rは油
      en: P steam, Q gas, R oil
    - ja: Pは空気、Qは油、Rはガス
      en: P air, Q oil, R gas
    - ja: Pは空気、Qはガス、Rは油
      en: P air, Q gas, R oil
    - ja: Pは蒸気、Qは電気、Rはガス
      en: P steam, Q electricity, R gas
  answerIndex: 2
  explanation:
    ja: 識別色は空気が白、ガスがうすい黄、油が茶色である。蒸気は湯気の連想から白と誤りやすいが、暗い赤で示す。このほか水は青、酸またはアルカリは灰紫、電気はうすい黄赤である。
    en: Air is white, gas pale yellow and oil brown. Steam is easily guessed to be white but is dark red. The remaining colors are blue for water, grayish purple for acid or alkali and pale yellow-red for electricity.
  basis:
    ja: JIS Z 9102
    en: JIS Z 9102

- id: q5-106
  type: choice
  stem:
    ja: 図のxy色度図の4点は、安全色の赤・黄・緑・青のおおよその位置を順不同で示す。救護所や避難経路の標識に使う色はどれか。
    en: The four points on this xy diagram are, in no particular order, roughly those of safety red, yellow, green and blue. Which is the color for first-aid and escape route signs?
  figure:
    kind: chromaticity
    points:
      - { x: 0.45, y: 0.5, label: P }
      - { x: 0.18, y: 0.2, label: Q }
      - { x: 0.54, y: 0.35, label: R }
      - { x: 0.24, y: 0.43, label: S }
  choices: [P, Q, R, S]
  answerIndex: 3
  explanation:
    ja: 救護所や避難経路は安全状態を表す緑で示す。色度図では、緑は中央の白色点より左上、つまりxが小さくyが大きい側にある。xもyも大きい点は黄、xだけが大きい点は赤、どちらも小さい点は青である。
    en: First aid and escape routes take green, the color of a safe condition. On the diagram green lies up and to the left of the white point, at low x and high y. High x and y is yellow, high x alone is red, and low x and y is blue.
  explanationFigure:
    kind: chromaticity
    points:
      - { x: 0.45, y: 0.5, label: { ja: P 黄, en: P yellow } }
      - { x: 0.18, y: 0.2, label: { ja: Q 青, en: Q blue } }
      - { x: 0.54, y: 0.35, label: { ja: R 赤, en: R red } }
      - { x: 0.24, y: 0.43, label: { ja: S 緑, en: S green } }
  basis:
    ja: JIS Z 9103:2018、xy色度図
    en: JIS Z 9103:2018; the xy chromaticity diagram

- id: q5-107
  type: choice
  stem:
    ja: 道路作業などで着る高視認性安全服の、二つの材料の役割分担として正しいものはどれか。
    en: High-visibility clothing for road work combines two materials. How do they divide the job?
  choices:
    - ja: 昼は再帰性反射材、夜は蛍光生地で目立たせる
      en: Retroreflective tape by day, fluorescent fabric by night
    - ja: 昼は蛍光生地、夜は蓄光材で目立たせる
      en: Fluorescent fabric by day, phosphorescent tape by night
    - ja: 昼は蓄光材、夜は再帰性反射材で目立たせる
      en: Phosphorescent fabric by day, retroreflective tape by night
    - ja: 昼は蛍光生地、夜は再帰性反射材で目立たせる
      en: Fluorescent fabric by day, retroreflective tape by night
  answerIndex: 3
  explanation:
    ja: 蛍光生地は昼光の短波長成分をより長い波長の光に変えて放つので、日中や薄暮に周囲より鮮やかに見える。夜間はその効果が乏しいため、ヘッドライトの光を運転者へ返す再帰性反射材が働く。蓄光材は、高視認性安全服の規格が求める材料ではない。
    en: Fluorescent fabric converts the short wavelengths of daylight into longer ones and so outshines its surroundings by day and at dusk. At night it does little, and retroreflective tape takes over by returning headlight beams to the driver. The standard for this clothing does not call for phosphorescent material.
  basis:
    ja: JIS T 8127
    en: JIS T 8127

- id: q5-108
  type: choice
  stem:
    ja: 製品の警告ラベルの国際規格では、危険の程度を3段階の色で示す。CAUTION（注意）、WARNING（警告）、DANGER（危険）の順に左から並んだものはどれか。
    en: The international standard for product safety labels shows three levels of risk by color. Which set runs CAUTION, WARNING, DANGER from left to right?
  choices:
    - ja: 緑、黄、赤
      en: Green, yellow, red
    - ja: 黄、黄赤、赤
      en: Yellow, orange, red
    - ja: 黄、赤、赤紫
      en: Yellow, red, red-purple
    - ja: 青、黄、黄赤
      en: Blue, yellow, orange
  choiceSwatches:
    - [5G 5.5/10, 7.5Y 8/12, 7.5R 4/14]
    - [7.5Y 8/12, 5YR 6.5/14, 7.5R 4/14]
    - [7.5Y 8/12, 7.5R 4/14, 10P 4/10]
    - [2.5PB 4.5/10, 7.5Y 8/12, 5YR 6.5/14]
  answerIndex: 1
  explanation:
    ja: リスクが低いCAUTIONは黄、中程度のWARNINGは黄赤（オレンジ）、高いDANGERは赤の地で示す。緑は安全状態、青は指示を表す色なので、危険の程度を示す段階には使わない。
    en: Low-risk CAUTION has a yellow panel, medium-risk WARNING an orange one and high-risk DANGER a red one. Green means a safe condition and blue a mandatory action, so neither marks a level of hazard.
  basis:
    ja: ISO 3864-2
    en: ISO 3864-2

- id: q5-109
  type: choice
  stem:
    ja: 安全標識と安全マーキングのデザイン通則であるJIS Z 9101が、適用の対象としていないものはどれか。
    en: Which of these lies outside the scope of JIS Z 9101, the design principles for safety signs and markings?
  choices:
    - ja: 工場で保護具の着用を求める標識
      en: Factory signs requiring protective gear
    - ja: 鉄道や道路の交通管制に使う信号
      en: Signals that control rail or road traffic
    - ja: 商業施設で避難経路を示す標識
      en: Escape route signs in a shopping mall
    - ja: 倉庫の段差に施す縞のマーキング
      en: Striped marking on a warehouse step
  answerIndex: 1
  explanation:
    ja: JIS Z 9101は、事故防止、防火、健康上の危険の伝達、緊急避難のための標識とマーキングを対象とする。鉄道、道路、海事、航空などの交通管制に使う信号は、それぞれの法令や規則で定められるため適用されない。
    en: JIS Z 9101 covers signs and markings for accident prevention, fire protection, health hazards and emergency evacuation. Signaling for rail, road, sea and air traffic is excluded because it has its own laws and rules.
  basis:
    ja: JIS Z 9101:2018
    en: JIS Z 9101:2018

- id: q5-110
  type: choice
  stem:
    ja: JISの配管系の識別表示では、管内の物質が危険物であることを、物質の識別色に添える「危険表示」で示す。その主となる色はどれか。
    en: In JIS pipe marking, a “danger marking” is added beside the identification color when the contents are hazardous. Which is its main color?
  choices:
    - ja: 赤
      en: Red
    - ja: 黄
      en: Yellow
    - ja: 赤紫
      en: Red-purple
    - ja: 黄赤
      en: Yellow-red
  choiceSwatches:
    - [7.5R 4/14]
    - [7.5Y 8/12]
    - [10P 4/10]
    - [5YR 6.5/14]
  answerIndex: 3
  explanation:
    ja: 配管の安全表示は3種類あり、危険表示には黄赤、消火表示には赤、放射能表示には赤紫を用いる。危険といえば赤を連想しやすいが、配管の赤は管内の物質を消火に使えることを示す。
    en: Pipes have three safety markings, with yellow-red for danger, red for firefighting and red-purple for radioactivity. Red is the intuitive guess for danger, but on a pipe it means that the contents can be used to fight fire.
  basis:
    ja: JIS Z 9102
    en: JIS Z 9102
