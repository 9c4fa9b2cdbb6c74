import { createBilling } from '../../services/billing';
import { describeNewAccountContract } from '../support/billingContract';

describeNewAccountContract(createBilling);

test('getPlans returns no plans', async () => {
  expect(await createBilling().getPlans()).toEqual([]);
});

test('purchase rejects with the code "unavailable"', async () => {
  await expect(createBilling().purchase('plus.monthly')).rejects.toMatchObject({
    code: 'unavailable',
  });
});
