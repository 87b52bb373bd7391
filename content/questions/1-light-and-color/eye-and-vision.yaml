- id: q1-023
  type: recall
  stem:
    ja: 瞳孔の大きさを変えて眼に入る光の量を調節し、カメラの絞りにたとえられる組織は何か。
    en: Which part of the eye, often compared to a camera’s diaphragm, controls how much light enters by changing the size of the pupil?
  recallAnswer: { ja: 虹彩, en: The iris }
  explanation:
    ja: 虹彩は、明るい所では瞳孔を小さく、暗い所では大きくする。瞳孔は虹彩の中央にあいた穴であり、それ自体が動く組織ではない。ピントの調節は水晶体が受けもつ。
    en: The iris narrows the pupil in bright light and widens it in the dark. The pupil is only the opening at its center, not a tissue that moves by itself. Focusing is the job of the lens.
  basis:
    ja: 眼の解剖学
    en: Anatomy of the eye

- id: q1-024
  type: recall
  stem:
    ja: 網膜の黄斑の中央にあり、錐体が密集していて、色と形を最も細かく見分けられるくぼみを何というか。
    en: What is the small pit at the center of the macula, densely packed with cones, where color and detail are seen best?
  recallAnswer: { ja: 中心窩, en: The fovea }
  explanation:
    ja: 注視した物の像は中心窩に結ばれる。その中央部には杆体がなく、錐体だけが高い密度で並ぶ。中心窩から離れると錐体は急に減り、杆体が多くなる。
    en: Whatever you look at directly is imaged on the fovea. Its center has no rods, only tightly packed cones. Away from the fovea, cones thin out quickly and rods take over.
  basis:
    ja: 網膜の生理学
    en: Retinal physiology

- id: q1-025
  type: recall
  stem:
    ja: 網膜上で神経線維が束になって眼球の外へ出ていく場所で、視細胞がないため盲点の原因となる部位は何か。
    en: Where do nerve fibers leave the eyeball, creating a patch of retina with no photoreceptors and hence a blind spot?
  recallAnswer: { ja: 視神経乳頭, en: The optic disc }
  explanation:
    ja: 視神経乳頭には錐体も杆体もないので、ここに結ばれた像は見えない。ふだん気づかないのは、もう一方の眼の情報や周囲の見えで補われるからである。視力が最も高い中心窩とは別の場所にある。
    en: The optic disc has neither cones nor rods, so an image that falls on it is not seen. We rarely notice, because the other eye and the surrounding scene fill the gap. It is a different spot from the fovea, where vision is sharpest.
  basis:
    ja: 網膜の生理学
    en: Retinal physiology

- id: q1-026
  type: recall
  stem:
    ja: 杆体に含まれ、光を受けると分解し、暗い所で再び合成される視物質は何か。
    en: Which visual pigment, found in rods, is bleached by light and regenerates in the dark?
  recallAnswer: { ja: ロドプシン, en: Rhodopsin }
  explanation:
    ja: ロドプシンは光を吸収すると構造が変わり、これが神経の信号のきっかけになる。暗い所で再合成が進むにつれて、杆体の感度は高まる。3種類の錐体は、これとは吸収する波長域の異なる視物質をそれぞれもつ。
    en: Rhodopsin changes shape when it absorbs light, which triggers a nerve signal. As it regenerates in darkness, the rods grow more sensitive. Each of the three cone types has its own pigment, tuned to a different range of wavelengths.
  basis:
    ja: 網膜の生理学
    en: Retinal physiology

- id: q1-027
  type: recall
  stem:
    ja: 明所視の標準分光視感効率V(λ)が最大になる波長は何nmか。
    en: At what wavelength does the standard photopic luminous efficiency function V(λ) peak?
  recallAnswer: { ja: 555nm, en: 555 nm }
  explanation:
    ja: 明るい所では、同じエネルギーの単色光のうち555nmの黄緑の光が最も明るく感じられる。杆体が働く暗所視では、感度の頂点が短波長側の507nmに移る。
    en: In bright conditions, yellow-green light at 555 nm is the most luminous for a given amount of energy. In rod-based scotopic vision, the peak moves down to 507 nm.
  explanationFigure:
    kind: spectrum
    yAxis: sensitivity
    curves:
      - { standard: photopic, label: { ja: 明所視, en: Photopic } }
      - { standard: scotopic, label: { ja: 暗所視, en: Scotopic } }
  basis:
    ja: CIE標準分光視感効率（1924年）
    en: CIE photopic luminous efficiency function (1924)

- id: q1-028
  type: recall
  stem:
    ja: 夕暮れどきのような明るさで、錐体と杆体の両方が働いている視覚の状態を何というか。
    en: What is the term for vision at twilight levels, when cones and rods are both at work?
  recallAnswer: { ja: 薄明視, en: Mesopic vision }
  explanation:
    ja: 主に錐体が働く状態を明所視、杆体だけが働く状態を暗所視といい、薄明視はその中間である。色はまだ見えるが、暗くなるにつれて見分けにくくなり、感度の頂点は短波長側へ移っていく。
    en: Photopic vision relies on cones and scotopic vision on rods alone; mesopic vision lies between them. Colors are still visible, but they grow harder to tell apart as the light fades and peak sensitivity drifts toward shorter wavelengths.
  basis:
    ja: JIS Z 8113（照明用語）
    en: JIS Z 8113 (lighting vocabulary)

- id: q1-029
  type: recall
  stem:
    ja: 図の三つの対を色覚の基本とし、対になる色どうしが打ち消し合うように働くとする説を唱えた生理学者は誰か。
    en: Which physiologist proposed that color vision rests on the three pairs shown, with the members of each pair working against each other?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: v2, label: { ja: 対1, en: Pair 1 } }
      - { color: v12, label: { ja: 対1, en: Pair 1 } }
      - { color: v8, label: { ja: 対2, en: Pair 2 } }
      - { color: v18, label: { ja: 対2, en: Pair 2 } }
      - { color: W, label: { ja: 対3, en: Pair 3 } }
      - { color: Bk, label: { ja: 対3, en: Pair 3 } }
  recallAnswer: { ja: ヘリング, en: Ewald Hering }
  explanation:
    ja: ヘリングは、赤と緑、黄と青、白と黒の三つの対からなる反対色説を唱えた。色の見え方の観察から出発した説である。これに対し、ヤングとヘルムホルツの三色説は3種類の受容器を想定する。
    en: Hering’s opponent-color theory pairs red with green, yellow with blue, and white with black. It grew out of observing how colors look. The trichromatic theory of Young and Helmholtz instead assumes three kinds of receptor.
  basis:
    ja: ヘリングの反対色説
    en: Hering’s opponent-color theory

- id: q1-030
  type: recall
  stem:
    ja: 錐体の段階では三色説が、その後の神経の処理では反対色説が成り立つとして、二つの説を統合した色覚理論を何というか。
    en: Which theory of color vision combines two older ones, with trichromacy at the cones and opponent processing in the neurons that follow?
  recallAnswer: { ja: 段階説, en: Stage (zone) theory }
  explanation:
    ja: 光はまずL、M、Sの3種類の錐体で受け取られ、その応答の差や和から、赤と緑、黄と青、明暗の信号がつくられる。対立していた三色説と反対色説は、視覚の別々の段階を説明していたことになる。
    en: Light is first caught by the L, M and S cones, and their responses are then subtracted and summed into red-green, yellow-blue and light-dark signals. The two rival theories turned out to describe different stages of vision.
  basis:
    ja: 色覚の段階説
    en: Stage theory of color vision

- id: q1-031
  type: recall
  stem:
    ja: 網膜で、視細胞と双極細胞が接続する層にあり、近くの視細胞どうしの信号を横方向に連絡する神経細胞は何か。
    en: Which retinal neurons link neighboring photoreceptors sideways, in the layer where photoreceptors meet bipolar cells?
  recallAnswer: { ja: 水平細胞, en: Horizontal cells }
  explanation:
    ja: 水平細胞は周囲の視細胞からの信号を集め、双極細胞へ渡る信号を調整する。同じく横の連絡を担うアマクリン細胞は、その次の、双極細胞と神経節細胞が接続する層で働く。
    en: Horizontal cells gather signals from surrounding photoreceptors and adjust what is passed to the bipolar cells. Amacrine cells also link sideways, but one layer later, where bipolar cells meet ganglion cells.
  basis:
    ja: 網膜の神経回路
    en: Neural circuitry of the retina

- id: q1-032
  type: recall
  stem:
    ja: 網膜からの信号を中継して大脳の第一次視覚野へ送る、視床にある部位を何というか。
    en: Which part of the thalamus relays signals from the retina to the primary visual cortex?
  recallAnswer: { ja: 外側膝状体, en: The lateral geniculate nucleus }
  explanation:
    ja: 視神経は視交叉を通って外側膝状体に達し、そこで次の神経細胞に信号を渡す。信号はさらに後頭葉の第一次視覚野へ送られる。視交叉は線維の一部が左右で入れ替わる場所であり、中継は行わない。
    en: The optic nerve fibers pass through the optic chiasm to the lateral geniculate nucleus, where they hand their signals to the next neurons. Those lead to the primary visual cortex in the occipital lobe. The chiasm is only a crossing point, not a relay.
  basis:
    ja: 視覚伝導路
    en: The visual pathway

- id: q1-033
  type: choice
  stem:
    ja: 眼に入った光が網膜に届くまでに通る順序として、正しいものはどれか。
    en: In what order does light pass through the eye on its way to the retina?
  choices:
    - ja: 角膜、硝子体、瞳孔、水晶体
      en: Cornea, vitreous body, pupil, lens
    - ja: 瞳孔、角膜、水晶体、硝子体
      en: Pupil, cornea, lens, vitreous body
    - ja: 角膜、水晶体、瞳孔、硝子体
      en: Cornea, lens, pupil, vitreous body
    - ja: 角膜、瞳孔、水晶体、硝子体
      en: Cornea, pupil, lens, vitreous body
  answerIndex: 3
  explanation:
    ja: 光はまず眼球の最も前にある角膜で大きく屈折し、虹彩の穴である瞳孔を通る。水晶体は虹彩のすぐ後ろにあり、ピントを微調整する。硝子体は、水晶体と網膜の間を満たす透明なゼリー状の組織である。
    en: Light is first bent strongly by the cornea at the front of the eye, then passes through the pupil, the opening in the iris. The lens sits just behind the iris and fine-tunes the focus. The vitreous body is the clear gel that fills the space from there to the retina.
  basis:
    ja: 眼の解剖学
    en: Anatomy of the eye

- id: q1-034
  type: choice
  stem:
    ja: 遠くの景色から手元の色見本へ視線を移してピントを合わせるとき、眼で起こる変化はどれか。
    en: You shift your focus from a distant view to a color sample in your hand. What happens in the eye?
  choices:
    - ja: 毛様体筋が収縮し、水晶体が厚くなる
      en: The ciliary muscle contracts and the lens thickens
    - ja: 毛様体筋が収縮し、水晶体が薄くなる
      en: The ciliary muscle contracts and the lens flattens
    - ja: 毛様体筋がゆるみ、水晶体が厚くなる
      en: The ciliary muscle relaxes and the lens thickens
    - ja: 毛様体筋がゆるみ、水晶体が薄くなる
      en: The ciliary muscle relaxes and the lens flattens
  answerIndex: 0
  explanation:
    ja: 毛様体筋が収縮すると水晶体を引っぱる力が弱まり、水晶体は自らの弾力で厚くなって屈折力を増す。毛様体筋がゆるんで水晶体が薄くなるのは、遠くを見るときである。加齢で水晶体が硬くなり、この調節が難しくなった状態が老視である。
    en: When the ciliary muscle contracts, tension on the lens eases, and the lens rounds up and refracts more strongly. The muscle relaxes and the lens flattens for distance. Presbyopia is the loss of this adjustment as the lens stiffens with age.
  basis:
    ja: 眼の調節の仕組み
    en: Accommodation of the eye

- id: q1-035
  type: choice
  stem:
    ja: 図は、明所視と暗所視の分光視感効率を、それぞれ最大値を1として示している。曲線Pの説明として正しいものはどれか。
    en: The figure shows photopic and scotopic luminous efficiency, each scaled to a peak of 1. What does curve P represent?
  figure:
    kind: spectrum
    yAxis: sensitivity
    curves:
      - { standard: scotopic, label: P }
      - { standard: photopic, label: Q }
  choices:
    - ja: 錐体が働く明所視の感度
      en: Photopic vision, served by cones
    - ja: 錐体が働く暗所視の感度
      en: Scotopic vision, served by cones
    - { ja: 杆体が働く暗所視の感度, en: 'Scotopic vision, served by rods' }
    - { ja: 杆体が働く明所視の感度, en: 'Photopic vision, served by rods' }
  answerIndex: 2
  explanation:
    ja: 頂点が短波長側の507nmにあるPは、杆体による暗所視の感度である。頂点が555nmのQは、錐体による明所視の感度である。図では高さをそろえてあるが、実際には杆体のほうがはるかに弱い光に応答する。
    en: P peaks at the shorter wavelength, 507 nm, and describes rod-based scotopic vision. Q peaks at 555 nm and describes cone-based photopic vision. The curves are drawn at equal height, but rods actually respond to far dimmer light.
  basis:
    ja: CIE標準分光視感効率（1924年、1951年）
    en: CIE luminous efficiency functions (1924, 1951)

- id: q1-036
  type: choice
  stem:
    ja: 網膜で、光から生じた信号が視神経へ伝わる順序として正しいものはどれか。
    en: In what order does a signal travel through the retina toward the optic nerve?
  choices:
    - ja: 視細胞、神経節細胞、双極細胞
      en: Photoreceptor, ganglion cell, bipolar cell
    - ja: 視細胞、双極細胞、神経節細胞
      en: Photoreceptor, bipolar cell, ganglion cell
    - ja: 双極細胞、視細胞、神経節細胞
      en: Bipolar cell, photoreceptor, ganglion cell
    - ja: 神経節細胞、双極細胞、視細胞
      en: Ganglion cell, bipolar cell, photoreceptor
  answerIndex: 1
  explanation:
    ja: 視細胞が光を電気信号に変え、双極細胞を経て神経節細胞に渡し、その軸索が視神経になる。視細胞は網膜の奥の側にあるため、神経節細胞から視細胞へ向かう並びは、信号ではなく光が通り抜ける順序である。
    en: Photoreceptors turn light into an electrical signal, which passes through bipolar cells to ganglion cells, whose axons form the optic nerve. Because the photoreceptors lie at the back of the retina, the reverse order is the path of the light, not of the signal.
  basis:
    ja: 網膜の神経回路
    en: Neural circuitry of the retina

- id: q1-037
  type: choice
  stem:
    ja: 図は3種類の錐体の分光感度の概形である。1型色覚と2型色覚で、欠けているか感度がずれている錐体の組み合わせとして正しいものはどれか。
    en: The figure sketches the spectral sensitivities of the three cone types. Which cone is missing or shifted in type 1 (protan) color vision, and which in type 2 (deutan)?
  figure:
    kind: spectrum
    yAxis: sensitivity
    curves:
      - points:
          [
            [380, 0.01],
            [410, 0.3],
            [442, 1],
            [470, 0.6],
            [500, 0.12],
            [540, 0.01],
            [580, 0],
            [780, 0],
          ]
        label: P
      - points:
          [
            [380, 0],
            [440, 0.04],
            [480, 0.14],
            [520, 0.63],
            [568, 1],
            [600, 0.83],
            [630, 0.4],
            [660, 0.09],
            [700, 0.01],
            [780, 0],
          ]
        label: Q
      - points:
          [
            [380, 0],
            [440, 0.06],
            [480, 0.23],
            [510, 0.65],
            [542, 1],
            [580, 0.65],
            [610, 0.21],
            [650, 0.02],
            [700, 0],
            [780, 0],
          ]
        label: R
  choices:
    - ja: 1型はP、2型はR
      en: P in type 1, R in type 2
    - ja: 1型はR、2型はQ
      en: R in type 1, Q in type 2
    - ja: 1型はQ、2型はR
      en: Q in type 1, R in type 2
    - ja: 1型はQ、2型はP
      en: Q in type 1, P in type 2
  answerIndex: 2
  explanation:
    ja: 1型色覚には最も長波長側に頂点をもつL錐体（Q）が、2型色覚には中間のM錐体（R）が関わる。短波長側のPはS錐体で、3型色覚に関わる。先天的な色覚異常の中では2型が最も多い。
    en: Type 1 involves the L cone (Q), which peaks at the longest wavelength, and type 2 the M cone (R), which peaks in the middle. P, at short wavelengths, is the S cone, involved in type 3. Type 2 is the most common congenital color deficiency.
  basis:
    ja: 色覚の型の眼科学的分類
    en: Ophthalmological classification of color vision

- id: q1-038
  type: choice
  stem:
    ja: L錐体とM錐体がともに強く応答し、S錐体がほとんど応答しない単色光の色に、最も近いものはどれか。
    en: A monochromatic light excites both L and M cones strongly and S cones hardly at all. Which color is closest to it?
  choices:
    - { ja: 黄, en: Yellow }
    - { ja: 赤, en: Red }
    - { ja: 青, en: Blue }
    - { ja: 青紫, en: Violet }
  choiceSwatches: [[v8], [v2], [v17], [10PB 3/12]]
  answerIndex: 0
  explanation:
    ja: L錐体とM錐体の感度は大きく重なっており、570〜580nm付近の黄の光は両方を強く刺激する。赤に見える長波長の光では、M錐体の応答がL錐体よりずっと小さくなる。青や青紫の光ではS錐体が強く応答する。
    en: The L and M curves overlap widely, and yellow light near 570 to 580 nm stimulates both strongly. At the long wavelengths that look red, the M response falls far below the L response. Blue and violet light drive the S cones.
  explanationFigure:
    kind: spectrum
    yAxis: sensitivity
    curves:
      - points:
          [
            [380, 0.01],
            [410, 0.3],
            [442, 1],
            [470, 0.6],
            [500, 0.12],
            [540, 0.01],
            [580, 0],
            [780, 0],
          ]
        label: S
      - points:
          [
            [380, 0],
            [440, 0.06],
            [480, 0.23],
            [510, 0.65],
            [542, 1],
            [580, 0.65],
            [610, 0.21],
            [650, 0.02],
            [700, 0],
            [780, 0],
          ]
        label: M
      - points:
          [
            [380, 0],
            [440, 0.04],
            [480, 0.14],
            [520, 0.63],
            [568, 1],
            [600, 0.83],
            [630, 0.4],
            [660, 0.09],
            [700, 0.01],
            [780, 0],
          ]
        label: L
  basis:
    ja: 錐体の分光感度、三色説
    en: Cone sensitivities; trichromatic theory

- id: q1-039
  type: choice
  stem:
    ja: 暗い夜空のかすかな星は、まっすぐ見つめるより、視線を少しそらしたほうが見えやすい。その理由はどれか。
    en: A faint star in a dark sky is easier to see if you look slightly to one side of it. Why?
  choices:
    - ja: 像が、錐体の密集する中心窩に結ばれるから
      en: Its image lands on the fovea, where cones are densest
    - ja: 像が、神経の集まる視神経乳頭に結ばれるから
      en: Its image lands on the optic disc, where nerve fibers gather
    - ja: 像が、S錐体の多い中心窩の外側に結ばれるから
      en: Its image lands outside the fovea, where S cones are plentiful
    - ja: 像が、杆体の多い中心窩の外側に結ばれるから
      en: Its image lands outside the fovea, where rods are plentiful
  answerIndex: 3
  explanation:
    ja: ごく弱い光を捉えるのは杆体だが、中心窩の中央には杆体がない。視線をそらすと、像が杆体の多い場所に移って見えるようになる。錐体はどの種類もこの暗さでは感度が足りず、視神経乳頭には視細胞そのものがない。
    en: Only rods can detect very dim light, and the center of the fovea has none. Looking aside moves the image onto rod-rich retina. Cones of every type are too insensitive at this level, and the optic disc has no photoreceptors at all.
  basis:
    ja: 網膜上の錐体と杆体の分布
    en: Distribution of cones and rods in the retina

- id: q1-040
  type: choice
  stem:
    ja: 加齢による水晶体の変化で、網膜に届く光が最も大きな割合で減る表示灯の色はどれか。
    en: As the lens of the eye ages, which indicator light loses the largest share of its light on the way to the retina?
  choices:
    - { ja: 赤, en: Red }
    - { ja: 青, en: Blue }
    - { ja: 黄, en: Yellow }
    - { ja: 緑, en: Green }
  choiceSwatches: [[v3], [v19], [v8], [v12]]
  answerIndex: 1
  explanation:
    ja: 水晶体は加齢とともに黄変し、短波長の光ほど通しにくくなる。そのため青は暗く見え、黒との区別がつきにくくなる。黄や赤の光は中波長から長波長にあるので、減り方は小さい。
    en: The lens yellows with age and passes less and less short-wavelength light. Blue therefore looks darker and is harder to tell from black. Yellow and red light, at middle and long wavelengths, are reduced much less.
  explanationFigure:
    kind: spectrum
    yAxis: transmittance
    curves:
      - points: [[380, 0.03], [410, 0.35], [450, 0.75], [520, 0.9], [780, 0.95]]
        label: { ja: 若年者, en: Young }
      - points: [[380, 0], [410, 0.05], [450, 0.28], [520, 0.66], [600, 0.83], [780, 0.88]]
        label: { ja: 高齢者, en: Old }
    caption:
      ja: 水晶体の分光透過率
      en: Spectral transmittance of the lens
  basis:
    ja: 加齢による水晶体の黄変
    en: Age-related yellowing of the lens

- id: q1-041
  type: choice
  stem:
    ja: 暗所視では、物の明暗はわかっても色相を見分けられない。その理由として正しいものはどれか。
    en: In scotopic vision we can see light and dark but cannot tell hues apart. Why?
  choices:
    - ja: 杆体は1種類で、波長の違いと強さの違いを区別できないから
      en: With only one type of rod, wavelength cannot be told from intensity
    - ja: 杆体は、507nmの単色光にしか応答しないから
      en: Rods respond to nothing but monochromatic light at 507 nm
    - ja: 光が弱いと、物体の分光反射率が平らになるから
      en: In dim light, the spectral reflectance of objects becomes flat
    - ja: 瞳孔が開くと、各波長の光が眼の中で混ざるから
      en: A wide pupil lets the different wavelengths mix inside the eye
  answerIndex: 0
  explanation:
    ja: 色を見分けるには、分光感度の異なる複数の視細胞の応答を比べる必要がある。杆体は広い波長域に応答するが1種類しかなく、応答の大小しか伝えられない。物体の分光反射率は、暗くなっても変わらない。
    en: Telling colors apart requires comparing receptors with different spectral sensitivities. Rods respond over a broad range of wavelengths, but there is only one type, so they can signal only more or less. An object’s reflectance does not change in the dark.
  explanationFigure:
    kind: spectrum
    yAxis: sensitivity
    curves:
      - { standard: scotopic, label: { ja: 杆体, en: Rods } }
  basis:
    ja: 単一変数の原理（ラシュトン）
    en: Rushton’s principle of univariance

- id: q1-042
  type: choice
  stem:
    ja: 三色説だけでは説明しにくく、反対色説の根拠となった事実はどれか。
    en: Which observation is hard to explain by trichromatic theory alone and supports opponent-color theory?
  choices:
    - ja: 3色の光の混合で多くの色を再現できる
      en: Mixing three lights can match a wide range of colors
    - ja: 網膜には分光感度の異なる3種類の錐体がある
      en: The retina has three cone types with different sensitivities
    - ja: 赤みと緑みを同時に感じる色がない
      en: No color looks reddish and greenish at once
    - ja: 分光分布の違う光が同じ色に見えることがある
      en: Lights with different spectra can look identical
  answerIndex: 2
  explanation:
    ja: 黄みの赤や青みの緑はあるのに、緑みの赤や青みの黄は感じられない。これは、赤と緑、黄と青が互いに打ち消し合う対として処理されると考えると説明できる。3色の光による等色や条件等色は、錐体が3種類であることから説明できる。
    en: We see yellowish reds and bluish greens, but never a greenish red or a bluish yellow. That makes sense if red and green, and yellow and blue, are processed as pairs that cancel. Three-light matching and metamerism follow simply from having three cone types.
  basis:
    ja: ヘリングの反対色説
    en: Hering’s opponent-color theory

- id: q1-043
  type: choice
  stem:
    ja: 次の4枚の色票は、マンセル明度がすべて等しい。照明の色を変えずに、主に杆体が働く明るさまで暗くしたとき、最も暗く沈んで見えるものはどれか。
    en: These four chips have the same Munsell value. The light is dimmed, without changing its color, until vision relies mainly on rods. Which chip looks the darkest?
  choices:
    - ja: 青
      en: Blue
    - ja: 赤
      en: Red
    - ja: 緑
      en: Green
    - ja: 灰色
      en: Gray
  choiceSwatches: [[2.5PB 5/10], [5R 5/12], [5G 5/8], [N5]]
  answerIndex: 1
  explanation:
    ja: 働く視細胞が錐体から杆体へ移ると、感度の頂点は555nmから507nmへずれ、長波長の光はほとんど感じられなくなる。そのため赤は同じ明度の灰色より暗く沈み、青や緑は相対的に明るく見える。これをプルキンエ現象という。
    en: As rods take over from cones, peak sensitivity moves from 555 to 507 nm, and long wavelengths are barely seen. Red therefore looks darker than a gray of the same value, while blue and green look relatively light. This is the Purkinje shift.
  explanationFigure:
    kind: spectrum
    yAxis: sensitivity
    curves:
      - { standard: photopic, label: { ja: 明所視, en: Photopic } }
      - { standard: scotopic, label: { ja: 暗所視, en: Scotopic } }
  basis:
    ja: プルキンエ現象、CIE標準分光視感効率
    en: Purkinje shift; CIE luminous efficiency functions

- id: q1-044
  type: choice
  stem:
    ja: 先天赤緑色覚異常はX染色体を通じて遺伝する。父が一般的な色覚で、母が保因者であるとき、生まれた男児がこの色覚特性をもつ確率はどれか。
    en: Congenital red-green color deficiency is X-linked. If the father has typical color vision and the mother is a carrier, what is the chance that a son has it?
  choices: [0%, 25%, 50%, 100%]
  answerIndex: 2
  explanation:
    ja: 男児はX染色体を母から1本だけ受け継ぎ、保因者の母の2本のうち1本がこの遺伝子をもつので、確率は50%である。25%は、性別を問わず子ども全体で見た確率である。女性は2本ともそろわないと現れにくいため、日本人では男性の約5%に対して約0.2%と少ない。
    en: A son gets his only X chromosome from his mother, and one of a carrier’s two has the gene, so the chance is 50%. The figure of 25% applies to all children, regardless of sex. Women normally need two copies, which is why the rate in Japan is about 0.2% for women and 5% for men.
  basis:
    ja: X連鎖潜性（伴性劣性）遺伝
    en: X-linked recessive inheritance
