import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Tag, Text } from '@/shared/components';
import type { Contact } from '@/shared/services/messaging/models';
import { useStyles } from '@/theme';

import { createStyles } from './styles/ContactHeading.styles';

interface ContactHeadingProps {
  contact: Contact;
  avatarSize: number;
}

export function ContactHeading({ contact, avatarSize }: ContactHeadingProps): ReactNode {
  const { t } = useTranslation('contacts');
  const styles = useStyles(createStyles);
  const isVerified = contact.verification === 'verified';
  return (
    <View style={styles.heading}>
      <Avatar name={contact.displayName} size={avatarSize} />
      <Text variant="heading" align="center">
        {contact.displayName}
      </Text>
      <View style={styles.tags}>
        <Tag
          label={t(`verification.${contact.verification}`)}
          icon={isVerified ? 'shield-checkmark' : 'shield-outline'}
          tone={isVerified ? 'secure' : 'neutral'}
        />
        {contact.isBlocked && <Tag label={t('block.tag')} icon="ban-outline" tone="danger" />}
      </View>
    </View>
  );
}
