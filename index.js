import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {listenForPushes} from './src/alerts/listenForPushes';
import {createNativeServices} from './src/services/native';

const services = {
  ...createNativeServices({
    apiUrl: process.env.HAYAMIMI_API_URL,
    googleIosClientId: process.env.GOOGLE_IOS_CLIENT_ID,
  }),
  // A store release hands its `PushReceiver` and its `Billing` in here.
  push: null,
  billing: null,
};

// A push can start the app with no screen, so this cannot wait for one.
listenForPushes(services);

const Root = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Root);
