import {ticket, tickets} from '../support/tickets';
import {Device} from './support/Device';
import {backupOf, draftOf} from './support/samples';

const LONG_NOTE = 'n'.repeat(1500);
const NOT_SAVED = {ok: false, problem: 'notSaved'};

const save =
  item =>
  ({actions}) =>
    actions.saveItem(item.id, draftOf(item));
const remove =
  item =>
  ({actions}) =>
    actions.deleteItem(item.id);

async function deviceWith(diskName, item) {
  const device = new Device(diskName);
  await device.launch();
  await device.app.run(({actions}) =>
    actions.changeSettings({onboarded: true}),
  );
  await device.app.run(save(item));
  return device;
}

const strike = ({flash}: Device, fault, afterWrites = 0) =>
  flash.faults.set(flash.writes + afterWrites, fault);

const storedTickets = async (device: Device) =>
  Object.values((await device.stored()).tickets);

test('a delete that iOS refused is not saved along with the next change', async () => {
  const kept = ticket();
  const device = await deviceWith('ios', kept);
  strike(device, 'fails');
  expect(await device.app.run(remove(kept))).toEqual(NOT_SAVED);
  await device.app.run(save(ticket()));
  expect(await storedTickets(device)).toHaveLength(2);
});

test('an edit that lands and then reports failure is taken back', async () => {
  const kept = ticket();
  const device = await deviceWith('android', kept);
  strike(device, 'landsThenFails');
  expect(await device.app.run(save({...kept, amountMinor: 1}))).toEqual(
    NOT_SAVED,
  );
  expect(await storedTickets(device)).toMatchObject([{amountMinor: 5000}]);
});

test('the half of an import batch that was written is taken back', async () => {
  const device = await deviceWith('keyByKey', ticket());
  strike(device, 'fails', 2);
  await device.app.run(({actions}) =>
    actions.importBackup(backupOf(tickets(4)), () => {}),
  );
  expect(await storedTickets(device)).toHaveLength(1);
});

test('a save that waits behind Delete all data brings nothing back', async () => {
  const erased = ticket();
  const device = await deviceWith('ios', erased);
  await device.app.run(store =>
    Promise.all([store.actions.deleteAllData(), save(erased)(store)]),
  );
  expect(await storedTickets(device)).toEqual([]);
});

describe('a ticket long enough for a file of its own on iOS', () => {
  test('survives a kill while its note is being shortened', async () => {
    const long = ticket({note: LONG_NOTE});
    const device = await deviceWith('ios', long);
    strike(device, 'killedAfter');
    await device.app.run(save({...long, note: 'Short'}));
    expect(await storedTickets(device)).toMatchObject([{note: 'Short'}]);
  });

  test('is there once a second try at saving it is confirmed', async () => {
    const device = await deviceWith('ios', ticket());
    const short = ticket({note: 'Short'});
    const lengthen = save({...short, note: LONG_NOTE});
    await device.app.run(save(short));
    strike(device, 'fails', 1);
    expect(await device.app.run(lengthen)).toEqual(NOT_SAVED);
    expect(await device.app.run(lengthen)).toMatchObject({ok: true});
    expect((await device.stored()).tickets[short.id].note).toBe(LONG_NOTE);
  });

  test('survives a delete that a full disk refuses', async () => {
    const long = ticket({note: LONG_NOTE});
    const device = await deviceWith('ios', long);
    strike(device, 'staysFull');
    expect(await device.app.run(remove(long))).toEqual(NOT_SAVED);
    expect(await storedTickets(device)).toMatchObject([{note: LONG_NOTE}]);
  });

  test('stays as it was when the disk fills while it grows that long', async () => {
    const short = ticket({note: 'Short'});
    const device = await deviceWith('ios', short);
    strike(device, 'staysFull', 1);
    expect(await device.app.run(save({...short, note: LONG_NOTE}))).toEqual(
      NOT_SAVED,
    );
    device.flash.isFull = false;
    await device.app.run(save(ticket({note: 'Another'})));
    expect(await storedTickets(device)).toMatchObject([
      {note: 'Short'},
      {note: 'Another'},
    ]);
  });
});
