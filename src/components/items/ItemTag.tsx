import {isEndingSoon, type Item} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {formatTimeLeft} from '../../i18n/time';
import {useClock} from '../../stores/clock';
import {Tag} from '../Tag';
import {auctionEnd, hasEnded} from './itemState';

const Countdown = ({end}: {end: number}) => {
  const label = useClock(now => formatTimeLeft(Math.max(0, end - now)));
  const urgent = useClock(now => isEndingSoon(end, now));
  return <Tag icon="gavel" tone={urgent ? 'error' : 'accent'} label={label} />;
};

/** "Ended", an auction's time left, or how good the price is. Most items have none of them. */
export const ItemTag = ({
  item,
  percentBelowGoing,
}: {
  item: Item;
  percentBelowGoing?: number | null;
}) => {
  const {t} = useTranslation();
  const end = auctionEnd(item);
  if (useClock(now => hasEnded(item, now))) {
    return <Tag label={t('item.ended')} />;
  }
  if (item.format === 'auction') {
    return end ? (
      <Countdown end={end} />
    ) : (
      <Tag icon="gavel" tone="accent" label={t('item.auction')} />
    );
  }
  return percentBelowGoing ? (
    <Tag tone="good" label={t('item.belowGoing', {percent: percentBelowGoing})} />
  ) : null;
};
