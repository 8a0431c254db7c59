import { account } from './es/account';
import { conversation } from './es/conversation';
import { errors } from './es/errors';
import { household } from './es/household';
import { notices } from './es/notices';
import { page } from './es/page';
import { suggestions } from './es/suggestions';
import { validation } from './es/validation';

export const es = {
  account,
  conversation,
  errors,
  household,
  notices,
  page,
  suggestions,
  validation,
};
