export * from './useCurrentTime';
