import './adminApp';

export * from './callAs';
export * from './catalog';
export * from './documents';
export * from './lyrics';
export * from './media';
export * from './projects';
export * from './splits';
export * from './users';
