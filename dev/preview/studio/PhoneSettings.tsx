import {mdiCellphoneCog} from '@mdi/js';
import {browserColorScheme} from '../colorScheme';
import {useDevice} from '../useDevice';
import {Choice, Section} from './parts';

export const PhoneSettings = () => {
  const device = useDevice();
  return (
    <Section icon={mdiCellphoneCog} title="The phone">
      <Choice
        label="Network"
        options={{online: 'Online', offline: 'Offline'}}
        value={device.airplaneMode ? 'offline' : 'online'}
        onChange={state => useDevice.setState({airplaneMode: state === 'offline'})}
      />
      <Choice
        label="Theme"
        options={{light: 'Light', dark: 'Dark'}}
        value={device.colorScheme ?? browserColorScheme()}
        onChange={colorScheme => useDevice.setState({colorScheme})}
      />
      <Choice
        label="Language"
        options={{en: 'English', ja: '日本語'}}
        value={(device.languageTag ?? navigator.language).startsWith('ja') ? 'ja' : 'en'}
        onChange={languageTag => useDevice.setState({languageTag})}
      />
    </Section>
  );
};
