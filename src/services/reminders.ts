import type {ReminderMessage, Slot} from '@domain/reminders/reminder';
import type {Unsubscribe} from './subscription';

/**
 * `denied` includes a blocked channel. `unclear` is Android's answer, which is
 * the same before the holder has been asked as after a refusal.
 */
export type Permission = 'granted' | 'notAsked' | 'denied' | 'unclear';

export interface Reminders {
  /**
   * Gives the notification's id, or null without permission. Replaces what is
   * pending for the same item and offset. Rejects a time that is not ahead.
   */
  schedule(
    itemId: string | null,
    offset: Slot,
    fireAt: number,
    message: ReminderMessage,
  ): Promise<string | null>;
  /** Withdraws a pending notification. An unknown id is no error. */
  cancel(notificationId: string): Promise<void>;
  /** Removes every pending and every delivered notification. */
  cancelAll(): Promise<void>;
  /** Those not yet delivered. After a force-stop Android still lists alarms that it has dropped. */
  pendingIds(): Promise<string[]>;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Each tap is told once. One that came before any listener waits for the first. */
  onTap(listener: (itemId: string | null) => void): Unsubscribe;
  /** Android keeps the app awake, with no screen, until the listener has finished. */
  onDelivered(listener: () => Promise<void>): Unsubscribe;
}
