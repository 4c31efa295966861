import { object } from 'yup';

import { defineCallable } from '../core';

/** Requires a recent sign-in. After a failure, the same request completes the rest. */
export const deleteAccountCallable = defineCallable(
  'deleteAccount',
  object()
).returning<null>();
