import { createStorage } from '../../services/storage';

const storage = createStorage();

beforeEach(() => storage.setItem('places', '["Pocitos"]'));

test('getItem returns the stored value', async () => {
  expect(await storage.getItem('places')).toBe('["Pocitos"]');
});

test('getAllKeys lists the stored key', async () => {
  expect(await storage.getAllKeys()).toEqual(['places']);
});

test('getItem returns null after removeItem', async () => {
  await storage.removeItem('places');

  expect(await storage.getItem('places')).toBeNull();
});
