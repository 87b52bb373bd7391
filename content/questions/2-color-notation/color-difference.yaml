- id: q2-089
  type: recall
  stem:
    ja: 空間内の距離が、見た目の色の差の大きさにできるだけ対応するようにつくられた色空間を、一般に何というか。
    en: What is the general term for a color space designed so that distance corresponds as closely as possible to perceived color difference?
  recallAnswer: { ja: 均等色空間, en: A uniform color space }
  explanation:
    ja: XYZ表色系では、数値の差が同じでも見た目の差は色によって大きく違う。これを改めるため、CIEは1976年にL*a*b*色空間とL*u*v*色空間を定めた。2色の間の距離を色差として使えるので、品質管理に役立つ。
    en: In XYZ, the same numerical difference can look large or small depending on the color. To improve on this, the CIE defined the L*a*b* and L*u*v* spaces in 1976. The distance between two colors then serves as their color difference, which is useful in quality control.
  basis:
    ja: JIS Z 8781-4
    en: JIS Z 8781-4

- id: q2-090
  type: recall
  stem:
    ja: 図の4色は、L*a*b*色空間のある一つの軸にほぼ沿って並んでいる。その軸はどれか。
    en: The four colors shown lie roughly along one axis of the L*a*b* color space. Which axis?
  figure:
    kind: swatches
    colors: [5PB 6/9, 5PB 6/3, 5Y 6/2, 5Y 6/7]
  recallAnswer: { ja: b*軸, en: The b* axis }
  explanation:
    ja: 明るさがほぼ一定のまま、青から灰みの色を経て黄へ変わっているので、b*が負から正へ増えている。a*軸は緑と赤の方向、L*軸は黒と白の方向を表す。
    en: The colors run from blue through near-gray to yellow at almost constant lightness, so b* is rising from negative to positive. The a* axis runs from green to red, and the L* axis from black to white.
  basis:
    ja: JIS Z 8781-4
    en: JIS Z 8781-4

- id: q2-091
  type: recall
  stem:
    ja: L*a*b*色空間で、基準となる完全な白のL*の値はいくつか。
    en: In the L*a*b* color space, what is L* for the perfect reference white?
  recallAnswer: '100'
  explanation:
    ja: L*は明度を表し、黒が0、基準の白が100である。見た目に等間隔になるよう視感反射率を変換した値で、マンセル明度のおよそ10倍にあたる。L*が50の灰色の視感反射率は、約18%である。
    en: L* is lightness, from 0 for black to 100 for the reference white. It rescales luminous reflectance into visually even steps and is roughly ten times Munsell value. A gray with an L* of 50 reflects about 18% of the light.
  basis:
    ja: JIS Z 8781-4
    en: JIS Z 8781-4

- id: q2-092
  type: recall
  stem:
    ja: L*a*b*色空間で、a*の2乗とb*の2乗の和の平方根として求める量は、色のどの属性に対応するか。
    en: In L*a*b*, the square root of the sum of a* squared and b* squared corresponds to which attribute of color?
  recallAnswer: { ja: 彩度（クロマC*ab）, en: Chroma (C*ab) }
  explanation:
    ja: この値は、a*b*平面で中心の無彩色から色までの距離を表し、大きいほど鮮やかである。中心から見た方向は色相角habで表す。L*、C*ab、habを使うと、同じ色空間を三属性に近い形で読める。
    en: It is the distance from the neutral center of the a*b* plane, and a larger value means a more vivid color. The direction from the center is the hue angle hab. With L*, C*ab and hab, the same space can be read much like the three attributes.
  basis:
    ja: JIS Z 8781-4
    en: JIS Z 8781-4

- id: q2-093
  type: recall
  stem:
    ja: ある測色計は、試料について図のようなデータを測り、そこから三刺激値を計算する。JISでは、この測色方法を何というか。
    en: An instrument records data like this for a sample and computes tristimulus values from it. What does JIS call this method of measurement?
  figure:
    kind: spectrum
    yAxis: reflectance
    curves:
      - points:
          [[380, 0.12], [440, 0.25], [495, 0.52], [560, 0.2], [620, 0.08], [700, 0.1], [780, 0.2]]
  recallAnswer: { ja: 分光測色方法, en: Spectrophotometric colorimetry }
  explanation:
    ja: 分光測色方法は、波長ごとの反射率を測り、イルミナントと等色関数のデータを使って三刺激値を求める。一度測れば、別の照明の下での値も計算できる。もう一つの刺激値直読方法では、このような曲線は得られない。
    en: This method measures reflectance at each wavelength and combines it with illuminant and observer data to get tristimulus values. One measurement lets you compute the color under other illuminants too. The alternative, direct tristimulus reading, yields no such curve.
  basis:
    ja: JIS Z 8722:2009
    en: JIS Z 8722:2009

- id: q2-094
  type: recall
  stem:
    ja: 等色関数に近い感度をもたせた三つの受光器で、分光せずに色を測る光電色彩計の測色方法を、JISでは何というか。
    en: A photoelectric colorimeter uses three sensors that mimic the color-matching functions, without splitting the light into a spectrum. What does JIS call this method?
  recallAnswer: { ja: 刺激値直読方法, en: Direct tristimulus reading }
  explanation:
    ja: 三つの受光器の出力が、そのまま三刺激値に対応する。装置を小さく簡単にでき、生産現場での色差の検査に向く。分光反射率は得られないため、照明による色の変化を調べるには分光測色方法が必要になる。
    en: The outputs of the three sensors correspond directly to the tristimulus values. The instrument can be small and simple, which suits color difference checks on a production line. It gives no spectral reflectance, so studying changes of illuminant takes a spectrophotometer.
  basis:
    ja: JIS Z 8722:2009
    en: JIS Z 8722:2009

- id: q2-095
  type: recall
  stem:
    ja: 測色計の中で、試料をあらゆる方向から均一に照らすために使われる、内面を白く塗った中空の部品を何というか。
    en: In a color-measuring instrument, what is the hollow part, coated white inside, that lights the sample evenly from all directions?
  recallAnswer: { ja: 積分球, en: An integrating sphere }
  explanation:
    ja: 積分球に入った光は、内壁で拡散反射を繰り返して均一な拡散光になる。布のように凹凸のある試料でも、向きによる測定値のばらつきを抑えられる。このほかに、45度の方向から照らして垂直方向で受光する方式もある。
    en: Light entering the sphere bounces diffusely off its wall until it is uniform. This keeps readings of textured samples, such as cloth, from varying much with orientation. The other common geometry lights the sample at 45 degrees and views it straight on.
  basis:
    ja: JIS Z 8722:2009
    en: JIS Z 8722:2009

- id: q2-096
  type: recall
  stem:
    ja: 入射した光をすべて反射し、どの方向から見ても同じ明るさに見える、反射率測定の基準となる理想的な面を何というか。
    en: What is the ideal surface, the reference for reflectance measurement, that reflects all incident light and looks equally bright from every direction?
  recallAnswer: { ja: 完全拡散反射面, en: The perfect reflecting diffuser }
  explanation:
    ja: 物体色の三刺激値は、完全拡散反射面のYが100になるように目盛られている。この面は実在しないため、実際の測色計は、反射率の値がわかっている白色の標準板で校正する。鏡は光を一方向に返すので、この基準にはならない。
    en: Tristimulus values of surfaces are scaled so that the perfect diffuser has a Y of 100. No such surface exists, so instruments are calibrated with a white tile of known reflectance. A mirror cannot serve, because it sends light in only one direction.
  basis:
    ja: JIS Z 8722:2009
    en: JIS Z 8722:2009

- id: q2-097
  type: recall
  stem:
    ja: ΔE*abと目視の判定とのずれを減らすため、明度差、彩度差、色相差に重みをつけ、青の領域の補正も加えた、JIS Z 8781-6の色差式は何か。
    en: Which color difference formula, given in JIS Z 8781-6, weights lightness, chroma and hue differences and corrects the blue region to fit visual judgment better than ΔE*ab?
  recallAnswer: { ja: CIEDE2000（ΔE00）, en: CIEDE2000 (ΔE00) }
  explanation:
    ja: L*a*b*色空間も完全には均等でなく、たとえば鮮やかな色では、同じΔE*abでも差が小さく見える。CIEDE2000は、色の位置に応じて各成分の重みを変えてこれを補う。新しい色空間ではなく、L*a*b*の値から計算する色差式である。
    en: 'L*a*b* is not perfectly uniform: among vivid colors, for instance, a given ΔE*ab looks smaller. CIEDE2000 compensates by weighting each component according to where the colors lie. It is a formula computed from L*a*b* values, not a new color space.'
  basis:
    ja: JIS Z 8781-6
    en: JIS Z 8781-6

- id: q2-098
  type: recall
  stem:
    ja: xy色度図の不均等さを改善するため、CIEが1976年に座標を変換して定めた色度図を何というか。
    en: Which chromaticity diagram did the CIE define in 1976 by transforming the xy diagram to make it more uniform?
  recallAnswer: { ja: u′v′色度図（UCS色度図）, en: The u′v′ (UCS) diagram }
  explanation:
    ja: UCSは均等色度を意味し、明るさが等しい色どうしの差が、図の上の距離におおよそ対応する。xy色度図で広すぎた緑の領域が縮められている。光源やディスプレイの色度の差を示すのによく使われる。
    en: 'UCS stands for uniform chromaticity scale: for colors of equal luminance, distance on the diagram roughly matches perceived difference. It shrinks the green region, which the xy diagram exaggerates. It is often used for the chromaticity of lamps and displays.'
  basis:
    ja: JIS Z 8781-5
    en: JIS Z 8781-5

- id: q2-099
  type: choice
  stem:
    ja: ある色票を測ると、およそL*＝50、a*＝−45、b*＝20であった。この色票はどれか。
    en: A chip measures about L* = 50, a* = −45, b* = 20. Which chip is it?
  choices:
    - { ja: 赤, en: Red }
    - { ja: 青, en: Blue }
    - { ja: 緑, en: Green }
    - { ja: 紫, en: Purple }
  choiceSwatches: [[5R 5/10], [2.5PB 5/10], [2.5G 5/8.5], [7.5P 5/11]]
  answerIndex: 2
  explanation:
    ja: a*は正が赤、負が緑の方向で、b*は正が黄、負が青の方向である。a*が大きく負でb*がやや正なので、中明度の緑になる。a*の符号が逆なら赤、両方の符号が逆なら紫である。
    en: Positive a* is reddish and negative greenish; positive b* is yellowish and negative bluish. A strongly negative a* with a moderately positive b* is a green of medium lightness. Flipping the sign of a* would give the red, and flipping both signs the purple.
  basis:
    ja: JIS Z 8781-4
    en: JIS Z 8781-4

- id: q2-100
  type: choice
  stem:
    ja: 図の色の測色値として、最も適切なものはどれか。
    en: Which measurement best fits the color shown?
  figure:
    kind: swatches
    colors: [2.5R 8/6]
  choices:
    - ja: L*＝80、a*＝24、b*＝9
      en: L* = 80, a* = 24, b* = 9
    - ja: L*＝80、a*＝−24、b*＝9
      en: L* = 80, a* = −24, b* = 9
    - ja: L*＝40、a*＝24、b*＝9
      en: L* = 40, a* = 24, b* = 9
    - ja: L*＝40、a*＝−24、b*＝9
      en: L* = 40, a* = −24, b* = 9
  answerIndex: 0
  explanation:
    ja: 図は明るいピンクなので、L*が高く、a*が中程度の正の値になる。L*が40なら暗い灰みの赤である。a*が負の色は緑の側にあり、L*が80ならうすい緑、40なら暗い緑になる。
    en: The color is a light pink, so L* is high and a* moderately positive. With an L* of 40 it would be a dark grayish red. A negative a* lies on the green side, giving a pale green at an L* of 80 and a dark green at 40.
  basis:
    ja: JIS Z 8781-4
    en: JIS Z 8781-4

- id: q2-101
  type: choice
  stem:
    ja: 基準色は（L*, a*, b*）＝（50, 10, 20）、試料は（52, 7, 26）である。色差ΔE*abはいくつか。
    en: The standard is (L*, a*, b*) = (50, 10, 20) and the sample is (52, 7, 26). What is the color difference ΔE*ab?
  choices: ['5', '7', '11', '49']
  answerIndex: 1
  explanation:
    ja: 各成分の差は2、−3、6で、2乗の和は4＋9＋36＝49、その平方根の7が色差である。49は平方根をとる前の値、11は差の絶対値の和、5は符号をつけたまま足した値である。
    en: The differences are 2, −3 and 6, their squares sum to 4 + 9 + 36 = 49, and the square root of that is 7. Stopping before the root gives 49, adding the absolute differences gives 11, and adding them with their signs gives 5.
  basis:
    ja: JIS Z 8781-4
    en: JIS Z 8781-4

- id: q2-102
  type: choice
  stem:
    ja: 灰色の製品を測り、試料の値から基準色の値を引くと、ΔL*＝−2.0、Δa*＝0.0、Δb*＝−1.5であった。試料は基準色と比べてどう見えるか。
    en: For a gray product, sample minus standard gives ΔL* = −2.0, Δa* = 0.0 and Δb* = −1.5. How does the sample look next to the standard?
  choices:
    - { ja: 暗く、黄みに寄っている, en: Darker and yellower }
    - { ja: 明るく、青みに寄っている, en: Lighter and bluer }
    - { ja: 暗く、緑みに寄っている, en: Darker and greener }
    - { ja: 暗く、青みに寄っている, en: Darker and bluer }
  answerIndex: 3
  explanation:
    ja: ΔL*が負なので基準色より暗く、Δb*が負なので青の方向へずれている。黄みならΔb*が正、緑みならΔa*が負になる。色差ΔE*abは2.5だが、修正の方向を知るには、このように成分ごとの符号を見る。
    en: A negative ΔL* means darker, and a negative Δb* means a shift toward blue. Yellower would be a positive Δb*, and greener a negative Δa*. The total ΔE*ab is 2.5, but it is the signs of the components that show how to correct the color.
  basis:
    ja: JIS Z 8781-4
    en: JIS Z 8781-4

- id: q2-103
  type: choice
  stem:
    ja: 図の基準色と試料は、ほぼ同じ色相である。試料の値から基準色の値を引いた明度差ΔL*と彩度差ΔC*abの符号はどれか。
    en: The standard and sample shown have about the same hue. Taking sample minus standard, what are the signs of ΔL* and ΔC*ab?
  figure:
    kind: swatches
    colors:
      - { color: 5YR 5.5/11, label: { ja: 基準色, en: Standard } }
      - { color: 5YR 7/5, label: { ja: 試料, en: Sample } }
  choices:
    - { ja: ΔL*は正、ΔC*abも正, en: 'ΔL* positive, ΔC*ab positive' }
    - { ja: ΔL*は正、ΔC*abは負, en: 'ΔL* positive, ΔC*ab negative' }
    - { ja: ΔL*は負、ΔC*abは正, en: 'ΔL* negative, ΔC*ab positive' }
    - { ja: ΔL*は負、ΔC*abも負, en: 'ΔL* negative, ΔC*ab negative' }
  answerIndex: 1
  explanation:
    ja: 試料は基準色より明るいのでΔL*は正、色みが弱いのでΔC*abは負になる。言葉でいえば「うすい」方向のずれである。逆にΔL*が負でΔC*abが正なら、「濃い」方向のずれになる。
    en: The sample is lighter than the standard, so ΔL* is positive, and less colorful, so ΔC*ab is negative. In words, it is paler. A negative ΔL* with a positive ΔC*ab would mean deeper.
  basis:
    ja: JIS Z 8781-4
    en: JIS Z 8781-4

- id: q2-104
  type: choice
  stem:
    ja: L*a*b*色空間で、色相角habが270度に最も近い色はどれか。
    en: In the L*a*b* color space, which color has a hue angle hab closest to 270 degrees?
  choices:
    - { ja: 黄, en: Yellow }
    - { ja: 青みの緑, en: Bluish green }
    - { ja: 青, en: Blue }
    - { ja: 紫みの赤, en: Purplish red }
  choiceSwatches: [[5Y 8/10], [2.5BG 6/8], [5PB 5/10], [7.5RP 5/12]]
  answerIndex: 2
  explanation:
    ja: 色相角は＋a*の方向を0度とし、＋b*へ向かう回り方で測る。90度が＋b*の黄、180度が−a*の青みの緑、270度が−b*の青である。0度の方向は、やや紫みの赤に見える。
    en: Hue angle starts at 0 degrees on the +a* axis and turns toward +b*. Yellow is at 90 degrees (+b*), bluish green at 180 (−a*) and blue at 270 (−b*). The 0-degree direction looks like a slightly purplish red.
  basis:
    ja: JIS Z 8781-4
    en: JIS Z 8781-4

- id: q2-105
  type: choice
  stem:
    ja: L*が等しい次の4色のうち、彩度C*abが最も高いものはどれか。
    en: Four colors have the same L*. Which has the highest chroma C*ab?
  choices:
    - { ja: a*＝−30、b*＝−40, en: 'a* = −30, b* = −40' }
    - { ja: a*＝45、b*＝0, en: 'a* = 45, b* = 0' }
    - { ja: a*＝−10、b*＝−42, en: 'a* = −10, b* = −42' }
    - { ja: a*＝33、b*＝33, en: 'a* = 33, b* = 33' }
  answerIndex: 0
  explanation:
    ja: C*abは原点からの距離なので、符号には関係しない。a*＝−30、b*＝−40では、900＋1600の平方根で50になる。ほかは、（33, 33）が約46.7、（45, 0）が45、（−10, −42）が約43.2である。
    en: C*ab is the distance from the origin, so signs do not matter. For a* = −30 and b* = −40 it is the square root of 900 + 1600, or 50. The others are about 46.7 for (33, 33), 45 for (45, 0) and 43.2 for (−10, −42).
  basis:
    ja: JIS Z 8781-4
    en: JIS Z 8781-4

- id: q2-106
  type: choice
  stem:
    ja: 試料と標準色を目視で比べる色比較用ブースを、さまざまな色に使う一般用として用意する。内側の仕上げとして最も適切なものはどれか。
    en: You are setting up a general-purpose booth for comparing samples of many colors with their standards by eye. Which interior finish is best?
  choices:
    - ja: 光沢のある、明度9以上の白
      en: Glossy white of value 9 or more
    - ja: つやのない、明度9以上の白
      en: Matte white of value 9 or more
    - ja: 光沢のある、明度5前後の灰色
      en: Glossy gray of value 5 or so
    - ja: つやのない、明度5前後の灰色
      en: Matte gray of value 5 or so
  answerIndex: 3
  explanation:
    ja: 一般用のブースの内側は、L*が45〜55程度のつやのない無彩色とする。光沢があると光源が映り込み、色みがあると対比や反射光で試料の見え方が変わる。内側をこれより明るくするのは、白に近い色や明るい色を主に比べる場合である。
    en: A general-purpose booth is finished in a matte neutral with an L* of about 45 to 55. Gloss would mirror the lamps, and any hue would alter the sample through contrast and reflected light. A lighter interior is for work mainly on light and near-white colors.
  explanationFigure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: 5YR 6/12, figure: 5YR 6/4, label: { ja: 橙, en: Orange } }
      - { ground: 5B 5/8, figure: 5YR 6/4, label: { ja: 青, en: Blue } }
      - { ground: N5, figure: 5YR 6/4, label: { ja: 灰色, en: Gray } }
    caption:
      ja: 同じ試料でも、背景によって見え方が変わる
      en: One sample looks different on each background
  basis:
    ja: JIS Z 8723（表面色の視感比較方法）、ISO 3668
    en: JIS Z 8723 (visual comparison of surface colors); ISO 3668

- id: q2-107
  type: choice
  stem:
    ja: 自社と取引先が、同じ不透明な塗板にそれぞれの分光測色計を密着させて測り、L*a*b*の値を比べる。両社でそろえなくても支障のない条件はどれか。
    en: You and a supplier will compare L*a*b* values, each pressing your own spectrophotometer against the same opaque painted panel. Which condition does not need to match?
  choices:
    - ja: 計算に用いるイルミナント
      en: The illuminant used in the calculation
    - ja: 等色関数の視野の大きさ
      en: The field size of the standard observer
    - ja: 照明と受光の幾何条件
      en: The illumination and viewing geometry
    - ja: 測定する部屋の照明の色温度
      en: The color temperature of the room lighting
  answerIndex: 3
  explanation:
    ja: 試料に密着させる測色計は内蔵の光源で照らして測るため、部屋の照明は結果に影響しない。一方、D65かAか、2度視野か10度視野か、積分球方式か45度方式かが違えば、同じ試料でも値は変わる。測色値には、これらの条件を必ず添える。
    en: A contact instrument lights the sample with its own lamp, so the room lighting has no effect. The same panel does read differently for D65 and A, for the 2-degree and 10-degree observers, and for sphere and 45-degree geometries. These conditions should always be reported with the values.
  basis:
    ja: JIS Z 8722:2009
    en: JIS Z 8722:2009

- id: q2-108
  type: choice
  stem:
    ja: 同じ黒い樹脂で成形した、光沢面とつや消し面の板がある。正反射光を含むSCIと、除くSCEで測ったときの結果として正しいものはどれか。
    en: Two plates, one glossy and one matte, are molded from the same black resin. What do measurements with the specular component included (SCI) and excluded (SCE) show?
  choices:
    - ja: SCIではほぼ等しく、SCEでは光沢面のL*が低い
      en: About equal in SCI; the glossy plate has the lower L* in SCE
    - ja: SCIではほぼ等しく、SCEでは光沢面のL*が高い
      en: About equal in SCI; the glossy plate has the higher L* in SCE
    - ja: SCEではほぼ等しく、SCIでは光沢面のL*が低い
      en: About equal in SCE; the glossy plate has the lower L* in SCI
    - ja: SCEではほぼ等しく、SCIでは光沢面のL*が高い
      en: About equal in SCE; the glossy plate has the higher L* in SCI
  answerIndex: 0
  explanation:
    ja: SCIは表面で反射した光もすべて測るので、表面の状態によらず素材の色を表す。SCEでは光沢面の正反射光が除かれる一方、つや消し面では表面の反射が拡散して測定に入る。そのため、見た目と同じく光沢面のほうが暗い値になる。
    en: SCI collects all the surface reflection, so it reports the material’s color whatever the finish. SCE discards the glossy plate’s specular light, while the matte plate scatters its surface reflection into the measurement. The glossy plate therefore reads darker, just as it looks.
  basis:
    ja: JIS Z 8722:2009
    en: JIS Z 8722:2009

- id: q2-109
  type: choice
  stem:
    ja: 図は、標準イルミナントD65の下で色差がほぼ0になる基準色と試料の分光反射率である。納品前の確認として最も有効なものはどれか。
    en: The standard and sample shown have almost no color difference under illuminant D65. Which check is the most useful before delivery?
  figure:
    kind: spectrum
    yAxis: reflectance
    curves:
      - points: [[380, 0.2], [480, 0.25], [580, 0.42], [780, 0.5]]
        label: { ja: 基準色, en: Standard }
      - points:
          [
            [380, 0.18],
            [430, 0.285],
            [475, 0.17],
            [530, 0.404],
            [585, 0.34],
            [660, 0.68],
            [780, 0.78],
          ]
        label: { ja: 試料, en: Sample }
  choices:
    - ja: D65での色差をCIEDE2000で求め直す
      en: Recompute the D65 difference with CIEDE2000
    - ja: イルミナントAでの色差も求める
      en: Also compute the difference under illuminant A
    - ja: D65の照度を上げて色差を測り直す
      en: Measure again under D65 at a higher illuminance
    - ja: D65での三刺激値をマンセル記号に直す
      en: Convert the D65 tristimulus values to Munsell notation
  answerIndex: 1
  explanation:
    ja: 2本の曲線は形が違って何度も交差しており、D65の下でだけ一致する条件等色の疑いが強い。分光分布の大きく異なるイルミナントAで色差を求めれば、照明が替わったときのずれが分かる。D65のままでは、色差式や照度、表示方法を変えても差は現れない。
    en: The curves differ in shape and cross several times, which points to a metameric match that holds only under D65. Computing the difference under the very different illuminant A shows how far it fails in other light. As long as D65 is used, no change of formula, illuminance or notation will reveal it.
  basis:
    ja: JIS Z 8719（条件等色指数）
    en: JIS Z 8719 (metamerism index)

- id: q2-110
  type: choice
  stem:
    ja: 隣り合わせに組み付ける二つの部品を、どちらも「同じ基準色との色差ΔE*abが1.0以下」という条件で受け入れた。部品どうしの色差は、最大でいくつになりうるか。
    en: Two parts to be mounted side by side are each accepted within a ΔE*ab of 1.0 from the same standard. How large can the difference between the two parts be?
  choices: ['0.5', '1.0', '1.4', '2.0']
  answerIndex: 3
  explanation:
    ja: ΔE*abは距離だけを表し、ずれの方向を含まない。一方が明るい側へ1.0、他方が暗い側へ1.0ずれていれば、部品どうしの差は2.0になる。約1.4はずれの方向が直交する場合の値であり、隣り合う部品ではずれの方向も管理する必要がある。
    en: ΔE*ab gives distance but not direction. If one part is 1.0 lighter and the other 1.0 darker, they differ by 2.0. About 1.4 results when the two errors are at right angles, so adjacent parts need the direction of error controlled too.
  basis:
    ja: JIS Z 8781-4
    en: JIS Z 8781-4
