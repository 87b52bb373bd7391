- id: q6-001
  type: recall
  stem:
    ja: 水に溶ける染料を金属塩などで不溶化し、顔料として使えるようにした色材を何というか。
    en: What is the name for a colorant made by rendering a water-soluble dye insoluble, for example with a metal salt, so that it works as a pigment?
  recallAnswer:
    ja: レーキ（レーキ顔料）
    en: A lake (lake pigment)
  explanation:
    ja: 色材は大きく、水や溶剤に溶ける染料と、溶けずに粒子のまま分散する顔料に分けられる。レーキは染料に由来するが不溶性なので顔料として扱われ、印刷インキや化粧品などに使われる。
    en: Broadly, dyes dissolve in water or solvent, while pigments stay dispersed as particles. A lake starts as a dye but is insoluble, so it counts as a pigment and is used in printing inks and cosmetics.
  basis:
    ja: 色材の分類
    en: Classification of colorants

- id: q6-002
  type: recall
  stem:
    ja: 水にほとんど溶けず、微粒子の状態で染浴に加えて、疎水性のポリエステルを染める染料は何か。
    en: Which class of dye is barely soluble in water and is added to the bath as fine particles to color hydrophobic polyester?
  recallAnswer:
    ja: 分散染料
    en: Disperse dye
  explanation:
    ja: ポリエステルは水になじまず構造が密なため、水溶性の染料では染まりにくい。分散染料は、高温で緩んだ繊維の内部に入り込んで染着する。アクリルにはカチオン染料、ナイロンには酸性染料が主に使われる。
    en: Polyester repels water and has a tight structure, so water-soluble dyes barely color it. Disperse dye moves into the fiber when heat loosens that structure. Acrylic mainly takes cationic dyes and nylon acid dyes.
  basis:
    ja: 染料の種属と適用繊維
    en: Dye classes and their fibers

- id: q6-003
  type: recall
  stem:
    ja: 綿などのセルロース繊維と化学結合をつくって染着し、鮮やかで洗濯にも強い染料は何か。
    en: Which class of dye forms a chemical bond with cellulose fibers such as cotton, giving bright shades that withstand washing?
  recallAnswer:
    ja: 反応染料
    en: Reactive dye
  explanation:
    ja: 反応染料は繊維の分子と共有結合するため、洗っても落ちにくい。同じく綿を染める直接染料は、弱い分子間の力で吸着するだけなので、手軽な反面、鮮やかさと洗濯への強さで劣る。
    en: A reactive dye bonds covalently to the fiber, so it resists washing out. Direct dyes also color cotton but are held only by weak intermolecular forces, which makes them easy to use but duller and less fast.
  basis:
    ja: 染料の種属と染着の仕組み
    en: Dye classes and how they fix

- id: q6-004
  type: recall
  stem:
    ja: 白色顔料の酸化チタンには主に二つの結晶形がある。塗膜を劣化させにくく、屋外用の塗料に使われるのは何形か。
    en: The white pigment titanium dioxide is made in two main crystal forms. Which one degrades the paint film less and is used in exterior paints?
  recallAnswer:
    ja: ルチル形
    en: Rutile
  explanation:
    ja: 酸化チタンは屈折率が高く、光を強く散乱して下地を隠す。もう一方のアナターゼ形は、紫外線を受けると周囲の樹脂を分解しやすく、表面が粉状になるため、主に屋内用に使われる。
    en: Titanium dioxide has a high refractive index and hides the substrate by scattering light strongly. The other form, anatase, more readily breaks down the surrounding resin under ultraviolet light and chalks, so it is used mainly indoors.
  basis:
    ja: 無機顔料の性質
    en: Properties of inorganic pigments

- id: q6-005
  type: recall
  stem:
    ja: 塗料を構成する4成分のうち、顔料をつなぎ留めて塗膜の本体となる成分は何か。
    en: Of the four components of paint, which one binds the pigment and forms the body of the dried film?
  recallAnswer:
    ja: 樹脂（バインダー）
    en: The resin (binder)
  explanation:
    ja: 塗料は樹脂、顔料、溶剤、添加剤からなる。顔料は自分では物に付着できず、樹脂が固まることで表面に固定される。溶剤は塗りやすい粘度にするための成分で、乾燥時に揮発して塗膜には残らない。
    en: Paint consists of resin, pigment, solvent and additives. Pigment cannot stick by itself and is fixed to the surface as the resin hardens. The solvent only adjusts viscosity and evaporates as the paint dries.
  basis:
    ja: 塗料の構成
    en: Composition of paint

- id: q6-006
  type: recall
  stem:
    ja: 顔料を高濃度に練り込んだ樹脂ペレットで、成形時に無着色の樹脂で薄めて使う着色剤を何というか。
    en: What is the name for resin pellets loaded with concentrated pigment that are diluted with uncolored resin during molding?
  recallAnswer:
    ja: マスターバッチ
    en: Masterbatch
  explanation:
    ja: マスターバッチは粉が飛散せず、混ぜる割合で色の濃さを調整できる。初めから製品と同じ濃度に着色してあるものは着色ペレット、粉末状の着色剤はドライカラーという。
    en: Masterbatch raises no dust, and the mixing ratio sets the depth of color. Pellets already colored to the final strength are called precolored compound, and colorant in powder form is dry color.
  basis:
    ja: プラスチックの内部着色
    en: Mass coloration of plastics

- id: q6-007
  type: recall
  stem:
    ja: アルミニウムの表面に電解で多孔質の皮膜をつくる処理で、その孔に染料を入れると金属感のある着色ができるものを何というか。
    en: Which electrolytic treatment grows a porous film on aluminum that can then be dyed without losing its metallic look?
  recallAnswer:
    ja: 陽極酸化処理（アルマイト）
    en: Anodizing
  explanation:
    ja: アルミニウムを陽極として電解すると、微細な孔をもつ酸化皮膜ができる。孔に染料を吸着させてから封孔するので、色がはがれにくい。表面に別の金属を析出させるめっきとは原理が異なる。
    en: With aluminum as the anode, electrolysis grows an oxide film full of tiny pores. The pores take up dye and are then sealed, so the color does not peel. Plating works differently, by depositing another metal on the surface.
  basis:
    ja: アルミニウムの表面処理
    en: Surface treatment of aluminum

- id: q6-008
  type: recall
  stem:
    ja: 金型に細かな凹凸をつけ、樹脂の成形品に皮革や梨地などの模様を写し取る表面加工を何というか。
    en: What is the finish in which fine relief on a mold transfers a leather-like or satin pattern to a molded plastic part?
  recallAnswer:
    ja: シボ加工
    en: Mold texturing (graining)
  explanation:
    ja: シボ加工は塗装をせずに光沢を抑え、傷や汚れを目立ちにくくする。同じ樹脂でもシボの深さや形で光の散り方が変わり色が違って見えるため、色見本は同じシボの面で確認する。
    en: Texturing lowers gloss without paint and makes scratches and smudges less visible. The depth and shape of the grain change how the same resin scatters light, so color is approved on a sample with the same texture.
  basis:
    ja: 樹脂成形品の表面仕上げ
    en: Surface finishing of molded plastics

- id: q6-009
  type: recall
  stem:
    ja: 染色物の耐光堅ろう度を判定するとき、試料と一緒に光に当てる、1級から8級までの標準染色布を何というか。
    en: What is the set of standard dyed cloths, graded 1 to 8, that is exposed alongside a sample to rate its fastness to light?
  recallAnswer:
    ja: ブルースケール
    en: The blue scale (blue wool standards)
  explanation:
    ja: ブルースケールは、退色しやすさの異なる青色染料で染めた8種の毛織物で、級が大きいほど光に強い。試料と同程度に退色した布の級を耐光堅ろう度とする。洗濯や摩擦の判定には1〜5級のグレースケールを使う。
    en: The blue scale is eight wool cloths dyed with blues that fade at different rates, a higher grade being more resistant. The sample takes the grade of the cloth that faded as much as it did. Washing and rubbing are rated on gray scales from 1 to 5.
  basis:
    ja: JIS L 0841
    en: JIS L 0841

- id: q6-010
  type: recall
  stem:
    ja: 目標色の分光反射率と色材の基礎データから、染料や顔料の配合をコンピュータで算出する技術を何というか。
    en: What is the technique that calculates a dye or pigment recipe from the target’s spectral reflectance and a database of colorants?
  recallAnswer:
    ja: CCM（コンピュータ・カラー・マッチング）
    en: Computer color matching (CCM)
  explanation:
    ja: CCMは、色材ごとの光の吸収と散乱のデータから混合後の反射率を予測し、目標に合う処方を求める。計算には主にクベルカ・ムンクの理論が使われてきた。熟練者の勘に頼る調色より、試作の回数を減らせる。
    en: CCM predicts a mixture’s reflectance from each colorant’s absorption and scattering and solves for a recipe that meets the target. The calculation has mostly relied on Kubelka-Munk theory. It needs fewer trials than matching by experience alone.
  basis:
    ja: クベルカ・ムンクの理論
    en: Kubelka-Munk theory

- id: q6-011
  type: choice
  stem:
    ja: インディゴなどの建染め染料で綿を染める工程として、正しいものはどれか。
    en: Which describes how cotton is dyed with a vat dye such as indigo?
  choices:
    - ja: 酸化して水に溶かし、繊維に吸わせてから還元する
      en: Oxidize it to dissolve it, let the fiber absorb it, then reduce it
    - ja: 酸性の湯に溶かし、繊維とイオン結合させる
      en: Dissolve it in a hot acid bath and bond it ionically to the fiber
    - ja: 還元して水に溶かし、繊維に吸わせてから酸化する
      en: Reduce it to dissolve it, let the fiber absorb it, then oxidize it
    - ja: 熱湯で煮出し、繊維に吸わせてから金属塩で定着させる
      en: Boil it out, let the fiber absorb it, then fix it with a metal salt
  answerIndex: 2
  explanation:
    ja: 建染め染料は水に溶けないため、還元して可溶性にしてから繊維に吸収させ、空気などで酸化して元の不溶性の色素に戻す。イオン結合で染まるのは羊毛などに対する酸性染料、金属塩で定着させるのは媒染染料である。
    en: A vat dye is insoluble, so it is reduced to a soluble form, absorbed, and then oxidized, often by air, back into the insoluble color. Ionic bonding is how acid dyes fix on wool, and fixing with a metal salt describes mordant dyes.
  basis:
    ja: 建染め
    en: Vat dyeing

- id: q6-012
  type: choice
  stem:
    ja: 繊維と、その染色に主に使われる染料の組み合わせとして、誤っているものはどれか。
    en: Which pairing of a fiber with a dye class commonly used on it is wrong?
  choices:
    - ja: 麻と酸性染料
      en: Linen and acid dye
    - ja: 絹と酸性染料
      en: Silk and acid dye
    - ja: アクリルとカチオン染料
      en: Acrylic and cationic dye
    - ja: レーヨンと直接染料
      en: Rayon and direct dye
  answerIndex: 0
  explanation:
    ja: 酸性染料は、アミノ基をもつ羊毛、絹、ナイロンに染着する。麻は綿やレーヨンと同じセルロース繊維なので酸性染料では染まりにくく、直接染料や反応染料、建染め染料を使う。
    en: Acid dyes fix on fibers with amino groups, namely wool, silk and nylon. Linen is a cellulose fiber like cotton and rayon, so it takes direct, reactive or vat dyes instead.
  basis:
    ja: 染料の種属と適用繊維
    en: Dye classes and their fibers

- id: q6-013
  type: choice
  stem:
    ja: 有機顔料と比べたとき、酸化鉄などの無機顔料に一般的に見られる傾向はどれか。
    en: Compared with organic pigments, what tendency do inorganic pigments such as iron oxides generally show?
  choices:
    - ja: 耐候性で劣るが、鮮やかさと着色力に優れる
      en: Less weatherproof, but more vivid and stronger in tint
    - ja: 隠ぺい力で劣るが、透明性と鮮やかさに優れる
      en: Less opaque, but clearer and more vivid
    - ja: 鮮やかさで劣るが、耐候性と隠ぺい力に優れる
      en: Less vivid, but better in weathering and hiding
    - ja: 耐熱性で劣るが、色数の多さと着色力に優れる
      en: Less heat-stable, but wider in range and stronger in tint
  answerIndex: 2
  explanation:
    ja: 無機顔料は金属の酸化物などからなり、色は落ち着いているが光や熱に強く、下地をよく隠す。鮮やかさ、着色力、透明性、色数の多さは、いずれも有機顔料の長所である。
    en: Inorganic pigments are compounds such as metal oxides, subdued in color but resistant to light and heat and good at hiding. Vividness, tinting strength, transparency and a wide range of shades are all strengths of organic pigments.
  basis:
    ja: 顔料の分類
    en: Classification of pigments

- id: q6-014
  type: choice
  stem:
    ja: 紺色の生地の洗濯堅ろう度が「変退色4-5級、汚染2級」であった。この結果の解釈として正しいものはどれか。
    en: A navy fabric’s fastness to washing is reported as “color change 4-5, staining 2.” What does this mean?
  choices:
    - ja: 生地の色は変わりにくいが、他の布へ色が移りやすい
      en: It keeps its color well but readily stains other cloth
    - ja: 生地の色は変わりやすいが、他の布へは色が移りにくい
      en: It loses its color readily but hardly stains other cloth
    - ja: 生地の色は変わりにくいが、付いた汚れが落ちにくい
      en: It keeps its color well but holds on to dirt
    - ja: 生地の色は変わりやすく、他の布の色も吸いやすい
      en: It loses its color readily and picks up other dyes
  answerIndex: 0
  explanation:
    ja: 変退色も汚染もグレースケールで1〜5級に判定し、数字が大きいほど良い。汚染とは、一緒に洗った添付白布への色移りのことで、生地自体の汚れやすさではない。この生地を白い生地と縫い合わせると、色移りのおそれがある。
    en: Both color change and staining are rated from 1 to 5 on gray scales, and higher is better. Staining means dye transferred to an attached white cloth, not how easily the fabric itself gets dirty. Sewn next to white fabric, this navy would be likely to bleed.
  basis:
    ja: JIS L 0804、JIS L 0805
    en: JIS L 0804; JIS L 0805

- id: q6-015
  type: choice
  stem:
    ja: 図は、同じ白布を加工前（P）と加工後（Q）に、紫外線を含む光で測った見かけの反射率である。この加工に使われたものはどれか。
    en: The figure shows the apparent reflectance of one white cloth before (P) and after (Q) a treatment, measured under light that includes ultraviolet. What was applied?
  figure:
    kind: spectrum
    yAxis: reflectance
    curves:
      - points: [[380, 0.5], [440, 0.63], [500, 0.71], [580, 0.75], [780, 0.77]]
        label: P
      - points:
          [[380, 0.2], [405, 0.5], [440, 0.97], [480, 0.82], [530, 0.75], [600, 0.75], [780, 0.77]]
        label: Q
  choices:
    - ja: 青色の染料
      en: A blue tinting dye
    - ja: 酸化漂白剤
      en: An oxidizing bleach
    - ja: 紫外線吸収剤
      en: An ultraviolet absorber
    - ja: 蛍光増白剤
      en: An optical brightener
  answerIndex: 3
  explanation:
    ja: 加工後は紫外に近い側が下がり、440nm付近に山ができているので、紫外線を吸収して青い光を出す蛍光増白剤である。青色の染料は黄の波長域を吸収するだけで光を足せない。漂白は短波長側をなだらかに上げ、紫外線吸収剤は紫外側を下げるが、どちらも山はつくらない。
    en: The treated cloth dips near the ultraviolet and peaks near 440 nm, the mark of a brightener that absorbs UV and emits blue. A blue dye can only absorb yellow light, not add any. Bleach lifts the short-wave end smoothly and a UV absorber lowers it, but neither creates a peak.
  basis:
    ja: 蛍光増白の原理
    en: Principle of fluorescent whitening

- id: q6-016
  type: choice
  stem:
    ja: 図は、一枚の塗装板を、正反射の方向から15°、45°、110°離れた角度で測った色である。この塗膜に含まれると考えられる材料はどれか。
    en: The figure shows one painted panel measured at 15°, 45° and 110° away from the specular direction. Which material does the coating most likely contain?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: N9, label: 15° }
      - { color: N6, label: 45° }
      - { color: N3.5, label: 110° }
  choices:
    - ja: 酸化チタンの微粒子
      en: Titanium dioxide particles
    - ja: アルミニウムの細かな薄片
      en: Thin flakes of aluminum metal
    - ja: つや消し用のシリカ粉
      en: Silica matting powder
    - ja: 蛍光顔料
      en: Fluorescent pigment
  answerIndex: 1
  explanation:
    ja: メタリック塗装では、塗膜と平行に並んだアルミニウムの薄片が小さな鏡として働き、正反射に近い角度で明るく、離れた角度で暗くなる。このため複数の角度で測色する。酸化チタンやつや消し剤は光を拡散させるので、これほどの明度変化は生まない。
    en: In metallic paint, aluminum flakes lying parallel to the surface act as tiny mirrors, so it is light near the specular angle and dark far from it. That is why it is measured at several angles. Titanium dioxide and matting agents diffuse light and produce no such swing in lightness.
  basis:
    ja: メタリック塗装と多角度測色
    en: Metallic coatings and multi-angle colorimetry

- id: q6-017
  type: choice
  stem:
    ja: 酸化チタンで被覆した雲母の干渉パール顔料を、白と黒の下地に塗り比べた。結果として正しいものはどれか。
    en: An interference pearl pigment, mica coated with titanium dioxide, is applied over a white base and a black base. What happens?
  choices:
    - ja: 白地では透過光が反射され、干渉色が鮮やかに見える
      en: White returns the transmitted light, so the interference color is strong
    - ja: 黒地では透過光が吸収され、干渉色が鮮やかに見える
      en: Black absorbs the transmitted light, so the interference color is strong
    - ja: 黒地では反射光が吸収され、干渉色の補色が見える
      en: Black absorbs the reflected light, so the complementary color appears
    - ja: 顔料が下地を完全に隠すため、どちらも同じ色に見える
      en: The pigment hides the base completely, so both panels look the same color
  answerIndex: 1
  explanation:
    ja: パール顔料は半透明で、干渉色を反射し、その補色の光を透過する。黒地は透過光を吸収するので干渉色だけが目に届く。白地では透過光がはね返って干渉色と混ざり、白っぽい光沢になる。
    en: Pearl pigment is translucent, reflecting its interference color and transmitting the complement. A black base absorbs the transmitted light, so only the interference color reaches the eye. A white base sends that light back to mix with it, leaving a whitish luster.
  basis:
    ja: 薄膜干渉、雲母チタン
    en: Thin-film interference; titanium-coated mica

- id: q6-018
  type: choice
  stem:
    ja: 同じ濃紺の樹脂で、鏡面仕上げとつや消し仕上げの板をつくった。光源が映り込まない角度で比べたとき、つや消し面は鏡面に対してどう見えるか。
    en: Two plaques of the same navy resin are given a mirror finish and a matte finish. Viewed at an angle that avoids the lamp’s reflection, how does the matte one compare?
  choices:
    - ja: 明度が高く、彩度も高く見える
      en: Lighter and more saturated
    - ja: 明度が低く、彩度が高く見える
      en: Darker and more saturated
    - ja: 明度が低く、彩度も低く見える
      en: Darker and less saturated
    - ja: 明度が高く、彩度が低く見える
      en: Lighter and less saturated
  answerIndex: 3
  explanation:
    ja: 表面で反射する光は色材の吸収を受けず、光源の色のままである。鏡面ではこの光が正反射の方向へ逃げるが、つや消し面ではあらゆる方向に散って内部からの色に重なるため、白っぽく見える。
    en: Light reflected at the surface never meets the colorant and keeps the color of the source. A mirror finish sends it off in the specular direction, but a matte finish scatters it everywhere, veiling the body color with white.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 5PB 2/6, label: { ja: 鏡面, en: Mirror finish } }
      - { color: 5PB 3/4, label: { ja: つや消し, en: Matte finish } }
  basis:
    ja: 正反射と拡散反射
    en: Specular and diffuse reflection

- id: q6-019
  type: choice
  stem:
    ja: 図は、一種類の染料の濃度だけを変えて染めた三枚の布の分光反射率である。染料の色と、最も高い濃度で染めた布の組み合わせはどれか。
    en: The figure shows the reflectance of three cloths dyed with one dye at different concentrations. What color is the dye, and which cloth has the most of it?
  figure:
    kind: spectrum
    yAxis: reflectance
    curves:
      - points: [[380, 0.6], [450, 0.76], [520, 0.62], [600, 0.45], [660, 0.48], [780, 0.75]]
        label: P
      - points: [[380, 0.38], [450, 0.56], [520, 0.35], [600, 0.18], [660, 0.2], [780, 0.58]]
        label: Q
      - points: [[380, 0.15], [450, 0.3], [520, 0.12], [600, 0.04], [660, 0.05], [780, 0.35]]
        label: R
  choices:
    - ja: 青の染料で、R
      en: A blue dye; R
    - ja: 青の染料で、P
      en: A blue dye; P
    - ja: 橙の染料で、R
      en: An orange dye; R
    - ja: 橙の染料で、P
      en: An orange dye; P
  answerIndex: 0
  explanation:
    ja: 600nm前後の黄から橙の光を吸収し、450nm付近を多く反射しているので青の染料である。谷の位置は吸収される光を示し、見える色ではない。染料は光を吸収するだけなので、濃度が高いほど反射率は全体に下がる。
    en: The dye absorbs yellow to orange light around 600 nm and reflects most near 450 nm, so it is blue. The trough marks the light absorbed, not the color seen. A dye only absorbs, so more of it lowers the whole curve.
  basis:
    ja: 染料の選択吸収
    en: Selective absorption by dyes

- id: q6-020
  type: choice
  stem:
    ja: ポリエステルの糸と綿の糸を縞に織った白い生地を、青の反応染料だけで染めてよく洗った。仕上がりに最も近いものはどれか。
    en: A white fabric woven in stripes of polyester yarn and cotton yarn is dyed with a blue reactive dye alone and washed well. What is the result?
  choices:
    - ja: ポリエステルの糸が青く染まり、綿の糸は白く残る
      en: The polyester turns blue and the cotton stays white
    - ja: どちらの糸も、ほぼ同じ濃さの青に染まる
      en: Both yarns turn about the same depth of blue
    - ja: 綿の糸が青く染まり、ポリエステルの糸は白く残る
      en: The cotton turns blue and the polyester stays white
    - ja: どちらの糸も染着せず、洗うとほぼ白に戻る
      en: Neither yarn holds the dye, and both wash back to white
  answerIndex: 2
  explanation:
    ja: 反応染料はセルロースと結合するが、ポリエステルには結合する相手がなく洗い流される。この性質の違いを使えば、織った後から縞や霜降りを表せる。無地に染めるには分散染料を併用する。
    en: A reactive dye bonds to cellulose but finds nothing to bond to in polyester and washes off. This difference lets a dyer bring out stripes or a heather effect after weaving. A solid shade would need a disperse dye as well.
  explanationFigure:
    kind: contrastComparison
    pattern: stripes
    panels:
      - { ground: 5PB 4/10, figure: N9.3 }
  basis:
    ja: 染料の種属と適用繊維
    en: Dye classes and their fibers

- id: q6-021
  type: choice
  stem:
    ja: 炭酸カルシウムなどの体質顔料は、粉のままでは白いが、樹脂に練り込むと半透明になる。その理由はどれか。
    en: Extender pigments such as calcium carbonate are white as powders but turn translucent when mixed into resin. Why?
  choices:
    - ja: 樹脂との屈折率の差が大きく、光が直進するから
      en: Their refractive index is far from the resin’s, so light goes straight
    - ja: 染料と同じように、樹脂に分子として溶けるから
      en: They dissolve in the resin as molecules, the way a dye does
    - ja: 粒子の表面で、反射光が干渉して消えるから
      en: Light reflected at their surfaces cancels by interference
    - ja: 樹脂との屈折率の差が小さく、光の散乱が減るから
      en: Their refractive index is close to the resin’s, so they scatter little
  answerIndex: 3
  explanation:
    ja: 白さと隠ぺい力は、粒子と周囲との屈折率の差による散乱から生じる。体質顔料は空気とは屈折率の差があるが樹脂とはほぼ同じなので、粒子のまま残っていても光を散乱しにくい。差が大きい酸化チタンは、樹脂の中でも白く見える。
    en: Whiteness and hiding come from scattering, which needs a difference in refractive index between a particle and its medium. Extenders differ from air but nearly match resin, so they scatter little even though they remain particles. Titanium dioxide differs greatly and stays white in resin.
  basis:
    ja: 顔料の屈折率と隠ぺい力
    en: Refractive index and hiding power of pigments

- id: q6-022
  type: choice
  stem:
    ja: 染色布では K/S = (1−R)×(1−R)÷(2R) が染料濃度に比例するとする（Rは反射率）。ある波長のRを0.5から0.2に下げるには、濃度を何倍にすればよいか。
    en: Assume that for a dyed cloth K/S = (1−R)×(1−R)÷(2R) is proportional to dye concentration, R being reflectance. By what factor must the concentration rise to bring R at one wavelength from 0.5 to 0.2?
  choices:
    - ja: 1.6倍
      en: 1.6 times
    - ja: 2.5倍
      en: 2.5 times
    - ja: 4.0倍
      en: 4.0 times
    - ja: 6.4倍
      en: 6.4 times
  answerIndex: 3
  explanation:
    ja: R=0.5ではK/S=0.25÷1=0.25、R=0.2ではK/S=0.64÷0.4=1.6なので、濃度は1.6÷0.25=6.4倍になる。2.5倍は反射率の比、1.6倍は1−Rの比にすぎない。濃色ほど、わずかに暗くするにも多くの染料が要る。
    en: K/S is 0.25÷1 = 0.25 at R = 0.5 and 0.64÷0.4 = 1.6 at R = 0.2, so the factor is 1.6÷0.25 = 6.4. The figure 2.5 is merely the ratio of the reflectances, and 1.6 the ratio of 1−R. The deeper the shade, the more dye each further step takes.
  basis:
    ja: クベルカ・ムンクの理論
    en: Kubelka-Munk theory
