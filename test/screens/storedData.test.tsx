import {
  addGiftCard,
  control,
  goTo,
  hasControl,
  launch,
  launchWith,
  leaveAndReturn,
  meanwhile,
  moneyAtRisk,
  phone,
  press,
  rowAction,
  rows,
  shows,
  tap,
  type,
  wait,
} from '../support/app';
import {disk} from '../support/disk';
import {storeOnDisk, ticket, tickets} from '../support/tickets';

const keyOf = item => `goodthru:item:${item.id}`;
const everything = () => JSON.stringify([...disk.values]);

async function deleteAll() {
  await goTo('Settings');
  await tap('Delete all data');
  await type({'Type DELETE to confirm': 'DELETE'});
  await tap('Delete everything');
}

describe('launch', () => {
  test('field case 22: nothing is written before a slow read ends', async () => {
    const read = new Promise(resolve => setTimeout(resolve, 2000));
    disk.beforeRead = () => read;
    await launchWith(tickets(3));
    await leaveAndReturn();
    expect(disk.touched).toEqual([]);
    expect(shows('Nothing tracked yet')).toBe(false);

    await wait(2000);
    await launch();
    expect(rows()).toHaveLength(3);
  });

  test('a failed read offers Retry, and touches neither data nor reminders', async () => {
    await launchWith(tickets(2));
    const before = everything();
    disk.beforeRead = () => Promise.reject(new Error('Locked'));
    await launch();
    expect(shows('Couldn’t open your tickets')).toBe(true);
    expect(everything()).toBe(before);
    expect(phone.tray.pending()).toHaveLength(8);

    disk.mend();
    await tap('Retry');
    expect(rows()).toHaveLength(2);
  });

  test('data of a newer format is refused and left unwritten', async () => {
    storeOnDisk([ticket({amountMinor: {newShape: 50}})]);
    disk.values.set('goodthru:format', '2');
    await launch();
    await leaveAndReturn();
    expect(shows('Update Goodthru')).toBe(true);
    expect(disk.touched).toEqual([]);
  });

  test.each([
    ['cut off', item => JSON.stringify(item).slice(0, 70)],
    ['null', () => 'null'],
    [
      'for a day that does not exist',
      item => JSON.stringify({...item, expiresOn: '2027-02-30'}),
    ],
    ['under the wrong id', item => JSON.stringify({...item, id: ticket().id})],
  ])(
    'a record that is %s is set aside untouched, and the holder is told once',
    async (_, damage) => {
      const [damaged, ...others] = tickets(3);
      const text = damage(damaged);
      disk.values.set(keyOf(damaged), text);
      await launchWith(others);
      expect(rows()).toHaveLength(2);
      expect(shows('1 saved record couldn’t be read')).toBe(true);

      await tap('Dismiss');
      await launch();
      expect(shows(/couldn’t be read/)).toBe(false);
      expect(disk.values.get(`goodthru:aside:0:item:${damaged.id}`)).toBe(text);
    },
  );

  test.each(['format', 'settings', 'reminders', 'rates', 'pending'])(
    'damaged %s costs no ticket and no reminder',
    async name => {
      await launchWith([ticket()]);
      disk.values.set(`goodthru:${name}`, '{"cut');
      await launch();
      expect(rows()).toHaveLength(1);
      expect(phone.tray.pending()).toHaveLength(4);
    },
  );
});

test('with a full disk the screens show only what is stored', async () => {
  await launchWith([ticket()]);
  disk.fill();
  await rowAction('Gift card', 'delete');
  expect(shows(/^Couldn’t save/)).toBe(true);
  expect(rows()).toHaveLength(1);

  await goTo('Settings');
  await press('On the day', 'switch');
  expect(control('On the day', 'switch')).toBeChecked();
  expect(phone.tray.pending()).toHaveLength(4);
});

test('a screen that crashes gives way to Retry, with the data intact', async () => {
  const reactsReport = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  storeOnDisk([ticket()]);
  await launch({
    TimePicker() {
      throw new Error('Broken');
    },
  });
  await goTo('Settings');
  await tap('Retry');
  reactsReport.mockRestore();
  expect(moneyAtRisk()).toBe('$50');
  expect(phone.diagnostics).toContainEqual({
    name: 'screen_crashed',
    installId: 'first-install',
  });
});

test('diagnostics hold a name and the install id, and stop when switched off', async () => {
  await launchWith([]);
  await addGiftCard('50', '2027-03-11');
  const events = ['app_opened', 'ticket_added'].map(name => ({
    name,
    installId: 'first-install',
  }));
  expect(phone.diagnostics).toEqual(events);

  await goTo('Settings');
  await press('Diagnostics', 'switch');
  await launch();
  await addGiftCard('50', '2027-03-11');
  expect(phone.diagnostics).toEqual(events);
});

describe('Delete all data', () => {
  test('takes the word DELETE', async () => {
    await launchWith([ticket()]);
    await goTo('Settings');
    await tap('Delete all data');
    await type({'Type DELETE to confirm': 'DELET'});
    expect(control('Delete everything')).toBeDisabled();
  });

  test("leaves no record, notification or install id, and Plus returns from the store's record", async () => {
    disk.values.set('goodthru:item:damaged', 'PRIVATE');
    await launchWith([ticket({title: 'PRIVATE'})], {plus: true});
    await meanwhile(() => phone.tray.deliver(phone.tray.pending()[0].id));
    await deleteAll();
    expect(everything()).not.toMatch(/PRIVATE|first-install|item/);
    expect(phone.tray.state.getState()).toMatchObject({
      pending: [],
      delivered: [],
    });

    await tap('Next', 'Next', 'Skip');
    await goTo('Settings');
    expect(shows('Goodthru Plus')).toBe(true);
  });

  test('is not undone by reminders that were still being set', async () => {
    const {schedule} = phone.tray.reminders;
    phone.tray.reminders.schedule = async (...reminder) => {
      await new Promise(resolve => setTimeout(resolve, 1000));
      return schedule(...reminder);
    };
    await launchWith([ticket({title: 'PRIVATE'})]);
    await deleteAll();
    await wait(10_000);
    expect(everything()).not.toContain('PRIVATE');
    expect(phone.tray.pending()).toEqual([]);
  });

  test('that is cut off is finished at the next launch', async () => {
    const items = tickets(3);
    await launchWith(items);
    disk.beforeWrite = async key =>
      key === keyOf(items[1]) && new Promise(() => {});
    await deleteAll();
    disk.mend();
    await launch();
    expect(hasControl('Next')).toBe(true);
    expect(disk.items()).toEqual([]);
    expect(phone.tray.pending()).toEqual([]);
  });
});
