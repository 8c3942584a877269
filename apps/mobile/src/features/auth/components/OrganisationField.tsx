import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner, Icon, TextField } from '@/shared/components';
import { useTheme } from '@/theme';

import type { OrganisationLookup } from '../hooks/useOrganisationLookup';

export function OrganisationField({ lookup }: { lookup: OrganisationLookup }): ReactNode {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const { organisation } = lookup;
  const statusIcon = lookup.isResolving ? (
    <ActivityIndicator color={colors.textMuted} aria-label={t('organisation.searching')} />
  ) : (
    organisation && <Icon name="checkmark-circle" color="success" label={t('organisation.found')} />
  );

  return (
    <>
      <TextField
        label={t('organisation.optionalLabel')}
        placeholder={t('organisation.placeholder')}
        value={lookup.input}
        error={lookup.error}
        trailing={statusIcon}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={lookup.setInput}
        onBlur={lookup.resolve}
      />
      {organisation && (
        <Banner
          icon="business-outline"
          title={organisation.name}
          message={t('organisation.dataLocation', { host: organisation.host })}
        />
      )}
    </>
  );
}
