import { buildCustomRule, buildDocument, buildStay } from '../../../test/fakes/builders';
import { createTestServices, launchTestApplication } from '../../../test/node/create-test-services';
import { commitChanges, getJournal } from '../../application/journal-store';

async function readBack(seed) {
  return getJournal(await launchTestApplication(await createTestServices(seed)));
}

test('reads back every field of each entity', async () => {
  const seed = {
    stays: [buildStay('DE', '2026-01-01', null, { cities: ['Köln', '東京'], coveredByPermit: true })],
    documents: [buildDocument({ id: 'passport', expiryDate: '2030-01-01' })],
    attachments: [
      {
        id: 'scan',
        documentId: 'passport',
        localUri: 'a.jpg',
        mimeType: 'image/jpeg',
        sizeBytes: 3,
        createdAt: 1_800_000_000_000,
      },
    ],
    ruleInstances: [buildCustomRule({ period: { kind: 'rolling', windowDayCount: 180 } }, { enabled: false })],
  };

  expect(await readBack(seed)).toMatchObject(seed);
});

test.each(["'); DROP TABLE stays; --", '{"a": [1]}', '007', 'null', 'a\u0000b', 'line\r\nbreak \\ "quote" 🛂'])(
  'stores the text %j unchanged',
  async (notes) => {
    const journal = await readBack({
      stays: [buildStay('FR', '2026-01-01', '2026-01-02', { notes, cities: [notes] })],
    });

    expect(journal.stays[0]).toMatchObject({ notes, cities: [notes] });
  },
);

test('rolls back every change of a commit when one statement fails', async () => {
  const services = await createTestServices();
  const application = await launchTestApplication(services);
  services.databaseDriver.failingSqlPattern = /INTO documents/;

  const commit = commitChanges(application, () => ({
    stays: { upserted: [buildStay('FR', '2026-01-01', null)] },
    documents: { upserted: [buildDocument()] },
  }));

  await expect(commit).rejects.toThrow('disk is full');
  expect(getJournal(application).stays).toEqual([]);
  expect(getJournal(await launchTestApplication(services)).stays).toEqual([]);
});

test('rejects an attachment whose document does not exist', async () => {
  const application = await launchTestApplication(await createTestServices());
  const attachment = {
    id: 'scan',
    documentId: 'missing',
    localUri: 'a.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 3,
    createdAt: 1,
  };

  await expect(commitChanges(application, () => ({ attachments: { upserted: [attachment] } }))).rejects.toThrow(
    'FOREIGN KEY',
  );
});

test('applies overlapping commits in call order', async () => {
  const services = await createTestServices();
  const application = await launchTestApplication(services);
  const stay = buildStay('FR', '2026-01-01', null);

  await Promise.all([
    commitChanges(application, () => ({ stays: { upserted: [stay] } })),
    commitChanges(application, ({ stays }) => ({ stays: { upserted: [{ ...stays[0], exitDate: '2026-01-05' }] } })),
  ]);

  expect(getJournal(await launchTestApplication(services)).stays).toEqual([{ ...stay, exitDate: '2026-01-05' }]);
});
