import notifee, {AuthorizationStatus} from '@notifee/react-native';
import type {Permission} from '@services/reminders';
import {ANDROID_13, isAndroidFrom} from '../androidVersion';
import {CHANNEL} from './notification';

export async function readPermission(): Promise<Permission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'notAsked';
    case AuthorizationStatus.DENIED:
      // An older Android has no prompt, so there the holder must have turned them off.
      return isAndroidFrom(ANDROID_13) ? 'unclear' : 'denied';
    case AuthorizationStatus.AUTHORIZED:
    case AuthorizationStatus.PROVISIONAL:
      return (await notifee.isChannelBlocked(CHANNEL.id))
        ? 'denied'
        : 'granted';
  }
}

export async function requestPermission(): Promise<Permission> {
  await notifee.requestPermission({
    alert: true,
    sound: true,
    badge: false,
    carPlay: false,
  });
  const permission = await readPermission();
  return permission === 'unclear' ? 'denied' : permission;
}
