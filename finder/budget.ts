import { createHash } from 'node:crypto';
import { MAX_LENGTH } from '@qr-tag/core/limits';
import { assembler } from './src/assemble';
import type { Manifest } from './src/document';
import { LANGUAGE_CODES, LANGUAGES } from './src/languages';
import type { Language } from './src/languages';
import { tagScreen, titleOf } from './src/templates/tag';
import type { Visit } from './src/visit';

/** In bytes after gzip. */
export const BUDGET = { page: 10_000, withChat: 20_000 };

export type Sizes = typeof BUDGET;

/** Ideographs in no pattern, which compress worse than text in any language. */
function noise(length: number, seed: string): string {
  const bytes = createHash('shake256', { outputLength: length * 2 })
    .update(seed)
    .digest();
  const character = (_: unknown, index: number): string =>
    String.fromCodePoint(0x4e00 + (bytes.readUInt16LE(index * 2) % 0x5200));
  return Array.from({ length }, character).join('');
}

const LARGEST_VISIT: Visit = {
  code: '7K2M9QXD',
  page: {
    name: noise(MAX_LENGTH.name, 'name'),
    lost: {
      message: noise(MAX_LENGTH.lostMessage, 'message'),
      reward: noise(MAX_LENGTH.reward, 'reward'),
    },
    contact: {
      phone: '+351912345678901',
      whatsapp: '+442079460958123',
      email: `${createHash('shake256', { outputLength: (MAX_LENGTH.email - 6) / 2 }).digest('hex')}@a.com`,
      address: noise(MAX_LENGTH.address, 'address'),
    },
  },
  chat: { id: noise(9, 'id'), finderToken: noise(16, 'token'), status: 'open', unread: 10 },
  transcript: null,
  problem: null,
};

/** The largest page and script of any language. Throws when either passes its budget. */
export function checkBudget(manifest: Manifest, scriptBytes: Record<Language, number>): Sizes {
  const assemble = assembler(manifest);
  const largest = { page: 0, withChat: 0 };
  for (const language of LANGUAGE_CODES) {
    const { words } = LANGUAGES[language];
    const screen = tagScreen(words, LARGEST_VISIT);
    const content = { title: titleOf(words, 10), screen, visit: LARGEST_VISIT };
    const page = assemble(language, content, true).length;
    const sizes = { page, withChat: page + scriptBytes[language] };
    for (const name of ['page', 'withChat'] as const) {
      if (sizes[name] > BUDGET[name]) {
        throw new Error(
          `The finder's "${name}" budget is ${BUDGET[name]} bytes, and "${language}" takes ${sizes[name]}.`,
        );
      }
      largest[name] = Math.max(largest[name], sizes[name]);
    }
  }
  return largest;
}
