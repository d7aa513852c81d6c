import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {extract} from '@domain/extraction';
import {formatAmount} from '@domain/money/formatMoney';

export const CONTEXT = {
  today: '2027-03-01',
  locale: 'en-US',
  deviceCurrency: 'USD',
};

export const findings = (text, context = {}) =>
  extract(text, {...CONTEXT, ...context}).value;

/** What the chips show first, in the shape of a mail's labels. */
export function answers(text, context = {}) {
  const {today} = {...CONTEXT, ...context};
  const {money, expiry, merchant, kind} = findings(text, context);
  return {
    amount: money.chosen && formatAmount(money.chosen, 'en-US'),
    currency: money.chosen?.currency ?? null,
    expiresOn: expiry.chosen?.day >= today ? expiry.chosen.day : null,
    merchant: merchant.chosen,
    kind,
  };
}

const FOLDER = join(__dirname, 'mails');

/** Model-written and model-labelled. Merchants and people are made up. */
export const MAILS = readdirSync(FOLDER)
  .filter(name => name.endsWith('.jsonl'))
  .flatMap(name => readFileSync(join(FOLDER, name), 'utf8').trim().split('\n'))
  .map(line => JSON.parse(line));
