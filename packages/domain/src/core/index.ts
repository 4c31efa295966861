export * from './callableContract';
export * from './digits';
export * from './errors';
export * from './identifiers';
export * from './limits';
export * from './positions';
export * from './text';
export * from './time';
