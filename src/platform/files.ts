import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import {Dirs, FileSystem, type Encoding} from 'react-native-file-access';
import Share from 'react-native-share';
import type {Files, PickedFile, ShareOutcome} from '@services/files';

// Given data, react-native-share writes a copy that nothing removes. Given a
// file it makes none, so every copy is in this folder, which no backup includes.
const SHARED_FOLDER = `${Dirs.CacheDir}/shared`;

async function share(
  name: string,
  type: string,
  content: string,
  encoding: Encoding,
): Promise<ShareOutcome> {
  if (!(await FileSystem.exists(SHARED_FOLDER))) {
    await FileSystem.mkdir(SHARED_FOLDER);
  }
  const path = `${SHARED_FOLDER}/${name}`;
  await FileSystem.writeFile(path, content, encoding);
  // The file stays: on Android the chosen app may read it after this has answered.
  const {success} = await Share.open({
    url: `file://${encodeURI(path)}`,
    type,
    failOnCancel: false,
  });
  // On Android many apps report no result, and that too reads as cancelled.
  return success ? 'shared' : 'cancelled';
}

async function pickInPlace(): Promise<PickedFile | null> {
  try {
    // "open" reads the holder's own file, where "import" would copy it. Any type
    // is offered, since mail and cloud apps often mislabel JSON.
    const [{uri, size}] = await pick({mode: 'open'});
    return {
      size,
      readText: () =>
        FileSystem.readFile(uri, 'utf8').finally(() =>
          releaseSecureAccess([uri]),
        ),
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const phoneFiles: Files = {
  sharePng: (name, base64) => share(name, 'image/png', base64, 'base64'),
  shareJson: (name, text) => share(name, 'application/json', text, 'utf8'),
  pick: pickInPlace,
  async discardCopies() {
    if (await FileSystem.exists(SHARED_FOLDER)) {
      await FileSystem.unlink(SHARED_FOLDER);
    }
  },
};
