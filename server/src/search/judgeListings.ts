import {judge, lacksFilteredValue, type Matcher, type Verdict} from '@hayamimi/core';
import type {Context} from '../context';
import {refreshItems} from '../items/refreshItems';
import type {Errand} from '../marketplaces/marketplace';
import type {Listing} from '../marketplaces/source';

interface Judged {
  listing: Listing;
  verdict: Verdict;
  /** It lacks a value that is filtered on, and its page could not be read in time. */
  isUnsure: boolean;
}

/** Applies the matching rule as alerts do, reading an item where its row lacks a filtered value. */
export async function judgeListings(
  context: Context,
  matcher: Matcher,
  listings: readonly Listing[],
  errand: Errand,
): Promise<Judged[]> {
  const judged = listings.map(listing => ({
    listing,
    verdict: judge(matcher, listing),
    isUnsure: false,
  }));
  const lacking = judged.filter(
    each => each.verdict !== 'miss' && lacksFilteredValue(matcher, each.listing),
  );
  if (lacking.length > 0) {
    const ids = lacking.map(({listing}) => listing.id);
    const {items, unreadIds} = await refreshItems(
      context,
      ids,
      item => item.pageReadAt !== null,
      errand,
    );
    for (const each of lacking) {
      const {itemCondition, category} = items.get(each.listing.id) ?? each.listing;
      each.listing = {...each.listing, itemCondition, category};
      each.verdict = judge(matcher, each.listing);
      each.isUnsure = unreadIds.includes(each.listing.id);
    }
  }
  return judged;
}
