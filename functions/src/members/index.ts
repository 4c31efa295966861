export * from './createMemberFunctions';
export * from './memberChanges';
