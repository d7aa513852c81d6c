import {cueTable, phrases} from './cueTable';
import {GIVING_BACK, HELD, PAYMENT_METHOD, REVERTS} from './moneyWords';

/** What has to be done by then. */
export const ACTIONS = cueTable([
  {
    role: 'travel',
    weight: 1,
    words: `
      (?:travel\\w*|fly|flown|sail\\w*|depart\\w*|trips?|journeys?|stays?|check-in)(?! (?:${HELD}|bank|valid|open|active|good|in your|on your)),
      for flights`,
  },
  {role: 'expire', weight: 1, words: `valid, expir\\w+, ${REVERTS}`},
  {role: 'grace', weight: 3, words: 'grace'},
  {
    role: 'book',
    weight: 3,
    words: `(?:re)?book(?:ed)?(?! of),
      (?:(?:re)?booking|reservation|ticketing)s?(?= (?:\\w+ ){0,2}(?:must|ha(?:s|ve) to|needs?|should|deadline|made|by|until|closes?)),
      reserve, ticketed, confirm(?= your| by)`,
  },
  {
    role: 'file',
    weight: 2,
    words: `claim your \\w+, claim\\w*, submi\\w+, fil(?:e|ed|ing),
      receipts?(?<!(?:with|this|of) receipt), paperwork, run-?out,
      reimbursement, requests?, forms?, documentation, upload`,
  },
  {
    role: 'return',
    weight: 3,
    words: `return\\w*, refund\\w*, ${GIVING_BACK}, (?:come|get)(?: \\w+){0,3} back,
      drop(?:ped)?[ -](?:\\w+ ){0,2}off, exchanges?(?! (?:it|them) (?:until|by|before)), trial,
      back (?:to|with) us`,
  },
  {
    role: 'send',
    weight: 3,
    words:
      '(?:send|post|ship|mail|hand) (?:it|them|the|your|in), ^(?:send|post|ship|mail)(?= by), postmarked, (?:reach|arrive at|get to|be with) (?:us|our)',
  },
  {
    role: 'bought',
    weight: 3,
    words: 'purchased, bought, (?:purchases|orders) (?:made|placed)',
  },
  {
    role: 'use',
    weight: 3,
    words: `use[ds]?, usable, utili[sz]\\w+, towards?, spen[dt]\\w*,
      redeem\\w*, redemption, appl(?:y|ied), incur\\w*, honou?r\\w*, exchanged?,
      activate, cash(?:ed)?(?= it| by| in| within), purchases?(?! date), buy,
      services?, expenses, enjoy, shop, accepted, works, yours,
      (?<=(?:provided|long as) you )\\w+`,
  },
  {
    role: 'other',
    weight: -5,
    reach: 6,
    words: `arriv(?:e|es|ing|al), expect\\w*, estimated, deliver(?:y)?, ships?,
      shipping, dispatch, reload, top up, upgrade, reschedule, changes, appeal,
      dispute, pre-?order,
      be (?:delivered|shipped|ready|sent|added|issued|credited|processed|paid in\\w*|refunded to|charged|billed),
      reach(?:es)? you\\w*, with you, appear, (?:will|should) show,
      pay(?! with| for), if paid, payment, renew\\w*, repl(?:y|ies), respond,
      rsvp, enrol\\w*, register, sign up, enter by, order by, order before,
      closed, cancel, review(?: your \\w+)?, seats?, check in online,
      tell us (?:how|about|what)`,
  },
]);

/** What it is that ends. */
export const SUBJECTS = cueTable([
  {
    role: 'other',
    weight: -7,
    reach: 7,
    words: `offers?, promotion, discount, coupon,
      prices?(?= valid| good| held), fares?(?= expir| valid), points, miles,
      status, tier, membership, subscription,
      (?<!(?:night|day|sleep|home) )trial, warranty, (?<!back )guarantee, cover,
      passports?, prescription, licen[cs]e, password, link, quot(?:e|ation), statement,
      enrol?lment, insurance, your policy, (?:benefits?|plastic|physical) card,
      card on file, (?:credit|debit|payment) card`,
  },
  {
    role: 'held',
    weight: 2,
    words: `${HELD}, balance(?!.* due), money, dollars, value, plan year,
      coverage, (?:benefit|policy) year`,
  },
  {
    role: 'return',
    weight: 2,
    words: `returns?(?= window| period| policy| deadline| label), label,
      authori[sz]ation, rma, right of \\w+`,
  },
  {role: 'payment', weight: 0, words: PAYMENT_METHOD},
  // The plastic of an FSA or a purchase; with any other kind, the money itself.
  {role: 'payment', weight: 1, words: '(?<!use |swipe )your (?:fsa )?card'},
]);

/** Before a deadline that no longer holds. */
export const SUPERSEDED = phrases(`
    (?:was|were) (?:\\w+ )?(?:due|set|going|scheduled|meant|supposed) to,
    would (?:have|normally|ordinarily|otherwise|usually),
    (?<!(?:keeps?|retains?|with|has) (?:its|the|their) )(?:original|previous|old|earlier|former) (?:\\w+[ -])?(?:expir\\w+|deadline|date),
    (?:we|e-?mail|message|letter) (?:\\w+ )?(?:said|told you|listed|showed),
    (?:originally|previously|incorrectly|mistakenly|wrongly)(?:\\W+\\w+){0,5}\\W*$,
    (?:instead of|rather than|not|\\(was)\\W*$`);

export const REVISED = phrases(
  'now, (?:new|revised|updated|correct|corrected) (?:\\w+[ -]){0,2}(?:expir\\w+|deadline|date), extended',
);

/** Not of the price paid for a voucher, which outlives what the voucher is worth. */
export const NEVER_ENDS = phrases(`
    (?:never|not|\\w+n't)(?<!paid [\\w' ]{3,20}) (?:ever )?(?:expires?|lapses?|runs? out),
    (?:no|without an?|\\w+n't have an?|not have an?) (?:expir\\w+|deadline|end date|time limit|use-by),
    (?:expir\\w+|valid until)(?: date)?\\W+(?:never|none|n/a), indefinitely,
    yours to keep(?! until| for),
    whenever you (?:like|want)(?! (?:before|until|up|in|within))`);

export const GRACE = phrases('grace, extra time');

export const NO_GRACE = phrases(
  `(?:no|not|\\w+n't|without|neither|nor) (?:\\S+ ){0,6}(?:grace|extra time)`,
);

export const DUTY = phrases(
  `must, (?:has|have|needs?) to, be sure, make sure, please, remember`,
);

/** Words that can only point back to the money, or a label that stands for it. */
export const POINTS_TO_HOLDING =
  phrases(`it, they, them, yours, card, code, label, ${HELD}, money,
  you(?:'ve got|'ll have| have), ^(?:\\w+\\W+){0,2}\\w+(?=\\W*$)`);

/** "We'll post it by Friday" is the issuer's promise; "we'll hold it until Friday" is a deadline. */
export const ISSUER_ACTS = phrases(
  `
    (?:we|i)(?:'ll| will|'m|'re| are| aim to) (?!(?:\\w+ )?(?:honou?r|hold|keep|accept|tak|refund|extend|giv|need|happy|pleased|writing|remind|remov|pay))(?:\\S+ ){1,6}$`,
);
