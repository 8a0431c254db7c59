import type { Contact, Mode, Tag, TagDetails } from '@qr-tag/core/model';
import { failureOf } from '@/services/api/failure';
import { editBetween, mergeDetails, sameDetails } from '@/utils/tag-changes';
import { changedContact, NO_CONTACT } from '@/utils/tag-form';
import type { TagDraft } from '@/utils/tag-form';
import { accountApi, contactSaved, selectContact } from './account';
import { api } from './api';
import type { AppThunk } from './index';
import { refreshTag, tagsApi } from './tags-api';

export interface SaveRequest extends TagDraft {
  /** The tag as the form found it, or null for a new one. */
  base: Tag | null;
  clientId: string;
  /** A mode chosen outright, which is wanted even if `base` already had it. */
  switchTo?: Mode;
  /** Earlier tries that got no answer, and so may have been stored. */
  unanswered: TagDetails[];
}

export type SaveOutcome =
  | { saved: Tag }
  /** Someone else changed the tag from `before` to `latest`. Nothing was saved. */
  | { before: TagDetails; latest: Tag };

const { createTag, editTag } = tagsApi.endpoints;

const unsavedContact =
  ({ contact }: TagDraft): AppThunk<Partial<Contact>> =>
  (_dispatch, getState) =>
    changedContact(selectContact(getState()) ?? NO_CONTACT, contact);

/** Answers with the server's tag, and whether this very request made it so. */
const send =
  (request: SaveRequest): AppThunk<Promise<{ tag: Tag; applied: boolean }>> =>
  async (dispatch) => {
    const { base, details, clientId, unanswered } = request;
    const contact = dispatch(unsavedContact(request));
    if (!base) {
      const tag = await dispatch(createTag.initiate({ ...details, contact, clientId })).unwrap();
      // A repeated id is answered with the first tag, whatever was sent this time.
      return { tag, applied: unanswered.length === 0 };
    }
    try {
      const edit = { id: base.id, version: base.version, ...editBetween(base, details), contact };
      return { tag: await dispatch(editTag.initiate(edit)).unwrap(), applied: true };
    } catch (error) {
      if (failureOf(error).code !== 'stale_edit') throw error;
      return { tag: await dispatch(refreshTag(base.id)).unwrap(), applied: false };
    }
  };

/** Creates or edits a tag, and rejects with a `Failure`. Safe to repeat after any failure. */
export const saveTag =
  (request: SaveRequest): AppThunk<Promise<SaveOutcome>> =>
  async (dispatch) => {
    const { base, details, unanswered } = request;
    const { tag, applied } = await dispatch(send(request));
    if (applied) {
      const contact = dispatch(unsavedContact(request));
      dispatch(contactSaved(contact));
      // Clearing a contact value unticks it on the other tags.
      if (Object.values(contact).includes(null)) dispatch(api.util.invalidateTags(['Tag']));
      return { saved: tag };
    }

    await dispatch(
      accountApi.endpoints.getContact.initiate(undefined, { forceRefetch: true, subscribe: false }),
    ).unwrap();
    const before = base ?? unanswered[0] ?? details;
    const isOwnWork = [before, ...unanswered, details].some((known) => sameDetails(known, tag));
    const wanted = isOwnWork ? details : mergeDetails(before, details, tag);
    const contactIsSaved = Object.keys(dispatch(unsavedContact(request))).length === 0;
    const mode = request.switchTo ?? wanted.mode;
    if (contactIsSaved && sameDetails({ ...wanted, mode }, tag)) return { saved: tag };
    if (isOwnWork) return dispatch(saveTag({ ...request, base: tag, unanswered: [] }));
    return { before, latest: tag };
  };
