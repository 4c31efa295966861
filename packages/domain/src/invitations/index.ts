export * from './callables';
export * from './invitationRules';
export * from './inviteCodes';
export * from './types';
