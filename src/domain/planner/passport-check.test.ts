import { buildDocument } from '../../../test/fakes/builders';
import { findPassportProblem } from './passport-check';

const stay = { entryDate: '2027-04-10', exitDate: '2027-04-30' };

test('accepts a passport that expires exactly three months after the exit', () => {
  expect(findPassportProblem([buildDocument({ expiryDate: '2027-07-30' })], stay)).toBeNull();
});

test('reports a passport that expires one day short of three months after the exit', () => {
  expect(findPassportProblem([buildDocument({ expiryDate: '2027-07-29' })], stay)).toMatchObject({
    kind: 'expires_too_early',
    requiredExpiryDate: '2027-07-30',
  });
});

test('accepts a passport that turns ten years old the day after the entry', () => {
  expect(findPassportProblem([buildDocument({ issueDate: '2017-04-11' })], stay)).toBeNull();
});

test('reports an unexpired passport that is ten years old on entry', () => {
  const passport = buildDocument({ issueDate: '2017-04-10', expiryDate: '2028-01-10' });

  expect(findPassportProblem([passport], stay)).toMatchObject({ kind: 'issued_too_early', issueDate: '2017-04-10' });
});

test('accepts a wallet in which one of two passports meets both conditions', () => {
  const passports = [buildDocument({ expiryDate: '2027-05-01' }), buildDocument({ expiryDate: '2033-05-01' })];

  expect(findPassportProblem(passports, stay)).toBeNull();
});

test('reports the newest passport when each one fails a different condition', () => {
  const newestPassport = buildDocument({ issueDate: '2017-03-01', expiryDate: '2027-12-01' });
  const olderPassport = buildDocument({ issueDate: '2022-05-01', expiryDate: '2027-05-01' });

  expect(findPassportProblem([newestPassport, olderPassport], stay).passport).toBe(newestPassport);
});

test('accepts a passport without dates', () => {
  expect(findPassportProblem([buildDocument({ issueDate: null, expiryDate: null })], stay)).toBeNull();
});

test('ignores documents that are not passports', () => {
  expect(findPassportProblem([buildDocument({ kind: 'visa', expiryDate: '2020-01-01' })], stay)).toBeNull();
});

test.each([
  ['2027-07-10', undefined],
  ['2027-07-09', 'expires_too_early'],
])('measures an expiry on %s from the entry of a stay without an exit date', (expiryDate, expectedKind) => {
  const problem = findPassportProblem([buildDocument({ expiryDate })], { ...stay, exitDate: null });

  expect(problem?.kind).toBe(expectedKind);
});
