import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { readFileBytes, writeFileBytes } from '../files/whole-file';
import { deviceFileStorage } from './device-file-storage';

// jest-expo runs the JavaScript of expo-file-system on the in-memory native module that the package ships.
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));

jest.mock('expo-file-system/legacy', () => ({ copyAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3, 4, 5);
const DRAFT_FILE = { directory: 'drafts', name: 'scan.jpg' };
const STORED_FILE = { directory: 'attachments', name: 'scan.jpg' };

function createFile(...pathSegments) {
  const file = new File(...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  file.write(BYTES);
  return file;
}

function createInboxFile() {
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  const inbox = new Directory(temporaryDirectory, 'app.daymark.journal-Inbox');
  for (const directory of [temporaryDirectory, inbox]) directory.create({ idempotent: true, intermediates: true });
  return createFile(inbox, 'my visa.pdf');
}

afterEach(() => Promise.all([DRAFT_FILE, STORED_FILE].map(deviceFileStorage.deleteFile)));

test('stores files under the directory that is excluded from backups', () => {
  expect(deviceFileStorage.getUri(STORED_FILE)).toBe(`${Paths.document.uri}journal/attachments/scan.jpg`);
});

test('reads a file in chunks and then returns an empty array', async () => {
  await writeFileBytes(deviceFileStorage, STORED_FILE, BYTES);
  const reader = await deviceFileStorage.openReader(STORED_FILE);

  const chunks = [await reader.read(3), await reader.read(3), await reader.read(3)];

  expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2, 3], [4, 5], []]);
});

test('truncates an existing file before writing', async () => {
  await writeFileBytes(deviceFileStorage, STORED_FILE, BYTES);

  await writeFileBytes(deviceFileStorage, STORED_FILE, Uint8Array.of(9));

  expect(await deviceFileStorage.getFileInfo(STORED_FILE)).toMatchObject({ sizeBytes: 1 });
});

test('has no information for a missing file, and ignores its deletion', async () => {
  await deviceFileStorage.deleteFile(STORED_FILE);

  expect(await deviceFileStorage.getFileInfo(STORED_FILE)).toBeNull();
});

test('moves a file over an existing one', async () => {
  await writeFileBytes(deviceFileStorage, DRAFT_FILE, BYTES);
  await writeFileBytes(deviceFileStorage, STORED_FILE, Uint8Array.of(9));

  await deviceFileStorage.moveFile(DRAFT_FILE, STORED_FILE);

  expect(await deviceFileStorage.listFiles('drafts')).toEqual([]);
  expect(await readFileBytes(deviceFileStorage, STORED_FILE, 100)).toEqual(BYTES);
});

test('deletes the copy that the image picker made', async () => {
  const pickedFile = createFile(Paths.cache, 'ImagePicker', '1.jpeg');

  await deviceFileStorage.releasePickedFile(pickedFile.uri);

  expect(pickedFile.exists).toBe(false);
});

test('clears the picker and image caches, and keeps attachments', async () => {
  new Directory(Paths.cache, 'ImagePicker').create({ idempotent: true });
  const pickedFile = createFile(Paths.cache, 'ImagePicker', '1.jpeg');
  await writeFileBytes(deviceFileStorage, STORED_FILE, BYTES);

  await deviceFileStorage.clearCaches();

  expect(pickedFile.exists).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(await deviceFileStorage.listFiles('attachments')).toEqual([STORED_FILE]);
});

if (Platform.OS === 'android') {
  test.each([
    'content://com.android.providers.media.documents/document/image%3A42',
    'file:///storage/emulated/0/DCIM/passport.jpg',
  ])('copies the original at %s and never deletes it', async (uri) => {
    const original = createFile(uri);

    await deviceFileStorage.copyPickedFile(uri, DRAFT_FILE);
    await deviceFileStorage.releasePickedFile(uri);

    expect(original).toMatchObject({ uri, exists: true });
    expect(await readFileBytes(deviceFileStorage, DRAFT_FILE, 100)).toEqual(BYTES);
  });

  test('copies by stream from a provider that reports a size of 0', async () => {
    const uri = 'content://cloud.example/document/7';
    new File(uri).create({ intermediates: true });
    copyAsync.mockImplementationOnce(async ({ to }) => new File(to).write(BYTES));

    await deviceFileStorage.copyPickedFile(uri, DRAFT_FILE);

    expect(await readFileBytes(deviceFileStorage, DRAFT_FILE, 100)).toEqual(BYTES);
  });
}

if (Platform.OS === 'ios') {
  test('copies and then deletes the copy that the document picker made', async () => {
    const pickedFile = createInboxFile();

    await deviceFileStorage.copyPickedFile(pickedFile.uri, DRAFT_FILE);
    await deviceFileStorage.releasePickedFile(pickedFile.uri);

    expect(pickedFile.exists).toBe(false);
    expect(await readFileBytes(deviceFileStorage, DRAFT_FILE, 100)).toEqual(BYTES);
  });

  test('clears unreleased document picker copies, and keeps other temporary files', async () => {
    const pickedFile = createInboxFile();
    const otherFile = createFile(Paths.document.parentDirectory, 'tmp', 'other.tmp');

    await deviceFileStorage.clearCaches();

    expect([pickedFile.exists, otherFile.exists]).toEqual([false, true]);
  });
}
