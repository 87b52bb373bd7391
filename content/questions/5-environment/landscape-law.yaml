- id: q5-023
  type: recall
  stem:
    ja: 日本で初めての、景観についての総合的な法律である景観法が公布されたのは何年か。
    en: In what year was the Landscape Act, Japan’s first comprehensive law on landscape, promulgated?
  recallAnswer:
    ja: 2004年（平成16年）
    en: '2004'
  explanation:
    ja: 景観法は2004年6月に公布され、同年12月の一部施行を経て、2005年6月に全面施行された。それまで自治体が独自の条例で行ってきた色彩などの誘導に、法律上の根拠を与えた。
    en: The Act was promulgated in June 2004, took partial effect that December and full effect in June 2005. It gave a statutory footing to the guidance on color and design that local governments had been providing under their own ordinances.
  basis:
    ja: 景観法（平成16年法律第110号）
    en: Landscape Act (Act No. 110 of 2004)

- id: q5-024
  type: recall
  stem:
    ja: 景観法と、その施行に伴う関係法律の整備法、都市の緑地に関する法律の改正法を合わせて何と呼ぶか。
    en: What is the collective name for the Landscape Act, the act adjusting related laws to it, and the act amending the law on urban green space?
  recallAnswer:
    ja: 景観緑三法
    en: The Three Landscape and Greenery Acts
  explanation:
    ja: 景観緑三法は、景観と緑の施策を一体で進めるために同時に整備された。関係法律の整備法では、都市計画法や建築基準法、屋外広告物法などが改正された。
    en: The three were enacted together so that policy on landscape and on greenery would advance as one. The adjusting act amended the City Planning Act, the Building Standards Act and the Outdoor Advertisement Act, among others.
  basis:
    ja: 景観法と関連法
    en: The Landscape Act and its companion acts

- id: q5-025
  type: recall
  stem:
    ja: 景観法に基づいて景観計画を定めることができる指定都市・中核市・都道府県などを、同法では何と呼ぶか。
    en: What does the Landscape Act call the designated cities, core cities, prefectures and other governments that may adopt a landscape plan?
  recallAnswer:
    ja: 景観行政団体
    en: Landscape administrative bodies
  explanation:
    ja: 指定都市と中核市の区域ではその市が、それ以外の区域では都道府県が景観行政団体となる。その他の市町村も、手続きを経て都道府県に代わりこの役割を担うことができる。
    en: A designated city or core city is the body for its own territory, and the prefecture is the body elsewhere. Other municipalities can take over the role from the prefecture by following a set procedure.
  basis:
    ja: 景観法第7条
    en: Landscape Act, Article 7

- id: q5-026
  type: recall
  stem:
    ja: 景観法の基本理念は、現在と将来の国民が恵沢を受けられるよう、良好な景観を何として整備・保全すべきだと定めているか。
    en: The Landscape Act’s basic principles say that good landscape must be developed and conserved for present and future generations as what?
  recallAnswer:
    ja: 国民共通の資産
    en: A common asset of the people
  explanation:
    ja: 景観法は、良好な景観を美しく風格のある国土と潤いのある生活環境に欠かせないものとし、国民共通の資産と位置づけている。私有の建物の外観の色にも制限が及ぶ背景には、この考え方がある。
    en: The Act treats good landscape as essential to a beautiful, dignified country and a rich living environment, and so as an asset shared by all. This idea lies behind its limits on the exterior colors of privately owned buildings.
  basis:
    ja: 景観法第2条
    en: Landscape Act, Article 2

- id: q5-027
  type: recall
  stem:
    ja: 景観法で、建築物や工作物の形や色彩などの外観上のデザインをまとめて指す、漢字4字の用語は何か。
    en: Which term does the Landscape Act use to cover the shape, color and other design features of a building or structure?
  recallAnswer:
    ja: 形態意匠
    en: Form and design (keitai ishō)
  explanation:
    ja: 色彩は形態意匠の一部として扱われ、自治体の色彩基準は「形態意匠の制限」として定められる。高さの限度や壁面の位置、敷地面積の制限は、形態意匠とは別の項目である。
    en: Color is treated as part of form and design, and local color rules are enacted as restrictions on it. Limits on height, wall setbacks and lot size are separate items.
  basis:
    ja: 景観法
    en: Landscape Act

- id: q5-028
  type: recall
  stem:
    ja: 景観計画区域内で届出の対象となる工事は、届出の受理から原則として何日が経過するまで着手できないか。
    en: In a landscape plan area, how many days must normally pass after a notification is accepted before the notified work may begin?
  recallAnswer:
    ja: 30日
    en: 30 days
  explanation:
    ja: この期間に、色彩などが景観計画の基準に合うかが確認され、必要があれば勧告などが行われる。外壁の色は着工の直前ではなく、届出より前に決めておく必要がある。
    en: During this period the authority checks the colors and design against the plan and, if necessary, issues a recommendation. Exterior colors therefore have to be settled before the notification, not just before work starts.
  basis:
    ja: 景観法第18条
    en: Landscape Act, Article 18

- id: q5-029
  type: recall
  stem:
    ja: 景観法に基づき、景観づくりの支援や調査などを担う団体として指定されるNPO法人などを何というか。
    en: What is the name for a nonprofit or similar corporation designated under the Landscape Act to support and study landscape work?
  recallAnswer:
    ja: 景観整備機構
    en: A landscape management organization
  explanation:
    ja: 景観整備機構は、民間の団体を景観づくりの担い手として位置づける制度である。行政や住民、事業者などが話し合う場である景観協議会とは異なり、法人そのものが指定を受ける。
    en: The system gives private organizations a formal role in shaping landscape. It differs from a landscape council, which is a forum for government, residents and businesses, in that a corporation itself is designated.
  basis:
    ja: 景観法
    en: Landscape Act

- id: q5-030
  type: recall
  stem:
    ja: 都市計画区域と準都市計画区域の外にある景観計画区域で、すでに良好な景観がある区域を守るため、市町村が指定できる地区は何か。
    en: In a landscape plan area outside any city planning or quasi-city planning area, what district may a municipality designate to protect an existing good landscape?
  recallAnswer:
    ja: 準景観地区
    en: A quasi-landscape district
  explanation:
    ja: 景観地区は都市計画で定めるため、都市計画の及ばない山あいの集落や温泉地などには指定できない。準景観地区は、そうした区域でも条例によって景観地区に準じた規制を行えるようにする制度である。
    en: A landscape district is a city planning tool, so it is unavailable in places beyond city planning, such as some mountain villages and hot spring resorts. A quasi-landscape district lets a municipality apply similar controls there by ordinance.
  basis:
    ja: 景観法
    en: Landscape Act

- id: q5-031
  type: recall
  stem:
    ja: 歴史的な建造物と祭礼などの人々の活動が一体となった「歴史的風致」の維持・向上を国が支援する、2008年制定の法律の通称は何か。
    en: What is the common name of the 2008 law under which the state helps towns maintain and improve settings where historic buildings and traditional activities such as festivals form a whole?
  recallAnswer:
    ja: 歴史まちづくり法
    en: The Historic Town Development Act
  explanation:
    ja: 市町村が歴史的風致維持向上計画をつくり、国の認定を受けると支援が得られる。対象が京都、奈良、鎌倉などに限られる1966年の古都保存法と異なり、全国の城下町や宿場町が活用できる。
    en: A municipality draws up a plan for its historic setting and receives support once the state certifies it. Unlike the 1966 Ancient Capitals Preservation Act, which is limited to places such as Kyoto, Nara and Kamakura, it is open to historic towns nationwide.
  basis:
    ja: 地域における歴史的風致の維持及び向上に関する法律
    en: Act on the Maintenance and Improvement of Historic Scenic Beauty

- id: q5-032
  type: recall
  stem:
    ja: 国立マンション訴訟の2006年の最高裁判決が、良好な景観の近くに住む人について「法律上保護に値する」と認めたものは何か。
    en: In the Kunitachi condominium case of 2006, what did Japan’s Supreme Court recognize as deserving legal protection for people who live near a good landscape?
  recallAnswer:
    ja: 景観利益
    en: The landscape interest (keikan rieki)
  explanation:
    ja: 最高裁は、良好な景観の恵沢を日常的に受ける利益を景観利益と呼び、法律上保護に値するとした。ただし「景観権」という権利までは認めず、建物の一部撤去の請求も退けた。
    en: The Court held that the benefit of enjoying a good landscape in daily life is an interest the law protects. It stopped short of recognizing a right to landscape, and it rejected the demand to remove part of the building.
  basis:
    ja: 最高裁判所2006年3月30日判決
    en: Supreme Court of Japan, judgment of March 30, 2006

- id: q5-033
  type: choice
  stem:
    ja: 景観計画区域内（景観地区ではない）で、条例の定める規模を超える一般のビルの外壁を別の色に塗り替える。景観法上必要な手続きはどれか。
    en: An ordinary building above the size set by ordinance is to be repainted a different color. It stands in a landscape plan area but not a landscape district. What does the Landscape Act require?
  choices:
    - ja: 着手前に許可を受ける
      en: Obtaining a permit before the work
    - ja: 着手前に届出をする
      en: Filing a notification before the work
    - ja: 着手前に認定を受ける
      en: Obtaining certification before the work
    - ja: 完了後に届出をする
      en: Filing a notification after the work
  answerIndex: 1
  explanation:
    ja: 景観計画区域では、新築や増改築だけでなく外観の色彩の変更も事前の届出の対象になる。認定は景観地区で、許可は景観重要建造物の現状変更などで求められる手続きである。
    en: In a landscape plan area, a change of exterior color needs prior notification just as new construction does. Certification applies in landscape districts, and a permit applies to such things as altering a structure of landscape importance.
  basis:
    ja: 景観法第16条
    en: Landscape Act, Article 16

- id: q5-034
  type: choice
  stem:
    ja: 景観法に基づく景観地区の仕組みとして、正しいものはどれか。
    en: Which correctly describes how a landscape district works under the Landscape Act?
  choices:
    - ja: 都市計画で定め、建築物の色彩などは国土交通大臣が許可する
      en: It is set in city planning, and the land minister permits building designs
    - ja: 都市計画で定め、建築物の色彩などは市町村長が認定する
      en: It is set in city planning, and the mayor certifies building designs
    - ja: 住民の協定で定め、建築物の色彩などは市町村長が認定する
      en: It is set by residents’ agreement, and the mayor certifies building designs
    - ja: 国の告示で定め、建築物の色彩などは知事が許可する
      en: It is set by national notice, and the governor permits building designs
  answerIndex: 1
  explanation:
    ja: 景観地区は市町村が都市計画として定める地区で、景観計画区域より積極的に景観を誘導する。建築などの前に、色彩を含む形態意匠が制限に適合するという市町村長の認定を受けなければならない。住民どうしの合意で定めるのは景観協定である。
    en: A municipality sets a landscape district through city planning to guide design more actively than a plan area can. Before building, the owner needs the mayor’s certification that the design, color included, meets the restrictions. Rules set by residents themselves are a landscape agreement.
  basis:
    ja: 景観法、都市計画法
    en: Landscape Act; City Planning Act

- id: q5-035
  type: choice
  stem:
    ja: 住宅地の土地所有者らが、外壁の色を定める景観協定を結んで認可を受ける。締結の要件と効力の組み合わせとして正しいものはどれか。
    en: Landowners in a neighborhood conclude a landscape agreement on wall colors and have it approved. What consent does it need, and whom does it bind?
  choices:
    - ja: 全員の合意が必要で、後から土地を買った人には及ばない
      en: Everyone’s consent; it does not bind later buyers
    - ja: 3分の2の合意で足り、後から土地を買った人にも及ぶ
      en: Two-thirds consent; it also binds later buyers
    - ja: 3分の2の合意で足り、後から土地を買った人には及ばない
      en: Two-thirds consent; it does not bind later buyers
    - ja: 全員の合意が必要で、後から土地を買った人にも及ぶ
      en: Everyone’s consent; it also binds later buyers
  answerIndex: 3
  explanation:
    ja: 景観協定は区域内の土地所有者等の全員の合意で結ぶ自主的なルールであり、多数決では成立しない。認可と公告の後は、新たに土地を取得した人にも効力が及ぶ点が、当事者だけを縛る通常の契約と異なる。
    en: A landscape agreement is a voluntary rule that needs the consent of all landowners and leaseholders in its area, not a majority. Once approved and announced it binds anyone who later acquires the land, unlike an ordinary contract.
  basis:
    ja: 景観法（景観協定）
    en: Landscape Act (landscape agreements)

- id: q5-036
  type: choice
  stem:
    ja: 景観法の目的や基本理念に照らして、誤っているものはどれか。
    en: Which statement is contrary to the purpose and basic principles of the Landscape Act?
  choices:
    - ja: 現にある景観の保全に限り、新たな景観の創出は含まない
      en: It covers conserving existing landscape only, not creating new landscape
    - ja: 都市だけでなく、農山漁村の景観も対象とする
      en: It covers farming, mountain and fishing villages as well as cities
    - ja: 地域の個性を伸ばすよう、多様な景観の形成を図る
      en: It seeks varied landscapes that develop each region’s character
    - ja: 景観が観光や地域間の交流に果たす役割を重視する
      en: It values the role of landscape in tourism and regional exchange
  answerIndex: 0
  explanation:
    ja: 景観法は、良好な景観の形成には現にある景観の保全だけでなく、新たな創出も含まれると明記している。歴史的な町並みのない新しい市街地でも景観計画を定められる。農山漁村を含むこと、地域ごとの多様性、観光への役割は、いずれも条文に示されている。
    en: The Act states that forming good landscape includes creating it anew as well as conserving it, so even a new district can have a landscape plan. Rural villages, regional variety and the role in tourism all appear in its text.
  basis:
    ja: 景観法第1条・第2条
    en: Landscape Act, Articles 1 and 2

- id: q5-037
  type: choice
  stem:
    ja: 全国に店舗を出す企業が、景観計画区域内で外壁に使える色の数値範囲を知りたい。確認すべきものはどれか。
    en: A company opening stores nationwide needs the numerical limits on wall color in landscape plan areas. Where should it look?
  choices:
    - ja: 景観法に付された全国共通の別表
      en: A national schedule to the Landscape Act
    - ja: 建築基準法の用途地域別の色彩表
      en: A zoning table in the Building Standards Act
    - ja: 出店地ごとの自治体の景観形成基準
      en: Each local government’s own criteria
    - ja: 外壁色の上限を定めた日本産業規格
      en: A JIS standard on wall color limits
  answerIndex: 2
  explanation:
    ja: 景観法は制度の枠組みを定めるだけで、全国一律のマンセル値の基準を置いていない。具体的な範囲は各自治体が地域の特性に応じて景観計画に定めるため、同じ企業色でも使える場所と使えない場所がある。JISが定めるのは色の表示方法である。
    en: The Act provides only a framework and sets no nationwide Munsell limits. Each local government writes ranges suited to its area into its landscape plan, so one corporate color may be allowed in some places and not others. JIS specifies only how colors are notated.
  basis:
    ja: 景観法第8条
    en: Landscape Act, Article 8

- id: q5-038
  type: choice
  stem:
    ja: 景観計画区域内で届け出た建築物の外壁色が、基準に適合しなかった。景観行政団体の長が取れる措置として正しいものはどれか。
    en: A wall color notified in a landscape plan area fails to meet the plan’s criteria. What can the head of the landscape administrative body do?
  choices:
    - ja: 勧告はできるが、条例で定めても変更命令は出せない
      en: Recommend a change, but never order one even under an ordinance
    - ja: 勧告はできず、条例がなくても直ちに変更命令を出す
      en: Skip any recommendation and order a change without an ordinance
    - ja: 勧告はできず、国土交通大臣に変更命令を求める
      en: Make no recommendation and ask the land minister to order a change
    - ja: 勧告ができ、条例で定めた行為には変更命令も出せる
      en: Recommend a change, and order one where an ordinance so provides
  answerIndex: 3
  explanation:
    ja: 景観計画区域の規制は届出と勧告が基本である。ただし条例で特定届出対象行為と定めたものについては、色彩を含む形態意匠の制限に適合させるための変更命令を出すことができる。
    en: Control in a plan area rests on notification and recommendation. For acts that an ordinance has specified, however, the authority can order changes to bring the design, including its color, into line.
  basis:
    ja: 景観法第16条・第17条
    en: Landscape Act, Articles 16 and 17

- id: q5-039
  type: choice
  stem:
    ja: 景観法の景観重要建造物について、正しいものはどれか。
    en: Which statement about a structure of landscape importance (景観重要建造物) under the Landscape Act is correct?
  choices:
    - ja: 国宝や重要文化財の中から選んで指定される
      en: It is chosen from National Treasures and Important Cultural Properties
    - ja: 外観の色彩の変更には、原則として許可が必要である
      en: Changing its exterior color normally needs a permit
    - ja: 市町村の申出を受けて、文化庁長官が指定する
      en: The Commissioner for Cultural Affairs designates it on request
    - ja: 景観計画区域の外にある建造物も指定できる
      en: It may stand outside any landscape plan area
  answerIndex: 1
  explanation:
    ja: 景観重要建造物は、景観計画区域内の建造物を景観行政団体の長が指定するもので、増改築や除却、色彩の変更にはその許可が要る。国宝や重要文化財は文化財保護法で保護されるため、指定の対象から除かれている。
    en: The head of the landscape administrative body designates such a structure within a plan area, and altering, removing or recoloring it needs that official’s permit. National Treasures and Important Cultural Properties are excluded because another law already protects them.
  basis:
    ja: 景観法第19条・第22条
    en: Landscape Act, Articles 19 and 22

- id: q5-040
  type: choice
  stem:
    ja: 屋外広告物法にいう「屋外広告物」に当たらないものはどれか。
    en: Which of these is not an “outdoor advertisement” as defined by Japan’s Outdoor Advertisement Act?
  choices:
    - ja: 非営利団体が道路沿いに立てた行事の看板
      en: A nonprofit’s event sign standing by a road
    - ja: 自社ビルの外壁に直接描いた社名とマーク
      en: A company name and logo painted on its own wall
    - ja: 店の窓の内側に、通りへ向けて貼ったポスター
      en: A poster inside a shop window, facing the street
    - ja: 路線バスの車体の外側に貼った商品広告
      en: A product ad on the outside of a city bus
  answerIndex: 2
  explanation:
    ja: 屋外広告物とは、常時または一定期間継続して、屋外で公衆に表示されるものをいう。営利目的かどうかは問わず、壁面や車体の表示も含まれる。窓の内側の表示は外から見えても屋外の表示ではないため、規制するには自治体が独自に定める必要がある。
    en: An outdoor advertisement is anything displayed to the public outdoors, permanently or for a period. It need not be commercial, and walls and vehicle bodies count. A display inside a window is visible from outside but is not outdoors, so regulating it takes a separate local rule.
  basis:
    ja: 屋外広告物法第2条
    en: Outdoor Advertisement Act, Article 2

- id: q5-041
  type: choice
  stem:
    ja: 宿場町や城下町の町並みを守る伝統的建造物群保存地区の制度について、正しいものはどれか。
    en: Preservation Districts for Groups of Traditional Buildings protect old post towns and castle towns. How does the system work?
  choices:
    - ja: 市町村が地区を定め、特に価値の高いものを国が選定する
      en: Municipalities set the districts, and the state selects the most valuable
    - ja: 国が地区を定め、特に価値の高いものを市町村が選定する
      en: The state sets the districts, and municipalities select the most valuable
    - ja: 都道府県が地区を定め、建物を一棟ずつ国が登録する
      en: Prefectures set the districts, and the state registers each building
    - ja: 所有者が協定で地区を定め、都道府県が認可する
      en: Owners set the districts by agreement, and prefectures approve them
  answerIndex: 0
  explanation:
    ja: この制度は1975年の文化財保護法の改正で生まれ、建物を単体ではなく群として保存する。地区を決めるのは市町村であり、国はその申出に基づいて重要伝統的建造物群保存地区を選定する。
    en: The system came from a 1975 amendment of the cultural properties law and preserves buildings as groups rather than one by one. The municipality decides on the district, and on its application the state may select it as an Important Preservation District.
  basis:
    ja: 文化財保護法
    en: Act on Protection of Cultural Properties

- id: q5-042
  type: choice
  stem:
    ja: 棚田や水郷のように、人々の生活や生業と風土によって形づくられた景観地を、文化財保護法は何として保護しているか。
    en: Under which category does Japan’s cultural properties law protect places such as rice terraces and canal villages, shaped by local life, livelihood and climate?
  choices:
    - ja: 名勝
      en: Places of scenic beauty
    - ja: 有形民俗文化財
      en: Tangible folk cultural properties
    - ja: 文化的景観
      en: Cultural landscapes
    - ja: 伝統的建造物群
      en: Groups of traditional buildings
  answerIndex: 2
  explanation:
    ja: 文化的景観は2004年の改正で加わった類型で、景観計画区域や景観地区の中にあるものから重要文化的景観が選定される。名勝は庭園や峡谷などの芸術上・観賞上の価値を、伝統的建造物群は歴史的な建物のまとまりを評価する類型である。
    en: Cultural landscapes were added by a 2004 amendment, and Important Cultural Landscapes are selected from those within landscape plan areas or districts. Places of scenic beauty are valued as art or scenery, like gardens and gorges, and groups of traditional buildings as historic architecture.
  basis:
    ja: 文化財保護法第2条
    en: Act on Protection of Cultural Properties, Article 2

- id: q5-043
  type: choice
  stem:
    ja: 国立公園の特別地域内にある民間の建物で、屋根を別の色に塗り替える。自然公園法上の原則として正しいものはどれか。
    en: The roof of a private building in a national park’s special zone is to be repainted a different color. What is the general rule under the Natural Parks Act?
  choices:
    - ja: 色彩の変更だけでも、事前の許可が必要である
      en: Even a change of color alone needs a permit in advance
    - ja: 色彩の変更だけなら、事前の届出で足りる
      en: A change of color alone needs only prior notification
    - ja: 色彩の変更だけなら、事後の報告で足りる
      en: A change of color alone needs only a report afterward
    - ja: 増改築を伴わなければ、手続きは要らない
      en: Nothing is needed unless the building is also altered
  answerIndex: 0
  explanation:
    ja: 特別地域では、工作物の新築や広告物の設置と並んで、屋根や壁面、塀、橋などの色彩の変更が許可の対象とされている。届出を基本とする景観計画区域よりも強い規制である。
    en: In a special zone, changing the color of roofs, walls, fences or bridges needs a permit, just as building a structure or putting up a sign does. This is stricter than a landscape plan area, which relies on notification.
  basis:
    ja: 自然公園法第20条
    en: Natural Parks Act, Article 20

- id: q5-044
  type: choice
  stem:
    ja: 景観法の施行に伴って廃止され、景観地区に引き継がれた都市計画の地区はどれか。
    en: Which city planning district was abolished when the Landscape Act took effect and was succeeded by the landscape district?
  choices:
    - ja: 風致地区
      en: Scenic district (fūchi chiku)
    - ja: 高度地区
      en: Height district (kōdo chiku)
    - ja: 特別用途地区
      en: Special use district (tokubetsu yōto chiku)
    - ja: 美観地区
      en: Aesthetic district (bikan chiku)
  answerIndex: 3
  explanation:
    ja: 美観地区は、すでにある市街地の美観を維持するための制度であった。景観地区は、これから良好な景観をつくる場所にも定められる。都市の自然的な景観を守る風致地区は、現在も存続している。
    en: Aesthetic districts existed to maintain urban beauty that was already there, whereas landscape districts can also be used to create it. Scenic districts, which protect natural scenery in cities, still exist.
  basis:
    ja: 都市計画法、景観法
    en: City Planning Act; Landscape Act
