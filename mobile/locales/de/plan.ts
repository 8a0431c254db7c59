export const plan = {
  title: 'Tarif',
  free: 'Kostenlos',
  freeDetail: 'Ein Anhänger mit allen drei Modi',
  premium: 'Premium',
  premiumBy: 'Premium · %{product}',
  endsOn: 'Gekündigt. Premium gilt bis %{date}.',
  trialUntil: 'Kostenloser Test bis %{date}',
  renewsOn: 'Verlängert sich am %{date}',
  benefits: {
    tags: {
      title: 'Unbegrenzt viele Anhänger',
      body: 'Der kostenlose Tarif hat einen. Kennzeichnen Sie alles, was Sie dabeihaben.',
    },
    privateMode: {
      title: 'Privatmodus',
      body: 'Finder sehen nur den Namen des Gegenstands und die Chat-Schaltfläche, und Scans speichern keine Stadt.',
    },
  },
  choose: 'Tarif wählen',
  products: {
    monthly: {
      name: 'Monatlich',
      billing: 'Verlängert sich jeden Monat',
    },
    yearly: {
      name: 'Jährlich',
      billing: 'Verlängert sich jedes Jahr',
    },
    lifetime: {
      name: 'Dauerhaft',
      billing: 'Einmal kaufen, keine Verlängerung',
    },
  },
  trial: '%{days} Tage kostenlos testen',
  current: 'Ihr Tarif',
  startTrial: 'Kostenlos testen',
  step: {
    buy: 'Premium holen',
    change: 'Zu „%{product}“ wechseln',
    resume: 'Abo fortsetzen',
    none: 'Sie haben Premium',
  },
  changesOn:
    'Ihre bisherige Laufzeit bleibt erhalten. Der erste Zeitraum des neuen Tarifs beginnt am %{date}.',
  restore: 'Käufe wiederherstellen',
  see: 'Premium ansehen',
  change: 'Tarif wechseln',
  simulated: 'Käufe werden auf diesem Server simuliert. Es wird nichts berechnet.',
  unavailable: 'Auf diesem Server sind keine Käufe möglich.',
  active: 'Premium ist aktiv',
  nothingToRestore: 'Es gibt keinen Kauf zum Wiederherstellen.',
  lapsed: {
    ended:
      'Mit dem Ende von Premium wurde der Privatmodus überall ausgeschaltet, wo er an war. Dort wurden die Kontaktdaten verborgen und „Verloren“ auf „Normal“ gestellt.',
    locked: 'Alle Anhänger bis auf einen sind gesperrt. Scannen und Chatten geht weiter.',
    showing: 'Bei %{names} sehen Finder mehr als den Namen.',
  },
  cancel: {
    later: {
      label: 'Abo kündigen',
      title: 'Abo kündigen?',
      body: 'Premium gilt bis %{date}. Danach geht Scannen und Chatten weiter, und Finder sehen dasselbe wie zuvor.',
    },
    now: {
      label: 'Premium jetzt beenden',
      title: 'Premium jetzt beenden?',
      body: 'Scannen und Chatten geht weiter, und Finder sehen dasselbe wie zuvor.',
    },
    locked:
      'Nur „%{editable}“ bleibt bearbeitbar, da zuletzt gespeichert. Die Sperre betrifft %{names}.',
    private:
      'Der Privatmodus endet für %{names}. Damit nur der Name zu sehen ist, werden dort alle Kontaktdaten verborgen und „Verloren“ auf „Normal“ gestellt. Scans speichern dann eine Stadt.',
    keep: 'Premium behalten',
  },
};
