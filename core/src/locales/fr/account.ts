export const account = {
  mail: {
    subject: 'Connexion à QR Luggage Tag',
    body: 'Saisissez ce code là où vous avez demandé à vous connecter, ou ouvrez le lien.',
    button: 'Se connecter',
  },
  newAddress: {
    subject: 'Confirmez votre e-mail pour QR Luggage Tag',
    body: 'Saisissez ce code dans l’application pour associer cette adresse à votre compte.',
  },
  codeNote:
    'Il est valable une fois, pendant 10 minutes. Ne le donnez jamais, même à la personne qui a trouvé votre objet. Si vous ne l’avez pas demandé, ignorez cet e-mail.',
  oldAddress: {
    subject: 'Votre e-mail QR Luggage Tag a été modifié',
    body: 'Votre compte utilise désormais %{email}. L’ancienne adresse ne permet plus de s’y connecter et ne reçoit plus ses alertes.',
    advice: 'Si ce n’était pas vous, prévenez tout de suite la personne qui gère %{server}.',
  },
  codeLength: 'Le code comporte 8 chiffres.',
  wrongCode: 'Ce n’est pas le bon code. Vérifiez l’e-mail et réessayez.',
  codeExpired: 'Ce code n’est plus valable. Demandez un autre e-mail.',
  addressRefused: 'Aucun e-mail ne peut y être remis. Vérifiez l’adresse.',
  mailFailed: 'L’e-mail n’a pas pu être envoyé. Réessayez dans un instant.',
  sameAddress: 'Votre compte utilise déjà cette adresse.',
  addressTaken: 'Un autre compte utilise déjà cette adresse.',
  deleted: 'Ce compte a été supprimé.',
  notAllowed: 'Ce serveur réserve ses comptes aux adresses e-mail invitées.',
};
