import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SheetProps } from '@/shared/components';
import { useSheetSelection } from '@/shared/hooks';
import { useStyles } from '@/theme';

import type { RoomProps } from '../hooks/useMeetingSession';
import { useReportStageFrame } from '../hooks/useReportStageFrame';
import { areCaptionsHiddenAtom } from '../state';
import type { LanguageField } from '../utils/languageOptions';
import { RoomHeader } from './RoomHeader';
import { RoomNotices } from './RoomNotices';
import { RoomSheets } from './RoomSheets';
import { RoomToolbar } from './RoomToolbar';
import { CaptionsPanel } from './speech/CaptionsPanel';
import { SpeechNotice } from './speech/SpeechNotice';
import { createStyles } from './styles/Room.styles';

export type RoomSheetName =
  'participants' | 'more' | 'invite' | 'sip' | 'audio' | 'connection' | 'leave' | LanguageField;

export interface RoomSectionProps extends RoomProps {
  onOpenSheet: (name: RoomSheetName) => void;
}

export type RoomSheetProps = RoomProps & Pick<SheetProps, 'isOpen' | 'onClose'>;

export function Room({ session, snapshot }: RoomProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const reportStageFrame = useReportStageFrame();
  const sheet = useSheetSelection<RoomSheetName>();
  const areCaptionsHidden = useAtomValue(areCaptionsHiddenAtom);

  const sectionProps = { session, snapshot, onOpenSheet: sheet.open };

  // The stage area is a direct child of the root, so that its layout is relative to the window.
  return (
    <View style={[styles.room, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <RoomHeader {...sectionProps} />
      <View style={styles.stageArea} onLayout={reportStageFrame} />
      {/* Scrolls at large text sizes, so that the toolbar stays on screen. */}
      <ScrollView style={styles.notices} alwaysBounceVertical={false}>
        {snapshot.meeting?.ai_captions && !areCaptionsHidden && <CaptionsPanel {...sectionProps} />}
        <SpeechNotice {...sectionProps} />
        <RoomNotices {...sectionProps} />
      </ScrollView>
      <RoomToolbar {...sectionProps} />

      {/* Mounted on first use: rendering them while joining delays the first video frame. */}
      {sheet.item && (
        <RoomSheets
          {...sectionProps}
          openSheet={sheet.isOpen ? sheet.item : null}
          onClose={sheet.close}
        />
      )}
    </View>
  );
}
