- id: c3-001
  front: { ja: 同一色相配色, en: Same-hue scheme }
  reading: { ja: どういつしきそうはいしょく, en: 同一色相配色 }
  back: { ja: 色相差が0の配色, en: Colors with a hue difference of 0 }
  description:
    ja: 色相が同じなので統一感が強く、変化はトーンの差でつける。
    en: A single hue gives strong unity, so any variety has to come from tone.
  figure:
    kind: swatches
    colors: [{ color: lt18, label: lt18 }, { color: dp18, label: dp18 }]

- id: c3-002
  front: { ja: 類似色相配色, en: Similar-hue scheme }
  reading: { ja: るいじしきそうはいしょく, en: 類似色相配色 }
  back: { ja: PCCSで色相差が2〜3の配色, en: Hues 2 to 3 steps apart in PCCS }
  description:
    ja: 共通の色みでまとまりながら、色相の違いも見て取れる。色相差が1なら隣接色相配色である。
    en: The hues are related but visibly different. A difference of only 1 makes an adjacent-hue scheme.
  figure:
    kind: swatches
    colors: [{ color: v5, label: v5 }, { color: v8, label: v8 }]

- id: c3-003
  front: { ja: 対照色相配色, en: Contrasting-hue scheme }
  reading: { ja: たいしょうしきそうはいしょく, en: 対照色相配色 }
  back: { ja: PCCSで色相差が8〜10の配色, en: Hues 8 to 10 steps apart in PCCS }
  description:
    ja: 色相の違いがはっきりし、高彩度では活動的に見える。色相差が11以上になると補色色相配色である。
    en: The hues clearly oppose each other and look energetic when saturated. From 11 steps on, they count as complementary.
  figure:
    kind: swatches
    colors: [{ color: v8, label: v8 }, { color: v18, label: v18 }]

- id: c3-004
  front: { ja: 補色色相配色, en: Complementary-hue scheme }
  reading: { ja: ほしょくしきそうはいしょく, en: 補色色相配色 }
  back: { ja: PCCSで色相差が11〜12の配色, en: Hues 11 to 12 steps apart in PCCS }
  description:
    ja: 色相の対比が最も強い。真向かいの12だけでなく、色相差11も含む。
    en: This is the strongest hue contrast. It includes a difference of 11 as well as exact opposites at 12.
  figure:
    kind: swatches
    colors: [{ color: v2, label: v2 }, { color: v14, label: v14 }]

- id: c3-005
  front: { ja: 同一トーン配色, en: Same-tone scheme }
  reading: { ja: どういつとーんはいしょく, en: 同一トーン配色 }
  back: { ja: 一つのトーンの中から色を選ぶ配色, en: Colors all taken from one tone }
  description:
    ja: 色相が離れていても、トーンのイメージでまとまる。彩度はそろうが、明度は色相によって異なる。
    en: The tone’s image holds even distant hues together. Saturation matches, but lightness still varies by hue.
  figure:
    kind: swatches
    colors: [{ color: b2, label: b2 }, { color: b8, label: b8 }, { color: b16, label: b16 }]

- id: c3-006
  front: { ja: トーンオントーン配色, en: Tone on tone }
  reading: { ja: Tone on tone, en: トーンオントーン配色 }
  back:
    ja: 同系の色相で明度差を大きくとる配色
    en: One hue family with large lightness differences
  description:
    ja: いわゆる同系色の濃淡である。トーンをそろえるトーンイントーン配色と混同しやすい。
    en: It layers light and dark versions of one color. Don’t confuse it with tone in tone, which keeps the tone constant.
  figure:
    kind: swatches
    colors: [{ color: p18, label: p18 }, { color: sf18, label: sf18 }, { color: dk18, label: dk18 }]

- id: c3-007
  front: { ja: トーンイントーン配色, en: Tone in tone }
  reading: { ja: Tone in tone, en: トーンイントーン配色 }
  back:
    ja: 同一または類似のトーンでまとめる配色
    en: Colors kept within the same or neighboring tones
  description:
    ja: 明度差を抑え、色相で変化をつける。色相を類似の範囲に限る説明と、自由とする説明がある。
    en: Lightness stays close and hue supplies the variety. Some texts limit it to similar hues, while others leave hue free.
  figure:
    kind: swatches
    colors: [{ color: sf8, label: sf8 }, { color: sf10, label: sf10 }, { color: sf12, label: sf12 }]

- id: c3-008
  front: { ja: セパレーション, en: Separation }
  reading: { ja: Separation, en: セパレーション }
  back: { ja: 色と色の境に細く別の色を挟む技法, en: A narrow band placed between two colors }
  description:
    ja: 強すぎる対比を和らげ、ぼやけた配色は引き締める。挟む色は脇役なので、無彩色や金属色が多い。
    en: It calms a clash or sharpens a blurry pair. The band only serves its neighbors, so it is usually neutral or metallic.
  figure:
    kind: swatches
    colors:
      - { color: v2, label: v2, ratio: 48 }
      - { color: W, label: W, ratio: 4 }
      - { color: v12, label: v12, ratio: 48 }

- id: c3-009
  front: { ja: アクセントカラー, en: Accent color }
  reading: { ja: Accent color, en: アクセントカラー }
  aliases: [強調色]
  back:
    ja: 小さな面積で全体を引き立てる対照的な色
    en: A small area of contrast that enlivens the whole
  description:
    ja: 強調色ともいう。セパレーションの色と違い、それ自体が目を引くことをねらう。
    en: Unlike a separation color, it is meant to draw the eye to itself. It is also called 強調色.
  figure:
    kind: swatches
    colors:
      - { color: ltg18, label: ltg18, ratio: 65 }
      - { color: g18, label: g18, ratio: 29 }
      - { color: v6, label: v6, ratio: 6 }

- id: c3-010
  front: { ja: トライアド, en: Triad }
  reading: { ja: Triad, en: トライアド }
  back: { ja: 色相環を3等分する3色の配色, en: Three hues that divide the circle equally }
  description:
    ja: 結ぶと正三角形になる。PCCSでは色相差が8ずつで、どの2色も対照色相の関係にある。
    en: They form an equilateral triangle. In PCCS they are 8 steps apart, so every pair is a contrasting-hue pair.
  figure:
    kind: hueCircle
    system: pccs
    marked: [8, 16, 24]
    connect: true

- id: c3-011
  front: { ja: 隣接色相配色, en: Adjacent-hue scheme }
  reading: { ja: りんせつしきそうはいしょく, en: 隣接色相配色 }
  back: { ja: PCCSで色相差が1の配色, en: Hues 1 step apart in PCCS }
  description:
    ja: 24色相環で隣り合う色相を使う。同一色相に近いまとまりの中に、わずかな色みの差が出る。
    en: It uses direct neighbors on the 24-hue circle, for nearly the unity of one hue with a slight shift.
  figure:
    kind: swatches
    colors: [{ color: v4, label: v4 }, { color: v5, label: v5 }]

- id: c3-012
  front: { ja: 中差色相配色, en: Intermediate-hue scheme }
  reading: { ja: ちゅうさしきそうはいしょく, en: 中差色相配色 }
  back: { ja: PCCSで色相差が4〜7の配色, en: Hues 4 to 7 steps apart in PCCS }
  description:
    ja: 類似色相と対照色相の間にあたり、似ているとも反対とも言い切れない関係である。
    en: 'It falls between similar and contrasting hues: the colors are neither alike nor opposed.'
  figure:
    kind: swatches
    colors: [{ color: v8, label: v8 }, { color: v13, label: v13 }]

- id: c3-013
  front: { ja: 類似トーン配色, en: Similar-tone scheme }
  reading: { ja: るいじとーんはいしょく, en: 類似トーン配色 }
  back: { ja: トーン図で隣り合うトーンの配色, en: Tones that are neighbors on the tone map }
  description:
    ja: pとlt、dとdkのように明度や彩度が近く、共通のイメージを保ちながら変化をつけられる。
    en: Pairs such as p and lt or d and dk are close in lightness and saturation, adding variety without losing a shared image.
  figure:
    kind: swatches
    colors: [{ color: p14, label: p14 }, { color: lt14, label: lt14 }]

- id: c3-014
  front: { ja: 対照トーン配色, en: Contrasting-tone scheme }
  reading: { ja: たいしょうとーんはいしょく, en: 対照トーン配色 }
  back: { ja: トーン図で大きく離れたトーンの配色, en: Tones that lie far apart on the tone map }
  description:
    ja: pとdkgのように明度が対照になるものと、ltgとvのように彩度が対照になるものがある。
    en: The contrast can be in lightness, as with p and dkg, or in saturation, as with ltg and v.
  figure:
    kind: swatches
    colors: [{ color: p4, label: p4 }, { color: dkg4, label: dkg4 }]

- id: c3-015
  front: { ja: ドミナントカラー配色, en: Dominant color }
  reading: { ja: Dominant color, en: ドミナントカラー配色 }
  back: { ja: 一つの色みで全体を支配する多色配色, en: A multicolor scheme ruled by one hue family }
  description:
    ja: 色相を同一から類似の範囲にそろえ、トーンは自由に選ぶ。その色相のもつイメージが前面に出る。
    en: Hues stay the same or similar and tone is free, so the image of that hue comes to the fore.
  figure:
    kind: swatches
    colors:
      - { color: lt4, label: lt4 }
      - { color: v4, label: v4 }
      - { color: d6, label: d6 }
      - { color: p4, label: p4 }
      - { color: dk4, label: dk4 }

- id: c3-016
  front: { ja: ドミナントトーン配色, en: Dominant tone }
  reading: { ja: Dominant tone, en: ドミナントトーン配色 }
  back: { ja: 一つのトーンで全体を支配する多色配色, en: A multicolor scheme ruled by one tone }
  description:
    ja: トーンをそろえ、色相は自由に選ぶ。そろえる属性がドミナントカラー配色とは逆である。
    en: Tone is held constant and hue is free, the reverse of a dominant color scheme.
  figure:
    kind: swatches
    colors:
      - { color: lt2, label: lt2 }
      - { color: lt8, label: lt8 }
      - { color: lt12, label: lt12 }
      - { color: lt18, label: lt18 }
      - { color: lt22, label: lt22 }

- id: c3-017
  front: { ja: トーナル配色, en: Tonal }
  reading: { ja: Tonal, en: トーナル配色 }
  back:
    ja: ダルトーンを中心に、濁った色でまとめる配色
    en: Grayed colors centered on the dull tone
  description:
    ja: 中・低彩度の中間色であるd、sf、ltg、gを使う。控えめで落ち着いた印象になる。
    en: It draws on d, sf, ltg and g, the grayed tones of medium and low saturation, for a modest, settled look.
  figure:
    kind: swatches
    colors:
      - { color: d4, label: d4 }
      - { color: sf8, label: sf8 }
      - { color: d12, label: d12 }
      - { color: g18, label: g18 }

- id: c3-018
  front: { ja: カマイユ配色, en: Camaïeu }
  reading: { ja: Camaïeu, en: カマイユ配色 }
  aliases: [camaieu]
  back: { ja: 色相もトーンもごく近く、一色に見える配色, en: Colors so close that they read as one }
  description:
    ja: 名は単色で描く画法に由来する。トーンオントーン配色と違い、明度差もほとんどつけない。
    en: The name comes from monochrome painting. Unlike tone on tone, it has almost no lightness difference.
  figure:
    kind: swatches
    colors: [8YR 7.5/3, 10YR 7.8/3, 8YR 7.2/3.5]

- id: c3-019
  front: { ja: フォカマイユ配色, en: Faux camaïeu }
  reading: { ja: Faux camaïeu, en: フォカマイユ配色 }
  aliases: [faux camaieu]
  back:
    ja: カマイユより色相やトーンに少し差をつけた配色
    en: A camaïeu with slightly more hue or tone difference
  description:
    ja: 「フォ」はフランス語で「偽りの」を意味する。近い色どうしだが、別の色だと分かる。
    en: Faux is French for false. The colors remain close, but you can tell them apart.
  figure:
    kind: swatches
    colors: [{ color: lt2, label: lt2 }, { color: lt4, label: lt4 }]

- id: c3-020
  front: { ja: 明度のグラデーション, en: Lightness gradation }
  reading: { ja: めいどのぐらでーしょん, en: 明度のグラデーション }
  back: { ja: 明るさを段階的に変化させる配色, en: Colors ordered in steps from light to dark }
  description:
    ja: 明るさの順に規則正しく並べることで、視線が一方向へ導かれる。順序を崩すと成立しない。
    en: Regular steps lead the eye in one direction. Shuffle the order and it is no longer a gradation.
  figure:
    kind: swatches
    colors: [3PB 8/4, 3PB 6.5/4, 3PB 5/4, 3PB 3.5/4, 3PB 2/4]

- id: c3-021
  front: { ja: ナチュラルハーモニー, en: Natural harmony }
  reading: { ja: Natural harmony, en: ナチュラルハーモニー }
  aliases: [ナチュラル配色]
  back:
    ja: 黄に近い色相を明るく、遠い色相を暗くする配色
    en: The hue nearer yellow is the lighter one
  description:
    ja: 日なたの葉は黄みに、日陰の葉は青みに見えるという自然の見え方に沿い、近い色相どうしで組む。ルードの観察に基づく。
    en: 'It pairs nearby hues the way nature does: sunlit leaves look yellower and shaded ones bluer. The observation is Rood’s.'
  figure:
    kind: swatches
    colors: [{ color: lt10, label: lt10 }, { color: dp12, label: dp12 }]

- id: c3-022
  front: { ja: コンプレックスハーモニー, en: Complex harmony }
  reading: { ja: Complex harmony, en: コンプレックスハーモニー }
  aliases: [コンプレックス配色]
  back:
    ja: 黄に近い色相を暗く、遠い色相を明るくする配色
    en: The hue nearer yellow is the darker one
  description:
    ja: ナチュラルハーモニーの明暗を逆にしたもので、見慣れない意外性が生まれる。
    en: It reverses the light-dark order of natural harmony, for an unfamiliar, surprising effect.
  figure:
    kind: swatches
    colors: [{ color: dp10, label: dp10 }, { color: lt12, label: lt12 }]

- id: c3-023
  front: { ja: ビコロール配色, en: Bicolore }
  reading: { ja: Bicolore, en: ビコロール配色 }
  aliases: [バイカラー]
  back: { ja: 対比のはっきりした2色の配色, en: 'A crisp, contrasting two-color scheme' }
  description:
    ja: フランス語で「2色の」を意味し、バイカラーともいう。高彩度色に白や黒を合わせてもよい。
    en: French for two-colored, and also called bicolor. A saturated color may be paired with white or black.
  figure:
    kind: swatches
    colors: [{ color: v2, label: v2 }, { color: W, label: W }]

- id: c3-024
  front: { ja: トリコロール配色, en: Tricolore }
  reading: { ja: Tricolore, en: トリコロール配色 }
  back: { ja: 対比のはっきりした3色の配色, en: 'A crisp, contrasting three-color scheme' }
  description:
    ja: フランス国旗の青・白・赤が代表例である。トライアドと違い、色相環を等分する必要はない。
    en: The blue, white and red French flag is the classic example. Unlike a triad, it need not divide the hue circle equally.
  figure:
    kind: swatches
    colors: [{ color: v18, label: v18 }, { color: W, label: W }, { color: v2, label: v2 }]

- id: c3-025
  front: { ja: ダイアード, en: Dyad }
  reading: { ja: Dyad, en: ダイアード }
  back: { ja: 色相環で向かい合う2色の配色, en: Two hues directly opposite on the circle }
  description:
    ja: 色相環を2等分する補色の組み合わせで、PCCSでは色相差がちょうど12になる。
    en: This complementary pair cuts the circle in half, exactly 12 steps apart in PCCS.
  figure:
    kind: hueCircle
    system: pccs
    marked: [8, 20]
    connect: true

- id: c3-026
  front: { ja: スプリットコンプリメンタリー, en: Split complementary }
  reading: { ja: Split complementary, en: スプリットコンプリメンタリー }
  aliases: [分裂補色配色]
  back:
    ja: ある色と、その補色の両隣の色による3色配色
    en: One hue plus the two neighbors of its complement
  description:
    ja: 補色そのものは使わず、結ぶと二等辺三角形になる。8:Yなら、20:Vの両隣の19:pBと21:bPを合わせる。
    en: The complement itself is left out, giving an isosceles triangle. For 8:Y, use 19:pB and 21:bP on either side of 20:V.
  figure:
    kind: hueCircle
    system: pccs
    marked: [8, 19, 21]
    connect: true

- id: c3-027
  front: { ja: 色相のグラデーション, en: Hue gradation }
  reading: { ja: しきそうのぐらでーしょん, en: 色相のグラデーション }
  back: { ja: 色みを色相環の順に変化させる配色, en: Colors ordered in steps around the hue circle }
  description:
    ja: 虹の並びが代表例である。トーンをそろえ、色相差を等しくとると滑らかにつながる。
    en: The rainbow is the classic example. One tone and equal hue steps keep the sequence smooth.
  figure:
    kind: swatches
    colors:
      - { color: v2, label: v2 }
      - { color: v4, label: v4 }
      - { color: v6, label: v6 }
      - { color: v8, label: v8 }
      - { color: v10, label: v10 }

- id: c3-028
  front: { ja: レピテーション, en: Repetition }
  reading: { ja: Repetition, en: レピテーション }
  back: { ja: 色の組み合わせを一単位として繰り返す技法, en: A unit of colors used over and over }
  description:
    ja: まとまりのない色どうしでも、繰り返すことで秩序とリズムが生まれる。しま柄やタイルに見られる。
    en: Even unrelated colors gain order and rhythm when the unit recurs, as in stripes and tiles.
  figure:
    kind: swatches
    colors: [v18, v6, W, v18, v6, W]

- id: c3-029
  front: { ja: テトラード, en: Tetrad }
  reading: { ja: Tetrad, en: テトラード }
  back: { ja: 色相環を4等分する4色の配色, en: Four hues that divide the circle equally }
  description:
    ja: 結ぶと正方形になる。PCCSでは色相差が6ずつで、2組の補色からなる。
    en: They form a square. In PCCS they are 6 steps apart and make two complementary pairs.
  figure:
    kind: hueCircle
    system: pccs
    marked: [2, 8, 14, 20]
    connect: true

- id: c3-030
  front: { ja: 無彩色配色, en: Achromatic scheme }
  reading: { ja: むさいしょくはいしょく, en: 無彩色配色 }
  aliases: [モノトーン]
  back: { ja: 白・灰色・黒だけで構成する配色, en: 'Only white, gray and black' }
  description:
    ja: 色相も彩度もないため、明度差だけで印象が決まる。ファッションではモノトーンと呼ばれる。
    en: With no hue or saturation, lightness differences alone set the mood. Japanese fashion calls it monotone.
  figure:
    kind: swatches
    colors: [{ color: W, label: W }, { color: Gy-5.5, label: Gy-5.5 }, { color: Bk, label: Bk }]

- id: c3-031
  front: { ja: 彩度のグラデーション, en: Saturation gradation }
  reading: { ja: さいどのぐらでーしょん, en: 彩度のグラデーション }
  back: { ja: 鮮やかさを段階的に変化させる配色, en: Colors ordered in steps from grayish to vivid }
  description:
    ja: 色相と明度をほぼ一定に保ち、トーン図を横に進むように色を選ぶ。
    en: Hue and lightness stay nearly constant while the colors move sideways across the tone map.
  figure:
    kind: swatches
    colors:
      - { color: Gy-4.5, label: Gy-4.5 }
      - { color: g2, label: g2 }
      - { color: d2, label: d2 }
      - { color: s2, label: s2 }

- id: c3-032
  front: { ja: ペンタード, en: Pentad }
  reading: { ja: Pentad, en: ペンタード }
  back: { ja: 色相環をほぼ5等分する5色の配色, en: Five hues spaced about equally around the circle }
  description:
    ja: 24色相は5で割り切れないため、PCCSでは近似の五角形になる。トライアドに白と黒を加えた5色もこう呼ぶ。
    en: Since 24 is not divisible by 5, the PCCS pentagon is approximate. A triad plus white and black also counts.
  figure:
    kind: hueCircle
    system: pccs
    marked: [3, 8, 13, 18, 22]
    connect: true

- id: c3-033
  front: { ja: ヘクサード, en: Hexad }
  reading: { ja: Hexad, en: ヘクサード }
  back: { ja: 色相環を6等分する6色の配色, en: Six hues that divide the circle equally }
  description:
    ja: PCCSでは色相差が4ずつの正六角形になる。テトラードに白と黒を加えた6色もこう呼ぶ。
    en: In PCCS they are 4 steps apart and form a regular hexagon. A tetrad plus white and black also counts.
  figure:
    kind: hueCircle
    system: pccs
    marked: [4, 8, 12, 16, 20, 24]
    connect: true

- id: c3-034
  front: { ja: トーンのグラデーション, en: Tone gradation }
  reading: { ja: とーんのぐらでーしょん, en: トーンのグラデーション }
  back: { ja: 隣り合うトーンを順にたどる配色, en: Colors ordered through neighboring tones }
  description:
    ja: p、lt、b、vのように進むと、明度と彩度が同時に少しずつ変わる。
    en: Along a path such as p, lt, b, v, lightness and saturation change together, step by step.
  figure:
    kind: swatches
    colors:
      - { color: p16, label: p16 }
      - { color: lt16, label: lt16 }
      - { color: b16, label: b16 }
      - { color: v16, label: v16 }
