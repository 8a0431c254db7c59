export const social = {
  button: 'Continuer avec %{provider}',
  failed: 'La connexion avec %{provider} a échoué. Réessayez, ou utilisez un lien par e-mail.',
};
