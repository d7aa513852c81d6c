import {fail, succeed, type Result} from '../result';
import {fitsLength} from '../text';
import {chooseExpiry} from './choose/expiry';
import {chooseKind, isHolding} from './choose/kind';
import {chooseMerchant} from './choose/merchant';
import {chooseMoney} from './choose/money';
import {weighAmounts} from './choose/weighAmounts';
import {weighDeadlines} from './choose/weighDeadlines';
import {findAmounts} from './find/amounts';
import {orderOfLocale, orderShownBy} from './find/dateOrder';
import {findDates} from './find/dates';
import {splitMessages} from './text/messages';
import {splitPassages} from './text/passages';
import {skim} from './text/skim';
import {tidy} from './text/tidy';
import type {Extraction, ExtractionContext} from './types';

export type {Extraction, FoundDay} from './types';

export const MAX_EMAIL_LENGTH = 200_000;

/** Reads the amount, deadline, merchant and kind from a pasted email. See docs/extraction.md. */
export function extract(
  text: string,
  {today, locale, deviceCurrency}: ExtractionContext,
): Result<Extraction, 'tooLong'> {
  if (!fitsLength(text, MAX_EMAIL_LENGTH)) {
    return fail('tooLong');
  }

  const messages = skim(splitMessages(tidy(text)));
  const thread = messages.map(message => ({
    message,
    own: splitPassages(message),
  }));
  const passages = thread.flatMap(({own}) => own);

  const topic = chooseKind(passages);
  const kind = topic === 'none' || topic === 'unknown' ? 'other' : topic;
  const money = chooseMoney(
    weighAmounts(findAmounts(passages, deviceCurrency), kind),
  );
  const order = orderShownBy(messages) ?? orderOfLocale(locale);
  const deadlines = thread.flatMap(({message, own}) =>
    weighDeadlines(own, findDates(message, own, today, order), kind, today),
  );
  const expiry = chooseExpiry(deadlines, passages, money, today);
  const isHeld = isHolding(topic, money.finding, expiry);
  return succeed({
    money: isHeld ? money.finding : {...money.finding, chosen: null},
    expiry: isHeld ? expiry : {...expiry, chosen: null},
    merchant: chooseMerchant(messages, passages, money.own[0]?.message),
    kind: isHeld ? kind : null,
  });
}
