import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetProps } from '@/shared/components';
import { usePlatform, useToast } from '@/shared/hooks';

// The audio session reports no event when a headset connects.
const POLL_INTERVAL_MS = 1000;

export function AudioRouteSheet(sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactNode {
  const { t } = useTranslation('meetings');
  const { mediaAudio } = usePlatform();
  const { showError } = useToast();
  const { data: [routes = [], currentRoute] = [] } = useQuery({
    queryKey: ['audioRoutes'],
    queryFn: () => Promise.all([mediaAudio.listRoutes(), mediaAudio.getCurrentRoute()]),
    enabled: sheetProps.isOpen,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <OptionSheet
      {...sheetProps}
      title={t('audio.title')}
      options={routes.map((route) => ({ value: route, label: t(`audio.${route}`) }))}
      value={currentRoute}
      onSelect={(route) => route && mediaAudio.selectRoute(route).catch(showError)}
    />
  );
}
