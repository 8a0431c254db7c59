export const social = {
  button: 'Continuar con %{provider}',
  failed:
    'No se pudo iniciar sesión con %{provider}. Inténtalo de nuevo o usa un enlace por correo.',
};
