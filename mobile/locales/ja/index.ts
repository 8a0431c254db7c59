import { ja as shared } from '@qr-tag/core/locales/ja/index';

export const ja = {
  ...shared,
};
