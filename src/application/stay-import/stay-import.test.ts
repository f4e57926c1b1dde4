import { buildStay } from '../../../test/fakes/builders';
import { createTestServices, launchTestApplication } from '../../../test/node/create-test-services';
import { MAX_IMPORT_BYTE_COUNT } from '../../domain/stay-import/import-limits';
import { getJournal } from '../journal-store';
import { importStays, undoStayImport } from './import-stays';
import { pickImportFile } from './pick-import-file';
import { previewStayImport } from './preview-stay-import';

const TEXT = 'France,2026-03-01,2026-03-07\nItaly,2026-04-10,2026-04-30';
const LONG_TEXT = 'France,1 Mar 2026,7 Mar 2026\n'.repeat(20_000);

async function launchWithFile(bytes, overrides = {}) {
  const services = await createTestServices();
  const application = await launchTestApplication(services);
  const file = { ...services.fileStorage.createPickedFile('trips.csv', bytes), ...overrides };
  services.pickers.chooseFiles = async () => [file];
  return { services, application };
}

async function planImport(application) {
  return (await previewStayImport(application, TEXT)).preview.plan;
}

describe('pickImportFile', () => {
  test('returns the text of the file and keeps no copy', async () => {
    const { services, application } = await launchWithFile(Buffer.from('Köln', 'latin1'));

    const result = await pickImportFile(application);

    expect(result.source).toEqual({ name: 'trips.csv', text: 'Köln' });
    expect([...services.fileStorage.files.keys()]).toEqual([]);
  });

  test.each([
    ['reports', {}],
    ['does not report', { sizeBytes: null }],
  ])('refuses a file past 5 MB unread when the picker %s its size', async (_name, overrides) => {
    const { services, application } = await launchWithFile(new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1), overrides);
    const openReader = jest.spyOn(services.fileStorage, 'openReader');

    const result = await pickImportFile(application);

    expect(result.status).toBe('too-large');
    expect(openReader).not.toHaveBeenCalled();
    expect([...services.fileStorage.files.keys()]).toEqual([]);
  });

  test('keeps no partial copy when storage is full', async () => {
    const { services, application } = await launchWithFile(Buffer.from(TEXT));
    services.fileStorage.availableByteCount = 0;

    await expect(pickImportFile(application)).rejects.toThrow('ENOSPC');

    expect([...services.fileStorage.files.keys()]).toEqual([]);
  });
});

describe('previewStayImport', () => {
  test('reports progress that never decreases', async () => {
    const application = await launchTestApplication(await createTestServices());
    const fractions = [];

    await previewStayImport(application, LONG_TEXT, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions.length).toBeGreaterThan(1);
    expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
  });

  test('stops when it is aborted', async () => {
    const application = await launchTestApplication(await createTestServices());
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    expect(await previewStayImport(application, LONG_TEXT, options)).toBeNull();
  });
});

describe('importStays', () => {
  test('stores the stays for the next launch', async () => {
    const services = await createTestServices();
    const application = await launchTestApplication(services);

    const importedStays = await importStays(application, await planImport(application));

    expect(importedStays.map((stay) => stay.countryCode)).toEqual(['FR', 'IT']);
    expect(getJournal(await launchTestApplication(services)).stays).toEqual(importedStays);
  });

  test('adds nothing when one plan is imported twice', async () => {
    const application = await launchTestApplication(await createTestServices());
    const plan = await planImport(application);

    await Promise.all([importStays(application, plan), importStays(application, plan)]);

    expect(getJournal(application).stays).toHaveLength(2);
  });

  test('is undone without deleting a stay that was skipped as a duplicate', async () => {
    const stays = [buildStay('FR', '2026-03-01', '2026-03-07')];
    const application = await launchTestApplication(await createTestServices({ stays }));
    const importedStays = await importStays(application, await planImport(application));

    await undoStayImport(application, importedStays);

    expect(getJournal(application).stays).toEqual(stays);
  });
});
