import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sheet, type SheetProps } from '@/shared/components';
import { isAiEnabled } from '@/shared/utils/isAiEnabled';
import { useStyles } from '@/theme';

import type { RoomProps } from '../hooks/useMeetingSession';
import { useReportStageFrame } from '../hooks/useReportStageFrame';
import { areCaptionsHiddenAtom } from '../state';
import { LANGUAGE_FIELDS, type LanguageField } from '../utils/languageOptions';
import { AudioRouteSheet } from './AudioRouteSheet';
import { ConnectionSheet } from './ConnectionSheet';
import { InvitePanel } from './InvitePanel';
import { LeaveSheet } from './LeaveSheet';
import { MoreSheet } from './MoreSheet';
import { ParticipantsSheet } from './ParticipantsSheet';
import { RoomHeader } from './RoomHeader';
import { RoomNotices } from './RoomNotices';
import { RoomToolbar } from './RoomToolbar';
import { SipPanel } from './sip/SipPanel';
import { CaptionsPanel } from './speech/CaptionsPanel';
import { LanguageSheet } from './speech/LanguageSheet';
import { SpeechNotice } from './speech/SpeechNotice';
import { createStyles } from './styles/Room.styles';

export type RoomSheetName =
  'participants' | 'more' | 'invite' | 'sip' | 'audio' | 'connection' | 'leave' | LanguageField;

export interface RoomSectionProps extends RoomProps {
  onOpenSheet: (name: RoomSheetName) => void;
}

export type RoomSheetProps = RoomProps & Pick<SheetProps, 'isOpen' | 'onClose'>;

export function Room({ session, snapshot }: RoomProps): ReactNode {
  const { t } = useTranslation(['meetings', 'rooms']);
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const reportStageFrame = useReportStageFrame();
  const [openSheet, setOpenSheet] = useState<RoomSheetName | null>(null);
  const areCaptionsHidden = useAtomValue(areCaptionsHiddenAtom);

  const sectionProps = { session, snapshot, onOpenSheet: setOpenSheet };
  const getSheetState = (name: RoomSheetName): Pick<SheetProps, 'isOpen' | 'onClose'> => ({
    isOpen: openSheet === name,
    onClose: () => setOpenSheet(null),
  });

  // The stage area is a direct child of the root, so that its layout is relative to the window.
  return (
    <View style={[styles.room, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <RoomHeader {...sectionProps} />
      <View style={styles.stageArea} onLayout={reportStageFrame} />
      {snapshot.meeting?.ai_captions && !areCaptionsHidden && <CaptionsPanel {...sectionProps} />}
      <SpeechNotice {...sectionProps} />
      <RoomNotices {...sectionProps} />
      <RoomToolbar {...sectionProps} />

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
    </View>
  );
}
