import AxeBuilder from '@axe-core/playwright';
import {TOURS} from '../../dev/drive/tours';
import {expect, samples, test} from './support';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROLS =
  'button, input, textarea, [role=button], [role=tab], [role=switch], [role=checkbox]';

async function violationsOn(page) {
  const {violations} = await new AxeBuilder({page})
    .withTags(WCAG)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

const smallControlsOn = page =>
  page
    .locator(CONTROLS)
    .filter({visible: true})
    .evaluateAll(controls =>
      controls
        .filter(
          ({offsetWidth, offsetHeight}) =>
            Math.min(offsetWidth, offsetHeight) < 44,
        )
        .map(control => control.outerHTML),
    );

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({colorScheme});
    for (const [name, tour] of Object.entries(TOURS)) {
      test(`${name}: every state meets WCAG AA, with controls of 44 points`, async ({
        holder,
        page,
      }) => {
        await tour(holder, async state => {
          // A control that has just been pressed is still dimmed.
          await expect
            .poll(() => violationsOn(page), {message: state})
            .toEqual([]);
          expect(await smallControlsOn(page), state).toEqual([]);
        });
      });
    }
  });
}

test('focus enters a sheet, stays in it, and returns to the control that opened it', async ({
  holder,
  page,
}) => {
  await holder.open({items: samples});
  await holder.tap('Gift card');
  await holder.control('Mark Rescued').press('Enter');
  for (let step = 0; step < 6; step++) {
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
    await page.keyboard.press('Tab');
  }

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(holder.control('Mark Rescued')).toBeFocused();
});

test('errors and results are announced', async ({holder, page}) => {
  await holder.open({items: []});
  await holder.tap('Gift card', 'Save');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter an amount.',
    'Choose the expiry date.',
  ]);
  await expect(holder.control('Amount', 'textbox')).toBeFocused();

  await holder.type({Amount: '50'});
  await holder.tap('30 days', 'Save');
  await expect(page.getByRole('alert')).toHaveText(['Ticket added']);
});
