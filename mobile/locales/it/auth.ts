export const auth = {
  tagline:
    'Un’etichetta QR per borsa, chiavi o animale. Chi li trova può contattarti, e scegli tu cosa vede.',
  email: 'Email',
  emailPlaceholder: 'nome@example.com',
  send: 'Inviami un link',
  note: 'Nessuna password. Il primo accesso crea il tuo account.',
  terminal: 'Questo server non invia email. Le mostra nel suo terminale.',
  signIn: 'Accedi',
  otherEmail: 'Usa un’altra email',
  openInApp: 'Apri nell’app',
  sent: {
    smtp: 'Controlla la tua email',
    terminal: 'Controlla il terminale',
    body: 'Apri il link nell’email inviata a %{email}, oppure inserisci qui il codice. Valgono una sola volta, per 10 minuti.',
  },
  code: {
    label: 'Codice di 8 cifre',
    sentTo: 'Inserisci il codice dell’email inviata a %{email}. Vale per 10 minuti.',
    again: 'Invia un’altra email',
    sentAgain: 'Un’altra email è in arrivo.',
    delayed:
      'Il server di posta tarda a rispondere: l’email potrebbe arrivare in ritardo o non arrivare.',
  },
  verify: {
    title: 'Completa l’accesso',
    choose: 'Il link vale una sola volta: scegli dove usarlo.',
    confirm: 'Accedi su questo telefono con il link che hai aperto.',
    browser: 'Continua in questo browser',
    switching:
      'Hai effettuato l’accesso come %{email}. Un link per un altro account ti farà uscire da questo.',
    expired: 'Questo link non vale più',
    expiredBody: 'Un link di accesso vale una sola volta, per 10 minuti.',
    incomplete: 'Questo link è incompleto',
    incompleteBody: 'Apri il link intero dall’email, oppure richiedine uno nuovo.',
    newLink: 'Richiedi un nuovo link',
  },
};
