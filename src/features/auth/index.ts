export { ReauthenticationForm } from './components/ReauthenticationForm';
export { SignInScreen } from './components/SignInScreen';
export { useAuthState, type AuthState } from './hooks/useAuthState';
export { useSignedInUser } from './hooks/useSignedInUser';
export { signOutAccount } from './services/authentication';
export { subscribeToUser } from './services/signedInUser';
