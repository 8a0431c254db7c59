import type { ThreadState } from '@qr-tag/core/chat/thread';
import { MINUTE } from '@qr-tag/core/limits';
import { useNow } from '@/hooks/useNow';
import { t } from '@/locales';
import { Note } from './Note';

const LEFT_IF_UNSEEN_FOR = MINUTE;
const LEFT_IF_SILENT_FOR = 5 * MINUTE;

/** Nothing records a finder's presence, so this goes by what they last wrote or saw. */
function seemsToHaveLeft({ messages, seen }: ThreadState, now: number): boolean {
  const lastSign = messages.findLastIndex(
    ({ sender, seq }) => sender === 'finder' || seq <= seen.finder,
  );
  const [known, unseen] = [messages[lastSign], messages[lastSign + 1]];
  if (unseen && now - Date.parse(unseen.sentAt) > LEFT_IF_UNSEEN_FOR) return true;
  // An old reply may have been seen only a moment ago.
  if (!known || (known.sender === 'owner' && !unseen)) return false;
  return now - Date.parse(known.sentAt) > LEFT_IF_SILENT_FOR;
}

/** Says whether a reply will reach a finder who is not looking. */
export function ReplyOutlook({ state, byEmail }: { state: ThreadState; byEmail: boolean }) {
  const now = useNow();
  if (state.status !== 'open') return null;
  if (!byEmail) {
    return (
      seemsToHaveLeft(state, now) && (
        <Note centered icon="account-clock-outline" text={t('chats.outlook.left')} />
      )
    );
  }
  // Once there is a reply, its caption says this.
  const isOwnersTurn = state.messages.at(-1)?.sender === 'finder';
  return isOwnersTurn && <Note centered icon="email-outline" text={t('chats.outlook.byEmail')} />;
}
