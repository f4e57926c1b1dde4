import { type CalendarDate, addDays } from '../src/domain/dates/calendar-date';
import type { Stay } from '../src/domain/stays/stay';
import { buildDocument, buildSchengenRule, buildStay, buildUsPresenceRule } from '../test/fakes/builders';
import { generateStays } from '../test/fakes/generate-stays';
import type { JournalSeed } from '../test/fakes/seed-journal';

/** Returns about two years of travel, with dates relative to `today`. */
export function createSampleJournal(today: CalendarDate): JournalSeed {
  function buildRelativeStay(
    countryCode: string,
    entryOffset: number,
    exitOffset: number | null,
    cities: string[],
    overrides?: Partial<Stay>,
  ): Stay {
    const exitDate = exitOffset === null ? null : addDays(today, exitOffset);
    return buildStay(countryCode, addDays(today, entryOffset), exitDate, { cities, ...overrides });
  }

  return {
    stays: [
      buildRelativeStay('TH', -470, -441, ['Bangkok', 'Chiang Mai']),
      buildRelativeStay('SG', -441, -436, []),
      buildRelativeStay('GB', -420, -342, ['London'], { stayType: 'residence' }),
      buildRelativeStay('US', -342, -297, ['Austin'], { stayType: 'work' }),
      buildRelativeStay('MX', -297, -248, ['Mexico City', 'Oaxaca']),
      buildRelativeStay('GB', -248, -162, ['London'], { stayType: 'residence' }),
      buildRelativeStay('IT', -162, -149, ['Bologna']),
      buildRelativeStay('JP', -149, -119, ['Tokyo', 'Kyoto']),
      buildRelativeStay('ES', -119, -91, ['Valencia']),
      buildRelativeStay('US', -91, -52, ['New York', 'Miami'], { stayType: 'work' }),
      buildRelativeStay('GB', -52, -24, ['London'], { stayType: 'residence' }),
      buildRelativeStay('PT', -24, null, ['Lisbon', 'Porto']),
      buildRelativeStay('IT', 89, 109, ['Rome', 'Naples']),
    ],
    documents: [
      buildDocument({ issueDate: addDays(today, -2049), expiryDate: addDays(today, 1604) }),
      buildDocument({
        kind: 'visa',
        title: 'Japan visa',
        issuingCountry: 'JP',
        number: 'XX0002290',
        issueDate: addDays(today, -325),
        expiryDate: addDays(today, 40),
        notes: 'Multiple entry.',
      }),
      buildDocument({
        kind: 'visa',
        title: 'B1/B2 visitor visa',
        issuingCountry: 'US',
        number: 'X0007713',
        expiryDate: addDays(today, 2614),
      }),
      buildDocument({
        kind: 'other',
        title: 'Entry permit',
        issuingCountry: 'MX',
        number: '00000457',
        expiryDate: addDays(today, -117),
      }),
    ],
    ruleInstances: [buildSchengenRule()],
    settings: { notificationsAsked: true },
  };
}

export function createLargeJournal(today: CalendarDate, stayCount = 2000): JournalSeed {
  return {
    ...createSampleJournal(today),
    stays: generateStays(stayCount, today),
    ruleInstances: [buildSchengenRule(), buildUsPresenceRule()],
  };
}
