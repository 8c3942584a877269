import { createTestContext, pinTestIdentity } from '../../../../../testing/messagingContext';
import type { VerificationState } from '../models';
import { updateContact } from '../store/contacts';
import { createGroupCommands } from './groupCommands';

async function createCommands(verification: VerificationState) {
  const context = await createTestContext();
  const peerId = context.crypto.createUuid();
  pinTestIdentity(context, peerId, 'key-hash');
  updateContact(context, peerId, { verification });
  const appendRosterEntry = jest.fn();
  context.api.messaging = { appendRosterEntry } as never;
  const groups = createGroupCommands(context, { catchUp: jest.fn() } as never);
  return { groups, peerId, appendRosterEntry };
}

it.each(['createGroup', 'addMembers'] as const)(
  '%s refuses the unaccepted new key of a verified contact',
  async (command) => {
    const { groups, peerId } = await createCommands('changed');

    await expect(groups[command]('group', [peerId])).rejects.toMatchObject({ code: 'key_changed' });
  },
);

it('creates a group with an unverified contact', async () => {
  const { groups, peerId, appendRosterEntry } = await createCommands('unverified');

  const groupId = await groups.createGroup('Duty officers', [peerId]);

  expect(appendRosterEntry).toHaveBeenCalledWith(
    groupId,
    expect.objectContaining({ user_ids: [peerId] }),
  );
});
