export const review = {
  title: '復習',
  tabs: {
    due: '今日 {{count}}',
    wrong: 'まちがい {{count}}',
    bookmarked: 'ブックマーク {{count}}',
  },
  forecast: 'これから7日間',
  forecastDay: '{{day}}、{{count}}問',
  start_other: '{{count}}問はじめる',
  startAll: '全{{count}}問',
  startBatch: 'まず{{count}}問',
  startBlocked: 'はじめる',
  waiting_other: '新しい問題{{count}}問は、明日から解けます',
  empty: {
    due: {
      title: '今日の復習はありません\nまた明日どうぞ',
      message: '解いた問題は、忘れかけた頃にもう一度出題します。',
    },
    wrong: {
      title: 'まちがいはありません',
      message: 'まちがえた問題は、\n正解するまでここに残ります。',
    },
    bookmarked: {
      title: 'ブックマークはありません',
      message: 'ブックマークした問題が、\nここに並びます。',
    },
    dueLaterToday_other: '今日このあと{{count}}問が復習に入ります。',
    dueLaterTodayTitle: 'いまは復習がありません',
    dueTomorrow_other: '明日は{{count}}問を復習します。',
    action: '新しい問題を解く',
  },
  detail: {
    title: '問題',
    history: '{{attempts}}回中{{correct}}回正解',
    dueNow: '今日の復習対象',
    dueOn: '次は{{date}}',
  },
};
