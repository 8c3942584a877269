import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FormTextField, IconButton, Text } from '@/shared/components';
import { useAccountServices, useToast, type ApiForm } from '@/shared/hooks';
import { MIN_PASSPHRASE_LENGTH } from '@/shared/utils/passphrase';
import { useStyles } from '@/theme';

import type { NewPassphraseValues } from '../utils/schemas';
import { createStyles } from './styles/NewPassphraseFields.styles';

interface NewPassphraseFieldsProps {
  form: ApiForm<NewPassphraseValues>;
  isOptional?: boolean;
}

function SuggestedPassphrase({ passphrase }: { passphrase: string }): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const styles = useStyles(createStyles);
  const { showToast, showError } = useToast();
  return (
    <View style={styles.suggestion}>
      <View style={styles.texts}>
        <Text selectable variant="bodyStrong" style={styles.passphrase}>
          {passphrase}
        </Text>
        <Text variant="small" color="secure">
          {t('passphrase.suggested')}
        </Text>
      </View>
      <IconButton
        icon="copy-outline"
        color="secure"
        label={t('common:actions.copy')}
        onPress={() =>
          setStringAsync(passphrase).then(() => showToast(t('common:copied')), showError)
        }
      />
    </View>
  );
}

export function NewPassphraseFields({
  form,
  isOptional = false,
}: NewPassphraseFieldsProps): ReactNode {
  const { t } = useTranslation('backup');
  const { backup } = useAccountServices();
  const { field } = useController({ control: form.control, name: 'passphrase' });
  const [suggestion, setSuggestion] = useState<string | null>(null);

  function suggestPassphrase(): void {
    const passphrase = backup.generatePassphrase();
    setSuggestion(passphrase);
    field.onChange(passphrase);
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="passphrase"
        label={t(isOptional ? 'passphrase.optionalLabel' : 'passphrase.label')}
        hint={
          isOptional && !field.value
            ? t('passphrase.optionalHint')
            : t('passphrase.hint', { limit: MIN_PASSPHRASE_LENGTH })
        }
        isPassword
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('repetition')}
      />
      {field.value === suggestion ? (
        <SuggestedPassphrase passphrase={suggestion} />
      ) : (
        <Button
          variant="secondary"
          size="small"
          icon="sparkles-outline"
          label={t('passphrase.suggest')}
          onPress={suggestPassphrase}
        />
      )}
      {(!isOptional || field.value !== '') && (
        <FormTextField
          control={form.control}
          name="repetition"
          label={t('passphrase.repeat')}
          isPassword
          autoComplete="off"
          returnKeyType="done"
          onSubmitEditing={form.submit}
        />
      )}
    </>
  );
}
