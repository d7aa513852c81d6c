// What SQLite takes in one statement before Android 12.
const MOST_KEYS_AT_ONCE = 999;

/** The phone's storage. A hook that throws is a failure, and one that never settles is a kill. */
export const disk = {
  values: new Map<string, string>(),
  /** Every key written or removed, in order. */
  touched: [] as string[],
  beforeRead: async () => {},
  /** A null value is a removal. */
  beforeWrite: async (_key: string, _value: string | null) => {},

  reset() {
    Object.assign(disk, {values: new Map(), touched: []});
    disk.mend();
  },
  mend() {
    Object.assign(disk, {
      beforeRead: async () => {},
      beforeWrite: async () => {},
    });
  },
  fill() {
    disk.beforeWrite = () => Promise.reject(new Error('No space left'));
  },
  items() {
    return [...disk.values]
      .filter(([key]) => key.startsWith('goodthru:item:'))
      .map(([, value]) => JSON.parse(value));
  },
};

function limited(keys: string[]) {
  if (keys.length > MOST_KEYS_AT_ONCE) {
    throw new Error('too many SQL variables');
  }
  return keys;
}

// One key at a time, since batches are not atomic on iOS.
async function write(entries: [string, string | null][]) {
  for (const [key, value] of entries) {
    await disk.beforeWrite(key, value);
    disk.touched.push(key);
    if (value === null) {
      disk.values.delete(key);
    } else {
      disk.values.set(key, value);
    }
  }
}

export const asyncStorage = {
  async getAllKeys() {
    await disk.beforeRead();
    return [...disk.values.keys()];
  },
  async getMany(keys) {
    await disk.beforeRead();
    return Object.fromEntries(
      limited(keys).map(key => [key, disk.values.get(key) ?? null]),
    );
  },
  setItem: (key, value) => write([[key, value]]),
  setMany: entries => write(Object.entries(entries)),
  removeItem: key => write([[key, null]]),
  removeMany: async keys => write(limited(keys).map(key => [key, null])),
};
