export const session = {
  kinds: {
    short: 'おまかせ',
    recall: '一問一答',
    choice: '四択',
    review: '復習',
    flashcard: 'カード',
    mock: '模擬試験',
  },
  sources: {
    allAreas: '全分野',
    weakAreas: '苦手分野',
    due: '今日の復習',
    wrong: 'まちがえた問題',
    bookmarked: 'ブックマーク',
  },
  blocked: {
    title: '学習を中断しました',
    message: '解答は保存済み。ホームから再開できます。',
  },
  discard: {
    title: '中断中の学習を破棄しますか？',
    message: '「{{name}}」が途中です。どちらを選んでも、解答済みの記録は残ります。',
    confirm: '破棄して新しくはじめる',
    resume: '続きから再開する',
  },
};
