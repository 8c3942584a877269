import { createTestContext } from '../../../../../testing/messagingContext';
import type { Schemas } from '../../api';
import { replenishPrekeys } from './prekeys';

const DAY_MS = 24 * 60 * 60 * 1000;

async function createDeviceWithPrekeys() {
  const context = await createTestContext();
  async function replenish(remainingCount: number) {
    let upload: Schemas['PrekeyUploadRequest'] | undefined;
    context.api.keys.countPrekeys = async () => remainingCount;
    context.api.keys.publishPrekeys = async (body) => void (upload = body);
    await replenishPrekeys(context);
    return upload;
  }
  return { replenish, signedPrekey: (await replenish(50))!.signed_prekey };
}

afterEach(() => jest.restoreAllMocks());

it('publishes nothing while enough prekeys remain', async () => {
  const { replenish } = await createDeviceWithPrekeys();

  expect(await replenish(25)).toBeUndefined();
});

it('tops the one-time prekeys up to 50 and keeps the signed one', async () => {
  const { replenish, signedPrekey } = await createDeviceWithPrekeys();

  const upload = await replenish(24);

  expect(upload!.one_time_prekeys).toHaveLength(26);
  expect(upload!.signed_prekey).toEqual(signedPrekey);
});

it('replaces the signed prekey after a week', async () => {
  const { replenish, signedPrekey } = await createDeviceWithPrekeys();

  jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 8 * DAY_MS);

  expect((await replenish(50))!.signed_prekey.key_id).toBeGreaterThan(signedPrekey.key_id);
});
