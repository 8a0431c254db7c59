/** What the tag form holds, and how it is read into what gets saved. */
import { changedContact, draftOf } from '@qr-tag/core/editing/draft';
import type { Draft } from '@qr-tag/core/editing/draft';
import { check } from '@qr-tag/core/fields';
import { CHANNELS } from '@qr-tag/core/model';
import type { Channel, TagDetails } from '@qr-tag/core/model';
import { displayPhone, isDoubtfulPhone } from '@qr-tag/core/phone';
import { contactSchema, newTagSchema } from '@qr-tag/core/schemas';
import { gridOf, isTicked, tickedModes } from '@qr-tag/core/visibility';
import type { Cell } from '@qr-tag/core/visibility';
import { getLocales } from 'expo-localization';
import { t } from '@/locales';
import { fieldErrors } from './field-errors';
import { modeList } from './tag-summary';

export interface TagFormValues extends TagDetails {
  /** Only the contact values that the owner has typed. The rest are the account's. */
  contact: Partial<Record<Channel, string>>;
}

const localContactSchema = contactSchema(getLocales()[0].regionCode);

const isNumber = (channel: Channel): boolean => channel === 'phone' || channel === 'whatsapp';

export function displayContact(channel: Channel, value: string): string {
  return isNumber(channel) ? displayPhone(value) : value;
}

/** The values that read as `draft` in a form that is based on `base`. */
export function formValues(draft: Draft, base = draft): TagFormValues {
  const typed = Object.entries(changedContact(base, draft)).map(([channel, value]) => [
    channel,
    value ? displayContact(channel as Channel, value) : '',
  ]);
  return { ...draft, contact: Object.fromEntries(typed) };
}

/** The errors go by dotted path, as the server's do. The draft is fit to save only without any. */
export function readTagForm(
  { contact: typed, ...details }: TagFormValues,
  base: Draft,
): { draft: Draft; errors: Record<string, string | undefined> } {
  const checked = check(newTagSchema, details);
  const errors = fieldErrors(checked);
  const contact = { ...base.contact };
  for (const channel of CHANNELS) {
    let error: string | undefined;
    if (typed[channel] !== undefined) {
      // Each is read by itself, so that a half-typed one does not take the others off the preview.
      const read = check(localContactSchema, { [channel]: typed[channel] });
      contact[channel] = ('value' in read && read.value[channel]) || null;
      error = fieldErrors(read)[channel];
    }
    // Clearing a value takes its stored ticks with it, but a new tick was meant to show something.
    const asking = tickedModes(details.visibility, channel).filter(
      (mode) => !contact[channel] && !isTicked(base.visibility, { mode, channel }),
    );
    if (asking.length > 0) error ??= t('editor.contact.needed', { modes: modeList(asking) });
    if (error) errors[`contact.${channel}`] = error;
  }
  if ('value' in checked) Object.assign(details, checked.value);
  return { draft: draftOf(details, contact), errors };
}

/** The numbers that a save would store and that look like slips. */
export function doubtfulNumbers(base: Draft, draft: Draft): string[] {
  const changed = changedContact(base, draft);
  return CHANNELS.filter(isNumber)
    .flatMap((channel) => changed[channel] ?? [])
    .filter(isDoubtfulPhone);
}

/** The change to a form that flips one switch of the grid. */
export const withCell =
  ({ mode, channel }: Cell, ticked: boolean) =>
  ({ visibility }: TagFormValues): Partial<TagFormValues> => ({
    visibility: gridOf((cell) =>
      cell.mode === mode && cell.channel === channel ? ticked : isTicked(visibility, cell),
    ),
  });
