- id: q8-001
  type: recall
  stem:
    ja: JIS Z 8102で、「くすんだ青」のように、基本色名に修飾語を付けて色を表す色名を何というか。
    en: In JIS Z 8102, what kind of color name adds modifiers to a basic color name, as in “dull blue”?
  recallAnswer:
    ja: 系統色名
    en: Systematic color name
  explanation:
    ja: 系統色名は、決められた修飾語と基本色名の組み合わせで、あらゆる物体色を分類して表す。桜色やサーモンピンクのように、慣用的な呼び方で表すものは慣用色名である。系統色名は、由来を知らない相手にも色のおよその範囲を伝えられる。
    en: A systematic name classifies any object color with a fixed set of modifiers and basic names. Names in everyday use, such as sakura-iro or salmon pink, are customary names. A systematic name conveys the approximate color even to someone who does not know a name’s origin.
  basis:
    ja: JIS Z 8102:2001「物体色の色名」
    en: JIS Z 8102:2001, Names of non-luminous object colors

- id: q8-002
  type: recall
  stem:
    ja: 図の色は一般に橙色やオレンジと呼ばれる。この色相を表すJIS Z 8102の基本色名は何か。
    en: The color shown is commonly called daidai-iro or orange. What is the Japanese basic color name for this hue in JIS Z 8102?
  figure:
    kind: swatches
    colors: [5YR 6.5/13]
  recallAnswer:
    ja: 黄赤（きあか）
    en: Yellow red (kiaka)
  explanation:
    ja: 有彩色の基本色名は、赤・黄・緑・青・紫と、その中間の黄赤・黄緑・青緑・青紫・赤紫の10種である。橙色は基本色名ではなく、慣用色名として収録されている。
    en: 'The ten chromatic basic names are red, yellow, green, blue and purple, plus the five between them: yellow red, yellow green, blue green, purple blue and red purple. Daidai-iro is listed as a customary name, not a basic one.'
  basis:
    ja: JIS Z 8102:2001（基本色名）
    en: JIS Z 8102:2001 (basic color names)

- id: q8-003
  type: recall
  stem:
    ja: JIS Z 8102:2001に収録されている慣用色名は、和色名と外来色名を合わせて何色か。
    en: How many customary color names, Japanese and borrowed together, does JIS Z 8102:2001 list?
  recallAnswer:
    ja: 269色
    en: '269'
  explanation:
    ja: 内訳は和色名が147色、外来色名が122色である。ほとんどの色名に、対応する系統色名と代表的なマンセル値が示されている。RGB値や16進数のカラーコードは規定されていない。
    en: There are 147 Japanese names and 122 borrowed ones. Nearly all come with a systematic name and a representative Munsell notation. The standard defines no RGB or hexadecimal values.
  basis:
    ja: JIS Z 8102:2001（慣用色名）
    en: JIS Z 8102:2001 (customary color names)

- id: q8-004
  type: recall
  stem:
    ja: JIS Z 8102の慣用色名のうち、代表的なマンセル値が示されていない2色は何か。
    en: Which two customary color names in JIS Z 8102 have no representative Munsell notation?
  recallAnswer:
    ja: 金色と銀色
    en: Gold and silver
  explanation:
    ja: 金色と銀色らしさは金属光沢によるもので、見る角度によって明るさが変わるため、色相・明度・彩度だけでは表せない。名前の似た金茶や銀鼠は光沢を前提としない色で、マンセル値が示されている。
    en: Gold and silver owe their look to metallic luster, which changes with the viewing angle and cannot be expressed by hue, value and chroma alone. Kincha (golden brown) and ginnezu (silver gray) imply no luster and do have Munsell notations.
  basis:
    ja: JIS Z 8102:2001（慣用色名）
    en: JIS Z 8102:2001 (customary color names)

- id: q8-005
  type: recall
  stem:
    ja: JIS Z 8102で有彩色の基本色名に付ける色相の修飾語は5種ある。「赤みの」「黄みの」「緑みの」「青みの」と、あと一つは何か。
    en: JIS Z 8102 has five hue modifiers for chromatic basic names. Four are reddish, yellowish, greenish and bluish. What is the fifth?
  recallAnswer:
    ja: 紫みの
    en: Purplish
  explanation:
    ja: 「紫みの」は「紫みの青」「紫みの赤」のように使い、色相が紫の側へ寄っていることを示す。形の似た「灰みの」は色相の修飾語ではなく、明度と彩度に関する修飾語である。
    en: Purplish, as in purplish blue or purplish red, shows that the hue leans toward purple. Grayish has the same form but is a modifier of lightness and chroma, not of hue.
  basis:
    ja: JIS Z 8102:2001（色相に関する修飾語）
    en: JIS Z 8102:2001 (hue modifiers)

- id: q8-006
  type: recall
  stem:
    ja: JIS Z 8102の系統色名で、図の桜色のように、有彩色の中で最も明度が高く彩度が低い範囲に付ける修飾語は何か。
    en: In JIS Z 8102 systematic names, which modifier marks the lightest, lowest-chroma range of chromatic colors, such as the sakura-iro shown?
  figure:
    kind: swatches
    colors:
      - { color: 10RP 9/2.5, label: 10RP 9/2.5 }
  recallAnswer:
    ja: ごくうすい（vp）
    en: Very pale (vp)
  explanation:
    ja: 桜色の系統色名は「ごくうすい紫みの赤」である。「ごくうすい」より彩度がやや高い範囲は「うすい」、明度が下がって灰色に近づく範囲は「明るい灰みの」で表す。
    en: The systematic name of sakura-iro is very pale purplish red. With somewhat more chroma the modifier becomes pale, and with less lightness it becomes light grayish.
  basis:
    ja: JIS Z 8102:2001（明度及び彩度に関する修飾語）
    en: JIS Z 8102:2001 (lightness and chroma modifiers)

- id: q8-007
  type: recall
  stem:
    ja: 色名のJISは対象によって分かれている。JIS Z 8102が物体色を扱うのに対し、JIS Z 8110は何の色名を定めているか。
    en: Japanese standards for color names are divided by subject. JIS Z 8102 covers object colors. What kind of color does JIS Z 8110 name?
  recallAnswer:
    ja: 光源色
    en: Light-source colors
  explanation:
    ja: JIS Z 8110は、照明や発光ディスプレイのように、自ら光って見える色の名前を定める。塗装や布のように照らされて見える表面色にはJIS Z 8102を用いる。どちらの規格にも系統色名と慣用色名の区別がある。
    en: JIS Z 8110 names colors that are seen as emitting light, such as those of lamps and luminous displays. Illuminated surfaces such as paint and cloth fall under JIS Z 8102. Both standards distinguish systematic from customary names.
  basis:
    ja: JIS Z 8110「色の表示方法―光源色の色名」
    en: JIS Z 8110, Names of light-source colors

- id: q8-008
  type: recall
  stem:
    ja: 98の言語を比較し、基本色彩語は最大で11語あり、一定の順序で増えていくという説を1969年に発表した2人の研究者は誰か。
    en: Which two researchers compared 98 languages and proposed in 1969 that basic color terms number up to eleven and emerge in a fixed order?
  recallAnswer:
    ja: バーリンとケイ
    en: Berlin and Kay
  explanation:
    ja: 人類学者バーリンと言語学者ケイは、白・黒・赤・緑・黄・青・茶・紫・ピンク・橙・灰を基本色彩語とした。これは日常の言語についての説であり、色相を規則的に分けたJISの基本色名13語とは内容が異なる。
    en: The anthropologist Berlin and the linguist Kay identified white, black, red, green, yellow, blue, brown, purple, pink, orange and gray. Their list describes everyday language and differs from the 13 JIS basic names, which divide the hues regularly.
  basis:
    ja: バーリン、ケイ『基本の色彩語』（1969年）
    en: Berlin and Kay, Basic Color Terms (1969)

- id: q8-009
  type: recall
  stem:
    ja: JIS Z 8102は灰色を、明度に関する修飾語で4段階に分ける。最も白に近い段階の系統色名は何か。
    en: JIS Z 8102 divides gray into four steps with lightness modifiers. What is the systematic name of the step nearest to white?
  recallAnswer:
    ja: うすい灰色
    en: Pale gray
  explanation:
    ja: 灰色は明るい順に、うすい灰色、明るい灰色、中位の灰色、暗い灰色と呼ぶ。「明るい灰色」が最も明るいと誤解しやすいが、その上に「うすい灰色」がある。白と黒には明度の修飾語を付けない。
    en: From light to dark the steps are pale gray, light gray, medium gray and dark gray. Light gray sounds like the lightest, but pale gray lies above it. White and black take no lightness modifier.
  explanationFigure:
    kind: swatches
    colors:
      - { color: N8.5, label: { ja: うすい, en: Pale } }
      - { color: N7, label: { ja: 明るい, en: Light } }
      - { color: N5, label: { ja: 中位の, en: Medium } }
      - { color: N3, label: { ja: 暗い, en: Dark } }
  basis:
    ja: JIS Z 8102:2001（無彩色の明度に関する修飾語）
    en: JIS Z 8102:2001 (lightness modifiers for neutrals)

- id: q8-010
  type: recall
  stem:
    ja: JIS Z 8102の略号「dk-yR」が表す系統色名は何か。
    en: Which systematic color name does the JIS Z 8102 abbreviation “dk-yR” stand for?
  recallAnswer:
    ja: 暗い黄みの赤
    en: Dark yellowish red
  explanation:
    ja: dkは「暗い」、小文字のyは色相の修飾語「黄みの」、大文字のRは基本色名「赤」を表す。弁柄色や海老茶がこの範囲に入る。大文字2字のYRであれば、別の基本色名である「黄赤」になる。
    en: The prefix dk means dark, lowercase y is the hue modifier yellowish, and capital R is the basic name red. Bengara-iro and ebicha fall in this range. Two capitals, YR, would mean a different basic name, yellow red.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 8R 3.5/7, label: { ja: 弁柄色, en: Bengara-iro } }
      - { color: 8R 3/4.5, label: { ja: 海老茶, en: Ebicha } }
  basis:
    ja: JIS Z 8102:2001（系統色名の略号）
    en: JIS Z 8102:2001 (abbreviations of systematic names)

- id: q8-011
  type: choice
  stem:
    ja: JIS Z 8102の基本色名だけを並べたものはどれか。
    en: Which list contains only basic color names of JIS Z 8102?
  choices:
    - ja: 赤・茶・黒
      en: Red, brown, black
    - ja: 青緑・赤紫・灰色
      en: Blue green, red purple, gray
    - ja: 黄緑・ピンク・白
      en: Yellow green, pink, white
    - ja: 青紫・藍・黄
      en: Purple blue, indigo blue, yellow
  answerIndex: 1
  explanation:
    ja: 基本色名は有彩色10語と、白・灰色・黒の無彩色3語で、青緑、赤紫、灰色はいずれもこれに含まれる。茶、ピンク、藍は日常よく使う語であるが基本色名ではない。系統色名では、たとえば藍色を「暗い青」と表す。
    en: The basic names are ten chromatic terms plus white, gray and black, and they include blue green, red purple and gray. Brown, pink and indigo are everyday words but not basic names. Indigo (ai-iro), for example, is described systematically as dark blue.
  basis:
    ja: JIS Z 8102:2001（基本色名）
    en: JIS Z 8102:2001 (basic color names)

- id: q8-012
  type: choice
  stem:
    ja: 図の色を表すJISの系統色名として、最も適切なものはどれか。
    en: Which JIS systematic name best describes the color shown?
  figure:
    kind: swatches
    colors: [4R 3.5/11]
  choices:
    - ja: 明るい赤
      en: Light red (明るい赤)
    - ja: 暗い灰みの赤
      en: Dark grayish red (暗い灰みの赤)
    - ja: やわらかい赤
      en: Soft red (やわらかい赤)
    - ja: こい赤
      en: Deep red (こい赤)
  answerIndex: 3
  explanation:
    ja: 図は茜色（4R 3.5/11）で、明度が低めで彩度が高いので「こい赤」となる。「暗い灰みの」は明度が同じくらいでも彩度がずっと低い範囲を指す。「明るい」と「やわらかい」は、これより明度が高い範囲である。
    en: The swatch is akane-iro (4R 3.5/11), fairly dark yet high in chroma, which makes it deep red. Dark grayish covers a similar lightness at far lower chroma. Light and soft both refer to lighter ranges.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 4R 3.5/11, label: { ja: こい, en: Deep } }
      - { color: 4R 3.5/2.5, label: { ja: 暗い灰みの, en: Dark grayish } }
      - { color: 2.5R 6.5/7.5, label: { ja: やわらかい, en: Soft } }
      - { color: 2.5R 7/11, label: { ja: 明るい, en: Light } }
  basis:
    ja: JIS Z 8102:2001（茜色の系統色名）
    en: JIS Z 8102:2001 (systematic name of akane-iro)

- id: q8-013
  type: choice
  stem:
    ja: JISの系統色名で「やわらかい青みの緑」と表される色はどれか。
    en: Which color has the JIS systematic name “soft bluish green” (やわらかい青みの緑)?
  choices:
    - ja: 青磁色（7.5G 6.5/4）
      en: Seiji-iro (7.5G 6.5/4)
    - ja: ビリジアン（8G 4/6）
      en: Viridian (8G 4/6)
    - ja: 萌黄（4GY 6.5/9）
      en: Moegi (4GY 6.5/9)
    - ja: 甕覗き（4.5B 7/4）
      en: Kamenozoki (4.5B 7/4)
  choiceSwatches:
    - [7.5G 6.5/4]
    - [8G 4/6]
    - [4GY 6.5/9]
    - [4.5B 7/4]
  answerIndex: 0
  explanation:
    ja: 末尾の「緑」が色相の中心で、「青みの」が偏りを、「やわらかい」がやや高い明度と中程度の彩度を示すので、青磁色が当てはまる。甕覗きは青が主体の「やわらかい緑みの青」である。ビリジアンは色相は同じでも明度が低く、「くすんだ青みの緑」となる。
    en: The last word, green, is the main hue; bluish gives its lean, and soft means fairly light with moderate chroma, which fits seiji-iro (celadon). Kamenozoki is mainly blue, a soft greenish blue. Viridian has the same hue as celadon but is darker, a dull bluish green.
  basis:
    ja: JIS Z 8102:2001（慣用色名に対応する系統色名）
    en: JIS Z 8102:2001 (systematic names of customary colors)

- id: q8-014
  type: choice
  stem:
    ja: JIS Z 8102:2001「物体色の色名」についての記述のうち、誤っているものはどれか。
    en: Which statement about JIS Z 8102:2001, the standard for names of object colors, is false?
  choices:
    - ja: 主な対象は、鉱工業製品の表面色である
      en: It mainly covers the surface colors of industrial products
    - ja: 慣用色名ごとにsRGBの値を定めている
      en: It specifies sRGB values for each of its customary names
    - ja: 透過色の色名にも準用することができる
      en: Its names may also be applied to transmitted colors
    - ja: 慣用色名に、対応する系統色名を示している
      en: It pairs customary names with corresponding systematic names
  answerIndex: 1
  explanation:
    ja: この規格が慣用色名に添えているのは系統色名とマンセル値であり、sRGBなどの画面用の値は定めていない。ウェブ上の「JISの色」のカラーコードは各自の換算値で、資料によって異なる。規格の主な対象は表面色であるが、色ガラスなどの透過色に準用することも認められている。
    en: The standard gives systematic names and Munsell notations for its customary names, but no screen values such as sRGB. Color codes published online as JIS colors are private conversions and differ from source to source. Surface colors are its main subject, though it allows the names to be used for transmitted colors such as those of tinted glass.
  basis:
    ja: JIS Z 8102:2001（適用範囲、慣用色名）
    en: JIS Z 8102:2001 (scope; customary color names)

- id: q8-015
  type: choice
  stem:
    ja: JIS Z 8102の語順どおりに、有彩色と、色みを帯びた無彩色の系統色名を書いた組み合わせはどれか。
    en: Which pair writes a chromatic name and a tinted-gray name in the Japanese word order of JIS Z 8102?
  choices:
    - ja: 「緑みの明るい青」と「青みの明るい灰色」
      en: '“Greenish light blue” and “bluish light gray”'
    - ja: 「明るい緑みの青」と「明るい青みの灰色」
      en: '“Light greenish blue” and “light bluish gray”'
    - ja: 「明るい緑みの青」と「青みの明るい灰色」
      en: '“Light greenish blue” and “bluish light gray”'
    - ja: 「緑みの明るい青」と「明るい青みの灰色」
      en: '“Greenish light blue” and “light bluish gray”'
  answerIndex: 2
  explanation:
    ja: 有彩色は「明度・彩度の修飾語＋色相の修飾語＋基本色名」の順に並べる。色みを帯びた無彩色では順序が入れ替わり、「色相の修飾語＋明度の修飾語＋基本色名」となる。両方を同じ語順にそろえるのは誤りである。
    en: A chromatic name runs tone modifier, hue modifier, basic name (明るい緑みの青). For a tinted neutral the modifiers swap, so that hue comes before lightness (青みの明るい灰色). Using one order for both is the usual mistake.
  basis:
    ja: JIS Z 8102:2001（修飾語の順序）
    en: JIS Z 8102:2001 (order of modifiers)

- id: q8-016
  type: choice
  stem:
    ja: 略号ltは、JIS Z 8102の修飾語にもPCCSのトーンにもある。それぞれの日本語の呼び方の組み合わせとして正しいものはどれか。
    en: The abbreviation lt appears both as a JIS Z 8102 modifier and as a PCCS tone. Which pair gives its Japanese name in each system?
  choices:
    - ja: JISは「うすい」、PCCSは「明るい」
      en: JIS usui (うすい), PCCS akarui (明るい)
    - ja: JISは「明るい」、PCCSは「浅い」
      en: JIS akarui (明るい), PCCS asai (浅い)
    - ja: JISは「浅い」、PCCSは「明るい」
      en: JIS asai (浅い), PCCS akarui (明るい)
    - ja: JISは「明るい」、PCCSは「薄い」
      en: JIS akarui (明るい), PCCS usui (薄い)
  answerIndex: 1
  explanation:
    ja: JISのltは「明るい」であるが、PCCSのltは「浅い」である。PCCSで「明るい」と呼ぶのはブライトトーン（b）、「薄い」はペールトーン（p）で、JISの修飾語に「浅い」はない。略号で色を伝えるときは、どの体系かを明示する必要がある。
    en: In JIS, lt is akarui; in PCCS it is asai. PCCS uses akarui for the bright tone (b) and usui for the pale tone (p), while JIS has no modifier asai. Always name the system when passing on an abbreviation.
  explanationFigure:
    kind: toneMap
    hue: 2
    marked: [b, lt, p]
    caption:
      ja: PCCSのb（明るい）・lt（浅い）・p（薄い）
      en: PCCS b (akarui), lt (asai) and p (usui)
  basis:
    ja: JIS Z 8102:2001、PCCSのトーン名
    en: JIS Z 8102:2001; PCCS tone names

- id: q8-017
  type: choice
  stem:
    ja: 「つよい青」の試作品に対し、「色相と明るさはほぼそのままで、彩度だけを大きく下げてほしい」と依頼された。修正後の色を表すJISの系統色名はどれか。
    en: A client looks at a “strong blue” sample and asks for much lower chroma with about the same hue and lightness. Which JIS systematic name describes the revised color?
  choices:
    - ja: 灰みの青
      en: Grayish blue (灰みの青)
    - ja: こい青
      en: Deep blue (こい青)
    - ja: ごくうすい青
      en: Very pale blue (ごくうすい青)
    - ja: ごく暗い青
      en: Very dark blue (ごく暗い青)
  answerIndex: 0
  explanation:
    ja: 「つよい」と「灰みの」はどちらも中程度の明度にあり、主に彩度が異なる。「ごくうすい」と「ごく暗い」も低彩度であるが、明度まで大きく変わってしまう。「こい」は、彩度を高く保ったまま明度を下げた範囲である。
    en: Strong and grayish both sit at medium lightness and differ mainly in chroma. Very pale and very dark are low in chroma too, but they change the lightness a great deal. Deep keeps the chroma high and lowers the lightness.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 3PB 4.5/8, label: { ja: つよい青, en: Strong blue } }
      - { color: 3PB 5/2.5, label: { ja: 灰みの青, en: Grayish blue } }
  basis:
    ja: JIS Z 8102:2001（明度及び彩度に関する修飾語）
    en: JIS Z 8102:2001 (lightness and chroma modifiers)

- id: q8-018
  type: choice
  stem:
    ja: 図は、JIS Z 8102で最も彩度の低い有彩色に付ける5種の修飾語の例を、緑について明度の順に並べたものである。4に当たる修飾語の略号はどれか。
    en: The figure shows greens for the five JIS Z 8102 modifiers of the lowest-chroma chromatic colors, in order of lightness. Which abbreviation belongs to swatch 4?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5G 8.5/2, label: '1' }
      - { color: 5G 7/2, label: '2' }
      - { color: 5G 5.5/2, label: '3' }
      - { color: 5G 3.5/2, label: '4' }
      - { color: 5G 2/2, label: '5' }
  choices:
    - dl
    - vd
    - mg
    - dg
  answerIndex: 3
  explanation:
    ja: 低彩度の範囲は明るい順に、ごくうすい（vp）、明るい灰みの（lg）、灰みの（mg）、暗い灰みの（dg）、ごく暗い（vd）と並ぶ。したがって4はdgで、vdはさらに暗い5である。dl（くすんだ）は、これらより彩度が高い範囲に付ける。
    en: From light to dark the low-chroma modifiers are very pale (vp), light grayish (lg), grayish (mg), dark grayish (dg) and very dark (vd). Swatch 4 is therefore dg, and vd is the still darker swatch 5. Dull (dl) belongs to a higher range of chroma.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5G 8.5/2, label: 1 vp }
      - { color: 5G 7/2, label: 2 lg }
      - { color: 5G 5.5/2, label: 3 mg }
      - { color: 5G 3.5/2, label: 4 dg }
      - { color: 5G 2/2, label: 5 vd }
  basis:
    ja: JIS Z 8102:2001（明度及び彩度に関する修飾語）
    en: JIS Z 8102:2001 (lightness and chroma modifiers)

- id: q8-019
  type: choice
  stem:
    ja: 図のQは、JISの系統色名で色相の修飾語が付かない「青」である。PとRの色相の表し方として適切な組み合わせはどれか。
    en: In JIS systematic names, Q in the figure is a plain blue with no hue modifier. How are the hues of P and R described?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: 7.5PB 3.5/11, label: 'P: 7.5PB' }
      - { color: 3PB 4/7.5, label: 'Q: 3PB' }
      - { color: 4B 4/6, label: 'R: 4B' }
  choices:
    - ja: Pは青みの紫、Rは青みの緑
      en: P is bluish purple; R is bluish green
    - ja: Pは赤みの青、Rは黄みの青
      en: P is reddish blue; R is yellowish blue
    - ja: Pは紫みの青、Rは緑みの青
      en: P is purplish blue; R is greenish blue
    - ja: Pは緑みの青、Rは紫みの青
      en: P is greenish blue; R is purplish blue
  answerIndex: 2
  explanation:
    ja: Pは群青色で「こい紫みの青」、Rは納戸色で「つよい緑みの青」である。青に付く色相の修飾語は「緑みの」と「紫みの」で、「赤みの青」とはいわない。「青みの紫」「青みの緑」では基本色名そのものが変わり、さらに離れた色相を指す。
    en: P is gunjo-iro, a deep purplish blue, and R is nando-iro, a strong greenish blue. Blue takes the modifiers greenish and purplish; there is no reddish blue. Bluish purple and bluish green change the basic name itself and denote hues farther away.
  basis:
    ja: JIS Z 8102:2001（色相に関する修飾語）
    en: JIS Z 8102:2001 (hue modifiers)

- id: q8-020
  type: choice
  stem:
    ja: バーリンとケイの説によれば、基本色彩語を三つだけもつ言語で、白と黒に加わる語が指す色はどれか。
    en: According to Berlin and Kay, when a language has only three basic color terms, which color joins white and black?
  choices:
    - ja: 青
      en: Blue
    - ja: 赤
      en: Red
    - ja: 黄
      en: Yellow
    - ja: 緑
      en: Green
  choiceSwatches:
    - [v18]
    - [v2]
    - [v8]
    - [v12]
  answerIndex: 1
  explanation:
    ja: この説では、白と黒の次に必ず赤が現れる。その後に緑と黄が加わり、青はさらに後、茶はその次である。空や草木の色として身近であっても、青や緑の語が早く独立するわけではない。
    en: In their sequence, red always follows white and black. Green and yellow come next, blue only after those, and then brown. Blue and green fill the sky and the landscape, yet their names do not separate out first.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: W, label: '1' }
      - { color: Bk, label: '1' }
      - { color: v2, label: '2' }
      - { color: v12, label: 3-4 }
      - { color: v8, label: 3-4 }
      - { color: v18, label: '5' }
      - { color: 5YR 3.5/4, label: '6' }
    caption:
      ja: 色彩語が現れる段階
      en: Stage at which each term appears
  basis:
    ja: バーリン、ケイ『基本の色彩語』（1969年）
    en: Berlin and Kay, Basic Color Terms (1969)

- id: q8-021
  type: choice
  stem:
    ja: JIS Z 8102で、代表的なマンセル値が同じである和色名と外来色名の組み合わせはどれか。
    en: Which Japanese name and borrowed name share the same representative Munsell notation in JIS Z 8102?
  choices:
    - ja: 桃色とピーチ
      en: Momo-iro (桃色) and peach
    - ja: 藤色とウィスタリア
      en: Fuji-iro (藤色) and wistaria
    - ja: 赤とレッド
      en: Aka (赤) and red
    - ja: 朱色とバーミリオン
      en: Shu-iro (朱色) and vermilion
  answerIndex: 3
  explanation:
    ja: 朱色とバーミリオンは、どちらも6R 5.5/14である。訳語どうしでも値が一致するとは限らず、桃色は2.5R 6.5/8のピンク、ピーチは3YR 8/3.5の淡い黄赤である。藤色とウィスタリア、赤とレッドも、それぞれ明度や彩度が異なる。
    en: 'Shu-iro and vermilion are both 6R 5.5/14. Names that translate each other need not match: momo-iro is a pink at 2.5R 6.5/8, while peach is a pale yellow red at 3YR 8/3.5. Fuji-iro and wistaria differ in value and chroma, and aka and red differ in value.'
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 6R 5.5/14, label: { ja: 朱色, en: Shu-iro } }
      - { color: 6R 5.5/14, label: { ja: バーミリオン, en: Vermilion } }
      - { color: 2.5R 6.5/8, label: { ja: 桃色, en: Momo-iro } }
      - { color: 3YR 8/3.5, label: { ja: ピーチ, en: Peach } }
  basis:
    ja: JIS Z 8102:2001（慣用色名の代表的な色記号）
    en: JIS Z 8102:2001 (notations of customary names)

- id: q8-022
  type: choice
  stem:
    ja: 図は慣用色名の栗色である。この色を表すJIS Z 8102の系統色名はどれか。
    en: The figure shows the customary color kuri-iro (chestnut). What is its systematic name in JIS Z 8102?
  figure:
    kind: swatches
    colors: [2YR 3.5/4]
  choices:
    - { ja: 暗い灰みの黄赤, en: Dark grayish yellow red (暗い灰みの黄赤) }
    - { ja: くすんだ赤みの茶, en: Dull reddish brown (くすんだ赤みの茶) }
    - { ja: つよい黄赤, en: Strong yellow red (つよい黄赤) }
    - { ja: 暗い灰みの赤紫, en: Dark grayish red purple (暗い灰みの赤紫) }
  answerIndex: 0
  explanation:
    ja: 栗色（2YR 3.5/4）は、黄赤の色相で明度も彩度も低いので「暗い灰みの黄赤」となる。「茶」は基本色名ではないため、系統色名には使わない。「つよい黄赤」は色相は同じでも、これよりずっと明るく鮮やかな橙の範囲である。
    en: Kuri-iro (2YR 3.5/4) is a yellow red of low value and low chroma, which makes it dark grayish yellow red. Brown is not a basic color name and never appears in a systematic name. Strong yellow red has the same hue but covers much lighter, more vivid oranges.
  basis:
    ja: JIS Z 8102:2001（栗色の系統色名）
    en: JIS Z 8102:2001 (systematic name of kuri-iro)
