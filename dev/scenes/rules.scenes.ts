import type { RuleInstance } from '../../src/domain/rules/rule-instance';
import type { Stay } from '../../src/domain/stays/stay';
import { buildCustomRule, buildSchengenRule, buildStay, buildUsPresenceRule } from '../../test/fakes/builders';
import { failDatabaseWrites, pickDate, press } from '../automation/page-actions';
import { createSampleJournal } from '../sample-journal';
import type { Scene } from './scene';

const TODAY = '2027-01-11';
const SCHENGEN_PATH = '/rule/schengen_90_180';
const SAMPLE_STAYS = createSampleJournal(TODAY).stays ?? [];

const VISIT_RULE = buildCustomRule();
const TAX_YEAR_RULE = buildCustomRule({
  name: 'UK tax year',
  countryCodes: ['GB'],
  maxDayCount: 182,
  period: { kind: 'annual', startMonth: 4, startDay: 6 },
  countingMethod: 'midnight',
});
const LONG_NAME_RULE = buildCustomRule({
  name: 'Central America-4 border control agreement, shared tourist allowance',
  countryCodes: ['GT', 'SV', 'HN', 'NI'],
  maxDayCount: 730,
  period: { kind: 'rolling', windowDayCount: 1825 },
});

function buildJournal(ruleInstances: RuleInstance[], stays: readonly Stay[]): Pick<Scene, 'journal' | 'today'> {
  return { today: TODAY, journal: { ruleInstances, stays, settings: { notificationsAsked: true } } };
}

function buildDetailScene(name: string, rule: RuleInstance, stays: readonly Stay[], overrides?: Partial<Scene>): Scene {
  return {
    name: `rules-${name}`,
    path: `/rule/${rule.id}`,
    notificationPermission: 'granted',
    ...buildJournal([rule], stays),
    ...overrides,
  };
}

function buildSchengenScene(name: string, stays: readonly Stay[], overrides?: Partial<Scene>): Scene {
  return buildDetailScene(`schengen-${name}`, buildSchengenRule(), stays, overrides);
}

const SNOWBIRD_STAYS = [
  buildStay('US', '2025-01-05', '2025-04-10'),
  buildStay('US', '2025-11-01', '2026-04-05'),
  buildStay('US', '2026-11-03', null),
];

export const scenes: Scene[] = [
  { name: 'rules-all-off', path: '/rules', ...buildJournal([], []) },
  { name: 'rules-one-on', path: '/rules', journal: 'sample' },
  {
    name: 'rules-all-on',
    path: '/rules',
    ...buildJournal(
      [buildSchengenRule({ warnAtDays: 30 }), buildUsPresenceRule(), TAX_YEAR_RULE, LONG_NAME_RULE],
      SAMPLE_STAYS,
    ),
  },
  {
    name: 'rules-home-cards',
    ...buildJournal([buildSchengenRule({ warnAtDays: 30 }), buildUsPresenceRule(), TAX_YEAR_RULE], SAMPLE_STAYS),
  },
  { name: 'rules-reference', path: '/rules', journal: 'sample', prepare: (page) => press(page, 'IRS guidance') },
  { name: 'rules-tax-year', path: '/rules', journal: 'sample', prepare: (page) => press(page, /^Tax year/) },
  {
    name: 'rules-save-error',
    path: '/rules',
    journal: 'sample',
    async prepare(page) {
      await failDatabaseWrites(page);
      await press(page, 'U.S. substantial presence', 'switch');
    },
  },
  { name: 'rules-detail-off', path: SCHENGEN_PATH, ...buildJournal([], []) },
  { name: 'rules-detail-missing', path: '/rule/deleted', journal: 'sample' },
  buildSchengenScene('inside', SAMPLE_STAYS),
  buildSchengenScene('empty', []),
  buildSchengenScene('what-if', SAMPLE_STAYS, { prepare: (page) => pickDate(page, 'What if it were', '2027-02-10') }),
  buildSchengenScene('threshold', SAMPLE_STAYS, { prepare: (page) => press(page, /^Warn me/) }),
  buildSchengenScene('near-limit', [buildStay('PT', '2026-10-20', null)], { notificationPermission: 'denied' }),
  buildSchengenScene('outside-no-days', [buildStay('ES', '2026-10-01', '2026-12-29')]),
  buildSchengenScene('over', [buildStay('DE', '2026-10-11', null, { stayType: 'work' })]),
  buildSchengenScene('protected', [buildStay('PT', '2026-12-18', null), buildStay('IT', '2027-04-01', '2027-05-25')]),
  buildSchengenScene('planned-overstay', [
    buildStay('ES', '2026-11-01', '2026-12-20'),
    buildStay('IT', '2027-02-01', '2027-03-31'),
  ]),
  buildSchengenScene('permit', [
    buildStay('DE', '2026-03-01', '2026-11-06', { coveredByPermit: true }),
    buildStay('FR', '2026-11-06', '2026-11-09'),
    buildStay('MC', '2026-11-09', '2026-11-11'),
    buildStay('DE', '2026-11-11', null, { coveredByPermit: true }),
  ]),
  buildDetailScene('us-not-met', buildUsPresenceRule(), SNOWBIRD_STAYS),
  buildDetailScene('us-planned', buildUsPresenceRule(), [
    ...SNOWBIRD_STAYS,
    buildStay('US', '2027-11-15', '2028-01-20'),
  ]),
  buildDetailScene('us-met', buildUsPresenceRule(2026), SNOWBIRD_STAYS),
  buildDetailScene('custom-visit', VISIT_RULE, [buildStay('TH', '2026-12-28', null)]),
  buildDetailScene('custom-no-visit', VISIT_RULE, SAMPLE_STAYS),
  buildDetailScene('custom-year', TAX_YEAR_RULE, [...SAMPLE_STAYS, buildStay('GB', '2027-03-01', '2027-03-15')]),
  buildDetailScene('custom-long-name', LONG_NAME_RULE, [buildStay('GT', '2025-02-01', '2026-03-01')]),
  { name: 'rules-schengen-large-journal', path: SCHENGEN_PATH, journal: 'large' },
];
