// Captures every tour, or those named as arguments, into build/screenshots/.
import {chromium, type Browser, type Page} from '@playwright/test';
import {parseArgs} from 'node:util';
import {batchesOf} from '@domain/batches';
import {chromiumOptions} from './drive/chromium';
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

/** A browser has no system text size, so this enlarges text as a phone would. The card is a picture and stays. */
async function scaleText(page: Page, scale: number): Promise<void> {
  await page.evaluate(factor => {
    const texts = [
      ...document.querySelectorAll<HTMLElement>(
        'div[dir], span, input, textarea',
      ),
    ]
      .filter(
        element =>
          !element.dataset.scaled &&
          !element.closest('[role=img][aria-label^=Rescued]'),
      )
      .map(element => {
        const {fontSize, lineHeight, fontFamily} = getComputedStyle(element);
        return {element, fontSize, lineHeight, fontFamily};
      });
    for (const {element, fontSize, lineHeight, fontFamily} of texts) {
      if (fontFamily.includes('Manrope')) {
        // On a phone the tab labels stop growing here.
        const growth = element.closest('[role=tablist]') ? 1.2 : factor;
        element.dataset.scaled = 'yes';
        element.style.fontSize = `${parseFloat(fontSize) * growth}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * growth}px`;
      }
    }
  }, scale);
}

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
      if (textScale) {
        await scaleText(page, textScale);
        await page.waitForTimeout(SETTLE_MS);
      }
      step += 1;
      await page.screenshot({
        path: `build/screenshots/${name}/${tourName}-${step}-${state}.png`,
      });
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
