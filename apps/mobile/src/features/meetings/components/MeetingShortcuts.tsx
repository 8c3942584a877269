import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Icon,
  IconTile,
  ListRow,
  Sheet,
  Text,
  Touchable,
  type IconName,
} from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { useInstantMeeting } from '../hooks/useMeetingActions';
import { createStyles } from './styles/MeetingShortcuts.styles';

interface ShortcutProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled: boolean;
}

function Shortcut({
  icon,
  label,
  onPress,
  isPrimary = false,
  isDisabled,
}: ShortcutProps): ReactNode {
  const styles = useStyles(createStyles);
  const color = isPrimary ? 'onPrimary' : 'primary';
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.shortcut, isPrimary && styles.primary]}
    >
      <Icon name={icon} color={color} />
      <Text variant="smallStrong" color={color} align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

export function MeetingShortcuts({ isOnline }: { isOnline: boolean }): ReactNode {
  const { t } = useTranslation('meetings');
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const instantMeeting = useInstantMeeting();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function startMeeting(isEncrypted: boolean): void {
    setIsSheetOpen(false);
    instantMeeting.mutate(isEncrypted);
  }

  return (
    <View style={styles.row}>
      <Shortcut
        isPrimary
        icon="videocam"
        label={t('list.meetNow')}
        isDisabled={!isOnline || instantMeeting.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <Shortcut
        icon="calendar-outline"
        label={t('list.schedule')}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('ScheduleMeeting')}
      />
      <Shortcut
        icon="link-outline"
        label={t('list.join')}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('JoinMeeting')}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('list.meetNow')}>
        <ListRow
          leading={<IconTile icon="videocam-outline" tone="primary" />}
          title={t('list.standard')}
          subtitle={t('list.standardHint')}
          onPress={() => startMeeting(false)}
        />
        <ListRow
          leading={<IconTile icon="lock-closed-outline" />}
          title={t('schedule.highSecurity')}
          subtitle={t('schedule.highSecurityHint')}
          onPress={() => startMeeting(true)}
        />
      </Sheet>
    </View>
  );
}
