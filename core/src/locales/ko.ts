import { account } from './ko/account';
import { conversation } from './ko/conversation';
import { errors } from './ko/errors';
import { household } from './ko/household';
import { notices } from './ko/notices';
import { page } from './ko/page';
import { suggestions } from './ko/suggestions';
import { validation } from './ko/validation';

export const ko = {
  account,
  conversation,
  errors,
  household,
  notices,
  page,
  suggestions,
  validation,
};
