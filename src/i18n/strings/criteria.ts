import {defineStrings} from '../defineStrings';

export const criteria = defineStrings({
  en: {
    priceMin: 'Min price',
    priceMax: 'Max price',
    any: 'Any',
    anyCategory: 'Any category',
    anyPrice: 'Any price',
    between: '{{min}} – {{max}}',
    from: 'From {{min}}',
    upTo: 'Up to {{max}}',
    without: 'Without {{words}}',
    unfiltered: 'Any price, on every marketplace',
    itemConditionHint: 'Choose none to accept any.',
    marketplaces: 'Marketplaces',
    allMarketplaces: 'All marketplaces',
  },
  ja: {
    priceMin: '下限価格',
    priceMax: '上限価格',
    any: '指定なし',
    anyCategory: 'すべてのカテゴリー',
    anyPrice: '価格指定なし',
    between: '{{min}}〜{{max}}',
    from: '{{min}}〜',
    upTo: '{{max}}以下',
    without: '除外：{{words}}',
    unfiltered: '価格指定なし・全マーケット',
    itemConditionHint: '選ばない場合はすべてが対象です。',
    marketplaces: 'マーケット',
    allMarketplaces: '全マーケット',
  },
});
