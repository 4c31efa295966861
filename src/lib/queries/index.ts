export * from './liveQueries';
export * from './loadable';
export * from './ownDocuments';
export * from './useLiveQuery';
