/** `npm run phone` sets it. A store build gets it from the environment at build time. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000').replace(
  /\/+$/,
  '',
);
