import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {FORMAT_VERSION} from '@storage/keys';
import {
  goTo,
  hasControl,
  launch,
  moneyAtRisk,
  phone,
  rows,
  tap,
} from '../support/app';
import {chooseBackup, exportBackup, reinstall} from '../support/backups';
import {disk} from '../support/disk';

// Every folder there holds the same holder's data, as one released format wrote it. Never edit one.
const FIXTURES = join(__dirname, '../fixtures');

const ROWS = [
  'Running shoes 👟, Fernhill Sports, €129.50, 20 days',
  'Flight credit, Northwind Air, $60, 40 days',
  'お年玉, ¥5,000, 305 days',
];

const byId = tickets =>
  Object.fromEntries(tickets.map(item => [item.id, item]));

test('every format up to the current one has its fixtures', () => {
  expect(readdirSync(FIXTURES)).toHaveLength(FORMAT_VERSION);
});

describe.each(readdirSync(FIXTURES))('field case 21: %s', folder => {
  const read = name => readFileSync(join(FIXTURES, folder, name), 'utf8');
  const stored = Object.entries(JSON.parse(read('stored.json')));
  const backup = JSON.parse(read('backup.json'));

  async function expectWhole() {
    await goTo('Ledger');
    expect(rows()).toEqual(ROWS);
    expect(moneyAtRisk()).toBe('$237');
    expect(hasControl('Rescued $240')).toBe(true);
    expect(phone.tray.pending()).toHaveLength(8);

    const {tickets, settings} = JSON.parse(await exportBackup());
    expect(byId(tickets)).toEqual(byId(backup.tickets));
    expect(settings).toEqual(backup.settings);
  }

  test('stored data opens whole', async () => {
    disk.values = new Map(stored);
    await launch({billing: undefined});
    await expectWhole();
    expect(hasControl('Get Plus')).toBe(false);
  });

  test('a backup opens whole', async () => {
    await reinstall();
    await chooseBackup(read('backup.json'));
    await tap('Import');
    await expectWhole();
  });

  test.each([0, 1, 3])(
    'with %d active tickets nothing is set aside, and a second launch changes nothing',
    async count => {
      const leftOut = backup.tickets
        .filter(({status}) => status === 'active')
        .slice(count);
      disk.values = new Map(
        stored.filter(([key]) => !leftOut.some(({id}) => key.endsWith(id))),
      );
      await launch({billing: undefined});
      disk.touched = [];
      await launch({billing: undefined});

      expect(rows()).toEqual(ROWS.slice(0, count));
      expect(hasControl('Dismiss')).toBe(false);
      // Records of reminders that the first launch cancelled are tidied away.
      expect(disk.touched.filter(key => key !== 'goodthru:reminders')).toEqual(
        [],
      );
    },
  );
});
