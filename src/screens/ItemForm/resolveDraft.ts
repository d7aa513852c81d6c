import type {Resolver} from 'react-hook-form';
import {strings} from '@constants/languages';
import {
  checkDraft,
  type Draft,
  type DraftContext,
  type DraftProblem,
} from '@domain/items/draft';
import {MAX_LENGTH} from '@domain/items/item';
import {amountProblemText} from '../shared/amountProblemText';

function problemText(
  field: string,
  problem: DraftProblem,
  currency: string,
  locale: string,
): string {
  switch (problem) {
    case 'tooLong':
      return strings.problems.tooLong(
        MAX_LENGTH[field as keyof typeof MAX_LENGTH],
      );
    case 'notANumber':
    case 'tooManyDecimals':
      return amountProblemText(problem, currency, locale);
    default:
      return strings.problems[problem];
  }
}

/** Puts the rules of a ticket into words, at their fields. */
export const resolveDraft =
  (readContext: () => DraftContext): Resolver<Draft> =>
  draft => {
    const context = readContext();
    const checked = checkDraft(draft, context);
    if (checked.ok) {
      return {values: draft, errors: {}};
    }
    const errors = Object.entries(checked.problem).map(([field, type]) => [
      field,
      {type, message: problemText(field, type, draft.currency, context.locale)},
    ]);
    return {values: {}, errors: Object.fromEntries(errors)};
  };
