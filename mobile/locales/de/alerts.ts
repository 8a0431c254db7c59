export const alerts = {
  dismiss: 'Diesen Hinweis ausblenden',
  channel: 'Scans und Nachrichten',
  offer: 'Lassen Sie sich über Scans und Nachrichten benachrichtigen, solange die App läuft.',
  turnOn: 'Benachrichtigungen einschalten',
  notNow: 'Jetzt nicht',
  denied: 'Benachrichtigungen sind aus. Scans erscheinen weiterhin im Verlauf jedes Anhängers.',
  openSettings: 'Einstellungen öffnen',
  title: 'Hinweise',
  noteWithEmail:
    'Benachrichtigungen kommen nur, solange die App läuft. Hinweise, die Sie dort nicht sehen, kommen per E-Mail. Nach fünf E-Mails zu einem Anhänger erhalten Sie eine pro Stunde, bis Sie ihn ansehen.',
  noteWithoutEmail:
    'Sie erhalten Hinweise nur, solange die App läuft. Scans und Nachrichten zu anderen Zeiten warten in der App, ohne dass Sie davon erfahren.',
  notifications: 'Benachrichtigungen',
  permission: { granted: 'An', denied: 'Aus', undetermined: 'Aus', unavailable: 'Nicht verfügbar' },
  advice: {
    turnOn: 'Zum Einschalten tippen',
    system: 'In den Systemeinstellungen ändern',
    browser:
      'Erlauben Sie sie in den Website-Einstellungen Ihres Browsers, neben der Adressleiste.',
    unavailable: 'Dieser Browser zeigt hier keine an. Sie brauchen eine HTTPS-Adresse.',
  },
  email: {
    label: 'Hinweise per E-Mail',
    noAddress: 'Ihre Anmeldung hat keine bestätigte E-Mail-Adresse übermittelt.',
    failing:
      'E-Mails an %{email} kommen nicht an, sodass Sie einen Finder verpassen könnten. Prüfen Sie das Postfach oder ändern Sie Ihre Adresse.',
    offTitle: 'Hinweise per E-Mail ausschalten?',
    turnOff: 'Ausschalten',
  },
};
