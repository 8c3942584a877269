import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AudioRoute } from '@/platform/mediaAudio';
import { ActionSheet, type IconName, type SheetProps } from '@/shared/components';
import { usePlatform, useToast } from '@/shared/hooks';

const ROUTE_ICONS: Record<AudioRoute, IconName> = {
  automatic: 'headset-outline',
  bluetooth: 'bluetooth-outline',
  earpiece: 'ear-outline',
  headset: 'headset-outline',
  speaker: 'volume-high-outline',
};

export function AudioRouteSheet(sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactNode {
  const { t } = useTranslation('meetings');
  const { mediaAudio } = usePlatform();
  const { showError } = useToast();
  const { data: routes = [] } = useQuery({
    queryKey: ['audioRoutes'],
    queryFn: () => mediaAudio.listRoutes(),
    enabled: sheetProps.isOpen,
  });
  return (
    <ActionSheet
      {...sheetProps}
      title={t('audio.title')}
      actions={routes.map((route) => ({
        label: t(`audio.${route}`),
        icon: ROUTE_ICONS[route],
        onPress: () => mediaAudio.selectRoute(route).catch(showError),
      }))}
    />
  );
}
