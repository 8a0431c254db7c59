export const auth = {
  tagline:
    'Ein QR-Anhänger für Tasche, Schlüssel oder Haustier. Finder können Sie erreichen, und Sie bestimmen, was sie sehen.',
  email: 'E-Mail',
  emailPlaceholder: 'name@example.com',
  send: 'Link per E-Mail senden',
  note: 'Kein Passwort. Ihre erste Anmeldung erstellt Ihr Konto.',
  terminal: 'Dieser Server versendet keine E-Mails. Er gibt sie in seinem Terminal aus.',
  signIn: 'Anmelden',
  otherEmail: 'Andere Adresse verwenden',
  openInApp: 'In der App öffnen',
  sent: {
    smtp: 'Prüfen Sie Ihr Postfach',
    terminal: 'Sehen Sie im Terminal nach',
    body: 'Öffnen Sie den Link in der E-Mail an %{email} oder geben Sie hier den Code ein. Beides gilt einmalig und 10 Minuten lang.',
  },
  code: {
    label: '8-stelliger Code',
    sentTo: 'Geben Sie den Code aus der E-Mail an %{email} ein. Er gilt 10 Minuten lang.',
    again: 'Neue E-Mail senden',
    sentAgain: 'Eine neue E-Mail ist unterwegs.',
    delayed:
      'Der Mailserver antwortet langsam. Die E-Mail kommt vielleicht spät oder gar nicht an.',
  },
  verify: {
    title: 'Anmeldung abschließen',
    choose: 'Der Link gilt nur einmal. Wählen Sie, wo Sie ihn verwenden.',
    confirm: 'Melden Sie sich mit dem geöffneten Link auf diesem Telefon an.',
    browser: 'In diesem Browser fortfahren',
    switching:
      'Sie sind als %{email} angemeldet. Ein Link für ein anderes Konto meldet dieses hier ab.',
    expired: 'Dieser Link gilt nicht mehr',
    expiredBody: 'Ein Anmeldelink gilt einmalig und 10 Minuten lang.',
    incomplete: 'Dieser Link ist unvollständig',
    incompleteBody: 'Öffnen Sie den ganzen Link aus der E-Mail oder fordern Sie einen neuen an.',
    newLink: 'Neuen Link anfordern',
  },
};
