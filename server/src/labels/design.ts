import { LABEL_DIMENSIONS, type LabelSize } from '@qr-tag/core/labels';
import type { Language } from '@qr-tag/core/languages';
import { say } from '@qr-tag/core/locales/all';
import { spacedShortCode } from '@qr-tag/core/short-code';
import QRCode from 'qrcode';
import { circle, INK, place, rectangle, type Drawing, type Shape } from './drawing';
import type { Weight } from './fonts';
import type { Label } from './renderer';
import { centred } from './typesetting';

const ACCENT = '#FF7B50';
const QUIET_MODULES = 4;
/** An office punch makes a hole of 6 mm, which takes the whole mark away. */
const HOLE = { fromTop: 7.5, radius: 2.5 };

/** A line of the coloured band. It is printed once in each language. */
type Call = [text: 'found' | 'scan' | 'short', size: number, weight: Weight];
type Line = [text: string, baseline: number, size: number, weight: Weight];

/** All lengths are in millimetres. */
interface Layout {
  hasHole: boolean;
  /** The band's height with one language and with two. The QR gives up the difference. */
  bandHeights: [one: number, two: number];
  /** Where the QR's quiet margin ends. It begins right under the band. */
  qrBottom: number;
  calls: Call[];
  lines(code: string, address: string): Line[];
}

const LAYOUTS: Record<LabelSize, Layout> = {
  luggage: {
    hasHole: true,
    bandHeights: [25, 29],
    qrBottom: 71,
    calls: [
      ['found', 5.8, 'bold'],
      ['scan', 3.5, 'regular'],
    ],
    lines: (code, address) => [
      [code, 75.2, 5.6, 'bold'],
      ['Or type this code at', 79.2, 2.6, 'regular'],
      [address, 82.8, 3.2, 'bold'],
    ],
  },
  sticker: {
    hasHole: false,
    bandHeights: [10, 14],
    qrBottom: 44,
    calls: [
      ['found', 3.6, 'bold'],
      ['scan', 2.6, 'regular'],
    ],
    lines: (code, address) => [
      [code, 47.4, 4.4, 'bold'],
      ['Or type this code at', 50.8, 2, 'regular'],
      [address, 53.6, 2.4, 'bold'],
    ],
  },
  keys: {
    hasHole: false,
    // This QR is as small as scans well, so the band has room for two languages from the start.
    bandHeights: [5.4, 5.4],
    qrBottom: 27.4,
    calls: [['short', 2.4, 'bold']],
    lines: (code, address) => [
      [code, 29.6, 2.9, 'bold'],
      [address, 31.8, 1.9, 'regular'],
    ],
  },
};

/** The QR with its quiet margin, one unit to a module. */
export function bareQr({ url }: Label): Drawing {
  const { data, size } = QRCode.create(url, { errorCorrectionLevel: 'H' }).modules;
  const rows = Array.from({ length: size }, (_, y) =>
    data.slice(y * size, (y + 1) * size).join(''),
  );
  // One path for all modules, or viewers draw hairlines between neighbours.
  const bars = rows.flatMap((row, y) =>
    Array.from(row.matchAll(/1+/g), ({ 0: dark, index: x }) =>
      rectangle(x + QUIET_MODULES, y + QUIET_MODULES, dark.length, 1),
    ),
  );
  const side = size + 2 * QUIET_MODULES;
  return {
    width: side,
    height: side,
    shapes: [{ kind: 'fill', path: bars.join(''), color: '#000000' }],
  };
}

/** Where a finder types the code. A browser tries HTTPS by itself, so only HTTP is spelled out. */
function typedAddress({ url }: Label): string {
  return url.slice(0, url.lastIndexOf('/t/')).replace(/^https:\/\//, '');
}

function centredLine(
  [text, baseline, size, weight]: Line,
  width: number,
  language?: Language,
): Shape {
  const position = { x: width / 2, baseline, maxWidth: width * 0.9 };
  return centred(text, { size, weight, language }, position);
}

const CALL_LINE_HEIGHT = 1.2;

/** The calls to scan, centred between `top` and `bottom`, and set smaller if they need more room. */
function callsToScan(
  calls: Call[],
  languages: Language[],
  { width, top, bottom }: { width: number; top: number; bottom: number },
): Shape[] {
  const needed =
    calls.reduce((sum, [, size]) => sum + size, 0) * CALL_LINE_HEIGHT * languages.length;
  const scale = Math.min(1, (0.9 * (bottom - top)) / needed);
  let y = (top + bottom - needed * scale) / 2;
  return languages.flatMap((language) =>
    calls.map(([text, fullSize, weight]) => {
      const size = fullSize * scale;
      const line: Line = [say(language, `household.call.${text}`), y + 0.92 * size, size, weight];
      y += size * CALL_LINE_HEIGHT;
      return centredLine(line, width, language);
    }),
  );
}

function holeMark(width: number): Shape[] {
  const path = circle(width / 2, HOLE.fromTop, HOLE.radius);
  return [
    { kind: 'fill', path, color: '#FFFFFF' },
    { kind: 'stroke', path, color: INK, width: 0.15 },
  ];
}

/** One face of a label. It holds nothing that an edit can change. */
export function labelDrawing(label: Label, size: LabelSize): Drawing {
  const { width, height } = LABEL_DIMENSIONS[size];
  const { hasHole, bandHeights, qrBottom, calls, lines } = LAYOUTS[size];
  const languages = [...new Set<Language>(['en', label.language ?? 'en'])];
  const bandHeight = bandHeights[languages.length - 1]!;
  const qrWidth = qrBottom - bandHeight;
  const top = hasHole ? HOLE.fromTop + HOLE.radius + 0.5 : 0;
  return {
    width,
    height,
    shapes: [
      { kind: 'fill', path: rectangle(0, 0, width, bandHeight), color: ACCENT },
      ...(hasHole ? holeMark(width) : []),
      ...callsToScan(calls, languages, { width, top, bottom: bandHeight }),
      place(bareQr(label), (width - qrWidth) / 2, bandHeight, qrWidth),
      ...lines(spacedShortCode(label.shortCode), typedAddress(label)).map((line) =>
        centredLine(line, width),
      ),
    ],
  };
}
