export const social = {
  button: 'Continue with %{provider}',
  failed: 'Could not sign in with %{provider}. Try again, or use an email link.',
};
