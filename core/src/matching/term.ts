import {fold, Gap, LONG_VOWEL, scriptAt, type FoldedText} from './fold';

/** When one end of a term has to sit on a word edge of the title. */
type EdgeRule = 'always' | 'unlessAdjoined' | 'whenCrossing' | 'never';

export interface Term {
  /** Folded. Every title that holds the term has this as a substring of its own folded text. */
  text: string;
  /** Offsets in `text` before which the term itself had a separator. */
  separators: readonly number[];
  start: EdgeRule;
  end: EdgeRule;
}

const SHORT_LATIN_RUN = 3;
const OPTIONAL_LONG_VOWEL_FROM = 5;
const NONE: readonly never[] = [];

/** Compiles one keyword term or excluded phrase. Null when it folds to nothing. */
export function compileTerm(raw: string): Term | null {
  const folded = fold(raw);
  const dropsLongVowel =
    folded.text.length >= OPTIONAL_LONG_VOWEL_FROM && folded.text.endsWith(LONG_VOWEL);
  const text = dropsLongVowel ? folded.text.slice(0, -1) : folded.text;
  if (text === '') {
    return null;
  }
  const separators = folded.gaps.flatMap((gap, offset) =>
    gap === Gap.separator && offset > 0 && offset < text.length ? [offset] : [],
  );
  const firstWord = text.slice(0, separators[0]);
  const lastWord = text.slice(separators[separators.length - 1]);
  const startsInKana = scriptAt(text, 0) === 'katakana';
  return {
    text,
    separators: separators.length > 0 ? separators : NONE,
    start: startsInKana ? 'whenCrossing' : edgeRule(firstWord.split('')),
    end: edgeRule(lastWord.split('').reverse()),
  };
}

/** `inward` is a word's characters, from the end in question towards the middle. */
function edgeRule(inward: string[]): EdgeRule {
  const scripts = inward.slice(0, SHORT_LATIN_RUN + 1).map(character => scriptAt(character, 0));
  if (scripts[0] === 'digit') {
    return 'always';
  }
  if (scripts[0] !== 'latin') {
    return 'never';
  }
  const isLongRun = scripts.filter(script => script === 'latin').length > SHORT_LATIN_RUN;
  return isLongRun ? 'whenCrossing' : 'unlessAdjoined';
}

/** Whether the title holds the term. `siblings` are the terms of its keyword. */
export function containsTerm(
  title: FoldedText,
  term: Term,
  siblings: readonly Term[] = NONE,
): boolean {
  let index = title.text.indexOf(term.text);
  while (index >= 0) {
    if (
      satisfiesEdgeRule(title, term, siblings, index, 'start') &&
      satisfiesEdgeRule(title, term, siblings, index, 'end')
    ) {
      return true;
    }
    index = title.text.indexOf(term.text, index + 1);
  }
  return false;
}

/** Whether the occurrence of `term` at `startIndex` satisfies the edge rule of one of its sides. */
function satisfiesEdgeRule(
  title: FoldedText,
  term: Term,
  siblings: readonly Term[],
  startIndex: number,
  side: 'start' | 'end',
): boolean {
  const rule = term[side];
  const edgeIndex = side === 'start' ? startIndex : startIndex + term.text.length;
  if (rule === 'never' || title.gaps[edgeIndex] !== Gap.none) {
    return true;
  }
  if (rule === 'always' || crossesSeparator(title, term, startIndex)) {
    return false;
  }
  if (rule === 'whenCrossing') {
    return true;
  }
  return siblings
    .filter(({text}) => text !== term.text)
    .some(({text}) =>
      side === 'start'
        ? title.text.endsWith(text, edgeIndex)
        : title.text.startsWith(text, edgeIndex),
    );
}

function crossesSeparator(title: FoldedText, term: Term, start: number): boolean {
  for (let offset = 1; offset < term.text.length; offset++) {
    if (title.gaps[start + offset] === Gap.separator && !term.separators.includes(offset)) {
      return true;
    }
  }
  return false;
}
