export const labels = {
  title: 'Imprimer ou partager le QR',
  several: {
    one: 'Imprimer %{count} étiquette',
    other: 'Imprimer %{count} étiquettes',
  },
  tooMany:
    'Un PDF contient au plus %{max} étiquettes. Sélectionnez-en moins, puis imprimez le reste.',
  language: 'Langues de l’étiquette imprimée',
  size: 'Taille',
  sizes: {
    suited: 'Adaptée à chaque objet',
    luggage: 'Étiquette de bagage',
    sticker: 'Autocollant ou petite étiquette',
    keys: 'Clés ou collier',
  },
  dimensions: '%{width} × %{height} mm',
  sheet: 'Un fichier, avec le nom de chaque objet au-dessus de son étiquette',
  print: 'Imprimer',
  share: 'Partager le %{format}',
  download: 'Télécharger le %{format}',
  pdf: 'Une page avec trois tailles à découper',
  png: 'Une étiquette, en image',
  note: 'Imprimez à 100\u00a0%. L’étiquette imprimée ne dit rien de vous et reste valable après vos modifications.',
  failed: 'Cet appareil n’a pas pu ouvrir l’étiquette. Réessayez.',
  reach: {
    localhost:
      'La personne qui trouve cette étiquette ne pourra pas l’ouvrir. Son adresse, %{host}, ne fonctionne que sur l’ordinateur du serveur. Ne l’imprimez que pour un essai.',
    lan: 'La personne qui trouve cette étiquette ne pourra pas l’ouvrir. Son adresse, %{host}, ne fonctionne que sur votre réseau local. Ne l’imprimez que pour un essai.',
  },
};
