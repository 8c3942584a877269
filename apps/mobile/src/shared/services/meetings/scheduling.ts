import type { AccountServices } from '../accountServices';
import { isTransientError, type Schemas } from '../api';
import { signAdmissionList } from './admissionList';
import type { MeetingDetails } from './types';

type SchedulingServices = Pick<AccountServices, 'api' | 'messaging' | 'userId'>;

export async function scheduleMeeting(
  services: SchedulingServices,
  plan: Schemas['ScheduleRequest'],
): Promise<MeetingDetails> {
  const details = await services.api.meetings.scheduleMeeting(plan);
  await signInvitees(services, plan, [details.meeting, ...details.following_occurrences]);
  return details;
}

export async function editMeeting(
  services: SchedulingServices,
  meetingId: string,
  plan: Schemas['MeetingEditRequest'],
): Promise<MeetingDetails> {
  const details = await services.api.meetings.editMeeting(meetingId, plan);
  const following = plan.include_following ? details.following_occurrences : [];
  await signInvitees(services, plan, [details.meeting, ...following]);
  return details;
}

async function signInvitees(
  { api, messaging: { secrets }, userId }: SchedulingServices,
  plan: Pick<Schemas['ScheduleRequest'], 'e2ee' | 'invitee_ids'>,
  occurrences: { id: string }[],
): Promise<void> {
  if (!plan.e2ee) return;
  try {
    // The ids come from the host's form, never from the server's response.
    const keyHashes = Object.fromEntries(
      await secrets.fetchKeyHashes([userId, ...plan.invitee_ids]),
    );
    for (const { id } of occurrences) {
      const statement = signAdmissionList(secrets, id, { signerId: userId, version: 0, keyHashes });
      await api.meetings.updateSettings(id, { admission_statement: statement });
    }
  } catch (error) {
    // The meeting exists. Without a list, the host admits each invitee in the room.
    if (!isTransientError(error)) throw error;
  }
}
