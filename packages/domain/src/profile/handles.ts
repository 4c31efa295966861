import { string } from 'yup';

import { LIMITS } from '../core';

/** Accepts a handle as users type it: " @Nia_Adair " becomes "nia_adair". */
export function normalizeHandle(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').replace(/^@+/, '').toLowerCase();
}

export const handleSchema = string()
  .transform((value: unknown) =>
    typeof value === 'string' ? normalizeHandle(value) : value
  )
  .required()
  .min(LIMITS.handleMinLength)
  .max(LIMITS.handleMaxLength)
  .matches(/^[a-z0-9_]*$/);
