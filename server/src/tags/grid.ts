/** A tag's visibility rules as stored: one bit per mode and channel. */
import { CHANNELS, MODES } from '@qr-tag/core/model';
import type { Channel, Mode, Visibility } from '@qr-tag/core/model';

// These positions are a stored format, so they do not follow the order of any list.
const CHANNEL_BIT: Record<Channel, number> = { phone: 1, email: 2, whatsapp: 4, address: 8 };
const MODE_SHIFT: Record<Mode, number> = { normal: 0, traveling: 4, lost: 8 };

const cell = (mode: Mode, channel: Channel): number => CHANNEL_BIT[channel] << MODE_SHIFT[mode];

export function toVisibility(grid: number): Visibility {
  const ticked = (mode: Mode): Channel[] =>
    CHANNELS.filter((channel) => grid & cell(mode, channel));
  return { normal: ticked('normal'), traveling: ticked('traveling'), lost: ticked('lost') };
}

/** A mode that the edit leaves out keeps its cells. */
export function editGrid(grid: number, edit: Partial<Visibility> = {}): number {
  const current = toVisibility(grid);
  return MODES.flatMap((mode) =>
    (edit[mode] ?? current[mode]).map((channel) => cell(mode, channel)),
  ).reduce((all, bit) => all | bit, 0);
}

export function cellsOfChannels(channels: Channel[]): number {
  return editGrid(0, { normal: channels, traveling: channels, lost: channels });
}
