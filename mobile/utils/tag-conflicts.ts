import type { Draft, Field, Part } from '@qr-tag/core/editing/draft';
import { isTicked } from '@qr-tag/core/visibility';
import { t } from '@/locales';
import { itemTypeName } from './item-type';
import { displayContact } from './tag-form';

const LABELS = {
  name: 'editor.name',
  itemType: 'editor.itemType',
  description: 'editor.description',
  mode: 'editor.mode',
  lostMessage: 'editor.lost.message',
  reward: 'editor.lost.reward',
} as const;

function describeValue(field: string, value: string | null): string {
  return value ? t('editor.stale.value', { field, value }) : t('editor.stale.emptied', { field });
}

function describeField(field: Field, stored: Draft): string {
  if (field === 'privateMode') {
    return t(stored.privateMode ? 'editor.stale.privateOn' : 'editor.stale.privateOff');
  }
  const worded = {
    ...stored,
    itemType: itemTypeName(stored.itemType),
    mode: t(`tags.mode.${stored.mode}`),
  };
  return describeValue(t(LABELS[field]), worded[field]);
}

/** Says what the server holds in a part where the form had something else. */
export function describeConflict(part: Part, stored: Draft): string {
  if ('field' in part) return describeField(part.field, stored);
  if ('contact' in part) {
    const value = stored.contact[part.contact];
    const label = t(`editor.contact.field.${part.contact}`);
    return describeValue(label, value && displayContact(part.contact, value));
  }
  return t(isTicked(stored.visibility, part.cell) ? 'editor.stale.shown' : 'editor.stale.hidden', {
    channel: t(`tags.channel.${part.cell.channel}`),
    mode: t(`tags.mode.${part.cell.mode}`),
  });
}
