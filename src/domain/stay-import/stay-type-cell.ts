import type { StayType } from '../stays/stay';
import { normalizeText } from '../text/normalize-text';
import { indexNames } from './name-index';

const MAX_NAME_LENGTH = 30;

const TYPES_BY_NAME = indexNames<StayType>({
  tourism:
    'tourism|tourist|holiday|holidays|vacation|leisure|pleasure|sightseeing|urlaub|tourismus|tourisme|vacances|' +
    'turismo|vacaciones|vacanza|vacanze|ferias|vakantie',
  work:
    'work|working|business|business trip|work trip|remote work|employment|arbeit|dienstreise|geschaftsreise|' +
    'travail|affaires|trabajo|negocios|lavoro|trabalho|werk',
  study: 'study|studies|student|studying|education|school|university|studium|etudes|estudios|studio|estudos|studie',
  residence: 'residence|resident|residency|living|home|wohnsitz|residencia|residenza',
  transit: 'transit|layover|stopover|transfer|durchreise|escale|transito',
  other: 'other|personal|sonstiges|autre|otro|altro|outro',
});

export function parseStayTypeCell(text: string): StayType | null {
  if (text === '' || text.length > MAX_NAME_LENGTH) return null;
  return (TYPES_BY_NAME.get(text.toLowerCase()) ?? TYPES_BY_NAME.get(normalizeText(text)))?.[0] ?? null;
}
