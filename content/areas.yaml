# The questions of a subtopic are in questions/<directory>/<subtopic id>.yaml.
# `chapters` lists the textbook chapters that a subtopic covers.
- id: 1
  directory: 1-light-and-color
  name: { ja: 光と色, en: Light and color }
  subtopics:
    - { id: nature-of-light, chapters: [3, 4], name: { ja: 光の性質, en: Nature of light } }
    - { id: eye-and-vision, chapters: [2], name: { ja: 眼と色覚, en: Eye and color vision } }
    - { id: light-sources, chapters: [4], name: { ja: 測光量と光源, en: Photometry and lamps } }
    - { id: color-rendering, chapters: [4], name: { ja: 演色性と標準の光, en: Color rendering } }
    - { id: color-mixing, chapters: [3], name: { ja: 混色, en: Color mixing } }
- id: 2
  directory: 2-color-notation
  name: { ja: 色の表示, en: Color notation }
  subtopics:
    - { id: munsell, chapters: [5], name: { ja: マンセル表色系, en: Munsell system } }
    - { id: pccs-hues, chapters: [5], name: { ja: PCCSの色相, en: PCCS hues } }
    - { id: pccs-tones, chapters: [5], name: { ja: PCCSのトーン, en: PCCS tones } }
    - {
        id: other-systems,
        chapters: [5],
        name: { ja: XYZとその他の表色系, en: XYZ and other systems },
      }
    - {
        id: color-difference,
        chapters: [5],
        name: { ja: 色差と測色, en: Difference and measurement },
      }
- id: 3
  directory: 3-color-psychology
  name: { ja: 色彩心理, en: Color psychology }
  subtopics:
    - { id: contrast, chapters: [2], name: { ja: 対比と同化, en: Contrast and assimilation } }
    - { id: appearance, chapters: [2], name: { ja: 順応と色の見え, en: Adaptation and appearance } }
    - { id: illusions, chapters: [2], name: { ja: 錯視と色の現れ方, en: Illusions and modes } }
    - {
        id: feelings,
        chapters: [2, 7],
        name: { ja: 感情効果と色の機能, en: Feelings and functions },
      }
    - { id: surveys, chapters: [7], name: { ja: 調査と心理評価, en: Surveys and scaling } }
- id: 4
  directory: 4-schemes-and-images
  name: { ja: 配色とイメージ, en: Schemes and images }
  subtopics:
    - { id: hue-schemes, chapters: [8], name: { ja: 色相による配色, en: Hue-based schemes } }
    - { id: tone-schemes, chapters: [8], name: { ja: トーンによる配色, en: Tone-based schemes } }
    - {
        id: composition,
        chapters: [8],
        name: { ja: 配色技法と構成, en: Techniques and composition },
      }
    - { id: harmony-theories, chapters: [8], name: { ja: 色彩調和論, en: Harmony theories } }
    - { id: scheme-images, chapters: [8], name: { ja: 配色イメージ, en: Scheme images } }
- id: 5
  directory: 5-environment
  name: { ja: 環境・景観色彩, en: 'Environment, landscape' }
  subtopics:
    - { id: environment-principles, chapters: [13], name: { ja: 環境色彩の基礎, en: Principles } }
    - { id: landscape-law, chapters: [13], name: { ja: 景観法と関連制度, en: Landscape law } }
    - {
        id: site-design,
        chapters: [13],
        name: { ja: 色彩基準と調査・設計, en: Color rules and design },
      }
    - { id: public-works, chapters: [13], name: { ja: 道路と公共施設, en: Roads and public works } }
    - { id: safety-colors, chapters: [6], name: { ja: 安全色彩, en: Safety colors } }
- id: 6
  directory: 6-product-and-visual
  name: { ja: 商品・ビジュアル, en: Product and visual }
  subtopics:
    - { id: colorants, chapters: [3, 12], name: { ja: 色材と仕上げ, en: Colorants and finishes } }
    - {
        id: product-planning,
        chapters: [1, 12],
        name: { ja: 商品企画とブランド, en: Planning and branding },
      }
    - {
        id: print-and-digital,
        chapters: [3],
        name: { ja: 印刷とデジタル, en: Print and digital color },
      }
    - {
        id: universal-design,
        chapters: [2],
        name: { ja: ユニバーサルデザイン, en: Universal design },
      }
    - {
        id: presentation,
        chapters: [1, 14],
        name: { ja: 実務とプレゼン, en: Practice and presentation },
      }
- id: 7
  directory: 7-fashion-and-interior
  name: { ja: ファッション・インテリア, en: Fashion and interior }
  subtopics:
    - {
        id: fashion-planning,
        chapters: [9],
        name: { ja: 流行色と色彩計画, en: Trends and planning },
      }
    - { id: trend-history, chapters: [16], name: { ja: 流行色の変遷, en: Trend history } }
    - { id: skin-and-makeup, chapters: [10], name: { ja: 肌色とメイクアップ, en: Skin and makeup } }
    - { id: interior-schemes, chapters: [11], name: { ja: インテリアの配色, en: Interior schemes } }
    - {
        id: interior-materials,
        chapters: [4, 11],
        name: { ja: 室内の素材と照明, en: Materials and lighting },
      }
- id: 8
  directory: 8-names-and-culture
  name: { ja: 色名と色彩文化, en: 'Color names, culture' }
  subtopics:
    - { id: jis-naming, chapters: [5], name: { ja: JISの色名体系, en: JIS color naming } }
    - { id: customary-names, chapters: [5], name: { ja: 和色名と外来色名, en: Customary names } }
    - {
        id: japanese-culture,
        chapters: [15],
        name: { ja: 日本の色彩文化, en: Japanese color history },
      }
    - {
        id: western-culture,
        chapters: [15],
        name: { ja: 西洋の色彩文化, en: Western color history },
      }
    - {
        id: design-history,
        chapters: [15],
        name: { ja: 近現代デザイン史, en: Modern design history },
      }
