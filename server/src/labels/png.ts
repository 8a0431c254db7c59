import { crc32 } from 'node:zlib';
import { Resvg } from '@resvg/resvg-js';
import { INK, type Drawing, type Shape } from './drawing';
import { outlineOf } from './runs';

/** About 600 dots per inch. */
export const PIXELS_PER_MM = 24;
/** A PNG starts with its signature and a header chunk of fixed length. */
const HEADER_BYTES = 33;

function toSvg(shape: Shape): string {
  switch (shape.kind) {
    case 'fill':
      return `<path d="${shape.path}" fill="${shape.color}" shape-rendering="crispEdges"/>`;
    case 'stroke':
      return `<path d="${shape.path}" fill="none" stroke="${shape.color}" stroke-width="${shape.width}"/>`;
    case 'text':
      return `<path d="${outlineOf(shape)}" fill="${INK}"/>`;
    case 'group': {
      const transform = `translate(${shape.x} ${shape.y}) scale(${shape.scale})`;
      return `<g transform="${transform}">${shape.shapes.map(toSvg).join('')}</g>`;
    }
  }
}

/** The pHYs chunk, which resvg does not write: pixels across and down, and 1 for "per metre". */
function resolutionChunk(): Buffer {
  const number = (value: number): Buffer => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const perMetre = number(PIXELS_PER_MM * 1000);
  const data = Buffer.concat([perMetre, perMetre, Buffer.of(1)]);
  const named = Buffer.concat([Buffer.from('pHYs'), data]);
  return Buffer.concat([number(data.length), named, number(crc32(named))]);
}

export function toPng({ width, height, shapes }: Drawing, pixelsPerUnit: number): Buffer {
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">` +
    `${shapes.map(toSvg).join('')}</svg>`;
  const png = new Resvg(svg, {
    background: '#FFFFFF',
    fitTo: { mode: 'zoom', value: pixelsPerUnit },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();
  return Buffer.concat([
    png.subarray(0, HEADER_BYTES),
    resolutionChunk(),
    png.subarray(HEADER_BYTES),
  ]);
}
