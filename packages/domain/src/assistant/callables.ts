import { object, string } from 'yup';

import { defineCallable, idSchema, LIMITS } from '../core';
import type { AssistantExchange } from './types';

/** A repeated `messageId` returns the stored exchange and is not counted again. */
export const generateAssistantReplyCallable = defineCallable(
  'generateAssistantReply',
  object({
    projectId: idSchema,
    messageId: idSchema,
    text: string().trim().required().max(LIMITS.shortTextLength),
  })
).returning<AssistantExchange>();
