export const upgrade = {
  question: {
    title: '今日の新しい問題はここまで',
    message: '0時に次の{{limit}}問が解けるようになります。一度見た問題の復習は、いつでも無料です。',
  },
  card: {
    title: '今日の新しいカードはここまで',
    message:
      '0時に次の{{limit}}枚がめくれるようになります。一度見たカードの復習は、いつでも無料です。',
  },
  unlock: 'Proですべて解放する',
  notNow: '今はしない',
  practiceSeen: '一度見た問題を練習する',
  reviewDue_other: '{{count}}問を復習する',
};
