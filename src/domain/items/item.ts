import * as v from 'valibot';
import type {Day} from '../days';
import {isCurrency, maxAmountMinor} from '../money/currencies';
import {
  CurrencySchema,
  DaySchema,
  TimestampSchema,
  toTimestamp,
} from '../schemas';
import {fitsLength} from '../text';

export const KINDS = [
  'flight_credit',
  'return_window',
  'fsa',
  'gift_card',
  'store_credit',
  'other',
] as const;

export type Kind = (typeof KINDS)[number];

export const MAX_LENGTH = {
  title: 60,
  merchant: 60,
  reference: 80,
  note: 2000,
} as const;
export const MAX_WINDOW_DAYS = 365;

const textUpTo = (limit: number) =>
  v.pipe(
    v.string(),
    v.check(text => fitsLength(text, limit)),
  );

const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

export const ItemSchema = v.pipe(
  v.object({
    id: v.pipe(v.string(), v.uuid(), v.toLowerCase()),
    kind: v.picklist(KINDS),
    title: v.pipe(textUpTo(MAX_LENGTH.title), v.regex(/\S/)),
    merchant: v.optional(textUpTo(MAX_LENGTH.merchant)),
    amountMinor: CountSchema,
    currency: CurrencySchema,
    expiresOn: DaySchema,
    purchaseDate: v.optional(DaySchema),
    windowDays: v.optional(v.pipe(CountSchema, v.maxValue(MAX_WINDOW_DAYS))),
    reference: v.optional(textUpTo(MAX_LENGTH.reference)),
    note: v.optional(textUpTo(MAX_LENGTH.note)),
    status: v.picklist(['active', 'rescued', 'expired']),
    rescuedAmountMinor: v.optional(CountSchema),
    rescuedAt: v.optional(TimestampSchema),
    /** On a part that was used while the rest was kept: the ticket that it all began as. */
    splitFrom: v.optional(v.pipe(v.string(), v.uuid(), v.toLowerCase())),
    createdAt: TimestampSchema,
    updatedAt: TimestampSchema,
  }),
  v.forward(
    v.check(
      item =>
        !isCurrency(item.currency) ||
        item.amountMinor <= maxAmountMinor(item.currency),
    ),
    ['amountMinor'],
  ),
  v.forward(
    v.check(
      item =>
        item.status !== 'rescued' ||
        (item.rescuedAmountMinor ?? Infinity) <= item.amountMinor,
    ),
    ['rescuedAmountMinor'],
  ),
  v.forward(
    v.check(item => item.status !== 'rescued' || item.rescuedAt !== undefined),
    ['rescuedAt'],
  ),
);

export type Item = v.InferOutput<typeof ItemSchema>;

export type RescuedItem = Item & {
  status: 'rescued';
  rescuedAmountMinor: number;
  rescuedAt: string;
};

export type ItemsById = ReadonlyMap<string, Item>;

/** Records to write and ids to remove, all together or not at all. */
export const ItemChangeSchema = v.object({
  put: v.array(ItemSchema),
  remove: v.array(v.string()),
});

export type ItemChange = v.InferOutput<typeof ItemChangeSchema>;

export const originOf = (item: Item): string => item.splitFrom ?? item.id;

export const isRescued = (item: Item): item is RescuedItem =>
  item.status === 'rescued';

/** The date decides, so screens are right even when the stored status lags behind it. */
export const isActive = (item: Item, today: Day): boolean =>
  item.status !== 'rescued' && item.expiresOn >= today;

/** Closes a ticket whose day has passed, and reopens one that a wrong clock closed. */
export function withStatusOn(item: Item, today: Day): Item {
  if (item.status === 'rescued') {
    return item;
  }
  const status = isActive(item, today) ? 'active' : 'expired';
  return status === item.status ? item : {...item, status};
}

/** An edit is always newer than what it replaces, even when the clock has gone back. */
export const edited = (
  item: Item,
  changes: Partial<Item>,
  now: number,
): Item => ({
  ...item,
  ...changes,
  updatedAt: toTimestamp(Math.max(now, Date.parse(item.updatedAt) + 1)),
});

export function applyChange(
  items: ItemsById,
  {put, remove}: ItemChange,
): ItemsById {
  const next = new Map(items);
  put.forEach(item => next.set(item.id, item));
  remove.forEach(id => next.delete(id));
  return next;
}
