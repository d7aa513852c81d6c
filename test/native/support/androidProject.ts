import path from 'node:path';
import {attributesOf, filesIn, readXml} from './projectFiles';

export const MAIN = 'android/app/src/main';

export const RESOURCE_FILES = filesIn(`${MAIN}/res`);

const typeOf = (file: string) =>
  path.basename(path.dirname(file)).split('-')[0];

/** For a reference such as `@drawable/ic_notification`, whether a file or a value. */
export function resourceExists(reference: string): boolean {
  const [type, name] = reference.slice(1).split('/');
  return RESOURCE_FILES.some(file =>
    typeOf(file) === 'values'
      ? attributesOf(readXml(file), type).some(value => value.name === name)
      : typeOf(file) === type && path.parse(file).name === name,
  );
}
