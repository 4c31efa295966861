export * from './playHaptic';
