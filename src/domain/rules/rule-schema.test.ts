import { buildCustomRule, buildSchengenRule, buildUsPresenceRule } from '../../../test/fakes/builders';
import { getFieldErrors } from '../validation/field-schemas';
import { customDayLimitParamsSchema, ruleInstanceSchema } from './rule-schema';

test.each([buildSchengenRule(), buildUsPresenceRule(2028), buildCustomRule()])(
  'accepts a $templateKey rule',
  (rule) => {
    expect(ruleInstanceSchema.parse(rule)).toEqual(rule);
  },
);

test.each([
  ['a built-in rule with another id', buildSchengenRule({ id: 'second' })],
  ['a custom rule with a built-in id', buildCustomRule({}, { id: 'schengen_90_180' })],
  ['an unknown template', { ...buildCustomRule(), templateKey: 'unknown' }],
  ['a fractional tax year', buildUsPresenceRule(2028.5)],
])('rejects %s', (_name, rule) => {
  expect(ruleInstanceSchema.safeParse(rule).success).toBe(false);
});

test.each([
  [{ name: '  ' }, { name: 'Enter a name.' }],
  [{ countryCodes: [] }, { countryCodes: 'Choose at least one country.' }],
  [{ maxDayCount: NaN }, { maxDayCount: 'Enter a whole number of days from 1 to 3,650.' }],
  [{ period: { kind: 'rolling', windowDayCount: 30 } }, { maxDayCount: 'The limit must be shorter than the period.' }],
  [
    { maxDayCount: 365, period: { kind: 'annual', startMonth: 1, startDay: 1 } },
    { maxDayCount: 'The limit must be shorter than a year.' },
  ],
  [{ period: { kind: 'annual', startMonth: 2, startDay: 29 } }, { period: 'Choose a start date that every year has.' }],
])('reports %j as %j', (params, expectedErrors) => {
  expect(getFieldErrors(customDayLimitParamsSchema, buildCustomRule(params).params)).toEqual(expectedErrors);
});
