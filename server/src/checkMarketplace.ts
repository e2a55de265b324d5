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

const USAGE = 'Usage: npm run marketplace:check -- PROFILE [--file REPLY | --keyword WORDS]';

// npm runs scripts in the project's root, wherever the command was typed.
const typedPath = (path: string) => resolve(process.env.INIT_CWD ?? '', path);

const describe = (listing: Listing) =>
  [
    listing.id,
    listing.priceJpy === null ? 'no price' : formatYen(listing.priceJpy),
    listing.status,
    listing.format + (listing.promoted ? ', promoted' : ''),
    listing.itemCondition ?? '-',
    listing.category ?? '-',
    listing.listedAt?.toISOString() ?? 'no time',
    `${listing.imageUrls.length} photos`,
    listing.title,
  ].join('\t');

function printPage({listings, skipped, nextCursor}: ListingPage) {
  listings.forEach(listing => console.log(describe(listing)));
  skipped.forEach(({row, cause}) => console.log(`Row ${row}: ${cause}`));
  const ending = nextCursor === null ? 'This is the last page.' : `Next page: ${nextCursor}`;
  console.log(`Items read: ${listings.length}. Rows skipped: ${skipped.length}. ${ending}`);
  process.exitCode = skipped.length > 0 ? 1 : 0;
}

const printItem = (listing: Listing | null) =>
  console.log(listing ? `${describe(listing)}\nItems read: 1.` : 'The item is gone.');

async function checkSavedReply(profile: Profile, file: string) {
  const bytes = await readFile(file).catch((error: Error) => {
    throw new UsageError(error.message);
  });
  const text = new TextDecoder(profile.encoding).decode(bytes);
  const reply = {url: profile.requests.search.url, status: 200, text};
  const [notList, page] = attempt<ListingPage, Error>(() =>
    readListReply(profile, profile.listReply, reply, null),
  );
  if (page) {
    return printPage(page);
  }
  const [notItem, item] = attempt<Listing | null, Error>(() => readItemReply(profile, reply));
  if (notItem) {
    throw new UsageError(`As a list: ${notList?.message}\nAs one item: ${notItem.message}`);
  }
  printItem(item);
}

async function checkLive(profile: Profile, givenKeyword: string | undefined) {
  const source = createConnector(profile, process.env);
  const keyword = givenKeyword ?? source.info.probeKeyword;
  const inTime = () => AbortSignal.timeout(profile.pacing.timeoutSeconds * SECOND);
  try {
    const page = await source.list(
      keyword ? {kind: 'search', keyword, sort: 'newest'} : {kind: 'newest'},
      null,
      inTime(),
    );
    printPage(page);
    if (page.listings[0]) {
      console.log("\nThe first item's own page:");
      printItem(await source.item(splitItemId(page.listings[0].id).nativeId, inTime()));
    }
  } catch (error) {
    throw error instanceof SourceError
      ? new UsageError(`${error.failure}: ${error.message}`)
      : error;
  }
}

await runMain(async () => {
  const [, given] = attempt(() =>
    parseArgs({
      options: {file: {type: 'string'}, keyword: {type: 'string'}},
      allowPositionals: true,
    }),
  );
  if (!given?.positionals[0]) {
    throw new UsageError(USAGE);
  }
  const profile = await loadProfile(typedPath(given.positionals[0]));
  const {file, keyword} = given.values;
  await (file ? checkSavedReply(profile, typedPath(file)) : checkLive(profile, keyword));
});
