export * from './account';
export * from './catalog';
export * from './collections';
export * from './core';
export * from './lyrics';
export * from './members';
export * from './profile';
export * from './project';
