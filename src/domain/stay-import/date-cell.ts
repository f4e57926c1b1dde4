import { type CalendarDate, addDays, buildDate, getYear, isCalendarDate } from '../dates/calendar-date';
import { normalizeText } from '../text/normalize-text';
import localNames from './local-names.generated.json';

export type DateOrder = 'day-first' | 'month-first';

/** The components of a written date, which is not necessarily a date of the calendar. */
export interface DateCell {
  text: string;
  /** Two or four digits. */
  yearText: string;
  /** When `isOrderKnown` is false, `day` and `month` are the first and second numbers. */
  day: number;
  month: number;
  isOrderKnown: boolean;
}

const MAX_DATE_LENGTH = 100;
const MAX_TWO_DIGIT_YEARS_AHEAD = 20;

const YEAR_FIRST_PATTERN = /^(\d{4})[-/. ](\d{1,2})[-/. ](\d{1,2})$/;
const COMPACT_PATTERN = /^((?:19|20)\d\d)([01]\d)([0-3]\d)$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/. ](\d{1,2})[-/. ](\d{4}|\d{2})$/;
/** "3-17 Mar" and "10-12/03" are ranges without a year, whose last number must not be read as one. */
const DAY_RANGE_PATTERN = /^[^-–—]*\d\s*(?:[-–—]|to)\s*\d[^-–—]*$/;

const CLOCK_PATTERN = /\d{1,2}(?:[:h]\d\d(?::\d\d(?:[.,]\d+)?)?(?:\s?[ap]\.?m\b\.?)?|\s?[ap]\.?m\b\.?)/;
const ZONE_PATTERN = /(?:\s?(?:z|utc|gmt|[a-z]{1,3}[sde]?t)\b)?(?:\s?[+-]\d\d?(?::?\d\d)?\b)?(?:\s?[([].*[)\]])?/;
const TIME_PATTERN = new RegExp(`(^|[\\s,]|\\dt)${CLOCK_PATTERN.source}${ZONE_PATTERN.source}`, 'i');
const DOTTED_TIME_PATTERN = /([./-]\d{4}),?\s+\d{1,2}\.\d\d(?:\.\d\d)?$/;

const FILLER_WORDS = new Set('st nd rd th er o of the at de del um a uhr г r 年 月 日 년 월 일'.split(' '));
const WEEKDAY_WORDS = new Set([...localNames.weekdays.split(/[| ]/), 'tues', 'weds', 'thur', 'thurs']);

const MONTH_NAMES = localNames.months.map((names) => names.split('|'));
/** Omits a name such as "listopad", which is November in Polish and October in Croatian. */
const MONTH_NUMBERS = new Map(
  MONTH_NAMES.flatMap((names, index) =>
    names
      .filter((name) => MONTH_NAMES.filter((otherNames) => otherNames.includes(name)).length === 1)
      .map((name) => [name, index + 1] as const),
  ),
);

/** Returns null unless `text` holds exactly one day, month and year. A time of day and a weekday are dropped. */
export function parseDateCell(text: string): DateCell | null {
  if (text.length > MAX_DATE_LENGTH || !/[\d０-９]/.test(text)) return null;
  const cell = matchNumericDate(text, text) ?? matchDateWords(text);
  return cell?.yearText.length === 2 && DAY_RANGE_PATTERN.test(text.replace(TIME_PATTERN, '')) ? null : cell;
}

function matchDateWords(text: string): DateCell | null {
  const words = splitDateWords(text);
  return matchNumericDate(text, words.join(' ')) ?? matchNamedDate(text, words);
}

function matchNumericDate(text: string, digits: string): DateCell | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(digits) ?? COMPACT_PATTERN.exec(digits);
  if (yearFirst) {
    const [, yearText = '', month, day] = yearFirst;
    return { text, yearText, day: Number(day), month: Number(month), isOrderKnown: true };
  }
  const yearLast = YEAR_LAST_PATTERN.exec(digits);
  if (!yearLast) return null;
  const [, day, month, yearText = ''] = yearLast;
  return { text, yearText, day: Number(day), month: Number(month), isOrderKnown: false };
}

function splitDateWords(text: string): string[] {
  const dateText = text
    .normalize('NFKC')
    .replace(TIME_PATTERN, '$1')
    .replace(DOTTED_TIME_PATTERN, '$1')
    .replace(/(\d)t\b/i, '$1');
  // A question mark is a word of its own, so that an uncertain date is reported.
  const words: string[] = normalizeText(dateText.replace(/[.'’]/g, ' ')).match(/\d+|\p{L}+|[?~]/gu) ?? [];
  const dateWords = words.filter(
    (word) => MONTH_NUMBERS.has(word) || !(FILLER_WORDS.has(word) || WEEKDAY_WORDS.has(word)),
  );
  // Before another month name, "mar" is Tuesday in French, Spanish or Italian.
  const [firstWord = '', ...otherWords] = dateWords;
  return WEEKDAY_WORDS.has(firstWord) && otherWords.some((word) => MONTH_NUMBERS.has(word)) ? otherWords : dateWords;
}

function matchNamedDate(text: string, words: readonly string[]): DateCell | null {
  const monthIndex = words.findIndex((word) => MONTH_NUMBERS.has(word));
  const month = MONTH_NUMBERS.get(words[monthIndex] ?? '');
  const numbers = words.filter((_, index) => index !== monthIndex).join(' ');
  const [, dayText, yearText] = /^(\d{1,2}) (\d{4}|\d{2})$/.exec(numbers.replace(/^(\d{4}) (\d+)$/, '$2 $1')) ?? [];
  if (month === undefined || yearText === undefined) return null;
  return { text, yearText, day: Number(dayText), month, isOrderKnown: true };
}

const SERIAL_EPOCH: CalendarDate = '1899-12-30';
// 1990 to 2099. A number outside this range is more likely an amount than a date.
const MIN_SERIAL = 32_874;
const MAX_SERIAL = 73_050;

/** Reads the day number that a spreadsheet writes for a date cell that has lost its format. */
export function parseSerialDateCell(text: string): DateCell | null {
  const serial = Number(/^(\d{5})(?:[.,]\d+)?$/.exec(text)?.[1]);
  const isInRange = serial >= MIN_SERIAL && serial <= MAX_SERIAL;
  return isInRange ? matchNumericDate(text, addDays(SERIAL_EPOCH, serial)) : null;
}

/** Returns null when `cell` is not a date of the calendar in `dateOrder`. */
export function resolveDate(cell: DateCell, dateOrder: DateOrder, today: CalendarDate): CalendarDate | null {
  const year = resolveYear(cell.yearText, today);
  const isSwapped = !cell.isOrderKnown && dateOrder === 'month-first';
  const date = isSwapped ? buildDate(year, cell.day, cell.month) : buildDate(year, cell.month, cell.day);
  return isCalendarDate(date) ? date : null;
}

function resolveYear(yearText: string, today: CalendarDate): number {
  if (yearText.length === 4) return Number(yearText);
  const year = 2000 + Number(yearText);
  return year > getYear(today) + MAX_TWO_DIGIT_YEARS_AHEAD ? year - 100 : year;
}

const ONGOING_WORDS = new Set(
  (
    '|—|n/a|na|none|null|nil|tbd|tbc|present|ongoing|on going|now|current|currently|today|to date|open|still here|' +
    'still there|not yet|heute|laufend|offen|en cours|aujourdhui|actual|actualidad|presente|en curso|hoy|in corso|' +
    'oggi|atual|hoje|heden'
  ).split('|'),
);

/** True for an empty exit cell, and for a word that people write in its place. */
export function isOngoingCell(text: string): boolean {
  return text.length <= MAX_DATE_LENGTH && !/\d/.test(text) && ONGOING_WORDS.has(normalizeText(text));
}
