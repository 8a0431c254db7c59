import { spacedShortCode } from '@qr-tag/core/short-code';
import QRCode from 'qrcode';
import { centred, place, rectangle, type Drawing, type Weight } from './drawing';
import type { Label } from './renderer';

export const INK = '#2B1A12';
const ACCENT = '#FF7B50';
const QUIET_MODULES = 4;

type Line = [text: string, baseline: number, size: number, weight: Weight];

/** All lengths are in millimetres. */
export interface LabelSize {
  name: string;
  width: number;
  height: number;
  bandHeight: number;
  /** With its quiet margin. It sits right under the coloured band. */
  qrWidth: number;
  lines(code: string, address: string): Line[];
}

export const LABEL_SIZES = {
  luggage: {
    name: 'Luggage tag',
    width: 54,
    height: 86,
    bandHeight: 17,
    qrWidth: 50,
    lines: (code, address) => [
      ['Found this?', 8.6, 6.4, 'bold'],
      ['Scan to message the owner', 13.6, 3.4, 'regular'],
      [code, 72, 6.4, 'bold'],
      ['Or type this code at', 77.6, 2.8, 'regular'],
      [address, 81.8, 3.3, 'bold'],
    ],
  },
  sticker: {
    name: 'Sticker',
    width: 38,
    height: 56,
    bandHeight: 10,
    qrWidth: 34,
    lines: (code, address) => [
      ['Found this?', 4.9, 3.8, 'bold'],
      ['Scan to message the owner', 8.1, 2.4, 'regular'],
      [code, 47.4, 4.4, 'bold'],
      ['Or type this code at', 50.8, 2, 'regular'],
      [address, 53.6, 2.4, 'bold'],
    ],
  },
  keys: {
    name: 'Keys or collar',
    width: 22,
    height: 33,
    bandHeight: 4.4,
    qrWidth: 22,
    lines: (code, address) => [
      ['Found? Scan me', 3.1, 2.4, 'bold'],
      [code, 28.8, 3, 'bold'],
      [address, 31.4, 1.9, 'regular'],
    ],
  },
} satisfies Record<string, LabelSize>;

/** The QR with its quiet margin, one unit to a module. */
export function bareQr({ url }: Label): Drawing {
  const { modules } = QRCode.create(url, { errorCorrectionLevel: 'H' });
  // One path for all modules, or viewers draw hairlines between neighbours.
  const squares = Array.from(modules.data, (dark, index) => {
    const [x, y] = [index % modules.size, Math.floor(index / modules.size)];
    return dark ? rectangle(x + QUIET_MODULES, y + QUIET_MODULES, 1, 1) : '';
  });
  const side = modules.size + 2 * QUIET_MODULES;
  return {
    width: side,
    height: side,
    shapes: [{ kind: 'fill', path: squares.join(''), color: '#000000' }],
  };
}

/** Where a finder types the code. A browser tries HTTPS by itself, so only HTTP is spelled out. */
function typedAddress({ url }: Label): string {
  return url.slice(0, url.lastIndexOf('/t/')).replace(/^https:\/\//, '');
}

export function labelDrawing(label: Label, size: LabelSize): Drawing {
  const { width, height, bandHeight, qrWidth } = size;
  const lines = size.lines(spacedShortCode(label.shortCode), typedAddress(label));
  return {
    width,
    height,
    shapes: [
      { kind: 'fill', path: rectangle(0, 0, width, bandHeight), color: ACCENT },
      place(bareQr(label), (width - qrWidth) / 2, bandHeight, qrWidth),
      ...lines.map(([text, y, fontSize, weight]) =>
        centred({ text, x: width / 2, y, size: fontSize, weight, color: INK }, width * 0.9),
      ),
    ],
  };
}
