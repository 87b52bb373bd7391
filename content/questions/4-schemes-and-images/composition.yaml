- id: q4-045
  type: recall
  stem:
    ja: 配色の中で最も大きな面積を占め、背景となって全体の印象を方向づける色を何というか。
    en: What is the term for the color that covers the largest area of a scheme and sets its overall impression as the background?
  recallAnswer:
    ja: ベースカラー（基調色）
    en: Base color
  explanation:
    ja: 面積が大きいほど全体への影響が強いため、ベースカラーには長く見ても疲れにくい抑えた色が選ばれることが多い。次に広い色がアソートカラー、最も小さく目立たせる色がアクセントカラーである。
    en: The larger an area, the more it affects the whole, so base colors are often restrained and easy to live with. The next largest is the assort color, and the smallest, meant to stand out, is the accent color.
  basis:
    ja: 配色の面積構成の用語（基調色・配合色・強調色）
    en: Terminology of area roles in a scheme (base, assort and accent)

- id: q4-046
  type: recall
  stem:
    ja: 図の面積比で構成した3色配色で、Qの役割の色を何というか。
    en: In a three-color scheme with the proportions shown, what is the term for the role of color Q?
  figure:
    kind: swatches
    colors:
      - { color: p6, label: P, ratio: 62 }
      - { color: d6, label: Q, ratio: 30 }
      - { color: v16, label: R, ratio: 8 }
  recallAnswer:
    ja: アソートカラー（配合色）
    en: Assort (secondary) color
  explanation:
    ja: Qは2番目に広い面積を占め、ベースカラーのPと組み合わさって配色の性格をつくる。小面積で対照的なRはアクセントカラーである。これらの役割は、色そのものではなく面積と使い方で決まる。
    en: Q has the second largest area and works with the base color P to give the scheme its character. The small, contrasting R is the accent color. These roles come from area and use, not from the colors themselves.
  basis:
    ja: 配色の面積構成の用語（基調色・配合色・強調色）
    en: Terminology of area roles in a scheme (base, assort and accent)

- id: q4-047
  type: recall
  stem:
    ja: 単調な配色に小さな面積で加え、視線を集める焦点をつくる対照的な色を何というか。
    en: What is the term for a contrasting color added in a small area to give a monotonous scheme a focal point?
  recallAnswer:
    ja: アクセントカラー（強調色）
    en: Accent color
  explanation:
    ja: 周囲と色相やトーンが対照的な色を少量使うことで、全体が引き締まる。面積を広げたり多くの場所に散らしたりすると、強調の効果は薄れる。
    en: A small amount of a color that contrasts in hue or tone sharpens the whole. The emphasis fades if the color is enlarged or scattered in many places.
  explanationFigure:
    kind: swatches
    colors:
      - { color: Gy-7.5, ratio: 60 }
      - { color: Gy-5.5, ratio: 34 }
      - { color: v2, ratio: 6 }
  basis:
    ja: 配色技法の用語（アクセント）
    en: Color scheme terminology (accent)

- id: q4-048
  type: recall
  stem:
    ja: 図の白い帯のように、色と色の境界に別の色を細く挟んで関係を調整する技法を何というか。
    en: What is the technique of adjusting two colors’ relationship by putting a narrow band of another color between them, like the white band shown?
  figure:
    kind: swatches
    colors:
      - { color: v24, ratio: 48 }
      - { color: W, ratio: 4 }
      - { color: v14, ratio: 48 }
  recallAnswer:
    ja: セパレーション
    en: Separation
  explanation:
    ja: 明度の近い高彩度色が直接接すると境界がぎらつくが、白を挟むとそれぞれの色がすっきり見える。ステンドグラスの黒い枠も同じ働きをする。挟む色には無彩色や金属色がよく使われる。
    en: Vivid colors of similar lightness vibrate where they touch, but a white band lets each be seen cleanly. The dark leading in stained glass does the same job. Neutrals and metallics are the usual separators.
  basis:
    ja: 配色技法の用語（セパレーション）
    en: Color scheme terminology (separation)

- id: q4-049
  type: recall
  stem:
    ja: 色相や明度などを一定の方向へ段階的に変化させて並べ、視線の流れをつくる配色技法を何というか。
    en: Which technique leads the eye by arranging colors so that hue, lightness or another attribute changes step by step in one direction?
  recallAnswer:
    ja: グラデーション
    en: Gradation
  explanation:
    ja: 変化の規則性が秩序とリズムを生むため、色数が多くてもまとまる。同じ色を使っても、並べる順序を崩すとグラデーションにはならない。
    en: The regular change creates order and rhythm, so even many colors hold together. The same colors out of sequence are no longer a gradation.
  explanationFigure:
    kind: swatches
    colors: [5PB 8/6, 5PB 7/6, 5PB 6/6, 5PB 5/6, 5PB 4/6, 5PB 3/6]
    caption: { ja: 明度のグラデーション, en: A gradation of lightness }
  basis:
    ja: 配色技法の用語（グラデーション）
    en: Color scheme terminology (gradation)

- id: q4-050
  type: recall
  stem:
    ja: 統一感のない数色でも、図のように並べると秩序とリズムが生まれる。この配色技法を何というか。
    en: Even unrelated colors gain order and rhythm when arranged as shown. What is this technique called?
  figure:
    kind: swatches
    colors: [v4, dk18, lt12, Gy-5.5, v4, dk18, lt12, Gy-5.5]
  recallAnswer:
    ja: レピテーション
    en: Repetition
  explanation:
    ja: 数色の並びを一つの単位として繰り返す技法で、縞やチェック、タイルなどに見られる。段階的な変化でリズムを生むグラデーションと違い、隣り合う色が似ている必要はない。
    en: A sequence of colors is repeated as a unit, as in stripes, checks and tiling. Unlike gradation, which gets its rhythm from stepwise change, it does not need neighboring colors to be alike.
  basis:
    ja: 配色技法の用語（レピテーション）
    en: Color scheme terminology (repetition)

- id: q4-051
  type: recall
  stem:
    ja: 白地に赤の旗のような、コントラストの明快な2色配色を、フランス語に由来する用語で何というか。
    en: What is the French-derived term for a crisp two-color scheme, like a flag with red on white?
  recallAnswer:
    ja: ビコロール配色
    en: Bicolore
  explanation:
    ja: 英語ではバイカラーといい、高彩度色どうしや、高彩度色と白・黒などで明快な対比をつくる。色相環上の位置で定義されるダイアードと違い、無彩色を含んでもよい。
    en: Also called bicolor, it makes a clear contrast from two vivid colors or from a vivid color with white or black. Unlike a dyad, which is defined by position on the hue circle, it may include a neutral.
  explanationFigure:
    kind: swatches
    colors: [W, v2]
  basis:
    ja: 配色技法の用語（ビコロール）
    en: Color scheme terminology (bicolore)

- id: q4-052
  type: recall
  stem:
    ja: 図のようなコントラストの明快な配色を、色数を表すフランス語に由来する用語で何というか。
    en: What is the French-derived term, based on the number of colors, for a crisp scheme like the one shown?
  figure:
    kind: swatches
    colors: [v12, W, v3]
  recallAnswer:
    ja: トリコロール配色
    en: Tricolore
  explanation:
    ja: トリコロールは明快な3色配色の総称で、フランス国旗の青・白・赤に限らない。高彩度色の間に白や黒を置くと、3色の区別がいっそうはっきりする。
    en: Tricolore covers any crisp three-color scheme, not only the blue, white and red of the French flag. White or black between vivid colors makes the three even more distinct.
  basis:
    ja: 配色技法の用語（トリコロール）
    en: Color scheme terminology (tricolore)

- id: q4-053
  type: recall
  stem:
    ja: 図の配色は、中央を軸として左右の色と面積が鏡に映したように対応している。この構成を何というか。
    en: In the scheme shown, the colors and areas on each side of the center mirror each other. What is this kind of composition called?
  figure:
    kind: swatches
    colors:
      - { color: dk18, ratio: 3 }
      - { color: ltg18, ratio: 2 }
      - { color: dp2, ratio: 1 }
      - { color: ltg18, ratio: 2 }
      - { color: dk18, ratio: 3 }
  recallAnswer:
    ja: シンメトリー（対称）
    en: Symmetry
  explanation:
    ja: シンメトリーは釣り合いが明確で、安定した格式のある印象を与える。左右を意図的に違えるアシンメトリーは動きを生むが、色の重さや面積で釣り合いをとる必要がある。
    en: Symmetry has an obvious balance and feels stable and formal. Asymmetry, in which the sides deliberately differ, adds movement but must be balanced through the weight and area of the colors.
  basis:
    ja: 美的形式原理（シンメトリー）
    en: Formal principles of design (symmetry)

- id: q4-054
  type: recall
  stem:
    ja: 美的形式原理のうち、配色における各色の面積比のように、部分と部分、部分と全体の量的な関係を指すものを何というか。
    en: Which formal principle of design concerns the quantitative relation of part to part and part to whole, such as the area ratio of the colors in a scheme?
  recallAnswer:
    ja: プロポーション（比例）
    en: Proportion
  explanation:
    ja: 同じ色の組み合わせでも、面積の比が変われば印象は大きく変わる。黄金比（約1対1.618）はプロポーションの代表例である。バランスは比そのものではなく、その結果として感じられる釣り合いを指す。
    en: The same colors give a very different impression when their area ratio changes. The golden ratio, about 1 to 1.618, is a classic proportion. Balance refers not to the ratio itself but to the equilibrium that is felt as a result.
  basis:
    ja: 美的形式原理（プロポーション）
    en: Formal principles of design (proportion)

- id: q4-055
  type: choice
  stem:
    ja: 図の配色に、アクセントカラーを小面積で加える。最も効果の高い色はどれか。
    en: A small accent is to be added to the scheme shown. Which color is most effective?
  figure:
    kind: swatches
    colors:
      - { color: ltg18, ratio: 70 }
      - { color: d18, ratio: 30 }
  choices:
    - ja: 柔らかい青（sf18）
      en: Soft blue (sf18)
    - ja: 明るい灰みの橙（ltg6）
      en: Light grayish orange (ltg6)
    - ja: さえた橙（v5）
      en: Vivid orange (v5)
    - ja: 中明度の灰色（Gy-5.5）
      en: Medium gray (Gy-5.5)
  choiceSwatches:
    - [sf18]
    - [ltg6]
    - [v5]
    - [Gy-5.5]
  answerIndex: 2
  explanation:
    ja: 彩度を抑えた青の配色に対し、さえた橙は色相もトーンも対照的なので、小面積でも焦点になる。ltg6は色相こそ補色であるが、トーンがベースと同じで弱い。柔らかい青や灰色は周囲になじんでしまう。
    en: Against muted blues, vivid orange contrasts in both hue and tone, so even a little of it becomes the focus. Color ltg6 is complementary in hue but as weak in tone as the base. Soft blue and gray simply blend in.
  explanationFigure:
    kind: swatches
    colors:
      - { color: ltg18, ratio: 67 }
      - { color: d18, ratio: 28 }
      - { color: v5, ratio: 5 }
  basis:
    ja: 配色技法の用語（アクセント）
    en: Color scheme terminology (accent)

- id: q4-056
  type: choice
  stem:
    ja: 図の2色は境界がぼやけて見える。セパレーションで引き締めるとき、間に挟む色として最も適切なものはどれか。
    en: The border between the two colors shown looks blurred. Which separator best sharpens it?
  figure:
    kind: swatches
    colors: [p2+, p24+]
  choices:
    - ja: 明るい灰色（Gy-8.5）
      en: Light gray (Gy-8.5)
    - ja: 薄い紫（p22）
      en: Pale purple (p22)
    - ja: 暗い灰色（Gy-3.5）
      en: Dark gray (Gy-3.5)
    - ja: 浅い緑（lt12）
      en: Light green (lt12)
  choiceSwatches:
    - [Gy-8.5]
    - [p22]
    - [Gy-3.5]
    - [lt12]
  answerIndex: 2
  explanation:
    ja: 2色はどちらも明度が8程度なので、明度差の大きい暗い灰色を挟むと輪郭がはっきりする。無彩色でも、明るい灰色では明度が近く効果が乏しい。薄い紫や浅い緑も明度がほぼ同じため、境界は引き締まらない。
    en: Both colors have a lightness of about 8, so a dark gray with a large lightness difference defines the edge. Light gray is neutral too, but too close in lightness to help. Pale purple and light green are also about as light as the pair and leave the border weak.
  explanationFigure:
    kind: swatches
    colors:
      - { color: p2+, ratio: 48 }
      - { color: Gy-3.5, ratio: 4 }
      - { color: p24+, ratio: 48 }
  basis:
    ja: 配色技法の用語（セパレーション）
    en: Color scheme terminology (separation)

- id: q4-057
  type: choice
  stem:
    ja: v8、v10、v12、v14、v16の順に並べて色相のグラデーションをつくる。このとき、PCCSの明度と彩度はどう変化するか。
    en: A hue gradation runs v8, v10, v12, v14, v16. What happens to PCCS lightness and saturation along it?
  choices:
    - { ja: 明度も彩度も、ともに一定である, en: Lightness and saturation both stay constant }
    - { ja: 明度は一定で、彩度は順に下がる, en: Lightness is constant and saturation falls }
    - { ja: 明度は順に上がり、彩度は一定である, en: Lightness rises and saturation is constant }
    - { ja: 明度は順に下がり、彩度は一定である, en: Lightness falls and saturation is constant }
  answerIndex: 3
  explanation:
    ja: ビビッドトーンの彩度は、どの色相でも9sである。一方、純色の明度は黄が最も高く、この並びでは8、7、5.5、4.5、4と下がる。トーンをそろえた色相のグラデーションでも、明度まで一定になるわけではない。
    en: Every hue of the vivid tone has a saturation of 9s. Among pure colors, however, yellow is the lightest, and along this run lightness falls through 8, 7, 5.5, 4.5 and 4. Keeping a hue gradation in one tone does not keep its lightness constant.
  explanationFigure:
    kind: swatches
    colors:
      - { color: v8, label: v8 }
      - { color: v10, label: v10 }
      - { color: v12, label: v12 }
      - { color: v14, label: v14 }
      - { color: v16, label: v16 }
  basis: { ja: PCCSの純色の明度とグラデーション, en: Lightness of PCCS pure colors and gradation }

- id: q4-058
  type: choice
  stem:
    ja: スポーツチームの旗をトリコロール配色にしたい。最も適切なものはどれか。
    en: A sports team wants a tricolore flag. Which scheme fits best?
  choices:
    - ja: ltg8・ltg12・ltg2
      en: ltg8, ltg12, ltg2
    - ja: sf16・d16・sf18
      en: sf16, d16, sf18
    - ja: dk2・dkg4・dk24
      en: dk2, dkg4, dk24
    - ja: v8・Bk・v2
      en: v8, Bk, v2
  choiceSwatches:
    - [ltg8, ltg12, ltg2]
    - [sf16, d16, sf18]
    - [dk2, dkg4, dk24]
    - [v8, Bk, v2]
  answerIndex: 3
  explanation:
    ja: トリコロール配色には、3色であることに加えて明快なコントラストが必要である。さえた黄と赤に黒を合わせた配色がこれに当たる。灰みの色だけ、くすんだ青だけ、暗い赤系だけの3色は差が小さく、明快さに欠ける。
    en: A tricolore needs crisp contrast as well as three colors. Vivid yellow and red with black has it. Three grayish colors, three muted blues or three dark reds differ too little to look crisp.
  basis:
    ja: 配色技法の用語（トリコロール）
    en: Color scheme terminology (tricolore)

- id: q4-059
  type: choice
  stem:
    ja: セパレーションカラーとアクセントカラーの違いについて、正しい記述はどれか。
    en: Which statement correctly distinguishes a separation color from an accent color?
  choices:
    - ja: 前者は自らが目を引き、後者は色の境界を整える
      en: The first draws the eye itself; the second tidies a border
    - ja: 前者は隣の色を引き立て、後者は自らが目を引く
      en: The first serves its neighbors; the second draws the eye itself
    - ja: 前者は大きな面積で、後者は小さな面積で用いる
      en: The first covers a large area; the second covers a small one
    - ja: 前者には高彩度色、後者には無彩色を主に用いる
      en: The first is usually vivid; the second is usually neutral
  answerIndex: 1
  explanation:
    ja: どちらも小面積で用いるが、セパレーションカラーは境界に入って両側の色の関係を整える脇役である。そのため無彩色や低彩度色が多い。アクセントカラーは注目させることが目的なので、周囲と対照的な色を選ぶ。
    en: Both take up little area, but a separator plays a supporting role, sitting on a border to settle the colors on either side. That is why it is usually neutral or weak. An accent is meant to be noticed, so it is chosen to contrast with its surroundings.
  basis:
    ja: 配色技法の用語（セパレーションとアクセント）
    en: Color scheme terminology (separation and accent)

- id: q4-060
  type: choice
  stem:
    ja: 図の色相のグラデーションを、同じ向きと間隔でもう1色続ける。右端に加える色はどれか。
    en: The hue gradation shown is to continue for one more color in the same direction and step. Which color goes on the right?
  figure:
    kind: swatches
    colors:
      - { color: v14, label: v14 }
      - { color: v17, label: v17 }
      - { color: v20, label: v20 }
      - { color: v23, label: v23 }
  choices:
    - v2
    - v24
    - v1
    - v5
  answerIndex: 0
  explanation:
    ja: PCCSの色相番号が3ずつ進んでいるので、23から24、1、2と数えてv2になる。v24では間隔が1、v1では2に縮まり、v5では6に広がる。間隔をそろえることで、変化が滑らかに感じられる。
    en: The PCCS hue number advances by 3 each time, so counting 24, 1, 2 from 23 gives v2. Color v24 would shrink the step to 1 and v1 to 2, while v5 would stretch it to 6. Equal steps are what make the change feel smooth.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [14, 17, 20, 23, 2]
  basis:
    ja: PCCS色相環とグラデーション
    en: The PCCS hue circle and gradation

- id: q4-061
  type: choice
  stem:
    ja: 図の配色に、同一色相配色を保ったままアクセントカラーを加える。PCCSの色として最も効果の高いものはどれか。
    en: An accent color is to be added to the scheme shown while keeping it an identical-hue scheme. Which PCCS color is most effective?
  figure:
    kind: swatches
    colors:
      - { color: g18, label: g18, ratio: 70 }
      - { color: dkg18, label: dkg18, ratio: 30 }
  choices: [v6, dk18, b18, g6]
  answerIndex: 2
  explanation:
    ja: b18は色相が同じ18で、暗く低彩度の2色より明るく鮮やかなため、トーンの対照だけでアクセントになる。dk18は色相の条件を満たすが、トーンが近く周囲に埋もれる。v6とg6は補色の色相なので、同一色相配色ではなくなる。
    en: Color b18 shares hue 18 but is lighter and far more vivid than the two dark, weak colors, so contrast of tone alone makes it an accent. Color dk18 has the right hue but is too close in tone to stand out. Colors v6 and g6 have the complementary hue, which breaks the identical-hue scheme.
  explanationFigure:
    kind: swatches
    colors:
      - { color: g18, label: g18, ratio: 65 }
      - { color: dkg18, label: dkg18, ratio: 28 }
      - { color: b18, label: b18, ratio: 7 }
  basis:
    ja: 配色技法の用語（アクセント）とPCCSのトーン
    en: Color scheme terminology (accent) and PCCS tones

- id: q4-062
  type: choice
  stem:
    ja: 図の包装案は「刺激が強すぎる」と評された。3色は変えず、落ち着いた印象の中で赤を効かせる修正として、最も適切なものはどれか。
    en: The package design shown was judged too intense. Keeping all three colors, which revision gives a calm look in which the red still stands out?
  figure:
    kind: swatches
    colors:
      - { color: v2, label: P, ratio: 62 }
      - { color: g6, label: Q, ratio: 28 }
      - { color: ltg6, label: R, ratio: 10 }
  choices:
    - ja: P、Q、Rをすべて同じ面積にする
      en: Give P, Q and R equal areas
    - ja: Rを最も広くし、Pを最も狭くする
      en: Make R the largest area and P the smallest
    - ja: Pはそのままで、QとRの面積を入れ替える
      en: Leave P as it is and swap the areas of Q and R
    - ja: 面積はそのままで、Pを中央に移す
      en: Keep the areas and move P to the middle
  answerIndex: 1
  explanation:
    ja: 配色の印象は、最も広い色に大きく左右される。低彩度のRをベースにし、高彩度のPを小面積のアクセントに回せば、落ち着きと焦点を両立できる。等面積では鮮やかな赤がなお全体を支配し、並び順やQとRの入れ替えでは赤の量が変わらない。
    en: A scheme’s impression depends heavily on its largest color. Making the muted R the base and the vivid P a small accent gives both calm and a focal point. At equal areas the vivid red still dominates, and reordering or swapping Q and R leaves the amount of red unchanged.
  explanationFigure:
    kind: swatches
    colors:
      - { color: ltg6, label: R, ratio: 62 }
      - { color: g6, label: Q, ratio: 30 }
      - { color: v2, label: P, ratio: 8 }
    caption: { ja: 修正後の面積比, en: Proportions after the revision }
  basis:
    ja: 配色の面積構成（基調色と強調色）
    en: Area roles in a scheme (base and accent)

- id: q4-063
  type: choice
  stem:
    ja: 図は、通路の壁に並べる色パネルの案である。併用されている二つの配色技法はどれか。
    en: The figure shows colored panels planned for a corridor wall. Which two techniques does it combine?
  figure:
    kind: swatches
    colors: [p16+, lt16+, d16, dk16, p16+, lt16+, d16, dk16]
  choices:
    - { ja: グラデーションとカマイユ, en: Gradation and camaïeu }
    - { ja: グラデーションとレピテーション, en: Gradation and repetition }
    - { ja: ドミナントトーンとレピテーション, en: Dominant tone and repetition }
    - { ja: ドミナントトーンとセパレーション, en: Dominant tone and separation }
  answerIndex: 1
  explanation:
    ja: 同じ色相で段階的に暗くなる4色はグラデーションであり、それを単位として繰り返すのがレピテーションである。そろっているのはトーンではなく色相なので、ドミナントトーンには当たらない。明度差が大きいため、ほぼ1色に見えるカマイユでもない。
    en: Four colors of one hue that darken step by step form a gradation, and repeating that unit is repetition. What they share is hue, not tone, so this is not dominant tone. The lightness differences are also far too large for camaïeu, which reads as one color.
  basis:
    ja: 配色技法の用語（グラデーション、レピテーション）
    en: Color scheme terminology (gradation, repetition)

- id: q4-064
  type: choice
  stem:
    ja: PCCSの青（18:B）で、明度が下がるにつれて彩度が上がり続けるトーンのグラデーションをつくる。適切な並びはどれか。
    en: In PCCS blue (18:B), you want a tone gradation in which saturation keeps rising as lightness falls. Which sequence does this?
  choices:
    - lt → sf → d → dk
    - v → dp → dk → dkg
    - p → ltg → g → dkg
    - p → lt → b → v
  answerIndex: 3
  explanation:
    ja: 青ではp、lt、b、vの順に明度が8から3.5へ下がり、彩度は2sから9sへ上がる。ltからdk、pからdkgへの並びは、彩度が一定で明度だけが下がる。vからdkgへの並びでは、明度と彩度がともに下がる。
    en: In blue, p, lt, b and v fall in lightness from 8 to 3.5 while saturation rises from 2s to 9s. The runs from lt to dk and from p to dkg lower lightness at constant saturation. The run from v to dkg lowers both.
  explanationFigure:
    kind: toneMap
    hue: 18
    marked: [p, lt, b, v]
  basis:
    ja: PCCSのトーンとグラデーション
    en: PCCS tones and gradation

- id: q4-065
  type: choice
  stem:
    ja: 図の3色配色の説明として、正しいものはどれか。
    en: Which statement about the three-color scheme shown is true?
  figure:
    kind: swatches
    colors:
      - { color: v18, label: v18 }
      - { color: W, label: W }
      - { color: v2, label: v2 }
  choices:
    - ja: トリコロールであるが、トライアドではない
      en: It is a tricolore but not a triad
    - ja: トライアドであるが、トリコロールではない
      en: It is a triad but not a tricolore
    - ja: トリコロールであり、トライアドでもある
      en: It is both a tricolore and a triad
    - ja: トリコロールでも、トライアドでもない
      en: It is neither a tricolore nor a triad
  answerIndex: 0
  explanation:
    ja: コントラストの明快な3色なのでトリコロール配色である。トライアドは色相環を3等分する三つの色相を必要とするが、白には色相がない。v18とv2の色相差は8なので、白をv10に替えればトライアドになる。
    en: Three crisply contrasting colors make it a tricolore. A triad needs three hues that divide the circle equally, and white has no hue. Since v18 and v2 are 8 steps apart, replacing white with v10 would make a triad.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [2, 10, 18]
    connect: true
    caption: { ja: 白をv10に替えた場合, en: With white replaced by v10 }
  basis:
    ja: 配色技法の用語とPCCS色相環の分割
    en: Color scheme terminology and division of the PCCS hue circle

- id: q4-066
  type: choice
  stem:
    ja: マンセルは、各色の面積を「明度×彩度」に反比例させると配色が釣り合うと考えた。図の2色が釣り合う面積比P:Qはどれか。
    en: Munsell held that colors balance when each area is inversely proportional to value times chroma. What area ratio P:Q balances the two colors shown?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5R 4/12, label: P 5R 4/12 }
      - { color: 5BG 6/2, label: Q 5BG 6/2 }
  choices:
    - '1:4'
    - '4:1'
    - '1:6'
    - '3:2'
  answerIndex: 0
  explanation:
    ja: 明度と彩度の積はPが4×12＝48、Qが6×2＝12で、比は4対1である。面積はその逆比の1対4となり、強い色ほど小さく使う。1対6は彩度だけ、3対2は明度だけで計算した値である。
    en: Value times chroma is 4 × 12 = 48 for P and 6 × 2 = 12 for Q, a ratio of 4 to 1. The areas take the inverse, 1 to 4, so the stronger color gets less room. Using chroma alone gives 1 to 6, and value alone gives 3 to 2.
  explanationFigure:
    kind: swatches
    colors:
      - { color: 5R 4/12, label: P, ratio: 1 }
      - { color: 5BG 6/2, label: Q, ratio: 4 }
    caption: { ja: Pは5R 4/12、Qは5BG 6/2, en: P is 5R 4/12 and Q is 5BG 6/2 }
  basis:
    ja: マンセルの色彩のバランスの考え方
    en: Munsell’s principle of color balance
