import i18next from 'i18next';
import { z } from 'zod';

import * as en from './locales/en';

const NAMESPACES = Object.keys(en) as (keyof typeof en)[];

const codedErrorSchema = z.object({
  code: z.string(),
  params: z.record(z.string(), z.unknown()).optional(),
});

/**
 * Returns the user-facing text for `error.code`: the key `errors.<code>` of whichever namespace
 * defines it, interpolated with `error.params`.
 */
export function translateError(error: unknown): string {
  const defaultValue = i18next.t('errors.unknown');
  const { data } = codedErrorSchema.safeParse(error);
  if (!data) return defaultValue;
  return i18next.t(`errors.${data.code}`, { ns: NAMESPACES, defaultValue, replace: data.params });
}
