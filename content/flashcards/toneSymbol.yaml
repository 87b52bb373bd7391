- id: c2-001
  front: v
  back: { ja: ビビッド, en: Vivid }
  description:
    ja: 最も彩度が高い純色（9s）で、トーン図の右端にある。「さえた」「派手な」「生き生きした」という印象を与える。
    en: The pure colors (9s), at the far right of the tone map. They feel clear, showy and lively.
  figure:
    kind: toneMap
    hue: 2
    marked: [v]

- id: c2-002
  front: b
  back: { ja: ブライト, en: Bright }
  description:
    ja: 純色に白を少し加えた高彩度の明清色（8s）で、vの左上にある。イメージは「明るい」「健康的な」「陽気な」である。
    en: 'Pure color with a little white: high-saturation tints (8s), above and to the left of v. They feel bright, healthy and cheerful.'
  figure:
    kind: toneMap
    hue: 16
    marked: [b]

- id: c2-003
  front: s
  back: { ja: ストロング, en: Strong }
  description:
    ja: 純色にわずかに灰色を混ぜた高彩度の中間色（8s）で、bとdpの間にある。「強い」「動的な」「情熱的な」と形容される。
    en: Pure color with a trace of gray, still high in saturation (8s), between b and dp. It feels strong, dynamic and passionate.
  figure:
    kind: toneMap
    hue: 4
    marked: [s]

- id: c2-004
  front: dp
  back: { ja: ディープ, en: Deep }
  description:
    ja: 純色に黒を少し加えた高彩度の暗清色（8s）で、vの左下にある。「濃い」「深い」「伝統的な」という印象を与える。
    en: 'Pure color with a little black: high-saturation shades (8s), below and to the left of v. They feel rich, deep and traditional.'
  figure:
    kind: toneMap
    hue: 18
    marked: [dp]

- id: c2-005
  front: lt
  back: { ja: ライト, en: Light }
  description:
    ja: 中彩度の明清色（5s）で、トーン図の上段、pとbの間にある。イメージは「浅い」「澄んだ」「さわやかな」である。
    en: Medium-saturation tints (5s), along the top of the map between p and b. They feel light, clear and refreshing.
  figure:
    kind: toneMap
    hue: 12
    marked: [lt]

- id: c2-006
  front: sf
  back: { ja: ソフト, en: Soft }
  description:
    ja: 明るめの灰みを含む中彩度の中間色（5s）で、ltのすぐ下にある。「柔らかい」「穏やかな」「ぼんやりした」と形容される。
    en: The lighter of the grayed tones at medium saturation (5s), just below lt. It feels soft, calm and hazy.
  figure:
    kind: toneMap
    hue: 24
    marked: [sf]

- id: c2-007
  front: d
  back: { ja: ダル, en: Dull }
  description:
    ja: sfのすぐ下にある中彩度の中間色（5s）で、トーナル配色の中心になる。「鈍い」「くすんだ」という印象を与える。
    en: A grayed tone at medium saturation (5s), just below sf, and the core of tonal schemes. It feels dull and muted.
  figure:
    kind: toneMap
    hue: 10
    marked: [d]

- id: c2-008
  front: dk
  back: { ja: ダーク, en: Dark }
  description:
    ja: 中彩度の暗清色（5s）で、トーン図の下段、dkgとdpの間にある。イメージは「暗い」「大人っぽい」「円熟した」である。
    en: Medium-saturation shades (5s), along the bottom of the map between dkg and dp. They feel dark, grown-up and mature.
  figure:
    kind: toneMap
    hue: 2
    marked: [dk]

- id: c2-009
  front: p
  back: { ja: ペール, en: Pale }
  description:
    ja: 白に最も近い低彩度の明清色（2s）で、有彩色の左上の隅にある。「薄い」「軽い」「優しい」「かわいい」と形容される。
    en: Low-saturation tints (2s), at the top left next to white. They feel faint, weightless, gentle and cute.
  figure:
    kind: toneMap
    hue: 14
    marked: [p]

- id: c2-010
  front: ltg
  back: { ja: ライトグレイッシュ, en: Light grayish }
  description:
    ja: 明るい灰色に近い低彩度の中間色（2s）で、pのすぐ下にある。「落ち着いた」「渋い」「おとなしい」という印象を与える。
    en: A grayed tone at low saturation (2s), close to light gray and just below p. It feels composed, subdued and quiet.
  figure:
    kind: toneMap
    hue: 14
    marked: [ltg]

- id: c2-011
  front: g
  back: { ja: グレイッシュ, en: Grayish }
  description:
    ja: 低彩度の中間色（2s）のうち暗いほうで、ltgとdkgの間にある。イメージは「灰みの」「濁った」「地味な」である。
    en: The darker of the grayed tones at low saturation (2s), between ltg and dkg. It feels grayish, muddy and sober.
  figure:
    kind: toneMap
    hue: 6
    marked: [g]

- id: c2-012
  front: dkg
  back: { ja: ダークグレイッシュ, en: Dark grayish }
  description:
    ja: 黒に最も近い低彩度の暗清色（2s）で、有彩色の左下の隅にある。「重い」「固い」「陰気な」と形容される。
    en: Low-saturation shades (2s), at the bottom left next to black. They feel heavy, hard and gloomy.
  figure:
    kind: toneMap
    hue: 20
    marked: [dkg]

- id: c2-013
  front: W
  back: { ja: ホワイト, en: White }
  description:
    ja: 無彩色の列の最上部にあり、明度は9.5である。「清潔な」「冷たい」「新鮮な」という印象を与える。
    en: The top of the neutral column, at lightness 9.5. It feels clean, cold and fresh.
  figure:
    kind: toneMap
    hue: 16
    marked: [W]

- id: c2-014
  front: ltGy
  back: { ja: ライトグレイ, en: Light gray }
  description:
    ja: 三つのグレーのうち最も明るく、Wのすぐ下にある。グレーに共通のイメージは「スモーキーな」「しゃれた」「寂しい」である。
    en: The lightest of the three grays, just below W. All the grays feel smoky, stylish and lonely.
  figure:
    kind: toneMap
    hue: 8
    marked: [ltGy]

- id: c2-015
  front: mGy
  back: { ja: ミディアムグレイ, en: Medium gray }
  description:
    ja: 無彩色の列の中央にあり、個々の色はGy-5.5のように明度で示す。ほかのグレーと同じく「スモーキーな」「しゃれた」「寂しい」と形容される。
    en: The middle of the neutral column. A single gray is written with its lightness, as in Gy-5.5. Like the other grays, it feels smoky, stylish and lonely.
  figure:
    kind: toneMap
    hue: 12
    marked: [mGy]

- id: c2-016
  front: dkGy
  back: { ja: ダークグレイ, en: Dark gray }
  description:
    ja: 低明度のグレーで、Bkのすぐ上にあり、dkgと違って色みをもたない。イメージは「スモーキーな」「しゃれた」「寂しい」である。
    en: The low-lightness gray just above Bk. Unlike dkg, it has no hue. It feels smoky, stylish and lonely.
  figure:
    kind: toneMap
    hue: 4
    marked: [dkGy]

- id: c2-017
  front: Bk
  back: { ja: ブラック, en: Black }
  description:
    ja: 無彩色の列の最下部にあり、明度は1.5である。「高級な」「フォーマルな」「シックな」という印象を与える。
    en: The bottom of the neutral column, at lightness 1.5. It feels luxurious, formal and chic.
  figure:
    kind: toneMap
    hue: 24
    marked: [Bk]
