export const common = {
  appName: 'Kasane',
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  dismiss: 'シートを閉じる',
  sheet: 'ダイアログ',
  done: '完了',
  today: '今日',
  pair: '{{first}}・{{second}}',
  tabs: { Home: 'ホーム', Topics: '分野', Review: '復習', Cards: 'カード', Exam: '模試' },
  tabWithDueCount: '{{tab}}、復習{{count}}件',
  decks: { colorName: '慣用色名', toneSymbol: 'トーン記号', technique: '配色技法', term: '用語' },
};
