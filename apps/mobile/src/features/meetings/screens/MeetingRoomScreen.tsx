import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { Screen } from '@/shared/components';
import type { MeetingSession } from '@/shared/services/meetings';

import { ClosedRoom } from '../components/ClosedRoom';
import { Room } from '../components/Room';
import { useMeetingSession, useMeetingSnapshot } from '../hooks/useMeetingSession';

export function MeetingRoomScreen({ navigation }: ScreenProps<'MeetingRoom'>): ReactNode {
  const session = useMeetingSession();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!session && isFocused) navigation.goBack();
  }, [isFocused, navigation, session]);
  return session ? <SessionContent session={session} /> : <Screen>{null}</Screen>;
}

function SessionContent({ session }: { session: MeetingSession }): ReactNode {
  const snapshot = useMeetingSnapshot(session);
  if (snapshot.status !== 'closed') return <Room session={session} snapshot={snapshot} />;
  if (snapshot.reason === 'left') return <Screen>{null}</Screen>;
  return <ClosedRoom session={session} snapshot={snapshot} />;
}
