export const scans = {
  title: 'Histórico de leituras',
  recent: 'Leituras',
  chatStarted: 'Com conversa',
  noChat: 'Sem conversa',
  near: 'Perto de %{city}',
  again: 'O mesmo navegador de antes, talvez uma página reaberta',
  credit: 'Geolocalização de IP por DB-IP',
  empty: {
    title: 'Ainda não há leituras',
    body: 'Cada leitura aparece aqui com a hora e a cidade aproximada.',
  },
};
