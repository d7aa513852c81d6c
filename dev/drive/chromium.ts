import type {LaunchOptions} from '@playwright/test';
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the Chromium named by CHROMIUM_PATH, or else the one on PATH. */
export function chromiumOptions(): LaunchOptions {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(
      existsSync,
    );
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.',
    );
  }
  return {executablePath};
}
