import type {Unsubscribe} from './subscription';

export type Price =
  {status: 'available'; text: string} | {status: 'unavailable'};

export type Purchase =
  | {status: 'purchased' | 'alreadyOwned'; receiptId: string}
  | {status: 'pending' | 'cancelled' | 'unavailable' | 'failed'};

export type Restoration =
  | {status: 'restored'; receiptId: string}
  | {status: 'nothingToRestore' | 'cancelled' | 'unavailable' | 'failed'};

export type Ownership =
  {status: 'owned'; receiptId: string} | {status: 'notOwned' | 'unknown'};

/** docs/plus.md gives the contract that a store's version must meet. */
export interface Billing {
  getPrice(): Promise<Price>;
  buy(): Promise<Purchase>;
  restore(): Promise<Restoration>;
  /** Reads the store's record on this phone, and never asks the holder to sign in. */
  hasPlus(): Promise<Ownership>;
  /** Tells of an approval or a refund that arrives while the app runs. */
  onChange(listener: (ownership: Ownership) => void): Unsubscribe;
}
