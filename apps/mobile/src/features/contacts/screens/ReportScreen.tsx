import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/types';
import {
  Card,
  FormScreen,
  FormTextField,
  Header,
  ListRow,
  SelectionMark,
  SubmitButton,
  SwitchRow,
  Text,
} from '@/shared/components';
import { useApiForm, useDiscardGuard, useMessaging, useToast } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { createStyles } from './styles/ReportScreen.styles';

const REASONS = ['spam', 'abuse', 'other'] as const;
const MAX_NOTE_LENGTH = 2000;

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactNode {
  const { userId, displayName: name, conversationId } = route.params;
  const { t } = useTranslation('contacts');
  const styles = useStyles(createStyles);
  const { contacts } = useMessaging();
  const { showToast } = useToast();
  const form = useApiForm({
    schema: z.object({
      reason: z.enum(REASONS),
      note: z
        .string()
        .trim()
        .max(MAX_NOTE_LENGTH, t('report.noteTooLong', { maxLength: MAX_NOTE_LENGTH })),
      includesMessages: z.boolean(),
    }),
    defaultValues: { reason: 'spam', note: '', includesMessages: false },
    onSubmit: async ({ reason, note, includesMessages }) => {
      const attachedConversationId = includesMessages ? conversationId : undefined;
      await contacts.reportUser({ userId, reason, note, attachedConversationId });
      showToast(t('report.sent'));
      navigation.goBack();
    },
  });
  const { field: reasonField } = useController({ control: form.control, name: 'reason' });
  const { field: consentField } = useController({
    control: form.control,
    name: 'includesMessages',
  });
  useDiscardGuard(form.isDirty && !form.isSubmitting);

  return (
    <FormScreen
      header={<Header title={t('report.title', { name })} />}
      footer={<SubmitButton form={form} label={t('report.submit')} />}
    >
      <Text color="textMuted">{t('report.explanation', { name })}</Text>
      <Card role="radiogroup" style={styles.rows}>
        {REASONS.map((reason) => (
          <ListRow
            key={reason}
            role="radio"
            aria-checked={reason === reasonField.value}
            title={t(`report.reasons.${reason}`)}
            trailing={<SelectionMark isSelected={reason === reasonField.value} />}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
      </Card>
      <FormTextField control={form.control} name="note" label={t('report.note')} multiline />
      {conversationId !== undefined && (
        <Card style={styles.rows}>
          <SwitchRow
            title={t('report.attach')}
            subtitle={t('report.attachExplanation')}
            value={consentField.value}
            onValueChange={consentField.onChange}
          />
        </Card>
      )}
    </FormScreen>
  );
}
