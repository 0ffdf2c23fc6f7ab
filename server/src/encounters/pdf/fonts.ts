import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { create as parseFont } from 'fontkit';
import { ASSETS_DIRECTORY } from '../../assets';

// IBM Plex Sans keeps I, l and 1 apart on a fax, and has Vietnamese, Greek, Cyrillic, subscripts, ≥ and →.
export const FONT_PATHS = {
  regular: fileURLToPath(new URL('fonts/IBMPlexSans-Regular.ttf', ASSETS_DIRECTORY)),
  bold: fileURLToPath(new URL('fonts/IBMPlexSans-Bold.ttf', ASSETS_DIRECTORY)),
};

function loadCharacterSet(path: string): Set<number> {
  const font = parseFont(readFileSync(path));
  if (!('characterSet' in font)) throw new Error(`path=${path} is a font collection, not a font`);
  return new Set(font.characterSet.filter((codePoint) => font.hasGlyphForCodePoint(codePoint)));
}

const characterSets = Object.values(FONT_PATHS).map(loadCharacterSet);

// Control, format and private-use characters draw nothing or something arbitrary, even if the font maps them.
const UNPRINTABLE_PATTERN = /\p{C}/u;

function isPrintable(character: string): boolean {
  const codePoint = character.codePointAt(0) ?? 0;
  return (
    !UNPRINTABLE_PATTERN.test(character) && characterSets.every((codePoints) => codePoints.has(codePoint))
  );
}

function formatCodePoint(character: string): string {
  const hexDigits = (character.codePointAt(0) ?? 0).toString(16).toUpperCase();
  return `[U+${hexDigits.padStart(4, '0')}]`;
}

/** Replaces each character that the fonts cannot draw with its code point, such as `[U+4E2D]`. */
export function convertToPrintableText(text: string): { text: string; hasCodePoints: boolean } {
  let hasCodePoints = false;
  const printableText = text
    .normalize('NFC')
    .replaceAll(/\r\n?|[\u2028\u2029]/g, '\n')
    .replaceAll('\t', '    ')
    .replaceAll(/[^\n -~]/gu, (character) => {
      if (isPrintable(character)) return character;
      // The fonts may have a letter and its accent only separately.
      const decomposed = character.normalize('NFD');
      if ([...decomposed].every(isPrintable)) return decomposed;
      hasCodePoints = true;
      return formatCodePoint(character);
    });
  return { text: printableText, hasCodePoints };
}
