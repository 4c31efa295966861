export * from '../backend';
export * from './createFakeConnectivity';
export * from './renderApp';
export * from './createFakePdfExporter';
export * from './pressButton';
