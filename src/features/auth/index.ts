export { useAuthState } from './hooks/useAuthState';
