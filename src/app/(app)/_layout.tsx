export { AppLayout as default } from '@/features/shell';

/** Puts the tabs under a deep-linked screen, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };
