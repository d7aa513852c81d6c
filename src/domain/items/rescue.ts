import type {Day} from '../days';
import {maxAmountMinor, type Money} from '../money/currencies';
import {parseAmount, type AmountProblem} from '../money/parseAmount';
import {fail, type Result} from '../result';
import {toTimestamp} from '../schemas';
import {
  edited,
  isActive,
  originOf,
  withStatusOn,
  type Item,
  type ItemChange,
  type ItemsById,
  type Kind,
  type RescuedItem,
} from './item';

export interface Use {
  usedMinor: number;
  keepRest: boolean;
}

/** All that a shared card may know. The `never` fields keep a whole ticket from being passed. */
export interface CardFacts {
  kind: Kind;
  money: Money;
  merchant?: string;
  title?: never;
  note?: never;
  reference?: never;
}

export const moneyRescued = ({
  rescuedAmountMinor,
  currency,
}: RescuedItem): Money => ({
  amountMinor: rescuedAmountMinor,
  currency,
});

export const cardFactsOf = (item: RescuedItem): CardFacts => ({
  kind: item.kind,
  money: moneyRescued(item),
  merchant: item.merchant,
});

export const canUse = (usedMinor: number, item: Money): boolean =>
  Number.isInteger(usedMinor) && usedMinor > 0 && usedMinor <= item.amountMinor;

export function parseUsed(
  text: string,
  item: Money,
  locale: string,
): Result<number, AmountProblem | 'moreThanHeld'> {
  const used = parseAmount(text, item.currency, locale);
  const isTooMuch = used.ok
    ? !canUse(used.value, item)
    : used.problem === 'aboveMaximum';
  return isTooMuch ? fail('moreThanHeld') : used;
}

/**
 * When the rest is kept, the used part takes the new id. The rest keeps the old
 * one, so reminders already delivered still open it and are not sent again.
 */
export function rescue(
  item: Item,
  {usedMinor, keepRest}: Use,
  partId: string,
  now: number,
): {rescued: Item; rest?: Item} {
  const rescued = edited(
    item,
    {
      status: 'rescued',
      rescuedAmountMinor: usedMinor,
      rescuedAt: toTimestamp(now),
    },
    now,
  );
  if (!keepRest || usedMinor === item.amountMinor) {
    return {rescued};
  }
  return {
    rescued: {
      ...rescued,
      id: partId,
      amountMinor: usedMinor,
      splitFrom: originOf(item),
    },
    rest: edited(item, {amountMinor: item.amountMinor - usedMinor}, now),
  };
}

/** Gives the amount back to the ticket that holds the rest, or else reopens the rescued one. */
export function undoRescue(
  rescued: Item,
  items: ItemsById,
  today: Day,
  now: number,
): ItemChange & {put: [Item]} {
  const family = [...items.values()].filter(
    item =>
      originOf(item) === originOf(rescued) &&
      item.currency === rescued.currency,
  );
  const rest = family.find(
    item =>
      isActive(item, today) &&
      item.amountMinor + rescued.amountMinor <= maxAmountMinor(item.currency),
  );
  if (!rest) {
    // The date may have been corrected since this part was used.
    const latest = family.reduce(
      (newest, item) => (item.updatedAt > newest.updatedAt ? item : newest),
      rescued,
    );
    const {id, splitFrom, amountMinor} = rescued;
    const reopened = edited(
      latest,
      {
        id,
        splitFrom,
        amountMinor,
        status: 'active',
        rescuedAmountMinor: undefined,
        rescuedAt: undefined,
      },
      now,
    );
    return {put: [withStatusOn(reopened, today)], remove: []};
  }
  // The id that it all began under survives, so that an older backup cannot add it anew.
  const [{id, splitFrom}, absorbed] = rescued.splitFrom
    ? [rest, rescued]
    : [rescued, rest];
  const amountMinor = rest.amountMinor + rescued.amountMinor;
  return {
    put: [edited(rest, {id, splitFrom, amountMinor}, now)],
    remove: [absorbed.id],
  };
}
