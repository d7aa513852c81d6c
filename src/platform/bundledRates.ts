import * as v from 'valibot';
import table from '@data/euro-rates.json';
import {DaySchema} from '@domain/schemas';
import type {RateSource} from '@services/rateSource';

const asOf = v.parse(DaySchema, table.asOf);

export const bundledRates: RateSource = {
  asOf,
  fetch: async () => ({asOf, perEuro: table.perEuro}),
};
