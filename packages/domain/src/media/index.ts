export * from './assets';
export * from './callables';
export * from './detectAudioMime';
export * from './measurePcmAudio';
export * from './types';
export * from './waveform';
