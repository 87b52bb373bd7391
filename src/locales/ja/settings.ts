export const settings = {
  title: '設定',
  pro: {
    title: 'Kasane Pro',
    offer: '買い切りで制限・広告なし',
    purchased: '購入済み',
  },
  sections: { study: '学習', display: '表示', data: 'データ', app: 'アプリ' },
  dailyGoal: {
    title: '1日の目標',
    value: '{{goal}}問',
    descriptions: { goal10: '気軽に', goal20: 'コツコツ', goal30: 'しっかり', goal50: '追い込み' },
    note: '問題とカードの解答を合わせて数えます。達成した後も続けられます。',
  },
  appearance: {
    title: '外観',
    options: { system: '端末の設定', light: 'ライト', dark: 'ダーク' },
    note: '色見本の背景は、どちらの外観でも同じグレーです。',
  },
  language: {
    title: '言語',
    options: { system: '端末の設定', ja: '日本語', en: 'English' },
    note: '問題と解説の言語も切り替わります。',
  },
  contentVersion: '教材のバージョン',
  appVersion: 'アプリのバージョン',
  about: 'アプリ情報とプライバシー',
  colorNote: '画面の色は近似色です。正確な色は、配色カードなどの色票で確認してください。',
};
