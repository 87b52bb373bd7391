export const upgrade = {
  question: {
    title: '今日の新しい問題はここまで',
    message: '0時に次の{{limit}}問が追加されます。\n復習はいつでも無料です。',
  },
  card: {
    title: '今日の新しいカードはここまで',
    message: '0時に次の{{limit}}枚が追加されます。\n復習はいつでも無料です。',
  },
  unlock: 'Proですべて解放する',
  notNow: '今はしない',
  practiceSeen: '一度見た問題を練習する',
  reviewDue_other: '{{count}}問を復習する',
};
