import type { AccountServices } from '../accountServices';
import { isTransientError, type Schemas } from '../api';
import { signAdmissionList, type AdmissionList } from './admissionList';
import type { MeetingDetails } from './types';

type SchedulingServices = Pick<AccountServices, 'api' | 'messaging' | 'userId'>;

export async function scheduleMeeting(
  services: SchedulingServices,
  plan: Schemas['ScheduleRequest'],
): Promise<MeetingDetails> {
  const list = await createAdmissionList(services, plan);
  const details = await services.api.meetings.scheduleMeeting(plan);
  if (list) await publishList(services, list, [details.meeting, ...details.following_occurrences]);
  return details;
}

export async function editMeeting(
  services: SchedulingServices,
  meetingId: string,
  plan: Schemas['MeetingEditRequest'],
): Promise<MeetingDetails> {
  const list = await createAdmissionList(services, plan);
  const details = await services.api.meetings.editMeeting(meetingId, plan);
  const following = plan.include_following ? details.following_occurrences : [];
  if (list) await publishList(services, list, [details.meeting, ...following]);
  return details;
}

async function createAdmissionList(
  { messaging, userId }: SchedulingServices,
  plan: Pick<Schemas['ScheduleRequest'], 'e2ee' | 'invitee_ids'>,
): Promise<AdmissionList | null> {
  if (!plan.e2ee) return null;
  // The ids come from the host's form, never from the server's response.
  const keyHashes = await messaging.secrets.fetchAcceptedKeyHashes([userId, ...plan.invitee_ids]);
  return { signerId: userId, version: 0, keyHashes: Object.fromEntries(keyHashes) };
}

async function publishList(
  { api, messaging }: SchedulingServices,
  list: AdmissionList,
  occurrences: { id: string }[],
): Promise<void> {
  try {
    for (const { id } of occurrences) {
      const statement = signAdmissionList(messaging.secrets, id, list);
      await api.meetings.updateSettings(id, { admission_statement: statement });
    }
  } catch (error) {
    // The meeting exists. Without a list, the host admits each invitee in the room.
    if (!isTransientError(error)) throw error;
  }
}
