import fs from 'node:fs';
import path from 'node:path';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';

export const pathOf = (...parts: string[]) =>
  path.resolve(__dirname, '../../..', ...parts);

export const exists = (file: string) => fs.existsSync(pathOf(file));

export const readText = (file: string) => fs.readFileSync(pathOf(file), 'utf8');

export const filesIn = (folder: string): string[] =>
  fs
    .readdirSync(pathOf(folder), {recursive: true})
    .map(file => `${folder}/${file}`)
    .filter(file => fs.statSync(pathOf(file)).isFile());

export const readXml = (file: string) =>
  new DOMParser({onError: onWarningStopParsing}).parseFromString(
    readText(file),
    'text/xml',
  );

/** The attributes of every element with this tag, at any depth. */
export const attributesOf = (parent, tag: string) =>
  [...parent.getElementsByTagName(tag)].map(element =>
    Object.fromEntries(
      [...element.attributes].map(({name, value}) => [name, value]),
    ),
  );

export function readPng(file: string) {
  const bytes = fs.readFileSync(pathOf(file));
  const RGB = 2;
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    isOpaque: bytes[25] === RGB && !bytes.includes('tRNS'),
  };
}
