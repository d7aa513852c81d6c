// Captures every tour, or those named as arguments, into build/screenshots/.
import {chromium, type Browser} from '@playwright/test';
import {parseArgs} from 'node:util';
import {batchesOf} from '@domain/batches';
import {chromiumOptions} from './drive/chromium';
import {enlargeText} from './drive/enlargeText';
import {Holder, ZONE} from './drive/Holder';
import {serveBuild} from './drive/serveBuild';
import {TOURS} from './drive/tours';

interface Look {
  name: string;
  viewport: {width: number; height: number};
  colorScheme?: 'light' | 'dark';
  locale?: string;
  textScale?: number;
}

const USUAL = {width: 390, height: 844};
const SIZES = [{width: 320, height: 568}, USUAL, {width: 430, height: 932}];
const SETTLE_MS = 350;

const LOOKS: Look[] = [
  ...SIZES.flatMap(viewport =>
    (['light', 'dark'] as const).map(colorScheme => ({
      name: `${viewport.width}-${colorScheme}`,
      viewport,
      colorScheme,
    })),
  ),
  {name: 'large-text', viewport: USUAL, textScale: 2},
  ...['en-GB', 'de-DE', 'ja-JP', 'ar-EG'].map(locale => ({
    name: locale,
    viewport: USUAL,
    locale,
  })),
];

async function capture(
  browser: Browser,
  baseURL: string,
  {name, textScale, ...look}: Look,
  tourNames: string[],
): Promise<void> {
  for (const tourName of tourNames) {
    const page = await browser.newPage({
      baseURL,
      timezoneId: ZONE,
      locale: 'en-US',
      deviceScaleFactor: 2,
      ...look,
    });
    let step = 0;
    await TOURS[tourName]?.(new Holder(page), async state => {
      await page.waitForTimeout(SETTLE_MS);
      const restoreText = textScale
        ? await enlargeText(page, textScale)
        : undefined;
      if (restoreText) {
        await page.waitForTimeout(SETTLE_MS);
      }
      step += 1;
      await page.screenshot({
        path: `build/screenshots/${name}/${tourName}-${step}-${state}.png`,
      });
      await restoreText?.();
    });
    await page.close();
  }
  console.log(`build/screenshots/${name}`);
}

async function main(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {look: {type: 'string', multiple: true}},
  });
  const looks = LOOKS.filter(({name}) => values.look?.includes(name) ?? true);
  const tourNames = positionals.length > 0 ? positionals : Object.keys(TOURS);
  const site = await serveBuild();
  const browser = await chromium.launch(chromiumOptions());
  try {
    for (const batch of batchesOf(looks, 3)) {
      await Promise.all(
        batch.map(look => capture(browser, site.url, look, tourNames)),
      );
    }
  } finally {
    await browser.close();
    await site.close();
  }
}

main();
