import { INK, LABEL_SIZES, labelDrawing, type LabelSize } from './design';
import { place, rectangle, type Drawing, type Shape, type Weight } from './drawing';
import type { Label } from './renderer';

/** The width of A4 and the height of Letter, in millimetres, so neither paper shrinks it. */
const PAGE = { width: 210, height: 279 };
const LEFT = 26;
const TOP = 70;
const GAP = 22;
const MARK = { offset: 1.5, length: 4 };

function text(content: string, x: number, y: number, size: number, weight: Weight): Shape {
  return { kind: 'text', text: content, x, y, size, weight, color: INK };
}

function cutMarks(left: number, { width, height }: LabelSize): Shape[] {
  const corner = (x: number, y: number, outX: number, outY: number) =>
    `M${x + outX * MARK.offset} ${y}h${outX * MARK.length}` +
    `M${x} ${y + outY * MARK.offset}v${outY * MARK.length}`;
  const [right, bottom] = [left + width, TOP + height];
  const marks = [
    corner(left, TOP, -1, -1),
    corner(right, TOP, 1, -1),
    corner(left, bottom, -1, 1),
    corner(right, bottom, 1, 1),
  ];
  return [
    { kind: 'stroke', path: marks.join(''), color: INK, width: 0.15 },
    { kind: 'stroke', path: rectangle(left, TOP, width, height), color: '#D8D2CC', width: 0.1 },
  ];
}

/** A page with the label in each size. */
export function sheetDrawing(label: Label): Drawing {
  const shapes = [
    text('Your QR tag', LEFT, 28, 8, 'bold'),
    text('Print at 100% (actual size) and cut along the marks.', LEFT, 37, 3.7, 'regular'),
    text(
      'Cover it with clear tape or laminate it, then scan it once to check.',
      LEFT,
      42.5,
      3.7,
      'regular',
    ),
  ];
  let left = LEFT;
  for (const size of Object.values(LABEL_SIZES)) {
    shapes.push(
      text(size.name, left, TOP - 13, 3.7, 'bold'),
      text(`${size.width} × ${size.height} mm`, left, TOP - 8.5, 3, 'regular'),
      place(labelDrawing(label, size), left, TOP),
      ...cutMarks(left, size),
    );
    left += size.width + GAP;
  }
  return { ...PAGE, shapes };
}
