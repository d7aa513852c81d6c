import {answers, findings} from './support';

const money = (text, context) => {
  const {amount, currency} = answers(text, context);
  return amount && `${amount} ${currency}`;
};

describe('how an amount is written', () => {
  it.each([
    ['$1,234.56', '1234.56 USD'],
    ['USD800', '800.00 USD'],
    ['58,00 €', '58.00 EUR'],
    ['£ 40', '40.00 GBP'],
    ["CHF 1'200.–", '1200.00 CHF'],
    ['₹1,00,000/-', '100000.00 INR'],
    ['1 500 zł', '1500.00 PLN'],
    ['¥5,000', '5000 JPY'],
    ['KD 18.750', '18.750 KWD'],
    ['AED ٩٥٠', '950.00 AED'],
    ['one hundred and fifty euro', '150.00 EUR'],
  ])('reads %s as %s', (written, expected) => {
    expect(money(`Your credit balance is ${written}`)).toBe(expected);
  });

  it.each([
    ['Refund of 3.000 EUR', 300000],
    ['Refund of 1.234,56 EUR', 123456],
  ])('field case 8: reads the grouping of "%s"', (text, amountMinor) => {
    expect(findings(text).money.chosen).toEqual({amountMinor, currency: 'EUR'});
  });

  it.each([
    'Your credit is 5,000 points',
    'Your voucher code is R4TQ',
    'Your voucher code is PM7Q-2290-KD41',
    'Your credit has a dollar value',
    'Spend your credit on our TOP 10',
    'Your gift card balance is $0.00',
  ])('offers no amount in "%s"', text => {
    expect(findings(text).money).toEqual({chosen: null, candidates: []});
  });
});

describe('a sign that several currencies share', () => {
  it.each([
    ['Your credit is $20.', 'CAD', 'CAD'],
    ['Your credit is $20.', 'EUR', 'USD'],
    ['Your credit is A$20.', 'CAD', 'AUD'],
    ['Your credit is $20 MXN.', 'USD', 'MXN'],
    ['Your credit is $20. All amounts are in U.S.\ndollars.', 'CAD', 'USD'],
    ['Your credit is 200 kr.', 'NOK', 'NOK'],
  ])('reads %j on a %s phone as %s', (text, deviceCurrency, currency) => {
    expect(answers(text, {deviceCurrency}).currency).toBe(currency);
  });
});

describe("which amount is the holder's", () => {
  it.each([
    [
      'a fare and a fee',
      'Fare paid: $400\nFee: $99\nFlight credit: $301',
      '301.00',
    ],
    [
      'an earlier balance',
      'Gift card\nOpening balance: $100\nClosing balance: $23',
      '23.00',
    ],
    [
      'an advert',
      'You have a $15 store credit. Refer a friend and get $50!',
      '15.00',
    ],
    ['a minimum spend', 'Your $10 voucher works on orders over $60.', '10.00'],
    ['a smaller credit', 'Travel credit: $60\nTravel credit: $240', '240.00'],
    [
      'the items of a return',
      'Shirt $30\nShoes $70\nOrder total $100\nReturn by May 1.',
      '100.00',
    ],
    ['what a return cost', 'Order total: $104\nEstimated refund: $96', '96.00'],
    [
      'the words of the price it once was',
      'We converted the $210 you paid into a voucher.',
      '210.00',
    ],
  ])('finds it beside %s', (_, text, amount) => {
    expect(answers(text).amount).toBe(amount);
  });

  it('chooses none when what is left is not stated, and offers each with its words', () => {
    const {chosen, candidates} = findings(
      'You used $30 of your $100 gift card.',
    ).money;

    expect(chosen).toBeNull();
    expect(candidates.map(({value}) => value.amountMinor)).toEqual([
      10000, 3000,
    ]);
    expect(candidates[0].excerpt).toContain('your $100 gift card');
  });
});
