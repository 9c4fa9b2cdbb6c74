import { createFakeBilling } from '../../dev/fakeBilling';
import { describeBillingContract } from '../support/billingContract';

let billing;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-08T10:00:00Z') });
  billing = createFakeBilling();
});

afterEach(() => jest.useRealTimers());

describeBillingContract(() => ({ billing, store: billing }));

test('a yearly purchase grants Plus for a year', async () => {
  expect(await billing.purchase('plus.yearly')).toEqual({
    tier: 'plus',
    expiresAt: '2028-01-08T10:00:00.000Z',
  });
});

test.each([
  [11_999, 'starter'],
  [12_000, 'plus'],
])('%i ms into a slow purchase the tier is %s', async (elapsedMs, expectedTier) => {
  billing.setNextOutcome('slow');
  billing.purchase('plus.monthly');

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect((await billing.getEntitlement()).tier).toBe(expectedTier);
});

test('lapseSubscription moves expiresAt into the past', async () => {
  billing.lapseSubscription();

  expect((await billing.getEntitlement()).expiresAt).toBe('2027-01-08T09:59:59.000Z');
});
