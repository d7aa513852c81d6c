import type {Item, ItemChange} from '@domain/items/item';
import {fail, succeed, type Result} from '@domain/result';
import {FORMAT_VERSION, KEYS} from './keys';
import {readSnapshot, type Singles, type Snapshot} from './snapshot';
import {
  finishErasing,
  finishPending,
  readAll,
  removeKey,
  setAside,
  writeChange,
  writeItems,
  writeValue,
} from './steps';

/** A call that resolves is there after any kill. */
export interface Writer {
  /** Wholly or not at all. */
  change(change: ItemChange): Promise<void>;
  /** Each ticket is whole, but a failure may leave some written and some not. */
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

export function createStorage(): Storage {
  let isLoaded = false;
  let hasFormat = false;
  let timesErased = 0;
  let lastTask: Promise<unknown> = Promise.resolve();
  // Unfinished work. Nothing new is written over it, or finishing it would undo the new.
  let owed: Step[] = [];

  async function payOwed(): Promise<void> {
    for (const step of [...owed]) {
      await step();
      owed.shift();
    }
  }

  async function owe(steps: Step[]): Promise<void> {
    owed = owed.concat(steps);
    // What fails now stays owed, to the next write or the next launch.
    await payOwed().catch(() => {});
  }

  async function write(step: Step): Promise<void> {
    await payOwed();
    if (!hasFormat) {
      await writeValue(KEYS.format, FORMAT_VERSION);
      hasFormat = true;
    }
    await step();
  }

  async function leaveMarker(key: string, value: unknown): Promise<void> {
    try {
      await writeValue(key, value);
    } catch (error) {
      // iOS keeps a failed write in memory and saves it along with the next one.
      await owe([() => removeKey(key)]);
      throw error;
    }
  }

  const writer: Writer = {
    change: change =>
      write(async () => {
        if (change.put.length + change.remove.length === 1) {
          return writeChange(change);
        }
        await leaveMarker(KEYS.pending, change);
        return owe([() => finishPending(change)]);
      }),
    putEach: items => write(() => writeItems(items)),
    save: (name, value) => write(() => writeValue(KEYS[name], value)),
    async erase() {
      await leaveMarker(KEYS.erasing, true);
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
      hasFormat = format !== undefined;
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
