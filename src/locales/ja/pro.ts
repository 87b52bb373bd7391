export const pro = {
  title: 'Kasane Pro',
  tagline: '好きなだけ学習できます。',
  purchased: {
    title: 'Kasane Pro 利用中',
    tagline: 'ご購入ありがとうございます。',
    action: '学習を続ける',
  },
  benefits: {
    content: {
      title: '全問題・全カードを解放',
      detail: '無料版は1日{{question}}問・{{card}}枚まで',
    },
    mockExams: { title: '模擬試験が受け放題', detail: '無料版は{{days}}日に1回' },
    noAds: { title: '広告なし', detail: 'お使いのすべての端末で' },
  },
  priceLoading: '価格を読み込み中',
  terms: '買い切り。月額料金はありません。',
  buy: '{{price}}で購入する',
  buyWithoutPrice: '購入する',
  retry: 'もう一度試す',
  restore: '購入を復元する',
  notices: {
    priceUnavailable: {
      title: 'ストアに接続できません',
      message: '通信状況と、ストアにサインインしているかをご確認ください。',
    },
    awaitingApproval: {
      title: '承認待ちです',
      message: 'お支払いが承認されるとProになります。このまま学習を続けられます。',
    },
    unverified: {
      title: '購入を確認しています',
      message: '確認ができしだいProになります。再度請求されることはありません。',
    },
    refused: {
      title: '購入できませんでした',
      message: 'ストアのお支払い情報を確認して、もう一度お試しください。',
    },
    timedOut: {
      title: 'ストアから応答がありません',
      message: '少し待ってからお試しください。二重に請求されることはありません。',
    },
    notOwned: {
      title: '復元できる購入がありません',
      message: '購入したときと同じストアのアカウントかご確認ください。',
    },
    rejected: {
      title: '購入を確認できませんでした',
      message: '返金済みの可能性があります。請求があった場合は「購入を復元する」をお試しください。',
    },
  },
  ad: { tag: '広告', message: '買い切りで制限・広告なし' },
};
