- id: q1-089
  type: recall
  stem:
    ja: 加法混色のうち、舞台で複数の色のスポットライトを同じ場所に当てるときのように、色光そのものを重ね合わせるものを特に何というか。
    en: Several colored spotlights overlap on one spot of a stage. What is this type of additive mixing, in which the lights themselves are combined, called?
  recallAnswer: { ja: 同時加法混色, en: Simultaneous additive mixing }
  explanation:
    ja: 色光を重ねると光のエネルギーが足し合わされ、結果はもとのどの光よりも明るくなる。併置加法混色や継時加法混色も加法混色の仲間だが、それらは眼が見分けられないために混ざって見えるもので、明るさは平均になる。
    en: Overlapping lights add their energy, so the result is brighter than any one of them. Juxtaposed and successive mixing are additive too, but they blend only because the eye cannot resolve the parts, and their brightness is an average.
  basis:
    ja: 加法混色の原理
    en: Principle of additive mixture

- id: q1-090
  type: recall
  stem:
    ja: カラー写真や印刷で使われる、減法混色の三原色を答えよ。
    en: Name the three primaries of subtractive mixing, as used in color photography and printing.
  recallAnswer: { ja: シアン・マゼンタ・イエロー, en: 'Cyan, magenta and yellow' }
  explanation:
    ja: シアンは赤、マゼンタは緑、イエローは青の波長域を主に吸収する。三つの量を変えると、白色光から赤・緑・青を別々に差し引けるので、多くの色をつくれる。赤・緑・青は加法混色の三原色である。
    en: Cyan mainly absorbs red, magenta green, and yellow blue. Varying the three subtracts red, green and blue from white light independently, which yields a wide range of colors. Red, green and blue are the additive primaries.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5B 6/9, label: { ja: シアン, en: Cyan } }
      - { color: 5RP 5/14, label: { ja: マゼンタ, en: Magenta } }
      - { color: 7.5Y 9/11, label: { ja: イエロー, en: Yellow } }
  basis:
    ja: 減法混色の原理
    en: Principle of subtractive mixture

- id: q1-091
  type: recall
  stem:
    ja: 図のような細かい縞を十分に遠くから見ると、2色が見分けられなくなり一つの色に見える。この混色を何というか。
    en: From far enough away, fine stripes like these can no longer be resolved and look like one color. What is this type of mixing called?
  figure:
    kind: contrastComparison
    pattern: stripes
    panels:
      - { ground: b2, figure: b18 }
  recallAnswer: { ja: 併置加法混色（併置混色）, en: Juxtaposed (spatial) additive mixing }
  explanation:
    ja: 眼の解像力を超えるほど細かく並んだ色は、網膜の上で混ざって見える。色の違うたて糸とよこ糸の織物、モザイク、ディスプレイの画素がその例である。縞が見えたまま色が近づいて見える同化とは区別する。
    en: Colors set side by side more finely than the eye can resolve blend on the retina. Cloth woven from differently colored threads, mosaics and display pixels all work this way. It differs from assimilation, in which the stripes remain visible while their colors seem closer.
  basis:
    ja: 加法混色の原理
    en: Principle of additive mixture

- id: q1-092
  type: recall
  stem:
    ja: 色を塗り分けたこまを高速で回すときのように、複数の色が短い間隔で交互に眼に入って一つの色に見える混色を何というか。
    en: When a top painted in several colors spins fast, the colors reach the eye in rapid turns and look like one. What is this type of mixing called?
  recallAnswer: { ja: 継時加法混色（回転混色）, en: Successive (temporal) additive mixing }
  explanation:
    ja: 色の入れ替わりが眼の時間的な分解能より速いと、別々の色としては感じられなくなる。結果の色は、各色が占める面積の比で決まる。併置加法混色は、時間ではなく空間の細かさによって起こる。
    en: When colors alternate faster than the eye can follow, they are no longer seen separately. The result depends on the share of the disk that each color covers. Juxtaposed mixing relies on fineness in space rather than in time.
  basis:
    ja: 加法混色の原理
    en: Principle of additive mixture

- id: q1-093
  type: recall
  stem:
    ja: 回転混色と併置混色は、色光を重ねたときのように明るくならず、フィルターを重ねたときのように暗くもならない。この性質から、二つをまとめて何と呼ぶか。
    en: Spinning-disk and juxtaposed mixing neither brighten like overlapping lights nor darken like stacked filters. What collective name do they have for that reason?
  recallAnswer: { ja: 中間混色（平均混色）, en: Intermediate (averaging) mixing }
  explanation:
    ja: どちらも加法混色の一種だが、各色が時間や面積を分け合うため、明るさは足し算ではなく面積比に応じた平均になる。色光を重ねる同時加法混色ではもとの色より明るく、フィルターを重ねる減法混色では暗くなる。
    en: Both are additive, but the colors share time or area, so brightness is an area-weighted average rather than a sum. Overlapping lights come out brighter than their parts, and stacked filters come out darker.
  basis:
    ja: 混色の分類
    en: Classification of color mixture

- id: q1-094
  type: recall
  stem:
    ja: 適切な割合で混色すると無彩色になる2色の関係を、残像による補色と区別して何というか。
    en: What are two colors called that mix to a neutral in the right proportions, as distinct from afterimage complements?
  recallAnswer: { ja: 物理補色, en: Physical (mixture) complements }
  explanation:
    ja: 物理補色は混色の結果で決まる補色で、色光なら白、回転混色なら灰色になる。心理補色は、ある色を見つめた後の残像に現れる色である。二つは近い色になるが、完全には一致しない。
    en: 'Physical complements are defined by mixing: as lights they give white, and on a spinning disk gray. A psychological complement is the color of the afterimage left by staring at a color. The two are similar but not identical.'
  basis:
    ja: 補色の定義
    en: Definitions of complementary color

- id: q1-095
  type: recall
  stem:
    ja: 図の分光透過率をもつフィルターは、減法混色の三原色のうちどれか。
    en: Which subtractive primary is the filter with the spectral transmittance shown?
  figure:
    kind: spectrum
    yAxis: transmittance
    curves:
      - points: [[380, 0.7], [450, 0.85], [540, 0.8], [585, 0.35], [620, 0.05], [780, 0.04]]
        color: N5
  recallAnswer: { ja: シアン, en: Cyan }
  explanation:
    ja: このフィルターは長波長の赤を吸収し、短波長の青と中波長の緑を通すので、シアンに見える。イエローなら短波長側が、マゼンタなら中波長が低い曲線になる。
    en: This filter absorbs long-wavelength red and passes blue and green, so it looks cyan. A yellow filter’s curve would be low at short wavelengths, and a magenta filter’s low in the middle.
  explanationFigure:
    kind: spectrum
    yAxis: transmittance
    curves:
      - points: [[380, 0.7], [450, 0.85], [540, 0.8], [585, 0.35], [620, 0.05], [780, 0.04]]
        label: { ja: シアン, en: Cyan }
        color: 5B 6/9
      - points:
          [[380, 0.6], [440, 0.75], [490, 0.3], [535, 0.04], [575, 0.15], [620, 0.82], [780, 0.86]]
        label: { ja: マゼンタ, en: Magenta }
        color: 5RP 5/14
      - points: [[380, 0.03], [465, 0.04], [500, 0.45], [535, 0.86], [780, 0.92]]
        label: { ja: イエロー, en: Yellow }
        color: s8
  basis:
    ja: 減法混色の原理
    en: Principle of subtractive mixture

- id: q1-096
  type: recall
  stem:
    ja: 図のxy色度図の三角形は、頂点にある三つの原色の加法混色でつくれる色の範囲を示す。この範囲を何というか。
    en: The triangle on this xy diagram encloses the colors that can be mixed from the three primaries at its corners. What is this range called?
  figure:
    kind: chromaticity
    gamuts: [{ name: srgb, label: { ja: 三原色の範囲, en: Mixable colors } }]
  recallAnswer: { ja: 色域（ガマット）, en: The gamut }
  explanation:
    ja: 2色の光の混色はその2点を結ぶ線分上にくるので、3色の混色は三角形の内側に収まる。原色が色度図の外周に近いほど色域は広がる。ただし外周は外へふくらんだ曲線なので、実在する3色ですべての色をつくることはできない。
    en: A mixture of two lights lies on the line between them, so mixtures of three fill a triangle. The closer the primaries are to the diagram’s edge, the wider the gamut. That edge bulges outward, however, so no three real primaries can make every color.
  basis:
    ja: グラスマンの法則、xy色度図
    en: Grassmann’s laws; the xy chromaticity diagram

- id: q1-097
  type: recall
  stem:
    ja: 1861年、赤・緑・青のフィルターで撮った3枚の写真を重ねて投影し、加法混色によるカラー写真の原理を示した物理学者は誰か。
    en: Which physicist demonstrated additive color photography in 1861 by superimposing projections of three pictures taken through red, green and blue filters?
  recallAnswer: { ja: マクスウェル, en: James Clerk Maxwell }
  explanation:
    ja: マクスウェルは、被写体の色を三つの成分に分けて記録し、3色の光で再び合成した。ヤングの三色説を応用したもので、今日のカメラやディスプレイも同じ考え方で色を再現している。
    en: Maxwell recorded a subject as three separate components and recombined them with three colored lights. The demonstration applied Young’s trichromatic theory, and today’s cameras and displays reproduce color in the same way.
  basis:
    ja: マクスウェルの三色分解の実験（1861年）
    en: Maxwell’s three-color demonstration (1861)

- id: q1-098
  type: recall
  stem:
    ja: 「同じ色に見える二つの光は、分光分布が違っていても、それぞれに同じ光を加えればやはり同じ色に見える」など、加法混色の基本的な性質をまとめた法則は何か。
    en: Which laws of additive mixing state, among other things, that two lights that match still match when the same light is added to each, even if their spectra differ?
  recallAnswer: { ja: グラスマンの法則, en: Grassmann’s laws }
  explanation:
    ja: 加法混色の結果は、混ぜる光の色だけで決まり、分光分布の違いにはよらない。このため色を三つの数値で表して足し算でき、XYZ表色系の土台になっている。減法混色では、同じ色に見える色材でも分光特性が違えば混色の結果が変わる。
    en: The result of additive mixing depends only on the colors of the lights, not on their spectra. Colors can therefore be written as three numbers and added, which is the foundation of the XYZ system. In subtractive mixing, colorants that look alike can mix differently if their spectra differ.
  basis:
    ja: グラスマンの法則
    en: Grassmann’s laws

- id: q1-099
  type: choice
  stem:
    ja: 暗い部屋で、図の2色の光を白いスクリーンの同じ場所に重ねた。2色が加法混色の原色で、強さの釣り合いがとれているとき、重なった部分の色はどれか。
    en: In a dark room, the two additive primaries shown are projected in balanced amounts onto the same spot of a white screen. What color is the overlap?
  figure:
    kind: swatches
    layout: separate
    colors: [7.5R 5/16, 10GY 7/12]
  choices:
    - { ja: 茶, en: Brown }
    - { ja: シアン, en: Cyan }
    - { ja: イエロー, en: Yellow }
    - { ja: 白, en: White }
  choiceSwatches: [[5YR 3/4], [7.5BG 8/7], [7.5Y 9/11], [N9.5]]
  answerIndex: 2
  explanation:
    ja: 赤と緑の光を重ねるとL錐体とM錐体がともに強く刺激され、もとの光より明るいイエローに見える。白にするには、さらに青の光が必要である。茶のような暗い色になるのは、赤と緑の絵の具を混ぜた場合である。
    en: Red and green light together excite both L and M cones strongly and look yellow, brighter than either alone. White would need blue light as well. A dark brown is what red and green paints make.
  basis:
    ja: 加法混色の原理
    en: Principle of additive mixture

- id: q1-100
  type: choice
  stem:
    ja: 減法混色の原色である図の2色の透明フィルターを重ね、白色光にかざした。透過した光の色に最も近いものはどれか。
    en: Transparent filters in the two subtractive primaries shown are stacked and held up to white light. Which color comes through?
  figure:
    kind: swatches
    layout: separate
    colors: [5RP 5/14, 7.5Y 9/11]
  choices:
    - { ja: 赤, en: Red }
    - { ja: 緑, en: Green }
    - { ja: 青, en: Blue }
    - { ja: うすいピンク, en: Pale pink }
  choiceSwatches: [[7.5R 4.5/14], [v12], [v19], [5R 8.5/3]]
  answerIndex: 0
  explanation:
    ja: マゼンタは緑の波長域を、イエローは青の波長域を吸収するので、両方を通り抜けるのは赤だけである。緑はシアンとイエロー、青はシアンとマゼンタの重なりでできる。うすいピンクになるのは、この2色を光として加法混色した場合である。
    en: Magenta absorbs green and yellow absorbs blue, so only red passes through both. Green comes from cyan and yellow, and blue from cyan and magenta. Pale pink is what these two colors would give if they were added as lights.
  explanationFigure:
    kind: spectrum
    yAxis: transmittance
    curves:
      - points:
          [[380, 0.6], [440, 0.75], [490, 0.3], [535, 0.04], [575, 0.15], [620, 0.82], [780, 0.86]]
        label: { ja: マゼンタ, en: Magenta }
        color: 5RP 5/14
      - points: [[380, 0.03], [465, 0.04], [500, 0.45], [535, 0.86], [780, 0.92]]
        label: { ja: イエロー, en: Yellow }
        color: s8
  basis:
    ja: 減法混色の原理
    en: Principle of subtractive mixture

- id: q1-101
  type: choice
  stem:
    ja: 白い壁が図の色の光で照らされている。もう1色の光を重ねて白色光にしたい。加える光の色はどれか。
    en: A white wall is lit with light of the color shown. Which one light, added on top, can turn it white?
  figure:
    kind: swatches
    colors: [10P 6/18]
  choices:
    - { ja: 赤, en: Red }
    - { ja: 青, en: Blue }
    - { ja: イエロー, en: Yellow }
    - { ja: 緑, en: Green }
  choiceSwatches: [[7.5R 5/16], [7.5PB 4/16], [7.5Y 9/11], [10GY 7/12]]
  answerIndex: 3
  explanation:
    ja: 図のマゼンタの光は赤と青の成分からなるので、足りない緑を加えると三原色がそろって白になる。赤や青を加えても、すでにある成分が増えるだけである。イエローを加えて白になるのは、もとの光が青の場合である。
    en: The magenta light shown consists of red and blue, so adding the missing green completes the three primaries and gives white. More red or blue only increases what is already there. Yellow is the light that turns blue into white.
  basis:
    ja: 加法混色における補色
    en: Complements in additive mixture

- id: q1-102
  type: choice
  stem:
    ja: 色が生じる主な仕組みが、減法混色であるものはどれか。
    en: In which case is the color produced mainly by subtractive mixing?
  choices:
    - ja: 2色の糸で織った布を離れて見る
      en: Viewing cloth woven in two colors from afar
    - ja: 2色のセロハンを重ねて光に透かす
      en: Looking through stacked color gels
    - ja: 塗り分けた円板を高速で回す
      en: Spinning a disk painted in sectors at high speed
    - ja: 2色の照明を同じ壁に当てる
      en: Aiming two colored lamps at one wall
  answerIndex: 1
  explanation:
    ja: 減法混色は、一つの光が複数の層を通るたびに一部の波長を吸収されて起こる。織物は併置加法混色、回転する円板は継時加法混色、重ねた照明は同時加法混色である。色材を使っていても、減法混色になるとは限らない。
    en: Subtractive mixing happens when one beam loses some wavelengths in each layer that it passes through. Woven cloth is juxtaposed mixing, the disk successive mixing, and the lamps simultaneous mixing, all of them additive. Using colorants does not by itself make a mixture subtractive.
  basis:
    ja: 混色の分類
    en: Classification of color mixture

- id: q1-103
  type: choice
  stem:
    ja: 図の分光透過率をもつフィルターP、Qを重ねて白色光を通した。透過光の色に最も近いものはどれか。
    en: White light passes through stacked filters P and Q, whose spectral transmittances are shown. Which color is closest to the result?
  figure:
    kind: spectrum
    yAxis: transmittance
    curves:
      - points: [[380, 0.5], [440, 0.8], [480, 0.55], [520, 0.04], [560, 0.01], [780, 0.01]]
        label: P
      - { points: [[380, 0.01], [560, 0.01], [590, 0.15], [630, 0.8], [780, 0.88]], label: Q }
  choices:
    - { ja: マゼンタ, en: Magenta }
    - { ja: 緑, en: Green }
    - { ja: 黒, en: Black }
    - { ja: 白, en: White }
  choiceSwatches: [[5RP 5/14], [v12], [N1.5], [N9.5]]
  answerIndex: 2
  explanation:
    ja: Pは短波長だけを通す青、Qは長波長だけを通す赤のフィルターで、両方を通れる波長がほとんどない。そのため、重ねると黒に近くなる。マゼンタになるのは、PとQを別々の光源につけて、その光を重ねた場合である。
    en: P is a blue filter that passes only short wavelengths, and Q a red one that passes only long wavelengths, so almost nothing gets through both. The stack is nearly black. Magenta would result if each filter had its own lamp and the beams were overlapped.
  basis:
    ja: 減法混色の原理
    en: Principle of subtractive mixture

- id: q1-104
  type: choice
  stem:
    ja: ある波長での透過率が80%のフィルターと、50%のフィルターを重ねた。この波長での全体の透過率はいくらか。表面での反射は考えない。
    en: At one wavelength, two stacked filters transmit 80% and 50%. Ignoring surface reflections, what does the stack transmit at that wavelength?
  choices: [30%, 40%, 50%, 65%]
  answerIndex: 1
  explanation:
    ja: 1枚目を通った80%の光のうち、さらに50%が2枚目を通るので、0.8×0.5＝0.4となる。減法混色という名前だが、計算は波長ごとの掛け算である。30%は二つの差、65%は平均である。
    en: 'Of the 80% that passes the first filter, 50% passes the second: 0.8 × 0.5 = 0.4. Despite its name, subtractive mixing is multiplication, wavelength by wavelength. The difference of the two figures is 30%, and their average is 65%.'
  basis:
    ja: 減法混色の原理（透過率の積）
    en: Subtractive mixture (product of transmittances)

- id: q1-105
  type: choice
  stem:
    ja: 図のxy色度図で、色光PとQだけを加法混色してつくれる色度はどれか。
    en: On this xy diagram, which chromaticity can be made by additively mixing only lights P and Q?
  figure:
    kind: chromaticity
    points:
      - { x: 0.2, y: 0.65, label: P }
      - { x: 0.62, y: 0.33, label: Q }
      - { x: 0.31, y: 0.33, label: '1' }
      - { x: 0.14, y: 0.42, label: '2' }
      - { x: 0.43, y: 0.25, label: '3' }
      - { x: 0.41, y: 0.49, label: '4' }
  choices:
    - { ja: 点1, en: Point 1 }
    - { ja: 点2, en: Point 2 }
    - { ja: 点3, en: Point 3 }
    - { ja: 点4, en: Point 4 }
  answerIndex: 3
  explanation:
    ja: 二つの色光を混ぜた色の色度は、必ず2点を結ぶ線分の上にあり、強くした光の側へ寄る。線分上にあるのは点4だけである。白に近い点1などをつくるには、青の側にある第3の光が必要になる。
    en: A mixture of two lights always lies on the segment joining them, nearer whichever is made stronger. Only point 4 is on that segment. Reaching the near-white point 1 would take a third light from the blue side.
  explanationFigure:
    kind: chromaticity
    points:
      - { x: 0.2, y: 0.65, label: P }
      - { x: 0.62, y: 0.33, label: Q }
      - { x: 0.31, y: 0.33, label: '1' }
      - { x: 0.14, y: 0.42, label: '2' }
      - { x: 0.43, y: 0.25, label: '3' }
      - { x: 0.41, y: 0.49, label: '4' }
    lines: [[0, 1]]
  basis:
    ja: グラスマンの法則、xy色度図
    en: Grassmann’s laws; the xy chromaticity diagram

- id: q1-106
  type: choice
  stem:
    ja: 視感反射率80%の白と4%の黒で、円板を図の面積比に塗り分けて高速で回した。見える灰色の視感反射率はいくらか。
    en: A disk is painted in the proportions shown with a white of 80% luminous reflectance and a black of 4%, then spun fast. What is the reflectance of the resulting gray?
  figure:
    kind: swatches
    colors:
      - { color: N9, ratio: 25, label: { ja: 面積1/4, en: 1/4 of area } }
      - { color: N2.5, ratio: 75, label: { ja: 面積3/4, en: 3/4 of area } }
  choices: [23%, 42%, 61%, 84%]
  answerIndex: 0
  explanation:
    ja: 回転混色の明るさは面積比で重みづけした平均になり、80×1/4＋4×3/4＝23%である。42%は面積比を無視した平均、61%は面積比を逆にした値である。色光を重ねるときのように、足して84%になることはない。
    en: 'A spinning disk gives the area-weighted average: 80 × 1/4 + 4 × 3/4 = 23%. Ignoring the areas gives 42%, and reversing them 61%. The two never add up to 84% as overlapping lights would.'
  basis:
    ja: 中間混色の原理
    en: Principle of averaging mixture

- id: q1-107
  type: choice
  stem:
    ja: 2色の絵の具を細かい点で並べて遠くから見た色は、同じ2色をパレットで練り混ぜた色と比べ、一般にどうなるか。
    en: Two paints are applied as tiny separate dots and viewed from afar. How does the result generally compare with blending the same paints on a palette?
  choices:
    - ja: 反射光が足し合わされ、もとのどちらの色よりも明るい
      en: The reflections add up, so it is lighter than either paint
    - ja: 反射光が平均され、練り混ぜた色ほどには暗くならない
      en: The reflections average out, so it is less dark than the blend
    - ja: 光が両方の絵の具に吸収され、練り混ぜた色よりも暗い
      en: Both paints absorb each ray, so it is darker than the blend
    - ja: 絵の具の量の比が同じなら、練り混ぜた色と等しい
      en: It equals the blend whenever the proportions are the same
  answerIndex: 1
  explanation:
    ja: 点を並べると、光はどちらか一方の絵の具にだけ当たって戻り、明るさは2色の平均になる。練り混ぜると同じ光が両方の顔料に吸収されるため、より暗くなる。点描は暗くなるのを避ける技法であり、もとの色より明るくできるわけではない。
    en: With separate dots, each ray meets only one paint, and the lightness is the average of the two. In a blend, the same light is absorbed by both pigments, so the result is darker. Pointillism avoids that darkening but cannot exceed the lightness of its paints.
  basis:
    ja: 併置加法混色と減法混色
    en: Juxtaposed additive and subtractive mixture

- id: q1-108
  type: choice
  stem:
    ja: 赤・緑・青の3色のLEDで白色光をつくっている照明がある。赤はそのままで、緑の光量を半分弱に下げ、青を消した。光の色に最も近いものはどれか。
    en: A fixture makes white from red, green and blue LEDs. Red is left as is, green is dimmed to a little under half, and blue is turned off. Which color is closest to the light?
  choices:
    - { ja: 黄緑, en: Yellow-green }
    - { ja: ピンク, en: Pink }
    - { ja: 橙, en: Orange }
    - { ja: 青緑, en: Blue-green }
  choiceSwatches: [[5GY 8/11], [5RP 7/9], [7.5YR 7.5/13], [5BG 7/8]]
  answerIndex: 2
  explanation:
    ja: 青を消すと、赤と緑が釣り合った状態ではイエローになる。そこから緑を減らすと色は赤の側へ寄り、橙になる。逆に赤を減らせば黄緑になり、ピンクにするには青の光も残す必要がある。
    en: With blue off, balanced red and green make yellow. Dimming the green then pulls the color toward red, giving orange. Dimming the red instead would give yellow-green, and pink would need some blue left on.
  basis:
    ja: 加法混色の原理
    en: Principle of additive mixture

- id: q1-109
  type: choice
  stem:
    ja: 図の分光透過率をもつフィルターを、1枚から同じもの2枚重ねに変えた。白色光を通したときの色の変化として正しいものはどれか。
    en: White light passes through a filter with the transmittance shown. What happens to its color when a second, identical filter is added?
  figure:
    kind: spectrum
    yAxis: transmittance
    curves:
      - { points: [[380, 0.4], [450, 0.4], [525, 0.8], [600, 0.4], [780, 0.4]] }
  choices:
    - { ja: 暗くなり、色の純度は高くなる, en: It gets dimmer and purer }
    - { ja: 暗くなり、色の純度は低くなる, en: It gets dimmer and less pure }
    - ja: 暗くなり、色の純度は変わらない
      en: It gets dimmer at the same purity
    - ja: 明るさは同じで、純度が高くなる
      en: It gets purer at the same brightness
  answerIndex: 0
  explanation:
    ja: 2枚重ねの透過率は1枚の2乗になり、山は80%から64%へ、裾は40%から16%へ下がる。全体の光は減るが、山と裾の比は2倍から4倍に広がるので、緑みが強まる。純度が変わらないのは、透過率が平らな灰色のフィルターを足した場合である。
    en: Two layers square the transmittance, so the peak drops from 80% to 64% and the flanks from 40% to 16%. There is less light overall, but the peak is now four times the flanks instead of twice, so the green is purer. Purity would stay the same only if the added filter were a flat gray.
  explanationFigure:
    kind: spectrum
    yAxis: transmittance
    curves:
      - points: [[380, 0.4], [450, 0.4], [525, 0.8], [600, 0.4], [780, 0.4]]
        label: { ja: 1枚, en: One filter }
      - points: [[380, 0.16], [450, 0.16], [525, 0.64], [600, 0.16], [780, 0.16]]
        label: { ja: 2枚, en: Two filters }
  basis:
    ja: 減法混色の原理（透過率の積）
    en: Subtractive mixture (product of transmittances)

- id: q1-110
  type: choice
  stem:
    ja: 図は、白いスクリーン上でほぼ同じ黄色に見える二つの光P、Qの分光分布である。それぞれをプリズムに通したときの結果はどれか。
    en: Lights P and Q, with the spectra shown, look almost the same yellow on a white screen. What happens when each passes through a prism?
  figure:
    kind: spectrum
    yAxis: relativePower
    curves:
      - { points: [[380, 0], [570, 0], [580, 1], [590, 0], [780, 0]], label: P }
      - points: [[380, 0], [535, 0], [545, 0.53], [555, 0], [620, 0], [630, 1], [640, 0], [780, 0]]
        label: Q
  choices:
    - ja: PもQも、黄のままで分かれない
      en: Both stay yellow and do not split
    - ja: PもQも、緑と赤の光に分かれる
      en: Both split into green and red light
    - ja: Pは緑と赤に分かれ、Qは黄のままである
      en: P splits into green and red; Q stays yellow
    - ja: Pは黄のままで、Qは緑と赤に分かれる
      en: P stays yellow; Q splits into green and red
  answerIndex: 3
  explanation:
    ja: Pは580nm付近の単色光なので、プリズムを通しても黄のままである。Qは緑と赤の光が重なっているだけなので、もとの2色に分かれる。加法混色は新しい波長の光をつくるのではなく、錐体の応答が等しくなることで同じ色に見える現象である。
    en: P is monochromatic light near 580 nm and stays yellow. Q is merely green and red light traveling together, so the prism separates them again. Additive mixing creates no new wavelength; the lights match because they produce the same cone responses.
  basis:
    ja: 加法混色の原理、三色説
    en: Additive mixture; trichromatic theory
