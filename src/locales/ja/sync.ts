export const sync = {
  title: '同期',
  status: {
    syncing: '同期中…',
    offline: 'オフライン・接続待ち',
    failed: '一時的に同期オフ\n再試行しています',
    switchedOff: '同期オフ・端末に保存',
    noAccount: '同期オフ・iCloud未設定',
    notConfigured: '同期オフ・このバージョンでは使えません',
    accountChanged: '同期オフ\niCloudアカウント変更',
    cloudDataDeleted: '同期オフ\nクラウドから削除済み',
  },
  lastSyncedToday: '最終同期：今日 {{time}}',
  lastSyncedOn: '最終同期：{{date}} {{time}}',
  unavailable: {
    noAccount: '同期するには、端末の設定でiCloudにサインインし、iCloud Driveをオンにしてください。',
    notConfigured: 'このバージョンでは、データはこの端末にだけ保存されます。',
  },
  reset: {
    title: '学習記録をリセット',
    first: {
      title: '学習記録をリセットしますか？',
      message:
        '学習の進み具合、ブックマーク、中断中の学習、模試の結果、統計を、この端末と、同期したすべての端末から消去します。',
      kept: 'Pro、各種設定、今日使った無料枠、次の無料模試までの日数は変わりません。',
      confirm: '次へ',
    },
    second: {
      title: '本当に消去しますか？',
      message: 'この端末と同期先から消えます。\n元には戻せません。',
      confirm: '学習記録を消去する',
    },
    done: '学習記録をリセットしました',
  },
  deletion: {
    title: 'クラウドのデータを削除',
    confirmTitle: 'クラウドから削除しますか？',
    message:
      '同期した学習記録、誤りの報告、同期用のアカウントをサーバーから削除し、すべての端末で同期をオフにします。',
    kept: 'この端末の学習記録は残ります。',
    confirm: 'クラウドから削除する',
    deleting: '削除しています…',
    outcomes: {
      deleted: 'クラウドのデータを削除しました',
      notConfigured: 'このバージョンは、クラウドにデータを保存していません。',
      offline: 'オフラインのため削除できません。接続してからお試しください。',
      failed:
        '削除を完了できませんでした。同期はオフになっています。接続を確認して、もう一度お試しください。',
    },
  },
};
