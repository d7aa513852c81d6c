import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './dev/drive/chromium';
import {ZONE} from './dev/drive/Holder';

const PORT = 5317;
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  reporter: 'list',
  timeout: 300_000,
  expect: {timeout: 30_000},
  use: {
    baseURL,
    actionTimeout: 60_000,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: ZONE,
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
  // The development build, since React gives its warnings only there.
  webServer: {
    command: `npm run dev -- --port ${PORT} --strictPort`,
    url: baseURL,
  },
});
