import {formatAgo} from '../i18n/time';
import {useClock} from '../stores/clock';
import {Text} from './Text';

/** Keeps itself current, without redrawing the row that it is in. */
export const TimeAgo = ({time}: {time: string}) => (
  <Text variant="caption" color="textMuted">
    {useClock(now => formatAgo(time, now))}
  </Text>
);
