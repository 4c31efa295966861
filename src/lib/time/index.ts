export * from './useCurrentTime';
export * from './useDebouncedValue';
