import {MARKETPLACE_IDS, type MarketplaceId} from '@hayamimi/core';
import type {CSSProperties} from 'react';
import {useConditions} from '../conditions/store';
import {useMarketplaceName} from '../conditions/useDescribeField';
import styles from './MarketplaceMarks.module.css';

/** The letter that stands for the marketplace in a CSV file, in the marketplace's colour. */
const Mark = ({id}: {id: MarketplaceId}) => {
  const color = useConditions(state => state.marketplaces.find(slot => slot.id === id)?.color);
  return (
    <span className={styles.mark} style={{'--brand': color} as CSSProperties} aria-hidden>
      {id}
    </span>
  );
};

/** Each marketplace keeps its position, so that a column of them can be read down. */
export const MarketplaceMarks = ({ids, label}: {ids: MarketplaceId[]; label: string}) => (
  <span className={styles.marks} role="img" aria-label={label}>
    {MARKETPLACE_IDS.map(id =>
      ids.includes(id) ? <Mark key={id} id={id} /> : <span key={id} className={styles.gap} />,
    )}
  </span>
);

export const NamedMarketplace = ({id}: {id: MarketplaceId}) => (
  <span className={styles.named}>
    <Mark id={id} />
    {useMarketplaceName()(id)}
  </span>
);
