import { account } from './ru/account';
import { conversation } from './ru/conversation';
import { errors } from './ru/errors';
import { household } from './ru/household';
import { notices } from './ru/notices';
import { validation } from './ru/validation';

export const ru = {
  account,
  conversation,
  errors,
  household,
  notices,
  validation,
};
