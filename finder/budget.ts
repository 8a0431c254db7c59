import { createHash } from 'node:crypto';
import { LANGUAGE_CODES } from '@qr-tag/core/languages';
import type { Language } from '@qr-tag/core/languages';
import { MAX_LENGTH } from '@qr-tag/core/limits';
import { suggestedMessage } from '@qr-tag/core/suggestions';
import { assembler } from './src/assemble';
import type { Manifest } from './src/document';
import { WORDS } from './src/languages';
import type { TagState } from './src/scene';
import { tagContent } from './src/tag-content';

/** In bytes after gzip. */
export const BUDGET = { page: 10_000, withChat: 20_000, largestWithChat: 24_000 };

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

const NORMAL: TagState = { page: { name: 'Blue suitcase', lost: null, contact: {} }, chat: null };

const lostIn = (language: Language): TagState => ({
  page: {
    name: 'Blue suitcase',
    lost: { message: suggestedMessage('luggage', language), reward: '€50' },
    contact: { phone: '+351 912 345 678', email: 'name@example.com' },
  },
  chat: null,
});

const LARGEST: TagState = {
  page: {
    name: noise(MAX_LENGTH.name, 'name'),
    lost: {
      message: noise(MAX_LENGTH.lostMessage, 'message'),
      reward: noise(MAX_LENGTH.reward, 'reward'),
    },
    contact: {
      phone: '+351 912 345 678 901',
      whatsapp: '+44 20 7946 0958 123',
      email: `${createHash('shake256', { outputLength: (MAX_LENGTH.email - 6) / 2 }).digest('hex')}@a.com`,
      address: noise(MAX_LENGTH.address, 'address'),
    },
  },
  chat: { id: noise(9, 'id'), finderToken: noise(16, 'token'), status: 'open', unread: 10 },
};

/** The largest page and script of any language. Throws when one passes its budget. */
export function checkBudget(manifest: Manifest, scriptBytes: Record<Language, number>): Sizes {
  const assemble = assembler(manifest);
  const largest = { page: 0, withChat: 0, largestWithChat: 0 };
  for (const language of LANGUAGE_CODES) {
    const bytesOf = (state: TagState): number =>
      assemble(language, tagContent(WORDS[language], '7K2M9QXD', state), true).length;
    const page = bytesOf(LARGEST);
    const sizes: Sizes = {
      page,
      withChat: Math.max(bytesOf(NORMAL), bytesOf(lostIn(language))) + scriptBytes[language],
      largestWithChat: page + scriptBytes[language],
    };
    for (const name of Object.keys(BUDGET) as (keyof Sizes)[]) {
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
