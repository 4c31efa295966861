export * from './dates';
export * from './errorMessages';
export * from './i18n';
