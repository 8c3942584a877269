import { z } from 'zod';

import { isPassphraseLongEnough, normalisePassphrase } from '@/shared/utils/passphrase';
import { withMessage } from '@/shared/utils/schemas';

export type NewPassphraseValues = { passphrase: string; repetition: string };

const TOO_SHORT = withMessage('passphrase_too_short');

export const restoreSchema = z.object({
  passphrase: z.string().refine(isPassphraseLongEnough, TOO_SHORT),
});

export function createNewPassphraseSchema({
  isOptional,
}: {
  isOptional: boolean;
}): z.ZodType<NewPassphraseValues, NewPassphraseValues> {
  const isSkipped = (passphrase: string): boolean => isOptional && passphrase === '';
  return z
    .object({
      passphrase: z
        .string()
        .refine((text) => isSkipped(text) || isPassphraseLongEnough(text), TOO_SHORT),
      repetition: z.string(),
    })
    .refine(
      ({ passphrase, repetition }) =>
        isSkipped(passphrase) ||
        normalisePassphrase(passphrase) === normalisePassphrase(repetition),
      { path: ['repetition'], ...withMessage('passphrase_mismatch') },
    );
}
