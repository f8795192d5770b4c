import { z } from 'zod';

/** Control characters other than tab and line breaks, and unpaired surrogates. */
const UNSUPPORTED_CHARACTER = /[^\P{Cc}\t\n\r]|\p{Cs}/u;
/** Matches text without a visible character, such as zero-width spaces or Hangul fillers alone. */
const INVISIBLE_TEXT = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;
/** Accents, and the vowel marks and hamza of Arabic. */
const COMBINING_DIACRITICS = /[\u0300-\u036f\u064b-\u065f]/g;

/** Latin letters that Unicode does not decompose into a base letter and a diacritic. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/** Teh marbuta, alef maksura and Farsi yeh and kaf, each with the Arabic letter that is typed in its place. */
const ARABIC_LETTER_VARIANTS: Record<string, string> = {
  '\u0629': '\u0647',
  '\u0649': '\u064a',
  '\u06cc': '\u064a',
  '\u06a9': '\u0643',
};

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Folds case, accents, apostrophes and whitespace. Apply it to both the query and the searched text. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_DIACRITICS, '')
    .replace(/[ßæœøłđðþı]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[\u0629\u0649\u06cc\u06a9]/g, (letter) => ARABIC_LETTER_VARIANTS[letter] ?? letter)
    .replace(/ς/g, 'σ')
    .replace(/['‘’]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

type TextOptions = {
  /** In code points, after trimming. */
  maxLength: number;
  /** The error for empty text. Empty text is valid when this is omitted. */
  requiredMessage?: string;
  /** Keeps inner whitespace. Otherwise each run of whitespace becomes one space. */
  isMultiline?: boolean;
};

/** Creates the schema of a text that a user types. */
export function createTextSchema({ maxLength, requiredMessage, isMultiline }: TextOptions): z.ZodString {
  return z
    .string(requiredMessage)
    .trim()
    .normalize('NFC')
    .overwrite((text) => (isMultiline ? text : text.replace(/\s+/g, ' ')))
    .overwrite((text) => (INVISIBLE_TEXT.test(text) ? '' : text))
    .min(requiredMessage ? 1 : 0, requiredMessage)
    .refine((text) => countCodePoints(text) <= maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !UNSUPPORTED_CHARACTER.test(text), 'Remove the hidden characters from this text.');
}

export const searchQuerySchema = createTextSchema({ maxLength: 100 });
