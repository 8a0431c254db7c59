import { account } from './ar/account';
import { conversation } from './ar/conversation';
import { errors } from './ar/errors';
import { household } from './ar/household';
import { notices } from './ar/notices';
import { validation } from './ar/validation';

export const ar = {
  account,
  conversation,
  errors,
  household,
  notices,
  validation,
};
