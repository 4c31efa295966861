export * from './validateForm';
