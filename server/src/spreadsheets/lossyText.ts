import type {ConditionDraft} from '@hayamimi/core';

const listTexts = ({keyword, excludeWords}: ConditionDraft) => [keyword, ...excludeWords];

/**
 * When Excel saves as Shift_JIS, it writes `?` for each UTF-16 code unit that the encoding lacks.
 * Importing `Herm?s` would duplicate the stored `Hermès`, or overwrite an excluded word.
 * The returned function finds such a text in a draft, with the stored text that it came from.
 */
export function createLossyTextFinder(
  imported: readonly ConditionDraft[],
  stored: readonly ConditionDraft[],
) {
  // A code unit that the file's encoding lacks occurs nowhere in the file.
  const importedCodeUnits = new Set(imported.flatMap(listTexts).join('').split(''));
  const toLossyText = (text: string) =>
    text.replace(/[^ -~]/g, codeUnit => (importedCodeUnits.has(codeUnit) ? codeUnit : '?'));
  const storedTexts = new Set(importedCodeUnits.has('?') ? stored.flatMap(listTexts) : []);
  const originals = new Map([...storedTexts].map(text => [toLossyText(text), text]));

  return (draft: ConditionDraft): {text: string; original: string} | undefined => {
    const text = listTexts(draft).find(each => originals.has(each) && !storedTexts.has(each));
    return text === undefined ? undefined : {text, original: originals.get(text)!};
  };
}
