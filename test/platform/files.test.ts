import fs from 'node:fs';
import {tmpdir} from 'node:os';
import {pick, releaseSecureAccess} from '@react-native-documents/picker';
import {Dirs} from 'react-native-file-access';
import Share from 'react-native-share';
import {phoneFiles} from '@platform/files';

// Real files in a temporary folder. As on Android, making a folder twice or removing a missing one fails.
jest.mock('react-native-file-access', () => {
  const {existsSync, mkdtempSync, promises} = require('node:fs');
  return {
    Dirs: {
      CacheDir: mkdtempSync(`${require('node:os').tmpdir()}/goodthru cache-`),
    },
    FileSystem: {
      exists: async path => existsSync(path),
      mkdir: promises.mkdir,
      readFile: (uri, encoding) =>
        promises.readFile(new URL(uri).pathname, encoding),
      writeFile: promises.writeFile,
      unlink: path => promises.rm(path, {recursive: true}),
    },
  };
});
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));

const TEXT = '{"note":"Café ¥5,000 🎁 متجر"}';

const cached = () => fs.readdirSync(Dirs.CacheDir, {recursive: true});

function lastShared() {
  const [{url, type, failOnCancel}] = Share.open.mock.lastCall;
  const path = decodeURI(new URL(url).pathname);
  return {
    name: path.split('/').at(-1),
    type,
    failOnCancel,
    bytes: fs.readFileSync(path),
  };
}

beforeEach(async () => {
  jest.clearAllMocks();
  Share.open.mockResolvedValue({success: true});
  await phoneFiles.discardCopies();
});

afterAll(() => fs.rmSync(Dirs.CacheDir, {recursive: true}));

describe('sharing', () => {
  it('hands over text as a UTF-8 file with the given name', async () => {
    expect(await phoneFiles.shareJson('my backup.json', TEXT)).toBe('shared');
    expect(lastShared()).toMatchObject({
      name: 'my backup.json',
      type: 'application/json',
    });
    expect(lastShared().bytes.toString('utf8')).toBe(TEXT);
  });

  it('hands over the newest picture as its bytes', async () => {
    await phoneFiles.sharePng('card.png', 'AAAAAAAAAAAA');
    await phoneFiles.sharePng('card.png', 'iVBORw==');

    expect(lastShared()).toMatchObject({name: 'card.png', type: 'image/png'});
    expect([...lastShared().bytes]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  });

  it('tells cancelling from failing', async () => {
    Share.open.mockResolvedValueOnce({success: false, dismissedAction: true});
    expect(await phoneFiles.shareJson('backup.json', TEXT)).toBe('cancelled');
    expect(lastShared().failOnCancel).toBe(false);

    Share.open.mockRejectedValueOnce(new Error('No activity'));
    await expect(phoneFiles.shareJson('backup.json', TEXT)).rejects.toThrow(
      'No activity',
    );
  });

  it('leaves nothing once the copies are discarded', async () => {
    await phoneFiles.shareJson('backup.json', TEXT);
    await phoneFiles.sharePng('card.png', 'iVBORw==');
    await phoneFiles.discardCopies();

    expect(cached()).toEqual([]);
  });
});

describe('picking', () => {
  const folder = fs.mkdtempSync(`${tmpdir()}/goodthru-downloads-`);

  afterAll(() => fs.rmSync(folder, {recursive: true}));

  it("reads the holder's file where it is, makes no copy and lets go of it", async () => {
    const uri = `file://${folder}/backup.json`;
    fs.writeFileSync(`${folder}/backup.json`, TEXT);
    pick.mockResolvedValue([{uri, size: 38}]);
    const file = await phoneFiles.pick();

    expect(file.size).toBe(38);
    expect(await file.readText()).toBe(TEXT);
    expect(pick).toHaveBeenCalledWith({mode: 'open'});
    expect(releaseSecureAccess).toHaveBeenCalledWith([uri]);
    expect(cached()).toEqual([]);
    expect(fs.readdirSync(folder)).toEqual(['backup.json']);
  });

  it('lets go of a file that cannot be read', async () => {
    const uri = `file://${folder}/gone.json`;
    pick.mockResolvedValue([{uri, size: null}]);

    await expect((await phoneFiles.pick()).readText()).rejects.toMatchObject({
      code: 'ENOENT',
    });
    expect(releaseSecureAccess).toHaveBeenCalledWith([uri]);
  });

  it('tells cancelling from failing', async () => {
    pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
    expect(await phoneFiles.pick()).toBeNull();

    pick.mockRejectedValueOnce({code: 'NULL_PRESENTER'});
    await expect(phoneFiles.pick()).rejects.toEqual({code: 'NULL_PRESENTER'});
  });
});
