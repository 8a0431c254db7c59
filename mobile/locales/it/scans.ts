export const scans = {
  title: 'Cronologia scansioni',
  recent: 'Scansioni',
  chatStarted: 'Con chat',
  noChat: 'Senza chat',
  near: 'Vicino a %{city}',
  again: 'Stesso browser di prima, forse una scheda riaperta',
  credit: 'Geolocalizzazione IP di DB-IP',
  empty: {
    title: 'Ancora nessuna scansione',
    body: 'Ogni scansione compare qui con l’ora e la città approssimativa.',
  },
};
