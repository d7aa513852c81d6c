import {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  TriggerType,
  type AndroidChannel,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {strings} from '@constants/languages';
import {NAVY} from '@constants/theme';
import {
  notificationIdOf,
  type ReminderMessage,
  type Slot,
} from '@domain/reminders/reminder';

// Android 8 and later take these from the channel, older ones from each notification.
const ANDROID_ALERT = {
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.PRIVATE,
  sound: 'default',
};

/** Android fixes a channel's sound and importance for good when it first sees the id. */
export const CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: strings.reminders.channelName,
  ...ANDROID_ALERT,
};

// Notifee reads Android's text as HTML, which would swallow a title like "<Gift>".
const asPlainText = (text: string): string =>
  Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;

export const notificationOf = (
  itemId: string | null,
  slot: Slot,
  fireAt: number,
  message: ReminderMessage,
): Notification => ({
  id: notificationIdOf(itemId, slot),
  title: asPlainText(message.title),
  body: asPlainText(message.body),
  data: {fireAt: String(fireAt), ...(itemId === null ? {} : {itemId})},
  android: {
    ...ANDROID_ALERT,
    channelId: CHANNEL.id,
    category: AndroidCategory.REMINDER,
    smallIcon: 'ic_notification',
    color: NAVY,
    // "Expires in 7 days" misleads unless it shows when it was said.
    showTimestamp: true,
    pressAction: {id: 'default', launchActivity: 'default'},
  },
  ios: {
    sound: 'default',
    foregroundPresentationOptions: {
      banner: true,
      list: true,
      sound: true,
      badge: false,
    },
  },
});

/** The one alarm type that wakes a dozing phone without the exact-alarm permission. */
export const triggerAt = (fireAt: number): TimestampTrigger => ({
  type: TriggerType.TIMESTAMP,
  timestamp: fireAt,
  alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
});

export const itemIdOf = ({data}: Notification): string | null =>
  typeof data?.itemId === 'string' ? data.itemId : null;

/** An id comes back when a ticket's date moves, so it takes the time to name one delivery. */
export const deliveryOf = ({id, data}: Notification): string =>
  `${id}@${data?.fireAt}`;
