import {anyOf, cueTable, phrases} from './cueTable';
import {HELD, PAYMENT_METHOD} from './moneyWords';

const ENDING = `(?:expir|laps|forfeit|disappear|vanish)\\w*, exp, void, validity,
  (?:runs?|ran|running) out, goes away, deadline, cut-?off,
  (?:last|final) (?:\\w+ )?(?:day|date|chance)(?! of (?:work|employment))`;

/** Before a day: does something end then? */
export const LIMIT_BEFORE_DAY = cueTable([
  {
    role: 'end',
    weight: 5,
    reach: 4,
    words: `(?:valid|good) (?:until|till?|through|thru|to|up ?to|after), ^thru, ${anyOf(ENDING)} after`,
  },
  {role: 'end', weight: 5, reach: 8, words: ENDING},
  {
    role: 'moved',
    weight: 6,
    reach: 1,
    words: `(?:extend|push|mov)(?:ed|ing) (?:\\S+ ){0,9}(?:to|until|through)`,
  },
  {
    role: 'limit',
    weight: 3,
    reach: 5,
    words: `by, until, till?, through, thru, before, (?:later|latest) (?:than|on),
      up ?to, prior to, ends?, ended, ending(?! in| \\d), closes?, due, stops? working`,
  },
  {role: 'limit', weight: 2, reach: 1, words: 'after, past, beyond'},
  {
    role: 'start',
    weight: -4,
    reach: 2,
    words: `from, since, as of, start\\w*, begin\\w*, opens?, issued?, dated, placed,
      purchased, ordered, delivered, added, activated, effective, sent`,
  },
]);

export const LIMIT_AFTER_DAY = phrases(`
  ^\\W*(?:is|will be) (?:the|your) (?:\\w+ )?(?:last|final|deadline|cut-?off|expir\\w+),
  ^\\W*(?:at the latest|deadline|expir(?:y|ation)(?!:| date:)|is when)`);

/** Before a length of time: does something last that long? */
export const LIMIT_BEFORE_PERIOD = cueTable([
  {
    role: 'end',
    weight: 4,
    reach: 4,
    words: `(?:${anyOf(ENDING)}|valid|lasts?)(?: for| in| after| within| period)?(?: up to)?, (?:good|active) for`,
  },
  {
    role: 'wait',
    weight: -6,
    reach: 1,
    words:
      'at least, allow, takes?(?: up to)?, every, (?:the|in) (?:last|past), about',
  },
  {
    role: 'limit',
    weight: 2,
    reach: 2,
    words: `within, have, has, got, gives? you, for, in, after, up to, next, window, policy, period, returns`,
  },
]);

export const LIMIT_AFTER_PERIOD = cueTable([
  {
    role: 'wait',
    weight: -8,
    reach: 1,
    words:
      'ago, before, prior, ahead, in advance, notice, warranty, of inactivity, subscription, plan',
  },
  {
    role: 'limit',
    weight: 2,
    reach: 1,
    words:
      'left, remaining, grace, returns?, refund, money-back, window, validity, trial, to, from',
  },
]);

/** What has to be done by then. */
export const ACTIONS = cueTable([
  {
    role: 'travel',
    weight: 1,
    words: `(?:travel\\w*|fly|flown|sail\\w*|depart\\w*|trips?|journeys?|stays?|check-in)(?! (?:${HELD}|bank|valid|open|active|good|in your|on your)),
      for flights`,
  },
  {role: 'last', weight: 1, words: 'valid, expir\\w+'},
  {role: 'grace', weight: 3, words: 'grace'},
  {
    role: 'book',
    weight: 3,
    words: `(?:re)?book(?:ed)?, (?:(?:re)?booking|reservation)s?(?! ref| no| number| \\S*\\d), reserve, ticketed`,
  },
  {
    role: 'file',
    weight: 2,
    words: `claim\\w*, submi\\w+, fil(?:e|ed|ing), receipts, paperwork, run-?out,
      reimbursement, documentation, upload`,
  },
  {
    role: 'return',
    weight: 3,
    words: `return\\w*, refund\\w*, (?:send|sent|bring|ship|post|mail|come|take|get)(?: \\w+){0,3} back,
      drop(?:ped)?[ -](?:\\w+ ){0,2}off, postmarked, exchanges?, change your mind, money[ -]back,
      (?:send|post|ship|mail|hand) (?:it|them|the|your), reach us, back (?:to|with) us`,
  },
  {
    role: 'use',
    weight: 3,
    words: `use[ds]?, usable, spen[dt]\\w*, redeem\\w*, redemption, appl(?:y|ied), incur\\w*,
      honou?r\\w*, exchanged, activate, cash(?:ed)?(?= it| by| in| within), purchases?(?! date), buy,
      services?, expenses, enjoy, shop, collect, accepted, works, yours`,
  },
  {
    role: 'other',
    weight: -5,
    reach: 6,
    words: `arriv(?:e|es|ing|al), expect\\w*, estimated, deliver(?:y)?, ships?, dispatch,
      be (?:delivered|shipped|ready|sent|added|issued|credited|processed|charged|billed),
      reach(?:es)? you\\w*, with you, appear, show up, pay, payment, renew\\w*, repl(?:y|ies), respond, rsvp,
      enrol\\w*, register, sign up, enter by, order by, order before, closed, cancel, review, tell us`,
  },
]);

/** What it is that ends. */
export const SUBJECTS = cueTable([
  {
    role: 'other',
    weight: -7,
    reach: 7,
    words: `offers?, promotion, discount, coupon, prices?(?= valid| good| held), fares?(?= expir| valid), points, miles,
      status, tier, membership, subscription, (?:free )trial, warranty, passports?,
      prescription, licen[cs]e, password, link, quote, statement, enrol?lment, insurance,
      (?:benefits?|plastic|physical) card, card on file, paid with card, (?:credit|debit|payment) card`,
  },
  {
    role: 'held',
    weight: 2,
    words: `${HELD}, balance(?!.* due), money, dollars, value, return (?:window|period), plan year, coverage`,
  },
  {role: 'payment', weight: 0, words: PAYMENT_METHOD},
]);

/** Before a deadline that no longer holds. */
export const SUPERSEDED =
  phrases(`(?:was|were) (?:\\w+ )?(?:due|set|going|scheduled|meant|supposed) to,
  would have, (?:original|previous|old|earlier|former) (?:\\w+[ -])?(?:expir\\w+|deadline|date),
  (?:originally|previously|incorrectly|mistakenly|wrongly|said)(?:\\W+\\w+){0,5}\\W*$,
  (?:instead of|rather than|not|\\(was)\\W*$`);

export const REVISED = phrases(
  'now, (?:new|revised|updated|correct|corrected) (?:\\w+[ -]){0,2}(?:expir\\w+|deadline|date), extended',
);

export const NEVER_ENDS =
  phrases(`(?:never|not|\\w+n't) (?:ever )?(?:expires?|lapses?|runs? out),
  (?:no|without an?|\\w+n't have an?|not have an?) (?:expir\\w+|deadline|end date|time limit|use-by),
  (?:expir\\w+|valid until)(?: date)?\\W+(?:never|none|n/a), indefinitely`);

export const GRACE = phrases('grace, extra time');

export const NO_GRACE = phrases(
  `(?:no|not|\\w+n't|without|neither|nor) (?:\\S+ ){0,6}(?:grace|extra time)`,
);

export const DUTY = phrases(
  `must, (?:has|have|needs?) to, be sure, make sure, you(?:'ve got| have)`,
);
