import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, Text } from '@/shared/components';
import { useToast } from '@/shared/hooks';
import type { Schemas } from '@/shared/services/api';
import { useStyles } from '@/theme';

import { createStyles } from './styles/DialInCard.styles';

export function DialInCard({ address, pin }: Schemas['SipDialIn']): ReactNode {
  const { t } = useTranslation(['rooms', 'common']);
  const styles = useStyles(createStyles);
  const { showToast, showError } = useToast();

  async function copyDetails(): Promise<void> {
    await setStringAsync(t('sip.copyText', { address, pin }));
    showToast(t('common:copied'));
  }

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="caption" color="textMuted">
          {t('sip.address')}
        </Text>
        <Text selectable variant="label">
          {address}
        </Text>
      </View>
      <View style={styles.pinRow}>
        <View>
          <Text variant="caption" color="textMuted">
            {t('sip.pin')}
          </Text>
          <Text selectable variant="heading" style={styles.pin}>
            {pin}
          </Text>
        </View>
        <IconButton
          icon="copy-outline"
          label={t('sip.copy')}
          onPress={() => copyDetails().catch(showError)}
        />
      </View>
      <Text variant="small" color="textMuted">
        {t('sip.singleUse')}
      </Text>
    </Card>
  );
}
