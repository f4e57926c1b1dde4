import { buildDocument } from '../../../test/fakes/builders';
import { FILE_HEADERS, buildAttachmentRow, buildFileBytes, selectFiles } from '../../../test/fakes/sample-attachments';
import { createTestServices, launchTestApplication } from '../../../test/node/create-test-services';
import { MAX_ATTACHMENT_SIZE_BYTES } from '../../domain/documents/attachment';
import { getSystemUiStore } from '../system-ui';
import { pickAttachments } from './attachments';
import { createDraft } from './drafts';

const PHOTO = buildFileBytes(FILE_HEADERS.jpeg);

async function setUp(storedAttachmentCount = 0) {
  const passport = buildDocument();
  const attachments = Array.from({ length: storedAttachmentCount }, () => buildAttachmentRow(passport.id));
  const services = await createTestServices({ documents: [passport], attachments });
  const application = await launchTestApplication(services);
  const draft = createDraft(application, passport);
  return {
    services,
    application,
    pick: (source = 'files') => pickAttachments(application, draft, source),
    listCopies: () => [...services.fileStorage.files.keys()].filter((path) => !path.endsWith('.json')),
  };
}

test('takes the type, size and extension from the copied bytes', async () => {
  const { services, pick } = await setUp();
  selectFiles(services, { 'photo.jpeg': buildFileBytes(FILE_HEADERS.heic, 5000) });

  const { attachments } = await pick('photos');

  expect(attachments).toMatchObject([
    { mimeType: 'image/heic', sizeBytes: 5000, localUri: `${attachments[0].id}.heic` },
  ]);
});

test('accepts a file of exactly 15 MB', async () => {
  const { services, pick } = await setUp();
  selectFiles(services, { 'scan.pdf': buildFileBytes(FILE_HEADERS.pdf, MAX_ATTACHMENT_SIZE_BYTES) });

  expect((await pick()).attachments).toHaveLength(1);
});

test.each([
  ['too-large', buildFileBytes(FILE_HEADERS.pdf, MAX_ATTACHMENT_SIZE_BYTES + 1)],
  ['unsupported-type', buildFileBytes(FILE_HEADERS.gif)],
  ['empty', new Uint8Array()],
])('rejects a file as %s and keeps only the others', async (reason, bytes) => {
  const { services, pick, listCopies } = await setUp();
  selectFiles(services, { 'front.jpg': PHOTO, 'scan.pdf': bytes, 'back.jpg': PHOTO });

  const { attachments, rejectedFiles } = await pick();

  expect(rejectedFiles).toEqual([{ name: 'scan.pdf', reason }]);
  expect(attachments).toHaveLength(2);
  expect(listCopies()).toEqual(attachments.map(({ localUri }) => expect.stringContaining(localUri)));
});

test('rejects a file whose reported size is over the limit without copying it', async () => {
  const { services, pick } = await setUp();
  const copyPickedFile = jest.spyOn(services.fileStorage, 'copyPickedFile');
  services.pickers.chooseFiles = async () => [{ uri: 'content://video', name: 'video.pdf', sizeBytes: 4e9 }];

  await pick();

  expect(copyPickedFile).not.toHaveBeenCalled();
});

test('rejects an oversized file whose size the picker does not report', async () => {
  const { services, pick, listCopies } = await setUp();
  const bytes = buildFileBytes(FILE_HEADERS.png, MAX_ATTACHMENT_SIZE_BYTES + 1);
  services.pickers.chooseFiles = async () => [
    { ...services.fileStorage.createPickedFile('scan.png', bytes), sizeBytes: null },
  ];

  expect((await pick()).rejectedFiles).toEqual([{ name: 'scan.png', reason: 'too-large' }]);
  expect(listCopies()).toEqual([]);
});

test('rejects the eleventh file, not counting rejected ones', async () => {
  const { services, pick } = await setUp(9);
  selectFiles(services, { 'a.gif': buildFileBytes(FILE_HEADERS.gif), 'tenth.jpg': PHOTO, 'eleventh.jpg': PHOTO });

  const { attachments, rejectedFiles } = await pick();

  expect(attachments).toHaveLength(1);
  expect(rejectedFiles.at(-1)).toEqual({ name: 'eleventh.jpg', reason: 'too-many' });
});

test('limits the photo picker to the remaining attachment count', async () => {
  const { services, pick } = await setUp(7);
  const pickPhotos = jest.spyOn(services.pickers, 'pickPhotos');

  await pick('photos');

  expect(pickPhotos).toHaveBeenCalledWith(3);
});

test('leaves no attachment and no file when the copy fails', async () => {
  const { services, pick, listCopies } = await setUp();
  services.fileStorage.availableByteCount = 0;
  selectFiles(services, { 'front.jpg': PHOTO });

  expect(await pick()).toEqual({ attachments: [], rejectedFiles: [{ name: 'front.jpg', reason: 'copy-failed' }] });
  expect(listCopies()).toEqual([]);
});

test('counts an open picker as system UI', async () => {
  const { services, application, pick } = await setUp();
  let openCount = 0;
  services.pickers.chooseFiles = async () => {
    ({ openCount } = getSystemUiStore(application).getState());
    return [];
  };

  await pick('camera');

  expect(openCount).toBe(1);
});
