import { account } from './de/account';
import { conversation } from './de/conversation';
import { errors } from './de/errors';
import { household } from './de/household';
import { notices } from './de/notices';
import { validation } from './de/validation';

export const de = {
  account,
  conversation,
  errors,
  household,
  notices,
  validation,
};
