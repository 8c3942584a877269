import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, EmptyState } from '@/shared/components';
import { useTheme } from '@/theme';

import { useRetryMinutes } from '../hooks/useMinutes';
import { MinutesDocument } from './MinutesDocument';

type MinutesContentProps = ComponentProps<typeof MinutesDocument> & { meetingId: string };

export function MinutesContent({
  meetingId,
  minutes,
  onSelectLanguage,
}: MinutesContentProps): ReactNode {
  const { t } = useTranslation('minutes');
  const { colors } = useTheme();
  const retry = useRetryMinutes(meetingId);

  if (minutes.status === 'generating') {
    return (
      <EmptyState
        icon="sparkles-outline"
        title={t('generating.title')}
        message={t('generating.message')}
      >
        <ActivityIndicator aria-label={t('generating.title')} color={colors.primary} />
      </EmptyState>
    );
  }
  if (minutes.status === 'failed') {
    return (
      <EmptyState
        tone="warning"
        icon="alert-circle-outline"
        title={t('failed.title')}
        message={t('failed.message')}
      >
        <Button
          label={t('failed.retry')}
          isLoading={retry.isPending}
          onPress={() => retry.mutate()}
        />
      </EmptyState>
    );
  }
  if (minutes.points.length === 0) {
    return (
      <EmptyState icon="mic-off-outline" title={t('empty.title')} message={t('empty.message')} />
    );
  }
  return <MinutesDocument minutes={minutes} onSelectLanguage={onSelectLanguage} />;
}
