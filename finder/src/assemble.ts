/**
 * Compressing a whole page takes longer than all the rest of a scan. Deflate blocks can be joined,
 * so a page's fixed ends are compressed once and its short middle goes between them as it is.
 */
import { constants, crc32, deflateRawSync } from 'node:zlib';
import { perLanguage } from '@qr-tag/core/languages';
import type { Language } from '@qr-tag/core/languages';
import { closing, middle, opening } from './document';
import type { Content, Manifest, PageKind } from './document';

const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff]);
/** In bytes. A page with only a name is shorter, and a longer one has no room in the budget. */
const LONGEST_STORED = 1200;
// A flush ends on a whole byte and leaves the stream open for another block.
const UNFINISHED = { finishFlush: constants.Z_SYNC_FLUSH };
/** For a few kilobytes, most of zlib's time would go to setting up tables made for megabytes. */
const QUICKLY = { ...UNFINISHED, level: 1, windowBits: 12, memLevel: 4, chunkSize: 2048 };

function blocksOf(bytes: Buffer): Buffer[] {
  if (bytes.length > LONGEST_STORED) return [deflateRawSync(bytes, QUICKLY)];
  const header = Buffer.allocUnsafe(5);
  header[0] = 0;
  header.writeUInt16LE(bytes.length, 1);
  header.writeUInt16LE(bytes.length ^ 0xffff, 3);
  return [header, bytes];
}

type Join = (between: Buffer, gzip: boolean) => Buffer;

function joiner(openingText: string, closingText: string): Join {
  const start = Buffer.from(openingText);
  const end = Buffer.from(closingText);
  const startChecksum = crc32(start);
  const packedStart = deflateRawSync(start, { ...UNFINISHED, level: 9 });
  const packedEnd = deflateRawSync(end, { level: 9 });
  return (between, gzip) => {
    if (!gzip) return Buffer.concat([start, between, end]);
    const trailer = Buffer.allocUnsafe(8);
    trailer.writeUInt32LE(crc32(end, crc32(between, startChecksum)), 0);
    trailer.writeUInt32LE(start.length + between.length + end.length, 4);
    return Buffer.concat([GZIP_HEADER, packedStart, ...blocksOf(between), packedEnd, trailer]);
  };
}

export type Assemble = (language: Language, content: Content, gzip: boolean) => Buffer;

export function assembler(manifest: Manifest): Assemble {
  const joinersFor = (kind: PageKind): Record<Language, Join> =>
    perLanguage((language) => joiner(opening(language, manifest, kind), closing(language, kind)));
  const joiners = {
    scripted: joinersFor('scripted'),
    codeForm: joinersFor('codeForm'),
    notice: joinersFor('notice'),
  };
  return (language, content, gzip) =>
    joiners[content.kind][language](Buffer.from(middle(content)), gzip);
}
