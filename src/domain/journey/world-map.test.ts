import { COUNTRIES } from '../countries/countries';
import { loadWorldMap } from './world-map';

const { width, height, outlines, dots } = loadWorldMap();

test('has an outline or a dot for every country', () => {
  expect(COUNTRIES.filter(({ code }) => !outlines[code] && !dots[code])).toEqual([]);
});

test.each(['VA', 'MC', 'SG', 'MT', 'MV', 'RE', 'LU'])('has a dot for the small country %s', (countryCode) => {
  expect(dots).toHaveProperty(countryCode);
});

test.each(['FR', 'PT', 'JP', 'GF'])('has no dot for the large country %s', (countryCode) => {
  expect(dots).not.toHaveProperty(countryCode);
});

test('positions every dot within the map', () => {
  expect(Object.values(dots).filter(({ x, y }) => !(x > 0 && x < width && y > 0 && y < height))).toEqual([]);
});
