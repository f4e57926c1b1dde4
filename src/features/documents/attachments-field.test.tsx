import { Image } from 'expo-image';
import { fireEvent, screen } from 'expo-router/testing-library';

import { buildDocument } from '../../../test/fakes/builders';
import { FILE_HEADERS, buildAttachmentRow, buildFileBytes, selectFiles } from '../../../test/fakes/sample-attachments';
import { createTestServices } from '../../../test/node/create-test-services';
import { advanceTimers, launchApp } from '../../../test/render-app';
import { press } from '../../../test/user-actions';

const PHOTO = buildFileBytes(FILE_HEADERS.jpeg);
const passport = buildDocument();
const photo = buildAttachmentRow(passport.id);
const pdf = buildAttachmentRow(passport.id, 'application/pdf');

async function openEditor(attachments = [], { hasFiles = true } = {}) {
  const services = await createTestServices({ documents: [passport], attachments });
  if (hasFiles) for (const { localUri } of attachments) services.fileStorage.setBytes(`attachments/${localUri}`, PHOTO);
  await launchApp(services, '/documents');
  await press(/British passport/);
  return services;
}

async function attachFrom(sourceLabel) {
  await press('Add attachment');
  await press(sourceLabel);
}

describe('attaching', () => {
  test.each(['Take a photo', 'Choose photos', 'Choose files'])('"%s" adds a thumbnail', async (sourceLabel) => {
    selectFiles(await openEditor(), { 'front.jpg': PHOTO });

    await attachFrom(sourceLabel);

    expect(screen.getByRole('button', { name: 'Open attachment 1, Photo, 2 KB' })).toBeOnTheScreen();
  });

  test('names a rejected file and keeps the others', async () => {
    selectFiles(await openEditor(), { 'front.jpg': PHOTO, 'back.gif': buildFileBytes(FILE_HEADERS.gif) });

    await attachFrom('Choose files');
    expect(screen.getByText('“back.gif”: not a JPEG, PNG, HEIC or PDF.')).toBeOnTheScreen();
    await press('OK');

    expect(screen.getByText('Attachments · 1 of 10')).toBeOnTheScreen();
  });

  test('states the limit in place of Add at ten attachments', async () => {
    await openEditor(Array.from({ length: 10 }, () => buildAttachmentRow(passport.id)));

    expect(screen.queryByRole('button', { name: 'Add attachment' })).toBeNull();
    expect(screen.getByText(/holds up to 10 files/)).toBeOnTheScreen();
  });

  test.each([
    ['isCameraDenied', 'Take a photo', 'Camera access is off'],
    ['isPhotoLibraryDenied', 'Choose photos', 'Photo access is off'],
  ])('offers the other sources when %s', async (flagName, sourceLabel, expectedText) => {
    (await openEditor()).pickers[flagName] = true;

    await attachFrom(sourceLabel);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: sourceLabel })).toBeNull();
    expect(screen.getByRole('button', { name: 'Choose files' })).toBeOnTheScreen();
  });

  test('links to the system settings after a denial', async () => {
    const { pickers, systemActions } = await openEditor();
    pickers.isCameraDenied = true;
    await attachFrom('Take a photo');

    await press('Open phone settings');

    expect(systemActions.appSettingsOpenCount).toBe(1);
  });

  test('reports a picker that fails', async () => {
    (await openEditor()).pickers.chooseFiles = () => Promise.reject(new Error('camera unavailable'));

    await attachFrom('Take a photo');

    expect(screen.getByText('Couldn’t attach')).toBeOnTheScreen();
  });

  test('discarding an edit leaves only the stored files', async () => {
    const services = await openEditor([photo]);
    selectFiles(services, { 'back.jpg': PHOTO });
    await attachFrom('Choose files');
    await press('Remove attachment 1');
    await press('Remove');

    await press('Back');
    await press('Discard');

    expect([...services.fileStorage.files.keys()]).toEqual([`attachments/${photo.localUri}`]);
  });
});

describe('viewer', () => {
  test('steps to the next attachment', async () => {
    await openEditor([photo, pdf]);
    await press(/^Open attachment 1,/);

    await press('Next attachment');

    expect(screen.getByTestId('pdf-viewer')).toHaveTextContent(`attachments/${pdf.localUri}`);
  });

  test('caches neither the thumbnail nor the full image', async () => {
    await openEditor([photo]);

    await press(/^Open attachment 1,/);

    expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.cachePolicy)).toEqual(['none', 'none']);
  });

  test('explains a missing file', async () => {
    await openEditor([photo], { hasFiles: false });

    await press('Open attachment 1, Photo, missing');

    expect(screen.getByText('This file is missing')).toBeOnTheScreen();
  });

  test('explains a photo that fails to decode', async () => {
    await openEditor([photo]);
    await press(/^Open attachment 1,/);

    fireEvent(screen.getByLabelText('Attached photo'), 'error', { nativeEvent: { error: 'decode failed' } });
    await advanceTimers();

    expect(screen.getByText('This file can’t be opened')).toBeOnTheScreen();
  });

  test.each([
    ['damaged', 'This file can’t be opened'],
    ['password-protected', 'This PDF has a password'],
  ])('explains a %s PDF', async (reason, expectedText) => {
    await openEditor([pdf]);
    await press(/^Open attachment 1,/);

    fireEvent(screen.getByTestId('pdf-viewer'), 'error', reason);
    await advanceTimers();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('removes the shown attachment', async () => {
    const { fileStorage } = await openEditor([photo, pdf]);
    await press(/^Open attachment 2,/);

    await press('Remove attachment');
    await press('Remove');
    await press('Save');

    expect([...fileStorage.files.keys()]).toEqual([`attachments/${photo.localUri}`]);
  });
});
