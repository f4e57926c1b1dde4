import { redirectExternalLink } from './redirect-external-link';

test.each([
  ['daymark://timeline', '/timeline'],
  ['daymark:///documents/', '/documents/'],
  ['daymark://stay/new?countryCode=FR', '/stay/new?countryCode=FR'],
  ['/backup/export', '/backup/export'],
])('opens %s as %s', (path, expectedPath) => {
  expect(redirectExternalLink({ path, initial: false })).toBe(expectedPath);
});

const UNSUPPORTED_LINKS = ['daymark://backup/export', 'daymark://timeline/../settings', 'daymark://', 'file:///a.pdf'];

test.each(UNSUPPORTED_LINKS)('opens Home when %s launches the app', (path) => {
  expect(redirectExternalLink({ path, initial: true })).toBe('/');
});

test.each(UNSUPPORTED_LINKS)('ignores %s while the app is running', (path) => {
  expect(redirectExternalLink({ path, initial: false })).toBeNull();
});
