export { AssistantButton } from './components/AssistantButton';
