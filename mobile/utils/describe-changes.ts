import type { TagDetails } from '@qr-tag/core/model';
import { t } from '@/locales';
import { changedCells, changedFields, isTicked } from './tag-changes';
import type { Field } from './tag-changes';

const LABELS = {
  name: 'editor.name',
  itemType: 'editor.itemType',
  description: 'editor.description',
  mode: 'editor.mode',
  lostMessage: 'editor.lost.message',
  reward: 'editor.lost.reward',
} as const;

function describeField(field: Field, tag: TagDetails): string {
  if (field === 'privateMode') {
    return t(tag.privateMode ? 'editor.stale.privateOn' : 'editor.stale.privateOff');
  }
  const shown = {
    ...tag,
    itemType: t(`tags.type.${tag.itemType}`),
    mode: t(`tags.mode.${tag.mode}`),
  };
  const value = shown[field];
  return t(value ? 'editor.stale.value' : 'editor.stale.emptied', {
    field: t(LABELS[field]),
    value,
  });
}

/** One sentence for each difference. */
export function describeChanges(from: TagDetails, to: TagDetails): string[] {
  return [
    ...changedFields(from, to).map((field) => describeField(field, to)),
    ...changedCells(from, to).map((cell) =>
      t(isTicked(to.visibility, cell) ? 'editor.stale.shown' : 'editor.stale.hidden', {
        channel: t(`tags.channel.${cell.channel}`),
        mode: t(`tags.mode.${cell.mode}`),
      }),
    ),
  ];
}
