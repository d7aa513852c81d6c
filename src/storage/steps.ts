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

export async function readAll(): Promise<StoredValues> {
  const batches = batchesOf(await ownKeys(), KEYS_PER_CALL);
  return Object.assign(
    {},
    ...(await Promise.all(batches.map(keys => AsyncStorage.getMany(keys)))),
  );
}

export const writeValue = (key: string, value: unknown): Promise<void> =>
  AsyncStorage.setItem(key, JSON.stringify(value));

export const removeKey = (key: string): Promise<void> =>
  AsyncStorage.removeItem(key);

export const writeItems = (items: readonly Item[]): Promise<void> =>
  AsyncStorage.setMany(
    Object.fromEntries(
      items.map(item => [itemKey(item.id), JSON.stringify(item)]),
    ),
  );

export async function writeChange({put, remove}: ItemChange): Promise<void> {
  for (const item of put) {
    await writeValue(itemKey(item.id), item);
  }
  for (const id of remove) {
    await removeKey(itemKey(id));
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
