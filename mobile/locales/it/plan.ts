export const plan = {
  title: 'Piano',
  free: 'Gratuito',
  freeDetail: 'Un’etichetta, con tutte e tre le modalità',
  premium: 'Premium',
  premiumBy: 'Premium · %{product}',
  endsOn: 'Disdetto. Premium dura fino al %{date}.',
  trialUntil: 'Prova gratuita fino al %{date}',
  renewsOn: 'Si rinnova il %{date}',
  benefits: {
    tags: {
      title: 'Etichette illimitate',
      body: 'Il piano gratuito ne ha una. Etichetta tutto ciò che porti con te.',
    },
    privateMode: {
      title: 'Modalità privata',
      body: 'Chi trova l’oggetto vede solo il nome e il pulsante della chat, e le scansioni non registrano la città.',
    },
  },
  choose: 'Scegli un piano',
  products: {
    monthly: {
      name: 'Mensile',
      billing: 'Si rinnova ogni mese',
    },
    yearly: {
      name: 'Annuale',
      billing: 'Si rinnova ogni anno',
    },
    lifetime: {
      name: 'A vita',
      billing: 'Un solo acquisto, senza rinnovo',
    },
  },
  trial: 'Prova gratuita di %{days} giorni',
  current: 'Il tuo piano',
  startTrial: 'Inizia la prova gratuita',
  step: {
    buy: 'Ottieni Premium',
    change: 'Passa al piano %{product}',
    resume: 'Riattiva l’abbonamento',
    none: 'Hai già Premium',
  },
  changesOn: 'Mantieni il tempo che hai già. Il primo periodo del nuovo piano inizia il %{date}.',
  restore: 'Ripristina gli acquisti',
  see: 'Scopri Premium',
  change: 'Cambia piano',
  simulated: 'Su questo server gli acquisti sono simulati. Non viene addebitato nulla.',
  unavailable: 'Gli acquisti non sono disponibili su questo server.',
  active: 'Premium è attivo',
  nothingToRestore: 'Non ci sono acquisti da ripristinare.',
  lapsed: {
    ended:
      'Alla fine di Premium, ogni etichetta in Modalità privata ne è uscita. I suoi recapiti sono stati nascosti e Smarrito è passato a Normale.',
    locked: 'Tutte le etichette tranne una sono bloccate. Scansione e chat funzionano ancora.',
    showing: 'Chi trova %{names} vede più del nome.',
  },
  cancel: {
    later: {
      label: 'Disdici l’abbonamento',
      title: 'Disdire l’abbonamento?',
      body: 'Premium dura fino al %{date}. Dopo, scansione e chat funzionano ancora, e chi trova un’etichetta vede le stesse cose di prima.',
    },
    now: {
      label: 'Termina Premium ora',
      title: 'Terminare Premium ora?',
      body: 'Scansione e chat funzionano ancora, e chi trova un’etichetta vede le stesse cose di prima.',
    },
    locked:
      'Resta modificabile solo «%{editable}», l’ultima che hai salvato. Questo blocca %{names}.',
    private:
      'La Modalità privata si disattiva per %{names}. Perché si veda solo il nome, lì tutti i recapiti vengono nascosti e Smarrito passa a Normale. Le scansioni registreranno una città.',
    keep: 'Mantieni Premium',
  },
};
