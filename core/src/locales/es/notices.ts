export const notices = {
  scan: 'Tu etiqueta «%{name}» se escaneó en %{city}',
  scanWithoutCity: 'Tu etiqueta «%{name}» se escaneó en una ciudad desconocida',
  message: 'Nuevo mensaje sobre «%{name}»',
  cityIsAGuess: 'La ciudad se estima por la red de quien lo encontró y puede quedar muy lejos.',
  alert: {
    severalFinders: 'Ha escrito más de una persona.',
    sameBrowser:
      'El último escaneo vino de un navegador que ya había escaneado la etiqueta. Puede ser solo una pestaña reabierta.',
    openChat: 'Leer el mensaje',
    openTag: 'Abrir la etiqueta',
    slowsDown:
      'Hasta que mires esta etiqueta en la app, recibirás como máximo un correo por hora sobre ella. El primer mensaje de una persona nueva sigue llegando al instante.',
    turnOff: 'Puedes desactivar estos correos en Ajustes.',
  },
  reply: {
    subject: 'El propietario ha respondido',
    body: 'Escaneaste la etiqueta de algo que encontraste y pediste que te avisáramos cuando su propietario respondiera.',
    read: 'Leer la respuesta',
    privacy:
      'El propietario nunca ve tu dirección. No reenvíes este correo: su enlace abre tu chat.',
    stop: 'Dejar de recibir estos correos',
  },
};
