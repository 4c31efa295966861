import type { AudioRecorder } from 'expo-audio';
import { createContext } from 'react';

/** Outlives every screen, so that a recording can be finished after its screen has closed. */
export const NativeRecorderContext = createContext<AudioRecorder | null>(null);
