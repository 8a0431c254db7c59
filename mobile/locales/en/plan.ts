export const plan = {
  title: 'Plan',
  free: 'Free',
  freeDetail: 'One tag, with all three modes',
  premium: 'Premium',
  premiumBy: 'Premium · %{product}',
  endsOn: 'Cancelled. Premium lasts until %{date}.',
  trialUntil: 'Free trial until %{date}',
  renewsOn: 'Renews on %{date}',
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
  step: {
    buy: 'Get Premium',
    change: 'Change to %{product}',
    resume: 'Resume subscription',
    none: 'You have Premium',
  },
  changesOn:
    'You keep the time that you already have. The new plan’s first period begins on %{date}.',
  restore: 'Restore purchases',
  see: 'See Premium',
  change: 'Change plan',
  simulated: 'Purchases are simulated on this server. Nothing is charged.',
  unavailable: 'Purchases are unavailable on this server.',
  active: 'Premium is active',
  nothingToRestore: 'There is no purchase to restore.',
  lapsed: {
    ended:
      'When Premium ended, any tag in Private Mode left it. Its contact details were switched off, and Lost was set to Normal.',
    locked: 'All tags but one are locked. They still scan and chat.',
    showing: 'Finders see more than the name on %{names}.',
  },
  cancel: {
    later: {
      label: 'Cancel subscription',
      title: 'Cancel your subscription?',
      body: 'Premium lasts until %{date}. After that your tags still scan and chat, and finders see the same as before.',
    },
    now: {
      label: 'End Premium now',
      title: 'End Premium now?',
      body: 'Your tags still scan and chat, and finders see the same as before.',
    },
    locked: 'Only “%{editable}” stays editable, as the tag you saved last. This locks %{names}.',
    private:
      'Private Mode turns off for %{names}. So that only the name shows, all contact details there are switched off and Lost is set to Normal. Scans will record a city.',
    keep: 'Keep Premium',
  },
};
