import { writeFileSync } from 'node:fs';

import { alpha2ToAlpha3, getName } from 'i18n-iso-countries';

import { COUNTRIES } from '../src/domain/countries/countries';
import { normalizeText } from '../src/domain/text/normalize-text';

// Writes the country, month and weekday names that the stay import reads, because Hermes has no Intl.DisplayNames.
// The names are from the Unicode CLDR (Unicode License v3), through Node's Intl. The alpha-3 codes and the formal
// English names are from i18n-iso-countries (MIT).
const OUTPUT_PATH = 'src/domain/stay-import/local-names.generated.json';

/** Every country is named in these languages, and also in its own. */
const COUNTRY_LANGUAGES = 'en de fr es it pt pt-PT nl pl sv tr ru zh ja'.split(' ');
const DATE_LANGUAGES = 'en en-GB de de-AT fr es it pt nl sv da nb fi pl cs hr ro tr ru uk id'.split(' ');

function listCountryNames(countryCode: string): string[] {
  const localLanguage = new Intl.Locale('und', { region: countryCode }).maximize().baseName;
  const localNames = [...COUNTRY_LANGUAGES, localLanguage].map((language) =>
    new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(countryCode),
  );
  const formalNames = (['official', 'alias'] as const).map((select) => getName(countryCode, 'en', { select }));
  return [alpha2ToAlpha3(countryCode), ...formalNames, ...localNames].filter((name) => name !== undefined);
}

function listDateNames(field: 'month' | 'weekday', timestamp: number): string[] {
  // Some languages inflect a month name that follows a day.
  const formats = ['long', 'short'].flatMap((width) => [
    { [field]: width },
    { [field]: width, day: 'numeric' as const },
  ]);
  return DATE_LANGUAGES.flatMap((language) =>
    formats.flatMap((format) =>
      new Intl.DateTimeFormat(language, { ...format, timeZone: 'UTC' })
        .formatToParts(timestamp)
        .filter(({ type, value }) => type === field && !/\d/.test(value))
        .map(({ value }) => value),
    ),
  );
}

function joinNames(names: readonly string[]): string {
  return [...new Set(names.map(normalizeText))].join('|');
}

const listIndexes = (length: number): number[] => Array.from({ length }, (_, index) => index);

const localNames = {
  countries: Object.fromEntries(COUNTRIES.map(({ code }) => [code, joinNames(listCountryNames(code))])),
  months: listIndexes(12).map((index) => joinNames(listDateNames('month', Date.UTC(2024, index, 15)))),
  weekdays: joinNames(listIndexes(7).flatMap((index) => listDateNames('weekday', Date.UTC(2024, 0, 1 + index)))),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(localNames, null, 1)}\n`);
