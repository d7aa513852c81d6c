import {installNotifeePhone} from './support/notifeePhone';

function launch(system, androidApi?) {
  jest.resetModules();
  const {native} = installNotifeePhone(system, androidApi);
  return {
    settings: require('@platform/systemSettings').phoneSettings,
    openAppPage: require('react-native').Linking.openSettings,
    openNotificationsPage: native.openNotificationSettings,
  };
}

it.each([
  ['ios', undefined, false],
  ['android', 30, false],
  ['android', 31, true],
])('%s %s pauses unused apps: %s', (system, api, pauses) => {
  expect(launch(system, api).settings.pausesUnusedApps).toBe(pauses);
});

it("opens the app's own settings for notifications on iOS", async () => {
  const {settings, openAppPage} = launch('ios');
  await settings.openNotifications();

  expect(openAppPage).toHaveBeenCalledTimes(1);
});

it('opens the notifications page, and App info for pausing, on Android', async () => {
  const {settings, openAppPage, openNotificationsPage} = launch('android');

  await settings.openNotifications();
  expect(openNotificationsPage).toHaveBeenCalledTimes(1);
  expect(openAppPage).not.toHaveBeenCalled();
  await settings.openAppPausing();
  expect(openAppPage).toHaveBeenCalledTimes(1);
});
