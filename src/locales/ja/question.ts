export const question = {
  answer: '答え',
  explanation: '解説',
  basis: '根拠',
  mastered: '習得済み',
  consecutiveCorrect: '連続正解{{total}}回中{{value}}回',
  choiceOutcome: { correct: '正解', wrong: 'あなたの解答、不正解' },
  addBookmark: 'ブックマーク',
  removeBookmark: 'ブックマークを外す',
  figure: '図',
  enlargeFigure: '図を拡大します',
  zoom: '拡大率',
};
