export { WritersCard } from './components/WritersCard';
