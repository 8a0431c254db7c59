/** Text limits, in code points. */
export const MAX_LENGTH = {
  alias: 30,
  name: 60,
  description: 300,
  lostMessage: 280,
  reward: 60,
  address: 200,
  email: 254,
  body: 1000,
} as const;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
