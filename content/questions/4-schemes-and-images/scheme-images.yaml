- id: q4-089
  type: recall
  stem:
    ja: PCCSのトーンのうち、「陽気な」「健康的な」「華やかな」というイメージの配色の中心になるものはどれか。
    en: Which PCCS tone is the core of a scheme meant to feel cheerful, healthy and festive?
  recallAnswer:
    ja: ブライトトーン（b）
    en: The bright tone (b)
  explanation:
    ja: ブライトトーンは純色に少量の白を加えた高彩度の明清色で、鮮やかさと明るさを併せもつ。さらに白を増やしたライトトーンは、「澄んだ」「さわやかな」という軽いイメージになる。
    en: The bright tone is a saturated tint, a pure color with a little white, so it is both vivid and light. With more white it becomes the light tone, whose image is limpid and refreshing.
  explanationFigure:
    kind: swatches
    colors: [b24, b4, b8, b12, b16]
  basis:
    ja: PCCS（日本色研配色体系）のトーンのイメージ
    en: Tone images in PCCS

- id: q4-090
  type: recall
  stem:
    ja: 日本カラーデザイン研究所のイメージスケールのうち、単色や配色と共通の軸の上に形容詞を配置したものを何というか。
    en: Which of the Nippon Color & Design Research Institute’s image scales plots adjectives on the same axes as single colors and schemes?
  recallAnswer: { ja: 言語イメージスケール, en: The word image scale }
  explanation:
    ja: 単色イメージスケールや配色イメージスケールと軸が共通なので、近い位置にある言葉と色は似たイメージをもつ。この対応を使うと、コンセプトの言葉を配色に置き換えたり、配色の印象を言葉で説明したりできる。
    en: It shares its axes with the single-color and color-combination scales, so words and colors in nearby positions have similar images. This lets a planner turn the words of a concept into a scheme, or describe a scheme in words.
  basis:
    ja: 小林重順『カラーイメージスケール』
    en: Shigenobu Kobayashi, Color Image Scale

- id: q4-091
  type: recall
  stem:
    ja: 図の配色は一つのPCCSトーンでまとめられ、「落ち着いた」「おとなしい」というイメージをもつ。このトーンは何か。
    en: The scheme shown is built from one PCCS tone and feels composed and quiet. Which tone is it?
  figure:
    kind: swatches
    colors: [ltg2, ltg8, ltg12, ltg18, ltg22]
  recallAnswer:
    ja: ライトグレイッシュトーン（ltg）
    en: The light grayish tone (ltg)
  explanation:
    ja: 明るい灰みを含む低彩度のトーンで、色相が違っても静かにまとまる。同じ低彩度でも、さらに明るく濁りのないペールトーンは「軽い」「かわいい」、暗いグレイッシュトーンは「地味な」というイメージになる。
    en: This low-saturation tone contains light gray, so different hues settle quietly together. At the same saturation, the lighter, clearer pale tone feels airy and cute, and the darker grayish tone feels sober.
  basis:
    ja: PCCS（日本色研配色体系）のトーンのイメージ
    en: Tone images in PCCS

- id: q4-092
  type: recall
  stem:
    ja: 淡いピンクを中心に白やペールトーンを合わせた図のような配色が表す、「可憐な」「甘く夢のような」イメージを、配色イメージの用語で何というか。
    en: Pale pinks with white and other pale tones, as shown, feel dainty, sweet and dreamy. What is this scheme image called?
  figure:
    kind: swatches
    colors: [lt24, p2+, W, p8+, p24+]
  recallAnswer:
    ja: ロマンチック
    en: Romantic
  explanation:
    ja: 高明度の明清色を小さなコントラストで合わせると、柔らかく愛らしい印象になる。同じく穏やかな配色でも、紫系に灰みを加えて大人の気品を表すものはエレガントである。
    en: Very light tints with little contrast feel soft and sweet. An equally gentle scheme that uses slightly grayed purples for adult grace is elegant instead.
  basis:
    ja: PCCSの色相とトーンに基づく配色イメージの慣用的分類
    en: Conventional scheme images based on PCCS hues and tones

- id: q4-093
  type: recall
  stem:
    ja: 図のように、無彩色の強い明暗差に青を効かせた配色が表す、「都会的な」「人工的な」イメージを、配色イメージの用語で何というか。
    en: Sharply contrasting neutrals with a touch of blue, as shown, feel urban and engineered. What is this scheme image called?
  figure:
    kind: swatches
    colors:
      - { color: Bk, ratio: 3 }
      - { color: W, ratio: 2 }
      - { color: v18, ratio: 1 }
      - { color: Gy-6.5, ratio: 2 }
  recallAnswer:
    ja: モダン
    en: Modern
  explanation:
    ja: 金属やガラスを思わせる無彩色と寒色を、明快な対比で組み合わせるのが特徴である。同じく色みを抑えても、灰みの色を弱い対比でまとめるとシックのイメージになる。
    en: It sets neutrals and cool colors that suggest metal and glass in crisp contrast. A scheme that also holds back hue but keeps grayish colors in low contrast is chic.
  basis:
    ja: PCCSの色相とトーンに基づく配色イメージの慣用的分類
    en: Conventional scheme images based on PCCS hues and tones

- id: q4-094
  type: recall
  stem:
    ja: 図のように、深い茶やワイン色、暗い緑でまとめた配色が表す、「伝統的な」「重厚な」イメージを、配色イメージの用語で何というか。
    en: Deep browns, wine red and dark green, as shown, feel traditional and dignified. What is this scheme image called?
  figure:
    kind: swatches
    colors: [dk4, d6, dk24, dkg6, dk12]
  recallAnswer:
    ja: クラシック
    en: Classic
  explanation:
    ja: 使い込まれた木や革を思わせる茶系の暗清色を中心に、対比を抑えてまとめる。同じ茶系でも、明るいベージュに黄緑などを合わせた素朴な配色はナチュラルに分類される。
    en: It centers on dark brown shades that recall aged wood and leather, with contrast held down. A simpler scheme of light beiges with yellow-greens, though also brownish, is classed as natural.
  basis:
    ja: PCCSの色相とトーンに基づく配色イメージの慣用的分類
    en: Conventional scheme images based on PCCS hues and tones

- id: q4-095
  type: recall
  stem:
    ja: 紫から赤紫の明るく穏やかな色を小さな明度差でまとめた、図のような「優雅な」「気品のある」配色イメージを何というか。
    en: Light, gentle purples and red-purples with small lightness differences, as shown, feel graceful and refined. What is this scheme image called?
  figure:
    kind: swatches
    colors: [p22+, ltg24, lt22, sf24, ltg22]
  recallAnswer:
    ja: エレガント
    en: Elegant
  explanation:
    ja: 紫系の明清色や明るい中間色を用い、コントラストを控えて上品さを表す。同じ色相でも、高彩度色や黒との強い対比を加えると、穏やかな気品は失われる。
    en: It uses purple tints and light grayed tones and keeps contrast low to convey refinement. The same hues lose that quiet grace when vivid colors or strong contrast with black are added.
  basis:
    ja: PCCSの色相とトーンに基づく配色イメージの慣用的分類
    en: Conventional scheme images based on PCCS hues and tones

- id: q4-096
  type: recall
  stem:
    ja: 日本カラーデザイン研究所を創設し、色や配色をイメージ語と対応づけるカラーイメージスケールを開発した人物は誰か。
    en: Who founded the Nippon Color & Design Research Institute and developed the Color Image Scale, which links colors and schemes to image words?
  recallAnswer:
    ja: 小林重順
    en: Shigenobu Kobayashi
  explanation:
    ja: 小林は心理調査をもとに、単色、配色、言葉を共通の座標に位置づけた。色相とトーンで色を体系化したPCCSは、別の機関である日本色彩研究所が開発したものである。
    en: From psychological surveys, Kobayashi placed single colors, schemes and words on common coordinates. PCCS, which organizes color by hue and tone, comes from a different body, the Japan Color Research Institute.
  basis:
    ja: 小林重順『カラーイメージスケール』
    en: Shigenobu Kobayashi, Color Image Scale

- id: q4-097
  type: recall
  stem:
    ja: 日本カラーデザイン研究所のカラーイメージスケールの平面で、横軸の「ウォーム―クール」と直交する縦軸は何か。
    en: On the plane of the Nippon Color & Design Research Institute’s Color Image Scale, the horizontal axis is warm-cool. What is the vertical axis?
  recallAnswer:
    ja: ソフト―ハード
    en: Soft-hard
  explanation:
    ja: 明るく淡い色はソフト側に、暗く重い色はハード側に位置する。ウォーム―クールの軸が主に色相と対応するのに対し、この軸は主に明度と対応する。
    en: Light, pale colors lie on the soft side and dark, heavy colors on the hard side. The warm-cool axis mainly follows hue, while this one mainly follows lightness.
  basis:
    ja: 小林重順『カラーイメージスケール』
    en: Shigenobu Kobayashi, Color Image Scale

- id: q4-098
  type: recall
  stem:
    ja: 日本カラーデザイン研究所のカラーイメージスケールで、寒暖と硬軟に次ぐ第3の心理軸は何か。
    en: In the Nippon Color & Design Research Institute’s Color Image Scale, what is the third psychological axis, after temperature and hardness?
  recallAnswer:
    ja: クリア―グレイッシュ（清濁）
    en: Clear-grayish
  explanation:
    ja: 色が澄んでいるか、灰みを含んで濁っているかを表す軸である。色相と明るさが同程度でも、澄んだ色はすっきりと、濁った色は渋く穏やかに感じられる。
    en: This axis tells whether a color is clear or muddied with gray. At similar hue and lightness, a clear color feels crisp and a grayish one subdued and calm.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: lt16+, label: { ja: クリア, en: Clear } }
      - { color: ltg16, label: { ja: グレイッシュ, en: Grayish } }
  basis:
    ja: 小林重順『カラーイメージスケール』
    en: Shigenobu Kobayashi, Color Image Scale

- id: q4-099
  type: choice
  stem:
    ja: 麻や木を使った生活雑貨のブランドに、素朴で穏やかな「ナチュラル」のイメージを与えたい。最も適切な配色はどれか。
    en: A brand of linen and wood housewares wants a simple, gentle “natural” image. Which scheme fits best?
  choices:
    - ja: W・v18・Bk
      en: W, v18, Bk
    - ja: v24・v8・v16
      en: v24, v8, v16
    - ja: dp22・s8・Bk
      en: dp22, s8, Bk
    - ja: p6+・sf10・d6
      en: p6+, sf10, d6
  choiceSwatches:
    - [W, v18, Bk]
    - [v24, v8, v16]
    - [dp22, s8, Bk]
    - [p6+, sf10, d6]
  answerIndex: 3
  explanation:
    ja: ナチュラルは、土や草木を思わせるベージュ、黄緑、茶を穏やかなトーンでまとめる。白・青・黒は人工的なモダン、さえた色の多色配色はにぎやかで活動的な印象になる。濃い紫と金色に近い黄と黒は豪華さを表し、素朴さから遠い。
    en: A natural scheme gathers the beiges, yellow-greens and browns of earth and plants in gentle tones. White, blue and black look engineered and modern, and several vivid hues look busy and active. Deep purple with golden yellow and black is opulent rather than simple.
  basis:
    ja: PCCSの色相とトーンに基づく配色イメージの慣用的分類
    en: Conventional scheme images based on PCCS hues and tones

- id: q4-100
  type: choice
  stem:
    ja: 格闘技大会のポスターを、力強く激しい「ダイナミック」のイメージにしたい。最も適切な配色はどれか。
    en: A martial arts poster needs a powerful, intense “dynamic” image. Which scheme fits best?
  choices:
    - ja: p2+・W・p8+
      en: p2+, W, p8+
    - ja: v2・Bk・v7
      en: v2, Bk, v7
    - ja: g2・Gy-5.5・ltg8
      en: g2, Gy-5.5, ltg8
    - ja: dk18・Gy-3.5・d16
      en: dk18, Gy-3.5, d16
  choiceSwatches:
    - [p2+, W, p8+]
    - [v2, Bk, v7]
    - [g2, Gy-5.5, ltg8]
    - [dk18, Gy-3.5, d16]
  answerIndex: 1
  explanation:
    ja: ダイナミックは、さえた暖色に黒を合わせた強い対比で表す。同じ赤と黄の色相でも、ペールトーンでは優しく、灰みのトーンでは地味になる。暗い青と灰色は重さはあるが、静かで動きに欠ける。
    en: A dynamic image comes from vivid warm colors in strong contrast with black. The same red and yellow hues turn gentle in pale tones and sober in grayish ones. Dark blues with gray have weight but are too still.
  basis:
    ja: PCCSの色相とトーンに基づく配色イメージの慣用的分類
    en: Conventional scheme images based on PCCS hues and tones

- id: q4-101
  type: choice
  stem:
    ja: ミネラルウォーターのラベルで、透明感のあるさわやかな「クリア」のイメージを表したい。最も適切な配色はどれか。
    en: A mineral water label needs a transparent, refreshing “clear” image. Which scheme fits best?
  choices:
    - ja: lt16・W・p14+
      en: lt16, W, p14+
    - ja: d16・Gy-5.5・g14
      en: d16, Gy-5.5, g14
    - ja: lt4・p6+・lt2
      en: lt4, p6+, lt2
    - ja: dp16・Bk・dk14
      en: dp16, Bk, dk14
  choiceSwatches:
    - [lt16, W, p14+]
    - [d16, Gy-5.5, g14]
    - [lt4, p6+, lt2]
    - [dp16, Bk, dk14]
  answerIndex: 0
  explanation:
    ja: クリアは、青や青緑の明清色に白を合わせて表す。同じ寒色でも、中間色では濁って見え、暗清色と黒では重くなる。明清色でも暖色系でまとめると、涼しさより甘さや暖かさが前に出る。
    en: A clear image comes from blue and blue-green tints with white. The same cool hues look murky in grayed tones and heavy as shades with black. Tints in warm hues suggest sweetness and warmth rather than coolness.
  basis:
    ja: PCCSの色相とトーンに基づく配色イメージの慣用的分類
    en: Conventional scheme images based on PCCS hues and tones

- id: q4-102
  type: choice
  stem:
    ja: 図の配色が表すイメージとして、最も適切なものはどれか。
    en: Which image does the scheme shown best convey?
  figure:
    kind: swatches
    colors: [b4, b8, W, b16, v10]
  choices:
    - { ja: フォーマル, en: Formal }
    - { ja: シック, en: Chic }
    - { ja: クラシック, en: Classic }
    - { ja: カジュアル, en: Casual }
  answerIndex: 3
  explanation:
    ja: 純色や明るい清色で色相に変化をつけた配色は、楽しく開放的なカジュアルのイメージになる。シックは灰みの低彩度色、クラシックは茶系の暗い色、フォーマルは黒や濃紺などが中心で、いずれも彩度を抑える。
    en: Pure colors and bright tints in varied hues give the fun, open image called casual. Chic centers on weak grayish colors, classic on dark browns and formal on black and navy, all with saturation held down.
  basis:
    ja: PCCSの色相とトーンに基づく配色イメージの慣用的分類
    en: Conventional scheme images based on PCCS hues and tones

- id: q4-103
  type: choice
  stem:
    ja: 渋く洗練された大人の「シック」のイメージをつくる方針として、最も適切なものはどれか。
    en: Which approach best creates the subdued, sophisticated image called chic?
  choices:
    - ja: 高彩度の暖色と黒を、強い対比で組み合わせる
      en: Combine vivid warm colors and black in high contrast
    - ja: 淡く澄んだ暖色と白を、弱い対比でまとめる
      en: Combine pale, clear warm colors and white in low contrast
    - ja: 灰みのある低彩度色と灰色を、弱い対比でまとめる
      en: Combine grayish, desaturated colors and grays in low contrast
    - ja: 明るい多くの色相を、白を挟んで並べる
      en: Line up many bright hues with white between them
  answerIndex: 2
  explanation:
    ja: シックは、gやltgなどの灰みのトーンと無彩色で色みを抑え、静かにまとめる。同じ弱い対比でも、淡く澄んだ暖色ではロマンチックになる。高彩度色と黒はダイナミック、明るい多色はカジュアルの方針である。
    en: Chic holds back hue with grayish tones such as g and ltg plus neutrals, and keeps the whole quiet. Low contrast among pale, clear warm colors is romantic instead. Vivid colors with black are dynamic, and many bright hues are casual.
  explanationFigure:
    kind: swatches
    colors: [g20, ltg18, Gy-5.5, g6, ltg22]
  basis:
    ja: PCCSの色相とトーンに基づく配色イメージの慣用的分類
    en: Conventional scheme images based on PCCS hues and tones

- id: q4-104
  type: choice
  stem:
    ja: 図に示したトーンで多色配色をまとめたとき、PCCSで対応づけられているイメージはどれか。
    en: If a many-color scheme is unified in the tone marked, which image does PCCS associate with it?
  figure:
    kind: toneMap
    hue: 4
    marked: [dk]
    labels: none
  choices:
    - ja: 大人っぽい、丈夫な、円熟した
      en: Grown-up, sturdy, mature
    - ja: 強い、動的な、情熱的な
      en: Strong, dynamic, passionate
    - ja: 柔らかい、穏やかな、ぼんやりした
      en: Soft, calm, hazy
    - ja: 澄んだ、さわやかな、楽しい
      en: Limpid, refreshing, fun
  answerIndex: 0
  explanation:
    ja: 示されているのは中彩度の列の最も下にあるダークトーンで、暗さが落ち着きや頑丈さを感じさせる。「強い」「情熱的な」はストロング、「穏やかな」「ぼんやりした」はソフト、「澄んだ」「さわやかな」はライトのイメージである。
    en: The marked tone, at the bottom of the medium-saturation column, is dark, whose depth suggests composure and sturdiness. Strong and passionate describe the strong tone, calm and hazy the soft tone, and limpid and refreshing the light tone.
  basis:
    ja: PCCS（日本色研配色体系）のトーンのイメージ
    en: Tone images in PCCS

- id: q4-105
  type: choice
  stem:
    ja: 図の配色は、ウォーム―クールとソフト―ハードの2軸からなるイメージスケールで、どの領域に位置するか。
    en: On an image scale with warm-cool and soft-hard axes, in which region does the scheme shown lie?
  figure:
    kind: swatches
    colors: [dk18, Gy-4.5, dkg16]
  choices:
    - ja: クールでソフトな領域
      en: Cool and soft
    - ja: ウォームでハードな領域
      en: Warm and hard
    - ja: ウォームでソフトな領域
      en: Warm and soft
    - ja: クールでハードな領域
      en: Cool and hard
  answerIndex: 3
  explanation:
    ja: 青系と灰色で構成されているのでクール側、全体に明度が低いのでハード側に位置する。同じ青系でも淡い色ならクールでソフトな領域に、同じ暗さでも赤や茶ならウォームでハードな領域に入る。
    en: Blues and gray put it on the cool side, and its low overall lightness puts it on the hard side. Pale blues would be cool and soft, and equally dark reds and browns would be warm and hard.
  basis:
    ja: 小林重順『カラーイメージスケール』
    en: Shigenobu Kobayashi, Color Image Scale

- id: q4-106
  type: choice
  stem:
    ja: 日本カラーデザイン研究所の単色イメージスケールの軸は、どのような方法で導かれたか。
    en: How were the axes of the Nippon Color & Design Research Institute’s single-color image scale derived?
  choices:
    - {
        ja: SD法による印象の評定を因子分析した,
        en: By factor analysis of semantic differential ratings,
      }
    - {
        ja: 等色実験で得た三刺激値を座標変換した,
        en: By transforming tristimulus values from color matching,
      }
    - {
        ja: 恒常法で測った色の弁別閾を積み重ねた,
        en: By summing thresholds measured with constant stimuli,
      }
    - {
        ja: 商品の色別の販売数を年代ごとに集計した,
        en: By tallying product sales by color and decade,
      }
  answerIndex: 0
  explanation:
    ja: 色相とトーンで整理した130色の印象をSD法で調べ、因子分析によってウォーム―クールなどの軸が取り出された。スケール上の距離が表すのはイメージの違いであり、三刺激値や弁別閾に基づく色の差や、売れ行きではない。
    en: Impressions of 130 colors organized by hue and tone were rated with the semantic differential, and factor analysis extracted axes such as warm-cool. Distance on the scale stands for a difference in image, not for sales or for a color difference based on tristimulus values or thresholds.
  basis:
    ja: 小林重順『カラーイメージスケール』
    en: Shigenobu Kobayashi, Color Image Scale

- id: q4-107
  type: choice
  stem:
    ja: 図の配色を、色相は変えずに「若々しく新鮮な」イメージへ近づけたい。最も適切な変更はどれか。
    en: Without changing its hues, you want the scheme shown to feel youthful and fresh. Which change is best?
  figure:
    kind: swatches
    colors: [d8, g10, d12]
  choices:
    - ja: 黒みを加え、dkやdkgのトーンにする
      en: Add black and move to the dk and dkg tones
    - ja: 灰みを除き、ltやbのトーンにする
      en: Remove the gray and move to the lt and b tones
    - ja: 彩度を下げ、すべてgトーンにする
      en: Lower the saturation and put all in the g tone
    - ja: 色みを濃くし、すべてdpトーンにする
      en: Deepen the colors and put all in the dp tone
  answerIndex: 1
  explanation:
    ja: 黄から緑の色相を明るく澄んだ明清色にすると、若葉を思わせる新鮮なイメージになる。dkやdkgは重く円熟した印象、gは地味な印象を強める。dpは彩度が上がるものの、深く伝統的なイメージに向かう。
    en: Yellows and greens in light, clear tints suggest new leaves and feel fresh. The dk and dkg tones feel heavy and mature, and g feels more sober. The dp tone is more saturated but heads toward a deep, traditional image.
  explanationFigure:
    kind: swatches
    colors: [lt8, b10, lt12]
    caption: { ja: 同じ色相を明清色にした配色, en: The same hues as tints }
  basis:
    ja: PCCSの色相とトーンに基づく配色イメージの慣用的分類
    en: Conventional scheme images based on PCCS hues and tones

- id: q4-108
  type: choice
  stem:
    ja: 色彩計画でのカラーイメージスケールの使い方として、最も不適切なものはどれか。
    en: Which is the least appropriate use of a color image scale in color planning?
  choices:
    - ja: 自社と競合の商品を配置し、印象の違いを見る
      en: Plotting your own and rival products to compare impressions
    - ja: コンセプトの言葉から、配色の候補を絞り込む
      en: Narrowing down schemes from the words of a concept
    - ja: 量産品の色が許容色差に収まるかを判定する
      en: Judging whether mass-produced colors fall within color tolerance
    - ja: 目指す印象を、依頼主と図の上で共有する
      en: Agreeing with a client on the intended impression
  answerIndex: 2
  explanation:
    ja: イメージスケールは色や配色の心理的な印象を整理する道具であり、図の上の距離は測色的な色差を表さない。合否の判定には測色値や限度見本を用いる。商品の位置づけの比較、言葉から配色への変換、関係者の意思疎通は、本来の用途である。
    en: An image scale organizes psychological impressions, and distance on it is not a colorimetric difference. Pass-fail decisions need measurements or limit samples. Comparing product positions, translating words into schemes and aligning stakeholders are exactly what it is for.
  basis:
    ja: 小林重順『カラーイメージスケール』
    en: Shigenobu Kobayashi, Color Image Scale

- id: q4-109
  type: choice
  stem:
    ja: 配色イメージのうち、どちらも強いコントラストを基本とする組み合わせはどれか。
    en: In which pair do both scheme images depend on strong contrast?
  choices:
    - ja: エレガントとダイナミック
      en: Elegant and dynamic
    - ja: ダイナミックとモダン
      en: Dynamic and modern
    - ja: モダンとナチュラル
      en: Modern and natural
    - ja: ロマンチックとシック
      en: Romantic and chic
  answerIndex: 1
  explanation:
    ja: ダイナミックは高彩度色と黒の対比、モダンは白と黒などの明度の対比を生かす。寒暖の印象は異なるが、差をはっきりつける点は共通する。エレガント、ナチュラル、ロマンチック、シックは、いずれも対比を抑えてまとめるイメージである。
    en: Dynamic relies on vivid colors against black, and modern on lightness contrasts such as white against black. They differ in temperature but both make differences sharp. Elegant, natural, romantic and chic are all built with restrained contrast.
  basis:
    ja: PCCSの色相とトーンに基づく配色イメージの慣用的分類
    en: Conventional scheme images based on PCCS hues and tones

- id: q4-110
  type: choice
  stem:
    ja: ウォーム―クールとソフト―ハードの2軸からなるイメージスケールで、競合商品は図の配色の付近に集中している。両方の軸で反対側に位置する配色はどれか。
    en: On an image scale with warm-cool and soft-hard axes, rival products cluster around the scheme shown. Which scheme lies on the opposite side of both axes?
  figure:
    kind: swatches
    colors: [dp2, dk6, dp4]
  choices:
    - ja: lt4・p6+・lt2
      en: lt4, p6+, lt2
    - ja: dk18・Bk・dp16
      en: dk18, Bk, dp16
    - ja: p16+・W・lt18
      en: p16+, W, lt18
    - ja: dk2・dp6・dkg4
      en: dk2, dp6, dkg4
  choiceSwatches:
    - [lt4, p6+, lt2]
    - [dk18, Bk, dp16]
    - [p16+, W, lt18]
    - [dk2, dp6, dkg4]
  answerIndex: 2
  explanation:
    ja: 競合の配色は暗く濃い暖色なので、ウォームでハードな領域にある。両方の軸で反対になるのは、淡い青と白によるクールでソフトな配色である。淡い暖色は硬軟だけ、暗い青と黒は寒暖だけが反対で、暗い赤や茶は競合と同じ領域に入る。
    en: The rivals’ dark, rich warm colors lie in the warm and hard region. The opposite on both axes is the cool, soft scheme of pale blues and white. Pale warm colors reverse only hardness, dark blues with black reverse only temperature, and dark reds and browns share the rivals’ region.
  basis:
    ja: 小林重順『カラーイメージスケール』
    en: Shigenobu Kobayashi, Color Image Scale
