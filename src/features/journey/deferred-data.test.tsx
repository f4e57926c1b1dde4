import { renderApp } from '../../../test/render-app';
import { press } from '../../../test/user-actions';

const mockEvaluatedModules = [];

jest.mock('@rapideditor/country-coder', () => {
  mockEvaluatedModules.push('country-coder');
  return jest.requireActual('@rapideditor/country-coder');
});
jest.mock('../../domain/journey/world-map.generated.json', () => {
  mockEvaluatedModules.push('world-map');
  return jest.requireActual('../../domain/journey/world-map.generated.json');
});

test('evaluates the map when Journey opens and the boundaries on a location request, and neither at launch', async () => {
  await renderApp();
  expect(mockEvaluatedModules).toEqual([]);

  await press('Journey', 'tab');
  await press('Add a stay');
  expect(mockEvaluatedModules).toEqual(['world-map']);

  await press('Use current location');
  expect(mockEvaluatedModules).toEqual(['world-map', 'country-coder']);
});
