import { buildDocument } from '../../../test/fakes/builders';
import { FILE_HEADERS, buildAttachmentRow, buildFileBytes, selectFiles } from '../../../test/fakes/sample-attachments';
import { createTestServices, launchTestApplication } from '../../../test/node/create-test-services';
import { addDraftAttachments, removeDraftAttachment } from '../../domain/documents/document-draft';
import { getJournal } from '../journal-store';
import { pickAttachments } from './attachments';
import { deleteDocument } from './delete-document';
import { createDraft } from './drafts';
import { saveDocument } from './save-document';

const PHOTO = buildFileBytes(FILE_HEADERS.jpeg);
const passport = buildDocument();
const scan = buildAttachmentRow(passport.id);
const SCAN_PATH = `attachments/${scan.localUri}`;

async function setUp() {
  const services = await createTestServices({ documents: [passport], attachments: [scan] });
  services.fileStorage.setBytes(SCAN_PATH, PHOTO);
  const application = await launchTestApplication(services);
  return {
    services,
    application,
    listPaths: () => [...services.fileStorage.files.keys()],
    async createDraftWithPhotos(photoCount) {
      const draft = createDraft(application, passport);
      selectFiles(services, Object.fromEntries(Array.from({ length: photoCount }, (_, index) => [index, PHOTO])));
      return addDraftAttachments(draft, (await pickAttachments(application, draft, 'photos')).attachments);
    },
  };
}

describe('saveDocument', () => {
  test('keeps an added attachment and its bytes across a relaunch', async () => {
    const { services, application, createDraftWithPhotos } = await setUp();
    const draft = await createDraftWithPhotos(1);

    await saveDocument(application, draft);

    const { attachments } = getJournal(await launchTestApplication(services));
    expect(attachments).toEqual([scan, ...draft.addedAttachments]);
    expect(services.fileStorage.getBytes(`attachments/${attachments[1].localUri}`)).toEqual(PHOTO);
  });

  test('leaves only the files that a row references', async () => {
    const { application, listPaths, createDraftWithPhotos } = await setUp();
    const draft = await createDraftWithPhotos(2);
    const [removedPhoto, keptPhoto] = draft.addedAttachments;

    await saveDocument(application, removeDraftAttachment(removeDraftAttachment(draft, scan.id), removedPhoto.id));

    expect(getJournal(application).attachments).toEqual([keptPhoto]);
    expect(listPaths()).toEqual([`attachments/${keptPhoto.localUri}`]);
  });

  test('keeps createdAt and sets updatedAt on an edit', async () => {
    const { services, application } = await setUp();

    await saveDocument(application, createDraft(application, passport));

    expect(getJournal(application).documents).toEqual([{ ...passport, updatedAt: services.clock.timestamp }]);
  });

  test('rejects invalid fields', async () => {
    const { application } = await setUp();

    await expect(saveDocument(application, createDraft(application))).rejects.toThrow('invalid values: title');
  });

  test('changes no stored row or file when the transaction fails', async () => {
    const { services, application, listPaths, createDraftWithPhotos } = await setUp();
    const draft = removeDraftAttachment(await createDraftWithPhotos(1), scan.id);
    services.databaseDriver.failingSqlPattern = /INSERT INTO attachments/;

    await expect(saveDocument(application, draft)).rejects.toThrow('disk is full');

    expect(getJournal(application).attachments).toEqual([scan]);
    expect(listPaths().filter((path) => path.startsWith('attachments/'))).toEqual([SCAN_PATH]);
  });

  test('saves the same draft after a failed attempt', async () => {
    const { services, application, listPaths, createDraftWithPhotos } = await setUp();
    const draft = await createDraftWithPhotos(2);
    services.databaseDriver.failingSqlPattern = /INSERT/;
    await saveDocument(application, draft).catch(() => undefined);
    services.databaseDriver.failingSqlPattern = null;

    await saveDocument(application, draft);

    expect(listPaths()).toEqual([scan, ...draft.addedAttachments].map(({ localUri }) => `attachments/${localUri}`));
  });

  test('rejects a draft that exceeds the attachment limit together with another editor', async () => {
    const { application, createDraftWithPhotos } = await setUp();
    const firstDraft = await createDraftWithPhotos(5);
    const secondDraft = await createDraftWithPhotos(5);
    await saveDocument(application, firstDraft);

    await expect(saveDocument(application, secondDraft)).rejects.toThrow('received 11');
  });
});

describe('deleteDocument', () => {
  test('deletes its rows, files and cached copies', async () => {
    const { services, application, listPaths } = await setUp();
    services.fileStorage.createPickedFile('copy.jpg', PHOTO);

    await deleteDocument(application, passport.id);

    expect(getJournal(application)).toMatchObject({ documents: [], attachments: [] });
    expect(listPaths()).toEqual([]);
  });

  test('keeps the attachments of other documents', async () => {
    const { application, listPaths } = await setUp();
    const draft = createDraft(application);
    await saveDocument(application, { ...draft, fields: { ...draft.fields, title: 'Visa' } });

    await deleteDocument(application, draft.documentId);

    expect(getJournal(application)).toMatchObject({ documents: [passport], attachments: [scan] });
    expect(listPaths()).toEqual([SCAN_PATH]);
  });

  test('keeps the files when the transaction fails', async () => {
    const { services, application, listPaths } = await setUp();
    services.databaseDriver.failingSqlPattern = /DELETE/;

    await expect(deleteDocument(application, passport.id)).rejects.toThrow('disk is full');

    expect(listPaths()).toEqual([SCAN_PATH]);
  });
});
