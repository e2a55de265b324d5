import {AppRegistry} from 'react-native';
import App from '../../App';
import {name} from '../../app.json';
import {listenForPushes} from '../../src/alerts/listenForPushes';
import {createDevPhoneServices} from './services';

const services = createDevPhoneServices(
  process.env.HAYAMIMI_API_URL || 'http://127.0.0.1:4000',
  process.env.HAYAMIMI_DEV_URL || 'http://127.0.0.1:4100',
);

listenForPushes(services);

const Root = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Root);
