export const social = {
  button: 'Continuar com %{provider}',
  failed: 'Não foi possível entrar com %{provider}. Tente de novo, ou use um link por e-mail.',
};
