export const account = {
  mail: {
    subject: 'Inicia sesión en QR Luggage Tag',
    body: 'Escribe este código donde pediste iniciar sesión o abre el enlace.',
    button: 'Iniciar sesión',
  },
  newAddress: {
    subject: 'Confirma tu correo para QR Luggage Tag',
    body: 'Escribe este código en la app para usar esta dirección en tu cuenta.',
  },
  codeNote:
    'Sirve una sola vez, durante 10 minutos. No se lo des a nadie, ni a quien encuentre tu objeto. Si no lo pediste, ignora este correo.',
  oldAddress: {
    subject: 'Se cambió tu correo de QR Luggage Tag',
    body: 'Tu cuenta usa ahora %{email}. La dirección anterior ya no sirve para entrar ni recibe los avisos.',
    advice: 'Si no fuiste tú, avisa de inmediato a quien administra %{server}.',
  },
  codeLength: 'El código tiene 8 dígitos.',
  wrongCode: 'Ese no es el código. Revisa el correo e inténtalo de nuevo.',
  codeExpired: 'Este código ya no sirve. Pide otro correo.',
  addressRefused: 'No se puede entregar correo ahí. Revisa la dirección.',
  mailFailed: 'No se pudo enviar el correo. Inténtalo de nuevo en un momento.',
  sameAddress: 'Tu cuenta ya usa esta dirección.',
  addressTaken: 'Otra cuenta ya usa esta dirección.',
  deleted: 'Esta cuenta se eliminó.',
  notAllowed: 'Este servidor solo da cuentas a direcciones de correo invitadas.',
};
