import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';

import { Button, Text } from '@/shared/components';
import { useToast } from '@/shared/hooks';
import type { Meeting } from '@/shared/services/meetings';
import { useStyles } from '@/theme';

import { formatMeetingCode } from '../utils/formatMeeting';
import { createStyles } from './styles/InvitePanel.styles';

export function InvitePanel({
  meeting,
}: {
  meeting: Pick<Meeting, 'title' | 'invite_url' | 'code' | 'e2ee' | 'guests_allowed'>;
}): ReactNode {
  const { t } = useTranslation(['meetings', 'common']);
  const styles = useStyles(createStyles);
  const { showToast, showError } = useToast();
  const { title, invite_url: url } = meeting;
  const code = formatMeetingCode(meeting.code);

  return (
    <View style={styles.panel}>
      <View>
        <Text variant="caption" color="textMuted">
          {t('invite.link')}
        </Text>
        <Text selectable variant="label">
          {url}
        </Text>
      </View>
      <View>
        <Text variant="caption" color="textMuted">
          {t('invite.code')}
        </Text>
        <Text selectable variant="subheading">
          {code}
        </Text>
      </View>
      <Text variant="small" color="textMuted">
        {t(meeting.e2ee || !meeting.guests_allowed ? 'invite.membersOnly' : 'invite.guestsWelcome')}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="small"
          icon="copy-outline"
          label={t('invite.copy')}
          onPress={() => setStringAsync(url).then(() => showToast(t('common:copied')), showError)}
          style={styles.action}
        />
        <Button
          variant="secondary"
          size="small"
          icon="share-outline"
          label={t('common:actions.share')}
          onPress={() =>
            Share.share({ message: t('invite.text', { title, url, code }) }).catch(showError)
          }
          style={styles.action}
        />
      </View>
    </View>
  );
}
