/** Comparing and merging two states of a tag, field by field and cell by cell. */
import { CHANNELS, MODES } from '@qr-tag/core/model';
import type { Channel, Mode, TagDetails, Visibility } from '@qr-tag/core/model';

const FIELDS = [
  'name',
  'itemType',
  'description',
  'mode',
  'privateMode',
  'lostMessage',
  'reward',
] as const;

export type Field = (typeof FIELDS)[number];
export type Cell = { mode: Mode; channel: Channel };

export function gridOf(isTicked: (cell: Cell) => boolean): Visibility {
  const ticked = (mode: Mode): Channel[] =>
    CHANNELS.filter((channel) => isTicked({ mode, channel }));
  return { normal: ticked('normal'), traveling: ticked('traveling'), lost: ticked('lost') };
}

export function isTicked(grid: Visibility, { mode, channel }: Cell): boolean {
  return grid[mode].includes(channel);
}

export function isEverTicked(grid: Visibility, channel: Channel): boolean {
  return MODES.some((mode) => isTicked(grid, { mode, channel }));
}

export function withoutChannel(grid: Visibility, channel: Channel): Visibility {
  return gridOf((cell) => cell.channel !== channel && isTicked(grid, cell));
}

function pick(details: TagDetails, fields: readonly Field[]): Partial<TagDetails> {
  return Object.fromEntries(fields.map((field) => [field, details[field]]));
}

/** Leaves out all that the owner does not edit. */
export function detailsOf(tag: TagDetails): TagDetails {
  return { ...(pick(tag, FIELDS) as TagDetails), visibility: tag.visibility };
}

export function changedFields(from: TagDetails, to: TagDetails): Field[] {
  return FIELDS.filter((field) => from[field] !== to[field]);
}

export function changedCells(from: TagDetails, to: TagDetails): Cell[] {
  return MODES.flatMap((mode) => CHANNELS.map((channel) => ({ mode, channel }))).filter(
    (cell) => isTicked(from.visibility, cell) !== isTicked(to.visibility, cell),
  );
}

export function sameDetails(a: TagDetails, b: TagDetails): boolean {
  return changedFields(a, b).length + changedCells(a, b).length === 0;
}

/** The part of a PATCH that turns `from` into `to`. */
export function editBetween(from: TagDetails, to: TagDetails): Partial<TagDetails> {
  const edit = pick(to, changedFields(from, to));
  return changedCells(from, to).length > 0 ? { ...edit, visibility: to.visibility } : edit;
}

/** The owner's changes since `base`, laid over `latest`. What they left alone follows `latest`. */
export function mergeDetails(base: TagDetails, mine: TagDetails, latest: TagDetails): TagDetails {
  return {
    ...detailsOf(latest),
    ...pick(mine, changedFields(base, mine)),
    visibility: gridOf((cell) => {
      const ticked = isTicked(mine.visibility, cell);
      return ticked === isTicked(base.visibility, cell)
        ? isTicked(latest.visibility, cell)
        : ticked;
    }),
  };
}
