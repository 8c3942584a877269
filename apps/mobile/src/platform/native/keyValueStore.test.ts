import { keyValueStore } from './keyValueStore';

it('returns a stored value', async () => {
  await keyValueStore.set('key', 'value');

  expect(await keyValueStore.get('key')).toBe('value');
});

it('returns null for a deleted key', async () => {
  await keyValueStore.set('key', 'value');

  await keyValueStore.delete('key');

  expect(await keyValueStore.get('key')).toBeNull();
});
