export const auth = {
  tagline:
    'Una etiqueta QR para tu maleta, tus llaves o tu mascota. Quien la encuentre puede contactarte, y tú eliges lo que ve.',
  email: 'Correo',
  emailPlaceholder: 'nombre@example.com',
  send: 'Enviarme un enlace',
  note: 'Sin contraseña. Tu cuenta se crea la primera vez que inicias sesión.',
  terminal: 'Este servidor no envía correos. Los muestra en su terminal.',
  signIn: 'Iniciar sesión',
  otherEmail: 'Usar otro correo',
  openInApp: 'Abrir en la app',
  sent: {
    smtp: 'Revisa tu correo',
    terminal: 'Revisa la terminal',
    body: 'Abre el enlace del correo enviado a %{email} o escribe aquí su código. Sirven una sola vez, durante 10 minutos.',
  },
  code: {
    label: 'Código de 8 dígitos',
    sentTo: 'Escribe el código del correo enviado a %{email}. Sirve durante 10 minutos.',
    again: 'Enviar otro correo',
    sentAgain: 'Hay otro correo en camino.',
    delayed:
      'El servidor de correo tarda en responder, así que el correo puede llegar tarde o no llegar.',
  },
  verify: {
    title: 'Termina de iniciar sesión',
    choose: 'El enlace sirve una sola vez, así que elige dónde usarlo.',
    confirm: 'Inicia sesión en este teléfono con el enlace que abriste.',
    browser: 'Continuar en este navegador',
    switching:
      'Tienes la sesión iniciada como %{email}. Un enlace de otra cuenta cerrará esa sesión aquí.',
    expired: 'Este enlace ya no sirve',
    expiredBody: 'Un enlace de inicio de sesión sirve una sola vez, durante 10 minutos.',
    incomplete: 'Este enlace está incompleto',
    incompleteBody: 'Abre el enlace completo del correo o pide uno nuevo.',
    newLink: 'Pedir un enlace nuevo',
  },
};
