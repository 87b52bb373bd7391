- id: q4-001
  type: recall
  stem:
    ja: PCCSで、lt18とdp18の組み合わせは、色相差による分類では何配色に当たるか。
    en: In the PCCS classification by hue difference, what kind of scheme is lt18 with dp18?
  recallAnswer:
    ja: 同一色相配色
    en: Identical-hue scheme
  explanation:
    ja: トーン記号の後の数字が色相番号であり、どちらも18なので色相差は0である。色みが共通でまとまりやすく、変化はトーンの差でつける。
    en: The number after the tone symbol is the hue number; both are 18, so the hue difference is 0. The shared hue gives unity, and any variety comes from the difference in tone.
  explanationFigure:
    kind: swatches
    colors:
      - { color: lt18, label: lt18 }
      - { color: dp18, label: dp18 }
  basis:
    ja: PCCS（日本色研配色体系）の色相差による配色分類
    en: PCCS classification of schemes by hue difference

- id: q4-002
  type: recall
  stem:
    ja: PCCSで、v24とv1の組み合わせは、色相差による分類では何配色に当たるか。
    en: In the PCCS classification by hue difference, what kind of scheme is v24 with v1?
  recallAnswer:
    ja: 隣接色相配色
    en: Adjacent-hue scheme
  explanation:
    ja: 色相環では24の次が1に戻るので、色相差は23ではなく1である。色相差1を隣接色相配色といい、色相差2〜3の類似色相配色と区別する。
    en: The circle returns to 1 after 24, so the hue difference is 1, not 23. A difference of 1 is an adjacent-hue scheme, as distinct from a similar-hue scheme at 2 to 3.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [24, 1]
  basis:
    ja: PCCS（日本色研配色体系）の色相差による配色分類
    en: PCCS classification of schemes by hue difference

- id: q4-003
  type: recall
  stem:
    ja: PCCSで、類似色相配色とされる色相差の範囲を答えよ。
    en: In PCCS, what range of hue difference makes a similar-hue scheme (類似色相配色)?
  recallAnswer:
    ja: 色相差2〜3
    en: A hue difference of 2 to 3
  explanation:
    ja: 色相環上の角度では30〜45度に当たり、共通の色みを保ちながら適度な変化がつく。色相差1は隣接色相配色、4からは中差色相配色である。
    en: This is 30 to 45 degrees on the circle, enough for some variety while the colors still share a hue component. A difference of 1 is adjacent, and intermediate-hue schemes begin at 4.
  explanationFigure:
    kind: swatches
    colors:
      - { color: v6, label: v6 }
      - { color: v8, label: v8 }
  basis:
    ja: PCCS（日本色研配色体系）の色相差による配色分類
    en: PCCS classification of schemes by hue difference

- id: q4-004
  type: recall
  stem:
    ja: 色相環を分割する配色のうち、図の位置関係にある2色を用いるものを何というか。
    en: Among the schemes made by dividing the hue circle, what is the name of the one that uses two hues placed as shown?
  figure:
    kind: hueCircle
    system: pccs
    marked: [6, 18]
    connect: true
  recallAnswer:
    ja: ダイアード
    en: Dyad
  explanation:
    ja: ダイアードは色相環を2等分する位置の2色配色で、PCCSでは色相差12の補色どうしになる。ビコロールも2色配色であるが、明快な対比があればよく、補色である必要はない。
    en: A dyad takes two hues that cut the circle in half, which in PCCS are complements 12 steps apart. A bicolore scheme also has two colors, but it needs only a crisp contrast, not complements.
  basis:
    ja: PCCS色相環の分割による配色
    en: Schemes by division of the PCCS hue circle

- id: q4-005
  type: recall
  stem:
    ja: PCCSの24色相環でトライアドをつくるとき、各色の間の色相差はいくつになるか。
    en: In a triad on the 24-hue PCCS circle, what is the hue difference between the colors?
  recallAnswer: '8'
  explanation:
    ja: トライアドは色相環を3等分するので、24÷3＝8となる。どの2色をとっても対照色相の関係にある。色相差6はテトラード、4はヘクサードの間隔である。
    en: A triad divides the circle into three, and 24 ÷ 3 = 8. Any two of its hues are contrasting hues. A step of 6 gives a tetrad and a step of 4 a hexad.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [8, 16, 24]
    connect: true
  basis:
    ja: PCCS色相環の分割による配色
    en: Schemes by division of the PCCS hue circle

- id: q4-006
  type: recall
  stem:
    ja: 色相環上で図の位置関係にある3色を用いる配色を何というか。
    en: What is the name of the scheme that uses three hues placed on the circle as shown?
  figure:
    kind: hueCircle
    system: pccs
    marked: [8, 19, 21]
    connect: true
  recallAnswer:
    ja: スプリットコンプリメンタリー（分裂補色配色）
    en: Split complementary
  explanation:
    ja: 8:Yの補色である20:Vを使わず、その両隣の19と21に分けた配色で、結ぶと細長い二等辺三角形になる。正三角形になるトライアドと違い、よく似た2色と対照的な1色で構成される。
    en: Instead of 20:V, the complement of 8:Y, it uses the neighbors 19 and 21, forming a narrow isosceles triangle. Unlike the equilateral triad, it sets two similar hues against one contrasting hue.
  basis:
    ja: PCCS色相環の分割による配色
    en: Schemes by division of the PCCS hue circle

- id: q4-007
  type: recall
  stem:
    ja: 多色配色で、トーンは自由に選びながら、全体を一つの色みで支配して統一する技法を何というか。
    en: Which technique unifies a many-color scheme by letting one hue family govern the whole while tones are chosen freely?
  recallAnswer:
    ja: ドミナントカラー配色
    en: Dominant color scheme
  explanation:
    ja: ドミナントは「支配的な」という意味で、夕日に染まった風景のように一つの色みが全体を覆う。トーンをそろえて色相を自由にするドミナントトーン配色とは、そろえる要素が逆である。
    en: 'One hue pervades the whole, as in a landscape bathed in sunset light. A dominant tone scheme does the reverse: it fixes the tone and leaves hue free.'
  explanationFigure:
    kind: swatches
    colors: [lt4, b6, v4, d6, dk4]
  basis:
    ja: 配色技法の用語（ドミナントカラー）
    en: Color scheme terminology (dominant color)

- id: q4-008
  type: recall
  stem:
    ja: 日なたの葉は黄み寄りに、日陰の葉は青み寄りに見える。この関係にならい、近い色相のうち黄に近い色を明るくする配色を何というか。
    en: Sunlit leaves look yellower and shaded leaves bluer. What is the scheme that follows this by taking nearby hues and making the one nearer yellow lighter?
  recallAnswer:
    ja: ナチュラルハーモニー（ナチュラル配色）
    en: Natural harmony
  explanation:
    ja: ルードが指摘した色相の自然連鎖に沿う配色で、見慣れた明暗関係のためなじみやすい。ベージュや緑で自然らしさを表す「ナチュラル」のイメージとは別の概念で、どの色相域でもつくれる。
    en: It follows the natural order of hues described by Rood, so its light-dark relation feels familiar. It is not the same as the “natural” image of beiges and greens, and it can be built anywhere on the hue circle.
  explanationFigure:
    kind: swatches
    colors:
      - { color: b10, label: { ja: 日なた b10, en: Sunlit b10 } }
      - { color: dp12, label: { ja: 日陰 dp12, en: Shaded dp12 } }
  basis:
    ja: ルード『現代色彩学』（色相の自然連鎖）
    en: Rood, Modern Chromatics (the natural order of hues)

- id: q4-009
  type: recall
  stem:
    ja: 色相と明度の関係を自然の見え方とは逆にした、図のような配色を何というか。
    en: What is the name for a scheme like the one shown, which reverses the relation between hue and lightness found in nature?
  figure:
    kind: swatches
    colors:
      - { color: dk8, label: dk8 }
      - { color: lt20, label: lt20 }
  recallAnswer:
    ja: コンプレックスハーモニー（コンプレックス配色）
    en: Complex harmony
  explanation:
    ja: 黄（dk8）が暗く、青紫（lt20）が明るいので、黄に近い色ほど明るいという自然の序列が逆転している。ナチュラルハーモニーのなじみやすさに対し、見慣れない新鮮さや意外性が生まれる。
    en: The yellow (dk8) is dark and the violet (lt20) is light, which inverts the natural order in which hues nearer yellow are lighter. Where natural harmony feels familiar, this feels novel and unexpected.
  basis:
    ja: 配色技法の用語（コンプレックスハーモニー）
    en: Color scheme terminology (complex harmony)

- id: q4-010
  type: recall
  stem:
    ja: 色相環の分割による配色で、図のようにトライアドの3色へ白と黒を加えたものを何というか。
    en: Among hue-circle division schemes, what is a triad plus white and black, as shown, called?
  figure:
    kind: swatches
    colors: [W, v2, v10, v18, Bk]
  recallAnswer:
    ja: ペンタード
    en: Pentad
  explanation:
    ja: ペンタードは5色配色で、色相環をほぼ5等分する方法と、トライアドに白と黒を加える方法がある。テトラードに白と黒を加えた6色はヘクサードである。
    en: A pentad has five colors, taken either at five nearly equal steps around the circle or as a triad plus white and black. A tetrad plus white and black makes a six-color hexad.
  basis:
    ja: イッテン『色彩の芸術』
    en: Itten, The Art of Color

- id: q4-011
  type: choice
  stem:
    ja: PCCSの色相環で、図に示した2色相の色相差と配色の分類の組み合わせとして、正しいものはどれか。
    en: For the two hues marked on the PCCS circle, which gives the correct hue difference and class of scheme?
  figure:
    kind: hueCircle
    system: pccs
    marked: [3, 22]
    connect: true
  choices:
    - ja: 色相差5の類似色相配色
      en: Difference 5, similar hues
    - ja: 色相差5の中差色相配色
      en: Difference 5, intermediate hues
    - ja: 色相差19の対照色相配色
      en: Difference 19, contrasting hues
    - ja: 色相差7の中差色相配色
      en: Difference 7, intermediate hues
  answerIndex: 1
  explanation:
    ja: 色相差は色相環の近い側を回って数えるので、22から24を経て3までの5である。色相差4〜7は中差色相配色に当たる。番号を単に引いた19は遠回りの数え方で、色相差が12を超えることはない。
    en: 'Hue difference is counted the short way around: from 22 past 24 to 3 is 5 steps. Differences of 4 to 7 are intermediate. Plain subtraction gives 19, the long way around, but a hue difference never exceeds 12.'
  basis:
    ja: PCCS（日本色研配色体系）の色相差による配色分類
    en: PCCS classification of schemes by hue difference

- id: q4-012
  type: choice
  stem:
    ja: PCCSの色相環を等分してつくる配色のうち、色相差12の補色の対を一つも含まないものはどれか。
    en: Of the schemes made by dividing the PCCS circle equally, which contains no pair of complements 12 steps apart?
  choices:
    - { ja: ダイアード, en: Dyad }
    - { ja: テトラード, en: Tetrad }
    - { ja: ヘクサード, en: Hexad }
    - { ja: トライアド, en: Triad }
  answerIndex: 3
  explanation:
    ja: トライアドは色相環の3等分で、どの2色も色相差8の対照色相になり、真向かいの色を含まない。偶数に等分する配色には必ず補色の対があり、ダイアードは1組、テトラードは2組、ヘクサードは3組を含む。
    en: A triad divides the circle into three, so any two of its hues are contrasting hues 8 steps apart and none lies opposite another. Division by an even number always yields complements, with one pair in a dyad, two in a tetrad and three in a hexad.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [6, 14, 22]
    connect: true
  basis:
    ja: PCCS色相環の分割による配色
    en: Schemes by division of the PCCS hue circle

- id: q4-013
  type: choice
  stem:
    ja: ドミナントカラー配色に当たるものはどれか。
    en: Which of these is a dominant color scheme?
  choices:
    - ja: p16・b18・sf16・dk18
      en: p16, b18, sf16, dk18
    - ja: lt2・lt8・lt14・lt20
      en: lt2, lt8, lt14, lt20
    - ja: dp2・dp8・dp12・dp18
      en: dp2, dp8, dp12, dp18
    - ja: v4・p12・dk22・b8
      en: v4, p12, dk22, b8
  choiceSwatches:
    - [p16, b18, sf16, dk18]
    - [lt2, lt8, lt14, lt20]
    - [dp2, dp8, dp12, dp18]
    - [v4, p12, dk22, b8]
  answerIndex: 0
  explanation:
    ja: p16・b18・sf16・dk18は、トーンはさまざまでも色相が青系にそろっている。ltだけ、あるいはdpだけで多くの色相を並べたものは、トーンで統一するドミナントトーン配色である。色相もトーンも異なる配色には、全体を支配する要素がない。
    en: The set p16, b18, sf16, dk18 varies in tone but stays within the blues. Many hues all in lt, or all in dp, make a dominant tone scheme. A set that varies in both hue and tone has no governing element.
  basis:
    ja: 配色技法の用語（ドミナントカラー）
    en: Color scheme terminology (dominant color)

- id: q4-014
  type: choice
  stem:
    ja: ブランドカラーのv18に、補色色相配色にはならない範囲で、PCCSの対照色相配色となる色を合わせたい。条件に合う色はどれか。
    en: A brand color is v18. The client wants a partner that forms a PCCS contrasting-hue scheme without reaching a complementary one. Which color qualifies?
  choices:
    - v6
    - v12
    - v3
    - v23
  answerIndex: 2
  explanation:
    ja: 対照色相配色の色相差は8〜10であり、18と3は24をまたいで色相差9になる。v6は色相差12の補色色相配色、v12は色相差6、v23は色相差5でともに中差色相配色である。
    en: Contrasting hues are 8 to 10 steps apart, and 18 to 3, counted past 24, is 9. Hue 6 is the complement at 12 steps, while hues 12 and 23 are intermediate at 6 and 5 steps.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [3, 18]
    connect: true
  basis:
    ja: PCCS（日本色研配色体系）の色相差による配色分類
    en: PCCS classification of schemes by hue difference

- id: q4-015
  type: choice
  stem:
    ja: 図の2色相にもう1色相を加え、PCCSでトライアドを完成させたい。加える色相はどれか。
    en: Which hue must be added to the two marked hues to complete a PCCS triad?
  figure:
    kind: hueCircle
    system: pccs
    marked: [4, 12]
  choices:
    - 16:gB
    - 24:RP
    - 20:V
    - 8:Y
  answerIndex: 2
  explanation:
    ja: トライアドは色相差8ずつの3色なので、4、12に続くのは20である。16:gBは4の補色、24:RPは12の補色であり、どちらを加えても正三角形にならない。8:Yは2色相の中間にすぎない。
    en: A triad’s hues are 8 steps apart, so 4 and 12 are followed by 20. Hue 16:gB is the complement of 4 and 24:RP the complement of 12; neither makes an equilateral triangle. Hue 8:Y merely lies midway between the two.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [4, 12, 20]
    connect: true
  basis:
    ja: PCCS色相環の分割による配色
    en: Schemes by division of the PCCS hue circle

- id: q4-016
  type: choice
  stem:
    ja: ナチュラルハーモニーになっている配色はどれか。
    en: Which pair is a natural harmony?
  choices:
    - ja: dk6・lt4
      en: dk6, lt4
    - ja: lt6・dp4
      en: lt6, dp4
    - { ja: lt12・dk10, en: 'lt12, dk10' }
    - ja: dp14・lt16
      en: dp14, lt16
  choiceSwatches:
    - [dk6, lt4]
    - [lt6, dp4]
    - [lt12, dk10]
    - [dp14, lt16]
  answerIndex: 1
  explanation:
    ja: lt6とdp4では、黄（8:Y）に近い色相6のほうが明るく、色相の自然連鎖に沿っている。dk6とlt4、dk10とlt12、dp14とlt16は、いずれも黄に近いほうの色相が暗く、コンプレックスハーモニーの関係である。
    en: In lt6 with dp4, hue 6, which is nearer yellow (8:Y), is the lighter color, in line with the natural order of hues. In dk6 with lt4, dk10 with lt12 and dp14 with lt16, the hue nearer yellow is darker, which is the relation of complex harmony.
  basis:
    ja: ルード『現代色彩学』（色相の自然連鎖）
    en: Rood, Modern Chromatics (the natural order of hues)

- id: q4-017
  type: choice
  stem:
    ja: PCCSの色相環で図の4色相を用いた配色について、正しい記述はどれか。
    en: Which statement is true of a scheme that uses the four PCCS hues shown?
  figure:
    kind: hueCircle
    system: pccs
    marked: [2, 8, 14, 20]
    connect: true
  choices:
    - ja: 2組の補色対からなるテトラードである
      en: It is a tetrad made of two complementary pairs
    - ja: 2組の補色対からなるヘクサードである
      en: It is a hexad made of two complementary pairs
    - ja: 隣り合う色が対照色相のテトラードである
      en: It is a tetrad whose neighbors are contrasting hues
    - ja: 隣り合う色が類似色相のテトラードである
      en: It is a tetrad whose neighbors are similar hues
  answerIndex: 0
  explanation:
    ja: 色相環を4等分するテトラードで、対角の2と14、8と20がそれぞれ補色になる。隣り合う色の色相差は6なので、対照色相でも類似色相でもなく中差色相である。ヘクサードは6色配色を指す。
    en: Dividing the circle into four gives a tetrad, whose diagonals, 2 with 14 and 8 with 20, are complements. Neighbors are 6 steps apart, which is intermediate rather than contrasting or similar. A hexad has six colors.
  basis:
    ja: PCCS色相環の分割による配色
    en: Schemes by division of the PCCS hue circle

- id: q4-018
  type: choice
  stem:
    ja: PCCSの色相差と配色の分類の対応として、誤っているものはどれか。
    en: Which pairing of a PCCS hue difference with its class of scheme is wrong?
  choices:
    - ja: 色相差4は中差色相配色
      en: Difference 4 is intermediate
    - ja: 色相差10は対照色相配色
      en: Difference 10 is contrasting
    - ja: 色相差7は対照色相配色
      en: Difference 7 is contrasting
    - ja: 色相差11は補色色相配色
      en: Difference 11 is complementary
  answerIndex: 2
  explanation:
    ja: 色相差7は中差色相配色（4〜7）の上限であり、対照色相配色は8〜10である。補色色相配色には、真向かいの色相差12だけでなく11も含まれる。
    en: A difference of 7 is the top of the intermediate range (4 to 7); contrasting hues run from 8 to 10. Complementary schemes include a difference of 11 as well as the exact opposite at 12.
  basis:
    ja: PCCS（日本色研配色体系）の色相差による配色分類
    en: PCCS classification of schemes by hue difference

- id: q4-019
  type: choice
  stem:
    ja: v2とv14のダイアードを、v2を残したままスプリットコンプリメンタリーに変えたい。v14の代わりに用いる2色はどれか。
    en: You want to turn the dyad of v2 and v14 into a split complementary while keeping v2. Which two colors replace v14?
  choices:
    - ja: v13とv15
      en: v13 and v15
    - ja: v10とv18
      en: v10 and v18
    - ja: v8とv20
      en: v8 and v20
    - ja: v1とv3
      en: v1 and v3
  answerIndex: 0
  explanation:
    ja: 補色の14をその両隣の13と15に分けると、v2を頂点とする二等辺三角形になる。v10とv18では正三角形のトライアドになる。v1とv3はv2自身の両隣であり、補色の対比が失われる。
    en: Splitting the complement, 14, into its neighbors 13 and 15 makes an isosceles triangle with v2 at the apex. Using v10 and v18 makes an equilateral triad. Colors v1 and v3 flank v2 itself, so the complementary contrast is lost.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [2, 13, 15]
    connect: true
  basis:
    ja: PCCS色相環の分割による配色
    en: Schemes by division of the PCCS hue circle

- id: q4-020
  type: choice
  stem:
    ja: 図のPとQは、どちらも色相差12の配色である。Qのほうが穏やかに見える理由として、最も適切なものはどれか。
    en: P and Q both have a hue difference of 12. What best explains why Q looks calmer?
  figure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: v2, figure: v14, label: P }
      - { ground: ltg2, figure: ltg14, label: Q }
  choices:
    - ja: 彩度が低いと、類似色相配色に分類されるから
      en: Low saturation reclassifies the pair as similar hues
    - ja: 2色の明度差が、Pよりも大きくなっているから
      en: Its two colors differ more in lightness than P’s do
    - ja: 2色の彩度差が、Pよりも大きくなっているから
      en: Its two colors differ more in saturation than P’s do
    - ja: 彩度が低いと、色相の違いが印象に与える影響が弱まるから
      en: Low saturation weakens the impact of a difference in hue
  answerIndex: 3
  explanation:
    ja: 高彩度では色相の関係が印象を左右するが、低彩度では色みが弱く、トーンの印象が前に出る。彩度が変わっても、色相差による分類は補色色相配色のままである。PもQも、2色の間に明度差や彩度差はほとんどない。
    en: Hue relations drive the impression of vivid colors, but at low saturation the hues are faint and tone takes over. The pair is still classed as complementary whatever its saturation. Neither P nor Q has a real difference in lightness or saturation between its two colors.
  basis:
    ja: PCCSの色相とトーンによる配色
    en: Schemes by hue and tone in PCCS

- id: q4-021
  type: choice
  stem:
    ja: PCCSの色相環を6等分するヘクサードを、色相番号2を含めてつくる。この配色に含まれない色相はどれか。
    en: A hexad divides the PCCS circle into six equal steps and includes hue 2. Which hue is not in it?
  choices:
    - 6:yO
    - 12:G
    - 18:B
    - 22:P
  answerIndex: 1
  explanation:
    ja: 24÷6＝4なので、2から4ずつ進んだ2、6、10、14、18、22の6色相になる。12:Gは2との色相差が10で、4の倍数ではないため含まれない。このヘクサードは3組の補色対からなる。
    en: Since 24 ÷ 6 = 4, the hues are 2, 6, 10, 14, 18 and 22. Hue 12:G is 10 steps from hue 2, not a multiple of 4, so it is left out. The hexad consists of three complementary pairs.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [2, 6, 10, 14, 18, 22]
    connect: true
  basis:
    ja: PCCS色相環の分割による配色
    en: Schemes by division of the PCCS hue circle

- id: q4-022
  type: choice
  stem:
    ja: 図の色に1色を合わせ、類似色相のコンプレックスハーモニーをつくりたい。条件に合う色はどれか。
    en: You want to add one color to the one shown to make a complex harmony of similar hues. Which color qualifies?
  figure:
    kind: swatches
    colors:
      - { color: d12, label: d12 }
  choices:
    - ja: 浅い黄緑（lt10）
      en: Light yellow-green (lt10)
    - ja: 暗い青緑（dk14）
      en: Dark blue-green (dk14)
    - ja: 浅い青紫（lt20）
      en: Light violet (lt20)
    - ja: 浅い青緑（lt14）
      en: Light blue-green (lt14)
  choiceSwatches:
    - [lt10]
    - [dk14]
    - [lt20]
    - [lt14]
  answerIndex: 3
  explanation:
    ja: lt14は色相差2で、d12より黄から遠いのに明るいため、自然の明暗関係と逆になる。明るい黄緑や暗い青緑を合わせるとナチュラルハーモニーになる。lt20は明暗こそ逆転しているが、色相差8で類似色相ではない。
    en: Color lt14 is 2 steps away and is lighter than d12 although farther from yellow, which reverses the natural order. Light yellow-green or dark blue-green would make a natural harmony. Color lt20 does reverse the order, but at 8 steps it is not a similar hue.
  explanationFigure:
    kind: swatches
    colors:
      - { color: d12, label: d12 }
      - { color: lt14, label: lt14 }
  basis:
    ja: PCCSの色相差と色相の自然連鎖
    en: PCCS hue difference and the natural order of hues
