export const scans = {
  title: 'Scan-Verlauf',
  recent: 'Scans',
  chatStarted: 'Mit Chat',
  noChat: 'Kein Chat',
  near: 'Nahe %{city}',
  again: 'Derselbe Browser wie zuvor, vielleicht ein wieder geöffneter Tab',
  credit: 'IP-Geolokalisierung von DB-IP',
  empty: {
    title: 'Noch keine Scans',
    body: 'Jeder Scan erscheint hier mit Uhrzeit und ungefährer Stadt.',
  },
};
