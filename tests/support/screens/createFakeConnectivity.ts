import { act } from '@testing-library/react-native';
import { createStore } from 'zustand';

import type { Connectivity } from '@/lib/dependencies';

export interface FakeConnectivity extends Connectivity {
  /** Changes what the phone reports. The emulators stay reachable. */
  setConnected: (isConnected: boolean) => void;
}

export function createFakeConnectivity(isInitiallyConnected = true): FakeConnectivity {
  const store = createStore(() => isInitiallyConnected);
  return {
    subscribe: (listener) => {
      listener(store.getState());
      return store.subscribe((isConnected) => listener(isConnected));
    },
    setConnected: (isConnected) => act(() => store.setState(isConnected)),
  };
}
