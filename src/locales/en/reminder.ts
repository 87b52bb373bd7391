export const reminder = {
  title: 'Reminder',
  off: 'Off',
  daily: 'Daily reminder',
  description: 'Skipped if your goal is met',
  hour: { label: 'Hour {{value}}', increment: 'One hour later', decrement: 'One hour earlier' },
  minute: {
    label: 'Minute {{value}}',
    increment: 'Five minutes later',
    decrement: 'Five minutes earlier',
  },
  presets: 'Suggested times',
  denied: {
    title: 'Notifications are off',
    message: 'Allow notifications for Kasane in your device settings to get reminders.',
    openSettings: 'Open device settings',
  },
  notification: {
    due: {
      title_one: '{{count}} review due',
      title_other: '{{count}} reviews due',
      body: 'Review now, before you forget. It takes about three minutes.',
    },
    nothingDue: {
      title: 'Time to add a layer',
      body: 'No reviews are due. Ten questions take about three minutes.',
    },
  },
};
