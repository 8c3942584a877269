import type { ReactNode } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import {
  Button,
  Card,
  FormScreen,
  FormTextField,
  Header,
  IconButton,
  SubmitButton,
  SwitchRow,
} from '@/shared/components';
import { useApiForm, useDiscardGuard, useMessaging } from '@/shared/hooks';
import { MAX_POLL_OPTION_COUNT, MIN_POLL_OPTION_COUNT } from '@/shared/utils/messageLimits';
import { useStyles } from '@/theme';

import { createPollSchema, toPollContent } from '../utils/polls';
import { createStyles } from './styles/NewPollScreen.styles';

export function NewPollScreen({ navigation, route }: ScreenProps<'NewPoll'>): ReactNode {
  const { conversationId } = route.params;
  const { t } = useTranslation('chats');
  const styles = useStyles(createStyles);
  const { messages } = useMessaging();
  const form = useApiForm({
    schema: createPollSchema(),
    defaultValues: { question: '', options: [{ text: '' }, { text: '' }], isMultipleChoice: false },
    onSubmit: async (values) => {
      await messages.sendMessage(conversationId, toPollContent(values));
      navigation.popTo('Conversation', { conversationId });
    },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'options' });
  const { field: multipleChoiceField } = useController({
    control: form.control,
    name: 'isMultipleChoice',
  });
  useDiscardGuard(form.isDirty);

  return (
    <FormScreen
      header={<Header title={t('poll.title')} backIcon="close" />}
      footer={<SubmitButton form={form} label={t('poll.submit')} />}
    >
      <FormTextField
        control={form.control}
        name="question"
        label={t('poll.question')}
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('options.0.text')}
      />
      {fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          control={form.control}
          name={`options.${index}.text`}
          label={t('poll.option', { position: index + 1 })}
          enterKeyHint={index === fields.length - 1 ? 'done' : 'next'}
          onSubmitEditing={() => form.setFocus(`options.${index + 1}.text`)}
          trailing={
            fields.length > MIN_POLL_OPTION_COUNT && (
              <IconButton
                icon="close-circle"
                color="textMuted"
                size={24}
                iconSize={20}
                label={t('poll.removeOption', { position: index + 1 })}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {fields.length < MAX_POLL_OPTION_COUNT && (
        <Button
          label={t('poll.addOption')}
          icon="add"
          variant="secondary"
          size="small"
          onPress={() => append({ text: '' })}
          style={styles.addOption}
        />
      )}
      <Card style={styles.switchCard}>
        <SwitchRow
          title={t('poll.allowMultiple')}
          value={multipleChoiceField.value}
          onValueChange={multipleChoiceField.onChange}
        />
      </Card>
    </FormScreen>
  );
}
