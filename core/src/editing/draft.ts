/** All that the editor has on screen, and how two such states are compared and merged. */
import { CHANNELS, MODES } from '../model';
import type { Channel, Contact, TagDetails } from '../model';
import { finderPage, gridOf, isTicked, newlyShown } from '../visibility';
import type { Cell } from '../visibility';

export interface Draft extends TagDetails {
  contact: Contact;
}

export type Field = Exclude<keyof TagDetails, 'visibility'>;

/** One thing that an owner can change: a field, a cell of the grid or a contact value. */
export type Part = { field: Field } | { cell: Cell } | { contact: Channel };

const FIELDS = Object.keys({
  name: true,
  itemType: true,
  description: true,
  mode: true,
  privateMode: true,
  lostMessage: true,
  reward: true,
} satisfies Record<Field, true>) as Field[];

export const PARTS: Part[] = [
  ...FIELDS.map((field) => ({ field })),
  ...MODES.flatMap((mode) => CHANNELS.map((channel) => ({ cell: { mode, channel } }))),
  ...CHANNELS.map((contact) => ({ contact })),
];

function valueAt(draft: Draft, part: Part): unknown {
  if ('field' in part) return draft[part.field];
  return 'cell' in part ? isTicked(draft.visibility, part.cell) : draft.contact[part.contact];
}

export function differAt(part: Part, a: Draft, b: Draft): boolean {
  return valueAt(a, part) !== valueAt(b, part);
}

export function differences(a: Draft, b: Draft): Part[] {
  return PARTS.filter((part) => differAt(part, a, b));
}

/** Builds a draft that takes each part from the draft that `sourceOf` picks for it. */
function assemble(sourceOf: (part: Part) => Draft): Draft {
  return {
    ...Object.fromEntries(FIELDS.map((field) => [field, sourceOf({ field })[field]])),
    visibility: gridOf((cell) => isTicked(sourceOf({ cell }).visibility, cell)),
    contact: Object.fromEntries(
      CHANNELS.map((contact) => [contact, sourceOf({ contact }).contact[contact]]),
    ),
  } as Draft;
}

/** A tick with no value shows nothing, so it counts as off and the next save removes it. */
export function draftOf(tag: TagDetails, contact: Contact): Draft {
  const visibility = gridOf((cell) => isTicked(tag.visibility, cell) && !!contact[cell.channel]);
  const whole = { ...tag, visibility, contact };
  return assemble(() => whole);
}

/** The contact values that `to` has in place of those of `from`. */
export function changedContact(from: Draft, to: Draft): Partial<Contact> {
  const changed = CHANNELS.filter((contact) => differAt({ contact }, from, to));
  return Object.fromEntries(changed.map((channel) => [channel, to.contact[channel]]));
}

/**
 * Lays the owner's changes since `base` over `latest`. An `unsure` try may have been stored and
 * then undone on purpose elsewhere, so in the switches that it touched the hidden side wins.
 */
export function merge(base: Draft, mine: Draft, latest: Draft, unsure: Draft[]): Draft {
  const isContested = (part: Part): boolean => unsure.some((tried) => differAt(part, base, tried));
  const merged = assemble((part) => {
    if (!isContested(part)) return differAt(part, base, mine) ? mine : latest;
    if ('cell' in part) return isTicked(latest.visibility, part.cell) ? mine : latest;
    return 'field' in part && part.field === 'privateMode' && latest.privateMode ? latest : mine;
  });
  const inLatestMode = { ...merged, mode: latest.mode };
  const { contact } = merged;
  const added = newlyShown(finderPage(inLatestMode, contact), finderPage(merged, contact));
  return isContested({ field: 'mode' }) && added.length > 0 ? inLatestMode : merged;
}
