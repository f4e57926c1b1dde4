import { deflateRawSync } from 'node:zlib';

import {
  PASSPHRASE,
  buildJournal,
  buildPhoto,
  exportText,
  generateBytes,
  importText,
  launchWithFiles,
  offerFile,
  readUserData,
} from '../../../test/backup/backup-helpers';
import { buildDocument, buildSchengenRule, buildStay } from '../../../test/fakes/builders';
import { buildPlaintext, encryptBackupText, encryptDeflatedBytes } from '../../../test/node/reference-backup-codec';
import { chooseBackupFile, stageBackup } from './import-backup';

const stay = buildStay('FR', '2026-03-01', '2026-03-10');
const passport = buildDocument();
const photo = buildPhoto(passport.id, 'photo', 3);
const wallet = { documents: [passport], attachments: [photo] };
const chunk = { attachmentId: 'photo', base64: 'AQID' };

async function expectRefusal(fileContent, expectedFailure) {
  const application = await launchWithFiles(buildJournal());
  const expectedData = readUserData(application);
  expect(await importText(application, fileContent)).toBe(expectedFailure);
  expect(readUserData(application)).toEqual(expectedData);
}

function sortKeys(fileText) {
  const envelope = JSON.parse(fileText);
  return JSON.stringify(envelope, Object.keys(envelope).sort(), 2);
}

describe('outer object', () => {
  let source;
  let fileText;
  beforeAll(async () => {
    // The file spans several reads, so that escapes and base64 groups cross their boundaries.
    source = await launchWithFiles(buildJournal({ photoSizes: [600_001] }));
    fileText = await exportText(source);
  });

  const escapeCharacter = (character) => `\\u00${character.charCodeAt(0).toString(16)}`;

  test.each([
    ['indentation and a final newline', (text) => `${JSON.stringify(JSON.parse(text), null, 2)}\n`],
    ['tabs and CRLF', (text) => JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n')],
    ['spaces before colons', (text) => text.replaceAll('":', '" : ')],
    ['a byte order mark', (text) => `\ufeff${text}`],
    ['escaped slashes', (text) => text.replaceAll('/', '\\/')],
    ['escaped plus and equals signs', (text) => text.replace(/[+=]/g, escapeCharacter)],
    [
      'every ciphertext character escaped',
      (text) => text.replace(/[^"]+"}$/, (end) => end.replace(/[^"}]/g, escapeCharacter)),
    ],
    ['sorted keys', sortKeys],
    ['an added field', (text) => JSON.stringify({ ...JSON.parse(text), comment: 'März' })],
  ])('imports a file saved again with %s', async (_name, saveAgain) => {
    const application = await launchWithFiles();

    expect(await importText(application, saveAgain(fileText))).toBe('restored');
    expect(readUserData(application)).toEqual(readUserData(source));
  });

  test.each([
    ['the same fields', (text) => text.replace('"version":1', '"version":2')],
    ['sorted keys', (text) => sortKeys(text.replace('"version":1', '"version":10'))],
    ['other fields', () => '{"format":"journal-backup","version":2,"kdf":{"name":"argon2id"},"parts":[]}'],
  ])('recognises a newer version with %s when the file is chosen', async (_name, buildText) => {
    const application = await launchWithFiles();
    offerFile(application.services, buildText(fileText));

    expect(await chooseBackupFile(application)).toEqual({ failure: 'newer-version' });
  });

  test.each([
    ['an empty file', () => '', 'not-a-backup'],
    ['a photo', () => generateBytes(10_000), 'not-a-backup'],
    ['the JSON of another app', () => '{"format":"other","version":7,"ciphertext":""}', 'not-a-backup'],
    ['version 0', (text) => text.replace('"version":1', '"version":0'), 'not-a-backup'],
    ['a short IV', (text) => JSON.stringify({ ...JSON.parse(text), iv: 'AAAA' }), 'not-a-backup'],
    ['an empty ciphertext', (text) => JSON.stringify({ ...JSON.parse(text), ciphertext: '' }), 'undecryptable'],
    ['URL-safe base64', (text) => text.slice(0, 200) + text.slice(200).replace('+', '-'), 'undecryptable'],
    ['a missing closing brace', (text) => text.slice(0, -1), 'undecryptable'],
    ['two concatenated backups', (text) => text + text, 'undecryptable'],
  ])('refuses %s', (_name, buildContent, expectedFailure) => expectRefusal(buildContent(fileText), expectedFailure));

  test('refuses a wrong passphrase without reading the rest of the file', async () => {
    const application = await launchWithFiles();
    offerFile(application.services, fileText);
    await chooseBackupFile(application);
    let progress = 0;

    const result = await stageBackup(application, { passphrase: 'wrong', onProgress: (value) => (progress = value) });

    expect(result).toEqual({ failure: 'undecryptable' });
    expect(progress).toBeLessThan(0.5);
  });
});

test.each([
  ['an unknown country', { stays: [{ ...stay, countryCode: 'ZZ' }] }],
  ['reversed dates', { stays: [{ ...stay, exitDate: '2026-02-01' }] }],
  ['notes past the limit', { stays: [{ ...stay, notes: 'x'.repeat(10_001) }] }],
  ['a duplicate id', { stays: [stay, stay] }],
  ['a missing collection', { documents: undefined }],
  ['an unknown template', { ruleInstances: [{ ...buildSchengenRule(), templateKey: 'other' }] }],
  ['two instances of a built-in template', { ruleInstances: [buildSchengenRule(), buildSchengenRule({ id: 'copy' })] }],
  ['an attachment without its document', { attachments: [photo] }],
  ['an attachment over 15 MB', { ...wallet, attachments: [{ ...photo, sizeBytes: 15 * 2 ** 20 + 1 }] }],
  ['an unsupported attachment type', { ...wallet, attachments: [{ ...photo, mimeType: 'text/html' }] }],
  ['11 attachments on a document', buildJournal({ photoSizes: Array(11).fill(3) })],
])('refuses records with %s', (_name, records) =>
  expectRefusal(encryptBackupText(buildPlaintext(records), PASSPHRASE), 'invalid-records'),
);

test.each([
  ['bad JSON', '{"stays":[,'],
  ['no chunk for an attachment', buildPlaintext(wallet)],
  ['too few bytes for an attachment', buildPlaintext(wallet, [{ ...chunk, base64: 'AQI=' }])],
  ['too many bytes for an attachment', buildPlaintext(wallet, [{ ...chunk, base64: 'AQIDBA==' }])],
  ['an empty chunk', buildPlaintext(wallet, [{ ...chunk, base64: '' }, chunk])],
  ['a surplus chunk', buildPlaintext(wallet, [chunk, chunk])],
  ['a chunk of another attachment', buildPlaintext(wallet, [{ ...chunk, attachmentId: 'other' }])],
  ['a chunk that is not base64', buildPlaintext(wallet, [{ ...chunk, base64: 'AQ!ID' }])],
  [
    'an oversized chunk line',
    buildPlaintext({ ...wallet, attachments: [{ ...photo, sizeBytes: 375_000 }] }, [
      { ...chunk, base64: 'A'.repeat(500_000) },
    ]),
  ],
  ['no closing line', buildPlaintext(wallet, [chunk]).slice(0, -2)],
  ['text after the closing line', `${buildPlaintext(wallet, [chunk])}\nmore`],
])('refuses a plaintext with %s', (_name, plaintext) =>
  expectRefusal(encryptBackupText(plaintext, PASSPHRASE), 'undecryptable'),
);

test('refuses records that inflate past 64 MB', () =>
  expectRefusal(encryptBackupText(' '.repeat(64 * 2 ** 20) + buildPlaintext({}), PASSPHRASE), 'too-large'));

test('refuses a long run of data after the DEFLATE stream', () => {
  const bytes = Buffer.concat([deflateRawSync(buildPlaintext({})), Buffer.alloc(1_000_000)]);

  return expectRefusal(encryptDeflatedBytes(bytes, PASSPHRASE), 'undecryptable');
});

test('restores a stay that starts more than a year ahead', async () => {
  const plaintext = buildPlaintext({ stays: [buildStay('FR', '2035-01-01', null)] });

  expect(await importText(await launchWithFiles(), encryptBackupText(plaintext, PASSPHRASE))).toBe('restored');
});
