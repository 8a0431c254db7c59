import { Resvg } from '@resvg/resvg-js';
import { FONT_FILES, type Drawing, type Shape } from './drawing';

function escapeXml(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function toSvg(shape: Shape): string {
  switch (shape.kind) {
    case 'fill':
      return `<path d="${shape.path}" fill="${shape.color}" shape-rendering="crispEdges"/>`;
    case 'stroke':
      return `<path d="${shape.path}" fill="none" stroke="${shape.color}" stroke-width="${shape.width}"/>`;
    case 'text': {
      const weight = shape.weight === 'bold' ? 700 : 400;
      const style = `font-size="${shape.size}" font-weight="${weight}" fill="${shape.color}"`;
      return `<text x="${shape.x}" y="${shape.y}" ${style}>${escapeXml(shape.text)}</text>`;
    }
    case 'group': {
      const transform = `translate(${shape.x} ${shape.y}) scale(${shape.scale})`;
      return `<g transform="${transform}">${shape.shapes.map(toSvg).join('')}</g>`;
    }
  }
}

export function toPng({ width, height, shapes }: Drawing, pixelsPerUnit: number): Buffer {
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" font-family="Roboto">` +
    `${shapes.map(toSvg).join('')}</svg>`;
  return new Resvg(svg, {
    background: '#FFFFFF',
    fitTo: { mode: 'zoom', value: pixelsPerUnit },
    font: { loadSystemFonts: false, fontFiles: Object.values(FONT_FILES) },
  })
    .render()
    .asPng();
}
