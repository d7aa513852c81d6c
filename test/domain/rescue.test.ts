import fc from 'fast-check';
import * as v from 'valibot';
import {applyChange, isRescued, ItemSchema} from '@domain/items/item';
import {mergeItems} from '@domain/items/merge';
import {rescue, undoRescue} from '@domain/items/rescue';
import {TODAY} from '../support/TestPhone';
import {ticket} from '../support/tickets';
import {anyMoney} from './generators';

const anySteps = fc.array(
  fc.record({pick: fc.nat(), share: fc.double({min: 0, max: 1, noNaN: true})}),
  {maxLength: 14},
);

let now = Date.parse(TODAY);

/** Uses some of an active ticket and keeps the rest, or undoes a rescue. */
function step(items, {pick, share}) {
  const item = [...items.values()][pick % items.size];
  now += 1000;
  if (isRescued(item)) {
    return applyChange(items, undoRescue(item, items, TODAY, now));
  }
  const usedMinor = Math.max(1, Math.round(item.amountMinor * share));
  const parts = rescue(item, {usedMinor, keepRest: true}, ticket().id, now);
  return applyChange(items, {put: Object.values(parts), remove: []});
}

const holding = item => applyChange(new Map(), {put: [item], remove: []});

const imported = (own, backup) =>
  applyChange(own, mergeItems(own, [...backup.values()], TODAY));

const usedPlusKept = items =>
  [...items.values()].reduce(
    (sum, item) => sum + (item.rescuedAmountMinor ?? item.amountMinor),
    0,
  );

test('after any rescues and undos, used plus kept is the original, on at most one active ticket', () => {
  fc.assert(
    fc.property(anyMoney, anySteps, (money, steps) => {
      const items = steps.reduce(step, holding(ticket(money)));
      expect(usedPlusKept(items)).toBe(money.amountMinor);
      expect(
        [...items.values()].filter(item => !isRescued(item)).length,
      ).toBeLessThan(2);
      expect(
        [...items.values()].filter(item => !v.is(ItemSchema, item)),
      ).toEqual([]);
    }),
  );
});

test('when two phones go their own ways, an import neither loses nor doubles money', () => {
  fc.assert(
    fc.property(
      anyMoney,
      anySteps,
      anySteps,
      anySteps,
      (money, shared, ...apart) => {
        const start = shared.reduce(step, holding(ticket(money)));
        const [older, newer] = apart.map(steps => steps.reduce(step, start));
        const merged = imported(older, newer);
        expect(usedPlusKept(merged)).toBe(money.amountMinor);
        expect(imported(newer, older)).toEqual(merged);
        expect(imported(merged, newer)).toEqual(merged);
      },
    ),
    {numRuns: 1000},
  );
});
