import type {Kind} from '../../items/item';
import {cueTable} from './cueTable';
import {GIVING_BACK, HELD, PAYMENT_METHOD, REVERTS} from './moneyWords';

/**
 * `unnamed` is money of a kind that only the trade tells. `none` is a bill or a
 * finished refund, unless something was `granted` as well: "and $12 in credit".
 */
export type Topic = Kind | 'unnamed' | 'none' | 'granted';

export const TOPICS = cueTable<Topic>([
  // A return that is over leaves a credit, if anything.
  {
    role: 'unnamed',
    weight: 1,
    words: `(?<!not |n't |yet )(?:got|received|processed) your return,
      return (?:is|was|has been) (?:complete|received|processed),
      return (?:window|period) (?:has |had )?(?:closed|passed|ended),
      (?:outside|past|after) (?:\\S+ ){1,2}return,
      (?:you|for) (?:sent|brought|sending|bringing)`,
  },
  {
    role: 'none',
    weight: 6,
    words: `
      (?:refunded|(?:been|was|we've|we have|we) (?:issued|sent|processed|credited|returned|paid)|on its way)(?: \\S+){0,7} to (?:your|the) ${PAYMENT_METHOD},
      (?:payment|amount|balance) (?:is )?(?:due|owed), minimum payment,
      past due, overdue, remit, please pay, net pay, pay ?(?:slip|stub),
      (?:statement|outstanding) balance, auto-?pay, will (?:auto\\w*[ -])?renew,
      renews, renew (?:now|today|by|before), trial (?:ends|is ending),
      we(?:'ll| will) charge, your (?:\\w+ )?(?:bill|invoice) is,
      fully (?:used|redeemed|spent), used (?:up|in full),
      no (?:remaining )?balance`,
  },
  {
    role: 'none',
    weight: 2,
    words: `(?:checking|savings|current) account,
      (?:points|miles) (?:\\w+ ){0,3}expir\\w+, (?<!be |are |is )refunded,
      refund (?:is |has been |was )?(?:on (?:its|the) way|processed|complete|issued|sent)`,
  },
  {
    role: 'fsa',
    weight: 6,
    words: `(?:dc|lp|hc)?fsa(?! card), hsa(?! card), hra,
      flex(?:ible)? (?:spending|account|benefits?), dependent care,
      (?:health|care|medical) (?:spending|savings|reimbursement), plan year`,
  },
  {
    role: 'fsa',
    weight: 2,
    words:
      '[fh]sa cards?, dates? of service, (?:eligible|incur) expenses, run-?out',
  },
  {
    role: 'flight_credit',
    weight: 4,
    words: `(?:flight|airline|air) (?:e-?)?(?:credits?|vouchers?|funds?),
      ecredits?, emd, travel (?:bank|funds?), (?:unused|open) ticket`,
  },
  {
    role: 'gift_card',
    weight: 4,
    words: `
      (?:e-?)?gift ?(?:cards?|vouchers?|certificates?|codes?|balance|tokens?),
      e-?gift`,
  },
  {
    role: 'store_credit',
    weight: 4,
    words: `
      (?:store|shop|shopping|merchandise|merch|trade|trade-in|return|exchange) (?:credits?|voucher|card),
      credit (?:note|memo|slip)`,
  },
  {
    role: 'return_window',
    weight: 6,
    words: `
      returns? (?:window|period|deadline|by|within|until|through|before|started|request\\w*|authori\\w+|label|code),
      returns? (?:\\w+ ){0,3}(?:accepted|close|open),
      (?:day|date|chance) to return, right of return, rma,
      drop(?:ped)?[ -](?:\\w+ ){0,2}off (?:by|before),
      (?:estimated|expected) refund, to be refunded`,
  },
  {
    role: 'return_window',
    weight: 4,
    words: `${GIVING_BACK}, (?:to|can|may) (?:still )?(?:return|exchange),
      be (?!${REVERTS})returned, returnable,
      return (?:it|them|any\\w*|the|your), (?:is|are|stays|remains) refundable,
      (?:full|for a) refund, (?:we'll|will) (?:refund|repay|reimburse),
      eligible for (?:a )?(?:return|refund),
      (?:day|free|accepts?|start a|make a) returns?`,
  },
  {role: 'return_window', weight: 1, words: 'return(?:s|ing)?'},
  {role: 'granted', weight: 8, words: `\\d{1,7}(?= (?:\\S+ ){0,3}${HELD}\\b)`},
  {role: 'other', weight: 5, words: 'rebates?, stipend, allowance'},
  {
    role: 'unnamed',
    weight: 2,
    words: `${HELD}, credited, on (?:your )?account,
      towards? (?:an?|any|your) (?:future|next|new|later)`,
  },
  {
    role: 'unnamed',
    weight: 1,
    words: `balance, refund, card value, you(?:'ve| have)? earned, to spend,
      (?:spend|use|redeem) (?:it|them), be (?:used|spent|redeemed)`,
  },
]);

/** The issuer's trade, which says what a plain "credit" or "voucher" is. */
export const TRADES = cueTable<Kind>([
  {
    role: 'flight_credit',
    weight: 2,
    words:
      'flights?, fly\\w*, air, airlines?, airways, airfare, pnr, aviation, jet',
  },
  {
    role: 'other',
    weight: 3,
    words: `rail\\w*, trains?, bus, coach(?:es)?, ferry, ferries, cruises?,
      sailing, rides?, driver, hotels?, resorts?, stay, rental, hosting, cloud,
      api, ads?, advertising, energy, utility, broadband, mobile, class(?:es)?,
      course, gym, concert, event, theat(?:re|er), cinema, festival,
      performance, meals?, dining, delivery(?= credit), parking, toll, transit,
      tours?, outage, subscription`,
  },
  {
    role: 'store_credit',
    weight: 1,
    words:
      'stores?, shop\\w*, orders?, basket, cart, checkout, returns?, returned, items?, purchases?',
  },
  {
    role: 'gift_card',
    weight: 1,
    words: 'pin, card (?:number|no|value|balance)',
  },
]);

/** Says what the money is not, what it cannot buy or what need not be done. */
export const DISCLAIMER =
  /(?:(?:not|n't) (?:an?|be (?:used|applied|combined|returned|exchanged|redeemed)|(?:valid|good) (?:on|for))|exclud\w+|after that|if you cancel)\b.*|(?:no need|(?:not|n't) (?:need|have)) to\b[\w ]*/i;
