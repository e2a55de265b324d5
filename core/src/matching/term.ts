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
  for (
    let at = title.text.indexOf(term.text);
    at >= 0;
    at = title.text.indexOf(term.text, at + 1)
  ) {
    if (fitsAt(title, term, siblings, at)) {
      return true;
    }
  }
  return false;
}

function fitsAt(title: FoldedText, term: Term, siblings: readonly Term[], start: number): boolean {
  const end = start + term.text.length;
  const fits = (rule: EdgeRule, position: number, adjoins: (sibling: Term) => boolean) => {
    if (rule === 'never' || title.gaps[position] !== Gap.none) {
      return true;
    }
    if (rule === 'always' || crossesSeparator(title, term, start)) {
      return false;
    }
    return (
      rule === 'whenCrossing' ||
      siblings.some(sibling => sibling.text !== term.text && adjoins(sibling))
    );
  };
  return (
    fits(term.start, start, sibling => title.text.endsWith(sibling.text, start)) &&
    fits(term.end, end, sibling => title.text.startsWith(sibling.text, end))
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
