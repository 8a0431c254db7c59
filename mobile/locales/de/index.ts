import { de as shared } from '@qr-tag/core/locales/de/index';

export const de = {
  ...shared,
};
