import {answers, findings} from './support';

const offered = (text, context) =>
  findings(text, context).expiry.candidates.map(({value}) => value.day);

describe('how a date is written', () => {
  it.each([
    ['March 14, 2027', '2027-03-14'],
    ['Sun, Mar. 14th', '2027-03-14'],
    ['the 14th of March 2027', '2027-03-14'],
    ['14MAR27', '2027-03-14'],
    ['14.03.2027', '2027-03-14'],
    ['3/14/27', '2027-03-14'],
    ['2027-03-14', '2027-03-14'],
    ['January 5', '2028-01-05'],
    ['February 2028', '2028-02-29'],
    ['at the end of next month', '2027-04-30'],
    ['tomorrow', '2027-03-02'],
    ['today', '2027-03-01'],
    ['February 30, 2028', null],
  ])('reads %s as %s', (written, day) => {
    expect(answers(`Your $20 credit expires ${written}.`).expiresOn).toBe(day);
  });

  it('reads the month and year on a card', () => {
    expect(answers('$20 gift card, valid thru 08/27').expiresOn).toBe(
      '2027-08-31',
    );
  });
});

describe('a date that reads both ways', () => {
  it.each([
    ['04/12/2027', 'en-US', ['2027-04-12', '2027-12-04']],
    ['04/12/2027', 'en-GB', ['2027-12-04', '2027-04-12']],
    ['14/12/2027', 'en-US', ['2027-12-14']],
    ['14/12/2027', 'en-GB', ['2027-12-14']],
  ])('field case 6: %s in %s offers %j', (written, locale, days) => {
    const text = `Credit $20 expires ${written}`;

    expect(answers(text, {locale}).expiresOn).toBe(days[0]);
    expect(offered(text, {locale})).toEqual(days);
  });

  it("follows the text's other dates before the locale", () => {
    expect(
      answers('Credit $20, issued 25/02/2027. It expires 04/12/2027.')
        .expiresOn,
    ).toBe('2027-12-04');
  });
});

describe('a length of time', () => {
  it.each([
    [
      'its stated start',
      'Your $20 credit is valid for one year from November 3, 2026.',
      '2027-11-03',
      false,
    ],
    [
      'the event it names',
      'Ordered Feb 20. Delivered Feb 25. Total $20. Return it within 30 days of delivery.',
      '2027-03-27',
      false,
    ],
    [
      "the mail's date",
      'Date: 10 Feb 2027\n\nYour $20 credit is valid for 6 months.',
      '2027-08-10',
      false,
    ],
    [
      'today, and says so',
      'Your $20 credit expires in 90 days.',
      '2027-05-30',
      true,
    ],
  ])('counts from %s', (_, text, day, countedFromToday) => {
    expect(findings(text).expiry.chosen).toEqual({day, countedFromToday});
  });

  it('is only offered while its start is still to come', () => {
    const text =
      'Order total $20. You can return it within 30 days of delivery.';

    expect(answers(text).expiresOn).toBeNull();
    expect(offered(text)).toEqual(['2027-03-31']);
  });
});

describe('which date is the last day to act', () => {
  it.each([
    [
      'book-by over travel-by',
      'Flight credit $90. Travel by Dec 1, 2027. Book by June 1, 2027.',
      '2027-06-01',
    ],
    [
      'travel-by when alone',
      'Flight credit $90. Travel must begin by Dec 1, 2027.',
      '2027-12-01',
    ],
    [
      'a grace period over the plan year and claims',
      'FSA balance: $90. Your plan year ends Dec 31, 2027. The grace period ends March 15, 2028. File claims by April 30, 2028.',
      '2028-03-15',
    ],
    [
      'its own line in a list of dates',
      'FSA balance: $90\n\nJune 30 - plan year ends\nSeptember 15 - last day to use your funds\nOctober 31 - last day to file claims',
      '2027-09-15',
    ],
    [
      'an extension',
      'Your $90 credit was due to expire on April 1, 2027. We extended it to June 1, 2027.',
      '2027-06-01',
    ],
    [
      'the end of a range',
      '$90 voucher valid 4/1/27 12:00am ET to 6/1/27 11:59pm ET.',
      '2027-06-01',
    ],
    [
      'the answer to a question',
      'You have a $90 credit.\n\nWhen does it expire?\nJune 1, 2027',
      '2027-06-01',
    ],
  ])('takes %s', (_, text, day) => {
    expect(answers(text).expiresOn).toBe(day);
  });

  it('field case 25: gives no date to a balance that never expires', () => {
    expect(
      answers(
        'Your $25 gift card balance never expires. Sale ends March 31, 2027.',
      ),
    ).toMatchObject({amount: '25.00', currency: 'USD', expiresOn: null});
  });

  it('keeps a deadline that has gone by, for the screen to mark', () => {
    expect(
      findings('Your $20 credit expires March 14, 2026.').expiry.chosen.day,
    ).toBe('2026-03-14');
  });
});
