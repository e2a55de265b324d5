import {mdiAccountStarOutline, mdiCellphoneArrowDown, mdiCompassOutline, mdiMonitor} from '@mdi/js';
import {Icon} from '../Icon';
import {reinstall, switchToSampleAccount} from '../reinstall';
import {useDevice} from '../useDevice';
import {useCapabilities, useChange} from './backend';
import {Section} from './parts';

const Words = ({icon, title, hint}: {icon: string; title: string; hint: string}) => (
  <>
    <Icon path={icon} size={22} />
    <span>
      <strong>{title}</strong>
      <small>{hint}</small>
    </span>
  </>
);

export const Shortcuts = () => {
  const beforeSample = useDevice(device => device.beforeSample);
  const consoleUrl = useCapabilities()?.consoleUrl;
  const change = useChange();
  const sampleHint = change.isPending ? 'Filling it with finds…' : 'Pro, and already full of finds';
  return (
    <Section icon={mdiCompassOutline} title="Look around" error={change.error}>
      <div className="shortcuts">
        <button
          disabled={change.isPending}
          onClick={() =>
            beforeSample ? reinstall(beforeSample) : change.mutate(switchToSampleAccount)
          }>
          <Words
            icon={mdiAccountStarOutline}
            title={beforeSample ? 'Back to your own account' : 'Switch to the sample account'}
            hint={beforeSample ? 'You are in the sample account' : sampleHint}
          />
        </button>
        <a href={consoleUrl} target="_blank" rel="noreferrer">
          <Words
            icon={mdiMonitor}
            title="Open the web console"
            hint="Its code is in the phone’s Settings"
          />
        </a>
        <button onClick={() => reinstall()}>
          <Words
            icon={mdiCellphoneArrowDown}
            title="Start on a new phone"
            hint="A first launch, with nothing stored"
          />
        </button>
      </div>
    </Section>
  );
};
