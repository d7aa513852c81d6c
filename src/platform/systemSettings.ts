import notifee from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import type {SystemSettings} from '@services/device';
import {ANDROID_12, isAndroidFrom} from './androidVersion';

export const phoneSettings: SystemSettings = {
  pausesUnusedApps: isAndroidFrom(ANDROID_12),
  // Android's page has the app's switch and the channel's. On iOS notifee opens nothing.
  openNotifications: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),
  // The switch is on the App info page.
  openAppPausing: () => Linking.openSettings(),
};
