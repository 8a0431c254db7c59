/**
 * Saves a draft over a network that loses requests and answers, beside the owner's other devices.
 * Each try carries an id that the server keeps with the tag, so a later try knows its own work
 * from anyone else's. All tries name the version they build on, so at most one of them is stored.
 */
import type { Contact, Tag, TagDetails } from '../model';
import type { NewTag, TagEdit } from '../schemas';
import { nothingVisible } from '../visibility';
import type { ErrorCode } from '../wire';
import { changedContact, differAt, differences, draftOf, merge, PARTS } from './draft';
import type { Draft, Part } from './draft';

interface Try {
  editId: string;
  draft: Draft;
}

/** What a form knows of the server. */
export interface Editing {
  /** Makes every try at a new tag reach the same one. */
  clientId: string;
  tagId: string | null;
  /** The version that `base` was read at, which is 0 for a new tag. */
  version: number;
  base: Draft;
  /** Tries on this version that got no answer. One may have been stored, or may yet be. */
  unanswered: Try[];
}

/** Each call rejects with an object whose `code` is the server's, if the server answered. */
export interface TagServer {
  create(tag: NewTag): Promise<Tag>;
  edit(id: string, edit: TagEdit): Promise<Tag>;
  readTag(id: string): Promise<Tag>;
  readContact(): Promise<Contact>;
  newId(): string;
}

export type SaveOutcome =
  | { saved: Tag }
  /** The draft was not saved. The owner must be told of `conflicts`, and shown `merged`. */
  | { conflicts: Part[]; merged: Draft }
  | { error: unknown };

const BLANK_TAG: TagDetails = {
  name: '',
  itemType: 'luggage',
  description: '',
  mode: 'normal',
  privateMode: false,
  lostMessage: '',
  reward: '',
  visibility: nothingVisible(),
};

/** Only these prove that nothing was stored. A server can also fail after its commit. */
const REFUSALS: (ErrorCode | undefined)[] = ['bad_input', 'plan_limit', 'not_found', 'conflict'];

const MOST_RESENDS = 3;

export function startEditing(tag: Tag | null, contact: Contact, clientId: string): Editing {
  const base = draftOf(tag ?? BLANK_TAG, contact);
  return { clientId, tagId: tag?.id ?? null, version: tag?.version ?? 0, base, unanswered: [] };
}

function send(server: TagServer, editing: Editing, { editId, draft }: Try): Promise<Tag> {
  const { clientId, tagId, version, base } = editing;
  const body = {
    ...draft,
    editId,
    contact: changedContact(base, draft),
    baseContact: base.contact,
  };
  return tagId ? server.edit(tagId, { ...body, version }) : server.create({ ...body, clientId });
}

/** Works out what others did between `editing` and `latest`, whose last edit had `lastEditId`. */
function compare(editing: Editing, mine: Draft, latest: Editing, lastEditId?: string | null) {
  const stored = editing.unanswered.find(({ editId }) => editId === lastEditId);
  const base = stored?.draft ?? editing.base;
  // One change by others shows in the values. Of several, a later one may have undone an earlier.
  const hasGap = latest.version - editing.version - (stored ? 1 : 0) > 1;
  const unsure = hasGap && !stored ? editing.unanswered.map(({ draft }) => draft) : [];
  const isNews = (part: Part): boolean =>
    differAt(part, base, latest.base) || (hasGap && differAt(part, mine, latest.base));
  const conflicts = differences(mine, latest.base).length > 0 ? PARTS.filter(isNews) : [];
  return { conflicts, merged: merge(base, mine, latest.base, unsure) };
}

/** Never rejects. The next save of the same form must be given the `editing` that this returns. */
export async function saveDraft(
  server: TagServer,
  editing: Editing,
  draft: Draft,
  resendsLeft = MOST_RESENDS,
): Promise<{ editing: Editing } & SaveOutcome> {
  const { clientId, tagId, version, unanswered } = editing;
  const attempt = { editId: server.newId(), draft };
  let tag: Tag | null = null;
  try {
    tag = await send(server, editing, attempt);
  } catch (error) {
    const { code } = error as { code?: ErrorCode };
    if (REFUSALS.includes(code)) return { editing, error };
    if (code !== 'stale_edit') {
      return { editing: { ...editing, unanswered: [...unanswered, attempt] }, error };
    }
  }
  // A repeated `clientId` is answered with the first tag, whatever was sent this time.
  if (tag?.lastEditId === attempt.editId && tag.version === version + 1) {
    return { editing: startEditing(tag, draft.contact, clientId), saved: tag };
  }

  let contact: Contact;
  try {
    [tag, contact] = await Promise.all([tagId ? server.readTag(tagId) : tag, server.readContact()]);
  } catch (error) {
    return { editing, error };
  }
  const latest = startEditing(tag, contact, clientId);
  if (latest.version === version) latest.unanswered = unanswered;
  const outcome = compare(editing, draft, latest, tag?.lastEditId);
  if (outcome.conflicts.length > 0 || resendsLeft === 0) return { editing: latest, ...outcome };
  return saveDraft(server, latest, draft, resendsLeft - 1);
}
