/** The body of `POST /tags/mode`, which sets the mode of several tags at once. */
import { mixed } from 'yup';
import type { InferType } from 'yup';
import { choice, record, REQUIRED } from './fields';
import { MODES } from './model';
import type { Tag } from './model';

export const MAX_TAGS_PER_SWITCH = 1000;

type TagVersion = Pick<Tag, 'id' | 'version'>;

// A schema for each of a thousand entries would hold the server up for longer than the write does.
function isTagList(value: unknown): value is TagVersion[] {
  return (
    Array.isArray(value) &&
    value.length > 0 &&
    value.length <= MAX_TAGS_PER_SWITCH &&
    value.every(
      (tag) =>
        typeof tag?.id === 'string' &&
        Number.isSafeInteger(tag.version) &&
        Object.keys(tag).length === 2,
    ) &&
    new Set(value.map(({ id }) => id)).size === value.length
  );
}

const NOT_A_TAG_LIST = `Use a list of 1 to ${MAX_TAGS_PER_SWITCH} different tags, each as {id, version}.`;

export const modeSwitchSchema = record({
  tags: mixed(isTagList).typeError(NOT_A_TAG_LIST).required(NOT_A_TAG_LIST),
  mode: choice(MODES).defined(REQUIRED),
});

export type ModeSwitch = InferType<typeof modeSwitchSchema>;
