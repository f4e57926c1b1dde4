import { featuresContaining } from '@rapideditor/country-coder';

import { type CountryCode, isCountryCode } from '../countries/countries';
import type { Coordinates } from './coordinates';

/** Regions, by Wikidata id, that country-coder assigns to no country or to a different one than a traveller logs. */
const COUNTRY_CODES_BY_REGION_ID: Partial<Record<string, CountryCode>> = {
  Q7835: 'UA', // Crimea
  Q23681: 'CY', // Northern Cyprus
  // The British base areas are entered through Cyprus, and days there are not days in the United Kingdom.
  Q9143535: 'CY', // Akrotiri
  Q9206745: 'CY', // Dhekelia
};

/**
 * Returns the code of the smallest bundled country that contains the point, so Réunion is RE and Ceuta is ES.
 * Evaluating this module indexes all boundaries; load it on demand.
 */
export function findCountryCode({ latitude, longitude }: Coordinates): CountryCode | null {
  // The regions are ordered from the smallest to the largest.
  for (const { properties } of featuresContaining([longitude, latitude])) {
    const countryCode = COUNTRY_CODES_BY_REGION_ID[properties.wikidata] ?? properties.iso1A2;
    if (countryCode && isCountryCode(countryCode)) return countryCode;
  }
  return null;
}
