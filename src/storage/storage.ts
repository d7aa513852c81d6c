import type {Item, ItemChange} from '@domain/items/item';
import {fail, succeed, type Result} from '@domain/result';
import {FORMAT_VERSION, itemKey, KEYS} from './keys';
import {
  readSnapshot,
  type Singles,
  type Snapshot,
  type StoredValues,
} from './snapshot';
import {
  finishErasing,
  finishPending,
  hasOwnFile,
  readAll,
  readValues,
  restore,
  setAside,
  writeChange,
  writeItems,
  writeValue,
} from './steps';

/** A call that resolves is there after any kill, and one that rejects is taken back. */
export interface Writer {
  /** Wholly or not at all. */
  change(change: ItemChange): Promise<void>;
  /** Each ticket is whole, but a kill may leave some written and some not. */
  putEach(items: readonly Item[]): Promise<void>;
  save<Name extends keyof Singles>(
    name: Name,
    value: Singles[Name],
  ): Promise<void>;
  erase(): Promise<void>;
}

export interface Storage {
  load(): Promise<Result<Snapshot, 'unreadable' | 'tooNew'>>;
  /** Runs a task after all earlier ones. Refused before a good read, or if an erase overtakes it. */
  queue<Value>(task: (writer: Writer) => Promise<Value>): Promise<Value>;
}

type Step = () => Promise<void>;

const writeFormat: Step = () => writeValue(KEYS.format, FORMAT_VERSION);

export function createStorage(): Storage {
  let isLoaded = false;
  let hasFormat = false;
  let hasFailed = false;
  let timesErased = 0;
  let lastTask: Promise<unknown> = Promise.resolve();
  // Unfinished work. Nothing new is written over it, or finishing it would undo the new.
  let owed: Step[] = [];

  const attempt = (step: Step): Promise<void> =>
    step().catch(error => {
      hasFailed = true;
      throw error;
    });

  async function payOwed(): Promise<void> {
    for (const step of [...owed]) {
      await attempt(step);
      owed.shift();
    }
  }

  async function owe(steps: Step[]): Promise<void> {
    owed = owed.concat(steps);
    // What fails now stays owed, to the next write or the next launch.
    await payOwed().catch(() => {});
  }

  async function write(step: Step): Promise<void> {
    if (hasFailed) {
      // iOS's manifest may be unsaved, and only writing a short value makes it try again.
      await writeFormat();
      hasFailed = false;
    }
    await payOwed();
    if (!hasFormat) {
      await writeFormat();
      hasFormat = true;
    }
    await attempt(step);
  }

  /** A failed write may yet have landed, and iOS keeps one in memory and saves it with the next. */
  async function orTakeBack(before: StoredValues, step: Step): Promise<void> {
    try {
      await step();
    } catch (error) {
      owed.unshift(() => restore(before));
      await payOwed().catch(() => {});
      throw error;
    }
  }

  async function writeOrTakeBack(key: string, value: unknown): Promise<void> {
    await orTakeBack(await readValues([key]), () => writeValue(key, value));
  }

  async function writeViaPending(change: ItemChange): Promise<void> {
    await writeOrTakeBack(KEYS.pending, change);
    await owe([() => finishPending(change)]);
  }

  async function writeEach(items: readonly Item[]): Promise<void> {
    const before = await readValues(items.map(item => itemKey(item.id)));
    await orTakeBack(before, () => writeItems(items, before));
  }

  async function writeWhole(change: ItemChange): Promise<void> {
    const {put, remove} = change;
    if (put.length + remove.length > 1) {
      return writeViaPending(change);
    }
    if (put.length === 1) {
      return writeEach(put);
    }
    const before = await readValues(remove.map(itemKey));
    // A full disk lets a file be deleted, but not put back.
    return Object.values(before).some(hasOwnFile)
      ? writeViaPending(change)
      : orTakeBack(before, () => writeChange(change));
  }

  const writer: Writer = {
    change: change => write(() => writeWhole(change)),
    putEach: items => write(() => writeEach(items)),
    // Reminder records and rates are in use whether or not they could be saved.
    save: (name, value) =>
      write(() =>
        (name === 'settings' ? writeOrTakeBack : writeValue)(KEYS[name], value),
      ),
    async erase() {
      await writeOrTakeBack(KEYS.erasing, true);
      owed = [];
      hasFormat = false;
      timesErased += 1;
      await owe([finishErasing]);
    },
  };

  return {
    async load() {
      const values = await readAll().catch(() => null);
      if (!values) {
        return fail('unreadable');
      }
      const wasErasing = KEYS.erasing in values;
      const snapshot = readSnapshot(wasErasing ? {} : values);
      const {format, pending, damagedKeys, setAsideBefore} = snapshot;
      if (format && format > FORMAT_VERSION) {
        return fail('tooNew');
      }
      await owe([
        ...(wasErasing ? [finishErasing] : []),
        ...damagedKeys.map(
          (key, index) => () =>
            setAside(key, values[key] ?? '', setAsideBefore + index),
        ),
        ...(pending ? [() => finishPending(pending)] : []),
      ]);
      hasFormat = format === FORMAT_VERSION;
      isLoaded = true;
      return succeed(snapshot);
    },

    queue(task) {
      const queuedAfter = isLoaded ? timesErased : null;
      const outcome = lastTask.then(() => {
        if (queuedAfter !== timesErased) {
          throw new Error('Storage is not open for this write.');
        }
        return task(writer);
      });
      lastTask = outcome.catch(() => {});
      return outcome;
    },
  };
}
