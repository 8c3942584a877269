import type { PlatformServices } from '@/platform';

import { createHttpClient, type Schemas } from '../api';
import { createMeetingsApi } from '../api/meetings';
import { RealtimeClient } from '../realtime';
import type { MeetingContext } from './MeetingSession';

const STORAGE_KEY = 'guestSession';

interface StoredGuestSession {
  meetingUrl: string;
  token: string;
}

export interface MeetingAccess extends Pick<MeetingContext, 'http' | 'realtime'> {
  attendance: Schemas['Attendance'];
  /** A guest's own `realtime`, which the caller starts and stops. */
  guestSocket?: Pick<RealtimeClient, 'start' | 'stop'>;
}

/** Joins through clients of its own, which never send or clear an account's token. */
export async function joinAsGuest(
  platform: PlatformServices,
  serverUrl: string,
  meetingId: string,
  request: Schemas['GuestJoinRequest'],
): Promise<MeetingAccess> {
  const meetingUrl = `${serverUrl}/meetings/${meetingId}`;
  const stored: StoredGuestSession | null = JSON.parse(
    (await platform.secureStore.get(STORAGE_KEY)) ?? 'null',
  );
  // After a force-quit, the stored token resumes the same participant and its admission.
  const previousToken = stored?.meetingUrl === meetingUrl ? stored.token : undefined;
  const api = createMeetingsApi(createHttpClient(serverUrl));
  const { guest_token: token, attendance } = await api.joinAsGuest(meetingId, {
    ...request,
    guest_token: previousToken,
  });
  await platform.secureStore.set(STORAGE_KEY, JSON.stringify({ meetingUrl, token }));

  const tokens = { getAccessToken: () => token, refresh: () => Promise.resolve() };
  const realtime = new RealtimeClient({ platform, serverUrl, tokens });
  return {
    attendance,
    http: createHttpClient(serverUrl, token),
    realtime,
    guestSocket: realtime,
  };
}
