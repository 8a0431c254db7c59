import { useState } from 'react';

const ROOT_SIZE = 16;

// Pixels ignore the browser's text size. The web renderer takes CSS lengths; its types don't.
const rem = (pixels: number): number => `${pixels / ROOT_SIZE}rem` as unknown as number;

export function textSize(fontFamily: string, fontSize: number, lineHeight: number) {
  return {
    // A phone has a font for each weight, such as Roboto_500Medium, and a browser one for all.
    fontFamily: 'Roboto, system-ui, sans-serif',
    fontWeight: fontFamily.replace(/\D/g, ''),
    fontSize: rem(fontSize),
    lineHeight: rem(lineHeight),
  };
}

export function useTextScale(): number {
  const [rootSize] = useState(() => getComputedStyle(document.documentElement).fontSize);
  return parseFloat(rootSize) / ROOT_SIZE;
}
