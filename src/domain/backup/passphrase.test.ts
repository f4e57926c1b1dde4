import { validatePassphrase } from './passphrase';

test.each([
  ['7 letters', 'abcdefg'],
  ['4 emoji that take 8 UTF-16 units', '🧳🧳🧳🧳'],
  ['4 letters with combining accents', 'e\u0301'.repeat(4)],
])('refuses %s as too short', (_name, passphrase) => {
  expect(validatePassphrase({ passphrase, confirmation: passphrase })).toEqual({
    passphrase: 'Use at least 8 characters.',
  });
});

test('accepts 8 characters', () => {
  expect(validatePassphrase({ passphrase: 'abcdefgh', confirmation: 'abcdefgh' })).toEqual({});
});

test('treats composed and decomposed accents as the same passphrase', () => {
  expect(validatePassphrase({ passphrase: 'caf\u00e9 noir', confirmation: 'cafe\u0301 noir' })).toEqual({});
});

test('treats a trailing space as a different passphrase', () => {
  expect(validatePassphrase({ passphrase: 'abcdefgh ', confirmation: 'abcdefgh' })).toEqual({
    confirmation: 'The passphrases don’t match.',
  });
});
