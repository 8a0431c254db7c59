import { account } from './de/account';
import { conversation } from './de/conversation';
import { errors } from './de/errors';
import { household } from './de/household';
import { notices } from './de/notices';
import { page } from './de/page';
import { suggestions } from './de/suggestions';
import { validation } from './de/validation';

export const de = {
  account,
  conversation,
  errors,
  household,
  notices,
  page,
  suggestions,
  validation,
};
