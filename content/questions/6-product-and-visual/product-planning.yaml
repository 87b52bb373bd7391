- id: q6-023
  type: recall
  stem:
    ja: 製品の表面を構成する色・素材・仕上げを一体として計画するデザイン領域を、アルファベット3文字で何というか。
    en: Which three-letter abbreviation names the design field that plans a product’s surface as a whole, covering its hue and tone, what it is made of and how it is treated?
  recallAnswer: CMF
  explanation:
    ja: CMFはColor、Material、Finishの頭文字である。同じ測色値でも、金属か樹脂か、光沢かつや消しかで印象は大きく変わるため、製品の色は素材や仕上げと切り離さずに決める。
    en: CMF stands for color, material and finish. The same measured color feels very different on metal or plastic, glossy or matte, so the three are decided together.
  basis:
    ja: プロダクトデザインの用語（CMF）
    en: Product design terminology (CMF)

- id: q6-024
  type: recall
  stem:
    ja: 企業の理念や個性を象徴する色として定め、ロゴや看板、車両などに一貫して使う色を何というか。
    en: What is the term for a color that a company adopts to symbolize its ideals and character and uses consistently on its logo, signs and vehicles?
  recallAnswer:
    ja: コーポレートカラー
    en: A corporate color
  explanation:
    ja: 同じ色を繰り返し使うことで、社名を読む前にその企業だと分かるようになる。シーズンごとに入れ替える商品の色と異なり、長期にわたって変えず、媒体が違っても同じ色に見えるよう管理する。
    en: Repeated use lets people recognize the company before they read its name. Unlike seasonal product colors, it is kept for many years and managed so that it looks the same in every medium.
  basis:
    ja: コーポレート・アイデンティティ
    en: Corporate identity

- id: q6-025
  type: recall
  stem:
    ja: コーポレート・アイデンティティを構成する3要素のうち、ロゴ・色・書体などの見た目の統一を担うものは何か。
    en: Of the three components of corporate identity, which one unifies the logo, colors and typefaces?
  recallAnswer:
    ja: VI（ビジュアル・アイデンティティ）
    en: Visual identity (VI)
  explanation:
    ja: CIは、理念の統一であるMI、行動の統一であるBI、視覚の統一であるVIからなる。VIのマニュアルでは、企業の色を印刷用や画面用など媒体ごとの値で定め、使い方と禁止例を示す。
    en: Corporate identity comprises mind identity, behavior identity and visual identity. A VI manual specifies the company’s colors for each medium, such as print and screen, and shows permitted and forbidden uses.
  basis:
    ja: コーポレート・アイデンティティ
    en: Corporate identity

- id: q6-026
  type: recall
  stem:
    ja: 商品の色を企画する前に、年齢や価値観、生活様式などを基準として市場を性質の似た集団に分けることを何というか。
    en: Before product colors are planned, the market is divided into similar groups by age, values or lifestyle. What is this step called?
  recallAnswer:
    ja: セグメンテーション（市場細分化）
    en: Market segmentation
  explanation:
    ja: 市場を分けた後、ねらう集団を選ぶターゲティング、競合に対する立ち位置を決めるポジショニングへと進む。この三つをSTPと呼ぶ。色の好みは集団によって異なるため、誰に向けた色かを先に定める。
    en: Segmentation is followed by targeting, which picks a group, and positioning, which sets the product against its rivals; together they are known as STP. Color preferences differ between groups, so the audience is defined first.
  basis:
    ja: コトラーのSTP
    en: Kotler’s STP framework

- id: q6-027
  type: recall
  stem:
    ja: 企画の関係者が顧客像を共有するため、調査をもとに年齢・職業・暮らし方まで具体的に設定する架空の人物像を何というか。
    en: What is the term for a fictional customer, built from research and given an age, job and way of life, that a planning team uses as its shared picture of the user?
  recallAnswer:
    ja: ペルソナ
    en: A persona
  explanation:
    ja: 「30代の会社員」のような属性の範囲で示すターゲットに対し、ペルソナは一人の人物として描く。色の候補を、担当者の好みではなく「この人が選ぶか」という共通の基準で評価できる。
    en: A target is a range of attributes, such as office workers in their thirties, whereas a persona is drawn as one individual. Candidate colors can then be judged by whether this person would choose them, not by the team’s own taste.
  basis:
    ja: マーケティングの手法（ペルソナ）
    en: Marketing methods (personas)

- id: q6-028
  type: recall
  stem:
    ja: 量産の前に色や形、質感を立体で確かめるためにつくる、内部の機構をもたない外観模型を何というか。
    en: What is the term for a nonworking model made before production to check a product’s color, shape and texture in three dimensions?
  recallAnswer:
    ja: モックアップ
    en: A mock-up
  explanation:
    ja: 平らな色票で選んだ色も、立体になると曲面のハイライトや陰影、隣り合う部品の影響で見え方が変わる。実物大のモックアップを売り場や使用場所に近い照明で見てから、色を決定する。
    en: A color chosen from a flat chip changes on a solid form because of highlights, shading and neighboring parts. The decision is made after viewing a full-size mock-up under light like that of the store or place of use.
  basis:
    ja: プロダクトデザインの手法
    en: Product design methods

- id: q6-029
  type: recall
  stem:
    ja: 製品の色の検査で、合格とするずれのぎりぎりの境界を現物で示す見本を何というか。
    en: In color inspection, what is the term for a physical sample that shows the very edge of acceptable deviation?
  recallAnswer:
    ja: 限度見本
    en: A limit sample
  explanation:
    ja: 目標の色そのものを示す標準見本だけでは、どこまでのずれを認めるかが検査員によって異なる。濃い側と薄い側などの限度見本を取引先と取り交わしておくと、合否の判断がそろう。
    en: A standard sample shows only the target, leaving each inspector to decide how much deviation is acceptable. Agreeing with the supplier on limit samples, such as darkest and lightest, makes pass-fail decisions consistent.
  basis:
    ja: 品質管理の用語
    en: Quality control terminology

- id: q6-030
  type: recall
  stem:
    ja: 2015年4月から日本で出願できるようになった、文字や図形を伴わず、単色または色の組み合わせだけで構成される商標を何というか。
    en: What is the legal name for the kind of trademark, open to applications in Japan since April 2015, that has no words or shapes, only one or more colors?
  recallAnswer:
    ja: 色彩のみからなる商標
    en: A color-only trademark (color per se)
  explanation:
    ja: それまで色は、文字や図形と結合した形でしか商標として保護されなかった。商標法の改正により、音や動き、位置などの商標とともに出願が可能になり、2017年に最初の登録が認められた。
    en: Until then color was protected only in combination with words or shapes. An amendment opened it to registration along with sound, motion and position marks, and the first registrations were allowed in 2017.
  basis:
    ja: 商標法
    en: Trademark Act

- id: q6-031
  type: recall
  stem:
    ja: 1920年代、黒一色だったT型フォードに対し、速乾性のラッカーによる多彩な車体色で販売を伸ばした米国の自動車会社はどこか。
    en: In the 1920s, which American automaker used fast-drying lacquer to offer many body colors against the all-black Ford Model T?
  recallAnswer:
    ja: ゼネラルモーターズ（GM）
    en: General Motors
  explanation:
    ja: GMはデュポンと開発したラッカー塗料により、乾燥に時間がかかっていた色物の塗装を量産に乗せた。生産効率のために色を絞る戦略に対し、色を選べることが商品の魅力になると示した事例である。
    en: With a lacquer developed with DuPont, GM brought colored finishes, once very slow to dry, into mass production. Against a strategy of limiting color for efficiency, it showed that a choice of colors sells.
  basis:
    ja: 自動車の色彩の歴史
    en: History of automotive color

- id: q6-032
  type: recall
  stem:
    ja: ベージュの筐体が主流だった1998年に、半透明の青緑色「ボンダイブルー」で登場したパソコンは何か。
    en: Which personal computer appeared in 1998 in translucent Bondi Blue, when most computers were beige?
  recallAnswer:
    ja: iMac（初代）
    en: The original iMac
  explanation:
    ja: アップルのiMacは、半透明の樹脂と鮮やかな色によって、事務機器だったパソコンを色で選ぶ生活用品に変えた。その後は多色展開され、家電や文具にも半透明の色が広がった。
    en: Apple’s iMac used translucent plastic and bright color to turn an office machine into a household item chosen by color. It later came in many colors, and the translucent look spread to appliances and stationery.
  basis:
    ja: プロダクトの色彩の歴史
    en: History of product color

- id: q6-033
  type: choice
  stem:
    ja: 製品ライフサイクルで、普及が一巡して売上の伸びが止まり、色やデザインの多様化でシェアを争うことが特に重要になる段階はどれか。
    en: At which stage of the product life cycle do sales level off with most buyers already reached, making variety in color and design a key way to compete for share?
  choices:
    - ja: 導入期
      en: Introduction
    - ja: 成長期
      en: Growth
    - ja: 成熟期
      en: Maturity
    - ja: 衰退期
      en: Decline
  answerIndex: 2
  explanation:
    ja: 成熟期には性能の差が縮まり、買い替えの需要を奪い合うため、色による差別化の比重が増す。導入期は製品の認知、成長期は供給と販路の拡大が主な課題であり、衰退期には色数を絞って費用を抑えることが多い。
    en: In maturity, performance gaps narrow and firms compete for replacement purchases, so color matters more as a differentiator. Introduction is about awareness and growth about supply and distribution, while in decline the color range is usually cut to save cost.
  basis:
    ja: 製品ライフサイクル理論
    en: Product life cycle theory

- id: q6-034
  type: choice
  stem:
    ja: 2型・3サイズ・4色をすべての組み合わせで展開している水筒に、全型・全サイズで新色を2色加える。在庫管理の最小単位（SKU）はいくつ増えるか。
    en: A bottle comes in every combination of 2 models, 3 sizes and 4 colors. If 2 new colors are added for all models and sizes, how many stock keeping units (SKUs) are added?
  choices: ['4', '6', '12', '36']
  answerIndex: 2
  explanation:
    ja: SKUは型、サイズ、色の組み合わせごとに数えるので、2×3×4=24から2×3×6=36へ、12増える。36は追加後の総数である。色数を増やすと選ぶ楽しさは増すが、在庫と管理の負担は掛け算で大きくなる。
    en: Each combination of model, size and color is one SKU, so the count goes from 2×3×4 = 24 to 2×3×6 = 36, an increase of 12. The figure 36 is the new total. More colors give more choice, but they multiply the inventory to be managed.
  basis:
    ja: 商品管理の用語（SKU）
    en: Merchandise management terminology (SKU)

- id: q6-035
  type: choice
  stem:
    ja: 2017年に、日本で初めて「色彩のみからなる商標」として登録が認められた消しゴムの配色はどれか。
    en: Which eraser’s colors were among the first to be accepted in Japan as a color-only trademark, in 2017?
  choices:
    - ja: 赤・白・黒
      en: Red, white, black
    - ja: 青・白・赤
      en: Blue, white, red
    - ja: 緑・白・青
      en: Green, white, blue
    - ja: 青・白・黒
      en: Blue, white, black
  choiceSwatches:
    - [5R 4/14, N9.5, N1.5]
    - [5PB 3.5/11, N9.5, 5R 4/14]
    - [2.5G 5.5/10, N9.5, 10B 5.5/9]
    - [5PB 3.5/11, N9.5, N1.5]
  answerIndex: 3
  explanation:
    ja: トンボ鉛筆のMONO消しゴムの青・白・黒の縞が、セブン-イレブンの配色とともに最初の登録例となった。いずれも長年使い続けた結果、色だけで誰の商品やサービスかが分かると認められたものである。
    en: The blue, white and black stripes of Tombow’s MONO eraser were accepted first, along with Seven-Eleven’s stripes. In both cases long use had made the colors alone identify the source.
  basis:
    ja: 特許庁の発表（2017年3月1日）
    en: Japan Patent Office announcement, March 1, 2017

- id: q6-036
  type: choice
  stem:
    ja: 図は、競合する調理家電の本体色が集中しているトーンをPCCSのトーン図に示したものである。清色の範囲で競合のない領域をねらう場合、選ぶトーンはどれか。
    en: The figure marks on the PCCS tone map where rival kitchen appliances cluster. To claim an open area while using only clear colors (清色), which tones should you choose?
  figure:
    kind: toneMap
    hue: 4
    marked: [p, lt, b, v, ltg]
    labels: marked
  choices:
    - ja: ディープとダーク
      en: Deep and dark
    - ja: ソフトとダル
      en: Soft and dull
    - ja: ペールとライト
      en: Pale and light
    - ja: ダルとグレイッシュ
      en: Dull and grayish
  answerIndex: 0
  explanation:
    ja: 競合は純色と明清色、明るい中間色に集まり、暗清色の領域が空いている。ディープとダークは純色に黒だけを加えた暗清色なので条件に合う。ソフト、ダル、グレイッシュも空いているが、灰みを含む中間色である。
    en: Rivals occupy the pure color, the tints and one light grayish tone, leaving the shades open. Deep and dark are shades, made by adding only black, so they qualify. Soft, dull and grayish are also open but contain gray.
  explanationFigure:
    kind: toneMap
    hue: 4
    marked: [dp, dk]
  basis:
    ja: PCCS、ポジショニング分析
    en: PCCS; positioning analysis

- id: q6-037
  type: choice
  stem:
    ja: 図は、同じ棚に並ぶ競合3ブランドのパッケージの主色をPCCS色相環に示したものである。最も近い競合との色相差が最大になる新ブランドの色相はどれか。
    en: The figure marks on the PCCS hue circle the main package colors of three rival brands on one shelf. Which hue would put a new brand farthest from its nearest rival?
  figure:
    kind: hueCircle
    system: pccs
    marked: [2, 8, 18]
  choices: [5:O, 11:yG, 13:bG, 22:P]
  answerIndex: 2
  explanation:
    ja: 競合の間隔は2から8が6、8から18が10、18から2が8で、最も広い区間の中央は13である。13:bGは両隣と色相差5になる。22:Pは色相差4、5:Oと11:yGは色相差3にとどまる。
    en: The gaps between rivals are 6 steps from 2 to 8, 10 from 8 to 18 and 8 from 18 around to 2, and the middle of the widest is 13. Hue 13:bG is 5 steps from both neighbors. Hue 22:P is only 4 from its nearest rival, and 5:O and 11:yG only 3.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [2, 8, 13, 18]
  basis:
    ja: PCCS、ポジショニング分析
    en: PCCS; positioning analysis

- id: q6-038
  type: choice
  stem:
    ja: 菓子のシリーズで「トーンの共通性でシリーズ感を出し、色相で味を伝える」と決めた。左からいちご味、レモン味、抹茶味の包装色として方針に合うものはどれか。
    en: A candy line’s policy is “one tone for the family, with hue signaling flavor.” Which set of wrappers, strawberry, lemon and matcha from left to right, follows it?
  choices:
    - ja: lt12・lt2・lt8
      en: lt12, lt2, lt8
    - ja: v2・p8・dk12
      en: v2, p8, dk12
    - ja: p2・b2・dp2
      en: p2, b2, dp2
    - ja: lt2・lt8・lt12
      en: lt2, lt8, lt12
  choiceSwatches:
    - [lt12, lt2, lt8]
    - [v2, p8, dk12]
    - [p2, b2, dp2]
    - [lt2, lt8, lt12]
  answerIndex: 3
  explanation:
    ja: ライトトーンにそろえた赤、黄、緑なら、棚で一つのシリーズに見え、中身から連想される色で味も伝わる。同じ3色でも順序が違えば連想と食い違う。トーンがばらばらの案はシリーズ感を欠き、赤の濃淡だけの案はどちらの方針も満たさない。
    en: Red, yellow and green in the light tone read as one family on the shelf, and each suggests its ingredient. The same colors in another order contradict those associations. The right hues in scattered tones lose the family look, and three shades of red meet neither aim.
  basis:
    ja: パッケージの色彩（連想と統一）、PCCS
    en: Package color (association and unity); PCCS

- id: q6-039
  type: choice
  stem:
    ja: 図は、4色で展開した商品の発売1か月の実績（販売数／投入数）である。消化率から見て、欠品を避けるため追加生産を最優先すべき色はどれか。
    en: The figure gives first-month results (units sold / units supplied) for a product in four colors. Going by sell-through rate, which color most urgently needs restocking?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: W, label: 540/900 }
      - { color: Bk, label: 560/800 }
      - { color: v2, label: 360/400 }
      - { color: v18, label: 80/100 }
  choices:
    - ja: 白
      en: White
    - ja: 黒
      en: Black
    - ja: 赤
      en: Red
    - ja: 青
      en: Blue
  answerIndex: 2
  explanation:
    ja: 消化率は販売数を投入数で割った値で、白60%、黒70%、赤90%、青80%となる。販売数では黒が最も多く、残数では青が最も少ないが、同じ勢いで売れれば最初に尽きるのは赤である。色の評価は販売数だけで行わない。
    en: Sell-through is units sold divided by units supplied, giving 60% for white, 70% for black, 90% for red and 80% for blue. Black sold the most and blue has the fewest left, but at the current pace red runs out first. Unit sales alone do not measure a color’s demand.
  basis:
    ja: 商品管理の指標（消化率）
    en: Merchandise metrics (sell-through rate)

- id: q6-040
  type: choice
  stem:
    ja: 図は、樹脂部品の色の標準見本と、明度の上下の限度見本である。色相と彩度が標準どおりの4ロットのうち、合格するものはどれか。
    en: The figure shows the standard sample for a plastic part and its upper and lower limit samples for value. Four lots match the standard in hue and chroma. Which one passes?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5PB 4.4/8, label: { ja: 限度 4.4, en: Limit 4.4 } }
      - { color: 5PB 5/8, label: { ja: 標準 5.0, en: Standard 5.0 } }
      - { color: 5PB 5.2/8, label: { ja: 限度 5.2, en: Limit 5.2 } }
  choices:
    - ja: 標準より明度が0.3高いロット
      en: The lot 0.3 lighter than the standard
    - ja: 標準より明度が0.5高いロット
      en: The lot 0.5 lighter than the standard
    - ja: 標準より明度が0.5低いロット
      en: The lot 0.5 darker than the standard
    - ja: 標準より明度が0.7低いロット
      en: The lot 0.7 darker than the standard
  answerIndex: 2
  explanation:
    ja: 合否は標準への近さではなく、限度見本の内側にあるかで決まる。許容範囲は明度4.4〜5.2なので4.5は合格し、標準により近い5.3は不合格になる。目立ちやすい方向のずれを厳しくするなど、許容範囲は非対称に定めることがある。
    en: A lot passes by lying between the limit samples, not by being closest to the standard. The range is 4.4 to 5.2, so 4.5 passes while 5.3, though nearer the standard, fails. Tolerances are sometimes asymmetric, tighter in the direction where a shift is more noticeable.
  basis:
    ja: 品質管理（標準見本と限度見本）
    en: Quality control (standard and limit samples)

- id: q6-041
  type: choice
  stem:
    ja: 同じ製品の樹脂部品Pと塗装部品Qは、工場の照明では同色に見えたが、店頭では色が違って見えた。図の分光反射率から考えて、根本的な対策はどれか。
    en: Plastic part P and painted part Q of one product matched under factory lighting but not in stores. Given their reflectance curves, what is the fundamental fix?
  figure:
    kind: spectrum
    yAxis: reflectance
    curves:
      - points: [[380, 0.36], [500, 0.4], [640, 0.4], [780, 0.4]]
        label: P
      - points:
          [
            [380, 0.25],
            [440, 0.46],
            [490, 0.29],
            [535, 0.52],
            [585, 0.29],
            [640, 0.54],
            [700, 0.7],
            [780, 0.75],
          ]
        label: Q
  choices:
    - ja: 色材を見直し、二つの曲線の形を近づける
      en: Reformulate the colorants so that the curves have the same shape
    - ja: 同じ色材のまま、工場の照明での色差を0に近づける
      en: Keep the colorants and cut the color difference under factory light
    - ja: 工場の検査台の照度を上げ、目視の精度を高める
      en: Brighten the factory’s inspection booth for finer visual checks
    - ja: 透明な上塗りを加え、二つの部品の光沢をそろえる
      en: Add a clear topcoat so that both parts have the same gloss
  answerIndex: 0
  explanation:
    ja: 曲線が何度も交差する2色は、特定の照明でだけ一致する条件等色の関係にある。一つの照明での色差をいくら詰めても、光源が変われば再びずれる。異なる素材を組み合わせる製品では、できるだけ共通の顔料を使い、複数の光源で確認する。
    en: Two colors whose curves cross repeatedly are metamers and match only under a particular light. However small the difference under that light, another source will separate them again. Products that combine materials should share pigments where possible and be checked under several sources.
  basis:
    ja: 条件等色（JIS Z 8719）
    en: Metamerism (JIS Z 8719)

- id: q6-042
  type: choice
  stem:
    ja: 自社の包装の配色を「色彩のみからなる商標」として登録したい。審査を通るうえで、通常最も重要になる立証はどれか。
    en: A company wants to register its package colors as a color-only trademark. What is normally the most important thing to prove?
  choices:
    - ja: 出願の前に、その配色を公開していないこと
      en: That the colors were not made public before the application
    - ja: その配色に、美術作品としての創作性があること
      en: That the combination is creative enough to count as art
    - ja: 長年の使用により、色だけで出所が分かること
      en: That long use has made the colors alone identify the source of the goods
    - ja: その色を出す顔料を、自社で開発したこと
      en: That the company developed the pigments itself
  answerIndex: 2
  explanation:
    ja: 色は本来だれもが使えるものなので、原則として識別力がないとされ、使用によって識別力を得たことの証明が求められる。出願前に知られていないという新規性は特許や意匠の要件、創作性は著作物の要件であり、商標の要件ではない。
    en: Color is in principle free for all and presumed not to be distinctive, so the applicant must show distinctiveness acquired through use. Novelty before filing is a requirement for patents and designs, and creativity for copyright; neither applies to trademarks.
  basis:
    ja: 商標法第3条
    en: Trademark Act, Article 3

- id: q6-043
  type: choice
  stem:
    ja: 製品の色彩計画で、市場調査を終えた後、個々の候補色を選ぶ前に行う作業はどれか。
    en: In product color planning, which task comes after market research and before individual candidate colors are picked?
  choices:
    - ja: 色で伝えるイメージをコンセプトにまとめる
      en: Framing the image that the colors should convey as a color concept
    - ja: 試作品を使って消費者の受容性を調べる
      en: Testing consumer acceptance with prototypes
    - ja: 測色値と許容差を色彩の仕様書にまとめる
      en: Writing measured values and tolerances into the specification
    - ja: 量産に使う着色剤の配合と調達先を決定する
      en: Fixing the colorant recipe and supplier for production
  answerIndex: 0
  explanation:
    ja: 調査の結果は、誰にどのような印象を与えるかというカラーコンセプトに整理され、それが候補色を選び評価する基準になる。試作品による受容性の調査は候補色ができた後に、仕様書の作成や配合の決定は色が決まった後に行う。
    en: Research findings are distilled into a color concept, saying what impression to give and to whom, which then guides the choice and evaluation of candidates. Prototype tests need candidates to exist, and specifications and recipes come after the color is decided.
  basis:
    ja: 製品の色彩計画の手順
    en: The product color planning process

- id: q6-044
  type: choice
  stem:
    ja: 企業の色を印刷物、ウェブサイト、看板で同じに見せたい。VIマニュアルでの定め方として最も適切なものはどれか。
    en: A company wants its color to look the same in print, on the web and on signs. How should its visual identity manual define the color?
  choices:
    - ja: RGB値を一つ決め、各業者の機器で自動変換させる
      en: Fix one RGB value and let each vendor’s equipment convert it
    - ja: CMYK値を一つ決め、塗料もその比率で混ぜさせる
      en: Fix one CMYK value and have paints mixed in those proportions
    - ja: JISの慣用色名を一つ決め、数値は各業者に任せる
      en: Fix one JIS customary color name and leave values to vendors
    - ja: 基準の色見本を決め、媒体ごとの再現値を併記する
      en: Fix a master swatch and list matching values for each medium
  answerIndex: 3
  explanation:
    ja: インキ、画面、塗料は発色の仕組みが異なるので、目標となる見本を一つ定め、それに合う特色番号やCMYK値、RGB値、塗料の色票番号をそれぞれ示す。RGBやCMYKの値だけでは機器によって色が変わり、慣用色名は幅のある色の範囲しか示せない。
    en: Ink, screens and paint produce color differently, so the manual fixes one target and gives the spot color, CMYK, RGB and paint numbers that match it. A bare RGB or CMYK value varies with the device, and a color name denotes only a broad range.
  basis:
    ja: ビジュアル・アイデンティティの色彩規定
    en: Color specification in visual identity
