import {fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, Linking, Platform} from 'react-native';
import {
  control,
  goTo,
  hasControl,
  launchWith,
  meanwhile,
  shows,
  tap,
  type,
} from '../support/app';
import {goBackInSite} from '../support/views';

const site = () => screen.getByTestId('site');
const siteTells = (event, ...details) =>
  meanwhile(() => fireEvent(site(), event, ...details));

async function openIndiana() {
  await launchWith([], {state: 'IN'});
  await goTo('Unclaimed');
  await tap('Open official site');
}

test('lists 54 programs, each on a government host', async () => {
  await launchWith([]);
  await goTo('Unclaimed');
  expect(screen.getAllByRole('button', {name: /\.gov(\.vi)?$/})).toHaveLength(
    54,
  );
});

test('the state follows Settings, and looking at another leaves Settings alone', async () => {
  await launchWith([], {state: 'CA'});
  await goTo('Unclaimed');
  await tap('State, California', 'Alaska');
  expect(hasControl('State, Alaska')).toBe(true);

  await goTo('Settings');
  await tap('State, California');
  await type({'Search states': 'tx'});
  await tap('Texas');
  await goTo('Unclaimed');
  expect(hasControl('State, Texas')).toBe(true);
});

test('the browser names the host that is really on show, and can go back or hand it over', async () => {
  Linking.openURL.mockResolvedValue(undefined);
  await openIndiana();
  expect(control('Loading the page', 'progressbar')).toBeOnTheScreen();
  expect(control('Back')).toBeDisabled();

  const url = 'https://in.gov@claims.example/find?email=me@in.gov';
  await siteTells('shown', {url, canGoBack: true});
  expect(screen.getByRole('heading')).toHaveTextContent('claims.example');
  await tap('Back', 'Open in browser', 'Close');
  expect(goBackInSite).toHaveBeenCalledTimes(1);
  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
  expect(shows('Searching and claiming are free')).toBe(true);
});

test("Android's Back goes back a page before it leaves the site", async () => {
  await openIndiana();
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await siteTells('shown', {url: 'https://in.gov/claim', canGoBack: true});
  android.restore();

  const [, pressBack] = listen.mock.lastCall;
  goBackInSite.mockClear();
  expect(pressBack()).toBe(true);
  expect(goBackInSite).toHaveBeenCalledTimes(1);
});

test('a page that fails can be retried, and a blocked link is explained', async () => {
  await openIndiana();
  const {url} = site().props;
  await siteTells('failed');
  expect(shows('This page didn’t load')).toBe(true);
  await tap('Retry');
  expect(site().props.url).toBe(url);

  await siteTells('blocked');
  expect(shows(/isn’t a secure web page/)).toBe(true);
});
