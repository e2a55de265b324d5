import {DAY, HOUR, MINUTE, SECOND, type ProSource} from '@hayamimi/core';
import {mdiClockFast} from '@mdi/js';
import {format} from 'date-fns/format';
import {controls} from '../controls';
import {useDevice} from '../useDevice';
import {useAccount, useChange, useServerTime} from './backend';
import {Choice, Line, Section} from './parts';

const PLANS = {none: 'Free', monthly: 'Monthly', yearly: 'Yearly', lifetime: 'Lifetime'};
const JUMPS = {'+10 min': 10 * MINUTE, '+1 hour': HOUR, '+1 day': DAY};

function setPlan(accountId: string, plan: ProSource) {
  // A new store account, or the app would restore an earlier purchase over this plan.
  useDevice.setState({storeAccount: crypto.randomUUID()});
  return controls.setPlan(accountId, plan);
}

export const AccountAndClock = () => {
  const account = useAccount();
  const time = useServerTime();
  const change = useChange();
  return (
    <Section icon={mdiClockFast} title="Plan and clock" error={change.error}>
      <Choice
        label="Plan"
        options={PLANS}
        value={account?.proSource}
        onChange={plan => account && change.mutate(() => setPlan(account.id, plan))}
      />
      <Line label={time && format(time, 'd MMM, H:mm')}>
        {Object.entries(JUMPS).map(([label, ms]) => (
          <button
            key={label}
            className="soft"
            onClick={() => change.mutate(() => controls.advanceClock(ms / SECOND))}>
            {label}
          </button>
        ))}
      </Line>
    </Section>
  );
};
