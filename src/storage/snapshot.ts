import * as v from 'valibot';
import {
  applyChange,
  ItemChangeSchema,
  ItemSchema,
  type Item,
  type ItemChange,
  type ItemsById,
} from '@domain/items/item';
import {RateCacheSchema, type RateCache} from '@domain/money/rates';
import {
  ReminderRecordSchema,
  type ReminderRecord,
} from '@domain/reminders/reminder';
import {SettingsSchema, type Settings} from '@domain/settings';
import {ITEM_PREFIX, itemKey, KEYS, SET_ASIDE_PREFIX} from './keys';

export type StoredValues = Record<string, string | null>;

/** What is kept under one key each. */
export interface Singles {
  settings: Settings;
  reminders: ReminderRecord[];
  rates: RateCache;
}

export interface Snapshot extends Partial<Singles> {
  format?: number;
  /** With any pending change already applied. */
  items: ItemsById;
  pending?: ItemChange;
  damagedKeys: string[];
  setAsideBefore: number;
}

const FormatSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
const RemindersSchema = v.array(ReminderRecordSchema);

function parse<Value>(
  schema: v.GenericSchema<unknown, Value>,
  text: string,
): Value | undefined {
  try {
    return v.parse(schema, JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Checks every stored value on its own, so that a damaged one takes no other with it. */
export function readSnapshot(values: StoredValues): Snapshot {
  const damagedKeys: string[] = [];

  function read<Value>(
    key: string,
    schema: v.GenericSchema<unknown, Value>,
  ): Value | undefined {
    const text = values[key];
    if (typeof text !== 'string') {
      return undefined;
    }
    const value = parse(schema, text);
    if (value === undefined) {
      damagedKeys.push(key);
    }
    return value;
  }

  const keys = Object.keys(values);
  const items = new Map<string, Item>();
  for (const key of keys.filter(each => each.startsWith(ITEM_PREFIX))) {
    const item = read(key, ItemSchema);
    if (item && itemKey(item.id) === key) {
      items.set(item.id, item);
    } else if (item) {
      damagedKeys.push(key);
    }
  }
  const pending = read(KEYS.pending, ItemChangeSchema);
  return {
    format: read(KEYS.format, FormatSchema),
    settings: read(KEYS.settings, SettingsSchema),
    reminders: read(KEYS.reminders, RemindersSchema),
    rates: read(KEYS.rates, RateCacheSchema),
    items: pending ? applyChange(items, pending) : items,
    pending,
    damagedKeys,
    setAsideBefore: keys.filter(key => key.startsWith(SET_ASIDE_PREFIX)).length,
  };
}
