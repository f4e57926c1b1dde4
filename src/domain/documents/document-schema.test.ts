import { buildDocument } from '../../../test/fakes/builders';
import { validateDocument } from './document-schema';

const TODAY = '2027-01-11';

test.each([
  ['no dates', {}],
  ['no country or number', { issuingCountry: '', number: '' }],
  ['equal dates', { issueDate: TODAY, expiryDate: TODAY }],
  ['the earliest and latest dates', { issueDate: '1900-01-01', expiryDate: '2127-01-11' }],
])('accepts a document with %s', (_description, overrides) => {
  expect(validateDocument(buildDocument(overrides), TODAY)).toEqual({});
});

test.each([
  ['title', 'Enter a title.', { title: '' }],
  ['title', 'A title can be up to 120 characters.', { title: 'a'.repeat(121) }],
  ['number', 'A number can be up to 120 characters.', { number: '1'.repeat(121) }],
  ['notes', 'Notes can be up to 10,000 characters.', { notes: 'a'.repeat(10_001) }],
  ['issueDate', 'Choose a date from 1900 onwards.', { issueDate: '1899-12-31' }],
  ['expiryDate', 'This date is more than 100 years from today.', { expiryDate: '2127-01-12' }],
  ['expiryDate', 'The expiry date is before the issue date.', { issueDate: '2027-03-10', expiryDate: '2027-03-05' }],
])('reports %s: %s', (name, message, overrides) => {
  expect(validateDocument(buildDocument(overrides), TODAY)).toEqual({ [name]: message });
});
