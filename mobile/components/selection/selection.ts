import type { Tag } from '@qr-tag/core/model';

/** How each tag came to be chosen, by its id. */
export type Selection = Record<string, 'byHand' | 'withAll' | undefined>;

/**
 * "Select all" passes over a Lost tag, whose message would vanish with its mode. That is judged by
 * the tag as it is now, since another device may have reported it lost after the tap.
 */
export function isPassedOver(selection: Selection, tag: Tag): boolean {
  return selection[tag.id] === 'withAll' && tag.mode === 'lost';
}

export function isSelected(selection: Selection, tag: Tag): boolean {
  return selection[tag.id] !== undefined && !isPassedOver(selection, tag);
}

export function withAll(selection: Selection, tags: Tag[]): Selection {
  return Object.fromEntries(tags.map(({ id }) => [id, selection[id] ?? 'withAll']));
}

export function toggled(selection: Selection, tag: Tag): Selection {
  return { ...selection, [tag.id]: isSelected(selection, tag) ? undefined : 'byHand' };
}
