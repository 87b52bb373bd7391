- id: q7-023
  type: recall
  stem:
    ja: 1950年代の日本では、『赤い靴』の赤や『赤と黒』の配色が流行した。このように映画から生まれたファッションを何と呼んだか。
    en: In 1950s Japan, red from The Red Shoes and the color pairing of The Red and the Black became popular. What was such film-inspired fashion called?
  recallAnswer:
    ja: シネモード（スクリーンモード）
    en: Cinemode (screen mode)
  explanation:
    ja: シネモードはシネマとモードを合わせた語である。テレビが普及する前は映画が海外の装いを知る主な手段であり、題名や衣装の色がそのまま流行色になった。1960年代には、企業のキャンペーンが流行色を主導するようになる。
    en: The word joins cinema and mode. Before television spread, films were the main window on foreign dress, and the colors of their titles and costumes became trend colors. In the 1960s corporate campaigns took over that role.
  basis:
    ja: JAFCA「戦後流行色年表」
    en: JAFCA’s chronology of postwar trend colors

- id: q7-024
  type: recall
  stem:
    ja: 1926年に簡素な黒のドレスを発表し、喪の色とされていた黒をモダンな装いの色として広めたデザイナーは誰か。
    en: Which designer presented a simple black dress in 1926 and helped turn black from a mourning color into a color of modern dress?
  recallAnswer:
    ja: ガブリエル（ココ）・シャネル
    en: Gabrielle (Coco) Chanel
  explanation:
    ja: シャネルのリトル・ブラック・ドレスは、装飾を抑え、小物しだいで幅広い場面に着られる服であった。アメリカ版『ヴォーグ』は、誰もがもつ定番になるとして、これを量産車のフォードになぞらえた。
    en: Chanel’s little black dress had almost no ornament and suited many occasions with a change of accessories. American Vogue likened it to the mass-produced Ford, predicting that everyone would own one.
  basis:
    ja: 20世紀服飾史（シャネルのリトル・ブラック・ドレス）
    en: 20th-century fashion history (Chanel’s little black dress)

- id: q7-025
  type: recall
  stem:
    ja: 1980年代前半の日本で、川久保玲や山本耀司らの服に影響され、全身を黒で装った人々は何と呼ばれたか。
    en: What nickname was given in early-1980s Japan to people who dressed entirely in black under the influence of Rei Kawakubo and Yohji Yamamoto?
  recallAnswer:
    ja: カラス族
    en: Karasu-zoku (the crow tribe)
  explanation:
    ja: コム・デ・ギャルソンやワイズの黒い服をまとう姿が、カラスにたとえられた。この流れはDCブランドのブームとともに広がり、黒は日常のファッションカラーとして定着した。
    en: People in the black clothes of Comme des Garçons and Y’s were likened to crows. The look spread with the boom in designer and character (DC) brands and established black as an everyday fashion color.
  basis:
    ja: JAFCAによる戦後流行色の解説（モノトーン）
    en: JAFCA on postwar trend colors (monotone)

- id: q7-026
  type: recall
  stem:
    ja: 1967年に提唱され、白一辺倒だった男性のシャツに色物が広がるきっかけとなった、男性服の色彩化の動きを何というか。
    en: Which movement, proclaimed in 1967, urged men to dress in more color and helped colored shirts displace the all-white dress shirt?
  recallAnswer:
    ja: ピーコック革命
    en: The Peacock Revolution
  explanation:
    ja: クジャクは雄のほうが華やかであることにちなみ、男性も色彩を楽しもうと呼びかけた。アメリカのディヒターの提唱とされ、日本でもカラーシャツのキャンペーンにつながった。
    en: The name points out that the male peacock is the showy one and invited men to enjoy color too. The idea is credited to Ernest Dichter in the United States, and in Japan it led to campaigns for colored shirts.
  basis:
    ja: JAFCA「戦後流行色年表」
    en: JAFCA’s chronology of postwar trend colors

- id: q7-027
  type: recall
  stem:
    ja: 図のような淡く涼しげな色調は、1962年の日本で大規模なキャンペーンによって流行した。この色調は何と呼ばれたか。
    en: Pale, cool-looking colors like these became a hit in Japan in 1962 through a large campaign. What were they called?
  figure:
    kind: swatches
    colors: [p24+, p6+, p8+, p12+, p16+]
    caption:
      ja: 色調のイメージ
      en: An impression of the palette
  recallAnswer:
    ja: シャーベットトーン
    en: Sherbet tones
  explanation:
    ja: シャーベットトーンは氷菓を思わせる淡い色調で、JAFCAが発表した春夏向けの色がもとになった。高度経済成長期に、企業の販売促進が流行色をつくり出した代表例である。
    en: Sherbet tones were pale colors reminiscent of the frozen dessert, based on a spring/summer palette issued by JAFCA. They are the classic case of a trend color created by corporate promotion during Japan’s high-growth years.
  basis:
    ja: JAFCAによる戦後流行色の解説（1960年代）
    en: JAFCA on postwar trend colors (1960s)

- id: q7-028
  type: recall
  stem:
    ja: シュルレアリスムの芸術家と交流し、1930年代に図のような強烈な色を「ショッキングピンク」と名づけたデザイナーは誰か。
    en: Which designer, a collaborator of the Surrealists, gave the name “shocking pink” to an intense color like this one in the 1930s?
  figure:
    kind: swatches
    colors: [3RP 5/16]
  recallAnswer:
    ja: エルザ・スキャパレリ
    en: Elsa Schiaparelli
  explanation:
    ja: イタリア出身のスキャパレリはパリで活動し、1937年の香水「ショッキング」の箱にもこの色を用いた。ダリやコクトーと組んだ奇抜な服で知られ、簡素さを追求した同時代のシャネルとよく対比される。
    en: Born in Italy and based in Paris, Schiaparelli also used the color on the box of her 1937 perfume, Shocking. She is known for fanciful clothes made with Dalí and Cocteau and is often contrasted with her restrained contemporary, Chanel.
  basis:
    ja: 20世紀服飾史（スキャパレリ）
    en: 20th-century fashion history (Schiaparelli)

- id: q7-029
  type: recall
  stem:
    ja: 旧日本陸軍の軍服の色で、1940年に制定された男性の国民服にも使われたカーキ系の色は、当時何と呼ばれたか。
    en: What was the wartime name for the khaki of Japanese army uniforms, which was also used for the men’s national uniform introduced in 1940?
  recallAnswer:
    ja: 国防色
    en: Kokubo-shoku (national defense color)
  explanation:
    ja: 国防色は緑みを帯びた茶褐色で、衣生活の統制とともに民間にも広がった。終戦直後も国民服や軍服が着続けられたため、戦後の流行色の年表はカーキ色から始まる。好みではなく、物資の不足が街の色を決めた例である。
    en: This greenish brown spread to civilians as clothing came under state control. People went on wearing such uniforms just after the war, so the chronology of postwar trend colors opens with khaki. Scarcity, not taste, set the color of the streets.
  basis:
    ja: 国民服令（1940年）、JAFCA「戦後流行色年表」
    en: National Uniform Ordinance (1940); JAFCA’s chronology of postwar trend colors

- id: q7-030
  type: recall
  stem:
    ja: 1959年の日本で、皇太子のご成婚を記念して打ち出された流行色を何というか。
    en: What name was given to the trend colors promoted in Japan in 1959 to mark the Crown Prince’s wedding?
  recallAnswer:
    ja: 慶祝カラー
    en: Keishuku (celebration) colors
  explanation:
    ja: 慶祝カラーは、ご成婚を祝う社会の気分を色の提案に結びつけたものである。国家的な行事が色の提案の契機になった例には、1953年のイギリスの戴冠式にちなむコロネーションカラーもある。
    en: The keishuku colors tied a color proposal to the festive public mood around the wedding. Britain’s coronation colors of 1953 are another example of a national event prompting a palette.
  basis:
    ja: JAFCA「戦後流行色年表」
    en: JAFCA’s chronology of postwar trend colors

- id: q7-031
  type: recall
  stem:
    ja: アメリカ映画『初恋』の主人公の名にちなみ、1958年の日本でアパレル企業のキャンペーンによって流行した青を何というか。
    en: Which blue, named after the heroine of an American film released in Japan as Hatsukoi, became a hit there in 1958 through an apparel company’s campaign?
  recallAnswer:
    ja: モーニングスターブルー
    en: Morningstar blue
  explanation:
    ja: 主人公のドレスの色をもとにレナウンがキャンペーンを展開し、大きな流行になった。映画から生まれた色であると同時に、企業が色名を掲げて売り出す1960年代の手法を先取りした例でもある。
    en: The apparel maker Renown built a campaign around the color of the heroine’s dress, with great success. It was a film-born color, and it also anticipated the 1960s practice of companies marketing a named color.
  basis:
    ja: JAFCA「戦後流行色年表」
    en: JAFCA’s chronology of postwar trend colors

- id: q7-032
  type: recall
  stem:
    ja: レオン・バクストによる東洋風の鮮烈な色彩の舞台で、1910年前後のパリのモードに大きな影響を与えたバレエ団は何か。
    en: Which dance company, with Léon Bakst’s brilliantly colored Orientalist sets and costumes, strongly influenced Paris fashion around 1910?
  recallAnswer:
    ja: バレエ・リュス（ロシア・バレエ団）
    en: The Ballets Russes
  explanation:
    ja: ディアギレフが率いたバレエ・リュスは、『シェエラザード』などの公演で東洋趣味の流行を呼び起こした。同じ時期にポール・ポワレも、鮮やかな色と東洋風の形を取り入れた服を発表している。
    en: Led by Diaghilev, the Ballets Russes set off a vogue for the Orient with productions such as Scheherazade. In the same years Paul Poiret was showing clothes in vivid colors and Eastern-inspired shapes.
  basis:
    ja: 20世紀服飾史（バレエ・リュスとオリエンタリズム）
    en: 20th-century fashion history (the Ballets Russes and Orientalism)

- id: q7-033
  type: choice
  stem:
    ja: 1960年代後半のサイケデリックファッションを再現する。当時の色づかいに最も近い配色はどれか。
    en: You are recreating the psychedelic fashion of the late 1960s. Which palette is closest to it?
  choices:
    - ja: 茶・カーキ・オリーブ・赤茶
      en: Brown, khaki, olive, rust
    - ja: 強烈な黄・紫・ピンク・黄緑
      en: Intense yellow, purple, pink, lime
    - ja: 淡いピンク・黄・緑・青
      en: Pale pink, yellow, green and blue
    - ja: 紺・白・えんじ・深緑
      en: Navy, white, dark red and deep green
  choiceSwatches:
    - [dk6, d8, dk10, dk4]
    - [b8, v22, 5RP 6/14, 5GY 8/11]
    - [p24+, p8+, p12+, p16+]
    - [dk18, W, dp2, dk12]
  answerIndex: 1
  explanation:
    ja: サイケデリックカラーは幻覚を思わせる蛍光的な色で、黄、紫、ピンク、黄緑などを激しくぶつけ合う。淡い色の組み合わせは同じ1960年代でも前半のシャーベットトーンに、茶やカーキは1970年代のアースカラーに当たる。
    en: Psychedelic colors evoke hallucination by clashing fluorescent-looking yellow, purple, pink and yellow green. The pale palette belongs to the sherbet tones of the early 1960s, and the browns and khakis to the earth colors of the 1970s.
  basis:
    ja: JAFCAによる戦後流行色の解説（サイケデリックカラー）
    en: JAFCA on postwar trend colors (psychedelic colors)

- id: q7-034
  type: choice
  stem:
    ja: 1965年、直線で区切った面に図のような色を配し、抽象絵画をそのまま服にしたようなドレスを発表したデザイナーは誰か。
    en: In 1965, which designer showed dresses divided by straight lines into blocks of these colors, like an abstract painting made wearable?
  figure:
    kind: swatches
    colors:
      - { color: W, ratio: 34 }
      - { color: Bk, ratio: 4 }
      - { color: v2, ratio: 24 }
      - { color: Bk, ratio: 4 }
      - { color: v18, ratio: 16 }
      - { color: Bk, ratio: 4 }
      - { color: v8, ratio: 14 }
  choices:
    - ja: クリスチャン・ディオール
      en: Christian Dior
    - ja: マリー・クワント
      en: Mary Quant
    - ja: イヴ・サンローラン
      en: Yves Saint Laurent
    - ja: ピエール・カルダン
      en: Pierre Cardin
  answerIndex: 2
  explanation:
    ja: サンローランのモンドリアン・ルックは、白地を黒い線で分割して赤・青・黄を配したもので、美術とモードを結びつけた。ディオールは1947年のニュールックで知られる。同じ1960年代でも、クワントはミニスカート、カルダンは未来的なデザインが代表作である。
    en: Saint Laurent’s Mondrian dresses split a white ground with black lines and filled it with red, blue and yellow, linking art and fashion. Dior is known for the New Look of 1947. In the 1960s Quant stood for the miniskirt and Cardin for futuristic design.
  basis:
    ja: 20世紀服飾史（モンドリアン・ルック）
    en: 20th-century fashion history (the Mondrian dress)

- id: q7-035
  type: choice
  stem:
    ja: 図のような色群は、戦後日本のある時期に、衣服からインテリアや自動車にまで広がった。その時代背景として適切なものはどれか。
    en: At one point in postwar Japan, colors like these spread from clothing to interiors and cars. What was the social background?
  figure:
    kind: swatches
    colors: [5YR 3.5/4, 7.5R 4.5/8, 1Y 5/5.5, 7.5Y 3.5/4, 10YR 6/7.5]
  choices:
    - ja: 公害問題と石油危機を経て、自然志向が強まった
      en: Pollution and the oil crisis turned people toward nature
    - ja: 東京オリンピックを前に、大量消費が加速した
      en: Mass consumption sped up ahead of the Tokyo Olympics
    - ja: 進駐軍の影響で、アメリカの装いに憧れが集まった
      en: The occupation made American dress the ideal to copy
    - ja: DCブランドが台頭し、都会的な個性が求められた
      en: Designer brands fed a demand for urban individuality
  answerIndex: 0
  explanation:
    ja: 図は茶やカーキ、オリーブなどのアースカラーで、1970年代に流行した。公害や1973年の石油危機を機に使い捨てへの反省が生まれ、大地を思わせる色が支持された。アメリカンルックの時期は原色調、DCブランドの時期はモノトーンが中心である。
    en: These browns, khakis and olives are the earth colors of the 1970s. Pollution and the 1973 oil crisis prompted second thoughts about throwaway living, and colors of the soil won favor. The American look brought primary colors instead, and the designer-brand years brought monotone.
  basis:
    ja: JAFCAによる戦後流行色の解説（アースカラー）
    en: JAFCA on postwar trend colors (earth colors)

- id: q7-036
  type: choice
  stem:
    ja: 1960年代半ば、アンドレ・クレージュが発表した「スペースエイジ」のスタイルを象徴する色の組み合わせはどれか。
    en: Which pair of colors is the signature of the Space Age look that André Courrèges launched in the mid-1960s?
  choices:
    - ja: 黒と金
      en: Black and gold
    - ja: 紺と赤
      en: Navy and red
    - ja: 紫と黄緑
      en: Purple and yellow green
    - ja: 白と銀
      en: White and silver
  answerIndex: 3
  explanation:
    ja: クレージュは宇宙開発の時代を背景に、宇宙服を思わせる白と銀を、幾何学的なミニドレスやブーツに用いた。紫と黄緑の強い対比は、その後のサイケデリックの色づかいである。黒と金は1920年代のアール・デコを連想させる。
    en: In the age of the space race, Courrèges used spacesuit white and silver for geometric minidresses and boots. Clashing purple and yellow green belongs to the psychedelic style that followed. Black and gold recalls the Art Deco of the 1920s.
  basis:
    ja: 20世紀服飾史（クレージュのスペースエイジ）
    en: 20th-century fashion history (Courrèges and the Space Age look)

- id: q7-037
  type: choice
  stem:
    ja: 1990年前後の「渋カジ」「キレカジ」で、金ボタンのブレザーの色として大流行したものはどれか。
    en: Around 1990, gold-buttoned blazers were the key item of Tokyo’s Shibu-kaji and Kire-kaji casual styles. In which color were they a hit?
  choices:
    - ja: キャメル
      en: Camel
    - ja: 紺
      en: Navy
    - ja: えんじ
      en: Dark red
    - ja: 深緑
      en: Deep green
  choiceSwatches:
    - [4YR 5.5/6]
    - [6PB 2.5/4]
    - [4R 3/8]
    - [5G 3/5]
  answerIndex: 1
  explanation:
    ja: 紺のブレザーは「紺ブレ」と呼ばれ、ジーンズなどと合わせて男女を問わず着られた。デザイナーの個性を前面に出したDCブランドの黒に代わり、定番品を自分で組み合わせる装いが支持されたことを示す。キャメルやえんじもトラッドの色であるが、このブームの主役ではない。
    en: The navy blazer, or kon-bure, was worn with jeans by men and women alike. It marked a turn from the designer-led black of the DC brands toward combining classic items for oneself. Camel and dark red are traditional colors too, but they did not drive this boom.
  basis:
    ja: 日本の戦後ファッション史（渋カジと紺ブレ）
    en: Postwar Japanese fashion history (Shibu-kaji and the navy blazer)

- id: q7-038
  type: choice
  stem:
    ja: 1962年のシャーベットトーンの流行は、どのような仕組みで生まれたか。
    en: How did Japan’s sherbet-tone trend of 1962 come about?
  choices:
    - ja: 人気映画の衣装の色を、観客がまねて広めた
      en: Moviegoers copied the costume colors of a popular film
    - ja: 街の若者の装いを、雑誌が後から取り上げて広めた
      en: Magazines picked up what young people already wore on the street
    - ja: 合繊メーカーを中心に、異業種が共同で宣伝した
      en: A fiber maker led a joint campaign across many industries
    - ja: インターカラーの選定色を、各国が一斉に売り出した
      en: Member countries all launched Intercolor’s selection together
  answerIndex: 2
  explanation:
    ja: 東レを中心に、資生堂、東芝、西武百貨店などが同じ色のテーマで口紅や家電まで売り出した。このような異業種の共同宣伝はコンビナートキャンペーンと呼ばれる。映画が色を広めたのは主に1950年代で、インターカラーの発足は翌1963年である。
    en: Toray led the campaign, and Shiseido, Toshiba, Seibu and others sold everything from lipstick to appliances under one color theme. Such cross-industry promotions were known as kombinat campaigns. Films set colors mainly in the 1950s, and Intercolor was not founded until 1963.
  basis:
    ja: JAFCAによる戦後流行色の解説（シャーベットトーン）
    en: JAFCA on postwar trend colors (sherbet tones)

- id: q7-039
  type: choice
  stem:
    ja: JAFCAは、1970年代に流行した自然志向の色を「ナチュラルカラー」と「アースカラー」に分けている。ナチュラルカラーに当たる色群はどれか。
    en: JAFCA divides the nature-minded colors of the 1970s into “natural colors” and “earth colors.” Which group shows the natural colors?
  choices:
    - ja: 生成り・アイボリー・ベージュ
      en: Unbleached white, ivory, beige
    - ja: 焦茶・テラコッタ・茶色
      en: Dark brown, terracotta, brown
    - ja: 若草色・緑・空色
      en: Fresh green, green, sky blue
    - ja: 淡いピンク・藤色・水色
      en: Pale pink, pale violet, pale blue
  choiceSwatches:
    - [10YR 9/1, 2.5Y 8.5/1.5, 10YR 7/2.5]
    - [5YR 3/2, 7.5R 4.5/8, 5YR 3.5/4]
    - [3GY 7/10, b12, 9B 7.5/5.5]
    - [lt24, lt20, lt16]
  answerIndex: 0
  explanation:
    ja: ナチュラルカラーは、さらしていない天然繊維のようなオフホワイトからベージュまでの淡い色を指す。これより濃いブラウン系がアースカラーである。草木の緑や空の青は自然の色ではあるが、この流行色の中心ではない。
    en: Natural colors are the pale range from off-white to beige, like unbleached natural fiber. The deeper browns are the earth colors. Leaf green and sky blue occur in nature but were not what this trend term meant.
  basis:
    ja: JAFCAによる戦後流行色の解説（ナチュラルカラーとアースカラー）
    en: JAFCA on postwar trend colors (natural and earth colors)

- id: q7-040
  type: choice
  stem:
    ja: 1980年代末から1990年代初めの日本で、モノトーンに続いて流行した色群の呼び名はどれか。
    en: Which group of colors followed monotone as the trend in Japan from the late 1980s into the early 1990s?
  choices:
    - { ja: サイケデリックカラー, en: Psychedelic colors }
    - { ja: コロネーションカラー, en: Coronation colors }
    - { ja: シャーベットトーン, en: Sherbet tones }
    - { ja: エコロジーカラー, en: Ecology colors }
  answerIndex: 3
  explanation:
    ja: エコロジーカラーは、地球環境問題への関心を背景に広まった、ベージュなどの自然を思わせる色群である。1970年代の自然色の再来ともいえるが、背景は国内の公害から地球規模の問題へ移っている。コロネーションカラーは1953年、シャーベットトーンは1962年、サイケデリックカラーは1960年代後半の色である。
    en: Ecology colors were beiges and other nature-like shades that spread with concern for the global environment. They revived the natural colors of the 1970s, but the worry had shifted from local pollution to the planet as a whole. Coronation colors date from 1953, sherbet tones from 1962 and psychedelic colors from the late 1960s.
  basis:
    ja: JAFCA「戦後流行色年表」
    en: JAFCA’s chronology of postwar trend colors

- id: q7-041
  type: choice
  stem:
    ja: 1980年代の日本におけるモノトーンの流行についての記述のうち、誤っているものはどれか。
    en: Which statement about the monotone trend in 1980s Japan is false?
  choices:
    - ja: 初期には、白黒の市松や縞のハイテク調が目立った
      en: It began with high-tech black-and-white checks and stripes
    - ja: 衣服の流行にとどまり、家電には及ばなかった
      en: It stayed in clothing and never reached appliances
    - ja: DCブランドの人気とともに、1985年頃に頂点を迎えた
      en: It peaked around 1985 along with the designer brands
    - ja: カフェバーやブティックの内装に取り入れられた
      en: It was taken up in café-bar and boutique interiors
  answerIndex: 1
  explanation:
    ja: モノトーンは衣服から店舗の内装、住まいへと広がり、黒い冷蔵庫などの家電まで登場した。1980年頃のテクノ調の白黒に始まり、DCブランドの黒とともに1980年代半ばに最盛期を迎えている。流行色が生活全体に波及した例である。
    en: Monotone spread from clothing to store interiors and homes, and even black refrigerators appeared. It opened with techno-style black and white around 1980 and peaked in mid-decade with the black of the designer brands. It shows how a trend color can reach every part of daily life.
  basis:
    ja: JAFCAによる戦後流行色の解説（モノトーン）
    en: JAFCA on postwar trend colors (monotone)

- id: q7-042
  type: choice
  stem:
    ja: パントンは2016年の「カラー・オブ・ザ・イヤー」に、初めて図のような2色を同時に選んだ。その際に挙げた社会の動きはどれか。
    en: For 2016, Pantone for the first time named two Colors of the Year, similar to those shown. Which social movement did it cite?
  figure:
    kind: swatches
    colors: [2.5R 8.5/4, 6PB 6.8/6]
  choices:
    - ja: 海洋プラスチック問題への関心の高まり
      en: Growing concern about plastic waste in the oceans
    - ja: 仮想空間と現実の生活の融合
      en: The merging of virtual and physical life
    - ja: 性別の枠にとらわれない考え方や装いの広がり
      en: A shift toward gender equality and fluidity
    - ja: 手仕事や伝統工芸の再評価
      en: Renewed respect for traditional handcraft
  answerIndex: 2
  explanation:
    ja: 選ばれたのは淡いピンクのローズクォーツと淡い青のセレニティで、安らぎへの欲求とともに、ジェンダーの平等と流動性が理由に挙げられた。女性の色、男性の色とされがちな2色を溶け合わせて示した点に意味がある。環境問題や仮想空間は、この年の選定理由ではない。
    en: The pair was Rose Quartz, a pale pink, and Serenity, a pale blue, chosen to reflect a wish for calm and a movement toward gender equality and fluidity. The point was to blend two colors conventionally assigned to women and to men. Neither the oceans nor virtual life figured in that year’s rationale.
  basis:
    ja: パントン「カラー・オブ・ザ・イヤー2016」
    en: Pantone Color of the Year 2016

- id: q7-043
  type: choice
  stem:
    ja: 終戦から1950年代初めまでの日本で、街の装いの色はどのように移り変わったか。
    en: How did the colors worn on Japanese streets change between the end of the war and the early 1950s?
  choices:
    - ja: カーキ色 → パステル調 → 原色調
      en: Khaki → pastels → primary colors
    - ja: 原色調 → カーキ色 → パステル調
      en: Primary colors → khaki → pastels
    - ja: パステル調 → 原色調 → カーキ色
      en: Pastels → primary colors → khaki
    - ja: カーキ色 → 原色調 → パステル調
      en: Khaki → primary colors → pastels
  answerIndex: 3
  explanation:
    ja: 終戦直後は国民服や軍服のカーキ色が街を占め、1947年頃からアメリカンルックの原色調が広がった。パステル調はその後、1949年頃からである。地味な色から少しずつ鮮やかになったのではなく、まず強い色が現れた点に注意する。
    en: 'Just after the war the streets were khaki with uniforms, and from about 1947 the American look brought primary colors. Pastels followed from about 1949. Color did not return gradually: the strong colors came first.'
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 1Y 5/5.5, label: '1945' }
      - { color: v2, label: 1947-49 }
      - { color: v12, label: 1947-49 }
      - { color: p24+, label: 1949-52 }
      - { color: p16+, label: 1949-52 }
    caption:
      ja: 色調のイメージ
      en: An impression of the palettes
  basis:
    ja: JAFCA「戦後流行色年表」
    en: JAFCA’s chronology of postwar trend colors

- id: q7-044
  type: choice
  stem:
    ja: 戦後日本の流行色を年代順に展示する。古いものから正しく並んでいるのはどれか。
    en: An exhibition presents postwar Japanese trend colors in chronological order. Which sequence runs correctly from oldest to newest?
  choices:
    - ja: シャーベット → サイケデリック → アース → モノトーン
      en: Sherbet → psychedelic → earth → monotone
    - ja: サイケデリック → シャーベット → モノトーン → アース
      en: Psychedelic → sherbet → monotone → earth
    - ja: シャーベット → アース → サイケデリック → モノトーン
      en: Sherbet → earth → psychedelic → monotone
    - ja: アース → シャーベット → モノトーン → サイケデリック
      en: Earth → sherbet → monotone → psychedelic
  answerIndex: 0
  explanation:
    ja: シャーベットトーンは1960年代前半、サイケデリックカラーは1960年代後半、アースカラーは1970年代、モノトーンは1980年代である。人工的で強烈なサイケデリックの後に自然な色が、その後に都会的な無彩色が来たと捉えると、順序を取り違えにくい。
    en: 'Sherbet tones belong to the early 1960s, psychedelic colors to the late 1960s, earth colors to the 1970s and monotone to the 1980s. It helps to see the swings: artificial psychedelic color gave way to natural color, which gave way to urban neutrals.'
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: p12+, label: { ja: 60年代前半, en: Early 1960s } }
      - { color: 5RP 6/14, label: { ja: 60年代後半, en: Late 1960s } }
      - { color: dk6, label: { ja: 70年代, en: 1970s } }
      - { color: Bk, label: { ja: 80年代, en: 1980s } }
  basis:
    ja: JAFCA「戦後流行色年表」
    en: JAFCA’s chronology of postwar trend colors
