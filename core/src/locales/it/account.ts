export const account = {
  mail: {
    subject: 'Accedi a QR Luggage Tag',
    body: 'Inserisci questo codice dove hai chiesto di accedere, oppure apri il link.',
    button: 'Accedi',
  },
  newAddress: {
    subject: 'Conferma la tua email per QR Luggage Tag',
    body: 'Inserisci questo codice nell’app per usare questo indirizzo per il tuo account.',
  },
  codeNote:
    'Vale una sola volta, per 10 minuti. Non darlo a nessuno, nemmeno a chi ha trovato il tuo oggetto. Se non l’hai richiesto, ignora questa email.',
  oldAddress: {
    subject: 'La tua email di QR Luggage Tag è stata cambiata',
    body: 'Il tuo account ora usa %{email}. Il vecchio indirizzo non permette più di accedere e non riceve più gli avvisi.',
    advice: 'Se non l’hai fatto tu, avvisa subito chi gestisce %{server}.',
  },
  codeLength: 'Il codice ha 8 cifre.',
  wrongCode: 'Il codice non è questo. Controlla l’email e riprova.',
  codeExpired: 'Questo codice non vale più. Richiedi un’altra email.',
  addressRefused: 'Non è possibile recapitare email lì. Controlla l’indirizzo.',
  mailFailed: 'Non è stato possibile inviare l’email. Riprova tra poco.',
  sameAddress: 'Il tuo account usa già questo indirizzo.',
  addressTaken: 'Un altro account usa già questo indirizzo.',
  deleted: 'Questo account è stato eliminato.',
  notAllowed: 'Questo server crea account solo per gli indirizzi email invitati.',
};
