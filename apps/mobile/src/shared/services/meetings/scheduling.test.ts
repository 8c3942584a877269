import { createTestContext, pinTestIdentity } from '../../../../testing/messagingContext';
import type { Schemas } from '../api';
import type { VerificationState } from '../messaging/models';
import { Secrets } from '../messaging/Secrets';
import { updateContact } from '../messaging/store/contacts';
import { scheduleMeeting } from './scheduling';

async function createHost(inviteeVerification: VerificationState) {
  const context = await createTestContext();
  const inviteeId = context.crypto.createUuid();
  pinTestIdentity(context, inviteeId, 'key-hash');
  updateContact(context, inviteeId, { verification: inviteeVerification });
  const meetings = {
    scheduleMeeting: jest.fn(async () => ({ meeting: { id: 'id' }, following_occurrences: [] })),
    updateSettings: jest.fn(),
  };
  const messaging = { secrets: new Secrets(context) };
  const services = { api: { meetings }, messaging, userId: context.userId } as never;
  const plan = { e2ee: true, invitee_ids: [inviteeId] } as Schemas['ScheduleRequest'];
  return { services, plan, meetings, inviteeId };
}

it('lists the account keys of the invitees of a high-security room', async () => {
  const { services, plan, meetings, inviteeId } = await createHost('verified');

  await scheduleMeeting(services, plan);

  const [, { admission_statement }] = meetings.updateSettings.mock.lastCall;
  expect(JSON.parse(admission_statement).keyHashes).toEqual({ [inviteeId]: 'key-hash' });
});

it('schedules nothing while the key change of a verified invitee is unaccepted', async () => {
  const { services, plan, meetings } = await createHost('changed');

  await expect(scheduleMeeting(services, plan)).rejects.toMatchObject({ code: 'key_changed' });

  expect(meetings.scheduleMeeting).not.toHaveBeenCalled();
});
