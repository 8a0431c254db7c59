export const auth = {
  tagline:
    'Une étiquette QR pour votre sac, vos clés ou votre animal. La personne qui les trouve peut vous joindre, et vous choisissez ce qu’elle voit.',
  email: 'E-mail',
  emailPlaceholder: 'nom@example.com',
  send: 'Recevoir un lien par e-mail',
  note: 'Pas de mot de passe. Votre première connexion crée votre compte.',
  terminal: 'Ce serveur n’envoie pas d’e-mails. Il les affiche dans son terminal.',
  signIn: 'Se connecter',
  otherEmail: 'Utiliser un autre e-mail',
  openInApp: 'Ouvrir dans l’application',
  sent: {
    smtp: 'Consultez vos e-mails',
    terminal: 'Consultez le terminal',
    body: 'Ouvrez le lien de l’e-mail envoyé à %{email}, ou saisissez son code ici. Ils sont valables une fois, pendant 10 minutes.',
  },
  code: {
    label: 'Code à 8 chiffres',
    sentTo: 'Saisissez le code de l’e-mail envoyé à %{email}. Il est valable 10 minutes.',
    again: 'Envoyer un autre e-mail',
    sentAgain: 'Un autre e-mail est en route.',
    delayed:
      'Le serveur de messagerie tarde à répondre. L’e-mail peut arriver en retard, ou ne pas arriver.',
  },
  verify: {
    title: 'Terminer la connexion',
    choose: 'Le lien ne sert qu’une fois\u00a0: choisissez où l’utiliser.',
    confirm: 'Connectez-vous sur ce téléphone avec le lien que vous avez ouvert.',
    browser: 'Continuer dans ce navigateur',
    switching: 'Le compte connecté est %{email}. Un lien pour un autre compte le déconnectera ici.',
    expired: 'Ce lien n’est plus valable',
    expiredBody: 'Un lien de connexion est valable une fois, pendant 10 minutes.',
    incomplete: 'Ce lien est incomplet',
    incompleteBody: 'Ouvrez le lien entier depuis l’e-mail, ou demandez-en un nouveau.',
    newLink: 'Obtenir un nouveau lien',
  },
};
