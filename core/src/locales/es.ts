import { account } from './es/account';
import { conversation } from './es/conversation';
import { errors } from './es/errors';
import { household } from './es/household';
import { notices } from './es/notices';
import { validation } from './es/validation';

export const es = {
  account,
  conversation,
  errors,
  household,
  notices,
  validation,
};
