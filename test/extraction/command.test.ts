import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {CONTEXT} from './support';

const folder = mkdtempSync(join(tmpdir(), 'extract-'));
afterAll(() => rmSync(folder, {recursive: true}));

function run(name, content, ...options) {
  const file = join(folder, name);
  writeFileSync(file, content);
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/extract.ts', file, ...options],
    {cwd: join(__dirname, '../..'), encoding: 'utf8'},
  );
  const lines = stdout.split('\n').filter(Boolean);
  return {status, stderr, printed: lines.map(line => JSON.parse(line))};
}

const caseLine = fields => JSON.stringify({...CONTEXT, ...fields});

describe('npm run extract', () => {
  it('answers each case of a .jsonl file on a line, leaving out a day gone by', () => {
    const {status, printed} = run(
      'cases.jsonl',
      [
        caseLine({id: 'ahead', text: 'Your $20 credit expires May 1, 2027.'}),
        '',
        caseLine({id: 'behind', text: 'Your $30 credit expires May 1, 2026.'}),
      ].join('\r\n'),
    );

    expect(status).toBe(0);
    expect(printed).toMatchObject([
      {id: 'ahead', amount: '20.00', expiresOn: '2027-05-01'},
      {id: 'behind', amount: '30.00', expiresOn: null},
    ]);
  });

  it('reads any other file as one mail, with the day, locale and currency given', () => {
    const {printed} = run(
      'mail.txt',
      'From: Alder Books <hi@alder.example>\n\nYour $20 gift card expires 04/12/2027.',
      '--today=2027-03-01',
      '--locale=en-AU',
      '--currency=AUD',
    );

    expect(printed).toEqual([
      {
        id: 'email',
        amount: '20.00',
        currency: 'AUD',
        expiresOn: '2027-12-04',
        merchant: 'Alder Books',
        kind: 'gift_card',
      },
    ]);
  });

  it('names the line and the field of a bad case', () => {
    const {status, stderr} = run(
      'bad.jsonl',
      `\n${caseLine({text: '', today: 'soon'})}`,
    );

    expect(status).toBe(1);
    expect(stderr).toContain('line 2: "today" must be a day');
  });
});
