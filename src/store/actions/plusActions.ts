import {isSameData} from '@domain/isSameData';
import {succeed} from '@domain/result';
import type {Ownership, Price, Purchase, Restoration} from '@services/billing';
import type {Core} from '../core';
import {singleFlight} from '../singleFlight';

export interface PlusActions {
  getPlusPrice(): Promise<Price>;
  buyPlus(): Promise<Purchase['status']>;
  restorePlus(): Promise<Restoration['status']>;
  checkPlus(): Promise<void>;
  recordOwnership(ownership: Ownership): Promise<void>;
}

const UNAVAILABLE = {status: 'unavailable'} as const;
const FAILED = {status: 'failed'} as const;

export function createPlusActions({
  services: {billing},
  get,
  set,
  log,
  transact,
}: Core): PlusActions {
  let answersRecorded = 0;

  async function recordOwnership(ownership: Ownership): Promise<void> {
    if (ownership.status === 'unknown') {
      return;
    }
    answersRecorded += 1;
    const plusUnlocked = ownership.status === 'owned';
    const plusReceiptId = plusUnlocked ? ownership.receiptId : undefined;
    await transact(async writer => {
      const settings = {...get().settings, plusUnlocked, plusReceiptId};
      if (!isSameData(settings, get().settings)) {
        // The store's record decides, so a full disk does not lock out someone who has paid.
        set({settings});
        await writer.save('settings', settings);
      }
      return succeed(undefined);
    });
  }

  async function unlockOn<Answer extends Purchase | Restoration>(
    request: Promise<Answer> | undefined,
  ): Promise<Answer['status'] | 'failed' | 'unavailable'> {
    const answer = (await request?.catch(() => FAILED)) ?? UNAVAILABLE;
    if ('receiptId' in answer) {
      await recordOwnership({status: 'owned', receiptId: answer.receiptId});
      log('plus_unlocked');
    }
    return answer.status;
  }

  return {
    recordOwnership,
    getPlusPrice: async () =>
      (await billing?.getPrice().catch(() => UNAVAILABLE)) ?? UNAVAILABLE,
    buyPlus: singleFlight(() => unlockOn(billing?.buy())),
    restorePlus: singleFlight(() => unlockOn(billing?.restore())),
    async checkPlus() {
      const answersBefore = answersRecorded;
      const ownership = await billing?.hasPlus().catch(() => undefined);
      // A slow "not owned" must not take back a purchase made while it was on its way.
      if (ownership && answersBefore === answersRecorded) {
        await recordOwnership(ownership);
      }
    },
  };
}
