import {anyOf, cueTable, phrases} from './cueTable';
import {HELD} from './moneyWords';

/** The parts of a company, which are no part of its name. */
export const DEPARTMENT = anyOf(`team, crew, family, staff, department, desk,
    (?<=(?:help|rebate|service|support|care) )cent(?:er|re),
    (?:customer|guest|client|member|participant|passenger|consumer|account|rider) (?:care|services?|support|relations|experience|success|happiness),
    support, help, helpdesk, returns, refunds, orders, receipts, billing,
    reservations, bookings, notifications?, alerts, updates, news, newsletter,
    rewards, rebates?, (?:e-?)?gift ?cards?, vouchers, box office, no-?reply,
    do[ -]?not[ -]?reply, info, sales, inc, llc, ltd, limited, pty, plc, gmbh`);

export const CLOSING =
  phrases(`regards, sincerely, faithfully, thanks, thank you, cheers,
  best, warmly, wishes, greetings, love, yours, see you, happy \\w+, soon, take care,
  ^(?!hi|hello|hey|dear)[a-z ]+,$`);

/** Capitalised for reasons of their own, at either end of what may be a name. */
export const COMMON_WORD =
  anyOf(`(?:i|we|you|it|that|here|there)(?:'\\w+)?, your, our, this, the, a,
    an, my, and, of, &, hi, hello, dear, hey, thanks, sorry, please, good,
    great, just, heads, up, use, last, final, call, ps, fyi, to, from, subject,
    reminder, notice, note, alert, update, important, urgent, new, earlier,
    unused, remaining, available, total, (?:e-?)?gift, (?:e-?)?credits?,
    (?:e-?)?vouchers?, cards?, certificate, balance, amount, value, order,
    return, refund, rebate, funds?, wallet, account, flight, future,
    merchandise, promo\\w*, prepaid, digital, virtual, expir\\w+, valid, code,
    status, ^store(?= credit|$), ^travel(?= credit| voucher| funds?|$),
    health ?care, health(?= fsa), dependent care, limited purpose,
    flexible spending, fsa, hsa, hra, usd, eur, gbp, cad, aud`);

export const JOB_TITLE = phrases(
  `
    (?:manager|specialist|agent|representative|director|officer|supervisor|coordinator|advis[eo]r|associate|assistant|executive|owner|founder|lead)(?:$| of),
    head of`,
);

const DEALINGS = `${HELD}, balance, order, purchase, account, return, reminder,
  receipt, parcel, package, booking, ticket, flight`;

export const BEFORE_NAME = cueTable([
  {role: 'owner', weight: 6, reach: 1, words: '©, \\(c\\), copyright'},
  {
    role: 'issuer',
    weight: 4,
    reach: 0,
    words: `
      (?:${anyOf(DEALINGS)}|shopping|flying|spend|use) (?:at|with|from|for|to),
      (?:issued|administered) (?:\\S+ )?by,
      (?:choosing|flying|joining|visiting|welcome to)(?: the)?`,
  },
  {role: 'place', weight: 2, reach: 0, words: 'at, with, from, your, -'},
]);

export const AFTER_NAME = cueTable([
  {role: 'owner', weight: 6, reach: 0, words: 'team, crew'},
  {role: 'issuer', weight: 3, reach: 2, words: DEALINGS},
  {
    role: 'actor',
    weight: 4,
    reach: 0,
    words: `has, will, is \\w+ing, owes, sent, gave, says, confirms, here, \\w{3,}ed`,
  },
]);
