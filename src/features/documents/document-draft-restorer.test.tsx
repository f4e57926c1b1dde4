import { act, cleanupAsync, screen } from 'expo-router/testing-library';

import { buildDocument } from '../../../test/fakes/builders';
import { FILE_HEADERS, buildFileBytes } from '../../../test/fakes/sample-attachments';
import { enterPin, renderUnlockedApp } from '../../../test/lock-actions';
import { launchApp, renderApp } from '../../../test/render-app';
import { press, typeText } from '../../../test/user-actions';

/** Opens the camera, and destroys the activity before it returns a photo of `header`'s format. */
async function interruptCamera(services, header = FILE_HEADERS.jpeg) {
  services.pickers.chooseFiles = () => new Promise(() => undefined);
  await press('Add attachment');
  await press('Take a photo');
  act(() => services.appLifecycle.setState('background'));
  await cleanupAsync();
  services.pickers.pendingPhotos = [services.fileStorage.createPickedFile('photo.jpg', buildFileBytes(header))];
  services.appLifecycle.setState('active');
}

test('reopens a new document with its text and the photo', async () => {
  const services = await renderApp({ url: '/document/new' });
  await typeText('Title', 'Japan visa');
  await interruptCamera(services);

  await launchApp(services);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Japan visa');
  expect(screen.getByText('Attachments · 1 of 10')).toBeOnTheScreen();
});

test('saves a restored edit to the same document', async () => {
  const services = await renderApp({ url: '/document/passport', documents: [buildDocument({ id: 'passport' })] });
  await interruptCamera(services);
  await launchApp(services);

  await press('Save');
  await launchApp(services, '/document/passport');

  expect(screen.getByRole('button', { name: 'Open attachment 1, Photo, 2 KB' })).toBeOnTheScreen();
  expect(screen.queryByText('Your unsaved changes were restored.')).toBeNull();
});

test('waits for the unlock before it collects the photo', async () => {
  const services = await renderUnlockedApp({ url: '/document/new' });
  await interruptCamera(services);
  await launchApp(services);
  expect(services.pickers.pendingPhotos).toHaveLength(1);

  await enterPin();

  expect(screen.getByText('Attachments · 1 of 10')).toBeOnTheScreen();
});

test('leaves no file when a restored draft is discarded', async () => {
  const services = await renderApp({ url: '/document/new' });
  await interruptCamera(services);
  await launchApp(services);

  await press('Back');
  await press('Discard');

  expect(services.fileStorage.files.size).toBe(0);
});

test('reports a pending photo that is rejected', async () => {
  const services = await renderApp({ url: '/document/new' });
  await interruptCamera(services, FILE_HEADERS.gif);

  await launchApp(services);

  expect(screen.getByText('1 file wasn’t attached')).toBeOnTheScreen();
});
