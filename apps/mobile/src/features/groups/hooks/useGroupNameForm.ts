import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useApiForm, useDiscardGuard, type ApiForm } from '@/shared/hooks';
import { countGraphemes } from '@/shared/utils';
import { MAX_GROUP_NAME_LENGTH } from '@/shared/utils/messageLimits';

export function useGroupNameForm(
  initialName: string,
  onSubmit: (name: string) => Promise<void>,
): ApiForm<{ name: string }> {
  const { t } = useTranslation('groups');
  const form = useApiForm({
    schema: z.object({
      name: z
        .string()
        .trim()
        .min(1, t('nameRequired'))
        .refine(
          (name) => countGraphemes(name) <= MAX_GROUP_NAME_LENGTH,
          t('nameTooLong', { maxLength: MAX_GROUP_NAME_LENGTH }),
        ),
    }),
    defaultValues: { name: initialName },
    onSubmit: ({ name }) => onSubmit(name),
  });
  useDiscardGuard(form.isDirty);
  return form;
}
