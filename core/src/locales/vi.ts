import { account } from './vi/account';
import { conversation } from './vi/conversation';
import { errors } from './vi/errors';
import { household } from './vi/household';
import { notices } from './vi/notices';
import { validation } from './vi/validation';

export const vi = {
  account,
  conversation,
  errors,
  household,
  notices,
  validation,
};
