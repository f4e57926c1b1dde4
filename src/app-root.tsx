import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { type AppDependencies, AppProviders } from './app-providers';

const routeContext = require.context('../app');

export function AppRoot(dependencies: AppDependencies): ReactElement {
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
