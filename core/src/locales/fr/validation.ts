export const validation = {
  required: 'Ce champ est obligatoire.',
  tooLong: 'Utilisez au plus %{max} caractères. Il y en a %{length}.',
  control: 'Retirez les caractères de contrôle de ce texte.',
  invisible: 'Ce texte ne contient que des caractères invisibles.',
  notAnEmail: 'Saisissez une adresse e-mail comme name@example.com.',
  emailMissing: 'Saisissez votre adresse e-mail.',
  needsCountryCode: 'Commencez par + et l’indicatif du pays, comme +33 6 12 34 56 78.',
  notANumber: 'Ce numéro est incomplet. Vérifiez les chiffres et l’indicatif du pays.',
  nameMissing: 'Donnez un nom à l’objet.',
  staleTag: 'Cette étiquette a été modifiée ailleurs depuis que vous l’avez ouverte.',
  lockedTag:
    'Cette étiquette est verrouillée. Pour la modifier, passez à Premium ou supprimez vos autres étiquettes.',
};
