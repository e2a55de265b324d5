import {formatYen, SECOND, splitItemId} from '@hayamimi/core';
import {attempt} from 'es-toolkit';
import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {createConnector} from './marketplaces/connector/connector';
import {loadProfile} from './marketplaces/connector/loadProfiles';
import type {Profile} from './marketplaces/connector/profile';
import {readItemReply, readListReply} from './marketplaces/connector/readReply';
import {SourceError, type Listing, type ListingPage} from './marketplaces/source';
import {runMain, UsageError} from './runtime/runMain';

const USAGE =
  'Usage: npm run marketplace:check -- PROFILE [--file REPLY [--not-found] | --keyword WORDS] [--json]';

type ListingFormatter = (listing: Listing) => string;

// npm runs scripts in the project's root, wherever the command was typed.
const resolveArgumentPath = (path: string) => resolve(process.env.INIT_CWD ?? '', path);

const formatAsJson: ListingFormatter = listing => JSON.stringify(listing);

const formatAsColumns: ListingFormatter = listing =>
  [
    listing.id,
    listing.priceJpy === null ? 'no price' : formatYen(listing.priceJpy),
    listing.status,
    listing.format + (listing.promoted ? ', promoted' : ''),
    listing.itemCondition ?? '-',
    listing.category ?? '-',
    listing.listedAt?.toISOString() ?? 'no time',
    formatImages(listing),
    listing.title,
  ].join('\t');

function formatImages({imageUrl, imageUrls}: Listing) {
  if (imageUrls.length === 0) {
    return imageUrl ? 'thumbnail' : 'no photo';
  }
  return imageUrls.length === 1 ? '1 photo' : `${imageUrls.length} photos`;
}

function printPage({listings, skipped, nextCursor}: ListingPage, format: ListingFormatter) {
  listings.forEach(listing => console.log(format(listing)));
  skipped.forEach(({row, cause}) => console.log(`Row ${row}: ${cause}`));
  const paging = nextCursor === null ? 'This is the last page.' : `Next page: ${nextCursor}`;
  console.log(`Items read: ${listings.length}. Rows skipped: ${skipped.length}. ${paging}`);
  process.exitCode = skipped.length > 0 ? 1 : 0;
}

const printItem = (listing: Listing | null, format: ListingFormatter) =>
  console.log(listing ? `${format(listing)}\nItems read: 1.` : 'The item is gone.');

/** Tries the file as each list reply of the profile, then as an item reply. */
async function checkSavedReply(
  profile: Profile,
  file: string,
  status: number,
  format: ListingFormatter,
) {
  const bytes = await readFile(file).catch((error: Error) => {
    throw new UsageError(error.message);
  });
  const text = new TextDecoder(profile.encoding).decode(bytes);
  const {item: itemRequest, ...listRequests} = profile.requests;
  const failures = new Set<string>();

  for (const {url, reply: shape = profile.listReply} of Object.values(listRequests)) {
    const [listError, page] = attempt<ListingPage, Error>(() =>
      readListReply(profile, shape, {url, status, text}, null),
    );
    if (page) {
      return printPage(page, format);
    }
    failures.add(`As a list: ${listError.message}`);
  }
  const [itemError, item] = attempt<Listing | null, Error>(() =>
    readItemReply(profile, {url: itemRequest.url, status, text}),
  );
  if (itemError) {
    throw new UsageError([...failures, `As one item: ${itemError.message}`].join('\n'));
  }
  printItem(item, format);
}

async function checkLive(
  profile: Profile,
  givenKeyword: string | undefined,
  format: ListingFormatter,
) {
  const source = createConnector(profile, process.env);
  const keyword = givenKeyword ?? source.info.probeKeyword;
  const createTimeout = () => AbortSignal.timeout(profile.pacing.timeoutSeconds * SECOND);
  try {
    const page = await source.list(
      keyword ? {kind: 'search', keyword, sort: 'newest'} : {kind: 'newest'},
      null,
      createTimeout(),
    );
    printPage(page, format);
    if (page.listings[0]) {
      console.log("\nThe first item's own page:");
      const {nativeId} = splitItemId(page.listings[0].id);
      printItem(await source.item(nativeId, createTimeout()), format);
    }
  } catch (error) {
    throw error instanceof SourceError
      ? new UsageError(`${error.failure}: ${error.message}`)
      : error;
  }
}

await runMain(async () => {
  const [, args] = attempt(() =>
    parseArgs({
      options: {
        file: {type: 'string'},
        'not-found': {type: 'boolean'},
        keyword: {type: 'string'},
        json: {type: 'boolean'},
      },
      allowPositionals: true,
    }),
  );
  if (!args?.positionals[0]) {
    throw new UsageError(USAGE);
  }
  const profile = await loadProfile(resolveArgumentPath(args.positionals[0]));
  const {file, keyword, json, 'not-found': isNotFound} = args.values;
  const format = json ? formatAsJson : formatAsColumns;
  if (file) {
    await checkSavedReply(profile, resolveArgumentPath(file), isNotFound ? 404 : 200, format);
  } else {
    await checkLive(profile, keyword, format);
  }
});
