import {
  control,
  goTo,
  hasControl,
  launch,
  launchWith,
  moneyAtRisk,
  phone,
  rowAction,
  rows,
  shows,
  tap,
  type,
  wait,
} from '../support/app';
import {
  backupOf,
  chooseBackup,
  exportBackup,
  reinstall,
} from '../support/backups';
import {disk} from '../support/disk';
import {rescuedTicket, ticket, tickets} from '../support/tickets';

const YESTERDAY = '2027-02-28T12:00:00.000Z';

test('field case 23: a backup imported twice on a new phone gives everything once', async () => {
  const items = [
    ticket({note: 'Zoë’s "PIN"\n🎁', reference: 'A\\1'}),
    ticket(),
    rescuedTicket(),
  ];
  await launchWith([...items, ticket({inDays: -1})], {
    plus: true,
    state: 'CA',
    reminderTime: '18:30',
  });
  const backup = await exportBackup();
  await reinstall();

  await chooseBackup(backup);
  expect(['Add 2 active tickets', 'Add 1 rescue'].map(shows)).toEqual([
    true,
    true,
  ]);
  expect(disk.items()).toEqual([]);
  await tap('Import');
  await chooseBackup(backup);
  expect(shows('There is nothing new in this backup.')).toBe(true);
  await tap('Close');

  expect(new Set(disk.items())).toEqual(new Set(items));
  expect(phone.tray.pending()).toHaveLength(8);
  expect(
    ['Get Plus', 'State, California', /^Reminder time, 6:30/].map(hasControl),
  ).toEqual([true, true, true]);
  await goTo('Ledger');
  expect(hasControl('Rescued $40')).toBe(true);
});

test('Export warns first, and dates only a backup that was really shared', async () => {
  await launchWith([ticket()]);
  await goTo('Settings');
  await tap('Export a backup');
  expect(shows(/notes and reference codes/)).toBe(true);
  await tap('Cancel');

  phone.files.shareJson
    .mockResolvedValueOnce('cancelled')
    .mockRejectedValueOnce(new Error('Full'));
  await exportBackup();
  await exportBackup();
  expect(shows('Couldn’t export the backup. Try again.')).toBe(true);
  expect(shows('No cloud copy. Not exported yet.')).toBe(true);
  await exportBackup();
  expect(shows('No cloud copy. Last exported Mar 1, 2027.')).toBe(true);
});

test('the newer edit wins, and a ticket whose date has passed closes without a word', async () => {
  const [first, second] = tickets(2);
  await launchWith([
    first,
    {...second, title: 'Edited here', updatedAt: YESTERDAY},
  ]);
  await chooseBackup(
    backupOf([
      {...first, title: 'Edited there', updatedAt: YESTERDAY},
      second,
      ticket({inDays: -2}),
    ]),
  );
  expect(shows(/^Add|expired/)).toBe(false);
  await tap('Import');
  await goTo('Ledger');
  expect(rows()).toEqual([
    'Edited there, $50, 40 days',
    'Edited here, $50, 40 days',
  ]);
});

test('a part whose rescue was undone after the export does not count twice', async () => {
  await launchWith([ticket()]);
  await rowAction('Gift card', 'rescue');
  await type({'Amount used': '40'});
  await tap(/^Confirm and keep/, 'Done');
  const backup = await exportBackup();
  await goTo('Ledger');
  await tap('Rescued $40', 'Gift card', 'Undo rescue', 'Undo rescue', 'Back');

  await chooseBackup(backup);
  expect(shows('There is nothing new in this backup.')).toBe(true);
});

test('a ticket that was partly used and deleted after the export comes back as its rest', async () => {
  const item = ticket();
  await launchWith([item]);
  await rowAction('Gift card', 'rescue');
  await type({'Amount used': '40'});
  await tap(/^Confirm and keep/, 'Done');
  await rowAction('Gift card', 'delete');

  await chooseBackup(backupOf([item]));
  await tap('Import');
  await goTo('Ledger');
  expect(moneyAtRisk()).toBe('$10');
});

test('a backup grants no Plus: past the limit the Paywall comes first, with nothing half done', async () => {
  const {settings} = JSON.parse(backupOf([]));
  await launchWith([ticket()]);
  await chooseBackup(
    backupOf(tickets(3), {
      settings: {...settings, homeCurrency: 'EUR', plusUnlocked: true},
    }),
  );
  disk.touched = [];
  await tap('Import');
  expect(disk.touched).toEqual([]);

  await tap('Unlock', 'Import');
  expect(disk.items()).toHaveLength(4);
});

test('a long import shows progress, and one that stops is completed by repeating it', async () => {
  await launchWith([], {plus: true});
  await chooseBackup(backupOf(tickets(1000, () => ({amountMinor: 100}))));
  disk.beforeWrite = async () => {
    if (disk.values.size > 600) {
      await new Promise((_, reject) => setTimeout(reject, 1000));
    }
  };
  await tap('Import');
  expect(control('Importing', 'progressbar')).toHaveAccessibilityValue({
    now: 50,
  });
  await wait(10_000);
  expect(shows(/stopped partway/)).toBe(true);

  disk.mend();
  await tap('Import');
  await launch();
  expect(moneyAtRisk()).toBe('$1,000');
});

test.each([
  ['another app', '{"version":3,"accounts":[]}', /isn’t a Goodthru backup/],
  ['a spreadsheet', 'title,amount\nGift card,50', /isn’t a Goodthru backup/],
  ['nothing', '\r\n', /is empty/],
  ['a download that stopped', backupOf(tickets(2)).slice(0, -40), /cut off/],
  ['a newer version', backupOf('a new shape', {format: 2}), /newer version/],
  [
    'a mistyped date',
    backupOf([ticket(), ticket({expiresOn: '04/12/2027'})]),
    /Ticket 2 .* “expiresOn”/,
  ],
  [
    'mistyped settings',
    backupOf([], {settings: {homeCurrency: 'US$'}}),
    /“settings.homeCurrency”/,
  ],
  [
    'one ticket twice',
    backupOf(Array(2).fill(ticket())),
    /Ticket 2 .* same id/,
  ],
  [
    'too many tickets',
    backupOf(Array(10_001).fill(0)),
    /more than 10,000 tickets/,
  ],
])(
  'a file from %s is refused by its cause, and changes nothing',
  async (_, text, cause) => {
    await launchWith([ticket()]);
    disk.touched = [];
    await chooseBackup(text);
    expect(shows(cause)).toBe(true);
    expect(hasControl('Import')).toBe(false);
    expect(disk.touched).toEqual([]);
  },
);

test('a file over 50 MB is refused unread', async () => {
  await launchWith([]);
  await chooseBackup(null, 51 * 1024 * 1024);
  expect(shows(/over 50 MB/)).toBe(true);
});
