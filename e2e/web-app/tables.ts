import { require } from 'tsx/cjs/api';

/** The app's files are CommonJS to Node and core's are not, a mix that Playwright cannot load. */
export const tableOf = (language: string) =>
  require(`../../mobile/locales/${language}.ts`, import.meta.url)[language];
