import type { CountryCode } from '../../src/domain/countries/countries';
import type { CalendarDate } from '../../src/domain/dates/calendar-date';
import { DEFAULT_REMINDER_OFFSETS_DAYS, type TravelDocument } from '../../src/domain/documents/document';
import {
  type CustomDayLimitParams,
  DEFAULT_WARN_AT_DAYS,
  type RuleInstance,
} from '../../src/domain/rules/rule-instance';
import type { Stay } from '../../src/domain/stays/stay';

let recordCount = 0;

function generateRecordFields(prefix: string): Pick<Stay, 'id' | 'createdAt' | 'updatedAt'> {
  recordCount += 1;
  return { id: `${prefix}-${recordCount}`, createdAt: recordCount, updatedAt: recordCount };
}

export function buildStay(
  countryCode: CountryCode,
  entryDate: CalendarDate,
  exitDate: CalendarDate | null,
  overrides?: Partial<Stay>,
): Stay {
  return {
    ...generateRecordFields('stay'),
    countryCode,
    entryDate,
    exitDate,
    cities: [],
    stayType: 'tourism',
    coveredByPermit: false,
    notes: '',
    ...overrides,
  };
}

export function buildDocument(overrides?: Partial<TravelDocument>): TravelDocument {
  return {
    ...generateRecordFields('document'),
    kind: 'passport',
    title: 'British passport',
    issuingCountry: 'GB',
    number: '000004821',
    issueDate: null,
    expiryDate: null,
    reminderOffsetsDays: [...DEFAULT_REMINDER_OFFSETS_DAYS],
    notes: '',
    ...overrides,
  };
}

const RULE_DEFAULTS = { enabled: true, warnAtDays: DEFAULT_WARN_AT_DAYS, lastNotifiedState: null, enabledAt: 0 };

type RuleOverrides = Partial<Omit<RuleInstance, 'templateKey' | 'params'>>;

export function buildSchengenRule(overrides?: RuleOverrides): RuleInstance<'schengen_90_180'> {
  return { ...RULE_DEFAULTS, id: 'schengen_90_180', templateKey: 'schengen_90_180', params: {}, ...overrides };
}

export function buildUsPresenceRule(
  taxYear: number | null = null,
  overrides?: RuleOverrides,
): RuleInstance<'us_substantial_presence'> {
  return {
    ...RULE_DEFAULTS,
    id: 'us_substantial_presence',
    templateKey: 'us_substantial_presence',
    params: { taxYear },
    ...overrides,
  };
}

export function buildCustomRule(
  params?: Partial<CustomDayLimitParams>,
  overrides?: RuleOverrides,
): RuleInstance<'custom_day_limit'> {
  return {
    ...RULE_DEFAULTS,
    id: generateRecordFields('rule').id,
    templateKey: 'custom_day_limit',
    params: {
      name: 'Thailand visit',
      countryCodes: ['TH'],
      maxDayCount: 30,
      period: { kind: 'per_visit' },
      countingMethod: 'any_presence',
      ...params,
    },
    ...overrides,
  };
}
