export const errors = {
  code: {
    bad_input: 'El servidor no lo aceptó. Revísalo e inténtalo de nuevo.',
    unauthorized: 'Inicia sesión para continuar.',
    link_expired: 'Este enlace ya no funciona. Pide uno nuevo.',
    forbidden: 'Este servidor no lo permite.',
    sign_in_again:
      'Para esto debes haber iniciado sesión en los últimos 10 minutos. Vuelve a iniciar sesión primero.',
    plan_limit: 'Para eso necesitas Premium.',
    not_found: 'Esto ya no existe.',
    stale_edit: 'Esto se cambió en otro lugar desde que lo abriste.',
    chat_ended: 'Este chat ha terminado.',
    conflict: 'Ahora mismo no es posible.',
    rate_limited: 'Demasiados intentos. Espera un poco e inténtalo de nuevo.',
    unavailable: 'El servidor no está disponible. Inténtalo en un momento.',
    internal: 'El servidor no pudo hacerlo. Inténtalo de nuevo.',
  },
  retryIn: {
    seconds: {
      one: '%{reason} Inténtalo de nuevo en %{count} segundo.',
      other: '%{reason} Inténtalo de nuevo en %{count} segundos.',
    },
    minutes: {
      one: '%{reason} Inténtalo de nuevo en %{count} minuto.',
      other: '%{reason} Inténtalo de nuevo en %{count} minutos.',
    },
    hours: {
      one: '%{reason} Inténtalo de nuevo en %{count} hora.',
      other: '%{reason} Inténtalo de nuevo en %{count} horas.',
    },
  },
  tooManySignIns: 'Demasiadas solicitudes de inicio de sesión.',
  tooManyMessages: 'Demasiados mensajes seguidos.',
  noPurchases: 'Las compras no están disponibles en este servidor.',
  alreadyLifetime: 'Ya tienes Premium de por vida.',
  nothingToCancel: 'Una compra de por vida no tiene renovación que cancelar.',
  privateNeedsPremium: 'El Modo privado requiere Premium.',
  oneFreeTag: 'El plan gratis incluye una etiqueta. Con Premium tienes todas las que necesites.',
  tooManyTags: 'Una cuenta admite como máximo %{max} etiquetas.',
};
