import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ActionSheet, Banner, IconTile, ListRow, Sheet, Tag } from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';
import type { RoomDevice } from '@/shared/services/api/roomDevices';
import { useStyles, useTheme } from '@/theme';

import { useRoomDeviceActions } from '../hooks/useRoomDeviceActions';
import { DEVICE_ICONS } from './deviceIcons';
import { CastMeetingList } from './CastMeetingList';
import { createStyles } from './styles/DeviceSheets.styles';

/** A row of the list, with its menu and its meeting picker. */
export function PairedDevice({ device }: { device: RoomDevice }): ReactNode {
  const { t } = useTranslation(['rooms', 'common']);
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const actions = useRoomDeviceActions(device);
  const [openSheet, setOpenSheet] = useState<'menu' | 'cast' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { participant, is_online: isOnline } = device;

  const activity =
    participant &&
    t(participant.state === 'admitted' ? 'list.inMeeting' : 'list.waiting', {
      title: participant.meeting_title,
    });
  const tone = isOnline ? 'secure' : 'warning';

  return (
    <>
      <ListRow
        leading={
          <IconTile icon={DEVICE_ICONS[device.type]} tone={participant ? 'primary' : tone} />
        }
        title={device.name}
        subtitle={activity ?? t(`types.${device.type}`)}
        trailing={
          actions.isPending ? (
            <ActivityIndicator color={colors.primary} aria-label={t('common:loading')} />
          ) : (
            <Tag tone={tone} label={t(isOnline ? 'list.online' : 'list.offline')} />
          )
        }
        isDisabled={actions.isPending}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        title={device.name}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          participant !== null && {
            label: t('actions.details'),
            icon: 'information-circle-outline',
            onPress: () =>
              navigation.navigate('MeetingDetails', { meetingId: participant.meeting_id }),
          },
          isOnline &&
            !participant && {
              label: t('actions.start'),
              icon: 'videocam-outline',
              onPress: actions.startMeeting,
            },
          isOnline && {
            label: t('actions.cast'),
            icon: 'tv-outline',
            onPress: () => setOpenSheet('cast'),
          },
          participant !== null && {
            label: t('actions.stop'),
            icon: 'stop-circle-outline',
            onPress: actions.stopCasting,
          },
          {
            label: t('actions.unpair'),
            icon: 'unlink-outline',
            isDestructive: true,
            onPress: actions.unpairDevice,
          },
        ]}
      >
        {!isOnline && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message={t('errors.room_device_offline')}
            style={styles.notice}
          />
        )}
      </ActionSheet>
      <Sheet title={t('actions.cast')} isOpen={openSheet === 'cast'} onClose={closeSheet}>
        <CastMeetingList
          onSelect={(meetingId) => {
            closeSheet();
            actions.castMeeting(meetingId);
          }}
        />
      </Sheet>
    </>
  );
}
