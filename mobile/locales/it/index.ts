import { it as shared } from '@qr-tag/core/locales/it/index';

export const it = {
  ...shared,
};
