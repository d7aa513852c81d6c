import type {WeighedAmount} from './weighAmounts';

const LOOK_BACK = 4;
const WORKED_OUT = 3.5;

const minorOf = ({value}: WeighedAmount): number => value.amountMinor;

/** A mail that does a sum does it to arrive at the holder's amount, whatever it calls the result. */
export const favourResults = (amounts: WeighedAmount[]): WeighedAmount[] =>
  amounts.map((result, at) => {
    if (result.weight < 0) {
      return result;
    }
    const terms = amounts
      .slice(Math.max(at - LOOK_BACK, 0), at)
      .filter(term => minorOf(term) > 0);
    const othersOf = (term: WeighedAmount, minor: number) =>
      terms.filter(other => other !== term && minorOf(other) === minor);
    const whole = terms.find(term =>
      othersOf(term, minorOf(term) - minorOf(result)).some(
        ({weight, passage}) => weight < 0 && !passage.isAdvert,
      ),
    );
    if (whole && result.weight <= Math.max(whole.weight, WORKED_OUT)) {
      return {
        ...result,
        roles: ['remaining'],
        weight: Math.max(whole.weight, 0) + WORKED_OUT,
      };
    }
    const isSum = terms.some(
      term => othersOf(term, minorOf(result) - minorOf(term)).length > 0,
    );
    return isSum
      ? {...result, weight: Math.max(result.weight, WORKED_OUT)}
      : result;
  });
