export const validation = {
  required: 'This is required.',
  tooLong: 'Use at most %{max} characters. This has %{length}.',
  control: 'Remove the control characters from this text.',
  invisible: 'This has only invisible characters.',
  notAnEmail: 'Enter an email address such as name@example.com.',
  emailMissing: 'Enter your email address.',
  needsCountryCode: 'Start with + and the country code, as in +351 912 345 678.',
  notANumber: 'This is not a full phone number. Check its digits and country code.',
  nameMissing: 'Give the item a name.',
  staleTag: 'This tag was changed elsewhere since you opened it.',
  lockedTag: 'This tag is locked. Upgrade, or delete your other tags, to edit it.',
};
