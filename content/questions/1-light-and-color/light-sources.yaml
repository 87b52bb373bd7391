- id: q1-045
  type: recall
  stem:
    ja: 光源から単位時間に出る光の量を、人の眼の感度で重みづけして表し、単位にルーメン（lm）を用いる測光量は何か。
    en: Which photometric quantity, measured in lumens (lm), is a source’s rate of light output weighted by the eye’s sensitivity?
  recallAnswer: { ja: 光束, en: Luminous flux }
  explanation:
    ja: 光束は、放射のエネルギーの流れを標準分光視感効率で重みづけした量で、ランプ全体の明るさを比べるときに使う。ある方向への単位立体角あたりの光束が光度、受ける面の単位面積あたりの光束が照度である。
    en: Luminous flux is radiant power weighted by the standard luminous efficiency function, and it is used to compare the total output of lamps. Flux per unit solid angle in one direction is luminous intensity, and flux per unit area of a lit surface is illuminance.
  basis:
    ja: JIS Z 8113（照明用語）
    en: JIS Z 8113 (lighting vocabulary)

- id: q1-046
  type: recall
  stem:
    ja: ディスプレイや照らされた壁など、ある方向から見た面の明るさを、見かけの単位面積あたりの光度で表す測光量は何か。
    en: Which photometric quantity describes how bright a display or lit wall is from a given direction, as luminous intensity per unit of apparent area?
  recallAnswer: { ja: 輝度, en: Luminance }
  explanation:
    ja: 輝度は面から眼の方向へ出ていく光の強さを表し、単位はカンデラ毎平方メートルである。自ら光る面にも、光を反射する面にも使える。照度は面に入ってくる光の量であり、見る方向や面の色には関係しない。
    en: Luminance describes the light leaving a surface toward the eye, in candelas per square meter. It applies to both glowing and reflecting surfaces. Illuminance is the light arriving at a surface and does not depend on viewing direction or surface color.
  basis:
    ja: JIS Z 8113（照明用語）
    en: JIS Z 8113 (lighting vocabulary)

- id: q1-047
  type: recall
  stem:
    ja: あるランプの分光分布を測ると、図のようになめらかな曲線になった。このランプの発光原理を何というか。
    en: A lamp’s measured spectral power distribution is the smooth curve shown. By what process does it produce light?
  figure:
    kind: spectrum
    yAxis: relativePower
    curves:
      - { kelvin: 2800 }
  recallAnswer: { ja: 熱放射（温度放射）, en: Thermal radiation (incandescence) }
  explanation:
    ja: 長波長へ向かってなめらかに増え続ける連続スペクトルは、高温のフィラメントが光る白熱電球やハロゲン電球の特徴である。エネルギーの多くは赤外線になるため、効率は低い。蛍光ランプやLEDはルミネセンスで発光し、可視域に山や輝線をもつ。
    en: A continuous spectrum that climbs smoothly toward long wavelengths marks the hot filament of an incandescent or halogen lamp. Most of the energy leaves as infrared, so efficacy is low. Fluorescent lamps and LEDs use luminescence and show humps or lines within the visible range.
  basis:
    ja: プランクの放射則、光源の分類
    en: Planck’s radiation law; classification of lamps

- id: q1-048
  type: recall
  stem:
    ja: 図のxy色度図の内側に描かれた曲線は、光をすべて吸収する理想的な物体を熱したときの色度を、温度の順に結んだものである。この曲線を何というか。
    en: The curve inside this xy diagram traces the color of an ideal, perfectly absorbing body as it is heated. What is it called?
  figure:
    kind: chromaticity
    blackbodyLocus: true
  recallAnswer: { ja: 黒体軌跡（黒体放射軌跡）, en: The blackbody (Planckian) locus }
  explanation:
    ja: 黒体の光の色は温度だけで決まり、温度が上がるにつれて赤から黄、白、青白へと移る。光源の色度がこの軌跡上にあるとき、対応する黒体の絶対温度を色温度という。色度図の外周の曲線は、単色光を結んだスペクトル軌跡である。
    en: A blackbody’s color depends only on its temperature, moving from red through yellow and white to bluish white. When a source lies on this locus, the matching temperature in kelvins is its color temperature. The diagram’s outer curve is the spectrum locus.
  basis:
    ja: JIS Z 8725（色温度の測定方法）
    en: JIS Z 8725 (measuring color temperature)

- id: q1-049
  type: recall
  stem:
    ja: 蛍光ランプやLEDのように色度が黒体軌跡から少し外れる光源の光色を、最も近い色に見える黒体の温度で表したものを何というか。
    en: For a source slightly off the blackbody locus, such as a fluorescent lamp or LED, what do we call the temperature of the blackbody that looks closest in color?
  recallAnswer: { ja: 相関色温度, en: Correlated color temperature }
  explanation:
    ja: 色温度は本来、色度が黒体軌跡上にある光に使い、軌跡から外れる光には相関色温度を使う。単位はどちらもケルビン（K）である。光の色を表す値であって、ランプ自体の温度ではない。
    en: Strictly, color temperature applies to light on the blackbody locus and correlated color temperature to light off it. Both are given in kelvins. The number describes the color of the light, not how hot the lamp is.
  basis:
    ja: JIS Z 8725（色温度の測定方法）
    en: JIS Z 8725 (measuring color temperature)

- id: q1-050
  type: recall
  stem:
    ja: かつてトンネル照明に広く使われた、図のような分光分布をもつ放電ランプは何か。
    en: Which discharge lamp, once common in road tunnels, has the spectral power distribution shown?
  figure:
    kind: spectrum
    yAxis: relativePower
    curves:
      - { points: [[380, 0], [580, 0], [585, 0], [589, 1], [593, 0], [600, 0], [780, 0]] }
  recallAnswer: { ja: 低圧ナトリウムランプ, en: The low-pressure sodium lamp }
  explanation:
    ja: 低圧ナトリウムランプは、589nm付近の橙黄色のほぼ単色の光を出す。眼の感度が高い波長なので効率はよいが、物の色はほとんど見分けられない。高圧ナトリウムランプは、これより広い波長域の光を出す。
    en: A low-pressure sodium lamp emits nearly monochromatic orange-yellow light at about 589 nm. The eye is sensitive there, so the lamp is efficient, but object colors are almost impossible to tell apart. High-pressure sodium lamps have a broader spectrum.
  basis:
    ja: 放電ランプの分光分布
    en: Spectra of discharge lamps

- id: q1-051
  type: recall
  stem:
    ja: JIS Z 9112が定める五つの光源色のうち、相関色温度が白色と電球色の間にあるものは何か。
    en: Of the five lamp color classes in JIS Z 9112, which lies between white (W) and incandescent color (L) in correlated color temperature?
  recallAnswer: { ja: 温白色（WW）, en: Warm white (WW) }
  explanation:
    ja: 相関色温度の低い順に、電球色（L）、温白色（WW）、白色（W）、昼白色（N）、昼光色（D）と並ぶ。温白色の製品は3500K前後である。名前の似た昼白色は5000K前後で、白色より高い側にある。
    en: From low to high, the classes are incandescent color (L), warm white (WW), white (W), neutral white (N) and daylight (D). Warm white products are around 3500 K. Neutral white, at about 5000 K, lies on the other side of white.
  basis:
    ja: JIS Z 9112:2019
    en: JIS Z 9112:2019

- id: q1-052
  type: recall
  stem:
    ja: 炭素を含む化合物の薄い層に電流を流して発光させ、薄いパネルの面全体が光る照明用光源は何か。
    en: Which light source passes current through thin layers of carbon-based compounds, so that the whole face of a slim panel glows?
  recallAnswer: { ja: 有機EL（OLED）, en: OLED (organic electroluminescence) }
  explanation:
    ja: 有機ELは面そのものが発光するため、影のやわらかい拡散光が得られる。LEDも電流によるルミネセンスで光るが、無機の半導体の小さなチップを使うので、点に近い光源になる。
    en: An OLED emits from its entire surface, giving diffuse light with soft shadows. An ordinary LED also works by electroluminescence, but its small inorganic semiconductor chip makes it nearly a point source.
  basis:
    ja: エレクトロルミネセンスの原理
    en: Principle of electroluminescence

- id: q1-053
  type: recall
  stem:
    ja: 電球の中で、蒸発したタングステンが封入ガスと結びついてフィラメントに戻り、ガラスの黒化を防ぐ循環作用を何というか。
    en: In some filament lamps, evaporated tungsten combines with a fill gas and returns to the filament, keeping the bulb from blackening. What is this process called?
  recallAnswer: { ja: ハロゲンサイクル, en: The halogen cycle }
  explanation:
    ja: ハロゲン電球では、ヨウ素や臭素がタングステンをフィラメントへ運び戻す。このため一般の白熱電球より明るさが落ちにくく、寿命も長い。名前の似たメタルハライドランプは、フィラメントをもたない放電ランプである。
    en: In a halogen lamp, iodine or bromine carries tungsten back to the filament. The lamp therefore holds its output better and lasts longer than an ordinary incandescent bulb. The similarly named metal halide lamp is a discharge lamp with no filament.
  basis:
    ja: ハロゲン電球の動作原理
    en: Operating principle of halogen lamps

- id: q1-054
  type: recall
  stem:
    ja: 明所視で眼の感度が最も高い波長の単色光は、放射束1Wあたり何ルーメンになるか。
    en: At the wavelength where photopic vision is most sensitive, how many lumens does one watt of radiant power give?
  recallAnswer: { ja: 683lm, en: 683 lm }
  explanation:
    ja: 555nmの単色光1Wは683lmにあたり、この683lm/Wを最大視感効果度という。ほかの波長では、これに標準分光視感効率を掛けた値になる。白色光は感度の低い波長も含むため、効率は必ずこれを下回る。
    en: One watt at 555 nm equals 683 lm, and 683 lm/W is called the maximum luminous efficacy. At other wavelengths it is multiplied by the luminous efficiency function. White light includes wavelengths to which the eye is less sensitive, so it always falls short of this figure.
  basis:
    ja: 国際単位系（SI）のカンデラの定義
    en: SI definition of the candela

- id: q1-055
  type: choice
  stem:
    ja: スポットライトの仕様書で、照射方向の中心へ向かう光の強さを表す「光度」の単位はどれか。
    en: A spotlight’s data sheet lists its luminous intensity at the center of the beam. In what unit?
  choices:
    - { ja: ルクス（lx）, en: Lux (lx) }
    - { ja: ルーメン（lm）, en: Lumen (lm) }
    - { ja: カンデラ（cd）, en: Candela (cd) }
    - { ja: ケルビン（K）, en: Kelvin (K) }
  answerIndex: 2
  explanation:
    ja: 光度は、ある方向への単位立体角あたりの光束で、単位はカンデラである。同じ光束でも、狭い範囲に集めるほど光度は高くなる。ルーメンは光束、ルクスは照度、ケルビンは色温度の単位である。
    en: Luminous intensity is flux per unit solid angle in one direction, measured in candelas. Concentrating the same flux into a narrower beam raises it. Lumens measure flux, lux illuminance, and kelvins color temperature.
  basis:
    ja: JIS Z 8113（照明用語）
    en: JIS Z 8113 (lighting vocabulary)

- id: q1-056
  type: choice
  stem:
    ja: 図の分光分布をもつ光源はどれか。
    en: Which light source has the spectral power distribution shown?
  figure:
    kind: spectrum
    yAxis: relativePower
    curves:
      - points:
          [
            [380, 0],
            [420, 0.04],
            [450, 1],
            [485, 0.15],
            [555, 0.55],
            [610, 0.42],
            [680, 0.1],
            [780, 0],
          ]
  choices:
    - ja: 青色LEDと黄色蛍光体による白色LED
      en: A white LED with a blue chip and yellow phosphor
    - ja: 赤・緑・青の3色のチップによる白色LED
      en: A white LED with separate red, green and blue chips
    - ja: 3種類の蛍光体による三波長形蛍光ランプ
      en: A triphosphor fluorescent lamp
    - { ja: タングステンを用いたハロゲン電球, en: A tungsten halogen lamp }
  answerIndex: 0
  explanation:
    ja: 450nm付近の鋭い山は青色LEDの光、その右のなだらかな山は青い光を受けた黄色蛍光体の光で、二つが混ざって白く見える。3色のLEDや三波長形蛍光ランプなら、青・緑・赤に幅の狭い山が現れる。ハロゲン電球は右上がりのなめらかな曲線になる。
    en: The sharp peak near 450 nm is the blue chip, and the broad hump is the yellow phosphor that it excites; together they look white. An RGB LED or a triphosphor lamp would show narrow peaks in the blue, green and red. A halogen lamp gives a smooth rising curve.
  basis:
    ja: 白色LEDの発光方式
    en: Construction of white LEDs

- id: q1-057
  type: choice
  stem:
    ja: 蛍光ランプが白い光を出す主な仕組みとして、正しいものはどれか。
    en: How does a fluorescent lamp produce most of its white light?
  choices:
    - ja: 放電で生じた赤外線を、蛍光体が可視光に変える
      en: A phosphor converts infrared from a discharge into visible light
    - ja: 放電の熱で高温になった蛍光体が、熱放射で光る
      en: A phosphor heated by a discharge glows by thermal radiation
    - ja: 半導体が出す青い光の一部を、蛍光体が黄に変える
      en: A phosphor converts part of a semiconductor’s blue light into yellow
    - ja: 放電で生じた紫外線を、蛍光体が可視光に変える
      en: A phosphor converts ultraviolet from a discharge into visible light
  answerIndex: 3
  explanation:
    ja: 管内の水銀蒸気が放電によって紫外線を出し、管の内側に塗った蛍光体がそれを可視光に変える。光色や演色性は、蛍光体の種類と配合で決まる。半導体の青い光を蛍光体で変換するのは白色LEDである。
    en: A discharge through mercury vapor emits ultraviolet, which the phosphor coating inside the tube turns into visible light. The phosphor blend sets the lamp’s color and color rendering. Converting a semiconductor’s blue light is how a white LED works.
  basis:
    ja: 蛍光ランプの発光原理
    en: Operating principle of fluorescent lamps

- id: q1-058
  type: choice
  stem:
    ja: 高輝度放電ランプ（HIDランプ）に分類されないものはどれか。
    en: Which of these is not a high-intensity discharge (HID) lamp?
  choices:
    - { ja: メタルハライドランプ, en: Metal halide lamp }
    - { ja: ハロゲンランプ, en: Halogen lamp }
    - { ja: 高圧水銀ランプ, en: High-pressure mercury lamp }
    - { ja: 高圧ナトリウムランプ, en: High-pressure sodium lamp }
  answerIndex: 1
  explanation:
    ja: HIDランプは、高圧水銀ランプ、メタルハライドランプ、高圧ナトリウムランプなどの総称で、大きな光束が必要な競技場や道路に使われてきた。ハロゲンランプは放電ではなく、フィラメントの熱放射で光る白熱電球の一種である。
    en: HID is the collective name for high-pressure mercury, metal halide and high-pressure sodium lamps, long used in stadiums and on roads for their high output. A halogen lamp has no discharge; it is an incandescent lamp with a hot filament.
  basis:
    ja: 光源の分類
    en: Classification of lamps

- id: q1-059
  type: choice
  stem:
    ja: 図は、温度の異なる三つの黒体の相対分光分布である。色温度の低いものから順に並べたものはどれか。
    en: The figure shows the relative spectral power of three blackbodies. Which lists them from the lowest color temperature to the highest?
  figure:
    kind: spectrum
    yAxis: relativePower
    curves:
      - { kelvin: 5000, label: P }
      - { kelvin: 10000, label: Q }
      - { kelvin: 2500, label: R }
  choices:
    - { ja: Q、P、R, en: 'Q, P, R' }
    - { ja: P、R、Q, en: 'P, R, Q' }
    - { ja: R、P、Q, en: 'R, P, Q' }
    - { ja: R、Q、P, en: 'R, Q, P' }
  answerIndex: 2
  explanation:
    ja: 黒体は温度が高いほど、短波長の成分の割合が増える。右上がりのRは2500Kで赤みを帯び、比較的平らなPは5000Kで白く、右下がりのQは10000Kで青みを帯びる。暖かく感じる光ほど色温度は低い点に注意する。
    en: The hotter a blackbody, the larger its share of short wavelengths. R rises to the right and is a reddish 2500 K, the fairly flat P is a white 5000 K, and Q falls to the right and is a bluish 10,000 K. Light that feels warmer has the lower color temperature.
  basis:
    ja: プランクの放射則
    en: Planck’s radiation law

- id: q1-060
  type: choice
  stem:
    ja: 図のxy色度図の点P、Q、Rは、JISの光源色が異なる3種類のランプの色度である。光源色をP、Q、Rの順に並べたものはどれか。
    en: Points P, Q and R on this xy diagram are lamps of three different JIS color classes. Which lists their classes in the order P, Q, R?
  figure:
    kind: chromaticity
    blackbodyLocus: true
    points:
      - { x: 0.313, y: 0.329, label: P }
      - { x: 0.346, y: 0.359, label: Q }
      - { x: 0.46, y: 0.411, label: R }
  choices:
    - ja: 昼白色、昼光色、電球色
      en: Neutral white (N), daylight (D), incandescent color (L)
    - ja: 昼光色、昼白色、電球色
      en: Daylight (D), neutral white (N), incandescent color (L)
    - ja: 電球色、昼白色、昼光色
      en: Incandescent color (L), neutral white (N), daylight (D)
    - ja: 電球色、昼光色、昼白色
      en: Incandescent color (L), daylight (D), neutral white (N)
  answerIndex: 1
  explanation:
    ja: 黒体軌跡に沿って左下へ進むほど相関色温度は高く、青みが増す。最も高いPが昼光色（約6500K）、次のQが昼白色（約5000K）で、橙の領域に近いRが電球色である。名前の似た昼光色と昼白色では、昼光色のほうが青みが強い。
    en: Correlated color temperature rises, and the light grows bluer, toward the lower left of the blackbody locus. P is the highest, daylight at about 6500 K; Q is neutral white at about 5000 K; and R, toward orange, is incandescent color. Daylight and neutral white have similar Japanese names, but daylight is the bluer.
  basis:
    ja: JIS Z 9112:2019
    en: JIS Z 9112:2019

- id: q1-061
  type: choice
  stem:
    ja: 照明の仕様に、光色はJIS Z 9110:2010の区分で「中間色」とある。どちらもこの区分に入る相関色温度の組み合わせはどれか。
    en: A lighting specification calls for the intermediate color appearance class of JIS Z 9110:2010. In which pair do both correlated color temperatures qualify?
  choices:
    - { ja: 2700Kと3500K, en: 2700 K and 3500 K }
    - { ja: 3000Kと4200K, en: 3000 K and 4200 K }
    - { ja: 3500Kと5000K, en: 3500 K and 5000 K }
    - { ja: 5000Kと6500K, en: 5000 K and 6500 K }
  answerIndex: 2
  explanation:
    ja: この規格は、3300K未満を暖色、3300〜5300Kを中間色、5300Kを超えるものを涼色に分ける。温白色の3500Kと昼白色の5000Kは、ともに中間色である。電球色の2700Kや3000Kは暖色、昼光色の6500Kは涼色に入る。
    en: The standard calls light warm below 3300 K, intermediate from 3300 to 5300 K, and cool above 5300 K. Both 3500 K and 5000 K are therefore intermediate. Lamps of 2700 K and 3000 K are warm, and 6500 K is cool.
  basis:
    ja: JIS Z 9110:2010（照明基準総則）
    en: JIS Z 9110:2010 (general rules of recommended lighting levels)

- id: q1-062
  type: choice
  stem:
    ja: 省エネルギーのため、発光効率が最も高いランプを選びたい。該当するものはどれか。
    en: To save energy, you want the lamp with the highest luminous efficacy. Which is it?
  choices:
    - { ja: 全光束3000lm、消費電力40W, en: 3000 lm at 40 W }
    - { ja: 全光束500lm、消費電力5W, en: 500 lm at 5 W }
    - { ja: 全光束1800lm、消費電力20W, en: 1800 lm at 20 W }
    - { ja: 全光束1200lm、消費電力10W, en: 1200 lm at 10 W }
  answerIndex: 3
  explanation:
    ja: 発光効率は全光束を消費電力で割った値で、1200lm・10Wのランプが120lm/Wと最も高い。光束が最大のランプは75lm/W、消費電力が最小のランプは100lm/Wであり、片方の数値だけでは効率は判断できない。
    en: Efficacy is luminous flux divided by power, and 1200 lm at 10 W is the best at 120 lm/W. The lamp with the most flux manages 75 lm/W, and the one that draws the least power 100 lm/W, so neither number alone shows efficacy.
  basis:
    ja: JIS Z 8113（照明用語）
    en: JIS Z 8113 (lighting vocabulary)

- id: q1-063
  type: choice
  stem:
    ja: 真下への光度が800cdの小さなダウンライトがある。その2m真下にある水平な机の照度はいくらか。点光源とみなし、壁などからの反射は考えない。
    en: A small downlight has an intensity of 800 cd straight down. What is the illuminance on a level desk 2 m directly below? Treat it as a point source and ignore reflections.
  choices:
    - { ja: 100lx, en: 100 lx }
    - { ja: 200lx, en: 200 lx }
    - { ja: 400lx, en: 400 lx }
    - { ja: 1600lx, en: 1600 lx }
  answerIndex: 1
  explanation:
    ja: 点光源による照度は、光度を距離の2乗で割って求めるので、800÷4＝200lxである。距離が2倍になると、同じ光が4倍の面積に広がるためである。400lxは、距離を2乗せずに割った値である。
    en: 'Illuminance from a point source is intensity divided by the square of the distance: 800 ÷ 4 = 200 lx. At twice the distance, the same light covers four times the area. Dividing by the distance without squaring it gives 400 lx.'
  basis:
    ja: 距離の逆二乗の法則
    en: Inverse-square law

- id: q1-064
  type: choice
  stem:
    ja: 図の2枚のつや消しの色票P、Qを、均一に照らされた机に並べた。2枚の照度と輝度の関係として正しいものはどれか。
    en: Matte chips P and Q lie side by side on an evenly lit desk. How do their illuminance and luminance compare?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: N3, label: P }
      - { color: N8, label: Q }
  choices:
    - ja: 照度は等しく、輝度はQが高い
      en: Illuminance is equal; Q has the higher luminance
    - ja: 輝度は等しく、照度はQが高い
      en: Luminance is equal; Q has the higher illuminance
    - ja: 照度も輝度も、Qのほうが高い
      en: Q has the higher illuminance and the higher luminance
    - ja: 照度も輝度も、2枚で等しい
      en: Both illuminance and luminance are equal
  answerIndex: 0
  explanation:
    ja: 照度は面に入る光の量なので、同じ照明の下なら色票の色によらず等しい。輝度は面から出る光の強さで、つや消しの面では照度と反射率の積に比例する。したがって、反射率の高い明るい灰色Qのほうが輝度は高い。
    en: Illuminance is the light arriving, so it is the same for any chip under the same lighting. Luminance is the light leaving, and for a matte surface it is proportional to illuminance times reflectance. The light gray Q reflects more and so has the higher luminance.
  basis:
    ja: JIS Z 8113（照明用語）
    en: JIS Z 8113 (lighting vocabulary)

- id: q1-065
  type: choice
  stem:
    ja: 図は明所視の標準分光視感効率である。次の単色光のうち、光束が最も大きいものはどれか。
    en: The figure shows the photopic luminous efficiency function. Which monochromatic light has the greatest luminous flux?
  figure:
    kind: spectrum
    yAxis: sensitivity
    curves:
      - { standard: photopic }
  choices:
    - { ja: 450nm、放射束5W, en: 5 W of radiant power at 450 nm }
    - { ja: 555nm、放射束1W, en: 1 W of radiant power at 555 nm }
    - { ja: 610nm、放射束3W, en: 3 W of radiant power at 610 nm }
    - { ja: 650nm、放射束4W, en: 4 W of radiant power at 650 nm }
  answerIndex: 2
  explanation:
    ja: 光束は放射束と視感効率の積に比例する。610nmは約0.5×3＝1.5で、感度が最大の555nmの1×1＝1を上回る。450nmは約0.04×5＝0.2、650nmは約0.1×4＝0.4で、放射束が大きくても光束は小さい。
    en: Luminous flux is proportional to radiant power times luminous efficiency. At 610 nm that is about 0.5 × 3 = 1.5, more than the 1 × 1 = 1 at the 555 nm peak. Despite their higher power, 450 nm gives only about 0.04 × 5 = 0.2 and 650 nm about 0.1 × 4 = 0.4.
  basis:
    ja: JIS Z 8113（光束の定義）
    en: JIS Z 8113 (definition of luminous flux)

- id: q1-066
  type: choice
  stem:
    ja: 平行な光に正対させた展示パネルの照度が600lxであった。パネルを傾け、面の法線と光のなす角を60度にすると、照度はおよそいくらになるか。
    en: A display panel facing a parallel beam receives 600 lx. It is tilted until the beam is 60 degrees from the panel’s normal. About what is the illuminance now?
  choices:
    - { ja: 150lx, en: 150 lx }
    - { ja: 200lx, en: 200 lx }
    - { ja: 300lx, en: 300 lx }
    - { ja: 520lx, en: 520 lx }
  answerIndex: 2
  explanation:
    ja: 斜めから当たる光は広い面積に広がるため、照度は入射角の余弦に比例する。cos60°は0.5なので、600×0.5＝300lxになる。520lxは、角度を法線からではなく面から測ったと取り違えた値である。
    en: Oblique light spreads over a larger area, so illuminance follows the cosine of the angle of incidence. Since cos 60° is 0.5, the result is 300 lx. Measuring the angle from the surface instead of the normal would give 520 lx.
  basis:
    ja: 入射角の余弦法則
    en: Cosine law of illumination
