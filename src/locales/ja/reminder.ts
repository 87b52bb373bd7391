export const reminder = {
  title: 'リマインダー',
  off: 'オフ',
  daily: '毎日のリマインダー',
  description: '目標達成日は通知なし',
  hour: { label: '{{value}}時', increment: '1時間遅くする', decrement: '1時間早くする' },
  minute: { label: '{{value}}分', increment: '5分遅くする', decrement: '5分早くする' },
  presets: 'おすすめの時刻',
  denied: {
    title: '通知がオフです',
    message: 'リマインダーを受け取るには、端末の設定でこのアプリの通知を許可してください。',
    openSettings: '端末の設定を開く',
  },
  notification: {
    due: {
      title_other: '復習が{{count}}問あります',
      body: '忘れる前に見直しましょう。まずは3分から。',
    },
    nothingDue: {
      title: '今日も少し、重ねましょう',
      body: '復習はありません。10問なら約3分で終わります。',
    },
  },
};
