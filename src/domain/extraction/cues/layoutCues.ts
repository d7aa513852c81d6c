import {phrases} from './cueTable';

const capitals = (words: string) => new Set(words.toUpperCase().split(/\s+/));

/** A full stop after one of these ends no sentence. */
export const ABBREVIATIONS = capitals(`mon tue tues wed thu thur thurs fri sat
  sun mr mrs ms dr st no nr ref co inc ltd bros rs fr kr rp dhs exp approx incl
  excl est bal avail amt acct`);

/** A line break beside one of these is in the middle of a sentence. */
export const JOINING_WORDS = capitals(`a an the your our of for to by until till
  through before after within from with in on at and or is are be been has have
  was will`);

export const COLUMN_NAMES = phrases(`number, no, id, code, pin, cvv, reference,
  ref, denomination, value, amount, balance, total, price, original, remaining, left, available,
  used, spent, paid, election, elected, claims, refund, date, issued, valid\\w*,
  exp, expir\\w+, by, until, thru, through, deadline, ends?, last day, status,
  type, details, description, item, qty, account, plan, card, credit, voucher,
  certificate, ticket, order, passenger, travell?er, name, currency, activity`);
