import { useSyncExternalStore } from 'react';

import { useAppServices } from '@/shared/hooks';
import type {
  MeetingChatState,
  MeetingSession,
  MeetingSnapshot,
  OpenMeetingSnapshot,
} from '@/shared/services/meetings';

export function useMeetingSession(): MeetingSession | null {
  const { meetings } = useAppServices();
  return useSyncExternalStore(meetings.subscribe, meetings.getSnapshot);
}

export function useMeetingSnapshot(session: MeetingSession): MeetingSnapshot {
  return useSyncExternalStore(session.subscribe, session.getSnapshot);
}

export function useMeetingChat({ chat }: MeetingSession): MeetingChatState {
  return useSyncExternalStore(chat.subscribe, chat.getSnapshot);
}

/** The props of a component that shows part of an open meeting. */
export interface RoomProps {
  session: MeetingSession;
  snapshot: OpenMeetingSnapshot;
}
