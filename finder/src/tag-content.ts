import type { Content } from './document';
import type { Words } from './languages';
import type { Complaints, Scene, TagState } from './scene';
import { tagScreen, titleOf } from './templates/tag';

/** A tag's page as the server sends it, and as the build weighs it. */
export function tagContent(
  words: Words,
  code: string,
  state: TagState & Pick<Scene, 'mailNote'>,
  complaints: Complaints = {},
): Content {
  const scene: Scene = { code, ...state, step: 'tag', transcript: null, typed: {}, complaints };
  const title = titleOf(words, state.chat?.unread ?? 0);
  return { kind: 'scripted', title, screen: tagScreen(words, scene), scene };
}
