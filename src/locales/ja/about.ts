export const about = {
  title: 'アプリ情報',
  version: 'バージョン {{version}}',
  sections: { notices: 'ご利用にあたって', privacy: 'プライバシー', credits: 'クレジット' },
  notices: {
    unofficial: {
      title: '非公式の学習アプリです',
      message:
        'カラーコーディネーター検定試験®は、東京商工会議所が実施する検定です。このアプリは同所とは関係がなく、公認や推薦も受けていません。',
    },
    content: {
      title: '教材はAIが作成・確認しています',
      message:
        '問題・解説・カードは、AIモデルが作成し、AIモデルが確認したものです。専門家の監修は受けておらず、過去問でもありません。疑問があるときは公式テキストを優先し、誤りの報告をお寄せください。',
    },
    colors: {
      title: '画面の色は近似色です',
      message:
        '色の見え方は端末や設定によって変わり、画面では再現できない色もあります。正確な色は、配色カードなどの色票で確認してください。',
    },
  },
  privacy: {
    device: {
      title: '端末に保存するもの',
      message:
        '解答、ブックマーク、設定は、この端末と端末のバックアップに保存されます。氏名やメールアドレスの入力は求めません。',
    },
    sync: {
      title: '同期がオンのとき',
      message:
        '学習記録、1日の目標、試験日を、ランダムなIDとハッシュ化した端末IDとともにGoogle Firebaseに保存します。',
    },
    reports: {
      title: '報告と購入',
      message:
        '誤りの報告とProの購入レシートは、同期がオフでも同じIDでFirebaseに送信します。クラッシュ情報と診断データは、このIDを付けずにFirebase Crashlyticsに送信します。',
    },
    ads: {
      title: '広告',
      message: '表示する広告はProのご案内だけです。広告事業者にデータを送ることはありません。',
    },
    deletion: {
      title: 'データの削除',
      message:
        '設定の「クラウドのデータを削除」で、同期した記録、報告、同期用アカウントを削除できます。Proの購入記録は残ります。',
    },
  },
  credits: {
    colorNames: {
      title: '慣用色名',
      message: '色名とマンセル値はJIS Z 8102によります（公開されている転載資料を参照）。',
    },
    pccs: {
      title: 'PCCSの色相とトーン',
      message: '日本色彩研究所によります（公開されている転載資料を参照）。',
    },
    colorimetry: {
      title: '等色関数と標準イルミナント',
      message: 'colour-science収録のCIEデータ。© 2013 Colour Developers、BSD-3-Clause。',
    },
    munsell: {
      title: 'マンセル値からsRGBへの変換',
      message: '修正マンセルのデータに基づくmunsellパッケージ（MPL-2.0）。',
    },
    typeface: { title: '書体', message: 'Noto Sans JP（SIL Open Font License 1.1）。' },
  },
  privacyPolicy: 'プライバシーポリシー',
  linkFailed: '{{url}} を開けませんでした',
  licenses: { link: 'オープンソースライセンス', title: 'ライセンス' },
};
