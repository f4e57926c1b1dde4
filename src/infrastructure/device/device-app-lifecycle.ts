import { AppState, type AppStateStatus, Platform } from 'react-native';

import type { AppLifecycle, LifecycleState } from '../services/app-lifecycle';

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const deviceAppLifecycle: AppLifecycle = {
  systemUiCausesBackground: Platform.OS === 'android',
  getState: () => toLifecycleState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(toLifecycleState(status)));
    return () => subscription.remove();
  },
};
