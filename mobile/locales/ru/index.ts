import { ru as shared } from '@qr-tag/core/locales/ru/index';

export const ru = {
  ...shared,
};
