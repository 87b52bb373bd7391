- id: q2-001
  type: recall
  stem:
    ja: マンセル表色系の色相環の骨格となる五つの主要色相を、記号で答えよ。
    en: Give the letter symbols of the five principal hues of the Munsell hue circle.
  recallAnswer: { ja: R・Y・G・B・P, en: 'R, Y, G, B and P' }
  explanation:
    ja: 主要色相は赤（R）、黄（Y）、緑（G）、青（B）、紫（P）である。その間に中間色相YR、GY、BG、PB、RPを置いて10色相とする。赤・黄・緑・青の4色を骨格とするPCCSやNCSと違い、紫が加わる。
    en: The principal hues are red, yellow, green, blue and purple. The intermediate hues YR, GY, BG, PB and RP go between them to make ten. Unlike PCCS and NCS, which start from four hues, Munsell includes purple.
  explanationFigure:
    kind: hueCircle
    system: munsell
    marked: [5R, 5Y, 5G, 5B, 5P]
    connect: true
  basis:
    ja: JIS Z 8721（三属性による色の表示）
    en: JIS Z 8721 (color specification by three attributes)

- id: q2-002
  type: recall
  stem:
    ja: 図の色票は、マンセル表色系の三属性のうち一つだけを変えて並べたものである。変えている属性は何か。
    en: The chips shown differ in only one of the three Munsell attributes. Which one?
  figure:
    kind: swatches
    layout: separate
    colors: [5R 5/2, 5R 5/4, 5R 5/8, 5R 5/12]
  recallAnswer: { ja: 彩度（クロマ）, en: Chroma }
  explanation:
    ja: 色相は5R、明度は5のままで、彩度だけが2から12へ高くなっている。彩度は、同じ明度の無彩色からどれだけ離れているかを表す。鮮やかな色は明るく感じられやすいが、この4色の明度は等しい。
    en: The hue stays at 5R and the value at 5, while chroma rises from 2 to 12. Chroma is the distance from the gray of the same value. Vivid colors tend to seem brighter, but these four are equal in value.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5R 5/2, label: 5R 5/2 }
      - { color: 5R 5/4, label: 5R 5/4 }
      - { color: 5R 5/8, label: 5R 5/8 }
      - { color: 5R 5/12, label: 5R 5/12 }
  basis:
    ja: JIS Z 8721（三属性による色の表示）
    en: JIS Z 8721 (color specification by three attributes)

- id: q2-003
  type: recall
  stem:
    ja: 明度6.5の、色みをもたない灰色は、マンセル記号でどのように書くか。
    en: How is a pure gray of value 6.5 written in Munsell notation?
  recallAnswer: N6.5
  explanation:
    ja: 無彩色には色相がなく彩度は0なので、Neutralの頭文字Nに明度の数値だけを添える。Gy-6.5やn-6.5は、同じ灰色のPCCSでの書き方である。
    en: A neutral has no hue and zero chroma, so it is written as N followed by the value alone. Gy-6.5 and n-6.5 are the PCCS ways of writing the same gray.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: N6.5, label: N6.5 }
  basis:
    ja: JIS Z 8721（三属性による色の表示）
    en: JIS Z 8721 (color specification by three attributes)

- id: q2-004
  type: recall
  stem:
    ja: マンセル表色系で、光をすべて反射する理想的な白の明度はいくつか。
    en: In the Munsell system, what is the value of an ideal white that reflects all light?
  recallAnswer: '10'
  explanation:
    ja: 明度は理想的な黒を0、理想的な白を10とし、その間を見た目に等しい間隔で分ける。どちらの端も実際の色材ではつくれないため、色票になっているのはおよそ1から9.5までである。
    en: Value runs in visually equal steps from 0 for ideal black to 10 for ideal white. No real colorant reaches either end, so actual chips cover about 1 to 9.5.
  explanationFigure:
    kind: swatches
    colors:
      - { color: N1, label: N1 }
      - { color: N3, label: N3 }
      - { color: N5, label: N5 }
      - { color: N7, label: N7 }
      - { color: N9.5, label: N9.5 }
  basis:
    ja: JIS Z 8721（三属性による色の表示）
    en: JIS Z 8721 (color specification by three attributes)

- id: q2-005
  type: recall
  stem:
    ja: 図のマンセル色相環で印をつけた色相は、10色相のうちどれに属するか。記号で答えよ。
    en: Which of the ten Munsell hue families is marked on this hue circle? Give its letter symbol.
  figure:
    kind: hueCircle
    system: munsell
    marked: [5GY]
    labels: none
  recallAnswer: { ja: GY（黄緑）, en: GY (green-yellow) }
  explanation:
    ja: 印は黄（Y）と緑（G）の中間にある黄緑で、マンセル表色系ではGYと書く。PCCSの黄緑は10:YGで文字の順序が逆になるため、混同しやすい。
    en: The mark lies midway between yellow (Y) and green (G), the family that Munsell writes GY. It is easily confused with the PCCS yellow green, 10:YG, whose letters run the other way.
  explanationFigure:
    kind: hueCircle
    system: munsell
    marked: [5Y, 5GY, 5G]
  basis:
    ja: JIS Z 8721（三属性による色の表示）
    en: JIS Z 8721 (color specification by three attributes)

- id: q2-006
  type: recall
  stem:
    ja: マンセル表色系で、RやYなどの各色相の中心にあたる代表色相には、記号の前にどの数字がつくか。
    en: In the Munsell system, what number precedes the letter for the central, most typical hue of a family such as R or Y?
  recallAnswer: '5'
  explanation:
    ja: 10色相はそれぞれ10に分けられて全体で100色相となり、5R、5Yのように5のつく位置が各色相の中心である。10Rは最も赤らしい赤ではなく、YRとの境目にある黄みの赤である。
    en: Each of the ten families is divided into ten steps, 100 in all, and the step numbered 5, as in 5R or 5Y, is its center. 10R is not the reddest red but a yellowish red on the border with YR.
  explanationFigure:
    kind: hueCircle
    system: munsell
    marked: [10RP, 5R, 10R]
  basis:
    ja: JIS Z 8721（三属性による色の表示）
    en: JIS Z 8721 (color specification by three attributes)

- id: q2-007
  type: recall
  stem:
    ja: マンセル表色系に基づく「JIS標準色票」は、色相を2.5きざみで収めている。基本となる色相は全部でいくつか。
    en: The JIS Standard Color Atlas, based on the Munsell system, samples hue at intervals of 2.5. How many basic hues does that make?
  recallAnswer: { ja: 40色相, en: 40 hues }
  explanation:
    ja: 10色相のそれぞれについて2.5、5、7.5、10の四つを採るので、40色相になる。色相環全体の目盛りは100であり、24色相はPCCSやオストワルト表色系の数である。
    en: Each of the ten families is sampled at 2.5, 5, 7.5 and 10, which makes 40 hues. The full Munsell scale has 100 steps, while 24 is the number of hues in PCCS and the Ostwald system.
  basis:
    ja: JIS標準色票
    en: JIS Standard Color Atlas

- id: q2-008
  type: recall
  stem:
    ja: マンセルの色票を測色して間隔の不ぞろいを直し、1943年に修正マンセル表色系を発表した団体はどこか。
    en: Which organization measured Munsell’s chips, evened out their spacing, and published the Munsell renotation in 1943?
  recallAnswer: { ja: アメリカ光学会（OSA）, en: The Optical Society of America (OSA) }
  explanation:
    ja: 画家で美術教育者のマンセルが1905年に発表した体系を、アメリカ光学会が測色に基づいて修正した。今日マンセル表色系と呼ばれ、JISが採用しているのはこの修正版である。国際照明委員会（CIE）は、XYZ表色系などを定めた別の機関である。
    en: Munsell, a painter and art teacher, published his system in 1905, and the Optical Society of America later respaced it using colorimetry. That revision is what JIS adopted and what the name means today. The CIE is a separate body, responsible for systems such as XYZ.
  basis:
    ja: 修正マンセル表色系、JIS Z 8721
    en: Munsell renotation; JIS Z 8721

- id: q2-009
  type: recall
  stem:
    ja: マンセル色立体を中心軸に垂直な平面で切ると、図のような色が同じ断面に現れる。この断面を何というか。
    en: Slicing the Munsell solid at right angles to its central axis exposes colors like those shown. What is this cross section called?
  figure:
    kind: swatches
    layout: separate
    colors: [N6, 5R 6/4, 5R 6/10, 5Y 6/6, 5G 6/6, 5B 6/6, 5P 6/6]
  recallAnswer: { ja: 等明度面, en: A constant-value plane }
  explanation:
    ja: 色立体の高さは明度を表すので、水平な断面には明度の等しい色が集まる。中心が無彩色で、周方向に色相が、外へ向かって彩度が変わる。中心軸から縦に切った面は等色相面である。
    en: Height in the solid stands for value, so a horizontal slice holds colors of one value. Gray sits at the center, hue changes around it, and chroma grows outward. A vertical slice from the axis is a constant-hue plane.
  basis:
    ja: マンセル色立体
    en: The Munsell color solid

- id: q2-010
  type: recall
  stem:
    ja: マンセル色立体は、色相ごとに張り出す長さと高さが違う不規則な形をしている。この形にちなむ別名は何か。
    en: The Munsell solid is irregular, reaching out to different lengths and heights for different hues. What nickname does this shape give it?
  recallAnswer: { ja: カラーツリー（色の樹）, en: The color tree }
  explanation:
    ja: 無彩色軸を幹、彩度の伸びを枝に見立てた呼び名である。色票にできる最高彩度と、そのときの明度が色相ごとに違うため、枝ぶりは不ぞろいになる。オストワルト色立体が整った複円錐であるのと対照的である。
    en: The neutral axis is the trunk and the chroma scales are the branches. They are uneven because the highest attainable chroma, and the value at which it occurs, differ from hue to hue. The Ostwald solid, by contrast, is a regular double cone.
  basis:
    ja: マンセル色立体
    en: The Munsell color solid

- id: q2-011
  type: choice
  stem:
    ja: マンセル記号「7.5YR 6/4」の読み取り方として正しいものはどれか。
    en: Which is the correct reading of the Munsell notation 7.5YR 6/4?
  choices:
    - ja: 色相7.5YR、明度4、彩度6
      en: Hue 7.5YR, value 4, chroma 6
    - ja: 色相7.5YR、明度6、彩度4
      en: Hue 7.5YR, value 6, chroma 4
    - ja: 色相6YR、明度7.5、彩度4
      en: Hue 6YR, value 7.5, chroma 4
    - ja: 色相4YR、明度6、彩度7.5
      en: Hue 4YR, value 6, chroma 7.5
  answerIndex: 1
  explanation:
    ja: 有彩色は「色相 明度/彩度」（H V/C）の順に書く。先頭の7.5は色相YRの中での位置を示し、斜線の前の6が明度、後ろの4が彩度である。明度と彩度を取り違えると、より暗く色みの強い別の色になる。
    en: A chromatic color is written hue, then value over chroma (H V/C). The 7.5 locates the hue within YR, the 6 before the slash is the value, and the 4 after it is the chroma. Swapping value and chroma gives a different color, darker and stronger.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 7.5YR 6/4, label: 7.5YR 6/4 }
      - { color: 7.5YR 4/6, label: 7.5YR 4/6 }
  basis:
    ja: JIS Z 8721（三属性による色の表示）
    en: JIS Z 8721 (color specification by three attributes)

- id: q2-012
  type: choice
  stem:
    ja: 仕様書に塗装色が「5PB 8/4」とマンセル記号で指定されている。該当する色見本はどれか。
    en: A specification gives a paint color in Munsell notation as 5PB 8/4. Which sample is it?
  choices: [5PB 4/8, 5BG 8/4, 5RP 8/4, 5PB 8/4]
  choiceSwatches: [[5PB 4/8], [5BG 8/4], [5RP 8/4], [5PB 8/4]]
  answerIndex: 3
  explanation:
    ja: 5PBは紫みの青の色相で、明度8は高く、彩度4は低めなので、うすい青になる。濃い青は明度と彩度を逆にした5PB 4/8である。うすい青緑は5BG、うすいピンクは5RPで、色相が異なる。
    en: 5PB is a purplish blue hue, and with a high value of 8 and a modest chroma of 4 it makes a pale blue. The deep blue is 5PB 4/8, with value and chroma swapped. The pale blue-green and pale pink have other hues, 5BG and 5RP.
  basis:
    ja: JIS Z 8721（三属性による色の表示）
    en: JIS Z 8721 (color specification by three attributes)

- id: q2-013
  type: choice
  stem:
    ja: 図の色を表すマンセル記号として、最も適切なものはどれか。
    en: Which Munsell notation best describes the color shown?
  figure:
    kind: swatches
    colors: [5YR 3/4]
  choices: [5YR 3/4, 5YR 7/4, 5YR 6/12, 5GY 3/4]
  answerIndex: 0
  explanation:
    ja: 茶色に独立した色相記号はなく、黄赤（YR）の明度が低い色として表される。同じ5YRでも、7/4はベージュ、6/12は鮮やかな橙になる。5GY 3/4は暗いオリーブグリーンである。
    en: Brown has no hue symbol of its own; it is a yellow-red (YR) of low value. In the same hue, 7/4 is a beige and 6/12 a vivid orange. 5GY 3/4 is a dark olive green.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5YR 3/4, label: 5YR 3/4 }
      - { color: 5YR 7/4, label: 5YR 7/4 }
      - { color: 5YR 6/12, label: 5YR 6/12 }
      - { color: 5GY 3/4, label: 5GY 3/4 }
  basis:
    ja: JIS Z 8721（三属性による色の表示）
    en: JIS Z 8721 (color specification by three attributes)

- id: q2-014
  type: choice
  stem:
    ja: 3色すべてが、マンセル表色系の同じ等色相面に載っている組はどれか。
    en: In which set do all three colors lie on one Munsell constant-hue plane?
  choices:
    [
      '5R 6/6, 5Y 6/6, 5B 6/6',
      '5Y 8/8, 5GY 6/8, 5BG 4/4',
      '5R 8/4, 5R 5/12, 5R 3/4',
      '5B 8/4, 5P 5/8, 5R 3/6',
    ]
  choiceSwatches:
    [
      [5R 6/6, 5Y 6/6, 5B 6/6],
      [5Y 8/8, 5GY 6/8, 5BG 4/4],
      [5R 8/4, 5R 5/12, 5R 3/4],
      [5B 8/4, 5P 5/8, 5R 3/6],
    ]
  answerIndex: 2
  explanation:
    ja: 等色相面には、色相が同じで明度と彩度の異なる色が並ぶ。ピンク、鮮やかな赤、暗い赤茶は、色名は違ってもすべて色相5Rである。明度6・彩度6でそろえた赤、黄、青の組は、同じ等明度面に載るが色相は異なる。
    en: A constant-hue plane holds colors of one hue at different values and chromas. The pink, vivid red and dark reddish brown go by different names, yet all are 5R. The red, yellow and blue at 6/6 share a constant-value plane instead.
  basis:
    ja: JIS Z 8721、JIS標準色票
    en: JIS Z 8721; JIS Standard Color Atlas

- id: q2-015
  type: choice
  stem:
    ja: 図の灰色とマンセル明度が等しい色はどれか。
    en: Which color has the same Munsell value as the gray shown?
  figure:
    kind: swatches
    colors: [N8]
  choices: [5R 4/12, 5Y 8/10, 5B 5/2, 5P 3/8]
  choiceSwatches: [[5R 4/12], [5Y 8/10], [5B 5/2], [5P 3/8]]
  answerIndex: 1
  explanation:
    ja: 図の灰色はN8で、同じ明度8をもつのは黄の5Y 8/10である。明度は色みの強さとは独立した属性で、有彩色の明度は同じ明るさに見える無彩色で決まる。灰みの青は彩度が低いので灰色に似ているが、明度は5で大きく異なる。
    en: The gray is N8, and the yellow, 5Y 8/10, shares its value of 8. Value is independent of how colorful a chip is; it is that of the gray that looks equally light. The grayish blue resembles a gray because its chroma is low, but its value is only 5.
  basis:
    ja: JIS Z 8721（三属性による色の表示）
    en: JIS Z 8721 (color specification by three attributes)

- id: q2-016
  type: choice
  stem:
    ja: 図のマンセル色相環で、印をつけた色相の正反対に位置する色相はどれか。
    en: On this Munsell hue circle, which hue lies directly opposite the marked one?
  figure:
    kind: hueCircle
    system: munsell
    marked: [5YR]
  choices: [5BG, 5PB, 5B, 5G]
  answerIndex: 2
  explanation:
    ja: 10色相はR、YR、Y、GY、G、BG、B、PB、P、RPの順に並び、五つ先が正反対になる。YRから五つ進むとBである。5BGの反対は5R、5PBの反対は5Y、5Gの反対は5RPである。
    en: The ten families run R, YR, Y, GY, G, BG, B, PB, P, RP, and opposites are five apart. Five on from YR is B. 5BG faces 5R, 5PB faces 5Y, and 5G faces 5RP.
  explanationFigure:
    kind: hueCircle
    system: munsell
    marked: [5YR, 5B]
    connect: true
  basis:
    ja: マンセル色相環
    en: The Munsell hue circle

- id: q2-017
  type: choice
  stem:
    ja: 試作品の色は5G 5/6であった。依頼主から「明るさと鮮やかさは変えず、少し青みに寄せてほしい」と言われた。修正後のマンセル記号として適切なものはどれか。
    en: A prototype is 5G 5/6. The client wants it slightly bluer, with lightness and vividness unchanged. Which Munsell notation fits?
  choices: [10G 5/6, 2.5G 5/6, 10GY 5/6, 10G 6/5]
  answerIndex: 0
  explanation:
    ja: 色相の数字はGY、G、BGへ進む向きに大きくなるので、5Gより数字の大きい10Gが青み寄りである。2.5Gと10GYは逆の黄み寄りになる。10G 6/5は色相の向きは正しいが、明度と彩度まで変わってしまう。
    en: Hue numbers rise in the direction GY, G, BG, so 10G is on the blue side of 5G. Both 2.5G and 10GY lie on the yellow side. 10G 6/5 moves the hue the right way but also changes the value and chroma.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 10GY 5/6, label: 10GY }
      - { color: 2.5G 5/6, label: 2.5G }
      - { color: 5G 5/6, label: 5G }
      - { color: 10G 5/6, label: 10G }
  basis:
    ja: JIS Z 8721（三属性による色の表示）
    en: JIS Z 8721 (color specification by three attributes)

- id: q2-018
  type: choice
  stem:
    ja: 図の色1を、同じ色相の色2に変更した。マンセル記号の数値はどのように変わったか。
    en: Color 1 in the figure is replaced by color 2, which has the same hue. How do the Munsell numbers change?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5P 7/3, label: '1' }
      - { color: 5P 4/12, label: '2' }
  choices:
    - ja: 斜線の前も後ろも大きくなる
      en: Both numbers beside the slash rise
    - ja: 斜線の前も後ろも小さくなる
      en: Both numbers beside the slash fall
    - ja: 斜線の前は大きく、後ろは小さくなる
      en: The one before the slash rises; the one after falls
    - ja: 斜線の前は小さく、後ろは大きくなる
      en: The one before the slash falls; the one after rises
  answerIndex: 3
  explanation:
    ja: 色2は色1より暗く、色みが強い。斜線の前は明度なので7から4へ下がり、後ろは彩度なので3から12へ上がる。両方が下がる場合は、暗い灰みの紫になる。
    en: Color 2 is darker and more colorful than color 1. The number before the slash is value, which falls from 7 to 4, and the one after is chroma, which rises from 3 to 12. If both fell, the result would be a dark grayish purple.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5P 7/3, label: 5P 7/3 }
      - { color: 5P 4/12, label: 5P 4/12 }
  basis:
    ja: JIS Z 8721（三属性による色の表示）
    en: JIS Z 8721 (color specification by three attributes)

- id: q2-019
  type: choice
  stem:
    ja: マンセル表色系の彩度に関する記述として、正しいものはどれか。
    en: Which statement about Munsell chroma is correct?
  choices:
    - ja: 尺度の上限は、どの色相でも14と定められている
      en: The scale is defined to end at 14 for every hue
    - ja: 色票にできる最高値は、色相や明度で異なる
      en: The highest attainable chroma varies with hue and value
    - ja: 各色相の純色が10になるよう目盛られている
      en: It is scaled so that the purest color of each hue is 10
    - ja: 無彩色を1とし、色みが増すほど大きくなる
      en: It starts at 1 for neutrals and rises as colorfulness grows
  answerIndex: 1
  explanation:
    ja: 彩度は無彩色を0として等しい歩幅で外へ伸びる尺度で、決まった上限はない。赤や黄では14前後に達するが、青緑ではそれよりかなり低く、14を超える色も存在する。どの色相の純色も同じ値にそろえるのは、9sを最高とするPCCSの考え方である。
    en: Chroma starts at 0 for neutrals and extends outward in equal steps with no fixed ceiling. Red and yellow chips reach about 14, blue-greens much less, and some colors exceed 14. Giving every hue’s purest color the same number is the PCCS approach, with 9s.
  basis:
    ja: JIS Z 8721（三属性による色の表示）
    en: JIS Z 8721 (color specification by three attributes)

- id: q2-020
  type: choice
  stem:
    ja: マンセル表色系の色票集で等色相面を見比べたとき、最も彩度の高い色票が、最も高い明度の位置にある色相はどれか。
    en: Comparing constant-hue pages in a Munsell atlas, which hue has its most saturated chip at the highest value?
  choices: [5R, 5G, 5Y, 5P]
  answerIndex: 2
  explanation:
    ja: 黄は明度8付近で最も鮮やかになるため、等色相面は上のほうが張り出す。赤や緑は明度4〜5付近、紫は明度4前後で最高彩度になる。黄の明度を下げると、彩度の低いオリーブ色になる。
    en: Yellow is most vivid near value 8, so its page bulges near the top. Red and green peak around value 4 to 5, and purple around 4. Darkening yellow turns it into a low-chroma olive.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5R 4/14, label: 5R 4/14 }
      - { color: 5Y 8/14, label: 5Y 8/14 }
      - { color: 5G 5/10, label: 5G 5/10 }
      - { color: 5P 4/12, label: 5P 4/12 }
  basis:
    ja: JIS標準色票
    en: JIS Standard Color Atlas

- id: q2-021
  type: choice
  stem:
    ja: 一周を100とするマンセル色相の目盛りで、7.5RPと2.5YRは、近いほうの回り方でいくつ離れているか。
    en: On the 100-step Munsell hue scale, how many steps apart are 7.5RP and 2.5YR, going the shorter way around?
  choices: ['5', '10', '15', '25']
  answerIndex: 2
  explanation:
    ja: RPとYRの間にはRの10目盛りがある。7.5RPから10RPまでが2.5、そこから10Rまでが10、さらに2.5YRまでが2.5で、合計15になる。5は、間にあるRを数え落とした値である。
    en: The ten steps of R lie between RP and YR. It is 2.5 steps from 7.5RP to 10RP, 10 more to 10R, and another 2.5 to 2.5YR, or 15 in all. An answer of 5 skips the R family.
  explanationFigure:
    kind: hueCircle
    system: munsell
    marked: [10RP, 5R, 10R]
    caption:
      ja: RPとYRの間にあるRの10目盛り
      en: The ten steps of R between RP and YR
  basis:
    ja: JIS Z 8721（三属性による色の表示）
    en: JIS Z 8721 (color specification by three attributes)

- id: q2-022
  type: choice
  stem:
    ja: 図は4枚の灰色の色票の分光反射率である。マンセル明度の尺度でちょうど中央にあたるN5はどれか。
    en: The figure shows the spectral reflectance of four gray chips. Which is N5, the midpoint of the Munsell value scale?
  figure:
    kind: spectrum
    yAxis: reflectance
    curves:
      - { points: [[380, 0.77], [780, 0.77]], label: '1' }
      - { points: [[380, 0.5], [780, 0.5]], label: '2' }
      - { points: [[380, 0.19], [780, 0.19]], label: '3' }
      - { points: [[380, 0.05], [780, 0.05]], label: '4' }
  choices:
    - { ja: 色票1（約77%）, en: Chip 1 (about 77%) }
    - { ja: 色票2（約50%）, en: Chip 2 (about 50%) }
    - { ja: 色票3（約19%）, en: Chip 3 (about 19%) }
    - { ja: 色票4（約5%）, en: Chip 4 (about 5%) }
  answerIndex: 2
  explanation:
    ja: マンセル明度は見た目に等間隔な尺度で、反射率には比例しない。眼は暗い側の差に敏感なため、白と黒の中間に見えるN5の反射率は約19〜20%にすぎない。反射率50%の灰色は、およそN7.5の明るい灰色である。
    en: Munsell value is spaced evenly to the eye and is not proportional to reflectance. Because we are more sensitive to differences among darks, N5 looks halfway between black and white while reflecting only 19 to 20%. A gray that reflects 50% is a light gray of about N7.5.
  explanationFigure:
    kind: swatches
    colors:
      - { color: N2.5, label: 5% }
      - { color: N5, label: 19% }
      - { color: N7.5, label: 50% }
      - { color: N9, label: 77% }
  basis:
    ja: JIS Z 8721（明度と視感反射率の関係）
    en: JIS Z 8721 (value and luminous reflectance)
