import { CHANNELS, MODES } from './model';
import type { Channel, Contact, FinderPage, Mode, TagDetails, Visibility } from './model';

export interface Cell {
  mode: Mode;
  channel: Channel;
}

// Every cell is spelled out, so that a new channel or mode does not compile until it is decided.
const MAY_SHOW: Record<Mode, Record<Channel, boolean>> = {
  normal: { phone: true, email: true, whatsapp: true, address: true },
  // Traveling announces an empty home, so it can never show how to reach or find that home.
  traveling: { phone: false, email: true, whatsapp: true, address: false },
  lost: { phone: true, email: true, whatsapp: true, address: true },
};

export function isCellLocked(mode: Mode, channel: Channel): boolean {
  return !MAY_SHOW[mode][channel];
}

export function gridOf(ticks: (cell: Cell) => boolean): Visibility {
  const ticked = (mode: Mode): Channel[] => CHANNELS.filter((channel) => ticks({ mode, channel }));
  return { normal: ticked('normal'), traveling: ticked('traveling'), lost: ticked('lost') };
}

export function isTicked(grid: Visibility, { mode, channel }: Cell): boolean {
  return grid[mode].includes(channel);
}

export function tickedModes(grid: Visibility, channel: Channel): Mode[] {
  return MODES.filter((mode) => isTicked(grid, { mode, channel }));
}

export function nothingVisible(): Visibility {
  return gridOf(() => false);
}

/**
 * The one place that decides what a finder sees. It copies allowed values into a new object,
 * so a field added to tags later stays private until it is named here.
 */
export function finderPage(
  tag: Omit<TagDetails, 'itemType' | 'description'>,
  contact: Contact,
): FinderPage {
  const page: FinderPage = { name: tag.name, lost: null, contact: {} };
  if (tag.privateMode) return page;
  if (tag.mode === 'lost') page.lost = { message: tag.lostMessage, reward: tag.reward };
  for (const channel of CHANNELS) {
    const value = contact[channel];
    if (value && tag.visibility[tag.mode].includes(channel) && !isCellLocked(tag.mode, channel)) {
      page.contact[channel] = value;
    }
  }
  return page;
}

/** A thing that a page can show beside the item's name. `lost` is the notice that it is lost. */
export type Detail = 'lost' | 'lostMessage' | 'reward' | Channel;

export function shownDetails({ lost, contact }: FinderPage): Detail[] {
  const shown = { lost, lostMessage: lost?.message, reward: lost?.reward, ...contact };
  return (['lost', 'lostMessage', 'reward', ...CHANNELS] as const).filter((name) => shown[name]);
}

export function newlyShown(before: FinderPage, after: FinderPage): Detail[] {
  const known = shownDetails(before);
  return shownDetails(after).filter((detail) => !known.includes(detail));
}
