export const settings = {
  title: 'Einstellungen',
  account: 'Konto',
  alias: 'Alias',
  aliasAside: 'Finder sehen ihn nie',
  aliasPlaceholder: 'Wie sollen wir Sie nennen?',
  saveAlias: 'Alias speichern',
  aliasSaved: 'Alias gespeichert',
  signedInAs: 'Angemeldet als',
  credits: 'Städtedaten',
  geoNames: 'Städtenamen von GeoNames',
  licence: 'Beide werden unter CC BY 4.0 verwendet.',
  signOut: {
    label: 'Abmelden',
    title: 'Abmelden?',
    body: 'Ihre Anhänger funktionieren weiter. Dieses Gerät vergisst sie und alle Nachrichten, die Sie noch nicht gesendet haben.',
  },
  devices: {
    title: 'Angemeldete Geräte',
    note: 'Wenn Sie Ihr Telefon verlieren, melden Sie sich auf einem anderen Gerät an und das Telefon hier ab.',
    app: '%{system}-App',
    browser: '%{browser} unter %{system}',
    unknown: 'Unbekanntes Gerät',
    current: 'Dieses Gerät',
    lastUsed: 'Zuletzt verwendet: %{time}',
    signOutOthers: 'Alle anderen Geräte abmelden',
    single: {
      title: '„%{device}“ abmelden?',
      body: 'Das Gerät verliert den Zugriff auf Ihr Konto, bis sich dort wieder jemand anmeldet.',
      done: 'Gerät abgemeldet',
    },
    others: {
      title: 'Alle anderen Geräte abmelden?',
      body: 'Nur dieses Gerät bleibt angemeldet. Ihre Anhänger funktionieren weiter.',
      done: 'Andere Geräte abgemeldet',
    },
  },
  fresh: {
    title: 'Identität bestätigen',
    why: 'Melden Sie sich zuerst noch einmal an, damit dies niemand tun kann, der Ihr Gerät nur gefunden hat.',
    send: 'Code per E-Mail senden',
    confirm: 'Bestätigen',
    otherAccount: 'Diese Anmeldung galt einem anderen Konto. Versuchen Sie es mit diesem erneut.',
  },
  email: {
    change: 'E-Mail ändern',
    add: 'E-Mail hinzufügen',
    missing:
      'Ihr Konto hat keine E-Mail-Adresse. Solange die App geschlossen ist, erreicht Sie deshalb kein Hinweis.',
    purpose:
      'Anmeldelinks und Hinweise gehen an die E-Mail-Adresse Ihres Kontos. Finder sehen sie nie.',
    new: 'Neue E-Mail-Adresse',
    send: 'Code an diese Adresse senden',
    confirm: 'Adresse bestätigen',
    done: 'E-Mail-Adresse bestätigt',
    doneBody: 'Ihr Konto verwendet jetzt %{email}.',
  },
  deletion: {
    label: 'Konto löschen',
    effect:
      'Ihre Anhänger, Scans, Chats und Kontaktdaten werden endgültig gelöscht. Kein gedrucktes Etikett funktioniert dann mehr.',
    question: 'Ihr Konto löschen?',
    final: 'Das lässt sich weder anhalten noch rückgängig machen.',
    running: {
      title: 'Ihr Konto wird gelöscht …',
      body: 'Das Ergebnis erscheint gleich hier.',
    },
    deleted: {
      title: 'Ihr Konto wurde gelöscht',
      body: 'Ihre gedruckten Etiketten funktionieren nicht mehr, und alle Ihre Geräte sind abgemeldet.',
    },
    signedOut: {
      title: 'Ihr Konto wurde nicht gelöscht',
      body: 'Dieses Gerät war abgemeldet. Melden Sie sich an und versuchen Sie es erneut.',
    },
    notFresh: {
      title: 'Ihr Konto wurde nicht gelöscht',
      body: 'Ihre Anmeldung liegt mehr als 10 Minuten zurück.',
    },
    unknown: {
      title: 'Die Löschung ist nicht bestätigt',
      body: 'Der Server hat nicht gemeldet, ob Ihr Konto gelöscht wurde. Versuchen Sie es erneut, um die Löschung abzuschließen.',
    },
  },
};
