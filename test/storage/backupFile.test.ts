import fc from 'fast-check';
import {succeed} from '@domain/result';
import {readBackup, writeBackup} from '@storage/backupFile';
import file from '../fixtures/format-1/backup.json';

const {exportedAt, settings, tickets} = file;
const backup = {exportedAt, settings, tickets};
const clean = writeBackup(backup);

const reversingKeys = (_, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

test.each([
  ['a byte-order mark', `\ufeff${clean}`],
  ['CRLF and empty lines', `\r\n${clean.replaceAll('\n', '\r\n\r\n')}`],
  ['times in another zone', clean.replace(/T13(:[\d:.]+)Z/g, ' 08$1-05:00')],
  ['no indentation', JSON.stringify(file)],
  ['tabs and another key order', JSON.stringify(file, reversingKeys, '\t')],
])('a backup saved with %s reads the same', (_, text) => {
  expect(readBackup(text)).toEqual(succeed(backup));
});

test('any note comes back as it was written', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), note => {
      const written = {...backup, tickets: [{...tickets[0], note}]};
      expect(readBackup(writeBackup(written))).toEqual(succeed(written));
    }),
  );
});

test('a file that is cut off anywhere is known as such', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: clean.trim().length - 1}), length => {
      expect(readBackup(clean.slice(0, length)).problem).toEqual({
        cause: 'cutOff',
      });
    }),
  );
});
