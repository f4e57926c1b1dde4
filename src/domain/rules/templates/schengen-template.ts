import type { RuleTemplate } from '../rule-template';
import { SCHENGEN_LIMIT } from '../schengen';
import { GOES_OVER_PHRASE, evaluateDaysLeftCounter } from './days-left-counter';

const TITLE = 'Schengen 90/180';

export const schengenTemplate: RuleTemplate<'schengen_90_180'> = {
  builtInParams: {},
  reference: {
    label: 'European Commission calculator',
    url: 'https://home-affairs.ec.europa.eu/policies/schengen/border-crossing/short-stay-calculator_en',
  },
  overLimitPhrase: GOES_OVER_PHRASE,
  getTitle: () => TITLE,
  getDescription: () => 'Up to 90 days in any 180, across the Schengen area.',
  getLimit: () => SCHENGEN_LIMIT,
  evaluateCounter: ({ warnAtDays }, stays, dates) =>
    evaluateDaysLeftCounter({ title: TITLE, limit: SCHENGEN_LIMIT, warnAtDays, isPerVisit: false }, stays, dates),
};
