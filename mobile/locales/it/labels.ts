export const labels = {
  title: 'Stampa o condividi il QR',
  several: {
    one: 'Stampa %{count} etichetta',
    other: 'Stampa %{count} etichette',
  },
  tooMany: 'Un PDF contiene al massimo %{max} etichette. Selezionane meno e stampa il resto dopo.',
  language: 'Lingue sull’etichetta stampata',
  size: 'Formato',
  sizes: {
    suited: 'Adatto a ogni oggetto',
    luggage: 'Etichetta per bagagli',
    sticker: 'Adesivo o etichetta piccola',
    keys: 'Chiavi o collare',
  },
  dimensions: '%{width} × %{height} mm',
  sheet: 'Un file, con il nome di ogni oggetto sopra la sua etichetta',
  print: 'Stampa',
  share: 'Condividi %{format}',
  download: 'Scarica %{format}',
  pdf: 'Una pagina con tre formati da ritagliare',
  png: 'Un’etichetta, come immagine',
  note: 'Stampa al 100%. L’etichetta stampata non dice nulla di te e funziona anche dopo le tue modifiche.',
  failed: 'Questo dispositivo non è riuscito ad aprire l’etichetta. Riprova.',
  reach: {
    localhost:
      'Chi trova questa etichetta non può aprirla. Il suo indirizzo, %{host}, funziona solo sul computer del server. Stampala solo per prova.',
    lan: 'Chi trova questa etichetta non può aprirla. Il suo indirizzo, %{host}, funziona solo nella tua rete locale. Stampala solo per prova.',
  },
};
