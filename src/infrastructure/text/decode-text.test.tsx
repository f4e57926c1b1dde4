import { runWithoutBuffer } from '../../../test/run-without-buffer';

const PlatformTextDecoder = TextDecoder;
const { decodeText } = jest.requireActual('./decode-text');

const encodeUtf16 = (text) => Buffer.from(`\uFEFF${text}`, 'utf16le');

const ENCODERS = {
  'UTF-8': (text) => Buffer.from(text),
  'UTF-8 with a byte order mark': (text) => Buffer.from(`\uFEFF${text}`),
  'UTF-16LE': encodeUtf16,
  'UTF-16BE': (text) => encodeUtf16(text).swap16(),
  'Windows-1252': (text) => Buffer.from(text.replace('’', '\x92').replace('Š', '\x8a'), 'latin1'),
};

const CITIES = ['Paris', 'Köln', 'São Paulo', 'Tromsø', 'A Coruña', 'Århus', 'Málaga', 'L’Aquila', 'Šibenik'];

test('runs on a platform whose TextDecoder reads only UTF-8', () => {
  expect(() => new PlatformTextDecoder('utf-16le')).toThrow();
  expect(() => new PlatformTextDecoder('windows-1252')).toThrow();
});

describe.each(Object.entries(ENCODERS))('%s', (_name, encodeText) => {
  test.each(CITIES)('decodes a short file that names %s', (city) => {
    const text = `Country,City,Entry,Exit\nES,${city},2026-01-01,2026-01-05\n`;
    const bytes = new Uint8Array(encodeText(text));

    expect(runWithoutBuffer(() => decodeText(bytes))).toBe(text);
  });
});
