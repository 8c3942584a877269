import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import {
  Banner,
  Divider,
  Header,
  ListRow,
  Screen,
  SectionHeader,
  SelectionMark,
  SwitchRow,
  Text,
} from '@/shared/components';
import { useStyles } from '@/theme';

import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { messageNotificationsEnabledAtom, notificationPreviewAtom } from '../preferences';
import { NOTIFICATION_PREVIEWS } from '../utils/createMessageNotification';
import { createStyles } from './styles/NotificationSettingsScreen.styles';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const styles = useStyles(createStyles);
  const [isEnabled, setIsEnabled] = useAtom(messageNotificationsEnabledAtom);
  const [selectedPreview, setSelectedPreview] = useAtom(notificationPreviewAtom);
  const { isDenied, enableNotifications } = useNotificationPermission();
  return (
    <Screen header={<Header title={t('title')} />}>
      <ScrollView>
        {isDenied && (
          <Banner
            tone="warning"
            icon="notifications-off-outline"
            message={t('denied')}
            action={{ label: t('turnOn'), onPress: enableNotifications }}
            style={styles.inset}
          />
        )}
        <SwitchRow
          icon="chatbubble-outline"
          title={t('messages')}
          value={isEnabled}
          onValueChange={setIsEnabled}
        />
        <Divider variant="section" />
        <SectionHeader title={t('show')} />
        <View role="radiogroup">
          {NOTIFICATION_PREVIEWS.map((preview) => (
            <ListRow
              key={preview}
              role="radio"
              aria-checked={preview === selectedPreview}
              title={t(`previews.${preview}`)}
              trailing={<SelectionMark isSelected={preview === selectedPreview} />}
              isDisabled={!isEnabled}
              onPress={() => setSelectedPreview(preview)}
            />
          ))}
        </View>
        <Text variant="small" color="textMuted" style={styles.inset}>
          {t('note')}
        </Text>
      </ScrollView>
    </Screen>
  );
}
