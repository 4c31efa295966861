export * from './DependenciesContext';
export * from './types';
