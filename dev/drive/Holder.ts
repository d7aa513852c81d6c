import type {Locator, Page} from '@playwright/test';
import type {Day} from '@domain/days';
import type {Item} from '@domain/items/item';
import {startingSettings, type Settings} from '@domain/settings';
import type {Permission} from '@services/reminders';
import {FORMAT_VERSION, itemKey, KEYS} from '@storage/keys';
import type {PretendStoreState} from '../standIns/pretendStore';
import {namePattern} from './namePattern';

export const TODAY = '2027-01-07' as Day;
export const ZONE = 'America/New_York';
export const NOW = Date.parse(`${TODAY}T08:00:00-05:00`);

/** What a phone holds before the app opens. */
export interface Setup {
  /** Without items it is a fresh install. */
  items?: Item[];
  settings?: Partial<Settings>;
  /** Raw stored values, by key. */
  stored?: Record<string, string>;
  hasPlus?: boolean;
  permission?: Permission;
  store?: Partial<PretendStoreState>;
  switches?: {isOffline?: boolean; isAndroid?: boolean};
}

function valuesOf({
  items,
  settings,
  stored,
  hasPlus = false,
  permission,
  store,
  switches,
}: Setup): Record<string, string> {
  const values = {
    'pretend-phone:switches': {clockOffset: NOW - Date.now(), ...switches},
    'pretend-phone:reminders': {
      permission: permission ?? (items ? 'granted' : 'notAsked'),
    },
    'pretend-phone:store': {
      account: hasPlus ? 'owned' : 'none',
      isOnPhone: hasPlus,
      ...store,
    },
    ...(items && {
      [KEYS.format]: FORMAT_VERSION,
      [KEYS.settings]: {
        ...startingSettings('USD', 'driven'),
        onboarded: true,
        plusUnlocked: hasPlus,
        ...settings,
      },
      ...Object.fromEntries(items.map(item => [itemKey(item.id), item])),
    }),
  };
  return {
    ...Object.fromEntries(
      Object.entries(values).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
    ...stored,
  };
}

/** Uses the app in a browser as a person would, by the names of its controls. */
export class Holder {
  constructor(readonly page: Page) {}

  /** Replaces all that the phone holds, without starting the app. */
  async prepare(setup: Setup): Promise<void> {
    await this.page.route(
      '**/blank',
      route =>
        route.fulfill({
          contentType: 'text/html',
          body: '<link rel="icon" href="data:,">',
        }),
      {times: 1},
    );
    await this.page.goto('/blank');
    await this.page.evaluate(values => {
      localStorage.clear();
      Object.assign(localStorage, values);
    }, valuesOf(setup));
  }

  async open(setup: Setup = {}): Promise<void> {
    await this.prepare(setup);
    await this.page.goto('/');
  }

  /** The topmost match wins. */
  control(
    name: string | RegExp,
    role: Parameters<Page['getByRole']>[0] = 'button',
  ): Locator {
    return this.page.getByRole(role, {name: namePattern(name)}).last();
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({visible: true}).last();
  }

  async tap(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await this.control(name).click();
    }
  }

  goTo(tab: string): Promise<void> {
    return this.control(tab, 'tab').click();
  }

  async type(fields: Record<string, string>): Promise<void> {
    for (const [name, text] of Object.entries(fields)) {
      await this.control(name, 'textbox').fill(text);
    }
  }

  /** Sets a date or a time. */
  async pick(name: string, value: string): Promise<void> {
    await this.tap(name);
    await this.type({[name]: value});
    await this.tap('Done');
  }

  async swipe(row: string): Promise<void> {
    await this.control(row).hover();
    const {
      x = 0,
      y = 0,
      width = 0,
      height = 0,
    } = (await this.control(row).boundingBox()) ?? {};
    await this.page.mouse.move(x + width - 20, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + 40, y + height / 2, {steps: 12});
    await this.page.mouse.up();
  }

  async chooseBackup(text: string): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('Import');
    await (
      await chooser
    ).setFiles({
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    });
  }

  /** Taps a button that shares, and gives the path of what the browser downloaded. */
  async download(button: string): Promise<string> {
    const download = this.page.waitForEvent('download');
    await this.tap(button);
    return (await download).path();
  }
}
