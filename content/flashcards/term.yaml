- id: c4-001
  front: { ja: 可視光, en: Visible light }
  reading: { ja: かしこう, en: 可視光 }
  back:
    ja: 人の眼に見える、波長が約380〜780nmの電磁波
    en: Radiation the eye can see, from about 380 to 780 nm
  description:
    ja: 短波長側は青紫、長波長側は赤に見える。これより波長が短いのが紫外線、長いのが赤外線である。
    en: The short-wave end looks violet and the long-wave end red. Ultraviolet is shorter still, and infrared is longer.

- id: c4-002
  front: { ja: 色相, en: Hue }
  reading: { ja: しきそう, en: 色相 }
  back:
    ja: 赤、黄、緑、青といった色みの違いを表す属性
    en: The attribute that makes a color red, yellow, green or blue
  description:
    ja: 明度、彩度と合わせて色の三属性という。白、灰色、黒の無彩色にはない。
    en: With lightness and saturation, it is one of the three attributes of color. White, gray and black have none.
  figure:
    kind: hueCircle
    system: pccs
    labels: all

- id: c4-003
  front: { ja: 明度対比, en: Lightness contrast }
  reading: { ja: めいどたいひ, en: 明度対比 }
  back:
    ja: 同じ色が、暗い背景では明るく、明るい背景では暗く見える現象
    en: A color looking lighter on a dark ground and darker on a light one
  description:
    ja: 背景との差が強調される方向に見えが変わる。無彩色でも有彩色でも起こる。
    en: The appearance shifts so that the difference from the ground grows. It happens with both neutral and chromatic colors.
  figure:
    kind: contrastComparison
    pattern: patch
    panels: [{ ground: N2, figure: N6 }, { ground: N9.5, figure: N6 }]

- id: c4-004
  front: { ja: ベースカラー, en: Base color }
  reading: { ja: Base color, en: ベースカラー }
  aliases: [基調色]
  back:
    ja: 配色の中で最も大きな面積を占める色
    en: The color that covers the largest area of a scheme
  description:
    ja: 基調色ともいい、全体の印象の土台になる。背景となるため、控えめな色を選ぶことが多い。
    en: Also called 基調色, it sets the overall impression. Because it acts as the background, it is usually a quiet color.
  figure:
    kind: swatches
    colors:
      - { color: p6, label: { ja: ベース, en: Base }, ratio: 70 }
      - { color: d12, ratio: 25 }
      - { color: v4, ratio: 5 }

- id: c4-005
  front: { ja: 環境色彩, en: Environmental color }
  reading: { ja: かんきょうしきさい, en: 環境色彩 }
  back:
    ja: 建物や道路、自然など、人を取り巻く空間を構成する色
    en: The colors of the buildings, roads and nature around us
  description:
    ja: 個人の建物でも、外観は公共の眺めの一部になる。所有者の好みだけでなく、周囲との関係から考える。
    en: Even a private building’s exterior is part of the public view, so it is planned in relation to its setting, not just the owner’s taste.

- id: c4-006
  front: { ja: 染料, en: Dye }
  reading: { ja: せんりょう, en: 染料 }
  back:
    ja: 水などに溶けて、繊維に染み込んで着色する色材
    en: A colorant that dissolves and penetrates fibers
  description:
    ja: 溶けずに粒子のまま使う顔料と区別する。繊維の種類によって、適するものが異なる。
    en: A pigment, by contrast, stays as undissolved particles. Each kind of fiber calls for its own class of dye.

- id: c4-007
  front: { ja: 流行色, en: Trend colors }
  reading: { ja: りゅうこうしょく, en: 流行色 }
  back:
    ja: ある時期に、多くの人に受け入れられて広まる色
    en: Colors that spread widely for a certain period
  description:
    ja: 市場で実際に広まった色のほか、専門機関がシーズンに先立って発信する予測の色も指す。
    en: The term covers both colors that actually catch on and the forecasts that specialist bodies issue ahead of a season.

- id: c4-008
  front: { ja: 系統色名, en: Systematic color name }
  reading: { ja: けいとうしきめい, en: 系統色名 }
  back:
    ja: 基本色名に修飾語をつけて色を表す名前
    en: A name built from a basic color term and modifiers
  description:
    ja: JISの有彩色では、「あざやかな黄みの赤」のように、明度・彩度の修飾語、色相の修飾語、基本色名の順に並べる。
    en: For JIS chromatic colors, the order is tone modifier, hue modifier, then basic name, as in vivid yellowish red.

- id: c4-009
  front: { ja: 加法混色, en: Additive mixture }
  reading: { ja: かほうこんしょく, en: 加法混色 }
  back: { ja: 色光を足し合わせて別の色をつくること, en: Making a color by combining colored lights }
  description:
    ja: 三原色は赤・緑・青で、光を重ねるほど明るくなる。赤と緑でイエロー、緑と青でシアン、青と赤でマゼンタになる。
    en: The primaries are red, green and blue, and overlapping lights get brighter. Red plus green is yellow, green plus blue is cyan, and blue plus red is magenta.

- id: c4-010
  front: { ja: 明度, en: Lightness }
  reading: { ja: めいど, en: 明度 }
  back:
    ja: 色の明るさの度合いを表す属性
    en: The attribute that tells how light or dark a color is
  description:
    ja: 三属性のうち、無彩色にもある唯一の属性である。マンセル表色系ではバリューと呼び、理想の黒を0、理想の白を10とする。
    en: It is the only attribute that neutrals have. Munsell calls it value, from ideal black at 0 to ideal white at 10.
  figure:
    kind: swatches
    colors:
      - { color: N1, label: N1 }
      - { color: N3, label: N3 }
      - { color: N5, label: N5 }
      - { color: N7, label: N7 }
      - { color: N9, label: N9 }

- id: c4-011
  front: { ja: 色相対比, en: Hue contrast }
  reading: { ja: しきそうたいひ, en: 色相対比 }
  back:
    ja: 図の色みが、背景の心理補色の方向へずれて見える現象
    en: A color shifting toward the afterimage complement of its ground
  description:
    ja: 同じ橙でも、赤の上では黄みに、黄の上では赤みに寄って見える。
    en: The same orange looks yellower on red and redder on yellow.
  figure:
    kind: contrastComparison
    pattern: patch
    panels: [{ ground: v2, figure: v5 }, { ground: v8, figure: v5 }]

- id: c4-012
  front: { ja: 顔料, en: Pigment }
  reading: { ja: がんりょう, en: 顔料 }
  back:
    ja: 水や油に溶けない、粉末状の色材
    en: A powdered colorant that dissolves in neither water nor oil
  description:
    ja: 自らは固着しないため、樹脂や油に分散させて塗料やインキにする。無機と有機に大別される。
    en: It cannot adhere by itself, so it is dispersed in resin or oil to make paint and ink. The two main groups are inorganic and organic.

- id: c4-013
  front: { ja: アソートカラー, en: Assort color }
  reading: { ja: Assort color, en: アソートカラー }
  aliases: [配合色]
  back:
    ja: 配色の中で2番目に大きな面積を占める色
    en: The color that covers the second-largest area of a scheme
  description:
    ja: 配合色ともいい、基調色と組んで配色の性格を決める。面積はベース、アソート、アクセントの順に小さくなる。
    en: Also called 配合色, it works with the base to give a scheme its character. Area decreases from base to assort to accent.
  figure:
    kind: swatches
    colors:
      - { color: p18, ratio: 65 }
      - { color: dk18, label: { ja: アソート, en: Assort }, ratio: 30 }
      - { color: v7, ratio: 5 }

- id: c4-014
  front: { ja: 景観法, en: Landscape Act }
  reading: { ja: けいかんほう, en: 景観法 }
  back:
    ja: 2004年に制定された、良好な景観づくりのための日本初の総合的な法律
    en: Japan’s first comprehensive law on townscape and scenery, enacted in 2004
  description:
    ja: 都市だけでなく農山漁村も対象とする。全国一律の色の基準は定めず、具体的な基準は地域に委ねる。
    en: It covers farming, mountain and fishing villages as well as cities. It sets no national color limits and leaves the specifics to each area.

- id: c4-015
  front: { ja: ベーシックカラー, en: Basic colors }
  reading: { ja: Basic colors, en: ベーシックカラー }
  back:
    ja: 流行に左右されず、毎シーズン使われる定番の色
    en: Staple colors that return every season regardless of fashion
  description:
    ja: 白、黒、グレー、ネイビー、ベージュが代表で、ほかの色と合わせやすい。面積で決まるベースカラーとは別の語である。
    en: White, black, gray, navy and beige go with almost anything. Don’t confuse the term with base color, which is defined by area.
  figure:
    kind: swatches
    layout: separate
    colors: [W, Bk, Gy-5.5, 6PB 2.5/4, 10YR 7/2.5]

- id: c4-016
  front: { ja: 減法混色, en: Subtractive mixture }
  reading: { ja: げんぽうこんしょく, en: 減法混色 }
  back:
    ja: 光を吸収する色料やフィルターを重ねて別の色をつくること
    en: Making a color by layering colorants or filters that absorb light
  description:
    ja: 三原色のシアン、マゼンタ、イエローは、それぞれ赤、緑、青の光を吸収する。重ねるほど暗くなる。
    en: Cyan, magenta and yellow absorb red, green and blue light respectively. Each layer makes the result darker.

- id: c4-017
  front: { ja: 慣用色名, en: Customary color name }
  reading: { ja: かんようしきめい, en: 慣用色名 }
  back:
    ja: 動植物や顔料などに由来し、広く使われている色の名前
    en: A widely used name taken from a plant, animal, pigment or the like
  description:
    ja: JIS Z 8102:2001は、和色名147と外来色名122の計269を収める。金色と銀色にはマンセル値がない。
    en: 'JIS Z 8102:2001 lists 269: 147 Japanese names and 122 loan words. Gold and silver have no Munsell value.'

- id: c4-018
  front: { ja: 彩度, en: Saturation }
  reading: { ja: さいど, en: 彩度 }
  back: { ja: 色の鮮やかさの度合いを表す属性, en: The attribute that tells how vivid a color is }
  description:
    ja: マンセル表色系ではクロマと呼び、最高値は色相によって異なる。PCCSではどの色相も9sが最高である。
    en: Munsell calls it chroma, and its maximum differs by hue. In PCCS every hue tops out at 9s.
  figure:
    kind: swatches
    colors:
      - { color: 5R 5/2, label: /2 }
      - { color: 5R 5/6, label: /6 }
      - { color: 5R 5/10, label: /10 }
      - { color: 5R 5/14, label: /14 }

- id: c4-019
  front: { ja: 彩度対比, en: Saturation contrast }
  reading: { ja: さいどたいひ, en: 彩度対比 }
  back:
    ja: 同じ色が、鮮やかな背景ではくすんで見える現象
    en: A color looking duller on a more vivid ground
  description:
    ja: 逆に、灰色など彩度の低い背景の上では、より鮮やかに見える。
    en: On gray or another weak ground, the same color looks more vivid instead.
  figure:
    kind: contrastComparison
    pattern: patch
    panels: [{ ground: v2, figure: d2 }, { ground: Gy-4.5, figure: d2 }]

- id: c4-020
  front: { ja: プロセス印刷, en: Process printing }
  reading: { ja: ぷろせすいんさつ, en: プロセス印刷 }
  back:
    ja: CMYKの4色のインキでフルカラーを再現する方法
    en: Reproducing full color with the four CMYK inks
  description:
    ja: CMYだけでは締まった黒が出ないため、Kを加える。Kは「くろ」ではなくキープレートの頭文字である。
    en: C, M and Y alone give only a dark gray, so black is added. K stands for key plate, not kuro (Japanese for black).

- id: c4-021
  front: { ja: 安全色, en: Safety colors }
  reading: { ja: あんぜんしょく, en: 安全色 }
  back:
    ja: 禁止や警告など、事故を防ぐための意味を与えられた色
    en: Colors assigned meanings, such as prohibition or warning, to prevent accidents
  description:
    ja: JIS Z 9103:2018では赤、黄赤、黄、緑、青、赤紫の6色である。この改正で、多様な色覚に配慮して色が調整された。
    en: 'JIS Z 9103:2018 has six: red, yellow-red, yellow, green, blue and red-purple. That revision adjusted them for diverse color vision.'
  figure:
    kind: swatches
    layout: separate
    colors: [8.75R 5/12, 5YR 6.5/14, 7.5Y 8/12, 5G 5.5/10, 2.5PB 4.5/10, 10P 4/10]
    caption: { ja: 参考マンセル値による近似色, en: Approximated from the reference Munsell values }

- id: c4-022
  front: { ja: 錐体, en: Cones }
  reading: { ja: すいたい, en: 錐体 }
  back:
    ja: 明るい所で働き、色の識別を担う視細胞
    en: Photoreceptors that work in bright light and distinguish color
  description:
    ja: 長・中・短波長に感度の高いL、M、Sの3種類があり、網膜の中心窩に密集する。
    en: The L, M and S types favor long, medium and short wavelengths. They are packed most densely in the fovea.

- id: c4-023
  front: { ja: インターカラー, en: Intercolor }
  reading: { ja: Intercolor, en: インターカラー }
  aliases: [国際流行色委員会]
  back:
    ja: シーズンの約2年前に流行色を選定する国際組織
    en: The international body that selects trend colors about two years ahead
  description:
    ja: 1963年に日本、フランス、スイスの呼びかけで発足した。会議は年に2回開かれる。
    en: It began in 1963 on the initiative of Japan, France and Switzerland, and it meets twice a year.

- id: c4-024
  front: { ja: トーン, en: Tone }
  reading: { ja: Tone, en: トーン }
  back:
    ja: 明度と彩度を合わせて捉えた色の調子
    en: Lightness and saturation taken together as one quality
  description:
    ja: PCCSは有彩色を12、無彩色を5に分ける。同じ区分の色は印象が共通するが、明度まで同じとは限らない。
    en: PCCS has 12 chromatic tones and 5 neutral ones. Colors in one tone share an impression but not necessarily a lightness.
  figure:
    kind: toneMap
    hue: 2

- id: c4-025
  front: { ja: 同化, en: Assimilation }
  reading: { ja: どうか, en: 同化 }
  back:
    ja: 地の色が、細い線や模様の色に近づいて見える現象
    en: A ground shifting toward the color of fine lines on it
  description:
    ja: 差が強調される対比とは逆の現象で、模様が細かいほど起こりやすい。赤いネットに入れたミカンが赤みを増すのが例である。
    en: It is the opposite of contrast and grows as the pattern gets finer. Oranges in a red net look redder for this reason.
  figure:
    kind: contrastComparison
    pattern: stripes
    panels: [{ ground: sf4, figure: W }, { ground: sf4, figure: Bk }]

- id: c4-026
  front: { ja: 色相差, en: Hue difference }
  reading: { ja: しきそうさ, en: 色相差 }
  back:
    ja: 二つの色が色相環の上でどれだけ離れているかを示す数
    en: The number of steps between two colors on the hue circle
  description:
    ja: PCCSでは近いほうの回り方で数えるため、最大は12である。2:Rと22:Pでは20ではなく4になる。
    en: In PCCS it is counted the short way around, so it never exceeds 12. From 2:R to 22:P it is 4, not 20.
  figure:
    kind: hueCircle
    system: pccs
    marked: [2, 22]
    connect: true

- id: c4-027
  front: { ja: 基本色名, en: JIS basic color names }
  reading: { ja: きほんしきめい, en: 基本色名 }
  back:
    ja: JISの系統色名の土台になる13の語
    en: The 13 words on which systematic names are built
  description:
    ja: 有彩色は赤、黄赤、黄、黄緑、緑、青緑、青、青紫、紫、赤紫で、無彩色は白、灰色、黒である。橙、茶、ピンクは含まれない。
    en: They are red, yellow-red, yellow, yellow-green, green, blue-green, blue, purple-blue, purple, red-purple, white, gray and black. Orange, brown and pink are not among them.

- id: c4-028
  front: { ja: ユニバーサルデザイン, en: Universal design }
  reading: { ja: Universal design, en: ユニバーサルデザイン }
  back:
    ja: 初めから、できるだけ多くの人が使えるように設計する考え方
    en: Planning from the start for use by as many people as possible
  description:
    ja: 1980年代にロナルド・メイスが提唱し、七つの原則がある。既存の障壁を取り除くバリアフリーと区別する。
    en: Ronald Mace proposed it in the 1980s, and it has seven principles. Barrier-free design, by contrast, removes obstacles that already exist.

- id: c4-029
  front: { ja: 杆体, en: Rods }
  reading: { ja: かんたい, en: 杆体 }
  aliases: [桿体]
  back:
    ja: 暗い所で働き、明暗だけを感じる視細胞
    en: Photoreceptors that work in dim light and sense only brightness
  description:
    ja: 視物質はロドプシンで、1種類しかないため色を区別できない。中心窩の中央には存在しない。
    en: Their pigment is rhodopsin, and with only one type they cannot tell colors apart. The center of the fovea has none.

- id: c4-030
  front: { ja: 補色残像, en: Complementary afterimage }
  reading: { ja: ほしょくざんぞう, en: 補色残像 }
  back:
    ja: ある色を見続けたあと、反対の色みが浮かんで見える現象
    en: The opposite hue that appears after staring at a color
  description:
    ja: 負の残像の一つで、このとき見える色を心理補色という。赤を見つめたあとには青緑が現れる。
    en: It is a negative afterimage, and its color is called the psychological complement. Staring at red leaves blue-green.

- id: c4-031
  front: { ja: マンセル表色系, en: Munsell system }
  reading: { ja: まんせるひょうしょくけい, en: マンセル表色系 }
  back:
    ja: 色相・明度・彩度を「H V/C」の形で表す色の体系
    en: A color order system that writes hue, value and chroma as H V/C
  description:
    ja: 5R 4/14は色相5R、明度4、彩度14で、無彩色はN5のように書く。JIS Z 8721に採用されている。
    en: 5R 4/14 means hue 5R, value 4 and chroma 14, and a neutral is written like N5. JIS Z 8721 adopts it.
  figure:
    kind: hueCircle
    system: munsell
    marked: [5R, 5Y, 5G, 5B, 5P]
    caption: { ja: 五つの主要色相, en: The five principal hues }

- id: c4-032
  front: { ja: 風土色, en: Regional colors }
  reading: { ja: ふうどしょく, en: 風土色 }
  back:
    ja: その土地の気候や土、石、植生に育まれた色
    en: Colors that grow out of a place’s climate, soil, stone and plants
  description:
    ja: 日本では、低彩度で暖色系のベージュや茶が中心とされる。地域になじむ基調色を選ぶ手がかりになる。
    en: In Japan they are taken to be mostly warm, low-chroma beiges and browns. They guide the choice of base colors that suit an area.

- id: c4-033
  front: JAFCA
  reading: { ja: じゃふか, en: 日本流行色協会 }
  back:
    ja: 国内向けの流行色を選定し、発信する日本の団体
    en: The organization that selects and issues trend colors for Japan
  description:
    ja: 日本流行色協会の略称である。日本代表としてインターカラーに参加し、シーズンの約1年半前に国内向けの色を発表する。
    en: Short for Japan Fashion Color Association. It represents Japan at Intercolor and announces domestic colors about 18 months ahead.

- id: c4-034
  front: { ja: 冠位十二階, en: Twelve cap ranks }
  reading: { ja: かんいじゅうにかい, en: 冠位十二階 }
  back:
    ja: 603年に定められた、冠の色で位を示す制度
    en: A system, established in 603, that showed court rank by cap color
  description:
    ja: 最上位は紫とされることが多い。ただし、位ごとの色は後世の推定である。
    en: Purple is traditionally placed highest, but the color of each rank is a later inference.

- id: c4-035
  front: { ja: コーポレートカラー, en: Corporate color }
  reading: { ja: Corporate color, en: コーポレートカラー }
  back:
    ja: 企業の理念や個性を象徴する色
    en: A color that stands for a company’s values and character
  description:
    ja: ロゴ、店舗、車両などに一貫して使うことで、ひと目でその企業だと識別できるようにする。
    en: Consistent use on logos, stores and vehicles lets people identify the company at a glance.

- id: c4-036
  front: { ja: 分光分布, en: Spectral power distribution }
  reading: { ja: ぶんこうぶんぷ, en: 分光分布 }
  back:
    ja: 光に含まれるエネルギーを波長ごとに表したもの
    en: How much energy a light contains at each wavelength
  description:
    ja: 光源の特性を表す。昼光は可視域の全体を比較的均等に含み、白熱電球は長波長ほど強い。
    en: It characterizes a light source. Daylight covers the visible range fairly evenly, while an incandescent lamp rises toward long wavelengths.
  figure:
    kind: spectrum
    yAxis: relativePower
    curves:
      - { standard: d65, label: { ja: 昼光, en: Daylight } }
      - { standard: a, label: { ja: 白熱電球, en: Incandescent } }

- id: c4-037
  front: { ja: シュヴルール, en: Chevreul }
  reading: { ja: Chevreul, en: シュヴルール }
  aliases: [シュブルール]
  back:
    ja: 同時対比を研究し、調和を類似と対照に分けたフランスの化学者
    en: The French chemist who studied simultaneous contrast and sorted harmony into analogy and contrast
  description:
    ja: 織物の色への苦情の原因が、隣り合う色の影響にあると突き止めた。著書は1839年に出版された。
    en: He traced complaints about textile colors to the influence of neighboring colors. His book appeared in 1839.

- id: c4-038
  front: { ja: 進出色, en: Advancing colors }
  reading: { ja: しんしゅつしょく, en: 進出色 }
  back: { ja: 実際の位置より手前にあるように見える色, en: Colors that seem nearer than they are }
  description:
    ja: 主に色相で決まり、赤や橙などの暖色がこれにあたる。青などの寒色は遠くに見える後退色である。
    en: The effect depends mainly on hue. Warm reds and oranges come forward, while cool blues recede.

- id: c4-039
  front: PCCS
  reading: { ja: ぴーしーしーえす, en: 日本色研配色体系 }
  back:
    ja: 配色を考えるために、色相とトーンで色を整理した体系
    en: A system that organizes color by hue and tone for planning schemes
  description:
    ja: 日本色彩研究所が開発した日本色研配色体系の略称である。色相は24あり、v2と2:R-4.5-9sは同じ色を表す。
    en: The Japan Color Research Institute developed it. It has 24 hues, and v2 and 2:R-4.5-9s name the same color.

- id: c4-040
  front: { ja: 騒色, en: Color noise }
  reading: { ja: そうしょく, en: 騒色 }
  back:
    ja: 周囲との調和を乱し、人に不快感を与える色
    en: Color that disturbs its surroundings and annoys people
  description:
    ja: 騒音になぞらえた語である。1981年の都バスの車体色をめぐる論争が、代表的な事例とされる。
    en: The Japanese word is modeled on 騒音, unwanted sound. The 1981 dispute over the livery of Tokyo’s buses is a landmark case.

- id: c4-041
  front: { ja: パーソナルカラー, en: Personal color }
  reading: { ja: Personal color, en: パーソナルカラー }
  back:
    ja: 肌や髪、瞳の色と調和し、その人に似合うとされる色
    en: Colors said to suit someone’s skin, hair and eyes
  description:
    ja: 四季に分ける方法では、春と秋をイエローベース、夏と冬をブルーベースとする。規格ではなく業界の慣習である。
    en: The four-season method treats spring and autumn as yellow-based, and summer and winter as blue-based. It is a trade convention, not a standard.

- id: c4-042
  front: { ja: 色域, en: Gamut }
  reading: { ja: しきいき, en: 色域 }
  back:
    ja: 機器や方式が再現できる色の範囲
    en: The range of colors that a device or process can reproduce
  description:
    ja: 3原色のディスプレイでは、色度図上で原色を結ぶ三角形になる。Adobe RGBはsRGBより広い。
    en: For a three-primary display, it is the triangle joining the primaries on the chromaticity diagram. Adobe RGB is wider than sRGB.
  figure:
    kind: chromaticity
    gamuts: [{ name: srgb, label: sRGB }, { name: adobeRgb, label: Adobe RGB }]

- id: c4-043
  front: { ja: かさねの色目, en: Kasane no irome }
  reading: { ja: かさねのいろめ, en: かさねの色目 }
  aliases: [襲の色目, 重ねの色目]
  back:
    ja: 平安貴族の装束に見られる、季節を映した配色
    en: Seasonal color combinations in the robes of Heian nobles
  description:
    ja: 衣の表と裏の組み合わせと、重ね着した衣の組み合わせがある。草花の名をつけ、季節に合わせて着た。
    en: They pair a robe’s face with its lining, or several layered robes. Many are named for plants and were worn in the matching season.
  figure:
    kind: swatches
    colors:
      - { color: 2.5R 6.5/7.5, label: { ja: 表：紅梅, en: 'Face: kobai' } }
      - { color: 4R 4/7, label: { ja: 裏：蘇芳, en: 'Lining: suo' } }
    caption: { ja: 紅梅にちなむ色目の一例, en: One of the red plum combinations }

- id: c4-044
  front: { ja: 分光反射率, en: Spectral reflectance }
  reading: { ja: ぶんこうはんしゃりつ, en: 分光反射率 }
  back:
    ja: 物体が光をはね返す割合を波長ごとに表したもの
    en: The share of light a surface sends back at each wavelength
  description:
    ja: 赤い物体は主に長波長を反射する。眼に届く光は、これと光源の分光分布との積で決まる。
    en: A red object mainly reflects long wavelengths. The light reaching the eye is this curve multiplied by the source’s spectrum.
  figure:
    kind: spectrum
    yAxis: reflectance
    curves:
      - {
          points: [[380, 0.06], [480, 0.05], [560, 0.07], [600, 0.4], [640, 0.72], [780, 0.8]],
          label: { ja: 赤, en: Red },
          color: v2,
        }
      - {
          points: [[380, 0.2], [460, 0.48], [520, 0.18], [580, 0.06], [780, 0.06]],
          label: { ja: 青, en: Blue },
          color: v18,
        }

- id: c4-045
  front: { ja: 膨張色, en: Expanding colors }
  reading: { ja: ぼうちょうしょく, en: 膨張色 }
  back: { ja: 実際より大きく見える色, en: Colors that make things seem larger than they are }
  description:
    ja: 主に明度で決まり、明るい色ほど大きく見える。暗い色は小さく見える収縮色である。
    en: The effect depends mainly on lightness. Light colors seem larger, and dark ones seem to contract.
  figure:
    kind: contrastComparison
    pattern: patch
    panels: [{ ground: Bk, figure: W }, { ground: W, figure: Bk }]

- id: c4-046
  front: { ja: 心理四原色, en: Four psychological primaries }
  reading: { ja: しんりよんげんしょく, en: 心理四原色 }
  back:
    ja: ほかの色みを感じさせない、赤・黄・緑・青
    en: The red, yellow, green and blue that seem unmixed
  description:
    ja: PCCSの色相環の出発点で、2:R、8:Y、12:G、18:Bにあたる。色相環の上で等間隔ではない。
    en: 'The PCCS hue circle starts from them: 2:R, 8:Y, 12:G and 18:B. They are not evenly spaced around it.'
  figure:
    kind: hueCircle
    system: pccs
    marked: [2, 8, 12, 18]

- id: c4-047
  front: { ja: ルード, en: Rood }
  reading: { ja: Rood, en: ルード }
  back:
    ja: 自然の中の色相と明るさの関係を、調和論に取り入れた学者
    en: The scientist who based harmony on how hue and lightness pair up in nature
  description:
    ja: 1879年の『現代色彩学』で知られる。黄に近い色相ほど明るくするナチュラルハーモニーのもとになった。
    en: He is known for Modern Chromatics (1879), the source of natural harmony, in which hues nearer yellow are lighter.

- id: c4-048
  front: { ja: 網点, en: Halftone dots }
  reading: { ja: あみてん, en: 網点 }
  back:
    ja: 印刷で濃淡を表すための、微小なインキの点
    en: Tiny spots of ink that render shading in print
  description:
    ja: 点が重なる所では減法混色が、並ぶ所では併置加法混色が起こる。カラー印刷は両方を併用している。
    en: They mix subtractively where they overlap and additively where they sit side by side, so color printing uses both.

- id: c4-049
  front: { ja: 景観計画, en: Landscape plan }
  reading: { ja: けいかんけいかく, en: 景観計画 }
  back:
    ja: 良好な景観づくりのために、区域や行為の制限などを定めるもの
    en: A local document that sets an area and its rules for good scenery
  description:
    ja: 景観行政団体が定めることができ、策定は義務ではない。区域内の建築や外観の色の変更には、原則として事前の届出が要る（許可制ではない）。
    en: A landscape administrative body may adopt one but is not obliged to. Building or changing exterior colors there generally requires prior notification, not a permit.

- id: c4-050
  front: { ja: メラニン, en: Melanin }
  reading: { ja: Melanin, en: メラニン }
  back:
    ja: 肌や髪の色の濃さを左右する、褐色から黒色の色素
    en: The brown-to-black pigment that sets how dark skin and hair are
  description:
    ja: ヘモグロビンと並ぶ、肌の色の主な要因である。紫外線を浴びると増え、肌の明度が下がる。
    en: With hemoglobin, it is a chief source of skin color. Ultraviolet exposure increases it and lowers the skin’s lightness.

- id: c4-051
  front: { ja: 色温度, en: Color temperature }
  reading: { ja: いろおんど, en: 色温度 }
  back:
    ja: 光の色を、同じ色に光る黒体の絶対温度で表した値
    en: A light’s color, stated as the kelvins of a matching blackbody
  description:
    ja: 単位はKで、低いほど赤みを、高いほど青みを帯びる。黒体軌跡から外れた光には相関色温度を使う。
    en: Low values look reddish and high values bluish. Lights off the blackbody locus are given a correlated color temperature.
  figure:
    kind: spectrum
    yAxis: relativePower
    curves:
      - { kelvin: 3000, label: 3000 K, color: v5 }
      - { kelvin: 8000, label: 8000 K, color: b18 }

- id: c4-052
  front: { ja: 禁色, en: Forbidden colors }
  reading: { ja: きんじき, en: 禁色 }
  back:
    ja: 朝廷で、身分によって着用を制限された色
    en: Colors that only certain ranks could wear at court
  description:
    ja: 位に応じて定められた色は当色（とうじき）、誰でも着られる色はゆるし色という。
    en: The color assigned to one’s rank was tojiki (当色), and colors open to everyone were yurushi-iro (ゆるし色).

- id: c4-053
  front: { ja: 誘目性, en: Conspicuity }
  reading: { ja: ゆうもくせい, en: 誘目性 }
  back:
    ja: 注意を向けていない人の目を引きつける度合い
    en: How strongly something draws the eye of a person not looking for it
  description:
    ja: 高彩度の暖色で高くなる。探している対象の見つけやすさである視認性と区別する。
    en: Vivid warm colors rank highest. Visibility, by contrast, is about finding something you are looking for.

- id: c4-054
  front: { ja: 清色, en: Clear colors }
  reading: { ja: せいしょく, en: 清色 }
  back:
    ja: 純色に白だけ、または黒だけを混ぜた色
    en: Pure colors mixed with only white or only black
  description:
    ja: PCCSでは、白を混ぜたb、lt、pが明清色、黒を混ぜたdp、dk、dkgが暗清色である。
    en: In PCCS the tints (明清色) are b, lt and p, and the shades (暗清色) are dp, dk and dkg.
  figure:
    kind: toneMap
    hue: 16
    marked: [b, lt, p, dp, dk, dkg]

- id: c4-055
  front: { ja: 特色, en: Spot color }
  reading: { ja: とくしょく, en: 特色 }
  back:
    ja: 特定の色を刷るために、あらかじめ調合したインキ
    en: An ink premixed to print one particular color
  description:
    ja: 金、銀、蛍光色など、CMYKの掛け合わせでは出せない色や、正確さが求められるロゴに使う。
    en: It is used for metallics, fluorescents and other colors beyond CMYK, and for logos that must be exact.

- id: c4-056
  front: { ja: 演色性, en: Color rendering }
  reading: { ja: えんしょくせい, en: 演色性 }
  back:
    ja: 物体の色の見え方に影響を与える、光源の性質
    en: How a light source affects the look of object colors
  description:
    ja: 光源の分光分布で決まる。色温度が同じ光でも、照らされた物の色が同じに見えるとは限らない。
    en: It depends on the source’s spectrum. Two lamps of the same color temperature can make the same object look different.

- id: c4-057
  front: { ja: ヘモグロビン, en: Hemoglobin }
  reading: { ja: Hemoglobin, en: ヘモグロビン }
  back: { ja: 肌に赤みを与える、血液中の色素, en: The blood pigment that gives skin its redness }
  description:
    ja: 緑から黄にかけての光を吸収するため、肌の分光反射率の曲線はその付近でくぼむ。
    en: It absorbs green to yellow light, which puts a dip in that part of the skin’s reflectance curve.

- id: c4-058
  front: { ja: 視認性, en: Visibility }
  reading: { ja: しにんせい, en: 視認性 }
  back: { ja: 探している対象の見つけやすさ, en: How easily something is found when you look for it }
  description:
    ja: 背景との明度差が最も大きく影響する。同じ黄でも、黒の上では見つけやすく、白の上では見つけにくい。
    en: Lightness contrast with the ground matters most. The same yellow is easy to spot on black and hard to spot on white.
  figure:
    kind: contrastComparison
    pattern: patch
    panels: [{ ground: Bk, figure: v8 }, { ground: W, figure: v8 }]

- id: c4-059
  front: { ja: 景観行政団体, en: Landscape administrative body }
  reading: { ja: けいかんぎょうせいだんたい, en: 景観行政団体 }
  back:
    ja: 景観法に基づく施策を担う地方公共団体
    en: The local government that carries out the Landscape Act
  description:
    ja: 指定都市と中核市ではその市が、それ以外の区域では都道府県があたる。ほかの市町村も都道府県に代わって担える。
    en: Designated and core cities hold the role, and prefectures hold it elsewhere. Other municipalities can take it over from their prefecture.

- id: c4-060
  front: { ja: ジャッド, en: Judd }
  reading: { ja: Judd, en: ジャッド }
  back:
    ja: それまでの色彩調和論を四つの原理に整理した色彩学者
    en: The color scientist who distilled earlier harmony theories into four principles
  description:
    ja: 四つとは、秩序、なじみ、類似性、明瞭性の原理である。訳語は文献によって異なる。
    en: The four are order, familiarity, similarity and unambiguity. Their Japanese names vary from book to book.

- id: c4-061
  front: { ja: 四十八茶百鼠, en: 48 browns and 100 grays }
  reading: { ja: しじゅうはっちゃひゃくねずみ, en: 四十八茶百鼠 }
  back:
    ja: 江戸の町人が生み出した、茶色と鼠色の多彩な色合い
    en: The wealth of browns and grays created by Edo townspeople
  description:
    ja: ぜいたくを禁じられた中で、地味な色の微妙な違いを楽しんだ。数字は実数ではなく、多いことのたとえである。
    en: Under sumptuary rules, people enjoyed fine distinctions among sober colors. The numbers simply mean many.

- id: c4-062
  front: { ja: 中間色, en: Grayed colors }
  reading: { ja: ちゅうかんしょく, en: 中間色 }
  aliases: [濁色]
  back: { ja: 純色に灰色を混ぜた、濁りのある色, en: Pure colors muted with gray }
  description:
    ja: 濁色ともいい、PCCSではs、sf、d、ltg、gがあたる。暖色でも寒色でもない中性色とは別の語である。
    en: They are also called 濁色, and in PCCS they are s, sf, d, ltg and g. Don’t confuse the term with 中性色, hues that are neither warm nor cool.
  figure:
    kind: toneMap
    hue: 4
    marked: [s, sf, d, ltg, g]

- id: c4-063
  front: sRGB
  reading: { ja: えすあーるじーびー, en: sRGB色空間 }
  back:
    ja: ディスプレイやウェブで広く使われる、IECが定めた色空間
    en: The IEC color space widely used for displays and the web
  description:
    ja: 異なる機器の間で色をやり取りする共通の基準になる。同じRGB値でも、色空間が違えば別の色になる。
    en: It gives different devices a common reference. The same RGB numbers mean a different color in another color space.

- id: c4-064
  front: { ja: 照度, en: Illuminance }
  reading: { ja: しょうど, en: 照度 }
  back:
    ja: 照らされた面が単位面積あたりに受ける光束
    en: The luminous flux that falls on a unit area
  description:
    ja: 単位はルクス（lx）である。1平方メートルに1ルーメンの光束が入射すると1lxになる。
    en: The unit is the lux (lx), equal to one lumen per square meter.

- id: c4-065
  front: { ja: 面積効果, en: Area effect }
  reading: { ja: めんせきこうか, en: 面積効果 }
  back:
    ja: 同じ色でも、大きさによって見え方が変わること
    en: A color looking different depending on its size
  description:
    ja: 大きくなると一般に明るく鮮やかに見えるが、暗い色はより暗く感じることもある。外壁の色は大きな見本で確かめる。
    en: A large area usually looks lighter and more vivid, though dark colors can seem darker. Wall colors are therefore checked on large samples.

- id: c4-066
  front: { ja: ゾーニング, en: Zoning }
  reading: { ja: Zoning, en: ゾーニング }
  back:
    ja: 空間を用途や性格ごとに区分すること
    en: Dividing a space according to use and character
  description:
    ja: 住宅はパブリック、プライベート、サービスの空間に分け、それぞれの過ごし方に合う色を計画する。
    en: A home divides into public, private and service areas, and colors are planned around how each is used.

- id: c4-067
  front: { ja: 顕色系, en: Color appearance system }
  reading: { ja: けんしょくけい, en: 顕色系 }
  back:
    ja: 色の見え方を基準にして、物体の色を並べる表色の方式
    en: A notation that orders object colors by how they look
  description:
    ja: 色票と見比べて使えるのが特徴で、マンセル表色系、PCCS、NCSが属する。
    en: It can be used by comparing a sample with chips. Munsell, PCCS and NCS belong to this group.

- id: c4-068
  front: { ja: 色彩基準, en: Local color standards }
  reading: { ja: しきさいきじゅん, en: 色彩基準 }
  back:
    ja: 外壁や屋根に使える色の範囲を、自治体が定めたもの
    en: A local government’s limits on wall and roof colors
  description:
    ja: 多くはマンセル値の範囲で示す。R、YR、Yの暖色系には、ほかの色相より高い彩度を認めるのが一般的である。
    en: Most are stated as Munsell ranges. The warm hues R, YR and Y are typically allowed more chroma than the rest.

- id: c4-069
  front: { ja: バウハウス, en: Bauhaus }
  reading: { ja: Bauhaus, en: バウハウス }
  back:
    ja: 1919年にドイツのワイマールで開校した造形学校
    en: The design school that opened in Weimar, Germany, in 1919
  description:
    ja: グロピウスが創設し、1933年に閉校した。イッテンやカンディンスキーが教えた。
    en: Gropius founded it, and it closed in 1933. Itten and Kandinsky taught there.

- id: c4-070
  front: CMF
  reading: { ja: しーえむえふ, en: シーエムエフ }
  back:
    ja: 製品の表面を構成する、色・素材・仕上げの3要素
    en: 'Color, material and finish: the three elements of a product’s surface'
  description:
    ja: 同じ色を指定しても、素材や光沢によって印象が変わるため、三つを一体で計画する。
    en: One color specification looks different as material and gloss change, so the three are planned together.

- id: c4-071
  front: { ja: 光束, en: Luminous flux }
  reading: { ja: こうそく, en: 光束 }
  back:
    ja: 人の眼の感度で重みづけした、単位時間あたりの光の量
    en: The flow of light energy, weighted by the eye’s sensitivity
  description:
    ja: 単位はルーメン（lm）である。消費電力で割ると、ランプの効率（lm/W）になる。
    en: The unit is the lumen (lm). Dividing it by power consumption gives a lamp’s efficacy in lm/W.

- id: c4-072
  front: { ja: 秩序の原理, en: Principle of order }
  reading: { ja: ちつじょのげんり, en: 秩序の原理 }
  back:
    ja: 色の体系から規則的に選んだ色は調和するという考え
    en: Colors chosen by a regular plan will harmonize
  description:
    ja: ジャッドの4原理の一つである。色相環を等分するトライアドやテトラードが例になる。
    en: It is one of Judd’s four principles. Triads and tetrads, which divide the hue circle equally, are examples.

- id: c4-073
  front: { ja: 補色対比, en: Complementary contrast }
  reading: { ja: ほしょくたいひ, en: 補色対比 }
  back:
    ja: 反対の色相を背景にすると、より鮮やかに見える現象
    en: A color looking more vivid against its opposite hue
  description:
    ja: 背景の心理補色が図の色みと重なるため、色相はずれず、彩度が高まって見える。
    en: The ground induces the very hue the figure already has, so saturation rises and hue does not shift.
  figure:
    kind: contrastComparison
    pattern: patch
    panels: [{ ground: v14, figure: s2 }, { ground: Gy-4.5, figure: s2 }]

- id: c4-074
  front: { ja: 混色系, en: Color mixing system }
  reading: { ja: こんしょくけい, en: 混色系 }
  back:
    ja: 等色に必要な原刺激の量で色を表す方式
    en: A notation based on the amounts of primaries needed for a match
  description:
    ja: XYZ表色系が代表である。色票に頼らず数値で示すので、光源の色も扱える。
    en: XYZ is the main example. Because it uses numbers rather than chips, it can describe lights as well as surfaces.

- id: c4-075
  front: { ja: 建築化照明, en: Architectural lighting }
  reading: { ja: けんちくかしょうめい, en: 建築化照明 }
  back:
    ja: 光源を天井や壁に組み込み、建物と一体にする方式
    en: Light sources built into ceilings and walls
  description:
    ja: コーブ照明は天井を、コーニス照明は壁を、バランス照明は上下の両方を照らす。
    en: Cove lighting washes the ceiling, cornice lighting washes the wall, and valance lighting goes both up and down.

- id: c4-076
  front: { ja: 五行説, en: Five phases theory }
  reading: { ja: ごぎょうせつ, en: 五行説 }
  back:
    ja: 万物を木・火・土・金・水で説明する、古代中国の思想
    en: The ancient Chinese scheme of wood, fire, earth, metal and water
  description:
    ja: 青は東と春、赤は南と夏、黄は中央、白は西と秋、黒は北と冬に対応する。
    en: Blue goes with east and spring, red with south and summer, yellow with the center, white with west and autumn, and black with north and winter.

- id: c4-077
  front: { ja: 図と地, en: Figure and ground }
  reading: { ja: ずとじ, en: 図と地 }
  back:
    ja: 形として浮かび上がる部分と、その背景になる部分の関係
    en: The relation between what stands out as a shape and what lies behind it
  description:
    ja: 建物は単体では図になるが、街並みの中では地になる。目立たせるべきものを見極めて色を配分する。
    en: A building is a figure by itself but part of the ground for its street. Color is assigned according to what deserves attention.

- id: c4-078
  front: { ja: 輝度, en: Luminance }
  reading: { ja: きど, en: 輝度 }
  back:
    ja: ある方向から見た面の、見かけの単位面積あたりの光度
    en: Luminous intensity per unit of apparent area in a given direction
  description:
    ja: 単位はカンデラ毎平方メートルである。照度が同じでも、白い面は黒い面より値が高い。
    en: The unit is the candela per square meter. Under the same illuminance, a white surface has more than a black one.

- id: c4-079
  front: { ja: カラーユニバーサルデザイン, en: Color universal design }
  reading: { ja: Color universal design, en: カラーユニバーサルデザイン }
  aliases: [CUD]
  back:
    ja: 色覚の違いにかかわらず、情報が伝わるようにする色使い
    en: Using color so that information reaches people with any type of color vision
  description:
    ja: 色だけに頼らず、明度差をつけ、形や模様、文字を併用する。
    en: 'Never rely on color alone: add lightness differences, shapes, patterns or text labels.'

- id: c4-080
  front: { ja: 縁辺対比, en: Edge contrast }
  reading: { ja: えんぺんたいひ, en: 縁辺対比 }
  back:
    ja: 色が接する境目の近くで、差が強調されて見える現象
    en: Differences looking strongest right where two colors meet
  description:
    ja: 明るい色に接する側は暗く、暗い色に接する側は明るく見える。網膜の側抑制で説明される。
    en: Each band looks darker beside a lighter neighbor and lighter beside a darker one. Lateral inhibition in the retina is the usual explanation.
  figure:
    kind: swatches
    colors: [N3, N4, N5, N6, N7, N8]

- id: c4-081
  front: { ja: 色立体, en: Color solid }
  reading: { ja: いろりったい, en: 色立体 }
  back:
    ja: 三属性に従って色を三次元に配列したもの
    en: All colors arranged in three dimensions by their attributes
  description:
    ja: 縦の軸が明度、軸の周りが色相、軸からの距離が彩度である。マンセルでは最高彩度が色相ごとに違うため、いびつな形になる。
    en: Lightness runs up the axis, hue around it and saturation outward. Munsell’s is irregular because maximum chroma differs by hue.

- id: c4-082
  front: { ja: なじみの原理, en: Principle of familiarity }
  reading: { ja: なじみのげんり, en: なじみの原理 }
  back:
    ja: 見慣れた色の組み合わせは調和するという考え
    en: Combinations that people are used to seeing will harmonize
  description:
    ja: ジャッドの4原理の一つである。自然の光と陰の関係に沿うナチュラルハーモニーが例になる。
    en: It is one of Judd’s four principles. Natural harmony, which follows light and shade outdoors, is an example.

- id: c4-083
  front: { ja: アースカラー, en: Earth colors }
  reading: { ja: Earth colors, en: アースカラー }
  back:
    ja: 土や岩、草木など、大地を思わせる色
    en: Colors that recall soil, rock and vegetation
  description:
    ja: 茶、ベージュ、オリーブなどを指す。日本では1970年代の半ばから後半に、衣服やインテリア、自動車に広まった。
    en: They include browns, beiges and olives. In Japan they spread through clothing, interiors and cars in the mid to late 1970s.
  figure:
    kind: swatches
    colors: [10YR 7/2.5, 1Y 5/5.5, 7.5Y 3.5/4, 5YR 3.5/4]

- id: c4-084
  front: { ja: 光度, en: Luminous intensity }
  reading: { ja: こうど, en: 光度 }
  back:
    ja: 光源からある方向へ出る、単位立体角あたりの光束
    en: The flux a source emits per unit solid angle in one direction
  description:
    ja: 単位はカンデラ（cd）である。光束が同じでも、狭い範囲に光を集めるほど値が高くなる。
    en: The unit is the candela (cd). The same flux gives a higher value when focused into a narrower beam.

- id: c4-085
  front: { ja: コントラスト比, en: Contrast ratio }
  reading: { ja: こんとらすとひ, en: コントラスト比 }
  back:
    ja: 文字と背景などの相対輝度から求める、読みやすさの指標
    en: A legibility measure computed from two relative luminances
  description:
    ja: 1:1から21:1の値をとる。WCAG 2のレベルAAは、通常の文字に4.5:1以上、大きな文字に3:1以上を求める。
    en: It runs from 1:1 to 21:1. WCAG 2 level AA requires at least 4.5:1 for normal text and 3:1 for large text.

- id: c4-086
  front: { ja: 貝紫, en: Tyrian purple }
  reading: { ja: かいむらさき, en: 貝紫 }
  back:
    ja: 古代フェニキアで巻貝からつくられた、高価な染料
    en: A costly dye that the ancient Phoenicians made from sea snails
  description:
    ja: ごくわずかしかとれず、権力の象徴になった。ムラサキの根で染める日本の紫と違い、動物性である。
    en: Its scarcity made it a symbol of power. It is an animal dye, unlike Japan’s purple from gromwell root.

- id: c4-087
  front: { ja: 視感測色, en: Visual color measurement }
  reading: { ja: しかんそくしょく, en: 視感測色 }
  back:
    ja: 対象を色票と見比べて、色の値を求める方法
    en: Finding a color’s notation by comparing it with chips
  description:
    ja: 景観の現地調査では、外壁などにマンセル色票を当てて記録する。結果は照明や観察者の影響を受ける。
    en: In a site survey, Munsell chips are held against walls and other surfaces. The result depends on the light and the observer.

- id: c4-088
  front: { ja: 色順応, en: Chromatic adaptation }
  reading: { ja: いろじゅんのう, en: 色順応 }
  back:
    ja: 照明の色に眼が慣れ、その色みを感じにくくなること
    en: The eye adjusting until a light’s tint is barely noticed
  description:
    ja: 3種類の錐体の感度のバランスが調整されて起こる。電球の光の黄みが、しばらくすると気にならなくなるのが例である。
    en: The three cone types rebalance their sensitivity. That is why the yellow cast of a light bulb soon fades from notice.

- id: c4-089
  front: { ja: 等色相面, en: Constant-hue plane }
  reading: { ja: とうしきそうめん, en: 等色相面 }
  back:
    ja: 色みが同じ色を、明度と彩度の順に並べた図
    en: A chart of one hue arranged by lightness and saturation
  description:
    ja: 色立体を無彩色軸に沿って縦に切ると現れる。純色の位置は、黄では高く青紫では低い。
    en: It appears when the color solid is cut vertically along the neutral axis. The pure color sits high for yellow and low for violet.

- id: c4-090
  front: { ja: 併置加法混色, en: Juxtaposed mixture }
  reading: { ja: へいちかほうこんしょく, en: 併置加法混色 }
  back:
    ja: 細かく並んだ色が見分けられず、混ざって見えること
    en: Tiny side-by-side colors blending in the eye
  description:
    ja: 点描、織物、ディスプレイがその例である。明るさが元の色の平均になるため、中間混色に分類される。
    en: Pointillism, woven cloth and displays all rely on it. Brightness is averaged rather than summed, so it is classed as an intermediate mixture.

- id: c4-091
  front: { ja: 限度見本, en: Limit sample }
  reading: { ja: げんどみほん, en: 限度見本 }
  back:
    ja: 合格と不合格の境目を実物で示すもの
    en: A physical example of the boundary between pass and fail
  description:
    ja: 目標の色そのものを示す標準見本と区別する。目視検査で、判定のばらつきを抑えるために使う。
    en: A standard sample (標準見本) shows the target itself. This one shows how far off is acceptable, keeping visual inspection consistent.

- id: c4-092
  front: { ja: 先染め, en: Yarn dyeing }
  reading: { ja: さきぞめ, en: 先染め }
  back:
    ja: 布にする前の、繊維や糸の段階で色をつけること
    en: Coloring fiber or thread before it is made into cloth
  description:
    ja: 色糸の組み合わせで、チェックやストライプを織り出せる。布にしてから染める方法は後染めという。
    en: Combining colored threads gives woven checks and stripes. Coloring the finished cloth is piece dyeing (後染め).

- id: c4-093
  front: { ja: 色の恒常性, en: Color constancy }
  reading: { ja: いろのこうじょうせい, en: 色の恒常性 }
  back:
    ja: 照明が変わっても、物の色がほぼ同じに知覚されること
    en: Objects seeming to keep their color when the light changes
  description:
    ja: 眼に届く光の分光分布は変わっているのに、白い紙は昼光でも電球の下でも白く見える。
    en: White paper looks white in daylight and under a bulb, even though the spectrum reaching the eye is different.

- id: c4-094
  front: { ja: 類似性の原理, en: Principle of similarity }
  reading: { ja: るいじせいのげんり, en: 類似性の原理 }
  back:
    ja: 共通する性質をもつ色どうしは調和するという考え
    en: Colors that have something in common will harmonize
  description:
    ja: ジャッドの4原理の一つである。色相やトーンをそろえるドミナント配色が例になる。
    en: It is one of Judd’s four principles. Dominant color and dominant tone schemes are examples.

- id: c4-095
  front: { ja: アール・ヌーヴォー, en: Art Nouveau }
  reading: { ja: Art Nouveau, en: アール・ヌーヴォー }
  aliases: [アールヌーボー]
  back:
    ja: 19世紀末から20世紀初頭の、植物のような曲線を特徴とする様式
    en: A style of plant-like curves from around 1900
  description:
    ja: フランス語で「新しい芸術」を意味する。ミュシャのポスターやガレのガラス器が代表である。
    en: The name is French for new art. Mucha’s posters and Gallé’s glass are leading examples.

- id: c4-096
  front: { ja: 景観地区, en: Landscape district }
  reading: { ja: けいかんちく, en: 景観地区 }
  back:
    ja: より積極的な景観づくりのために、市町村が都市計画で定める区域
    en: An area that a municipality sets in its city plan for stronger design control
  description:
    ja: 建築物の形態意匠には市町村長の認定が要る。届出と勧告が基本の景観計画区域より規制が強い。
    en: Building designs need the mayor’s certification. That is stricter than a landscape plan area, which relies on notification and recommendation.

- id: c4-097
  front: { ja: 物理補色, en: Physical complements }
  reading: { ja: ぶつりほしょく, en: 物理補色 }
  back: { ja: 混ぜると無彩色になる2色の関係, en: Two colors that mix to a neutral }
  description:
    ja: 残像として現れる心理補色とは定義が異なる。PCCSの色相環で向かい合うのは心理補色である。
    en: Psychological complements are defined by afterimages instead, and those are what face each other on the PCCS circle.

- id: c4-098
  front: { ja: 継時加法混色, en: Successive mixture }
  reading: { ja: けいじかほうこんしょく, en: 継時加法混色 }
  aliases: [回転混色]
  back:
    ja: 高速で入れ替わる色が、一つの色に見えること
    en: Rapidly alternating colors fusing into one
  description:
    ja: 色を塗り分けた円板を回す回転混色が代表例である。明るさは面積比に応じた平均になる。
    en: A spinning disk with colored sectors is the classic case. Its brightness is the average of the sectors, weighted by area.

- id: c4-099
  front: { ja: 反応染料, en: Reactive dye }
  reading: { ja: はんのうせんりょう, en: 反応染料 }
  back: { ja: 繊維と化学結合して染まる色材, en: A colorant that bonds chemically with the fiber }
  description:
    ja: 綿などのセルロース繊維に使う。直接染料より色が鮮やかで、洗濯にも強い。
    en: It is used on cotton and other cellulose fibers, and is brighter and more washfast than direct dye.

- id: c4-100
  front: { ja: 記憶色, en: Memory color }
  reading: { ja: きおくしょく, en: 記憶色 }
  back:
    ja: よく知っている物と結びつけて覚えている色
    en: The color people associate with a familiar object
  description:
    ja: 特徴が強調され、実物より鮮やかになることが多い。ただし、肌の色は実際より明るく低彩度に記憶されやすい。見た色をあとで思い出す色記憶とは区別する。
    en: It tends to be exaggerated, often more vivid than the real thing, though skin tends to be remembered as lighter and less saturated. Color memory (色記憶), the recall of a color once seen, is a different term.

- id: c4-101
  front: { ja: シネモード, en: Cine-mode }
  reading: { ja: Cine-mode, en: シネモード }
  back:
    ja: 映画の衣装や色から生まれた流行
    en: Fashion inspired by the costumes and colors of movies
  description:
    ja: 1950年代の日本で盛んになった。映画『赤い靴』や『赤と黒』にちなむ色が流行した。
    en: It flourished in 1950s Japan, when The Red Shoes and The Red and the Black set off color trends.

- id: c4-102
  front: { ja: アール・デコ, en: Art Deco }
  reading: { ja: Art Deco, en: アール・デコ }
  aliases: [アールデコ]
  back:
    ja: 幾何学的な形と、黒や金銀、強い色を特徴とする装飾様式
    en: A decorative style of geometry, black, metallics and strong color
  description:
    ja: 1925年のパリの博覧会で広く知られた。クライスラー・ビルや旧朝香宮邸が代表である。
    en: The 1925 Paris exposition made it famous. The Chrysler Building and Tokyo’s former Prince Asaka residence are examples.

- id: c4-103
  front: NCS
  reading: { ja: えぬしーえす, en: ナチュラル・カラー・システム }
  back:
    ja: 六つの基本色にどれだけ似ているかで色を表す、スウェーデンの規格
    en: A Swedish standard that rates resemblance to six elementary colors
  description:
    ja: ヘリングの説に基づく。3040-Y20Rは黒み30、色み40、白み30で、色相は黄80%、赤20%である。
    en: The Natural Color System builds on Hering. 3040-Y20R has blackness 30, chromaticness 40 and whiteness 30, with a hue of 80% yellow and 20% red.

- id: c4-104
  front: { ja: 景観協定, en: Landscape agreement }
  reading: { ja: けいかんきょうてい, en: 景観協定 }
  back:
    ja: 土地の所有者などが全員の合意で結ぶ、街並みの自主的なルール
    en: Voluntary townscape rules adopted unanimously by landowners
  description:
    ja: 景観法に基づく制度で、あとから区域内の土地を取得した人にも効力が及ぶ。
    en: It is made under the Landscape Act and also binds people who acquire land in the area later.

- id: c4-105
  front: { ja: 条件等色, en: Metamerism }
  reading: { ja: じょうけんとうしょく, en: 条件等色 }
  aliases: [メタメリズム]
  back:
    ja: 分光分布の異なる二つの色が、特定の条件で同じ色に見えること
    en: Two spectrally different colors matching under certain conditions
  description:
    ja: メタメリズムともいう。照明や観察者が変わると一致が崩れることがあり、異素材の色合わせで問題になる。
    en: The match can fail under another light or for another observer, which matters when matching parts made of different materials.

- id: c4-106
  front: { ja: 明瞭性の原理, en: Principle of unambiguity }
  reading: { ja: めいりょうせいのげんり, en: 明瞭性の原理 }
  back:
    ja: 色どうしの関係があいまいでない配色は調和するという考え
    en: Colors whose relationship is clear will harmonize
  description:
    ja: ジャッドの4原理の一つである。差がはっきりしたビコロール配色やトリコロール配色が例になる。
    en: It is one of Judd’s four principles. Crisp bicolore and tricolore schemes are examples.

- id: c4-107
  front: { ja: 分散染料, en: Disperse dye }
  reading: { ja: ぶんさんせんりょう, en: 分散染料 }
  back:
    ja: 主にポリエステルを染める、水に溶けにくい色材
    en: A barely water-soluble colorant used mainly on polyester
  description:
    ja: 染料は繊維に応じて使い分ける。羊毛、絹、ナイロンには酸性染料を、アクリルにはカチオン染料を使う。
    en: 'Other fibers take other dyes: wool, silk and nylon take acid dyes, and acrylic takes cationic dyes.'

- id: c4-108
  front: { ja: 色陰現象, en: Colored shadow effect }
  reading: { ja: しきいんげんしょう, en: 色陰現象 }
  back:
    ja: 鮮やかな色に囲まれた灰色が、その補色の色みを帯びて見えること
    en: Gray taking on the complement of a vivid surround
  description:
    ja: 赤に囲まれた灰色は青緑みを、青緑に囲まれた灰色は赤みを帯びる。
    en: Gray looks slightly blue-green inside red and slightly reddish inside blue-green.
  figure:
    kind: contrastComparison
    pattern: patch
    panels: [{ ground: v2, figure: N5 }, { ground: v14, figure: N5 }]

- id: c4-109
  front: { ja: シャーベットトーン, en: Sherbet tones }
  reading: { ja: Sherbet tones, en: シャーベットトーン }
  back:
    ja: 1962年に業種を超えて宣伝された、氷菓のような淡い色
    en: Pale, icy colors promoted across industries in 1962
  description:
    ja: 繊維、化粧品、家電、百貨店などの企業が連携した。キャンペーンが流行色をつくった代表例である。
    en: Textile, cosmetics, appliance and department store companies joined forces. It is Japan’s classic case of a campaign creating a color trend.

- id: c4-110
  front: { ja: オストワルト表色系, en: Ostwald system }
  reading: { ja: おすとわるとひょうしょくけい, en: オストワルト表色系 }
  back:
    ja: 白色量・黒色量・純色量の割合で色を表す体系
    en: A notation based on white, black and full-color content
  description:
    ja: 三つの量の合計は常に100である。色相は24あり、色立体は二重円錐の形になる。
    en: The three amounts always sum to 100. It has 24 hues, and its solid is a double cone.

- id: c4-111
  front: { ja: 黄櫨染, en: Korozen }
  reading: { ja: こうろぜん, en: 黄櫨染 }
  back:
    ja: 天皇の袍だけに用いられる、赤みを帯びた黄褐色
    en: The reddish yellow-brown reserved for the emperor’s robe
  description:
    ja: 禁色の代表である。皇太子の袍の色である黄丹と対にして覚える。
    en: It is the foremost forbidden color. Learn it together with o-ni (黄丹), the color of the crown prince’s robe.

- id: c4-112
  front: { ja: 分光視感効率, en: Spectral luminous efficiency }
  reading: { ja: ぶんこうしかんこうりつ, en: 分光視感効率 }
  aliases: [比視感度]
  back:
    ja: 明るさに対する眼の感度を波長ごとに表したもの
    en: The eye’s sensitivity to brightness at each wavelength
  description:
    ja: 比視感度ともいう。ピークは明所視で555nm、暗所視で507nmである。
    en: It peaks at 555 nm in photopic (daylight) vision and at 507 nm in scotopic (night) vision.
  figure:
    kind: spectrum
    yAxis: sensitivity
    curves:
      - { standard: photopic, label: { ja: 明所視, en: Photopic } }
      - { standard: scotopic, label: { ja: 暗所視, en: Scotopic } }

- id: c4-113
  front: { ja: 色彩調節, en: Color conditioning }
  reading: { ja: しきさいちょうせつ, en: 色彩調節 }
  aliases: [カラーコンディショニング]
  back:
    ja: 色の働きを利用して、施設の安全性や快適さを高めること
    en: Using color’s effects to make facilities safer and more comfortable
  description:
    ja: 工場、病院、学校などで行われてきた。好みや装飾ではなく、機能を根拠に色を決める。
    en: It has been applied in factories, hospitals and schools. Colors are chosen for function rather than taste or decoration.

- id: c4-114
  front: { ja: 建染染料, en: Vat dye }
  reading: { ja: たてぞめせんりょう, en: 建染染料 }
  aliases: [バット染料]
  back:
    ja: 還元して水に溶かし、繊維の上で酸化させて発色させる色材
    en: A colorant that is reduced to dissolve, then oxidized on the fiber
  description:
    ja: バット染料ともいい、インジゴが代表である。藍染めの布が空気に触れて青くなるのは、この酸化による。
    en: Indigo is the best-known one. That oxidation is why indigo-dyed cloth turns blue as it meets the air.

- id: c4-115
  front: { ja: SD法, en: Semantic differential }
  reading: { ja: えすでぃーほう, en: SD法 }
  back:
    ja: 反対の意味をもつ形容詞の対で、印象を評定する方法
    en: Rating impressions on scales between opposite adjectives
  description:
    ja: オズグッドが考案した。「暖かい−冷たい」などの尺度を、通常は5段階か7段階で評定する。
    en: Osgood devised it. Scales such as warm to cold usually have five or seven steps.

- id: c4-116
  front: { ja: イッテン, en: Itten }
  reading: { ja: Itten, en: イッテン }
  back:
    ja: バウハウスで教え、12色相環と七つの色彩対比を説いた美術教育者
    en: The Bauhaus teacher known for a 12-hue circle and seven contrasts
  description:
    ja: 七つとは、色相、明暗、寒暖、補色、同時、彩度、面積の対比である。色相環の幾何学的な分割でも知られる。
    en: The seven are hue, light-dark, cold-warm, complementary, simultaneous, saturation and extension. He also built schemes by dividing the circle geometrically.

- id: c4-117
  front: { ja: XYZ表色系, en: XYZ system }
  reading: { ja: えっくすわいぜっとひょうしょくけい, en: XYZ表色系 }
  back:
    ja: CIEが1931年に定めた、三刺激値で色を表す体系
    en: The CIE’s 1931 method of specifying color by tristimulus values
  description:
    ja: 実在しない原刺激を使い、RGB表色系で生じる負の値を避けた。明るさを表すのはYである。
    en: Imaginary primaries avoid the negative amounts that CIE RGB needs. The Y value carries luminance.

- id: c4-118
  front: { ja: コントロールカラー, en: Color corrector }
  reading: { ja: Color corrector, en: コントロールカラー }
  back:
    ja: 肌の色みを補正するために使う、色つきの化粧下地
    en: A tinted makeup base that adjusts the skin’s cast
  description:
    ja: 補色の関係を利用する。赤みにはグリーンを、黄みのくすみにはラベンダーを使う。
    en: 'It relies on complements: green offsets redness, and lavender offsets sallowness.'

- id: c4-119
  front: { ja: プルキンエ現象, en: Purkinje phenomenon }
  reading: { ja: ぷるきんえげんしょう, en: プルキンエ現象 }
  back:
    ja: 薄暗くなると、赤が沈み青が相対的に明るく見えること
    en: Reds darkening sooner than blues as light fades
  description:
    ja: 働く視細胞が錐体から杆体へ移り、感度のピークが短波長側へずれるために起こる。
    en: As rods take over from cones, peak sensitivity shifts toward shorter wavelengths.

- id: c4-120
  front: { ja: 役者色, en: Actors’ colors }
  reading: { ja: やくしゃいろ, en: 役者色 }
  aliases: [Actors' colors, Actors colors]
  back:
    ja: 江戸時代に、人気の歌舞伎俳優にちなんで流行した色
    en: Edo-period fashion shades linked with kabuki stars
  description:
    ja: 市川團十郎にちなむ団十郎茶が代表である。舞台の衣装の色を町人がまねて広まった。
    en: The best known is Danjuro-cha, a brown named for Ichikawa Danjuro. Townspeople copied what they saw on stage.

- id: c4-121
  front: { ja: リープマン効果, en: Liebmann effect }
  reading: { ja: りーぷまんこうか, en: リープマン効果 }
  back:
    ja: 明度の等しい2色の境界が、あいまいに見える現象
    en: An unstable border between two hues of equal lightness
  description:
    ja: 色相が大きく違っても、明度差がないと形が捉えにくい。明度差をつけるか、セパレーションで防ぐ。
    en: Even very different hues give weak shapes without a lightness difference. Adding one, or a separation color, solves it.
  figure:
    kind: contrastComparison
    pattern: text
    panels: [{ ground: 5G 5/8, figure: 5R 5/12 }]

- id: c4-122
  front: { ja: 染色堅ろう度, en: Colorfastness }
  reading: { ja: せんしょくけんろうど, en: 染色堅ろう度 }
  aliases: [染色堅牢度]
  back:
    ja: 染めた色の、光や洗濯、摩擦などに対する丈夫さ
    en: How well a dyed color withstands light, washing and rubbing
  description:
    ja: 変退色と、ほかの布への汚染を評価する。耐光は1〜8級、ほかの多くは1〜5級で、数字が大きいほど強い。
    en: Both fading and staining of other cloth are rated. Light fastness runs from grade 1 to 8 and most others from 1 to 5, with higher being better.

- id: c4-123
  front: { ja: 対比色, en: Contrast colors (safety signs) }
  reading: { ja: たいひしょく, en: 対比色 }
  back:
    ja: 安全色を引き立てるために組み合わせる白と黒
    en: The white and black that set off a safety color
  description:
    ja: 標識の図記号や地に使う。JIS Z 9103:2018の参考値は、白がN9.3、黒がN1.5である。
    en: They are used for the symbols and grounds of signs. The reference values in JIS Z 9103:2018 are N9.3 and N1.5.

- id: c4-124
  front: { ja: xy色度図, en: xy chromaticity diagram }
  reading: { ja: えっくすわいしきどず, en: xy色度図 }
  back:
    ja: 三刺激値の比率で、明るさを除いた色の性質を示す平面図
    en: A map of color without brightness, plotted from tristimulus ratios
  description:
    ja: x = X/(X+Y+Z)、y = Y/(X+Y+Z)である。外周の曲線をスペクトル軌跡、下の直線を純紫軌跡という。
    en: Here x = X/(X+Y+Z) and y = Y/(X+Y+Z). The curved edge is the spectrum locus, and the straight edge is the purple line.
  figure:
    kind: chromaticity
    points: [{ x: 0.3127, y: 0.329, label: D65 }]

- id: c4-125
  front: { ja: 暗順応, en: Dark adaptation }
  reading: { ja: あんじゅんのう, en: 暗順応 }
  back:
    ja: 暗い所で眼の感度が徐々に上がること
    en: The eye’s gradual gain in sensitivity in dim light
  description:
    ja: 完了までに約30分かかる。逆の明順応は、はるかに短い時間で終わる。
    en: It takes about 30 minutes to complete. The reverse, light adaptation, is far quicker.

- id: c4-126
  front: { ja: ピーコック革命, en: Peacock Revolution }
  reading: { ja: ぴーこっくかくめい, en: ピーコック革命 }
  back:
    ja: 男性の服装に華やかな色を取り入れようとした動き
    en: A movement to bring showy color into menswear
  description:
    ja: 1967年にアメリカのディヒターが提唱したとされ、日本にも広まった。名は、雄のほうが華やかなクジャクにちなむ。
    en: It is credited to Dichter in the United States in 1967, and it spread to Japan. The name refers to the bird whose male is the more colorful sex.

- id: c4-127
  front: { ja: ハーマングリッド, en: Hermann grid }
  reading: { ja: Hermann grid, en: ハーマングリッド }
  back:
    ja: 白い格子の交差部分に、暗い点が見える錯視
    en: An illusion of dark spots where white lines cross
  description:
    ja: 点は視野の周辺に現れ、見つめた交差点では消える。側抑制による説明が知られるが、それだけでは説明しきれない。
    en: The spots appear in peripheral vision and vanish where you look directly. Lateral inhibition is the classic explanation, though an incomplete one.
  figure:
    kind: contrastComparison
    pattern: grid
    panels: [{ ground: Bk, figure: W }]

- id: c4-128
  front: { ja: メタリック塗装, en: Metallic finish }
  reading: { ja: めたりっくとそう, en: メタリック塗装 }
  back:
    ja: 金属の微細な薄片を混ぜて、輝きを出す仕上げ
    en: A coating that sparkles with tiny flakes of metal
  description:
    ja: 見る角度によって明るさが変わるため、複数の角度から測色する。
    en: Its lightness changes with the viewing angle, so it is measured at several angles.

- id: c4-129
  front: { ja: ゲーテ, en: Goethe }
  reading: { ja: Goethe, en: ゲーテ }
  back:
    ja: ニュートンに反対し、色を人の体験として論じた文学者
    en: The writer who opposed Newton and treated color as human experience
  description:
    ja: 1810年の『色彩論』で、残像として呼び求め合う補色の関係を重視した。
    en: His Theory of Colors (1810) stressed complements, the pairs that call each other up as afterimages.

- id: c4-130
  front: { ja: ベロ藍, en: Bero-ai }
  reading: { ja: べろあい, en: ベロ藍 }
  back:
    ja: 江戸時代に輸入され、浮世絵に使われた合成の青色顔料
    en: The imported synthetic blue used in Edo-period woodblock prints
  description:
    ja: プルシャンブルーのことで、名はベルリンがなまったものである。葛飾北斎の『冨嶽三十六景』で知られる。
    en: It is Prussian blue, and bero is a corruption of Berlin. Hokusai’s Thirty-six Views of Mount Fuji made it famous.

- id: c4-131
  front: { ja: 空気遠近法, en: Aerial perspective }
  reading: { ja: くうきえんきんほう, en: 空気遠近法 }
  back:
    ja: 遠くの物ほどかすみ、青みを帯びることによる奥行きの表現
    en: Depth conveyed by distant things looking hazier and bluer
  description:
    ja: 近景から遠景へ移るにつれ、彩度と明暗の差が小さくなる。景観の色は、見る距離ごとに検討する。
    en: Chroma and contrast fall from foreground to distance, so landscape colors are studied at each viewing distance.

- id: c4-132
  front: { ja: L*a*b*色空間, en: CIELAB }
  reading: { ja: えるすたーえーすたーびーすたーいろくうかん, en: L*a*b*色空間 }
  aliases: [Lab]
  back:
    ja: 明度と、赤−緑・黄−青の2軸で色を表す均等色空間
    en: A uniform color space with lightness, red-green and yellow-blue axes
  description:
    ja: CIEが1976年に定めた。a*は正が赤で負が緑、b*は正が黄で負が青の方向である。
    en: The CIE defined it in 1976. Positive a* is reddish and negative greenish, while positive b* is yellowish and negative bluish.

- id: c4-133
  front: { ja: 標準イルミナント, en: Standard illuminant }
  reading: { ja: ひょうじゅんいるみなんと, en: 標準イルミナント }
  back:
    ja: 測色の基準として、CIEが分光分布を定めた光
    en: A reference light for colorimetry, with a spectrum defined by the CIE
  description:
    ja: JIS Z 8720:2012では、白熱電球を代表するAと昼光を代表するD65の2種類である。同規格でCやD50は補助の扱いである。
    en: 'Under JIS Z 8720:2012 there are two: A for tungsten light and D65 for daylight. That edition treats C and D50 as supplementary.'

- id: c4-134
  front: { ja: 面色, en: Film color }
  reading: { ja: めんしょく, en: 面色 }
  back:
    ja: 距離感や質感がなく、色だけが広がって見える現れ方
    en: Color seen as a pure expanse, with no texture or definite distance
  description:
    ja: カッツが分類した色の現れ方の一つで、澄んだ青空が代表例である。物の表面に見える色は表面色という。
    en: It is one of Katz’s modes of appearance, typified by a clear sky. Color that belongs to an object’s face is surface color.

- id: c4-135
  front: { ja: 蛍光増白剤, en: Optical brightener }
  reading: { ja: けいこうぞうはくざい, en: 蛍光増白剤 }
  back:
    ja: 紫外線を吸収して青い光を出し、白さを高める物質
    en: A substance that whitens by absorbing ultraviolet and emitting blue
  description:
    ja: 紙や布の黄ばみを青い光で補う。紫外線をほとんど含まない照明では効果が弱い。
    en: The added blue offsets the yellowness of paper or cloth. It does little under light with almost no ultraviolet.

- id: c4-136
  front: { ja: サイケデリックカラー, en: Psychedelic colors }
  reading: { ja: Psychedelic colors, en: サイケデリックカラー }
  back:
    ja: 幻覚を思わせる、蛍光色のように強烈な色
    en: Intense, fluorescent-looking colors that evoke hallucinations
  description:
    ja: 1960年代の後半に流行した。黄、紫、ピンク、黄緑などをぶつけ合うように使う。
    en: They were in fashion in the late 1960s, with yellow, purple, pink and yellow-green set against one another.

- id: c4-137
  front: { ja: 点描, en: Pointillism }
  reading: { ja: てんびょう, en: 点描 }
  back:
    ja: 絵の具を混ぜず、小さな色の点を並べて描く技法
    en: Painting with small dots of unmixed color
  description:
    ja: スーラがシュヴルールやルードの理論に学んで用いた。併置加法混色により、絵の具を混ぜたときの濁りを避ける。
    en: Seurat developed it under the influence of Chevreul and Rood. Juxtaposed mixture avoids the muddiness of blended paint.

- id: c4-138
  front: { ja: 色差, en: Color difference }
  reading: { ja: しきさ, en: 色差 }
  back:
    ja: 二つの色の隔たりを数値で表したもの
    en: A number that tells how far apart two colors are
  description:
    ja: ΔE*abは、L*、a*、b*それぞれの差を2乗して足した値の平方根である。ずれの大きさは示すが、方向は示さない。
    en: ΔE*ab is the square root of the summed squares of the L*, a* and b* differences. It gives the size of a shift but not its direction.

- id: c4-139
  front: { ja: 平均演色評価数, en: General color rendering index }
  reading: { ja: へいきんえんしょくひょうかすう, en: 平均演色評価数 }
  aliases: [Ra]
  back:
    ja: 光源が8種類の試験色をどれだけ忠実に見せるかを示す値
    en: A score of how faithfully a lamp shows eight test colors
  description:
    ja: 記号はRaで、基準光と色ずれがなければ100になる。好ましさの尺度ではなく、R9〜R15も含まない。
    en: Ra is 100 when nothing shifts from the reference light. It does not measure pleasantness, and it leaves out R9 to R15.

- id: c4-140
  front: { ja: カラーイメージスケール, en: Color Image Scale }
  reading: { ja: Color Image Scale, en: カラーイメージスケール }
  back:
    ja: 色や配色と言葉を、共通の心理軸の上に配置した図
    en: A map that places colors, schemes and words on shared psychological axes
  description:
    ja: 小林重順らが開発した。ウォーム−クールとソフト−ハードの2軸に、クリア−グレイッシュが第3の軸として加わる。
    en: Shigenobu Kobayashi and his colleagues developed it. Its axes are warm-cool and soft-hard, with clear-grayish as a third.

- id: c4-141
  front: { ja: 景観重要建造物, en: Structure of landscape importance }
  reading: { ja: けいかんじゅうようけんぞうぶつ, en: 景観重要建造物 }
  back:
    ja: 地域の景観の核として、景観法に基づき指定される建物など
    en: A building or other work designated as key to local scenery
  description:
    ja: 地域の眺めを特徴づける外観を守るための制度である。樹木には景観重要樹木の指定がある。
    en: The designation under the Landscape Act protects an exterior that gives an area its character. Trees have a parallel designation.

- id: c4-142
  front: { ja: 一対比較法, en: Paired comparison }
  reading: { ja: いっついひかくほう, en: 一対比較法 }
  back: { ja: 試料を二つずつ組にして判断させる方法, en: Judging samples two at a time }
  description:
    ja: どちらを選ぶかを問うのがサーストンの方法、差の程度まで問うのがシェッフェの方法である。試料が6個なら15組になる。
    en: Thurstone’s form asks which one, and Scheffé’s asks by how much. Six samples make 15 pairs.

- id: c4-143
  front: { ja: 量子化, en: Quantization }
  reading: { ja: りょうしか, en: 量子化 }
  back:
    ja: 連続した濃淡を、段階的な数値に置き換えること
    en: Converting continuous shades into a fixed set of levels
  description:
    ja: 画像のデジタル化で、標本化の次に行う。RGBが各8ビットなら256階調ずつで、約1,678万色を表せる。
    en: It follows sampling when an image is digitized. Eight bits per RGB channel give 256 levels each, or about 16.78 million colors.

- id: c4-144
  front: { ja: カラス族, en: Karasu-zoku (crow tribe) }
  reading: { ja: からすぞく, en: カラス族 }
  back:
    ja: 1980年代に現れた、全身を黒で装う若者たち
    en: Young people of the 1980s who dressed entirely in black
  description:
    ja: 川久保玲や山本耀司の服が火つけ役となり、黒がおしゃれな色として定着した。
    en: Clothes by Rei Kawakubo and Yohji Yamamoto sparked the look and established black as a fashionable color.

- id: c4-145
  front: { ja: アーツ・アンド・クラフツ運動, en: Arts and Crafts movement }
  reading: { ja: あーつ・あんど・くらふつうんどう, en: アーツ・アンド・クラフツ運動 }
  back:
    ja: 19世紀のイギリスで、手仕事の復興を目指した運動
    en: A 19th-century British campaign to revive handwork
  description:
    ja: 粗悪な量産品を批判したウィリアム・モリスが主導した。モリスは植物文様とインジゴ染めを好んだ。
    en: William Morris led it in protest against shoddy mass production. He favored plant patterns and indigo dyeing.

- id: c4-146
  front: { ja: 等色関数, en: Color-matching functions }
  reading: { ja: とうしょくかんすう, en: 等色関数 }
  back:
    ja: 各波長の単色光と同じ色をつくるのに必要な、三つの原刺激の量
    en: The amounts of three primaries equivalent to each wavelength
  description:
    ja: 標準的な観測者の色覚を表す。XYZ表色系でYを求める等色関数は、明所視の分光視感効率と一致する。
    en: They represent a standard observer’s color vision. In the XYZ system, the function for Y equals photopic luminous efficiency.
  figure:
    kind: spectrum
    yAxis: sensitivity
    curves:
      - { standard: xBar, label: { ja: Xの等色関数, en: For X }, color: v2 }
      - { standard: yBar, label: { ja: Yの等色関数, en: For Y }, color: v12 }
      - { standard: zBar, label: { ja: Zの等色関数, en: For Z }, color: b18 }

- id: c4-147
  front: { ja: レイリー散乱, en: Rayleigh scattering }
  reading: { ja: れいりーさんらん, en: レイリー散乱 }
  back:
    ja: 波長よりずっと小さい粒子が、短波長の光ほど強く散らす現象
    en: Particles far smaller than the wavelength scattering short waves the most
  description:
    ja: 青空と夕焼けの原因である。雲が白いのは、大きな水滴がどの波長もほぼ等しく散らすミー散乱による。
    en: It causes blue skies and red sunsets. Clouds are white because of Mie scattering, in which large droplets scatter all wavelengths about equally.

- id: c4-148
  front: { ja: 主観色, en: Subjective color }
  reading: { ja: しゅかんしょく, en: 主観色 }
  back:
    ja: 白黒の模様だけから感じられる、淡い色み
    en: Faint hues seen in a purely black-and-white pattern
  description:
    ja: 回すと色の輪が現れる、ベンハムのこまが代表例である。
    en: The classic example is Benham’s top, which shows colored rings as it spins.

- id: c4-149
  front: { ja: 屋外広告物法, en: Outdoor Advertisement Act }
  reading: { ja: おくがいこうこくぶつほう, en: 屋外広告物法 }
  back:
    ja: 看板やはり紙などを規制する基準を定めた法律
    en: The law that frames the control of signs and posters
  description:
    ja: 目的は良好な景観の形成、風致の維持、公衆への危害の防止である。具体的な規制は自治体の条例で定める。
    en: It aims to create good landscapes, preserve scenic beauty and protect the public from harm. Local ordinances set the actual rules.

- id: c4-150
  front: { ja: ICCプロファイル, en: ICC profile }
  reading: { ja: あいしーしーぷろふぁいる, en: ICCプロファイル }
  back:
    ja: 機器ごとの色の特性を記述したデータ
    en: Data that describes how a particular device handles color
  description:
    ja: RGBやCMYKの値を、機器に依存しないXYZやL*a*b*に対応づける。カラーマネジメントの基礎になる。
    en: It maps RGB or CMYK values to device-independent XYZ or CIELAB, which is the basis of color management.

- id: c4-151
  front: { ja: ムーンとスペンサー, en: Moon and Spencer }
  reading: { ja: Moon and Spencer, en: ムーンとスペンサー }
  back:
    ja: 調和を同一・類似・対比に分け、数量的に論じた2人の研究者
    en: The pair who quantified harmony as identity, similarity and contrast
  description:
    ja: 1944年にマンセル表色系をもとに発表した。三つのどれにも入らない、あいまいな関係を不調和とした。
    en: Their 1944 papers built on the Munsell system. Ambiguous intervals between the three categories count as disharmony.

- id: c4-152
  front: { ja: 体質顔料, en: Extender pigment }
  reading: { ja: たいしつがんりょう, en: 体質顔料 }
  back:
    ja: 着色ではなく、増量や、のび・感触の調整のために配合する粉体
    en: A powder added for bulk, spread and feel rather than for color
  description:
    ja: タルク、マイカ、カオリンが代表である。ファンデーションなどの基材になる。
    en: Talc, mica and kaolin are typical. They form the body of products such as foundation.

- id: c4-153
  front: { ja: 主波長, en: Dominant wavelength }
  reading: { ja: しゅはちょう, en: 主波長 }
  back:
    ja: 白色光と混ぜると試料の色に一致する、単色光の波長
    en: The wavelength of the spectral light that matches a sample when mixed with white
  description:
    ja: 色相におおむね対応し、色度図で白色点Wから試料Pへ引いた線を延ばし、スペクトル軌跡との交点で読む。赤紫の領域では補色主波長を使う。
    en: It roughly corresponds to hue and is read by extending a line from the white point W through the sample P to the spectrum locus. Purples take a complementary wavelength instead.
  figure:
    kind: chromaticity
    points:
      - { x: 0.3127, y: 0.329, label: W }
      - { x: 0.2712, y: 0.5417, label: P }
      - { wavelength: 540, label: 540 nm }
    lines: [[0, 2]]

- id: c4-154
  front: { ja: 干渉, en: Interference }
  reading: { ja: かんしょう, en: 干渉 }
  back:
    ja: 光の波が重なり、強め合ったり弱め合ったりする現象
    en: Overlapping light waves reinforcing or canceling each other
  description:
    ja: シャボン玉の色は、膜の表と裏で反射した光が重なって生じる。CDの虹色には回折も関わる。
    en: A soap bubble’s colors come from light reflected by the two faces of its film. The colors of a CD also involve diffraction.

- id: c4-155
  front: { ja: デ・ステイル, en: De Stijl }
  reading: { ja: De Stijl, en: デ・ステイル }
  back:
    ja: 赤・青・黄と無彩色に色を限った、オランダの造形運動
    en: The Dutch movement that kept to red, blue, yellow and neutrals
  description:
    ja: 1917年に始まった。モンドリアンの絵画や、リートフェルトのシュレーダー邸が代表である。
    en: It began in 1917. Mondrian’s paintings and Rietveld’s Schröder House are its best-known works.

- id: c4-156
  front: { ja: ベゾルト・ブリュッケ現象, en: Bezold-Brücke shift }
  reading: { ja: べぞると・ぶりゅっけげんしょう, en: ベゾルト・ブリュッケ現象 }
  back:
    ja: 波長が同じでも、光の強さによって色相が変わって見えること
    en: Hue changing with intensity at a fixed wavelength
  description:
    ja: 光が強くなると、黄または青の方向へ寄って見える。純度によって色相が変わるアブニー効果と区別する。
    en: Brighter lights drift toward yellow or blue. In the Abney effect, it is purity that changes the hue.

- id: c4-157
  front: { ja: 色彩のみからなる商標, en: Color-only trademark }
  reading: { ja: しきさいのみからなるしょうひょう, en: 色彩のみからなる商標 }
  back:
    ja: 文字や図形を伴わず、色だけで商品やサービスの出所を示す標識
    en: A mark that identifies the source of goods or services by color alone, with no words or shapes
  description:
    ja: 日本では2015年4月に出願の受付が始まった。2017年に、トンボ鉛筆の消しゴムとセブン-イレブンの配色が初めて認められた。
    en: Japan began accepting applications in April 2015. The first two, allowed in 2017, were the stripes of Tombow’s eraser and of Seven-Eleven.

- id: c4-158
  front: { ja: 伝統的建造物群保存地区, en: Preservation district for traditional buildings }
  reading: { ja: でんとうてきけんぞうぶつぐんほぞんちく, en: 伝統的建造物群保存地区 }
  back:
    ja: 城下町や宿場町などの歴史的な町並みを、まとまりで守る区域
    en: An area where a historic townscape is protected as a whole
  description:
    ja: 景観法ではなく、1975年の文化財保護法の改正で生まれた。市町村が定め、特に価値の高いものを国が選定する。
    en: It comes from the 1975 amendment of the Act on Protection of Cultural Properties, not the Landscape Act. Municipalities set the districts, and the state selects the most valuable.

- id: c4-159
  front: { ja: 段階説, en: Stage theory }
  reading: { ja: だんかいせつ, en: 段階説 }
  back:
    ja: 三色説と反対色説を、処理の順序でつないだ色覚の理論
    en: A model of color vision with trichromacy first and opponency after
  description:
    ja: 錐体ではヤングとヘルムホルツの三色説が、その先の神経ではヘリングの反対色説が成り立つとする。
    en: The Young-Helmholtz theory holds at the cones, and Hering’s opponent pairs hold in the neurons beyond them.

- id: c4-160
  front: { ja: 分光測色方法, en: Spectrophotometric method }
  reading: { ja: ぶんこうそくしょくほうほう, en: 分光測色方法 }
  back:
    ja: 波長ごとの反射率などを測り、計算で三刺激値を求める方法
    en: Measuring wavelength by wavelength, then computing tristimulus values
  description:
    ja: 光源を変えたときの色も計算できる。三刺激値を直接得る刺激値直読方法とともに、JIS Z 8722に規定される。
    en: The data can predict the color under other lights. JIS Z 8722 covers it along with the direct-reading tristimulus method.

- id: c4-161
  front: { ja: パール顔料, en: Pearl pigment }
  reading: { ja: ぱーるがんりょう, en: パール顔料 }
  back:
    ja: 光の干渉で、真珠のような光沢を出す粉体
    en: A powder that gives an iridescent luster through interference
  description:
    ja: 雲母を酸化チタンの薄い膜でおおったものが代表で、膜の厚さによって色が変わる。
    en: The typical kind is mica coated with a thin film of titanium dioxide, and the film’s thickness sets the color.

- id: c4-162
  front: { ja: ハント効果, en: Hunt effect }
  reading: { ja: はんとこうか, en: ハント効果 }
  back:
    ja: 照明が明るいほど、色が鮮やかに見える現象
    en: Colors looking more colorful under stronger light
  description:
    ja: 照明が明るいほど明暗の対比が強く見える、スティーヴンス効果と混同しやすい。
    en: It is easily confused with the Stevens effect, in which stronger light increases light-dark contrast.

- id: c4-163
  front: { ja: 美度, en: Aesthetic measure }
  reading: { ja: びど, en: 美度 }
  back:
    ja: 配色の美しさを、秩序の要素を複雑さの要素で割って示す値
    en: 'A score for a scheme’s beauty: order divided by complexity'
  description:
    ja: ムーンとスペンサーが配色の評価に用いた。秩序が同じなら、複雑さが小さいほど値は高い。
    en: Moon and Spencer applied it to color schemes. For the same order, a simpler scheme scores higher.

- id: c4-164
  front: { ja: 合成染料, en: Synthetic dyes }
  reading: { ja: ごうせいせんりょう, en: 合成染料 }
  back:
    ja: 動植物からではなく、化学的につくる染色用の色材
    en: Textile colorants made by chemistry rather than from plants or animals
  description:
    ja: 1856年にパーキンが発見したモーブが最初とされる。1859年のマゼンタ、1897年に商品化されたインジゴが続いた。
    en: Perkin’s mauve of 1856 is counted as the first. Magenta followed in 1859, and commercial synthetic indigo in 1897.

- id: c4-165
  front: CCM
  reading: { ja: しーしーえむ, en: コンピュータ・カラー・マッチング }
  back:
    ja: 目標の色を出す色材の配合を、計算で求める技術
    en: Computing the colorant recipe that will match a target
  description:
    ja: コンピュータ・カラー・マッチングの略である。分光反射率をもとに、主にクベルカ・ムンクの理論で計算する。
    en: Computer color matching works from spectral reflectance, usually with Kubelka-Munk theory.

- id: c4-166
  front: { ja: 2型色覚, en: Type 2 (deutan) color vision }
  reading: { ja: にがたしきかく, en: 2型色覚 }
  aliases: [D型色覚]
  back:
    ja: M錐体がないか、その感度がずれている見え方
    en: Vision in which the M cones are missing or shifted
  description:
    ja: 1型はL錐体、3型はS錐体に関わる。1型と2型を合わせると、日本人男性の約5%、女性の約0.2%にみられる。
    en: Type 1 involves the L cones and type 3 the S cones. Types 1 and 2 together occur in about 5% of Japanese men and 0.2% of women.

- id: c4-167
  front: { ja: 防護柵の基本色, en: Basic colors for road barriers }
  reading: { ja: ぼうごさくのきほんしょく, en: 防護柵の基本色 }
  back:
    ja: 景観に配慮したダークブラウン、グレーベージュ、ダークグレー
    en: Dark brown, gray beige and dark gray, chosen to suit the scenery
  description:
    ja: 国土交通省の2004年のガイドラインが、鋼製の柵について示した。いずれも色相10YRの低彩度色である。
    en: The land ministry’s 2004 guideline gave them for steel barriers. All three are low-chroma colors of hue 10YR.
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: 10YR 2/1, label: 10YR 2/1 }
      - { color: 10YR 6/1, label: 10YR 6/1 }
      - { color: 10YR 3/0.2, label: 10YR 3/0.2 }

- id: c4-168
  front: { ja: マクアダム楕円, en: MacAdam ellipses }
  reading: { ja: まくあだむだえん, en: マクアダム楕円 }
  back:
    ja: 中心の色と見分けにくい範囲を、色度図の上に示したもの
    en: Regions of the xy diagram within which colors look alike
  description:
    ja: 場所によって大きさが違い、xy色度図の距離が知覚の差と一致しないことを示す。通常は10倍に拡大して描く。
    en: Their varying sizes show that distance on the xy diagram is not perceptually even. They are usually drawn at ten times actual size.

- id: c4-169
  front: { ja: アブニー効果, en: Abney effect }
  reading: { ja: あぶにーこうか, en: アブニー効果 }
  back:
    ja: 主波長が同じでも、純度によって色相が変わって見える現象
    en: Hue changing with purity at a fixed dominant wavelength
  description:
    ja: 単色光に白色光を加えていくと、薄くなるだけでなく色みもずれて見える。
    en: Adding white to a spectral light not only makes it paler but also shifts its apparent hue.

- id: c4-170
  front: { ja: 法定色素, en: Legally permitted colorants }
  reading: { ja: ほうていしきそ, en: 法定色素 }
  back:
    ja: 化粧品などに使えるものとして、省令で定められた有機合成の色材
    en: Synthetic organic colors that a ministerial ordinance allows in cosmetics
  description:
    ja: 日本では83種類あり、使える用途によって三つのグループに分かれる。
    en: Japan lists 83 of them, in three groups according to where they may be used.

- id: c4-171
  front: { ja: レーキ, en: Lake }
  reading: { ja: Lake, en: レーキ }
  back:
    ja: 染料を水に溶けない形に変えてつくる顔料
    en: A pigment made by rendering a dye insoluble
  description:
    ja: 染料の鮮やかさを、絵の具や口紅などに生かせる。原料は染料でも、分類は顔料である。
    en: It brings a dye’s brilliance to paints and lipsticks. Although it starts as a dye, it is classed as a pigment.

- id: c4-172
  front: { ja: 基本色彩語, en: Basic color terms }
  reading: { ja: きほんしきさいご, en: 基本色彩語 }
  back:
    ja: バーリンとケイが諸言語の比較から示した、最大11の色の語
    en: The up to 11 color words that Berlin and Kay found across languages
  description:
    ja: 言語はまず白と黒を区別し、次に赤を加えるとした。13語からなるJISの基本色名とは別のものである。
    en: They proposed that languages begin with white and black, then add red. This set is separate from the 13 JIS basic color names.

- id: c4-173
  front: { ja: 白色LED, en: White LED }
  reading: { ja: はくしょくえるいーでぃー, en: 白色LED }
  back:
    ja: 青色の発光ダイオードに黄色の蛍光体を組み合わせる方式が主流の光源
    en: A lamp usually made from a blue diode and a yellow phosphor
  description:
    ja: この方式の分光分布には、鋭い青の山と幅広い黄の山がある。紫外線や赤外線はほとんど含まない。
    en: Its spectrum has a sharp blue peak and a broad yellow hump, with very little ultraviolet or infrared.
  figure:
    kind: spectrum
    yAxis: relativePower
    curves:
      - {
          points:
            [
              [380, 0],
              [420, 0.08],
              [450, 1],
              [485, 0.2],
              [520, 0.45],
              [565, 0.58],
              [620, 0.4],
              [690, 0.08],
              [780, 0],
            ],
        }

- id: c4-174
  front: { ja: 等価値色系列, en: Isovalent series }
  reading: { ja: とうかちしょくけいれつ, en: 等価値色系列 }
  back:
    ja: 白色量と黒色量が等しく、色相だけが異なる色の並び
    en: Colors of different hues with equal white and black content
  description:
    ja: 「調和は秩序に等しい」としたオストワルトの調和の型である。等白、等黒、等純の系列は、同じ色相の中で選ぶ。
    en: It is a harmony type from Ostwald, who equated harmony with order. His equal-white, equal-black and equal-purity series stay within one hue.

- id: c4-175
  front: CIEDE2000
  reading: { ja: しーあいいーでぃーいーにせん, en: CIEDE2000色差式 }
  back:
    ja: 目視の判定により近づくよう補正された色差式
    en: A color-difference formula corrected to fit visual judgment
  description:
    ja: ΔE*abが同じでも、色の領域によって見た目の差が異なるという弱点を改善した。
    en: 'It addresses a weakness of ΔE*ab: the same number can look larger or smaller depending on the color region.'

- id: c4-176
  front: { ja: ヘルムホルツ・コールラウシュ効果, en: Helmholtz-Kohlrausch effect }
  reading: { ja: へるむほるつ・こーるらうしゅこうか, en: ヘルムホルツ・コールラウシュ効果 }
  back:
    ja: 輝度が同じでも、彩度の高い色ほど明るく見える現象
    en: Saturated colors looking brighter at equal luminance
  description:
    ja: 測った明るさと感じる明るさが一致しない例である。図の2色は、マンセル明度がどちらも5である。
    en: Measured and perceived brightness do not always agree. Both colors shown have a Munsell value of 5.
  figure:
    kind: swatches
    layout: separate
    colors: [{ color: N5, label: N5 }, { color: 5RP 5/14, label: 5RP 5/14 }]

- id: c4-177
  front: { ja: 昼間障害標識, en: Daytime obstacle marking }
  reading: { ja: ちゅうかんしょうがいひょうしき, en: 昼間障害標識 }
  back:
    ja: 航空機から見つけやすいよう、高い煙突や鉄塔などに施す塗り分け
    en: Paintwork that makes tall chimneys and towers visible to aircraft
  description:
    ja: 航空法に基づき、高さ60m以上の煙突や鉄塔などを赤または黄赤と白で塗る。所定の白色の航空障害灯を設ければ省略できる。
    en: Under the Civil Aeronautics Act, such structures of 60 m or more are painted red or yellow-red and white. Qualifying white obstacle lights can replace it.

- id: c4-178
  front: { ja: 塗料用標準色, en: Standard Paint Colors }
  reading: { ja: とりょうようひょうじゅんしょく, en: 塗料用標準色 }
  back:
    ja: 日本塗料工業会が発行する、塗装の色を指定するための見本帳
    en: The swatch book issued by the Japan Paint Manufacturers Association
  description:
    ja: 色票番号は、発行年の記号と、マンセル表色系に基づく色相・明度・彩度の区分からなる。
    en: Each chip number encodes the edition and Munsell-based classes of hue, value and chroma.

- id: c4-179
  front: { ja: クルーゾフ効果, en: Kruithof effect }
  reading: { ja: くるーぞふこうか, en: クルーゾフ効果 }
  aliases: [クルイトフ効果]
  back:
    ja: 照明の快適さが、照度と色温度の組み合わせで変わるとする説
    en: The idea that comfort depends on pairing illuminance with color temperature
  description:
    ja: 低い照度では赤みの光が、高い照度では青白い光が快適だとされる。法則ではなく目安として扱う。
    en: Warm light is said to be pleasant when dim, and cool light when bright. Treat it as a rule of thumb rather than a law.

- id: c4-180
  front: { ja: メンフィス, en: Memphis }
  reading: { ja: Memphis, en: メンフィス }
  back:
    ja: 派手な色と柄で機能主義に対抗した、1980年代のデザイン集団
    en: The 1980s design group that defied functionalism with loud color and pattern
  description:
    ja: ソットサスを中心に、1981年にミラノで最初の作品を発表した。ポストモダンのデザインを代表する。
    en: Led by Sottsass, it first showed its work in Milan in 1981 and became an emblem of postmodern design.
