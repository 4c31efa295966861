export * from './callables';
export * from './succession';
