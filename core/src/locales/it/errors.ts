export const errors = {
  code: {
    bad_input: 'Il server non ha accettato il dato. Controllalo e riprova.',
    unauthorized: 'Accedi per continuare.',
    link_expired: 'Questo link non funziona più. Richiedine uno nuovo.',
    forbidden: 'Questo server non lo consente.',
    sign_in_again: 'Serve un accesso fatto negli ultimi 10 minuti. Prima accedi di nuovo.',
    plan_limit: 'Serve Premium.',
    not_found: 'Questo elemento non esiste più.',
    stale_edit: 'È stato modificato altrove dopo che l’hai aperto.',
    chat_ended: 'Questa chat è terminata.',
    conflict: 'Al momento non è possibile.',
    rate_limited: 'Troppi tentativi. Attendi un po’ e riprova.',
    unavailable: 'Il server non è disponibile. Riprova tra poco.',
    internal: 'Il server non è riuscito a farlo. Riprova.',
  },
  retryIn: {
    seconds: {
      one: '%{reason} Riprova tra %{count} secondo.',
      other: '%{reason} Riprova tra %{count} secondi.',
    },
    minutes: {
      one: '%{reason} Riprova tra %{count} minuto.',
      other: '%{reason} Riprova tra %{count} minuti.',
    },
    hours: {
      one: '%{reason} Riprova tra %{count} ora.',
      other: '%{reason} Riprova tra %{count} ore.',
    },
  },
  tooManySignIns: 'Troppe richieste di accesso.',
  tooManyMessages: 'Troppi messaggi in una volta.',
  noPurchases: 'Gli acquisti non sono disponibili su questo server.',
  alreadyLifetime: 'Hai già Premium a vita.',
  nothingToCancel: 'Un acquisto a vita non ha rinnovi da annullare.',
  privateNeedsPremium: 'La Modalità privata richiede Premium.',
  oneFreeTag: 'Il piano gratuito include un’etichetta. Con Premium ne hai quante te ne servono.',
  tooManyTags: 'Un account può avere al massimo %{max} etichette.',
};
