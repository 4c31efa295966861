import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { DependenciesContext, type AppDependencies } from '@/lib/dependencies';

/** Returns the root component. Each entry point passes its own implementations. */
export function createApp(dependencies: AppDependencies): ComponentType {
  return function App(): ReactElement {
    return (
      <DependenciesContext value={dependencies}>
        <ExpoRoot context={require.context('./app')} />
      </DependenciesContext>
    );
  };
}
