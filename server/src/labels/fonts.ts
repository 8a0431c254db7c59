import { readFileSync } from 'node:fs';
import type { Language } from '@qr-tag/core/languages';
import { create } from 'fontkit';
import type { Font } from 'fontkit';
import { packagePath } from '../paths';

const HAN_OR_KANA = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\uFF00-\uFFEF]/u;
const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/u;

/** A font is opened only for its own scripts, so Latin text and emoji never wait for a large one. */
const FONTS = {
  regular: { file: 'regular.ttf', scripts: /./u },
  bold: { file: 'bold.ttf', scripts: /./u },
  arabic: { file: 'arabic.woff2', scripts: /\p{scx=Arabic}/u },
  chinese: { file: 'chinese.woff2', scripts: HAN_OR_KANA },
  japanese: { file: 'japanese.woff2', scripts: HAN_OR_KANA },
  korean: { file: 'korean.woff2', scripts: /\p{sc=Hangul}/u },
};

export type FontName = keyof typeof FONTS;
/** The two faces of Roboto, which covers Latin, Greek and Cyrillic. */
export type Weight = Extract<FontName, 'regular' | 'bold'>;

export const isRoboto = (font: FontName): boolean => font === 'regular' || font === 'bold';
export const fontFile = (font: FontName): string => packagePath('dist', 'labels', FONTS[font].file);

const opened: Partial<Record<FontName, Font>> = {};

export function openFont(font: FontName): Font {
  return (opened[font] ??= create(readFileSync(fontFile(font))) as Font);
}

/** The fonts to try, in order. Chinese and Japanese draw the characters they share differently. */
export function fontsFor(text: string, weight: Weight, language?: Language): FontName[] {
  const han: FontName[] =
    language === 'ja' || KANA.test(text) ? ['japanese', 'chinese'] : ['chinese', 'japanese'];
  return [weight, 'arabic', 'korean', ...han];
}

export function fontThatDraws(character: string, fonts: FontName[]): FontName | undefined {
  return fonts.find(
    (font) =>
      FONTS[font].scripts.test(character) &&
      [...character].every((part) => openFont(font).hasGlyphForCodePoint(part.codePointAt(0)!)),
  );
}
