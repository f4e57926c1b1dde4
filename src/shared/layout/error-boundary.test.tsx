import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFreshServices } from '../../../test/node/create-test-services';
import { testNativeViews } from '../../../test/test-native-views';
import { AppProviders } from '../../app-providers';
import { Text } from '../components/text';

test('offers a retry after a render error, without showing the error text', async () => {
  // React reports each caught error to the console.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('private note');
    return <Text>Recovered</Text>;
  }
  render(
    <AppProviders services={await createFreshServices()} nativeViews={testNativeViews}>
      <Content />
    </AppProviders>,
  );
  expect(screen.queryByText(/private note/)).toBeNull();

  shouldThrow = false;
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
