/** `npm run phone` sets it. `app.config.ts` refuses a release build without it. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000').replace(
  /\/+$/,
  '',
);
