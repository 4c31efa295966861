export { InboxScreen } from './components/InboxScreen';
export { useInboxItemCount } from './hooks/useInboxItems';
