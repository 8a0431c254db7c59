export const plan = {
  title: 'Plan',
  free: 'Free',
  freeDetail: 'One tag, with all three modes',
  premium: 'Premium',
  premiumBy: 'Premium · %{product}',
  endsOn: 'Cancelled. Premium lasts until %{date}.',
  trialUntil: 'Free trial until %{date}',
  benefits: {
    tags: { title: 'Unlimited tags', body: 'The free plan has one. Tag everything you carry.' },
    privateMode: {
      title: 'Private Mode',
      body: 'Finders see only the item’s name and the chat button, and scans record no city.',
    },
  },
  choose: 'Choose a plan',
  products: {
    monthly: { name: 'Monthly', billing: 'Renews every month' },
    yearly: { name: 'Yearly', billing: 'Renews every year' },
    lifetime: { name: 'Lifetime', billing: 'One purchase, no renewal' },
  },
  trial: '%{days}-day free trial',
  current: 'Your plan',
  startTrial: 'Start free trial',
  buy: 'Get Premium',
  restore: 'Restore purchases',
  see: 'See Premium',
  change: 'Change plan',
  simulated: 'Purchases are simulated on this server. Nothing is charged.',
  unavailable: 'Purchases are unavailable on this server.',
  active: 'Premium is active',
  nothingToRestore: 'There is no purchase to restore.',
  lapsed:
    'Premium ended, so Private Mode is off. The tags that used it show no contact details until you tick them again.',
  cancel: {
    later: {
      label: 'Cancel subscription',
      title: 'Cancel your subscription?',
      body: 'Premium lasts until the end of this period. After that your tags keep working, but only the one you saved last can be edited, and Private Mode turns off.',
    },
    now: {
      label: 'End Premium now',
      title: 'End Premium now?',
      body: 'Your tags keep working, but only the one you saved last can be edited, and Private Mode turns off.',
    },
    keep: 'Keep Premium',
  },
};
