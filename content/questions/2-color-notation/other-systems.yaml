- id: q2-067
  type: recall
  stem:
    ja: マンセル表色系やNCSのように、物体の色の見え方を尺度にして色票を並べる表色系を、混色系に対して何というか。
    en: Systems such as Munsell and NCS arrange chips by how colors look. What is this type of system called, as opposed to a color-mixing system?
  recallAnswer: { ja: 顕色系, en: A color appearance system }
  explanation:
    ja: 顕色系は、知覚される色の属性に従って色を並べ、色票と見比べて色を特定できる。混色系は、ある色と等しく見せるのに必要な原色の混合量で色を表すもので、XYZ表色系がその代表である。
    en: An appearance system orders colors by perceived attributes, so a color can be identified against chips. A mixing system specifies a color by the amounts of primaries needed to match it; XYZ is the leading example.
  basis:
    ja: JIS Z 8105（色に関する用語）
    en: JIS Z 8105 (glossary of color terms)

- id: q2-068
  type: recall
  stem:
    ja: 図の6色を基本色とし、それぞれにどれだけ似て見えるかの割合で色を表す、スウェーデン生まれの表色系は何か。
    en: Which Swedish color system describes a color by how much it resembles each of the six elementary colors shown?
  figure:
    kind: swatches
    layout: separate
    colors: [N9.5, N1.5, v8, v2, b18, v12]
  recallAnswer: { ja: NCS（ナチュラル・カラー・システム）, en: NCS (Natural Color System) }
  explanation:
    ja: NCSはヘリングの反対色説に基づき、白、黒、黄、赤、青、緑との類似の度合いで色を記述する。数値は見た目の割合であり、絵の具や光を混ぜる量ではない。
    en: Built on Hering’s opponent-color theory, NCS describes a color by its resemblance to white, black, yellow, red, blue and green. Its numbers are perceived proportions, not amounts of paint or light to mix.
  basis:
    ja: NCS（スウェーデン規格）
    en: NCS (Swedish standard)

- id: q2-069
  type: recall
  stem:
    ja: あらゆる色を回転混色の面積比に見立て、「白色量＋黒色量＋純色量＝100」で表す、ドイツの化学者が考案した表色系は何か。
    en: Which system, devised by a German chemist, treats every color as a spinning-disk mixture in which white, black and full color add up to 100?
  recallAnswer: { ja: オストワルト表色系, en: The Ostwald system }
  explanation:
    ja: オストワルト表色系は、理想的な白、黒、純色の混合比で色を表し、明度や彩度の尺度をもたない。24色相の等色相三角形が集まって、複円錐の色立体になる。NCSも合計を100とするが、そちらは混合量ではなく見た目の割合である。
    en: Ostwald specifies a color by its proportions of ideal white, black and full color, with no scale of value or chroma. The triangles of its 24 hues form a double cone. NCS also sums to 100, but its figures are perceived shares, not mixed amounts.
  basis:
    ja: オストワルト表色系
    en: The Ostwald color system

- id: q2-070
  type: recall
  stem:
    ja: XYZ表色系の三刺激値のうち、明るさを表し、物体色では視感反射率にあたるものはどれか。
    en: Which of the XYZ tristimulus values carries brightness and, for a surface, equals its luminous reflectance?
  recallAnswer: Y
  explanation:
    ja: Yを求める等色関数は、明所視の標準分光視感効率V(λ)と一致するように定められている。そのため明るさの情報はYだけが担い、XとZは担わない。小文字のyは色度座標で、明るさを表す値ではない。
    en: The color-matching function for Y was made identical to the photopic luminous efficiency function V(λ). Y alone therefore carries luminance, and X and Z carry none. Lowercase y is a chromaticity coordinate and says nothing about brightness.
  explanationFigure:
    kind: spectrum
    yAxis: sensitivity
    curves:
      - { standard: yBar, label: { ja: Yの等色関数, en: Function for Y } }
  basis:
    ja: JIS Z 8781-1、JIS Z 8781-3
    en: JIS Z 8781-1; JIS Z 8781-3

- id: q2-071
  type: recall
  stem:
    ja: 図の3本の曲線は、CIEが測色標準観測者の特性として定めたもので、三刺激値の計算に使う。これらを何というか。
    en: The CIE defined these three curves to describe its standard observer, and they are used to compute tristimulus values. What are they called?
  figure:
    kind: spectrum
    yAxis: sensitivity
    curves:
      - { standard: xBar, label: '1' }
      - { standard: yBar, label: '2' }
      - { standard: zBar, label: '3' }
  recallAnswer: { ja: 等色関数, en: Color-matching functions }
  explanation:
    ja: 等色関数は、各波長の単色光と同じ色をつくるのに必要な三つの原刺激の量を表す。山が二つある曲線1がX、555nmに山をもつ曲線2がY、短波長に高い山をもつ曲線3がZに対応する。錐体の分光感度そのものではない。
    en: Color-matching functions give the amounts of three primaries needed to match each wavelength. Curve 1, with two peaks, yields X; curve 2, peaking at 555 nm, yields Y; and curve 3, high at short wavelengths, yields Z. They are not the cone sensitivities themselves.
  basis:
    ja: JIS Z 8781-1
    en: JIS Z 8781-1

- id: q2-072
  type: recall
  stem:
    ja: 図のxy色度図で、点Pと点Qを結ぶ直線の部分を何というか。
    en: On this xy diagram, what is the straight edge joining points P and Q called?
  figure:
    kind: chromaticity
    points:
      - { wavelength: 380, label: P }
      - { wavelength: 700, label: Q }
    lines: [[0, 1]]
  recallAnswer: { ja: 純紫軌跡, en: The purple line (purple boundary) }
  explanation:
    ja: 純紫軌跡は、スペクトルの両端の青紫と赤の光を混ぜてできる色の並びである。ここにある紫や赤紫は単色光には存在しないので、波長の目盛りがない。単色光が並ぶ曲線の部分はスペクトル軌跡という。
    en: The purple line holds the mixtures of the violet and red at the two ends of the spectrum. These purples do not exist as single wavelengths, so the line has no wavelength scale. The curved edge, where monochromatic lights lie, is the spectrum locus.
  basis:
    ja: JIS Z 8781-3
    en: JIS Z 8781-3

- id: q2-073
  type: recall
  stem:
    ja: 図のxy色度図で、白色点Wから試料の点Pへ引いた直線を延ばすと、点Sでスペクトル軌跡と交わる。Sの波長を、試料の何というか。
    en: On this xy diagram, a line from white point W through sample P meets the spectrum locus at S. What is the wavelength at S called?
  figure:
    kind: chromaticity
    points:
      - { x: 0.3127, y: 0.329, label: W }
      - { x: 0.234, y: 0.567, label: P }
      - { wavelength: 530, label: S }
    lines: [[0, 2]]
  recallAnswer: { ja: 主波長, en: The dominant wavelength }
  explanation:
    ja: 試料の色は、白色光とSの単色光の加法混色でつくれる。この単色光の波長が主波長で、おおよそ色相に対応し、図では530nmの緑である。試料の分光反射率が最大になる波長とは限らない。
    en: 'The sample can be matched by adding white light to the monochromatic light at S. That wavelength is the dominant wavelength, which roughly indicates hue: here a green of 530 nm. It need not be where the sample’s reflectance peaks.'
  basis:
    ja: JIS Z 8105（色に関する用語）
    en: JIS Z 8105 (glossary of color terms)

- id: q2-074
  type: recall
  stem:
    ja: 1931年にXYZ表色系を定めた国際機関の名称は何か。
    en: Which international body established the XYZ color system in 1931?
  recallAnswer:
    { ja: 国際照明委員会（CIE）, en: The International Commission on Illumination (CIE) }
  explanation:
    ja: CIEは光と色に関する国際的な標準を定める機関で、等色実験の結果をもとにRGB表色系とXYZ表色系を定めた。標準イルミナントやL*a*b*色空間もCIEによる。日本では、これらがJISに取り入れられている。
    en: The CIE sets international standards for light and color, and it derived the RGB and XYZ systems from color-matching experiments. The standard illuminants and the L*a*b* space are also its work. Japan has adopted these as JIS standards.
  basis:
    ja: CIE 1931 表色系
    en: CIE 1931 colorimetric system

- id: q2-075
  type: recall
  stem:
    ja: 色を色相（T）、飽和度（S）、暗度（D）の三つで表す、ドイツの規格の表色系は何か。
    en: Which German standard color system specifies a color by hue (T), saturation (S) and darkness (D)?
  recallAnswer: { ja: DIN表色系, en: The DIN color system }
  explanation:
    ja: DIN表色系は、オストワルト表色系の流れをくむドイツの規格である。明るさを明度ではなく暗さの度合いで表す点に特徴がある。スウェーデンの規格であるNCSは、黒み、色み、色相で色を表す。
    en: The DIN system is a German standard that grew out of Ostwald’s work. It is unusual in scaling darkness rather than lightness. The Swedish NCS uses blackness, chromaticness and hue instead.
  basis:
    ja: DIN表色系（ドイツ規格）
    en: DIN color system (German standard)

- id: q2-076
  type: recall
  stem:
    ja: xy色度図上で、ある色と見分けがつかない範囲を25の色について調べ、色度図が知覚的に均等でないことを示した図形を何というか。
    en: What are the 25 shapes on the xy diagram that mark regions of indistinguishable color and show that the diagram is not perceptually uniform?
  recallAnswer: { ja: マクアダムの楕円, en: MacAdam ellipses }
  explanation:
    ja: 色度図が均等なら、見分けのつかない範囲はどこでも同じ大きさの円になるはずである。実際には場所ごとに大きさも向きも違う楕円になり、xy色度図上の距離を色の差として使えないことが分かる。楕円はふつう10倍に拡大して描かれる。
    en: If the diagram were uniform, these regions would be equal circles everywhere. They are actually ellipses of differing size and direction, so distance on the xy diagram cannot serve as color difference. They are usually drawn at ten times their true size.
  basis:
    ja: マクアダムの等色実験（1942年）
    en: MacAdam’s color-matching experiments (1942)

- id: q2-077
  type: choice
  stem:
    ja: 図のxy色度図で、点Pの色度をもつ色票はどれか。Wは照明光の白色点である。
    en: Which chip has the chromaticity of point P on this xy diagram? W is the white point of the illuminant.
  figure:
    kind: chromaticity
    points:
      - { x: 0.3127, y: 0.329, label: W }
      - { x: 0.487, y: 0.401, label: P }
  choices:
    - { ja: うすいベージュ, en: Pale beige }
    - { ja: 茶, en: Brown }
    - { ja: 灰色, en: Gray }
    - { ja: 黄緑, en: Yellow-green }
  choiceSwatches: [[5YR 9/1], [5YR 4/7], [N4], [5GY 7/10]]
  answerIndex: 1
  explanation:
    ja: 色度図は明るさを含まないため、橙と、その明度を下げた茶はほぼ同じ位置にくる。Pは橙の方向に白色点から大きく離れているので、該当するのは茶である。うすいベージュは同じ方向でもWのすぐ近くに、灰色はWと同じ位置にある。
    en: Chromaticity leaves out lightness, so orange and its darker version, brown, plot in nearly the same place. P lies far from white in the orange direction, which fits the brown. The pale beige lies the same way but very near W, and the gray sits on W itself.
  basis:
    ja: JIS Z 8781-3
    en: JIS Z 8781-3

- id: q2-078
  type: choice
  stem:
    ja: ある色の三刺激値はX＝30、Y＝60、Z＝30である。色度座標（x, y）はどれか。
    en: A color has tristimulus values X = 30, Y = 60 and Z = 30. What are its chromaticity coordinates (x, y)?
  choices: ['(0.30, 0.60)', '(0.33, 0.67)', '(0.25, 0.50)', '(0.50, 0.25)']
  answerIndex: 2
  explanation:
    ja: 色度座標は、各刺激値を三つの合計で割って求める。合計は120なので、x＝30÷120＝0.25、y＝60÷120＝0.50となり、緑の領域にある。100で割ると（0.30, 0.60）、Zを合計に入れ忘れると（0.33, 0.67）になる。
    en: Each coordinate is a tristimulus value divided by the sum of all three. The sum is 120, so x = 0.25 and y = 0.50, in the green region. Dividing by 100 gives (0.30, 0.60), and leaving Z out of the sum gives (0.33, 0.67).
  explanationFigure:
    kind: chromaticity
    points:
      - { x: 0.25, y: 0.5, label: '(0.25, 0.50)' }
  basis:
    ja: JIS Z 8781-3
    en: JIS Z 8781-3

- id: q2-079
  type: choice
  stem:
    ja: NCSで「2050-R10B」と表される色の白みはいくつか。
    en: What is the whiteness of the NCS color 2050-R10B?
  choices: ['20', '30', '50', '80']
  answerIndex: 1
  explanation:
    ja: 最初の2桁が黒み20、次の2桁が色み50を表す。黒み、色み、白みの合計は100なので、表記に現れない白みは100−20−50＝30である。R10Bの10は色相の中の青みの割合で、この計算には入らない。
    en: The first two digits give blackness, 20, and the next two chromaticness, 50. The three sum to 100, so the unwritten whiteness is 100 − 20 − 50 = 30. The 10 in R10B is the share of blue in the hue and plays no part here.
  basis:
    ja: NCS（スウェーデン規格）
    en: NCS (Swedish standard)

- id: q2-080
  type: choice
  stem:
    ja: NCSの色相「G80Y」に最も近い色はどれか。
    en: Which color is closest to the NCS hue G80Y?
  choices:
    - { ja: やや黄みの緑, en: Slightly yellowish green }
    - { ja: 青緑, en: Blue-green }
    - { ja: 橙, en: Orange }
    - { ja: やや緑みの黄, en: Slightly greenish yellow }
  choiceSwatches: [[10GY 6/10], [7.5BG 5/8], [5YR 7/12], [10Y 8/10]]
  answerIndex: 3
  explanation:
    ja: NCSの色相の数字は、後ろに書かれた基本色の割合を表す。G80Yは黄みが80%、緑みが20%なので、やや緑みの黄である。数字を前の文字の割合と読み違えると、G20Yにあたる黄みの緑を選んでしまう。
    en: The number in an NCS hue is the share of the second elementary color. G80Y is 80% yellow and 20% green, a slightly greenish yellow. Reading the number as the first color’s share leads to the yellowish green, which is G20Y.
  basis:
    ja: NCS（スウェーデン規格）
    en: NCS (Swedish standard)

- id: q2-081
  type: choice
  stem:
    ja: 図の青をNCSで表すとき、色相の前に書く4桁の数字として最も適切なものはどれか。
    en: In NCS notation, which four digits would best precede the hue of the blue shown?
  figure:
    kind: swatches
    colors: [10B 2.5/3.5]
  choices: ['7020', '2070', '1020', '3010']
  answerIndex: 0
  explanation:
    ja: 4桁の前半は黒み、後半は色みである。図の色は黒に近く、色みは弱いので、黒み70・色み20が合う。2070は鮮やかな青、1020はうすい青、3010は明るい灰みの青になる。
    en: The first pair of digits is blackness and the second chromaticness. This blue is close to black and weak in color, which fits blackness 70 and chromaticness 20. 2070 would be a vivid blue, 1020 a pale one, and 3010 a light grayish one.
  basis:
    ja: NCS（スウェーデン規格）
    en: NCS (Swedish standard)

- id: q2-082
  type: choice
  stem:
    ja: オストワルト表色系の記号「14lc」で、二つのアルファベットが表すものを順に示したのはどれか。
    en: In the Ostwald notation 14lc, what do the two letters stand for, in order?
  choices:
    - { ja: 黒色量、白色量, en: 'Black content, then white content' }
    - ja: 純色量、黒色量
      en: Full-color content, then black content
    - { ja: 白色量、黒色量, en: 'White content, then black content' }
    - ja: 白色量、純色量
      en: White content, then full-color content
  answerIndex: 2
  explanation:
    ja: オストワルト表色系は、色相番号、白色量の記号、黒色量の記号の順に書く。純色量は、100から白色量と黒色量を引けば求まるので書かない。黒みを先に書き、白みを省くNCSとは順序も省く量も異なる。
    en: Ostwald notation gives the hue number, a letter for white content and a letter for black content. Full-color content is omitted because it is whatever remains of 100. NCS differs on both counts, writing blackness first and omitting whiteness.
  basis:
    ja: オストワルト表色系
    en: The Ostwald color system

- id: q2-083
  type: choice
  stem:
    ja: 図のxy色度図で、試料の点Pは、白色点Wとスペクトル軌跡上の点Sを結ぶ線分上にあり、WPとPSの長さの比は3:1である。試料の刺激純度はいくらか。
    en: On this xy diagram, sample P lies on the segment from white point W to S on the spectrum locus, and WP is three times as long as PS. What is its excitation purity?
  figure:
    kind: chromaticity
    points:
      - { x: 0.3127, y: 0.329, label: W }
      - { x: 0.548, y: 0.362, label: P }
      - { wavelength: 600, label: S }
    lines: [[0, 2]]
  choices: [25%, 33%, 67%, 75%]
  answerIndex: 3
  explanation:
    ja: 刺激純度は、白色点から試料までの距離WPを、白色点からスペクトル軌跡までの距離WSで割った値で、3÷4＝75%である。白色点で0%、単色光で100%となり、色の鮮やかさの目安になる。25%は、軌跡の側から測った場合の値である。
    en: 'Excitation purity is the distance from white to the sample, WP, divided by the distance from white to the locus, WS: 3 ÷ 4 = 75%. It is 0% at the white point and 100% for monochromatic light, and so indicates saturation. Measuring from the locus end would give 25%.'
  basis:
    ja: JIS Z 8105（色に関する用語）
    en: JIS Z 8105 (glossary of color terms)

- id: q2-084
  type: choice
  stem:
    ja: 図のxy色度図の4点のうち、主波長をもたず、補色主波長で表す色はどれか。Wは白色点である。
    en: Which of the four points on this xy diagram has no dominant wavelength and is specified by a complementary wavelength? W is the white point.
  figure:
    kind: chromaticity
    points:
      - { x: 0.3127, y: 0.329, label: W }
      - { x: 0.202, y: 0.231, label: '1' }
      - { x: 0.372, y: 0.203, label: '2' }
      - { x: 0.51, y: 0.4, label: '3' }
      - { x: 0.194, y: 0.581, label: '4' }
  choices:
    - { ja: 点1, en: Point 1 }
    - { ja: 点2, en: Point 2 }
    - { ja: 点3, en: Point 3 }
    - { ja: 点4, en: Point 4 }
  answerIndex: 1
  explanation:
    ja: Wから点2へ延ばした直線は、スペクトル軌跡ではなく純紫軌跡にぶつかる。そこで直線を反対側へ延ばし、交点の約520nmを補色主波長とする。点1は約480nm、点3は約590nm、点4は約520nmの主波長をもつ。
    en: A line from W through point 2 hits the purple line rather than the spectrum locus. It is extended backward instead, and the crossing near 520 nm is the complementary wavelength. Points 1, 3 and 4 have dominant wavelengths of about 480, 590 and 520 nm.
  explanationFigure:
    kind: chromaticity
    points:
      - { x: 0.3127, y: 0.329, label: W }
      - { x: 0.202, y: 0.231, label: '1' }
      - { x: 0.372, y: 0.203, label: '2' }
      - { x: 0.51, y: 0.4, label: '3' }
      - { x: 0.194, y: 0.581, label: '4' }
      - { wavelength: 520, label: 520 nm }
    lines: [[2, 5]]
  basis:
    ja: JIS Z 8105（色に関する用語）
    en: JIS Z 8105 (glossary of color terms)

- id: q2-085
  type: choice
  stem:
    ja: 図の2枚の色票P、Qは、どちらも分光反射率が平らである。同じ照明の下で測色した値の関係として正しいものはどれか。
    en: Chips P and Q both have flat spectral reflectance. Measured under the same light, how do their values compare?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: N8.5, label: P }
      - { color: N3.5, label: Q }
  choices:
    - ja: xとyは等しく、YはPが大きい
      en: Same x and y; P has the larger Y
    - ja: xとYは等しく、yはPが大きい
      en: Same x and Y; P has the larger y
    - ja: Yは等しく、xとyはPが大きい
      en: Same Y; P has the larger x and y
    - ja: x、y、Yのすべてで、Pが大きい
      en: P has the larger x, y and Y
  answerIndex: 0
  explanation:
    ja: 分光反射率が平らな色票はX、Y、Zの比を変えないので、色度座標x、yは照明光の白色点と一致する。白も灰色も黒も、色度図の上では同じ点である。明るさの違いはYに現れるため、色はx、yにYを添えて表す。
    en: A flat reflector leaves the ratio of X, Y and Z unchanged, so its x and y are those of the illuminant. White, gray and black all plot at the same point. The difference in lightness appears in Y, which is why a color is given as x, y and Y together.
  basis:
    ja: JIS Z 8781-3
    en: JIS Z 8781-3

- id: q2-086
  type: choice
  stem:
    ja: 物体色の三刺激値X、Y、Zを計算するとき、波長ごとに掛け合わせる三つの量はどれか。
    en: Which three quantities are multiplied, wavelength by wavelength, to compute the tristimulus values of a surface?
  choices:
    - ja: 照明光の分光分布、分光反射率、刺激純度
      en: Illuminant spectrum, reflectance and excitation purity
    - ja: 照明光の色温度、視感反射率、等色関数
      en: Color temperature, luminous reflectance and color-matching functions
    - ja: 照明光の分光分布、分光反射率、等色関数
      en: Illuminant spectrum, reflectance and color-matching functions
    - ja: 照明光の演色評価数、分光反射率、主波長
      en: Color rendering index, reflectance and dominant wavelength
  answerIndex: 2
  explanation:
    ja: 物体の色は、光、物体、眼の三つで決まり、それぞれを分光分布、分光反射率、等色関数で表す。三つの積を可視域全体で合計したものが三刺激値である。色温度や視感反射率は全波長をまとめた後の値なので、この計算には使えない。
    en: A surface color depends on the light, the object and the eye, represented by spectral power, spectral reflectance and the color-matching functions. Summing their product over the visible range gives the tristimulus values. Color temperature and luminous reflectance are single summary numbers and cannot serve.
  basis:
    ja: JIS Z 8781-3
    en: JIS Z 8781-3

- id: q2-087
  type: choice
  stem:
    ja: CIEがRGB表色系を変換してXYZ表色系をつくった理由の一つとして、正しいものはどれか。
    en: What is one reason that the CIE transformed its RGB system into XYZ?
  choices:
    - ja: 実在する3色の光を原刺激にするため
      en: To use three real lights as the primaries
    - ja: どの波長でも等色関数が負にならないようにするため
      en: To keep the color-matching functions from going negative
    - ja: 色度図の距離を見た目の差に合わせるため
      en: To make distances match perceived differences
    - ja: 暗所視での色の見え方も表すため
      en: To cover appearance in scotopic vision too
  answerIndex: 1
  explanation:
    ja: 実在の単色光を原刺激とするRGB表色系では、鮮やかな青緑などを等色するとき赤の量が負になる。XYZ表色系は、実在しない原刺激を選ぶことで、すべての色を負でない値で表せるようにした。距離を見た目の差に近づけたのは、のちの均等色空間である。
    en: With its real monochromatic primaries, the RGB system needs a negative amount of red to match colors such as vivid blue-green. XYZ uses imaginary primaries so that no color needs a negative value. Matching distance to perceived difference was the aim of the later uniform color spaces.
  basis:
    ja: CIE 1931 表色系
    en: CIE 1931 colorimetric system

- id: q2-088
  type: choice
  stem:
    ja: 直径約9cmの色見本を50cmの距離から見比べる。この目視の結果とよく対応する測色値を得るのに適した表色系はどれか。
    en: Samples about 9 cm across are compared from 50 cm away. Which system gives measurements that correspond best to this viewing condition?
  choices:
    - ja: 2度視野に基づくCIE 1931表色系
      en: CIE 1931, based on a 2° field
    - ja: 10度視野に基づくCIE 1931表色系
      en: CIE 1931, based on a 10° field
    - ja: 2度視野に基づくCIE 1964表色系
      en: CIE 1964, based on a 2° field
    - ja: 10度視野に基づくCIE 1964表色系
      en: CIE 1964, based on a 10° field
  answerIndex: 3
  explanation:
    ja: この見本の視角は約10度である。網膜の特性は中心と周辺で異なるため、視角が4度を超える場合は、1964年に定められた10度視野のX10Y10Z10表色系を使う。1931年のXYZ表色系は2度視野に基づき、視角1〜4度の場合に用いる。
    en: These samples subtend about 10 degrees. The retina differs between its center and its surround, so fields over 4 degrees call for the 10-degree X10Y10Z10 system of 1964. The 1931 XYZ system rests on a 2-degree field and suits fields of 1 to 4 degrees.
  basis:
    ja: JIS Z 8781-1
    en: JIS Z 8781-1
