export const settings = {
  title: 'Impostazioni',
  account: 'Account',
  alias: 'Alias',
  aliasAside: 'chi trova un oggetto non lo vede mai',
  aliasPlaceholder: 'Come chiamarti',
  saveAlias: 'Salva alias',
  aliasSaved: 'Alias salvato',
  signedInAs: 'Accesso effettuato come',
  credits: 'Dati sulle città',
  geoNames: 'Nomi delle città da GeoNames',
  licence: 'Entrambi sono usati con licenza CC BY 4.0.',
  signOut: {
    label: 'Esci',
    title: 'Vuoi uscire?',
    body: 'Le tue etichette continuano a funzionare. Questo dispositivo le dimentica, insieme ai messaggi che non hai inviato.',
  },
  devices: {
    title: 'Dispositivi connessi',
    note: 'Se perdi il telefono, accedi da un altro dispositivo e disconnetti qui il telefono.',
    app: 'App per %{system}',
    browser: '%{browser} su %{system}',
    unknown: 'Dispositivo sconosciuto',
    current: 'Questo dispositivo',
    lastUsed: 'Ultimo utilizzo: %{time}',
    signOutOthers: 'Esci da tutti gli altri dispositivi',
    single: {
      title: 'Uscire da «%{device}»?',
      body: 'Quel dispositivo perde l’accesso al tuo account finché qualcuno non vi accede di nuovo.',
      done: 'Dispositivo disconnesso',
    },
    others: {
      title: 'Uscire da tutti gli altri dispositivi?',
      body: 'Resta connesso solo questo dispositivo. Le tue etichette continuano a funzionare.',
      done: 'Altri dispositivi disconnessi',
    },
  },
  fresh: {
    title: 'Conferma che sei tu',
    why: 'Prima accedi di nuovo, così chi ha solo trovato il tuo dispositivo non può farlo al posto tuo.',
    send: 'Inviami un codice',
    confirm: 'Conferma',
    otherAccount: 'Quell’accesso era di un altro account. Riprova con questo.',
  },
  email: {
    change: 'Cambia email',
    add: 'Aggiungi email',
    missing:
      'Il tuo account non ha un indirizzo email, quindi non ricevi avvisi mentre l’app è chiusa.',
    purpose:
      'I link di accesso e gli avvisi vanno all’indirizzo email del tuo account. Chi trova un oggetto non lo vede mai.',
    new: 'Nuova email',
    send: 'Invia un codice a questo indirizzo',
    confirm: 'Conferma questo indirizzo',
    done: 'Email confermata',
    doneBody: 'Il tuo account ora usa %{email}.',
  },
  deletion: {
    label: 'Elimina account',
    effect:
      'Etichette, scansioni, chat e recapiti vengono eliminati per sempre. Tutte le etichette stampate smettono di funzionare.',
    question: 'Eliminare il tuo account?',
    final: 'Non si può interrompere né annullare.',
    running: {
      title: 'Eliminazione dell’account…',
      body: 'L’esito comparirà in questa schermata.',
    },
    deleted: {
      title: 'Il tuo account è stato eliminato',
      body: 'Le tue etichette stampate non funzionano più e tutti i tuoi dispositivi sono disconnessi.',
    },
    signedOut: {
      title: 'Il tuo account non è stato eliminato',
      body: 'Questo dispositivo era stato disconnesso. Accedi e riprova.',
    },
    notFresh: {
      title: 'Il tuo account non è stato eliminato',
      body: 'Hai effettuato l’accesso più di 10 minuti fa.',
    },
    unknown: {
      title: 'L’eliminazione non è confermata',
      body: 'Il server non ha comunicato se il tuo account è stato eliminato. Riprova per completare l’eliminazione.',
    },
  },
};
