import type { ReactNode } from 'react';

import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';

export interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'isDisabled'> {
  form: { submit: () => void; isSubmitting: boolean; formError: string | undefined };
}

/** The main button of a `useApiForm` form, under any failure that belongs to no field. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps): ReactNode {
  return (
    <>
      {form.formError ? (
        <Banner tone="danger" icon="alert-circle-outline" message={form.formError} />
      ) : null}
      <Button {...buttonProps} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
