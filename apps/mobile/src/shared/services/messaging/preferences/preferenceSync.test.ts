import {
  createTestContext,
  createTestConversation,
  pinTestIdentity,
} from '../../../../../testing/messagingContext';
import { createQueries } from '../queries';
import { updateContact } from '../store/contacts';
import { changePreference, mergePreference } from './preferenceSync';

async function createDevice() {
  const context = await createTestContext();
  const { conversationId: subjectId, peerId, addText } = createTestConversation(context);
  const queries = createQueries(context);
  return { context, subjectId, peerId, addText, queries };
}

it('ignores a change that is older than the stored one', async () => {
  const { context, subjectId, queries } = await createDevice();
  changePreference(context, { type: 'mute', subjectId, isMuted: true });

  mergePreference(context, {
    preference: { type: 'mute', subjectId, isMuted: false },
    changedAt: 1,
  });

  expect(queries.getConversation(subjectId)!.isMuted).toBe(true);
});

it('applies a local change after one from a phone whose clock is ahead', async () => {
  const { context, subjectId, queries } = await createDevice();
  const changedAt = Date.now() + 86_400_000;
  mergePreference(context, { preference: { type: 'mute', subjectId, isMuted: true }, changedAt });

  changePreference(context, { type: 'mute', subjectId, isMuted: false });

  expect(queries.getConversation(subjectId)!.isMuted).toBe(false);
});

it('keeps the messages that follow a deletion', async () => {
  const { context, subjectId, addText, queries } = await createDevice();
  addText('earlier');
  const laterId = addText('later');

  changePreference(context, { type: 'deletion', subjectId, deletedSequence: 1 });

  const { entries } = queries.getMessageWindow(subjectId, { olderCount: 5 });
  expect(entries).toMatchObject([{ id: laterId }]);
});

it.each([true, false])(
  'archives a conversation with a later message only if muted (%p)',
  async (isMuted) => {
    const { context, subjectId, addText, queries } = await createDevice();
    changePreference(context, { type: 'mute', subjectId, isMuted });
    addText('later');

    changePreference(context, {
      type: 'placement',
      subjectId,
      isPinned: false,
      archivedSequence: 0,
    });

    expect(queries.getConversation(subjectId)!.isArchived).toBe(isMuted);
  },
);

it.each([
  ['unverified', 'pinned', true, 'verified'],
  ['verified', 'pinned', false, 'unverified'],
  ['unverified', 'other', true, 'changed'],
  ['changed', 'other', false, 'changed'],
] as const)(
  'from %s, the %s key with isVerified %p gives %s',
  async (verification, keyHash, isVerified, expectedState) => {
    const { context, peerId, queries } = await createDevice();
    pinTestIdentity(context, peerId, 'pinned');
    updateContact(context, peerId, { verification });

    changePreference(context, { type: 'verification', subjectId: peerId, keyHash, isVerified });

    expect(queries.getContact(peerId)!.verification).toBe(expectedState);
  },
);
