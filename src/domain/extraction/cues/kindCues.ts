import type {Kind} from '../../items/item';
import {cueTable, phrases} from './cueTable';
import {HELD, PAYMENT_METHOD} from './moneyWords';

/** `unnamed` is money of a kind that only the trade tells; `none` is no money to use. */
export type Topic = Kind | 'unnamed' | 'none';

export const TOPICS = cueTable<Topic>([
  {
    role: 'none',
    weight: 6,
    words: `(?:refunded|(?:been|was|we've|we have|we) (?:issued|sent|processed|credited|returned|paid)|on its way)(?: \\S+){0,7} to (?:your|the) ${PAYMENT_METHOD},
      (?:payment|amount|balance) (?:is )?(?:due|owed), minimum payment, past due, overdue,
      (?:statement|outstanding) balance, auto-?pay, will (?:auto\\w*[ -])?renew, renews, your (?:\\w+ )?(?:bill|invoice) is,
      fully (?:used|redeemed|spent), used (?:up|in full), no (?:remaining )?balance`,
  },
  {role: 'none', weight: 2, words: '(?:points|miles) (?:\\w+ ){0,3}expir\\w+'},
  {
    role: 'fsa',
    weight: 6,
    words: `(?:dc|lp|hc)?fsa, hsa, hra, flex(?:ible)? (?:spending|account|benefits?), dependent care,
      (?:health|care|medical) (?:spending|savings|reimbursement), plan year`,
  },
  {
    role: 'flight_credit',
    weight: 4,
    words: `(?:flight|airline|air) (?:e-?)?(?:credits?|vouchers?|funds?), ecredits?, emd, travel (?:bank|funds?), unused ticket`,
  },
  {
    role: 'gift_card',
    weight: 4,
    words: `(?:e-?)?gift ?(?:cards?|vouchers?|certificates?|codes?|balance|tokens?), e-?gift`,
  },
  {
    role: 'store_credit',
    weight: 4,
    words: `(?:store|shop|shopping|merchandise|merch|trade-in|return|exchange) (?:credits?|voucher|card), credit (?:note|memo|slip)`,
  },
  {
    role: 'return_window',
    weight: 4,
    words: `returns? (?:window|period|deadline|by|within|until|before|started|request\\w*|authori\\w+|label|code),
      returns? (?:\\w+ ){0,3}(?:accepted|close|open), (?:to|can|may) (?:still )?(?:return|exchange), be returned, returnable,
      return (?:it|them|any\\w*|the|your), (?:send|sent|bring|ship|post|mail|come|go|take)(?: \\w+){0,3} back,
      drop(?:ped)?[ -](?:\\w+ ){0,2}off (?:by|before), full refund, we(?:'ll| will) refund, free returns, (?:estimated|expected) refund, to be refunded,
      eligible for (?:a )?(?:return|refund), money[ -]back, changed? (?:of|your) mind, rma, day returns?, for a refund`,
  },
  {role: 'return_window', weight: 1, words: 'returns?'},
  {role: 'other', weight: 5, words: 'rebates?, stipend, allowance'},
  {role: 'unnamed', weight: 2, words: `${HELD}, credited`},
  {
    role: 'unnamed',
    weight: 1,
    words: 'balance, refund, to spend, (?:spend|use|redeem) (?:it|them)',
  },
]);

/** The issuer's trade, which says what a plain "credit" or "voucher" is. */
export const TRADES = cueTable<Kind>([
  {
    role: 'flight_credit',
    weight: 2,
    words: 'flights?, fly\\w*, air, airlines?, airways, airfare, aviation, jet',
  },
  {
    role: 'other',
    weight: 3,
    words: `rail\\w*, trains?, bus, coach, ferry, ferries, cruises?, sailing, rides?, driver, hotels?,
      resorts?, stay, rental, hosting, cloud, api, ads?, advertising, energy, utility, broadband, mobile,
      class(?:es)?, course, gym, concert, event, theat(?:re|er), cinema, festival, performance, meals?, dining,
      parking, toll, transit, tours?, outage, subscription`,
  },
  {
    role: 'store_credit',
    weight: 1,
    words:
      'stores?, shop\\w*, orders?, basket, cart, checkout, returns?, returned, items?, purchases?',
  },
  {role: 'gift_card', weight: 1, words: 'gift, pin, card'},
]);

/** Small print names kinds that the money is not, or cannot buy. */
export const DISCLAIMER =
  phrases(`(?:not|\\w+n't) an?, (?:not|cannot|can't) be (?:used|applied|combined|returned|exchanged|redeemed),
  not (?:valid|good) (?:on|for), exclud\\w+, non-?returnable, after that, credit only`);
