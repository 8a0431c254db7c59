export const account = {
  mail: {
    subject: 'Bei QR Luggage Tag anmelden',
    body: 'Geben Sie diesen Code dort ein, wo Sie die Anmeldung angefordert haben, oder öffnen Sie den Link.',
    button: 'Anmelden',
  },
  newAddress: {
    subject: 'Bestätigen Sie Ihre E-Mail-Adresse für QR Luggage Tag',
    body: 'Geben Sie diesen Code in der App ein, um diese Adresse für Ihr Konto zu verwenden.',
  },
  codeNote:
    'Er gilt einmalig und 10 Minuten lang. Geben Sie ihn nie weiter, auch nicht an Finder. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail.',
  oldAddress: {
    subject: 'Ihre E-Mail-Adresse bei QR Luggage Tag wurde geändert',
    body: 'Ihr Konto verwendet jetzt %{email}. Die bisherige Adresse dient nicht mehr zur Anmeldung und erhält keine Hinweise mehr.',
    advice: 'Wenn Sie das nicht waren, wenden Sie sich sofort an den Betreiber von %{server}.',
  },
  codeLength: 'Der Code hat 8 Ziffern.',
  wrongCode: 'Dieser Code ist falsch. Prüfen Sie die E-Mail und versuchen Sie es erneut.',
  codeExpired: 'Dieser Code gilt nicht mehr. Fordern Sie eine neue E-Mail an.',
  addressRefused: 'Dorthin kann keine E-Mail zugestellt werden. Prüfen Sie die Adresse.',
  mailFailed: 'Die E-Mail konnte nicht gesendet werden. Versuchen Sie es gleich erneut.',
  sameAddress: 'Ihr Konto verwendet diese Adresse bereits.',
  addressTaken: 'Ein anderes Konto verwendet diese Adresse bereits.',
  deleted: 'Dieses Konto wurde gelöscht.',
  notAllowed: 'Dieser Server vergibt Konten nur an eingeladene E-Mail-Adressen.',
};
