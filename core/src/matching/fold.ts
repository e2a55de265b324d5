/** What lies between two characters of folded text. Each value implies those before it. */
export const Gap = {none: 0, wordEdge: 1, separator: 2} as const;
export type Gap = (typeof Gap)[keyof typeof Gap];

export interface FoldedText {
  /** Without separators, except for one space between two numbers, which must never join. */
  text: string;
  /** `gaps[i]` lies before `text[i]`, and the last one after the text. */
  gaps: Gap[];
}

export type Script = 'latin' | 'digit' | 'hiragana' | 'katakana' | 'kanji' | 'letter' | 'symbol';

interface Glyph {
  folded: string;
  script: Script | 'separator';
  isUpper: boolean;
  isLower: boolean;
}

export const LONG_VOWEL = 'ー';
const SMALL_KANA = 'ァィゥェォッャュョヮヵヶㇰㇱㇲㇳㇴㇵㇶㇷㇸㇹㇺㇻㇼㇽㇾㇿ';
const LARGE_KANA = 'アイウエオツヤユヨワカケクシストヌハヒフヘホムラリルレロ';
const HIRAGANA_TO_KATAKANA = 0x60;

// Variants that Unicode normalisation leaves apart.
const VARIANTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '〜': '~',
};

const SCRIPTS: [Glyph['script'], RegExp][] = [
  ['symbol', /〜/],
  ['separator', /[\s\p{Pd}−.・·•‧/\\⁄∕'‘’ʼ`′]/u],
  ['digit', /\d/],
  ['latin', /\p{Script=Latin}/u],
  ['hiragana', /\p{Script=Hiragana}/u],
  ['katakana', /[\p{Script=Katakana}ー]/u],
  ['kanji', /\p{Script=Han}/u],
  ['letter', /\p{L}/u],
];

function describe(character: string): Glyph {
  const script = SCRIPTS.find(([, pattern]) => pattern.test(character))?.[0] ?? 'symbol';
  const lower = character.toLowerCase();
  const plain = (
    script === 'latin' ? lower.normalize('NFD').replace(/\p{M}/gu, '') : lower
  ).replace(/[ぁ-ゖゝゞ]/, kana => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA));
  return {
    folded: VARIANTS[plain] ?? LARGE_KANA[SMALL_KANA.indexOf(plain)] ?? plain,
    script,
    isUpper: lower !== character,
    isLower: character.toUpperCase() !== character,
  };
}

const glyphs = new Map<number, Glyph>();

function glyphOf(codePoint: number): Glyph {
  let glyph = glyphs.get(codePoint);
  if (!glyph) {
    glyph = describe(String.fromCodePoint(codePoint));
    glyphs.set(codePoint, glyph);
  }
  return glyph;
}

export const scriptAt = (text: string, index: number): Glyph['script'] =>
  glyphOf(text.charCodeAt(index)).script;

const normalize = (raw: string): string =>
  raw
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    // Free-standing dakuten belong to the kana before them.
    .replace(/[゛゜]/g, mark => (mark === '゛' ? '\u3099' : '\u309a'))
    // These become plain digits and letters, which must not join their neighbours: "R5①".
    .replace(/[\p{No}™]/gu, ' $& ')
    .normalize('NFKC')
    .replace(/[\u0300-\u036f]/g, '');

/** Folds away the differences in spelling that buyers do not mean, and notes the word edges. */
export function fold(raw: string): FoldedText {
  const source = normalize(raw);
  const pieces: string[] = [];
  const gaps: Gap[] = [];
  let previousScript: Script | undefined;
  let previousIsLower = false;
  let separated = false;

  for (let index = 0; index < source.length;) {
    const codePoint = source.codePointAt(index)!;
    index += codePoint > 0xffff ? 2 : 1;
    const glyph = glyphOf(codePoint);
    const script = glyph.folded === LONG_VOWEL ? longVowelScript(previousScript) : glyph.script;
    if (script === 'separator') {
      separated = true;
      continue;
    }
    if (separated && script === 'digit' && previousScript === 'digit') {
      pieces.push(' ');
      gaps.push(Gap.separator);
    }
    const startsWord = script !== previousScript || (previousIsLower && glyph.isUpper);
    gaps.push(separated ? Gap.separator : startsWord ? Gap.wordEdge : Gap.none);
    for (let unit = 1; unit < glyph.folded.length; unit++) {
      gaps.push(Gap.none);
    }
    pieces.push(glyph.folded);
    previousScript = script;
    previousIsLower = glyph.isLower;
    separated = false;
  }
  gaps.push(Gap.wordEdge);
  return {text: pieces.join(''), gaps};
}

/** The mark continues a kana word. After a letter or digit it is a dash typed in kana mode. */
function longVowelScript(previous: Script | undefined): Glyph['script'] {
  if (previous === 'latin' || previous === 'digit') {
    return 'separator';
  }
  return previous === 'hiragana' ? 'hiragana' : 'katakana';
}
