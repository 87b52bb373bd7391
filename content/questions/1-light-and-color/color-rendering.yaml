- id: q1-067
  type: recall
  stem:
    ja: 同じ物でも、照らす光源によって色の見え方は変わる。物の色の見え方に影響を及ぼす、この光源の性質を何というか。
    en: The same object can look different under different lamps. What is the term for a light source’s effect on how object colors appear?
  recallAnswer: { ja: 演色性, en: Color rendering }
  explanation:
    ja: 演色性は光源の分光分布で決まる。光そのものが赤っぽいか青っぽいかを表す色温度とは別の性質であり、光の色が同じでも演色性は大きく異なることがある。
    en: Color rendering is determined by the source’s spectral power distribution. It is separate from color temperature, which says only whether the light itself is reddish or bluish; two lights of the same color can render objects very differently.
  basis:
    ja: JIS Z 8726:1990
    en: JIS Z 8726:1990

- id: q1-068
  type: recall
  stem:
    ja: ランプの演色性の代表値として仕様書に載る「Ra」は、何という評価数の記号か。
    en: Lamp data sheets summarize color rendering with the symbol Ra. What is the full name of this index?
  recallAnswer: { ja: 平均演色評価数, en: The general color rendering index }
  explanation:
    ja: 平均演色評価数は、試験色No.1〜8の8色について求めた演色評価数の平均である。基準の光の下と色ずれがなければ100になる。試験色1色ごとの値は特殊演色評価数といい、Riで表す。
    en: The general color rendering index is the mean of the indexes for test colors 1 to 8. It is 100 when no color shifts from its appearance under the reference light. The value for a single test color is a special color rendering index, Ri.
  explanationFigure:
    kind: swatches
    colors: [7.5R 6/4, 5Y 6/4, 5GY 6/8, 2.5G 6/6, 10BG 6/4, 5PB 6/8, 2.5P 6/8, 10P 6/8]
    caption:
      ja: 試験色No.1〜8
      en: Test colors 1 to 8
  basis:
    ja: JIS Z 8726:1990
    en: JIS Z 8726:1990

- id: q1-069
  type: recall
  stem:
    ja: 図の相対分光分布をもつ、測色用の標準イルミナントの名称は何か。
    en: Which standard illuminant for colorimetry has the relative spectral power distribution shown?
  figure:
    kind: spectrum
    yAxis: relativePower
    curves:
      - { standard: a }
  recallAnswer: { ja: 標準イルミナントA, en: Standard illuminant A }
  explanation:
    ja: 長波長ほど強いなめらかな分布は、白熱電球の光を代表する標準イルミナントAで、約2856Kの黒体の放射にあたる。標準イルミナントD65は昼光を代表し、460nm付近が最も高く、細かな凹凸をもつ。
    en: A smooth curve that rises with wavelength is illuminant A, which represents incandescent light and corresponds to a blackbody at about 2856 K. Standard illuminant D65 represents daylight and has a jagged curve that is highest near 460 nm.
  explanationFigure:
    kind: spectrum
    yAxis: relativePower
    curves:
      - { standard: a, label: { ja: イルミナントA, en: Illuminant A } }
      - { standard: d65, label: D65 }
  basis:
    ja: JIS Z 8720:2012
    en: JIS Z 8720:2012

- id: q1-070
  type: recall
  stem:
    ja: 標準イルミナントD65の相関色温度は、およそ何Kか。
    en: About what is the correlated color temperature of standard illuminant D65?
  recallAnswer: { ja: 約6500K（6504K）, en: About 6500 K (6504 K) }
  explanation:
    ja: Dは昼光（Daylight）、65は相関色温度の上2桁を表す。D65は紫外域を含む平均的な昼光を代表し、物体色の測定で広く使われる。同じ命名で、D50は約5000K、D75は約7500Kの昼光である。
    en: D stands for daylight, and 65 gives the first two digits of the correlated color temperature. D65 represents average daylight, ultraviolet included, and is widely used for measuring object colors. Likewise, D50 is daylight at about 5000 K and D75 at about 7500 K.
  explanationFigure:
    kind: spectrum
    yAxis: relativePower
    curves:
      - { standard: d65, label: D65 }
  basis:
    ja: JIS Z 8720:2012
    en: JIS Z 8720:2012

- id: q1-071
  type: recall
  stem:
    ja: 図の分光反射率をもつ2枚の布P、Qは、昼光の下では同じ灰色に見える。この現象を何というか。
    en: Fabrics P and Q have the spectral reflectances shown, yet in daylight they look the same gray. What is this phenomenon called?
  figure:
    kind: spectrum
    yAxis: reflectance
    curves:
      - { points: [[380, 0.3], [780, 0.3]], label: P }
      - points:
          [
            [380, 0.15],
            [420, 0.2],
            [480, 0.368],
            [520, 0.378],
            [580, 0.178],
            [660, 0.62],
            [780, 0.75],
          ]
        label: Q
  recallAnswer: { ja: 条件等色（メタメリズム）, en: Metamerism }
  explanation:
    ja: 眼は光を3種類の錐体の応答にまとめて受け取るため、分光特性が違っても、三つの応答が等しければ同じ色に見える。この一致は特定の照明と観察者の下でだけ成り立ち、条件が変わると崩れることがある。
    en: The eye reduces light to three cone responses, so different spectra look alike whenever those three responses are equal. The match holds only for a particular light and observer and can fail when either changes.
  basis:
    ja: JIS Z 8719（条件等色指数）
    en: JIS Z 8719 (metamerism index)

- id: q1-072
  type: recall
  stem:
    ja: 演色性の評価で、図の試験色の見え方を表す特殊演色評価数の記号は何か。
    en: In color rendering evaluation, what is the symbol of the special index for the test color shown?
  figure:
    kind: swatches
    colors: [4.5R 4/13]
  recallAnswer: R9
  explanation:
    ja: 鮮やかな赤は試験色No.9で、その特殊演色評価数がR9である。続くR10、R11、R12は、それぞれ鮮やかな黄、緑、青に対応する。いずれも平均演色評価数Raの計算には含まれない。
    en: Saturated red is test color 9, and its special index is R9. R10, R11 and R12 follow with saturated yellow, green and blue. None of them enters the general index Ra.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 4.5R 4/13, label: R9 }
      - { color: 5Y 8/10, label: R10 }
      - { color: 4.5G 5/8, label: R11 }
      - { color: 3PB 3/11, label: R12 }
  basis:
    ja: JIS Z 8726:1990
    en: JIS Z 8726:1990

- id: q1-073
  type: recall
  stem:
    ja: JISの演色評価で、CIEの14色に加えて定められている試験色No.15は、何の色を代表しているか。
    en: JIS adds a fifteenth color rendering test color to the CIE’s fourteen. What does it represent?
  recallAnswer: { ja: 日本人の肌の色, en: A Japanese skin tone }
  explanation:
    ja: No.15は日本人の肌の色を想定した試験色で、R15は顔色の見え方が大切な場所の照明選びに使われる。No.13は西洋人の肌の色、No.14は木の葉の緑を代表する。
    en: Test color 15 models a Japanese complexion, and R15 helps in choosing light for places where faces matter. Number 13 represents a Western complexion and number 14 leaf green.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5YR 8/4, label: No.13 }
      - { color: 5GY 4/4, label: No.14 }
      - { color: 1YR 6/4, label: No.15 }
  basis:
    ja: JIS Z 8726:1990
    en: JIS Z 8726:1990

- id: q1-074
  type: recall
  stem:
    ja: JIS Z 8720:2012で、D50、D55、D75、Cの四つは、標準イルミナントに対して何と呼ばれるか。
    en: In JIS Z 8720:2012, what are D50, D55, D75 and C called, as distinct from the standard illuminants?
  recallAnswer: { ja: 補助イルミナント, en: Supplementary illuminants }
  explanation:
    ja: この規格の標準イルミナントはAとD65の二つで、D50、D55、D75、Cは補助イルミナントである。Cはかつて昼光の標準だったため古い資料では標準の光と書かれるが、その役割はD65に移った。
    en: This standard has two standard illuminants, A and D65, and treats D50, D55, D75 and C as supplementary. Older sources call C standard because it once represented daylight, a role that has passed to D65.
  basis:
    ja: JIS Z 8720:2012
    en: JIS Z 8720:2012

- id: q1-075
  type: recall
  stem:
    ja: D65などの昼光のイルミナントに分光分布を近似させ、実際の色比較に用いる人工光源を、JISでは何と呼ぶか。
    en: What does JIS call a real lamp that approximates a daylight illuminant such as D65 for practical color comparison?
  recallAnswer: { ja: 常用光源, en: A daylight simulator }
  explanation:
    ja: D65は数値で定められた分光分布で、これを正確に再現するランプはない。そこで、近似の程度が基準を満たす蛍光ランプなどを常用光源として使う。イルミナントAは電球で実現できるので、その光源は標準光源と呼ばれる。
    en: D65 is a table of numbers, and no lamp reproduces it exactly. Lamps that come close enough, such as special fluorescent tubes, serve as daylight simulators. Illuminant A can be realized with a tungsten lamp, which is therefore called a standard source.
  basis:
    ja: JIS Z 8720:2012、JIS Z 8716
    en: JIS Z 8720:2012; JIS Z 8716

- id: q1-076
  type: recall
  stem:
    ja: 同じ照明の下で、ある人には同じ色に見える2色が、眼の分光感度の個人差のために別の人には違って見える。これを何というか。
    en: Under one light, two colors match for one person but not for another because their eyes differ in spectral sensitivity. What is this called?
  recallAnswer: { ja: 観測者条件等色（観察者メタメリズム）, en: Observer metamerism }
  explanation:
    ja: 錐体の感度や水晶体の黄変の程度には個人差があり、分光特性の異なる2色の一致は、見る人が替わると崩れることがある。一般的な色覚の人どうしでも起こる。照明を替えて一致が崩れる場合は、照明光条件等色という。
    en: People differ in cone sensitivity and in how far the lens has yellowed, so a match between two different spectra may fail for another viewer. It happens even among people with typical color vision. A match that fails when the light changes is illuminant metamerism.
  basis:
    ja: JIS Z 8718（観測者条件等色度の評価方法）
    en: JIS Z 8718 (evaluating observer metamerism)

- id: q1-077
  type: choice
  stem:
    ja: 測色でいう「イルミナント」と「光源」の違いとして、正しいものはどれか。
    en: In colorimetry, how does an illuminant differ from a light source?
  choices:
    - ja: イルミナントは自然光、光源は人工の光を指す
      en: An illuminant is natural light; a source is artificial light
    - ja: イルミナントは分光分布の規定、光源は光を出す実物を指す
      en: An illuminant is a specified spectrum; a source is a physical emitter
    - ja: イルミナントは光を出す実物、光源は分光分布の規定を指す
      en: An illuminant is a physical emitter; a source is a specified spectrum
    - ja: イルミナントは照度の規定、光源は色温度の規定を指す
      en: An illuminant specifies illuminance; a source specifies color temperature
  answerIndex: 1
  explanation:
    ja: イルミナントは相対分光分布の数値で定めた光で、対応するランプが存在するとは限らない。光源は、ランプや太陽のように実際に光を出すものである。白熱電球を代表するイルミナントAもあるので、自然光か人工光かの区別ではない。
    en: 'An illuminant is defined by a table of relative spectral power, and a matching lamp need not exist. A source is something that really emits light, such as a lamp or the sun. The distinction is not natural versus artificial: illuminant A represents an incandescent bulb.'
  basis:
    ja: JIS Z 8720:2012、CIE国際照明用語集
    en: JIS Z 8720:2012; CIE International Lighting Vocabulary

- id: q1-078
  type: choice
  stem:
    ja: 平均演色評価数Raが高い光源について、確実にいえることはどれか。
    en: What does a high general color rendering index (Ra) tell you about a light source?
  choices:
    - ja: 基準の光の下と比べた色ずれが小さい
      en: Colors shift little from the reference light
    - ja: 肌や食品の色が好ましく見える
      en: Skin and food look more appealing under it
    - ja: 物の色が全体に鮮やかに見える
      en: Object colors look more vivid overall
    - ja: 光の色が昼の太陽光に近い
      en: Its light is close to midday sunlight in color
  answerIndex: 0
  explanation:
    ja: Raは、基準の光の下での見え方をどれだけ忠実に再現するかの指標である。色を鮮やかに、あるいは好ましく見せる方向のずれも減点されるため、好ましさの指標にはならない。基準の光は光源の色温度に合わせて選ぶので、光の色が昼光に近いかどうかも分からない。
    en: Ra measures how faithfully a source reproduces colors as they look under a reference light. Even shifts that make colors more vivid or appealing lower the score, so it is not a measure of preference. The reference is matched to the source’s color temperature, so Ra says nothing about resembling daylight.
  basis:
    ja: JIS Z 8726:1990
    en: JIS Z 8726:1990

- id: q1-079
  type: choice
  stem:
    ja: 平均演色評価数Raの計算に使う試験色No.1〜8から4色を抜き出した組はどれか。
    en: Which set is made of four of the eight test colors used to calculate the general color rendering index Ra?
  choices:
    - ja: 高彩度の赤・黄・緑・青
      en: Saturated red, yellow, green and blue
    - { ja: 白から黒までの無彩色, en: Neutrals from white to black }
    - { ja: 低明度の暗い色, en: Dark colors of low value }
    - ja: 中明度で中程度の彩度の色
      en: Colors of medium value and moderate chroma
  choiceSwatches:
    [
      [4.5R 4/13, 5Y 8/10, 4.5G 5/8, 3PB 3/11],
      [N9, N7, N4, N2],
      [7.5R 2/4, 5Y 3/4, 2.5G 2/4, 5PB 2/6],
      [7.5R 6/4, 5Y 6/4, 2.5G 6/6, 5PB 6/8],
    ]
  answerIndex: 3
  explanation:
    ja: 試験色No.1〜8は、マンセル明度6、彩度4〜8の穏やかな色で、色相環をひと回りするように選ばれている。高彩度の赤・黄・緑・青はNo.9〜12で、Raには含まれない。そのためRaが高くても、鮮やかな色が忠実に見えるとは限らない。
    en: Test colors 1 to 8 are moderate colors of Munsell value 6 and chroma 4 to 8, spread around the hue circle. The saturated red, yellow, green and blue are numbers 9 to 12 and are left out of Ra. A high Ra therefore does not guarantee that vivid colors are rendered faithfully.
  basis:
    ja: JIS Z 8726:1990
    en: JIS Z 8726:1990

- id: q1-080
  type: choice
  stem:
    ja: 図は、白い紙を照らすと同じ色に見えるランプP、Qの分光分布である。二つのランプで、ほぼ等しいと判断できるものはどれか。
    en: Lamps P and Q, with the spectra shown, look the same color on white paper. What can you conclude is about the same for both?
  figure:
    kind: spectrum
    yAxis: relativePower
    curves:
      - { kelvin: 5000, label: P }
      - points:
          [
            [380, 0],
            [425, 0.03],
            [450, 0.65],
            [475, 0.04],
            [520, 0.04],
            [543, 1],
            [566, 0.05],
            [588, 0.05],
            [611, 0.865],
            [634, 0.03],
            [780, 0],
          ]
        label: Q
  choices:
    - ja: 平均演色評価数
      en: General color rendering index
    - ja: 発光効率
      en: Luminous efficacy
    - ja: 相関色温度
      en: Correlated color temperature
    - ja: 照らされた赤い布の色度
      en: Chromaticity of a red cloth under each lamp
  answerIndex: 2
  explanation:
    ja: どの波長も均等に返す白い紙が同じ色に見えるので、二つの光は色度が等しく、色度から決まる相関色温度も等しい。一方、色のついた物から返る光は分光分布と分光反射率の積で決まるため、赤い布の色度や演色評価数は等しいとは限らない。発光効率は、消費電力が分からなければ比べられない。
    en: White paper returns all wavelengths evenly, so the two lights have the same chromaticity and hence the same correlated color temperature. Light from a colored object is the lamp’s spectrum times its reflectance, so the red cloth and the rendering index need not agree. Efficacy cannot be compared without knowing the power consumed.
  basis:
    ja: JIS Z 8725、JIS Z 8726:1990
    en: JIS Z 8725; JIS Z 8726:1990

- id: q1-081
  type: choice
  stem:
    ja: 図の分光分布の光だけで照らした暗室に、図の分光反射率をもつ布を白い紙と並べて置いた。布に蛍光がないとき、その見え方に最も近い色はどれか。
    en: In a dark room lit only by the light shown, a nonfluorescent cloth with the reflectance shown lies next to white paper. Which color is closest to how the cloth looks?
  figure:
    kind: spectrum
    yAxis: relativePower
    curves:
      - points: [[380, 0], [420, 0.01], [455, 1], [495, 0.01], [520, 0], [780, 0]]
        label: { ja: 照明光, en: Light }
      - points: [[380, 0.03], [570, 0.03], [600, 0.3], [640, 0.72], [780, 0.78]]
        label: { ja: 布の反射率, en: Cloth }
    caption:
      ja: 布の曲線は、縦軸の上端を反射率100%として描いてある
      en: For the cloth, the top of the axis is 100% reflectance
  choices:
    - { ja: 赤, en: Red }
    - { ja: 黒, en: Black }
    - { ja: 青, en: Blue }
    - { ja: 赤紫, en: Red-purple }
  choiceSwatches: [[v2], [N1.5], [b18], [2.5RP 5/12]]
  answerIndex: 1
  explanation:
    ja: この布は長波長だけを反射するので昼光では赤いが、照明には短波長の青い光しかない。返せる光がほとんどないため、黒く見える。物体は照明に含まれない波長を反射できないので、赤と青が混ざって赤紫になることはない。
    en: The cloth reflects only long wavelengths and is red in daylight, but this light contains only short, blue wavelengths. With almost nothing to reflect, the cloth looks black. An object cannot reflect wavelengths that the light lacks, so red and blue do not combine into purple.
  basis:
    ja: 色刺激＝分光分布×分光反射率（JIS Z 8781-3）
    en: Stimulus as illuminant times reflectance (JIS Z 8781-3)

- id: q1-082
  type: choice
  stem:
    ja: 精肉売場の照明を選ぶ。肉の鮮やかな赤を基準の光に忠実に見せることを最優先するとき、最も適したランプはどれか。相関色温度は同じとする。
    en: You are choosing lighting for a meat counter, and the top priority is rendering the vivid red faithfully. All four lamps have the same color temperature. Which is best?
  choices:
    - { ja: Ra＝92、R9＝45、R12＝90, en: 'Ra = 92, R9 = 45, R12 = 90' }
    - { ja: Ra＝85、R9＝20、R12＝92, en: 'Ra = 85, R9 = 20, R12 = 92' }
    - { ja: Ra＝88、R9＝55、R12＝80, en: 'Ra = 88, R9 = 55, R12 = 80' }
    - { ja: Ra＝90、R9＝92、R12＝70, en: 'Ra = 90, R9 = 92, R12 = 70' }
  answerIndex: 3
  explanation:
    ja: 鮮やかな赤の忠実さはR9で判断するので、R9が92のランプが適する。Raは中程度の彩度の8色の平均であり、Raが最も高いランプでも赤の再現がよいとは限らない。R12は鮮やかな青の評価数である。
    en: Fidelity for vivid red is read from R9, so the lamp with an R9 of 92 is the choice. Ra averages eight moderate colors, and the lamp with the highest Ra need not render red well. R12 is the index for vivid blue.
  basis:
    ja: JIS Z 8726:1990
    en: JIS Z 8726:1990

- id: q1-083
  type: choice
  stem:
    ja: 相関色温度3000KのLEDランプの演色評価数を、JIS Z 8726で求める。基準の光として用いるものはどれか。
    en: You are finding the color rendering index of a 3000 K LED lamp under JIS Z 8726. Which reference light is used?
  choices:
    - ja: 3000Kの黒体（完全放射体）の光
      en: A blackbody (Planckian) radiator at 3000 K
    - { ja: 5000KのCIE昼光, en: CIE daylight at 5000 K }
    - ja: 約6500Kの標準イルミナントD65
      en: Standard illuminant D65, at about 6500 K
    - ja: 3000Kの三波長形蛍光ランプの光
      en: A triphosphor fluorescent lamp at 3000 K
  answerIndex: 0
  explanation:
    ja: 基準の光には、試料光源と同じ色温度のものを選ぶ。原則として、5000K未満では黒体の光、5000K以上ではCIE昼光を使う。どの光源もD65と比べるわけではないので、色温度の違うランプどうしはRaの基準そのものが異なる。
    en: The reference has the same color temperature as the lamp under test. As a rule it is a blackbody below 5000 K and CIE daylight from 5000 K up. Lamps are not all compared with D65, so those of different color temperatures are scored against different references.
  basis:
    ja: JIS Z 8726:1990
    en: JIS Z 8726:1990

- id: q1-084
  type: choice
  stem:
    ja: 演色評価数がとりうる値について、正しいものはどれか。
    en: Which is true of the values that a color rendering index can take?
  choices:
    - ja: 最大は100で、最小は0である
      en: The maximum is 100 and the minimum is 0
    - ja: 基準の光より鮮やかに見えると100を超える
      en: It exceeds 100 when colors look more vivid than under the reference
    - ja: 基準の光と同じ見え方のときに50となる
      en: It is 50 when colors look the same as under the reference
    - ja: 最大は100で、負になることもある
      en: The maximum is 100, and it can be negative
  answerIndex: 3
  explanation:
    ja: 試験色ごとの演色評価数は、基準の光の下との色差をΔEとして、100−4.6ΔEで求める。色差はずれの方向によらず0以上なので、100を超えることはない。百分率ではないため、色差が約22を超えると負の値になる。
    en: Each test color’s index is 100 − 4.6ΔE, where ΔE is its shift from the reference light. A shift in any direction lowers the score, so it never exceeds 100. It is not a percentage, and it goes negative once ΔE passes about 22.
  basis:
    ja: JIS Z 8726:1990
    en: JIS Z 8726:1990

- id: q1-085
  type: choice
  stem:
    ja: あるランプの演色評価数は、R1〜R4がすべて90、R5〜R8がすべて80、R9が40であった。このランプのRaはいくつか。
    en: A lamp scores 90 on each of R1 to R4, 80 on each of R5 to R8, and 40 on R9. What is its Ra?
  choices: ['70', '80', '85', '90']
  answerIndex: 2
  explanation:
    ja: RaはR1からR8までの平均なので、（90×4＋80×4）÷8＝85である。R9は計算に入れない。80はR9まで含めた9色の平均、70は90、80、40の三つを単純に平均した値である。
    en: 'Ra is the mean of R1 to R8: (90 × 4 + 80 × 4) ÷ 8 = 85. R9 is not part of it. Including R9 as a ninth color gives 80, and simply averaging 90, 80 and 40 gives 70.'
  basis:
    ja: JIS Z 8726:1990
    en: JIS Z 8726:1990

- id: q1-086
  type: choice
  stem:
    ja: 図の分光分布をもつ白熱電球の光Pと昼光Qは、どちらもRaがほぼ100である。分布がこれほど違うのに、ともに最高の評価になる理由はどれか。
    en: Incandescent light P and daylight Q have the very different spectra shown, yet both have an Ra of about 100. Why?
  figure:
    kind: spectrum
    yAxis: relativePower
    curves:
      - { standard: a, label: P }
      - { standard: d65, label: Q }
  choices:
    - ja: どちらの下でも、試験色の三刺激値が等しくなるから
      en: The test colors have the same tristimulus values under both
    - ja: それぞれ、色温度の合った別々の基準の光と比べるから
      en: Each is compared with its own reference of the same color temperature
    - ja: 連続スペクトルなら、形によらず100と定められているから
      en: Any continuous spectrum is assigned 100, whatever its shape
    - ja: Raは、555nm付近の光の強さだけから求めるから
      en: Ra is calculated only from the power near 555 nm
  answerIndex: 1
  explanation:
    ja: Pは同じ色温度の黒体と、Qは同じ色温度のCIE昼光と比べられ、どちらも自分の基準とほぼ一致する。Raが等しくても色の見え方が同じとは限らず、短波長の少ないPの下では紺と黒などが見分けにくい。連続スペクトルでも、基準と形が違えばRaは下がる。
    en: 'P is compared with a blackbody and Q with CIE daylight, each at its own color temperature, and each nearly equals its reference. Equal Ra does not mean equal appearance: under P, which is weak in blue, navy and black are hard to separate. A continuous spectrum still loses points if its shape departs from the reference.'
  basis:
    ja: JIS Z 8726:1990
    en: JIS Z 8726:1990

- id: q1-087
  type: choice
  stem:
    ja: 図の分光反射率をもつ上着Pとズボン地Qは、昼光の下では同じ灰色に見える。白熱電球の下に移すと、QはPと比べてどう見えるか。
    en: Jacket P and trouser fabric Q have the reflectances shown and match as gray in daylight. Under an incandescent lamp, how does Q look next to P?
  figure:
    kind: spectrum
    yAxis: reflectance
    curves:
      - { points: [[380, 0.3], [780, 0.3]], label: P }
      - points:
          [
            [380, 0.15],
            [420, 0.2],
            [480, 0.368],
            [520, 0.378],
            [580, 0.178],
            [660, 0.62],
            [780, 0.75],
          ]
        label: Q
  choices:
    - { ja: 緑みを帯びて見える, en: It looks greener }
    - { ja: 同じ灰色のままに見える, en: It still matches }
    - ja: 色みは同じで暗く見える
      en: It looks darker but equally gray
    - { ja: 赤みを帯びて見える, en: It looks redder }
  answerIndex: 3
  explanation:
    ja: 白熱電球の光は長波長ほど強いため、長波長側で反射率が大きく上がるQでは赤の成分が増え、Pより赤みに見える。反射率が平らなPは、どの白色光の下でも無彩色に見える。照明を替えても必ず一致するのは、分光反射率そのものが等しい場合である。
    en: Incandescent light is strongest at long wavelengths, just where Q’s reflectance climbs, so Q gains red relative to P. With its flat curve, P stays neutral under any white light. A match is guaranteed under every light only when the reflectance curves themselves are the same.
  explanationFigure:
    kind: swatches
    colors:
      - { color: N6, label: P }
      - { color: 5RP 6/2.5, label: Q }
    caption:
      ja: 白熱電球の光に眼が慣れたときの見え方の目安
      en: Approximate look once the eye adapts to incandescent light
  basis:
    ja: JIS Z 8719（条件等色指数）
    en: JIS Z 8719 (metamerism index)

- id: q1-088
  type: choice
  stem:
    ja: 蛍光増白剤を含む白い紙の昼光下での色を評価するには、イルミナントCよりD65に近い光が適する。その理由はどれか。
    en: For judging how paper with optical brighteners looks in daylight, light close to D65 is better than illuminant C. Why?
  choices:
    - ja: D65は、昼光に含まれる紫外域の成分をよく表しているから
      en: D65 better represents the ultraviolet content of daylight
    - ja: D65は、蛍光の原因となる紫外域の成分を除いてあるから
      en: D65 leaves out the ultraviolet that causes fluorescence
    - ja: D65は、Cより相関色温度が2000Kほど高いから
      en: D65 is about 2000 K higher than C in color temperature
    - ja: D65は、全波長のエネルギーが等しい光だから
      en: D65 has exactly the same power at every wavelength
  answerIndex: 0
  explanation:
    ja: 蛍光増白剤は紫外線を吸収して青い光を出すので、紫外域の足りないCでは実際の昼光下の白さを再現できない。D65は昼光の実測に基づき、紫外域まで定められている。相関色温度はCが約6774K、D65が約6504Kで、大きな差はない。
    en: Optical brighteners absorb ultraviolet and emit blue, so illuminant C, which is short of ultraviolet, cannot reproduce their whiteness in real daylight. D65 is based on daylight measurements that extend into the ultraviolet. The two are close in color temperature, about 6774 K for C and 6504 K for D65.
  basis:
    ja: JIS Z 8720:2012
    en: JIS Z 8720:2012
