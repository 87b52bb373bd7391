- id: q2-023
  type: recall
  stem:
    ja: 色彩調和を主な目的として、PCCS（日本色研配色体系）を開発した機関はどこか。
    en: Which organization developed PCCS, the Practical Color Co-ordinate System, chiefly as a tool for color harmony?
  recallAnswer: { ja: 日本色彩研究所, en: The Japan Color Research Institute }
  explanation:
    ja: 名称の「日本色研」は日本色彩研究所の略である。PCCSは色相とトーンの二つで色を整理でき、配色を計画しやすい。流行色の情報を発信する日本流行色協会（JAFCA）は別の団体である。
    en: Nihon Shikiken, in the system’s Japanese name, is short for the Japan Color Research Institute. PCCS organizes color by hue and tone, which makes schemes easy to plan. JAFCA, which forecasts trend colors, is a different organization.
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-024
  type: recall
  stem:
    ja: 図のPCCS色相環で印をつけた4色相は、色相環を組み立てる出発点である。これらをまとめて何というか。
    en: The four hues marked on this PCCS circle are the starting point from which it is built. What are they called?
  figure:
    kind: hueCircle
    system: pccs
    marked: [2, 8, 12, 18]
  recallAnswer: { ja: 心理四原色, en: The four psychological primaries }
  explanation:
    ja: 2:R、8:Y、12:G、18:Bは、ほかの色みを感じさせない赤、黄、緑、青の中心にあたる。色の見え方に基づく原色であり、混色のもとになる色光や色料の三原色とは考え方が異なる。色相環を4等分する位置にはない。
    en: 2:R, 8:Y, 12:G and 18:B are the red, yellow, green and blue that seem free of any other hue. They are primaries of appearance, unlike the mixing primaries of light or colorants. They do not divide the circle into equal quarters.
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-025
  type: recall
  stem:
    ja: 図のPCCS色相環で印をつけた色相の、色相番号と略記号を答えよ。
    en: Give the number and letter symbol of the hue marked on this PCCS circle.
  figure:
    kind: hueCircle
    system: pccs
    marked: [10]
    labels: none
  recallAnswer: 10:YG
  explanation:
    ja: 印は、黄の8:Yと緑の12:Gのちょうど中間にある黄緑で、10:YGと書く。両隣は9:gY（緑みの黄）と11:yG（黄みの緑）である。マンセル表色系の黄緑はGYで、文字の順序が異なる。
    en: The mark is the yellow green midway between 8:Y and 12:G, written 10:YG. Its neighbors are 9:gY, greenish yellow, and 11:yG, yellowish green. Munsell writes its yellow-green the other way around, as GY.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [10]
    labels: all
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-026
  type: recall
  stem:
    ja: PCCSの色相記号「4:rO」の色相名は何か。
    en: What is the name of the PCCS hue written 4:rO?
  recallAnswer: { ja: 赤みの橙（だいだい）, en: Reddish orange }
  explanation:
    ja: 略記号の大文字は中心となる色相を、前につく小文字は色みの偏りを表す。rはreddish（赤みの）、Oはorange（橙）である。隣の3:yRは「黄みの赤」で、こちらは赤の仲間になる。
    en: In a PCCS hue symbol, the capital is the main hue and the lowercase letter before it is the tinge. Here r means reddish and O orange. The neighboring 3:yR is yellowish red, which counts as a red.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: v3, label: 3:yR }
      - { color: v4, label: 4:rO }
      - { color: v5, label: 5:O }
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-027
  type: recall
  stem:
    ja: PCCSの色相環で、色相番号1がつけられている色相の名前は何か。
    en: What is the name of hue number 1 on the PCCS hue circle?
  recallAnswer: { ja: 紫みの赤（1:pR）, en: Purplish red (1:pR) }
  explanation:
    ja: 色相番号は紫みの赤から始まり、橙、黄、緑、青、紫を経て、24:RP（赤紫）で一周する。赤の中心は1番ではなく2:Rである。
    en: The numbering starts at purplish red and runs through orange, yellow, green, blue and purple to 24:RP, red purple. The central red is 2:R, not number 1.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [1]
    labels: all
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-028
  type: recall
  stem:
    ja: PCCSの色相環をつくるとき、赤・黄・緑・青の対向位置には、どのような種類の補色が置かれたか。
    en: When the PCCS hue circle was built, what kind of complement was placed opposite each of red, yellow, green and blue?
  recallAnswer: { ja: 心理補色, en: Psychological (afterimage) complements }
  explanation:
    ja: 心理補色は、ある色を見つめた後に残像として現れる色である。2:R、8:Y、12:G、18:Bの向かいに、14:BG、20:V、24:RP、6:yOが置かれた。混色すると無彩色になる関係は物理補色といい、決め方が異なる。
    en: A psychological complement is the color of the afterimage seen after staring at a color. 14:BG, 20:V, 24:RP and 6:yO were placed opposite 2:R, 8:Y, 12:G and 18:B. Physical complements are defined differently, as pairs that mix to a neutral.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [2, 6, 8, 12, 14, 18, 20, 24]
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-029
  type: recall
  stem:
    ja: PCCSの色相番号20は、紫みの青と青みの紫の間にある。その略記号は何か。
    en: PCCS hue 20 lies between purplish blue and bluish purple. What is its letter symbol?
  recallAnswer: V
  explanation:
    ja: この色相は青紫で、violetの頭文字をとって20:Vと書く。両隣は19:pB（紫みの青）と21:bP（青みの紫）である。PBはマンセル表色系の記号で、小文字のvはビビッドトーンを表す。
    en: PCCS writes this hue 20:V, for violet. Its neighbors are 19:pB and 21:bP. PB is the Munsell symbol, and a lowercase v means the vivid tone.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: v19, label: 19:pB }
      - { color: v20, label: 20:V }
      - { color: v21, label: 21:bP }
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-030
  type: recall
  stem:
    ja: PCCSで、二つの色相の色相差がとりうる最大の値はいくつか。
    en: What is the largest possible hue difference between two PCCS hues?
  recallAnswer: '12'
  explanation:
    ja: 色相差は24色相の環を近いほうの回り方で数えるので、正反対の位置にあたる12が最大である。番号の差が12を超えるときは、24からその差を引く。
    en: Hue difference is counted the shorter way around the 24-hue circle, so the maximum is 12, for opposite hues. When the numbers differ by more than 12, subtract that difference from 24.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [2, 14]
    connect: true
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-031
  type: recall
  stem:
    ja: PCCSの24色相には、隣り合う二つの番号に同じ略記号がつくものが2組ある。その略記号を二つ答えよ。
    en: In two places on the PCCS circle, neighboring hue numbers share the same letter symbol. Which two symbols are these?
  recallAnswer: { ja: BGとB, en: BG and B }
  explanation:
    ja: 14と15はどちらもBG（青緑）、17と18はどちらもB（青）である。略記号だけでは区別できないため、色相は14:BGのように番号とともに書く。二つの組の間にある16はgB（緑みの青）である。
    en: Hues 14 and 15 are both BG, blue green, and 17 and 18 are both B, blue. The letters alone are ambiguous, so a hue is written with its number, as in 14:BG. Hue 16, between the two pairs, is gB, greenish blue.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [14, 15, 17, 18]
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-032
  type: recall
  stem:
    ja: 図のPCCS色相環で正三角形をつくる3色相は、何の三原色に近い色として置かれているか。
    en: The three hues that form this equilateral triangle on the PCCS circle approximate which set of primaries?
  figure:
    kind: hueCircle
    system: pccs
    marked: [8, 16, 24]
    connect: true
  recallAnswer: { ja: 色料（減法混色）の三原色, en: The colorant (subtractive) primaries }
  explanation:
    ja: 8:Yはイエロー、16:gBはシアン、24:RPはマゼンタに近く、色相環を3等分する位置にある。色光の三原色は赤・緑・青で、それぞれこの3色相の間に位置する。
    en: 8:Y is close to yellow, 16:gB to cyan and 24:RP to magenta, and they divide the circle into thirds. The primaries of light, red, green and blue, fall in the gaps between these three hues.
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-033
  type: choice
  stem:
    ja: PCCSの色相番号22にあたる色はどれか。色はすべてビビッドトーンで示してある。
    en: Which of these vivid colors has PCCS hue number 22?
  choices: [18:B, 22:P, 1:pR, 14:BG]
  choiceSwatches: [[v18], [v22], [v1], [v14]]
  answerIndex: 1
  explanation:
    ja: 22番は紫（22:P）で、青紫の20:Vと赤紫の24:RPの中間にある。青は18:B、青緑は14:BGである。紫みの赤は、24番を過ぎて番号が最初に戻った1:pRである。
    en: Hue 22 is purple, 22:P, midway between violet, 20:V, and red purple, 24:RP. The blue is 18:B and the blue green 14:BG. The purplish red is 1:pR, where the numbering restarts after 24.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [1, 14, 18, 22]
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-034
  type: choice
  stem:
    ja: PCCSの色相番号と略記号の組み合わせとして、誤っているものはどれか。
    en: Which PCCS hue number is paired with the wrong letter symbol?
  choices: [7:rY, 21:bP, 11:yG, 16:bG]
  answerIndex: 3
  explanation:
    ja: 16番は青緑と青の間にある「緑みの青」で、16:gBと書く。大文字と小文字が入れ替わったbGは「青みの緑」で、13番である。7:rY（赤みの黄）、11:yG（黄みの緑）、21:bP（青みの紫）は正しい。
    en: Hue 16 is greenish blue, between blue green and blue, and is written 16:gB. With the roles of the letters reversed, bG is bluish green, hue 13. The pairs 7:rY (reddish yellow), 11:yG (yellowish green) and 21:bP (bluish purple) are correct.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: v13, label: 13:bG }
      - { color: v14, label: 14:BG }
      - { color: v16, label: 16:gB }
      - { color: v18, label: 18:B }
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-035
  type: choice
  stem:
    ja: 図のPCCS色相環で、印をつけた2色相の色相差はいくつか。
    en: What is the hue difference between the two hues marked on this PCCS circle?
  figure:
    kind: hueCircle
    system: pccs
    marked: [3, 20]
  choices: ['7', '8', '17', '23']
  answerIndex: 0
  explanation:
    ja: 色相差は近いほうの回り方で数える。20から24までが4、そこから3までが3なので、合計は7である。17は遠いほうを回った数、8は両端の色相をどちらも数に入れた場合の値である。
    en: Hue difference is counted the shorter way around. It is 4 steps from 20 to 24 and 3 more to hue 3, which makes 7. Going the long way gives 17, and counting both end hues gives 8.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [3, 20]
    connect: true
    labels: all
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-036
  type: choice
  stem:
    ja: 図はPCCSのv6である。色相環でこの色の正反対に位置する色はどれか。
    en: The figure shows PCCS v6. Which color lies directly opposite it on the hue circle?
  figure:
    kind: swatches
    colors:
      - { color: v6, label: v6 }
  choices:
    - { ja: v14（青緑）, en: v14 (blue green) }
    - { ja: v22（紫）, en: v22 (purple) }
    - { ja: v18（青）, en: v18 (blue) }
    - { ja: v12（緑）, en: v12 (green) }
  choiceSwatches: [[v14], [v22], [v18], [v12]]
  answerIndex: 2
  explanation:
    ja: 正反対の色相は番号が12違うので、6:yO（黄みの橙）の向かいは18:B（青）である。青緑の14は2:Rの、紫の22は10:YGの、緑の12は24:RPの向かいにある。
    en: Opposite hues are 12 numbers apart, so 6:yO, yellowish orange, faces 18:B, blue. Blue green 14 faces 2:R, purple 22 faces 10:YG, and green 12 faces 24:RP.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [6, 18]
    connect: true
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-037
  type: choice
  stem:
    ja: 左から右へ、PCCSの色相番号が小さい順に並んでいるものはどれか。
    en: In which row do the PCCS hue numbers increase from left to right?
  choices:
    [
      'v2, v12, v8, v18, v22',
      'v2, v8, v12, v18, v22',
      'v2, v22, v18, v12, v8',
      'v8, v12, v18, v22, v2',
    ]
  choiceSwatches:
    [
      [v2, v12, v8, v18, v22],
      [v2, v8, v12, v18, v22],
      [v2, v22, v18, v12, v8],
      [v8, v12, v18, v22, v2],
    ]
  answerIndex: 1
  explanation:
    ja: 色相番号は赤から始まり、スペクトルの長波長から短波長へ向かう順に黄、緑、青と増え、最後に紫と赤紫がくる。色相環は黄を頂上に描くことが多いが、黄は8番であり、番号の起点ではない。
    en: The numbers start at red and rise through yellow, green and blue, following the spectrum from long to short wavelengths, and end with the purples. The circle is usually drawn with yellow at the top, but yellow is number 8, not the starting point.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [2, 8, 12, 18, 22]
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-038
  type: choice
  stem:
    ja: PCCSの24色相を定める手順で、色相の数が増えていく順序として正しいものはどれか。
    en: As the PCCS circle is built up step by step, how does the number of hues grow?
  choices:
    - { ja: 3色相、6色相、12色相、24色相, en: '3, 6, 12, 24' }
    - { ja: 5色相、10色相、20色相、24色相, en: '5, 10, 20, 24' }
    - { ja: 4色相、8色相、16色相、24色相, en: '4, 8, 16, 24' }
    - { ja: 4色相、8色相、12色相、24色相, en: '4, 8, 12, 24' }
  answerIndex: 3
  explanation:
    ja: 心理四原色に、その心理補色を加えて8色相とする。次に、間隔が等しく見えるよう4色相を補って12色相とし、それぞれの中間を入れて24色相にする。5色相から10色相へ進むのはマンセル表色系である。
    en: The four psychological primaries and their afterimage complements make eight hues. Four more are added to even out the visual spacing, making 12, and a hue between each pair makes 24. Going from five hues to ten is the Munsell approach.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [4, 10, 16, 22]
    caption:
      ja: 8色相に補われる4色相
      en: The four hues added to the first eight
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-039
  type: choice
  stem:
    ja: 図のPCCS色相環で、印をつけた2色相が環の中心に対してなす角度は何度か。小さいほうの角で答えよ。
    en: What is the smaller angle, at the center of this PCCS circle, between the two marked hues?
  figure:
    kind: hueCircle
    system: pccs
    marked: [4, 13]
  choices:
    - { ja: 90度, en: 90° }
    - { ja: 120度, en: 120° }
    - { ja: 135度, en: 135° }
    - { ja: 150度, en: 150° }
  answerIndex: 2
  explanation:
    ja: 360度を24等分しているので、色相差1は15度にあたる。4と13の色相差は9なので、9×15＝135度である。120度は色相差8、150度は色相差10の角度である。
    en: The circle’s 360 degrees are divided into 24, so each hue step is 15 degrees. Hues 4 and 13 are 9 steps apart, and 9 × 15 = 135. A difference of 8 would be 120 degrees, and a difference of 10 would be 150.
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-040
  type: choice
  stem:
    ja: 図のオリーブ色は、PCCSのあるビビッドトーンの色と同じ色相で、明度と彩度を下げた色である。もとの色はどれか。
    en: The olive shown is a darker, less saturated version of a PCCS vivid color of the same hue. Which one?
  figure:
    kind: swatches
    colors: [dk8]
  choices:
    - { ja: v8（黄）, en: v8 (yellow) }
    - { ja: v12（緑）, en: v12 (green) }
    - { ja: v3（黄みの赤）, en: v3 (yellowish red) }
    - { ja: v15（青緑）, en: v15 (blue green) }
  choiceSwatches: [[v8], [v12], [v3], [v15]]
  answerIndex: 0
  explanation:
    ja: 図の色はdk8で、色相は8:Y（黄）である。黄は明度が下がると緑みや茶色みを帯びて感じられ、オリーブという別の色名で呼ばれる。12:Gを同じように暗くした色は深緑になる。
    en: The color is dk8, whose hue is 8:Y, yellow. Darkened yellow seems greenish or brownish and goes by a different name, olive. Darkening 12:G in the same way gives a deep green.
  explanationFigure:
    kind: toneMap
    hue: 8
    marked: [v, dk]
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-041
  type: choice
  stem:
    ja: PCCSで、23:rPとの色相差が4になる二つの色相の組み合わせはどれか。
    en: In PCCS, which two hues are each at a hue difference of 4 from 23:rP?
  choices:
    - { ja: 19:pBと4:rO, en: 19:pB and 4:rO }
    - { ja: 19:pBと3:yR, en: 19:pB and 3:yR }
    - { ja: 20:Vと2:R, en: 20:V and 2:R }
    - { ja: 18:Bと3:yR, en: 18:B and 3:yR }
  answerIndex: 1
  explanation:
    ja: 番号の小さい側は23−4＝19である。大きい側は23＋4＝27で、24の次は1に戻るため、27−24＝3になる。20:Vと2:Rは色相差3、18:Bと4:rOは色相差5の位置である。
    en: Going down gives 23 − 4 = 19. Going up gives 27, and since the numbers restart after 24, that is hue 3. Both 20:V and 2:R are 3 steps away, while 18:B and 4:rO are 5.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [19, 23, 3]
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-042
  type: choice
  stem:
    ja: 色光の三原色の赤と緑に近いとされるPCCSの色相の組み合わせはどれか。
    en: Which pair of PCCS hues is regarded as closest to the red and green primaries of light?
  choices:
    - { ja: 24:RPと12:G, en: 24:RP and 12:G }
    - { ja: 1:pRと14:BG, en: 1:pR and 14:BG }
    - { ja: 3:yRと9:gY, en: 3:yR and 9:gY }
    - { ja: 3:yRと12:G, en: 3:yR and 12:G }
  answerIndex: 3
  explanation:
    ja: 色光の原色の赤は、心理四原色の赤である2:Rよりやや黄みの3:yRに近く、緑は12:Gに近い。24:RPは、色料の三原色のマゼンタに近い色相である。9:gYは緑みの黄で、緑の仲間ではない。
    en: The red primary of light is near 3:yR, a little yellower than the psychological primary 2:R, and the green is near 12:G. 24:RP approximates magenta, a colorant primary. 9:gY is a greenish yellow, not a green.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [3, 12]
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-043
  type: choice
  stem:
    ja: PCCSの色相環で、心理四原色のうち隣り合う2色の色相差が最も大きい区間はどれか。
    en: On the PCCS hue circle, which two neighboring psychological primaries are the farthest apart?
  choices:
    - { ja: 赤と黄の間, en: Red and yellow }
    - { ja: 黄と緑の間, en: Yellow and green }
    - { ja: 緑と青の間, en: Green and blue }
    - { ja: 青と赤の間, en: Blue and red }
  answerIndex: 3
  explanation:
    ja: 心理四原色は2、8、12、18番にあり、色相差は赤と黄が6、黄と緑が4、緑と青が6、青と赤が8である。見た目の間隔が等しくなるよう色相を配した結果、紫を含む青と赤の間が最も広い。4色を90度ずつに置くNCSとは異なる。
    en: The primaries are hues 2, 8, 12 and 18, so the gaps are 6 from red to yellow, 4 to green, 6 to blue, and 8 back to red. With hues spaced to look even, the stretch that holds the purples is the widest. NCS, in contrast, sets the four 90 degrees apart.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [2, 8, 12, 18]
    connect: true
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-044
  type: choice
  stem:
    ja: PCCSの18:B（青）で決めた色を、マンセル記号に直して発注する。対応するマンセル色相はどれか。
    en: A color chosen as PCCS 18:B (blue) has to be ordered in Munsell notation. Which Munsell hue corresponds to it?
  choices: [3PB, 5B, 9PB, 10BG]
  answerIndex: 0
  explanation:
    ja: PCCSの18:Bは、マンセル色相の3PBにあたる。マンセルの5Bはそれより緑みで、PCCSでは16:gBに対応するため、同じBの記号で置き換えると色がずれる。9PBは20:V、10BGは15:BGに対応する。
    en: PCCS 18:B corresponds to Munsell 3PB. Munsell 5B is greener and matches PCCS 16:gB, so carrying the letter B straight across shifts the color. 9PB corresponds to 20:V and 10BG to 15:BG.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: v15, label: 10BG }
      - { color: v16, label: 5B }
      - { color: v18, label: 3PB }
      - { color: v20, label: 9PB }
  basis:
    ja: PCCSとマンセル表色系の色相の対応
    en: PCCS-to-Munsell hue correspondence
