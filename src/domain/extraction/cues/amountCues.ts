import {anyOf, cueTable, phrases, type Cue} from './cueTable';
import {HELD, PAYMENT_METHOD} from './moneyWords';

export type AmountRole =
  | 'remaining'
  | 'held'
  | 'worth'
  | 'given'
  | 'refund'
  | 'total'
  | 'spent'
  | 'cost'
  | 'bound'
  | 'earlier';

type AmountCue = Cue<AmountRole>;

const PRICE = anyOf(
  'order, purchase, fare, ticket, booking, payment, you paid',
);

const BOUND_BEFORE: AmountCue = {
  role: 'bound',
  weight: -8,
  reach: 0,
  words: `over, above, under, below, up to, from, at least, (?:more|less) than,
    exceed\\w*, as much as, (?<!to )spend, save, every, not, instead of,
    rather than, in place of, less, minus, about, around, out of, orders of, [2-9] ?[x×],
    ^\\W*(?:which )?includ\\w+(?: an?)?`,
};

const FEE_BEFORE: AmountCue = {
  role: 'cost',
  weight: -6,
  reach: 3,
  words: `(?:balance|amount|total|payment) (?:due|owed|owing|payable|to pay),
    (?:outstanding|statement) balance, (?:left|remaining) to pay, fees?,
    (?:sur)?charges?, penalty, deduction, deducting, shipping, delivery,
    postage, label, tax(?:es)?, vat, [ghp]st, tip, discount, you saved, savings,
    fines?, copay, deductible, premium, change, owe(?! you), min(?:imum)?,
    max(?:imum)?, limit, cap(?:ped)?, carry ?over, roll ?over,
    (?:non-?|not )refundable`,
};

const COST_AFTER: AmountCue = {
  role: 'cost',
  weight: -9,
  reach: 3,
  words: `fees?, (?:sur)?charges?, penalty, deduct\\w+, withheld, minimum, limit,
    (?:carr(?:y|ies)|rolls?) ?(?:over|into|forward), (?:is|was) due(?! to), discount`,
};

const BOUND_AFTER: AmountCue = {
  role: 'bound',
  weight: -6,
  reach: 0,
  words: `off, away, short, until your next, bonus(?! ${HELD}| card),
    or (?:more|less|over|above), and (?:up|over|above), one[ -]way,
    round[ -]trip, an? (?:month|year|night),
    (?:shipping|delivery|postage)(?! ${HELD})`,
};

const SHARE_AFTER: AmountCue = {
  role: 'bound',
  weight: -2,
  reach: 0,
  words: 'each, per, pp, apiece',
};

/** For a credit, a card or a balance. */
const HELD_CUES = {
  before: cueTable<AmountRole>([
    FEE_BEFORE,
    {
      role: 'remaining',
      weight: 12,
      reach: 6,
      words: `
        (?:new|current|closing|ending|updated|available|remaining|total|unused|correct) (?:\\w+ ){0,2}bal(?:ance)?,
        balance (?:is now|now|remaining|left|available|after \\w+ \\w+),
        available (?:now|to \\w+),
        (?:brings?|bringing|takes?|taking) (?!an? )(?:\\S+ ){1,5}(?:up |down )?to,
        your (?:\\w+ )?(?:${HELD}|balance) up to`,
    },
    {
      role: 'remaining',
      weight: 10,
      reach: 6,
      words: `bal(?:ance)?, remain\\w*, left(?: over)?, leftover, unspent,
        residual, unused(?! ticket), avail(?:able)?(?! (?:for|at|from)\\W*$), unutili[sz]ed, unredeemed,
        (?:yet to|still|can still) (?:use|spend),
        (?:not|\\w+n't) (?:yet )?(?:used|spent|claimed), unclaimed`,
    },
    {
      role: 'remaining',
      weight: 10,
      reach: 2,
      words: `
        (?:still|now|only) (?:have|has|got|holds?|worth|shows?|stands at|totals),
        there(?:'s| is) still, leav(?:es|ing), the (?:rest|other), (?<!marked )down to,
        carried (?:forward|over)`,
    },
    {
      role: 'held',
      weight: 7,
      reach: 4,
      words: `
        (?:total|sum|combined|net|new|corrected|revised|final) (?:\\w+ )?(?:${HELD}|credited|value|figure),
        (?:correct|corrected|right|final|approved) amount, ${HELD} total,
        (?<!(?:transaction|purchase|claim|order|payment|fee)s )totall?ing,
        for a total,
        (?:${HELD}|amount|value|it) should (?:be|have (?:been|said|read))`,
    },
    {
      role: 'spent',
      weight: -6,
      reach: 3,
      words: `used, spent, redeemed, appl(?:ied|ying), consumed,
        reimburse(?:d|ments), claimed, claims?(?! your), deducted, debited,
        total spend, txn, transactions?, pending,
        paid (?:with|by|from)(?: \\w+){0,3}, took, covered`,
    },
    {
      role: 'held',
      weight: 5,
      reach: 5,
      words: `${HELD}, credited, gift, refund, prize`,
    },
    {
      role: 'worth',
      weight: 4,
      reach: 1,
      words:
        'worth, valued at, value of, loaded, good for, issued (?:one |it )?for, denomination, holds, stands at, comes to, amounts to',
    },
    {
      role: 'cost',
      weight: -5,
      reach: 3,
      words: `paid, pay, payment, prices?, priced, costs?, fares?, charged,
        billed, declined, bill, invoice, rate, subtotal, orders?, purchases?,
        purchas(?:ed|ing), bought(?! you), buy(?:ing)?, basket, elect\\w+,
        contribut\\w+, deposits, estimate\\w*, quoted?, refunded, repaid,
        transfer, cash refund, ${PAYMENT_METHOD}`,
    },
    BOUND_BEFORE,
    {
      role: 'given',
      weight: 3,
      reach: 2,
      words: `added, issued, earn(?:ed|s), awarded, granted, approved,
        received, won, put, placed, deposited, hold(?:ing)?, moved, converted,
        owe you, difference, (?:we|i)(?:'ve| have),
        (?:sent|given|gave|giving|gifted) you, you have, you've got,
        here(?:'s| is)(?! wh| how), there(?:'s| is), your share, entitled to,
        set aside(?= \\W*$), arranged, you get, card has, accept, enjoy,
        (?:use|spend|redeem|claim) your`,
    },
  ]),
  after: cueTable<AmountRole>([
    {
      role: 'remaining',
      weight: 10,
      reach: 3,
      words: `left, remain(?:s|ing)?, unused, unspent, unclaimed, available,
        still, untouched, to go, to spare, at risk, on (?:it|the card),
        to your name, (?:not|\\w+n't) (?:yet )?(?:been )?(?:used|spent|claimed)`,
    },
    {
      role: 'cost',
      weight: -7,
      reach: 4,
      words: `(?:to|into|on|onto) (?:your|the) ${PAYMENT_METHOD}`,
    },
    {
      role: 'spent',
      weight: -6,
      reach: 2,
      words: `(?<!be )(?:used|spent|redeemed),
        (?:was|were) refunded(?! as| to your (?:gift|wallet|account)),
        reimbursed, in claims, claim,
        applied(?! to your account| automatically| as)`,
    },
    {
      role: 'held',
      weight: 5,
      reach: 6,
      words: `${HELD}, balance, credited, on account,
        your (?:\\w+ ){0,3}(?<!bank |checking )account`,
    },
    {
      role: 'held',
      weight: 5,
      reach: 2,
      words:
        'to (?:spend|use), expir\\w+, gift, refund, waiting, on us, towards?',
    },
    COST_AFTER,
    // A price that was turned into a credit.
    {
      role: 'held',
      weight: 4,
      reach: 1,
      words: `
        ${PRICE} (?:\\w+ ){0,4}(?:into|as|now|to an?) (?:\\w+ ){0,3}${HELD}(?! of| worth| for)`,
    },
    {
      role: 'cost',
      weight: -6,
      reach: 1,
      words: `${PRICE}(?! ${HELD}), bill, election,
        you (?:spent|elected|set aside|put in|contributed), cash refund, in cash`,
    },
    BOUND_AFTER,
    SHARE_AFTER,
  ]),
};

/** For a return, where the money at stake is what was paid. */
const RETURN_CUES = {
  before: cueTable<AmountRole>([
    {
      role: 'total',
      weight: 7,
      reach: 4,
      words: `(?:order|grand) total(?: \\(?inc\\w*\\.? \\w+)?,
        (?:total|amount) (?:paid|charged), total \\(?(?:inc\\w*\\.?|with) \\w+,
        paid in total`,
    },
    FEE_BEFORE,
    {
      role: 'refund',
      weight: 9,
      reach: 4,
      words: `refund\\w*, repay, reimburse,
        (?:get|receive|due|coming|money) back, back to you,
        you(?:'ll| will) (?:get|receive), return (?:value|total)`,
    },
    {
      role: 'cost',
      weight: 3,
      reach: 2,
      words: 'sub-? ?total, items? total, price, cost, worth',
    },
    {
      role: 'total',
      weight: 6,
      reach: 3,
      words: 'total\\w*, (?:came|comes) to, =',
    },
    {
      role: 'total',
      weight: 4,
      reach: 5,
      words: 'paid, charged, payment, order, purchased?, bought, spent',
    },
    {
      role: 'earlier',
      weight: -5,
      reach: 0,
      words: '^was, mrp, rrp, cash, tendered',
    },
    BOUND_BEFORE,
  ]),
  after: cueTable<AmountRole>([
    {
      ...COST_AFTER,
      words: `${COST_AFTER.words}, (?:non-?|not |n't )refund\\w+, final sale`,
    },
    {
      role: 'refund',
      weight: 9,
      reach: 0,
      words:
        '(?:goes |comes )?back, refund, (?:will be|is|are) (?:fully )?refund\\w+',
    },
    {
      role: 'total',
      weight: 4,
      reach: 3,
      words: 'order, purchase, you paid, in total',
    },
    BOUND_AFTER,
    SHARE_AFTER,
  ]),
};

export const AMOUNT_CUES = {held: HELD_CUES, return: RETURN_CUES};

/** Labels that say nothing until another word says of what. */
export const PLAIN_LABEL = phrases('amount, amt, value, sum');

/** Before an amount that is not the holder's now: an earlier one, a mistake or a rule. */
export const EARLIER_AMOUNT = phrases(`
  (?:original(?:ly)?|previous(?:ly)?|prior|opening|starting|started|beginning|initial(?:ly)?|old|earlier)(?:\\W+\\w+){0,3}\\W*$,
  (?:maximum|minimum|typical|average)(?:\\W+\\w+){0,7}\\W*$,
  balance (?:was|before|brought)[\\w ]{0,20}\\W*$,
  (?:mistakenly|incorrectly|wrongly|thought|said|showed|listed|told you)(?:\\W+\\w+){0,5}\\W*$`);

export const NAMES_HOLDING = phrases(HELD);

/** "Raised from $75 to $125" */
export const CHANGED_TO = phrases(
  `raised, increased, bumped, topped, corrected, changed, updated, revised,
    adjusted, reduced, (?:up|down) from, balance`,
);
