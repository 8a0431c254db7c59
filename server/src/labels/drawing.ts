import PDFDocument from 'pdfkit';
import { packagePath } from '../paths';

export const FONT_FILES = {
  regular: packagePath('dist', 'labels', 'regular.ttf'),
  bold: packagePath('dist', 'labels', 'bold.ttf'),
};
export type Weight = keyof typeof FONT_FILES;

/** A line of text that starts at `x`, with its baseline at `y`. */
export interface Text {
  kind: 'text';
  text: string;
  x: number;
  y: number;
  size: number;
  weight: Weight;
  color: string;
}

export type Shape =
  | Text
  | { kind: 'fill'; path: string; color: string }
  | { kind: 'stroke'; path: string; color: string; width: number }
  | { kind: 'group'; x: number; y: number; scale: number; shapes: Shape[] };

/** One description that both the PNG and the PDF are painted from, on white. */
export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
}

export function place(drawing: Drawing, x: number, y: number, width = drawing.width): Shape {
  return { kind: 'group', x, y, scale: width / drawing.width, shapes: drawing.shapes };
}

export function rectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

const ruler = new PDFDocument({ autoFirstPage: false });

/** Centres a line on `x`, and shrinks it if it is wider than `maxWidth`. */
export function centred(line: Omit<Text, 'kind'>, maxWidth: number): Text {
  const emWidth = ruler.font(FONT_FILES[line.weight], 1).widthOfString(line.text, { features: [] });
  const size = Math.min(line.size, maxWidth / emWidth);
  return { ...line, kind: 'text', size, x: line.x - (emWidth * size) / 2 };
}
