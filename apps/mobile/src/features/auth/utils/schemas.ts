import { z } from 'zod';

import { createNameSchema, withMessage } from '@/shared/utils/schemas';
import { toAsciiDigits } from '@/shared/utils/toAsciiDigits';

const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 256;

/** Removes what pasting and autocorrection add. A space between two words stays, and is refused. */
function normaliseEmail(text: string): string {
  return (/<(.+)>/.exec(text)?.[1] ?? text)
    .normalize('NFKC')
    .replace(/mailto:|\p{Cf}/giu, '')
    .replace(/\s*([.@])\s*/g, '$1')
    .replace(/^\s+|[\s.,;]+$/g, '');
}

const emailSchema = z
  .string()
  .overwrite(normaliseEmail)
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]{2,}$/, withMessage('email_invalid'));

const codeSchema = z
  .string()
  .overwrite((code) => toAsciiDigits(code).replace(/\D/g, ''))
  .length(6, withMessage('code_format'));

export const displayNameSchema = createNameSchema(40);

export const passwordSchema = z.string().min(1, withMessage('password_required'));

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, withMessage('password_too_short'))
  .max(MAX_PASSWORD_LENGTH, withMessage('text_too_long', MAX_PASSWORD_LENGTH));

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const createAccountSchema = z.object({
  display_name: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const resetCodeSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({ code: codeSchema, password: newPasswordSchema });

export const emailConfirmationSchema = z.object({ code: codeSchema });

export const membershipSchema = z.object({
  organisation_code: z.string().trim().min(1, withMessage('organisation_required')),
});

export const DEPLOYMENTS = ['cloud', 'private', 'government'] as const;

export const setupRequestSchema = z.object({
  organisation_name: createNameSchema(120, 'organisation_name_required'),
  contact_name: createNameSchema(80),
  email: emailSchema,
  deployment: z.enum(DEPLOYMENTS),
  message: z.string().trim().max(2000, withMessage('text_too_long', 2000)),
});
