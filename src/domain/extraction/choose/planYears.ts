import type {Money} from '../../money/currencies';
import type {Passage} from '../text/passages';
import {reweigh, type Weighed} from './ranking';

const PLAN_YEAR =
  /(?<![\d,] |\/)\b(20\d\d) (?:\w+ ){0,3}(?:balance|fsa|plan|account|funds|money)/i;
const YEAR_HEADING = /^[a-z :]{0,30}(20\d\d)[a-z ]{0,30}$/i;
const LINES_UNDER_HEADING = 8;
const LATER_YEAR = -7;

function headingYear(
  {text, paragraph, previous}: Passage,
  reach: number,
): string | undefined {
  return (
    YEAR_HEADING.exec(text)?.[1] ??
    (reach > 0 && previous?.paragraph === paragraph
      ? headingYear(previous, reach - 1)
      : undefined)
  );
}

const planYearOf = (passage: Passage): number =>
  Number(
    PLAN_YEAR.exec(passage.text)?.[1] ??
      headingYear(passage, LINES_UNDER_HEADING) ??
      0,
  );

/** Of two plan years' money, the older runs out first. */
export function favourOldestPlanYear<Each extends Weighed<Money>>(
  amounts: Each[],
): Each[] {
  const oldest = amounts
    .filter(({value}) => value.amountMinor > 0)
    .reduce(
      (year, {passage}) => Math.min(year, planYearOf(passage) || year),
      Infinity,
    );
  return reweigh(amounts, ({passage}) =>
    planYearOf(passage) > oldest ? LATER_YEAR : 0,
  );
}
