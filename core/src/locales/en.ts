import { account } from './en/account';
import { conversation } from './en/conversation';
import { errors } from './en/errors';
import { household } from './en/household';
import { notices } from './en/notices';
import { validation } from './en/validation';

export const en = {
  account,
  conversation,
  errors,
  household,
  notices,
  validation,
};
