import type { FontName } from './fonts';

/** A stretch of text in one font and one direction, in the order it is read. */
export interface Run {
  text: string;
  font: FontName;
  direction: 'ltr' | 'rtl';
}

/** Its left end is at `x`, and its baseline at `y`. */
export interface Text extends Run {
  kind: 'text';
  x: number;
  y: number;
  size: number;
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

export const INK = '#2B1A12';

export function place(drawing: Drawing, x: number, y: number, width = drawing.width): Shape {
  return { kind: 'group', x, y, scale: width / drawing.width, shapes: drawing.shapes };
}

export function upsideDown({ width, height, shapes }: Drawing): Shape {
  return { kind: 'group', x: width, y: height, scale: -1, shapes };
}

export function rectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export function circle(x: number, y: number, radius: number): string {
  const half = (across: number): string => `a${radius} ${radius} 0 1 0 ${across} 0`;
  return `M${x - radius} ${y}${half(2 * radius)}${half(-2 * radius)}z`;
}
