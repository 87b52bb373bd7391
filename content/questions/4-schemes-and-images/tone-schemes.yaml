- id: q4-023
  type: recall
  stem:
    ja: PCCSで、dp4とdp16の組み合わせは、トーンの関係による三つの分類のうち何配色に当たるか。
    en: Of the three PCCS classes of scheme based on tone relation, which one is dp4 with dp16?
  recallAnswer:
    ja: 同一トーン配色
    en: Identical-tone scheme
  explanation:
    ja: 色相番号は違っても、トーン記号はどちらもdpである。色相は補色の関係にあるが、濃く深い調子が共通するため、トーンのイメージによってまとまる。
    en: The hue numbers differ, but both tone symbols are dp. Although the hues are complements, their shared deep character holds the pair together.
  explanationFigure:
    kind: swatches
    colors:
      - { color: dp4, label: dp4 }
      - { color: dp16, label: dp16 }
  basis:
    ja: PCCS（日本色研配色体系）のトーンによる配色分類
    en: PCCS classification of schemes by tone

- id: q4-024
  type: recall
  stem:
    ja: PCCSのトーンの関係による三つの分類で、図の位置関係にある二つのトーンの配色を何というか。
    en: Of the three PCCS classes of scheme based on tone relation, which one combines two tones placed as shown?
  figure:
    kind: toneMap
    hue: 12
    marked: [p, lt]
    labels: marked
  recallAnswer:
    ja: 類似トーン配色
    en: Similar-tone scheme
  explanation:
    ja: pとltはトーン図で隣り合い、明度も彩度も近い。共通のイメージを保ちながら、同一トーン配色よりも少し変化がつく。図の上で大きく離れたトーンどうしなら対照トーン配色になる。
    en: The p and lt tones are neighbors on the tone map, close in both lightness and saturation. They keep a common image with a little more variety than one tone alone. Tones far apart on the map would make a contrasting-tone scheme.
  basis:
    ja: PCCS（日本色研配色体系）のトーンによる配色分類
    en: PCCS classification of schemes by tone

- id: q4-025
  type: recall
  stem:
    ja: PCCSのトーンの関係による三つの分類で、図の2色の配色は何配色に当たるか。
    en: Of the three PCCS classes of scheme based on tone relation, which one is the pair shown?
  figure:
    kind: swatches
    colors:
      - { color: v18, label: v18 }
      - { color: p18, label: p18 }
  recallAnswer:
    ja: 対照トーン配色
    en: Contrasting-tone scheme
  explanation:
    ja: vは彩度が最も高いトーン、pは高明度で低彩度のトーンであり、トーン図の上で大きく離れている。色相が同じであることは、トーンによる分類には影響しない。
    en: The v tone is the most saturated, and p is light and weak, so they lie far apart on the tone map. Sharing a hue has no bearing on how a pair is classed by tone.
  basis:
    ja: PCCS（日本色研配色体系）のトーンによる配色分類
    en: PCCS classification of schemes by tone

- id: q4-026
  type: recall
  stem:
    ja: 多色配色で、色相は自由に選びながら全体を一つの色調で統一する技法を、「支配的な」を意味する語を用いて何というか。
    en: Which technique, named with a word meaning “ruling,” unifies a many-color scheme under a single tone while hues are chosen freely?
  recallAnswer:
    ja: ドミナントトーン配色
    en: Dominant tone scheme
  explanation:
    ja: 色相が多くても、トーンのもつイメージが全体の印象を決める。多色の商品群にシリーズとしての統一感を与えるときなどに有効である。色相のほうをそろえる技法は、ドミナントカラー配色である。
    en: However many hues it has, the image of the tone sets the overall impression. It is useful for making a many-color product range read as one series. Fixing the hue instead gives a dominant color scheme.
  explanationFigure:
    kind: swatches
    colors: [b2, b6, b10, b16, b22]
  basis:
    ja: 配色技法の用語（ドミナントトーン）
    en: Color scheme terminology (dominant tone)

- id: q4-027
  type: recall
  stem:
    ja: 「同系色の濃淡」ともいわれ、色相をそろえて明度差を大きくとる配色技法を何というか。
    en: Which technique keeps to one hue family and uses large differences in lightness, giving light and dark versions of one color?
  recallAnswer:
    ja: トーンオントーン配色
    en: Tone-on-tone scheme
  explanation:
    ja: 名称は「トーンを重ねる」という意味で、色相で統一し、明度で変化をつける。名前の似たトーンイントーン配色は、トーンの差を小さく抑える技法である。
    en: 'The name means layering one tone on another: hue gives the unity and lightness the variety. The similarly named tone-in-tone scheme keeps differences of tone small.'
  explanationFigure:
    kind: swatches
    colors: [p12+, sf12, dk12]
  basis:
    ja: 配色技法の用語（トーンオントーン）
    en: Color scheme terminology (tone on tone)

- id: q4-028
  type: recall
  stem:
    ja: トーンオントーン配色と対にして扱われ、同一または類似のトーンの範囲内で色相に変化をつける配色技法を何というか。
    en: Which technique, the counterpart of tone on tone, varies hue while staying within the same or neighboring tones?
  recallAnswer:
    ja: トーンイントーン配色
    en: Tone-in-tone scheme
  explanation:
    ja: トーンの差が小さいため、色どうしの調子がそろって見える。色相を自由としてドミナントトーン配色と同じに扱う説明と、近い色相に限る説明があるが、トーンをそろえる点は共通する。
    en: With little difference in tone, the colors share one character. Some authors leave hue free and equate it with dominant tone, while others limit it to nearby hues, but all agree that tone is held together.
  explanationFigure:
    kind: swatches
    colors: [lt4, lt6, lt8]
  basis:
    ja: 配色技法の用語（トーンイントーン）
    en: Color scheme terminology (tone in tone)

- id: q4-029
  type: recall
  stem:
    ja: 図に示した範囲のトーンだけでまとめる、穏やかで控えめな配色を特に何というか。
    en: What is the specific name for a quiet, restrained scheme built only from the tones marked in the figure?
  figure:
    kind: toneMap
    hue: 6
    marked: [sf, d, ltg, g]
    labels: marked
  recallAnswer:
    ja: トーナル配色
    en: Tonal scheme
  explanation:
    ja: トーナル配色は、dトーンを中心に、sf、ltg、gといった灰みのある中間色で構成する。色相は自由に選べる。同じ中間色でも、彩度の高いsトーンは通常含めない。
    en: A tonal scheme centers on the d tone and draws on the other grayed tones sf, ltg and g. Hues may be chosen freely. The s tone is also a grayed tone, but it is highly saturated and normally left out.
  basis:
    ja: 配色技法の用語（トーナル）
    en: Color scheme terminology (tonal)

- id: q4-030
  type: recall
  stem:
    ja: 単色で描く絵画技法の名に由来し、遠目には1色に見えるほど色相もトーンも近い配色を何というか。
    en: Which scheme, named after a monochrome painting technique, is so close in hue and tone that it looks like one color from a distance?
  recallAnswer:
    ja: カマイユ配色
    en: Camaïeu
  explanation:
    ja: 色相、明度、彩度のいずれの差もごく小さく、繊細であいまいな表情をねらう。同じ色相でまとめても、明度差をはっきりつければトーンオントーン配色になる。
    en: Differences in hue, lightness and saturation are all tiny, for a subtle, blurred effect. The same hue with a clear lightness difference would be tone on tone.
  explanationFigure:
    kind: swatches
    colors: [5PB 7/4, 5PB 6.5/4, 5PB 7/5]
  basis:
    ja: 配色技法の用語（カマイユ）
    en: Color scheme terminology (camaïeu)

- id: q4-031
  type: recall
  stem:
    ja: ほぼ1色に見える配色よりも色相やトーンをわずかにずらした配色を、「偽りの」を意味するフランス語をつけて何というか。
    en: Which scheme, named with the French word for “false,” shifts hue or tone slightly more than one that reads as a single color?
  recallAnswer:
    ja: フォカマイユ配色
    en: Faux camaïeu
  explanation:
    ja: フォ（faux）は「偽りの」という意味で、カマイユ配色に似ているが差が少し大きいことを表す。差は類似色相や類似トーンの程度にとどまり、全体としては穏やかな配色である。
    en: Faux marks it as resembling camaïeu but with slightly larger differences. Those differences stay within similar hues and similar tones, so the whole remains gentle.
  explanationFigure:
    kind: swatches
    colors:
      - { color: lt2, label: lt2 }
      - { color: lt4, label: lt4 }
  basis:
    ja: 配色技法の用語（フォカマイユ）
    en: Color scheme terminology (faux camaïeu)

- id: q4-032
  type: recall
  stem:
    ja: PCCSのp22とdkg22を組み合わせた対照トーン配色で、強い対照をなすのは色の三属性のうちどれか。
    en: In the PCCS contrasting-tone scheme of p22 with dkg22, which of the three attributes of color is in strong contrast?
  recallAnswer:
    ja: 明度
    en: Lightness
  explanation:
    ja: トーン図の縦方向は明度、横方向は彩度に対応する。pとdkgは同じ低彩度の列の上端と下端にあるので、彩度は共通で明度だけが大きく異なる。
    en: The tone map’s vertical direction is lightness and its horizontal direction saturation. The p and dkg tones are the top and bottom of the same low-saturation column, so they share saturation and differ greatly only in lightness.
  explanationFigure:
    kind: toneMap
    hue: 22
    marked: [p, dkg]
  basis:
    ja: PCCS（日本色研配色体系）のトーンによる配色分類
    en: PCCS classification of schemes by tone

- id: q4-033
  type: choice
  stem:
    ja: トーンオントーン配色に当たるものはどれか。
    en: Which of these is a tone-on-tone scheme?
  choices:
    - ja: lt4・d4・dk4
      en: lt4, d4, dk4
    - ja: lt4・lt12・lt20
      en: lt4, lt12, lt20
    - ja: lt4・d12・dk20
      en: lt4, d12, dk20
    - ja: v4・W・v18
      en: v4, W, v18
  choiceSwatches:
    - [lt4, d4, dk4]
    - [lt4, lt12, lt20]
    - [lt4, d12, dk20]
    - [v4, W, v18]
  answerIndex: 0
  explanation:
    ja: lt4・d4・dk4は、色相が共通で明度が大きく変化している。ltだけで色相を変えたものはドミナントトーン配色、高彩度の2色と白の組み合わせはトリコロール配色である。lt4・d12・dk20は明度差はあるが、色相がそろっていない。
    en: The set lt4, d4, dk4 shares one hue and changes greatly in lightness. Different hues all in lt make a dominant tone scheme, and two vivid colors with white make a tricolore. The set lt4, d12, dk20 has the lightness steps but no common hue.
  basis:
    ja: 配色技法の用語（トーンオントーン）
    en: Color scheme terminology (tone on tone)

- id: q4-034
  type: choice
  stem:
    ja: 民芸品店から、包装紙をトーナル配色にしたいと依頼された。条件に合うものはどれか。
    en: A folk-craft store asks for wrapping paper in a tonal scheme. Which one qualifies?
  choices:
    - ja: b4・b10・b16
      en: b4, b10, b16
    - ja: lt4・p10・lt16
      en: lt4, p10, lt16
    - ja: dk4・dp10・dk16
      en: dk4, dp10, dk16
    - ja: d4・sf10・d16
      en: d4, sf10, d16
  choiceSwatches:
    - [b4, b10, b16]
    - [lt4, p10, lt16]
    - [dk4, dp10, dk16]
    - [d4, sf10, d16]
  answerIndex: 3
  explanation:
    ja: トーナル配色は、dやsfなど灰みを含む中間色でまとめる。bやlt、pは白を加えた明清色、dkやdpは黒を加えた暗清色である。淡い色や暗い色も落ち着いて見えることはあるが、濁りのない清色の配色はトーナルとは呼ばない。
    en: A tonal scheme uses grayed tones such as d and sf. The b, lt and p tones are tints made with white, and dk and dp are shades made with black. Pale or dark colors can look quiet too, but a scheme of clear, ungrayed tones is not called tonal.
  explanationFigure:
    kind: toneMap
    hue: 4
    marked: [sf, d, ltg, g]
  basis:
    ja: 配色技法の用語（トーナル）
    en: Color scheme terminology (tonal)

- id: q4-035
  type: choice
  stem:
    ja: カマイユ配色に当たるものはどれか。
    en: Which of these is a camaïeu scheme?
  choices:
    - ja: 5G 8/4・5G 3/4
      en: 5G 8/4, 5G 3/4
    - ja: 5G 7/4・7.5G 6.5/4
      en: 5G 7/4, 7.5G 6.5/4
    - ja: 5G 7/4・5RP 7/4
      en: 5G 7/4, 5RP 7/4
    - ja: 5G 5/10・N9.5
      en: 5G 5/10, N9.5
  choiceSwatches:
    - [5G 8/4, 5G 3/4]
    - [5G 7/4, 7.5G 6.5/4]
    - [5G 7/4, 5RP 7/4]
    - [5G 5/10, N9.5]
  answerIndex: 1
  explanation:
    ja: 5G 7/4と7.5G 6.5/4は色相と明度がわずかに違うだけで、ほぼ1色に見える。5G 8/4と5G 3/4は明度差の大きいトーンオントーン配色、鮮やかな緑と白はビコロール配色である。5G 7/4と5RP 7/4は明度と彩度が同じでも、色相が正反対である。
    en: The pair 5G 7/4 and 7.5G 6.5/4 differs only slightly in hue and value and reads almost as one color. The pair 5G 8/4 and 5G 3/4 is tone on tone, and vivid green with white is bicolore. The pair 5G 7/4 and 5RP 7/4 matches in value and chroma but has opposite hues.
  basis:
    ja: 配色技法の用語（カマイユ）
    en: Color scheme terminology (camaïeu)

- id: q4-036
  type: choice
  stem:
    ja: PCCSで、dpトーンと組み合わせたときに類似トーン配色になるトーンはどれか。
    en: In PCCS, which tone makes a similar-tone scheme with the dp tone?
  choices:
    - ja: ltトーン
      en: The lt tone
    - ja: ltgトーン
      en: The ltg tone
    - ja: dkトーン
      en: The dk tone
    - ja: pトーン
      en: The p tone
  answerIndex: 2
  explanation:
    ja: dkはトーン図でdpの隣にあり、どちらも純色に黒を加えた暗清色である。lt、ltg、pはdpより明度が高く彩度も低いため、dpとは隣り合わない。
    en: The dk tone lies next to dp on the tone map, and both are shades made by adding black to a pure color. The lt, ltg and p tones are lighter and less saturated than dp and do not border it.
  explanationFigure:
    kind: toneMap
    hue: 2
    marked: [dp, dk]
  basis:
    ja: PCCS（日本色研配色体系）のトーンによる配色分類
    en: PCCS classification of schemes by tone

- id: q4-037
  type: choice
  stem:
    ja: 図の4色をドミナントトーン配色にしたいが、1色だけが統一を乱している。差し替えるべき色はどれか。
    en: The four colors shown are meant to be a dominant tone scheme, but one breaks the unity. Which should be replaced?
  figure:
    kind: swatches
    colors:
      - { color: dp2, label: P }
      - { color: dp8, label: Q }
      - { color: ltg14, label: R }
      - { color: dp20, label: S }
  choices:
    - P
    - Q
    - S
    - R
  answerIndex: 3
  explanation:
    ja: P、Q、Sは濃いdpトーンであるが、Rだけは明るい灰みのltgトーンである。QはPやSより明るく見えるが、これは黄の色相がもともと高明度なためで、トーンは同じである。Rをdp14に替えれば全体がそろう。
    en: P, Q and S are in the deep dp tone, while R alone is in the light grayish ltg tone. Q looks lighter than P and S only because yellow is an inherently light hue; its tone is the same. Changing R to dp14 unifies the set.
  explanationFigure:
    kind: swatches
    colors:
      - { color: dp2, label: P dp2 }
      - { color: dp8, label: Q dp8 }
      - { color: dp14, label: R dp14 }
      - { color: dp20, label: S dp20 }
    caption: { ja: Rをltg14からdp14に替えた配色, en: With R changed from ltg14 to dp14 }
  basis:
    ja: 配色技法の用語（ドミナントトーン）
    en: Color scheme terminology (dominant tone)

- id: q4-038
  type: choice
  stem:
    ja: 同じ赤の色相で、明度差は小さく抑え、彩度の対照を際立たせたい。最も適切な組み合わせはどれか。
    en: Within one red hue, you want a strong contrast of saturation with little difference in lightness. Which pair is best?
  choices:
    - ja: lt2・dk2
      en: lt2, dk2
    - ja: b2・dp2
      en: b2, dp2
    - ja: v2・g2
      en: v2, g2
    - ja: p2・ltg2
      en: p2, ltg2
  choiceSwatches:
    - [lt2, dk2]
    - [b2, dp2]
    - [v2, g2]
    - [p2, ltg2]
  answerIndex: 2
  explanation:
    ja: v2（9s）とg2（2s）は彩度差が7あるが、明度は4.5と4でほぼ等しい。lt2とdk2、b2とdp2、p2とltg2は、それぞれトーン図の同じ列にあって彩度が等しく、違うのは明度である。
    en: Colors v2 (9s) and g2 (2s) are 7 steps apart in saturation but nearly equal in lightness, at 4.5 and 4. The pairs lt2 with dk2, b2 with dp2 and p2 with ltg2 each share a column of the tone map, so they match in saturation and differ in lightness.
  explanationFigure:
    kind: toneMap
    hue: 2
    marked: [v, g]
  basis:
    ja: PCCS（日本色研配色体系）のトーンによる配色分類
    en: PCCS classification of schemes by tone

- id: q4-039
  type: choice
  stem:
    ja: 図の配色をPCCSの色相とトーンの両面から分類したものとして、正しいものはどれか。
    en: How is the pair shown classed in PCCS by both hue and tone?
  figure:
    kind: swatches
    colors:
      - { color: lt24, label: lt24 }
      - { color: dk2, label: dk2 }
  choices:
    - ja: 類似色相・類似トーン
      en: Similar hues, similar tones
    - ja: 対照色相・対照トーン
      en: Contrasting hues, contrasting tones
    - ja: 対照色相・類似トーン
      en: Contrasting hues, similar tones
    - ja: 類似色相・対照トーン
      en: Similar hues, contrasting tones
  answerIndex: 3
  explanation:
    ja: 色相番号24と2は番号こそ離れているが、色相環の上では差が2の類似色相である。ltとdkは彩度が同じでも明度が大きく離れた対照トーンである。色相で統一し、トーンで変化をつけた配色といえる。
    en: Hues 24 and 2 look far apart as numbers but are only 2 steps apart on the circle, so they are similar. The lt and dk tones share a saturation but are far apart in lightness, so they contrast. Hue gives this pair its unity and tone its variety.
  basis:
    ja: PCCSの色相とトーンによる配色
    en: Schemes by hue and tone in PCCS

- id: q4-040
  type: choice
  stem:
    ja: PCCSの同一トーン配色のうち、2色の明度差が最も大きいものはどれか。
    en: Which of these PCCS identical-tone pairs has the largest difference in lightness?
  choices:
    - ja: v8とv20
      en: v8 and v20
    - ja: v2とv14
      en: v2 and v14
    - ja: p8とp20
      en: p8 and p20
    - ja: dkg8とdkg20
      en: dkg8 and dkg20
  answerIndex: 0
  explanation:
    ja: 同じトーンでも明度は色相によって異なり、その開きは高彩度のトーンで大きい。v8は明度8、v20は3.5で、差は4.5になる。同じ黄と青紫でもpやdkgでは差が1程度であり、v2とv14は明度がほぼ等しい。
    en: Lightness varies with hue inside one tone, and the spread is greatest in the saturated tones. Color v8 has lightness 8 and v20 has 3.5, a difference of 4.5. The same yellow and violet differ by only about 1 in p or dkg, and v2 and v14 are about equally light.
  explanationFigure:
    kind: swatches
    colors:
      - { color: v8, label: v8 }
      - { color: v20, label: v20 }
      - { color: p8, label: p8 }
      - { color: p20, label: p20 }
  basis:
    ja: PCCSのトーンと明度の関係
    en: The relation between tone and lightness in PCCS

- id: q4-041
  type: choice
  stem:
    ja: 図の2色でつくった柄は、離れると無地に見えてしまう。Qだけを変えてトーンオントーン配色にする方法はどれか。
    en: A pattern in the two colors shown looks plain from a distance. Which change to Q alone makes it a tone-on-tone scheme?
  figure:
    kind: swatches
    colors:
      - { color: 5B 8/4, label: P }
      - { color: 5B 7.5/4, label: Q }
  choices:
    - ja: トーンは変えず、色相を補色にする
      en: Keep its tone and switch to the opposite hue
    - ja: 色相は変えず、明度を大きく下げる
      en: Keep its hue and make it much darker
    - ja: トーンは変えず、色相を少しずらす
      en: Keep its tone and nudge its hue
    - ja: 色相を補色にし、明度も大きく下げる
      en: Switch to the opposite hue and make it much darker
  answerIndex: 1
  explanation:
    ja: 現状は差がごく小さいカマイユ配色であり、色相を保って明度差を広げればトーンオントーン配色になる。色相を少しずらすだけではフォカマイユ配色にとどまる。補色にすると、同系色という条件から外れる。
    en: The pair is now a camaïeu, and widening the lightness gap within the same hue makes it tone on tone. A slight hue shift only makes it a faux camaïeu. Switching to the complement breaks the requirement of one hue family.
  explanationFigure:
    kind: swatches
    colors:
      - { color: 5B 8/4, label: P }
      - { color: 5B 3/4, label: { ja: 変更後のQ, en: Q after change } }
  basis:
    ja: 配色技法の用語（トーンオントーン、カマイユ）
    en: Color scheme terminology (tone on tone, camaïeu)

- id: q4-042
  type: choice
  stem:
    ja: 配色の目的と技法の組み合わせとして、最も不適切なものはどれか。
    en: Which pairing of a design goal with a technique is least appropriate?
  choices:
    - ja: 多色の商品群を同じ雰囲気にする：ドミナントトーン
      en: 'One mood across a many-color product line: dominant tone'
    - ja: 青系だけで明暗のめりはりを出す：トーンオントーン
      en: 'Strong light and dark using only blues: tone on tone'
    - ja: 遠く離れた場所からも柄をはっきり見せる：フォカマイユ
      en: 'A pattern that reads clearly from a long distance: faux camaïeu'
    - ja: 多くの色相を使いつつ渋くまとめる：トーナル
      en: 'A subdued look that still uses many hues: tonal'
  answerIndex: 2
  explanation:
    ja: フォカマイユ配色は色相差もトーン差も小さく、離れると柄がぼやけるため、明快さを求める用途には向かない。ドミナントトーンは色調の共通性、トーンオントーンは同系色の明度差、トーナルは中間色の落ち着きを生かす技法である。
    en: Faux camaïeu has small differences in both hue and tone, so a pattern blurs at a distance and cannot look crisp. Dominant tone exploits a shared tone, tone on tone the lightness steps within one hue, and tonal the calm of grayed tones.
  basis:
    ja: 配色技法の用語（トーンを基準とする配色）
    en: Color scheme terminology (tone-based techniques)

- id: q4-043
  type: choice
  stem:
    ja: 一つの配色で同時に成り立たせることができない技法の組み合わせはどれか。
    en: Which two techniques cannot both describe the same color scheme?
  choices:
    - ja: カマイユとダイアード
      en: Camaïeu and dyad
    - ja: トーナルとトライアド
      en: Tonal and triad
    - ja: ドミナントトーンとテトラード
      en: Dominant tone and tetrad
    - ja: トーンオントーンとドミナントカラー
      en: Tone on tone and dominant color
  answerIndex: 0
  explanation:
    ja: カマイユは色相差がほとんどないこと、ダイアードは補色であることが条件なので、両立しない。トーナルとドミナントトーンは色相を限定しないため、色相環の分割と組み合わせられる。トーンオントーンは色相で統一する配色であり、ドミナントカラーの一種といえる。
    en: Camaïeu requires almost no hue difference and a dyad requires complements, so they exclude each other. Tonal and dominant tone leave hue free, so they can be combined with a division of the circle. Tone on tone is unified by hue and is itself a kind of dominant color scheme.
  explanationFigure:
    kind: swatches
    colors:
      - { color: d2, label: d2 }
      - { color: d10, label: d10 }
      - { color: d18, label: d18 }
    caption:
      { ja: トーナルであり、トライアドでもある配色, en: A scheme that is both tonal and a triad }
  basis:
    ja: 配色技法の用語とPCCS色相環の分割
    en: Color scheme terminology and division of the PCCS hue circle

- id: q4-044
  type: choice
  stem:
    ja: 図の色に合わせる色を、PCCSで「中差色相」かつ「類似トーン」という条件で選ぶ。両方を満たす色はどれか。
    en: You need a partner for the color shown that is both an intermediate hue and a similar tone in PCCS. Which color meets both conditions?
  figure:
    kind: swatches
    colors:
      - { color: lt8, label: lt8 }
  choices:
    - ja: 暗い青緑（dk14）
      en: Dark blue-green (dk14)
    - ja: 薄い青緑（p14）
      en: Pale blue-green (p14)
    - ja: 明るい黄緑（b10）
      en: Bright yellow-green (b10)
    - ja: 柔らかい青紫（sf20）
      en: Soft violet (sf20)
  choiceSwatches:
    - [dk14]
    - [p14]
    - [b10]
    - [sf20]
  answerIndex: 1
  explanation:
    ja: p14はlt8との色相差が6の中差色相で、pはltの隣のトーンである。dk14は色相の条件は満たすが対照トーンになる。b10とsf20は類似トーンであるが、色相差はそれぞれ2と12である。
    en: Color p14 is 6 hue steps from lt8, an intermediate hue, and p is next to lt on the tone map. Color dk14 has the right hue but a contrasting tone. Colors b10 and sf20 have similar tones, but their hue differences are 2 and 12.
  explanationFigure:
    kind: toneMap
    hue: 14
    marked: [lt, p]
  basis:
    ja: PCCSの色相とトーンによる配色
    en: Schemes by hue and tone in PCCS
