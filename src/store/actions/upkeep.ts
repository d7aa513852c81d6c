import {applyChange, withStatusOn} from '@domain/items/item';
import {isRefreshDue} from '@domain/money/rates';
import {succeed} from '@domain/result';
import {toTimestamp} from '@domain/schemas';
import type {Core} from '../core';

/** Screens go by the date alone, so a failure here costs nothing until the next try. */
export async function closeAndReopen({
  get,
  set,
  transact,
}: Core): Promise<void> {
  await transact(async writer => {
    const {items, today} = get();
    const put = [...items.values()]
      .filter(item => withStatusOn(item, today) !== item)
      .map(item => withStatusOn(item, today));
    if (put.length > 0) {
      await writer.putEach(put);
      set({items: applyChange(items, {put, remove: []})});
    }
    return succeed(undefined);
  });
}

/** On a failure the cached rates stay in use, silently. */
export async function refreshRates({
  services: {rateSource, clock},
  get,
  set,
  transact,
}: Core): Promise<void> {
  const cached = get().rates;
  if (!isRefreshDue(cached, clock.now(), rateSource.asOf)) {
    return;
  }
  const fetched = await rateSource.fetch().catch(() => null);
  if (!fetched) {
    return;
  }
  const newest = cached && cached.asOf > fetched.asOf ? cached : fetched;
  const rates = {...newest, fetchedAt: toTimestamp(clock.now())};
  set({rates});
  await transact(async writer => succeed(await writer.save('rates', rates)));
}
