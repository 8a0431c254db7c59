/** A tag's visibility rules as stored: one bit per mode and channel. */
import { MODES } from '@qr-tag/core/model';
import type { Channel, Mode, Visibility } from '@qr-tag/core/model';
import { gridOf } from '@qr-tag/core/visibility';

// These positions are a stored format. A new channel or mode takes positions that are unused.
const POSITION: Record<Mode, Record<Channel, number>> = {
  normal: { phone: 0, email: 1, whatsapp: 2, address: 3 },
  traveling: { phone: 4, email: 5, whatsapp: 6, address: 7 },
  lost: { phone: 8, email: 9, whatsapp: 10, address: 11 },
};

const bitOf = (mode: Mode, channel: Channel): number => 1 << POSITION[mode][channel];

export function toVisibility(grid: number): Visibility {
  return gridOf(({ mode, channel }) => (grid & bitOf(mode, channel)) !== 0);
}

/** A mode that the edit leaves out keeps its cells. */
export function editGrid(grid: number, edit: Partial<Visibility> = {}): number {
  const current = toVisibility(grid);
  return MODES.flatMap((mode) =>
    (edit[mode] ?? current[mode]).map((channel) => bitOf(mode, channel)),
  ).reduce((all, bit) => all | bit, 0);
}

export function cellsOfChannels(channels: Channel[]): number {
  return editGrid(
    0,
    gridOf(({ channel }) => channels.includes(channel)),
  );
}
