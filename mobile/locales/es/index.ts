import { es as shared } from '@qr-tag/core/locales/es/index';

export const es = {
  ...shared,
};
