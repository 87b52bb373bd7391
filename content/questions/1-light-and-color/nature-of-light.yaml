- id: q1-001
  type: recall
  stem:
    ja: 電磁波のうち、人の眼に光として感じられる可視放射の波長範囲は、およそ何nmから何nmまでか。
    en: Roughly what range of wavelengths, in nanometers, does the human eye see as light?
  recallAnswer: { ja: 約380〜780nm, en: About 380–780 nm }
  explanation:
    ja: 可視放射はおよそ380〜780nmで、短波長側から青紫、青、緑、黄、橙、赤と並ぶ。これより短い側は紫外線、長い側は赤外線である。眼の感度は両端でなだらかに下がるため、境界は厳密なものではない。
    en: Visible radiation runs from about 380 to 780 nm, passing from violet through blue, green, yellow and orange to red. Ultraviolet lies beyond the short end and infrared beyond the long end. The limits are approximate because the eye’s sensitivity fades gradually.
  explanationFigure:
    kind: spectrum
    yAxis: sensitivity
    curves:
      - { standard: photopic, label: { ja: 眼の感度, en: Eye sensitivity } }
  basis:
    ja: JIS Z 8113（照明用語）
    en: JIS Z 8113 (lighting vocabulary)

- id: q1-002
  type: recall
  stem:
    ja: 太陽光をプリズムで色の帯に分け、それを再び集めると白色光に戻ることを示し、著書『光学』にまとめた人物は誰か。
    en: Who split sunlight with a prism, showed that recombining the colors restores white light, and published the work as Opticks?
  recallAnswer: { ja: ニュートン, en: Isaac Newton }
  explanation:
    ja: ニュートンは、白色光が屈折の度合いの異なる多くの光の集まりであることを実験で示した。分けた光を集めると白に戻ることから、プリズムが光に色をつけているのではないと分かる。のちにゲーテは『色彩論』でこの考え方に反対した。
    en: Newton showed by experiment that white light is a collection of rays that refract by different amounts. Since the separated rays recombine into white, the prism cannot be adding the color. Goethe later opposed this view in his Theory of Colors.
  basis:
    ja: ニュートン『光学』（1704年）
    en: Newton, Opticks (1704)

- id: q1-003
  type: recall
  stem:
    ja: 図のように、ごく狭い波長範囲の成分だけからなり、プリズムに通してもそれ以上ほかの色に分かれない光を何というか。
    en: The light in the figure has only a very narrow band of wavelengths, and a prism cannot split it into other colors. What is such light called?
  figure:
    kind: spectrum
    yAxis: relativePower
    curves:
      - { points: [[380, 0], [520, 0], [526, 0], [530, 1], [534, 0], [540, 0], [780, 0]] }
  recallAnswer: { ja: 単色光, en: Monochromatic light }
  explanation:
    ja: 単一の波長とみなせる光を単色光といい、図の530nm付近の光は緑に見える。太陽光のように多くの波長を含む光は複合光である。複合光を単色光に分けて波長順に並べたものがスペクトルである。
    en: Light that can be treated as a single wavelength is monochromatic; this one, near 530 nm, looks green. Sunlight, by contrast, is a compound of many wavelengths. Spreading those components out in wavelength order produces a spectrum.
  basis:
    ja: ニュートンの分光実験
    en: Newton’s prism experiments

- id: q1-004
  type: recall
  stem:
    ja: 滑らかな面に当たった光が、入射角と等しい角度で一方向にはね返る反射を何というか。
    en: What is the name for reflection in which light leaves a smooth surface in one direction, at an angle equal to the angle of incidence?
  recallAnswer: { ja: 正反射（鏡面反射）, en: Specular reflection }
  explanation:
    ja: 正反射の成分が強い面には光源が映り込み、光沢が感じられる。これに対し、光がさまざまな方向へ散らばる反射は拡散反射で、つやのないマットな見え方になる。
    en: A surface with strong specular reflection mirrors the light source and looks glossy. Diffuse reflection, in contrast, sends light in many directions and gives a matte look.
  basis:
    ja: 反射の法則
    en: Law of reflection

- id: q1-005
  type: recall
  stem:
    ja: 物体に当たった光のうちどれだけがはね返されるかを、波長ごとの割合で表した量を何というか。
    en: What quantity gives, wavelength by wavelength, the fraction of incident light that a surface sends back?
  recallAnswer: { ja: 分光反射率, en: Spectral reflectance }
  explanation:
    ja: 分光反射率は物体に固有の性質で、蛍光のない物体なら照明を替えても変わらない。光源が波長ごとにどれだけのエネルギーを出すかは分光分布、フィルターなどが光を通す割合は分光透過率で表す。
    en: Spectral reflectance belongs to the object and, unless the object fluoresces, stays the same under any lighting. A source’s output at each wavelength is its spectral power distribution, and the fraction that a filter passes is its spectral transmittance.
  explanationFigure:
    kind: spectrum
    yAxis: reflectance
    curves:
      - points: [[380, 0.05], [570, 0.05], [600, 0.3], [640, 0.7], [780, 0.78]]
        label: { ja: 赤い物体, en: Red object }
        color: v2
      - points: [[380, 0.2], [455, 0.45], [520, 0.14], [580, 0.05], [780, 0.06]]
        label: { ja: 青い物体, en: Blue object }
        color: v18
  basis:
    ja: JIS Z 8722（色の測定方法）
    en: JIS Z 8722 (methods of color measurement)

- id: q1-006
  type: recall
  stem:
    ja: シャボン玉の膜の表側と裏側で反射した光が重なり、波長によって強め合ったり弱め合ったりして色が現れる。この現象を何というか。
    en: Light reflected from the front and back of a soap film overlaps, reinforcing some wavelengths and canceling others. What is this phenomenon called?
  recallAnswer: { ja: 干渉, en: Interference }
  explanation:
    ja: 二つの光の波は、山と山が重なれば強まり、山と谷が重なれば弱まる。どの波長が強まるかは膜の厚さと見る角度で決まるため、シャボン玉や油膜の色は場所ごとに移り変わる。プリズムの色は干渉ではなく、屈折に伴う分散による。
    en: Two waves grow stronger where crest meets crest and weaker where crest meets trough. Film thickness and viewing angle decide which wavelengths are reinforced, so the colors shift across a bubble or an oil slick. A prism’s colors come from dispersion instead.
  basis:
    ja: 波動光学（薄膜の干渉）
    en: Wave optics (thin-film interference)

- id: q1-007
  type: recall
  stem:
    ja: 光が狭いすき間や障害物の縁を通るとき、直進せずに陰の側へ回り込んで広がる現象を何というか。
    en: What is the name for the way light spreads into the shadow when it passes through a narrow slit or by the edge of an obstacle?
  recallAnswer: { ja: 回折, en: Diffraction }
  explanation:
    ja: 回折は光が波であるために起こる。CDの記録面が虹色に見えるのは、細かく並んだトラックで回折した光が互いに干渉するからである。異なる物質の境界で進路が折れ曲がる屈折とは区別する。
    en: Diffraction happens because light is a wave. A CD shows rainbow colors because light diffracted by its closely spaced tracks then interferes. It differs from refraction, the bending of light at the boundary between two materials.
  basis:
    ja: 波動光学（回折）
    en: Wave optics (diffraction)

- id: q1-008
  type: recall
  stem:
    ja: 雲の水滴のように、光の波長と同程度以上の大きさの粒子によって起こり、雲が白く見える原因となる散乱を何というか。
    en: Which kind of scattering, caused by particles as large as the wavelength of light or larger, makes clouds look white?
  recallAnswer: { ja: ミー散乱, en: Mie scattering }
  explanation:
    ja: 雲粒ほどの大きさの粒子は、可視域のどの波長もほぼ同じ程度に散乱するため、散乱光は太陽光と同じく白く見える。波長よりはるかに小さい空気の分子によるものはレイリー散乱で、短波長ほど強く散乱される。
    en: Particles the size of cloud droplets scatter all visible wavelengths about equally, so the scattered light stays as white as sunlight. Air molecules, far smaller than the wavelength, cause Rayleigh scattering, which favors short wavelengths.
  explanationFigure:
    kind: spectrum
    yAxis: relativePower
    curves:
      - points: [[380, 0.6], [780, 0.6]]
        label: { ja: 雲粒による散乱, en: Cloud droplets }
        color: N5
      - points: [[380, 1], [420, 0.67], [480, 0.39], [560, 0.21], [660, 0.11], [780, 0.06]]
        label: { ja: 分子による散乱, en: Air molecules }
        color: b18
  basis:
    ja: ミー散乱の理論
    en: Mie scattering theory

- id: q1-009
  type: recall
  stem:
    ja: モルフォチョウやタマムシの翅のように、色素による吸収ではなく、光の波長ほどの微細な層や凹凸によって生じる色を何というか。
    en: The wings of morpho butterflies and jewel beetles get their color from microscopic layers and ridges rather than from pigment. What is such color called?
  recallAnswer: { ja: 構造色, en: Structural color }
  explanation:
    ja: 構造色は、微細な構造で光が干渉や回折を起こし、特定の波長が強められて生じる。見る角度によって色が変わるものが多い。特定の波長を吸収して残りを返す色素の発色とは、仕組みが異なる。
    en: Structural color arises when fine structures reinforce certain wavelengths through interference and diffraction. It often changes with the viewing angle. Pigments work differently, absorbing some wavelengths and returning the rest.
  basis:
    ja: 波動光学（多層膜の干渉）
    en: Wave optics (multilayer interference)

- id: q1-010
  type: recall
  stem:
    ja: ガラスや水の中から空気へ向かう光が、入射角がある限度を超えると外へ出られず、すべて境界面ではね返される現象を何というか。
    en: Beyond a certain angle of incidence, light traveling from glass or water toward air cannot leave and is all turned back at the boundary. What is this called?
  recallAnswer: { ja: 全反射, en: Total internal reflection }
  explanation:
    ja: 屈折率の大きい物質から小さい物質へ進む光は、入射角が臨界角を超えると屈折光がなくなり、すべて反射する。光ファイバーはこれを繰り返して光を遠くへ運ぶ。空気からガラスへ入る向きでは起こらない。
    en: When light heads from a higher to a lower refractive index at more than the critical angle, none is refracted and all is reflected. Optical fibers carry light by repeating this. It cannot happen to light entering glass from air.
  basis:
    ja: 屈折の法則（スネルの法則）
    en: Law of refraction (Snell’s law)

- id: q1-011
  type: choice
  stem:
    ja: 電磁波を波長の短いものから長いものへ正しく並べたものはどれか。
    en: Which list orders electromagnetic waves from the shortest wavelength to the longest?
  choices:
    - ja: X線、赤外線、可視光、紫外線
      en: X-rays, infrared, visible light, ultraviolet
    - ja: X線、紫外線、可視光、赤外線
      en: X-rays, ultraviolet, visible light, infrared
    - ja: 紫外線、X線、可視光、赤外線
      en: Ultraviolet, X-rays, visible light, infrared
    - ja: 赤外線、可視光、紫外線、X線
      en: Infrared, visible light, ultraviolet, X-rays
  answerIndex: 1
  explanation:
    ja: 紫外線は可視光の短波長端である紫の外側、赤外線は長波長端である赤の外側にある。X線は紫外線よりさらに波長が短い。赤外線から始まりX線で終わる並びは、波長の長い順である。
    en: Ultraviolet lies just beyond violet, the short end of visible light, and infrared just beyond red, the long end. X-rays are shorter still than ultraviolet. Going from infrared to X-rays is the order from longest to shortest.
  basis:
    ja: 電磁波の波長区分
    en: The electromagnetic spectrum

- id: q1-012
  type: choice
  stem:
    ja: 図の分光反射率をもつ色票を昼光の下で見たとき、最も近い色はどれか。
    en: A chip has the spectral reflectance shown. Which color is closest to how it looks in daylight?
  figure:
    kind: spectrum
    yAxis: reflectance
    curves:
      - points: [[380, 0.05], [470, 0.06], [500, 0.25], [530, 0.68], [570, 0.79], [780, 0.82]]
        color: N5
  choices:
    - { ja: 赤, en: Red }
    - { ja: 緑, en: Green }
    - { ja: 黄, en: Yellow }
    - { ja: 青, en: Blue }
  choiceSwatches: [[5R 4/13], [2.5G 5/9], [5Y 8/11], [3PB 4/10]]
  answerIndex: 2
  explanation:
    ja: 短波長だけを吸収し、中波長から長波長までを広く反射する物体は黄に見える。黄の物体は580nm付近だけを反射するのではなく、緑から赤までの光をまとめて返すので明るい。赤に見えるのは、反射率が600nm付近から立ち上がる場合である。
    en: A surface that absorbs only short wavelengths and reflects the middle and long ones looks yellow. It returns everything from green to red, not just light near 580 nm, which is why yellow is so light. A red surface’s curve would not rise until about 600 nm.
  basis:
    ja: 分光反射率と物体色の関係
    en: Spectral reflectance and object color

- id: q1-013
  type: choice
  stem:
    ja: 図は、白色光をガラスのプリズムで分けたときに現れる色のうち4色を、順不同で示している。プリズムで進路が最も大きく曲げられた光の色はどれか。
    en: The figure shows, in no particular order, four of the colors produced when a glass prism splits white light. Which one was bent the most?
  figure:
    kind: swatches
    layout: separate
    colors:
      - { color: v12, label: '1' }
      - { color: v3, label: '2' }
      - { color: 10PB 3.5/14, label: '3' }
      - { color: v8, label: '4' }
  choices:
    - { ja: 色1, en: Color 1 }
    - { ja: 色2, en: Color 2 }
    - { ja: 色3, en: Color 3 }
    - { ja: 色4, en: Color 4 }
  answerIndex: 2
  explanation:
    ja: ガラスの屈折率は波長が短いほど大きいため、最も短波長の青紫が最も大きく曲がる。緑、黄の順に曲がり方は小さくなり、長波長の赤が最も小さい。このように波長ごとに光が分かれることを分散という。
    en: Glass has a higher refractive index at shorter wavelengths, so violet bends the most. Green bends less, yellow less again, and long-wavelength red the least. This separation by wavelength is called dispersion.
  explanationFigure:
    kind: swatches
    colors:
      - { color: 10PB 3.5/14, label: '3' }
      - { color: v12, label: '1' }
      - { color: v8, label: '4' }
      - { color: v3, label: '2' }
    caption:
      ja: 屈折の大きい順
      en: From most to least refracted
  basis:
    ja: 光の分散
    en: Dispersion of light

- id: q1-014
  type: choice
  stem:
    ja: 夕日が赤く見える理由として、最も適切なものはどれか。
    en: What best explains why the setting sun looks red?
  choices:
    - ja: 大気中を長く進む間に、短波長の光が散乱して減るから
      en: Short wavelengths are scattered away on the long path through the air
    - ja: 大気中を長く進む間に、長波長の光が散乱して減るから
      en: Long wavelengths are scattered away on the long path through the air
    - ja: 大気の層の間で、長波長の光が干渉して強め合うから
      en: Long wavelengths are reinforced by interference between layers of air
    - ja: 大気に入るときの屈折で、光の波長が長い側へずれるから
      en: Refraction on entering the air shifts the light to longer wavelengths
  answerIndex: 0
  explanation:
    ja: 太陽が低いと光が大気を通る距離が長くなり、散乱されやすい青い光は途中で失われる。残った長波長の光が眼に届くので赤く見える。光の波長そのものが変わるのではなく、昼の青空は同じ散乱で散らばった側の光を見ている。
    en: When the sun is low, its light crosses much more air, and the easily scattered blue is lost along the way. The long wavelengths that remain make the sun look red. No wavelength is changed, and the blue daytime sky is the scattered part of the same process.
  basis:
    ja: レイリー散乱
    en: Rayleigh scattering

- id: q1-015
  type: choice
  stem:
    ja: 図は2枚の色票P、Qの分光反射率である。昼光の下での見え方として、最も適切なものはどれか。
    en: The figure shows the spectral reflectance of chips P and Q. How do they look in daylight?
  figure:
    kind: spectrum
    yAxis: reflectance
    curves:
      - { points: [[380, 0.58], [780, 0.58]], label: P }
      - { points: [[380, 0.12], [780, 0.12]], label: Q }
  choices:
    - ja: どちらも無彩色で、QはPより明るい
      en: Both are neutral, and Q is lighter than P
    - ja: 同じ色相の有彩色で、PはQより鮮やかである
      en: They share a hue, and P is more vivid than Q
    - ja: Pは暖色、Qは寒色の有彩色である
      en: P is a warm color, and Q is a cool color
    - ja: どちらも無彩色で、PはQより明るい
      en: Both are neutral, and P is lighter than Q
  answerIndex: 3
  explanation:
    ja: どの波長も同じ割合で反射する物体には色みがなく、無彩色に見える。曲線の高さは明るさに対応するので、Pは明るい灰色、Qは暗い灰色である。色相や鮮やかさの違いは、曲線の高さではなく山や谷の位置と深さに現れる。
    en: A surface that reflects every wavelength equally has no hue and looks neutral. The height of the curve sets the lightness, so P is a light gray and Q a dark gray. Hue and vividness would show up as peaks and dips, not as overall height.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: N8, label: P }
      - { color: N4, label: Q }
  basis:
    ja: 分光反射率と物体色の関係
    en: Spectral reflectance and object color

- id: q1-016
  type: choice
  stem:
    ja: 図は、ほぼ同じ色相に見える2枚の色票P、Qの分光反射率である。Qと比べたPの見え方はどれか。
    en: Chips P and Q have about the same hue and the spectral reflectances shown. How does P look compared with Q?
  figure:
    kind: spectrum
    yAxis: reflectance
    curves:
      - { points: [[380, 0.52], [450, 0.55], [520, 0.72], [600, 0.55], [780, 0.53]], label: P }
      - { points: [[380, 0.04], [450, 0.06], [520, 0.45], [600, 0.05], [780, 0.04]], label: Q }
  choices:
    - { ja: 明度が高く、彩度も高い, en: Lighter and more saturated }
    - { ja: 明度が高く、彩度は低い, en: Lighter and less saturated }
    - { ja: 明度が低く、彩度は高い, en: Darker and more saturated }
    - { ja: 明度が低く、彩度も低い, en: Darker and less saturated }
  answerIndex: 1
  explanation:
    ja: Pは全体に反射率が高いので明度が高いが、山と裾の差が小さいので色みは弱く、うすい緑に見える。Qは520nm付近以外をよく吸収するため、Pより暗くても鮮やかである。山の頂点が高いことと彩度が高いことは同じではない。
    en: P reflects more overall, so it is lighter, but its peak barely rises above the rest of the curve, so it is a pale green. Q absorbs most light away from 520 nm, making it darker but more vivid. A higher peak does not by itself mean higher saturation.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 2.5G 8/2, label: P }
      - { color: 2.5G 5.5/10, label: Q }
  basis:
    ja: 分光反射率と色の三属性の関係
    en: Spectral reflectance and the three attributes of color

- id: q1-017
  type: choice
  stem:
    ja: 図の4本の分光反射率曲線のうち、昼光の下で赤紫に見える物体のものはどれか。
    en: Which of the four spectral reflectance curves belongs to an object that looks red-purple in daylight?
  figure:
    kind: spectrum
    yAxis: reflectance
    curves:
      - points:
          [[380, 0.3], [430, 0.42], [490, 0.12], [540, 0.05], [590, 0.15], [640, 0.62], [780, 0.68]]
        label: '1'
      - { points: [[380, 0.04], [520, 0.08], [570, 0.45], [610, 0.8], [780, 0.86]], label: '2' }
      - { points: [[380, 0.1], [450, 0.12], [525, 0.55], [610, 0.12], [780, 0.16]], label: '3' }
      - { points: [[380, 0.45], [460, 0.7], [530, 0.25], [600, 0.05], [780, 0.04]], label: '4' }
  choices:
    - { ja: 曲線1, en: Curve 1 }
    - { ja: 曲線2, en: Curve 2 }
    - { ja: 曲線3, en: Curve 3 }
    - { ja: 曲線4, en: Curve 4 }
  answerIndex: 0
  explanation:
    ja: 赤紫はスペクトルの中にない色で、短波長と長波長の光が同時に眼に入ると見える。したがって、中波長が谷になり両端が高い曲線が赤紫である。長波長側だけが高い曲線は橙、中央に山がある曲線は緑、短波長側だけが高い曲線は青に見える。
    en: Red-purple is not in the spectrum; it is seen when short and long wavelengths reach the eye together. Its curve is therefore high at both ends with a dip in the middle. The curve that is high only at long wavelengths is orange, the one with a central peak is green, and the one high only at short wavelengths is blue.
  explanationFigure:
    kind: swatches
    layout: separate
    colors:
      - { color: 2.5RP 4.5/13, label: '1' }
      - { color: 5YR 7/12, label: '2' }
      - { color: 2.5G 6.5/9, label: '3' }
      - { color: 2.5PB 5/11, label: '4' }
  basis:
    ja: 分光反射率と物体色の関係
    en: Spectral reflectance and object color

- id: q1-018
  type: choice
  stem:
    ja: 図の分光透過率をもつ色ガラスがある。反射率がどの波長でも10%であるとき、450nmの光の吸収率はおよそいくらか。
    en: A colored glass has the spectral transmittance shown and reflects 10% at every wavelength. About how much of the light at 450 nm does it absorb?
  figure:
    kind: spectrum
    yAxis: transmittance
    curves:
      - points:
          [[380, 0.2], [450, 0.2], [500, 0.2], [560, 0.55], [620, 0.85], [650, 0.85], [780, 0.85]]
  choices: [5%, 30%, 70%, 80%]
  answerIndex: 2
  explanation:
    ja: 物体に当たった光は反射、透過、吸収のいずれかに分かれ、合計は100%になる。450nmの透過率は図から20%と読めるので、100−10−20＝70%が吸収される。80%は反射の分を引き忘れた値、5%は650nmでの吸収率である。
    en: Light striking an object is reflected, transmitted or absorbed, and the three shares add up to 100%. The curve gives a transmittance of 20% at 450 nm, so 100 − 10 − 20 = 70% is absorbed. Forgetting the reflection gives 80%, and 5% is the absorption at 650 nm.
  basis:
    ja: エネルギー保存則（反射・透過・吸収）
    en: Conservation of energy (reflection, transmission, absorption)

- id: q1-019
  type: choice
  stem:
    ja: つやのある赤いプラスチックを白色光で照らすと、ハイライトの部分は赤ではなく白く見える。その理由はどれか。
    en: Under white light, the highlight on glossy red plastic looks white rather than red. Why?
  choices:
    - ja: 光が内部の顔料で何度も散乱されてから出てくるから
      en: That light emerges after being scattered many times by the pigment
    - ja: 光が顔料に吸収される前に、表面ではね返されるから
      en: That light bounces off the surface before pigment can absorb any of it
    - ja: 表面で回折した光が、赤の波長だけを打ち消すから
      en: Diffraction at the surface cancels only the red wavelengths
    - ja: 強い光を受けた顔料が、赤の補色の蛍光を出すから
      en: Strongly lit pigment fluoresces in the complement of red
  answerIndex: 1
  explanation:
    ja: ハイライトは表面での正反射光で、顔料による波長ごとの吸収を受けないため、光源とほぼ同じ色に見える。内部に入って顔料で吸収と散乱を受けてから出てくる光は拡散反射光で、こちらが物体の赤い色を伝える。
    en: A highlight is specular reflection from the surface, which escapes the pigment’s selective absorption and so keeps the color of the source. Light that enters the plastic and is absorbed and scattered by pigment comes out as diffuse reflection, and that is what carries the red.
  basis:
    ja: 正反射と拡散反射
    en: Specular and diffuse reflection

- id: q1-020
  type: choice
  stem:
    ja: 雨上がりに見える主虹について、成因と色の並びの組み合わせとして正しいものはどれか。
    en: Which correctly describes how a primary rainbow forms and how its colors are arranged?
  choices:
    - ja: 水滴での屈折と1回の反射で生じ、外側が紫になる
      en: Refraction and one reflection in each drop, with violet outermost
    - ja: 水滴での屈折と2回の反射で生じ、外側が赤になる
      en: Refraction and two reflections in each drop, with red outermost
    - ja: 水滴での屈折と2回の反射で生じ、外側が紫になる
      en: Refraction and two reflections in each drop, with violet outermost
    - ja: 水滴での屈折と1回の反射で生じ、外側が赤になる
      en: Refraction and one reflection in each drop, with red outermost
  answerIndex: 3
  explanation:
    ja: 太陽光は水滴に入るときと出るときに屈折して波長ごとに分かれる。内部で1回反射した光がつくるのが主虹で、外側が赤、内側が紫になる。2回反射した光は主虹の外に淡い副虹をつくり、色の順序は逆になる。
    en: Sunlight refracts on entering and leaving a raindrop and separates by wavelength. Light reflected once inside forms the primary bow, red outside and violet inside. Light reflected twice forms the fainter secondary bow beyond it, with the colors reversed.
  basis:
    ja: 水滴による光の屈折・反射・分散
    en: Refraction, reflection and dispersion in water drops

- id: q1-021
  type: choice
  stem:
    ja: 空気の分子によるレイリー散乱では、波長400nmの光は、同じ強さの波長600nmの光のおよそ何倍散乱されるか。
    en: In Rayleigh scattering by air molecules, about how many times more strongly is 400 nm light scattered than equally intense 600 nm light?
  choices:
    - { ja: 約1.5倍, en: About 1.5 times }
    - { ja: 約2.3倍, en: About 2.3 times }
    - { ja: 約3.4倍, en: About 3.4 times }
    - { ja: 約5.1倍, en: About 5.1 times }
  answerIndex: 3
  explanation:
    ja: レイリー散乱の強さは波長の4乗に反比例する。波長の比は600÷400＝1.5なので、その4乗の約5.1倍になる。約2.3倍は2乗、約3.4倍は3乗で計算した値である。
    en: Rayleigh scattering is inversely proportional to the fourth power of wavelength. The wavelength ratio is 600 ÷ 400 = 1.5, and its fourth power is about 5.1. Squaring the ratio gives 2.3, and cubing it gives 3.4.
  explanationFigure:
    kind: spectrum
    yAxis: relativePower
    curves:
      - points:
          [[380, 1], [400, 0.81], [450, 0.51], [500, 0.33], [600, 0.16], [700, 0.09], [780, 0.06]]
        label: { ja: 散乱の強さ, en: Scattering }
        color: b18
  basis:
    ja: レイリー散乱の法則
    en: Rayleigh’s scattering law

- id: q1-022
  type: choice
  stem:
    ja: ある橙色の紙を白色光で照らして測ると、600nm付近で、完全な白色面を上回る量の光が返ってきた。正反射は除いてある。この紙で起きていることはどれか。
    en: Under white light, with specular reflection excluded, an orange paper returns more light near 600 nm than a perfect white would. What is the paper doing?
  choices:
    - ja: 短い波長の光を吸収し、より長い波長の光として放出している
      en: Absorbing shorter wavelengths and emitting longer ones
    - ja: 長い波長の光を吸収し、より短い波長の光として放出している
      en: Absorbing longer wavelengths and emitting shorter ones
    - ja: 600nm付近の光をまったく吸収せず、均等に拡散反射している
      en: Diffusing all light near 600 nm evenly, absorbing none
    - ja: 吸収した光で温まり、熱放射によって橙色の光を出している
      en: Warming up and giving off orange light as thermal radiation
  answerIndex: 0
  explanation:
    ja: 蛍光物質は、紫外線や短波長の可視光を吸収し、それより長い波長の光を放つ。この光が通常の反射光に加わるため、見かけの反射率が100%を超え、輝くように見える。吸収のない均等な拡散反射だけでは100%どまりであり、室温の熱放射は眼に見えない。
    en: A fluorescent material absorbs ultraviolet or short visible wavelengths and emits longer ones. That emission adds to the ordinary reflection, so the apparent reflectance tops 100% and the color seems to glow. Even, lossless diffusion alone stops at 100%, and thermal radiation at room temperature is invisible.
  basis:
    ja: JIS Z 8717（蛍光物体色の測定方法）
    en: JIS Z 8717 (measuring the color of fluorescent objects)
