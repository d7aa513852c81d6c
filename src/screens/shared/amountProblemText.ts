import {strings} from '@constants/languages';
import {decimalsOf} from '@domain/money/currencies';
import {formatAmount} from '@domain/money/formatMoney';
import type {AmountProblem} from '@domain/money/parseAmount';

export function amountProblemText(
  problem: AmountProblem,
  currency: string,
  locale: string,
): string {
  switch (problem) {
    case 'notANumber':
      return strings.problems.notANumber(
        formatAmount({amountMinor: 4999, currency}, locale),
      );
    case 'tooManyDecimals':
      return strings.problems.tooManyDecimals(currency, decimalsOf(currency));
    default:
      return strings.problems[problem];
  }
}
