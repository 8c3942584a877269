import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionSheet, FlipCameraButton } from '@/features/meetings';
import { Icon, IconButton, Text } from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';
import { useStyles } from '@/theme';

import type { OpenCallProps } from '../hooks/useCallSnapshot';
import { CallStatus } from './CallStatus';
import { createStyles } from './styles/CallHeader.styles';

export function CallHeader({
  session,
  snapshot,
  hasTitle,
}: OpenCallProps & { hasTitle: boolean }): ReactNode {
  const { t } = useTranslation(['meetings', 'calls']);
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { peer, media } = session.context;

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-down" label={t('room.minimise')} onPress={navigation.goBack} />
      <View style={styles.titles}>
        {hasTitle && (
          <>
            <Text role="heading" variant="bodyStrong" numberOfLines={1}>
              {peer.displayName}
            </Text>
            <View style={styles.statusRow}>
              <Icon name="lock-closed" size={12} color="secure" label={t('calls:encrypted')} />
              <Text variant="caption" color="textMuted" style={styles.status}>
                <CallStatus snapshot={snapshot} />
              </Text>
            </View>
          </>
        )}
      </View>
      {snapshot.media.camera === 'on' && <FlipCameraButton media={media.session} />}
      {snapshot.connectedAtMs !== null && (
        <IconButton
          icon="cellular-outline"
          iconSize={22}
          label={t('connection.title')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <ConnectionSheet
        quality={snapshot.media.quality}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
