import type {Flash} from './Flash';

/** AsyncStorage's native side, for one process. A null value is a removal. */
export interface Disk {
  keys(): string[];
  read(key: string): string | null;
  /** Says whether it reports success. */
  write(entries: [string, string | null][]): boolean;
}

/** A batch is one transaction. */
const android = (flash: Flash): Disk => ({
  keys: () => [...flash.files.keys()],
  read: key => flash.files.get(key) ?? null,
  write: entries =>
    flash.write(() =>
      entries.forEach(([key, value]) =>
        value === null ? flash.files.delete(key) : flash.files.set(key, value),
      ),
    ),
});

/** The least that AsyncStorage promises: a batch can stop after any key. */
function keyByKey(flash: Flash): Disk {
  const disk = android(flash);
  return {...disk, write: entries => entries.every(each => disk.write([each]))};
}

const LONGEST_IN_MANIFEST = 1024;
const IN_OWN_FILE = Symbol('in its own file');

/**
 * As RNCAsyncStorage.mm behaves. Short values live in a manifest, which is changed in
 * memory and then saved whole, so a change that failed is saved along with the next.
 * A long value has a file of its own, which is written or removed before the manifest.
 */
function ios(flash: Flash): Disk {
  const {files} = flash;
  const manifest = new Map(files.get('manifest'));
  const cache = new Map();

  function read(key: string) {
    if (manifest.get(key) !== IN_OWN_FILE) {
      return manifest.get(key) ?? null;
    }
    const value = cache.get(key) ?? files.get(key) ?? null;
    if (value === null) {
      manifest.delete(key);
    }
    return value;
  }

  function writeOwnFile(key: string, value: string | null) {
    const isWritten = flash.write(() => files.set(key, value));
    cache.set(key, value);
    if (isWritten) {
      manifest.set(key, IN_OWN_FILE);
    }
    return isWritten;
  }

  function write(entries) {
    let isWell = true;
    let isManifestChanged = false;
    for (const [key, value] of entries) {
      const hadFile = manifest.get(key) === IN_OWN_FILE;
      if (value?.length > LONGEST_IN_MANIFEST) {
        const isWritten = writeOwnFile(key, value);
        isWell &&= isWritten;
        isManifestChanged ||= isWritten && !hadFile;
        continue;
      }
      if (hadFile) {
        flash.write(() => files.delete(key), {needsRoom: false});
        cache.delete(key);
      }
      isManifestChanged ||= value !== null || manifest.has(key);
      if (value === null) {
        manifest.delete(key);
      } else {
        manifest.set(key, value);
      }
    }
    const isSaved =
      !isManifestChanged ||
      flash.write(() => files.set('manifest', new Map(manifest)));
    return isWell && isSaved;
  }

  return {keys: () => [...manifest.keys()], read, write};
}

export const DISKS = {ios, android, keyByKey};
