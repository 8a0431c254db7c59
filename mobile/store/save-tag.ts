import type { Draft } from '@qr-tag/core/editing/draft';
import { saveDraft } from '@qr-tag/core/editing/save';
import type { Editing, TagServer } from '@qr-tag/core/editing/save';
import { shallowEqual } from 'react-redux';
import { newId } from '@/services/ids';
import { accountApi, contactSaved, selectContact } from './account';
import { api } from './api';
import type { AppThunk } from './index';
import { refreshTag, tagsApi } from './tags-api';

const { createTag, editTag } = tagsApi.endpoints;
const { getContact } = accountApi.endpoints;

/** Saves through the app's own requests, so that every screen learns what the save does. */
export const saveTag =
  (editing: Editing, draft: Draft): AppThunk<ReturnType<typeof saveDraft>> =>
  async (dispatch, getState) => {
    const server: TagServer = {
      create: (tag) => dispatch(createTag.initiate(tag)).unwrap(),
      edit: (id, edit) => dispatch(editTag.initiate({ id, ...edit })).unwrap(),
      readTag: (id) => dispatch(refreshTag(id)).unwrap(),
      readContact: () =>
        dispatch(getContact.initiate(undefined, { forceRefetch: true, subscribe: false })).unwrap(),
      newId,
    };
    const result = await saveDraft(server, editing, draft);
    const hasNewContact =
      'saved' in result && !shallowEqual(selectContact(getState()), draft.contact);
    if (hasNewContact) dispatch(contactSaved(draft.contact));
    // A cleared value unticks other tags, and a failed save may have been stored or met a lapse.
    if (hasNewContact || 'error' in result) dispatch(api.util.invalidateTags(['Account', 'Tag']));
    return result;
  };
