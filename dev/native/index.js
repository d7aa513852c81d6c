// The phone's real services with the pretend store. docs/release.md says how to run it.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {createPhoneServices} from '@platform/index';
import {storeFor} from '@store/storeFor';
import {App} from '../../App';
import {name} from '../../app.json';
import {createPretendStore} from '../standIns/pretendStore';

const services = {
  ...createPhoneServices(),
  billing: createPretendStore().billing,
};

storeFor(services);

const Root = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Root);
