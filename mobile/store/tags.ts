import type { Tag } from '@qr-tag/core/model';
import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

export interface TagsState {
  byId: Record<string, Tag>;
  /** The turn of the request that last told of each tag, since answers can overtake each other. */
  turns: Record<string, number>;
  /** The whole list has been read at least once. */
  complete: boolean;
}

const initialState: TagsState = { byId: {}, turns: {}, complete: false };
const DELETED = Number.MAX_SAFE_INTEGER;

function keepNewer(state: TagsState, tag: Tag, turn: number): void {
  // Read through the draft, every field of a tag would cost a proxy.
  const known = original(state)!.byId[tag.id];
  const knownTurn = state.turns[tag.id] ?? 0;
  const hasLaterVersion = known !== undefined && tag.version > known.version;
  if (turn < knownTurn && !hasLaterVersion) return;
  state.turns[tag.id] = Math.max(turn, knownTurn);
  // An unchanged tag keeps its identity, so its card is not drawn again.
  if (JSON.stringify(known) !== JSON.stringify(tag)) state.byId[tag.id] = tag;
}

/** Every tag of the owner, kept on the device. Screens read it; `tags-api` fills it. */
export const tags = createSlice({
  name: 'tags',
  initialState,
  reducers: {
    tagsReceived(state, { payload }: PayloadAction<{ tags: Tag[]; turn: number }>) {
      for (const tag of payload.tags) keepNewer(state, tag, payload.turn);
    },
    /** Drops the tags that a reading of the whole list did not meet. */
    listCompleted(state, { payload: turn }: PayloadAction<number>) {
      for (const id of Object.keys(state.byId)) {
        if ((state.turns[id] ?? 0) < turn) delete state.byId[id];
      }
      state.complete = true;
    },
    tagRemoved(state, { payload: id }: PayloadAction<string>) {
      delete state.byId[id];
      state.turns[id] = DELETED;
    },
  },
  selectors: {
    selectTag: (state, id: string): Tag | undefined => state.byId[id],
    selectTags: createSelector([(state: TagsState) => state.byId], (byId) =>
      Object.values(byId).sort(
        (a, b) => Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt),
      ),
    ),
    selectTagsComplete: (state) => state.complete,
  },
});

export const { tagsReceived, listCompleted, tagRemoved } = tags.actions;
export const { selectTag, selectTags, selectTagsComplete } = tags.selectors;
