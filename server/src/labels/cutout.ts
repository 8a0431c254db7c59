/** One label as it lies on a sheet: its item's name, then the label between cut marks. */
import { LABEL_DIMENSIONS } from '@qr-tag/core/labels';
import type { Language } from '@qr-tag/core/languages';
import { spacedShortCode } from '@qr-tag/core/short-code';
import { labelDrawing } from './design';
import { INK, place, rectangle, upsideDown, type Drawing, type Shape } from './drawing';
import type { NamedLabel } from './renderer';
import { paragraph, stacked } from './typesetting';

const MARK = { offset: 1, length: 2 };
const MARK_ROOM = MARK.offset + MARK.length + 0.5;
/** A name needs more room than the narrowest label has. */
const MIN_CAPTION_WIDTH = 38;

/** The back hangs from the front's top edge, so a strap through the hole pulls on the fold. */
function withFoldOverBack(face: Drawing): Drawing {
  const { width, height } = face;
  const dashes = Array.from(
    { length: width / 3 },
    (_, dash) => `M${3 * dash + 0.75} ${height}h1.5`,
  );
  return {
    width,
    height: 2 * height,
    shapes: [
      upsideDown(face),
      place(face, 0, height),
      { kind: 'stroke', path: dashes.join(''), color: INK, width: 0.2 },
    ],
  };
}

function withCutMarks(label: Drawing): Drawing {
  const { width, height } = label;
  const corner = (x: number, y: number, outX: number, outY: number): string =>
    `M${x + outX * MARK.offset} ${y}h${outX * MARK.length}` +
    `M${x} ${y + outY * MARK.offset}v${outY * MARK.length}`;
  const [top, bottom] = [MARK_ROOM, MARK_ROOM + height];
  const marks = [
    corner(0, top, -1, -1),
    corner(width, top, 1, -1),
    corner(0, bottom, -1, 1),
    corner(width, bottom, 1, 1),
  ];
  const shapes: Shape[] = [
    place(label, 0, top),
    { kind: 'stroke', path: marks.join(''), color: INK, width: 0.15 },
    { kind: 'stroke', path: rectangle(0, top, width, height), color: '#D8D2CC', width: 0.1 },
  ];
  return { width, height: bottom + MARK_ROOM, shapes };
}

/** The name is outside the cut marks, so the label on the item stays true after a renaming. */
export function cutoutDrawing(label: NamedLabel, ownerLanguage: Language): Drawing {
  const { width, height } = LABEL_DIMENSIONS[label.size];
  const captionWidth = Math.max(width, MIN_CAPTION_WIDTH);
  const face = labelDrawing(label, label.size);
  const detail = `${spacedShortCode(label.shortCode)} · ${width} × ${height} mm`;
  return stacked([
    paragraph(label.name, { size: 3.6, weight: 'bold', language: ownerLanguage }, captionWidth),
    paragraph(detail, { size: 2.6, weight: 'regular' }, captionWidth),
    withCutMarks(label.size === 'luggage' ? withFoldOverBack(face) : face),
  ]);
}
