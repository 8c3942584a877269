import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Sheet } from '@/shared/components';
import { useSheetSelection, useToast } from '@/shared/hooks';
import type { Attendee } from '@/shared/services/meetings';
import { useStyles } from '@/theme';

import { AttendeeActionSheet } from './AttendeeActionSheet';
import { AttendeeList } from './AttendeeList';
import { AccessSettings, AiSettings } from './HostSettings';
import type { RoomSectionProps, RoomSheetProps } from './Room';
import { createStyles } from './styles/ParticipantsSheet.styles';
import { WaitingList } from './WaitingList';

/** The participant list. For the host it is Host controls. */
export function ParticipantsSheet({
  session,
  snapshot,
  onOpenSheet,
  isOpen,
  onClose,
}: RoomSheetProps & RoomSectionProps): ReactNode {
  const { t } = useTranslation('meetings');
  const styles = useStyles(createStyles);
  const { showToast, showError } = useToast();
  const selection = useSheetSelection<Attendee>();
  const { isHost, meeting } = snapshot;

  function openActions(attendee: Attendee): void {
    onClose();
    selection.open(attendee);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={t(isHost ? 'host.title' : 'participants.title')}
      >
        {isHost && meeting && <AiSettings session={session} meeting={meeting} />}
        <WaitingList session={session} snapshot={snapshot} />
        <AttendeeList snapshot={snapshot} onOpenActions={openActions} />
        {isHost && meeting && (
          <>
            <AccessSettings session={session} meeting={meeting} />
            <View style={styles.actions}>
              <Button
                variant="neutral"
                label={t('host.muteAll')}
                onPress={() =>
                  session.muteAll().then(() => showToast(t('host.allMuted')), showError)
                }
                style={styles.action}
              />
              <Button
                variant="danger"
                label={t('host.endForAll')}
                onPress={() => onOpenSheet('leave')}
                style={styles.action}
              />
            </View>
          </>
        )}
      </Sheet>
      {selection.item && (
        <AttendeeActionSheet
          session={session}
          snapshot={snapshot}
          attendee={selection.item}
          isOpen={selection.isOpen}
          onClose={selection.close}
        />
      )}
    </>
  );
}
