import { account } from './ru/account';
import { conversation } from './ru/conversation';
import { errors } from './ru/errors';
import { household } from './ru/household';
import { notices } from './ru/notices';
import { page } from './ru/page';
import { suggestions } from './ru/suggestions';
import { validation } from './ru/validation';

export const ru = {
  account,
  conversation,
  errors,
  household,
  notices,
  page,
  suggestions,
  validation,
};
