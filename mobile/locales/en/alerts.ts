export const alerts = {
  dismiss: 'Hide this alert',
  channel: 'Scans and messages',
  offer: 'Get a notification of scans and messages while the app is running.',
  turnOn: 'Turn on notifications',
  notNow: 'Not now',
  denied: 'Notifications are off. Scans still appear in each tag’s history.',
  openSettings: 'Open settings',
  title: 'Alerts',
  noteWithEmail:
    'Notifications come only while the app is running. Alerts that you do not see there are emailed. After five emails about a tag, you get one an hour until you look at it.',
  noteWithoutEmail:
    'You are alerted only while the app is running. Scans and messages that come at other times wait in the app, and nothing tells you of them.',
  notifications: 'Notifications',
  permission: { granted: 'On', denied: 'Off', undetermined: 'Off', unavailable: 'Unavailable' },
  advice: {
    turnOn: 'Tap to turn on',
    system: 'Change in system settings',
    browser: 'Allow them in your browser’s settings for this site, beside the address bar.',
    unavailable: 'This browser shows none here. They need an HTTPS address.',
  },
  email: {
    label: 'Email alerts',
    noAddress: 'Your sign-in gave no verified email address.',
    failing:
      'Mail to %{email} is failing, so you may miss a finder. Check that mailbox, or change your address.',
    offTitle: 'Turn off email alerts?',
    turnOff: 'Turn off',
  },
};
