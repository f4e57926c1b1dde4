import { normalizeText } from '../text/normalize-text';
import { COUNTRIES, type Country } from './countries';

let searchIndex: { country: Country; names: string[] }[] | undefined;

/** Returns countries that match `query`: exact names and codes first, then prefixes, then other substrings. */
export function searchCountries(query: string): readonly Country[] {
  const term = normalizeText(query);
  if (term === '') return COUNTRIES;
  searchIndex ??= COUNTRIES.map((country) => ({
    country,
    names: [country.name, ...(country.aliases ?? [])].map(normalizeText),
  }));

  const exactMatches: Country[] = [];
  const prefixMatches: Country[] = [];
  const substringMatches: Country[] = [];
  for (const { country, names } of searchIndex) {
    if (names.includes(term) || country.code.toLowerCase() === term) exactMatches.push(country);
    else if (names.some((name) => name.startsWith(term))) prefixMatches.push(country);
    else if (names.some((name) => name.includes(term))) substringMatches.push(country);
  }
  return [...exactMatches, ...prefixMatches, ...substringMatches];
}
