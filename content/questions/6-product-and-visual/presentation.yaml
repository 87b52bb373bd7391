- id: q6-089
  type: recall
  stem:
    ja: 提案の初期に、写真や素材、色票を一枚に集め、言葉にしにくい雰囲気を依頼者と共有するための資料を何というか。
    en: What is the name for a single sheet of photos, materials and color chips assembled early in a proposal to share a hard-to-describe atmosphere with the client?
  recallAnswer:
    ja: イメージボード（ムードボード）
    en: A mood board (image board)
  explanation:
    ja: 「上品」「自然な」といった言葉から思い浮かべる色は人によって異なる。具体的なデザインに入る前に視覚的な資料で方向性を確かめておくと、後の手戻りを減らせる。
    en: Words such as “refined” or “natural” call up different colors for different people. Confirming the direction visually before detailed design begins reduces rework later.
  basis:
    ja: デザイン提案の手法
    en: Methods of design presentation

- id: q6-090
  type: recall
  stem:
    ja: 広告や印刷物の提案で、写真・文字・色を配置して仕上がりに近い状態を示す完成見本を何というか。
    en: In proposing an ad or printed piece, what is the term for a layout with photos, type and color in place that shows how the finished work will look?
  recallAnswer:
    ja: カンプ（デザインカンプ）
    en: A comp (comprehensive layout)
  explanation:
    ja: カンプは、依頼者がデザイン案を判断するための見本である。構想を大まかに描くラフより後の段階でつくる。印刷で色が正しく出るかを確かめる色校正は、案が決まって入稿した後の工程である。
    en: A comp is what the client judges a design proposal by, and it follows the rough sketch. Color proofing, which checks how the colors will actually print, comes later, once the design is approved and submitted.
  basis:
    ja: グラフィックデザインの制作工程
    en: The graphic design workflow

- id: q6-091
  type: recall
  stem:
    ja: 広告や資料の全体で印象を一貫させるため、配色・書体・写真・言葉づかいについて定める表現上のルールを、広告業界で何というか。
    en: What does the Japanese advertising trade call the rules on color, type, photography and wording that keep a campaign or document consistent in feel?
  recallAnswer:
    ja: トーン＆マナー（トンマナ）
    en: Tone and manner
  explanation:
    ja: 複数の人が複数の媒体をつくっても、同じ送り手のものだと分かるようにするための取り決めである。ここでいうトーンは表現全体の調子を指し、明度と彩度を合わせたPCCSのトーンより意味が広い。
    en: The rules ensure that pieces made by different people for different media are recognized as coming from one source. Tone here means the overall feel, a broader sense than the PCCS tone of combined lightness and saturation.
  basis:
    ja: 広告制作の用語
    en: Advertising terminology

- id: q6-092
  type: recall
  stem:
    ja: スライドや紙面で、本文の文字の大きさに対する見出しの大きさの比率を何というか。
    en: In Japanese layout terminology, what is the ratio of headline size to body text size on a slide or page?
  recallAnswer:
    ja: ジャンプ率
    en: The jump ratio
  explanation:
    ja: ジャンプ率が高いと活気やめりはりが生まれ、低いと落ち着いた印象になる。大きさで情報の優先順位を示しておけば、強調のために色数を増やさずに済む。
    en: A high jump ratio feels lively and emphatic, and a low one calm. When size already shows what matters most, there is no need to add colors for emphasis.
  basis:
    ja: レイアウトの用語
    en: Layout terminology

- id: q6-093
  type: recall
  stem:
    ja: カラーコーディネーターの実務のうち、製造の段階で、量産品の色が設計で決めた許容範囲に収まるよう確認し調整する業務を何というか。
    en: Which of a color coordinator’s duties belongs to the manufacturing stage and keeps production colors within the tolerance set by the design?
  recallAnswer:
    ja: 色彩管理
    en: Color control
  explanation:
    ja: 色の実務は、市場の色を調べる色彩調査、色を決める色彩計画・設計、その色を再現する色彩管理、結果を検証する色彩評価へと続く。提案した色も、見本と許容差を製造側に渡して管理しなければ製品には再現されない。
    en: Color work runs from research on the market, through planning and design, to control of reproduction and evaluation of the results. A proposed color reaches the product only if the factory is given a sample and a tolerance and is held to them.
  basis:
    ja: 色彩計画の実務
    en: Color planning practice

- id: q6-094
  type: recall
  stem:
    ja: 離れた位置にある項目でも、同じ色を付けると一つのグループに見える。これはゲシュタルト心理学の群化の要因のうち何によるか。
    en: Items far apart on a slide look like one group when given the same color. Which Gestalt principle of grouping is this?
  recallAnswer:
    ja: 類同の要因
    en: Similarity
  explanation:
    ja: 色や形が似たものはまとまって知覚される。このため、関係のない項目に同じ色を使うと、意図しない関連を伝えてしまう。距離の近いものがまとまって見えるのは近接の要因である。
    en: Things alike in color or shape are perceived as belonging together. Giving unrelated items the same color therefore implies a link that is not there. Grouping by nearness is the principle of proximity.
  basis:
    ja: ヴェルトハイマーの群化の法則
    en: Wertheimer’s laws of grouping

- id: q6-095
  type: recall
  stem:
    ja: 多数の灰色の点の中に一つだけある赤い点は、点の数が増えてもほぼ一瞬で見つかる。視覚探索におけるこの現象を何というか。
    en: One red dot among many gray ones is found almost instantly, however many dots there are. What is this phenomenon of visual search called?
  recallAnswer:
    ja: ポップアウト
    en: Pop-out
  explanation:
    ja: 色のような単一の特徴だけが周囲と異なる対象は、一つずつ注意を向けなくても検出される。資料の強調色はこの性質を利用したもので、周囲にも多くの色を使うと効果が弱まる。
    en: A target that differs from its surroundings in a single feature such as color is detected without inspecting items one by one. A highlight color relies on this and loses its effect when many other colors surround it.
  explanationFigure:
    kind: swatches
    layout: separate
    colors: [N6, N6, N6, N6, v2, N6]
  basis:
    ja: トリーズマンの特徴統合理論
    en: Treisman’s feature integration theory

- id: q6-096
  type: recall
  stem:
    ja: タフティが提唱した、グラフに使われたインク全体のうち、データそのものを表す部分が占める割合を何というか。
    en: What did Edward Tufte call the share of a graphic’s total ink that actually represents the data?
  recallAnswer:
    ja: データインク比
    en: The data-ink ratio
  explanation:
    ja: 背景の色や立体的な装飾、意味のない塗り分けを除くほどこの比は高くなり、データが読み取りやすくなる。タフティは、理解を妨げる装飾をチャートジャンクと呼んだ。
    en: Removing background fills, three-dimensional effects and meaningless color raises the ratio and makes the data easier to read. Tufte called decoration that gets in the way chartjunk.
  basis:
    ja: タフティ『The Visual Display of Quantitative Information』
    en: Tufte, The Visual Display of Quantitative Information

- id: q6-097
  type: recall
  stem:
    ja: 商品政策を、色の並べ方や陳列、照明によって売り場で視覚的に表現する手法を何というか。
    en: What is the practice of expressing a store’s merchandise strategy on the sales floor through color arrangement, display and lighting?
  recallAnswer:
    ja: VMD（ビジュアルマーチャンダイジング）
    en: Visual merchandising (VMD)
  explanation:
    ja: VMDは、見やすく選びやすく買いやすい売り場を、品ぞろえの計画と結びつけてつくる。色は遠くからでも認識されるため、客を導く主な手段になる。個々の飾り付けを指すディスプレイは、その一部である。
    en: Visual merchandising ties the assortment plan to a floor that is easy to see, choose from and buy in. Color is recognized from afar and is a main tool for guiding shoppers. Display, the dressing of individual spots, is only one part of it.
  basis:
    ja: ビジュアルマーチャンダイジング
    en: Visual merchandising

- id: q6-098
  type: recall
  stem:
    ja: 色校正のうち、本番と同じ印刷機・用紙・インキで刷るため、仕上がりに最も近い色を確認できる方法を何というか。
    en: Which kind of color proof is run with the same machine, paper and ink as the final job and so comes closest to the finished color?
  recallAnswer:
    ja: 本機校正
    en: A production press proof
  explanation:
    ja: 本機校正は費用と時間がかかるが、商品の色の正確さが重要なカタログなどに向く。本紙校正は本番の用紙を校正用の機械で刷るもの、簡易校正はインクジェットなどで専用紙に出力するものである。
    en: It costs the most time and money but suits work such as catalogs, where product colors must be right. A proof on the actual stock uses a separate proofing press, and a digital proof is output by inkjet or the like on special paper.
  basis:
    ja: 色校正の種類
    en: Types of color proof

- id: q6-099
  type: choice
  stem:
    ja: 都道府県別の人口密度を5段階で塗り分ける。凡例を見なくても大小の順序が伝わる配色はどれか（左から低い順）。
    en: Population density is to be mapped in five classes. Which palette, running from low on the left, conveys the order even without a legend?
  choices:
    - ja: 明度が順に下がる青の配色
      en: Blues that darken step by step
    - ja: 明度が同じで色相が異なる配色
      en: Different hues at one lightness
    - ja: 中央が最も明るい2色相の配色
      en: Two hues with the lightest in the middle
    - ja: 明暗が交互になる青の配色
      en: Alternating light and dark blues
  choiceSwatches:
    - [5PB 9/2, 5PB 7.5/5, 5PB 6/8, 5PB 4.5/9, 5PB 3/8]
    - [5R 6/8, 5G 6/8, 5P 6/8, 5Y 6/8, 5B 6/7]
    - [5YR 4/7, 5YR 7/6, N9, 5P 7/6, 5P 4/8]
    - [5PB 6/8, 5PB 9/2, 5PB 3/8, 5PB 7.5/5, 5PB 4.5/9]
  answerIndex: 0
  explanation:
    ja: 一方向に増える量には、明度が一方向に変わる連続的な配色が適する。色相の違いには自然な大小の順序がない。中央が明るい配色は、最小と最大がともに暗くなり、中央に特別な意味があるように見える。
    en: A quantity that grows in one direction calls for a sequential palette whose lightness changes in one direction. Hues have no natural order of magnitude. A palette that is lightest in the middle makes both extremes dark and implies that the midpoint is special.
  basis:
    ja: ブルーワーの配色の分類（連続）
    en: Brewer’s palette types (sequential)

- id: q6-100
  type: choice
  stem:
    ja: 各店舗の売上の前年比を、減少・増減なし・増加の向きと大きさが一目で分かるように塗り分ける。最も適切な配色はどれか（左から大幅減〜大幅増）。
    en: Stores are to be colored by change in sales so that both direction and size show at a glance. Which palette, from large fall on the left to large rise on the right, is best?
  choices:
    - ja: 左から右へ順に暗くなる緑の濃淡
      en: Greens that darken steadily from left to right
    - ja: 中央が明るい灰色で、両端が同じ濃い青
      en: Light gray in the middle, the same deep blue at both ends
    - ja: 中央が明るい灰色で、両端が濃い橙と青
      en: Light gray in the middle, deep orange and blue at the ends
    - ja: 色相が不規則に並ぶ鮮やかな5色
      en: Five vivid hues in no particular order
  choiceSwatches:
    - [5G 9/2, 5G 7.5/4, 5G 6/6, 5G 4.5/6, 5G 3/5]
    - [5PB 4/9, 2.5PB 7/6, N9, 2.5PB 7/6, 5PB 4/9]
    - [2.5YR 4.5/9, 5YR 7/7, N9, 2.5PB 7/6, 5PB 4/9]
    - [v12, v22, v2, v16, v8]
  answerIndex: 2
  explanation:
    ja: 0のような意味のある基準値をもつデータには、中央を目立たない色にし、両側へ異なる色相で濃くしていく発散的な配色が適する。色相が増減の向きを、濃さが大きさを示す。単色の濃淡では基準の位置が、両端が同じ色では向きが分からない。
    en: Data with a meaningful midpoint such as zero call for a diverging palette, neutral in the center and deepening in a different hue each way. Hue shows the direction and depth the size. A one-hue ramp hides the midpoint, and identical ends hide the direction.
  basis:
    ja: ブルーワーの配色の分類（発散）
    en: Brewer’s palette types (diverging)

- id: q6-101
  type: choice
  stem:
    ja: 図の配色で塗り分けるのに最も適したデータはどれか。
    en: Which data is the palette in the figure best suited to?
  figure:
    kind: swatches
    layout: separate
    colors: [5YR 6.5/9, 5PB 5.5/8, 5G 6/6, 5RP 5.5/8]
  choices:
    - ja: 各地域の顧客満足度の4段階評価
      en: Each region’s four-level satisfaction rating
    - ja: 各地域の平均気温の平年との差
      en: Each region’s departure from normal temperature
    - ja: 各地域の世帯あたりの年間支出額
      en: Annual spending per household in each region
    - ja: 各地域で最も売れた商品の種類
      en: The product category that sells best in each region
  answerIndex: 3
  explanation:
    ja: 明度と彩度が近く色相だけが大きく異なる配色は、どの色も同程度の重みに見えるため、順序のない分類に適する。満足度や支出額のように順序や量をもつデータには明度の段階を、平年差には中央から両側へ広がる配色を使う。
    en: Colors that differ widely in hue but little in lightness and chroma carry equal weight, which suits categories with no order. Ratings and spending are ordered and need steps of lightness, and departures from normal need a diverging palette.
  basis:
    ja: ブルーワーの配色の分類（定性）
    en: Brewer’s palette types (qualitative)

- id: q6-102
  type: choice
  stem:
    ja: 5社を比べる棒グラフを白いスライドに載せ、左から4番目の自社にまず注目させたい。棒の配色として最も適切なものはどれか。
    en: A bar chart on a white slide compares five firms, and the audience should look first at yours, fourth from the left. Which bar colors work best?
  choices:
    - ja: 5本とも異なる鮮やかな色
      en: Five different vivid colors
    - ja: 4番目だけ鮮やかな青、他は灰色
      en: Fourth vivid blue, the rest gray
    - ja: 4番目だけ淡い灰色、他は鮮やかな暖色
      en: Fourth pale gray, the rest vivid warm hues
    - ja: 右へ行くほど濃くなる青
      en: Blues deepening to the right
  choiceSwatches:
    - [v2, v8, v12, v18, v22]
    - [N7.5, N7, N7.5, v18, N7]
    - [v2, v6, v4, N8.5, v24]
    - [p18, lt18, b18, v18, dk18]
  answerIndex: 1
  explanation:
    ja: 注目を集めるのは色そのものではなく周囲との差なので、比較の対象を灰色に抑え、主役だけに色を付ける。同じ青でも、周りがすべて鮮やかだと埋もれる。順に濃くなる配色では、視線は最も濃い端の棒に向かう。
    en: Attention goes to difference from the surroundings rather than to a color as such, so the other bars are muted and only the subject is colored. The same blue is lost among other vivid colors. A deepening ramp leads the eye to the darkest bar at the end.
  basis:
    ja: 誘目性、トリーズマンの特徴統合理論
    en: Conspicuity; Treisman’s feature integration theory

- id: q6-103
  type: choice
  stem:
    ja: 図の4色で塗り分けたグラフを、明るさだけが残る白黒印刷で配布する。最も区別しにくくなる組はどれか。
    en: A chart in the four colors shown will be handed out in black and white, which keeps only lightness. Which pair becomes hardest to tell apart?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5R 5/12, label: P }
      - { color: 5R 8/4, label: Q }
      - { color: 10B 5/8, label: R }
      - { color: 5PB 2.5/6, label: S }
  choices:
    - ja: PとQ
      en: P and Q
    - ja: RとS
      en: R and S
    - ja: PとR
      en: P and R
    - ja: QとR
      en: Q and R
  answerIndex: 2
  explanation:
    ja: 鮮やかな赤のPと青のRは色相が大きく異なるが、どちらも明度5なので、白黒ではほぼ同じ灰色になる。同系色のPとQ、RとSは明度が2.5以上違うため区別が残る。配布資料の色は明度にも差をつけて選ぶ。
    en: The vivid red P and the blue R are far apart in hue but both have value 5, so they print as nearly the same gray. The related pairs P and Q, and R and S, differ by 2.5 steps or more and stay distinct. Handout colors should differ in lightness too.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: N5, label: P }
      - { color: N8, label: Q }
      - { color: N5, label: R }
      - { color: N2.5, label: S }
    caption:
      ja: 白黒にしたとき
      en: In black and white
  basis:
    ja: マンセル明度
    en: Munsell value

- id: q6-104
  type: choice
  stem:
    ja: 図の配色で、左から右へ一定の割合で増える量を表した。データの読み取りを誤らせる主な原因はどれか。
    en: The palette in the figure represents a quantity that rises evenly from left to right. What is the main reason it can mislead?
  figure:
    kind: swatches
    colors: [v20, v18, v15, v12, v8, v5, v2]
  choices:
    - ja: 明度が途中で最も高くなり、量の順序と合わない
      en: Lightness peaks partway and does not follow the quantity
    - ja: 彩度が途中で0になり、基準値があるように見える
      en: Chroma drops to zero partway and implies a reference value
    - ja: 色相が途中で逆戻りし、同じ色が二度現れる
      en: Hue doubles back partway, so one color appears twice
    - ja: 明度が一定であり、隣どうしの境界が見えにくい
      en: Lightness is constant, so the boundaries are hard to see
  answerIndex: 0
  explanation:
    ja: 虹色の配色は色相こそ順に並ぶが、明度は黄で最も高く両端で低い。そのため途中の値が最も目立ち、黄の前後にデータにはない境界が見える。量を示すには、明度が一方向に変化する配色が適する。
    en: A rainbow palette is ordered in hue, but its lightness is highest at yellow and low at both ends. A middling value therefore stands out most, and edges appear around the yellow that are not in the data. Quantities are better shown by lightness that changes in one direction.
  explanationFigure:
    kind: swatches
    colors: [N3.5, N3.5, N4, N5.5, N8, N6, N4.5]
    caption:
      ja: 同じ配色の明度だけを示したもの
      en: The same palette reduced to lightness
  basis:
    ja: データ可視化の配色、PCCSの純色の明度
    en: Color in data visualization; lightness of PCCS vivid hues

- id: q6-105
  type: choice
  stem:
    ja: 店の入口のショーウインドーで、今季のテーマカラーを打ち出して通行人を店内へ誘う。VMDでこの役割を担う区分はどれか。
    en: A show window at the entrance presents the season’s theme color to draw passersby inside. Which component of visual merchandising has this role?
  choices:
    - ja: PP（ポイント・オブ・セールス・プレゼンテーション）
      en: PP (point-of-sale presentation)
    - ja: IP（アイテム・プレゼンテーション）
      en: IP (item presentation)
    - ja: VP（ビジュアル・プレゼンテーション）
      en: VP (visual presentation)
    - ja: POP（ポイント・オブ・パーチェス広告）
      en: POP (point-of-purchase advertising)
  answerIndex: 2
  explanation:
    ja: VPは、ウインドーやステージで店全体のテーマやイメージを伝える。PPは棚の上などで各コーナーの代表商品を見せ、IPは商品を色やサイズの順に並べて選びやすくする。POPは商品のそばに置く広告物である。
    en: VP conveys the theme of the whole store in windows and on stages. PP features each section’s key items, for example on top of shelves, and IP orders the stock by color and size for easy choice. POP is advertising placed beside the goods.
  basis:
    ja: ビジュアルマーチャンダイジング
    en: Visual merchandising

- id: q6-106
  type: choice
  stem:
    ja: 図は、同じベージュの色見本を二つの台紙に貼ったものである。Pの台紙で提案した場合、Qの台紙と比べて依頼者はこの色をどう受け取りやすいか。
    en: The figure shows one beige sample on two mounts. If it is presented on mount P rather than Q, how is the client likely to perceive it?
  figure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: 7.5PB 2.5/9, figure: 2.5Y 7/2, label: P }
      - { ground: N7, figure: 2.5Y 7/2, label: Q }
  choices:
    - ja: より明るく、黄みが強い色
      en: As lighter and more yellow
    - ja: より明るく、青みが強い色
      en: As lighter and more blue
    - ja: より暗く、黄みが強い色
      en: As darker and more yellow
    - ja: より暗く、青みが強い色
      en: As darker and more blue
  answerIndex: 0
  explanation:
    ja: 暗い青の台紙の上では、明度対比で見本が明るく見え、青の補色である黄みも強まって見える。演出としては映えるが、実物の印象とずれる原因になる。色の承認を得る見本は、無彩色の台紙で示す。
    en: On a dark blue mount, lightness contrast makes the sample look lighter, and the blue induces more of its complement, yellow. That may be attractive, but it sets up a mismatch with the real thing. Samples for approval should be shown on a neutral mount.
  basis:
    ja: 同時対比、表面色の視感比較（JIS Z 8723）
    en: Simultaneous contrast; visual comparison of surface colors (JIS Z 8723)

- id: q6-107
  type: choice
  stem:
    ja: 提案用のパンフレットの校正刷りで、CMYKの4色を重ねた小さな黒い文字の片側にだけ、マゼンタの縁が見えた。この不具合はどれか。
    en: On a press proof of a proposal brochure, small black text built from all four process inks shows a magenta fringe along one side only. Which fault is this?
  choices:
    - { ja: ドットゲイン, en: Dot gain }
    - { ja: モアレ, en: Moiré }
    - { ja: 裏移り, en: Set-off }
    - { ja: 見当ずれ, en: Misregistration }
  answerIndex: 3
  explanation:
    ja: 各色の版の位置が合わないと、ずれた版の色が一方向にはみ出す。小さな黒い文字は、墨1色で指定すればこの影響を受けない。ドットゲインは網点が太ること、モアレは網点の干渉による縞、裏移りは乾く前のインキが重ねた紙の裏に付くことである。
    en: When the plates are out of alignment, the displaced ink sticks out in one direction. Small black text avoids this if it is specified in black ink alone. Dot gain is the swelling of dots, moiré is interference between screens, and set-off is wet ink marking the back of the next sheet.
  basis: { ja: 多色印刷の見当と色校正, en: Registration and proofing in multicolor printing }

- id: q6-108
  type: choice
  stem:
    ja: 画面で提案した4色を、コート紙にCMYKのプロセスインキだけで印刷する。鮮やかさが最も大きく失われると、依頼者にあらかじめ伝えるべき色はどれか。
    en: Four colors presented on screen will be printed on coated paper with CMYK process inks only. Which one should the client be warned will lose the most vividness?
  choices:
    - { ja: 鮮やかな黄, en: Vivid yellow }
    - { ja: 明るく鮮やかな緑, en: 'Light, vivid green' }
    - { ja: シアン, en: Cyan }
    - { ja: 黄みの赤, en: Yellowish red }
  choiceSwatches: [[7.5Y 9/11], [10GY 8.5/16], [10B 6/10], [7.5R 4.5/14]]
  answerIndex: 1
  explanation:
    ja: 画面の緑は原色の光そのものなので、明るさと鮮やかさを両立できる。印刷の緑はシアンとイエローを重ねてつくるため、鮮やかにするほど暗くなり、この色には届かない。黄とシアンはインキ1色のベタに、黄みの赤はマゼンタとイエローのベタの重なりに近く、ほぼ再現できる。
    en: On screen, green is a primary light and can be both light and vivid. Printed green is cyan over yellow, so it darkens as it gains saturation and cannot reach this color. The yellow and the cyan are close to single solid inks, and the red to solid magenta over yellow, so all three print well.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 10GY 8.5/16, label: { ja: 画面, en: On screen } }
      - { color: 7.5GY 7/10, label: { ja: 印刷の目安, en: Typical print } }
  basis: { ja: ディスプレイとプロセス印刷の色域, en: Gamuts of displays and process printing }

- id: q6-109
  type: choice
  stem:
    ja: 暗室では、スクリーン上の照度が白で400lx、黒で2lxになるプロジェクターがある。室内の照明がスクリーン全面に100lx加わると、白と黒の明るさの比はどうなるか。
    en: In a dark room a projector puts 400 lx on the screen for white and 2 lx for black. If room lighting adds 100 lx over the whole screen, what is the ratio of white to black?
  choices:
    - ja: 約50:1
      en: About 50:1
    - ja: 約5:1
      en: About 5:1
    - ja: 約200:1
      en: About 200:1
    - ja: 約250:1
      en: About 250:1
  answerIndex: 1
  explanation:
    ja: 室内の光は白にも黒にも加わるので、比は500÷102で約5:1になる。200:1は暗室での値、250:1は白にだけ加えた誤りである。明るい会場では黒が浮いて淡い色の差が消えるため、手元の画面より大きな明度差をつけておく。
    en: Room light adds to both white and black, so the ratio is 500÷102, about 5:1. The figure 200:1 applies in the dark, and 250:1 wrongly adds the light to white alone. A bright room washes out blacks and subtle colors, so slides need more lightness contrast than a desktop screen suggests.
  basis:
    ja: 照度の加法性とコントラスト比
    en: Additivity of illuminance; contrast ratio

- id: q6-110
  type: choice
  stem:
    ja: 図は、C・M・Yの3色で表す灰色の背景について、原稿と校正刷りの色を比べたものである。色みの偏りを直すための指示として適切なものはどれか。
    en: The figure compares the original and the proof of a gray background that is built from C, M and Y. Which instruction corrects the color cast?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: N6, label: { ja: 原稿, en: Original } }
      - { color: 2.5G 6.2/3, label: { ja: 校正刷り, en: Proof } }
  choices:
    - { ja: Cの網点を増やす, en: Increase the cyan }
    - { ja: Yの網点を増やす, en: Increase the yellow }
    - { ja: Mの網点を増やす, en: Increase the magenta }
    - { ja: Mの網点を減らす, en: Decrease the magenta }
  answerIndex: 2
  explanation:
    ja: 校正刷りは緑みに偏っているので、緑の光を吸収するマゼンタが、シアンとイエローに対して不足している。Mを減らすと緑みはさらに強まり、Cを増やすと青緑へ、Yを増やすと黄緑へ寄る。3色で無彩色になる釣り合いをグレーバランスという。
    en: The proof leans green, so magenta, the ink that absorbs green light, is weak relative to cyan and yellow. Less magenta would deepen the cast, while more cyan would turn it blue-green and more yellow yellow-green. The proportion in which the three inks print neutral is called gray balance.
  basis: { ja: グレーバランス、減法混色, en: Gray balance; subtractive mixture }
