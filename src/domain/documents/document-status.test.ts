import { buildDocument } from '../../../test/fakes/builders';
import { addDays } from '../dates/calendar-date';
import { evaluateDocuments, isExpiringOrRecentlyExpired } from './document-status';

const TODAY = '2027-01-11';

function evaluateDayCounts(dayCounts) {
  const documents = dayCounts.map((dayCount) =>
    buildDocument({ expiryDate: dayCount === null ? null : addDays(TODAY, dayCount) }),
  );
  return evaluateDocuments(documents, TODAY);
}

test.each([
  [null, 'valid'],
  [91, 'valid'],
  [90, 'expiring'],
  [0, 'expiring'],
  [-1, 'expired'],
])('gives a document that expires in %s days the status %s', (dayCount, expectedStatus) => {
  expect(evaluateDayCounts([dayCount])[0].status).toBe(expectedStatus);
});

test('sorts expiring documents first and expired documents last', () => {
  const items = evaluateDayCounts([-200, null, 400, -3, 40, null, 100, 0]);

  expect(items.map((item) => item.daysUntilExpiry)).toEqual([0, 40, 100, 400, Infinity, Infinity, -3, -200]);
});

test('highlights a document from 90 days before to 90 days after its expiry', () => {
  const items = evaluateDayCounts([91, 90, -90, -91, null]).filter(isExpiringOrRecentlyExpired);

  expect(items.map((item) => item.daysUntilExpiry)).toEqual([90, -90]);
});
