import {addDays, type Day} from '@domain/days';
import {
  isActive,
  isRescued,
  type Item,
  type ItemsById,
  type RescuedItem,
} from '@domain/items/item';
import {ledgerOf, type Ledger} from '@domain/items/ledger';
import {moneyRescued} from '@domain/items/rescue';
import {FREE_TICKETS} from '@domain/items/ticketLimit';
import {memoizeLast} from '@domain/memoize';
import {totalIn, type PerEuro, type Total} from '@domain/money/rates';
import {compareText} from '@domain/text';
import type {AppState} from './state';

// Android starts pausing an unused app after about three months.
const DISTANT_DAYS = 60;

const NO_RATES: PerEuro = {};

const ratesOf = (state: AppState): PerEuro => state.rates?.perEuro ?? NO_RATES;

const ledger = memoizeLast(
  (items: ItemsById, today: Day, home: string, perEuro: PerEuro) =>
    ledgerOf(
      [...items.values()].filter(item => isActive(item, today)),
      today,
      home,
      perEuro,
    ),
);

const rescues = memoizeLast((items: ItemsById) =>
  [...items.values()]
    .filter(isRescued)
    .sort(
      (a, b) =>
        compareText(b.rescuedAt, a.rescuedAt) ||
        compareText(b.updatedAt, a.updatedAt),
    ),
);

const rescuedTotal = memoizeLast(
  (items: ItemsById, home: string, perEuro: PerEuro) =>
    totalIn(
      [...items.values()].filter(isRescued).map(moneyRescued),
      home,
      perEuro,
    ),
);

export const selectLedger = (state: AppState): Ledger =>
  ledger(state.items, state.today, state.settings.homeCurrency, ratesOf(state));

/** Newest first. */
export const selectRescues = (state: AppState): RescuedItem[] =>
  rescues(state.items);

export const selectRescuedTotal = (state: AppState): Total =>
  rescuedTotal(state.items, state.settings.homeCurrency, ratesOf(state));

export function selectActiveItem(
  state: AppState,
  id: string,
): Item | undefined {
  const item = state.items.get(id);
  return item && isActive(item, state.today) ? item : undefined;
}

export function selectRescuedItem(
  state: AppState,
  id: string,
): RescuedItem | undefined {
  const item = state.items.get(id);
  return item && isRescued(item) ? item : undefined;
}

export const selectHasPlus = (state: AppState): boolean =>
  state.settings.plusUnlocked;

export const selectActiveCount = (state: AppState): number =>
  selectLedger(state).items.length;

export const selectCanAdd = (state: AppState): boolean =>
  selectHasPlus(state) || selectActiveCount(state) < FREE_TICKETS;

/** What it takes for reminders to arrive: nothing, the system's prompt, or a trip to its settings. */
export function selectPermissionNeed({
  permission,
  settings,
}: AppState): 'none' | 'prompt' | 'systemSettings' {
  switch (permission) {
    case null:
    case 'granted':
      return 'none';
    case 'notAsked':
      return 'prompt';
    case 'unclear':
      return settings.permissionAsked ? 'systemSettings' : 'prompt';
    case 'denied':
      return 'systemSettings';
  }
}

export function selectHasDistantTicket(state: AppState): boolean {
  const last = selectLedger(state).items.at(-1);
  return (
    last !== undefined && last.expiresOn > addDays(state.today, DISTANT_DAYS)
  );
}
