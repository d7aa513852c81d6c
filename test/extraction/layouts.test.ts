import {extract, MAX_EMAIL_LENGTH} from '@domain/extraction';
import {answers, CONTEXT, MAILS} from './support';

const RIGHT = {amount: '75.00', currency: 'USD', expiresOn: '2027-05-08'};
const CREDIT = 'Your $75 credit expires May 8, 2027.';

describe('the layout of a mail', () => {
  it.each([
    [
      'HTML',
      '<p>Your <b>&#36;75</b> credit expires May&nbsp;8,&nbsp;2027.</p>',
    ],
    [
      'quoted-printable',
      'You=E2=80=99ve a credit of $7=\n5. It expires M=\nay 8, 2027.',
    ],
    [
      'invisible characters',
      'Your $7\u200b5 cre\u00addit expires May\u00a08, 2027.',
    ],
    [
      'hard wraps',
      'We have issued you a credit of\n$75, which is valid until May\n8, 2027.',
    ],
    ['a table', 'Issued\tCredit\tExpires\n2/20/2027\t$75.00\t5/8/2027'],
    [
      'a table with one cell a line',
      'Issued\nCredit\nExpires\n2/20/2027\n$75.00\n5/8/2027',
    ],
    [
      'labels above their values',
      'CREDIT BALANCE\n$75.00\n\nUSE BY\n8 May 2027',
    ],
    [
      'a thread',
      `${CREDIT}\n\nOn Feb 6, 2027, at 10:12 AM, Ann Lee wrote:\n> My $90 credit expires April 1, 2027.`,
    ],
    [
      'a spaced-out header',
      'From: a@alder.example\n\nDate: 8 Feb 2027\n\nYour $75 credit is valid for 3 months.',
    ],
  ])('is read through %s', (_, text) => {
    expect(answers(text)).toMatchObject(RIGHT);
  });
});

describe('text as people paste it', () => {
  const moneyAndDay = (text, mail) => {
    const {amount, currency, expiresOn} = answers(text, mail);
    return [mail.id, amount, currency, expiresOn].join();
  };

  it.each([
    ['Windows line ends', text => text.replace(/\n/g, '\r\n')],
    ['doubled line ends', text => text.replace(/\n/g, '\n\n')],
    ['more empty lines', text => `\n\n${text.replace(/\n\n/g, '\n \n\n')}\n`],
    ['no-break spaces', text => text.replace(/ /g, '\u00a0')],
    ['capitals', text => text.toUpperCase()],
    ['a title on top', text => `Saved from my inbox\n\n${text}`],
    ['quote marks', text => text.replace(/^|\n/g, '$&> ')],
  ])('gives every mail the same amount and day with %s', (_, change) => {
    expect(MAILS.map(mail => moneyAndDay(change(mail.text), mail))).toEqual(
      MAILS.map(mail => moneyAndDay(mail.text, mail)),
    );
  });
});

describe('a long text', () => {
  const CHAT = 'Thanks, I will look at the plans and call you.\n'.repeat(2000);

  it.each([
    ['at the top', `${CREDIT}\n${CHAT}`],
    ['in the middle', `${CHAT}${CREDIT}\n${CHAT}`],
    ['at the bottom', CHAT + CREDIT],
    ['with no line breaks', `${CHAT}${CREDIT} ${CHAT}`.replace(/\n/g, ' ')],
  ])('is searched for a credit %s', (_, text) => {
    expect(answers(text)).toMatchObject(RIGHT);
  });

  it('is read at 200,000 characters and refused at one more', () => {
    const longest = CREDIT.padEnd(MAX_EMAIL_LENGTH);

    expect(longest).toHaveLength(200_000);
    expect(answers(longest)).toMatchObject(RIGHT);
    expect(extract(`${longest} `, CONTEXT)).toEqual({
      ok: false,
      problem: 'tooLong',
    });
  });
});
