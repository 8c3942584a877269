import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, SectionHeader, SwitchRow } from '@/shared/components';
import { useToast } from '@/shared/hooks';
import type { LiveMeeting, MeetingSession } from '@/shared/services/meetings';
import { useStyles } from '@/theme';

import { AI_FLAGS } from '../utils/formatMeeting';
import { createStyles } from './styles/HostSettings.styles';

const AI_ICONS = {
  ai_captions: 'text-outline',
  ai_interpretation: 'headset-outline',
  ai_minutes: 'document-text-outline',
} as const;

interface HostSettingsProps {
  session: MeetingSession;
  meeting: LiveMeeting;
}

export function AiSettings({ session, meeting }: HostSettingsProps): ReactNode {
  const { t } = useTranslation('meetings');
  const styles = useStyles(createStyles);
  const { showError } = useToast();
  if (!meeting.ai_allowed) return null;
  return (
    <>
      {meeting.e2ee && (
        <Banner icon="lock-closed" message={t('host.aiLocked')} style={styles.banner} />
      )}
      {AI_FLAGS.map((flag) => (
        <SwitchRow
          key={flag}
          icon={AI_ICONS[flag]}
          title={t(`host.${flag}`)}
          value={meeting[flag]}
          isDisabled={meeting.e2ee}
          onValueChange={(value) => session.updateSettings({ [flag]: value }).catch(showError)}
        />
      ))}
    </>
  );
}

export function AccessSettings({ session, meeting }: HostSettingsProps): ReactNode {
  const { t } = useTranslation('meetings');
  const { showError } = useToast();
  return (
    <>
      <SectionHeader title={t('host.access')} />
      <SwitchRow
        icon="hourglass-outline"
        title={t('schedule.waitingRoom')}
        subtitle={meeting.waiting_room_required ? t('schedule.waitingRoomRequired') : undefined}
        value={meeting.waiting_room || meeting.waiting_room_required}
        isDisabled={meeting.waiting_room_required}
        onValueChange={(value) => session.updateSettings({ waiting_room: value }).catch(showError)}
      />
      {!meeting.e2ee && (
        <SwitchRow
          icon="phone-portrait-outline"
          title={t('host.screenSharing')}
          value={meeting.screen_sharing_allowed}
          onValueChange={(value) =>
            session.updateSettings({ screen_sharing_allowed: value }).catch(showError)
          }
        />
      )}
    </>
  );
}
