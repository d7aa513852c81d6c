import {cueTable, phrases} from './cueTable';

export type StartEvent =
  | 'mail'
  | 'delivery'
  | 'shipping'
  | 'purchase'
  | 'issue'
  | 'cancellation'
  | 'travel'
  | 'planEnd'
  | 'lastUse';

/** What a length of time is counted from, and what happened on a day. */
export const START_EVENTS = cueTable<StartEvent>([
  {
    role: 'mail',
    weight: 0,
    words: 'today, now, this (?:e-?mail|message|notice|letter)',
  },
  {
    role: 'delivery',
    weight: 0,
    words: `deliver\\w*, arriv\\w+, receiv\\w+, reception,
      (?<=of |after |from )receipt, pick(?:ed)?[ -]?up, collect\\w+, signed for,
      landed, handed, reache[ds] you, dropped off, left (?:at|on|in|with|by),
      got (?:it|to you)`,
  },
  {role: 'shipping', weight: 0, words: 'ship\\w*, d[ie]spatch\\w*'},
  {
    role: 'purchase',
    weight: 0,
    words:
      'purchas\\w+, order\\w*, placed, bought, sale, sold, transaction, receipt, invoice, booked, booking date, (?<=of |original )booking',
  },
  {
    role: 'issue',
    weight: 0,
    words:
      'issu\\w+, added, activat\\w+, loaded, deposited, credited, created, granted, awarded, earned, sent, approv\\w+, posted, effective, valid from, (?:note|voucher|credit|certificate) date, starts?',
  },
  {role: 'cancellation', weight: 0, words: 'cancel\\w*'},
  {
    role: 'travel',
    weight: 0,
    words: 'depart\\w*, (?:travel|flight)(?! credit| voucher| fund)',
  },
  {
    role: 'planEnd',
    weight: 0,
    words: 'plan year, last day, terminat\\w+, coverage, employment',
  },
  {role: 'lastUse', weight: 0, words: 'last (?:used?|activity|transaction)'},
]);

export const NOT_YET = phrases(
  `expect\\w*, estimat\\w+, should, will, scheduled, due, arriving, arrives`,
);

export const DELIVERED =
  phrases(`(?<!be |is |it's |once |when )delivered, arrived, picked up,
    picking up, collected, (?:is|it's|are) here,
    (?:was|carrier|driver|courier) left, dropped off, landed, handed, signed for`);

export const PAST_TENSE = phrases(`
  (?<!be |are |is )(?:expired|lapsed|ended|closed|ran out|issued|purchased|bought|ordered|placed|delivered|added|activated)(?: on)?\\W*$`);
