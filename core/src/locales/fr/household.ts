export const household = {
  call: {
    found: 'Vous l’avez trouvé\u00a0?',
    scan: 'Scannez pour écrire au propriétaire',
    short: 'Trouvé\u00a0? Scannez',
  },
  sheet: {
    title: 'Vos étiquettes QR',
    cut: 'Imprimez à 100\u00a0% (taille réelle) et découpez selon les repères. Le nom de chaque objet figure au-dessus de son étiquette.',
    fold: 'Pliez l’étiquette de bagage sur les pointillés et perforez les deux moitiés.',
    cover:
      'Couvrez chaque étiquette de ruban transparent ou plastifiez-la, puis scannez-la une fois pour vérifier.',
  },
  lapse: {
    subject: 'Premium a pris fin',
    ended:
      'Votre compte QR Luggage Tag est passé à la formule gratuite. Le scan et la discussion fonctionnent toujours pour toutes vos étiquettes, et la personne qui en trouve une voit la même chose qu’avant.',
    private:
      'Le Mode privé est désactivé pour %{names}. Pour que seul le nom reste visible, toutes les coordonnées y sont masquées et Perdu est passé à Normal. Vos textes sont conservés. Les scans enregistrent désormais une ville.',
    locked:
      'Avec la formule gratuite, seule l’étiquette «\u00a0%{editable}\u00a0» est modifiable. Verrouillage de\u00a0: %{names}. Vous pouvez toujours imprimer ou supprimer une étiquette verrouillée, et masquer ses informations.',
    name: '«\u00a0%{name}\u00a0»',
    more: '%{count} de plus',
  },
};
