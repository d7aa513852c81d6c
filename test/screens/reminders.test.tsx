import {
  addGiftCard,
  field,
  goTo,
  hasControl,
  launch,
  launchWith,
  leaveAndReturn,
  meanwhile,
  pendingTitles,
  phone,
  pick,
  press,
  rowAction,
  rows,
  shows,
  tap,
  type,
} from '../support/app';
import {region} from '../support/region';
import {ticket, tickets} from '../support/tickets';

const pendingTimes = () =>
  phone.tray
    .pending()
    .map(({fireAt}) => new Date(fireAt).toISOString().slice(0, 16));

const listedOffsets = () =>
  ['30 days before', '7 days before', '1 day before', 'On the day'].filter(
    shows,
  );

async function deliverFirst() {
  const [{id}] = phone.tray.pending();
  await meanwhile(() => phone.tray.deliver(id));
  return id;
}

describe('wording', () => {
  test('names the amount, kind, title and merchant, and nothing private', async () => {
    await launchWith([
      ticket({
        kind: 'flight_credit',
        title: 'Lisbon trip',
        merchant: 'Northwind Air',
        amountMinor: 30000,
        note: 'PIN',
        reference: 'NW88',
      }),
    ]);
    expect(phone.tray.pending().map(({message}) => message)).toEqual(
      ['in 30 days', 'in 7 days', 'tomorrow', 'today'].map(when => ({
        title: `$300 flight credit expires ${when}`,
        body: 'Lisbon trip · Northwind Air',
      })),
    );
  });

  test('follows an edit of the amount and the date', async () => {
    await launchWith([ticket({kind: 'other'})]);
    await tap('Gift card', 'Edit');
    await type({Amount: '12.50'});
    await pick('Expiry date', '2027-03-01');
    await tap('Save');
    expect(pendingTitles()).toEqual(['$12.50 expires today']);
  });
});

describe('timing', () => {
  test('the form previews the days', async () => {
    await launchWith([]);
    await tap('Gift card');
    await pick('Expiry date', '2027-03-11');
    expect(shows('Reminders on Mar 4, Mar 10 and Mar 11')).toBe(true);
  });

  test('a ticket due today gets none once the time has gone by, and says so', async () => {
    phone.setClock('2027-03-01', '09:01');
    await launchWith([ticket({inDays: 0})]);
    await tap('Gift card');
    expect(phone.tray.pending()).toEqual([]);
    expect(shows('No reminders are left before this date.')).toBe(true);
  });

  test('field case 17: they stay at 09:00 when the clocks change', async () => {
    await launchWith([ticket({expiresOn: '2027-03-14'})]);
    expect(pendingTimes().slice(1)).toEqual([
      '2027-03-13T14:00',
      '2027-03-14T13:00',
    ]);
  });

  test('field case 18: they follow the holder to Tokyo, and the date stays', async () => {
    await launchWith([ticket({expiresOn: '2027-03-20'})]);
    await leaveAndReturn(() => (region.zone = 'Asia/Tokyo'));
    expect(pendingTimes()).toEqual([
      '2027-03-13T00:00',
      '2027-03-19T00:00',
      '2027-03-20T00:00',
    ]);
    await tap('Gift card');
    expect(shows('Sat, Mar 20, 2027')).toBe(true);
  });

  test('the time and the toggles in Settings take effect at once', async () => {
    await launchWith([ticket({expiresOn: '2027-04-10'})]);
    await goTo('Settings');
    await pick('Reminder time', '18:30');
    await press('30 days before', 'switch');
    await press('1 day before', 'switch');
    expect(pendingTimes()).toEqual(['2027-04-03T22:30', '2027-04-10T22:30']);

    await press('7 days before', 'switch');
    await press('On the day', 'switch');
    await goTo('Ledger');
    await tap('Gift card');
    expect(phone.tray.pending()).toEqual([]);
    expect(shows('Reminders are off in Settings.')).toBe(true);
  });
});

describe("a phone's limits", () => {
  test('field case 14: of 80 reminders 50 are pending, with one for every ticket, and freed places are filled', async () => {
    await launchWith(
      tickets(20, index => ({inDays: 40 + index})),
      {plus: true},
    );
    const warned = new Set(
      phone.tray
        .pending()
        .map(({itemId}) => itemId)
        .filter(Boolean),
    );
    expect(phone.tray.pending()).toHaveLength(50);
    expect(warned.size).toBe(20);
    expect(pendingTitles()).toContain('Open Goodthru to keep reminders coming');

    phone.setClock('2027-03-25');
    phone.tray.state.setState({
      pending: phone.tray.pending().filter(({fireAt}) => fireAt > phone.now()),
    });
    await launch();
    expect(phone.tray.pending()).toHaveLength(50);
  });

  test('field case 15: a launch re-arms what the system dropped', async () => {
    await launchWith([ticket()]);
    phone.tray.state.setState({pending: []});
    await launch();
    expect(phone.tray.pending()).toHaveLength(4);
  });

  test('field case 16: one that the phone refuses stops no other, is not listed, and is tried again', async () => {
    phone.tray.faults.refuses = (_, offset) => offset === 'd7';
    await launchWith([]);
    await addGiftCard('50', '2027-03-11');
    await tap('Gift card');
    expect(listedOffsets()).toEqual(['1 day before', 'On the day']);
    expect(shows(/didn’t accept every reminder/)).toBe(true);

    await leaveAndReturn(() => (phone.tray.faults.refuses = () => false));
    expect(listedOffsets()).toHaveLength(3);
    expect(phone.tray.pending()).toHaveLength(3);
  });

  test('saving does not wait for the phone', async () => {
    phone.tray.reminders.schedule = () => new Promise(() => {});
    await launchWith([]);
    await addGiftCard('50', '2027-03-11');
    await addGiftCard('20', '2027-03-12');
    expect(rows()).toHaveLength(2);
  });

  test('Android says once that it pauses unused apps, and Settings keeps the help', async () => {
    phone.systemSettings.pausesUnusedApps = true;
    await launchWith([ticket({inDays: 60})]);
    expect(shows('Keep reminders working')).toBe(false);
    await addGiftCard('50', '2027-06-01');
    await tap('Open settings');
    await launch();
    expect(shows('Keep reminders working')).toBe(false);

    await goTo('Settings');
    await tap('Keep reminders working');
    expect(phone.systemSettings.openAppPausing).toHaveBeenCalledTimes(2);
  });
});

describe('permission', () => {
  test('after Skip the banner asks, and allowing arms the tickets already there', async () => {
    phone.tray.setPermission('notAsked');
    await launch();
    await tap('Next', 'Next', 'Skip');
    await addGiftCard('50', '2027-03-11');
    await launch();
    expect(phone.tray.pending()).toEqual([]);

    await tap('Allow notifications');
    expect(phone.tray.pending()).toHaveLength(3);
    expect(shows('Reminders are off')).toBe(false);
  });

  test('after a refusal the banner can be dismissed, the ticket still tells, and system settings mend it', async () => {
    phone.tray.setPermission('denied');
    await launchWith([ticket()]);
    await tap('Dismiss');
    expect(shows('Reminders are off')).toBe(false);
    await tap('Gift card');
    expect(shows(/notifications aren’t allowed/)).toBe(true);

    await leaveAndReturn(() => phone.tray.setPermission('granted'));
    expect(listedOffsets()).toHaveLength(4);
    expect(phone.tray.pending()).toHaveLength(4);
  });
});

describe('a tap', () => {
  test('field case 20: that starts the app opens its ticket once', async () => {
    await launchWith([ticket()]);
    const id = await deliverFirst();
    await launch({}, () => phone.tray.tap(id));
    expect(hasControl('Mark Rescued')).toBe(true);

    await tap('Back');
    await rowAction('Gift card', 'delete');
    await leaveAndReturn();
    expect(shows('Nothing tracked yet')).toBe(true);
  });

  test('on a ticket that is gone opens the Ledger and says nothing', async () => {
    await launchWith([ticket({inDays: 0})]);
    const id = await deliverFirst();
    await goTo('Settings');
    await leaveAndReturn(() => {
      phone.setClock('2027-03-02');
      phone.tray.tap(id);
    });
    expect(shows('Nothing tracked yet')).toBe(true);
    expect(shows(/expired|gone|couldn/i)).toBe(false);
  });

  test('loses nothing that is being typed', async () => {
    await launchWith([ticket()]);
    const id = await deliverFirst();
    await tap('Add ticket', 'Other');
    await type({Title: 'Half typed'});
    await meanwhile(() => phone.tray.tap(id));
    await tap('Back');
    expect(field('Title')).toHaveDisplayValue('Half typed');
  });

  test("on another ticket does not inherit the first one's Delete", async () => {
    await launchWith(tickets(2));
    const [first, second] = [await deliverFirst(), await deliverFirst()];
    await tap('Add ticket');
    await meanwhile(() => phone.tray.tap(first));
    await tap('Delete');
    await meanwhile(() => phone.tray.tap(second));
    expect(shows('Delete this ticket?')).toBe(false);
  });

  test('that leads to a rescue outdates a rescue sheet left open', async () => {
    await launchWith([ticket()]);
    const id = await deliverFirst();
    await rowAction('Gift card', 'rescue');
    await meanwhile(() => phone.tray.tap(id));
    await tap('Mark Rescued', 'Confirm', 'Done', 'Confirm');
    expect(shows(/changed meanwhile/)).toBe(true);
    expect(hasControl('Rescued $50')).toBe(true);
  });
});
