export const labels = {
  title: 'QR drucken oder teilen',
  several: {
    one: '%{count} Etikett drucken',
    other: '%{count} Etiketten drucken',
  },
  tooMany:
    'Ein PDF fasst höchstens %{max} Anhänger. Wählen Sie weniger und drucken Sie den Rest danach.',
  language: 'Sprachen auf dem Etikett',
  size: 'Größe',
  sizes: {
    suited: 'Passend zum Gegenstand',
    luggage: 'Gepäckanhänger',
    sticker: 'Aufkleber oder kleiner Anhänger',
    keys: 'Schlüssel oder Halsband',
  },
  dimensions: '%{width} × %{height} mm',
  sheet: 'Eine Datei, mit dem Namen über jedem Etikett',
  print: 'Drucken',
  share: '%{format} teilen',
  download: '%{format} herunterladen',
  pdf: 'Eine Seite mit drei Größen zum Ausschneiden',
  png: 'Ein Etikett als Bild',
  note: 'Drucken Sie mit 100 %. Das Etikett verrät nichts über Sie und gilt weiter, wenn Sie den Anhänger bearbeiten.',
  failed: 'Dieses Gerät konnte das Etikett nicht öffnen. Versuchen Sie es erneut.',
  reach: {
    localhost:
      'Ein Finder kann diesen Anhänger nicht öffnen. Seine Adresse %{host} funktioniert nur auf dem Computer, auf dem der Server läuft. Drucken Sie ihn nur zur Probe.',
    lan: 'Ein Finder kann diesen Anhänger nicht öffnen. Seine Adresse %{host} funktioniert nur in Ihrem lokalen Netz. Drucken Sie ihn nur zur Probe.',
  },
};
