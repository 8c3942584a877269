import { createTestContext, createTestConversation } from '../../../../testing/messagingContext';
import { updateConversation } from '../messaging/store/conversations';
import { createBackupService } from './backupService';

const HOUR_MS = 60 * 60 * 1000;

it('backs up automatically, and again only after a change', async () => {
  jest.useFakeTimers();
  const context = await createTestContext();
  const { conversationId } = createTestConversation(context);
  const completeArchive = jest.fn(async () => {});
  context.api.backups = {
    createArchive: async () => ({ id: 'archive' }),
    uploadChunk: async () => {},
    completeArchive,
  } as never;
  context.realtime.getStatus = () => 'connected';
  await context.keyStore.update({ archiveKey: { backupId: 'backup', key: new Uint8Array(32) } });

  createBackupService(context).start();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(completeArchive).toHaveBeenCalledTimes(1);
  updateConversation(context, conversationId, { cursor: 1 });
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(completeArchive).toHaveBeenCalledTimes(2);
});
