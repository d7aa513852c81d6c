import {anyOf} from './cueTable';

/** What issuers call money that they keep for someone. */
export const HELD = anyOf(`
  (?:e-?)?credits?(?! (?:cards?|limit|line|score|approval|union)),
  (?:e-?)?vouchers?, (?:e-?)?gift ?cards?, e-?gift, (?:e-?)?certificates?,
  (?:prepaid|rewards?|bonus|merchandise|shopping|store) card, tokens?, funds?,
  rebate, allowance, stipend, compensation, cash ?back, wallet, travel bank,
  (?:dc|lp|hc)?fsa, hsa, hra, spending account, rewards?, bucks,
  coupon(?= (?:on|in|to) your account)`);

export const PAYMENT_METHOD = anyOf(`(?:credit|debit|payment) card, visa,
  mastercard, amex, paypal, bank, card ending, (?<=back to your )card,
  original (?:payment|form|method), payment method, card you (?:used|paid)`);

/** Any amount, for cues that stand on both sides of one. */
export const AMOUNT = '[^\\s\\d]{0,3} ?\\d[\\d,.]{0,12}(?: ?[^\\s\\w])?';

/** Ways to say that goods go back for a refund, without the word "return". */
export const GIVING_BACK = anyOf(`
  (?:sen[dt]|sending|bring|brought|ship|shipped|post|posted|mail|mailed|hand|taken?|can (?:come|go))(?: \\S+){0,4} back,
  money[ -]back, get your ${AMOUNT} back,
  changed?[ -](?:of|your)[ -](?:mind|heart), second thoughts, withdraw from,
  right (?:of|to) (?:withdraw\\w*|cancel\\w*), cooling[ -]off,
  (?:night|sleep|home|risk-free) trial, try-on`);

export const REVERTS =
  '(?:returned|go(?:es)? back|reverts?) to (?:the|your) (?:sender|employer|plan)';

/** A quick, loose test of whether a line could matter. */
export const TELLING_WORD =
  /credit|voucher|gift|certificate|balance|fund|return|rebate|allowance|fsa|spend|expir|valid|until|deadline/i;
