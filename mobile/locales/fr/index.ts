import { fr as shared } from '@qr-tag/core/locales/fr/index';

export const fr = {
  ...shared,
};
