import type { ModeSwitch } from '@qr-tag/core/mode-switch';
import type { Mode, Tag } from '@qr-tag/core/model';
import { t } from '@/locales';
import { failureOf } from '@/services/api/failure';
import type { Setback } from '@/services/api/failure';
import { api } from './api';
import type { AppStore } from './index';
import { selectTag, tagsReceived } from './tags';
import { nextTurn, tagsApi } from './tags-api';

const { sendModeSwitch } = api.injectEndpoints({
  endpoints: (build) => ({
    sendModeSwitch: build.mutation<{ tags: Tag[] }, ModeSwitch>({
      query: (data) => ({ url: '/tags/mode', method: 'POST', data }),
    }),
  }),
}).endpoints;

/** One of the tags was edited, deleted or locked since this device read it. */
const OUTDATED: Setback['code'][] = ['stale_edit', 'not_found', 'plan_limit'];

/** Sets the mode of all the tags or of none. It rejects with `stale_edit` once it has reread them. */
export async function switchModes(
  { dispatch, getState }: AppStore,
  tags: Tag[],
  mode: Mode,
): Promise<void> {
  const wasOnline = getState().api.config.online;
  const request = { tags: tags.map(({ id, version }) => ({ id, version })), mode };
  const { data, error } = await dispatch(sendModeSwitch.initiate(request, { track: false }));
  if (data) return void dispatch(tagsReceived({ tags: data.tags, turn: nextTurn() }));

  const failure = failureOf(error);
  if (failure.code === 'offline' && wasOnline)
    throw { ...failure, message: t('tags.several.unanswered') };
  if (!OUTDATED.includes(failure.code)) throw failure;

  const reread = tagsApi.endpoints.syncTags.initiate(undefined, {
    forceRefetch: true,
    subscribe: false,
  });
  await dispatch(reread).unwrap();
  // An earlier try may have been stored without its answer arriving.
  if (tags.every(({ id }) => selectTag(getState(), id)?.mode === mode)) return;
  throw { code: 'stale_edit', message: t('tags.several.changedElsewhere') } satisfies Setback;
}
