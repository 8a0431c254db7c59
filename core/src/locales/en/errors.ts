export const errors = {
  /** These stand in for a refusal that names no text of its own. */
  code: {
    bad_input: 'The server did not accept that. Check it and try again.',
    unauthorized: 'Sign in to continue.',
    link_expired: 'This link no longer works. Ask for a new one.',
    forbidden: 'This server does not allow that.',
    sign_in_again: 'This needs a sign-in within the last 10 minutes. Sign in again first.',
    plan_limit: 'That needs Premium.',
    not_found: 'This no longer exists.',
    stale_edit: 'This was changed elsewhere since you opened it.',
    chat_ended: 'This conversation has ended.',
    conflict: 'That is not possible right now.',
    rate_limited: 'Too many tries. Wait a little and try again.',
    unavailable: 'The server is unavailable. Try again shortly.',
    internal: 'The server could not do that. Try again.',
  },
  retryIn: {
    seconds: {
      one: '%{reason} Try again in %{count} second.',
      other: '%{reason} Try again in %{count} seconds.',
    },
    minutes: {
      one: '%{reason} Try again in %{count} minute.',
      other: '%{reason} Try again in %{count} minutes.',
    },
    hours: {
      one: '%{reason} Try again in %{count} hour.',
      other: '%{reason} Try again in %{count} hours.',
    },
  },
  tooManySignIns: 'Too many sign-in requests.',
  tooManyMessages: 'Too many messages at once.',
  noPurchases: 'Purchases are unavailable on this server.',
  alreadyLifetime: 'You already have Premium for life.',
  nothingToCancel: 'A lifetime purchase has no renewal to cancel.',
  privateNeedsPremium: 'Private Mode needs Premium.',
  oneFreeTag: 'The free plan has one tag. Premium has as many as you need.',
  tooManyTags: 'An account holds at most %{max} tags.',
};
