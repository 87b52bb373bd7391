- id: q3-089
  type: recall
  stem:
    ja: 「暖かい―冷たい」のような反対の意味の形容詞対を多数用意し、色の印象を5段階や7段階で評定させる方法を何というか。
    en: Which method has people rate their impression of a color on many five- or seven-step scales between opposite adjectives, such as warm and cool?
  recallAnswer:
    ja: SD法（セマンティック・ディファレンシャル法）
    en: The semantic differential (SD) method
  explanation:
    ja: オズグッドが言葉の情緒的な意味を測るために考案した方法で、色や製品のイメージを多面的に数値化できる。一つの基準について試料の優劣を決める順位法や一対比較法とは、目的が異なる。
    en: Osgood devised it to measure the affective meaning of words, and it quantifies many facets of a color’s or product’s image. Ranking and paired comparison instead order samples on a single criterion.
  basis:
    ja: オズグッドのSD法
    en: Osgood’s semantic differential

- id: q3-090
  type: recall
  stem:
    ja: 試料を二つずつ組にして示し、どちらが好ましいかをすべての組について判断させる方法を何というか。
    en: Which method presents samples two at a time and asks, for every pair, which is preferred?
  recallAnswer:
    ja: 一対比較法
    en: Paired comparison
  explanation:
    ja: 1回の判断が単純なので、差の小さい色どうしでも評価しやすい。一方、組の数は試料数のほぼ2乗に比例して増えるため、試料が多いと回答者の負担が大きい。
    en: Each judgment is simple, so even very similar colors can be evaluated. The number of pairs grows roughly with the square of the number of samples, however, so large sets are tiring.
  basis:
    ja: 心理尺度構成法（一対比較法）
    en: Psychological scaling (paired comparison)

- id: q3-091
  type: recall
  stem:
    ja: すべての色見本を一度に示し、好きな順に並べさせる評価方法を何というか。
    en: Which evaluation method shows all the color samples at once and has people put them in order of preference?
  recallAnswer:
    ja: 順位法
    en: The ranking method
  explanation:
    ja: 短時間で全体の序列が得られるが、試料が多いと並べるのが難しくなる。得られるのは順序だけで、1位と2位の差の大きさは直接には分からない。二つずつ取り出して比べる方法は一対比較法である。
    en: It gives an overall order quickly but becomes hard with many samples. It yields only an order, not the size of the gap between first and second. Comparing samples two at a time is paired comparison.
  basis:
    ja: 官能評価の手法（順位法）
    en: Sensory evaluation methods (ranking)

- id: q3-092
  type: recall
  stem:
    ja: 購入された製品の色を「白＝1、黒＝2、赤＝3」と番号で記録した。このように分類のためだけに数を用いる尺度を何というか。
    en: Purchased colors are recorded as white = 1, black = 2, red = 3. What is a scale that uses numbers only to classify called?
  recallAnswer:
    ja: 名義尺度
    en: Nominal scale
  explanation:
    ja: 番号は区別のための符号にすぎず、大小や差に意味はない。度数や最頻値は求められるが、番号の平均を出しても意味をなさない。数の大小に意味があれば順序尺度になる。
    en: The numbers are mere labels, with no meaningful order or difference. Frequencies and the mode can be found, but averaging the codes means nothing. If their order carried meaning, the scale would be ordinal.
  basis:
    ja: スティーヴンスの尺度水準
    en: Stevens’s levels of measurement

- id: q3-093
  type: recall
  stem:
    ja: 二つの色の違いにちょうど気づくことのできる、最小の刺激の差を何というか。
    en: What is the term for the smallest stimulus difference at which two colors can just be told apart?
  recallAnswer:
    ja: 弁別閾（丁度可知差異）
    en: Difference threshold (just noticeable difference)
  explanation:
    ja: 判断は毎回ゆらぐため、弁別閾は一定の割合で違いが分かる差として統計的に定める。刺激があること自体に気づく最小の強さは、刺激閾（絶対閾）といって区別する。
    en: Judgments vary from trial to trial, so it is defined statistically as the difference detected a set proportion of the time. The weakest stimulus that can be detected at all is the absolute threshold.
  basis:
    ja: フェヒナーに始まる精神物理学的測定法
    en: The classical psychophysical methods, after Fechner

- id: q3-094
  type: recall
  stem:
    ja: 観察者が自分でつまみを動かし、比較する色光を標準の色光と同じ見えになるように合わせる測定法を何というか。
    en: In which psychophysical method do observers turn a knob themselves until a comparison light matches a standard?
  recallAnswer:
    ja: 調整法
    en: The method of adjustment
  explanation:
    ja: 刺激を連続的に変えられるので、等しく見える点を短時間で求められる。極限法や恒常法では、刺激を変えるのは実験者であり、観察者は判断だけを答える。
    en: Because the stimulus varies continuously, a match is found quickly. In the methods of limits and constant stimuli, the experimenter changes the stimulus and the observer only reports judgments.
  basis:
    ja: フェヒナーに始まる精神物理学的測定法
    en: The classical psychophysical methods, after Fechner

- id: q3-095
  type: recall
  stem:
    ja: SD法で、形容詞対ごとの評定の平均値を折れ線で結び、試料の印象を一目で比べられるようにした図を何というか。
    en: In the SD method, what is the chart that joins the mean rating on each adjective pair with a line, so that samples can be compared at a glance?
  recallAnswer:
    ja: イメージプロフィール（セマンティック・プロフィール）
    en: Image profile (semantic profile)
  explanation:
    ja: 複数の試料の折れ線を重ねると、どの形容詞対で印象が異なるかを読み取れる。少数の軸がつくる平面に試料を点で配置するイメージマップとは違い、尺度ごとの結果をそのまま示す。
    en: Overlaying the lines of several samples shows on which adjective pairs their impressions differ. Unlike an image map, which plots samples as points on a few axes, it shows the result on every scale.
  basis:
    ja: オズグッドのSD法
    en: Osgood’s semantic differential

- id: q3-096
  type: recall
  stem:
    ja: 多数の評定尺度の相関をもとに、その背後に共通して働く少数の潜在的な次元を推定する多変量解析を何というか。
    en: Which multivariate technique uses the correlations among many rating scales to estimate a few latent dimensions that they have in common?
  recallAnswer:
    ja: 因子分析
    en: Factor analysis
  explanation:
    ja: 似た動きをする形容詞対を共通の因子にまとめることで、色のイメージを少数の軸で説明できる。似た試料や回答者をグループに分けるのはクラスター分析であり、目的が異なる。
    en: Adjective pairs that vary together are traced to a common factor, so color images can be described on a few axes. Sorting similar samples or respondents into groups is cluster analysis, which has a different aim.
  basis:
    ja: 多変量解析（因子分析）
    en: Multivariate analysis (factor analysis)

- id: q3-097
  type: recall
  stem:
    ja: 感覚の大きさは刺激の強さの対数に比例する、という法則を何というか。
    en: Which law states that the magnitude of a sensation is proportional to the logarithm of stimulus intensity?
  recallAnswer:
    ja: フェヒナーの法則（ウェーバー・フェヒナーの法則）
    en: Fechner’s law (the Weber-Fechner law)
  explanation:
    ja: 刺激が2倍、4倍、8倍と等比的に増えるとき、感覚は等間隔に増えることになる。弁別閾に関するウェーバーの法則から導かれた。感覚を刺激のべき乗で表すのは、スティーヴンスの法則である。
    en: It means that sensation rises in equal steps as the stimulus is multiplied by 2, 4 and 8. It was derived from Weber’s law on difference thresholds. Describing sensation as a power of the stimulus is Stevens’s law.
  basis:
    ja: フェヒナーの法則
    en: Fechner’s law

- id: q3-098
  type: recall
  stem:
    ja: 対比の強さを測る実験などで、比較刺激が標準刺激と同じに見えるときの、比較刺激の値を何というか。
    en: In an experiment such as measuring the strength of contrast, what is the term for the value at which the comparison stimulus looks the same as the standard?
  recallAnswer:
    ja: 主観的等価点（PSE）
    en: Point of subjective equality (PSE)
  explanation:
    ja: 主観的等価点と標準刺激の物理的な値との差をとれば、対比や錯視の大きさを数値で表せる。弁別閾が違いの分かる限界を表すのに対し、主観的等価点は等しく見える位置を表す。
    en: The gap between this point and the standard’s physical value measures the size of a contrast effect or illusion. A difference threshold marks where a difference becomes noticeable, whereas this point marks where the two look equal.
  basis:
    ja: フェヒナーに始まる精神物理学的測定法
    en: The classical psychophysical methods, after Fechner

- id: q3-099
  type: choice
  stem:
    ja: SD法の評定尺度に用いる形容詞対として、最も適切なものはどれか。
    en: Which adjective pair is most suitable for a semantic differential scale?
  choices:
    - ja: 明るい―重い
      en: Bright / heavy
    - ja: 派手な―地味な
      en: Showy / plain
    - ja: 上品な―優雅な
      en: Refined / graceful
    - ja: 新しい―冷たい
      en: New / cold
  answerIndex: 1
  explanation:
    ja: SD法の尺度は、一つの次元の両端に当たる反対語でつくる。「上品な―優雅な」は類義語なので両極にならない。「明るい―重い」や「新しい―冷たい」は別々の次元の語であり、中間の評定が何を意味するか定まらない。
    en: An SD scale runs between opposites at the two ends of one dimension. Refined and graceful are near synonyms, so they are not poles. Bright and heavy, or new and cold, belong to different dimensions, which leaves a middle rating without meaning.
  basis:
    ja: オズグッドのSD法
    en: Osgood’s semantic differential

- id: q3-100
  type: choice
  stem:
    ja: 図のすべての候補色について、左右の位置の違いは区別せずに一対比較を行う。1人の回答者が判断する組の数はいくつか。
    en: All the candidate colors shown are tested by paired comparison, ignoring left-right position. How many pairs does each respondent judge?
  figure:
    kind: swatches
    layout: separate
    colors: [b2, b6, b8, b12, b16, b20, b24]
  choices:
    - ja: 21組
      en: 21 pairs
    - ja: 14組
      en: 14 pairs
    - ja: 42組
      en: 42 pairs
    - ja: 49組
      en: 49 pairs
  answerIndex: 0
  explanation:
    ja: n個の試料からできる組はn(n−1)÷2であり、7色では7×6÷2＝21組になる。42組は左右を入れ替えた提示を別に数えた場合、49組はさらに同じ色どうしの組まで含めた場合の数である。
    en: With n samples there are n(n − 1) ÷ 2 pairs, so seven colors give 7 × 6 ÷ 2 = 21. The count is 42 if left-right reversals are separate trials, and 49 if each color is also paired with itself.
  basis:
    ja: 心理尺度構成法（一対比較法）
    en: Psychological scaling (paired comparison)

- id: q3-101
  type: choice
  stem:
    ja: オズグッドがSD法の研究で見いだした、情緒的な意味の3因子の組み合わせはどれか。
    en: Which three factors of affective meaning did Osgood find with the semantic differential?
  choices:
    - ja: 評価性・力量性・活動性
      en: Evaluation, potency, activity
    - ja: 評価性・信頼性・妥当性
      en: Evaluation, reliability, validity
    - ja: 誘目性・視認性・識別性
      en: Conspicuity, visibility, distinguishability
    - ja: 秩序性・類似性・明瞭性
      en: Order, similarity, clarity
  answerIndex: 0
  explanation:
    ja: 評価性は「良い―悪い」、力量性は「強い―弱い」、活動性は「速い―遅い」などの尺度に代表される。信頼性と妥当性は測定の質を表す概念である。誘目性などは色の機能的効果、秩序や明瞭性はジャッドの調和の原理に含まれる。
    en: Evaluation is typified by good-bad, potency by strong-weak and activity by fast-slow. Reliability and validity describe the quality of a measurement. Conspicuity and the like are functional effects of color, and order and clarity are among Judd’s principles of harmony.
  basis:
    ja: オズグッドのSD法
    en: Osgood’s semantic differential

- id: q3-102
  type: choice
  stem:
    ja: 8色の試作品を1点ずつ見せて好みを評定させる。順序効果による偏りを抑える方法として、最も適切なものはどれか。
    en: Eight color prototypes are shown one at a time for preference ratings. What best controls bias from order effects?
  choices:
    - ja: 全員に色相環の順で提示する
      en: Show everyone the colors in hue-circle order
    - ja: 提示する順番を回答者ごとに無作為に変える
      en: Randomize the order separately for each respondent
    - ja: 一度くじで決めた順番で全員に提示する
      en: Draw one order by lot and use it for everyone
    - ja: 本命の色を全員に最後に提示する
      en: Show everyone the leading candidate last
  answerIndex: 1
  explanation:
    ja: 評定は、直前に見た色や疲れの影響を受ける。回答者ごとに順番を変えれば、その影響が特定の色に偏らず平均化される。くじで決めた順番でも、全員が同じなら色の効果と順番の効果を切り分けられない。
    en: Ratings are affected by the color just seen and by fatigue. Varying the order among respondents spreads those effects evenly over the colors. Even an order drawn by lot confounds color with position if everyone gets the same one.
  basis:
    ja: フィッシャーの実験計画法（無作為化）
    en: Fisher’s design of experiments (randomization)

- id: q3-103
  type: choice
  stem:
    ja: 20代向けの文具の新色について、どの色が好まれるかを調べたい。評価者の選び方として、最も適切なものはどれか。
    en: You want to learn which new stationery colors people in their twenties will like. Who should evaluate them?
  choices:
    - ja: 色差の判定を訓練した検査員を、少数選ぶ
      en: A few inspectors trained to judge color differences
    - ja: 想定する購買層から、訓練していない人を多数選ぶ
      en: Many untrained people from the target market
    - ja: 開発の意図をよく知る社内の担当者を選ぶ
      en: Staff who know the design intent well
    - ja: 年齢を問わず、集めやすい社員の家族を多数選ぶ
      en: Many easy-to-reach relatives of staff, of any age
  answerIndex: 1
  explanation:
    ja: 好みを調べる嗜好型の官能評価では、対象とする消費者を代表する人を十分な人数集める。訓練された少数の評価者は、差の検出などを行う分析型の評価に向く。人数が多くても、対象層とずれた標本では偏りは解消しない。
    en: An affective (preference) test needs enough people who represent the intended consumers. A small trained panel suits analytical tests such as detecting differences. A large sample does not remove bias if it is drawn from the wrong population.
  basis:
    ja: 官能評価の分析型パネルと嗜好型パネル
    en: Analytical and affective panels in sensory evaluation

- id: q3-104
  type: choice
  stem:
    ja: 図は、ある売り場の売れ筋8点の色である。PCCSの色相とトーンで集計したときの傾向として、最も適切なものはどれか。
    en: The figure shows the colors of a store’s eight best sellers. Tallied by PCCS hue and tone, what pattern do they show?
  figure:
    kind: swatches
    layout: separate
    colors: [lt2+, b12, lt18+, lt8+, b22, lt14+, b4, lt24+]
  choices:
    - ja: 色相は分散し、トーンは暗清色に集中している
      en: Hues are spread out; tones cluster in the shades
    - ja: 色相は暖色系に集中し、トーンは分散している
      en: Hues cluster in the warm range; tones are spread out
    - ja: 色相は寒色系に、トーンは明清色に集中している
      en: Hues cluster in the cool range and tones in the tints
    - ja: 色相は分散し、トーンは明清色に集中している
      en: Hues are spread out; tones cluster in the tints
  answerIndex: 3
  explanation:
    ja: 8色は赤、黄、緑、青、紫にわたるが、トーンはライトとブライトに限られ、いずれも純色に白を加えた明清色である。黒を加えた暗清色は含まれていない。色相とトーンを分けて集計すると、色名だけでは見落とす共通点をつかめる。
    en: The eight colors span red, yellow, green, blue and purple, but all are light or bright tones, the tints made by adding white to a pure color. None is a shade made with black. Tallying hue and tone separately reveals common ground that color names alone would miss.
  basis:
    ja: PCCSのヒュー・トーンによる色彩分析
    en: Color analysis by PCCS hue and tone

- id: q3-105
  type: choice
  stem:
    ja: 一対比較法のうち、サーストンの方法と比べたときのシェッフェの方法の特徴はどれか。
    en: In paired comparison, what distinguishes Scheffé’s method from Thurstone’s?
  choices:
    - ja: どちらがどの程度好ましいかを段階で答えさせる
      en: It asks for a graded rating of how much one is preferred
    - ja: どちらが好ましいかだけを二者択一で答えさせる
      en: It asks only for a forced choice of which is preferred
    - ja: 全試料を同時に見せて順位を答えさせる
      en: It asks for a ranking of all samples seen together
    - ja: 三つの試料から異なる一つを答えさせる
      en: It asks which one of three samples is different
  answerIndex: 0
  explanation:
    ja: シェッフェの方法では、「やや」「かなり」のように差の程度まで評点で答えさせる。どちらかを選ばせるだけで、選択された割合から尺度値を求めるのがサーストンの方法である。全試料を並べるのは順位法、三つから異なる一つを選ぶのは3点識別法である。
    en: Scheffé’s method has respondents score the degree of difference, such as “slightly” or “much.” Thurstone’s asks only which is preferred and derives scale values from the choice proportions. Ordering all samples is ranking, and finding the odd one of three is the triangle test.
  basis:
    ja: 一対比較法（サーストンの方法とシェッフェの方法）
    en: Paired comparison (Thurstone’s and Scheffé’s methods)

- id: q3-106
  type: choice
  stem:
    ja: ある回答者が4色に好きな順の順位をつけ、青が1位、緑が2位、赤が3位、黄が4位となった。この結果から確実にいえることはどれか。
    en: 'One respondent ranks four colors: blue first, green second, red third and yellow fourth. What can be concluded with certainty?'
  choices:
    - ja: この人は青を緑の2倍好んでいる
      en: This person likes blue twice as much as green
    - ja: 青と緑の好みの差は、赤と黄の差に等しい
      en: The blue-green gap equals the red-yellow gap
    - ja: この人は黄を嫌っている
      en: This person dislikes yellow
    - ja: この人は緑を黄よりも好んでいる
      en: This person prefers green to yellow
  answerIndex: 3
  explanation:
    ja: 順位は順序尺度なので、分かるのはどちらが上かだけである。差が等しいというには間隔尺度が、何倍というには比率尺度が必要になる。最下位でも4色の中での位置にすぎず、嫌いであるとは限らない。
    en: Ranks form an ordinal scale, which shows only what comes above what. Claims of equal gaps need an interval scale, and claims of multiples need a ratio scale. Last place is only relative to these four colors and does not imply dislike.
  basis:
    ja: スティーヴンスの尺度水準
    en: Stevens’s levels of measurement

- id: q3-107
  type: choice
  stem:
    ja: 色の弁別閾を測る。観察者が次の刺激を予測できないよう、あらかじめ決めた数段階の色差を無作為な順で何度も提示した。この測定法はどれか。
    en: To measure a color difference threshold, several preset differences are shown many times in random order so that the observer cannot anticipate the next. Which method is this?
  choices:
    - ja: 極限法
      en: Method of limits
    - ja: 調整法
      en: Method of adjustment
    - ja: マグニチュード推定法
      en: Method of magnitude estimation
    - ja: 恒常法
      en: Method of constant stimuli
  answerIndex: 3
  explanation:
    ja: 恒常法は無作為な順で提示するため、期待や慣れによる誤差を避けられるが、試行数が多くなる。極限法は刺激を一方向に段階的に変え、調整法は観察者自身が刺激を操作する。マグニチュード推定法は、感覚の大きさを数で答えさせる方法である。
    en: Random presentation lets the method of constant stimuli avoid errors of expectation and habituation, at the cost of many trials. The method of limits steps the stimulus in one direction, and in adjustment the observer controls it. Magnitude estimation asks for a number that expresses the size of a sensation.
  basis:
    ja: フェヒナーに始まる精神物理学的測定法
    en: The classical psychophysical methods, after Fechner

- id: q3-108
  type: choice
  stem:
    ja: 輝度100cd/m²の面では、2cd/m²増えたときに初めて違いが分かった。ウェーバーの法則が成り立つとき、400cd/m²の面で違いが分かる最小の増分はどれか。
    en: On a surface of 100 cd/m², an increase of 2 cd/m² is just noticeable. If Weber’s law holds, what increase is just noticeable at 400 cd/m²?
  choices:
    - 2 cd/m²
    - 4 cd/m²
    - 8 cd/m²
    - 32 cd/m²
  answerIndex: 2
  explanation:
    ja: ウェーバーの法則では、弁別閾と元の刺激の強さの比が一定になる。比は2÷100＝0.02なので、400×0.02＝8cd/m²である。2cd/m²のままと考えるのは、比ではなく差が一定だとする誤りである。
    en: Weber’s law says that the difference threshold is a constant fraction of the starting intensity. The fraction is 2 ÷ 100 = 0.02, so the answer is 400 × 0.02 = 8 cd/m². Keeping 2 cd/m² wrongly treats the difference, not the ratio, as constant.
  basis:
    ja: ウェーバーの法則
    en: Weber’s law

- id: q3-109
  type: choice
  stem:
    ja: 「嫌い＝1」から「好き＝5」の5段階で20人が評定した。色Pは全員が3、色Qは10人が1で10人が5であった。結果の解釈として適切なものはどれか。
    en: Twenty people rate two colors from 1 (dislike) to 5 (like). All give color P a 3; ten give color Q a 1 and ten a 5. Which interpretation is sound?
  choices:
    - ja: 平均値が同じなので、2色の好まれ方は同じである
      en: The means are equal, so the two are received alike
    - ja: 平均値はQが高く、Qのほうが広く好まれる
      en: Q has the higher mean and is more widely liked
    - ja: 平均値は同じだが、Qは好みが大きく分かれる
      en: The means are equal, but opinion on Q is sharply split
    - ja: 標準偏差はPが大きく、Pは好みが分かれる
      en: P has the larger standard deviation and splits opinion more
  answerIndex: 2
  explanation:
    ja: 平均値はどちらも3であるが、標準偏差はPが0、Qが約2である。Qには強く好む層と嫌う層があり、平均値だけではこの違いを見落とす。評定の結果は、分布やばらつきと併せて読む必要がある。
    en: Both means are 3, but the standard deviation is 0 for P and about 2 for Q. Q has both strong fans and strong detractors, which the mean alone hides. Ratings must be read together with their distribution and spread.
  basis:
    ja: 記述統計（平均値と標準偏差）
    en: Descriptive statistics (mean and standard deviation)

- id: q3-110
  type: choice
  stem:
    ja: 配色のSD法データを因子分析した。ある因子の負荷量は「動的な―静的な」0.88、「騒がしい―静かな」0.84、「好きな―嫌いな」0.07、「重い―軽い」0.12であった。この因子の解釈として最も適切なものはどれか。
    en: In a factor analysis of SD ratings of color schemes, one factor loads 0.88 on dynamic-static, 0.84 on noisy-quiet, 0.07 on liked-disliked and 0.12 on heavy-light. How is it best interpreted?
  choices:
    - ja: 活動性の因子で、好みとの関係が強い
      en: As activity, strongly related to liking
    - ja: 評価性の因子で、動きとの関係は弱い
      en: As evaluation, only weakly related to motion
    - ja: 活動性の因子で、好みとの関係は弱い
      en: As activity, only weakly related to liking
    - ja: 力量性の因子で、重さとの関係が強い
      en: As potency, strongly related to weight
  answerIndex: 2
  explanation:
    ja: 因子負荷量は各尺度と因子の関係の強さを表し、因子の意味は絶対値の大きい尺度から解釈する。動きやにぎやかさの尺度で大きいので、活動性の因子である。評価性に当たる好みや、力量性に当たる重さの負荷量は0に近い。
    en: A loading shows how strongly a scale relates to a factor, and the factor is named from the scales with large absolute loadings. These are the scales of motion and noise, so it is activity. Liking, which belongs to evaluation, and weight, which belongs to potency, load near zero.
  basis:
    ja: オズグッドのSD法と因子分析
    en: Osgood’s semantic differential and factor analysis
