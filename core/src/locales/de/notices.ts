export const notices = {
  scan: 'Ihr Anhänger „%{name}“ wurde in %{city} gescannt',
  scanWithoutCity: 'Ihr Anhänger „%{name}“ wurde in einer unbekannten Stadt gescannt',
  message: 'Neue Nachricht zu „%{name}“',
  cityIsAGuess:
    'Die Stadt ist eine Schätzung anhand des Netzes des Finders und kann weit danebenliegen.',
  alert: {
    severalFinders: 'Mehrere Finder haben geschrieben.',
    sameBrowser:
      'Der letzte Scan kam von einem Browser, der den Anhänger schon einmal gescannt hat. Vielleicht wurde nur ein Tab wieder geöffnet.',
    openChat: 'Nachricht lesen',
    openTag: 'Anhänger öffnen',
    slowsDown:
      'Bis Sie diesen Anhänger in der App ansehen, erhalten Sie dazu höchstens eine E-Mail pro Stunde. Die erste Nachricht eines neuen Finders kommt weiterhin sofort.',
    turnOff: 'Sie können diese E-Mails in den Einstellungen ausschalten.',
  },
  reply: {
    subject: 'Der Besitzer hat geantwortet',
    body: 'Sie haben den Anhänger an Ihrem Fund gescannt und wollten erfahren, wenn der Besitzer antwortet.',
    read: 'Antwort lesen',
    privacy:
      'Der Besitzer sieht Ihre Adresse nie. Leiten Sie diese E-Mail nicht weiter: Ihr Link öffnet Ihren Chat.',
    stop: 'Diese E-Mails abbestellen',
  },
};
