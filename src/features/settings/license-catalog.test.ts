import packageManifest from '../../../package.json';
import catalog from './licenses.generated.json';

test('lists every runtime dependency; run scripts/generate-licenses.ts after adding one', () => {
  const names = catalog.sections.flatMap(({ works }) => works.map(({ name }) => name));

  expect(names).toEqual(expect.arrayContaining(Object.keys(packageManifest.dependencies)));
});
