/** Turns text in any mix of scripts into runs that one font can draw, and runs into glyphs. */
import bidiFactory from 'bidi-js';
import type { GlyphRun } from 'fontkit';
import type { Run, Text } from './drawing';
import { fontThatDraws, isRoboto, openFont, type FontName } from './fonts';

const bidi = bidiFactory();
const characters = new Intl.Segmenter('en', { granularity: 'grapheme' });

export const charactersOf = (text: string): string[] =>
  Array.from(characters.segment(text), ({ segment }) => segment);

/**
 * Leaves out what no font can draw, such as emoji, which would print as boxes. A styled or
 * half-width letter is kept in its plain form.
 */
export function printable(text: string, fonts: FontName[]): string {
  const isDrawn = (character: string): boolean => fontThatDraws(character, fonts) !== undefined;
  const plainParts = (character: string): string[] =>
    character.normalize('NFKC').match(/\P{Default_Ignorable_Code_Point}/gu) ?? [];
  return charactersOf(text)
    .flatMap((character) =>
      isDrawn(character) ? character : plainParts(character).filter(isDrawn),
    )
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}

export function directionOf(text: string): Run['direction'] {
  return bidi.getEmbeddingLevels(text).paragraphs[0]?.level ? 'rtl' : 'ltr';
}

/** Roboto is always set from the left, so its punctuation within Arabic is turned beforehand. */
function fromTheLeft(run: Run): Run {
  if (!isRoboto(run.font) || run.direction === 'ltr') return run;
  const text = bidi.getReorderedString(run.text, bidi.getEmbeddingLevels(run.text, 'rtl'));
  return { ...run, text, direction: 'ltr' };
}

/** The runs of one line of printable text, from left to right. */
export function runsOf(line: string, fonts: FontName[], base: Run['direction']): Run[] {
  const embedding = bidi.getEmbeddingLevels(line, base);
  const runsByStart = new Map<number, Run>();
  let run: (Run & { level: number }) | undefined;
  for (const { segment, index } of characters.segment(line)) {
    const font = fontThatDraws(segment, fonts);
    const level = embedding.levels[index]!;
    if (!font) continue;
    if (run?.font !== font || run.level !== level) {
      run = { text: '', font, level, direction: level % 2 ? 'rtl' : 'ltr' };
      runsByStart.set(index, run);
    }
    run.text += segment;
  }
  return bidi
    .getReorderedIndices(line, embedding)
    .flatMap((index) => runsByStart.get(index) ?? [])
    .map(fromTheLeft);
}

const glyphsOf = ({ text, font, direction }: Run): GlyphRun =>
  openFont(font).layout(text, [], null, null, direction);

/** Its width at size 1. */
export const widthOf = (run: Run): number =>
  glyphsOf(run).advanceWidth / openFont(run.font).unitsPerEm;

/** The text as an SVG path, with its letters joined and its marks placed. */
export function outlineOf(text: Text): string {
  const { glyphs, positions } = glyphsOf(text);
  const scale = text.size / openFont(text.font).unitsPerEm;
  let pen = 0;
  const outlines = glyphs.map(({ path }, index) => {
    const { xAdvance, xOffset, yOffset } = positions[index]!;
    const placed = path.translate(pen + xOffset, yOffset);
    pen += xAdvance;
    return placed.scale(scale, -scale).translate(text.x, text.y).toSVG();
  });
  return outlines.join('');
}
