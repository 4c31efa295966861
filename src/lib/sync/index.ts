export * from './MutationQueue';
export * from './mutations';
