export const account = {
  mail: {
    subject: 'Sign in to QR Luggage Tag',
    body: 'Type this code where you asked to sign in, or open the link.',
    button: 'Sign in',
  },
  newAddress: {
    subject: 'Confirm your email for QR Luggage Tag',
    body: 'Type this code in the app to use this address for your account.',
  },
  codeNote:
    'It works once, for 10 minutes. Never pass it on, not even to a finder. If you did not ask for it, ignore this email.',
  oldAddress: {
    subject: 'Your QR Luggage Tag email was changed',
    body: 'Your account now uses %{email}. This address no longer signs in to it or gets its alerts.',
    advice: 'If you did not do this, tell whoever runs %{server} at once.',
  },
  codeLength: 'The code has 8 digits.',
  wrongCode: 'That is not the code. Check the email and try again.',
  codeExpired: 'This code no longer works. Ask for another email.',
  addressRefused: 'No email can be delivered there. Check the address.',
  mailFailed: 'The mail could not be sent. Try again shortly.',
  sameAddress: 'Your account already uses this address.',
  addressTaken: 'Another account already uses this address.',
  deleted: 'This account was deleted.',
  notAllowed: 'This server gives accounts only to invited email addresses.',
};
