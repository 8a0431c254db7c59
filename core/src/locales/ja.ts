import { account } from './ja/account';
import { conversation } from './ja/conversation';
import { errors } from './ja/errors';
import { household } from './ja/household';
import { notices } from './ja/notices';
import { validation } from './ja/validation';

export const ja = {
  account,
  conversation,
  errors,
  household,
  notices,
  validation,
};
