import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {App} from '../../App';
import {namePattern} from '../../dev/drive/namePattern';
import {TestPhone} from './TestPhone';
import {storeOnDisk} from './tickets';

export let phone: TestPhone;

let running;

beforeEach(() => {
  jest.useFakeTimers();
  phone = new TestPhone();
  running = undefined;
});

export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Does something outside the app, and lets the app answer. */
export async function meanwhile(happen: () => unknown) {
  await act(async () => {
    happen();
  });
  await wait();
}

/** Starts the app afresh on whatever the phone holds. */
export async function launch(services = {}, whileClosed = () => {}) {
  running?.unmount();
  whileClosed();
  running = render(<App services={{...phone.newRun(), ...services}} />);
  await wait();
}

export async function launchWith(items, {plus = false, ...settings} = {}) {
  if (plus) {
    phone.store.approve();
  }
  storeOnDisk(items, {plusUnlocked: plus, ...settings});
  await launch();
}

export async function leaveAndReturn(whileAway = () => {}) {
  await meanwhile(() => phone.setInFront(false));
  await meanwhile(whileAway);
  await meanwhile(() => phone.setInFront(true));
}

const topLayer = () => {
  const sheet = screen.queryByTestId('sheet');
  return sheet ? within(sheet) : screen;
};

export const control = (name, role = 'button') =>
  topLayer().getByRole(role, {name: namePattern(name)});

export const hasControl = name =>
  topLayer().queryAllByRole('button', {name: namePattern(name)}).length > 0;

export const shows = text => screen.queryAllByText(text).length > 0;

export const field = name =>
  topLayer()
    .getAllByLabelText(name)
    .find(element => element.type === 'TextInput');

export const press = (name, role) =>
  meanwhile(() => fireEvent.press(control(name, role)));

export async function tap(...names) {
  for (const name of names) {
    await press(name, 'button');
  }
}

export const doubleTap = name =>
  meanwhile(() => {
    const button = control(name);
    fireEvent.press(button);
    fireEvent.press(button);
  });

export const goTo = tab => press(tab, 'tab');

export async function type(fields) {
  for (const [name, text] of Object.entries(fields)) {
    await meanwhile(() => fireEvent.changeText(field(name), text));
  }
}

export async function pick(name, value) {
  await tap(name);
  await meanwhile(() => fireEvent(screen.getByTestId('picker'), 'pick', value));
}

export async function chooseCurrency(code, name = 'Currency') {
  await tap(name);
  await type({'Search currencies': code});
  await tap(code);
}

/** What a swipe offers, as a screen reader reaches it. */
export const rowAction = (row, actionName) =>
  meanwhile(() =>
    fireEvent(control(row), 'accessibilityAction', {nativeEvent: {actionName}}),
  );

export const rows = () =>
  screen
    .queryAllByRole('button', {name: /, (Today|\S+ days?)$/})
    .map(row => row.props.accessibilityLabel);

export const moneyAtRisk = () =>
  within(screen.getByTestId('money-at-risk')).getByText(/./).props.children;

export const pendingTitles = () =>
  phone.tray.pending().map(({message}) => message.title);

export async function addGiftCard(amount, expiresOn, fields = {}) {
  await tap('Add ticket', 'Gift card');
  await type({Amount: amount, ...fields});
  await pick('Expiry date', expiresOn);
  await tap('Save');
}
