import type { Language } from '@qr-tag/core/languages';
import { place, type Drawing, type Run, type Shape } from './drawing';
import { fontsFor, type Weight } from './fonts';
import { charactersOf, directionOf, printable, runsOf, widthOf } from './runs';

export interface TextStyle {
  size: number;
  weight: Weight;
  language?: Language;
}

const LINE_HEIGHT = 1.3;
/** Longer text is set smaller, because two names may differ only in their last word. */
const FULL_LINES = 4;

const words = new Intl.Segmenter('en', { granularity: 'word' });

/** Its baseline is at 0. */
function lineOf(runs: Run[], size: number): Drawing {
  let width = 0;
  const shapes = runs.map((run): Shape => {
    const x = width;
    width += widthOf(run) * size;
    return { ...run, kind: 'text', x, y: 0, size };
  });
  return { width, height: size, shapes };
}

/** Centres one line on `x`, and shrinks it if it is wider than `maxWidth`. */
export function centred(
  text: string,
  { size, weight, language }: TextStyle,
  { x, baseline, maxWidth }: { x: number; baseline: number; maxWidth: number },
): Shape {
  const line = lineOf(runsOf(text, fontsFor(text, weight, language), directionOf(text)), size);
  const width = Math.min(line.width, maxWidth);
  return place(line, x - width / 2, baseline, width);
}

function wrap(text: string, fits: (line: string) => boolean): string[] {
  if (fits(text)) return [text];
  const pieces = Array.from(words.segment(text), ({ segment }) => segment).flatMap((word) =>
    fits(word) ? word : charactersOf(word),
  );
  const lines = [''];
  for (const piece of pieces) {
    const longer = lines.at(-1) + piece;
    if (fits(longer.trim())) lines[lines.length - 1] = longer;
    else lines.push(piece);
  }
  return lines.map((line) => line.trim());
}

/** Any text, wrapped to `width` and aligned to the side that it starts on. */
export function paragraph(typed: string, style: TextStyle, width: number): Drawing {
  const fonts = fontsFor(typed, style.weight, style.language);
  const text = printable(typed, fonts);
  if (!text) return { width, height: 0, shapes: [] };
  const direction = directionOf(text);
  const set = (line: string, size: number): Drawing => lineOf(runsOf(line, fonts, direction), size);
  const size = Math.min(style.size, (FULL_LINES * width) / set(text, 1).width);
  const shapes = wrap(text, (line) => set(line, size).width <= width).map((content, index) => {
    const line = set(content, size);
    const x = direction === 'rtl' ? width - line.width : 0;
    return place(line, x, size * (1 + index * LINE_HEIGHT));
  });
  return { width, height: shapes.length * size * LINE_HEIGHT, shapes };
}

export function stacked(drawings: Drawing[]): Drawing {
  let height = 0;
  const shapes = drawings.map((drawing) => {
    const top = height;
    height += drawing.height;
    return place(drawing, 0, top);
  });
  return { width: Math.max(...drawings.map(({ width }) => width)), height, shapes };
}
