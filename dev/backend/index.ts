import './adminApp';

export * from './callAs';
export * from './documents';
export * from './projects';
export * from './users';
