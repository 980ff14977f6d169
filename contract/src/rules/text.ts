export type Direction = 'ltr' | 'rtl';

// Controls and direction marks. Line feeds and the two joiners are not among them.
const INVISIBLE =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0009\u000b-\u001f\u007f-\u009f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g;
const JOINERS = /\u200c|\u200d/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const ARABIC_SCRIPT = /[\u0600-\u06ff\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc]/;
const FIRST_LETTER =
  /[A-Za-z\u00c0-\u052f\u0620-\u064a\u066e-\u06d5\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc]/;

/** Typed or pasted text, without the characters that could hide or reorder it. */
export function cleanText(typed: string): string {
  const text = typed
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ')
    .replace(SURROGATES, pair => (pair.length === 2 ? pair : ''))
    .replace(INVISIBLE, '')
    .trim();
  return text.replace(JOINERS, '').trim() ? text : '';
}

/** Clean text for a field that holds one line. */
export const cleanLine = (typed: string) =>
  cleanText(typed).replace(/\s+/g, ' ');

/** Turns Arabic and Persian digits into 0 to 9. */
export const latinDigits = (text: string) =>
  text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit =>
    String(digit.charCodeAt(0) % 16),
  );

/** A typed number, phone or code, in Latin digits and with nothing invisible. */
export const cleanNumber = (typed: string) =>
  latinDigits(cleanLine(typed.replace(JOINERS, '')));

export const hasArabicScript = (text: string) => ARABIC_SCRIPT.test(text);

/** The direction of the first letter, where there is one. */
export function directionOfText(text: string): Direction | undefined {
  const letter = FIRST_LETTER.exec(text)?.[0];
  if (!letter) {
    return undefined;
  }
  return hasArabicScript(letter) ? 'rtl' : 'ltr';
}

const SAME_LETTER: [RegExp, string][] = [
  [/ٱ/g, 'ا'],
  [/[کڪ]/g, 'ك'],
  [/[یىێې]/g, 'ي'],
  [/[ةەھہ]/g, 'ه'],
  [/ۆ/g, 'و'],
  [/ڕ/g, 'ر'],
  [/ڵ/g, 'ل'],
];

/**
 * One spelling for what Arabic, Kurdish and Latin keyboards type differently:
 * case, accents, hamza forms, vowel marks, stretching and look-alike letters.
 */
export function foldSpelling(text: string): string {
  const bare = cleanNumber(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640/g, '');
  return SAME_LETTER.reduce(
    (folded, [forms, letter]) => folded.replace(forms, letter),
    bare,
  );
}
