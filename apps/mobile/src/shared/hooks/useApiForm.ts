import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { translateError } from '@/i18n';

import { ApiError } from '../services/api';

interface ApiFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  onSubmit: (values: Values) => Promise<unknown>;
  /** The field that displays an error code which the server does not attach to a field. */
  fieldByErrorCode?: Record<string, FieldPath<Values>>;
}

export interface ApiForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  'control' | 'getValues' | 'setFocus'
> {
  submit: () => void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** The text of a failure that belongs to no field. */
  formError: string | undefined;
}

/** A form whose fields have the API's names, so that the server's errors appear beside them. */
export function useApiForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  fieldByErrorCode = {},
}: ApiFormOptions<Values>): ApiForm<Values> {
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });

  function getFieldErrors(error: unknown): [string, string][] {
    if (!(error instanceof ApiError)) return [];
    const mappedField = fieldByErrorCode[error.code];
    if (mappedField) return [[mappedField, error.code]];
    return Object.entries(error.fieldErrors).filter(([field]) => field in getValues());
  }

  const submit = handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldErrors = getFieldErrors(error);
      for (const [field, code] of fieldErrors) {
        setError(field as FieldPath<Values>, { message: translateError({ code }) });
      }
      if (fieldErrors.length === 0) setError('root', { message: translateError(error) });
    }
  });

  return {
    control,
    getValues,
    setFocus,
    submit: () => {
      if (!formState.isSubmitting) void submit();
    },
    isSubmitting: formState.isSubmitting,
    isDirty: formState.isDirty,
    formError: formState.errors.root?.message,
  };
}
