import fc from 'fast-check';
import {disk} from './disk';
import {region} from './region';

let mockIdsGiven = 0;

fc.configureGlobal({seed: 20270301});

jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('./disk').asyncStorage,
);
jest.mock('react-native-localize', () => require('./region').localize);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'cGljdHVyZQ=='),
}));
// Ids settle ties, so random ones would keep a seed from repeating its run.
jest.mock('uuid', () => ({
  v4: () =>
    `ffffffff-0000-4000-8000-${String(++mockIdsGiven).padStart(12, '0')}`,
}));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./Modal'));

beforeEach(() => {
  disk.reset();
  region.reset();
});
