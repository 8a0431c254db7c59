export const household = {
  call: {
    found: 'L’hai trovato?',
    scan: 'Scansiona e scrivi al proprietario',
    short: 'Trovato? Scansiona',
  },
  sheet: {
    title: 'Le tue etichette QR',
    cut: 'Stampa al 100% (dimensioni reali) e ritaglia lungo i segni. Il nome di ogni oggetto è sopra la sua etichetta.',
    fold: 'Piega l’etichetta per bagagli lungo la linea tratteggiata e fora entrambe le metà.',
    cover:
      'Copri ogni etichetta con nastro trasparente o plastificala, poi scansionala una volta per controllarla.',
  },
  lapse: {
    subject: 'Premium è terminato',
    ended:
      'Il tuo account QR Luggage Tag ora usa il piano gratuito. Scansione e chat funzionano ancora per tutte le etichette, e chi le trova vede le stesse cose di prima.',
    private:
      'La Modalità privata è disattivata per %{names}. Perché resti visibile solo il nome, lì tutti i recapiti sono nascosti e Smarrito è passato a Normale. I tuoi testi sono conservati. Ora le scansioni registrano una città.',
    locked:
      'Con il piano gratuito puoi modificare solo «%{editable}». Il blocco riguarda: %{names}. Puoi ancora stampare o eliminare un’etichetta bloccata e nasconderne i dati.',
    name: '«%{name}»',
    more: '%{count} in più',
  },
};
