export const notices = {
  scan: "Your tag '%{name}' was scanned in %{city}",
  scanWithoutCity: "Your tag '%{name}' was scanned in Unknown city",
  message: "New message about '%{name}'",
  cityIsAGuess: 'The city is a guess from the finder’s network, and can be far off.',
  alert: {
    severalFinders: 'More than one finder has written.',
    sameBrowser:
      'The latest scan came from a browser that has scanned the tag before. It may only be a reopened tab.',
    openChat: 'Read the message',
    openTag: 'Open the tag',
    slowsDown:
      'Until you look at this tag in the app, you get at most one email an hour about it. A new finder’s first message still comes at once.',
    turnOff: 'You can turn these emails off in Settings.',
  },
  reply: {
    subject: 'The owner has replied',
    body: 'You scanned a tag on something you found, and asked to hear when its owner replies.',
    read: 'Read the reply',
    privacy:
      'The owner never sees your address. Do not forward this email: its link opens your chat.',
    stop: 'Stop these emails',
  },
};
