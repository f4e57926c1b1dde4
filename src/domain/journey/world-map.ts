import type { CountryCode } from '../countries/countries';

export interface MapPoint {
  x: number;
  y: number;
}

/** Projected Natural Earth outlines, written by scripts/generate-world-map.ts. */
export interface WorldMap {
  width: number;
  height: number;
  /** SVG path data. A country whose land is smaller than the map's resolution has none. */
  outlines: Partial<Record<CountryCode, string>>;
  /** The position of each country that is too small to recognise by its outline. */
  dots: Partial<Record<CountryCode, MapPoint>>;
}

/** The inline `require` defers evaluation of the data to the first call, without creating a chunk. */
export function loadWorldMap(): WorldMap {
  return require('./world-map.generated.json');
}
