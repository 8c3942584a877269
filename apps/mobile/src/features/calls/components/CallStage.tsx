import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Stage, type StageSnapshot } from '@/features/meetings';
import { useAccount, useToast } from '@/shared/hooks';
import type { Size } from '@/shared/services/media';
import { useStyles } from '@/theme';

import type { OpenCallProps } from '../hooks/useCallSnapshot';
import { createStyles } from './styles/CallStage.styles';

/** Draws the call as the stage of a meeting of two. */
export function CallStage({ session, snapshot }: OpenCallProps): ReactNode {
  const styles = useStyles(createStyles);
  const { id, display_name } = useAccount();
  const { showError } = useToast();
  const [size, setSize] = useState<Size | null>(null);
  const { peer, media } = session.context;

  // Stops receiving video while the call is minimised.
  useEffect(
    () => () => void media.session.execute({ type: 'setTiles', tiles: [] }).catch(showError),
    [media, showError],
  );

  const stageSnapshot: StageSnapshot = {
    self: { id, user_id: id, display_name, kind: 'member', is_hand_raised: false },
    isHost: false,
    media: snapshot.media,
    attendees: snapshot.media.participants
      .filter(({ isLocal }) => !isLocal)
      .map((participant) => ({
        ...participant,
        name: peer.displayName,
        userId: peer.id,
        kind: 'member',
        isHost: false,
        isHandRaised: false,
      })),
  };
  return (
    <View
      collapsable={false}
      style={styles.stage}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <View aria-hidden style={styles.surface}>
        <media.Surface />
      </View>
      {size && <Stage session={session} snapshot={stageSnapshot} size={size} isMinimised={false} />}
    </View>
  );
}
