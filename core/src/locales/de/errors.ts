export const errors = {
  code: {
    bad_input: 'Der Server hat das nicht angenommen. Prüfen Sie es und versuchen Sie es erneut.',
    unauthorized: 'Melden Sie sich an, um fortzufahren.',
    link_expired: 'Dieser Link funktioniert nicht mehr. Fordern Sie einen neuen an.',
    forbidden: 'Dieser Server erlaubt das nicht.',
    sign_in_again:
      'Dafür darf die Anmeldung höchstens 10 Minuten zurückliegen. Melden Sie sich zuerst erneut an.',
    plan_limit: 'Dafür ist Premium nötig.',
    not_found: 'Das gibt es nicht mehr.',
    stale_edit: 'Das wurde seit dem Öffnen an anderer Stelle geändert.',
    chat_ended: 'Dieser Chat ist beendet.',
    conflict: 'Das ist gerade nicht möglich.',
    rate_limited: 'Zu viele Versuche. Warten Sie kurz und versuchen Sie es erneut.',
    unavailable: 'Der Server ist nicht verfügbar. Versuchen Sie es gleich erneut.',
    internal: 'Der Server konnte das nicht ausführen. Versuchen Sie es erneut.',
  },
  retryIn: {
    seconds: {
      one: '%{reason} Versuchen Sie es in %{count} Sekunde erneut.',
      other: '%{reason} Versuchen Sie es in %{count} Sekunden erneut.',
    },
    minutes: {
      one: '%{reason} Versuchen Sie es in %{count} Minute erneut.',
      other: '%{reason} Versuchen Sie es in %{count} Minuten erneut.',
    },
    hours: {
      one: '%{reason} Versuchen Sie es in %{count} Stunde erneut.',
      other: '%{reason} Versuchen Sie es in %{count} Stunden erneut.',
    },
  },
  tooManySignIns: 'Zu viele Anmeldeanfragen.',
  tooManyMessages: 'Zu viele Nachrichten auf einmal.',
  noPurchases: 'Auf diesem Server sind keine Käufe möglich.',
  alreadyLifetime: 'Sie haben Premium bereits auf Lebenszeit.',
  nothingToCancel: 'Ein Kauf auf Lebenszeit verlängert sich nicht und muss nicht gekündigt werden.',
  privateNeedsPremium: 'Für den Privatmodus ist Premium nötig.',
  oneFreeTag:
    'Der kostenlose Tarif umfasst einen Anhänger. Mit Premium haben Sie so viele, wie Sie brauchen.',
  tooManyTags: 'Ein Konto kann höchstens %{max} Anhänger haben.',
};
