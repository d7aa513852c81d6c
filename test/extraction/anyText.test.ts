import fc from 'fast-check';
import {isDay} from '@domain/days';
import {checkDraft} from '@domain/items/draft';
import {KINDS} from '@domain/items/item';
import {newDraft} from '@domain/items/presets';
import {formatAmount} from '@domain/money/formatMoney';
import {findings, MAILS} from './support';

const WORDS =
  `credit|gift card|FSA|balance|return|expires|valid for|within|from|
  days|months|years|end of|February|Dec|$|€|¥|KWD|kr|dollars|thousand|From:|Date:|
  Subject:|<a@b.example>|Alder Books|&#|;|=E2=8|constructor`.split(/\|\s*/);

const number = fc.oneof(fc.nat(32), fc.nat(9999), fc.maxSafeNat()).map(String);
const figures = fc
  .tuple(
    fc.array(number, {minLength: 1, maxLength: 3}),
    fc.constantFrom(...'/.,- '),
  )
  .map(([numbers, mark]) => numbers.join(mark));
const token = fc.oneof(
  {arbitrary: fc.constantFrom(...WORDS), weight: 4},
  {arbitrary: figures, weight: 3},
  {arbitrary: fc.string({unit: 'binary'}), weight: 1},
);
const jumble = fc
  .array(fc.tuple(token, fc.constantFrom(' ', ' ', '', '\n', '\t')), {
    maxLength: 40,
    size: 'max',
  })
  .map(parts => parts.flat().join(''));

const mailWithOtherNumbers = fc
  .tuple(
    fc.constantFrom(...MAILS),
    fc.array(fc.option(number, {freq: 2}), {minLength: 7}),
  )
  .map(([{text}, numbers]) =>
    text.replace(
      /\d+/g,
      (digits, at) => numbers[at % numbers.length] ?? digits,
    ),
  );

const contexts = fc.record({
  today: fc.constantFrom('2027-03-01', '2027-12-31', '2028-02-29'),
  locale: fc.constantFrom('en-US', 'en-GB', 'de-DE', 'ar-KW', 'ja-JP'),
  deviceCurrency: fc.constantFrom('USD', 'EUR', 'KWD', 'JPY'),
});

it('never throws, and offers only what the form accepts', () => {
  fc.assert(
    fc.property(
      fc.oneof(jumble, mailWithOtherNumbers),
      contexts,
      (text, context) => {
        const {money, expiry, merchant, kind} = findings(text, context);
        const days = expiry.candidates.map(({value}) => value.day);
        const picks = [
          ...money.candidates.map(({value}) => ({
            amount: formatAmount(value, context.locale),
            currency: value.currency,
          })),
          ...days
            .filter(day => day >= context.today)
            .map(expiresOn => ({expiresOn})),
          ...merchant.candidates.map(({value}) => ({merchant: value})),
        ];
        const valid = {
          kind: 'other',
          title: 'Credit',
          amount: '1',
          currency: 'USD',
          expiresOn: context.today,
        };

        for (const pick of picks) {
          expect(
            checkDraft(newDraft({...valid, ...pick}), context),
          ).toMatchObject({ok: true});
        }
        for (const {chosen, candidates} of [money, expiry, merchant]) {
          expect([null, ...candidates.map(({value}) => value)]).toContainEqual(
            chosen,
          );
        }
        expect(days.every(isDay)).toBe(true);
        expect([null, ...KINDS]).toContain(kind);
      },
    ),
    {numRuns: 400},
  );
});
