/** The phone's language, currency and zone. */
export const region = {
  locale: 'en-US',
  currencies: ['USD'],
  zone: 'America/New_York',
  reset() {
    Object.assign(region, {
      locale: 'en-US',
      currencies: ['USD'],
      zone: 'America/New_York',
    });
  },
};

export const localize = {
  getLocales: () => [{languageTag: region.locale}],
  getCurrencies: () => region.currencies,
  getTimeZone: () => region.zone,
  uses24HourClock: () => false,
};
