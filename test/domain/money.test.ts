import fc from 'fast-check';
import {perEuro} from '@data/euro-rates.json';
import {
  CURRENCIES,
  maxAmountMinor,
  minorPerUnit,
} from '@domain/money/currencies';
import {formatAmount, formatMoney} from '@domain/money/formatMoney';
import {parseAmount} from '@domain/money/parseAmount';
import {totalIn} from '@domain/money/rates';
import {fail, succeed} from '@domain/result';
import {anyCurrency, anyLocale, anyMoney} from './generators';

describe('a typed amount', () => {
  test.each([formatAmount, formatMoney])(
    'is read back from %p in any currency and locale',
    format => {
      fc.assert(
        fc.property(anyMoney, anyLocale, (money, locale) => {
          expect(
            parseAmount(format(money, locale), money.currency, locale),
          ).toEqual(succeed(money.amountMinor));
        }),
        {numRuns: 3000},
      );
    },
  );

  test.each([
    ['1,234.56', 'en-US', 123456],
    ['1.234,56', 'en-US', 123456],
    ['1 234,5', 'en-US', 123450],
    ["1'234.50", 'en-US', 123450],
    ['1,23,456', 'en-IN', 12345600],
    ['1,234', 'en-US', 123400],
    ['1.234', 'de-DE', 123400],
    [' $50 ', 'en-US', 5000],
    ['50 usd', 'en-US', 5000],
    ['.5', 'en-US', 50],
    ['5.', 'en-US', 500],
    ['007', 'en-US', 700],
    ['１２．５', 'ja-JP', 1250],
    ['1000000', 'en-US', 100000000],
  ])('"%s" in %s is %d cents', (text, locale, cents) => {
    expect(parseAmount(text, 'USD', locale)).toEqual(succeed(cents));
  });

  test.each([
    [' ', 'amountMissing'],
    ['12.345', 'tooManyDecimals'],
    ['3.000', 'tooManyDecimals'],
    ['0.00', 'notAboveZero'],
    ['-5', 'notAboveZero'],
    ['1000000.01', 'aboveMaximum'],
    ['1e3', 'notANumber'],
    ['usd.50', 'notANumber'],
    ['5k', 'notANumber'],
    ['€50', 'notANumber'],
    ['1,2,3', 'notANumber'],
    ['12 50', 'notANumber'],
    ['.', 'notANumber'],
  ])('"%s" in dollars is refused as %s', (text, problem) => {
    expect(parseAmount(text, 'USD', 'en-US')).toEqual(fail(problem));
  });

  test('is either refused or a whole number within the limit', () => {
    const anyTyping = fc.string({
      unit: fc.constantFrom(...'00123456789.,  -$٣٫e'),
    });
    fc.assert(
      fc.property(
        anyTyping,
        anyCurrency,
        anyLocale,
        (text, currency, locale) => {
          const {ok, value} = parseAmount(text, currency, locale);
          return (
            !ok ||
            (Number.isInteger(value) &&
              value > 0 &&
              value <= maxAmountMinor(currency))
          );
        },
      ),
      {numRuns: 2000},
    );
  });
});

describe('a total', () => {
  const scaled = rate => {
    const [whole, fraction = ''] = String(rate).split('.');
    return BigInt(whole + fraction.padEnd(12, '0'));
  };

  test('has a bundled rate for every currency', () => {
    expect(Object.keys(perEuro).sort()).toEqual(
      CURRENCIES.map(({code}) => code).sort(),
    );
  });

  test('is the exact sum, rounded once and half up', () => {
    fc.assert(
      fc.property(fc.array(anyMoney), anyCurrency, (amounts, home) => {
        let [top, bottom] = [0n, 1n];
        for (const {amountMinor, currency} of amounts) {
          const over =
            scaled(perEuro[currency]) * BigInt(minorPerUnit(currency));
          top =
            top * over + BigInt(amountMinor) * scaled(perEuro[home]) * bottom;
          bottom *= over;
        }
        const units = Number((2n * top + bottom) / (2n * bottom));
        expect(totalIn(amounts, home, perEuro).amountMinor).toBe(
          units * minorPerUnit(home),
        );
      }),
    );
  });

  test('does not round its parts', () => {
    const parts = Array(5).fill({amountMinor: 10, currency: 'USD'});
    expect(totalIn(parts, 'USD', {}).amountMinor).toBe(100);
  });
});
