export const settings = {
  title: 'Réglages',
  account: 'Compte',
  alias: 'Pseudo',
  aliasAside: 'jamais montré à qui trouve un objet',
  aliasPlaceholder: 'Comment vous appeler',
  saveAlias: 'Enregistrer le pseudo',
  aliasSaved: 'Pseudo enregistré',
  signedInAs: 'Compte connecté',
  credits: 'Données des villes',
  geoNames: 'Noms de villes de GeoNames',
  licence: 'Les deux sont utilisés sous licence CC BY 4.0.',
  signOut: {
    label: 'Se déconnecter',
    title: 'Se déconnecter\u00a0?',
    body: 'Vos étiquettes continuent de fonctionner. Cet appareil les oublie, ainsi que les messages que vous n’avez pas envoyés.',
  },
  devices: {
    title: 'Appareils connectés',
    note: 'Si vous perdez votre téléphone, connectez-vous sur un autre appareil et déconnectez le téléphone ici.',
    app: 'Application %{system}',
    browser: '%{browser} sur %{system}',
    unknown: 'Appareil inconnu',
    current: 'Cet appareil',
    lastUsed: 'Dernière utilisation\u00a0: %{time}',
    signOutOthers: 'Déconnecter tous les autres appareils',
    single: {
      title: 'Déconnecter «\u00a0%{device}\u00a0»\u00a0?',
      body: 'Cet appareil-là perd l’accès à votre compte jusqu’à ce que quelqu’un s’y reconnecte.',
      done: 'Appareil déconnecté',
    },
    others: {
      title: 'Déconnecter tous les autres appareils\u00a0?',
      body: 'Seul cet appareil reste connecté. Vos étiquettes continuent de fonctionner.',
      done: 'Autres appareils déconnectés',
    },
  },
  fresh: {
    title: 'Confirmer votre identité',
    why: 'Reconnectez-vous d’abord, pour qu’une personne ayant seulement trouvé votre appareil ne puisse pas le faire à votre place.',
    send: 'Recevoir un code par e-mail',
    confirm: 'Confirmer',
    otherAccount: 'Cette connexion concernait un autre compte. Réessayez avec celui-ci.',
  },
  email: {
    change: 'Changer d’e-mail',
    add: 'Ajouter un e-mail',
    missing:
      'Votre compte n’a pas d’adresse e-mail\u00a0: aucune alerte ne vous parvient quand l’application est fermée.',
    purpose:
      'Les liens de connexion et les alertes vont à l’adresse e-mail de votre compte. La personne qui trouve un objet ne la voit jamais.',
    new: 'Nouvel e-mail',
    send: 'Envoyer un code à cette adresse',
    confirm: 'Confirmer cette adresse',
    done: 'E-mail confirmé',
    doneBody: 'Votre compte utilise désormais %{email}.',
  },
  deletion: {
    label: 'Supprimer le compte',
    effect:
      'Vos étiquettes, scans, discussions et coordonnées sont supprimés définitivement. Toutes les étiquettes imprimées cessent de fonctionner.',
    question: 'Supprimer votre compte\u00a0?',
    final: 'Cette action ne peut être ni interrompue ni annulée.',
    running: {
      title: 'Suppression de votre compte…',
      body: 'Le résultat s’affichera ici.',
    },
    deleted: {
      title: 'Votre compte a été supprimé',
      body: 'Vos étiquettes imprimées ne fonctionnent plus, et tous vos appareils sont déconnectés.',
    },
    signedOut: {
      title: 'Votre compte n’a pas été supprimé',
      body: 'Cet appareil avait été déconnecté. Connectez-vous, puis réessayez.',
    },
    notFresh: {
      title: 'Votre compte n’a pas été supprimé',
      body: 'Votre connexion remonte à plus de 10 minutes.',
    },
    unknown: {
      title: 'La suppression n’est pas confirmée',
      body: 'Le serveur n’a pas indiqué si votre compte a été supprimé. Réessayez pour terminer la suppression.',
    },
  },
};
