import { ar as shared } from '@qr-tag/core/locales/ar/index';

export const ar = {
  ...shared,
};
