/** A phone keeps a covered screen as it is, with no help. */
export const COVERED_SCREENS = { options: {}, layout: undefined };
