import { AppState, Platform } from 'react-native';

import { deviceAppLifecycle } from './device-app-lifecycle';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('reports the native state %s as %s', (nativeState, expectedState) => {
  const listener = jest.fn();
  deviceAppLifecycle.subscribe(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  handleChange(nativeState);

  expect(listener).toHaveBeenCalledWith(expectedState);
});

test('removes the native subscription', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = deviceAppLifecycle.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});

test('attributes the background state to system UI only on Android', () => {
  expect(deviceAppLifecycle.systemUiCausesBackground).toBe(Platform.select({ android: true, ios: false }));
});
