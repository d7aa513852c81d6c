import type {Item} from '@domain/items/item';
import {toTimestamp} from '@domain/schemas';
import {preferencesOf, startingSettings} from '@domain/settings';
import {writeBackup} from '@storage/backupFile';
import {itemKey, KEYS} from '@storage/keys';
import {idNumbered, sampleTickets} from '../sampleTickets';
import {NOW, TODAY, type Holder} from './Holder';

/** Walks through some of the app, and calls `show` at every state worth looking at. */
export type Tour = (
  holder: Holder,
  show: (name: string) => Promise<void>,
) => Promise<void>;

const items = sampleTickets(TODAY, NOW);

const EMAIL = `From: Northwind Air <trips@example.com>
Subject: Your trip was cancelled

You paid $486.20 on December 2, 2026. After fees, your travel credit of $300.00 is valid until March 14, 2027.

Apply for our card and earn a $750 bonus. Offer ends February 1, 2027.`;

const BACKUP = writeBackup({
  exportedAt: toTimestamp(NOW),
  settings: preferencesOf(startingSettings('EUR', '')),
  tickets: items,
});

const LONGEST: Partial<Item>[] = [
  {
    title: 'Replacement espresso machine and grinder with all the extras',
    merchant: 'The Worldwide Wholesale Warehouse of Wonderful Homewares Ltd',
    amountMinor: 999_999_999,
    currency: 'KWD',
    reference: 'W'.repeat(80),
    note: 'A long note with a PIN somewhere in it. '.repeat(50).trim(),
  },
  {
    title: 'W'.repeat(60),
    merchant: 'مكتبة الأندلس للكتب والهدايا',
    amountMinor: 1_000_000,
    currency: 'JPY',
  },
  {title: '🎁 Birthday', merchant: '☕️ Café 🌸 さくら'},
];

export const TOURS: Record<string, Tour> = {
  async start(holder, show) {
    await holder.open();
    await holder.control('Next').waitFor();
    await show('onboarding');
    await holder.tap('Next');
    await show('onboarding-privacy');
    await holder.tap('Next');
    await show('onboarding-reminders');
    await holder.tap('Skip');
    await show('reminders-off');
    await holder.tap('Allow notifications');
    await show('ledger-empty');
    await holder.tap(/^Rescued /);
    await show('rescues-empty');
  },

  async add(holder, show) {
    await holder.open({items: items.slice(0, 2)});
    await holder.tap('Add ticket');
    await show('choose-kind');
    await holder.tap('Gift card', 'Save');
    await show('form-errors');
    await holder.type({Amount: '50'});
    await holder.tap('90 days');
    await show('form');
    await holder.tap('Currency');
    await show('currencies');
    await holder.tap('Close', 'Back');
    await show('discard');
    await holder.tap('Discard', 'Return window');
    await show('return-empty');
    await holder.type({
      Amount: '129.00',
      Title: 'Running shoes',
      Merchant: 'Fernhill Sports',
    });
    await holder.pick('Purchase date', '2026-12-28');
    await show('return');
  },

  async paste(holder, show) {
    await holder.open({items: []});
    await holder.tap('Paste email', 'Extract');
    await show('paste-empty');
    await holder.type({'Email text': EMAIL});
    await holder.tap('Extract');
    await show('paste');
    await holder.tap('Amount');
    await show('paste-amounts');
    await holder.tap('Done', 'Expiry date');
    await show('paste-dates');
    await holder.tap('Done');
    await holder.type({
      'Email text':
        'Your travel credit of $300.00 is valid until March 14, 2026',
    });
    await holder.tap('Extract');
    await show('paste-not-ahead');
    await holder.type({'Email text': 'Thanks for your note.'});
    await holder.tap('Extract');
    await show('paste-nothing-found');
  },

  async ledger(holder, show) {
    await holder.open({items, hasPlus: true});
    await holder.control('Gift card').waitFor();
    await show('ledger');
    await holder.swipe('Gift card');
    await show('swipe');
    await holder.tap('Delete');
    await show('undo-delete');
    await holder.tap('Undo', 'Search');
    await holder.type({Search: 'credit'});
    await show('search');
    await holder.type({Search: 'zebra'});
    await show('search-nothing');
    await holder.tap('Close search', 'Running shoes');
    await show('detail-urgent');
    await holder.tap('Delete');
    await show('delete');
  },

  async rescue(holder, show) {
    await holder.open({items, hasPlus: true});
    await holder.tap('Flight credit');
    await show('detail');
    await holder.tap('Mark Rescued');
    await holder.type({'Amount used': '301'});
    await holder.tap('Confirm');
    await show('rescue-error');
    await holder.type({'Amount used': '240.00'});
    await show('rescue');
    await holder.tap(/^Confirm and keep/);
    await holder.page.waitForTimeout(1200);
    await show('card');
    await holder.tap('Done', /^Rescued /);
    await show('rescues');
    await holder.tap('Flight credit', 'Undo rescue');
    await show('undo-rescue');
  },

  async plus(holder, show) {
    await holder.open({items, store: {outcome: 'pending'}});
    await holder.tap('Add ticket');
    await show('paywall');
    await holder.tap('Unlock');
    await show('paywall-pending');
    for (const outcome of ['silent', 'unreachable'] as const) {
      await holder.open({items, store: {outcome}});
      await holder.tap('Add ticket');
      await show(`paywall-${outcome}`);
    }
  },

  async unclaimed(holder, show) {
    await holder.open({items: [], settings: {state: 'CA'}});
    await holder.goTo('Unclaimed');
    await show('unclaimed');
    await holder.tap('State');
    await show('states');
    await holder.tap('Close', 'Open official site');
    await show('site');
    await holder.open({items: [], switches: {isOffline: true}});
    await holder.goTo('Unclaimed');
    await holder.tap('Alabama');
    await show('unclaimed-offline');
  },

  async settings(holder, show) {
    await holder.open({items: items.slice(0, 2), settings: {state: 'CA'}});
    await holder.goTo('Settings');
    await show('settings');
    await holder.tap('Export a backup');
    await show('export');
    await holder.tap('Cancel');
    await holder.chooseBackup(BACKUP);
    await holder.control('Close').waitFor();
    await show('import');
    await holder.tap('Close');
    await holder.chooseBackup(BACKUP.slice(0, 400));
    await holder.control('Close').waitFor();
    await show('import-refused');
    await holder.tap('Close', 'Delete all data');
    await show('delete-all');
    await holder.tap('Cancel', 'Privacy');
    await show('privacy');
    await holder.tap('Back', 'Licences');
    await show('licences');
  },

  async longest(holder, show) {
    await holder.open({
      items: LONGEST.map((changes, index) => ({
        ...(items[index] as Item),
        ...changes,
      })),
    });
    await holder.control(/^Replacement/).waitFor();
    await show('longest-ledger');
    await holder.tap(/^Replacement/, 'Show reference code');
    await show('longest-detail');
    await holder.tap('Edit');
    await show('longest-form');
    await holder.tap('Back', 'Mark Rescued');
    await show('longest-rescue');
    await holder.tap('Confirm');
    await holder.page.waitForTimeout(1200);
    await show('longest-card');
  },

  async trouble(holder, show) {
    await holder.open({
      items,
      permission: 'denied',
      switches: {isAndroid: true},
      stored: {[itemKey(idNumbered(99))]: '{"id":'},
    });
    await holder.control('Dismiss').waitFor();
    await show('banners');
    await holder.open({items, stored: {[KEYS.format]: '99'}});
    await holder.text('Update Goodthru').waitFor();
    await show('too-new');
    await holder.open({items: []});
    await holder.tap('Gift card', '30 days');
    await holder.type({Amount: '50'});
    await holder.page.evaluate(
      "Storage.prototype.setItem = () => { throw new Error('Full'); }; null",
    );
    await holder.tap('Save');
    await show('not-saved');
    await holder.page.addInitScript(`
      const read = Storage.prototype.getItem;
      Storage.prototype.getItem = function (key) {
        if (key === '${KEYS.format}') throw new Error('Unreadable');
        return read.call(this, key);
      };`);
    await holder.open({items});
    await holder.control('Retry').waitFor();
    await show('unreadable');
  },
};
