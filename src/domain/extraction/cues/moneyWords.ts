import {anyOf} from './cueTable';

/** What issuers call money that they keep for someone. */
export const HELD = anyOf(`
  (?:e-?)?credits?(?! (?:cards?|limit|line|score|approval|union)),
  (?:e-?)?vouchers?, (?:e-?)?gift ?cards?, e-?gift, (?:e-?)?certificates?,
  (?:prepaid|rewards?|bonus|merchandise|shopping|store) card, tokens?, funds?,
  rebate, allowance, stipend, compensation, cash ?back, wallet, travel bank,
  (?:dc|lp|hc)?fsa, hsa, hra, spending account, rewards?, bucks`);

export const PAYMENT_METHOD = anyOf(`(?:credit|debit|payment) card, visa,
  mastercard, amex, paypal, bank, card ending, original (?:payment|form|method),
  payment method, card you (?:used|paid)`);

/** Any amount, for cues that stand on both sides of one. */
export const AMOUNT = '[^\\s\\d]{0,3} ?\\d[\\d,.]{0,12}(?: ?[^\\s\\w])?';
