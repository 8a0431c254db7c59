export const household = {
  call: {
    found: 'Gefunden?',
    scan: 'Scannen und dem Besitzer schreiben',
    short: 'Gefunden? Scannen',
  },
  sheet: {
    title: 'Ihre QR-Etiketten',
    cut: 'Drucken Sie mit 100 % (Originalgröße) und schneiden Sie an den Marken. Der Name steht über dem Etikett.',
    fold: 'Falten Sie ein Gepäcketikett an der gestrichelten Linie und lochen Sie beide Hälften.',
    cover: 'Überkleben oder laminieren Sie jedes Etikett und scannen Sie es einmal zur Probe.',
  },
  lapse: {
    subject: 'Premium ist beendet',
    ended:
      'Ihr Konto bei QR Luggage Tag nutzt jetzt den kostenlosen Tarif. Scannen und Chatten geht weiter mit allen Anhängern, und Finder sehen dasselbe wie zuvor.',
    private:
      'Der Privatmodus ist aus für %{names}. Damit Finder weiter nur den Namen sehen, sind dort alle Kontaktdaten verborgen, und „Verloren“ wurde auf „Normal“ gestellt. Ihre Texte bleiben erhalten. Scans speichern jetzt eine Stadt.',
    locked:
      'Im kostenlosen Tarif lässt sich nur „%{editable}“ bearbeiten. Jetzt gesperrt: %{names}. Einen gesperrten Anhänger können Sie weiter drucken oder löschen und seine Angaben verbergen.',
    name: '„%{name}“',
    more: '%{count} weitere',
  },
};
