export const scans = {
  title: 'Scan history',
  recent: 'Scans',
  chatStarted: 'Chat started',
  noChat: 'No chat',
  near: 'Near %{city}',
  again: 'Same browser as before, perhaps a reopened tab',
  credit: 'IP geolocation by DB-IP',
  empty: {
    title: 'No scans yet',
    body: 'Each scan appears here with its time and approximate city.',
  },
};
