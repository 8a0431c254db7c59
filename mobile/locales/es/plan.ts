export const plan = {
  title: 'Plan',
  free: 'Gratis',
  freeDetail: 'Una etiqueta, con los tres modos',
  premium: 'Premium',
  premiumBy: 'Premium · %{product}',
  endsOn: 'Cancelado. Premium dura hasta el %{date}.',
  trialUntil: 'Prueba gratis hasta el %{date}',
  renewsOn: 'Se renueva el %{date}',
  benefits: {
    tags: {
      title: 'Etiquetas ilimitadas',
      body: 'El plan gratis tiene una. Etiqueta todo lo que llevas.',
    },
    privateMode: {
      title: 'Modo privado',
      body: 'Quien lo encuentre solo ve el nombre del objeto y el botón de chat, y los escaneos no registran la ciudad.',
    },
  },
  choose: 'Elige un plan',
  products: {
    monthly: {
      name: 'Mensual',
      billing: 'Se renueva cada mes',
    },
    yearly: {
      name: 'Anual',
      billing: 'Se renueva cada año',
    },
    lifetime: {
      name: 'De por vida',
      billing: 'Una sola compra, sin renovación',
    },
  },
  trial: 'Prueba gratis de %{days} días',
  current: 'Tu plan',
  startTrial: 'Empezar prueba gratis',
  step: {
    buy: 'Obtener Premium',
    change: 'Cambiar a %{product}',
    resume: 'Reanudar suscripción',
    none: 'Ya tienes Premium',
  },
  changesOn:
    'Conservas el tiempo que ya tienes. El primer periodo del nuevo plan empieza el %{date}.',
  restore: 'Restaurar compras',
  see: 'Ver Premium',
  change: 'Cambiar de plan',
  simulated: 'En este servidor las compras son simuladas. No se cobra nada.',
  unavailable: 'Las compras no están disponibles en este servidor.',
  active: 'Premium está activo',
  nothingToRestore: 'No hay ninguna compra que restaurar.',
  lapsed: {
    ended:
      'Al terminar Premium, las etiquetas que estaban en Modo privado salieron de él. Sus datos de contacto se ocultaron y Perdido pasó a Normal.',
    locked:
      'Todas las etiquetas menos una están bloqueadas. El escaneo y el chat siguen funcionando.',
    showing: 'Quien encuentre %{names} ve algo más que el nombre.',
  },
  cancel: {
    later: {
      label: 'Cancelar suscripción',
      title: '¿Cancelar tu suscripción?',
      body: 'Premium dura hasta el %{date}. Después, el escaneo y el chat siguen funcionando, y quien encuentre una etiqueta ve lo mismo que antes.',
    },
    now: {
      label: 'Terminar Premium ahora',
      title: '¿Terminar Premium ahora?',
      body: 'El escaneo y el chat siguen funcionando, y quien encuentre una etiqueta ve lo mismo que antes.',
    },
    locked: 'Solo podrás editar «%{editable}», la última que guardaste. Esto bloquea %{names}.',
    private:
      'El Modo privado se desactiva en %{names}. Para que solo se vea el nombre, ahí se ocultan todos los datos de contacto y Perdido pasa a Normal. Los escaneos registrarán una ciudad.',
    keep: 'Conservar Premium',
  },
};
