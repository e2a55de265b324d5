import {keywordSchema, splitKeyword, type Item, type Match} from '@hayamimi/core';
import type {PriceScope} from '../../navigation/routes';
import {findCondition} from '../../stores/conditions';

const BRACKETED = /【[^】]*】|\[[^\]]*\]|[（(][^)）]*[)）]|[★☆◆◇■□●○※♪]/g;
const GUESSED_WORDS = 2;
const GUESSED_LENGTH = 40;

/** Sellers lead with the maker and the model, once their bracketed boasts are gone. */
function guessKeyword(title: string): string {
  const leadingWords = (text: string) =>
    splitKeyword(text)
      .map(word => Array.from(word).slice(0, GUESSED_LENGTH).join(''))
      .filter(word => keywordSchema.safeParse(word).success)
      .slice(0, GUESSED_WORDS)
      .join(' ');
  return leadingWords(title.replace(BRACKETED, ' ')) || leadingWords(title);
}

/** Which sales to compare an item with, when the list it came from did not say. */
export const priceScopeOf = (item: Item, match?: Match): PriceScope =>
  match?.conditionIds.map(findCondition).find(Boolean) ?? {keyword: guessKeyword(item.title)};
