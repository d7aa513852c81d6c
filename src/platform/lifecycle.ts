import {AppState} from 'react-native';
import type {Lifecycle} from '@services/device';

// At launch the state can be unknown, which must not leave the app covered.
const isFront = (state: string | null | undefined): boolean =>
  state !== 'background' && state !== 'inactive';

export const deviceLifecycle: Lifecycle = {
  isInFront: () => isFront(AppState.currentState),
  onChange(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(isFront(state)),
    );
    return () => subscription.remove();
  },
};
