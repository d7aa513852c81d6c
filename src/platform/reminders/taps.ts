import notifee, {type Notification} from '@notifee/react-native';
import type {Reminders} from '@services/reminders';
import {deliveryOf, itemIdOf} from './notification';

interface Taps {
  report(notification: Notification): void;
  subscribe: Reminders['onTap'];
}

/** Notifee can tell of one tap twice, as an event and as the launch. This tells it once. */
export function createTaps(): Taps {
  const listeners = new Set<(itemId: string | null) => void>();
  const reported = new Set<string>();
  const waiting: (string | null)[] = [];

  function tellWaiting(): void {
    if (listeners.size > 0) {
      for (const itemId of waiting.splice(0)) {
        listeners.forEach(listener => listener(itemId));
      }
    }
  }

  function report(notification: Notification): void {
    const delivery = deliveryOf(notification);
    if (!reported.has(delivery)) {
      reported.add(delivery);
      waiting.push(itemIdOf(notification));
      tellWaiting();
    }
  }

  // Android drops the event of a tap that comes while JavaScript is starting.
  async function reportLaunch(): Promise<void> {
    const launch = await notifee.getInitialNotification();
    // One without a press action is only the activity's old intent, which
    // Android hands back whenever the app is reopened from recents.
    if (launch?.pressAction) {
      report(launch.notification);
    }
  }

  return {
    report,
    subscribe(listener) {
      listeners.add(listener);
      tellWaiting();
      // At worst the app opens on the Ledger.
      reportLaunch().catch(() => {});
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
