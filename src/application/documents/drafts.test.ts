import { FILE_HEADERS, buildFileBytes, selectFiles } from '../../../test/fakes/sample-attachments';
import { createTestServices, launchTestApplication } from '../../../test/node/create-test-services';
import { addDraftAttachments } from '../../domain/documents/document-draft';
import { pickAttachments } from './attachments';
import { getDraftQueue } from './draft-files';
import { createDraft, persistDraft, restoreDrafts, watchDraft } from './drafts';

const PHOTO = buildFileBytes(FILE_HEADERS.jpeg);

async function setUp() {
  const services = await createTestServices();
  const application = await launchTestApplication(services);
  const waitForQueue = () => getDraftQueue(application)(async () => undefined);
  return {
    services,
    application,
    waitForQueue,
    listPaths: () => [...services.fileStorage.files.keys()],
    async createDraftWithPhoto() {
      services.clock.advanceBy(1);
      const draft = createDraft(application);
      selectFiles(services, { 'front.jpg': PHOTO });
      const { attachments } = await pickAttachments(application, draft, 'camera');
      const updatedDraft = addDraftAttachments(draft, attachments);
      await persistDraft(application, updatedDraft);
      return updatedDraft;
    },
    async restoreAfterRelaunch() {
      await waitForQueue();
      return restoreDrafts(await launchTestApplication(services));
    },
  };
}

test('adds the pending photo to the most recent draft', async () => {
  const { services, createDraftWithPhoto, restoreAfterRelaunch } = await setUp();
  await createDraftWithPhoto();
  await createDraftWithPhoto();
  services.pickers.pendingPhotos = [services.fileStorage.createPickedFile('back.jpg', PHOTO)];

  const { drafts } = await restoreAfterRelaunch();

  expect(drafts.map((draft) => draft.addedAttachments.length)).toEqual([1, 2]);
});

test('keeps the pending photo across a second restart', async () => {
  const { services, createDraftWithPhoto, restoreAfterRelaunch } = await setUp();
  await createDraftWithPhoto();
  services.pickers.pendingPhotos = [services.fileStorage.createPickedFile('back.jpg', PHOTO)];
  await restoreAfterRelaunch();

  expect((await restoreAfterRelaunch()).drafts[0].addedAttachments).toHaveLength(2);
});

test('restores the form when reading the pending photo fails', async () => {
  const { services, createDraftWithPhoto, restoreAfterRelaunch } = await setUp();
  const draft = await createDraftWithPhoto();
  jest.spyOn(services.pickers, 'getPendingPhotos').mockRejectedValue(new Error('failed to read'));

  expect((await restoreAfterRelaunch()).drafts).toEqual([draft]);
});

test('omits an added attachment whose file no longer exists', async () => {
  const { services, listPaths, createDraftWithPhoto, restoreAfterRelaunch } = await setUp();
  await createDraftWithPhoto();
  services.fileStorage.deletePath(listPaths().find((path) => path.endsWith('.jpg')));

  expect((await restoreAfterRelaunch()).drafts[0].addedAttachments).toEqual([]);
});

test('deletes a truncated draft, its files and the picker caches', async () => {
  const { services, listPaths, createDraftWithPhoto, restoreAfterRelaunch } = await setUp();
  const draft = await createDraftWithPhoto();
  services.fileStorage.setBytes(`drafts/${draft.id}.form.json`, new TextEncoder().encode('{"id":'));
  services.fileStorage.createPickedFile('copy.jpg', PHOTO);

  const { drafts } = await restoreAfterRelaunch();

  expect(drafts).toEqual([]);
  expect(listPaths()).toEqual([]);
});

test('persists an unsaved draft when the app enters the background', async () => {
  const { services, application, restoreAfterRelaunch } = await setUp();
  const draft = createDraft(application);
  watchDraft(application, draft.id, () => draft);

  services.appLifecycle.setState('background');

  expect((await restoreAfterRelaunch()).drafts).toEqual([draft]);
});

test('restores nothing for an editor without unsaved changes', async () => {
  const { services, application, restoreAfterRelaunch } = await setUp();
  const draft = createDraft(application);
  watchDraft(application, draft.id, () => null);
  await pickAttachments(application, draft, 'camera');

  services.appLifecycle.setState('background');

  expect((await restoreAfterRelaunch()).drafts).toEqual([]);
});

test('closing one editor keeps the draft of another', async () => {
  const { application, createDraftWithPhoto, restoreAfterRelaunch } = await setUp();
  const firstDraft = await createDraftWithPhoto();
  const secondDraft = await createDraftWithPhoto();

  watchDraft(application, secondDraft.id, () => secondDraft)();

  expect((await restoreAfterRelaunch()).drafts).toEqual([firstDraft]);
});

test('closing the editor during a copy leaves no file', async () => {
  const { services, application, listPaths, waitForQueue } = await setUp();
  const draft = createDraft(application);
  const closeEditor = watchDraft(application, draft.id, () => draft);
  selectFiles(services, { 'front.jpg': PHOTO });
  jest.spyOn(services.fileStorage, 'copyPickedFile').mockImplementation(async (_uri, target) => {
    closeEditor();
    services.fileStorage.setBytes(services.fileStorage.getUri(target), PHOTO);
  });

  await pickAttachments(application, draft, 'files');
  await waitForQueue();

  expect(listPaths()).toEqual([]);
});
