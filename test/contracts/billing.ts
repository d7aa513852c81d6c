import type {Billing} from '@services/billing';

export interface BillingHarness {
  billing: Billing;
  /** What the store does with the requests that follow. It starts as `success`. */
  setOutcome(
    outcome: 'success' | 'pending' | 'cancelled' | 'unreachable' | 'failed',
  ): unknown;
  approve(): unknown;
  refund(): unknown;
  reinstall(): unknown;
}

/** What every version of `Billing` must do. Each test gets a new store account. */
export function describeBillingContract(
  name: string,
  makeHarness: () => BillingHarness,
): void {
  describe(`Billing: ${name}`, () => {
    const withReceipt = status => ({
      status,
      receiptId: expect.stringMatching(/./),
    });
    let store: BillingHarness;
    let billing: Billing;

    beforeEach(() => {
      store = makeHarness();
      billing = store.billing;
    });

    it('gives the price as text, and owns nothing at first', async () => {
      expect(await billing.getPrice()).toEqual({
        status: 'available',
        text: expect.stringMatching(/\p{Nd}/u),
      });
      expect(await billing.hasPlus()).toEqual({status: 'notOwned'});
      expect(await billing.restore()).toEqual({status: 'nothingToRestore'});
    });

    it('sells Plus once', async () => {
      expect(await billing.buy()).toEqual(withReceipt('purchased'));
      expect(await billing.hasPlus()).toEqual(withReceipt('owned'));
      expect(await billing.buy()).toEqual(withReceipt('alreadyOwned'));
    });

    it.each(['cancelled', 'failed', 'pending'] as const)(
      'owns nothing after a purchase that is %s',
      async status => {
        await store.setOutcome(status);
        expect(await billing.buy()).toEqual({status});
        expect(await billing.hasPlus()).toEqual({status: 'notOwned'});
      },
    );

    it('tells of an approval and a refund, until unsubscribed', async () => {
      const [listener, gone] = [jest.fn(), jest.fn()];
      billing.onChange(listener);
      billing.onChange(gone)();
      await store.setOutcome('pending');
      await billing.buy();
      await store.approve();
      await store.refund();

      expect(listener.mock.calls).toEqual([
        [withReceipt('owned')],
        [{status: 'notOwned'}],
      ]);
      expect(gone).not.toHaveBeenCalled();
      expect(await billing.hasPlus()).toEqual({status: 'notOwned'});
    });

    it('restores after a reinstall', async () => {
      await billing.buy();
      await store.reinstall();
      expect(await billing.restore()).toEqual(withReceipt('restored'));
      expect(await billing.hasPlus()).toEqual(withReceipt('owned'));
    });

    it('never takes an unreachable store for one that says no', async () => {
      await billing.buy();
      await store.setOutcome('unreachable');

      expect(await billing.getPrice()).toEqual({status: 'unavailable'});
      expect(['owned', 'unknown']).toContain((await billing.hasPlus()).status);
      expect((await billing.restore()).status).not.toBe('nothingToRestore');
    });
  });
}
