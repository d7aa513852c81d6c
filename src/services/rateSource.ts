import type {Day} from '@domain/days';
import type {RateTable} from '@domain/money/rates';

export interface RateSource {
  fetch(): Promise<RateTable>;
  /** The table's date, where known without fetching. An older cache is replaced at once. */
  readonly asOf?: Day;
}
