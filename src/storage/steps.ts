import AsyncStorage from '@react-native-async-storage/async-storage';
import {batchesOf} from '@domain/batches';
import type {Item, ItemChange} from '@domain/items/item';
import {APP_PREFIX, itemKey, KEYS, SET_ASIDE_PREFIX} from './keys';
import type {StoredValues} from './snapshot';

// Every step here can be cut off at any point and safely run again.

const ownKeys = async (): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(APP_PREFIX));

// AsyncStorage puts a call's keys in one SQL statement, and SQLite before Android 12 takes 999.
const KEYS_PER_CALL = 900;

export async function readValues(keys: string[]): Promise<StoredValues> {
  const batches = batchesOf(keys, KEYS_PER_CALL);
  return Object.assign(
    {},
    ...(await Promise.all(batches.map(batch => AsyncStorage.getMany(batch)))),
  );
}

export const readAll = async (): Promise<StoredValues> =>
  readValues(await ownKeys());

const LONGEST_IN_IOS_MANIFEST = 1024;

/**
 * iOS gives a long value a file of its own. To shorten or remove it, it deletes
 * that file and then saves its manifest, so a failure between the two loses both.
 */
export const hasOwnFile = (text: string | null | undefined): boolean =>
  (text?.length ?? 0) > LONGEST_IN_IOS_MANIFEST;

/** Spaces, which JSON ignores, keep a shortened value in the file that it has. */
const writeOver = (
  before: StoredValues,
  entries: [key: string, text: string][],
): Promise<void> =>
  AsyncStorage.setMany(
    Object.fromEntries(
      entries.map(([key, text]) => [
        key,
        hasOwnFile(before[key])
          ? text.padEnd(LONGEST_IN_IOS_MANIFEST + 1)
          : text,
      ]),
    ),
  );

export const writeValue = (key: string, value: unknown): Promise<void> =>
  AsyncStorage.setItem(key, JSON.stringify(value));

const removeKey = (key: string): Promise<void> => AsyncStorage.removeItem(key);

export const writeItems = (
  items: readonly Item[],
  before: StoredValues = {},
): Promise<void> =>
  writeOver(
    before,
    items.map(item => [itemKey(item.id), JSON.stringify(item)]),
  );

export async function writeChange({put, remove}: ItemChange): Promise<void> {
  for (const item of put) {
    await writeValue(itemKey(item.id), item);
  }
  for (const id of remove) {
    await removeKey(itemKey(id));
  }
}

/** Writes only what differs, so that a write which left no trace needs no room to take back. */
export async function restore(before: StoredValues): Promise<void> {
  const current = await readValues(Object.keys(before));
  const changed = Object.entries(before).filter(
    ([key, text]) => text !== current[key],
  );
  const added = changed.filter(([, text]) => text === null);
  const replaced = changed.filter(
    (entry): entry is [string, string] => entry[1] !== null,
  );
  if (added.length > 0) {
    await AsyncStorage.removeMany(added.map(([key]) => key));
  }
  if (replaced.length > 0) {
    await writeOver(current, replaced);
  }
}

export async function finishPending(change: ItemChange): Promise<void> {
  await writeChange(change);
  await removeKey(KEYS.pending);
}

export async function finishErasing(): Promise<void> {
  const keys = (await ownKeys()).filter(key => key !== KEYS.erasing);
  for (const batch of batchesOf(keys, KEYS_PER_CALL)) {
    await AsyncStorage.removeMany(batch);
  }
  await removeKey(KEYS.erasing);
}

/** The serial number keeps a key that is damaged twice from replacing its first copy. */
export async function setAside(
  key: string,
  text: string,
  serial: number,
): Promise<void> {
  await AsyncStorage.setItem(
    `${SET_ASIDE_PREFIX}${serial}:${key.slice(APP_PREFIX.length)}`,
    text,
  );
  await removeKey(key);
}
