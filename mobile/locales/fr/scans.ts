export const scans = {
  title: 'Historique des scans',
  recent: 'Scans',
  chatStarted: 'Discussion',
  noChat: 'Sans discussion',
  near: 'Près de %{city}',
  again: 'Même navigateur qu’avant, peut-être un onglet rouvert',
  credit: 'Géolocalisation IP par DB-IP',
  empty: {
    title: 'Aucun scan pour l’instant',
    body: 'Chaque scan apparaît ici avec son heure et sa ville approximative.',
  },
};
