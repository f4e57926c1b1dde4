import { act, cleanupAsync, renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '../src/app-providers';
import { createTestServices } from './node/create-test-services';
import { testNativeViews } from './test-native-views';

/** Lets pending promises, effects and timers run for `durationMs` of fake time. */
export async function advanceTimers(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes on `services`. Calling it again with the same `services` is a restart of the app. */
export async function launchApp(services, initialUrl = '/') {
  await cleanupAsync();
  const wrapper = ({ children }) => (
    <AppProviders services={services} nativeViews={testNativeViews}>
      {children}
    </AppProviders>
  );
  const router = renderRouter('./app', { initialUrl, wrapper });
  await advanceTimers();
  return router;
}

/** Seeds a journal from `options` (see `TestOptions`), opens `options.url`, and returns the fake services. */
export async function renderApp({ url, ...options } = {}) {
  const services = await createTestServices(options);
  await launchApp(services, url);
  return services;
}
