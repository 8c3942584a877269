import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { Banner, Button, Divider, EmptyState, Header, ListRow, Screen } from '@/shared/components';
import { useAppNavigation, useContact, useStartCall } from '@/shared/hooks';
import type { Contact } from '@/shared/services/messaging/models';
import { useStyles } from '@/theme';

import { ContactHeading } from '../components/ContactHeading';
import { useBlockUser } from '../hooks/useBlockUser';
import { useOpenConversation } from '../hooks/useOpenConversation';
import { createStyles } from './styles/ContactProfileScreen.styles';

interface ContactProfileProps {
  contact: Contact;
  conversationId?: string;
}

function ContactProfile({ contact, conversationId }: ContactProfileProps): ReactNode {
  const { t } = useTranslation(['contacts', 'calls']);
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const { openDirectConversation } = useOpenConversation();
  const { blockUser, unblockUser } = useBlockUser();
  const startCall = useStartCall();
  const { id: userId, displayName, isBlocked } = contact;

  if (contact.isDeleted)
    return <EmptyState icon="person-outline" tone="neutral" title={t('profile.deleted')} />;
  return (
    <ScrollView>
      <View style={styles.summary}>
        <ContactHeading contact={contact} avatarSize={96} />
        {!contact.isEmailConfirmed && (
          <Banner tone="warning" icon="alert-circle-outline" message={t('profile.unconfirmed')} />
        )}
        <Button
          label={t('profile.message')}
          icon="chatbubble-outline"
          onPress={() => openDirectConversation(contact)}
        />
        {!isBlocked && (
          <View style={styles.callButtons}>
            <Button
              variant="secondary"
              label={t('calls:audio.call')}
              icon="call-outline"
              onPress={() => startCall(contact, { hasVideo: false })}
              style={styles.callButton}
            />
            <Button
              variant="secondary"
              label={t('calls:video.call')}
              icon="videocam-outline"
              onPress={() => startCall(contact, { hasVideo: true })}
              style={styles.callButton}
            />
          </View>
        )}
      </View>
      <Divider variant="section" />
      <ListRow icon="mail-outline" title={contact.email} subtitle={t('profile.email')} />
      {contact.organisationName ? (
        <ListRow
          icon="business-outline"
          title={contact.organisationName}
          subtitle={t('profile.organisation')}
        />
      ) : null}
      <ListRow
        icon="shield-checkmark-outline"
        title={t('verify.title')}
        hasChevron
        onPress={() => navigation.navigate('VerifyContact', { userId })}
      />
      <Divider variant="section" />
      <ListRow
        icon="ban-outline"
        title={t(isBlocked ? 'block.unblock' : 'block.action')}
        isDestructive={!isBlocked}
        onPress={() => (isBlocked ? unblockUser(contact) : blockUser(contact))}
      />
      <ListRow
        icon="flag-outline"
        title={t('report.action')}
        isDestructive
        onPress={() => navigation.navigate('Report', { userId, displayName, conversationId })}
      />
    </ScrollView>
  );
}

export function ContactProfileScreen({ route }: ScreenProps<'ContactProfile'>): ReactNode {
  const { t } = useTranslation('contacts');
  const contact = useContact(route.params.userId);
  return (
    <Screen header={<Header title={t('profile.title')} />}>
      {contact ? (
        <ContactProfile contact={contact} conversationId={route.params.conversationId} />
      ) : (
        <EmptyState icon="person-outline" tone="neutral" title={t('profile.unavailable')} />
      )}
    </Screen>
  );
}
