import { chooseFiles, press, typeText } from '../../dev/automation/page-actions';
import { SPECIMEN_PHOTO_WIDTH, createSpecimenPhoto } from '../../dev/automation/specimen-files';
import { setUpPreviewSession } from './set-up-preview-session';

const openPage = setUpPreviewSession();

async function openEditorWithPhoto() {
  const preview = await openPage({ path: '/documents', journal: {} });
  const { page } = preview;
  await press(page, 'Add document');
  await typeText(page, 'Title', 'Japan visa');
  await press(page, 'Add attachment');
  await chooseFiles(page, 'Choose photos', [await createSpecimenPhoto(page)]);
  await page.getByText('Attachments · 1 of 10').waitFor();
  return preview;
}

async function openPhoto(page) {
  await press(page, /^Open attachment 1, Photo/);
  const photo = page.getByRole('img', { name: 'Attached photo' });
  await photo.evaluate((image) => image.decode());
  return photo;
}

test('shows an attached photo after a restart', async () => {
  const { page, errors, externalRequests } = await openEditorWithPhoto();
  await press(page, 'Save');
  await page.getByRole('button', { name: /Japan visa/ }).waitFor();

  await page.reload();
  await press(page, /Japan visa/);
  const photo = await openPhoto(page);

  expect(await photo.evaluate((image) => image.naturalWidth)).toBe(SPECIMEN_PHOTO_WIDTH);
  expect([...errors, ...externalRequests]).toEqual([]);
});

test('enlarges a photo with a pinch', async () => {
  const { page } = await openEditorWithPhoto();
  const photo = await openPhoto(page);
  const initialWidth = (await photo.boundingBox()).width;
  const devTools = await page.context().newCDPSession(page);

  for (let distance = 20; distance <= 120; distance += 10) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: distance === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-distance, distance].map((offset, id) => ({ id, x: 195 + offset, y: 420 })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.evaluate(() => new Promise(requestAnimationFrame));

  expect((await photo.boundingBox()).width).toBeGreaterThan(initialWidth * 2);
});
