import {mdiAirplane, mdiBattery, mdiSignalCellular3, mdiWifi} from '@mdi/js';
import {format} from 'date-fns/format';
import {Icon} from '../Icon';
import {useDevice} from '../useDevice';
import {useServerTime} from './backend';
import './handset.css';

export const Handset = () => {
  const {pushToken, languageTag, airplaneMode} = useDevice();
  const time = useServerTime();
  const signals = airplaneMode ? [mdiAirplane] : [mdiSignalCellular3, mdiWifi];
  return (
    <div className="stage">
      <div className="handset">
        {/* A reinstall or a new language starts the app again, as on a phone. */}
        <iframe key={`${pushToken} ${languageTag}`} title="Phone" src="/" />
        <div className="status-bar" aria-hidden>
          <span>{time && format(time, 'H:mm')}</span>
          <span className="camera" />
          <span className="signals">
            {[...signals, mdiBattery].map(path => (
              <Icon key={path} path={path} size={17} />
            ))}
          </span>
        </div>
        <div className="home-bar" />
      </div>
    </div>
  );
};
