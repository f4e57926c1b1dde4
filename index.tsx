import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from './src/app-root';
import { deviceNativeViews } from './src/infrastructure/device/device-native-views';
import { deviceServices } from './src/infrastructure/device/device-services';

function App(): ReactElement {
  return <AppRoot services={deviceServices} nativeViews={deviceNativeViews} />;
}

registerRootComponent(App);
