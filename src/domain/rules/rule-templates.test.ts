import { buildCustomRule, buildSchengenRule, buildStay, buildUsPresenceRule } from '../../../test/fakes/builders';
import {
  evaluateRule,
  findRequiredExit,
  findStatusChanges,
  getPlannedStayVerdicts,
  getStayVerdict,
  listEnabledRules,
} from './rule-templates';

const today = '2027-01-01';
const rule = buildSchengenRule();

const FOUR_TRIPS = [
  buildStay('ES', '2027-01-10', '2027-02-23'),
  buildStay('ES', '2027-04-10', '2027-05-24'),
  buildStay('ES', '2027-07-09', '2027-08-22'),
  buildStay('ES', '2027-10-07', '2027-11-20'),
];

test('listEnabledRules puts built-in rules first and omits disabled ones', () => {
  const customRule = buildCustomRule();

  expect(listEnabledRules([customRule, buildUsPresenceRule(null, { enabled: false }), rule])).toEqual([
    rule,
    customRule,
  ]);
});

test('the card does not promise the days of a recorded exit that a later trip needs', () => {
  const stays = [{ ...FOUR_TRIPS[0], exitDate: '2027-02-26' }, FOUR_TRIPS[1]];

  expect(evaluateRule(rule, stays, { today: '2027-01-11' })).toMatchObject({
    summary: 'Leave by 23 Feb',
    warning: expect.stringContaining('from 22 May'),
  });
});

describe('stay verdicts', () => {
  test('fits four 45-day stays that are 90 days apart', () => {
    const verdicts = getPlannedStayVerdicts(rule, FOUR_TRIPS, { today });

    expect([...verdicts.values()].map(({ kind }) => kind)).toEqual(['fits', 'fits', 'fits', 'fits']);
  });

  test('names the later stay that an extension breaks', () => {
    const verdict = getStayVerdict(rule, FOUR_TRIPS, { ...FOUR_TRIPS[0], exitDate: '2027-02-26' }, { today });

    expect(verdict).toEqual({ kind: 'breaks_later_stay', laterStay: FOUR_TRIPS[1], overstayDate: '2027-05-22' });
  });

  test('gives a draft without an exit its last allowed date', () => {
    const verdict = getStayVerdict(rule, [], buildStay('FR', '2027-03-01', null), { today });

    expect(verdict).toEqual({ kind: 'fits', lastAllowedDate: '2027-05-29' });
  });

  test.each([
    ['another country', buildStay('GB', '2027-03-01', '2027-03-05')],
    ['a permit stay', buildStay('DE', '2027-03-01', '2027-03-05', { coveredByPermit: true })],
    ['a stay before accession', buildStay('HR', '2022-03-01', '2022-03-05')],
    ['reversed dates', buildStay('FR', '2027-03-10', '2027-03-05')],
  ])('gives no verdict for %s', (_name, draft) => {
    expect(getStayVerdict(rule, [], draft, { today })).toBeNull();
  });

  test('tests a U.S. stay in its own year when another year is pinned', () => {
    const verdict = getStayVerdict(buildUsPresenceRule(2025), [], buildStay('US', '2027-01-01', '2027-12-31'), {
      today,
    });

    expect(verdict).toEqual({ kind: 'goes_over', overstayDate: '2027-07-02' });
  });
});

describe('findRequiredExit', () => {
  const ongoingStay = buildStay('PT', '2026-12-18', null);

  test('finds the last exit that leaves enough days', () => {
    const plannedStay = buildStay('IT', '2027-04-01', '2027-05-25');

    expect(findRequiredExit(rule, [ongoingStay, plannedStay], plannedStay, { today })).toEqual({
      ongoingStay,
      exitDate: '2027-01-21',
    });
  });

  test('never passes the last allowed date of the ongoing stay', () => {
    const plannedStay = buildStay('IT', '2027-11-01', '2027-11-05');

    expect(findRequiredExit(rule, [ongoingStay, plannedStay], plannedStay, { today }).exitDate).toBe('2027-03-17');
  });

  test.each([
    ['any exit would do', buildStay('IT', '2027-01-20', '2027-01-25')],
    ['an exit today is too late', buildStay('IT', '2027-02-01', '2027-04-30')],
  ])('returns null when %s', (_name, plannedStay) => {
    expect(findRequiredExit(rule, [ongoingStay, plannedStay], plannedStay, { today })).toBeNull();
  });
});

describe('findStatusChanges', () => {
  function listChanges(testedRule, stays) {
    return findStatusChanges(testedRule, stays, { today }).map(
      ({ stay, date, status }) => `${stay.countryCode} ${status} ${date}`,
    );
  }

  test('runs an ongoing stay into amber and red', () => {
    expect(listChanges(rule, [buildStay('PT', '2027-01-01', null)])).toEqual([
      'PT amber 2027-03-21',
      'PT red 2027-03-31',
    ]);
  });

  test('reports each threshold once on a trip through two countries', () => {
    const stays = [buildStay('FR', '2027-01-01', '2027-03-21'), buildStay('ES', '2027-03-21', '2027-04-10')];

    expect(listChanges(rule, stays)).toEqual(['FR amber 2027-03-21', 'ES red 2027-03-31']);
  });

  test('reports a trip that begins over the limit', () => {
    const stays = [buildStay('FR', '2026-10-01', '2026-12-29'), buildStay('ES', '2027-01-10', '2027-01-20')];

    expect(listChanges(rule, stays)).toEqual(['ES red 2027-01-10']);
  });

  test('reports nothing for a planned stay that an ongoing stay would already have taken to red', () => {
    const stays = [buildStay('PT', '2026-09-01', null), buildStay('IT', '2027-10-01', '2027-10-05')];

    expect(listChanges(rule, stays)).toEqual([]);
  });

  test('warns an ongoing U.S. stay in time to protect planned days', () => {
    const stays = [buildStay('US', '2027-01-01', null), buildStay('US', '2027-08-01', '2027-12-31')];

    expect(listChanges(buildUsPresenceRule(), stays).slice(0, 2)).toEqual(['US amber 2027-01-19', 'US red 2027-01-29']);
  });

  test('reports nothing for a pinned tax year that has ended', () => {
    expect(listChanges(buildUsPresenceRule(2025), [buildStay('US', '2026-12-01', null)])).toEqual([]);
  });
});
