- id: q3-001
  type: recall
  stem:
    ja: 図のPとQの中央は同じ色であるが、違って見える。この対比を何というか。
    en: The centers of P and Q are the same color, yet they look different. What is this kind of contrast called?
  figure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: N2, figure: N5.5, label: P }
      - { ground: N9, figure: N5.5, label: Q }
  recallAnswer:
    ja: 明度対比
    en: Lightness contrast
  explanation:
    ja: 背景との明度差が強調され、同じ灰色が暗い背景のPでは明るく、明るい背景のQでは暗く見える。色相対比や彩度対比と違い、無彩色だけの組み合わせでも生じる。
    en: The lightness difference from the ground is exaggerated, so the same gray looks lighter on the dark ground of P and darker on the light ground of Q. Unlike hue or saturation contrast, it occurs even when every color is neutral.
  basis:
    ja: 同時対比の原理（明度対比）
    en: Principle of simultaneous contrast (lightness contrast)

- id: q3-002
  type: recall
  stem:
    ja: 赤い布をしばらく見た直後に黄色い布を見ると、黄が緑みを帯びて見えた。このように時間を隔てて生じる対比を何というか。
    en: Right after you gaze at a red cloth, a yellow cloth looks greenish. What is contrast that works across time like this called?
  recallAnswer:
    ja: 継時対比
    en: Successive contrast
  explanation:
    ja: 先に見た赤の残像である青緑が、後から見る黄に重なるため緑みが加わる。これに対し、隣り合う色を同時に見て生じるものは同時対比という。
    en: The blue-green afterimage of the red overlays the yellow seen next and adds a greenish cast. Contrast between neighboring colors seen at the same moment is simultaneous contrast.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: v2, label: { ja: 先に見る色, en: Seen first } }
      - { color: lt14, label: { ja: 残像, en: Afterimage } }
      - { color: v8, label: { ja: 次に見る色, en: Seen next } }
  basis:
    ja: 残像と継時対比の原理
    en: Principles of afterimages and successive contrast

- id: q3-003
  type: recall
  stem:
    ja: 図の各帯は均一な色であるが、境界の近くでは明暗の差が強まり、1本の帯の中にも濃淡があるように見える。この対比を何というか。
    en: Each band in the figure is uniform, yet light and dark are exaggerated near the borders, so each band seems shaded. What is this kind of contrast called?
  figure:
    kind: swatches
    colors: [N2, N3, N4, N5, N6, N7, N8]
  recallAnswer:
    ja: 縁辺対比
    en: Edge contrast (border contrast)
  explanation:
    ja: 対比は2色が接する部分で最も強い。そのため各帯は、暗い帯に接する側が明るく、明るい帯に接する側が暗く見える。帯どうしを離すと、この濃淡は目立たなくなる。明暗がなだらかに変わる部分の両端に現れるマッハバンドも、近縁の現象である。
    en: Contrast is strongest where two colors touch. Each band therefore looks lighter beside its darker neighbor and darker beside its lighter one. The shading fades when the bands are moved apart. Mach bands, seen at the ends of a smooth ramp of light, are a close relative.
  basis:
    ja: 同時対比の原理（縁辺対比）
    en: Principle of simultaneous contrast (edge contrast)

- id: q3-004
  type: recall
  stem:
    ja: ある色を見つめた後に残像として現れる色を、混色で定める補色と区別して何というか。
    en: What is the afterimage color of a given color called, to distinguish it from a complement defined by mixture?
  recallAnswer:
    ja: 心理補色
    en: Psychological complement
  explanation:
    ja: 心理補色は、残像という見えの現象によって決まる補色である。混ぜると無彩色になる関係で決まるものは物理補色といい、両者の色相は必ずしも一致しない。
    en: A psychological complement is defined by a perceptual event, the afterimage. A physical complement is defined by mixing to a neutral, and the two do not always have the same hue.
  basis:
    ja: 心理補色と物理補色の定義
    en: Definitions of psychological and physical complements

- id: q3-005
  type: recall
  stem:
    ja: 図のPとQの中央は同じ無彩色であるが、Pではかすかに赤紫み、Qではかすかに緑みを帯びて見える。無彩色に色みが誘導されるこの現象を何というか。
    en: The centers of P and Q are the same neutral gray, but P’s looks faintly red-purple and Q’s faintly green. What is this induction of hue in a neutral called?
  figure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: v12, figure: N5.5, label: P }
      - { ground: b24, figure: N5.5, label: Q }
  recallAnswer:
    ja: 色陰現象
    en: The colored-shadow effect (chromatic induction in gray)
  explanation:
    ja: 鮮やかな色に囲まれた灰色には、周囲の色の心理補色が誘導される。周囲の色そのものに近づいて見える同化とは、変化の向きが逆である。
    en: A gray surrounded by a vivid color picks up a tinge of that color’s psychological complement. The shift runs opposite to assimilation, in which a color moves toward its surround.
  basis:
    ja: 同時対比の原理（色陰現象）
    en: Principle of simultaneous contrast (chromatic induction)

- id: q3-006
  type: recall
  stem:
    ja: 赤い商品を青緑の台紙に載せると、色相はずれずに赤がいっそう鮮やかに見える。色相環で向かい合う色の間に生じるこの対比を何というか。
    en: A red product on a blue-green card keeps its hue but looks even more vivid. What is this contrast between opposite hues called?
  recallAnswer:
    ja: 補色対比
    en: Complementary contrast
  explanation:
    ja: 青緑の背景が誘導する心理補色は赤であり、それが商品の赤に重なって彩度が高く見える。背景が補色でない場合には、誘導された色の方向へ色相がずれる色相対比が生じる。
    en: A blue-green ground induces red, its psychological complement, which adds to the product’s red and raises its apparent saturation. When the ground is not the complement, the hue shifts toward the induced color instead, which is hue contrast.
  explanationFigure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: v14, figure: s2, label: { ja: 補色の背景, en: On complement } }
      - { ground: N4.5, figure: s2, label: { ja: 灰色の背景, en: On gray } }
  basis:
    ja: 同時対比の原理（補色対比）
    en: Principle of simultaneous contrast (complementary contrast)

- id: q3-007
  type: recall
  stem:
    ja: 図のPとQの地は同じ色であるが、Pの地は暗く、Qの地は明るく見える。この現象は、研究者の名をとって何効果と呼ばれるか。
    en: P and Q have the same ground color, yet P’s ground looks darker and Q’s lighter. This effect is named after which researcher?
  figure:
    kind: contrastComparison
    pattern: stripes
    panels:
      - { ground: s4, figure: Bk, label: P }
      - { ground: s4, figure: W, label: Q }
  recallAnswer:
    ja: ベゾルト効果（フォン・ベゾルトの拡散効果）
    en: Von Bezold (the Bezold spreading effect)
  explanation:
    ja: 細い線の明るさが地に広がって見える、明度の同化である。同じ人名を含むベゾルト・ブリュッケ現象は、光の強さによって色相が変わって見える別の現象である。
    en: 'This is lightness assimilation: the lightness of the thin lines seems to spread into the ground. The Bezold-Brücke shift shares the name but is a different effect, a change of hue with light intensity.'
  basis:
    ja: フォン・ベゾルトの拡散効果
    en: The von Bezold spreading effect

- id: q3-008
  type: recall
  stem:
    ja: 光を受けた網膜の神経細胞が周囲の細胞の応答を弱め、明暗の境界を際立たせる働きを何というか。
    en: Stimulated retinal neurons suppress the responses of their neighbors, which sharpens light-dark borders. What is this process called?
  recallAnswer:
    ja: 側抑制
    en: Lateral inhibition
  explanation:
    ja: 境界の明るい側は暗い側から受ける抑制が小さいため応答が大きくなり、暗い側ではその逆になる。縁辺対比やマッハバンドの代表的な説明である。時間とともに感度が変わる順応とは異なり、空間的な相互作用である。
    en: Cells on the bright side of a border get little inhibition from the dark side and so respond more, and the reverse holds on the dark side. This is the classic account of edge contrast and Mach bands. It is an interaction across space, unlike adaptation, which changes sensitivity over time.
  basis:
    ja: 視覚系の側抑制
    en: Lateral inhibition in the visual system

- id: q3-009
  type: recall
  stem:
    ja: 暗い場所で一瞬だけ強い光を見た直後には、元の光と同じような色と明るさの像が残る。この残像を何というか。
    en: Just after a brief, strong flash in the dark, an image lingers with much the same color and brightness as the flash. What is this afterimage called?
  recallAnswer:
    ja: 陽性残像（正の残像）
    en: Positive afterimage
  explanation:
    ja: 陽性残像は、刺激が消えた後も視覚系の興奮がしばらく続くために生じる。同じ色を長く見つめた後に、明暗が反転し補色となって現れるものは陰性残像（負の残像）である。
    en: A positive afterimage arises because the visual response briefly outlasts the stimulus. The image that follows a long stare, with lightness reversed and hue complementary, is a negative afterimage.
  basis:
    ja: 残像の分類（陽性残像と陰性残像）
    en: Classification of afterimages as positive or negative

- id: q3-010
  type: recall
  stem:
    ja: 誘導する背景の面積や彩度、図との明度差などと、色の対比の強さとの関係をまとめた法則を何というか。
    en: Which set of laws relates the strength of color contrast to the size and saturation of the inducing ground and its lightness difference from the figure?
  recallAnswer:
    ja: キルシュマンの法則
    en: Kirschmann’s laws
  explanation:
    ja: 色みの対比は、背景が大きく彩度が高いほど、2色が近接しているほど、また明度差が小さいほど強いとされる。名前の似たグラスマンの法則は、加法混色に関する法則である。
    en: They state that chromatic contrast grows as the ground gets larger and more saturated, as the two colors get closer together, and as their lightness difference shrinks. Grassmann’s laws, despite the similar name, concern additive mixture.
  basis:
    ja: キルシュマンの法則
    en: Kirschmann’s laws of contrast

- id: q3-011
  type: choice
  stem:
    ja: 図のPとQの中央は同じ色で、背景との明度差はない。Qの中央と比べたときのPの中央の見え方として、最も適切なものはどれか。
    en: The centers of P and Q are the same color and match their grounds in lightness. How does P’s center look compared with Q’s?
  figure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: v2, figure: d2, label: P }
      - { ground: N4.5, figure: d2, label: Q }
  choices:
    - ja: 彩度対比により、鮮やかに見える
      en: More vivid, because of saturation contrast
    - ja: 彩度の同化により、鮮やかに見える
      en: More vivid, because of assimilation
    - ja: 補色対比により、くすんで見える
      en: Duller, because of complementary contrast
    - ja: 彩度対比により、くすんで見える
      en: Duller, because of saturation contrast
  answerIndex: 3
  explanation:
    ja: 同系の色相でより彩度の高い背景に置くと、差が強調されて図はくすんで見える。灰色の背景では逆に鮮やかに見える。同化は細かい模様で起こりやすく、補色対比は背景が図の補色である場合の現象である。
    en: On a more saturated ground of the same hue, the difference is exaggerated and the figure looks duller. On gray it looks more vivid. Assimilation is typical of fine patterns, and complementary contrast needs a ground that is the figure’s complement.
  basis:
    ja: 同時対比の原理（彩度対比）
    en: Principle of simultaneous contrast (saturation contrast)

- id: q3-012
  type: choice
  stem:
    ja: 図の色を30秒ほど見つめてから白い面に目を移した。現れる残像の色に最も近いものはどれか。
    en: You stare at the color shown for about 30 seconds and then look at a white surface. Which color is closest to the afterimage?
  figure:
    kind: swatches
    colors: [v12]
  choices:
    - ja: 浅い赤紫（lt24）
      en: Light red-purple (lt24)
    - ja: 浅い緑（lt12）
      en: Light green (lt12)
    - ja: 浅い黄（lt8）
      en: Light yellow (lt8)
    - ja: 浅い緑みの青（lt16）
      en: Light greenish blue (lt16)
  choiceSwatches:
    - [lt24]
    - [lt12]
    - [lt8]
    - [lt16]
  answerIndex: 0
  explanation:
    ja: 長く見つめた後の残像は陰性残像で、元の色の心理補色になる。PCCSで12:G（緑）の向かいは24:RP（赤紫）である。黄の残像が現れるのは青紫を、緑みの青の残像が現れるのは赤みの橙を見つめた場合である。
    en: A long stare leaves a negative afterimage in the psychological complement. In PCCS, 12:G (green) lies opposite 24:RP (red-purple). A yellow afterimage follows violet, and a greenish blue one follows reddish orange.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [12, 24]
    connect: true
  basis:
    ja: PCCS色相環の心理補色
    en: Psychological complements on the PCCS hue circle

- id: q3-013
  type: choice
  stem:
    ja: 対比ではなく、同化を利用している例はどれか。
    en: Which example uses assimilation rather than contrast?
  choices:
    - ja: 赤身の刺身に大葉を添え、赤を鮮やかに見せる
      en: Serving tuna on a green shiso leaf so it looks redder
    - ja: オクラを緑の細いネットに入れ、緑を濃く見せる
      en: Packing okra in fine green netting so it looks greener
    - ja: 真珠を黒い布の上に置き、いっそう明るく見せる
      en: Laying pearls on black cloth so they look lighter
    - ja: 色石を灰色の台座に載せ、色みをはっきりと見せる
      en: Setting a gem on a gray stand so it looks more saturated
  answerIndex: 1
  explanation:
    ja: 細いネットの色に中身の色が近づいて見えるのが同化である。刺身と大葉は補色対比、真珠と黒い布は明度対比、色石と灰色の台座は彩度対比の例で、いずれも周囲との差を強調している。
    en: In assimilation the contents seem to shift toward the color of the fine netting. Tuna on shiso uses complementary contrast, pearls on black use lightness contrast, and a gem on gray uses saturation contrast; all three exaggerate a difference from the surround.
  basis:
    ja: 対比と同化の原理
    en: Principles of contrast and assimilation

- id: q3-014
  type: choice
  stem:
    ja: 図のPとQの中央は同じ黄緑である。色相の見え方として、最も適切なものはどれか。
    en: The centers of P and Q are the same yellow-green. How do their hues appear?
  figure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: v8, figure: v10, label: P }
      - { ground: v12, figure: v10, label: Q }
  choices:
    - ja: Pは黄みに、Qは緑みに寄って見える
      en: P looks yellower and Q greener
    - ja: PもQも同じだけ緑みに寄って見える
      en: P and Q both look equally greener
    - ja: Pは緑みに、Qは黄みに寄って見える
      en: P looks greener and Q yellower
    - ja: PもQも同じだけ黄みに寄って見える
      en: P and Q both look equally yellower
  answerIndex: 2
  explanation:
    ja: 色相対比では、図の色相が背景の色相から遠ざかる向きにずれる。黄の背景では緑寄りに、緑の背景では黄寄りに見える。背景の色相に近づくのは同化の場合である。
    en: In hue contrast the figure’s hue moves away from the hue of its ground. It leans green on the yellow ground and yellow on the green ground. A shift toward the ground’s hue would be assimilation.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [8, 10, 12]
  basis:
    ja: 同時対比の原理（色相対比）
    en: Principle of simultaneous contrast (hue contrast)

- id: q3-015
  type: choice
  stem:
    ja: 図のPとQは、同じ赤の地に細い線を重ねたものである。少し離れて見たときの地の色の見え方として、最も適切なものはどれか。
    en: P and Q are the same red ground overlaid with thin lines. From a slight distance, how does the ground appear?
  figure:
    kind: contrastComparison
    pattern: stripes
    panels:
      - { ground: v2, figure: v8, label: P }
      - { ground: v2, figure: v18, label: Q }
  choices:
    - ja: Pは暗く紫寄りに、Qは橙寄りに見える
      en: P looks darker and more purple; Q looks more orange
    - ja: Pは暗く橙寄りに、Qは紫寄りに見える
      en: P looks darker and more orange; Q looks more purple
    - ja: Pは明るく紫寄りに、Qは橙寄りに見える
      en: P looks lighter and more purple; Q looks more orange
    - ja: Pは明るく橙寄りに、Qは紫寄りに見える
      en: P looks lighter and more orange; Q looks more purple
  answerIndex: 3
  explanation:
    ja: 細い線を重ねると同化が起こり、地の色は明度も色相も線の色に近づく。明るい黄の線では明るい橙寄りに、青の線では紫寄りになる。黄のそばで暗く紫寄りに見えるのは、広い面で対比が起こる場合である。
    en: Thin lines cause assimilation, so the ground moves toward the lines in both lightness and hue. Light yellow lines make it lighter and more orange, and blue lines make it more purple. Red looks darker and more purple beside yellow when large areas produce contrast instead.
  basis:
    ja: 同化の原理（色相と明度の同化）
    en: Principle of assimilation (hue and lightness)

- id: q3-016
  type: choice
  stem:
    ja: 縞柄の生地で、対比よりも同化が起こりやすくなる条件はどれか。
    en: In a striped fabric, which condition favors assimilation over contrast?
  choices:
    - ja: 縞を細く密にし、離れて見る
      en: Fine, dense stripes seen from far away
    - ja: 縞を太くまばらにし、離れて見る
      en: Wide, sparse stripes seen from far away
    - ja: 縞を太くし、間近で見る
      en: Wide stripes seen at close range
    - ja: 細い縞の一部をルーペで拡大して見る
      en: Fine stripes enlarged under a magnifier
  answerIndex: 0
  explanation:
    ja: 同化は、網膜に映る模様が細かいほど起こりやすい。縞を太くしたり、近づいたり拡大したりして視角を大きくすると、対比が優勢になる。縞を見分けられないほど離れると、同化ではなく併置混色になる。
    en: Assimilation is favored when the pattern on the retina is fine. Widening the stripes, moving closer or magnifying them enlarges the visual angle and favors contrast. Once the stripes are too distant to resolve, the result is juxtaposed mixture rather than assimilation.
  basis:
    ja: 対比と同化の生起条件（視角）
    en: Conditions for contrast and assimilation (visual angle)

- id: q3-017
  type: choice
  stem:
    ja: 図のくすんだ橙の器を、できるだけ鮮やかに見せて展示したい。背景の色として最も適切なものはどれか。
    en: You want a bowl in the muted orange shown to look as vivid as possible on display. Which background is best?
  figure:
    kind: swatches
    colors: [d6]
  choices:
    - ja: さえた黄みの橙（v6）
      en: Vivid yellowish orange (v6)
    - ja: さえた赤みの橙（v4）
      en: Vivid reddish orange (v4)
    - ja: 鈍い黄（d8）
      en: Dull yellow (d8)
    - ja: 明るい青（b18）
      en: Bright blue (b18)
  choiceSwatches:
    - [v6]
    - [v4]
    - [d8]
    - [b18]
  answerIndex: 3
  explanation:
    ja: 器の色相6:yOの心理補色は18:Bであり、青の背景では補色対比によって彩度が高く見える。同系でより鮮やかな橙の背景では、彩度対比によってかえってくすんで見える。色相も彩度も近い鈍い黄では、鮮やかさはほとんど増さない。
    en: The psychological complement of the bowl’s hue, 6:yO, is 18:B, so a blue ground raises its apparent saturation through complementary contrast. A more vivid orange ground makes it look duller through saturation contrast. Dull yellow is too close in hue and saturation to help.
  explanationFigure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: b18, figure: d6, label: b18 }
      - { ground: v6, figure: d6, label: v6 }
  basis:
    ja: 同時対比の原理（補色対比と彩度対比）
    en: Principle of simultaneous contrast (complementary and saturation contrast)

- id: q3-018
  type: choice
  stem:
    ja: 補色と残像に関する記述として、誤っているものはどれか。
    en: Which statement about complements and afterimages is false?
  choices:
    - ja: 物理補色どうしを適切な割合で混色すると無彩色になる
      en: Physical complements mixed in the right ratio give a neutral
    - ja: PCCSの色相環では心理補色が向かい合う
      en: Psychological complements face each other on the PCCS hue circle
    - ja: 陰性残像では色相だけが変わり、明暗は反転しない
      en: A negative afterimage changes the hue but never reverses light and dark
    - ja: 残像は、視線を動かすと一緒に動いて見える
      en: An afterimage moves along with the direction of gaze
  answerIndex: 2
  explanation:
    ja: 陰性残像では色相が補色になるだけでなく明暗も反転し、黒い図形を見つめた後には明るい像が見える。残像は網膜の刺激された場所に結びついているので、視線とともに動く。混色で無彩色になる対が物理補色、残像で結ばれる対が心理補色である。
    en: 'A negative afterimage reverses lightness as well as hue: staring at a black shape leaves a bright image. It is tied to the stimulated part of the retina, so it moves with the gaze. Pairs that mix to a neutral are physical complements, and pairs linked by afterimages are psychological complements.'
  basis:
    ja: 陰性残像の性質と補色の定義
    en: Properties of negative afterimages and definitions of complements

- id: q3-019
  type: choice
  stem:
    ja: 色票5PB 6/4を、5PB 3/10の広い背景の中央に置いた。同じ明度の灰色の背景に置いたときと比べて、色票はどう見えるか。
    en: A chip of 5PB 6/4 is placed in the middle of a large ground of 5PB 3/10. How does it look compared with the same chip on a gray of its own value?
  choices:
    - ja: 明度は高く、彩度は低く見える
      en: Higher in value and lower in chroma
    - ja: 明度は低く、彩度は高く見える
      en: Lower in value and higher in chroma
    - ja: 明度も彩度も、ともに高く見える
      en: Higher in value and higher in chroma
    - ja: 明度も彩度も、ともに低く見える
      en: Lower in value and lower in chroma
  answerIndex: 0
  explanation:
    ja: 背景は色票より明度が低く（3対6）、彩度が高い（10対4）。対比はそれぞれの差を広げるので、明度対比で明るく、彩度対比でくすんで見える。暗く鮮やかに見えるのは、背景に近づく同化の向きである。
    en: The ground is lower in value than the chip (3 versus 6) and higher in chroma (10 versus 4). Contrast widens each difference, so the chip looks lighter and duller. Darker and more vivid is the direction of assimilation, toward the ground.
  explanationFigure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: 5PB 3/10, figure: 5PB 6/4, label: 5PB 3/10 }
      - { ground: N6, figure: 5PB 6/4, label: N6 }
  basis:
    ja: 同時対比の原理（明度対比と彩度対比）
    en: Principle of simultaneous contrast (lightness and saturation contrast)

- id: q3-020
  type: choice
  stem:
    ja: 灰色（N5）の大きなマークを白い箱と黒い箱に印刷したところ、同じ明るさに見えなかった。見えをそろえるための補正として、最も適切なものはどれか。
    en: A large gray (N5) mark printed on a white box and on a black box does not look equally light. Which correction best matches their appearance?
  choices:
    - ja: 白い箱ではN5より暗く、黒い箱ではN5より明るくする
      en: Go darker than N5 on the white box and lighter on the black box
    - ja: 白い箱ではN5より明るく、黒い箱ではN5より暗くする
      en: Go lighter than N5 on the white box and darker on the black box
    - ja: どちらの箱でも、N5より同じだけ明るくする
      en: Go lighter than N5 by the same amount on both boxes
    - ja: どちらの箱でも、測色値を厳密にN5へ合わせる
      en: Hold the measured color to exactly N5 on both boxes
  answerIndex: 1
  explanation:
    ja: 明度対比により、マークは白い箱では暗く、黒い箱では明るく見える。見えをそろえるには、そのずれと逆向きに印刷色を動かす。測色値をそろえても、両方を同じだけ明るくしても、背景による見えの差は残る。
    en: Lightness contrast makes the mark look darker on white and lighter on black. To match them, move each ink against its apparent shift. Matching the measurements, or lightening both equally, leaves the difference caused by the grounds.
  explanationFigure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: N9.5, figure: N5.5, label: N5.5 }
      - { ground: N1.5, figure: N4.5, label: N4.5 }
    caption: { ja: 補正の向きの例, en: Example of the direction of correction }
  basis:
    ja: 同時対比の原理（明度対比）
    en: Principle of simultaneous contrast (lightness contrast)

- id: q3-021
  type: choice
  stem:
    ja: 図の色の広い背景に小さな無彩色を置く。キルシュマンの法則によれば、誘導される色みが最も強くなる無彩色はどれか。
    en: A small neutral patch is placed on a large ground of the color shown. By Kirschmann’s laws, which neutral takes on the strongest induced hue?
  figure:
    kind: swatches
    colors:
      - { color: 5G 5/10, label: 5G 5/10 }
  choices:
    - N1
    - N8
    - N5
    - N3
  choiceSwatches:
    - [N1]
    - [N8]
    - [N5]
    - [N3]
  answerIndex: 2
  explanation:
    ja: 色みの対比は、図と背景の明度差が最小のときに最も強い。背景の明度は5なので、N5に赤紫みが最もよく現れる。N1やN8では明度対比が前面に出て、色みの誘導は弱まる。
    en: Chromatic contrast is strongest when figure and ground differ least in lightness. The ground has value 5, so N5 shows the red-purple tinge best. With N1 or N8, lightness contrast dominates and the induced hue weakens.
  explanationFigure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: 5G 5/10, figure: N1, label: N1 }
      - { ground: 5G 5/10, figure: N5, label: N5 }
      - { ground: 5G 5/10, figure: N8, label: N8 }
  basis:
    ja: キルシュマンの法則
    en: Kirschmann’s laws of contrast

- id: q3-022
  type: choice
  stem:
    ja: N4.8とN5.2の2枚の色票を、同じ背景の上に少し離して置く。2枚の明度差が最も大きく感じられる背景はどれか。
    en: Two chips, N4.8 and N5.2, are placed slightly apart on one ground. On which ground does their lightness difference look largest?
  choices:
    - ja: 2枚よりずっと明るい白（N9.5）
      en: A white far lighter than both (N9.5)
    - ja: 2枚の間の明度の灰色（N5）
      en: A gray between the two (N5)
    - ja: 2枚よりずっと暗い黒（N1.5）
      en: A black far darker than both (N1.5)
    - ja: 2枚よりやや明るい灰色（N7）
      en: A gray somewhat lighter than both (N7)
  answerIndex: 1
  explanation:
    ja: 背景の明度が2枚の間にあると、一方は暗く、他方は明るく見える向きに対比が働き、小さな差が拡大される。これをクリスプニング効果という。白や黒の背景では2枚とも同じ向きにずれるため、差は目立ちにくい。
    en: When the ground lies between the two chips, contrast pushes one darker and the other lighter, which magnifies a small difference. This is the crispening effect. On white or black, both chips shift the same way and the difference is harder to see.
  basis:
    ja: クリスプニング効果
    en: The crispening effect
