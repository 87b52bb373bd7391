- id: q6-045
  type: recall
  stem:
    ja: プロセス印刷のCMYKのうち、墨版を表すKは何という語の頭文字か。
    en: In CMYK process printing, what does the K for the black plate stand for?
  recallAnswer:
    ja: キープレート（Key plate）
    en: Key plate
  explanation:
    ja: Kは輪郭や細部を担う基準の版、キープレートに由来し、日本語の「黒」の頭文字ではない。実際のC・M・Yのインキを重ねても暗い灰色にしかならないため、文字や暗部を引き締める墨版を加える。
    en: K comes from the key plate, which carries outline and detail, and not from the Japanese kuro or the last letter of “black.” Real C, M and Y inks overprint to only a dark gray, so black is added for text and shadows.
  basis:
    ja: プロセス印刷
    en: Process printing

- id: q6-046
  type: recall
  stem:
    ja: 金・銀や蛍光色、企業の指定色などを刷るため、CMYKの掛け合わせではなく、あらかじめ調合したインキで表す色を何というか。
    en: What is the term for a color printed with its own premixed ink rather than built from CMYK, as with metallics, fluorescents and corporate colors?
  recallAnswer:
    ja: 特色（スポットカラー）
    en: A spot color
  explanation:
    ja: 特色はCMYKの色域の外にある色や金属光沢を表現でき、網点の掛け合わせによる色のぶれも避けられる。その反面、1色ごとに専用の版が必要になる。CMYKで表す色はプロセスカラーという。
    en: Spot inks reach colors and metallic effects outside the CMYK gamut and avoid the drift of overprinted halftones. Each one needs its own plate, however. Colors built from CMYK are called process colors.
  basis:
    ja: 印刷インキの種類
    en: Types of printing ink

- id: q6-047
  type: recall
  stem:
    ja: 凹凸のない版で水と油の反発を利用し、インキをいったんゴムのブランケットに移してから紙に刷る印刷方式は何か。
    en: Which printing process uses a flat plate and the repulsion of oil and water, and transfers the ink to a rubber blanket before it reaches the paper?
  recallAnswer:
    ja: オフセット印刷（平版印刷）
    en: Offset lithography
  explanation:
    ja: 版の親油性の部分にだけインキが付き、親水性の部分は湿し水がインキをはじく。版が紙に直接触れず、細かな網点を高速で再現できるため、書籍やポスターなど商業印刷の主流である。
    en: Ink adheres only to the oil-receptive image areas, while water keeps it off the rest of the plate. The plate never touches the paper and reproduces fine dots at high speed, which makes offset the main process for books and posters.
  basis:
    ja: 印刷の版式
    en: Printing processes

- id: q6-048
  type: recall
  stem:
    ja: 印刷された網点がデータや版の上の大きさより太り、中間調が濃く見える現象を何というか。
    en: What is the term for halftone dots printing larger than they are in the data or on the plate, which darkens the midtones?
  recallAnswer:
    ja: ドットゲイン
    en: Dot gain
  explanation:
    ja: インキが押されて広がる物理的な要因と、紙の中で光が散乱する光学的な要因がある。インキがにじみやすい非塗工紙ではコート紙より大きくなるため、用紙に応じて網点をあらかじめ小さく補正する。
    en: It has a mechanical cause, ink spreading under pressure, and an optical one, light scattering inside the paper. Absorbent uncoated stock gains more than coated, so dots are reduced in advance to suit the paper.
  basis:
    ja: 網点による階調再現
    en: Halftone reproduction

- id: q6-049
  type: recall
  stem:
    ja: 多色印刷でCMYKの網点の角度を版ごとに変えるのは、規則的な網点どうしの干渉で生じる何を目立たなくするためか。
    en: In four-color printing, each plate’s halftone screen is set at a different angle. Which interference artifact is this meant to minimize?
  recallAnswer:
    ja: モアレ
    en: Moiré
  explanation:
    ja: 規則的な模様がわずかな角度の差で重なると、原稿にない縞模様が現れる。目立ちやすいC・M・Kの3版は互いに30度ずつ離し、目立ちにくいYはその間に15度の差で置くのが一般的である。
    en: Regular patterns overlapping at a slight angle create bands that are not in the original. The strong C, M and K screens are usually set 30 degrees apart, and the faint Y screen goes between two of them at 15 degrees.
  basis:
    ja: 網点のスクリーン角度
    en: Halftone screen angles

- id: q6-050
  type: recall
  stem:
    ja: 画像のデジタル化で、標本化した各画素の連続的な明るさを、256段階などのとびとびの値に置き換える工程を何というか。
    en: In digitizing an image, which step converts each sampled pixel’s continuous brightness into one of a fixed set of levels, such as 256?
  recallAnswer:
    ja: 量子化
    en: Quantization
  explanation:
    ja: デジタル化は、画像を画素に区切る標本化、明るさを段階に分ける量子化、それを2進数で表す符号化の順に進む。標本化の細かさは解像度を、量子化の細かさは階調の数を決める。
    en: Digitizing proceeds by sampling the image into pixels, quantizing their brightness into levels and coding those levels in binary. Sampling determines the resolution, and quantization the number of tones.
  basis:
    ja: 画像のデジタル化
    en: Image digitization

- id: q6-051
  type: recall
  stem:
    ja: R・G・Bの値をそれぞれ00、33、66、99、CC、FFに限った「ウェブセーフカラー」は、全部で何色か。
    en: The web-safe palette limits each of R, G and B to 00, 33, 66, 99, CC and FF. How many colors does it contain?
  recallAnswer:
    ja: 216色
    en: '216'
  explanation:
    ja: 3チャンネルがそれぞれ6段階なので、6×6×6=216色になる。256色しか表示できない機器が多かった時代に、環境が違っても同じ値で表示できる色として使われた。各8ビットのフルカラーは約1,677万色である。
    en: Six levels in each of three channels give 6×6×6 = 216. The palette dates from when many displays could show only 256 colors, and its values were available on all of them. Full color at 8 bits a channel has about 16.8 million.
  basis:
    ja: ウェブセーフカラー
    en: The web-safe palette

- id: q6-052
  type: recall
  stem:
    ja: ディスプレイやプリンタのRGB値・CMYK値を、XYZやCIELABの値に対応づける、機器の色特性を記述した標準形式のデータを何というか。
    en: What is the standard-format file that describes a display’s or printer’s color behavior by mapping its RGB or CMYK values to XYZ or CIELAB?
  recallAnswer:
    ja: ICCプロファイル
    en: An ICC profile
  explanation:
    ja: RGBやCMYKは機器に依存する値で、同じ数値でも機器が違えば色が変わる。カラーマネジメントでは、入力側と出力側のプロファイルを使い、機器に依存しない色空間を経由して値を変換する。
    en: RGB and CMYK values are device-dependent, so the same numbers give different colors on different devices. Color management uses a source and a destination profile to convert them by way of a device-independent color space.
  basis:
    ja: ICCのプロファイル仕様
    en: ICC profile specification

- id: q6-053
  type: recall
  stem:
    ja: 印刷物や色校正を評価する観察条件の国際規格ISO 3664が、基準の光としているCIEのイルミナントは何か。
    en: Which CIE illuminant does ISO 3664, the international standard for viewing prints and proofs, specify as its reference light?
  recallAnswer: D50
  explanation:
    ja: D50は相関色温度が約5000Kの昼光である。sRGBの白色点や一般の測色に使うD65（約6500K）より黄みが強いため、画面と印刷物を並べて比べるときは白の条件をそろえる必要がある。
    en: D50 is daylight with a correlated color temperature of about 5000 K. It is yellower than the D65, about 6500 K, used for sRGB and general colorimetry, so the whites must be matched before a screen and a print are compared side by side.
  basis:
    ja: ISO 3664
    en: ISO 3664

- id: q6-054
  type: recall
  stem:
    ja: 色分解で、明部から暗部までの全域にわたり、C・M・Yが重なってできるグレーの成分を墨版に置き換える手法を何というか。
    en: In color separation, which technique replaces the neutral part of overlapping C, M and Y with black across the whole tonal range?
  recallAnswer:
    ja: GCR（グレー成分置換）
    en: Gray component replacement (GCR)
  explanation:
    ja: 3色でつくっていたグレーを墨1色で表すため、総インキ量が減り、印刷中の色相のぶれも小さくなる。同じ置き換えを主に暗部に限って行う手法は、UCR（下色除去）と呼ばれる。
    en: Printing the gray with one black ink instead of three colors lowers total ink coverage and steadies hue on press. The same substitution limited mainly to the shadows is called undercolor removal (UCR).
  basis:
    ja: 印刷の色分解
    en: Color separation for print

- id: q6-055
  type: choice
  stem:
    ja: 白い紙に、プロセスインキをC0%・M50%・Y100%・K0%で刷った。最も近い色はどれか。
    en: Process inks are printed on white paper at C 0%, M 50%, Y 100%, K 0%. Which color is closest to the result?
  choices:
    - ja: 赤
      en: Red
    - ja: 黄緑
      en: Yellow-green
    - ja: ピンク
      en: Pink
    - ja: 橙
      en: Orange
  choiceSwatches:
    - [7.5R 4.5/14]
    - [7.5GY 7/10]
    - [5RP 7/8]
    - [7.5YR 7/13]
  answerIndex: 3
  explanation:
    ja: Yが短波長の光をほぼすべて吸収し、Mが中波長の光を半分程度吸収するので、長波長と残りの中波長の光で橙になる。Mも100%なら赤、Mの代わりにCが50%なら黄緑、Yを除いてM50%だけならピンクである。
    en: Yellow absorbs nearly all the short wavelengths and magenta about half the middle ones, and what remains looks orange. Magenta at 100% would give red, 50% cyan in its place yellow-green, and 50% magenta alone pink.
  basis:
    ja: プロセス印刷の色再現
    en: Color reproduction in process printing

- id: q6-056
  type: choice
  stem:
    ja: sRGBの16進カラーコード「#33CCCC」が表す色に最も近いものはどれか。
    en: 'Which color is closest to the sRGB hexadecimal code #33CCCC?'
  choices:
    - ja: 緑みの黄
      en: Greenish yellow
    - ja: 明るい青緑
      en: Bright blue-green
    - ja: 鮮やかな赤紫
      en: Vivid reddish purple
    - ja: 鮮やかな青紫
      en: Vivid violet-blue
  choiceSwatches:
    - [10Y 8/10]
    - [7.5BG 7.5/8]
    - [10P 5/18]
    - [7.5PB 3/18]
  answerIndex: 1
  explanation:
    ja: コードは2桁ずつR、G、Bの強さを表し、33は10進数の51、CCは204である。Rが弱くGとBが等しく強いので、シアン系の色になる。Bが弱ければ黄、Gが弱ければマゼンタの系統である。
    en: The pairs of digits give R, G and B, with 33 equal to 51 and CC to 204. Weak red with equally strong green and blue makes a cyan. Weak blue would give a yellow and weak green a magenta.
  basis:
    ja: sRGB（IEC 61966-2-1）、加法混色
    en: sRGB (IEC 61966-2-1); additive mixture

- id: q6-057
  type: choice
  stem:
    ja: 印刷方式と版の形式の組み合わせとして、正しいものはどれか。
    en: Which pairing of a printing process with its type of plate is correct?
  choices:
    - ja: スクリーン印刷と凸版
      en: Screen printing and a relief plate
    - ja: 活版印刷と平版
      en: Letterpress and a flat plate
    - ja: グラビア印刷と凹版
      en: Gravure and a recessed plate
    - ja: フレキソ印刷と孔版
      en: Flexography and a stencil
  answerIndex: 2
  explanation:
    ja: グラビア印刷は、版の小さなくぼみにためたインキを転写する凹版で、写真や食品の包装フィルムに使われる。スクリーン印刷は網目からインキを押し出す孔版、活版印刷とフレキソ印刷は出っ張りにインキを付ける凸版である。
    en: Gravure transfers ink from tiny cells sunk into the plate and is used for photographs and food packaging film. Screen printing pushes ink through a stencil, while letterpress and flexography both ink a raised surface.
  basis:
    ja: 印刷の版式
    en: Printing processes

- id: q6-058
  type: choice
  stem:
    ja: 数千色の滑らかな階調と半透明の影を含むロゴを、画素の色を変えずにウェブ用に保存したい。適切な形式はどれか。
    en: A logo has smooth gradients of thousands of colors and a semitransparent shadow. Which format saves it for the web without altering any pixel’s color?
  choices:
    - ja: フルカラーのPNG
      en: Full-color PNG
    - ja: 最高画質のJPEG
      en: Top-quality JPEG
    - ja: 透過GIF
      en: Transparent GIF
    - ja: インデックスカラーのPNG
      en: Indexed PNG
  answerIndex: 0
  explanation:
    ja: フルカラーのPNGは可逆圧縮で、画素ごとの透明度も保存できる。通常のJPEGは画質を上げても非可逆圧縮で、透明を扱えない。GIFやインデックスカラーのPNGは256色までなので、減色によって階調が失われる。
    en: Full-color PNG compresses losslessly and stores transparency for each pixel. Ordinary JPEG is lossy even at top quality and has no transparency. GIF and indexed PNG hold at most 256 colors, so the gradients would be reduced.
  basis:
    ja: PNG、JPEG、GIFの仕様
    en: The PNG, JPEG and GIF specifications

- id: q6-059
  type: choice
  stem:
    ja: 図は、プロセスインキのうち2色をそれぞれ白い紙にベタ刷りしたときの分光反射率である。この2色を重ねて刷ると何色になるか。
    en: The figure shows the reflectance of two process inks, each printed solid on white paper. What color results when they are overprinted?
  figure:
    kind: spectrum
    yAxis: reflectance
    curves:
      - points:
          [[380, 0.35], [460, 0.72], [510, 0.6], [560, 0.18], [610, 0.05], [700, 0.06], [780, 0.1]]
        label: P
      - points:
          [
            [380, 0.25],
            [440, 0.4],
            [490, 0.15],
            [540, 0.04],
            [580, 0.15],
            [620, 0.75],
            [700, 0.85],
            [780, 0.86],
          ]
        label: Q
  choices:
    - ja: 緑
      en: Green
    - ja: 黄みの赤
      en: Yellowish red
    - ja: 青紫
      en: Violet-blue
    - ja: 灰色
      en: Neutral gray
  answerIndex: 2
  explanation:
    ja: 長波長を吸収するPはシアン、中波長を吸収するQはマゼンタである。重ねると両方の吸収が働き、どちらも通す短波長の光だけが残るので青紫になる。緑はシアンとイエロー、赤はマゼンタとイエローの重なりである。
    en: P absorbs long wavelengths and is cyan, and Q absorbs middle ones and is magenta. Overprinted, both absorb, leaving only the short wavelengths that each lets through, which look violet-blue. Green comes from cyan with yellow and red from magenta with yellow.
  basis:
    ja: プロセスインキの減法混色
    en: Subtractive mixture of process inks

- id: q6-060
  type: choice
  stem:
    ja: 図は、淡い緑に見える印刷面を拡大したときに現れる色と、その面積の割合である。この面で起きている混色の説明として正しいものはどれか。
    en: The figure shows the colors, and their shares of area, seen when a printed pale green is magnified. Which describes the mixture at work?
  figure:
    kind: swatches
    colors:
      - { color: N9.5, label: { ja: 紙, en: Paper }, ratio: 36 }
      - { color: 10B 6/10, label: C, ratio: 24 }
      - { color: 7.5Y 9/11, label: Y, ratio: 24 }
      - { color: 2.5G 5.5/10, label: C+Y, ratio: 16 }
  choices:
    - ja: 重なりは減法混色、面全体は併置加法混色
      en: Subtractive in the overlaps, juxtaposed additive overall
    - ja: 重なりは同時加法混色、面全体は減法混色
      en: Simultaneous additive in the overlaps, subtractive overall
    - ja: 重なりは減法混色、面全体は継時加法混色
      en: Subtractive in the overlaps, successive additive overall
    - ja: 重なりも面全体も、減法混色だけによる
      en: Subtractive alone, both in the overlaps and overall
  answerIndex: 0
  explanation:
    ja: シアンとイエローの網点が重なった部分は、減法混色で緑になる。紙の白、シアン、イエロー、緑の小さな領域は目で見分けられず、併置加法混色で平均されて淡い緑に見える。網点印刷は2種類の混色を併用している。
    en: Where cyan and yellow dots overlap they mix subtractively to green. The tiny areas of white, cyan, yellow and green are too small to resolve and average, by juxtaposed additive mixture, to pale green. Halftone printing uses both kinds of mixture.
  basis:
    ja: 網点による色再現
    en: Halftone color reproduction

- id: q6-061
  type: choice
  stem:
    ja: AMスクリーンと比べたとき、FMスクリーンによる濃淡の表し方として正しいものはどれか。
    en: In contrast to AM screening, how does FM screening render light and dark tones?
  choices:
    - ja: 点の間隔は一定で、大きさを変える
      en: It keeps dot spacing fixed and varies dot size
    - ja: 点の配置は一定で、インキの厚さを変える
      en: It keeps the dots fixed and varies ink thickness
    - ja: 点の面積は一定で、並ぶ角度を変える
      en: It keeps dot area fixed and varies the screen angle
    - ja: 点の大きさは一定で、密度を変える
      en: It keeps dot size fixed and varies dot density
  answerIndex: 3
  explanation:
    ja: FMスクリーンは、同じ大きさの微小な点を不規則に配置し、その数の多少で濃淡を表す。規則的な並びがないのでモアレが生じにくい。等間隔に並べた点の大小で濃淡を表すのがAMスクリーンである。
    en: FM screening scatters tiny dots of one size irregularly and shows tone by how many there are. With no regular grid, it is largely free of moiré. Evenly spaced dots of varying size are AM screening.
  basis:
    ja: 網点のスクリーニング
    en: Halftone screening

- id: q6-062
  type: choice
  stem:
    ja: 画像の解像度をスクリーン線数の2倍とする。175線の印刷で、写真を幅101.6mm（4インチ）で載せるのに必要な横の画素数はどれか。
    en: Image resolution is to be twice the screen ruling. How many pixels wide must a photo be to print 101.6 mm (4 inches) wide with a 175-line screen?
  choices:
    - ja: 350画素
      en: 350 pixels
    - ja: 700画素
      en: 700 pixels
    - ja: 1,400画素
      en: 1,400 pixels
    - ja: 3,556画素
      en: 3,556 pixels
  answerIndex: 2
  explanation:
    ja: 線数は1インチあたりの網点の数なので、必要な解像度は175×2=350 ppi、幅4インチでは1,400画素になる。700画素は2倍にするのを忘れた値、3,556画素は350を1cmあたりの数と取り違えた値である。
    en: Screen ruling counts halftone lines per inch, so the image needs 175×2 = 350 ppi, or 1,400 pixels across 4 inches. The figure 700 omits the doubling, and 3,556 mistakes 350 for a count per centimeter.
  basis:
    ja: スクリーン線数と画像解像度
    en: Screen ruling and image resolution

- id: q6-063
  type: choice
  stem:
    ja: 図の三角形はsRGBの色域で、4点はいずれもその外にある。Adobe RGBの色域には含まれる点はどれか。
    en: The triangle in the figure is the sRGB gamut, and all four points lie outside it. Which one is inside the Adobe RGB gamut?
  figure:
    kind: chromaticity
    gamuts:
      - { name: srgb, label: sRGB }
    points:
      - { x: 0.68, y: 0.31, label: P }
      - { x: 0.23, y: 0.56, label: Q }
      - { x: 0.5, y: 0.19, label: R }
      - { x: 0.34, y: 0.115, label: S }
  choices: [P, Q, R, S]
  answerIndex: 1
  explanation:
    ja: Adobe RGBは赤と青の原色の色度がsRGBと同じで、緑の原色だけが外側にある。そのため色域が広がるのは主に緑からシアンにかけてであり、赤、赤紫、青紫の側の境界は変わらない。
    en: Adobe RGB shares its red and blue primaries with sRGB, and only its green lies farther out. The gain is therefore mainly in greens and cyans, while the boundary along red, magenta and violet is unchanged.
  explanationFigure:
    kind: chromaticity
    gamuts:
      - { name: srgb, label: sRGB }
      - { name: adobeRgb, label: Adobe RGB }
    points:
      - { x: 0.68, y: 0.31, label: P }
      - { x: 0.23, y: 0.56, label: Q }
      - { x: 0.5, y: 0.19, label: R }
      - { x: 0.34, y: 0.115, label: S }
  basis:
    ja: IEC 61966-2-1、Adobe RGB (1998)
    en: IEC 61966-2-1; Adobe RGB (1998)

- id: q6-064
  type: choice
  stem:
    ja: Adobe RGBで作成した新緑の写真が、RGB値を変換されないままsRGBの画像として表示された。見え方はどうなるか。
    en: A photo of fresh foliage made in Adobe RGB is displayed as if it were sRGB, with its RGB values unconverted. How does it look?
  choices:
    - ja: 緑の彩度が上がり、派手に見える
      en: The greens gain saturation and look garish
    - ja: 白色点がずれ、全体が黄みを帯びる
      en: The white point shifts and everything looks yellowish
    - ja: 数値が同じなので、見え方も変わらない
      en: The numbers are the same, so nothing changes
    - ja: 緑の彩度が下がり、くすんで見える
      en: The greens lose saturation and look dull
  answerIndex: 3
  explanation:
    ja: RGB値は各色空間の原色をどれだけ使うかを示すだけなので、同じ値でも色域の狭いsRGBでは彩度の低い色になる。両者の白色点はともにD65で、白はずれない。色を保つには、プロファイルに基づいて値を変換する。
    en: RGB values say only how much of each primary to use, so the same values give weaker colors in the smaller sRGB gamut. Both spaces have a D65 white, so white does not shift. Keeping the colors requires converting the values with the profiles.
  basis:
    ja: ICCのカラーマネジメント
    en: ICC color management

- id: q6-065
  type: choice
  stem:
    ja: sRGBの規格どおりに表示したとき、(R, G, B) = (128, 128, 128) の灰色の輝度は、白 (255, 255, 255) の約何%か。
    en: On a display that follows the sRGB standard, about what percentage of the luminance of white (255, 255, 255) does the gray (128, 128, 128) have?
  choices:
    - ja: 約13%
      en: About 13%
    - ja: 約22%
      en: About 22%
    - ja: 約50%
      en: About 50%
    - ja: 約73%
      en: About 73%
  answerIndex: 1
  explanation:
    ja: sRGBの値と輝度は比例せず、輝度は値のおよそ2.2乗に従うので、0.5の2.2乗で約22%になる。50%は比例すると考えた場合、73%は指数を逆数にした場合の値である。この特性により、目が差に敏感な暗部に多くの階調が割り当てられる。
    en: Luminance is not proportional to the sRGB value but follows roughly its 2.2 power, and 0.5 to that power is about 22%. Assuming proportionality gives 50%, and inverting the exponent gives 73%. The curve devotes more levels to dark tones, where the eye is most sensitive to differences.
  basis:
    ja: sRGB（IEC 61966-2-1）
    en: sRGB (IEC 61966-2-1)

- id: q6-066
  type: choice
  stem:
    ja: 白い校正用紙の上で、本番の新聞用紙の灰色がかった紙の色まで再現したい。選ぶべきICCのレンダリングインテントはどれか。
    en: You want a proof on white stock to reproduce even the grayish paper color of the final newsprint. Which ICC rendering intent should you choose?
  choices:
    - ja: 相対的な色域を維持
      en: Relative colorimetric
    - ja: 知覚的
      en: Perceptual
    - ja: 絶対的な色域を維持
      en: Absolute colorimetric
    - ja: 彩度
      en: Saturation
  answerIndex: 2
  explanation:
    ja: 絶対的な色域を維持する方式は、元の紙の白を測色値のまま再現するので、校正用紙に薄くインキをのせて紙の色を模擬する。相対的な方式は元の白を出力用紙の白に置き換える。知覚的は階調の関係を保つ写真向け、彩度は鮮やかさを優先するグラフ向けである。
    en: The absolute colorimetric intent reproduces the source’s paper white as measured, laying a light tint on the proof to simulate it. The relative intent maps that white to the proofing stock’s own. Perceptual preserves tonal relationships for photographs, and saturation favors vividness for charts.
  basis:
    ja: ICCのプロファイル仕様
    en: ICC profile specification
