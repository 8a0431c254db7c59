import type { TestContext } from 'yup';
import { choice, rawText, record, REQUIRED, text, uuid } from './fields';
import { MAX_LENGTH } from './limits';
import { QUICK_REPLY_TEXT } from './quick-replies';
import type { QuickReply } from './quick-replies';
import { plainCharacters } from './text';
import { isCalendarDay, PLACE_KINDS, WHEREABOUTS_LENGTH, WHEREABOUTS_STATES } from './whereabouts';

const BODY_MISSING = 'Write a message first.';

/** A form posts the fields that were left blank too. */
const blankToAbsent = (value: unknown): unknown =>
  value === '' || value === null ? undefined : value;

const line = (maxLength: number) => text(maxLength, { oneLine: true }).transform(blankToAbsent);

const calendarDay = () =>
  rawText(plainCharacters)
    .transform(blankToAbsent)
    .test({
      message: 'Use a date such as 2027-01-15.',
      test: (day) => day === undefined || isCalendarDay(day),
    });

const onlyIfHandedIn = {
  message: 'This goes only with the state handedIn.',
  test: (value: unknown, { parent }: TestContext) =>
    value === undefined || parent.state === 'handedIn',
};

const whereaboutsSchema = record({
  state: choice(WHEREABOUTS_STATES).defined(REQUIRED),
  placeKind: choice(PLACE_KINDS).transform(blankToAbsent),
  place: line(WHEREABOUTS_LENGTH.place).test({
    message: 'Name the place.',
    test: (place, { parent }) => place !== undefined || parent.state === 'withMe',
  }),
  reference: line(WHEREABOUTS_LENGTH.reference).test(onlyIfHandedIn),
  keptUntil: calendarDay().test(onlyIfHandedIn),
});

export const messageSchema = record({
  clientId: uuid().defined(REQUIRED),
  body: text(MAX_LENGTH.body, { ifEmpty: BODY_MISSING }).test({
    message: BODY_MISSING,
    test: (body, { parent }) => Boolean(body ?? parent.quickReply ?? parent.whereabouts),
  }),
  quickReply: choice(Object.keys(QUICK_REPLY_TEXT) as QuickReply[]).nullable(),
  whereabouts: whereaboutsSchema
    .optional()
    .default(undefined)
    .test({
      message: 'Send whereabouts with no body and no quickReply.',
      test: (whereabouts, { parent }) => !whereabouts || !(parent.body || parent.quickReply),
    }),
});

/** The part of a socket frame that `messageSchema` checks. */
export function draftIn(frame: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(Object.keys(messageSchema.fields).map((name) => [name, frame[name]]));
}
