export const alerts = {
  dismiss: 'Masquer cette alerte',
  channel: 'Scans et messages',
  offer: 'Recevez une notification des scans et des messages tant que l’application fonctionne.',
  turnOn: 'Activer les notifications',
  notNow: 'Plus tard',
  denied:
    'Les notifications sont désactivées. Les scans figurent toujours dans l’historique de chaque étiquette.',
  openSettings: 'Ouvrir les réglages',
  title: 'Alertes',
  noteWithEmail:
    'Les notifications n’arrivent que si l’application fonctionne. Les alertes que vous n’y voyez pas sont envoyées par e-mail. Après cinq e-mails sur une étiquette, vous en recevez un par heure jusqu’à ce que vous la consultiez.',
  noteWithoutEmail:
    'Vous ne recevez d’alertes que si l’application fonctionne. Les scans et messages arrivés à d’autres moments y attendent, sans que rien ne vous prévienne.',
  notifications: 'Notifications',
  permission: { granted: 'Oui', denied: 'Non', undetermined: 'Non', unavailable: 'Indisponibles' },
  advice: {
    turnOn: 'Touchez pour les activer',
    system: 'Modifier dans les réglages du système',
    browser:
      'Autorisez-les dans les réglages du navigateur pour ce site, près de la barre d’adresse.',
    unavailable: 'Ce navigateur n’en affiche pas ici. Elles exigent une adresse HTTPS.',
  },
  email: {
    label: 'Alertes par e-mail',
    noAddress: 'Votre connexion n’a fourni aucune adresse e-mail vérifiée.',
    failing:
      'Les e-mails à %{email} n’arrivent pas\u00a0: vous risquez de manquer un message. Vérifiez cette boîte ou changez d’adresse.',
    offTitle: 'Désactiver les alertes par e-mail\u00a0?',
    turnOff: 'Désactiver',
  },
};
