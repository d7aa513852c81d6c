/** Of the stored data and of backup files. docs/storage.md says how to raise it. */
export const FORMAT_VERSION = 1;

export const APP_PREFIX = 'goodthru:';
export const ITEM_PREFIX = `${APP_PREFIX}item:`;
export const SET_ASIDE_PREFIX = `${APP_PREFIX}aside:`;

export const KEYS = {
  format: `${APP_PREFIX}format`,
  settings: `${APP_PREFIX}settings`,
  reminders: `${APP_PREFIX}reminders`,
  rates: `${APP_PREFIX}rates`,
  /** A change to several tickets, written whole before any of them is touched. */
  pending: `${APP_PREFIX}pending`,
  /** Present while Delete all data is under way. */
  erasing: `${APP_PREFIX}erasing`,
} as const;

export const itemKey = (id: string): string => ITEM_PREFIX + id;
