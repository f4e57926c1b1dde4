import { COUNTRIES, type CountryCode, getCountryName, isCountryCode } from '../countries/countries';
import { normalizeText } from '../text/normalize-text';
import { quoteCell } from './import-result';
import localNames from './local-names.generated.json';
import { indexNames } from './name-index';

export interface CountryCell {
  /** Empty for an unknown name, and more than one when the cell could mean several countries. */
  countryCodes: readonly CountryCode[];
  /** The places that precede the country, as in "Paris, France". */
  cities: readonly string[];
}

const MAX_NAME_LENGTH = 120;
const MAX_CACHE_SIZE = 2000;
const FLAG_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}/gu;
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

const AMBIGUOUS_NAMES: Record<string, CountryCode[]> = {
  congo: ['CG', 'CD'],
  kongo: ['CG', 'CD'],
  korea: ['KR', 'KP'],
  'virgin islands': ['VG', 'VI'],
  guiana: ['GY', 'GF'],
  granada: ['ES', 'GD'],
  salvador: ['BR', 'SV'],
};

const CODES_BY_NAME = indexNames<CountryCode>(localNames.countries);
for (const { code, name, aliases = [] } of COUNTRIES) {
  for (const text of [code, name, ...aliases]) CODES_BY_NAME.set(normalizeText(text), [code]);
}
for (const [name, codes] of Object.entries(AMBIGUOUS_NAMES)) CODES_BY_NAME.set(name, codes);

const cellsByText = new Map<string, CountryCell>();

export function parseCountryCell(text: string): CountryCell {
  if (text.length > MAX_NAME_LENGTH) return { countryCodes: [], cities: [] };
  if (cellsByText.size > MAX_CACHE_SIZE) cellsByText.clear();
  const cell = cellsByText.get(text) ?? matchCountryCell(text);
  cellsByText.set(text, cell);
  return cell;
}

export function isCountryCell(text: string): boolean {
  // A column of yes and no is not a column of Norway.
  return text !== 'no' && text !== 'No' && parseCountryCell(text).countryCodes.length > 0;
}

function matchCountryCell(text: string): CountryCell {
  const flagCodes = (text.match(FLAG_PATTERN) ?? []).map(convertFlagToCode).filter(isCountryCode);
  const name = text.replace(FLAG_PATTERN, ' ').trim();
  const { countryCodes, cities } = matchCountryName(name);
  // A flag settles an ambiguous name, but does not excuse an unknown one, which could be a second country.
  if (flagCodes.length === 1 && flagCodes.every((code) => countryCodes.includes(code))) {
    return { countryCodes: flagCodes, cities };
  }
  const isNameUnknown = name !== '' && countryCodes.length === 0;
  return { countryCodes: isNameUnknown ? [] : [...new Set([...countryCodes, ...flagCodes])], cities };
}

function convertFlagToCode(flag: string): string {
  return String.fromCharCode(...[...flag].map((letter) => (letter.codePointAt(0) ?? 0) - REGIONAL_INDICATOR_OFFSET));
}

function matchCountryName(name: string): CountryCell {
  const wholeNameCodes = findCountryCodes(name);
  if (wholeNameCodes.length > 0) return { countryCodes: wholeNameCodes, cities: [] };

  // "France (FR)" names one country twice, and "France / Italy" names two.
  const parts = name.split(/[,;/&+()]| [-–] | and /).filter((part) => part.trim() !== '');
  const codesByPart = parts.map(findCountryCodes);
  const countryCodes = [...new Set(codesByPart.flat())];
  if (codesByPart.every((codes) => codes.length > 0)) return { countryCodes, cities: [] };

  const places = name.split(',').map((place) => place.trim());
  const lastPlace = places.pop() ?? '';
  const isCountryLast = findCountryCodes(lastPlace).length > 0 && !isPossibleState(lastPlace);
  return isCountryLast ? { countryCodes, cities: places.filter(Boolean) } : { countryCodes: [], cities: [] };
}

/** "Atlanta, Georgia" and "San Diego, CA" are in neither Georgia nor Canada. */
function isPossibleState(place: string): boolean {
  return /^([a-z]{2,3}|georgia)$/i.test(place) && !/^(uk|us|usa|uae)$/i.test(place);
}

function findCountryCodes(name: string): readonly CountryCode[] {
  // "n.a." would normalise to the code of Namibia.
  if (/^n\.a\.?$/i.test(name)) return [];
  const normalizedName = normalizeText(name.normalize('NFKC').replace(/[‘`´]/g, ''));
  return CODES_BY_NAME.get(normalizedName) ?? CODES_BY_NAME.get(normalizedName.replace(/^the /, '')) ?? [];
}

export function describeCountryProblem(text: string, countryCodes: readonly CountryCode[]): string {
  if (text === '') return 'The country is missing.';
  if (countryCodes.length === 0) return `${quoteCell(text)} isn’t a country name or code.`;
  return `${quoteCell(text)} could mean ${countryCodes.map(getCountryName).join(' or ')}. Give one country per row.`;
}
