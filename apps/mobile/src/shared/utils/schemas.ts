import { z } from 'zod';

import { translateError } from '@/i18n';

import { countGraphemes } from './countGraphemes';

/** The text is looked up at validation time, so that it follows the interface language. */
export function withMessage(code: string, limit?: number): { error: () => string } {
  return { error: () => translateError({ code, params: { limit } }) };
}

export function createNameSchema(maxLength: number, requiredCode = 'name_required'): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, withMessage(requiredCode))
    .refine((name) => countGraphemes(name) <= maxLength, withMessage('text_too_long', maxLength));
}
