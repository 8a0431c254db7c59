export const scans = {
  title: 'Scan history',
  recent: 'Scans',
  chatStarted: 'Chat started',
  noChat: 'No chat',
  approximate: 'Cities are approximate.',
  credit: 'IP geolocation by DB-IP',
  empty: { title: 'No scans yet', body: 'Each scan appears here with its time and city.' },
};
