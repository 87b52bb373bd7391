export const examDate = {
  title: '試験日',
  notSet: '未設定',
  save: '保存',
  remove: '設定を解除',
  change: '試験日を変更',
  chooseNext: '次の試験日を選ぶ',
  calendar: { month: '{{year}}年{{month}}', previous: '前の月', next: '次の月' },
  countdown: {
    upcoming_other: '試験まで{{count}}日',
    today: '試験当日',
    past: '次の試験日は？',
  },
  upcoming: {
    title_other: '試験まであと{{count}}日',
    pace_other: '問／日のペース',
    paceDetail: '{{date}}までに残り{{remaining}}問を一巡',
    allSeen: 'すべての問題を一巡しました',
    allSeenDetail: '{{date}}まで、\n復習と模試で仕上げましょう。',
    seen: '一度見た問題',
    covered: {
      title: '無料のままで間に合います',
      message: '毎日{{limit}}問まで新しく解けます。',
    },
    uncovered: {
      title: '無料の範囲では間に合いません',
      message: '1日{{limit}}問では、試験日に{{uncovered}}問残ります。Proなら今すぐすべて解けます。',
    },
    openPro: 'Proを見る',
  },
  today: {
    title: 'いよいよ試験当日',
    message: 'まちがえた問題を見直して、\n落ち着いて臨みましょう。',
    review: 'まちがえた問題を見直す',
  },
  past: {
    title: '試験日を過ぎました',
    message: '試験日は{{date}}でした。\n次の試験日を選びましょう。',
    hint: '日付を過ぎています',
  },
};
