import notifee, {EventType, type Event} from '@notifee/react-native';
import type {Reminders} from '@services/reminders';
import {CHANNEL, notificationOf, triggerAt} from './notification';
import {readPermission, requestPermission} from './permission';
import {createTaps} from './taps';

const MAX_LOOKS = 20;

// Android answers before it has deleted its record. Should that land after the
// same id is scheduled again, the new alarm would go off with nothing to show.
async function cancel(notificationId: string): Promise<void> {
  await notifee.cancelTriggerNotification(notificationId);
  for (let look = 0; look < MAX_LOOKS; look++) {
    if (!(await notifee.getTriggerNotificationIds()).includes(notificationId)) {
      return;
    }
  }
}

/** Call it once, from the entry file: notifee keeps one background handler. */
export function createNotifeeReminders(): Reminders {
  const taps = createTaps();
  const deliveryListeners = new Set<() => Promise<void>>();

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) {
      taps.report(detail.notification);
    } else if (type === EventType.DELIVERED) {
      // React Native never finishes a background task that rejects.
      await Promise.allSettled(
        [...deliveryListeners].map(listener => listener()),
      );
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async schedule(itemId, offset, fireAt, message) {
      if ((await readPermission()) !== 'granted') {
        return null;
      }
      await notifee.createChannel(CHANNEL);
      return notifee.createTriggerNotification(
        notificationOf(itemId, offset, fireAt, message),
        triggerAt(fireAt),
      );
    },
    cancel,
    cancelAll: () => notifee.cancelAllNotifications(),
    pendingIds: () => notifee.getTriggerNotificationIds(),
    permission: readPermission,
    requestPermission,
    onTap: taps.subscribe,
    onDelivered(listener) {
      deliveryListeners.add(listener);
      return () => {
        deliveryListeners.delete(listener);
      };
    },
  };
}
