export const validation = {
  required: 'Campo obbligatorio.',
  tooLong: 'Usa al massimo %{max} caratteri. Qui sono %{length}.',
  control: 'Rimuovi i caratteri di controllo da questo testo.',
  invisible: 'Contiene solo caratteri invisibili.',
  notAnEmail: 'Inserisci un indirizzo email come name@example.com.',
  emailMissing: 'Inserisci il tuo indirizzo email.',
  needsCountryCode: 'Inizia con + e il prefisso internazionale, come in +39 312 345 6789.',
  notANumber: 'Non è un numero completo. Controlla le cifre e il prefisso internazionale.',
  nameMissing: 'Dai un nome all’oggetto.',
  staleTag: 'Questa etichetta è stata modificata altrove da quando l’hai aperta.',
  lockedTag:
    'Questa etichetta è bloccata. Per modificarla passa a Premium o elimina le altre etichette.',
};
