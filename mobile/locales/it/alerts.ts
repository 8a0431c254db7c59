export const alerts = {
  dismiss: 'Nascondi questo avviso',
  channel: 'Scansioni e messaggi',
  offer: 'Ricevi una notifica di scansioni e messaggi mentre l’app è in funzione.',
  turnOn: 'Attiva le notifiche',
  notNow: 'Non ora',
  denied:
    'Le notifiche sono disattivate. Le scansioni compaiono comunque nella cronologia di ogni etichetta.',
  openSettings: 'Apri le impostazioni',
  title: 'Avvisi',
  noteWithEmail:
    'Le notifiche arrivano solo mentre l’app è in funzione. Gli avvisi che non vedi lì arrivano per email. Dopo cinque email su un’etichetta, ne ricevi una all’ora finché non la guardi.',
  noteWithoutEmail:
    'Ricevi avvisi solo mentre l’app è in funzione. Scansioni e messaggi arrivati in altri momenti aspettano nell’app, senza che nulla te lo segnali.',
  notifications: 'Notifiche',
  permission: { granted: 'Sì', denied: 'No', undetermined: 'No', unavailable: 'Non disponibili' },
  advice: {
    turnOn: 'Tocca per attivarle',
    system: 'Modifica nelle impostazioni di sistema',
    browser:
      'Consentile nelle impostazioni del browser per questo sito, accanto alla barra degli indirizzi.',
    unavailable: 'Questo browser non le mostra qui. Serve un indirizzo HTTPS.',
  },
  email: {
    label: 'Avvisi per email',
    noAddress: 'Il tuo accesso non ha fornito un indirizzo email verificato.',
    failing:
      'Le email a %{email} non arrivano, quindi potresti perdere un messaggio. Controlla quella casella o cambia indirizzo.',
    offTitle: 'Disattivare gli avvisi per email?',
    turnOff: 'Disattiva',
  },
};
