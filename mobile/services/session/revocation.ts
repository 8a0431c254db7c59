import { http } from '@/services/api/http';
import { preferences } from '@/services/storage/shelves';
import { claimsOf } from './claims';

const KEY = 'unrevoked';

const unrevoked = (): string[] => preferences.read<string[]>(KEY) ?? [];

async function revoke(sid: string): Promise<void> {
  await http.post('/auth/revoke', { sid });
  const rest = unrevoked().filter((other) => other !== sid);
  if (rest.length > 0) preferences.write(KEY, rest);
  else preferences.remove(KEY);
}

/** Tells the server of each token that this device gave up. What fails is kept for next time. */
export function sendRevocations(): void {
  void Promise.allSettled(unrevoked().map(revoke));
}

/** Only the token's `sid` is kept meanwhile: it can end that sign-in, and opens nothing. */
export function giveUpToken(token: string | null): void {
  const { sid } = claimsOf(token);
  if (sid) preferences.write(KEY, [...unrevoked(), sid]);
  sendRevocations();
}
