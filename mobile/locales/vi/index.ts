import { vi as shared } from '@qr-tag/core/locales/vi/index';

export const vi = {
  ...shared,
};
