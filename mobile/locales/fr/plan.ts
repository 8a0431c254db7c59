export const plan = {
  title: 'Formule',
  free: 'Gratuit',
  freeDetail: 'Une étiquette, avec les trois modes',
  premium: 'Premium',
  premiumBy: 'Premium · %{product}',
  endsOn: 'Résilié. Premium dure jusqu’au %{date}.',
  trialUntil: 'Essai gratuit jusqu’au %{date}',
  renewsOn: 'Renouvellement le %{date}',
  benefits: {
    tags: {
      title: 'Étiquettes illimitées',
      body: 'La formule gratuite en a une. Étiquetez tout ce que vous emportez.',
    },
    privateMode: {
      title: 'Mode privé',
      body: 'La personne qui trouve l’objet ne voit que son nom et le bouton de discussion, et les scans n’enregistrent aucune ville.',
    },
  },
  choose: 'Choisir une formule',
  products: {
    monthly: {
      name: 'Mensuel',
      billing: 'Renouvelé chaque mois',
    },
    yearly: {
      name: 'Annuel',
      billing: 'Renouvelé chaque année',
    },
    lifetime: {
      name: 'À vie',
      billing: 'Un seul achat, sans renouvellement',
    },
  },
  trial: 'Essai gratuit de %{days} jours',
  current: 'Votre formule',
  startTrial: 'Commencer l’essai gratuit',
  step: {
    buy: 'Obtenir Premium',
    change: 'Passer à «\u00a0%{product}\u00a0»',
    resume: 'Reprendre l’abonnement',
    none: 'Vous avez Premium',
  },
  changesOn:
    'Vous gardez la durée déjà acquise. La première période de la nouvelle formule commence le %{date}.',
  restore: 'Restaurer les achats',
  see: 'Voir Premium',
  change: 'Changer de formule',
  simulated: 'Les achats sont simulés sur ce serveur. Rien n’est facturé.',
  unavailable: 'Les achats sont indisponibles sur ce serveur.',
  active: 'Premium est actif',
  nothingToRestore: 'Il n’y a aucun achat à restaurer.',
  lapsed: {
    ended:
      'À la fin de Premium, toute étiquette en Mode privé l’a quitté. Ses coordonnées ont été masquées et Perdu est passé à Normal.',
    locked:
      'Toutes les étiquettes sauf une sont verrouillées. Le scan et la discussion fonctionnent toujours.',
    showing: 'La personne qui trouve %{names} voit plus que le nom.',
  },
  cancel: {
    later: {
      label: 'Résilier l’abonnement',
      title: 'Résilier votre abonnement\u00a0?',
      body: 'Premium dure jusqu’au %{date}. Ensuite, le scan et la discussion fonctionnent toujours, et vos étiquettes montrent la même chose qu’avant.',
    },
    now: {
      label: 'Arrêter Premium maintenant',
      title: 'Arrêter Premium maintenant\u00a0?',
      body: 'Le scan et la discussion fonctionnent toujours, et vos étiquettes montrent la même chose qu’avant.',
    },
    locked:
      'Seule «\u00a0%{editable}\u00a0», enregistrée en dernier, reste modifiable. Cela verrouille %{names}.',
    private:
      'Le Mode privé s’arrête pour %{names}. Pour que seul le nom soit visible, toutes les coordonnées y sont masquées et Perdu passe à Normal. Les scans enregistreront une ville.',
    keep: 'Garder Premium',
  },
};
