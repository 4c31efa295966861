import { string } from 'yup';

/**
 * A document id or an auth uid. The pattern excludes `/`, which would address another
 * path, and a leading `_`, which Firestore reserves.
 */
export const idSchema = string()
  .required()
  .matches(/^[A-Za-z0-9][\w-]{0,127}$/);
