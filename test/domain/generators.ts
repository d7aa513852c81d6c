import fc from 'fast-check';
import {CURRENCIES, maxAmountMinor} from '@domain/money/currencies';

export const anyLocale = fc.constantFrom(
  ...`en-US en-GB en-IN en-ZA de-DE de-CH de-AT fr-FR fr-CH es-ES es-MX it-IT pt-BR pt-PT nl-NL sv-SE pl-PL
  ru-RU tr-TR ja-JP zh-CN ko-KR hi-IN mr-IN bn-BD ne-NP th-TH my-MM vi-VN id-ID ar-EG ar-MA fa-IR he-IL`.split(
    /\s+/,
  ),
);

export const anyCurrency = fc.constantFrom(...CURRENCIES.map(({code}) => code));

/** As often a few coins as a fortune. */
export const anyMoney = fc
  .tuple(anyCurrency, fc.integer({min: 1, max: 9}))
  .chain(([currency, digits]) =>
    fc
      .integer({min: 1, max: Math.min(10 ** digits, maxAmountMinor(currency))})
      .map(amountMinor => ({amountMinor, currency})),
  );
