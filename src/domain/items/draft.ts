import {addDays, isDay, type Day} from '../days';
import {isCurrency} from '../money/currencies';
import {formatAmount} from '../money/formatMoney';
import {parseAmount, type AmountProblem} from '../money/parseAmount';
import {toAsciiDigits} from '../money/readNumber';
import {fail, succeed, type Result} from '../result';
import {fitsLength} from '../text';
import {MAX_LENGTH, MAX_WINDOW_DAYS, type Item, type Kind} from './item';

/** A ticket as it stands in the form. */
export interface Draft {
  kind: Kind;
  amount: string;
  currency: string;
  /** Gives way to a purchase date and its window. */
  expiresOn: Day | '';
  purchaseDate: Day | '';
  windowDays: string;
  title: string;
  merchant: string;
  reference: string;
  note: string;
}

export type DraftProblem =
  | AmountProblem
  | 'unknownCurrency'
  | 'dateMissing'
  | 'dateBehind'
  | 'purchaseMissing'
  | 'purchaseAhead'
  | 'windowOutOfRange'
  | 'titleMissing'
  | 'tooLong';

export type DraftProblems = Partial<Record<keyof Draft, DraftProblem>>;

type Dates = Pick<Item, 'expiresOn' | 'purchaseDate' | 'windowDays'>;
type Texts = Pick<Item, keyof typeof MAX_LENGTH>;
type DraftDates = Pick<Draft, 'kind' | keyof Dates>;

export type ItemDetails = Dates &
  Texts &
  Pick<Item, 'kind' | 'amountMinor' | 'currency'>;

export interface DraftContext {
  today: Day;
  locale: string;
  /** The ticket being edited. */
  saved?: Item;
}

export function readWindow(text: string): number | null {
  const digits = toAsciiDigits(text.trim());
  const days = Number(digits);
  return /^\d+$/.test(digits) && days >= 1 && days <= MAX_WINDOW_DAYS
    ? days
    : null;
}

export function datesOf({
  kind,
  expiresOn,
  purchaseDate,
  windowDays,
}: DraftDates): Result<Dates, DraftProblems> {
  const isReturn = kind === 'return_window';
  if (isReturn && isDay(purchaseDate)) {
    const days = readWindow(windowDays);
    return days
      ? succeed({
          expiresOn: addDays(purchaseDate, days),
          purchaseDate,
          windowDays: days,
        })
      : fail({windowDays: 'windowOutOfRange'});
  }
  // A window that is filled in must not be passed over for a date set earlier.
  if (isDay(expiresOn) && !(isReturn && windowDays.trim())) {
    return succeed({expiresOn, purchaseDate: undefined, windowDays: undefined});
  }
  return fail(
    isReturn ? {purchaseDate: 'purchaseMissing'} : {expiresOn: 'dateMissing'},
  );
}

function checkDates(
  draft: Draft,
  {today, saved}: DraftContext,
): Result<Dates, DraftProblems> {
  const dates = datesOf(draft);
  if (!dates.ok) {
    return dates;
  }
  const {expiresOn, purchaseDate} = dates.value;
  // After a flight west, a saved purchase can lie a day ahead.
  if (
    purchaseDate &&
    purchaseDate > today &&
    purchaseDate !== saved?.purchaseDate
  ) {
    return fail({purchaseDate: 'purchaseAhead'});
  }
  return expiresOn < today ? fail({expiresOn: 'dateBehind'}) : dates;
}

const oneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();

function checkTexts(draft: Draft): Result<Texts, DraftProblems> {
  const texts: Texts = {
    title: oneLine(draft.title),
    merchant: oneLine(draft.merchant) || undefined,
    reference: draft.reference.trim() || undefined,
    note: draft.note.trim() || undefined,
  };
  const problems: DraftProblems = texts.title ? {} : {title: 'titleMissing'};
  for (const field of Object.keys(MAX_LENGTH) as (keyof Texts)[]) {
    if (!fitsLength(texts[field] ?? '', MAX_LENGTH[field])) {
      problems[field] = 'tooLong';
    }
  }
  return Object.keys(problems).length > 0 ? fail(problems) : succeed(texts);
}

function checkAmount(
  {amount, currency}: Draft,
  locale: string,
): Result<number, DraftProblems> {
  if (!isCurrency(currency)) {
    return fail({currency: 'unknownCurrency'});
  }
  const parsed = parseAmount(amount, currency, locale);
  return parsed.ok ? parsed : fail({amount: parsed.problem});
}

const problemsOf = (check: Result<unknown, DraftProblems>): DraftProblems =>
  check.ok ? {} : check.problem;

/** The rules of a ticket, for the form and the store alike. */
export function checkDraft(
  draft: Draft,
  context: DraftContext,
): Result<ItemDetails, DraftProblems> {
  const amount = checkAmount(draft, context.locale);
  const dates = checkDates(draft, context);
  const texts = checkTexts(draft);
  if (amount.ok && dates.ok && texts.ok) {
    const {kind, currency} = draft;
    return succeed({
      kind,
      currency,
      amountMinor: amount.value,
      ...dates.value,
      ...texts.value,
    });
  }
  return fail({
    ...problemsOf(amount),
    ...problemsOf(dates),
    ...problemsOf(texts),
  });
}

export const draftOf = (item: Item, locale: string): Draft => ({
  kind: item.kind,
  amount: formatAmount(item, locale),
  currency: item.currency,
  expiresOn: item.expiresOn,
  purchaseDate: item.purchaseDate ?? '',
  windowDays: String(item.windowDays ?? ''),
  title: item.title,
  merchant: item.merchant ?? '',
  reference: item.reference ?? '',
  note: item.note ?? '',
});
