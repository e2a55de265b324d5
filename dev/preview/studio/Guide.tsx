import {endpoints, FREE_ALERT_DELAY_MS, MARKETPLACE_IDS, SECOND} from '@hayamimi/core';
import {mdiBellRingOutline, mdiCheck} from '@mdi/js';
import {useState} from 'react';
import {controls} from '../controls';
import {Icon} from '../Icon';
import {useDevice} from '../useDevice';
import {api, useActiveConditions, useChange} from './backend';
import './guide.css';
import {listingFor} from './listingFor';
import {Section} from './parts';

const watchCameras = () =>
  api(endpoints.saveCondition, {
    params: {id: crypto.randomUUID()},
    body: {keyword: 'camera', marketplaces: [...MARKETPLACE_IDS], version: 0},
  });

/** Leads a newcomer, who has a free account, to their first alert. */
export const Guide = () => {
  const permission = useDevice(device => device.permission);
  const conditions = useActiveConditions();
  const [listedForId, setListedForId] = useState<string | null>(null);
  const change = useChange();
  const newest = conditions.at(-1);

  const steps = [
    {
      title: 'Turn on alerts',
      hint: 'On the phone, turn on alerts and allow notifications.',
      done: permission !== 'unasked',
    },
    {
      title: 'Create a condition',
      hint: 'Say on the phone what you are hunting, or let us choose.',
      action: {label: 'Watch “camera” for me', run: watchCameras},
      done: newest !== undefined,
    },
    {
      title: 'Play the seller',
      hint: 'List a matching item on a simulated marketplace.',
      action: newest && {
        label: `List a “${newest.keyword}”`,
        run: () => controls.listExample(listingFor(newest)).then(() => setListedForId(newest.id)),
      },
      done: listedForId === newest?.id,
    },
    {
      title: 'Get the alert',
      hint: 'Pro hears within seconds. A free account hears an hour after listing.',
      action: {
        label: 'Skip the hour',
        run: () => controls.advanceClock(FREE_ALERT_DELAY_MS / SECOND),
      },
      done: conditions.some(condition => condition.lastMatchAt),
    },
  ];
  const current = steps.findLastIndex(step => step.done) + 1;

  return (
    <Section icon={mdiBellRingOutline} title="Your first alert, in a minute" error={change.error}>
      <ol className="guide">
        {steps.map(({title, hint, action}, index) => (
          <li key={title} data-done={index < current} aria-current={index === current && 'step'}>
            <span className="step-mark">
              {index < current ? <Icon path={mdiCheck} size={16} label="Done" /> : index + 1}
            </span>
            <div>
              <h3>{title}</h3>
              {index === current && <p>{hint}</p>}
              {index === current && action && (
                <button
                  className="primary"
                  disabled={change.isPending}
                  onClick={() => change.mutate(action.run)}>
                  {action.label}
                </button>
              )}
            </div>
          </li>
        ))}
      </ol>
      {current === steps.length && (
        <p role="status">That’s the whole path. Open the item, then its marketplace page.</p>
      )}
    </Section>
  );
};
