export const app = {
  crash: {
    title: 'エラーが発生しました',
    message: '解答は保存されています。\n再起動して続けましょう。',
    restart: '再起動する',
  },
  newerVersion: {
    title: 'アプリの更新が必要です',
    message: '学習データは残っています。\nストアで最新版に更新すると\nそのまま続けられます。',
  },
  writeFailed: {
    title: '保存できませんでした',
    message:
      '端末の空き容量が足りない可能性があります。これまでの記録は残っています。容量を空けてから、もう一度お試しください。',
    confirm: 'OK',
  },
};
