- id: q7-045
  type: recall
  stem:
    ja: 表皮でつくられ、その量が肌の明るさの個人差を最も大きく左右する色素は何か。
    en: Which pigment, made in the epidermis, accounts for most of the difference in skin lightness between people?
  recallAnswer:
    ja: メラニン
    en: Melanin
  explanation:
    ja: メラニンは表皮の基底層にあるメラノサイトでつくられる黒褐色の色素で、多いほど肌の明度は低くなる。肌の色は主に、このメラニンと血液中のヘモグロビンのバランスで決まる。カロテンも関わるが、寄与は小さい。
    en: Melanin is a dark brown pigment made by melanocytes in the basal layer of the epidermis, and the more there is, the darker the skin. Skin color comes mainly from its balance with hemoglobin in the blood. Carotene plays only a small part.
  basis:
    ja: 皮膚の光学（皮膚色を決める色素）
    en: Skin optics (the pigments of skin)

- id: q7-046
  type: recall
  stem:
    ja: 真皮の毛細血管を通して透けて見え、頬や唇の赤み、いわゆる血色のもとになる色素は何か。
    en: Which pigment, seen through the capillaries of the dermis, gives the cheeks and lips their redness?
  recallAnswer:
    ja: ヘモグロビン
    en: Hemoglobin
  explanation:
    ja: ヘモグロビンは緑から黄の波長の光をよく吸収し、長波長の光をあまり吸収しないため、肌に赤みを与える。血流の量や酸素との結びつき方が変わると、肌の色は短時間でも変化する。
    en: Hemoglobin absorbs green to yellow light strongly and long wavelengths only weakly, which makes skin look reddish. Because blood flow and oxygenation vary, it can change skin color within moments.
  basis:
    ja: 皮膚の光学（皮膚色を決める色素）
    en: Skin optics (the pigments of skin)

- id: q7-047
  type: recall
  stem:
    ja: ファンデーションの前に薄く塗り、赤みや黄ぐすみなど肌の色の偏りを補正する、色つきの下地を何というか。
    en: What is the term for a tinted base applied thinly under foundation to correct redness, sallowness or other casts in the skin?
  recallAnswer:
    ja: コントロールカラー
    en: Color corrector (control color)
  explanation:
    ja: コントロールカラーは、気になる色みに反対の色みを重ねて弱めたり、足りない色みを補ったりする。隠ぺい力で覆うのではなく色で整えるため、ファンデーションを厚く塗らずに済む。
    en: A color corrector weakens an unwanted cast with the opposite hue or supplies a hue that the skin lacks. It works by color rather than by coverage, so less foundation is needed on top.
  basis:
    ja: メイクアップにおける補色による色補正
    en: Complementary color correction in makeup

- id: q7-048
  type: recall
  stem:
    ja: パーソナルカラー診断で、顔の下に次々と当てて顔色の見え方を比べる色布を何というか。
    en: In personal color analysis, what are the colored cloths called that are held under the face one after another to compare their effect on the complexion?
  recallAnswer:
    ja: ドレープ
    en: Drapes
  explanation:
    ja: 色相・明度・彩度の異なるドレープを替えながら、肌の明るさや色みの見え方がどう変わるかを比べる。肌の色そのものを測るのではなく、隣り合う色との関係を見る方法である。照明や化粧の影響を受けるので、条件をそろえて行う。
    en: The analyst swaps drapes of different hue, lightness and chroma and watches how the skin’s apparent brightness and tint change. The method judges skin in relation to a neighboring color instead of measuring it. Lighting and makeup affect the result, so conditions must be kept constant.
  basis:
    ja: パーソナルカラー診断の実務
    en: Personal color analysis practice

- id: q7-049
  type: recall
  stem:
    ja: 口紅やファンデーションの色彩管理で、肌に塗ったときの「塗布色」に対し、製品の中身そのものを見たときの色を何というか。
    en: In color control for lipstick and foundation, the color on the skin is the applied color. What is the term for the color of the product itself, seen in bulk?
  recallAnswer:
    ja: 外観色
    en: Appearance color (mass tone)
  explanation:
    ja: 外観色は厚い層の色であり、塗布色は薄い膜を通して肌や唇の色が加わった色である。外観色が同じでも、色材の組み合わせや隠ぺい力が違えば塗布色は変わる。そのため、メイクアップ製品では両方を管理する。
    en: The appearance color is that of a thick layer, while the applied color is a thin film with skin or lip showing through. Two products that look alike in bulk can differ once applied if their colorants or coverage differ. Makers therefore control both.
  basis:
    ja: メイクアップ製品の色彩管理（外観色と塗布色）
    en: Color control of makeup (appearance and applied color)

- id: q7-050
  type: recall
  stem:
    ja: 屈折率が高く隠ぺい力に優れ、ファンデーションのカバー力を担う最も代表的な白色顔料は何か。
    en: Which white pigment, with its high refractive index and strong hiding power, is the main source of coverage in foundation?
  recallAnswer:
    ja: 酸化チタン（二酸化チタン）
    en: Titanium dioxide
  explanation:
    ja: 酸化チタンは光を強く散乱するため、しみや色むらを覆い隠す。配合量を増やすとカバー力は上がるが、白浮きして素肌らしさが失われやすい。タルクやマイカも粉は白いが、肌に塗ると半透明になる。
    en: Titanium dioxide scatters light strongly and so hides spots and uneven color. More of it gives more coverage but tends to look chalky and less like skin. Talc and mica are white as powders too, but they turn translucent on the skin.
  basis:
    ja: 化粧品用顔料の分類（白色顔料）
    en: Classes of cosmetic pigment (white pigments)

- id: q7-051
  type: recall
  stem:
    ja: タルク、マイカ、カオリンのように、着色を主な目的とせず、色の濃さやのび、感触を整えるために化粧品に配合する顔料を何というか。
    en: Talc, mica and kaolin are added to cosmetics not for color but to dilute it and to adjust spread and feel. What is this class of pigment called?
  recallAnswer:
    ja: 体質顔料
    en: Extender pigments
  explanation:
    ja: 体質顔料は隠ぺい力が小さく、粉体製品の基剤として着色顔料を薄め、使用感やつやを調整する。色をつける酸化鉄などは着色顔料、肌を覆い隠す酸化チタンは白色顔料に分類される。
    en: Extenders have little hiding power; they form the body of a powder product, diluting the color and tuning its feel and sheen. Iron oxides, which give the color, are coloring pigments, and titanium dioxide, which covers, is a white pigment.
  basis:
    ja: 化粧品用顔料の分類（体質顔料）
    en: Classes of cosmetic pigment (extenders)

- id: q7-052
  type: recall
  stem:
    ja: 日本で化粧品などへの使用が省令で認められ、「赤色202号」のような名称で表示される有機合成色素（タール色素）を総称して何というか。
    en: What is the collective term for the synthetic organic (tar) colorants that a ministerial ordinance permits in Japanese cosmetics, labeled with names such as Red No. 202?
  recallAnswer:
    ja: 法定色素
    en: Legally permitted colorants (hotei shikiso)
  explanation:
    ja: 法定色素は83種あり、使用できる範囲によって三つのグループに分けられている。鮮やかな色が得られるため、口紅やネイルなどに多く使われる。酸化鉄などの無機顔料は、これには含まれない。
    en: There are 83 of them, divided into three groups by where they may be used. Their vivid color makes them common in lipstick and nail products. Inorganic pigments such as iron oxides are not part of this list.
  basis:
    ja: 医薬品等に使用することができるタール色素を定める省令（昭和41年厚生省令第30号）
    en: Ministry of Health and Welfare Ordinance No. 30 of 1966 on tar colors

- id: q7-053
  type: recall
  stem:
    ja: 球状の粉体で光を多方向に拡散させ、毛穴や小じわをぼかして目立たなくする効果を何というか。
    en: What is the name of the effect in which spherical powders scatter light in many directions and so blur pores and fine lines?
  recallAnswer:
    ja: ソフトフォーカス効果（デフォーカス効果）
    en: The soft-focus (defocus) effect
  explanation:
    ja: 拡散した光が凹凸による明暗の差を弱めるため、すりガラス越しに見るように肌がなめらかに見える。隠ぺい力の高い顔料で覆う方法より自然に仕上がる。板状の粉体は反対に、光を一定方向へ反射してつやを出す。
    en: Scattered light evens out the highlights and shadows of the surface, so skin looks smooth, as if seen through frosted glass. The finish is more natural than covering with an opaque pigment. Plate-shaped powders do the opposite, reflecting in one direction to give gloss.
  basis:
    ja: 化粧品の光学粉体（拡散反射）
    en: Optical powders in cosmetics (diffuse reflection)

- id: q7-054
  type: recall
  stem:
    ja: 髪や肌の色をつくるメラニンは2種類に大別される。黒褐色のユーメラニンに対し、赤毛に多く含まれる黄赤色のものを何というか。
    en: The melanin that colors hair and skin is of two main types. One is the brown-black eumelanin. What is the reddish yellow type that is abundant in red hair?
  recallAnswer:
    ja: フェオメラニン
    en: Pheomelanin
  explanation:
    ja: 地毛の色は、2種類のメラニンの総量と比率で決まる。ユーメラニンが多いと黒髪に、フェオメラニンの割合が高いと赤毛に、どちらも少ないとブロンドになる。白髪は白い色素によるのではなく、メラニンがほとんどない状態である。
    en: Natural hair color depends on the total amount of the two melanins and on their ratio. Plenty of eumelanin gives black hair, a high share of pheomelanin red hair, and little of either blond. White hair has no white pigment; it simply has almost no melanin.
  basis:
    ja: 毛髪と皮膚の色素（メラニンの種類）
    en: Pigments of hair and skin (types of melanin)

- id: q7-055
  type: choice
  stem:
    ja: 頬や小鼻の赤みを目立たなくしたい。補色の関係を利用して部分的に薄く塗る下地の色として、最も適切なものはどれか。
    en: A client wants to tone down redness on her cheeks and around her nose. Using complementary color, which base should be applied thinly to those areas?
  choices:
    - ja: ピンク
      en: Pink
    - ja: ラベンダー
      en: Lavender
    - ja: グリーン
      en: Green
    - ja: オレンジ
      en: Orange
  choiceSwatches:
    - [5RP 8/5]
    - [2.5P 7.5/5]
    - [5G 8.5/4]
    - [5YR 7.5/7]
  answerIndex: 2
  explanation:
    ja: 赤の反対の色相である緑を薄く重ねると、赤みの彩度が下がって周囲の肌になじむ。ラベンダーは黄ぐすみの補正に、ピンクは血色を足すために使う。緑は塗りすぎると灰色がかって見えるので、必要な部分にとどめる。
    en: A thin layer of green, the opposite of red, lowers the chroma of the redness so that it blends with the surrounding skin. Lavender corrects sallowness, and pink adds a healthy flush. Too much green looks gray, so it is kept to the affected areas.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [1, 13]
    connect: true
  basis:
    ja: メイクアップにおける補色による色補正
    en: Complementary color correction in makeup

- id: q7-056
  type: choice
  stem:
    ja: ファンデーションの肌色は、白色顔料に3色の酸化鉄を加えて調色するのが基本である。その3色の組み合わせはどれか。
    en: Foundation shades are normally made by adding three iron oxides to a white pigment. Which set shows those three?
  choices:
    - ja: 赤・黄・黒
      en: Red, yellow, black
    - ja: 赤・黄・青
      en: Red, yellow, blue
    - ja: 赤・緑・青
      en: Red, green, blue
    - ja: 赤・緑・黒
      en: Red, green, black
  choiceSwatches:
    - [8R 3.5/7, 10YR 6.5/9, N1.5]
    - [8R 3.5/7, 10YR 6.5/9, 5PB 4/10]
    - [8R 3.5/7, 2.5G 4.5/6, 5PB 4/10]
    - [8R 3.5/7, 2.5G 4.5/6, N1.5]
  answerIndex: 0
  explanation:
    ja: 赤酸化鉄（弁柄）と黄酸化鉄の比で色相を決め、黒酸化鉄と白色顔料で明度と彩度を整える。肌の色は黄赤を中心とする狭い範囲にあるため、三原色をそろえる必要はない。青や緑の顔料は群青や酸化クロムなどで、酸化鉄ではない。
    en: The ratio of red to yellow iron oxide sets the hue, and black iron oxide and the white pigment adjust lightness and chroma. Skin colors lie in a narrow range around yellow red, so a full set of primaries is unnecessary. Blue and green pigments, such as ultramarine and chromium oxide, are not iron oxides.
  basis:
    ja: ファンデーションの調色（酸化鉄と酸化チタン）
    en: Foundation shade formulation (iron oxides and titanium dioxide)

- id: q7-057
  type: choice
  stem:
    ja: 4シーズン分類のパーソナルカラーで、「オータム」に分類される色群はどれか。
    en: In the four-season system of personal color, which palette is classed as Autumn?
  choices:
    - ja: コーラル・明るい黄・黄緑
      en: Coral, light yellow, yellow green
    - ja: 淡いローズ・ラベンダー・水色
      en: Soft rose, lavender, powder blue
    - ja: マゼンタ・ロイヤルブルー・黒
      en: Magenta, royal blue, black
    - ja: テラコッタ・からし色・オリーブ
      en: Terracotta, mustard, olive
  choiceSwatches:
    - [lt4+, b8, lt10+]
    - [lt24, lt20, p18+]
    - [v24, v19, Bk]
    - [dp4, d8, dk10]
  answerIndex: 3
  explanation:
    ja: オータムはイエローベースのうち、深みのある落ち着いた色のグループである。同じイエローベースでも、明るく澄んだコーラルや黄緑はスプリングに入る。穏やかなローズや水色はサマー、鮮やかな青や黒はウィンターで、いずれもブルーベースとされる。
    en: Autumn is the deep, muted group among the yellow-based colors. Light, clear coral and yellow green are yellow-based too but belong to Spring. Soft rose and powder blue are Summer, and vivid blue and black are Winter, both counted as blue-based.
  basis:
    ja: パーソナルカラーの4シーズン分類（業界の慣用）
    en: Four-season personal color (a trade convention)

- id: q7-058
  type: choice
  stem:
    ja: 図の色のファンデーションで仕上げた顔に、自然な立体感をつけたい。鼻筋に使う色（左）と、フェイスラインに使う色（右）の組み合わせとして適切なものはどれか。
    en: A face is made up with the foundation shown. For natural-looking contour, which pair gives the color for the bridge of the nose (left) and for the jawline (right)?
  figure:
    kind: swatches
    colors:
      - { color: 6YR 7/4, label: 6YR 7/4 }
  choices:
    - ja: 6YR 5.5/4と6YR 8.5/2
      en: 6YR 5.5/4 and 6YR 8.5/2
    - ja: 6YR 8.5/2と6YR 5.5/4
      en: 6YR 8.5/2 and 6YR 5.5/4
    - ja: 2.5R 7/7と5Y 7/4
      en: 2.5R 7/7 and 5Y 7/4
    - ja: 6YR 8.5/2と2.5R 7/7
      en: 6YR 8.5/2 and 2.5R 7/7
  choiceSwatches:
    - [6YR 5.5/4, 6YR 8.5/2]
    - [6YR 8.5/2, 6YR 5.5/4]
    - [2.5R 7/7, 5Y 7/4]
    - [6YR 8.5/2, 2.5R 7/7]
  answerIndex: 1
  explanation:
    ja: 高く見せたい鼻筋には肌より明るいハイライトを、引き締めたい輪郭には肌より暗いシェーディングを使う。明暗を逆にすると、鼻は沈み輪郭は広がって見える。肌と同じ明度のピンクは血色を足すチークの色であり、陰影にはならない。
    en: The bridge of the nose takes a highlight lighter than the skin, and the jawline takes a shade darker than the skin. Reversing them flattens the nose and widens the face. A pink as light as the skin works as blush but creates no shadow.
  basis:
    ja: 明度による膨張・収縮（ハイライトとシェーディング）
    en: Expansion and contraction by lightness (highlighting and shading)

- id: q7-059
  type: choice
  stem:
    ja: 目の下のくまが、周囲の肌に比べて図の印の色相の方向に偏って見える。補色の関係で打ち消すとき、コンシーラーに加える色みのPCCS色相はどれか。
    en: Compared with the surrounding skin, a client’s under-eye circles lean toward the hue marked in the figure. Which PCCS hue should the concealer lean toward to cancel this by complementary color?
  figure:
    kind: hueCircle
    system: pccs
    marked: [17]
    labels: marked
  choices:
    - 5:O
    - 10:YG
    - 22:P
    - 1:pR
  answerIndex: 0
  explanation:
    ja: 印は17番の青で、PCCSの色相環で正反対になるのは色相差12の5番（橙）である。血管が透けて見える青いくまにオレンジ系のコンシーラーを使うのは、このためである。22番の紫は色相差が5しかなく、青みを打ち消せない。
    en: The mark is hue 17, a blue, and the hue directly opposite on the PCCS circle, 12 steps away, is 5, orange. That is why orange concealer is used on bluish circles caused by visible blood vessels. Purple, hue 22, is only five steps away and cannot cancel blue.
  explanationFigure:
    kind: hueCircle
    system: pccs
    marked: [5, 17]
    connect: true
    labels: all
  basis:
    ja: PCCSの補色色相、補色による色補正
    en: PCCS complementary hues; complementary color correction

- id: q7-060
  type: choice
  stem:
    ja: 明度と彩度がほぼ同じ4本の口紅がある。パーソナルカラーで「ブルーベース」と診断された顧客に、その考え方に沿って勧める色はどれか。
    en: Four lipsticks have about the same lightness and chroma. Following personal color practice, which would you recommend to a client classed as blue-based?
  choices:
    - ja: 朱赤（7.5R 5/10）
      en: Vermilion red (7.5R 5/10)
    - ja: ブリック（10R 5/10）
      en: Brick (10R 5/10)
    - ja: ローズ（5RP 5/10）
      en: Rose (5RP 5/10)
    - ja: オレンジブラウン（5YR 5/9）
      en: Orange brown (5YR 5/9)
  choiceSwatches:
    - [7.5R 5/10]
    - [10R 5/10]
    - [5RP 5/10]
    - [5YR 5/9]
  answerIndex: 2
  explanation:
    ja: ブルーベースとは青い色のことではなく、同じ系統の色の中で青み寄りであることを指す。赤系では赤紫側のローズがこれに当たる。朱赤やブリック、オレンジブラウンは黄み寄りで、イエローベースに分類される。
    en: Blue-based does not mean blue; it means leaning toward blue within a color family. Among reds, that is the rose on the red-purple side. Vermilion, brick and orange brown lean toward yellow and are classed as yellow-based.
  explanationFigure:
    kind: hueCircle
    system: munsell
    marked: [5RP, 10R, 5YR]
  basis:
    ja: パーソナルカラーのアンダートーン（業界の慣用）
    en: Undertones in personal color (a trade convention)

- id: q7-061
  type: choice
  stem:
    ja: 日本人女性を対象とした研究で、記憶の中の肌の色や好ましいとされる肌の色は、測色した実際の肌の色と比べてどのような傾向を示すか。
    en: In studies of Japanese women, how do remembered and preferred skin colors tend to differ from skin color as actually measured?
  choices:
    - ja: 明度が低いほうへずれる
      en: They shift toward lower lightness
    - ja: 明度が高いほうへずれる
      en: They shift toward higher lightness
    - ja: 明度は同じで彩度だけが高くなる
      en: They keep the lightness and only gain chroma
    - ja: 三属性とも実測値と一致する
      en: They match it in all three attributes
  answerIndex: 1
  explanation:
    ja: 肌の色は、実際より明るく記憶され、明るめの再現が好まれる傾向がある。果物や空の記憶色は実際より鮮やかになりやすいが、肌では明度のずれが目立つ。思い込みでファンデーションを選ぶと明るすぎることがあるため、肌に塗って確かめる。
    en: Skin tends to be remembered as lighter than it is, and lighter reproductions are preferred. Memory colors of fruit or sky are usually more vivid than the real thing, but for skin the notable shift is in lightness. A foundation chosen from memory can therefore be too light and should be tried on the skin.
  basis:
    ja: 肌色の記憶色と好ましい色再現に関する研究
    en: Research on memory color and preferred reproduction of skin

- id: q7-062
  type: choice
  stem:
    ja: 図のP〜Sのうち、明るめの素肌の分光反射率を表しているものはどれか。
    en: Which of the curves P to S shows the spectral reflectance of fairly light bare skin?
  figure:
    kind: spectrum
    yAxis: reflectance
    curves:
      - label: P
        points:
          - [380, 0.05]
          - [560, 0.05]
          - [590, 0.15]
          - [620, 0.7]
          - [660, 0.82]
          - [780, 0.85]
      - label: Q
        points:
          - [380, 0.45]
          - [450, 0.62]
          - [500, 0.52]
          - [570, 0.22]
          - [640, 0.14]
          - [780, 0.14]
      - label: R
        points:
          - [380, 0.08]
          - [460, 0.1]
          - [490, 0.3]
          - [530, 0.8]
          - [580, 0.9]
          - [780, 0.93]
      - label: S
        points:
          - [380, 0.17]
          - [420, 0.18]
          - [470, 0.3]
          - [510, 0.35]
          - [542, 0.3]
          - [560, 0.33]
          - [577, 0.31]
          - [605, 0.49]
          - [660, 0.58]
          - [780, 0.62]
  choices:
    - ja: 曲線P
      en: Curve P
    - ja: 曲線Q
      en: Curve Q
    - ja: 曲線R
      en: Curve R
    - ja: 曲線S
      en: Curve S
  answerIndex: 3
  explanation:
    ja: 肌の反射率は、メラニンの吸収のために長波長へ向かって緩やかに上がり、ヘモグロビンの吸収のために500〜600nmの間にくぼみができる。この両方を備えるのがSである。長波長だけを急に反射するPは鮮やかな赤、中波長から高いRは黄、短波長が高いQは青である。
    en: Skin reflectance climbs gently toward long wavelengths because of melanin and dips between 500 and 600 nm because of hemoglobin. Only S has both features. P, rising sharply at long wavelengths, is a vivid red; R is a yellow; and Q, highest at short wavelengths, is a blue.
  basis:
    ja: 皮膚の分光反射率（メラニンとヘモグロビンの吸収）
    en: Spectral reflectance of skin (absorption by melanin and hemoglobin)

- id: q7-063
  type: choice
  stem:
    ja: 同じ人の同じ部位の分光反射率が、図のPからQに変わった。この変化の主な原因として最も適切なものはどれか。
    en: The spectral reflectance of one area of a person’s skin changed from P to Q. What is the most likely main cause?
  figure:
    kind: spectrum
    yAxis: reflectance
    curves:
      - label: P
        points:
          - [380, 0.18]
          - [420, 0.19]
          - [470, 0.32]
          - [510, 0.37]
          - [542, 0.32]
          - [560, 0.35]
          - [577, 0.33]
          - [605, 0.51]
          - [660, 0.6]
          - [780, 0.64]
      - label: Q
        points:
          - [380, 0.07]
          - [420, 0.08]
          - [470, 0.14]
          - [510, 0.18]
          - [545, 0.19]
          - [577, 0.22]
          - [605, 0.32]
          - [660, 0.43]
          - [780, 0.55]
  choices:
    - ja: メラニンが増えた
      en: More melanin
    - ja: メラニンが減った
      en: Less melanin
    - ja: 血流が増えた
      en: More blood flow
    - ja: 血流が減った
      en: Less blood flow
  answerIndex: 0
  explanation:
    ja: メラニンは可視域全体を、特に短波長側を強く吸収するので、増えると反射率が全体に下がり、ヘモグロビンによるくぼみも隠れる。血流が増えた場合は500〜600nmのくぼみが深くなり、長波長側はあまり下がらない。血流が減るとくぼみは浅くなるが、反射率はむしろ上がる。
    en: Melanin absorbs across the visible range, most of all at short wavelengths, so more of it lowers the whole curve and masks the hemoglobin dip. More blood flow would deepen the dip at 500–600 nm and leave long wavelengths nearly unchanged. Less blood flow would flatten the dip but raise the reflectance.
  basis:
    ja: 皮膚の分光反射率（メラニンとヘモグロビンの吸収）
    en: Spectral reflectance of skin (absorption by melanin and hemoglobin)

- id: q7-064
  type: choice
  stem:
    ja: 日本の化粧品に使う法定色素（タール色素）についての記述として、正しいものはどれか。
    en: Which statement about the tar colors legally permitted in Japanese cosmetics is correct?
  choices:
    - ja: 酸化鉄や酸化チタンも法定色素に含まれる
      en: Iron oxides and titanium dioxide are among them
    - ja: 海外で認可された色素は、そのまま国内でも使える
      en: Any colorant approved abroad may also be used in Japan
    - ja: 粘膜に使われることがある製品には配合できないものがある
      en: Some of them may not be used in products for mucous membranes
    - ja: 化粧品に使えるものは、すべて内服薬にも使える
      en: All of them may also be used in medicines taken by mouth
  answerIndex: 2
  explanation:
    ja: 法定色素は、内服薬を含めて使えるもの、外用に限るもの、粘膜に使わない外用に限るものの3グループに分かれる。したがって、化粧品に使える色素でも、すべての製品に配合できるわけではない。認められる色素は国によって異なり、酸化鉄や酸化チタンはタール色素ではなく無機顔料である。
    en: 'The permitted colors fall into three groups: usable even in oral medicines, for external use only, and for external use away from mucous membranes. A colorant allowed in cosmetics is thus not allowed in every product. Approved lists differ by country, and iron oxides and titanium dioxide are inorganic pigments, not tar colors.'
  basis:
    ja: 医薬品等に使用することができるタール色素を定める省令（昭和41年厚生省令第30号）
    en: Ministry of Health and Welfare Ordinance No. 30 of 1966 on tar colors

- id: q7-065
  type: choice
  stem:
    ja: ファンデーションの試作品を測色すると、標準品に対する差（試作品−標準品）はΔL*＝0.0、Δa*＝＋2.0、Δb*＝−2.5であった。修正の方向として最も適切なものはどれか。
    en: A trial batch of foundation differs from the standard (batch minus standard) by ΔL* = 0.0, Δa* = +2.0 and Δb* = −2.5. Which correction is most appropriate?
  choices:
    - ja: 赤酸化鉄を増やし、黄酸化鉄を減らす
      en: Use more red and less yellow iron oxide
    - ja: 黄酸化鉄を増やし、赤酸化鉄を減らす
      en: Use more yellow and less red iron oxide
    - ja: 黒酸化鉄を増やし、酸化チタンを減らす
      en: Use more black iron oxide and less titanium dioxide
    - ja: 酸化チタンを増やし、黒酸化鉄を減らす
      en: Use more titanium dioxide and less black iron oxide
  answerIndex: 1
  explanation:
    ja: Δa*が正なので赤みが強すぎ、Δb*が負なので黄みが足りない。赤酸化鉄の一部を黄酸化鉄に置き換えれば、両方のずれが小さくなる。黒酸化鉄と酸化チタンの増減は主に明度を動かすが、ΔL*は0なので明度の修正は目的にならない。
    en: A positive Δa* means the batch is too red, and a negative Δb* means it is not yellow enough. Replacing some red iron oxide with yellow reduces both errors. Black iron oxide and titanium dioxide mainly move lightness, which is already on target.
  basis:
    ja: L*a*b*色空間（JIS Z 8781-4）、ファンデーションの調色
    en: CIELAB (JIS Z 8781-4); foundation shade formulation

- id: q7-066
  type: choice
  stem:
    ja: 肌の透明感には、肌の内部に入って広がり、再び外へ出てくる光が関わる。可視光のうち、肌の最も深くまで届いて広がりやすいのはどれか。
    en: Skin looks translucent because light enters it, spreads and comes back out. Which visible light travels deepest and spreads farthest in skin?
  choices:
    - ja: 420nm付近の青紫の光
      en: Violet light near 420 nm
    - ja: 480nm付近の青の光
      en: Blue light near 480 nm
    - ja: 550nm付近の緑の光
      en: Green light near 550 nm
    - ja: 650nm付近の赤の光
      en: Red light near 650 nm
  answerIndex: 3
  explanation:
    ja: 600nmを超える赤い光は、メラニンにもヘモグロビンにも吸収されにくく、肌の深くまで届いて広がる。青紫や青の光は浅い層で吸収・散乱され、緑の光はヘモグロビンに吸収される。この性質に着目し、赤い光を吸収しにくい色材で透明感を出すファンデーションもある。
    en: Red light beyond 600 nm is only weakly absorbed by melanin and hemoglobin, so it goes deep and spreads. Violet and blue are absorbed and scattered near the surface, and green is absorbed by hemoglobin. Some foundations exploit this with colorants that let red light pass.
  basis:
    ja: 皮膚の光学（波長と光の到達深さ）
    en: Skin optics (wavelength and penetration depth)
