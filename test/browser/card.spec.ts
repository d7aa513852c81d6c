import {readFileSync, writeFileSync} from 'node:fs';
import {expect, samples, test} from './support';

async function sharedCard(holder, changes = {}) {
  await holder.open({items: [{...samples[1], ...changes}]});
  await holder.tap(/, 6 days$/, 'Mark Rescued', 'Confirm');
  return readFileSync(await holder.download('Share'));
}

/** The picture's width, and how far the navy words reach across its lime face, from 0 to 1. */
const measure = (page, png) =>
  page.evaluate(
    async bytes => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const {width, height} = image;
      const canvas = new OffscreenCanvas(width, height).getContext('2d', {
        willReadFrequently: true,
      });
      canvas.drawImage(image, 0, 0);
      const inked = [];
      for (let x = Math.ceil(width * 0.06); x < width * 0.94; x++) {
        const {data} = canvas.getImageData(x, height * 0.4, 1, height * 0.35);
        if (data.some((green, index) => index % 4 === 1 && green < 100)) {
          inked.push(x / width);
        }
      }
      return {width, left: inked[0], right: inked.at(-1)};
    },
    [...png],
  );

for (const [name, changes] of Object.entries({
  'a 60-character merchant': {merchant: 'W'.repeat(60)},
  'no merchant': {merchant: undefined},
  emoji: {merchant: '☕️ Café 🌸 さくら'},
  'right-to-left text': {merchant: 'مكتبة الأندلس للكتب والهدايا'},
  '¥1,000,000': {amountMinor: 1_000_000, currency: 'JPY'},
  'KWD 999,999.999': {amountMinor: 999_999_999, currency: 'KWD'},
})) {
  test(`a card with ${name} is a large picture whose words fit`, async ({
    holder,
    page,
  }, info) => {
    const body = await sharedCard(holder, changes);
    writeFileSync(info.outputPath('card.png'), body);

    const {width, left, right} = await measure(page, body);
    expect(width).toBeGreaterThanOrEqual(1080);
    expect(left).toBeGreaterThan(0.1);
    expect(right).toBeLessThan(0.9);
  });
}

test('the picture is the same in either theme, whatever the title, note and reference code', async ({
  holder,
  page,
}) => {
  const plain = await sharedCard(holder);
  await page.emulateMedia({colorScheme: 'dark'});
  const other = await sharedCard(holder, {
    title: 'For Sam',
    note: 'PIN 9981',
    reference: 'ZZ-1',
  });

  expect(other.equals(plain)).toBe(true);
});
