import {v4 as randomId} from 'uuid';
import {checkDraft, type Draft} from '@domain/items/draft';
import {
  applyChange,
  edited,
  isRescued,
  withStatusOn,
  type Item,
  type ItemChange,
} from '@domain/items/item';
import {canUse, rescue, undoRescue, type Use} from '@domain/items/rescue';
import {passesFreeLimit} from '@domain/items/ticketLimit';
import {fail, succeed} from '@domain/result';
import {toTimestamp} from '@domain/schemas';
import type {Writer} from '@storage/storage';
import type {Core, Outcome} from '../core';
import type {SyncReminders} from '../reminders/reminderSync';
import {selectHasPlus, selectRescuedItem} from '../selectors';

export interface ItemActions {
  /** Adds or edits. A form keeps one id, so saving it twice makes one ticket. */
  saveItem(
    id: string,
    draft: Draft,
  ): Outcome<void, 'invalid' | 'gone' | 'limit'>;
  deleteItem(id: string): Outcome<Item, 'gone'>;
  undoDelete(item: Item): Outcome;
  /** Gives the id of the rescue. Refused if the ticket has changed since, so a repeat splits nothing twice. */
  rescueItem(seen: Item, use: Use): Outcome<string, 'invalid' | 'gone'>;
  /** An undo offered on the spot is never held back by the ticket limit. */
  undoRescue(
    id: string,
    options: {onTheSpot: boolean},
  ): Outcome<void, 'gone' | 'limit'>;
}

export function createItemActions(
  {services: {clock}, get, set, log, transact}: Core,
  syncReminders: SyncReminders,
): ItemActions {
  const needsPlus = (change: ItemChange): boolean =>
    !selectHasPlus(get()) &&
    passesFreeLimit(get().items, change, clock.today());

  async function commit(writer: Writer, change: ItemChange): Promise<void> {
    await writer.change(change);
    set({items: applyChange(get().items, change)});
    syncReminders();
  }

  return {
    saveItem: (id, draft) =>
      transact(async writer => {
        const saved = get().items.get(id);
        if (saved && isRescued(saved)) {
          return fail('gone');
        }
        const details = checkDraft(draft, {
          today: clock.today(),
          locale: get().locale,
          saved,
        });
        if (!details.ok) {
          return fail('invalid');
        }
        const createdAt = toTimestamp(clock.now());
        const item: Item = saved
          ? edited(saved, {...details.value, status: 'active'}, clock.now())
          : {
              id,
              ...details.value,
              status: 'active',
              createdAt,
              updatedAt: createdAt,
            };
        const change = {put: [item], remove: []};
        if (needsPlus(change)) {
          return fail('limit');
        }
        await commit(writer, change);
        if (!saved) {
          // A new ticket that would get no reminder is worth saying so again.
          set({isPermissionBannerDismissed: false});
          log('ticket_added');
        }
        return succeed(undefined);
      }),

    deleteItem: id =>
      transact(async writer => {
        const item = get().items.get(id);
        if (!item) {
          return fail('gone');
        }
        await commit(writer, {put: [], remove: [id]});
        return succeed(item);
      }),

    undoDelete: item =>
      transact(async writer => {
        if (!get().items.has(item.id)) {
          await commit(writer, {
            put: [withStatusOn(item, clock.today())],
            remove: [],
          });
        }
        return succeed(undefined);
      }),

    rescueItem: (seen, use) =>
      transact(async writer => {
        const item = get().items.get(seen.id);
        if (item?.updatedAt !== seen.updatedAt || isRescued(item)) {
          return fail('gone');
        }
        if (!canUse(use.usedMinor, item)) {
          return fail('invalid');
        }
        const {rescued, rest} = rescue(item, use, randomId(), clock.now());
        await commit(writer, {
          put: rest ? [rescued, rest] : [rescued],
          remove: [],
        });
        log('ticket_rescued');
        return succeed(rescued.id);
      }),

    undoRescue: (id, {onTheSpot}) =>
      transact(async writer => {
        const rescued = selectRescuedItem(get(), id);
        if (!rescued) {
          return fail('gone');
        }
        const change = undoRescue(
          rescued,
          get().items,
          clock.today(),
          clock.now(),
        );
        if (!onTheSpot && needsPlus(change)) {
          return fail('limit');
        }
        await commit(writer, change);
        return succeed(undefined);
      }),
  };
}
