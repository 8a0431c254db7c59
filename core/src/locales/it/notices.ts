export const notices = {
  scan: 'La tua etichetta «%{name}» è stata scansionata a %{city}',
  scanWithoutCity: 'La tua etichetta «%{name}» è stata scansionata in una città sconosciuta',
  message: 'Nuovo messaggio su «%{name}»',
  cityIsAGuess: 'La città è stimata dalla rete di chi l’ha trovato e può essere molto lontana.',
  alert: {
    severalFinders: 'Ha scritto più di una persona.',
    sameBrowser:
      'L’ultima scansione viene da un browser che aveva già scansionato l’etichetta. Potrebbe essere solo una scheda riaperta.',
    openChat: 'Leggi il messaggio',
    openTag: 'Apri l’etichetta',
    slowsDown:
      'Finché non guardi questa etichetta nell’app, ricevi al massimo un’email all’ora che la riguarda. Il primo messaggio di una nuova persona arriva comunque subito.',
    turnOff: 'Puoi disattivare queste email nelle Impostazioni.',
  },
  reply: {
    subject: 'Il proprietario ha risposto',
    body: 'Hai scansionato l’etichetta di ciò che hai trovato e hai chiesto di sapere quando il proprietario risponde.',
    read: 'Leggi la risposta',
    privacy:
      'Il proprietario non vede mai il tuo indirizzo. Non inoltrare questa email: il suo link apre la tua chat.',
    stop: 'Interrompi queste email',
  },
};
