- id: q7-001
  type: recall
  stem:
    ja: 1963年に発足し、加盟国が提案色を持ち寄って、実シーズンの約2年前にトレンドカラーを選定する国際組織は何か。
    en: Which international body, founded in 1963, pools its member countries’ proposals and selects trend colors about two years before the selling season?
  recallAnswer:
    ja: インターカラー（国際流行色委員会）
    en: Intercolor
  explanation:
    ja: インターカラーは年2回の会議で、春夏向けと秋冬向けの色を選定する。色は糸や生地の企画より先に決める必要があるため、その選定色はトレンド情報の出発点になる。日本からはJAFCA（日本流行色協会）が参加している。
    en: Intercolor meets twice a year, once for spring/summer and once for fall/winter. Color has to be settled before yarn and fabric are developed, so its selection is the starting point of trend information. JAFCA, the Japan Fashion Color Association, represents Japan.
  basis:
    ja: JAFCA（日本流行色協会）によるインターカラーの解説
    en: JAFCA (Japan Fashion Color Association) on Intercolor

- id: q7-002
  type: recall
  stem:
    ja: アパレルの色彩計画で、白・黒・グレー・ネイビー・ベージュのように、流行に左右されず毎シーズン展開される色を何というか。
    en: In apparel color planning, what is the term for colors such as white, black, gray, navy and beige that are offered every season regardless of trends?
  recallAnswer:
    ja: ベーシックカラー（定番色）
    en: Basic (staple) colors
  explanation:
    ja: ベーシックカラーは無彩色や低彩度の色が中心で、ほかの色と合わせやすく需要が安定している。シーズンの新鮮さはトレンドカラーが受け持つ。一つの配色の中で最大の面積を占める色を指すベースカラーとは別の用語である。
    en: Basic colors are mostly neutral or low in chroma, so they combine easily and sell steadily. Trend colors supply the season’s novelty. Do not confuse the term with base color, which is the largest area within a single scheme.
  explanationFigure:
    kind: swatches
    layout: separate
    colors: [W, Bk, Gy-5.5, 6PB 2.5/4, 10YR 7/2.5]
  basis:
    ja: ファッションの色彩用語（ベーシックカラーとトレンドカラー）
    en: Fashion color terminology (basic and trend colors)

- id: q7-003
  type: recall
  stem:
    ja: JAFCA（日本流行色協会）が国内市場向けのトレンドカラーを発表するのは、実シーズンのおよそ何か月前か。
    en: About how many months before the selling season does JAFCA, the Japan Fashion Color Association, release trend colors for the Japanese market?
  recallAnswer:
    ja: 約18か月前
    en: About 18 months
  explanation:
    ja: JAFCAは、約24か月前に決まる国際的な選定色を踏まえ、国内市場に合わせた色を約18か月前に発表する。素材メーカーはこれを参考に色を出し、約12か月前の素材展に備える。
    en: JAFCA takes the international selection made about 24 months ahead and issues colors suited to Japan about 18 months ahead. Mills use them to prepare for the fabric fairs, which come about 12 months before the season.
  basis:
    ja: JAFCAによるカラートレンド情報の流れ
    en: JAFCA’s timeline of color trend information

- id: q7-004
  type: recall
  stem:
    ja: 実シーズンの約1年前にパリで開かれ、色と素材のトレンドを生地の形で示す代表的な服地見本市は何か。
    en: Which leading trade fair, held in Paris about a year before the selling season, presents color and material trends in the form of fabric?
  recallAnswer:
    ja: プルミエール・ヴィジョン
    en: Première Vision
  explanation:
    ja: プルミエール・ヴィジョンは年2回開かれる素材展で、先行するカラー情報がここで具体的な生地になる。アパレル企業はその生地をもとに商品を企画する。イタリアのピッティ・フィラティは糸の見本市である。
    en: Première Vision is held twice a year and is where earlier color forecasts take shape as real cloth. Apparel companies then plan garments from those fabrics. Italy’s Pitti Filati, by contrast, is a yarn fair.
  basis:
    ja: JAFCAによるカラートレンド情報の流れ
    en: JAFCA’s timeline of color trend information

- id: q7-005
  type: recall
  stem:
    ja: ロジャーズの普及理論で、全体の13.5%を占め、オピニオンリーダーとして流行を多数派へ橋渡しする層を何というか。
    en: In Rogers’s diffusion theory, which group makes up 13.5% of the market and, as opinion leaders, carries a trend to the majority?
  recallAnswer:
    ja: アーリーアダプター（初期採用者）
    en: Early adopters
  explanation:
    ja: アーリーアダプターは自ら情報を集めて早い時期に採用し、周囲の手本になる。最初に採用するイノベーター（2.5%）は新しさそのものを求める少数派で、その採用だけでは流行になるとは限らない。
    en: Early adopters gather information for themselves, adopt soon and serve as models for others. Innovators (2.5%) come before them but seek novelty for its own sake, so their choices do not always turn into trends.
  basis:
    ja: ロジャーズ『イノベーションの普及』（1962年）
    en: Rogers, Diffusion of Innovations (1962)

- id: q7-006
  type: recall
  stem:
    ja: 流行は社会の上層で生まれ、模倣されながら下の層へ順に広がっていくとする説を何というか。
    en: What is the name of the theory that a fashion starts in the upper classes and spreads by imitation to each class below?
  recallAnswer:
    ja: トリクルダウン説（滴下理論）
    en: The trickle-down theory
  explanation:
    ja: 下の層に模倣されると上の層は次の新しい装いへ移るため、流行の交替が続くと説明する。階級社会を前提とした説であり、現代ではストリートから上へ向かう流れや、各層へ同時に広がる流れも指摘されている。
    en: Once imitated, the upper class moves on to something new, which keeps fashions turning over. The theory assumes a class society; today trends are also seen rising from the street or reaching every group at once.
  basis:
    ja: 流行のトリクルダウン説（ジンメル、ヴェブレンら）
    en: Trickle-down theory of fashion (Simmel, Veblen and others)

- id: q7-007
  type: recall
  stem:
    ja: 無地の生地を量産する前に、実際の生地の小片を試し染めし、指定色に合うかどうかを確かめる工程を何というか。
    en: Before a solid-color fabric goes into bulk production, small pieces of the actual cloth are test-dyed and checked against the specified color. What is this step called?
  recallAnswer:
    ja: ビーカー染め（ラボディップ）
    en: Lab dip
  explanation:
    ja: 同じ染料でも、繊維や糸、織り方が変われば発色が変わるため、本番と同じ生地で色を確認する。承認した試し染めが量産の色の基準になる。日本での呼び名は、実験用のビーカーで染めたことに由来する。
    en: The same dye comes out differently on different fibers, yarns and weaves, so the color is checked on the production cloth. The approved dip becomes the standard for bulk dyeing. The Japanese name comes from the laboratory beakers in which the pieces were dyed.
  basis:
    ja: テキスタイルの色出しの実務
    en: Textile color approval practice

- id: q7-008
  type: recall
  stem:
    ja: たて糸とよこ糸に異なる色の糸を使い、無地でありながら霜降り調や玉虫調に見せる先染めの平織物を何というか。
    en: Which yarn-dyed plain weave uses one color in the warp and another in the weft, so that it looks frosted or iridescent although it has no pattern?
  recallAnswer:
    ja: シャンブレー
    en: Chambray
  explanation:
    ja: シャンブレーでは2色の糸が細かく交互に表へ出るため、併置混色によって一つの色に見える。色糸と白糸なら霜降り調に、異なる有彩色どうしなら玉虫調になる。白生地を一色に染めた無地にはない奥行きが得られる。
    en: In chambray the two yarns surface in fine alternation and blend into one color by juxtaposed mixture. A colored yarn with white looks frosted, and two different hues look iridescent. The result has a depth that cloth dyed one solid color lacks.
  explanationFigure:
    kind: contrastComparison
    pattern: stripes
    panels:
      - { ground: 3PB 4/7, figure: N9, label: { ja: 色糸と白糸, en: Blue and white } }
      - { ground: 3PB 4/7, figure: 4R 5/10, label: { ja: 青糸と赤糸, en: Blue and red } }
  basis:
    ja: 先染め織物の分類、併置混色
    en: Types of yarn-dyed fabric; juxtaposed mixture

- id: q7-009
  type: recall
  stem:
    ja: 梳毛の紡績工程で、糸にする前の太い繊維の束（スライバー）の段階で染める方法を何というか。
    en: In worsted spinning, what is the term for dyeing the thick rope of combed fiber (sliver) before it is spun into yarn?
  recallAnswer:
    ja: トップ染め
    en: Top dyeing
  explanation:
    ja: トップ染めは先染めの一種で、色の違う繊維を混ぜて紡ぐことにより、深みのある霜降り（杢）の色をつくれる。糸染めや反染めより早い段階で色を決めるため、納期は長く、生産ロットも大きくなりやすい。
    en: Top dyeing is done before weaving, and blending differently colored fibers in spinning gives deep heather shades. Color is fixed earlier than in yarn or piece dyeing, so lead times tend to be longer and lots larger.
  basis:
    ja: 染色段階による分類（先染めと後染め）
    en: Classification of dyeing by production stage

- id: q7-010
  type: recall
  stem:
    ja: 1904年の論文で、流行を、他者に同調する「模倣」と他者から自分を区別する「差異化」という二つの欲求から説明したドイツの社会学者は誰か。
    en: 'Which German sociologist, in a 1904 essay, explained fashion through two opposing desires: to imitate others and to set oneself apart from them?'
  recallAnswer:
    ja: ゲオルク・ジンメル
    en: Georg Simmel
  explanation:
    ja: ジンメルによれば、流行は集団に属する安心感と、人と違っていたいという欲求を同時に満たす。そのため、ある色が行き渡ると差異化の働きが失われ、その流行は終わる。採用の早さで人々を5分類したのはロジャーズである。
    en: For Simmel, fashion satisfies the need to belong and the need to stand out at the same time. Once everyone wears a color it no longer distinguishes anyone, and the fashion ends. It was Rogers who sorted people into five groups by how early they adopt.
  basis:
    ja: ジンメルの流行論（1904年）
    en: Simmel, “Fashion” (1904)

- id: q7-011
  type: choice
  stem:
    ja: 同じシーズンに向けたファッション情報を、発表の早い順に並べたものはどれか。
    en: Which sequence lists fashion events for one selling season from earliest to latest?
  choices:
    - ja: 素材展 → インターカラー → デザイナーコレクション
      en: Fabric fairs → Intercolor → designer collections
    - ja: インターカラー → 素材展 → デザイナーコレクション
      en: Intercolor → fabric fairs → designer collections
    - ja: インターカラー → デザイナーコレクション → 素材展
      en: Intercolor → designer collections → fabric fairs
    - ja: デザイナーコレクション → インターカラー → 素材展
      en: Designer collections → Intercolor → fabric fairs
  answerIndex: 1
  explanation:
    ja: 情報は、ものづくりの順序に沿って色、素材、服の順に出る。インターカラーは実シーズンの約2年前、素材展は約1年前、デザイナーコレクションは約半年前である。コレクションは最も注目されるが、その時点で色と生地の方向はすでに決まっている。
    en: 'Information follows the order of manufacture: color, then cloth, then clothes. Intercolor comes about two years before the season, fabric fairs about one year, and designer collections about six months. The collections draw the most attention, but by then the direction of color and fabric is already set.'
  basis:
    ja: JAFCAによるカラートレンド情報の流れ
    en: JAFCA’s timeline of color trend information

- id: q7-012
  type: choice
  stem:
    ja: インターカラーの発足を呼びかけた3か国の組み合わせはどれか。
    en: Which three countries took the initiative in founding Intercolor?
  choices:
    - ja: フランス・イタリア・イギリス
      en: France, Italy and the United Kingdom
    - ja: アメリカ・イギリス・日本
      en: The United States, Britain and Japan
    - ja: イタリア・ドイツ・スイス
      en: Italy, Germany and Switzerland
    - ja: フランス・スイス・日本
      en: France, Switzerland and Japan
  answerIndex: 3
  explanation:
    ja: インターカラーはフランス、スイス、日本の呼びかけで1963年に発足し、パリでの第1回会議には11か国が集まった。日本は後からの加盟国ではなく発起国である。イタリアやイギリスも参加国であるが、呼びかけた3か国には入らない。
    en: Intercolor began in 1963 on the initiative of France, Switzerland and Japan, and eleven countries attended its first meeting in Paris. Japan was an initiator, not a later member. Italy and Britain take part but were not among the three.
  basis:
    ja: JAFCAによるインターカラーの沿革
    en: JAFCA’s history of Intercolor

- id: q7-013
  type: choice
  stem:
    ja: あるニットを4色で展開する。「ベーシックカラー3色で売上を支え、高彩度のトレンドカラー1色を売場の見せ色にする」という方針に合う色展開はどれか。
    en: A sweater will come in four colors. Which range follows the plan “three basic colors to carry sales, plus one high-chroma trend color to catch the eye in the store”?
  choices:
    - ja: 黒・グレー・ネイビー・ベージュ
      en: Black, gray, navy, beige
    - ja: 黒・鮮やかな赤・黄・緑
      en: Black with vivid red, yellow and green
    - ja: グレー・ネイビー・ベージュ・鮮やかな橙
      en: Gray, navy, beige, vivid orange
    - ja: ピンク・ミント・ラベンダー・鮮やかな青
      en: Pink, mint, lavender, vivid blue
  choiceSwatches:
    - [Bk, Gy-5.5, 6PB 2.5/4, 10YR 7/2.5]
    - [Bk, v2, v8, v12]
    - [Gy-5.5, 6PB 2.5/4, 10YR 7/2.5, v4]
    - [lt24, lt12, lt20, v18]
  answerIndex: 2
  explanation:
    ja: グレー、ネイビー、ベージュは毎シーズン需要のあるベーシックカラーで、そこに鮮やかな橙が1色加わると売場で目を引く。黒を含む定番色だけの4色には見せ色がない。ピンクやミントなどのパステル調は、穏やかでもベーシックカラーには数えない。
    en: Gray, navy and beige sell every season, and one vivid orange among them stands out on the shelf. Four staples including black leave nothing to catch the eye. Pastels such as pink and mint are gentle but do not count as basic colors.
  basis:
    ja: アパレルのカラー展開（ベーシックカラーとトレンドカラー）
    en: Apparel color ranges (basic and trend colors)

- id: q7-014
  type: choice
  stem:
    ja: 無地のブラウスについて、売れ筋の色を見てから追加生産の色を決め、短い納期で補充したい。最も適した準備はどれか。
    en: A maker of solid-color blouses wants to see which colors sell, then restock those colors quickly. Which preparation suits this best?
  choices:
    - ja: 染める前の生地を備蓄し、反染めで対応する
      en: Stock undyed cloth and piece-dye it to order
    - ja: 染める前の糸を備蓄し、糸染めで対応する
      en: Stock undyed yarn and yarn-dye it to order
    - ja: 紡ぐ前のわたを備蓄し、原料染めで対応する
      en: Stock loose fiber and stock-dye it to order
    - ja: スライバーを備蓄し、トップ染めで対応する
      en: Stock combed sliver and top-dye it to order
  answerIndex: 0
  explanation:
    ja: 反染め（後染め）は織り上がった生地を染めるので、色を決めてから製品になるまでの工程が短い。糸染め、トップ染め、原料染めはいずれも先染めで、染めた後に製織や紡績が残るため、色を早く決めなければならない。
    en: Piece dyeing colors cloth that is already woven, so few steps remain between the color decision and the finished garment. Yarn, top and stock dyeing all leave weaving, or even spinning, still to be done, so they force an earlier decision.
  basis:
    ja: 染色段階による分類（先染めと後染め）
    en: Classification of dyeing by production stage

- id: q7-015
  type: choice
  stem:
    ja: 「色相は上下でそろえ、上半身はふっくらと、下半身は引き締めて見せたい」という顧客に勧める組み合わせはどれか。色は左がトップス、右がボトムスである。
    en: A client wants one hue from top to bottom, with her upper body looking fuller and her lower body slimmer. Which outfit fits? The top is on the left and the bottom on the right.
  choices:
    - ja: 暗い青のトップスと薄い青のボトムス
      en: Dark blue top, pale blue bottom
    - ja: 薄い黄のトップスと暗い青のボトムス
      en: Pale yellow top, dark blue bottom
    - ja: 薄い青のトップスと暗い青のボトムス
      en: Pale blue top, dark blue bottom
    - ja: 暗い赤のトップスと薄い緑のボトムス
      en: Dark red top, pale green bottom
  choiceSwatches:
    - [dk18, p18+]
    - [p8+, dk18]
    - [p18+, dk18]
    - [dk2, p12+]
  answerIndex: 2
  explanation:
    ja: 見かけの大きさは主に明度で決まり、明るい色は膨張して、暗い色は収縮して見える。同じ青の色相で上を高明度、下を低明度にすれば、二つの要望を同時に満たす。薄い黄と暗い青は明度の配置は合うが、色相がそろっていない。
    en: 'Apparent size depends mainly on lightness: light colors expand and dark colors contract. A light blue above a dark blue meets both requests. Pale yellow over dark blue has the right lightness arrangement but not a shared hue.'
  basis:
    ja: 膨張色と収縮色、PCCSの同一色相配色
    en: Expanding and contracting colors; PCCS same-hue schemes

- id: q7-016
  type: choice
  stem:
    ja: 同じ反物から裁ったコーデュロイのパンツで、左右の脚の濃さが違って見える。光源の種類を変えても差は残り、パンツを上下逆さにすると濃淡が入れ替わる。最も考えられる原因はどれか。
    en: The two legs of corduroy pants cut from one bolt look different in depth. The difference stays under any type of lamp, and it reverses when the pants are turned upside down. What is the most likely cause?
  choices:
    - ja: 左右の生地が条件等色の関係にある
      en: The two panels are a metameric pair
    - ja: 左右の生地で毛並みの向きが逆になっている
      en: The nap runs in opposite directions on the two panels
    - ja: 片方の生地だけが光で退色している
      en: Only one panel has faded in the light
    - ja: 反物の端と中央で染めむらがある
      en: The bolt was dyed unevenly from edge to center
  answerIndex: 1
  explanation:
    ja: パイル織物は、毛の倒れる向きによって表面で反射する光の量が変わり、同じ色でも濃く見えたり白っぽく見えたりする。そのため、各パーツは毛並みの向きをそろえて裁断する。退色や染めむらなら逆さにしても濃淡は入れ替わらず、条件等色なら光源によって差が変わる。
    en: A pile fabric reflects more or less light depending on which way the nap lies, so one color can look deep or frosty. All panels must therefore be cut in the same direction. Fading or uneven dyeing would not reverse when the garment is inverted, and a metameric mismatch would change with the lamp.
  basis:
    ja: 素材の表面構造と色の見え（パイルの方向性）
    en: Surface texture and color appearance (nap direction)

- id: q7-017
  type: choice
  stem:
    ja: ある流行色を、最終的に取り入れる人のうち累計25%がすでに取り入れた。ロジャーズの普及理論で、いま新たに取り入れているのはどの層か。
    en: Of all the people who will eventually wear a trend color, 25% have now adopted it. In Rogers’s diffusion theory, which group is taking it up at this point?
  choices:
    - { ja: イノベーター, en: The innovators }
    - { ja: アーリーアダプター, en: The early adopters }
    - { ja: レイトマジョリティ, en: The late majority }
    - { ja: アーリーマジョリティ, en: The early majority }
  answerIndex: 3
  explanation:
    ja: イノベーター（2.5%）とアーリーアダプター（13.5%）で累計16%になり、そこから50%までがアーリーマジョリティ（34%）である。25%はこの範囲にあり、流行に敏感な層から多数派へ広がり始めた段階に当たる。レイトマジョリティが取り入れるのは、累計が50%を超えてからである。
    en: Innovators (2.5%) and early adopters (13.5%) together reach 16%, and the early majority (34%) runs from there to 50%. At 25% the color has begun to pass from the fashion-conscious to the mainstream. The late majority joins only after the halfway point.
  basis:
    ja: ロジャーズ『イノベーションの普及』（1962年）
    en: Rogers, Diffusion of Innovations (1962)

- id: q7-018
  type: choice
  stem:
    ja: トラッドなスカートの企画で、生地にタータンの「ブラックウォッチ」が指定された。用意する糸の色の組み合わせはどれか。
    en: The plan for a traditional skirt specifies Black Watch tartan. Which set of yarn colors is needed?
  choices:
    - { ja: 赤・黄・黒, en: 'Red, yellow, black' }
    - { ja: キャメル・白・黒, en: 'Camel, white, black' }
    - { ja: 紺・深緑・黒, en: 'Navy, deep green, black' }
    - { ja: 白・グレー・黒, en: 'White, gray, black' }
  choiceSwatches: [[v2, v8, Bk], [10YR 6.5/4, W, Bk], [6PB 2.5/6, 5G 3/5, Bk], [W, Gy-5.5, Bk]]
  answerIndex: 2
  explanation:
    ja: ブラックウォッチは紺・深緑・黒の格子で、名はこれを着用したスコットランドの連隊の通称に由来する。3色とも低明度で明度差が小さいため、多色の柄でも落ち着いて見える。名に「ブラック」とあっても、白・グレー・黒だけの無彩色の柄ではない。
    en: Black Watch is a check of navy, deep green and black, named after the Scottish regiment that wore it. All three colors are dark and close in lightness, so the pattern looks quiet. Despite its name, it is not a neutral check of white, gray and black.
  basis:
    ja: 伝統的な織物の柄（タータン）
    en: Traditional woven patterns (tartan)

- id: q7-019
  type: choice
  stem:
    ja: あるブランドのテーマカラーが、前シーズンの1〜3から今シーズンの4〜6に変わった。この変化をPCCSで分析した記述として適切なものはどれか。
    en: A brand’s theme colors changed from 1–3 last season to 4–6 this season. Which statement describes the change correctly in PCCS terms?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: b4, label: '1' }
      - { color: b12, label: '2' }
      - { color: b18, label: '3' }
      - { color: d4, label: '4' }
      - { color: d12, label: '5' }
      - { color: d18, label: '6' }
  choices:
    - ja: 色相は変えず、明清色から中間色へ移った
      en: Same hues, moving from clear tints to grayed tones
    - ja: 色相は変えず、中間色から暗清色へ移った
      en: Same hues, moving from grayed tones to clear shades
    - ja: トーンは変えず、暖色系から寒色系へ移った
      en: Same tone, moving from warm hues to cool hues
    - ja: トーンは変えず、各色が補色の色相へ移った
      en: Same tone, with each hue moving to its complement
  answerIndex: 0
  explanation:
    ja: どちらのシーズンも橙・緑・青の3色相で、トーンだけがブライト（明清色）からダル（中間色）へ変わっている。前シーズンの色には灰みがないので、中間色からの変化ではない。流行色の動きは、色相とトーンに分けると読み取りやすい。
    en: Both seasons use the same orange, green and blue; only the tone has moved, from bright (a clear tint) to dull (a grayed tone). Last season’s colors contain no gray, so the shift did not start from grayed tones. Separating hue from tone makes a trend easier to read.
  explanationFigure:
    kind: toneMap
    hue: 4
    marked: [b, d]
  basis:
    ja: PCCSのトーン分類（明清色・中間色・暗清色）
    en: PCCS tone groups (tints, grayed tones and shades)

- id: q7-020
  type: choice
  stem:
    ja: ロープ染色によるインディゴのデニムは、はき込むと、こすれた部分が白っぽくなる。その主な理由はどれか。
    en: Rope-dyed indigo denim turns whitish with wear wherever it is rubbed. What is the main reason?
  choices:
    - ja: 摩擦の熱で染料が還元され、無色に変わるから
      en: Frictional heat reduces the dye to a colorless form
    - ja: たて糸の表面が削れ、染まっていない芯が現れるから
      en: The warp’s surface wears off, baring its undyed core
    - ja: よこ糸だけが染めてあり、先にすり切れてなくなるから
      en: Only the weft is dyed, and it is the first to wear through
    - ja: 織った後に表面へ塗った青い顔料が、はがれ落ちるから
      en: A blue pigment coated on after weaving flakes away
  answerIndex: 1
  explanation:
    ja: ロープ染色は、束ねた糸を染液に短く浸しては空気で酸化させる方法で、糸の表面だけが染まり芯は白く残る。これを芯白（中白）といい、摩耗した部分に濃淡が生まれる。一般的なデニムは染めたたて糸と白いよこ糸で織る先染めの生地であり、織った後に色を塗るのではない。
    en: Rope dyeing dips bundled yarn briefly and airs it, over and over, so that only the surface takes color and the core stays white. Abrasion exposes that core and creates the fading. Ordinary denim is yarn-dyed, with a dyed warp and a white weft, and is not colored after weaving.
  basis:
    ja: デニムの染色（ロープ染色）
    en: Denim dyeing (rope dyeing)

- id: q7-021
  type: choice
  stem:
    ja: 白（N9）と黒（N2）が同じ面積で並ぶ細かな千鳥格子の生地がある。柄が見分けられない距離から見た色に最も近いものはどれか。図は各明度のおよその反射率である。
    en: A fine houndstooth has equal areas of white (N9) and black (N2). Which color is closest to its look from too far away to see the pattern? The figure gives the approximate reflectance of each value.
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: N2, label: N2 3% }
      - { color: N5.5, label: N5.5 24% }
      - { color: N7, label: N7 42% }
      - { color: N9, label: N9 77% }
  choices:
    - N2
    - N5.5
    - N7
    - N9
  answerIndex: 2
  explanation:
    ja: 細かな柄は併置混色によって一色に見え、その反射率は面積に応じた平均になる。(77＋3)÷2＝40%なので、N7に近い明るいグレーである。明度の数値を平均したN5.5にはならず、反射率を足し合わせたN9にもならない。
    en: A fine pattern merges by juxtaposed mixture, and its reflectance is the area-weighted average. Here (77 + 3) ÷ 2 = 40%, a light gray close to N7. N5.5 wrongly averages the Munsell values, and N9 wrongly adds the reflectances.
  basis:
    ja: 併置混色（中間混色）、マンセル明度と反射率の関係
    en: Juxtaposed mixture; Munsell value and reflectance

- id: q7-022
  type: choice
  stem:
    ja: 濃紺と白のポリエステル生地を縫い合わせたウェアを、たたんで夏の暗い倉庫に保管した。ぬれていないのに、紺と接していた白い部分が青く汚れた。最も考えられる原因はどれか。
    en: Sportswear sewn from navy and white polyester was stored folded in a dark warehouse over the summer. It never got wet, yet the white turned blue where it touched the navy. What is the most likely cause?
  choices:
    - { ja: 反応染料の加水分解, en: Hydrolysis of a reactive dye }
    - { ja: 建染め染料の酸化, en: Oxidation of a vat dye }
    - { ja: 蛍光増白剤の分解, en: Breakdown of an optical brightener }
    - { ja: 分散染料の昇華, en: Sublimation of a disperse dye }
  answerIndex: 3
  explanation:
    ja: ポリエステルを染める分散染料は、熱で気化して、接している生地や樹脂へ水を介さずに移ることがある。濃色と白を組み合わせる企画では、事前に昇華堅ろう度を確かめる。反応染料と建染め染料は主に綿などに使う染料であり、蛍光増白剤が分解した場合は青ではなく黄ばんで見える。
    en: The disperse dyes used on polyester can vaporize with heat and move into adjoining fabric or resin without any water. A design that pairs a dark color with white should be tested for fastness to sublimation first. Reactive and vat dyes are used mainly on cotton, and a degraded brightener leaves white yellowish, not blue.
  basis:
    ja: 昇華に対する染色堅ろう度（JIS L 0854）
    en: Color fastness to sublimation (JIS L 0854)
