import { buildReminderId, parseReminderId } from './reminder-id';

test('parses an id whose sourceId contains colons', () => {
  const key = { sourceType: 'document', date: '2027-01-21', threshold: '0', sourceId: 'urn:uuid:1' };

  expect(parseReminderId(buildReminderId(key))).toEqual(key);
});

test.each(['', 'stay:2027-01-21:30:1', 'rule:2027-01-21:red'])('returns null for %j', (id) => {
  expect(parseReminderId(id)).toBeNull();
});
