import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Text } from '@/shared/components';
import type { SafetyNumber } from '@/shared/services/messaging/models';
import { useStyles } from '@/theme';

import { formatSafetyNumber } from '../utils/formatSafetyNumber';
import { createStyles } from './styles/SafetyNumberCard.styles';

export function SafetyNumberCard({ digits, qrPayload }: SafetyNumber): ReactNode {
  const { t } = useTranslation('contacts');
  const styles = useStyles(createStyles);
  return (
    <View style={styles.card}>
      <View accessible role="img" aria-label={t('verify.qrLabel')} style={styles.qrCode}>
        <QRCode value={qrPayload} size={168} ecl="L" />
      </View>
      <View role="group" aria-label={t('verify.safetyNumber')} style={styles.lines}>
        {formatSafetyNumber(digits).map((line, index) => (
          <Text
            key={index}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.line}
          >
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}
