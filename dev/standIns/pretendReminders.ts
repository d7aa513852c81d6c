import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  notificationIdOf,
  type ReminderMessage,
} from '@domain/reminders/reminder';
import type {Permission, Reminders} from '@services/reminders';
import {listenTo} from './listeners';

export interface PretendNotification {
  id: string;
  itemId: string | null;
  fireAt: number;
  message: ReminderMessage;
}

interface TrayState {
  permission: Permission;
  /** What the holder says to the system's prompt. */
  answer: 'granted' | 'denied';
  pending: PretendNotification[];
  delivered: PretendNotification[];
}

export interface PretendReminders {
  reminders: Reminders;
  state: StoreApi<TrayState>;
  deliver(id: string): Promise<unknown>;
  deliverDue(): void;
  dismiss(id: string): void;
  tap(id: string): void;
}

const without = (
  list: PretendNotification[],
  id: string,
): PretendNotification[] => list.filter(each => each.id !== id);

export function createPretendReminders(now: () => number): PretendReminders {
  const state = createStore<TrayState>(() => ({
    permission: 'notAsked',
    answer: 'granted',
    pending: [],
    delivered: [],
  }));
  const {getState: get, setState: set} = state;
  const tapListeners = new Set<(itemId: string | null) => void>();
  const deliveryListeners = new Set<() => Promise<void>>();
  const untoldTaps: (string | null)[] = [];

  function tellTaps(): void {
    if (tapListeners.size > 0) {
      untoldTaps
        .splice(0)
        .forEach(itemId => tapListeners.forEach(listener => listener(itemId)));
    }
  }

  const reminders: Reminders = {
    async schedule(itemId, offset, fireAt, message) {
      if (get().permission !== 'granted') {
        return null;
      }
      if (fireAt <= now()) {
        throw new RangeError('A reminder must lie ahead.');
      }
      const id = notificationIdOf(itemId, offset);
      set({
        pending: [
          ...without(get().pending, id),
          {id, itemId, fireAt, message},
        ].sort((a, b) => a.fireAt - b.fireAt),
      });
      return id;
    },
    cancel: async id => set({pending: without(get().pending, id)}),
    cancelAll: async () => set({pending: [], delivered: []}),
    pendingIds: async () => get().pending.map(({id}) => id),
    permission: async () => get().permission,
    async requestPermission() {
      if (get().permission === 'notAsked') {
        set({permission: get().answer});
      }
      return get().permission;
    },
    onTap(listener) {
      const unsubscribe = listenTo(tapListeners)(listener);
      tellTaps();
      return unsubscribe;
    },
    onDelivered: listenTo(deliveryListeners),
  };

  function deliver(id: string): Promise<unknown> {
    const {pending, delivered, permission} = get();
    const shown =
      permission === 'granted' ? pending.filter(each => each.id === id) : [];
    set({
      pending: without(pending, id),
      delivered: [...shown, ...without(delivered, id)],
    });
    return Promise.all([...deliveryListeners].map(listener => listener()));
  }

  const dismiss = (id: string): void =>
    set({delivered: without(get().delivered, id)});

  return {
    reminders,
    state,
    deliver,
    dismiss,
    deliverDue: () =>
      get()
        .pending.filter(({fireAt}) => fireAt <= now())
        .forEach(({id}) => deliver(id)),
    tap(id) {
      untoldTaps.push(
        ...get()
          .delivered.filter(each => each.id === id)
          .map(({itemId}) => itemId),
      );
      dismiss(id);
      tellTaps();
    },
  };
}
