export const summary = {
  headline: {
    goalReached: '今日の目標を達成',
    allCorrect: '全問正解です',
    noneCorrect: 'ここから重ねましょう',
    someCorrect: 'またひとつ重ねました',
  },
  score: '{{caption}}、{{total}}のうち{{correct}}',
  correct: '正解',
  duration: '{{minutes}}分{{seconds}}秒',
  shortDuration: '{{seconds}}秒',
  streak: '連続{{count}}日',
  studiedOn: '{{weekday}}、学習済み',
  newlyMastered: '新しく習得・{{count}}問',
  wrongAnswers_other: 'まちがえた問題 {{count}}問',
  wrongAnswersHint: '明日もう一度出題します',
  correctAnswers: '正解した問題',
  wrongAnswersTitle: 'まちがえた問題',
  more: 'もう{{count}}問',
  empty: {
    title: '残りの問題はありません',
    message: 'この学習の問題は、更新により削除されました。',
  },
};
