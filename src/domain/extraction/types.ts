import type {Day} from '../days';
import type {Kind} from '../items/item';
import type {Money} from '../money/currencies';

export interface ExtractionContext {
  today: Day;
  locale: string;
  deviceCurrency: string;
}

export interface Candidate<Value> {
  value: Value;
  /** The few words around it in the text. */
  excerpt: string;
}

/** A day before today is marked on screen and never reaches the form. */
export interface FoundDay {
  day: Day;
  /** The text gives a length of time but no start. */
  countedFromToday: boolean;
  /** Its other reading is a candidate too. */
  readsTwoWays?: boolean;
}

export interface Finding<Value> {
  /** Null when nothing was found, or nothing is sure enough. */
  chosen: Value | null;
  /** Likeliest first, each value once, the chosen one included. */
  candidates: Candidate<Value>[];
}

export interface Extraction {
  money: Finding<Money>;
  expiry: Finding<FoundDay>;
  merchant: Finding<string>;
  kind: Kind | null;
}
