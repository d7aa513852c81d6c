import {readFileSync} from 'node:fs';
import {expect, test} from './support';

const SECRET = /SECRET/;
const ANY_MARKER = /SECRET|MARKED/;

const EMAIL = `From: MARKED-sender <cards@example.com>

Your gift card balance of $75.00 is valid until April 2, 2027.
Card number SECRET-pasted`;

/** Notes all that the page says to anyone but its holder. */
async function eavesdrop(page) {
  const heard = {logs: [], diagnostics: [], requests: []};
  page.on('console', message => heard.logs.push(message.text()));
  page.on('request', request =>
    heard.requests.push({
      type: request.resourceType(),
      text: `${request.url()} ${request.postData()}`,
    }),
  );
  await page.exposeFunction('hear', event => heard.diagnostics.push(event));
  await page.addInitScript(
    "addEventListener('diagnostic', event => hear(event.detail))",
  );
  return heard;
}

const stored = (page, prefix) =>
  page.evaluate(
    start =>
      JSON.stringify(
        Object.entries(localStorage).filter(([key]) => key.startsWith(start)),
      ),
    prefix,
  );

test('on a journey through every screen, nothing typed or pasted leaks', async ({
  holder,
  page,
}) => {
  const heard = await eavesdrop(page);
  await holder.open();
  await holder.tap('Next', 'Next', 'Allow notifications');

  await test.step('add, edit and search', async () => {
    await holder.tap('Add ticket', 'Store credit', '90 days');
    await holder.type({
      Amount: '50',
      Title: 'MARKED-title',
      Merchant: 'MARKED-merchant',
      'Reference code': 'SECRET-reference',
      Note: 'SECRET-note',
    });
    await holder.tap('Save', 'MARKED-title');
    await expect(holder.text('SECRET-reference')).toBeHidden();
    await holder.tap('Show reference code', 'Edit');
    await holder.type({Note: 'SECRET-edited'});
    await holder.tap('Save');
    await expect(holder.text('Changes saved')).toBeVisible();
    await holder.tap('Back', 'Search');
    await holder.type({Search: 'SECRET-sought'});
    await holder.tap('Close search');
  });

  await test.step('a pasted email is kept only when asked', async () => {
    for (const keepsText of [false, true]) {
      await holder.tap('Add ticket', 'Paste email');
      await holder.type({'Email text': EMAIL});
      await holder.tap('Extract');
      await holder
        .control('Save text as note', 'checkbox')
        .setChecked(keepsText);
      await holder.tap('Use these details', 'Save');
      await expect(holder.control('Add ticket')).toBeVisible();
      expect((await stored(page, '')).includes('SECRET-pasted')).toBe(
        keepsText,
      );
    }
  });

  await test.step('reminders name the ticket and no more', async () => {
    const notifications = await stored(page, 'pretend-phone:reminders');
    expect(notifications).toContain('MARKED-title · MARKED-merchant');
    expect(notifications).not.toMatch(SECRET);
  });

  await test.step('buy Plus, rescue and share', async () => {
    await holder.tap(
      'Add ticket',
      'Unlock',
      'MARKED-title',
      'Mark Rescued',
      'Confirm',
    );
    const png = readFileSync(await holder.download('Share'), 'latin1');
    expect(png).not.toMatch(ANY_MARKER);
    // The card on show, and the one that the picture is taken of.
    await expect(page.locator('[role=img][aria-label^=Rescued]')).toHaveText(
      Array(2).fill('Rescued$50MARKED-merchantGoodthru'),
    );
    await holder.tap('Done', 'Rescued $50', 'Back');
  });

  await test.step('Unclaimed and Settings', async () => {
    await holder.goTo('Unclaimed');
    await holder.tap('Alabama', 'Close');
    await holder.goTo('Settings');
    await holder.tap('Privacy', 'Back', 'Licences', 'Back', 'Export a backup');
    const backup = readFileSync(await holder.download('Export'), 'utf8');
    expect(backup).toContain('SECRET-reference');
    await holder.chooseBackup(backup);
    await holder.tap('Close');
  });

  await test.step('Delete all data leaves no trace', async () => {
    await holder.tap('Delete all data');
    await holder.type({'Type DELETE to confirm': 'DELETE'});
    await holder.tap('Delete everything');
    await expect(holder.control('Next')).toBeVisible();
    await expect.poll(() => stored(page, '')).not.toMatch(ANY_MARKER);
  });

  expect(JSON.stringify(heard)).not.toMatch(ANY_MARKER);
  expect(heard.diagnostics.map(({name}) => name)).toContain('ticket_rescued');
  expect(new Set(heard.diagnostics.flatMap(Object.keys))).toEqual(
    new Set(['name', 'installId']),
  );
  // The page loads its own code and fonts, and asks for nothing else.
  expect(
    heard.requests.filter(
      ({type}) => !['document', 'script', 'stylesheet', 'font'].includes(type),
    ),
  ).toEqual([]);
});
