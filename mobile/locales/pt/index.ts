import { pt as shared } from '@qr-tag/core/locales/pt/index';

export const pt = {
  ...shared,
};
