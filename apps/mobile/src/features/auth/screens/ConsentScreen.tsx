import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { translateError } from '@/i18n';
import { Banner, Button, FormScreen, IconTile, Logo, Text } from '@/shared/components';
import { useAppServices } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { LegalDocuments } from '../components/LegalDocuments';
import { createStyles } from './styles/ConsentScreen.styles';

const HIGHLIGHTS = [
  { name: 'private', icon: 'lock-closed-outline' },
  { name: 'meet', icon: 'videocam-outline' },
] as const;

// On a shorter screen the highlights, or the logo and a banner, would push the buttons out of view.
const TALL_SCREEN_HEIGHT = 800;

export function ConsentScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const { session } = useAppServices();
  const { height, fontScale } = useWindowDimensions();
  const isTallScreen = height / fontScale >= TALL_SCREEN_HEIGHT;
  const [hasDeclined, setHasDeclined] = useState(false);
  const acceptance = useMutation({ mutationFn: () => session.acceptTerms() });

  const footer = (
    <>
      {hasDeclined && (
        <Banner tone="warning" icon="information-circle-outline" message={t('consent.declined')} />
      )}
      {acceptance.isError && <Banner tone="danger" message={translateError(acceptance.error)} />}
      <Button
        label={t('consent.accept')}
        isLoading={acceptance.isPending}
        onPress={acceptance.mutate}
      />
      <Button variant="text" label={t('consent.decline')} onPress={() => setHasDeclined(true)} />
    </>
  );
  return (
    <FormScreen footer={footer}>
      <View style={styles.heading}>
        {(isTallScreen || !hasDeclined) && <Logo />}
        <Text role="heading" variant="title" align="center">
          {t('consent.title')}
        </Text>
      </View>
      {isTallScreen && (
        <View style={styles.highlights}>
          {HIGHLIGHTS.map(({ name, icon }) => (
            <View key={name} style={styles.highlight}>
              <IconTile icon={icon} />
              <View style={styles.highlightText}>
                <Text variant="bodyStrong">{t(`consent.${name}Title`)}</Text>
                <Text variant="small" color="textMuted">
                  {t(`consent.${name}Message`)}
                </Text>
              </View>
            </View>
          ))}
        </View>
      )}
      <LegalDocuments />
    </FormScreen>
  );
}
