/** Words that the app, the console and the server share. */
export const en = {
  independenceNotice:
    'Hayamimi is an independent app. It is not affiliated with, or endorsed by, the operators of the marketplaces it watches.',
  itemConditions: {
    new: 'New',
    like_new: 'Like new',
    good: 'Good',
    fair: 'Fair',
    poor: 'Poor',
    junk: 'Junk',
  },
  categories: {
    fashion: 'Fashion',
    watches: 'Watches & jewellery',
    camera: 'Cameras',
    electronics: 'Electronics',
    audio: 'Audio',
    games: 'Games',
    trading_cards: 'Trading cards',
    toys: 'Toys & hobbies',
    books: 'Books',
    music: 'Music & film',
    instruments: 'Instruments',
    sports: 'Sports & outdoors',
    home: 'Home & kitchen',
    tools: 'Tools',
    beauty: 'Beauty',
    vehicles: 'Cars & bikes',
    antiques: 'Art & antiques',
    other: 'Other',
  },
  problems: {
    keyword_blank: 'Enter a keyword. It cannot be blank.',
    keyword_too_long: 'A keyword can have at most 100 characters.',
    keyword_empty: 'A keyword needs more than spaces, dashes and dots.',
    exclude_too_many: 'A condition can have at most 50 excluded words.',
    exclude_too_long: 'An excluded word can have at most 100 characters.',
    exclude_separator: 'An excluded word cannot contain a comma or “|”. List each one separately.',
    exclude_defeats_keyword: 'An excluded word is part of the keyword, so nothing could match.',
    price_invalid: 'Enter a price in whole yen, such as 12800.',
    price_out_of_range: 'A price must be between 0 and 9,999,999.',
    price_order: 'The minimum price cannot be above the maximum.',
    marketplace_required: 'Choose at least one marketplace.',
    unprintable: 'The text contains a character that cannot be shown. Type it again.',
  },
};

export type Wording = typeof en;
export type Problem = keyof Wording['problems'];
