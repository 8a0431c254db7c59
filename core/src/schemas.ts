/** Each input's rules, declared once for the app's forms and the server's routes. */
import { mixed } from 'yup';
import type { AnySchema, InferType } from 'yup';
import { choice, email, flag, rawText, record, REQUIRED, text, uuid, wholeNumber } from './fields';
import { MAX_LENGTH } from './limits';
import { phrase } from './locales/phrase';
import { CHANNELS, CHAT_STATUSES, ITEM_TYPES, MODES, PRODUCTS } from './model';
import type { Channel, Mode } from './model';
import { readPhone } from './phone';
import { isCellLocked } from './visibility';

/** This is not in fields.ts, whose every user would then load the world's numbering plans. */
function phone(region?: string | null) {
  return rawText((typed) => {
    const reading = readPhone(typed, region);
    return 'e164' in reading ? reading.e164 : typed.trim();
  }).test((value, { createError }) => {
    if (value == null) return true;
    const reading = readPhone(value, region);
    return 'e164' in reading || createError({ message: phrase(`validation.${reading.fault}`) });
  });
}

const blankToNull = (value: unknown): unknown => (value === '' ? null : value);

/** Blank clears a value. The app passes the device's region so that national numbers work. */
export function contactSchema(region?: string | null) {
  return record({
    phone: phone(region).transform(blankToNull).nullable(),
    email: email().transform(blankToNull).nullable(),
    whatsapp: phone(region).transform(blankToNull).nullable(),
    address: text(MAX_LENGTH.address).transform(blankToNull).nullable(),
  } satisfies Record<Channel, AnySchema>);
}

// These are compared with stored values, so they are neither cleaned nor judged.
const storedValue = rawText().nullable();
const storedContact = record(
  Object.fromEntries(CHANNELS.map((channel) => [channel, storedValue])) as Record<
    Channel,
    typeof storedValue
  >,
);

function tickedChannels(mode: Mode) {
  const message = `Use a list of: ${CHANNELS.join(', ')}.`;
  return mixed(
    (value): value is Channel[] =>
      Array.isArray(value) && value.every((channel) => CHANNELS.includes(channel)),
  )
    .typeError(message)
    .nonNullable(message)
    .test({
      message: 'Phone and address are always hidden while Traveling.',
      test: (channels) => !channels?.some((channel) => isCellLocked(mode, channel)),
    });
}

const NAME_MISSING = phrase('validation.nameMissing');

const tagFields = {
  name: text(MAX_LENGTH.name, { ifEmpty: NAME_MISSING, oneLine: true }),
  itemType: choice(ITEM_TYPES),
  description: text(MAX_LENGTH.description),
  mode: choice(MODES),
  privateMode: flag(),
  lostMessage: text(MAX_LENGTH.lostMessage),
  reward: text(MAX_LENGTH.reward, { oneLine: true }),
  visibility: record({
    normal: tickedChannels('normal'),
    traveling: tickedChannels('traveling'),
    lost: tickedChannels('lost'),
  })
    .optional()
    .default(undefined),
  contact: contactSchema().optional().default(undefined),
  /** The save is stale unless the account still holds each value that is named here. */
  baseContact: storedContact.optional().default(undefined),
  /** Comes back as the tag's `lastEditId`. */
  editId: uuid(),
};

export const newTagSchema = record({
  ...tagFields,
  name: tagFields.name.defined(NAME_MISSING),
  /** Repeating a request with the same id returns the first tag. */
  clientId: uuid(),
});

export const tagEditSchema = record({ ...tagFields, version: wholeNumber().defined(REQUIRED) });

export const purchaseSchema = record({ product: choice(PRODUCTS).defined(REQUIRED) });
export const cancelSchema = record({ immediately: flag() });
export const chatStatusSchema = record({ status: choice(CHAT_STATUSES).defined(REQUIRED) });
export const seenSchema = record({ seq: wholeNumber().defined(REQUIRED) });

export type ContactEdit = InferType<ReturnType<typeof contactSchema>>;
export type NewTag = InferType<typeof newTagSchema>;
export type TagEdit = InferType<typeof tagEditSchema>;
