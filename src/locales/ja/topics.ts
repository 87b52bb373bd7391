export const topics = {
  title: '分野',
  masteredCount: '習得 {{mastered}} / {{total}}',
  rowLabel: '{{name}}、{{total}}問中{{mastered}}問習得',
  subtopicsOf: '{{name}}の単元',
  picker: {
    counts: '全{{total}}問・未解答{{unanswered}}・習得{{mastered}}',
    modeHints: { recall: '思い出して確認', choice: '4つから選ぶ' },
    size: '問題数',
    allRemaining: '残りすべて',
    unansweredOnly: '未解答のみ',
    start_other: '{{count}}問はじめる',
    startDisabled: 'はじめる',
    notes: {
      noMatch:
        'この形式の問題はすべて解答済みです。「未解答のみ」をオフにすると、もう一度練習できます。',
      allowanceUsed: '今日の新しい問題は終了したため、解いたことのある問題だけを出題します。',
      limited_other: '今日の新しい問題は残り{{count}}問です。\n続きは0時から解けます。',
      usesAllowance: '新しい問題は最大{{count}}問（今日の残り{{remaining}}問）',
      replay: 'すべて習得済みです。解き直して定着させましょう。',
      order: '未解答、未習得の順に出題します',
    },
  },
};
