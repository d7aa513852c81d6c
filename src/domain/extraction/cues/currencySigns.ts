const DOLLARS =
  'USD CAD AUD NZD SGD HKD TWD BBD BMD BND BSD BZD FJD GYD JMD KYD LRD NAD SBD SRD TTD XCD';
const PESOS = 'MXN ARS CLP COP DOP UYU PHP';

// Signs that several currencies share list the likeliest first.
const SIGNS: Record<string, string> = {
  '$, dollar, dollars, bucks': DOLLARS,
  'us$, us $, u.s.$, $us, us dollars, u.s. dollars, american dollars, united states dollars':
    'USD',
  'c$, ca$, ca $, can$, cdn$, canadian dollars': 'CAD',
  'a$, au$, au $, australian dollars': 'AUD',
  'nz$, nz $, new zealand dollars': 'NZD',
  's$, sg$, singapore dollars': 'SGD',
  'hk$, hong kong dollars': 'HKD',
  nt$: 'TWD',
  'mx$, mex$, mexican pesos': 'MXN',
  pesos: PESOS,
  'r$, reais': 'BRL',
  '€, euro, euros': 'EUR',
  '£, pounds, pounds sterling, quid': 'GBP',
  '¥': 'JPY CNY',
  'jp¥, 円, yen': 'JPY',
  'cn¥, 元, yuan, rmb': 'CNY',
  '₹': 'INR',
  'rs, rupees': 'INR PKR LKR NPR MUR',
  'kr, kronor': 'SEK NOK DKK ISK',
  kroner: 'NOK DKK',
  'fr, sfr, francs, swiss francs': 'CHF',
  'zł, zl, zloty': 'PLN',
  kč: 'CZK',
  Ft: 'HUF',
  lei: 'RON',
  '₺, TL': 'TRY',
  '₪, nis, shekels': 'ILS',
  '₩, 원, won': 'KRW',
  '฿, baht': 'THB',
  '₫, đ': 'VND',
  '₱': 'PHP',
  '₦, naira': 'NGN',
  '₴, грн': 'UAH',
  '₽, руб': 'RUB',
  'RM, ringgit': 'MYR',
  'rp, rupiah': 'IDR',
  'R, rand': 'ZAR',
  'dh, dhs, dirhams': 'AED MAD',
  'SR, riyals': 'SAR QAR',
  KD: 'KWD',
  BD: 'BHD',
  JD: 'JOD',
  'ksh, kshs': 'KES',
};

/** Lower-case signs match in any case. Those with a capital match only as written. */
export const CURRENCIES_BY_SIGN: ReadonlyMap<string, string[]> = new Map(
  Object.entries(SIGNS).flatMap(([signs, codes]) =>
    signs.split(', ').map(sign => [sign, codes.split(' ')] as const),
  ),
);

/** A bare $ is one of these only where the text says so. */
export const ALSO_WRITTEN_AS_DOLLARS = PESOS.split(' ');

/** Codes that are words or names as well: "TOP 10" is no money. */
export const WORDLIKE_CODES =
  'ALL AMD BAM BOB COP CUP GEL MAD MOP PEN RON RUB SOS TOP TRY KGS'.split(' ');
