// Projects the public-domain Natural Earth outlines in world-atlas. Run with `npx tsx scripts/generate-world-map.ts`.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { iso1A2Code } from '@rapideditor/country-coder';
import { geoArea, geoCentroid, geoNaturalEarth1, geoPath } from 'd3-geo';
import type { MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import { presimplify, simplify } from 'topojson-simplify';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { type CountryCode, isCountryCode } from '../src/domain/countries/countries';
import type { MapPoint, WorldMap } from '../src/domain/journey/world-map';
import { findCountryCode } from '../src/domain/location/find-country-code';

const OUTPUT_PATH = path.join(__dirname, '../src/domain/journey/world-map.generated.json');
const MAP_WIDTH = 1000;
/** The map ends above Antarctica, which gets a dot at the bottom edge. */
const MAP_HEIGHT = 450;
const DOT_MARGIN = 10;
/** A vertex that spans a smaller triangle, in square degrees, is removed. */
const MIN_VERTEX_WEIGHT = 0.2;
/** A smaller polygon, in square map units, is omitted. */
const MIN_OUTLINE_AREA = 1.5;
/** A country gets a dot when its largest polygon is smaller than this, in square map units. */
const MIN_RECOGNIZABLE_AREA = 24;

type Atlas = Topology<{ countries: GeometryCollection }>;

interface LandPolygon {
  countryCode: CountryCode;
  polygon: Polygon;
  simplifiedPolygon: Polygon;
}

// The rotation moves the map's edge to the Bering Strait, which keeps Russia in one piece.
const projection = geoNaturalEarth1().rotate([-11, 0]).fitWidth(MAP_WIDTH, { type: 'Sphere' }).precision(0);
const { area: getProjectedArea } = geoPath(projection);

/** Returns the polygons of each Natural Earth country, with its ISO 3166-1 numeric code if it has one. */
function readCountries(atlas: Atlas): { numericCode?: string | number; polygons: Polygon[] }[] {
  return feature(atlas, atlas.objects.countries).features.map(({ id, geometry }) => {
    const shape = geometry as Polygon | MultiPolygon;
    const polygonCoordinates = shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates;
    return { numericCode: id, polygons: polygonCoordinates.map((coordinates) => ({ type: 'Polygon', coordinates })) };
  });
}

/** d3-geo reads a ring with reversed winding, which rounding can produce, as the rest of the globe. */
function getLandArea(polygon: Polygon): number {
  return geoArea(polygon) > 2 * Math.PI ? 0 : getProjectedArea(polygon);
}

function findLargestPolygon(polygons: readonly Polygon[]): Polygon {
  return polygons.reduce((largest, polygon) => (getLandArea(polygon) > getLandArea(largest) ? polygon : largest));
}

function findPolygonCountryCode(polygon: Polygon): CountryCode | null {
  const [longitude, latitude] = geoCentroid(polygon);
  return findCountryCode({ latitude, longitude });
}

/**
 * Natural Earth includes territories such as Réunion and Svalbard in their sovereign state, so each polygon other than
 * a mainland takes the country that the location lookup gives for its centroid.
 */
function readLandPolygons(): LandPolygon[] {
  const atlas = JSON.parse(readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8')) as Atlas;
  const simplifiedCountries = readCountries(simplify(presimplify(atlas), MIN_VERTEX_WEIGHT));
  return readCountries(atlas).flatMap(({ numericCode, polygons }, countryIndex) => {
    const atlasCode = numericCode === undefined ? null : iso1A2Code(numericCode);
    const mainland = findLargestPolygon(polygons);
    return polygons.flatMap((polygon, polygonIndex) => {
      const lookupCode = findPolygonCountryCode(polygon);
      const countryCode = polygon === mainland ? (atlasCode ?? lookupCode) : (lookupCode ?? atlasCode);
      const simplifiedPolygon = simplifiedCountries[countryIndex]?.polygons[polygonIndex] ?? polygon;
      return countryCode && isCountryCode(countryCode) ? [{ countryCode, polygon, simplifiedPolygon }] : [];
    });
  });
}

/** Returns SVG path data with integer coordinates, each relative to the previous point of its ring. */
function formatOutline(polygon: Polygon): string {
  return (geoPath(projection)(polygon) ?? '').replace(/M([^Z]*)Z/g, (_match, ring: string) => {
    const points = ring.split('L').map((point) => point.split(',').map((value) => Math.round(Number(value))));
    const offsets = points.map((point, index) => point.map((value, axis) => value - (points[index - 1]?.[axis] ?? 0)));
    const [start, ...steps] = offsets.map((offset) => offset.join(' ')).filter((offset) => offset !== '0 0');
    return steps.length < 2 ? '' : `M${start}l${steps.join(' ').replaceAll(' -', '-')}z`;
  });
}

function projectDot(polygon: Polygon): MapPoint {
  const [x, y] = geoPath(projection).centroid(polygon);
  const clamp = (value: number, max: number): number => Math.min(Math.max(value, DOT_MARGIN), max - DOT_MARGIN);
  return { x: Math.round(clamp(x, MAP_WIDTH)), y: Math.round(clamp(y, MAP_HEIGHT)) };
}

function buildWorldMap(): WorldMap {
  const worldMap: WorldMap = { width: MAP_WIDTH, height: MAP_HEIGHT, outlines: {}, dots: {} };
  const landPolygons = readLandPolygons();
  for (const countryCode of [...new Set(landPolygons.map((land) => land.countryCode))].sort()) {
    const countryPolygons = landPolygons.filter((land) => land.countryCode === countryCode);
    const largestPolygon = findLargestPolygon(countryPolygons.map((land) => land.polygon));
    const isCropped = countryCode === 'AQ';
    if (isCropped || getLandArea(largestPolygon) < MIN_RECOGNIZABLE_AREA) {
      worldMap.dots[countryCode] = projectDot(largestPolygon);
    }
    const outline = countryPolygons
      .filter((land) => getLandArea(land.simplifiedPolygon) >= MIN_OUTLINE_AREA)
      .map((land) => formatOutline(land.simplifiedPolygon))
      .join('');
    if (outline !== '' && !isCropped) worldMap.outlines[countryCode] = outline;
  }
  return worldMap;
}

writeFileSync(OUTPUT_PATH, `${JSON.stringify(buildWorldMap(), null, 1)}\n`);
