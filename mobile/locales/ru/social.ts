export const social = {
  button: 'Войти через %{provider}',
  failed: 'Не удалось войти через %{provider}. Повторите или войдите по ссылке из письма.',
};
