import { account } from './ko/account';
import { conversation } from './ko/conversation';
import { errors } from './ko/errors';
import { household } from './ko/household';
import { notices } from './ko/notices';
import { validation } from './ko/validation';

export const ko = {
  account,
  conversation,
  errors,
  household,
  notices,
  validation,
};
