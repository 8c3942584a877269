import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PeopleList, PersonRow } from '@/features/contacts';
import { CallButton, Header, KeyboardAvoidingScreen } from '@/shared/components';
import { useStyles } from '@/theme';

import { createStyles } from './styles/NewCallScreen.styles';

export function NewCallScreen(): ReactNode {
  const { t } = useTranslation('calls');
  const styles = useStyles(createStyles);
  return (
    <KeyboardAvoidingScreen header={<Header title={t('newCall')} />}>
      <PeopleList
        renderPerson={(profile) => (
          <PersonRow
            profile={profile}
            trailing={
              <View style={styles.buttons}>
                <CallButton peer={profile} />
                <CallButton peer={profile} hasVideo />
              </View>
            }
          />
        )}
      />
    </KeyboardAvoidingScreen>
  );
}
