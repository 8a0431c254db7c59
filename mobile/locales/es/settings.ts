export const settings = {
  title: 'Ajustes',
  account: 'Cuenta',
  alias: 'Alias',
  aliasAside: 'quien encuentre algo nunca lo ve',
  aliasPlaceholder: 'Cómo quieres que te llamemos',
  saveAlias: 'Guardar alias',
  aliasSaved: 'Alias guardado',
  signedInAs: 'Sesión iniciada como',
  credits: 'Datos de ciudades',
  geoNames: 'Nombres de ciudades de GeoNames',
  licence: 'Ambos se usan bajo CC BY 4.0.',
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    body: 'Tus etiquetas siguen funcionando. Este dispositivo las olvida, junto con los mensajes que no hayas enviado.',
  },
  devices: {
    title: 'Dispositivos con sesión iniciada',
    note: 'Si pierdes el teléfono, inicia sesión en otro dispositivo y cierra aquí la sesión del teléfono.',
    app: 'App para %{system}',
    browser: '%{browser} en %{system}',
    unknown: 'Dispositivo desconocido',
    current: 'Este dispositivo',
    lastUsed: 'Último uso: %{time}',
    signOutOthers: 'Cerrar sesión en los demás dispositivos',
    single: {
      title: '¿Cerrar sesión en «%{device}»?',
      body: 'Ese dispositivo pierde el acceso a tu cuenta hasta que alguien vuelva a iniciar sesión en él.',
      done: 'Sesión cerrada en el dispositivo',
    },
    others: {
      title: '¿Cerrar sesión en los demás dispositivos?',
      body: 'Solo este dispositivo mantiene la sesión. Tus etiquetas siguen funcionando.',
      done: 'Sesión cerrada en los demás dispositivos',
    },
  },
  fresh: {
    title: 'Confirma que eres tú',
    why: 'Antes, vuelve a iniciar sesión, para que no pueda hacerlo alguien que solo haya encontrado tu dispositivo.',
    send: 'Enviarme un código',
    confirm: 'Confirmar',
    otherAccount: 'Ese inicio de sesión era de otra cuenta. Inténtalo de nuevo con esta.',
  },
  email: {
    change: 'Cambiar correo',
    add: 'Añadir correo',
    missing:
      'Tu cuenta no tiene correo, así que no te llega ningún aviso mientras la app está cerrada.',
    purpose:
      'Los enlaces de inicio de sesión y los avisos van al correo de tu cuenta. Quien encuentre algo nunca lo ve.',
    new: 'Correo nuevo',
    send: 'Enviar un código a esta dirección',
    confirm: 'Confirmar esta dirección',
    done: 'Correo confirmado',
    doneBody: 'Tu cuenta usa ahora %{email}.',
  },
  deletion: {
    label: 'Eliminar cuenta',
    effect:
      'Tus etiquetas, escaneos, chats y datos de contacto se eliminan para siempre. Todas las etiquetas impresas dejan de funcionar.',
    question: '¿Eliminar tu cuenta?',
    final: 'Esto no se puede detener ni deshacer.',
    running: {
      title: 'Eliminando tu cuenta…',
      body: 'Verás el resultado en esta pantalla.',
    },
    deleted: {
      title: 'Tu cuenta se eliminó',
      body: 'Tus etiquetas impresas ya no funcionan y se cerró la sesión en todos tus dispositivos.',
    },
    signedOut: {
      title: 'Tu cuenta no se eliminó',
      body: 'La sesión de este dispositivo estaba cerrada. Inicia sesión e inténtalo de nuevo.',
    },
    notFresh: {
      title: 'Tu cuenta no se eliminó',
      body: 'Iniciaste sesión hace más de 10 minutos.',
    },
    unknown: {
      title: 'La eliminación no está confirmada',
      body: 'El servidor no indicó si tu cuenta se eliminó. Inténtalo de nuevo para terminar de eliminarla.',
    },
  },
};
