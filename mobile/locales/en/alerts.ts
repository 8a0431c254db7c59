export const alerts = {
  channel: 'Scans and messages',
  offer: 'Hear about it the moment a tag is scanned.',
  turnOn: 'Turn on notifications',
  notNow: 'Not now',
  denied: 'Notifications are off. Scans still appear in each tag’s history.',
  openSettings: 'Open settings',
};
