import type { CountryCode } from '../../domain/countries/countries';
import type * as CountryLookup from '../../domain/location/find-country-code';
import type { Application } from '../application';
import { runWithSystemUi } from '../system-ui';

export const LOCATION_TIMEOUT_MS = 15_000;

/**
 * Resolves to the country that the device is in, or to null on denial, timeout, an error or no match.
 * The timeout starts after the permission prompt closes. The coordinates do not leave this function.
 */
export async function locateCountry(application: Application): Promise<CountryCode | null> {
  const { locationProvider } = application.services;
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await runWithSystemUi(application, () => locationProvider.requestPermission()))) return null;
    const timeout = new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
    });
    const coordinates = await Promise.race([locationProvider.getCoordinates(), timeout]);
    return coordinates && loadCountryLookup().findCountryCode(coordinates);
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

function loadCountryLookup(): typeof CountryLookup {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Defers evaluation without creating a chunk.
  return require('../../domain/location/find-country-code');
}
