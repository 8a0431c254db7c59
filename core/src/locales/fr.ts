import { account } from './fr/account';
import { conversation } from './fr/conversation';
import { errors } from './fr/errors';
import { household } from './fr/household';
import { notices } from './fr/notices';
import { validation } from './fr/validation';

export const fr = {
  account,
  conversation,
  errors,
  household,
  notices,
  validation,
};
