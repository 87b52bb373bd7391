- id: q4-067
  type: recall
  stem:
    ja: 織物の色への苦情の原因が染料ではなく隣り合う色にあることを突き止め、調和を類似と対照に分けて論じたフランスの化学者は誰か。
    en: Which French chemist traced complaints about textile colors to neighboring colors rather than dyes, and divided harmony into analogy and contrast?
  recallAnswer:
    ja: シュヴルール
    en: Michel-Eugène Chevreul
  explanation:
    ja: シュヴルールはゴブラン織の製作所で染色を監督し、1839年に同時対比の法則を著した。調和を類似と対照に大別する枠組みは、その後の多くの調和論に受け継がれた。
    en: Chevreul directed dyeing at the Gobelins tapestry works and published his law of simultaneous contrast in 1839. His split of harmony into analogy and contrast was taken up by many later theories.
  basis:
    ja: シュヴルール『色彩の同時対比の法則』（1839年）
    en: Chevreul, The Law of Simultaneous Contrast of Colors (1839)

- id: q4-068
  type: recall
  stem:
    ja: 1810年の『色彩論』でニュートンを批判し、残像として互いを呼び求める色の間に調和を見いだした人物は誰か。
    en: Who attacked Newton in his Theory of Colors of 1810 and found harmony between colors that call each other forth as afterimages?
  recallAnswer:
    ja: ゲーテ
    en: Johann Wolfgang von Goethe
  explanation:
    ja: ゲーテは色を光の物理ではなく人間の体験として捉え、眼が反対の色を求めて全体性を得ようとすると考えた。光をスペクトルに分解して説明したニュートンとは、出発点が異なる。
    en: Goethe treated color as human experience rather than the physics of light, and held that the eye seeks wholeness by demanding the opposite color. Newton had started instead from splitting light into a spectrum.
  basis:
    ja: ゲーテ『色彩論』（1810年）
    en: Goethe, Theory of Colors (1810)

- id: q4-069
  type: recall
  stem:
    ja: 『現代色彩学（モダン・クロマティックス）』を著し、自然光の下での色相と明暗の関係を配色に結びつけたアメリカの自然科学者は誰か。
    en: Which American scientist wrote Modern Chromatics and linked color schemes to the way hue and lightness go together in natural light?
  recallAnswer:
    ja: ルード
    en: Ogden Rood
  explanation:
    ja: ルードは、光の当たる部分は黄み寄りに、陰の部分は青み寄りに見えるという関係に沿った配色が調和するとした。この考えは、今日のナチュラルハーモニーの根拠になっている。
    en: Rood held that schemes are harmonious when they follow nature, where lit areas lean toward yellow and shaded areas toward blue. This idea is the basis of what is now called natural harmony.
  basis:
    ja: ルード『現代色彩学』（1879年）
    en: Rood, Modern Chromatics (1879)

- id: q4-070
  type: recall
  stem:
    ja: 「調和は秩序に等しい」と述べ、自らの色立体の上で規則的な位置にある色は調和するとしたノーベル化学賞受賞者は誰か。
    en: Which Nobel laureate in chemistry declared that harmony equals order and held that colors regularly placed in his color solid harmonize?
  recallAnswer:
    ja: オストワルト
    en: Wilhelm Ostwald
  explanation:
    ja: オストワルトは色を白色量、黒色量、純色量の割合で表し、それらに共通性のある色を選べば調和が得られるとした。同じ化学者でも、シュヴルールは同時対比の観察から調和論を導いている。
    en: Ostwald described colors by their white, black and full-color content and held that colors sharing one of these relations harmonize. Chevreul, also a chemist, built his theory on observations of simultaneous contrast instead.
  basis:
    ja: オストワルトの色彩調和論
    en: Ostwald’s theory of color harmony

- id: q4-071
  type: recall
  stem:
    ja: バウハウスで教え、12色相環と7種類の色彩対比を『色彩の芸術』にまとめた人物は誰か。
    en: Who taught at the Bauhaus and set out a 12-hue circle and seven color contrasts in The Art of Color?
  recallAnswer:
    ja: イッテン（ヨハネス・イッテン）
    en: Johannes Itten
  explanation:
    ja: イッテンは赤・黄・青を一次色とする12色相環をつくり、その上で三角形や四角形をなす色は調和するとした。この考え方は、トライアドやテトラードなど色相環の分割による配色として使われている。
    en: Itten built a 12-hue circle on red, yellow and blue and held that colors forming triangles or quadrilaterals on it harmonize. The idea lives on in hue-circle divisions such as the triad and tetrad.
  basis:
    ja: イッテン『色彩の芸術』
    en: Itten, The Art of Color

- id: q4-072
  type: recall
  stem:
    ja: 先人の多くの色彩調和論を検討し、そこに共通する考え方を四つの原理に整理したアメリカの色彩学者は誰か。
    en: Which American color scientist reviewed earlier theories of harmony and distilled what they share into four principles?
  recallAnswer:
    ja: ジャッド
    en: Deane B. Judd
  explanation:
    ja: 四つの原理は、秩序、なじみ、類似性、明瞭性である。独自の色立体や計算式を提案したオストワルトやムーンとスペンサーと違い、既存の理論を要約した点に特徴がある。
    en: The four principles are order, familiarity, similarity and unambiguity. Unlike Ostwald or Moon and Spencer, who proposed their own color solids or formulas, Judd summarized existing theories.
  basis:
    ja: ジャッドの色彩調和の4原理
    en: Judd’s four principles of color harmony

- id: q4-073
  type: recall
  stem:
    ja: ムーンとスペンサーが、配色の美しさを秩序の要素と複雑さの要素から計算するために用いた指標を何というか。
    en: What is the index that Moon and Spencer used to calculate a scheme’s beauty from its elements of order and complexity?
  recallAnswer:
    ja: 美度
    en: Aesthetic measure
  explanation:
    ja: 美度Mは、秩序の要素Oを複雑さの要素Cで割って求める。調和を数値で評価しようとした試みであるが、計算値が実際の人の評価と一致するとは限らない。
    en: The aesthetic measure M is the elements of order O divided by the elements of complexity C. It was an attempt to rate harmony numerically, though the result does not always agree with people’s judgments.
  basis:
    ja: ムーンとスペンサーの色彩調和論（1944年）
    en: Moon and Spencer’s theory of color harmony (1944)

- id: q4-074
  type: recall
  stem:
    ja: ムーンとスペンサーが、調和を幾何学的に論じるために、マンセル表色系をもとに設定した色空間を何というか。
    en: What is the color space that Moon and Spencer based on the Munsell system in order to treat harmony geometrically?
  recallAnswer:
    ja: ω空間（オメガ空間）
    en: Omega (ω) space
  explanation:
    ja: 色の差を空間内の距離として扱い、2色の間隔から調和と不調和を区分した。色相差、明度差、彩度差は、XYZ表色系の値ではなくマンセルの尺度で示される。
    en: It treats color differences as distances, and the interval between two colors decides whether they harmonize. Differences of hue, value and chroma are stated on Munsell scales rather than as XYZ values.
  basis:
    ja: ムーンとスペンサーの色彩調和論（1944年）
    en: Moon and Spencer’s theory of color harmony (1944)

- id: q4-075
  type: recall
  stem:
    ja: オストワルトの調和論で、色相は異なるが、白色量と黒色量がともに等しい色の系列を何というか。
    en: In Ostwald’s theory, what is a series of colors that differ in hue but share both white content and black content?
  recallAnswer:
    ja: 等価値色系列
    en: Isovalent series
  explanation:
    ja: 色立体の中心軸を囲む水平な環の上に並ぶ色で、PCCSの同一トーン配色に近い考え方である。等白系列、等黒系列、等純系列は、いずれも一つの色相の三角形の中での関係である。
    en: These colors lie on a horizontal ring around the axis of the solid, an idea close to the PCCS identical-tone scheme. The equal-white, equal-black and equal-purity series all lie within the triangle of a single hue.
  basis:
    ja: オストワルトの色彩調和論
    en: Ostwald’s theory of color harmony

- id: q4-076
  type: recall
  stem:
    ja: 純色・白・黒を頂点とする三角形にティント、シェード、トーン、グレーを配し、直線上に並ぶものは調和するとしたアメリカの色彩研究家は誰か。
    en: Which American colorist placed tint, shade, tone and gray in a triangle of pure color, white and black, and held that any straight line across it is harmonious?
  recallAnswer:
    ja: ビレン（フェイバー・ビレン）
    en: Faber Birren
  explanation:
    ja: ティントは純色と白、シェードは純色と黒、トーンは純色と白と黒の混合である。「純色・ティント・白」のように直線上に並ぶ色は、成分を共有しながら順に変化するため調和するとされる。
    en: A tint mixes pure color with white, a shade mixes it with black, and a tone mixes it with both. Colors along a line, such as pure color, tint and white, are said to harmonize because they share components and change in sequence.
  explanationFigure:
    kind: swatches
    colors:
      - { color: v2, label: { ja: 純色, en: Pure color } }
      - { color: lt2, label: { ja: ティント, en: Tint } }
      - { color: W, label: { ja: 白, en: White } }
  basis:
    ja: ビレンのカラートライアングル
    en: Birren’s color triangle

- id: q4-077
  type: choice
  stem:
    ja: ムーンとスペンサーの色彩調和論で、不調和とされる2色の関係はどれか。
    en: In Moon and Spencer’s theory, which relation between two colors counts as disharmonious?
  choices:
    - ja: 色相がまったく同じで、明度にはっきりした差がある関係
      en: Exactly the same hue with a clear difference in value
    - ja: 違いは分かるが、互いによく似ている関係
      en: Distinct from each other but clearly alike
    - ja: 同じ色とも似た色とも判断しにくい、ごく小さな差がある関係
      en: A gap so small that they are neither identical nor clearly similar
    - ja: 色相が大きく離れ、対立している関係
      en: Hues that are far apart and opposed
  answerIndex: 2
  explanation:
    ja: ムーンとスペンサーは、同一、類似、対比という明瞭な関係を調和とした。同一と類似の間、類似と対比の間にあるどちらつかずの差は、不明瞭（あいまい）の領域として不調和に分類される。差が大きいこと自体は、色相の不調和の理由にならない。
    en: Moon and Spencer counted the clear relations of identity, similarity and contrast as harmonious. The in-between gaps, from identity to similarity and from similarity to contrast, are zones of ambiguity and count as disharmonious. A large hue difference is not in itself a cause of disharmony.
  basis:
    ja: ムーンとスペンサーの色彩調和論（1944年）
    en: Moon and Spencer’s theory of color harmony (1944)

- id: q4-078
  type: choice
  stem:
    ja: 図のように、色相環から等間隔になる色を選ぶという方法が直接よりどころとするジャッドの原理はどれか。
    en: Choosing hues at equal intervals on the circle, as shown, rests most directly on which of Judd’s principles?
  figure:
    kind: hueCircle
    system: pccs
    marked: [4, 8, 12, 16, 20, 24]
    connect: true
  choices:
    - ja: なじみの原理
      en: The principle of familiarity
    - ja: 類似性の原理
      en: The principle of similarity
    - ja: 秩序の原理
      en: The principle of order
    - ja: 明瞭性の原理
      en: The principle of unambiguity
  answerIndex: 2
  explanation:
    ja: 色の体系から規則的、幾何学的に選んだ色は調和するというのが秩序の原理である。なじみの原理は見慣れた配列、類似性の原理は共通の要素を根拠とする。明瞭性の原理が求めるのは差があいまいでないことであり、間隔の規則性ではない。
    en: The principle of order says that colors picked from a system by a regular, geometric plan harmonize. Familiarity rests on well-known sequences and similarity on a shared element. Unambiguity asks only that differences be clear, not that the intervals be regular.
  basis:
    ja: ジャッドの色彩調和の4原理
    en: Judd’s four principles of color harmony

- id: q4-079
  type: choice
  stem:
    ja: 「夕焼け空や紅葉で日ごろ目にしている色の移り変わりだから、心地よく受け入れられる」という説明は、ジャッドのどの原理に基づくか。
    en: '“People accept this sequence of colors because they see it all the time in sunsets and fall leaves.” Which of Judd’s principles is this argument based on?'
  choices:
    - ja: 秩序の原理
      en: The principle of order
    - ja: 類似性の原理
      en: The principle of similarity
    - ja: 明瞭性の原理
      en: The principle of unambiguity
    - ja: なじみの原理
      en: The principle of familiarity
  answerIndex: 3
  explanation:
    ja: 自然の中で見慣れた配色は調和するというのがなじみの原理で、親近性の原理とも訳される。色どうしに共通点があることを理由とするなら類似性の原理、規則的に選んだことを理由とするなら秩序の原理になる。
    en: The principle of familiarity says that combinations we know from nature harmonize. An argument from what the colors have in common would be similarity, and one from a regular plan of selection would be order.
  basis:
    ja: ジャッドの色彩調和の4原理
    en: Judd’s four principles of color harmony

- id: q4-080
  type: choice
  stem:
    ja: イッテンが挙げた7種類の色彩対比に含まれないものはどれか。
    en: Which is not one of Itten’s seven color contrasts?
  choices:
    - ja: 寒暖対比
      en: Cold-warm contrast
    - ja: 縁辺対比
      en: Contrast at edges
    - ja: 面積対比
      en: Contrast of extension
    - ja: 色相対比
      en: Contrast of hue
  answerIndex: 1
  explanation:
    ja: イッテンの7種類は、色相、明暗、寒暖、補色、同時、彩度、面積の対比である。縁辺対比は色の境界で差が強まる知覚現象で、この中にはない。イッテンの対比は、寒暖や面積のような表現の手段を含む点に特徴がある。
    en: Itten’s seven are the contrasts of hue, light and dark, cold and warm, complements, simultaneity, saturation and extension. Edge contrast, the perceptual sharpening of a border, is not among them. His list is notable for including means of expression such as temperature and area.
  basis:
    ja: イッテン『色彩の芸術』
    en: Itten, The Art of Color

- id: q4-081
  type: choice
  stem:
    ja: ムーンとスペンサーが1944年に発表した3編の論文の主題に含まれないものはどれか。
    en: Which was not the subject of one of the three papers that Moon and Spencer published in 1944?
  choices:
    - { ja: 自然光の下での色相の連鎖, en: The sequence of hues in natural light }
    - { ja: 調和する色の幾何学的な関係, en: The geometric relations of harmonious colors }
    - { ja: 配色における面積の釣り合い, en: The balance of areas in a scheme }
    - { ja: 配色の美しさの数値化, en: A numerical measure of a scheme’s beauty }
  answerIndex: 0
  explanation:
    ja: 3編は、色の間隔から調和と不調和を区分する幾何学的な理論、釣り合いのとれた面積比の求め方、美度の計算をそれぞれ扱う。自然光の下での色相の連鎖を配色に結びつけたのは、19世紀のルードである。
    en: The three papers cover a geometric theory that sorts color intervals into harmony and disharmony, the calculation of balanced areas, and the aesthetic measure. It was Rood, in the nineteenth century, who linked schemes to the sequence of hues in natural light.
  basis:
    ja: ムーンとスペンサーの色彩調和論（1944年）
    en: Moon and Spencer’s theory of color harmony (1944)

- id: q4-082
  type: choice
  stem:
    ja: イッテンの12色相環で、橙を含む正三角形の3色調和をつくる。残りの2色はどれか。
    en: On Itten’s 12-hue circle, an equilateral triad includes orange. What are the other two colors?
  choices:
    - ja: 黄と赤
      en: Yellow and red
    - ja: 緑と紫
      en: Green and violet
    - ja: 青緑と青紫
      en: Blue-green and blue-violet
    - ja: 青と黄緑
      en: Blue and yellow-green
  answerIndex: 1
  explanation:
    ja: イッテンの色相環では一次色の黄・赤・青が正三角形をなし、その間にある二次色の橙・紫・緑も正三角形をなす。青緑と青紫は橙の補色である青の両隣で、二等辺三角形になる。黄と赤は、混ぜて橙をつくる一次色である。
    en: On Itten’s circle the primaries yellow, red and blue form one equilateral triangle, and the secondaries orange, violet and green form another. Blue-green and blue-violet flank orange’s complement, blue, and make an isosceles triangle. Yellow and red are the primaries that mix to orange.
  basis:
    ja: イッテン『色彩の芸術』
    en: Itten, The Art of Color

- id: q4-083
  type: choice
  stem:
    ja: 色彩調和に関する主著や論文を発表した順に、人物を古いほうから並べたものはどれか。
    en: Which lists the authors in the order in which their main works on color harmony appeared, earliest first?
  choices:
    - ja: シュヴルール、ゲーテ、オストワルト、ルード
      en: Chevreul, Goethe, Ostwald, Rood
    - ja: ゲーテ、ルード、シュヴルール、オストワルト
      en: Goethe, Rood, Chevreul, Ostwald
    - ja: ゲーテ、シュヴルール、ルード、オストワルト
      en: Goethe, Chevreul, Rood, Ostwald
    - ja: ゲーテ、シュヴルール、オストワルト、ルード
      en: Goethe, Chevreul, Ostwald, Rood
  answerIndex: 2
  explanation:
    ja: ゲーテの『色彩論』は1810年、シュヴルールの同時対比の著作は1839年、ルードの『現代色彩学』は1879年である。オストワルトの調和論は20世紀に入ってから発表された。その後、1944年にムーンとスペンサーの理論が続く。
    en: Goethe’s Theory of Colors appeared in 1810, Chevreul’s book on simultaneous contrast in 1839 and Rood’s Modern Chromatics in 1879. Ostwald’s theory came in the twentieth century. Moon and Spencer followed in 1944.
  basis:
    ja: ゲーテ、シュヴルール、ルード、オストワルトの各著作
    en: The works of Goethe, Chevreul, Rood and Ostwald

- id: q4-084
  type: choice
  stem:
    ja: 図の2色の配色が「同じ色のつもりで色合わせに失敗したように見える」と評された。ジャッドの明瞭性の原理に沿った修正はどれか。
    en: The pair shown is criticized for looking like a failed attempt to match one color. Which fix follows Judd’s principle of unambiguity?
  figure:
    kind: swatches
    colors: [5PB 3/6, 5.5PB 3.3/6]
  choices:
    - ja: 一方の色だけを明るくし、明度差を広げる
      en: Lighten just one of them to widen the lightness gap
    - ja: 両方に同じ量の灰色を混ぜ、共通の要素を増やす
      en: Add equal gray to both so that they have more in common
    - ja: 2色の中間の色を間に加え、境界をなじませる
      en: Insert a midway color to soften the border
    - ja: 色は変えず、2色の面積を正確に等しくする
      en: Keep the colors and make their areas exactly equal
  answerIndex: 0
  explanation:
    ja: 明瞭性の原理は、色どうしの関係があいまいでない配色が調和するというものである。はっきりした明度差をつければ、選択の意図が伝わる。共通の要素を増やすのは類似性の原理の発想であり、中間の色の追加や面積の調整でもあいまいさは残る。
    en: The principle of unambiguity says that colors harmonize when their relation leaves no doubt. A clear lightness difference shows that the choice was deliberate. Adding a common element is the logic of similarity, and a midway color or equal areas would leave the doubt in place.
  explanationFigure:
    kind: swatches
    colors: [5PB 3/6, 5.5PB 8/6]
    caption: { ja: 明度差をつけた配色, en: With a clear lightness difference }
  basis:
    ja: ジャッドの色彩調和の4原理
    en: Judd’s four principles of color harmony

- id: q4-085
  type: choice
  stem:
    ja: イッテンの面積対比の考え方で、図の純色の黄（P）と紫（Q）が釣り合う面積比P:Qはどれか。
    en: By Itten’s contrast of extension, what area ratio P:Q balances the pure yellow (P) and violet (Q) shown?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: v8, label: P }
      - { color: v21, label: Q }
  choices:
    - '3:1'
    - '1:2'
    - '1:1'
    - '1:3'
  answerIndex: 3
  explanation:
    ja: イッテンは、明るく強い色ほど面積を小さくすれば釣り合うとし、黄は紫の3倍の強さをもつとみなした。したがって面積は黄1に対して紫3になる。1対2は橙と青、1対1は赤と緑の比である。
    en: Itten held that the more luminous a color, the less area it needs, and he rated yellow three times as strong as violet. The areas are therefore 1 of yellow to 3 of violet. The ratio 1 to 2 is for orange and blue, and 1 to 1 is for red and green.
  explanationFigure:
    kind: swatches
    colors:
      - { color: v8, label: P, ratio: 1 }
      - { color: v21, label: Q, ratio: 3 }
  basis:
    ja: イッテン『色彩の芸術』
    en: Itten, The Art of Color

- id: q4-086
  type: choice
  stem:
    ja: 配色Pは秩序の要素が4.8で複雑さの要素が8、配色Qは秩序の要素が4.0で複雑さの要素が5である。ムーンとスペンサーの美度について、正しいものはどれか。
    en: Scheme P has order 4.8 and complexity 8; scheme Q has order 4.0 and complexity 5. Which is true of their Moon-Spencer aesthetic measures?
  choices:
    - ja: Pは0.6、Qは0.8で、Qのほうが高い
      en: P is 0.6 and Q is 0.8, so Q is higher
    - ja: Pは38.4、Qは20で、Pのほうが高い
      en: P is 38.4 and Q is 20, so P is higher
    - ja: Pは約1.7、Qは1.25で、Pのほうが高い
      en: P is about 1.7 and Q is 1.25, so P is higher
    - ja: Pは−3.2、Qは−1で、Qのほうが高い
      en: P is −3.2 and Q is −1, so Q is higher
  answerIndex: 0
  explanation:
    ja: 美度は秩序を複雑さで割った値なので、Pは4.8÷8＝0.6、Qは4.0÷5＝0.8である。秩序の要素が多くても、それ以上に複雑であれば美度は下がる。約1.7と1.25は分子と分母を逆にした値で、積や差で求めるのも誤りである。
    en: 'The measure is order divided by complexity: 4.8 ÷ 8 = 0.6 for P and 4.0 ÷ 5 = 0.8 for Q. More order does not help if complexity grows faster. The values 1.7 and 1.25 invert the fraction, and taking a product or difference is also wrong.'
  basis:
    ja: ムーンとスペンサーの色彩調和論（1944年）
    en: Moon and Spencer’s theory of color harmony (1944)

- id: q4-087
  type: choice
  stem:
    ja: オストワルト表色系の記号で示した3色のうち、等白系列の調和に当たるものはどれか。
    en: Which set of three colors in Ostwald notation is an equal-white (isotint) harmony?
  choices:
    - ja: 8gc・8lc・8pc
      en: 8gc, 8lc, 8pc
    - ja: 8na・8ne・8ni
      en: 8na, 8ne, 8ni
    - ja: 8ga・8ic・8le
      en: 8ga, 8ic, 8le
    - ja: 2ea・10ic・18pg
      en: 2ea, 10ic, 18pg
  answerIndex: 1
  explanation:
    ja: 記号は色相番号、白色量、黒色量の順なので、同じ色相で前の文字が共通する8na・8ne・8niが等白系列である。後の文字が共通する8gc・8lc・8pcは等黒系列である。8ga・8ic・8leは、無彩色軸と平行に並ぶ等純系列に当たる。
    en: The notation gives hue number, white content and black content in that order, so 8na, 8ne and 8ni, which share a hue and a first letter, are equal in white. The set 8gc, 8lc, 8pc shares its second letter and is equal in black. The set 8ga, 8ic, 8le runs parallel to the gray axis and is the equal-purity, or shadow, series.
  basis:
    ja: オストワルトの色彩調和論
    en: Ostwald’s theory of color harmony

- id: q4-088
  type: choice
  stem:
    ja: マンセル色相環で図の位置にある2色相は、ムーンとスペンサーの色相差の区分ではどれに当たるか。
    en: In Moon and Spencer’s division of hue intervals, where do the two hues marked on the Munsell circle fall?
  figure:
    kind: hueCircle
    system: munsell
    marked: [5R, 5Y]
    connect: true
  choices:
    - ja: 第一不明瞭（第一のあいまい）
      en: First ambiguity
    - ja: 類似の調和
      en: Harmony of similarity
    - ja: 対比の調和
      en: Harmony of contrast
    - ja: 第二不明瞭（第二のあいまい）
      en: Second ambiguity
  answerIndex: 3
  explanation:
    ja: 5Rと5Yの差は100色相で20、角度では72度である。類似は約25〜43度、対比は約100度以上とされ、その間は第二不明瞭として不調和に区分される。第一不明瞭は、同一と類似の間のごく小さな差を指す。
    en: Hues 5R and 5Y are 20 of the 100 hue steps apart, or 72 degrees. Similarity runs from about 25 to 43 degrees and contrast begins at about 100, and the gap between them is the disharmonious second ambiguity. The first ambiguity is the very small gap between identity and similarity.
  basis:
    ja: ムーンとスペンサーの色彩調和論（1944年）
    en: Moon and Spencer’s theory of color harmony (1944)
