import countryRecords from './countries.json';

/** An ISO 3166-1 alpha-2 code, or XK for Kosovo. */
export type CountryCode = string;

export interface Country {
  code: CountryCode;
  name: string;
  /** Other English names in common use. */
  aliases?: readonly string[];
}

/** Sorted by name. */
export const COUNTRIES: readonly Country[] = countryRecords;

const COUNTRIES_BY_CODE = new Map(COUNTRIES.map((country) => [country.code, country]));

export function isCountryCode(text: string): boolean {
  return COUNTRIES_BY_CODE.has(text);
}

export function getCountryName(countryCode: CountryCode): string {
  return COUNTRIES_BY_CODE.get(countryCode)?.name ?? countryCode;
}

const CODES_WITH_ARTICLE = new Set(
  'AE AX BQ BS CC CF CK DO FK FO GB GM IO KM KY MH MP MV NL PH PN SB SC TC TF UM US VG VI'.split(' '),
);

/** Returns the name as it reads inside a sentence: "Portugal", but "the United States". */
export function getCountryNameInSentence(countryCode: CountryCode): string {
  return `${CODES_WITH_ARTICLE.has(countryCode) ? 'the ' : ''}${getCountryName(countryCode)}`;
}
