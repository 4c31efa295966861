export { CompositionTab } from './components/CompositionTab';
