export const onboarding = {
  title: '色の知識を、\n少しずつ重ねよう',
  message: 'カラーコーディネーター検定\nアドバンスクラスの対策を、10問ずつ。',
  goalUnit: '解答数',
  optional: '任意',
  start: '学習をはじめる',
};
