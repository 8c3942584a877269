import { z } from 'zod';

import { useAccountServices, useApiForm, useAppServices, type ApiForm } from '@/shared/hooks';

const emptySchema = z.object({});

export function useResumeKeys(): ApiForm<z.infer<typeof emptySchema>> {
  const { session } = useAppServices();
  const { messaging } = useAccountServices();
  return useApiForm({
    schema: emptySchema,
    defaultValues: {},
    async onSubmit() {
      await messaging.keys.resume();
      await session.completeKeySetup();
    },
  });
}
