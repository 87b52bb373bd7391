- id: q3-045
  type: recall
  stem:
    ja: 図の白い帯の交差部には、実際にはない暗い影がちらついて見える。この錯視図形を何というか。
    en: Dark smudges that are not really there flicker at the crossings of the white bands in the figure. What is this illusion called?
  figure:
    kind: contrastComparison
    pattern: grid
    panels:
      - { ground: N1, figure: N9.5 }
  recallAnswer:
    ja: ハーマングリッド（ハーマン格子）
    en: The Hermann grid
  explanation:
    ja: 影は視線から外れた交差部に現れ、注視した交差部では消えやすい。古くから側抑制で説明されてきたが、それだけでは説明しきれないことも知られている。線の途切れた部分が明るく見えるエーレンシュタイン効果とは別の錯視である。
    en: The smudges appear at crossings away from the line of sight and tend to vanish where you look directly. Lateral inhibition is the classic explanation, though it is known to be incomplete. The Ehrenstein effect, in which gaps between lines look bright, is a different illusion.
  basis:
    ja: ハーマングリッドの錯視
    en: The Hermann grid illusion

- id: q3-046
  type: recall
  stem:
    ja: 図の文字と背景は色相が大きく異なるが、明度がほぼ等しいため輪郭が不安定に見える。この効果を何というか。
    en: The letters and ground in the figure differ widely in hue but have nearly equal lightness, so the outlines look unstable. What is this effect called?
  figure:
    kind: contrastComparison
    pattern: text
    panels:
      - { ground: 2.5G 5/8, figure: 5R 5/12 }
  recallAnswer:
    ja: リープマン効果
    en: The Liebmann effect
  explanation:
    ja: 形や輪郭の知覚は主に明度差に頼っているため、色相差だけでは図と地の境界がはっきりしない。境界で差が強調される縁辺対比とは逆に、境界があいまいになる現象である。
    en: Seeing shape and contour relies mainly on lightness differences, so a hue difference alone leaves the border between figure and ground indistinct. Where edge contrast sharpens a border, this effect blurs it.
  basis:
    ja: リープマン効果
    en: The Liebmann effect

- id: q3-047
  type: recall
  stem:
    ja: ベンハムのこまのように、白と黒だけの模様を回転させたときに見える淡い色を何というか。
    en: What is the term for the faint colors seen when a purely black-and-white pattern such as Benham’s top spins?
  recallAnswer:
    ja: 主観色
    en: Subjective colors (Fechner colors)
  explanation:
    ja: 刺激には色みがないのに、明暗の時間的な変化によって視覚系の中で色が生じる。色を塗り分けた円板を回して平均の色を得る回転混色であれば、白と黒からは灰色しかできない。
    en: The stimulus has no hue, but its alternation of light and dark over time produces color within the visual system. Ordinary spinning-disk mixture, which averages the sectors, could make only gray from black and white.
  basis:
    ja: ベンハムのこま（主観色）
    en: Benham’s top (subjective color)

- id: q3-048
  type: recall
  stem:
    ja: カニッツァの三角形のように、線も明るさの段差もない場所に知覚される輪郭を何というか。
    en: What is the term for a contour perceived where there is no line or luminance step, as in the Kanizsa triangle?
  recallAnswer:
    ja: 主観的輪郭
    en: Subjective (illusory) contour
  explanation:
    ja: 切れ込みのある円などを手がかりに、手前に図形があって背後を隠していると解釈されるため、輪郭が補われる。囲まれた領域は、同じ白の背景よりも明るく、手前にあるように見える。
    en: Cues such as notched disks suggest a shape in front that hides what lies behind, so vision fills in its outline. The enclosed region looks brighter and nearer than the identical white around it.
  basis:
    ja: カニッツァの主観的輪郭
    en: Kanizsa’s subjective contours

- id: q3-049
  type: recall
  stem:
    ja: 白地に描いた黒い格子線の交差部分を抜き取ると、そこに地よりも明るい円が見える。この効果を何というか。
    en: When the crossings are erased from a grid of black lines on white, disks brighter than the paper appear in the gaps. What is this effect called?
  recallAnswer:
    ja: エーレンシュタイン効果
    en: The Ehrenstein effect
  explanation:
    ja: 線の端に囲まれた部分に円形の主観的輪郭が生じ、その内側が周囲より明るく見える。ハーマングリッドでは帯は途切れておらず、白い交差部が逆に暗く見える。
    en: A circular subjective contour forms between the line ends, and its interior looks brighter than the surround. In the Hermann grid, by contrast, the bands are unbroken and their white crossings look darker.
  basis:
    ja: エーレンシュタインの錯視
    en: The Ehrenstein illusion

- id: q3-050
  type: recall
  stem:
    ja: 黒い格子線の交差部分だけを明るい色の線に置き換えると、その色が周囲へにじみ出て光るように見える。この効果を何というか。
    en: When only the crossings of a black line grid are redrawn in a light color, that color seems to bleed outward and glow. What is this effect called?
  recallAnswer:
    ja: ネオンカラー効果
    en: Neon color spreading
  explanation:
    ja: 色は細い線の上にしかないのに、線の間の地にまで半透明の膜のように広がって見える。交差部分を空白にした場合は、色ではなく明るさが変わって見えるエーレンシュタイン効果になる。
    en: The color exists only on the thin lines, yet it seems to spread over the ground between them like a translucent veil. Leaving the crossings blank gives the Ehrenstein effect, a change in brightness rather than color.
  basis:
    ja: ネオンカラー効果
    en: The neon color effect

- id: q3-051
  type: recall
  stem:
    ja: 色を物理的な性質ではなく見え方の印象によって捉え、面色、表面色、空間色などに分類した心理学者は誰か。
    en: Which psychologist classified colors by how they appear rather than by their physics, into film color, surface color, volume color and other modes?
  recallAnswer:
    ja: カッツ（ダヴィッド・カッツ）
    en: David Katz
  explanation:
    ja: カッツは、位置や質感がどのように感じられるかに基づいて、色の現れ方を現象学的に分類した。光源色と物体色という区別は、光がどこから来るかによる物理的な分類であり、観点が異なる。
    en: Katz classified modes of appearance phenomenologically, by the sense of location and texture that a color gives. The split between light-source color and object color is a physical one, based on where the light comes from.
  basis:
    ja: カッツによる色の現れ方の分類
    en: Katz, The World of Colour (modes of appearance)

- id: q3-052
  type: recall
  stem:
    ja: 雲一つない青空のように、距離や材質感がはっきりせず、色だけが一様に広がって見える現れ方を何というか。
    en: Which mode of appearance is a uniform expanse of color with no definite distance or texture, like a cloudless sky?
  recallAnswer:
    ja: 面色（フィルムカラー）
    en: Film color
  explanation:
    ja: 面色は特定の物体に属して見えず、奥へ入り込めそうな柔らかい印象をもつ。位置が明確で、物の表面に付いて見える表面色と対照的である。
    en: Film color does not seem to belong to any object and has a soft, penetrable quality. It is the opposite of surface color, which has a definite location and seems attached to an object.
  basis:
    ja: カッツによる色の現れ方の分類
    en: Katz, The World of Colour (modes of appearance)

- id: q3-053
  type: recall
  stem:
    ja: 水槽に満たした色水のように、透明な奥行きの全体を色が占めて見える現れ方を何というか。
    en: In which mode of appearance does color seem to fill a transparent three-dimensional body, like tinted water in a tank?
  recallAnswer:
    ja: 空間色
    en: Volume color
  explanation:
    ja: 空間色では、色が表面だけでなく三次元の厚みの中に広がって感じられる。薄い色ガラス越しに向こうを見るときのように、厚みを感じさせずに透ける色は透明面色である。
    en: In volume color, the color is felt to extend through a depth instead of lying on a surface. A see-through color with no sense of thickness, like a thin sheet of tinted glass, is transparent film color.
  basis:
    ja: カッツによる色の現れ方の分類
    en: Katz, The World of Colour (modes of appearance)

- id: q3-054
  type: recall
  stem:
    ja: 色のついた縦縞と横縞を交互に見続けた後、白黒の縞が、縞の向きに応じて異なる色みを帯びて見える。この効果を何というか。
    en: After you alternately view colored vertical and horizontal stripes for a while, black-and-white stripes take on tints that depend on their orientation. What is this effect called?
  recallAnswer:
    ja: マッカロー効果
    en: The McCollough effect
  explanation:
    ja: 縞の方向と結びついて現れる色の残効である。通常の残像と違って一点を見つめ続ける必要がなく、無地の白い面では現れず、はるかに長く持続する。
    en: It is a color aftereffect contingent on stripe orientation. Unlike an ordinary afterimage, it needs no steady fixation, does not show on plain white, and lasts far longer.
  basis:
    ja: マッカロー効果
    en: The McCollough effect

- id: q3-055
  type: choice
  stem:
    ja: カッツの分類における表面色の特徴として、最も適切なものはどれか。
    en: Which best describes surface color in Katz’s classification?
  choices:
    - ja: 距離が定まらず、柔らかく入り込めそうに見える
      en: It has no definite distance and looks soft and penetrable
    - ja: 色が透明な厚みの中を満たして見える
      en: It seems to fill a transparent depth
    - ja: 位置がはっきりと定まり、不透明で材質感を伴って見える
      en: It has a clearly defined location and looks opaque and textured
    - ja: 周囲より明るく、自ら光って見える
      en: It outshines its surround and seems to emit light
  answerIndex: 2
  explanation:
    ja: 表面色は紙や布など日常の物体に見られる現れ方で、距離や面の向き、きめを感じ取れる。距離の定まらない柔らかな見えは面色、厚みを満たす見えは空間色、自ら光る見えは光輝の特徴である。
    en: Surface color is the mode of everyday objects such as paper and cloth, whose distance, slant and texture can be seen. A soft look with no definite distance is film color, filling a depth is volume color, and seeming to emit light is luminosity.
  basis:
    ja: カッツによる色の現れ方の分類
    en: Katz, The World of Colour (modes of appearance)

- id: q3-056
  type: choice
  stem:
    ja: リープマン効果によって境界が最も不明瞭になりやすい2色はどれか。
    en: Which pair is most likely to have an indistinct border because of the Liebmann effect?
  choices:
    - ja: v8・v20
      en: v8, v20
    - ja: v6・v18
      en: v6, v18
    - ja: lt2・dk14
      en: lt2, dk14
    - ja: v2・v14
      en: v2, v14
  choiceSwatches:
    - [v8, v20]
    - [v6, v18]
    - [lt2, dk14]
    - [v2, v14]
  answerIndex: 3
  explanation:
    ja: リープマン効果は、色相が違っても明度が近い2色で生じる。v2とv14はどちらも明度が約4.5である。同じ補色の対でも、v8とv20、v6とv18、lt2とdk14には3以上の明度差があるため、境界は明瞭である。
    en: The Liebmann effect occurs between different hues of similar lightness, and v2 and v14 both have a lightness of about 4.5. The pairs v8 with v20, v6 with v18 and lt2 with dk14 are complements too, but they differ by 3 or more in lightness, so their borders are clear.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: v2, label: v2 }
      - { color: N4.5, label: N4.5 }
      - { color: v14, label: v14 }
    caption: { ja: 3色の明度はほぼ等しい, en: All three have about the same lightness }
  basis:
    ja: リープマン効果とPCCS各色の明度
    en: The Liebmann effect and the lightness of PCCS colors

- id: q3-057
  type: choice
  stem:
    ja: 図は、通常のハーマングリッドの白と黒を入れ替えたものである。黒い帯の交差部の見え方として、適切なものはどれか。
    en: The figure is a standard Hermann grid with black and white swapped. What is seen at the crossings of the black bands?
  figure:
    kind: contrastComparison
    pattern: grid
    panels:
      - { ground: N9.5, figure: N1 }
  choices:
    - ja: 視線から外れた交差部に、より黒い点が見える
      en: Blacker spots at crossings away from the gaze
    - ja: 注視した交差部だけに、明るい点が見える
      en: A light spot only at the fixated crossing
    - ja: 注視した交差部だけに、より黒い点が見える
      en: A blacker spot only at the fixated crossing
    - ja: 視線から外れた交差部に、明るい点が見える
      en: Light spots at crossings away from the gaze
  answerIndex: 3
  explanation:
    ja: 交差部は帯のほかの部分より白い面に接する割合が小さく、対比で暗く見える度合いが弱いため、ぼんやり明るく見える。暗い点が現れるのは、帯が白い通常の配置である。どちらの配置でも、点は周辺視で現れ、注視すると消えやすい。
    en: A crossing borders less white than the rest of a band, so contrast darkens it less and it looks faintly lighter. Dark spots belong to the standard grid with white bands. In both versions the spots show in peripheral vision and tend to vanish when fixated.
  basis:
    ja: ハーマングリッドの錯視
    en: The Hermann grid illusion

- id: q3-058
  type: choice
  stem:
    ja: 黒い画面に鮮やかな赤と青の文字を並べて両眼で見ると、同じ面にあるのに奥行きが違って見えることがある。この錯視の主な原因とされるものはどれか。
    en: Vivid red and blue letters on a black screen, viewed with both eyes, can seem to lie at different depths. What is regarded as the main cause of this illusion?
  choices:
    - { ja: 眼の光学系の色収差, en: Chromatic aberration of the eye }
    - { ja: 網膜の神経細胞の側抑制, en: Lateral inhibition among retinal neurons }
    - { ja: 錐体の色順応, en: Chromatic adaptation of the cones }
    - { ja: 杆体の暗順応, en: Dark adaptation of the rods }
  answerIndex: 0
  explanation:
    ja: 光は波長によって屈折の度合いが異なるため、赤と青の像の位置が左右の網膜で少しずれ、それが奥行きとして知覚される。これを色立体視といい、黒い背景では赤が手前に見える人が多いが、逆に見える人もいる。側抑制は境界の強調を、色順応や暗順応は感度の変化を説明するしくみである。
    en: Refraction depends on wavelength, so the red and blue images fall at slightly different places on the two retinas, and the disparity is seen as depth. This is chromostereopsis; on black most people see red in front, though some see the reverse. Lateral inhibition explains sharpened borders, and chromatic and dark adaptation explain changes in sensitivity.
  basis: { ja: 色立体視と眼の色収差, en: Chromostereopsis and the chromatic aberration of the eye }

- id: q3-059
  type: choice
  stem:
    ja: 灰色のついたてに開けた小さな穴から、きめも輪郭も見えないように色紙の一部をのぞく。色の現れ方はどう変わるか。
    en: You view part of a colored paper through a small hole in a gray screen, so that neither texture nor outline is visible. How does its mode of appearance change?
  choices:
    - ja: 面色（開口色）から表面色に変わる
      en: From film (aperture) color to surface color
    - ja: 表面色から空間色に変わる
      en: From surface color to volume color
    - ja: 表面色から面色（開口色）に変わる
      en: From surface color to film (aperture) color
    - ja: 表面色から鏡映色に変わる
      en: From surface color to mirrored color
  answerIndex: 2
  explanation:
    ja: 距離や材質、照明の手がかりが除かれると、色は物体から切り離され、位置の定まらない面色として見える。このようについたての穴を通して見る色を開口色という。空間色には透明な厚みが、鏡映色には映り込む面が必要である。
    en: With the cues to distance, material and lighting removed, the color detaches from the object and is seen as a film color with no definite location. Color seen through such a hole is called aperture color. Volume color needs a transparent depth, and mirrored color a reflecting surface.
  basis:
    ja: カッツによる色の現れ方の分類
    en: Katz, The World of Colour (modes of appearance)

- id: q3-060
  type: choice
  stem:
    ja: カッツの色の現れ方とその例の組み合わせとして、誤っているものはどれか。
    en: Which pairing of one of Katz’s modes of appearance with an example is wrong?
  choices:
    - ja: 鏡映色：静かな水面に映った木々の色
      en: 'Mirrored color: trees reflected in still water'
    - ja: 光沢：ろうそくの炎が自ら輝く色
      en: 'Luster: the shining color of a candle flame'
    - ja: 灼熱：内部まで赤く熱せられた鉄の色
      en: 'Glow: iron heated red all the way through'
    - ja: 透明面色：景色が透ける色ガラスの色
      en: 'Transparent film color: a tinted pane you look through'
  answerIndex: 1
  explanation:
    ja: 炎のように自ら光って見える現れ方は光輝である。光沢は、磨いた面の一部が反射によって地の色より明るく見える、つやの現れ方を指す。灼熱は、表面だけでなく内部からも光を発しているように見える場合をいう。
    en: A color that seems to shine by itself, like a flame, is luminosity. Luster is the sheen seen when reflection makes part of a polished surface brighter than its own color. Glow is light that seems to come from within a body as well as from its surface.
  basis:
    ja: カッツによる色の現れ方の分類
    en: Katz, The World of Colour (modes of appearance)

- id: q3-061
  type: choice
  stem:
    ja: 図の不透明な色面PとQの間に第3の色面を挟み、半透明の2枚の膜が一部で重なっているように見せたい。挟む色として最も適切なものはどれか。
    en: You will put a third opaque patch between P and Q so that they look like two translucent sheets that partly overlap. Which color works best?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5Y 8/10, label: P }
      - { color: 5R 5/12, label: Q }
  choices:
    - ja: 青（5PB 6/8）
      en: Blue (5PB 6/8)
    - ja: 橙（5YR 6/10）
      en: Orange (5YR 6/10)
    - ja: 白（N9.5）
      en: White (N9.5)
    - ja: 青緑（5BG 6/6）
      en: Blue-green (5BG 6/6)
  choiceSwatches:
    - [5PB 6/8]
    - [5YR 6/10]
    - [N9.5]
    - [5BG 6/6]
  answerIndex: 1
  explanation:
    ja: 重なりに当たる部分が両側の色の成分を併せもつと、その色が2枚の層に分かれて知覚される。これを透明視といい、黄と赤の間では両方の色みを含む橙が適する。青や青緑、白はどちらの色みも含まないため、別の不透明な面に見える。
    en: When the overlap shares components of both neighbors, it is perceived as splitting into two layers. This is perceptual transparency, and between yellow and red it calls for orange, which contains both hues. Blue, blue-green and white contain neither, so they read as a separate opaque patch.
  explanationFigure:
    kind: swatches
    colors:
      - { color: 5Y 8/10, label: P, ratio: 2 }
      - { color: 5YR 6/10, ratio: 1 }
      - { color: 5R 5/12, label: Q, ratio: 2 }
  basis: { ja: 透明視の成立条件, en: Conditions for perceptual transparency }

- id: q3-062
  type: choice
  stem:
    ja: 一様に暗い面から一様に明るい面へ、輝度がなだらかな傾斜でつながっている。マッハバンドの現れ方として、正しいものはどれか。
    en: A uniformly dark area joins a uniformly light one through a smooth luminance ramp. Where do Mach bands appear?
  choices:
    - ja: 傾斜の明るい端に明るい帯、暗い端に暗い帯
      en: A bright band at the ramp’s light end and a dark one at its dark end
    - ja: 傾斜の明るい端に暗い帯、暗い端に明るい帯
      en: A dark band at the ramp’s light end and a bright one at its dark end
    - ja: 傾斜のちょうど中央に、明暗一対の帯
      en: A pair of bright and dark bands at the middle of the ramp
    - ja: 傾斜の全体にわたって、等間隔に並ぶ明暗の帯
      en: Evenly spaced bright and dark bands all along the ramp
  answerIndex: 0
  explanation:
    ja: マッハバンドは輝度の傾きが急に変わる場所に現れ、明るい側ではより明るい帯、暗い側ではより暗い帯が見える。測定しても帯に当たる輝度の山や谷はなく、側抑制による強調として説明される。傾きが一定の部分には現れない。
    en: 'Mach bands appear where the luminance slope changes abruptly: an extra-bright band on the light side and an extra-dark one on the dark side. Measurement shows no peak or dip there, and they are explained as enhancement by lateral inhibition. They do not appear where the slope is constant.'
  basis:
    ja: マッハバンド
    en: Mach bands

- id: q3-063
  type: choice
  stem:
    ja: 錯視とそれが生じる条件の組み合わせとして、誤っているものはどれか。
    en: Which pairing of an illusion with the condition that produces it is wrong?
  choices:
    - ja: ネオンカラー効果：事前に色を長く見つめておく
      en: 'Neon color spreading: a long prior stare at a color'
    - ja: ベンハムのこま：白黒の模様が時間的に変化する
      en: 'Benham’s top: a black-and-white pattern changing over time'
    - ja: マッカロー効果：色のついた縞に順応しておく
      en: 'McCollough effect: prior adaptation to colored stripes'
    - ja: エーレンシュタイン効果：線の端が空白を囲む
      en: 'Ehrenstein effect: line ends surrounding a blank gap'
  answerIndex: 0
  explanation:
    ja: ネオンカラー効果は、線の一部の色が変わっているという空間的な配置だけで生じ、見た瞬間から現れる。事前の順応を必要とするのは、マッカロー効果や陰性残像である。ベンハムのこまの色は、回転を止めると消える。
    en: Neon color spreading depends only on a spatial arrangement, a change of color along lines, and is visible at once. It is the McCollough effect and negative afterimages that need prior adaptation. The colors of Benham’s top vanish when it stops spinning.
  basis:
    ja: ネオンカラー効果、マッカロー効果、ベンハムのこまの生起条件
    en: Conditions for neon color spreading, the McCollough effect and Benham’s top

- id: q3-064
  type: choice
  stem:
    ja: 白地に濃い紫の波線で閉じた形を描き、その内側に沿って明るい橙の細線を添えた。水彩錯視による見え方はどれか。
    en: A closed shape is drawn on white with a wavy dark purple line and lined on the inside with a thin, light orange one. What does the watercolor illusion produce?
  choices:
    - ja: 内側の白地全体が、淡い青に色づいて見える
      en: The whole white interior looks tinted pale blue
    - ja: 外側の白地だけが、淡い橙に色づいて見える
      en: Only the white exterior looks tinted pale orange
    - ja: 2本の線が混ざり、1本の灰色の線に見える
      en: The two lines blend into a single gray line
    - ja: 内側の白地全体が、淡い橙に色づいて見える
      en: The whole white interior looks tinted pale orange
  answerIndex: 3
  explanation:
    ja: 水彩錯視では、暗い線に添えた明るい線の色が、その線のある側の広い領域へ薄く広がって見える。線と同じ色みが広がる同化の一種であり、補色の青が誘導される対比ではない。外側への広がりは、濃い紫の線でせき止められる。
    en: In the watercolor illusion, the color of a light line that flanks a dark one spreads faintly over a wide area on its own side. It is a kind of assimilation, spreading the line’s own hue, and not contrast inducing the complementary blue. The dark purple line stops the orange from spreading outward.
  basis:
    ja: ピンナの水彩錯視
    en: Pinna’s watercolor illusion

- id: q3-065
  type: choice
  stem:
    ja: 赤と黒の縦縞と、緑と黒の横縞を数分間交互に見た。その後に見る白黒の縞の白い部分は、どのように見えるか。
    en: For several minutes you alternately view red-and-black vertical stripes and green-and-black horizontal stripes. How do the white parts of black-and-white stripes look afterward?
  choices:
    - ja: 縦縞は赤みに、横縞は緑みに見える
      en: Vertical ones reddish, horizontal ones greenish
    - ja: 縦縞も横縞も、赤と緑が混ざった黄みに見える
      en: Both yellowish, as a mixture of the red and green
    - ja: 縦縞は緑みに、横縞は赤みに見える
      en: Vertical ones greenish, horizontal ones reddish
    - ja: 赤と緑が打ち消し合い、どちらも白く見える
      en: Both white, because the red and green cancel out
  answerIndex: 2
  explanation:
    ja: マッカロー効果では、それぞれの向きの縞に、順応した色の補色に近い色みがつく。通常の残像なら同じ場所で交互に見た赤と緑はほぼ打ち消し合うが、この残効は縞の向きごとに残る。白黒の図を90度回すと、各部分の色みも入れ替わる。
    en: In the McCollough effect, each orientation takes on roughly the complement of the color it was paired with. Ordinary afterimages of red and green seen at the same spot would largely cancel, but this aftereffect is kept separately for each orientation. Turning the test pattern 90 degrees swaps the tints.
  basis:
    ja: マッカロー効果
    en: The McCollough effect

- id: q3-066
  type: choice
  stem:
    ja: 図の中央の色と同じ光を、周囲の白をなくして真っ暗な視野の中に単独で示す。その見え方として、最も適切なものはどれか。
    en: The same light as the center of the figure is shown alone in a completely dark field, with the white surround removed. How does it look?
  figure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: N9.5, figure: 5YR 4/8 }
  choices:
    - ja: より黒みの強い茶色に見える
      en: Like a much blacker brown
    - ja: 橙色に光って見える
      en: Like a glowing orange light
    - ja: 色みのない灰色に見える
      en: Like a hueless gray
    - ja: 補色の青に光って見える
      en: Like a glowing complementary blue
  answerIndex: 1
  explanation:
    ja: 茶色は、橙系の色がより明るい周囲と比べられ、黒みを帯びたときに生じる見えである。比べる相手のない暗黒の中では黒みが失われ、同じ光が橙色の光として見える。灰色も明るい周囲があって初めて成り立つ色で、単独では弱い白い光に見える。
    en: Brown is how an orange hue looks when a brighter surround adds blackness to it. In total darkness, with nothing for comparison, the blackness disappears and the same stimulus looks like orange light. Gray likewise needs a brighter surround, and alone it looks like dim white light.
  basis:
    ja: 関連色と無関連色の区別
    en: The distinction between related and unrelated colors
