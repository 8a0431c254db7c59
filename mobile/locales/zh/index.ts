import { zh as shared } from '@qr-tag/core/locales/zh/index';

export const zh = {
  ...shared,
};
