export const social = {
  button: 'Weiter mit %{provider}',
  failed:
    'Die Anmeldung mit %{provider} ist fehlgeschlagen. Versuchen Sie es erneut oder nutzen Sie einen Link per E-Mail.',
};
