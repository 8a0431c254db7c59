export const errors = {
  code: {
    bad_input: 'Le serveur a refusé cette saisie. Vérifiez-la et réessayez.',
    unauthorized: 'Connectez-vous pour continuer.',
    link_expired: 'Ce lien ne fonctionne plus. Demandez-en un nouveau.',
    forbidden: 'Ce serveur ne le permet pas.',
    sign_in_again: 'Votre connexion doit dater de moins de 10 minutes. Reconnectez-vous d’abord.',
    plan_limit: 'Cela nécessite Premium.',
    not_found: 'Cet élément n’existe plus.',
    stale_edit: 'Cet élément a été modifié ailleurs depuis son ouverture.',
    chat_ended: 'Cette discussion est terminée.',
    conflict: 'Ce n’est pas possible pour le moment.',
    rate_limited: 'Trop de tentatives. Patientez un peu et réessayez.',
    unavailable: 'Le serveur est indisponible. Réessayez dans un instant.',
    internal: 'Le serveur n’a pas pu le faire. Réessayez.',
  },
  retryIn: {
    seconds: {
      one: '%{reason} Réessayez dans %{count} seconde.',
      other: '%{reason} Réessayez dans %{count} secondes.',
    },
    minutes: {
      one: '%{reason} Réessayez dans %{count} minute.',
      other: '%{reason} Réessayez dans %{count} minutes.',
    },
    hours: {
      one: '%{reason} Réessayez dans %{count} heure.',
      other: '%{reason} Réessayez dans %{count} heures.',
    },
  },
  tooManySignIns: 'Trop de demandes de connexion.',
  tooManyMessages: 'Trop de messages à la fois.',
  noPurchases: 'Les achats sont indisponibles sur ce serveur.',
  alreadyLifetime: 'Vous avez déjà Premium à vie.',
  nothingToCancel: 'Un achat à vie n’a pas de renouvellement à annuler.',
  privateNeedsPremium: 'Le Mode privé nécessite Premium.',
  oneFreeTag:
    'La formule gratuite comprend une étiquette. Premium en offre autant qu’il vous en faut.',
  tooManyTags: 'Un compte contient au plus %{max} étiquettes.',
};
