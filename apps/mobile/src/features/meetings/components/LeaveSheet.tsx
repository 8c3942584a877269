import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '@/shared/components';
import { useAppServices, useToast } from '@/shared/hooks';

import type { RoomSheetProps } from './Room';

/** The host's choice between leaving and ending. It is also the confirmation of "End for all". */
export function LeaveSheet({ session, isOpen, onClose }: RoomSheetProps): ReactNode {
  const { t } = useTranslation('meetings');
  const { meetings } = useAppServices();
  const { showError } = useToast();
  const ending = useMutation({ mutationFn: () => session.endForAll(), onError: showError });
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('leave.title')} isPadded>
      <Text color="textMuted">{t('leave.message')}</Text>
      <Button variant="neutral" label={t('leave.action')} onPress={() => meetings.leaveMeeting()} />
      <Button
        variant="danger"
        label={t('leave.end')}
        isLoading={ending.isPending}
        onPress={ending.mutate}
      />
    </Sheet>
  );
}
