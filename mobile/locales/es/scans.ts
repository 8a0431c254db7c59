export const scans = {
  title: 'Historial de escaneos',
  recent: 'Escaneos',
  chatStarted: 'Con chat',
  noChat: 'Sin chat',
  near: 'Cerca de %{city}',
  again: 'El mismo navegador de antes, quizá una pestaña reabierta',
  credit: 'Geolocalización IP de DB-IP',
  empty: {
    title: 'Aún no hay escaneos',
    body: 'Cada escaneo aparece aquí con su hora y su ciudad aproximada.',
  },
};
