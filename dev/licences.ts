// Rewrites src/data/licences.json from the installed dependencies. Run it after changing them.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {dependencies} from '../package.json';

interface Work {
  name: string;
  licence: string;
  notice: string;
  text: string;
}

const COPYRIGHT_LINE = /^\s*Copyright (\(c\)|©|\d).*$/gim;

const read = (path: string): string =>
  readFileSync(path, 'utf8').replaceAll('\r', '');

function workOf(name: string, licence: string, file: string): Work {
  const notice = [
    ...new Set(file.match(COPYRIGHT_LINE)?.map(line => line.trim())),
  ].join('\n');
  const paragraphs = file
    .replace(COPYRIGHT_LINE, '')
    .replace(/[-=]{4,}/g, '')
    .trim()
    .split(/\n\s*\n/);
  return {
    name,
    licence,
    notice,
    text: paragraphs.map(each => each.replace(/\s+/g, ' ').trim()).join('\n\n'),
  };
}

function libraryWork(name: string): Work {
  const folder = join('node_modules', name);
  const file = readdirSync(folder).find(entry => /^licen[cs]e/i.test(entry));
  const {license}: {license: string} = JSON.parse(
    read(join(folder, 'package.json')),
  );
  return workOf(name, license, file ? read(join(folder, file)) : '');
}

const works: Work[] = [
  ...Object.keys(dependencies).map(libraryWork),
  workOf('Manrope', 'OFL-1.1', read('src/assets/fonts/OFL.txt')),
  {
    // Neither these icons nor notifee come with the licence in full; TypeScript has the same text.
    ...workOf(
      'Material Design Icons',
      'Apache-2.0',
      read('node_modules/typescript/LICENSE.txt'),
    ),
    notice: 'By Pictogrammers',
  },
  {
    name: 'Exchange rates',
    licence: 'Public domain',
    notice: 'From fawazahmed0/exchange-api, under CC0 1.0',
    text: '',
  },
  {
    name: 'Currency codes',
    licence: 'Public domain',
    notice: 'ISO 4217, from datasets/currency-codes',
    text: '',
  },
];

const licences = [...new Set(works.map(work => work.licence))].map(licence => {
  const under = works.filter(work => work.licence === licence);
  const {text = ''} = under.findLast(work => work.text) ?? {};
  return {
    name: licence,
    text,
    works: under.map(({name, notice}) => ({name, notice})),
  };
});

writeFileSync(
  'src/data/licences.json',
  JSON.stringify(licences, null, 2) + '\n',
);
