import {
  control,
  doubleTap,
  field,
  goTo,
  hasControl,
  launch,
  launchWith,
  leaveAndReturn,
  meanwhile,
  phone,
  rows,
  shows,
  tap,
  type,
  wait,
} from '../support/app';
import {disk} from '../support/disk';
import {rescuedTicket, storeOnDisk, ticket, tickets} from '../support/tickets';

const setStore = state => phone.store.state.setState(state);

const hasPlus = () =>
  JSON.parse(disk.values.get('goodthru:settings')).plusUnlocked;

async function openPaywall() {
  await launchWith(tickets(3));
  await tap('Add ticket');
}

describe('buying', () => {
  test("shows the store's price, buys once for two taps, and returns", async () => {
    const buy = jest.spyOn(phone.store.billing, 'buy');
    await openPaywall();
    expect(shows('$4.99')).toBe(true);
    await doubleTap('Unlock');
    expect(buy).toHaveBeenCalledTimes(1);
    await tap('Add ticket');
    expect(shows('3 in use')).toBe(true);
  });

  test.each([
    ['cancelled', /^Cancelled/],
    ['unreachable', /unavailable right now/],
    ['failed', /couldn’t finish that/],
  ])(
    'that ends %s changes nothing and can be tried again',
    async (outcome, message) => {
      await openPaywall();
      setStore({outcome});
      await tap('Unlock');
      expect(shows(message)).toBe(true);
      expect(hasPlus()).toBe(false);
      expect(control('Unlock')).toBeEnabled();
    },
  );

  test('from a store that throws is a failure like any other', async () => {
    jest
      .spyOn(phone.store.billing, 'buy')
      .mockRejectedValue(new Error('E_UNKNOWN'));
    await openPaywall();
    await tap('Unlock');
    expect(shows(/couldn’t finish that/)).toBe(true);
  });

  test.each(['Unlock', 'Restore purchase'])(
    'what is already owned unlocks through %s',
    async button => {
      setStore({account: 'owned'});
      await openPaywall();
      await tap(button);
      expect(hasPlus()).toBe(true);
      expect(rows()).toHaveLength(3);
    },
  );

  test('that is pending unlocks only when approved, and then by itself', async () => {
    setStore({outcome: 'pending'});
    await openPaywall();
    await tap('Unlock');
    expect(shows(/waiting for approval/)).toBe(true);
    expect(hasPlus()).toBe(false);

    await meanwhile(phone.store.approve);
    expect(hasPlus()).toBe(true);
    expect(hasControl('Unlock')).toBe(false);
  });

  test('from a slow store shows a spinner, can be closed, and still unlocks', async () => {
    await openPaywall();
    setStore({delayMs: 5000});
    await tap('Unlock');
    expect(control('Waiting for the store', 'progressbar')).toBeOnTheScreen();
    expect(control('Unlock')).toBeDisabled();
    expect(control('Restore purchase')).toBeDisabled();

    await tap('Close', 'Ticket 1');
    await wait(5000);
    expect(hasPlus()).toBe(true);
    expect(hasControl('Mark Rescued')).toBe(true);
  });

  test('with a price that never comes ends in Retry', async () => {
    setStore({outcome: 'silent'});
    await openPaywall();
    await wait(10_000);
    setStore({outcome: 'success'});
    await tap('Retry');
    expect(control('Unlock')).toBeEnabled();
  });

  test('is unavailable where no store was handed in', async () => {
    storeOnDisk(tickets(3));
    await launch({billing: undefined});
    await tap('Add ticket');
    expect(shows(/^Purchases are unavailable/)).toBe(true);
    expect(control('Unlock')).toBeDisabled();
  });
});

describe('the limit', () => {
  test('meets a form left open, which is still filled after buying', async () => {
    await launchWith(tickets(3), {plus: true});
    await tap('Add ticket', 'Gift card', '30 days');
    await type({Amount: '75'});
    await meanwhile(phone.store.refund);
    await tap('Save');
    expect(disk.items()).toHaveLength(3);

    await tap('Unlock');
    expect(field('Amount')).toHaveDisplayValue('75');
    await tap('Save');
    expect(rows()).toHaveLength(4);
  });

  test('meets the reopening of an old rescue', async () => {
    await launchWith([...tickets(3), rescuedTicket()]);
    await tap('Rescued $40', 'Gift card', 'Undo rescue', 'Undo rescue');
    expect(hasControl('Unlock')).toBe(true);
    expect(disk.items()[3].status).toBe('rescued');
  });

  test('counts neither rescued nor expired tickets', async () => {
    await launchWith([...tickets(2), rescuedTicket(), ticket({inDays: -1})]);
    await tap('Add ticket');
    expect(shows('2 of 3 in use')).toBe(true);
  });
});

describe("the store's record", () => {
  test.each(['silent', 'unreachable'])(
    'when %s neither delays the Ledger nor takes Plus away',
    async outcome => {
      setStore({outcome});
      await launchWith(tickets(4), {plus: true});
      await tap('Add ticket');
      expect(shows('4 in use')).toBe(true);
    },
  );

  test('of a refund blocks new tickets, and leaves the others to be edited', async () => {
    await launchWith(tickets(5), {plus: true});
    await leaveAndReturn(() => setStore({isOnPhone: false}));
    expect(rows()).toHaveLength(5);
    await tap('Add ticket', 'Close', 'Ticket 5', 'Edit');
    await type({Amount: '7'});
    await tap('Save');
    expect(hasPlus()).toBe(false);
    expect(disk.items()[4].amountMinor).toBe(700);
  });

  test('heals a kill between paying and saving', async () => {
    await openPaywall();
    disk.beforeWrite = () => new Promise(() => {});
    await tap('Unlock');
    disk.mend();
    expect(hasPlus()).toBe(false);
    await launch();
    expect(hasPlus()).toBe(true);
  });
});

test.each([
  [{account: 'owned'}, 'Plus is restored.', true],
  [{account: 'none'}, /^Nothing to restore/, false],
  [{account: 'owned', outcome: 'failed'}, /couldn’t finish that/, false],
  [{account: 'owned', outcome: 'cancelled'}, /^Cancelled/, false],
])(
  'Restore in Settings with %j says %s',
  async (store, message, isUnlocked) => {
    setStore(store);
    await launchWith([]);
    await goTo('Settings');
    await tap('Restore');
    expect(shows(message)).toBe(true);
    expect(hasPlus()).toBe(isUnlocked);
  },
);
