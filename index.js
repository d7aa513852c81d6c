// First, since uuid needs it and Hermes has no source of random bytes.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {createPhoneServices} from '@platform/index';
import {storeFor} from '@store/storeFor';
import {App} from './App';
import {name} from './app.json';

// A store's Billing goes into this line: see docs/plus.md.
const services = {...createPhoneServices()};

// When a reminder arrives, Android runs this file with no screen. Notifee's
// background handler is in place by now, and the store answers it with a refill.
storeFor(services);

const Root = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Root);
