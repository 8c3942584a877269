import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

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
import { useApiForm, useAppNavigation, useDiscardGuard, useToast } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { createStyles } from './styles/ReportForm.styles';

const REASONS = ['spam', 'abuse', 'other'] as const;
const MAX_NOTE_LENGTH = 2000;

interface ReportValues {
  reason: (typeof REASONS)[number];
  note: string;
  includesMessages: boolean;
}

interface ReportFormProps {
  name: string;
  canIncludeMessages?: boolean;
  sendReport: (values: ReportValues) => Promise<void>;
}

/** Fills the screen, and goes back once the report is sent. */
export function ReportForm({ name, canIncludeMessages, sendReport }: ReportFormProps): ReactNode {
  const { t } = useTranslation('contacts');
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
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
    onSubmit: async (values) => {
      await sendReport(values);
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
      {canIncludeMessages && (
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
