import { account } from './zh/account';
import { conversation } from './zh/conversation';
import { errors } from './zh/errors';
import { household } from './zh/household';
import { notices } from './zh/notices';
import { validation } from './zh/validation';

export const zh = {
  account,
  conversation,
  errors,
  household,
  notices,
  validation,
};
