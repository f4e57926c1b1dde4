import { FILE_HEADERS, buildFileBytes } from '../../../test/fakes/sample-attachments';
import { FILE_HEADER_BYTE_COUNT, detectMimeType } from './detect-mime-type';

test.each([
  ['a JPEG', 'image/jpeg', FILE_HEADERS.jpeg],
  ['a PNG', 'image/png', FILE_HEADERS.png],
  ['a HEIC', 'image/heic', FILE_HEADERS.heic],
  ['a HEIC with the major brand mif1', 'image/heic', '\0\0\0\x18ftypmif1\0\0\0\0mif1heic'],
  ['a PDF', 'application/pdf', FILE_HEADERS.pdf],
  ['a PDF after a byte order mark and blank lines', 'application/pdf', '\xef\xbb\xbf\r\n\r\n%PDF-1.4'],
  ['a GIF', null, FILE_HEADERS.gif],
  ['a WebP', null, 'RIFF\0\0\0\0WEBPVP8 '],
  ['an AVIF', null, '\0\0\0\x1cftypavif\0\0\0\0avifmif1miaf'],
  ['an MP4 with a HEIC brand outside its ftyp box', null, '\0\0\0\x14ftypisom\0\0\0\0mp41heic'],
])('detects %s as %s', (_description, expectedMimeType, header) => {
  expect(detectMimeType(buildFileBytes(header, FILE_HEADER_BYTE_COUNT))).toBe(expectedMimeType);
});

test('returns null for a file that ends within a signature', () => {
  expect(detectMimeType(Uint8Array.of(0xff, 0xd8))).toBeNull();
});
