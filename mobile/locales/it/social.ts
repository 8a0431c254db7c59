export const social = {
  button: 'Continua con %{provider}',
  failed: 'Accesso con %{provider} non riuscito. Riprova, oppure usa un link via email.',
};
