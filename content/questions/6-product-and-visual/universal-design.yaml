- id: q6-067
  type: recall
  stem:
    ja: 1980年代に、初めからできるだけ多くの人が使えるように設計する「ユニバーサルデザイン」を提唱した米国の建築家は誰か。
    en: Which American architect proposed universal design, designing from the outset for as many people as possible, in the 1980s?
  recallAnswer:
    ja: ロナルド・メイス
    en: Ronald Mace
  explanation:
    ja: メイスの考えは、後に7つの原則にまとめられた。すでにある障壁を後から取り除くバリアフリーに対し、ユニバーサルデザインは年齢や能力の違いを計画の出発点に置く。
    en: Mace’s ideas were later set out as seven principles. Barrier-free design removes obstacles that already exist, whereas universal design takes differences in age and ability as its starting point.
  basis:
    ja: ユニバーサルデザインの7原則
    en: The seven principles of universal design

- id: q6-068
  type: recall
  stem:
    ja: カラーユニバーサルデザイン機構の呼称で、眼科でいう2型色覚に当たるものは何型か。
    en: In the naming used by Japan’s Color Universal Design Organization, which type corresponds to what ophthalmologists call type 2 color vision?
  recallAnswer:
    ja: D型
    en: Type D
  explanation:
    ja: M錐体がないか、その特性が異なる2型色覚はD型と呼ばれる。L錐体に関わる1型はP型、S錐体に関わる3型はT型である。多数派の色覚もC型と呼び、正常と異常に分けずに並べる点に特徴がある。
    en: Type 2, in which the M cones are absent or altered, is called type D, for deutan. Type 1, involving the L cones, is P, and type 3, involving the S cones, is T. The majority is called type C, so that no type is labeled normal or abnormal.
  basis:
    ja: カラーユニバーサルデザイン機構の色覚の呼称
    en: Color Universal Design Organization’s names for vision types

- id: q6-069
  type: recall
  stem:
    ja: xy色度図上で、2色覚の人には区別できない色が並ぶ直線を何というか。
    en: On the xy chromaticity diagram, what is the name for a straight line along which lie colors that a dichromat cannot tell apart?
  recallAnswer:
    ja: 混同色線（混同色軌跡）
    en: A confusion line
  explanation:
    ja: 同じ混同色線上の色は、欠けている錐体の反応だけが異なるため、明るさがそろうと見分けられない。混同色線は色覚の型ごとに決まった一点に集まる。配色では、同じ線に乗らない色を選ぶか明度差をつける。
    en: Colors on one line differ only in how they stimulate the missing cone, so at matched brightness they look the same. The lines converge on a point specific to each type. A designer picks colors on different lines or separates them in lightness.
  basis:
    ja: 2色覚の混同色線
    en: Dichromatic confusion lines

- id: q6-070
  type: recall
  stem:
    ja: 石原表のように、色覚の型によっては同じに見える色の点で数字と背景を描いた検査表を総称して何というか。
    en: What is the general name for tests such as the Ishihara plates, which draw a numeral and its background in dots of colors that some observers see as alike?
  recallAnswer:
    ja: 仮性同色表
    en: Pseudoisochromatic plates
  explanation:
    ja: 仮性同色表は短時間で行えるため、スクリーニングに使われる。これだけでは程度の判定や型の確定はできず、程度の判定には色を順に並べるパネルD-15などを用いる。
    en: These plates are quick to administer and are used for screening. They cannot by themselves establish severity or type; severity is graded with an arrangement test such as the Panel D-15.
  basis:
    ja: 色覚検査法
    en: Methods of color vision testing

- id: q6-071
  type: recall
  stem:
    ja: 赤と緑の光の混合比を変えて黄色の光と等色させ、色覚の型を確定する検査機器は何か。
    en: Which instrument establishes a person’s color vision type by having them match a yellow light with a mixture of red and green?
  recallAnswer:
    ja: アノマロスコープ
    en: The anomaloscope
  explanation:
    ja: 等色が成り立つ赤と緑の比率とその幅、黄色の明るさから、1型か2型か、2色覚かどうかを判定できる。色票や印刷物ではなく色光の加法混色を使う点が、ほかの検査と異なる。
    en: The red-green ratios accepted as a match, and the brightness of the yellow, reveal whether a person is type 1 or type 2 and whether they are a dichromat. Unlike other tests, it uses an additive mixture of lights rather than chips or printed plates.
  basis:
    ja: 色覚検査法
    en: Methods of color vision testing

- id: q6-072
  type: recall
  stem:
    ja: 主に加齢で水晶体が濁り、光が眼内で散乱して、かすみやまぶしさ、コントラストの低下を起こす眼の病気は何か。
    en: Which eye condition, usually caused by aging, clouds the lens so that light scatters and brings haze, glare and loss of contrast?
  recallAnswer:
    ja: 白内障
    en: Cataract
  explanation:
    ja: 散乱した光が像に重なるため、明度差の小さい配色や淡い色どうしが見分けにくくなる。表示では明度差を大きく取り、光沢面の映り込みを避ける。視神経が傷んで視野が欠ける緑内障とは別の病気である。
    en: Scattered light veils the image, making pale colors and small lightness differences hard to see. Signs should use strong lightness contrast and avoid glossy reflections. Glaucoma is a different disease, in which optic nerve damage narrows the visual field.
  basis:
    ja: 加齢による視覚の変化
    en: Age-related changes in vision

- id: q6-073
  type: recall
  stem:
    ja: グラフや地図の塗り分けで、色が見分けられなくても領域を区別できるよう、斜線や格子などの模様を加える手法を何というか。
    en: What is the technique of adding diagonal lines or grids to areas of a chart or map so that they can be told apart without color?
  recallAnswer:
    ja: ハッチング
    en: Hatching
  explanation:
    ja: ハッチングは色以外の手がかりを加える方法で、色覚の型にかかわらず、また白黒で複写しても区別が保たれる。色と色の境に線を入れるセパレーションは境界を示すが、どの領域が何かまでは伝えない。
    en: Hatching adds a cue other than color, so the distinction survives any type of color vision and black-and-white copying. A separating line between colors shows where the boundary is but not which area is which.
  basis:
    ja: カラーユニバーサルデザインの手法
    en: Color universal design techniques

- id: q6-074
  type: recall
  stem:
    ja: WCAG 2のレベルAAで、通常の大きさの文字と背景に求められるコントラスト比の下限はいくつか。
    en: What minimum contrast ratio does WCAG 2 Level AA require between normal-size text and its background?
  recallAnswer: 4.5:1
  explanation:
    ja: レベルAAでは、通常の文字に4.5:1以上、大きな文字に3:1以上を求める。より厳しいレベルAAAでは、それぞれ7:1と4.5:1になる。比は色相の違いではなく、相対輝度から計算する。
    en: Level AA asks for at least 4.5:1 for normal text and 3:1 for large text. The stricter Level AAA raises these to 7:1 and 4.5:1. The ratio is computed from relative luminance, not from any difference in hue.
  basis:
    ja: WCAG 2 達成基準1.4.3
    en: WCAG 2, Success Criterion 1.4.3

- id: q6-075
  type: recall
  stem:
    ja: WCAG 2の計算式で、コントラスト比が取りうる最大の値はいくつか。
    en: What is the highest contrast ratio possible under the WCAG 2 formula?
  recallAnswer: 21:1
  explanation:
    ja: コントラスト比は、明るい色と暗い色の相対輝度にそれぞれ0.05を加えた値の比である。白は1、黒は0なので、最大は1.05÷0.05=21となる。同じ輝度どうしでは最小の1:1になる。
    en: The ratio compares the two relative luminances after adding 0.05 to each. White is 1 and black is 0, so the maximum is 1.05÷0.05 = 21. Two colors of equal luminance give the minimum, 1:1.
  basis:
    ja: WCAG 2（コントラスト比の定義）
    en: WCAG 2 (definition of contrast ratio)

- id: q6-076
  type: recall
  stem:
    ja: ウェブコンテンツのアクセシビリティを定め、2016年版がWCAG 2.0と同じ内容になっているJISの規格番号は何か。
    en: Which JIS standard covers web content accessibility and, in its 2016 edition, has the same content as WCAG 2.0?
  recallAnswer: JIS X 8341-3
  explanation:
    ja: JIS X 8341は高齢者・障害者等に配慮した情報通信機器やサービスの設計指針で、その第3部がウェブコンテンツを扱う。文字のコントラスト比や、色だけに頼らないことなどの達成基準を含む。
    en: The JIS X 8341 series gives design guidelines for information technology used by older and disabled people, and part 3 deals with web content. It includes the criteria on text contrast and on not relying on color alone.
  basis:
    ja: JIS X 8341-3:2016
    en: JIS X 8341-3:2016

- id: q6-077
  type: choice
  stem:
    ja: 路線図で隣り合う2路線の色のうち、1型・2型色覚の人が最も混同しやすい組はどれか。
    en: Which pair of colors for two adjacent lines on a transit map are people with type 1 or type 2 color vision most likely to confuse?
  choices:
    - ja: 橙と黄緑
      en: Orange and yellow-green
    - ja: 橙と青
      en: Orange and blue
    - ja: 黄と紫
      en: Yellow and purple
    - ja: 黄緑と青
      en: Yellow-green and blue
  choiceSwatches:
    - [5YR 6.5/12, 5GY 6.5/9]
    - [5YR 6.5/12, 5PB 6/10]
    - [5Y 8/12, 5P 6/8]
    - [5GY 6.5/9, 5PB 6/10]
  answerIndex: 0
  explanation:
    ja: 1型・2型色覚では赤みと緑みの違いが捉えにくく、明度の近い橙と黄緑はどちらも似た黄系の色に見える。黄みと青みの違いはよく分かるので、暖色と青や紫の組み合わせは見分けやすい。
    en: These viewers are weak at telling reddish from greenish, so an orange and a yellow-green of similar lightness both look like much the same yellow. They distinguish yellowish from bluish well, so pairing such colors with blue or purple works.
  basis:
    ja: 1型・2型色覚の混同色
    en: Confusion colors in type 1 and type 2 color vision

- id: q6-078
  type: choice
  stem:
    ja: 案内図で、使用できない区画を明るい灰色（N7）で塗った。隣の区画の色のうち、1型・2型色覚の人がこの灰色と最も混同しやすいものはどれか。
    en: A floor map shades closed areas light gray (N7). Which color for the neighboring area are people with type 1 or type 2 color vision most likely to confuse with that gray?
  choices:
    - ja: くすんだ黄
      en: Muted yellow
    - ja: 明るい青
      en: Light blue
    - ja: うすい橙
      en: Light orange
    - ja: ピンク
      en: Pink
  choiceSwatches:
    - [5Y 7/6]
    - [5PB 7/8]
    - [5YR 7/6]
    - [5RP 7/6]
  answerIndex: 3
  explanation:
    ja: 赤紫系のピンクと灰色の違いは主に赤みの有無なので、明度が同じだと1型・2型色覚ではほぼ同じ色に見える。黄や橙には黄み、青には青みがあり、これらは灰色との違いとして知覚される。
    en: A purplish pink differs from gray mainly in redness, so at equal lightness these viewers see almost no difference. Yellow and orange keep their yellowness and blue its blueness, which they do perceive.
  basis:
    ja: 1型・2型色覚の混同色
    en: Confusion colors in type 1 and type 2 color vision

- id: q6-079
  type: choice
  stem:
    ja: 図の電光表示の配色は、ある色覚の人には特に読みにくい。その型と理由の組み合わせはどれか。
    en: The display colors in the figure are especially hard to read for one type of color vision. Which type, and why?
  figure:
    kind: contrastComparison
    pattern: text
    panels:
      - { ground: N1.5, figure: 5R 4/14 }
  choices:
    - ja: 1型色覚で、中波長の光を暗く感じるため
      en: Type 1, because middle wavelengths look dark
    - ja: 1型色覚で、長波長の光を暗く感じるため
      en: Type 1, because long wavelengths look dark
    - ja: 2型色覚で、長波長の光を暗く感じるため
      en: Type 2, because long wavelengths look dark
    - ja: 3型色覚で、短波長の光を暗く感じるため
      en: Type 3, because short wavelengths look dark
  answerIndex: 1
  explanation:
    ja: 1型色覚は長波長側を受け持つL錐体がないか特性が異なるため、濃い赤が暗く沈み、黒地との差が小さくなる。2型色覚も赤と緑を混同しやすいが、赤が暗く見えるわけではない。文字を橙寄りの明るい色や白にすると改善する。
    en: In type 1 vision the long-wavelength L cones are missing or altered, so deep red looks dark and sinks into black. Type 2 viewers also confuse red with green, but red does not look dark to them. A lighter, more orange red or white solves the problem.
  explanationFigure:
    kind: contrastComparison
    pattern: text
    panels:
      - { ground: N1.5, figure: 5R 4/14, label: { ja: 改善前, en: Before } }
      - { ground: N1.5, figure: 5YR 7/12, label: { ja: 改善後, en: After } }
  basis:
    ja: 1型色覚の視感度
    en: Luminous sensitivity in type 1 color vision

- id: q6-080
  type: choice
  stem:
    ja: 入力フォームで、誤りのある欄を枠の色を赤に変えるだけで示している。WCAGの達成基準「色の使用」を満たす修正はどれか。
    en: A form marks invalid fields only by turning their borders red. Which change satisfies the WCAG criterion “Use of Color”?
  choices:
    - ja: 枠の赤を、同じ明度でより高い彩度にする
      en: Make the red more saturated at the same lightness
    - ja: 誤りのある欄ごとに、内容を示す文を添える
      en: Add a short message describing the error beside each such field
    - ja: 枠の赤を、同じ明度の青に置き換える
      en: Replace the red with a blue of the same lightness
    - ja: 冒頭に「赤い欄は誤りです」と記す
      en: State at the top that red fields are invalid
  answerIndex: 1
  explanation:
    ja: この基準は、色を情報を伝える唯一の視覚的な手段にしないことを求める。欄ごとに文やアイコンを添えれば、色が分からなくても誤りの場所が伝わる。色相や彩度の変更や色の意味の説明では、依然として色を見分ける必要がある。
    en: The criterion forbids using color as the only visual means of conveying information. A message or icon at each field shows where the error is without color. Changing the hue or saturation, or explaining what red means, still requires seeing the color.
  basis:
    ja: WCAG 2 達成基準1.4.1
    en: WCAG 2, Success Criterion 1.4.1

- id: q6-081
  type: choice
  stem:
    ja: 駅の案内で、路線を色だけでなく記号・番号・音声でも伝えるようにした。ユニバーサルデザインの7原則のうち、最も直接に当てはまるものはどれか。
    en: A station identifies its lines by letters, numbers and audio as well as by color. Which of the seven principles of universal design does this most directly apply?
  choices:
    - ja: 失敗に対する寛容さ
      en: Tolerance for error
    - ja: 少ない身体的負担
      en: Low physical effort
    - ja: 接近と利用のための寸法・空間
      en: Size and space for approach and use
    - ja: 認知できる情報
      en: Perceptible information
  answerIndex: 3
  explanation:
    ja: 「認知できる情報」は、利用者の感覚の特性や周囲の状況にかかわらず必要な情報が伝わることを求め、複数の手段の併用を勧める。「失敗に対する寛容さ」は、誤った操作が危険や重大な結果につながらないようにする原則である。
    en: Perceptible information means that essential information gets through regardless of the user’s senses or the surroundings, and it calls for redundant modes. Tolerance for error is about keeping mistakes from causing harm.
  basis:
    ja: ユニバーサルデザインの7原則
    en: The seven principles of universal design

- id: q6-082
  type: choice
  stem:
    ja: 白に近い背景（N9.5）に通常の大きさの本文を置く。WCAG 2のレベルAAのコントラスト比を満たす文字色はどれか。
    en: Normal-size body text is set on a near-white ground (N9.5). Which text color meets the WCAG 2 Level AA contrast ratio?
  choices:
    - ja: 灰みの青（5PB 4/3）
      en: Grayish blue (5PB 4/3)
    - ja: 鮮やかな橙（5YR 6.5/12）
      en: Vivid orange (5YR 6.5/12)
    - ja: 緑（5G 6/8）
      en: Green (5G 6/8)
    - ja: 明るい赤紫（5RP 6/10）
      en: Bright red-purple (5RP 6/10)
  choiceSwatches:
    - [N9.5, 5PB 4/3, N9.5]
    - [N9.5, 5YR 6.5/12, N9.5]
    - [N9.5, 5G 6/8, N9.5]
    - [N9.5, 5RP 6/10, N9.5]
  answerIndex: 0
  explanation:
    ja: コントラスト比は相対輝度だけで決まり、鮮やかさは関係しない。明度4の灰みの青は約5.6:1で、4.5:1を上回る。明度6〜6.5の橙、緑、赤紫は目を引くが、いずれも3:1に届かない。
    en: The ratio depends only on relative luminance, and vividness does not count. The grayish blue at value 4 gives about 5.6:1, above the required 4.5:1. The orange, green and red-purple at value 6 to 6.5 catch the eye, but none reaches even 3:1.
  explanationFigure:
    kind: contrastComparison
    pattern: text
    panels:
      - { ground: N9.5, figure: 5PB 4/3, label: 5.6:1 }
      - { ground: N9.5, figure: 5YR 6.5/12, label: 2.3:1 }
  basis:
    ja: WCAG 2 達成基準1.4.3
    en: WCAG 2, Success Criterion 1.4.3

- id: q6-083
  type: choice
  stem:
    ja: 背景の相対輝度が0.70、通常の大きさの文字の相対輝度が0.10である。WCAG 2によるコントラスト比と判定はどれか。
    en: A background has a relative luminance of 0.70 and its normal-size text 0.10. What is the WCAG 2 contrast ratio, and which levels does it meet?
  choices:
    - ja: 5:1で、AAもAAAも満たす
      en: 5:1; it meets both AA and AAA
    - ja: 7:1で、AAを満たしAAAは満たさない
      en: 7:1; it meets AA but not AAA
    - ja: 5:1で、AAを満たしAAAは満たさない
      en: 5:1; it meets AA but not AAA
    - ja: 7:1で、AAもAAAも満たす
      en: 7:1; it meets both AA and AAA
  answerIndex: 2
  explanation:
    ja: 両方の相対輝度に0.05を加えて割るので、0.75÷0.15=5となる。通常の文字の基準はAAが4.5:1、AAAが7:1なので、AAだけを満たす。7:1は、0.05を加えずに割ったときの誤った値である。
    en: Adding 0.05 to each luminance gives 0.75÷0.15 = 5. Normal text needs 4.5:1 for AA and 7:1 for AAA, so only AA is met. The figure 7:1 comes from dividing without adding 0.05.
  basis:
    ja: WCAG 2 達成基準1.4.3、1.4.6
    en: WCAG 2, Success Criteria 1.4.3 and 1.4.6

- id: q6-084
  type: choice
  stem:
    ja: 背景とのコントラスト比がいずれも2.5:1である。WCAG 2.1のレベルAAで、このままでも不適合とならないものはどれか。
    en: Each of these has a contrast ratio of 2.5:1 with its background. Which one does not fail WCAG 2.1 Level AA?
  choices:
    - ja: 24ポイントの太字で組んだ見出し
      en: A heading set in 24-point bold type
    - ja: 入力欄の位置を示す唯一の枠線
      en: The border that alone marks an input field
    - ja: グラフを読むのに必要な折れ線
      en: A line needed to understand a graph
    - ja: 企業のロゴに含まれる社名の文字
      en: The company name within a corporate logo
  answerIndex: 3
  explanation:
    ja: ロゴやブランド名の一部である文字は、コントラスト比の要件から除外されている。大きな文字は基準が緩和されるが3:1は必要である。操作部品の識別や内容の理解に必要な図形にも、WCAG 2.1で3:1の基準が加わった。
    en: Text that is part of a logo or brand name is exempt from the contrast requirement. Large text has a lower threshold but still needs 3:1. Version 2.1 added a 3:1 requirement for graphics needed to identify controls or understand content.
  basis:
    ja: WCAG 2.1 達成基準1.4.3、1.4.11
    en: WCAG 2.1, Success Criteria 1.4.3 and 1.4.11

- id: q6-085
  type: choice
  stem:
    ja: 図は、若年者と高齢者の水晶体の分光透過率である。この変化によって、白地との区別が最もつきにくくなる表示の色はどれか。
    en: The figure shows the spectral transmittance of a young and an old lens. As a result of this change, which marking color becomes hardest to tell from a white ground?
  figure:
    kind: spectrum
    yAxis: transmittance
    curves:
      - points: [[380, 0.05], [420, 0.55], [460, 0.8], [520, 0.9], [620, 0.94], [780, 0.95]]
        label: { ja: 若年者, en: Young }
      - points: [[380, 0.01], [420, 0.1], [460, 0.35], [520, 0.68], [620, 0.85], [780, 0.88]]
        label: { ja: 高齢者, en: Old }
  choices:
    - ja: 明るい青緑
      en: Light blue-green
    - ja: 明るい黄
      en: Light yellow
    - ja: 明るい赤紫
      en: Light red-purple
    - ja: 明るい青
      en: Light blue
  answerIndex: 1
  explanation:
    ja: 高齢者の水晶体は、短波長の光を通しにくい。黄と白の違いは短波長の光を反射するかどうかだけなので、その光が届きにくくなると差が縮まる。青や青緑、赤紫は長波長や中波長の反射で白と異なるため、差が残る。
    en: An old lens passes little short-wavelength light. Yellow differs from white only in not reflecting that light, so the difference shrinks when little of it arrives. Blue, blue-green and red-purple differ from white at long or middle wavelengths, and those differences remain.
  basis:
    ja: 水晶体の黄変
    en: Yellowing of the lens

- id: q6-086
  type: choice
  stem:
    ja: 「カラーユニバーサルデザイン推奨配色セット」のうち、図の色が属するグループの本来の用途はどれか。
    en: The colors in the figure belong to one group of Japan’s Color Universal Design Recommended Color Set. What is that group meant for?
  figure:
    kind: swatches
    layout: separate
    colors: [5R 8/6, 5Y 9/4, 2.5G 7/4, 10B 8/4]
  choices:
    - ja: 白地に置く細い線や文字の色分け
      en: Coloring thin lines and text on white
    - ja: 禁止や警告を示す安全標識の地色
      en: Grounds of prohibition and warning signs
    - ja: 地図や案内図の広い面の塗り分け
      en: Filling large areas of maps and guide plans
    - ja: 機器の状態を示す小さな表示灯の色
      en: Coloring the small status lamps on equipment
  answerIndex: 2
  explanation:
    ja: 図の高明度・低彩度の色は、広い面積に使うベースカラーのグループである。文字やサインなど小さな面積には、高彩度のアクセントカラーのグループを使う。面積が小さいほど色は見分けにくくなるため、用途で色を分けている。
    en: These light, low-chroma colors are the set’s base colors, intended for large areas. Small items such as text and signs take its high-chroma accent colors. The two are separated because colors get harder to distinguish as their area shrinks.
  basis:
    ja: カラーユニバーサルデザイン推奨配色セット
    en: Color Universal Design Recommended Color Set

- id: q6-087
  type: choice
  stem:
    ja: 黒地に赤と緑で2種類の分布を示した画像を、1型・2型色覚の人にも区別できるようにしたい。緑はそのままにして赤を置き換える色として、最も適切なものはどれか。
    en: An image shows two distributions in red and green on black. To make them distinguishable with type 1 or type 2 color vision, which color should replace the red while the green stays?
  choices:
    - ja: マゼンタ
      en: Magenta
    - ja: オレンジ
      en: Orange
    - ja: イエロー
      en: Yellow
    - ja: ライトブラウン
      en: Light brown
  answerIndex: 0
  explanation:
    ja: マゼンタは赤の光に青の光を加えた色なので、1型・2型色覚でも青みの有無によって緑と区別できる。オレンジ、イエロー、茶はいずれも青の成分をほとんど含まず、緑と同じ黄系の色に見えやすい。
    en: Magenta is red light plus blue, so these viewers can tell it from green by its blueness. Orange, yellow and brown contain almost no blue and tend to look like the same yellowish color as the green.
  basis:
    ja: 色覚バリアフリーの提案（岡部正隆・伊藤啓）
    en: Masataka Okabe and Kei Ito’s proposals on barrier-free color

- id: q6-088
  type: choice
  stem:
    ja: 1型2色覚の混同色線は、xy色度図上のおよそ(0.75, 0.25)の点に集まる。図の4色のうち、本人にとっての明るさが等しいとき区別できない組はどれか。
    en: The confusion lines of type 1 dichromats converge near (0.75, 0.25) on the xy diagram. Which two of the four colors can they not tell apart when the brightness is equal for them?
  figure:
    kind: chromaticity
    points:
      - { x: 0.55, y: 0.33, label: P }
      - { x: 0.4, y: 0.52, label: Q }
      - { x: 0.25, y: 0.45, label: R }
      - { x: 0.42, y: 0.21, label: S }
  choices:
    - ja: PとS
      en: P and S
    - ja: QとR
      en: Q and R
    - ja: PとR
      en: P and R
    - ja: QとS
      en: Q and S
  answerIndex: 2
  explanation:
    ja: 混同されるのは色度図上で近い色ではなく、収束点から引いた同じ直線に乗る色である。(0.75, 0.25)から赤のPを通る直線を延ばすと、緑のRに達する。PとS、QとRは距離は近いが、別々の混同色線上にある。
    en: The colors confused are not those close together on the diagram but those on one line from the convergence point. The line from (0.75, 0.25) through the red P continues to the green R. P and S, or Q and R, are nearer each other but lie on different confusion lines.
  explanationFigure:
    kind: chromaticity
    points:
      - { x: 0.55, y: 0.33, label: P }
      - { x: 0.4, y: 0.52, label: Q }
      - { x: 0.25, y: 0.45, label: R }
      - { x: 0.42, y: 0.21, label: S }
      - { x: 0.75, y: 0.25, label: { ja: 収束点, en: Convergence } }
    lines:
      - [4, 2]
  basis:
    ja: 2色覚の混同色線
    en: Dichromatic confusion lines
