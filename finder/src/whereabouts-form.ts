/** Reads the form in the finder's language, on the server and in a browser that may be offline. */
import { cleanText } from '@qr-tag/core/text';
import { isCalendarDay, PLACE_KINDS, WHEREABOUTS_LENGTH } from '@qr-tag/core/whereabouts';
import type { Whereabouts, WhereaboutsState } from '@qr-tag/core/whereabouts';
import { textComplaint } from './complaints';
import type { Words } from './languages';
import type { Complaints, Typed } from './scene';

const filled = (typed = ''): string | undefined => cleanText(typed) || undefined;

export function readWhereabouts(
  words: Words,
  state: WhereaboutsState,
  typed: Typed,
): { whereabouts: Whereabouts } | { complaints: Complaints } {
  const { kindMissing, placeMissing, dateInvalid } = words.where;
  const needsPlace = state !== 'withMe';
  // The three forms share what was typed, so each takes only the fields that it shows.
  const whereabouts: Whereabouts = { state, place: filled(typed.place) };
  if (needsPlace) whereabouts.placeKind = PLACE_KINDS.find((kind) => kind === typed.placeKind);
  if (state === 'handedIn') {
    whereabouts.reference = filled(typed.reference);
    whereabouts.keptUntil = filled(typed.keptUntil);
  }
  const { placeKind, place, reference, keptUntil } = whereabouts;
  const ifNoPlace = needsPlace ? placeMissing : undefined;
  const complaints = {
    placeKind: needsPlace && !placeKind ? { text: kindMissing } : undefined,
    place: textComplaint(words, place, WHEREABOUTS_LENGTH.place, ifNoPlace),
    reference: textComplaint(words, reference, WHEREABOUTS_LENGTH.reference),
    keptUntil: keptUntil && !isCalendarDay(keptUntil) ? { text: dateInvalid } : undefined,
  };
  return Object.values(complaints).some(Boolean) ? { complaints } : { whereabouts };
}
