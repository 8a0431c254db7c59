import { useState } from 'react';

const ROOT_SIZE = 16;

// Pixels ignore the browser's text size. The web renderer takes CSS lengths; its types don't.
const rem = (pixels: number): number => `${pixels / ROOT_SIZE}rem` as unknown as number;

export function textSize(fontFamily: string, fontSize: number, lineHeight: number) {
  return {
    fontFamily: `${fontFamily}, system-ui, sans-serif`,
    fontSize: rem(fontSize),
    lineHeight: rem(lineHeight),
  };
}

export function useTextScale(): number {
  const [rootSize] = useState(() => getComputedStyle(document.documentElement).fontSize);
  return parseFloat(rootSize) / ROOT_SIZE;
}
