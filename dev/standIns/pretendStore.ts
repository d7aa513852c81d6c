import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Billing, Ownership} from '@services/billing';

export const STORE_OUTCOMES = [
  'success',
  'pending',
  'cancelled',
  'unreachable',
  'failed',
  'silent',
] as const;

export interface PretendStoreState {
  outcome: (typeof STORE_OUTCOMES)[number];
  delayMs: number;
  /** The holder's store account, which outlives the app. */
  account: 'none' | 'pending' | 'owned';
  /** A reinstalled app knows nothing of the account until Restore. */
  isOnPhone: boolean;
}

export interface PretendStore {
  billing: Billing;
  state: StoreApi<PretendStoreState>;
  approve(): void;
  refund(): void;
}

const PRICE = '$4.99';
const receiptId = 'pretend-receipt';

function ownershipOf({account, isOnPhone}: PretendStoreState): Ownership {
  return account === 'owned' && isOnPhone
    ? {status: 'owned', receiptId}
    : {status: 'notOwned'};
}

/** An app store that charges nothing, with its next answer and its delay set from outside. */
export function createPretendStore(): PretendStore {
  const state = createStore<PretendStoreState>(() => ({
    outcome: 'success',
    delayMs: 0,
    account: 'none',
    isOnPhone: false,
  }));
  const approve = (): void =>
    state.setState({account: 'owned', isOnPhone: true});

  async function answer(): Promise<PretendStoreState> {
    const {outcome, delayMs} = state.getState();
    if (outcome === 'silent') {
      await new Promise(() => {});
    }
    if (delayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
    return state.getState();
  }

  const billing: Billing = {
    async getPrice() {
      const {outcome} = await answer();
      return outcome === 'unreachable'
        ? {status: 'unavailable'}
        : {status: 'available', text: PRICE};
    },
    async buy() {
      const {outcome, account} = await answer();
      if (outcome === 'success') {
        approve();
        return {
          status: account === 'owned' ? 'alreadyOwned' : 'purchased',
          receiptId,
        };
      }
      if (outcome === 'pending' && account === 'none') {
        state.setState({account: 'pending'});
      }
      return {
        status:
          outcome === 'unreachable' || outcome === 'silent'
            ? 'unavailable'
            : outcome,
      };
    },
    async restore() {
      const {outcome, account} = await answer();
      if (
        outcome === 'cancelled' ||
        outcome === 'failed' ||
        outcome === 'unreachable'
      ) {
        return {status: outcome === 'cancelled' ? outcome : 'failed'};
      }
      if (account !== 'owned') {
        return {status: 'nothingToRestore'};
      }
      approve();
      return {status: 'restored', receiptId};
    },
    async hasPlus() {
      const current = await answer();
      return current.outcome === 'unreachable'
        ? {status: 'unknown'}
        : ownershipOf(current);
    },
    onChange: listener =>
      state.subscribe((current, previous) => {
        // A purchase made on the spot is told by `buy` alone.
        if (
          current.account !== previous.account &&
          previous.account !== 'none'
        ) {
          listener(ownershipOf(current));
        }
      }),
  };

  return {
    billing,
    state,
    approve,
    refund: () => state.setState({account: 'none'}),
  };
}
