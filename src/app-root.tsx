import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { type AppDependencies, AppProviders } from './app-providers';

// One element for the whole launch, because a re-render of ExpoRoot remounts every screen.
const router = <ExpoRoot context={require.context('../app')} />;

export function AppRoot(dependencies: AppDependencies): ReactElement {
  return <AppProviders {...dependencies}>{router}</AppProviders>;
}
