import { screen } from 'expo-router/testing-library';

import { renderApp } from '../../../test/render-app';

const mockLoadModule = jest.fn();
jest.mock('papaparse', () => mockLoadModule('papaparse'));
jest.mock('ensure-string', () => mockLoadModule('ensure-string'));
jest.mock('@exodus/bytes/encoding-lite.js', () => mockLoadModule('@exodus/bytes'));

test('opens Home without loading the table and text libraries', async () => {
  await renderApp();

  expect(screen.getByText('Add your first stay')).toBeOnTheScreen();
  expect(mockLoadModule).not.toHaveBeenCalled();
});
