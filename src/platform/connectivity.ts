import NetInfo from '@react-native-community/netinfo';
import {Platform} from 'react-native';
import type {Connectivity} from '@services/device';

// Left alone, NetInfo polls a Google address on iOS and the page's own in a browser.
NetInfo.configure({reachabilityShouldRun: () => false});

export const deviceConnectivity: Connectivity = {
  async isOffline() {
    // `fetch` would answer from the last event, which a sleeping app can miss.
    const state = await NetInfo.refresh().catch(() => null);
    // Android calls any network that it cannot name disconnected.
    const isGuess = Platform.OS === 'android' && state?.type === 'unknown';
    return state?.isConnected === false && !isGuess;
  },
};
