import { account } from './account';
import { conversation } from './conversation';
import { errors } from './errors';
import { household } from './household';
import { notices } from './notices';
import { page } from './page';
import { suggestions } from './suggestions';
import { validation } from './validation';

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
