import {SourceError, type Listing, type ListingPage} from '../source';
import {parseDocument, type Fragment} from './document';
import {originOf, type ListReply, type Profile} from './profile';
import {readField, readRow} from './readRow';

// One bad row is a seller's oddity. This many, with no good one, is a changed layout.
const BAD_ROWS_THAT_FAIL_A_PAGE = 3;

export interface Reply {
  url: string;
  status: number;
  text: string;
}

/** A reply in an unknown shape is a failure, never an empty result. */
function reading<Result>(profile: Profile, reply: Reply, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw profile.blockedText && reply.text.includes(profile.blockedText)
      ? new SourceError('blocked', 'The marketplace sent its block page')
      : new SourceError('unreadable', (error as Error).message);
  }
}

const rowContext = (profile: Profile, reply: Reply) => ({
  profile,
  origins: profile.hosts.map(originOf),
  replyUrl: reply.url,
});

export const readListReply = (
  profile: Profile,
  shape: ListReply,
  reply: Reply,
  cursor: string | null,
): ListingPage =>
  reading(profile, reply, () => {
    const document = parseDocument(reply.text, shape);
    const rows = document.rows(shape.results);
    if (rows.length === 0 && !document.has(shape.noResults)) {
      throw new Error('The reply matches neither "results" nor "noResults"');
    }
    const context = rowContext(profile, reply);
    const listings: Listing[] = [];
    const skipped: ListingPage['skipped'] = [];
    rows.forEach((row, index) => {
      try {
        listings.push(readRow(row, shape.fields, context));
      } catch (error) {
        skipped.push({row: index + 1, cause: (error as Error).message});
      }
    });
    if (listings.length === 0 && skipped.length >= BAD_ROWS_THAT_FAIL_A_PAGE) {
      throw new Error(`None of ${rows.length} rows can be read. The first: ${skipped[0]?.cause}`);
    }
    const hasResults = skipped.length > 0 || listings.some(({promoted}) => !promoted);
    return {listings, skipped, nextCursor: nextCursorOf(shape, document, cursor, hasResults)};
  });

/** The value of `{page}`: a token, a page number or an offset. */
export const pageValueOf = ({paging}: ListReply, cursor: string | null) =>
  paging.by === 'token' ? cursor : Number(cursor ?? paging.first);

// A short page is not the last page: only the marketplace's word, or an empty page, ends a list.
function nextCursorOf(
  shape: ListReply,
  document: Fragment,
  cursor: string | null,
  hasResults: boolean,
) {
  const {paging} = shape;
  if (paging.by === 'token') {
    return readField(document, paging.next)[0] ?? null;
  }
  const hasNext = paging.hasNext ? document.has(paging.hasNext) : hasResults;
  const step = paging.by === 'offset' ? paging.pageSize : 1;
  return hasNext ? String(Number(pageValueOf(shape, cursor)) + step) : null;
}

/** Null when the item is gone: by the profile's marker or, if it has none, by the status. */
export const readItemReply = (profile: Profile, reply: Reply): Listing | null =>
  reading(profile, reply, () => {
    const shape = profile.itemReply;
    if (!shape.gone && reply.status >= 400) {
      return null;
    }
    const document = parseDocument(reply.text, shape);
    if (shape.gone && document.has(shape.gone)) {
      return null;
    }
    const [row] = document.rows(shape.result);
    if (!row) {
      throw new Error('The reply matches neither "result" nor "gone"');
    }
    return readRow(row, shape.fields, rowContext(profile, reply));
  });
