import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/i18n';
import { Banner, SectionHeader, SkeletonList, SwitchRow, Text } from '@/shared/components';
import { useStyles } from '@/theme';

import { useSipControls } from '../../hooks/useSipControls';
import { DialInCard } from './DialInCard';
import { SipSystemRow } from './SipSystemRow';
import { createStyles } from './styles/SipPanel.styles';

/** The host's dial-in details and the registered systems, or the reason why SIP is unavailable. */
export function SipPanel({ meetingId }: { meetingId: string }): ReactNode {
  const { t } = useTranslation(['rooms', 'common']);
  const styles = useStyles(createStyles);
  const controls = useSipControls(meetingId);
  const { data: status, error, refetch } = controls.status;

  if (error) {
    const { isForbidden } = controls;
    return (
      <Banner
        tone={isForbidden ? 'secure' : 'warning'}
        icon={isForbidden ? 'lock-closed-outline' : 'alert-circle-outline'}
        message={translateError(error)}
        action={isForbidden ? undefined : { label: t('common:actions.retry'), onPress: refetch }}
        style={styles.inset}
      />
    );
  }
  if (!status) return <SkeletonList rowCount={2} />;

  return (
    <>
      <Text variant="small" color="textMuted" style={styles.inset}>
        {t('sip.notice')}
      </Text>
      <SwitchRow
        icon="keypad-outline"
        title={t('sip.dialIn')}
        subtitle={t(status.dial_in ? 'sip.dialInOnHint' : 'sip.dialInOffHint')}
        value={status.dial_in !== null}
        isDisabled={controls.isUpdating}
        onValueChange={controls.setDialIn}
      />
      {status.dial_in && <DialInCard {...status.dial_in} />}
      <SectionHeader title={t('sip.systems')} />
      {status.systems.map((system) => (
        <SipSystemRow key={system.id} system={system} controls={controls} />
      ))}
      {status.systems.length === 0 && (
        <Text variant="small" color="textMuted" style={styles.inset}>
          {t('sip.noSystems')}
        </Text>
      )}
    </>
  );
}
