import {MAX_BYTECODE_BYTES, releaseFaults} from '../../dev/native/releaseRules';

const SHIPPED = [
  'index.js',
  'src/platform/clock.ts',
  'node_modules/library/dev/tools.js',
];

it("passes the app's own files and its libraries, up to the size limit", () => {
  expect(releaseFaults(SHIPPED, MAX_BYTECODE_BYTES)).toEqual([]);
});

it.each(['dev/standIns/pretendStore.ts', 'test/fixtures/backup.json'])(
  'refuses %s',
  file => {
    expect(releaseFaults([...SHIPPED, file], 1)).toEqual([
      `the release bundle holds ${file}`,
    ]);
  },
);

it('refuses one byte too many', () => {
  expect(releaseFaults(SHIPPED, MAX_BYTECODE_BYTES + 1)).toEqual([
    'the bytecode is over 4.00 MB',
  ]);
});
