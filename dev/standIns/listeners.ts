import type {Unsubscribe} from '@services/subscription';

export function listenTo<Listener>(
  listeners: Set<Listener>,
): (listener: Listener) => Unsubscribe {
  return listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
}
