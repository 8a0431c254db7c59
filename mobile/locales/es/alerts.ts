export const alerts = {
  dismiss: 'Ocultar este aviso',
  channel: 'Escaneos y mensajes',
  offer: 'Recibe notificaciones de escaneos y mensajes mientras la app esté en marcha.',
  turnOn: 'Activar notificaciones',
  notNow: 'Ahora no',
  denied:
    'Las notificaciones están desactivadas. Los escaneos siguen apareciendo en el historial de cada etiqueta.',
  openSettings: 'Abrir ajustes',
  title: 'Avisos',
  noteWithEmail:
    'Las notificaciones solo llegan mientras la app está en marcha. Los avisos que no veas ahí se envían por correo. Tras cinco correos sobre una etiqueta, recibes uno por hora hasta que la mires.',
  noteWithoutEmail:
    'Solo recibes avisos mientras la app está en marcha. Los escaneos y mensajes que lleguen en otro momento esperan en la app, y nada te avisa de ellos.',
  notifications: 'Notificaciones',
  permission: { granted: 'Sí', denied: 'No', undetermined: 'No', unavailable: 'No disponibles' },
  advice: {
    turnOn: 'Toca para activarlas',
    system: 'Cambiar en los ajustes del sistema',
    browser:
      'Permítelas en los ajustes del navegador para este sitio, junto a la barra de direcciones.',
    unavailable: 'Este navegador no las muestra aquí. Necesitan una dirección HTTPS.',
  },
  email: {
    label: 'Avisos por correo',
    noAddress: 'Tu inicio de sesión no aportó un correo verificado.',
    failing:
      'El correo a %{email} no está llegando, así que podrías perderte un mensaje. Revisa ese buzón o cambia tu dirección.',
    offTitle: '¿Desactivar los avisos por correo?',
    turnOff: 'Desactivar',
  },
};
