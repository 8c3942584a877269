import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CountdownCircleTimer, type ColorFormat } from 'react-native-countdown-circle-timer';
import { useReducedMotion } from 'react-native-reanimated';

import { Avatar, Text } from '@/shared/components';
import type { CallPeer } from '@/shared/services/calls';
import { useStyles, useTheme } from '@/theme';

import { createStyles } from './styles/PeerSummary.styles';

const RING_TIMEOUT_SECONDS = 45;
const CIRCLE_SIZE = 148;
const AVATAR_SIZE = 120;

function RingCountdown({ deadlineMs }: { deadlineMs: number }): ReactNode {
  const { colors } = useTheme();
  const [remainingSeconds] = useState(() => Math.max(0, deadlineMs - Date.now()) / 1000);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <CountdownCircleTimer
        isPlaying
        duration={RING_TIMEOUT_SECONDS}
        initialRemainingTime={remainingSeconds}
        updateInterval={useReducedMotion() ? 1 : 0.1}
        size={CIRCLE_SIZE}
        strokeWidth={4}
        rotation="counterclockwise"
        colors={colors.primary as ColorFormat}
        trailColor={colors.control as ColorFormat}
      />
    </View>
  );
}

interface PeerSummaryProps {
  peer: CallPeer;
  status: ReactNode;
  /** Draws the countdown circle until this time. */
  ringDeadlineMs?: number | null;
  isOverVideo?: boolean;
  children?: ReactNode;
}

export function PeerSummary({
  peer,
  status,
  ringDeadlineMs,
  isOverVideo = false,
  children,
}: PeerSummaryProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.summary}>
      <View style={{ padding: (CIRCLE_SIZE - AVATAR_SIZE) / 2 }}>
        {ringDeadlineMs ? <RingCountdown deadlineMs={ringDeadlineMs} /> : null}
        <Avatar name={peer.displayName} size={AVATAR_SIZE} />
      </View>
      <Text role="heading" variant="title" align="center" style={styles.name}>
        {peer.displayName}
      </Text>
      <Text color={isOverVideo ? 'text' : 'textMuted'} align="center" style={styles.status}>
        {status}
      </Text>
      {children}
    </ScrollView>
  );
}
