import { CHANNELS } from './model';
import type { Channel, Contact, FinderPage, Mode, TagDetails, Visibility } from './model';

/** Traveling announces an empty home, so it can never show how to reach or find that home. */
export function isCellLocked(mode: Mode, channel: Channel): boolean {
  return mode === 'traveling' && (channel === 'phone' || channel === 'address');
}

export function nothingVisible(): Visibility {
  return { normal: [], traveling: [], lost: [] };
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
