- id: q8-089
  type: recall
  stem:
    ja: 19世紀後半のイギリスで、機械による粗悪な量産品を批判し、ウィリアム・モリスを中心に手仕事の復興を目指した運動は何か。
    en: Which movement in later 19th-century Britain, centered on William Morris, attacked shoddy machine-made goods and sought to revive handcraft?
  recallAnswer:
    ja: アーツ・アンド・クラフツ運動
    en: The Arts and Crafts movement
  explanation:
    ja: この運動は中世の手仕事を理想とし、生活と芸術を結びつけようとした。モリスは草花や鳥の文様を、落ち着いた色の壁紙や布に仕上げた。その思想は各国に伝わり、近代デザインの出発点とされる。
    en: The movement idealized medieval craft and tried to unite art with daily life. Morris turned plants and birds into wallpapers and textiles in mellow colors. His ideas spread abroad and are seen as a starting point of modern design.
  basis:
    ja: 近代デザイン史（ウィリアム・モリス）
    en: History of modern design (William Morris)

- id: q8-090
  type: recall
  stem:
    ja: 19世紀末から20世紀初めに流行した、植物のような曲線を特徴とし、ミュシャのポスターやガレのガラス器に代表される様式は何か。
    en: Which style of the years around 1900 is marked by plantlike curves and represented by Mucha’s posters and Gallé’s glass?
  recallAnswer:
    ja: アール・ヌーヴォー
    en: Art Nouveau
  explanation:
    ja: アール・ヌーヴォーは「新しい芸術」を意味し、過去の様式の模倣を離れて、花や昆虫などの有機的な形を装飾に取り入れた。ドイツではユーゲントシュティールと呼ばれる。後のアール・デコは、対照的に直線と幾何学的な形を用いた。
    en: 'The name means new art: instead of copying past styles, it drew ornament from organic forms such as flowers and insects. In Germany it is called Jugendstil. The later Art Deco, by contrast, used straight lines and geometry.'
  basis:
    ja: 近代デザイン史（アール・ヌーヴォー）
    en: History of modern design (Art Nouveau)

- id: q8-091
  type: recall
  stem:
    ja: 1925年にパリで開かれた国際博覧会の名称に由来し、「1925年様式」とも呼ばれる装飾様式は何か。
    en: Which decorative style takes its name from an international exposition held in Paris in 1925 and is also called Style 1925?
  recallAnswer:
    ja: アール・デコ
    en: Art Deco
  explanation:
    ja: 名称は、現代装飾美術・産業美術国際博覧会の「装飾美術（アール・デコラティフ）」を略したものである。機械の時代にふさわしい幾何学的な形に、黒や金銀、強い色の対比を組み合わせた。
    en: The name shortens arts décoratifs, from the title of the exposition of modern decorative and industrial arts. The style paired geometric forms suited to the machine age with black, gold, silver and strong color contrasts.
  basis:
    ja: 近代デザイン史（アール・デコ）
    en: History of modern design (Art Deco)

- id: q8-092
  type: recall
  stem:
    ja: 1919年、ドイツのワイマールに造形学校バウハウスを開き、初代校長となった建築家は誰か。
    en: Which architect opened the Bauhaus in Weimar, Germany, in 1919 and served as its first director?
  recallAnswer:
    ja: ヴァルター・グロピウス
    en: Walter Gropius
  explanation:
    ja: グロピウスは、建築のもとに美術と工芸を統合する教育を目指した。イッテン、クレー、カンディンスキーらが招かれ、色彩は造形の基礎として教えられた。学校は1933年に閉鎖されたが、その教育法は各国に広まった。
    en: Gropius aimed to unite art and craft under architecture. He brought in Itten, Klee and Kandinsky, and color was taught as a foundation of design. The school closed in 1933, but its teaching methods spread worldwide.
  basis:
    ja: 近代デザイン史（バウハウス）
    en: History of modern design (the Bauhaus)

- id: q8-093
  type: recall
  stem:
    ja: 「赤と青の椅子」やシュレーダー邸を設計し、デ・ステイルの色と形を立体で実現したオランダのデザイナーは誰か。
    en: Which Dutch designer carried the colors and forms of De Stijl into three dimensions with the Red and Blue Chair and the Schröder House?
  recallAnswer:
    ja: ヘリット・リートフェルト
    en: Gerrit Rietveld
  explanation:
    ja: 「赤と青の椅子」は、背を赤、座を青、骨組みを黒、その切り口を黄に塗り分けている。色によって、面と線がそれぞれ独立した要素として見える。同じ原理を絵画で追究したのがモンドリアンである。
    en: The chair has a red back, a blue seat and a black frame with yellow ends. Color makes each plane and line read as an independent element. Mondrian pursued the same principle in painting.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: v3, label: { ja: 背, en: Back } }
      - { color: v18, label: { ja: 座, en: Seat } }
      - { color: Bk, label: { ja: 骨組み, en: Frame } }
      - { color: v8, label: { ja: 切り口, en: Ends } }
  basis:
    ja: 近代デザイン史（デ・ステイル）
    en: History of modern design (De Stijl)

- id: q8-094
  type: recall
  stem:
    ja: 1981年にエットレ・ソットサスを中心にミラノで結成され、派手な色と柄の家具で機能主義に異を唱えたデザイン集団は何か。
    en: Which design group, formed in Milan in 1981 around Ettore Sottsass, challenged functionalism with furniture in loud colors and patterns?
  recallAnswer:
    ja: メンフィス
    en: Memphis
  explanation:
    ja: メンフィスは、鮮やかな色や柄の化粧板を遊びのある形に張り、色と装飾を機能から解き放った。棚「カールトン」が代表作で、ポストモダンのデザインを象徴する。
    en: Memphis covered playful shapes in brightly colored and patterned laminates, freeing color and ornament from function. Its best-known piece, the Carlton shelf, is an emblem of postmodern design.
  explanationFigure:
    kind: swatches
    colors: [b8, v3, lt12+, Bk, lt24+, b18]
    caption:
      ja: 色づかいのイメージ
      en: An impression of the palette
  basis:
    ja: 現代デザイン史（ポストモダン）
    en: History of contemporary design (postmodernism)

- id: q8-095
  type: recall
  stem:
    ja: バウハウスで教えた後にアメリカへ渡り、連作『正方形讃歌』や著書『Interaction of Color』で、色の見えが隣の色によって変わることを追究した人物は誰か。
    en: Which former Bauhaus teacher moved to the United States and explored how neighboring colors alter each other in the series Homage to the Square and the book Interaction of Color?
  recallAnswer:
    ja: ジョセフ・アルバース
    en: Josef Albers
  explanation:
    ja: アルバースは、入れ子の正方形という同じ構図で色だけを変え、色どうしの作用を示した。授業でも、理論を覚える前に色紙を並べて見え方を体験させた。同じくバウハウスで教えたイッテンは、『色彩の芸術』の著者である。
    en: Albers kept one composition of nested squares and changed only the colors to show how they act on each other. In class he had students experiment with colored papers before learning any theory. Itten, another Bauhaus teacher, wrote The Art of Color.
  explanationFigure:
    kind: contrastComparison
    pattern: patch
    panels:
      - { ground: b6, figure: d6 }
      - { ground: d18, figure: d6 }
    caption:
      ja: 中央の色は左右で同じ
      en: The two center squares are the same color
  basis:
    ja: アルバース『Interaction of Color』（1963年）
    en: Albers, Interaction of Color (1963)

- id: q8-096
  type: recall
  stem:
    ja: 「口紅から機関車まで」を手がけ、1952年には濃紺の地に金の鳩を配したたばこ「ピース」の箱をデザインした人物は誰か。
    en: Which designer, whose work ran from lipsticks to locomotives, created the 1952 pack for Japan’s Peace cigarettes, with a gold dove on deep navy?
  recallAnswer:
    ja: レイモンド・ローウィ
    en: Raymond Loewy
  explanation:
    ja: フランス生まれのローウィは、アメリカで流線型の機関車や企業のマークを手がけたインダストリアルデザイナーである。ピースは新しい箱で売上を大きく伸ばし、色とデザインが商品の価値を左右することを日本の産業界に印象づけた。
    en: Born in France, Loewy was an industrial designer in the United States known for streamlined locomotives and corporate marks. Sales of Peace soared with the new pack, showing Japanese industry how much color and design affect a product’s value.
  basis:
    ja: 近代デザイン史（インダストリアルデザイン）
    en: History of modern design (industrial design)

- id: q8-097
  type: recall
  stem:
    ja: 1907年にドイツの電機会社AEGの芸術顧問となり、製品から広告、工場までを一貫してデザインして、CIの先駆者とされる人物は誰か。
    en: Who became artistic adviser to the German electrical company AEG in 1907 and, by designing everything from its products to its advertising and factories, pioneered corporate identity?
  recallAnswer:
    ja: ペーター・ベーレンス
    en: Peter Behrens
  explanation:
    ja: ベーレンスは、芸術と産業の協力を掲げたドイツ工作連盟の創設に加わり、その理念をAEGで実践した。企業の見え方を統一する考え方は、今日のコーポレートカラーの運用にもつながる。彼の事務所では、若き日のグロピウスやル・コルビュジエが働いた。
    en: Behrens helped found the Deutscher Werkbund, which promoted cooperation between art and industry, and put its ideals into practice at AEG. His unified company image anticipates today’s use of corporate colors. The young Gropius and Le Corbusier both worked in his office.
  basis:
    ja: 近代デザイン史（ドイツ工作連盟とAEG）
    en: History of modern design (the Deutscher Werkbund and AEG)

- id: q8-098
  type: recall
  stem:
    ja: 1931年、スイスの壁紙会社のために43色を選び、配色を選ぶ道具「色の鍵盤」にまとめた建築家は誰か。
    en: Which architect selected 43 colors for a Swiss wallpaper company in 1931 and arranged them in “color keyboards” for choosing combinations?
  recallAnswer:
    ja: ル・コルビュジエ
    en: Le Corbusier
  explanation:
    ja: ル・コルビュジエは白い住宅で知られるが、色は空間の感じ方を変える建築の手段であると考え、「建築的ポリクロミー」を提唱した。ザルブラ社のための色の体系には、1959年により力強い20色が加えられた。
    en: Although known for white houses, Le Corbusier saw color as an architectural means of modifying space and advocated architectural polychromy. His collection for the Salubra company gained 20 stronger colors in 1959.
  basis:
    ja: ル・コルビュジエ「建築的ポリクロミー」
    en: Le Corbusier, Polychromie architecturale

- id: q8-099
  type: choice
  stem:
    ja: デ・ステイルの原則に沿って展示空間をつくる。使う色の組み合わせとして最も適切なものはどれか。
    en: You are designing an exhibition space on the principles of De Stijl. Which palette is most appropriate?
  choices:
    - ja: 赤・緑・青・白・黒
      en: Red, green, blue, white, black
    - ja: 赤・黄・青・白・黒
      en: Red, yellow, blue, white, black
    - ja: 橙・緑・紫・白・黒
      en: Orange, green, purple, white, black
    - ja: 茶・黄土色・オリーブ・白・黒
      en: Brown, ocher, olive, white, black
  choiceSwatches:
    - [v3, v12, v18, W, Bk]
    - [v3, v8, v18, W, Bk]
    - [v5, v12, v22, W, Bk]
    - [dk4, d6, dk10, W, Bk]
  answerIndex: 1
  explanation:
    ja: 1917年にオランダで始まったデ・ステイルは、普遍的な表現を求めて、形を水平線と垂直線に、色を赤・黄・青と無彩色に限った。赤・緑・青は色光の三原色であり、彼らのいう原色ではない。橙や紫、自然を思わせる中間的な色も基本の色には含めない。
    en: De Stijl, begun in the Netherlands in 1917, sought a universal language of horizontals and verticals in red, yellow, blue and the neutrals. Red, green and blue are the primaries of light, not the ones the group meant. Orange, purple and earthy mixed colors lay outside its basic palette.
  basis:
    ja: 近代デザイン史（デ・ステイル）
    en: History of modern design (De Stijl)

- id: q8-100
  type: choice
  stem:
    ja: ホテルのロビーを、ジグザグや放射状の幾何学模様と図の配色でまとめる。同じ様式の実例として参考にすべき建物はどれか。
    en: A hotel lobby will combine zigzag and sunburst patterns with the palette shown. Which building is an example of the same style?
  figure:
    kind: swatches
    colors:
      - { color: Bk, ratio: 45 }
      - { color: 2.5Y 7/8, ratio: 25, label: { ja: 金, en: Gold } }
      - { color: N7.5, ratio: 20, label: { ja: 銀, en: Silver } }
      - { color: v2, ratio: 10 }
  choices:
    - ja: シュレーダー邸
      en: The Schröder House
    - ja: タッセル邸
      en: The Hôtel Tassel
    - ja: クライスラー・ビル
      en: The Chrysler Building
    - ja: バウハウスのデッサウ校舎
      en: The Bauhaus building in Dessau
  answerIndex: 2
  explanation:
    ja: 幾何学模様に黒や金銀、強い色を合わせるのはアール・デコで、ニューヨークのクライスラー・ビルや東京の旧朝香宮邸が代表例である。シュレーダー邸はデ・ステイル、タッセル邸は曲線的なアール・ヌーヴォーの建築である。バウハウスの校舎は幾何学的であるが、装飾を排している。
    en: Geometric ornament with black, gold, silver and strong color is Art Deco, seen in New York’s Chrysler Building and Tokyo’s former Prince Asaka residence. The Schröder House is De Stijl, and the Hôtel Tassel is curving Art Nouveau. The Bauhaus building is geometric but rejects ornament.
  basis:
    ja: 近代デザイン史（アール・デコ）
    en: History of modern design (Art Deco)

- id: q8-101
  type: choice
  stem:
    ja: ウィリアム・モリスが、テキスタイルの色についてとった態度はどれか。
    en: What position did William Morris take on color in textiles?
  choices:
    - ja: 合成染料の色を嫌い、藍や茜の染色を復活させた
      en: He disliked synthetic dyes and revived dyeing with indigo and madder
    - ja: 新しい合成染料を歓迎し、鮮やかな布を量産した
      en: He welcomed synthetic dyes and mass-produced vivid cloth
    - ja: 染色を虚飾とみなし、無染色の布だけを用いた
      en: He saw dyeing as vanity and used only undyed cloth
    - ja: 色を三原色に限り、幾何学模様だけを染めた
      en: He kept to three primaries and printed only geometric patterns
  answerIndex: 0
  explanation:
    ja: モリスは、当時普及したアニリン染料の色をどぎつく、あせ方も醜いと考えた。そこで古い染色の技法書を研究し、インディゴの抜染などの天然染料の技法をよみがえらせた。三原色と幾何学的な形への限定は、20世紀のデ・ステイルの考え方である。
    en: Morris found the aniline dyes of his day harsh in color and ugly as they faded. He studied old dyers’ manuals and brought back natural-dye methods such as indigo discharge printing. Restriction to primaries and geometry belongs to De Stijl in the 20th century.
  basis:
    ja: 近代デザイン史（モリスの染色）
    en: History of modern design (Morris’s dyeing)

- id: q8-102
  type: choice
  stem:
    ja: ディーター・ラムスがデザイン部門を率いた時期のブラウン社のオーディオ機器や電卓に、典型的に見られる色づかいはどれか。
    en: Which use of color is typical of the audio equipment and calculators that Braun made under Dieter Rams?
  choices:
    - ja: 本体を赤・黄・青で塗り分け、操作部だけを黒にする
      en: A body blocked in red, yellow and blue, with black controls
    - ja: 本体をパステル調にし、クロムめっきの飾りで縁取る
      en: A pastel body edged with decorative chrome trim
    - ja: 本体を派手な柄で覆い、操作部を柄の中に紛れさせる
      en: A loudly patterned body that camouflages the controls
    - ja: 本体を無彩色にし、要所の操作部だけに色を使う
      en: A neutral body, with color only on the key controls
  answerIndex: 3
  explanation:
    ja: ラムスは製品が暮らしの背景に退くことを重んじ、本体を白・灰・黒や金属の色でまとめた。有彩色は装飾ではなく、スイッチなどの働きを示すために小さく使った。三原色の塗り分けはデ・ステイル、派手な柄はメンフィスに見られる手法である。
    en: Rams wanted products to recede into the background of daily life and kept their bodies white, gray, black or bare metal. Color appeared in small areas, not as decoration but to signal what a switch does. Blocks of primaries belong to De Stijl and loud patterns to Memphis.
  explanationFigure:
    kind: swatches
    colors:
      - { color: N9.3, ratio: 55 }
      - { color: N6.5, ratio: 22 }
      - { color: N2, ratio: 19 }
      - { color: v4, ratio: 4 }
    caption: { ja: 色づかいのイメージ, en: An impression of the palette }
  basis:
    ja: 工業デザイン史（ブラウンとディーター・ラムス）
    en: History of industrial design (Braun and Dieter Rams)

- id: q8-103
  type: choice
  stem:
    ja: プラスチックの一体成形による椅子を生み、1970年の展示「ヴィジョナ2」では、図のような強い色で室内全体を包んだデザイナーは誰か。
    en: Which designer created a chair molded from a single piece of plastic and, at the Visiona 2 exhibition of 1970, wrapped whole rooms in intense colors like these?
  figure:
    kind: swatches
    colors: [v19, v21, v23, v2, v4, v6]
    caption: { ja: 色づかいのイメージ, en: An impression of the palette }
  choices:
    - { ja: ハンス・ウェグナー, en: Hans Wegner }
    - { ja: ヴェルナー・パントン, en: Verner Panton }
    - { ja: アルヴァ・アアルト, en: Alvar Aalto }
    - { ja: マルセル・ブロイヤー, en: Marcel Breuer }
  answerIndex: 1
  explanation:
    ja: デンマーク出身のパントンは、自由に着色できる合成素材を生かし、家具から壁、照明までを鮮やかな色で一体にデザインした。同じ北欧でも、ウェグナーとアアルトは木の素材感を生かした家具で知られる。ブロイヤーは、バウハウスで鋼管の椅子を生んだ。
    en: The Danish-born Panton exploited synthetics that could take any color and designed furniture, walls and lighting as one vivid whole. His fellow Nordic designers Wegner and Aalto are known for furniture that shows off wood. Breuer created tubular steel chairs at the Bauhaus.
  basis:
    ja: 現代デザイン史（ヴェルナー・パントン）
    en: History of contemporary design (Verner Panton)

- id: q8-104
  type: choice
  stem:
    ja: 1964年の東京オリンピックのエンブレムは、図の3色だけで構成された。これをデザインしたのは誰か。
    en: The emblem of the 1964 Tokyo Olympics used only the three colors shown. Who designed it?
  figure:
    kind: swatches
    colors:
      - { color: W, ratio: 35 }
      - { color: v3, ratio: 45 }
      - { color: 2.5Y 6/6, ratio: 20, label: { ja: 金, en: Gold } }
  choices:
    - ja: 横尾忠則
      en: Tadanori Yokoo
    - ja: 柳宗理
      en: Sori Yanagi
    - ja: 亀倉雄策
      en: Yusaku Kamekura
    - ja: 岡本太郎
      en: Taro Okamoto
  answerIndex: 2
  explanation:
    ja: 亀倉雄策は、白地に大きな赤い円と金の五輪、文字だけを置き、簡潔な形と色で日本と大会を表した。横尾忠則は1960年代後半の極彩色のポスター、柳宗理は工業デザイン、岡本太郎は1970年の大阪万博の「太陽の塔」で知られる。
    en: Kamekura set only a large red disc, gold rings and lettering on white, expressing both Japan and the Games with minimal form and color. Yokoo is known for riotously colored posters of the later 1960s, Yanagi for industrial design, and Okamoto for the Tower of the Sun at Expo ’70.
  basis:
    ja: 日本のグラフィックデザイン史
    en: History of Japanese graphic design

- id: q8-105
  type: choice
  stem:
    ja: 1920年前後に、図のような限られた色と、円やくさび形などの幾何学的な形で、政治的なポスターを制作した動向はどれか。
    en: Around 1920, which movement made political posters from circles, wedges and other geometric shapes in a limited palette like this one?
  figure:
    kind: swatches
    colors:
      - { color: v3, ratio: 35 }
      - { color: Bk, ratio: 30 }
      - { color: 2.5Y 9/1, ratio: 35 }
  choices:
    - ja: ロシア構成主義
      en: Russian Constructivism
    - ja: ウィーン分離派
      en: The Vienna Secession
    - ja: シュルレアリスム
      en: Surrealism
    - ja: アーツ・アンド・クラフツ
      en: The Arts and Crafts movement
  answerIndex: 0
  explanation:
    ja: ロシア構成主義は、赤・黒・白と単純な形で、文字を読めない人にも伝わる強い画面をつくった。リシツキーの『赤いくさびで白を撃て』では、赤が革命側、白が反革命側を表す。ウィーン分離派は1900年前後の装飾的な表現で、シュルレアリスムは夢や無意識を主題とした。
    en: Russian Constructivism used red, black, white and simple shapes to make images that even the illiterate could grasp. In Lissitzky’s Beat the Whites with the Red Wedge, red stands for the revolution and white for its opponents. The Vienna Secession was a decorative movement of around 1900, and Surrealism dealt with dreams and the unconscious.
  basis:
    ja: 近代デザイン史（ロシア構成主義）
    en: History of modern design (Russian Constructivism)

- id: q8-106
  type: choice
  stem:
    ja: 図のような強い対比の縞や幾何学模様を反復し、画面が揺れたりちらついたりして見える効果を追究した1960年代の動向と、その作家の組み合わせはどれか。
    en: Which 1960s movement repeated high-contrast stripes and geometric patterns like these to make the picture seem to shimmer and move, and who was one of its artists?
  figure:
    kind: contrastComparison
    pattern: stripes
    panels:
      - { ground: W, figure: Bk }
      - { ground: v3, figure: b16 }
  choices:
    - ja: ポップ・アートとブリジット・ライリー
      en: Pop Art and Bridget Riley
    - ja: オプ・アートとアンディ・ウォーホル
      en: Op Art and Andy Warhol
    - ja: ポップ・アートとアンディ・ウォーホル
      en: Pop Art and Andy Warhol
    - ja: オプ・アートとブリジット・ライリー
      en: Op Art and Bridget Riley
  answerIndex: 3
  explanation:
    ja: オプ・アートは「オプティカル（視覚的）・アート」の略で、ライリーやヴァザルリが錯視や色の対比を作品の主題にした。その柄は当時のファッションにも取り入れられた。同時代のポップ・アートは、ウォーホルらが広告や漫画など大衆文化の図像を扱った動向である。
    en: Op Art is short for optical art, in which Riley and Vasarely made illusion and color contrast the subject itself. Its patterns were quickly taken up by fashion. Pop Art, from the same years, is the movement in which Warhol and others used images from advertising and comics.
  basis:
    ja: 現代美術史（オプ・アート）
    en: History of contemporary art (Op Art)

- id: q8-107
  type: choice
  stem:
    ja: 19世紀末のロートレックらのポスターに見られる、浮世絵から影響を受けた色彩表現はどれか。
    en: Which use of color in the late 19th-century posters of Toulouse-Lautrec and others shows the influence of ukiyo-e?
  choices:
    - ja: 細かな色の点を並べて、目の中で混色させる
      en: Tiny dots of color that blend in the eye
    - ja: 輪郭線で囲んだ面を、陰影をつけず平らに塗る
      en: Flat, unshaded areas of color within outlines
    - ja: 褐色の濃淡で陰影をつけ、立体感を強調する
      en: Brown shading that stresses solid, rounded form
    - ja: 輪郭をぼかし、遠くを青くかすませる
      en: Blurred contours and a blue haze in the distance
  answerIndex: 1
  explanation:
    ja: 浮世絵の明快な輪郭線と平坦な色面は、ジャポニスムの流行の中でヨーロッパの画家に取り入れられた。少ない色数で遠くから目を引くため、石版画のポスターに適していた。陰影による立体表現や空気遠近法は西洋絵画の伝統で、点描は新印象派の技法である。
    en: The clear outlines and flat color of ukiyo-e were adopted by European artists during the vogue of Japonisme. They caught the eye from afar with few inks, which suited lithographic posters. Shaded modeling and aerial perspective are Western traditions, and dots of color are Neo-Impressionist.
  basis:
    ja: 近代デザイン史（ジャポニスムとポスター）
    en: History of modern design (Japonisme and the poster)

- id: q8-108
  type: choice
  stem:
    ja: 1897年に結成され、金箔を多用した装飾的な絵画で知られるクリムトが初代会長を務めたグループはどれか。
    en: Which group, formed in 1897, had as its first president Gustav Klimt, known for decorative paintings rich in gold leaf?
  choices:
    - ja: ドイツ工作連盟
      en: The Deutscher Werkbund
    - ja: ナンシー派
      en: The School of Nancy
    - ja: ウィーン分離派
      en: The Vienna Secession
    - ja: ラファエル前派
      en: The Pre-Raphaelites
  answerIndex: 2
  explanation:
    ja: ウィーン分離派は、保守的な美術家団体から分かれた画家や建築家が結成し、絵画・建築・工芸にまたがる新しい表現を目指した。その展示館も、白い壁に金の装飾を載せている。ドイツ工作連盟は芸術と産業の協力を掲げた団体、ナンシー派はガレらフランスの工芸家の集まりである。
    en: The Vienna Secession was founded by painters and architects who broke from the conservative artists’ association to seek new expression across art, architecture and craft. Its exhibition hall, too, is white crowned with gold. The Werkbund linked art with industry in Germany, and the School of Nancy was the circle of Gallé and other French craftsmen.
  basis:
    ja: 近代デザイン史（ウィーン分離派）
    en: History of modern design (the Vienna Secession)

- id: q8-109
  type: choice
  stem:
    ja: カンディンスキーはバウハウスで、基本的な形と色には対応があると説いた。左から三角形・正方形・円に対応する色を並べたものはどれか。
    en: At the Bauhaus, Kandinsky taught that basic shapes correspond to colors. Which option shows his colors for the triangle, square and circle, from left to right?
  choices:
    - ja: 黄・赤・青
      en: Yellow, red, blue
    - ja: 赤・青・黄
      en: Red, blue, yellow
    - ja: 黄・青・赤
      en: Yellow, blue, red
    - ja: 青・黄・赤
      en: Blue, yellow, red
  choiceSwatches:
    - [v8, v2, v18]
    - [v2, v18, v8]
    - [v8, v18, v2]
    - [v18, v8, v2]
  answerIndex: 0
  explanation:
    ja: カンディンスキーは、鋭く外へ向かう黄を三角形に、安定した力をもつ赤を正方形に、静かに内へ向かう青を円に結びつけた。1923年には学内でアンケートも行っている。円に赤を当てるのは太陽などからの連想で、彼の説とは異なり、この対応自体も普遍的な法則として実証されたものではない。
    en: Kandinsky linked sharp, outgoing yellow to the triangle, solid red to the square, and quiet, inward blue to the circle. In 1923 he polled the school on the question. A red circle is a natural association with the sun but not his scheme, which has itself never been shown to be universal.
  basis:
    ja: カンディンスキーの形と色の理論（バウハウス）
    en: Kandinsky’s theory of form and color (Bauhaus)

- id: q8-110
  type: choice
  stem:
    ja: デザインの運動や様式を、始まった時期の早い順に並べたものはどれか。
    en: Which sequence lists these design movements and styles in the order in which they began?
  choices:
    - ja: アール・ヌーヴォー → アーツ・アンド・クラフツ → デ・ステイル
      en: Art Nouveau → Arts and Crafts → De Stijl
    - ja: アーツ・アンド・クラフツ → デ・ステイル → アール・ヌーヴォー
      en: Arts and Crafts → De Stijl → Art Nouveau
    - ja: アール・ヌーヴォー → デ・ステイル → アーツ・アンド・クラフツ
      en: Art Nouveau → De Stijl → Arts and Crafts
    - ja: アーツ・アンド・クラフツ → アール・ヌーヴォー → デ・ステイル
      en: Arts and Crafts → Art Nouveau → De Stijl
  answerIndex: 3
  explanation:
    ja: アーツ・アンド・クラフツは19世紀後半、アール・ヌーヴォーは1890年代、デ・ステイルは1917年に始まる。前の二つはどちらも植物の文様を用いるが、モリスらの活動がアール・ヌーヴォーに影響を与えたという順である。色は、自然に学んだ色から抽象的な原色へと移った。
    en: Arts and Crafts arose in the later 19th century, Art Nouveau in the 1890s and De Stijl in 1917. The earlier two both use plant motifs, but it was Morris’s circle that influenced Art Nouveau, not the reverse. Over this span color moved from shades learned from nature to abstract primaries.
  basis:
    ja: 近代デザイン史
    en: History of modern design
