import { createTestContext, createTestConversation } from '../../../../../testing/messagingContext';
import { Outbox } from '../delivery/Outbox';
import { createQueries } from '../queries';
import { createDraftCommands } from './draftCommands';

const FILE = { name: 'voice.m4a', mimeType: 'audio/mp4', sizeBytes: 1 };
const ATTACHMENT = { id: 'attachment-1', ...FILE };

async function createVoiceDraft() {
  const context = await createTestContext();
  Object.assign(context.attachments, { stage: async () => ATTACHMENT, delete: jest.fn() });
  const { conversationId } = createTestConversation(context);
  const drafts = createDraftCommands(context, new Outbox(context, {} as never, jest.fn()));
  await drafts.saveRecording(conversationId, {
    kind: 'voice',
    file: { uri: 'file:///voice.m4a', ...FILE },
    durationMs: 20_000,
    waveform: [],
  });
  return { context, conversationId, drafts, queries: createQueries(context) };
}

it('lists a conversation that has only a voice draft', async () => {
  const { conversationId, queries } = await createVoiceDraft();

  expect(queries.listConversationIds({ filter: 'all', limit: 5 })).toEqual([conversationId]);
});

it('sends a voice draft once when asked twice', async () => {
  const { conversationId, drafts, queries } = await createVoiceDraft();

  await Promise.all([drafts.sendRecording(conversationId), drafts.sendRecording(conversationId)]);

  const { entries } = queries.getMessageWindow(conversationId, { olderCount: 5 });
  expect(entries).toMatchObject([{ kind: 'voice' }]);
});

it('keeps a voice draft that cannot be queued', async () => {
  const { context, conversationId, drafts, queries } = await createVoiceDraft();
  jest.spyOn(context.keyValueStore, 'set').mockRejectedValue(new Error('SQLITE_FULL'));

  await expect(drafts.sendRecording(conversationId)).rejects.toThrow('SQLITE_FULL');

  expect(queries.getConversation(conversationId)!.voiceDraft!.durationMs).toBe(20_000);
});

it('deletes the file of a discarded voice draft', async () => {
  const { context, conversationId, drafts } = await createVoiceDraft();

  drafts.discardRecording(conversationId);

  expect(context.attachments.delete).toHaveBeenCalledWith(ATTACHMENT.id);
});
