export const WHEREABOUTS_STATES = ['withMe', 'handedIn', 'leftThere'] as const;
export const PLACE_KINDS = [
  'airport',
  'airline',
  'station',
  'police',
  'hotel',
  'shop',
  'school',
  'vet',
  'other',
] as const;

/** Text limits, in code points. */
export const WHEREABOUTS_LENGTH = { place: 200, reference: 60 } as const;

export type WhereaboutsState = (typeof WHEREABOUTS_STATES)[number];
export type PlaceKind = (typeof PLACE_KINDS)[number];

/** A finder's answer to "Where is it now?" */
export interface Whereabouts {
  state: WhereaboutsState;
  placeKind?: PlaceKind;
  /** Only `withMe` may come without one. */
  place?: string;
  reference?: string;
  /** A calendar day as YYYY-MM-DD. Format it in UTC, or it shifts by a day in the Americas. */
  keptUntil?: string;
}

/** Reading it back refuses any format but YYYY-MM-DD, and also 30 February. */
export const isCalendarDay = (day: string): boolean =>
  /^\d{4}-/.test(day) && new Date(day).toJSON()?.slice(0, 10) === day;
