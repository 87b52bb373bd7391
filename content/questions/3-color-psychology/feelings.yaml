- id: q3-067
  type: recall
  stem:
    ja: 同じ距離に置いても、ほかの色より手前にあるように見える色を何というか。
    en: What is the term for a color that seems nearer than other colors at the same distance?
  recallAnswer:
    ja: 進出色
    en: Advancing color
  explanation:
    ja: 一般に赤や橙、黄などの暖色は手前に、青などの寒色は奥に見え、後者を後退色という。距離ではなく大きさが増して見える色は膨張色である。
    en: Warm colors such as red, orange and yellow generally seem nearer, while cool colors such as blue seem farther and are called receding. A color that gains in apparent size rather than nearness is an expanding color.
  explanationFigure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: Bk, figure: v4, label: { ja: 進出色, en: Advancing } }
      - { ground: Bk, figure: v18, label: { ja: 後退色, en: Receding } }
  basis:
    ja: 色の距離感（進出色と後退色）
    en: Apparent distance of colors (advancing and receding colors)

- id: q3-068
  type: recall
  stem:
    ja: 図のPとQの中央の正方形は同じ寸法である。Pの中央のように、実際より大きく見える色を何というか。
    en: The center squares of P and Q are the same size. What is the term for a color that, like P’s center, looks larger than it is?
  figure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: N1.5, figure: N9.5, label: P }
      - { ground: N9.5, figure: N1.5, label: Q }
  recallAnswer:
    ja: 膨張色
    en: Expanding color
  explanation:
    ja: 見かけの大きさは主に明度で決まり、明るい色ほど、また背景が暗いほど大きく見える。Qの中央のように小さく締まって見える暗い色は収縮色という。
    en: 'Apparent size depends mainly on lightness: the lighter the color and the darker its ground, the larger it looks. A dark color that looks small and compact, like Q’s center, is a contracting color.'
  basis:
    ja: 色の大小感（膨張色と収縮色）
    en: Apparent size of colors (expanding and contracting colors)

- id: q3-069
  type: recall
  stem:
    ja: 図の色のように、暖かさも冷たさもはっきりとは感じさせない色相の色を何というか。
    en: What is the term for hues like those shown, which feel neither clearly warm nor clearly cool?
  figure:
    kind: swatches
    layout: separate
    colors: [v10, v12, v22]
  recallAnswer:
    ja: 中性色
    en: Temperature-neutral colors
  explanation:
    ja: PCCSでは、暖色と寒色の間にある黄緑から緑と、青紫から赤紫の色相が中性色に当たる。名前の似た中間色は灰みを含むトーンの分類であり、温度感による分類ではない。
    en: 'In PCCS these are the hues between the warm and cool ranges: yellow-green to green, and violet to red-purple. The similar term 中間色 names the grayed tones and has nothing to do with temperature.'
  basis:
    ja: PCCSの暖色・寒色・中性色
    en: Warm, cool and neutral hues in PCCS

- id: q3-070
  type: recall
  stem:
    ja: 色の「軽い・重い」という印象を最も強く左右するのは、色の三属性のうちどれか。
    en: Which of the three attributes of color most strongly governs how heavy a color feels?
  recallAnswer:
    ja: 明度
    en: Lightness
  explanation:
    ja: 色相にかかわらず、明るい色は軽く、暗い色は重く感じられる。色相が主に左右するのは寒暖感、彩度が主に左右するのは派手・地味の印象である。
    en: Whatever the hue, light colors feel lightweight and dark colors heavy. Hue mainly governs warmth, and saturation mainly governs showiness.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: p16, label: { ja: 軽い, en: Lightweight } }
      - { color: dkg16, label: { ja: 重い, en: Heavy } }
  basis:
    ja: 色の感情効果と色の三属性の対応
    en: Emotional effects of color in relation to its three attributes

- id: q3-071
  type: recall
  stem:
    ja: 色の連想を二つに大別するとき、赤から「情熱」や「危険」を思い浮かべるような連想を何というか。
    en: Color associations fall into two broad kinds. Which kind is it when red brings to mind “passion” or “danger”?
  recallAnswer: { ja: 抽象的連想, en: Abstract association }
  explanation:
    ja: 抽象的連想は、色から感情や概念など形のないものを思い浮かべることをいう。赤から「リンゴ」や「炎」のように実在する事物を思い浮かべるものは、具体的連想である。
    en: An abstract association links a color to something intangible, such as a feeling or concept. Linking red to real things such as an apple or a flame is concrete association.
  basis: { ja: 色の連想（具体的連想と抽象的連想）, en: Color association (concrete and abstract) }

- id: q3-072
  type: recall
  stem:
    ja: 特に探していない人の注意までも自然に引きつける、色の目立ちやすさを何というか。
    en: What is the term for a color’s power to catch the attention of people who are not looking for it?
  recallAnswer:
    ja: 誘目性
    en: Conspicuity (attention value)
  explanation:
    ja: 誘目性は一般に、無彩色より有彩色、低彩度色より高彩度色、寒色より暖色で高い。探している対象の見つけやすさは視認性といい、見る人が注意を向けているかどうかで区別する。
    en: Conspicuity is generally higher for chromatic than neutral colors, for vivid than weak ones, and for warm than cool ones. Ease of finding something that is being sought is visibility (視認性); the difference is whether the viewer is already attending.
  basis:
    ja: 色の機能的効果（誘目性）
    en: Functional effects of color (conspicuity)

- id: q3-073
  type: recall
  stem:
    ja: 路線図で各路線を別々の色にするときに求められる、複数の対象の見分けやすさを何というか。
    en: What is the term for how easily several items can be told apart, as when each line on a transit map gets its own color?
  recallAnswer:
    ja: 識別性
    en: Distinguishability
  explanation:
    ja: 識別性を高めるには、互いに十分に異なる色を選び、色数を増やしすぎないようにする。一つの対象が注意を引く誘目性や、背景から発見されやすい視認性とは異なり、対象どうしの区別が問題になる。
    en: It improves when the colors differ clearly from one another and are not too many. Unlike conspicuity or visibility, which concern one item against its surroundings, it is about telling items from each other.
  basis:
    ja: 色の機能的効果（識別性）
    en: Functional effects of color (distinguishability)

- id: q3-074
  type: recall
  stem:
    ja: 色からの連想が社会で広く共有され、「白は純潔」のように、色が特定の概念を表すようになったものを何というか。
    en: When an association is so widely shared that a color comes to stand for an idea, as white does for purity, what is this called?
  recallAnswer:
    ja: 色の象徴
    en: Color symbolism
  explanation:
    ja: 連想は個人の経験によっても異なるが、集団の中で定着すると象徴として意味を伝える働きをもつ。象徴は文化や時代によって異なるため、海外向けの計画では現地での意味を確かめる必要がある。
    en: Associations vary with personal experience, but once one is established in a group it communicates meaning as a symbol. Symbols differ among cultures and eras, so a design for another market needs its local meanings checked.
  basis:
    ja: 色の連想と象徴
    en: Color association and symbolism

- id: q3-075
  type: recall
  stem:
    ja: 共感覚のうち、音を聞くと色が感じられるものを特に何というか。
    en: What is the specific name for the form of synesthesia in which sounds evoke colors?
  recallAnswer:
    ja: 色聴
    en: Colored hearing (chromesthesia)
  explanation:
    ja: 共感覚は、一つの刺激から別の種類の感覚が自動的に生じる現象で、一部の人だけが体験する。音と色の対応は人によって違うが同じ人の中では安定しており、誰もが行う連想や比喩とは区別される。
    en: In synesthesia, which only some people have, one stimulus automatically evokes another kind of sensation. The sound-color pairings differ among people but are stable within each person, which sets them apart from ordinary association or metaphor.
  basis:
    ja: 共感覚（色聴）に関する知覚研究
    en: Perceptual research on synesthesia (colored hearing)

- id: q3-076
  type: recall
  stem:
    ja: 青いインクで書かれた「赤」という文字のインクの色を答えようとすると、反応が遅れたり誤ったりする。この現象を何というか。
    en: Naming the ink color is slow and error-prone when the word “red” is printed in blue. What is this phenomenon called?
  recallAnswer:
    ja: ストループ効果
    en: The Stroop effect
  explanation:
    ja: 文字の意味が自動的に読み取られ、色を答える処理に干渉するために起こる。表示を設計するときは、色と言葉の示す内容が食い違わないようにする。
    en: The word’s meaning is read automatically and interferes with naming the color. In designing signs and controls, keep what the color says consistent with what the words say.
  basis:
    ja: ストループ効果（Stroop, 1935年）
    en: The Stroop effect (Stroop, 1935)

- id: q3-077
  type: choice
  stem:
    ja: スポーツイベントの会場を、気分が高ぶる色で演出したい。興奮感を最も与えやすい色はどれか。
    en: A sports venue needs a color that stirs people up. Which color is most likely to feel exciting?
  choices:
    - ja: さえた青（v18）
      en: Vivid blue (v18)
    - ja: さえた赤（v2）
      en: Vivid red (v2)
    - ja: 灰みの赤（g2）
      en: Grayish red (g2)
    - ja: 薄い赤みの橙（p4）
      en: Pale reddish orange (p4)
  choiceSwatches:
    - [v18]
    - [v2]
    - [g2]
    - [p4]
  answerIndex: 1
  explanation:
    ja: 興奮感は、暖色系の色相と高い彩度がそろったときに強くなる。灰みの赤や薄い橙は暖色でも彩度が低く、さえた青は高彩度でも寒色なので、興奮感は弱い。
    en: Excitement is strongest when a warm hue is also highly saturated. Grayish red and pale orange are warm but weak, and vivid blue is saturated but cool, so none of them is very exciting.
  basis:
    ja: 色の感情効果と色の三属性の対応
    en: Emotional effects of color in relation to its three attributes

- id: q3-078
  type: choice
  stem:
    ja: 色の印象と、それを最も強く左右する色の属性の組み合わせとして、正しいものはどれか。
    en: Which correctly pairs an impression of a color with the attribute that most strongly governs it?
  choices:
    - { ja: 派手・地味：彩度, en: 'Showy or plain: saturation' }
    - { ja: 暖かい・冷たい：明度, en: 'Warm or cool: lightness' }
    - { ja: 硬い・柔らかい：色相, en: 'Hard or soft: hue' }
    - { ja: 膨張・収縮：彩度, en: 'Expanding or contracting: saturation' }
  answerIndex: 0
  explanation:
    ja: 派手・地味の印象は主に彩度で決まり、同じ色相と明度でも鮮やかな色ほど派手に感じられる。寒暖感を主に左右するのは色相、硬軟感と膨張・収縮を主に左右するのは明度である。
    en: Showiness depends mainly on saturation, so at the same hue and lightness a more vivid color feels showier. Warmth depends mainly on hue, while hardness and apparent size depend mainly on lightness.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5RP 5/2, label: { ja: 地味, en: Plain } }
      - { color: 5RP 5/12, label: { ja: 派手, en: Showy } }
  basis:
    ja: 色の感情効果と色の三属性の対応
    en: Emotional effects of color in relation to its three attributes

- id: q3-079
  type: choice
  stem:
    ja: 視認性の高さが直接問われている場面はどれか。
    en: Which situation is directly a matter of visibility (視認性)?
  choices:
    - ja: 通行人が、関心のなかった広告にふと目を留める
      en: A passerby notices an ad without looking for it
    - ja: 捜索隊が、海上の救命いかだを遠くから見つける
      en: A search team spots a life raft from far away
    - ja: 作業者が、何本もの配線を色で区別する
      en: A technician tells several wires apart by color
    - ja: 利用者が、説明書の細かい文章を読み取る
      en: A user reads the fine print in a manual
  answerIndex: 1
  explanation:
    ja: 視認性は、注意を向けて探している対象の存在を発見しやすいかどうかをいう。探していない人の目を引くのは誘目性、複数の対象を区別するのは識別性、文字を読み取るのは可読性の問題である。
    en: Visibility is how easily something is detected by a viewer who is searching for it. Catching an uninterested eye is conspicuity, telling items apart is distinguishability, and reading text is legibility.
  basis:
    ja: 色の機能的効果（視認性）
    en: Functional effects of color (visibility)

- id: q3-080
  type: choice
  stem:
    ja: PCCSの色相環で図に示した4色相の寒暖の分類として、正しいものはどれか。
    en: How are the four hues marked on the PCCS circle classed by temperature?
  figure:
    kind: hueCircle
    system: pccs
    marked: [4, 11, 16, 22]
  choices:
    - ja: 4は暖色、16は寒色、11と22は中性色
      en: 4 is warm, 16 is cool, 11 and 22 are neutral
    - ja: 4と22は暖色、11と16は寒色
      en: 4 and 22 are warm, 11 and 16 are cool
    - ja: 4は暖色、16と22は寒色、11は中性色
      en: 4 is warm, 16 and 22 are cool, 11 is neutral
    - ja: 4と11は暖色、16は寒色、22は中性色
      en: 4 and 11 are warm, 16 is cool, 22 is neutral
  answerIndex: 0
  explanation:
    ja: PCCSでは色相番号1〜8が暖色、13〜19が寒色で、残りは中性色である。11:yG（黄みの緑）は黄に近く、22:P（紫）は青にも赤にも通じるが、どちらも暖色や寒色には含めない。
    en: In PCCS, hues 1 to 8 are warm, 13 to 19 are cool, and the rest are neutral. Hue 11:yG (yellowish green) is near yellow and 22:P (purple) has both blue and red in it, but neither counts as warm or cool.
  basis:
    ja: PCCSの暖色・寒色・中性色
    en: Warm, cool and neutral hues in PCCS

- id: q3-081
  type: choice
  stem:
    ja: PCCSのv8の地に、W、b18、dk18の3色で文字を入れる。可読性が高い順に並べたものはどれか。
    en: Letters in the PCCS colors W, b18 and dk18 are set on a ground of v8. Which order ranks them from most to least legible?
  choices: [b18 → dk18 → W, dk18 → W → b18, W → b18 → dk18, dk18 → b18 → W]
  answerIndex: 3
  explanation:
    ja: 可読性は主に文字と背景の明度差で決まる。明度8の黄（v8）に対し、暗い青（dk18）は約6、明るい青（b18）は約3、白（W）は約1.5の差である。b18はdk18より鮮やかであるが、彩度の高さは明度差の不足を補えない。
    en: Legibility depends mainly on the lightness difference between letters and ground. Against yellow (v8) at lightness 8, dark blue (dk18) differs by about 6, bright blue (b18) by about 3 and white (W) by about 1.5. Color b18 is more vivid than dk18, but saturation does not make up for a smaller lightness difference.
  explanationFigure:
    kind: contrastComparison
    pattern: text
    panels:
      - { ground: v8, figure: dk18, label: dk18 }
      - { ground: v8, figure: b18, label: b18 }
      - { ground: v8, figure: W, label: W }
  basis:
    ja: 色の機能的効果（可読性）
    en: Functional effects of color (legibility)

- id: q3-082
  type: choice
  stem:
    ja: 青い工具箱を硬く頑丈そうに見せたい。PCCSのトーンとして、最も適切なものはどれか。
    en: A blue toolbox should look hard and rugged. Which PCCS tone suits it best?
  choices:
    - ja: ltgトーン
      en: The ltg tone
    - ja: ltトーン
      en: The lt tone
    - ja: pトーン
      en: The p tone
    - ja: dkgトーン
      en: The dkg tone
  answerIndex: 3
  explanation:
    ja: 硬軟感は主に明度で決まり、暗い色ほど硬く、明るい色ほど柔らかく感じられる。dkgは4トーンの中で最も明度が低い。ltgやpは彩度こそdkgと同程度であるが、明度が高いため柔らかい印象になる。
    en: 'Apparent hardness depends mainly on lightness: darker colors feel harder and lighter ones softer. Of the four, dkg is the darkest. The ltg and p tones are about as low in saturation as dkg, but they are light and so feel soft.'
  explanationFigure:
    kind: toneMap
    hue: 18
    marked: [p, lt, ltg, dkg]
    labels: marked
  basis:
    ja: 色の感情効果と色の三属性の対応
    en: Emotional effects of color in relation to its three attributes

- id: q3-083
  type: choice
  stem:
    ja: アイゼンクが多くの調査結果をまとめて示した色の好みの一般的な順位で、上位3色を順に並べたものはどれか。
    en: In the general order of color preference that Eysenck pooled from many studies, which are the top three, in order?
  choices:
    - ja: 赤、黄、青
      en: Red, yellow, blue
    - ja: 緑、青、橙
      en: Green, blue, orange
    - ja: 青、紫、黄
      en: Blue, violet, yellow
    - ja: 青、赤、緑
      en: Blue, red, green
  answerIndex: 3
  explanation:
    ja: アイゼンクの示した順位は、青、赤、緑、紫、橙、黄である。黄や橙は目立つ色であるが、好みの順位では下位になる。これは色そのものに対する平均的な傾向であり、特定の製品で好まれる色とは限らない。
    en: Eysenck’s order was blue, red, green, violet, orange, yellow. Yellow and orange attract attention but rank low in preference. This is an average for colors in the abstract and need not hold for a particular product.
  basis:
    ja: アイゼンクの色彩嗜好研究（1941年）
    en: Eysenck’s study of color preference (1941)

- id: q3-084
  type: choice
  stem:
    ja: 案内用の図記号について、「あることには遠くから気づくが、何の形かが分からない」という指摘があった。不足している性質はどれか。
    en: Users say of a wayfinding pictogram, “I notice it from far off, but I can’t make out its shape.” Which property is lacking?
  choices:
    - ja: 誘目性
      en: Conspicuity (誘目性)
    - ja: 明視性
      en: Clarity of form (明視性)
    - ja: 恒常性
      en: Perceptual constancy (恒常性)
    - { ja: 視認性, en: Visibility (視認性) }
  answerIndex: 1
  explanation:
    ja: 発見した図形の形や意味の分かりやすさを明視性といい、図と地の明度差を大きくすると改善する。存在には遠くから気づかれているので、注意を引く誘目性や、見つけやすさを指す視認性の不足ではない。恒常性は、照明が変わっても見えが保たれる知覚の性質である。
    en: Clarity of form is how easily a shape is understood once found, and it improves with a larger lightness difference between figure and ground. The sign is noticed from far off, so neither conspicuity (drawing attention) nor visibility (being detected) is lacking. Constancy is the stability of perception across lighting.
  basis:
    ja: 色の機能的効果（明視性）
    en: Functional effects of color (clarity of form)

- id: q3-085
  type: choice
  stem:
    ja: 同じ形のスーツケースを次のマンセル値の色で塗装した。一般に最も軽く感じられるものはどれか。
    en: Identical suitcases are painted in the following Munsell colors. Which generally looks the least heavy?
  choices:
    - 5Y 4/4
    - 5R 4/12
    - 5PB 8/4
    - 5G 5/8
  answerIndex: 2
  explanation:
    ja: 軽重感は主に明度で決まり、斜線の前の数値が最も大きい5PB 8/4が最も軽く感じられる。黄の色相でも、5Y 4/4のように明度が低ければ重く見える。5R 4/12の12は彩度であり、軽さの決め手にはならない。
    en: Apparent weight depends mainly on value, the number before the slash, so 5PB 8/4 feels lightest. Even a yellow hue looks heavy at low value, as in 5Y 4/4. The 12 in 5R 4/12 is chroma, which does not decide weight.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5PB 8/4, label: 5PB 8/4 }
      - { color: 5G 5/8, label: 5G 5/8 }
      - { color: 5R 4/12, label: 5R 4/12 }
      - { color: 5Y 4/4, label: 5Y 4/4 }
  basis:
    ja: 色の感情効果と色の三属性の対応
    en: Emotional effects of color in relation to its three attributes

- id: q3-086
  type: choice
  stem:
    ja: ある製品の色を、図のPからQへ変更した。一般に予想される印象の変化として、誤っているものはどれか。
    en: A product’s color is changed from P to Q. Which change in impression would not generally be expected?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: b4, label: P }
      - { color: g18, label: Q }
  choices:
    - ja: より沈静的に感じられる
      en: It feels more calming
    - ja: より地味に感じられる
      en: It feels plainer
    - ja: より柔らかく感じられる
      en: It feels softer
    - ja: より奥にあるように感じられる
      en: It seems farther away
  answerIndex: 2
  explanation:
    ja: QはPより明度が低いので、柔らかくではなく硬く感じられる。彩度の高い暖色から彩度の低い寒色への変更であるため、沈静感が増し、地味になり、後退して見える。
    en: Q is darker than P, so it feels harder rather than softer. Because a saturated warm color has become a weak cool one, it also feels more calming, looks plainer and seems to recede.
  basis:
    ja: 色の感情効果と色の三属性の対応
    en: Emotional effects of color in relation to its three attributes

- id: q3-087
  type: choice
  stem:
    ja: さえた黄（v8）とさえた青紫（v20）の印を、白と黒の背景に置いて遠くから探す。視認性について正しい記述はどれか。
    en: Markers in vivid yellow (v8) and vivid violet (v20) are sought from a distance on white and on black. Which statement about their visibility is true?
  choices:
    - ja: 黒の背景では黄が、白の背景では青紫が高い
      en: Yellow is more visible on black, violet on white
    - ja: 黒の背景では青紫が、白の背景では黄が高い
      en: Violet is more visible on black, yellow on white
    - ja: 暖色なので、どちらの背景でも黄が高い
      en: Yellow is more visible on both, being warm
    - ja: 彩度が同じなので、どちらの背景でも差はない
      en: They are equal on both, having the same saturation
  answerIndex: 0
  explanation:
    ja: 視認性は色そのものではなく、主に背景との明度差で決まる。明度が約8の黄は黒との差が大きく、約3.5の青紫は白との差が大きい。暖色であることは誘目性には有利であるが、白地の黄を見つけやすくはしない。
    en: Visibility depends mainly on the lightness difference from the ground, not on the color alone. Yellow, at a lightness of about 8, differs most from black, and violet, at about 3.5, from white. Warmth helps conspicuity, but it does not make yellow easy to find on white.
  explanationFigure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: Bk, figure: v8 }
      - { ground: W, figure: v8 }
      - { ground: W, figure: v20 }
  basis:
    ja: 色の機能的効果（視認性）
    en: Functional effects of color (visibility)

- id: q3-088
  type: choice
  stem:
    ja: 図の分光反射率をもつ塗料PとQで同じ箱を塗り、昼光の下で見る。Qと比べたときのPの一般的な印象はどれか。
    en: Identical boxes are painted with P and Q, whose spectral reflectances are shown, and viewed in daylight. How does P generally feel compared with Q?
  figure:
    kind: spectrum
    yAxis: reflectance
    curves:
      - { points: [[380, 0.12], [480, 0.15], [540, 0.45], [590, 0.82], [780, 0.87]], label: P }
      - { points: [[380, 0.12], [450, 0.28], [510, 0.1], [580, 0.04], [780, 0.04]], label: Q }
  choices:
    - ja: 暖かく、小さく見える
      en: Warmer and smaller
    - ja: 冷たく、大きく見える
      en: Cooler and larger
    - ja: 暖かく、大きく見える
      en: Warmer and larger
    - ja: 冷たく、小さく見える
      en: Cooler and smaller
  answerIndex: 2
  explanation:
    ja: Pは中波長から長波長をよく反射する明るい橙系の色、Qは短波長をわずかに反射する暗い青である。寒暖感は色相に、見かけの大きさは明度に左右されるので、Pは暖かく大きく見える。冷たく小さく見えるのはQのほうである。
    en: P reflects middle and long wavelengths strongly and is a light orange, while Q reflects only some short wavelengths and is a dark blue. Warmth follows hue and apparent size follows lightness, so P looks warmer and larger. It is Q that looks cooler and smaller.
  basis:
    ja: 色の感情効果と色の三属性の対応
    en: Emotional effects of color in relation to its three attributes
