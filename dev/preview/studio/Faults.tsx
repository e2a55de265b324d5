import {mdiFlashAlertOutline} from '@mdi/js';
import type {FaultMode} from '../../device/devControls';
import {controls} from '../controls';
import {useChange, useFaults} from './backend';
import {Choice, Section} from './parts';

const MODES: Record<FaultMode, string> = {
  none: 'Working',
  down: 'Down',
  slow: 'Slow',
  rate_limited: 'Rate limited',
  block_page: 'Block page',
  frozen: 'Frozen feed',
};

export const Faults = () => {
  const faults = useFaults();
  const change = useChange();
  return (
    <Section icon={mdiFlashAlertOutline} title="Break something" error={change.error}>
      <div className="fields">
        {faults?.marketplaces.map(({id, name, color, mode}) => (
          <label key={id}>
            <span>
              <span className="dot" style={{background: color}} /> {name}
            </span>
            <select
              value={mode}
              data-broken={mode !== 'none'}
              onChange={({target: {value}}) =>
                change.mutate(() => controls.setFault(id, value as FaultMode))
              }>
              {Object.entries(MODES).map(([value, label]) => (
                <option key={value} value={value}>
                  {label}
                </option>
              ))}
            </select>
          </label>
        ))}
      </div>
      <Choice
        label="Push gateway"
        options={{working: 'Working', refusing: 'Refusing'}}
        value={faults && (faults.pushesFailing ? 'refusing' : 'working')}
        onChange={state => change.mutate(() => controls.setPushesFailing(state === 'refusing'))}
      />
    </Section>
  );
};
