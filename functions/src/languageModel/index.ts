export { createChatCompletionsModel } from './chatCompletionsModel';
export * from './languageModel';
