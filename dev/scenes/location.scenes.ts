import type { FakeLocationProvider } from '../../test/fakes/fake-location-provider';
import { press } from '../automation/page-actions';
import type { Scene } from './scene';

function buildLocationScene(name: string, outcome: FakeLocationProvider['outcome']): Scene {
  return {
    name,
    path: '/stay/new',
    journal: { stays: [] },
    async prepare(page) {
      await page.evaluate((value) => {
        window.previewServices.locationProvider.outcome = value;
      }, outcome);
      await press(page, 'Use current location');
    },
  };
}

export const scenes: Scene[] = [
  buildLocationScene('location-found', 'found'),
  buildLocationScene('location-busy', 'timeout'),
  buildLocationScene('location-denied', 'denied'),
];
