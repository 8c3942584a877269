import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Sheet, type SheetProps } from '@/shared/components';
import type { QualityReport } from '@/shared/services/media';

interface ConnectionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  quality: QualityReport | null;
}

export function ConnectionSheet({ quality, ...sheetProps }: ConnectionSheetProps): ReactNode {
  const { t } = useTranslation('meetings');
  return (
    <Sheet {...sheetProps} title={t('connection.title')}>
      {quality ? (
        <>
          <ListRow
            icon="arrow-up-outline"
            title={t('connection.sending')}
            value={t(`quality.${quality.sendingStep ?? 'audio_only'}`)}
          />
          <ListRow
            icon="arrow-down-outline"
            title={t('connection.receiving')}
            value={t(`quality.${quality.receivingStep ?? 'audio_only'}`)}
          />
          <ListRow
            icon="timer-outline"
            title={t('connection.delay')}
            value={t('connection.milliseconds', { value: quality.rttMs })}
          />
          <ListRow
            icon="pulse-outline"
            title={t('connection.loss')}
            value={t('connection.percent', { value: quality.lossPercent })}
          />
        </>
      ) : (
        <ListRow icon="hourglass-outline" title={t('connection.measuring')} />
      )}
    </Sheet>
  );
}
