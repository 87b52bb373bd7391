export const report = {
  title: '誤りを報告',
  idLabels: { question: '問題ID', card: 'カードID' },
  category: '種類',
  categories: {
    wrongAnswer: '正解の誤り',
    typo: '誤字・脱字',
    explanationBasis: '解説の根拠',
    other: 'その他',
  },
  comment: 'コメント',
  commentPlaceholder: '気になった点を教えてください',
  commentLength: '{{maxLength}}文字中{{length}}文字',
  problems: {
    empty: '種類を選ぶか、コメントをご記入ください。',
    tooLong: '{{maxLength}}文字以内で入力してください。',
  },
  send: '送信',
  outcomes: {
    sent: '報告を送信しました',
    queued: '接続後に報告を送信します',
  },
  discard: {
    title: '報告を破棄しますか？',
    message: '入力したコメントは、まだ送信されていません。',
    confirm: '破棄する',
    cancel: '入力を続ける',
  },
};
