export const household = {
  /** These are on the label, for a finder. `short` has 20 mm. */
  call: {
    found: 'Found this?',
    scan: 'Scan to message the owner',
    short: 'Found? Scan me',
  },
  sheet: {
    title: 'Your QR labels',
    cut: 'Print at 100% (actual size) and cut along the marks. Each item’s name is above its label.',
    fold: 'Fold a luggage label along its dashed line, and punch the hole through both halves.',
    cover: 'Cover each label with clear tape or laminate it, then scan it once to check.',
  },
  lapse: {
    subject: 'Premium has ended',
    ended:
      'Your QR Luggage Tag account is now on the free plan. All your tags still scan and chat, and finders see the same as before.',
    private:
      'Private Mode is off for %{names}. So that finders still see only the name, all contact details there are switched off and Lost is set to Normal. Your texts are kept. Scans now record a city.',
    locked:
      'Only “%{editable}” can be edited on the free plan. Now locked: %{names}. You can still print or delete a locked tag, and hide its details.',
    name: '“%{name}”',
    more: '%{count} more',
  },
};
