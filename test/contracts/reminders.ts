import {DAY_MS} from '@domain/days';
import {
  notificationIdOf,
  type ReminderMessage,
  type Slot,
} from '@domain/reminders/reminder';
import type {Reminders} from '@services/reminders';

export interface RemindersHarness {
  reminders: Reminders;
  now(): number;
  /** A holder who has not been asked says yes when asked. */
  setPermission(permission: 'granted' | 'notAsked' | 'denied'): unknown;
  pending(): {
    id: string;
    itemId: string | null;
    fireAt: number;
    message: ReminderMessage;
  }[];
  /** Shows a pending notification. The contract awaits this and `tap`. */
  deliver(id: string): unknown;
  tap(id: string): unknown;
}

const MESSAGE = {
  title: '$300 flight credit expires in 7 days',
  body: 'Flight credit · Northwind Air',
};

/** What every version of `Reminders` must do. Each test gets a new harness. */
export function describeRemindersContract(
  name: string,
  makeHarness: () => RemindersHarness | Promise<RemindersHarness>,
): void {
  describe(`Reminders: ${name}`, () => {
    let phone: RemindersHarness;
    let reminders: Reminders;
    let start: number;

    const inDays = (days: number) => start + days * DAY_MS;
    const schedule = (
      itemId: string | null,
      slot: Slot,
      days = 1,
      message = MESSAGE,
    ) => reminders.schedule(itemId, slot, inDays(days), message);

    async function deliverAndTap(itemId: string | null, slot: Slot, days = 1) {
      await schedule(itemId, slot, days);
      await phone.deliver(notificationIdOf(itemId, slot));
      await phone.tap(notificationIdOf(itemId, slot));
    }

    beforeEach(async () => {
      phone = await makeHarness();
      reminders = phone.reminders;
      start = phone.now();
      phone.setPermission('granted');
    });

    it('holds a reminder under its stable id, with its time and words', async () => {
      const id = await schedule('a', 'd7');

      expect(id).toBe(notificationIdOf('a', 'd7'));
      expect(phone.pending()).toMatchObject([
        {id, itemId: 'a', fireAt: inDays(1), message: MESSAGE},
      ]);
      expect(await reminders.pendingIds()).toEqual([id]);
    });

    it('shows words as they were written', async () => {
      const message = {
        title: '<Gift> &amp; €5',
        body: 'B&Q <b>20%</b> 🎁 متجر',
      };
      await schedule('a', 'd7', 1, message);

      expect(phone.pending()).toMatchObject([{message}]);
    });

    it('replaces what is pending for the same ticket and slot', async () => {
      const message = {
        ...MESSAGE,
        title: '$60 flight credit expires in 7 days',
      };
      await schedule('a', 'd7', 1);
      await schedule('a', 'd7', 2, message);

      expect(phone.pending()).toMatchObject([{fireAt: inDays(2), message}]);
    });

    it('holds fifty at once', async () => {
      for (let ticket = 0; ticket < 25; ticket++) {
        await schedule(`ticket-${ticket}`, 'd1');
        await schedule(`ticket-${ticket}`, 'd0', 2);
      }

      expect(new Set(await reminders.pendingIds()).size).toBe(50);
    });

    it.each([0, -1])(
      'rejects a time %d days ahead, and keeps what was pending',
      async days => {
        await schedule('a', 'd7');

        await expect(schedule('a', 'd7', days)).rejects.toThrow();
        expect(phone.pending()).toMatchObject([{fireAt: inDays(1)}]);
      },
    );

    it('cancels one and leaves the others', async () => {
      await schedule('a', 'd7');
      const kept = await schedule('a', 'd1');
      await reminders.cancel(notificationIdOf('a', 'd7'));
      await reminders.cancel('unknown');

      expect(await reminders.pendingIds()).toEqual([kept]);
    });

    it('holds one that is scheduled again straight after being cancelled', async () => {
      const id = notificationIdOf('a', 'd7');
      await schedule('a', 'd7');
      await reminders.cancel(id);
      await schedule('a', 'd7', 2);

      expect(await reminders.pendingIds()).toEqual([id]);
      expect(phone.pending()).toMatchObject([{fireAt: inDays(2)}]);
    });

    it('cancels all', async () => {
      await schedule('a', 'd7');
      await schedule(null, 'notice');
      await reminders.cancelAll();

      expect(await reminders.pendingIds()).toEqual([]);
    });

    it.each(['notAsked', 'denied'] as const)(
      'schedules nothing while permission is %s',
      async permission => {
        phone.setPermission(permission);

        expect([permission, 'unclear']).toContain(await reminders.permission());
        expect(await schedule('a', 'd7')).toBeNull();
        expect(phone.pending()).toEqual([]);
      },
    );

    it('has permission once the holder allows it', async () => {
      phone.setPermission('notAsked');

      expect(await reminders.requestPermission()).toBe('granted');
      expect(await reminders.permission()).toBe('granted');
    });

    it('stays denied when asked again after a refusal', async () => {
      phone.setPermission('denied');

      expect(await reminders.requestPermission()).toBe('denied');
    });

    it('tells of a delivery until unsubscribed, and no longer lists it', async () => {
      const listener = jest.fn(async () => {});
      await schedule('a', 'd7');
      await schedule('a', 'd1', 7);
      const unsubscribe = reminders.onDelivered(listener);
      await phone.deliver(notificationIdOf('a', 'd7'));
      unsubscribe();
      await phone.deliver(notificationIdOf('a', 'd1'));

      expect(listener).toHaveBeenCalledTimes(1);
      expect(await reminders.pendingIds()).toEqual([]);
    });

    it('tells each tap once, with no ticket for the notice', async () => {
      const listener = jest.fn();
      reminders.onTap(listener);
      await deliverAndTap('a', 'd7');
      await deliverAndTap(null, 'notice', 2);

      expect(listener.mock.calls).toEqual([['a'], [null]]);
    });

    it('tells a tap on a later reminder that has the same id', async () => {
      const listener = jest.fn();
      reminders.onTap(listener);
      await deliverAndTap('a', 'd7', 1);
      await deliverAndTap('a', 'd7', 30);

      expect(listener.mock.calls).toEqual([['a'], ['a']]);
    });

    it('keeps a tap that nobody heard for the next listener alone', async () => {
      const [gone, first, second] = [jest.fn(), jest.fn(), jest.fn()];
      reminders.onTap(gone)();
      await deliverAndTap('a', 'd7');
      reminders.onTap(first);
      reminders.onTap(second);
      // Gives a version that asks the phone time to answer.
      await reminders.permission();

      expect(gone).not.toHaveBeenCalled();
      expect(first.mock.calls).toEqual([['a']]);
      expect(second).not.toHaveBeenCalled();
    });
  });
}
