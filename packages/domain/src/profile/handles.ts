import { string } from 'yup';

import { LIMITS, normalizeSearchText } from '../core';

/** Accepts a handle as users type it: " @Nia_Adair " becomes "nia_adair". */
export function normalizeHandle(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').replace(/^@+/, '').toLowerCase();
}

/** "Zoë Sørensen" becomes "zoe_sorensen". Empty when the name gives no valid handle. */
export function suggestHandle(displayName: string): string {
  const words =
    normalizeSearchText(displayName)
      .replaceAll("'", '')
      .match(/[a-z0-9]+/g) ?? [];
  const handle = words.join('_').slice(0, LIMITS.handleMaxLength).replace(/_$/, '');
  return handle.length >= LIMITS.handleMinLength ? handle : '';
}

export const handleSchema = string()
  .transform((value: unknown) =>
    typeof value === 'string' ? normalizeHandle(value) : value
  )
  .required()
  .min(LIMITS.handleMinLength)
  .max(LIMITS.handleMaxLength)
  // A handle is a document id, and Firestore reserves ids of the form __name__.
  .matches(/^(?!__.*__$)[a-z0-9_]*$/);
