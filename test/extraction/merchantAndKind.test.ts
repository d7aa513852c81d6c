import {answers} from './support';

const CREDIT = 'Your $20 credit expires May 1, 2027.';

describe('the merchant', () => {
  it.each([
    [
      'the sender',
      `From: The Alder Books Team <hi@alder.example>\n\n${CREDIT}`,
    ],
    [
      'a person who writes for it',
      `From: Ann at Alder Books <ann@alder.example>\n\n${CREDIT}`,
    ],
    [
      'the first sender of a forward',
      `From: Sam Ortiz <sam@mail.example>\nSubject: Fwd: credit\n\nFrom: Alder Books <hi@alder.example>\n\n${CREDIT}`,
    ],
    [
      'the sign-off',
      `${CREDIT}\n\nSincerely,\nAnn Finch\nDirector of Sales\nAlder Books`,
    ],
    ['the body', 'You have a $20 credit with Alder Books.'],
  ])('comes from %s', (_, text) => {
    expect(answers(text).merchant).toBe('Alder Books');
  });

  it('is left empty when none is named', () => {
    expect(answers(CREDIT).merchant).toBeNull();
  });
});

describe('the kind', () => {
  it.each([
    ['Your eCredit of $20 is ready.', 'flight_credit'],
    ['Here is a $20 voucher for your delayed flight.', 'flight_credit'],
    ['Total $20. You can send it back until May 1.', 'return_window'],
    ['You have $20 in your flexible spending account.', 'fsa'],
    ['Ann sent you a $20 gift certificate.', 'gift_card'],
    ['We received your return and issued $20 in store credit.', 'store_credit'],
    [
      'No need to send it back. We credited $20 toward your next order.',
      'store_credit',
    ],
    ['Here is a $20 voucher for your delayed train.', 'other'],
  ])('of "%s" is %s', (text, kind) => {
    expect(answers(text).kind).toBe(kind);
  });
});

describe('money that the reader does not hold', () => {
  it.each([
    ['a bill', 'Amount due: $94.37. Pay by April 3, 2027.'],
    ['an advert', 'Buy a laptop and get a $50 gift card! Offer ends April 3.'],
    ['a finished refund', 'We have refunded $40 to your Visa.'],
    ['a renewal', 'Your domain expires April 3, 2027. Renew now for $18.99.'],
    ['a fine', 'Amount: £100, reduced to £60 if paid by 3 April 2027.'],
    ['no text', ''],
  ])('gets no answer in %s', (_, text) => {
    expect(answers(text)).toMatchObject({
      amount: null,
      expiresOn: null,
      kind: null,
    });
  });
});
