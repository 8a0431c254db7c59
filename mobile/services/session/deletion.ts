import { failureOf } from '@/services/api/failure';
import { bearer, http } from '@/services/api/http';

/** `signedOut` and `notFresh` both leave the account as it was. */
export type DeletionOutcome = 'deleted' | 'signedOut' | 'notFresh' | 'unknown';

/**
 * This goes round the store, which aborts its requests as soon as the deletion ends the session.
 * After `unknown` it can be repeated with the same token, and then learns the outcome.
 */
export async function deleteAccount(token: string): Promise<DeletionOutcome> {
  try {
    await http.delete('/me', { headers: bearer(token) });
    return 'deleted';
  } catch (error) {
    const { code, phrase } = failureOf(error);
    if (code === 'unauthorized') return phrase?.key === 'account.deleted' ? 'deleted' : 'signedOut';
    return code === 'sign_in_again' ? 'notFresh' : 'unknown';
  }
}
