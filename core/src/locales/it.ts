import { account } from './it/account';
import { conversation } from './it/conversation';
import { errors } from './it/errors';
import { household } from './it/household';
import { notices } from './it/notices';
import { validation } from './it/validation';

export const it = {
  account,
  conversation,
  errors,
  household,
  notices,
  validation,
};
