export const validation = {
  required: 'Diese Angabe ist nötig.',
  tooLong: 'Erlaubt sind höchstens %{max} Zeichen. Das sind %{length}.',
  control: 'Entfernen Sie die Steuerzeichen aus diesem Text.',
  invisible: 'Das enthält nur unsichtbare Zeichen.',
  notAnEmail: 'Geben Sie eine E-Mail-Adresse wie name@example.com ein.',
  emailMissing: 'Geben Sie Ihre E-Mail-Adresse ein.',
  needsCountryCode: 'Beginnen Sie mit + und der Ländervorwahl, etwa +49 151 23456789.',
  notANumber: 'Das ist keine vollständige Telefonnummer. Prüfen Sie Ziffern und Ländervorwahl.',
  nameMissing: 'Geben Sie dem Gegenstand einen Namen.',
  staleTag: 'Dieser Anhänger wurde anderswo geändert, seit Sie ihn geöffnet haben.',
  lockedTag:
    'Dieser Anhänger ist gesperrt. Wechseln Sie zu Premium oder löschen Sie Ihre anderen Anhänger, um ihn zu ändern.',
};
