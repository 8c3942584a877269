import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type SheetProps } from '@/shared/components';
import { isAiEnabled } from '@/shared/utils/isAiEnabled';

import { LANGUAGE_FIELDS } from '../utils/languageOptions';
import { AudioRouteSheet } from './AudioRouteSheet';
import { ConnectionSheet } from './ConnectionSheet';
import { InvitePanel } from './InvitePanel';
import { LeaveSheet } from './LeaveSheet';
import { MoreSheet } from './MoreSheet';
import { ParticipantsSheet } from './ParticipantsSheet';
import type { RoomSectionProps, RoomSheetName } from './Room';
import { SipPanel } from './sip/SipPanel';
import { LanguageSheet } from './speech/LanguageSheet';

interface RoomSheetsProps extends RoomSectionProps {
  openSheet: RoomSheetName | null;
  onClose: () => void;
}

export function RoomSheets({ openSheet, onClose, ...sectionProps }: RoomSheetsProps): ReactNode {
  const { t } = useTranslation(['meetings', 'rooms']);
  const { session, snapshot } = sectionProps;
  const getSheetState = (name: RoomSheetName): Pick<SheetProps, 'isOpen' | 'onClose'> => ({
    isOpen: openSheet === name,
    onClose,
  });
  return (
    <>
      <ParticipantsSheet {...sectionProps} {...getSheetState('participants')} />
      <MoreSheet {...sectionProps} {...getSheetState('more')} />
      <LeaveSheet {...sectionProps} {...getSheetState('leave')} />
      <ConnectionSheet quality={snapshot.media.quality} {...getSheetState('connection')} />
      <AudioRouteSheet {...getSheetState('audio')} />
      {snapshot.meeting &&
        isAiEnabled(snapshot.meeting) &&
        LANGUAGE_FIELDS.map((field) => (
          <LanguageSheet key={field} field={field} {...sectionProps} {...getSheetState(field)} />
        ))}
      <Sheet title={t('invite.title')} isPadded {...getSheetState('invite')}>
        {snapshot.meeting && <InvitePanel meeting={snapshot.meeting} />}
      </Sheet>
      <Sheet title={t('rooms:sip.title')} {...getSheetState('sip')}>
        <SipPanel meetingId={session.context.preview.id} />
      </Sheet>
    </>
  );
}
