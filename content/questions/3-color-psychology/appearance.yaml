- id: q3-023
  type: recall
  stem:
    ja: 薄い色のサングラスをかけた直後は視界が色づいて見えるが、やがて色みが気にならなくなる。このような眼の感度の変化を何というか。
    en: The view looks tinted when you first put on lightly colored sunglasses, but the tint soon fades. What is this change in the eye’s sensitivity called?
  recallAnswer:
    ja: 色順応
    en: Chromatic adaptation
  explanation:
    ja: 強く刺激され続ける種類の錐体の感度が相対的に下がり、視界全体の色の偏りが打ち消される。明順応や暗順応は、光の色ではなく光の量に応じた感度の変化である。
    en: The cone classes that keep being stimulated most lose relative sensitivity, which cancels the overall color cast. Light and dark adaptation respond to the amount of light rather than its color.
  basis:
    ja: 視覚の順応（色順応）
    en: Visual adaptation (chromatic adaptation)

- id: q3-024
  type: recall
  stem:
    ja: 昼光の下と白熱電球の下とでは眼に届く光が大きく異なるのに、バナナはどちらでもほぼ同じ黄色の物体と知覚される。この知覚の性質を何というか。
    en: A banana sends very different light to the eye in daylight and under an incandescent lamp, yet it is seen as much the same yellow object. What is this property of perception called?
  recallAnswer:
    ja: 色の恒常性
    en: Color constancy
  explanation:
    ja: 視覚は照明の影響を割り引き、物体の色を安定したものとして捉える。色順応はこれを支えるしくみの一つであり、恒常性はその結果として得られる見えの安定を指す。
    en: Vision discounts the illumination and treats an object’s color as stable. Chromatic adaptation is one mechanism behind this, whereas constancy names the resulting stability of appearance.
  explanationFigure:
    kind: spectrum
    yAxis: relativePower
    curves:
      - { standard: d65, label: { ja: 昼光, en: Daylight } }
      - { standard: a, label: { ja: 白熱電球, en: Incandescent } }
  basis:
    ja: 知覚の恒常性（色の恒常性）
    en: Perceptual constancy (color constancy)

- id: q3-025
  type: recall
  stem:
    ja: 「晴れた空」や「熟したイチゴ」のように、よく知っている対象と結びついて思い浮かべられる色を何というか。
    en: What is the term for the color that comes to mind for a familiar thing, such as a clear sky or a ripe strawberry?
  recallAnswer:
    ja: 記憶色
    en: Memory color
  explanation:
    ja: 記憶色は長年の経験から対象と結びついた色で、実物よりその色らしさが強調されやすい。少し前に見た特定の色を覚えておくことは色記憶といい、区別される。
    en: A memory color is tied to an object through long experience and tends to exaggerate that object’s typical color. Remembering one particular color seen a little earlier is color memory, a different thing.
  basis:
    ja: 記憶色に関する知覚研究
    en: Perceptual research on memory color

- id: q3-026
  type: recall
  stem:
    ja: 小さな生地見本で選んだ明るい色が、大きな布になるといっそう明るく鮮やかに感じられた。この現象を何というか。
    en: A light color chosen from a small fabric swatch seems even lighter and more vivid as a large cloth. What is this phenomenon called?
  recallAnswer:
    ja: 色の面積効果
    en: The area effect
  explanation:
    ja: 測色値が同じでも、視野に占める大きさによって色の見えは変わる。明るい色は大面積でより明るく鮮やかに感じられやすいが、暗い色はいっそう暗く感じられることもある。隣の色が原因となる対比とは別の現象である。
    en: Even with identical measurements, a color’s appearance depends on how much of the visual field it fills. Light colors tend to look lighter and more vivid at large size, while dark ones may look darker still. Unlike contrast, it is not caused by a neighboring color.
  basis:
    ja: 色の面積効果
    en: The area effect of color

- id: q3-027
  type: recall
  stem:
    ja: 同じ花壇の花が、薄暗い日よりも照度の高い晴れた日のほうがカラフルに見える。この効果を何というか。
    en: The same flower bed looks more colorful under the high illuminance of a sunny day than on a gloomy one. What is this effect called?
  recallAnswer:
    ja: ハント効果
    en: The Hunt effect
  explanation:
    ja: 照度が上がると、有彩色の見えの鮮やかさ（カラフルネス）が増す。同じく照度の上昇で起こるスティーヴンス効果は、色みではなく明暗のコントラストが増す現象である。
    en: As illuminance rises, chromatic colors gain colorfulness. The Stevens effect also comes with higher illuminance, but it is a gain in light-dark contrast rather than in color.
  basis:
    ja: ハント効果（Hunt, 1952年）
    en: The Hunt effect (Hunt, 1952)

- id: q3-028
  type: recall
  stem:
    ja: 単色光の波長を変えずに強さだけを変えると、色相が変化して見える。この現象を何というか。
    en: When only the intensity of a monochromatic light changes, with its wavelength fixed, its hue appears to shift. What is this phenomenon called?
  recallAnswer:
    ja: ベゾルト・ブリュッケ現象
    en: The Bezold-Brücke shift
  explanation:
    ja: 色相の見えは波長だけでは決まらず、光が強くなると黄みや青みが優勢になる。アブニー効果も色相のずれであるが、その原因は光の強さではなく純度の変化である。
    en: 'Perceived hue does not depend on wavelength alone: yellowness or blueness gains as the light gets stronger. The Abney effect is also a hue shift, but its cause is a change in purity rather than intensity.'
  basis:
    ja: ベゾルト・ブリュッケ現象
    en: The Bezold-Brücke hue shift

- id: q3-029
  type: recall
  stem:
    ja: 輝度を等しくそろえても、鮮やかな赤や青の表示灯は白色の表示灯より明るく見える。この効果を何というか。
    en: Even at equal luminance, a vivid red or blue indicator lamp looks brighter than a white one. What is this effect called?
  recallAnswer:
    ja: ヘルムホルツ・コールラウシュ効果
    en: The Helmholtz-Kohlrausch effect
  explanation:
    ja: 輝度が同じでも、純度の高い色ほど明るく知覚される。測光量である輝度と、見えの明るさとが一致しないことを示す例である。照度が上がると鮮やかに見えるハント効果とは、原因と結果が逆の関係にある。
    en: 'At a given luminance, purer colors are perceived as brighter. It shows that luminance, a photometric quantity, is not the same as perceived brightness. The Hunt effect runs the other way: more light makes colors look more colorful.'
  basis:
    ja: ヘルムホルツ・コールラウシュ効果
    en: The Helmholtz-Kohlrausch effect

- id: q3-030
  type: recall
  stem:
    ja: 白黒写真を照らす光を強くすると、白はより白く、黒はより黒く感じられる。この効果を何というか。
    en: Under stronger light, the whites of a black-and-white print seem whiter and its blacks blacker. What is this effect called?
  recallAnswer:
    ja: スティーヴンス効果
    en: The Stevens effect
  explanation:
    ja: 写真の反射率の比は変わらないのに、照度が高いほど見えの明暗コントラストが大きくなる。有彩色の鮮やかさが増すハント効果と混同しやすいが、こちらは無彩色でも生じる。
    en: The print’s reflectance ratios are unchanged, yet perceived light-dark contrast grows with illuminance. It is easily confused with the Hunt effect, a gain in colorfulness, but this one occurs with neutrals too.
  basis:
    ja: スティーヴンス効果（Stevens, 1963年）
    en: The Stevens effect (Stevens, 1963)

- id: q3-031
  type: recall
  stem:
    ja: ランドが色の恒常性を説明するために提唱した、「網膜」と「大脳皮質」を合わせた名をもつ理論を何というか。
    en: Which theory, named by blending “retina” and “cortex,” did Edwin Land propose to explain color constancy?
  recallAnswer:
    ja: レティネックス理論
    en: Retinex theory
  explanation:
    ja: ある面の色は、そこから届く光だけでなく、長・中・短の波長域ごとに視野内のほかの面と明るさを比べて決まるとする。面どうしの比は照明が変わってもほぼ保たれるので、見えの安定を説明できる。
    en: It holds that a surface’s color comes not just from its own light but from comparisons with other surfaces in the long, middle and short wavebands. Ratios between surfaces stay nearly the same when the illumination changes, which accounts for stable appearance.
  basis:
    ja: ランドのレティネックス理論
    en: Land’s retinex theory

- id: q3-032
  type: recall
  stem:
    ja: 色順応を、3種類の錐体の感度がそれぞれ独立に一定の倍率で変わることとして表した法則は、誰の名で呼ばれるか。
    en: Whose name is given to the law that models chromatic adaptation as an independent rescaling of each of the three cone sensitivities?
  recallAnswer:
    ja: フォン・クリース
    en: Von Kries
  explanation:
    ja: フォン・クリースの係数則では、各錐体の分光感度の形は変わらず、その大きさだけが照明に応じて変わると仮定する。カメラのホワイトバランスに似た考え方で、色順応を予測する式の基礎になっている。
    en: The von Kries coefficient law assumes that each cone’s spectral sensitivity keeps its shape and changes only in scale with the illumination. The idea resembles a camera’s white balance and underlies formulas that predict chromatic adaptation.
  basis:
    ja: フォン・クリースの係数則
    en: The von Kries coefficient law

- id: q3-033
  type: choice
  stem:
    ja: 青空と芝生を測色的に正確に再現した写真がある。これを一般的な記憶色に近づける補正として、最も適切なものはどれか。
    en: A photo reproduces blue sky and grass with colorimetric accuracy. Which correction best brings it closer to typical memory colors?
  choices:
    - ja: 空と芝生の彩度をやや低める
      en: Lower the saturation of sky and grass a little
    - ja: 空と芝生の色相を互いに近づける
      en: Move the hues of sky and grass closer together
    - ja: 画面全体の明暗の差を小さくする
      en: Reduce light-dark contrast overall
    - ja: 空と芝生の彩度をやや高める
      en: Raise the saturation of sky and grass a little
  answerIndex: 3
  explanation:
    ja: 空や草の記憶色は実物より彩度が高い傾向があるため、忠実な再現はくすんで感じられやすい。写真や映像では、記憶色に寄せた好ましい色再現が行われる。彩度や明暗の差を下げると、記憶とのずれはかえって広がる。
    en: Memory colors for sky and grass tend to be more saturated than the real things, so a faithful reproduction often seems dull. Photography and video therefore aim at a preferred reproduction closer to memory. Lowering saturation or contrast only widens the gap.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5GY 5/4, label: { ja: 実物の例, en: Actual } }
      - { color: 7.5GY 6/8, label: { ja: 記憶色の例, en: Remembered } }
    caption: { ja: 芝生の色のずれを示す模式例, en: Schematic example for grass }
  basis:
    ja: 記憶色と好ましい色再現
    en: Memory color and preferred color reproduction

- id: q3-034
  type: choice
  stem:
    ja: 図の色の光に満たされた部屋に十分に順応した後、白色光の廊下へ出た。直後の白い壁は、どの色みを帯びて見えるか。
    en: After adapting fully to a room flooded with light of the color shown, you step into a corridor under white light. What tint does its white wall have at first?
  figure:
    kind: swatches
    colors: [b6]
  choices:
    - ja: 橙み
      en: Orangish
    - ja: 赤み
      en: Reddish
    - ja: 青み
      en: Bluish
    - ja: 黄緑み
      en: Yellow-greenish
  choiceSwatches:
    - [p6+]
    - [p2+]
    - [p18+]
    - [p10+]
  answerIndex: 2
  explanation:
    ja: 黄みの橙の光に順応すると、長・中波長側に対する感度が相対的に下がる。その状態で白を見ると短波長側の応答が勝り、補色方向の青みを感じる。順応した光と同じ橙みが残るのではなく、この青みも再び順応が進むと消える。
    en: Adapting to yellowish orange light lowers relative sensitivity to long and middle wavelengths. White then produces a stronger short-wave response and looks bluish, the complementary direction. The orange does not carry over, and the blue tint fades as the eye readapts.
  basis:
    ja: 視覚の順応（色順応）
    en: Visual adaptation (chromatic adaptation)

- id: q3-035
  type: choice
  stem:
    ja: 色の恒常性が最も成り立ちにくい観察条件はどれか。
    en: Under which viewing condition is color constancy weakest?
  choices:
    - ja: 白熱電球の光に十分に慣れた室内で見る
      en: In incandescent light after getting used to it
    - ja: ほぼ単一波長の光で照らされた室内で見る
      en: In a room lit by nearly monochromatic light
    - ja: 曇り空の下で白い紙と並べて見る
      en: Beside white paper under an overcast sky
    - ja: 北窓からの昼光で多くの物と一緒に見る
      en: Among many objects in north-window daylight
  answerIndex: 1
  explanation:
    ja: 単色光の下では、物体ごとの分光反射率の違いが明暗の差としてしか現れず、色を推定する手がかりが失われる。白熱電球や昼光は可視域全体を含むため、順応すれば色の見えはおおむね保たれる。白い紙や周囲の物は、照明を知る手がかりとして恒常性を助ける。
    en: Under monochromatic light, differences in spectral reflectance show up only as light and dark, so the cues to color are lost. Incandescent light and daylight span the visible range, and colors largely hold once the eye adapts. White paper and surrounding objects help constancy by revealing the illumination.
  basis:
    ja: 色の恒常性の成立条件
    en: Conditions for color constancy

- id: q3-036
  type: choice
  stem:
    ja: 店で見た明るい色のスカーフの色を覚えて帰り、記憶だけを頼りに色票から選んだ。選ばれる色の一般的な傾向はどれか。
    en: You memorize the color of a light-colored scarf in a store and later pick it from color chips by memory alone. How does the chosen color typically differ?
  choices:
    - ja: 色相はほぼ同じで、より暗くくすむ
      en: About the same hue, but darker and duller
    - ja: 色相はほぼ同じで、より明るく鮮やかになる
      en: About the same hue, but lighter and more vivid
    - ja: 明度と彩度は同じで、補色の色相に寄る
      en: Same lightness and saturation, but nearer the complement
    - ja: 色みが薄れ、中明度の灰色に近づく
      en: Faded in hue and nearer a middle gray
  answerIndex: 1
  explanation:
    ja: 色記憶では色の特徴が強調され、彩度は高めに、明るい色はより明るく再生されやすい。色相のずれは比較的小さく、補色へのずれは残像の性質である。このため色合わせは記憶に頼らず、現物や色票を並べて行う。
    en: 'Color memory exaggerates a color’s features: saturation is recalled higher, and light colors lighter. Hue drifts comparatively little, and a shift to the complement belongs to afterimages. This is why colors should be matched side by side and not from memory.'
  basis:
    ja: 色記憶に関する知覚研究
    en: Perceptual research on color memory

- id: q3-037
  type: choice
  stem:
    ja: 色票N5、5RP 5/4、5RP 5/14を同じ照明の下に並べる。ヘルムホルツ・コールラウシュ効果から予測される見えはどれか。
    en: Chips N5, 5RP 5/4 and 5RP 5/14 lie side by side under the same light. What does the Helmholtz-Kohlrausch effect predict?
  choices:
    - { ja: N5が最も明るく見える, en: N5 looks the brightest }
    - { ja: 5RP 5/4が最も明るく見える, en: 5RP 5/4 looks the brightest }
    - { ja: 3色とも同じ明るさに見える, en: All three look equally bright }
    - { ja: 5RP 5/14が最も明るく見える, en: 5RP 5/14 looks the brightest }
  answerIndex: 3
  explanation:
    ja: 3色はマンセル明度がすべて5で視感反射率も等しいが、彩度が高いほど明るく知覚される。したがって5RP 5/14が最も明るく、無彩色のN5が最も暗く見える。測色上の明度が同じでも、見えの明るさが同じとは限らない。
    en: All three have Munsell value 5 and equal luminous reflectance, but the higher the chroma, the brighter a color is perceived. Chip 5RP 5/14 therefore looks brightest and the neutral N5 dimmest. Equal measured lightness does not guarantee equal perceived brightness.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: N5, label: N5 }
      - { color: 5RP 5/4, label: 5RP 5/4 }
      - { color: 5RP 5/14, label: 5RP 5/14 }
  basis:
    ja: ヘルムホルツ・コールラウシュ効果
    en: The Helmholtz-Kohlrausch effect

- id: q3-038
  type: choice
  stem:
    ja: 明るいアトリエで描かれた絵を、光の色は変えずに照度を大きく下げた展示室に掛ける。予想される見えの変化はどれか。
    en: A picture painted in a bright studio is hung in a gallery with the same color of light but far lower illuminance. How is its appearance expected to change?
  choices:
    - ja: 鮮やかさも明暗のコントラストも弱まる
      en: Colorfulness and contrast both fall
    - ja: 鮮やかさも明暗のコントラストも強まる
      en: Colorfulness and contrast both increase
    - ja: 鮮やかさは強まり、明暗のコントラストは弱まる
      en: Colorfulness rises but contrast falls
    - ja: 鮮やかさは弱まり、明暗のコントラストは強まる
      en: Colorfulness falls but contrast rises
  answerIndex: 0
  explanation:
    ja: 照度が下がると、ハント効果により見えの鮮やかさが、スティーヴンス効果により見えの明暗コントラストが、ともに低下する。二つの効果は照度に対して同じ向きに働くので、一方だけが強まるとは予想されない。
    en: Lower illuminance reduces perceived colorfulness through the Hunt effect and perceived light-dark contrast through the Stevens effect. Both effects follow illuminance in the same direction, so neither is expected to rise while the other falls.
  basis:
    ja: ハント効果とスティーヴンス効果
    en: The Hunt and Stevens effects

- id: q3-039
  type: choice
  stem:
    ja: 図の分光分布をもつ照明Pの部屋から、照明Qの部屋へ移った。Qに色順応したときの錐体の相対的な感度の変化として、適切なものはどれか。
    en: You move from a room under light P to one under light Q, with the spectra shown. Once you adapt to Q, how have the relative cone sensitivities changed?
  figure:
    kind: spectrum
    yAxis: relativePower
    curves:
      - { standard: d65, label: P }
      - { standard: a, label: Q }
  choices:
    - ja: S錐体が下がり、L錐体が上がる
      en: S cones are less sensitive and L cones more
    - ja: L錐体とS錐体が下がり、M錐体が上がる
      en: L and S cones are less sensitive and M cones more
    - ja: L錐体が下がり、S錐体が上がる
      en: L cones are less sensitive and S cones more
    - ja: 3種類とも同じ割合で下がる
      en: All three are lowered in equal proportion
  answerIndex: 2
  explanation:
    ja: QはPに比べて長波長の成分が多く、短波長の成分が少ない。強く刺激されるL錐体の感度は相対的に下がり、刺激の弱いS錐体の感度は上がるので、白い紙は再び白く見える。3種類が同じ割合で変わるだけでは、色の偏りは打ち消せない。
    en: Compared with P, Q has more long-wave and less short-wave power. The strongly stimulated L cones lose relative sensitivity and the weakly stimulated S cones gain it, so white paper looks white again. An equal change in all three could not cancel a color cast.
  basis:
    ja: フォン・クリースの係数則
    en: The von Kries coefficient law

- id: q3-040
  type: choice
  stem:
    ja: 色度図の単色光Sに白色光Wを混ぜ、輝度を一定に保って色度をPまで動かしたところ、色相も変わって見えた。この現象はどれか。
    en: White light W is mixed into monochromatic light S at constant luminance until the chromaticity reaches P, and the hue appears to change too. Which phenomenon is this?
  figure:
    kind: chromaticity
    points:
      - { wavelength: 470, label: S }
      - { x: 0.3127, y: 0.329, label: W }
      - { x: 0.2184, y: 0.1934, label: P }
    lines: [[0, 1]]
  choices:
    - ja: アブニー効果
      en: The Abney effect
    - ja: ベゾルト・ブリュッケ現象
      en: The Bezold-Brücke shift
    - ja: ヘルソン・ジャッド効果
      en: The Helson-Judd effect
    - ja: ハント効果
      en: The Hunt effect
  answerIndex: 0
  explanation:
    ja: PはSとWを結ぶ直線上にあるので、主波長は同じで純度だけが下がっている。このとき色相がずれて見えるのがアブニー効果であり、色度図上の等色相線が曲線になる理由でもある。ベゾルト・ブリュッケ現象は、純度ではなく光の強さによる色相のずれである。
    en: P lies on the line from S to W, so the dominant wavelength is unchanged and only purity has fallen. The hue shift seen then is the Abney effect, which is also why constant-hue lines curve on the diagram. The Bezold-Brücke shift is a hue change with intensity, not purity.
  basis:
    ja: アブニー効果
    en: The Abney effect

- id: q3-041
  type: choice
  stem:
    ja: 反射率4%の黒い紙を50,000lxの日なたに、反射率80%の白い紙を1,000lxの日陰に置き、周囲とともに見る。どちらも無光沢のとき、正しい記述はどれか。
    en: Matte black paper (4% reflectance) lies in sun at 50,000 lx, and matte white paper (80%) in shade at 1,000 lx. Seen with their surroundings, which statement is true?
  choices:
    - ja: 黒い紙のほうが多くの光を返すので、白く見える
      en: The black paper reflects more light and so looks white
    - ja: 白い紙のほうが多くの光を返すので、白く見える
      en: The white paper reflects more light and so looks white
    - ja: 2枚は同じ量の光を返すが、違う明るさに見える
      en: The two reflect equal light but look different
    - ja: 黒い紙のほうが多くの光を返すが、黒く見える
      en: The black paper reflects more light but still looks black
  answerIndex: 3
  explanation:
    ja: 単位面積から返る光は照度と反射率の積に比例し、黒い紙は2,000、白い紙は800なので、黒い紙のほうが2.5倍多い。それでも黒く見えるのは、視覚が光の絶対量ではなく周囲との比から表面の明るさを判断するためである。これを明るさの恒常性という。
    en: 'Light returned per unit area is proportional to illuminance times reflectance: 2,000 for the black paper and 800 for the white, so the black returns 2.5 times as much. It still looks black because vision judges a surface by its ratio to the surroundings, not by the absolute amount of light. This is lightness constancy.'
  basis:
    ja: 知覚の恒常性（明るさの恒常性）
    en: Perceptual constancy (lightness constancy)

- id: q3-042
  type: choice
  stem:
    ja: 色度図の単色光PとQを、波長は変えずに十分に強くした。ベゾルト・ブリュッケ現象による色相の変化として、適切なものはどれか。
    en: Monochromatic lights P and Q on the diagram are made much more intense at fixed wavelengths. How does the Bezold-Brücke shift change their hues?
  figure:
    kind: chromaticity
    points:
      - { wavelength: 610, label: P }
      - { wavelength: 545, label: Q }
  choices:
    - ja: Pは赤みに、Qは緑みに寄る
      en: P looks redder and Q greener
    - ja: Pは黄みに、Qは青みに寄る
      en: P looks yellower and Q bluer
    - ja: PもQも黄みに寄る
      en: Both P and Q look yellower
    - ja: Pは赤みに、Qは黄みに寄る
      en: P looks redder and Q yellower
  answerIndex: 2
  explanation:
    ja: Pは610nmの赤みの橙、Qは545nmの黄みの緑である。光が強くなると赤みや緑みが相対的に弱まり、黄の両側にある色はどちらも黄に近づいて見える。赤みと緑みが増すのは光を弱くした場合で、青に寄るのは青緑や青紫など短波長側の光である。
    en: P is a reddish orange at 610 nm and Q a yellowish green at 545 nm. As intensity rises, redness and greenness weaken in relative terms, so hues on either side of yellow move toward it. They get redder and greener when dimmed, and it is short-wave lights such as blue-green and violet that move toward blue.
  basis:
    ja: ベゾルト・ブリュッケ現象
    en: The Bezold-Brücke hue shift

- id: q3-043
  type: choice
  stem:
    ja: 純度の高い赤い光だけで照らした室内で、中明度の灰色の背景に置いた無彩色の色票を見る。ヘルソン・ジャッド効果による見えはどれか。
    en: Neutral chips on a middle-gray ground are viewed in a room lit only by highly saturated red light. How do they look under the Helson-Judd effect?
  choices:
    - ja: 明るい色票は赤み、暗い色票は青緑みを帯びる
      en: Light chips look reddish and dark chips blue-green
    - ja: 明るい色票は青緑み、暗い色票は赤みを帯びる
      en: Light chips look blue-green and dark chips reddish
    - ja: 明るい色票も暗い色票も、赤みを帯びる
      en: Both light and dark chips look reddish
    - ja: 明るい色票も暗い色票も、青緑みを帯びる
      en: Both light and dark chips look blue-green
  answerIndex: 0
  explanation:
    ja: 強い色光の下では、背景より明るい無彩色は照明の色相を、背景より暗い無彩色はその補色の色相を帯びる。背景と同程度の明るさの色票は、ほぼ無彩色に見える。どの色票からも同じ色度の光が届くのに、見えは一様にならない。
    en: Under strongly colored light, neutrals lighter than the ground take on the hue of the illumination, and darker ones take on its complement. Chips about as light as the ground look nearly neutral. Every chip sends light of the same chromaticity, yet they do not look alike in hue.
  basis:
    ja: ヘルソン・ジャッド効果
    en: The Helson-Judd effect

- id: q3-044
  type: choice
  stem:
    ja: 一般的な色覚の人でも、ごく小さな色の点を注視すると、黄と白などの区別が難しくなる。その主な理由はどれか。
    en: Even with typical color vision, a tiny dot viewed directly is hard to identify as yellow or white. What is the main reason?
  choices:
    - ja: 中心窩の中央部にL錐体がほとんどないから
      en: The very center of the fovea has almost no L cones
    - ja: 中心窩の中央部にS錐体がほとんどないから
      en: The very center of the fovea has almost no S cones
    - ja: 小さな像は主に杆体で受け取られるから
      en: Small images are picked up mainly by the rods
    - ja: 注視した点の像が視神経乳頭に結ばれるから
      en: The image of a fixated point falls on the optic disc
  answerIndex: 1
  explanation:
    ja: 中心窩のごく中央にはS錐体がほとんどなく、微小な対象では黄と青の方向の色の違いを捉えにくい。これを小視野トリタノピア（小面積3型色覚）という。L錐体は中心窩に密集しており、杆体はその中央にはなく、視神経乳頭は注視点から外れた位置にある。
    en: The very center of the fovea has almost no S cones, so yellow-blue differences are hard to see in tiny targets. This is small-field tritanopia. L cones are dense in the fovea, rods are absent from its center, and the optic disc lies away from the point of fixation.
  basis:
    ja: 小視野トリタノピアと網膜の錐体分布
    en: Small-field tritanopia and the distribution of cones
