import fc from 'fast-check';

import {
  buildJournal,
  buildPhoto,
  cacheDerivedKeys,
  exportText,
  importText,
  launchWithFiles,
  readUserData,
} from '../../../test/backup/backup-helpers';
import { buildCustomRule, buildDocument, buildStay, buildUsPresenceRule } from '../../../test/fakes/builders';
import { launchTestApplication } from '../../../test/node/create-test-services';
import { decryptBackupText } from '../../../test/node/reference-backup-codec';
import { addDays } from '../../domain/dates/calendar-date';
import { DOCUMENT_KINDS } from '../../domain/documents/document';
import { STAY_TYPES } from '../../domain/stays/stay';

const SEED = 20270111;
const CHUNK_BYTE_COUNT = 192 * 1024;

const textUnit = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom('\n', '\r', '"', '\\', ']}', '\u2028', '\ufeff', ' ', 'a'),
);
const shortText = fc.string({ unit: textUnit, minLength: 1, maxLength: 60 });
const notes = fc.oneof(shortText, fc.string({ unit: textUnit, maxLength: 2000, size: 'max' }), fc.constant(''));
const date = fc.nat(60_000).map((dayCount) => addDays('1900-01-01', dayCount));
const countryCode = fc.constantFrom('FR', 'US', 'XK', 'JP');

const stay = fc
  .tuple(
    countryCode,
    date,
    fc.option(fc.nat(400)),
    fc.record({
      cities: fc.array(shortText),
      stayType: fc.constantFrom(...STAY_TYPES),
      coveredByPermit: fc.boolean(),
      notes,
    }),
  )
  .map(([code, entryDate, nightCount, fields]) =>
    buildStay(code, entryDate, nightCount === null ? null : addDays(entryDate, nightCount), fields),
  );

const photoSize = fc.oneof(
  fc.integer({ min: 1, max: 50 }),
  fc.integer({ min: CHUNK_BYTE_COUNT - 2, max: CHUNK_BYTE_COUNT + 2 }),
  fc.integer({ min: 1, max: 3 * CHUNK_BYTE_COUNT }),
);

const documentWithPhotos = fc
  .tuple(
    fc.record({
      kind: fc.constantFrom(...DOCUMENT_KINDS),
      title: shortText,
      number: shortText,
      expiryDate: fc.option(date),
      notes,
    }),
    fc.array(photoSize, { maxLength: 3 }),
  )
  .map(([fields, sizes]) => {
    const travelDocument = buildDocument(fields);
    const photos = sizes.map((size, index) => buildPhoto(travelDocument.id, `${travelDocument.id}-"${index}"`, size));
    return { travelDocument, photos };
  });

const journal = fc
  .tuple(
    fc.array(stay, { maxLength: 120, size: 'max' }),
    fc.array(documentWithPhotos, { maxLength: 3 }),
    fc.subarray([buildUsPresenceRule(2026), buildCustomRule({ period: { kind: 'rolling', windowDayCount: 365 } })]),
  )
  .map(([stays, wallet, ruleInstances]) => ({
    stays,
    documents: wallet.map(({ travelDocument }) => travelDocument),
    attachments: wallet.flatMap(({ photos }) => photos),
    ruleInstances,
  }));

test('any journal round-trips under any passphrase, and is readable without the app', () =>
  fc.assert(
    fc.asyncProperty(journal, shortText, async (records, passphrase) => {
      const source = await launchWithFiles(records);
      const target = await launchWithFiles();

      const fileText = await exportText(source, passphrase);
      await importText(target, fileText, passphrase);

      expect(readUserData(await launchTestApplication(target.services))).toEqual(readUserData(source));
      expect(JSON.parse(decryptBackupText(fileText, passphrase)).stays).toEqual(readUserData(source).stays);
    }),
    { seed: SEED, numRuns: 20, endOnFailure: true },
  ));

describe.each([
  ['a small file', 40],
  ['a file of several chunks', 400_000],
])('%s', (_name, photoSizeBytes) => {
  let fileText;
  let application;
  let expectedData;
  beforeAll(async () => {
    fileText = await exportText(await launchWithFiles(buildJournal({ photoSizes: [photoSizeBytes] })));
    application = await launchWithFiles(buildJournal({ title: 'Old passport' }));
    cacheDerivedKeys(application.services);
    expectedData = readUserData(application);
  });

  /** Weights the ends of a file, which hold the header, the records and the tag. */
  function createIndexArbitrary(length) {
    return fc.oneof(fc.nat(length - 1), fc.nat(400), fc.integer({ min: length - 40, max: length - 1 }));
  }

  async function expectRefusal(damagedText) {
    expect(await importText(application, damagedText)).toMatch(/^(not-a-backup|undecryptable|invalid-records)$/);
    expect(readUserData(application)).toEqual(expectedData);
  }

  test('is refused after any truncation', () =>
    fc.assert(
      fc.asyncProperty(createIndexArbitrary(fileText.length), (length) => expectRefusal(fileText.slice(0, length))),
      { seed: SEED, numRuns: 150 },
    ));

  test('is refused after any change to a ciphertext byte', () => {
    const envelope = JSON.parse(fileText);
    const ciphertext = Buffer.from(envelope.ciphertext, 'base64');
    return fc.assert(
      fc.asyncProperty(createIndexArbitrary(ciphertext.length), fc.integer({ min: 1, max: 255 }), (index, mask) => {
        const changedBytes = Buffer.from(ciphertext);
        changedBytes[index] ^= mask;
        return expectRefusal(JSON.stringify({ ...envelope, ciphertext: changedBytes.toString('base64') }));
      }),
      { seed: SEED, numRuns: 150 },
    );
  });
});
