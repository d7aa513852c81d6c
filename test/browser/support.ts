import {test as base, expect} from '@playwright/test';
import {Holder, NOW, TODAY} from '../../dev/drive/Holder';
import {sampleTickets} from '../../dev/sampleTickets';

export {expect};

export const samples = sampleTickets(TODAY, NOW);

/** Every test fails on a console error or warning, and on a request that leaves the page's own server. */
export const test = base.extend<{holder: Holder}>({
  holder: async ({page, baseURL}, provide) => {
    const complaints = [];
    page.on('pageerror', error => complaints.push(String(error)));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        complaints.push(message.text());
      }
    });
    await page.context().route(
      url => url.origin !== baseURL,
      route => {
        complaints.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(new Holder(page));
    expect(complaints).toEqual([]);
  },
});

export const moneyAtRisk = page => page.getByTestId('money-at-risk');

export const rowNames = page =>
  page
    .getByRole('button', {name: /, (Today|\S+ days?)$/})
    .evaluateAll(rows => rows.map(row => row.ariaLabel));
