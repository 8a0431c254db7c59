import { ko as shared } from '@qr-tag/core/locales/ko/index';

export const ko = {
  ...shared,
};
