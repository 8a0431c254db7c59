import { account } from './ja/account';
import { conversation } from './ja/conversation';
import { errors } from './ja/errors';
import { household } from './ja/household';
import { notices } from './ja/notices';
import { page } from './ja/page';
import { suggestions } from './ja/suggestions';
import { validation } from './ja/validation';

export const ja = {
  account,
  conversation,
  errors,
  household,
  notices,
  page,
  suggestions,
  validation,
};
