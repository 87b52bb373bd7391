import { preventAutoHideAsync } from 'expo-splash-screen';
import { Suspense, use, type ComponentType, type ReactNode } from 'react';

import { App } from './App';
import type { Services } from './application/services';

/** Returns a component that keeps the splash screen until `services` resolves, then renders `App`. */
export function createRootComponent(services: Promise<Services>): ComponentType {
  void preventAutoHideAsync();

  function LoadedApp(): ReactNode {
    return <App services={use(services)} />;
  }

  return function Root() {
    return (
      <Suspense>
        <LoadedApp />
      </Suspense>
    );
  };
}
