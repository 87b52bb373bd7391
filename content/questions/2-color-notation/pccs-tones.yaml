- id: q2-045
  type: recall
  stem:
    ja: PCCSのトーンは、色の三属性のうち、どの二つを合わせた概念か。
    en: A PCCS tone combines which two of the three attributes of color?
  recallAnswer: { ja: 明度と彩度, en: Lightness and saturation }
  explanation:
    ja: トーンは、明るい、濃い、くすんだといった色の調子を、明度と彩度の組み合わせでまとめたものである。トーン図では縦軸が明度、横軸が彩度を表す。色相とトーンの二つで色を表せるため、PCCSはヒュートーンシステムとも呼ばれる。
    en: A tone groups colors by character, such as bright, deep or dull, through a combination of lightness and saturation. On the tone map, lightness runs vertically and saturation horizontally. Because hue and tone are enough to name a color, PCCS is called a hue-tone system.
  explanationFigure:
    kind: toneMap
    hue: 2
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-046
  type: recall
  stem:
    ja: PCCSで、有彩色のトーンは何種類に分けられているか。
    en: Into how many tones does PCCS divide the chromatic colors?
  recallAnswer: { ja: 12種類, en: 12 tones }
  explanation:
    ja: 高彩度のv、b、s、dp、中彩度のlt、sf、d、dk、低彩度のp、ltg、g、dkgの12種類である。無彩色はこれとは別に、W、ltGy、mGy、dkGy、Bkの5種類に分けられる。
    en: There are four of high saturation (v, b, s, dp), four of medium (lt, sf, d, dk) and four of low (p, ltg, g, dkg). The neutrals are counted separately, as W, ltGy, mGy, dkGy and Bk.
  explanationFigure:
    kind: toneMap
    hue: 16
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-047
  type: recall
  stem:
    ja: 図のPCCSトーン図で、印をつけたトーンの名称は何か。
    en: What is the name of the tone marked on this PCCS tone map?
  figure:
    kind: toneMap
    hue: 12
    marked: [sf]
    labels: none
  recallAnswer: { ja: ソフトトーン（sf）, en: Soft (sf) }
  explanation:
    ja: 印は中彩度の列の上から2番目で、「柔らかい」「穏やかな」と形容されるソフトトーンである。すぐ上はライト、すぐ下はダルで、同じ高さの無彩色寄りにはライトグレイッシュがある。
    en: 'The mark is second from the top in the medium-saturation column: the soft tone, described as gentle and calm. Light is just above it and dull just below, with light grayish beside it toward the neutrals.'
  explanationFigure:
    kind: toneMap
    hue: 12
    marked: [sf]
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-048
  type: recall
  stem:
    ja: 図の5色は、色相は異なるがPCCSの同じトーンに属する。そのトーンの名称は何か。
    en: These five colors differ in hue but belong to one PCCS tone. Which tone?
  figure:
    kind: swatches
    colors: [p2, p6, p8, p10, p14]
  recallAnswer: { ja: ペールトーン（p）, en: Pale (p) }
  explanation:
    ja: どの色も白に近いほど明度が高く、彩度は低いので、ペールトーンである。「薄い」「軽い」「優しい」といった印象が色相を超えて共通する。ライトトーンは色みがもっとはっきりし、ライトグレイッシュトーンはもう少し暗く灰みを帯びる。
    en: All five are nearly as light as white and low in saturation, which is the pale tone. They share a thin, airy, gentle feel whatever the hue. The light tone has clearly more color, and light grayish is a little darker and grayer.
  explanationFigure:
    kind: toneMap
    hue: 2
    marked: [p]
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-049
  type: recall
  stem:
    ja: 図のPCCSトーン図で印をつけた三つのトーンは、色の成り立ちによる分類でまとめて何と呼ばれるか。
    en: The three tones marked on this PCCS tone map form one class, defined by what is mixed into the pure color. What is the class called?
  figure:
    kind: toneMap
    hue: 4
    marked: [b, lt, p]
  recallAnswer: { ja: 明清色, en: Tints (light clear colors) }
  explanation:
    ja: b、lt、pは純色に白だけを加えた色にあたり、トーン図の上の縁に並ぶ。純色に黒だけを加えた下の縁のdp、dk、dkgは暗清色である。どちらも灰みがなく、合わせて清色という。
    en: Tones b, lt and p amount to a pure color plus white, and they line the top edge of the map. Along the bottom edge, dp, dk and dkg are shades, made with black alone. Neither group looks grayish, so both are called clear colors.
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-050
  type: recall
  stem:
    ja: PCCSで、純色に灰色を加えたような色を、清色に対して何というか。
    en: In PCCS, what is the term for colors that look like a pure color mixed with gray, as opposed to clear colors?
  recallAnswer: { ja: 中間色（濁色）, en: Intermediate (muddy) colors }
  explanation:
    ja: 中間色にあたるトーンはs、sf、d、ltg、gの五つで、トーン図の内側に位置する。ここでいう中間とは明清色と暗清色の間のことである。暖色でも寒色でもない色相を指す中性色とは別の用語である。
    en: Five tones are intermediate, s, sf, d, ltg and g, and they fill the interior of the tone map. The name refers to lying between the tints and the shades. It should not be confused with the term for hues that are neither warm nor cool.
  explanationFigure:
    kind: toneMap
    hue: 4
    marked: [s, sf, d, ltg, g]
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-051
  type: recall
  stem:
    ja: PCCSで「濃い」「充実した」「伝統的な」と形容されるトーンは何か。
    en: Which PCCS tone is described as rich, substantial and traditional?
  recallAnswer: { ja: ディープトーン（dp）, en: Deep (dp) }
  explanation:
    ja: ディープトーンは純色に黒を少し加えた調子で、彩度が高いまま明度が下がる。さらに黒を加えたダークトーンは中彩度になり、「暗い」「大人っぽい」「円熟した」と形容される。
    en: The deep tone is a pure color with a little black, darker but still highly saturated. With more black it becomes the dark tone, of medium saturation, which is described as grown-up and mature.
  explanationFigure:
    kind: swatches
    colors: [dp2, dp6, dp12, dp18, dp22]
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-052
  type: recall
  stem:
    ja: PCCSで、各色相の純色に共通して与えられている彩度の値を、記号をつけて答えよ。
    en: What saturation does PCCS assign to the pure color of every hue? Include the letter.
  recallAnswer: 9s
  explanation:
    ja: PCCSは、どの色相でも純色を9sとし、同じ明度の無彩色との間を等しく見える間隔で分ける。sはsaturationの頭文字である。最高彩度の数値が色相ごとに異なるマンセル表色系とは、この点が違う。
    en: PCCS sets each hue’s pure color at 9s and divides the distance to the gray of the same lightness into visually equal steps. The s stands for saturation. In the Munsell system, by contrast, the highest chroma differs from hue to hue.
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-053
  type: recall
  stem:
    ja: 明度4.5の灰色を、PCCSのトーン記号による表示ではどう書くか。
    en: How is a gray of lightness 4.5 written in PCCS tone notation?
  recallAnswer: Gy-4.5
  explanation:
    ja: トーン記号では、灰色はGyに明度の数値を添え、白はW、黒はBkと書く。同じ灰色をPCCSの三属性による表示で書くとn-4.5、マンセル記号ではN4.5になる。
    en: In tone notation a gray is Gy followed by its lightness, while white is W and black Bk. The same gray is n-4.5 in PCCS three-attribute notation and N4.5 in Munsell notation.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: W, label: W }
      - { color: Gy-4.5, label: Gy-4.5 }
      - { color: Bk, label: Bk }
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-054
  type: recall
  stem:
    ja: PCCSの明度は、色票の黒から白までが0.5きざみで何段階に分けられているか。
    en: From its black chip to its white chip, in steps of 0.5, how many levels does the PCCS lightness scale have?
  recallAnswer: { ja: 17段階, en: 17 levels }
  explanation:
    ja: 黒を1.5、白を9.5とし、その間を0.5きざみにするので、両端を含めて17段階になる。中央の灰色は5.5である。明度の数値はマンセル明度に合わせてある。
    en: Black is 1.5 and white 9.5, so half steps give 17 levels, counting both ends. The middle gray is 5.5. The numbers correspond to Munsell value.
  explanationFigure:
    kind: swatches
    colors:
      - { color: Bk, label: '1.5' }
      - { color: Gy-3.5, label: '3.5' }
      - { color: Gy-5.5, label: '5.5' }
      - { color: Gy-7.5, label: '7.5' }
      - { color: W, label: '9.5' }
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-055
  type: choice
  stem:
    ja: PCCSのトーン記号「dk2」にあたる色はどれか。
    en: Which color is dk2 in PCCS tone notation?
  choices: [sf2, dk18, dk2, v2]
  choiceSwatches: [[sf2], [dk18], [dk2], [v2]]
  answerIndex: 2
  explanation:
    ja: dkはダークトーン、2は色相2:R（赤）を表すので、暗い赤である。暗い青はトーンが同じで色相の違うdk18である。柔らかい赤のsf2と鮮やかな赤のv2は、色相が同じでトーンが違う。
    en: The dk means the dark tone and the 2 means hue 2:R, so the color is a dark red. The dark blue, dk18, has the right tone but the wrong hue. The soft sf2 and vivid v2 have the right hue but the wrong tone.
  explanationFigure:
    kind: toneMap
    hue: 2
    marked: [dk]
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-056
  type: choice
  stem:
    ja: 図の色をPCCSのトーン記号で表したものとして、最も適切なものはどれか。
    en: Which PCCS tone notation best describes the color shown?
  figure:
    kind: swatches
    colors: [g14]
  choices: [ltg14, g14, dp14, lt14]
  answerIndex: 1
  explanation:
    ja: 図の色は色みがごく弱く、明度は中程度よりやや低いので、グレイッシュトーンの青緑g14である。ltg14は同じ低彩度でもずっと明るい。dp14は濃い青緑、lt14は明るく澄んだ青緑になる。
    en: The color has very little saturation and is a bit darker than medium, which makes it the grayish blue green g14. ltg14 is equally weak but much lighter. dp14 is a rich blue green, and lt14 a light, clear one.
  explanationFigure:
    kind: toneMap
    hue: 14
    marked: [g]
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-057
  type: choice
  stem:
    ja: 3色すべてがPCCSの同じトーンに属している組はどれか。
    en: In which set do all three colors belong to the same PCCS tone?
  choices: ['p18, b18, dk18', 'v4, ltg10, dk16', 'dkg4, lt10, v16', 'd4, d10, d16']
  choiceSwatches: [[p18, b18, dk18], [v4, ltg10, dk16], [dkg4, lt10, v16], [d4, d10, d16]]
  answerIndex: 3
  explanation:
    ja: d4、d10、d16は色相が違っても、中明度・中彩度のくすんだ調子が共通するダルトーンである。青の濃淡の組は、色相が同じでトーンが異なる。トーンが同じかどうかは、色相ではなく明度と彩度の調子で判断する。
    en: Though their hues differ, d4, d10 and d16 share the muted, medium-light character of the dull tone. The set of light and dark blues has one hue but three tones. Tone is judged from lightness and saturation, not from hue.
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-058
  type: choice
  stem:
    ja: PCCSの三属性による表示「8:Y-8.0-9s」と同じ色を表すトーン記号はどれか。
    en: Which tone notation names the same color as the PCCS three-attribute notation 8:Y-8.0-9s?
  choices: [v8, s8, b8, s9]
  answerIndex: 0
  explanation:
    ja: 三属性による表示は色相、明度、彩度の順で、この色は色相8、明度8.0、彩度9sである。9sはビビッドトーンだけの彩度なので、v8になる。末尾のsは彩度の記号であり、ストロングトーンを指すのではない。
    en: 'The notation gives hue, lightness and saturation in that order: hue 8, lightness 8.0, saturation 9s. Only the vivid tone reaches 9s, so the color is v8. The final s is the symbol for saturation and does not mean the strong tone.'
  explanationFigure:
    kind: toneMap
    hue: 8
    marked: [v]
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-059
  type: choice
  stem:
    ja: PCCSで中彩度とされる彩度の範囲と、そこに属するトーンの組み合わせとして正しいものはどれか。
    en: Which correctly gives the medium saturation band of PCCS and two tones that belong to it?
  choices:
    - ja: 3s〜5sで、ltやdkが属する
      en: 3s to 5s, including lt and dk
    - ja: 3s〜5sで、ltgやgが属する
      en: 3s to 5s, including ltg and g
    - ja: 4s〜6sで、ltやdkが属する
      en: 4s to 6s, including lt and dk
    - ja: 4s〜6sで、ltgやgが属する
      en: 4s to 6s, including ltg and g
  answerIndex: 2
  explanation:
    ja: PCCSの彩度は、1s〜3sが低彩度、4s〜6sが中彩度、7s〜9sが高彩度である。中彩度のトーンは、トーン図で縦に並ぶlt、sf、d、dkの四つである。ltgとgは中間色だが、彩度は2sで低彩度に属する。
    en: PCCS counts 1s to 3s as low saturation, 4s to 6s as medium and 7s to 9s as high. The medium tones are lt, sf, d and dk, which form one column of the tone map. Tones ltg and g are intermediate colors, but at 2s their saturation is low.
  explanationFigure:
    kind: toneMap
    hue: 24
    marked: [lt, sf, d, dk]
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-060
  type: choice
  stem:
    ja: PCCSの暗清色にあたるトーンだけを挙げたものはどれか。
    en: Which list contains only PCCS shades (dark clear colors)?
  choices:
    - { ja: d、dk、dkg, en: 'd, dk, dkg' }
    - { ja: dp、dk、dkg, en: 'dp, dk, dkg' }
    - { ja: dp、ltg、dkg, en: 'dp, ltg, dkg' }
    - { ja: s、dp、dk, en: 's, dp, dk' }
  answerIndex: 1
  explanation:
    ja: 暗清色は純色に黒だけを加えた調子の色で、トーン図の下の縁にあるdp、dk、dkgが該当する。dkgは名前に「灰み」とあるが暗清色に入る。d、ltg、sは、灰色を含む中間色である。
    en: 'Shades are pure colors with only black added: dp, dk and dkg, along the bottom edge of the tone map. Dark grayish counts as a shade despite its name. Tones d, ltg and s contain gray and are intermediate colors.'
  explanationFigure:
    kind: toneMap
    hue: 6
    marked: [dp, dk, dkg]
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-061
  type: choice
  stem:
    ja: 図はPCCSのb16である。「色相と彩度は変えずに、もっと暗くしたい」という要望に合う色はどれか。
    en: The figure shows PCCS b16. A client wants it darker, with the same hue and PCCS saturation. Which color fits?
  figure:
    kind: swatches
    colors:
      - { color: b16, label: b16 }
  choices: [dk16, d16, dp18, dp16]
  answerIndex: 3
  explanation:
    ja: b、s、dpは彩度がともに8sで、この順に明度が下がる。したがって、色相番号16のままdpに移せばよい。d16やdk16も暗くはなるが彩度が5sに下がり、dp18は色相が変わる。
    en: Tones b, s and dp all have saturation 8s and get darker in that order, so the answer keeps hue 16 and moves to dp. Both d16 and dk16 are darker too, but their saturation drops to 5s, and dp18 changes the hue.
  explanationFigure:
    kind: toneMap
    hue: 16
    marked: [b, dp]
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-062
  type: choice
  stem:
    ja: 左から右へ、色相を変えずにPCCSの彩度が順に高くなり、トーン図を横に進んでいる並びはどれか。
    en: Which row moves across the PCCS tone map within one hue, with saturation rising at every step from left to right?
  choices: ['g2, d2, s2', 'lt2, sf2, dk2', 'dkg2, g2, p2', 'v2, b2, p2']
  choiceSwatches: [[g2, d2, s2], [lt2, sf2, dk2], [dkg2, g2, p2], [v2, b2, p2]]
  answerIndex: 0
  explanation:
    ja: g、d、sの彩度は2s、5s、8sで、明度をほぼ保ったまま色みが強くなる。lt、sf、dkはすべて5s、dkg、g、pはすべて2sで、変わっているのは明度である。v、b、pの並びは、明るくなりながら彩度が下がる。
    en: Tones g, d and s have saturations 2s, 5s and 8s, growing more colorful at nearly constant lightness. Tones lt, sf and dk are all 5s, and dkg, g and p all 2s, so those rows change in lightness. From v through b to p, saturation falls as the color lightens.
  explanationFigure:
    kind: toneMap
    hue: 2
    marked: [g, d, s]
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-063
  type: choice
  stem:
    ja: PCCSのトーンと、それを表す日本語の形容語の組み合わせとして、誤っているものはどれか。
    en: Which PCCS tone is paired with the wrong Japanese descriptor?
  choices:
    - { ja: ビビッド：さえた, en: 'Vivid: saeta (brilliant)' }
    - { ja: ペール：薄い, en: 'Pale: usui (thin)' }
    - { ja: ライト：明るい, en: 'Light: akarui (bright)' }
    - { ja: ダル：鈍い, en: 'Dull: nibui (muted)' }
  answerIndex: 2
  explanation:
    ja: PCCSでライトトーンを表す形容語は「浅い」であり、「明るい」はブライトトーンの形容語である。JISの系統色名では「明るい」の略号がltなので、二つの体系を混同しやすい。
    en: In PCCS the light tone is asai, literally shallow, and akarui belongs to the bright tone. The two are easily confused because JIS systematic color names use lt as the abbreviation for akarui.
  explanationFigure:
    kind: toneMap
    hue: 18
    marked: [lt, b]
  basis:
    ja: PCCS（日本色研配色体系）
    en: PCCS (Practical Color Co-ordinate System)

- id: q2-064
  type: choice
  stem:
    ja: PCCSのビビッドトーンの3色を、明度の高い順に並べたものはどれか。
    en: Which lists three PCCS vivid colors from the highest lightness to the lowest?
  choices:
    - ja: v8、v20、v4
      en: v8, v20, v4
    - ja: v8、v4、v20
      en: v8, v4, v20
    - ja: v4、v8、v20
      en: v4, v8, v20
    - ja: v4、v20、v8
      en: v4, v20, v8
  answerIndex: 1
  explanation:
    ja: 同じトーンでも明度は色相によって異なり、その差は高彩度のトーンほど大きい。ビビッドトーンでは黄のv8が8.0で最も高く、赤みの橙のv4は5.5、青紫のv20は3.5である。
    en: Lightness varies with hue inside a tone, most of all in the saturated tones. Among the vivids, yellow v8 is the highest at 8.0, reddish orange v4 is 5.5, and violet v20 is only 3.5.
  explanationFigure:
    kind: swatches
    colors:
      - { color: v8, label: v8 }
      - { color: N8, label: '8.0' }
      - { color: v4, label: v4 }
      - { color: N5.5, label: '5.5' }
      - { color: v20, label: v20 }
      - { color: N3.5, label: '3.5' }
    caption:
      ja: 各色と同じ明度の灰色
      en: Each color beside the gray of equal lightness
  basis:
    ja: PCCSとマンセル明度の対応
    en: PCCS-to-Munsell value correspondence

- id: q2-065
  type: choice
  stem:
    ja: 図の2色は、PCCSではどちらも彩度9sだが、マンセル彩度は14と10で異なる。その理由はどれか。
    en: Both colors shown have PCCS saturation 9s, yet their Munsell chromas are 14 and 10. Why?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: v2, label: 4R 4.5/14 }
      - { color: v14, label: 5BG 4.5/10 }
  choices:
    - ja: PCCSは、色相ごとの純色を基準に彩度を目盛るから
      en: PCCS scales saturation relative to the pure color of each hue
    - ja: PCCSは、明度が等しい色に同じ彩度を与えるから
      en: PCCS gives the same saturation to colors of equal lightness
    - ja: PCCSは、マンセル彩度9以上をすべて9sとするから
      en: PCCS treats every Munsell chroma of 9 or more as 9s
    - ja: PCCSは、補色どうしの彩度を平均して表すから
      en: PCCS averages the saturation of complementary colors
  answerIndex: 0
  explanation:
    ja: PCCSの彩度は、各色相の純色を9sにそろえた相対的な尺度である。マンセル彩度は全色相に共通の歩幅で測るため、純色の値は色相によって違う。マンセル彩度が9以上でも、たとえば彩度12のs2は8sであり、9sになるとは限らない。
    en: 'PCCS saturation is relative, with each hue’s pure color set at 9s. Munsell chroma uses one step size for all hues, so pure colors reach different numbers. A chroma of 9 or more need not be 9s: s2 has chroma 12 but is 8s.'
  basis:
    ja: PCCSとマンセル彩度の対応
    en: PCCS-to-Munsell chroma correspondence

- id: q2-066
  type: choice
  stem:
    ja: マンセル記号で3PB 2/5と測定された色を、PCCSのトーン記号で記録する。最も近いものはどれか。
    en: A color measures 3PB 2/5 in Munsell notation. Which PCCS tone notation is the closest?
  choices: [sf18, dk12, v18, dk18]
  answerIndex: 3
  explanation:
    ja: 3PBはPCCSの色相18:Bにあたり、明度2は低く、彩度5は純色の半分弱なので、ダークトーンのdk18になる。sf18は彩度が近いが明度は5、v18は彩度が11.5である。dk12は暗い緑で、色相が異なる。
    en: Munsell 3PB is PCCS hue 18:B, and a low value of 2 with a chroma a little under half the pure color’s puts it in the dark tone. sf18 has a similar chroma but a value of 5, and v18 has a chroma of 11.5. dk12 is a dark green.
  explanationFigure:
    kind: toneMap
    hue: 18
    marked: [dk]
  basis:
    ja: PCCSとマンセル表色系の対応
    en: PCCS-to-Munsell correspondence
