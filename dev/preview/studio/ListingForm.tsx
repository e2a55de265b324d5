import {formatYen, marketplaceIdSchema, MAX_PRICE} from '@hayamimi/core';
import {mdiTagPlusOutline} from '@mdi/js';
import {useMutation} from '@tanstack/react-query';
import type {SubmitEvent} from 'react';
import {controls} from '../controls';
import {useActiveConditions, useFaults} from './backend';
import {listingFor} from './listingFor';
import {Section} from './parts';

const ENDING_SOON = {format: 'auction', endsInMinutes: 9} as const;

export const ListingForm = () => {
  const conditions = useActiveConditions();
  const marketplaces = useFaults()?.marketplaces;
  const listing = useMutation({mutationFn: controls.listExample});
  const suggested = conditions.at(-1)?.keyword ?? 'camera';

  const list = (event: SubmitEvent<HTMLFormElement>) => {
    event.preventDefault();
    const fields = Object.fromEntries(new FormData(event.currentTarget));
    const keyword = String(fields.keyword).trim() || suggested;
    const watched = conditions.findLast(condition => condition.keyword === keyword);
    listing.mutate({
      ...(watched ? listingFor(watched) : {keyword, format: 'fixed'}),
      ...(fields.price && {priceJpy: Number(fields.price)}),
      ...(fields.marketplace && {marketplace: marketplaceIdSchema.parse(fields.marketplace)}),
      ...(fields.format === 'auction' && ENDING_SOON),
    });
  };

  return (
    <Section icon={mdiTagPlusOutline} title="List an item" error={listing.error}>
      <form className="fields" onSubmit={list}>
        <label>
          Title has
          <input name="keyword" list="watched" placeholder={suggested} autoComplete="off" />
        </label>
        <datalist id="watched">
          {conditions.map(({id, keyword}) => (
            <option key={id} value={keyword} />
          ))}
        </datalist>
        <label>
          Price in yen
          <input name="price" type="number" min={0} max={MAX_PRICE} placeholder="Any that fits" />
        </label>
        <label>
          Marketplace
          <select name="marketplace">
            <option value="">Any that fits</option>
            {marketplaces?.map(({id, name}) => (
              <option key={id} value={id}>
                {name}
              </option>
            ))}
          </select>
        </label>
        <label>
          Format
          <select name="format">
            <option value="fixed">Fixed price</option>
            <option value="auction">Auction, {ENDING_SOON.endsInMinutes} min left</option>
          </select>
        </label>
        <button className="soft" disabled={listing.isPending}>
          List it now
        </button>
      </form>
      {listing.data && (
        <p role="status">
          Listed at {formatYen(listing.data.priceJpy)}: {listing.data.title}
        </p>
      )}
    </Section>
  );
};
