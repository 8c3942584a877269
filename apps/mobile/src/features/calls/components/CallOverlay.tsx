import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackgroundCameraPause } from '@/features/meetings';
import { Icon, Text, Touchable } from '@/shared/components';
import { useAppNavigation, useCallSession, useReserveAudioSession } from '@/shared/hooks';
import type { CallSession } from '@/shared/services/calls';
import { useStyles } from '@/theme';

import { useDismissEndedCall, useShowCallScreen } from '../hooks/useCallPresentation';
import { useCallSnapshot } from '../hooks/useCallSnapshot';
import { minimisedCallAtom } from '../state';
import { CallStatus } from './CallStatus';
import { createStyles } from './styles/CallOverlay.styles';

function CurrentCall({ session }: { session: CallSession }): ReactNode {
  const { t } = useTranslation('calls');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const snapshot = useCallSnapshot(session);
  const isMinimised = useAtomValue(minimisedCallAtom) === session;
  useShowCallScreen(session);
  useDismissEndedCall(snapshot, isMinimised);
  useReserveAudioSession(snapshot.status !== 'ended');
  useBackgroundCameraPause(session.context.media.session);

  if (!isMinimised || snapshot.status === 'ended') return null;
  return (
    <Touchable
      aria-label={t('actions.return')}
      onPress={() => navigation.navigate('Call', undefined, { pop: true })}
      style={[styles.returnButton, { marginTop: insets.top }]}
    >
      <Icon name={snapshot.media.camera === 'on' ? 'videocam' : 'call'} size={18} color="onFill" />
      <Text variant="smallStrong" color="onFill" style={styles.status}>
        <CallStatus snapshot={snapshot} />
      </Text>
    </Touchable>
  );
}

/** Mounted once, above the navigator, so that a call rings and continues on every screen. */
export function CallOverlay(): ReactNode {
  const session = useCallSession();
  return session && <CurrentCall session={session} />;
}
