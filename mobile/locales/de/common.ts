export const common = {
  appName: 'QR Luggage Tag',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  dismiss: 'Ausblenden',
  done: 'Fertig',
  save: 'Speichern',
  retry: 'Erneut versuchen',
  loading: 'Wird geladen',
  offline: 'Offline, bitte erneut versuchen',
  loadFailed: 'Laden fehlgeschlagen',
  list: '%{most} und %{last}',
  listSeparator: ', ',
  quoted: '„%{text}“',
  unknownCity: 'Unbekannte Stadt',
  time: {
    now: 'gerade eben',
    today: 'Heute',
    yesterday: 'Gestern',
    minutes: {
      one: 'vor %{count} Min.',
      other: 'vor %{count} Min.',
    },
    hours: {
      one: 'vor %{count} Stunde',
      other: 'vor %{count} Stunden',
    },
    days: {
      one: 'vor %{count} Tag',
      other: 'vor %{count} Tagen',
    },
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    body: 'Ihre Anhänger funktionieren weiter, und Finder können Ihnen weiterhin schreiben.',
  },
  language: {
    title: 'Sprache',
    device: 'Wie dieses Gerät (%{name})',
    note: 'Auch Ihre E-Mails kommen in dieser Sprache.',
    notLoaded:
      'Die Sprache konnte nicht geladen werden. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  },
  notFound: {
    title: 'Hier ist nichts',
    body: 'Diese Seite gibt es nicht.',
    home: 'Zu meinen Anhängern',
  },
  counter: '%{length}/%{max}',
};
