import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { useCallback, useEffect, type ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { Screen } from '@/shared/components';
import { useCallSession } from '@/shared/hooks';
import type { CallSession } from '@/shared/services/calls';

import { EndedCall } from '../components/EndedCall';
import { IncomingCall } from '../components/IncomingCall';
import { OngoingCall } from '../components/OngoingCall';
import { useCallSnapshot } from '../hooks/useCallSnapshot';
import { minimisedCallAtom } from '../state';

function CallView({ session }: { session: CallSession }): ReactNode {
  const snapshot = useCallSnapshot(session);
  const setMinimisedCall = useSetAtom(minimisedCallAtom);
  useFocusEffect(
    useCallback(() => {
      setMinimisedCall(null);
      return () => setMinimisedCall(session);
    }, [session, setMinimisedCall]),
  );

  if (snapshot.status === 'ended') return <EndedCall session={session} snapshot={snapshot} />;
  if (snapshot.status === 'incoming') return <IncomingCall session={session} snapshot={snapshot} />;
  return <OngoingCall session={session} snapshot={snapshot} />;
}

export function CallScreen({ navigation }: ScreenProps<'Call'>): ReactNode {
  const session = useCallSession();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!session && isFocused) navigation.goBack();
  }, [isFocused, navigation, session]);

  return session ? (
    <CallView key={session.context.id} session={session} />
  ) : (
    <Screen>{null}</Screen>
  );
}
