import {getCurrencies, getLocales} from 'react-native-localize';
import {v4 as randomId} from 'uuid';
import type {Day} from '@domain/days';
import type {ItemsById} from '@domain/items/item';
import {isCurrency} from '@domain/money/currencies';
import type {RateCache} from '@domain/money/rates';
import type {ReminderRecord} from '@domain/reminders/reminder';
import {startingSettings, type Settings} from '@domain/settings';
import type {Permission} from '@services/reminders';

/** What Delete all data takes back to its start. */
interface HolderState {
  items: ItemsById;
  settings: Settings;
  rates: RateCache | null;
  reminders: ReminderRecord[];
  /** Wanted reminders that the phone refused on the last try. */
  refusedReminderIds: string[];
  setAsideCount: number;
  isPermissionBannerDismissed: boolean;
}

interface Region {
  locale: string;
  deviceCurrency: string;
}

export interface AppState extends HolderState, Region {
  phase: 'loading' | 'ready' | 'unreadable' | 'tooNew';
  today: Day;
  /** Null until the phone has answered. */
  permission: Permission | null;
}

export const readRegion = (): Region => ({
  // react-native-localize calls Latin America "UN", which Intl would format as Spain.
  locale: getLocales()[0]?.languageTag.replace(/-UN$/, '-419') ?? 'en-US',
  deviceCurrency: getCurrencies().find(isCurrency) ?? 'USD',
});

export const freshHolderState = (): HolderState => ({
  items: new Map(),
  settings: startingSettings(readRegion().deviceCurrency, randomId()),
  rates: null,
  reminders: [],
  refusedReminderIds: [],
  setAsideCount: 0,
  isPermissionBannerDismissed: false,
});
