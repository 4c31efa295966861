export interface AssistantMessage {
  id: string;
  projectId: string;
  userId: string;
  role: 'user' | 'assistant';
  /** Plain text. */
  text: string;
  createdAt: number;
}

/** A writer's message and its reply, which are stored together or not at all. */
export interface AssistantExchange {
  message: AssistantMessage;
  reply: AssistantMessage;
}
