/** What the tag form holds, and how it is read into what gets saved. */
import { check } from '@qr-tag/core/fields';
import { CHANNELS } from '@qr-tag/core/model';
import type { Channel, Contact, FinderPage, TagDetails } from '@qr-tag/core/model';
import { displayPhone } from '@qr-tag/core/phone';
import { contactSchema, newTagSchema } from '@qr-tag/core/schemas';
import { cleanText } from '@qr-tag/core/text';
import { finderPage, nothingVisible } from '@qr-tag/core/visibility';
import { getLocales } from 'expo-localization';
import { t } from '@/locales';
import { detailsOf, isEverTicked, withoutChannel } from './tag-changes';

/** Only the contact values that the owner has opened. The rest follow the account. */
export type TypedContact = Partial<Record<Channel, string>>;

export interface TagFormValues extends TagDetails {
  contact: TypedContact;
}

export interface TagDraft {
  details: TagDetails;
  contact: Partial<Contact>;
}

/** Messages by dotted path, as the server sends them. */
export type FieldErrors = Record<string, string | undefined>;

export const NO_CONTACT: Contact = { phone: null, email: null, whatsapp: null, address: null };

export const BLANK_TAG: TagDetails = {
  name: '',
  itemType: 'luggage',
  description: '',
  mode: 'normal',
  privateMode: false,
  lostMessage: '',
  reward: '',
  visibility: nothingVisible(),
};

const localContactSchema = contactSchema(getLocales()[0].regionCode);

export function displayContact(channel: Channel, value: string): string {
  return channel === 'phone' || channel === 'whatsapp' ? displayPhone(value) : value;
}

/** Reads each value by itself, so that a half-typed one does not take the others off the preview. */
function readContact(typed: TypedContact): { values: Partial<Contact>; errors: FieldErrors } {
  const values: Partial<Contact> = {};
  const errors: FieldErrors = {};
  for (const channel of CHANNELS.filter((name) => name in typed)) {
    const checked = check(localContactSchema, { [channel]: typed[channel] });
    values[channel] = ('value' in checked && checked.value[channel]) || null;
    if ('fields' in checked) errors[`contact.${channel}`] = checked.fields[channel];
  }
  return { values, errors };
}

export function changedContact(saved: Contact, values: Partial<Contact>): Partial<Contact> {
  return Object.fromEntries(
    Object.entries(values).filter(([channel, value]) => saved[channel as Channel] !== value),
  );
}

/** The draft is fit to save only when there are no errors. */
export function readTagForm(
  form: TagFormValues,
  saved: Contact,
): { draft: TagDraft; errors: FieldErrors } {
  const details = detailsOf(form);
  const checked = check(newTagSchema, details);
  const contact = readContact(form.contact);
  const errors = { ...('fields' in checked && checked.fields), ...contact.errors };
  if ('value' in checked) Object.assign(details, checked.value);
  for (const channel of CHANNELS.filter((name) => contact.values[name] === null)) {
    if (!saved[channel] && isEverTicked(form.visibility, channel)) {
      errors[`contact.${channel}`] ??= t('editor.contact.needed');
    }
    details.visibility = withoutChannel(details.visibility, channel);
  }
  return { draft: { details, contact: contact.values }, errors };
}

/** What the server would show a finder once these details were saved. */
export function previewOf(details: TagDetails, contact: Contact): FinderPage {
  const { name, lostMessage, reward } = details;
  return finderPage(
    {
      ...details,
      name: cleanText(name),
      lostMessage: cleanText(lostMessage),
      reward: cleanText(reward),
    },
    contact,
  );
}
