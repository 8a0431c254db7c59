// Draws every icon from assets/images/mark.svg. Run `npm run icons -w mobile` after changing it.
import { readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

const folder = new URL('../assets/images/', import.meta.url);
const mark = readFileSync(new URL('mark.svg', folder), 'utf8');

/** `corner` is the radius of the orange ground; with none, the ground is clear. */
const ICONS = {
  icon: { pixels: 1024, scale: 0.82, ink: '#2B1A12', corner: 0 },
  'adaptive-icon': { pixels: 1024, scale: 0.58, ink: '#2B1A12' },
  'monochrome-icon': { pixels: 1024, scale: 0.58, ink: '#FFFFFF' },
  'notification-icon': { pixels: 96, scale: 1, ink: '#FFFFFF' },
  splash: { pixels: 512, scale: 0.82, ink: '#2B1A12', corner: 23 },
  favicon: { pixels: 64, scale: 0.92, ink: '#2B1A12', corner: 23 },
  '../../public/icon-192': { pixels: 192, scale: 0.76, ink: '#2B1A12', corner: 0 },
  '../../public/icon-512': { pixels: 512, scale: 0.76, ink: '#2B1A12', corner: 0 },
};

for (const [name, { pixels, scale, ink, corner }] of Object.entries(ICONS)) {
  const margin = 50 * (1 - scale);
  const ground =
    corner === undefined ? '' : `<rect width="100" height="100" rx="${corner}" fill="#FF7B50"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${ground}
    <g color="${ink}" transform="translate(${margin} ${margin}) scale(${scale})">${mark}</g></svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: pixels } }).render();
  writeFileSync(new URL(`${name}.png`, folder), image.asPng());
}
