import { createBilling } from '../../services/billing';

test.each(['getEntitlement', 'restore'])('%s reports Starter', async (functionName) => {
  expect(await createBilling()[functionName]()).toEqual({ tier: 'starter', expiresAt: null });
});

test('getPlans returns no plans', async () => {
  expect(await createBilling().getPlans()).toEqual([]);
});

test('purchase rejects with the code "unavailable"', async () => {
  await expect(createBilling().purchase('plus.monthly')).rejects.toMatchObject({
    code: 'unavailable',
  });
});
