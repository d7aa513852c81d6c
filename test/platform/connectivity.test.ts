import {runAs, settle} from './support/system';

/** NetInfo's own JavaScript runs, over a phone that gives this answer. */
function connectivityOn(system, getCurrentState) {
  jest.resetModules();
  runAs(system);
  require('react-native').NativeModules.RNCNetInfo = {
    getCurrentState,
    configure() {},
    addListener() {},
    removeListeners() {},
  };
  return require('@platform/connectivity').deviceConnectivity;
}

const WIFI = {type: 'wifi', isConnected: true};
const NONE = {type: 'none', isConnected: false};

beforeEach(() => {
  global.fetch = jest.fn(() => new Promise(() => {}));
});

it.each([
  ['ios', NONE, true],
  ['ios', WIFI, false],
  ['ios', {type: 'unknown', isConnected: null}, false],
  ['android', NONE, true],
  ['android', {...WIFI, isInternetReachable: false}, false],
  ['android', {type: 'unknown', isConnected: false}, false],
])('on %s takes %j as offline: %s', async (system, state, isOffline) => {
  expect(await connectivityOn(system, async () => state).isOffline()).toBe(
    isOffline,
  );
});

it('asks the phone afresh each time', async () => {
  let state = NONE;
  const connectivity = connectivityOn('ios', async () => state);
  await connectivity.isOffline();
  state = WIFI;

  expect(await connectivity.isOffline()).toBe(false);
});

it('makes no request of its own', async () => {
  await connectivityOn('ios', async () => WIFI).isOffline();
  await settle();

  expect(fetch).not.toHaveBeenCalled();
});
