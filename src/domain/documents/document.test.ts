import { buildDocument } from '../../../test/fakes/builders';
import { maskDocumentNumber, normalizeDocumentFields } from './document';

test.each([
  ['XX0002290', '•••• 2290'],
  ['12 345 678 9', '•••• 6789'],
  ['AB1234', '•••• 234'],
  ['1234', '•••• 34'],
  ['7', '••••'],
])('masks %s as %s', (number, expectedText) => {
  expect(maskDocumentNumber(number)).toBe(expectedText);
});

test.each([
  ['visa', 'JP', 'Japan visa'],
  ['id_card', 'DE', 'Germany ID card'],
  ['other', 'JP', ''],
  ['passport', '', ''],
])('replaces the blank title of a %s from "%s" with "%s"', (kind, issuingCountry, expectedTitle) => {
  expect(normalizeDocumentFields(buildDocument({ kind, issuingCountry, title: ' ' })).title).toBe(expectedTitle);
});

test('trims the text fields', () => {
  const fields = normalizeDocumentFields(buildDocument({ title: ' Visa ', number: ' 12 34\n', notes: 'Note\n' }));

  expect(fields).toMatchObject({ title: 'Visa', number: '12 34', notes: 'Note' });
});
