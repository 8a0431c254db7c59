export const notices = {
  scan: 'Votre étiquette «\u00a0%{name}\u00a0» a été scannée à %{city}',
  scanWithoutCity: 'Votre étiquette «\u00a0%{name}\u00a0» a été scannée dans une ville inconnue',
  message: 'Nouveau message au sujet de «\u00a0%{name}\u00a0»',
  cityIsAGuess: 'La ville est estimée d’après le réseau de la personne et peut être très éloignée.',
  alert: {
    severalFinders: 'Plusieurs personnes ont écrit.',
    sameBrowser:
      'Le dernier scan vient d’un navigateur qui avait déjà scanné l’étiquette. Ce n’est peut-être qu’un onglet rouvert.',
    openChat: 'Lire le message',
    openTag: 'Ouvrir l’étiquette',
    slowsDown:
      'Tant que vous ne consultez pas cette étiquette dans l’application, vous recevez au plus un e-mail par heure à son sujet. Le premier message d’une nouvelle personne arrive toujours aussitôt.',
    turnOff: 'Vous pouvez désactiver ces e-mails dans les Réglages.',
  },
  reply: {
    subject: 'Le propriétaire a répondu',
    body: 'Vous avez scanné l’étiquette de ce que vous avez trouvé et demandé à savoir quand son propriétaire répondrait.',
    read: 'Lire la réponse',
    privacy:
      'Le propriétaire ne voit jamais votre adresse. Ne transférez pas cet e-mail\u00a0: son lien ouvre votre discussion.',
    stop: 'Ne plus recevoir ces e-mails',
  },
};
