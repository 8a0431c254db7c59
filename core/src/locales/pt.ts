import { account } from './pt/account';
import { conversation } from './pt/conversation';
import { errors } from './pt/errors';
import { household } from './pt/household';
import { notices } from './pt/notices';
import { validation } from './pt/validation';

export const pt = {
  account,
  conversation,
  errors,
  household,
  notices,
  validation,
};
