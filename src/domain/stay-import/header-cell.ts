import { normalizeText } from '../text/normalize-text';
import { indexNames } from './name-index';

/** Whether `departure` starts or ends a stay depends on the other headers. `from` and `to` can be dates or places. */
export type HeaderKind = keyof typeof HEADER_NAMES;

const HEADER_NAMES = {
  entry:
    'entry|entered|enter|arrival|arrive|arrived|arriving|arr|in|checkin|check in|start|started|starts|begin|' +
    'beginning|since|first|einreise|ankunft|anreise|beginn|anfang|entree|arrivee|debut|entrada|llegada|inicio|' +
    'ingresso|arrivo|inizio|chegada|aankomst|inreis|ankomst|wjazd|przyjazd|giris|въезд|въезда|入境|入国',
  from: 'from|von|vom|ab|du|desde|dal|van|od|fran',
  departure:
    'departure|depart|departed|departing|dep|exit|exited|leave|leaving|left|out|checkout|check out|outbound|' +
    'ausreise|abreise|abflug|hinreise|sortie|aller|salida|ida|uscita|partenza|andata|saida|partida|vertrek|uitreis|' +
    'avresa|wyjazd|cikis|выезд|выезда|出境|出国',
  return:
    'return|returned|returning|back|inbound|reentry|re entry|ruckkehr|ruckreise|retour|regreso|vuelta|ritorno|' +
    'rientro|regresso|retorno|volta|terug|powrot',
  end: 'end|ended|ends|finish|until|till|through|last|ende|eind|einde|fin|fine|fim',
  to: 'to|bis|au|hasta|al|ate|tot',
  date: 'date|dates|datum|fecha|data',
  country:
    'country|countries|nation|territory|cc|iso|land|lander|reiseland|staat|pays|pais|paese|nazione|kraj|ulke|страна|' +
    '国家|国|destination country|arrival country|entry country|country entered|to country|host country|' +
    'country territory|country region|country or region',
  destination: 'destination|destinations|location|place|places|where|ziel|reiseziel|destino|destinazione|bestemming',
  city: 'city|cities|town|towns|stadt|stadte|ort|ville|villes|ciudad|ciudades|citta|cidade|stad|plaats|miasto|город',
  traveller: 'traveller|traveler|person|passenger|applicant',
  type: 'type|purpose|reason|category|zweck|grund|motif|motivo|tipo|doel|reden',
  notes:
    'notes|note|comment|comments|remarks|remark|description|details|memo|notiz|notizen|bemerkung|bemerkungen|' +
    'remarques|commentaire|commentaires|notas|comentarios|observaciones|opmerkingen',
};

const KINDS_BY_NAME = indexNames(HEADER_NAMES);

export const DATE_HEADER_KINDS: readonly HeaderKind[] = ['entry', 'from', 'departure', 'return', 'end', 'to'];

export const HEADER_ADVICE = 'Name the columns Country, Entry and Exit in the first row.';

const MAX_HEADER_LENGTH = 100;

const FILLER_WORDS = new Set(
  (
    'date dates day time datetime datum tag fecha data the of on at for you your my s trip travel stay visit ' +
    'visited main actual local utc name code iso alpha de del di da du der'
  ).split(' '),
);

// Residence and citizenship forms ask for the dates of each absence, and the countries visited during it.
const ABSENCE_PATTERN = / (?:(?:from|to|in) )?(?:the )?(?:uk|us|usa|united (?:states|kingdom)|canada)$/;
const FORMAT_HINT_PATTERN = /[([].*[)\]]|\b[dmyjta]{2,4}[-/. ][dmyjta]{2,3}[-/. ][dmyjta]{2,4}\b/i;

const UNRELATED_WORDS = new RegExp(
  '\\b(book|buch|reserv|issu|expir|valid|visa|birth|dob|creat|updat|modif|paid|purchas|appl|deadline|origin|' +
    'home|residen|national|citizen|passport)',
);

function normalizeHeader(text: string): string {
  const spacedText = text
    .normalize('NFKC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/\b[dl]['’]/gi, '')
    .replaceAll('ı', 'i');
  return (normalizeText(spacedText).match(/\p{L}+/gu) ?? []).join(' ');
}

/** Accepts a header only when all its words are known, so that "Visa start" and "Port of entry" are not dates. */
export function parseHeaderCell(text: string): HeaderKind | undefined {
  if (text === '' || text.length > MAX_HEADER_LENGTH || UNRELATED_WORDS.test(normalizeHeader(text))) return undefined;
  const header = normalizeHeader(text.replace(FORMAT_HINT_PATTERN, ' '));
  if (/^countr(y|ies) (to which )?(you )?(travell?ed|went)( to)?$/.test(header)) return 'country';
  const name = header
    .replace(ABSENCE_PATTERN, (suffix) => (/\b(left|leav|depart|return)/.test(header) ? '' : suffix))
    .split(' ')
    .filter((word) => !FILLER_WORDS.has(word))
    .join(' ')
    .replace(/^date|(date|datum|code)$/, '');
  return (KINDS_BY_NAME.get(header) ?? KINDS_BY_NAME.get(name))?.[0];
}

/** True for a header such as "Booked" or "Nationality", whose dates or countries are not those of the stay. */
export function isUnrelatedHeader(text: string): boolean {
  const header = normalizeHeader(text.slice(0, MAX_HEADER_LENGTH));
  return UNRELATED_WORDS.test(header) || /\b(from|departure|departing|leaving)\b/.test(header);
}
