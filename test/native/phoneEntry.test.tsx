import {name} from '../../app.json';
import {installNotifeePhone} from '../platform/support/notifeePhone';
import {SYSTEMS, type System} from '../platform/support/system';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-file-access', () =>
  require('react-native-file-access/jest/mock'),
);

// Each runtime loads its own.
const disk = () => require('../support/disk').disk;

/** Runs index.js in a new JavaScript runtime, as a phone does before it shows anything. */
async function runEntry(system: System, stored = new Map()) {
  jest.resetModules();
  const phone = installNotifeePhone(system);
  const {AppRegistry, NativeModules} = require('react-native');
  // These libraries export no mock, so their own JavaScript runs over empty native modules.
  Object.assign(NativeModules, {
    RNShare: {getConstants: () => ({})},
    RNDocumentPicker: {},
    RNCWebViewModule: {},
  });
  disk().values = stored;
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, provideRoot] = register.mock.calls.find(([key]) => key === name);
  return {phone, Root: provideRoot()};
}

async function installAndOnboard(system: System) {
  const {phone, Root} = await runEntry(system);
  const {
    fireEvent,
    render,
    waitFor,
  } = require('@testing-library/react-native/pure');
  const app = render(<Root />);
  async function press(...buttons: string[]) {
    for (const button of buttons) {
      fireEvent.press(await app.findByText(button, {}, {timeout: 20_000}));
    }
  }
  await press('Next', 'Next', 'Allow notifications');
  await app.findByText('Money at Risk', {}, {timeout: 20_000});

  async function addGiftCard() {
    await press('Gift card');
    fireEvent.changeText(await app.findByLabelText('Amount'), '50');
    await press('90 days', 'Save');
    await waitFor(() => expect(phone.pending()).toHaveLength(4), {
      timeout: 20_000,
    });
  }
  return {phone, app, addGiftCard};
}

it.each(SYSTEMS)(
  'on %s a fresh install reaches the Ledger, and its first ticket gets reminders',
  async system => {
    const {phone, app, addGiftCard} = await installAndOnboard(system);
    await addGiftCard();
    await app.unmountAsync();

    expect(phone.pending().map(({message}) => message.title)).toContain(
      '$50 gift card expires in 7 days',
    );
  },
);

it('on android a delivery refills the reminders with no screen', async () => {
  const before = await installAndOnboard('android');
  await before.addGiftCard();
  await before.app.unmountAsync();
  const [first, ...later] = before.phone.pending();

  const {phone} = await runEntry('android', disk().values);
  Object.assign(phone.state, {permission: 'granted', isInFront: false});
  phone.triggers.set(first.id, before.phone.triggers.get(first.id));
  await phone.deliver(first.id);

  expect(phone.pending()).toEqual(expect.arrayContaining(later));
});
