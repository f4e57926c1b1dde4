import type { Page } from 'playwright-core';

import { addDays } from '../../src/domain/dates/calendar-date';
import { MAX_ATTACHMENT_COUNT, MAX_ATTACHMENT_SIZE_BYTES } from '../../src/domain/documents/attachment';
import type { TravelDocument } from '../../src/domain/documents/document';
import { buildDocument } from '../../test/fakes/builders';
import { buildAttachmentRow } from '../../test/fakes/sample-attachments';
import { chooseFiles, failDatabaseWrites, pickDate, press } from '../automation/page-actions';
import { PREVIEW_TODAY } from '../automation/preview-session';
import { type SpecimenFile, createSpecimenPdf, createSpecimenPhoto } from '../automation/specimen-files';
import type { Scene } from './scene';

/** The browser's PDF viewer has no event for its first paint. */
const RENDER_DELAY_MS = 1500;

const VISA = buildDocument({
  id: 'visa',
  kind: 'visa',
  title: 'Japan visa',
  issuingCountry: 'JP',
  number: 'XX0002290',
  issueDate: '2026-02-20',
  expiryDate: '2027-02-20',
  notes: 'Multiple entry.',
});

const LONG_TEXT_FIELDS: Partial<TravelDocument> = {
  kind: 'residence_permit',
  title: 'Temporary residence permit for highly qualified employees and their accompanying family members',
  issuingCountry: 'GS',
  reminderOffsetsDays: [3650, 365, 180, 30, 14, 7, 1, 0],
};

const MIXED_DOCUMENTS = [
  { ...VISA, ...LONG_TEXT_FIELDS },
  buildDocument({ expiryDate: PREVIEW_TODAY }),
  buildDocument({ kind: 'other', title: 'Vaccination card', issuingCountry: '', number: '' }),
  ...[-10, -30, -60, -80].map((dayCount) =>
    buildDocument({ ...VISA, id: `expired${dayCount}`, expiryDate: addDays(PREVIEW_TODAY, dayCount) }),
  ),
];

function buildEditorScene(name: string, prepare?: Scene['prepare'], overrides?: Partial<TravelDocument>): Scene {
  const journal = { documents: [{ ...VISA, ...overrides }] };
  return { name: `documents-${name}`, path: '/document/visa', journal, prepare };
}

async function attachFiles(page: Page, files: SpecimenFile[]): Promise<void> {
  await press(page, 'Add attachment');
  await chooseFiles(page, 'Choose files', files);
  await page.getByText(/^Attachments · /).waitFor();
}

async function attachSpecimens(page: Page): Promise<void> {
  await attachFiles(page, [await createSpecimenPhoto(page), createSpecimenPdf()]);
}

function buildViewerScene(name: string, createFile: (page: Page) => SpecimenFile | Promise<SpecimenFile>): Scene {
  return buildEditorScene(`viewer-${name}`, async (page) => {
    await attachFiles(page, [await createFile(page), createSpecimenPdf()]);
    await press(page, /^Open attachment 1,/);
    await page.waitForTimeout(RENDER_DELAY_MS);
  });
}

async function openUnansweredCamera(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.previewServices.pickers.takePhoto = () => new Promise(() => undefined);
  });
  await press(page, 'Add attachment');
  await press(page, 'Take a photo');
}

export const scenes: Scene[] = [
  { name: 'documents-empty', path: '/documents', journal: {} },
  { name: 'documents-list', path: '/documents', journal: 'sample' },
  { name: 'documents-list-long-text', path: '/documents', journal: { documents: MIXED_DOCUMENTS } },
  { name: 'documents-list-reminders-off', path: '/documents', journal: 'sample', notificationPermission: 'denied' },
  { name: 'documents-home-section', journal: { documents: MIXED_DOCUMENTS } },
  { name: 'documents-not-found', path: '/document/deleted', journal: {} },
  { name: 'documents-editor-new', path: '/document/new', journal: {} },
  {
    name: 'documents-editor-errors',
    path: '/document/new',
    journal: {},
    async prepare(page) {
      await pickDate(page, 'Issued', '2027-03-10');
      await pickDate(page, 'Expires', '2027-03-05');
      await press(page, 'Save');
    },
  },
  buildEditorScene('editor', async (page) => {
    await attachSpecimens(page);
    await page.getByRole('button', { name: 'Add attachment' }).scrollIntoViewIfNeeded();
  }),
  buildEditorScene('editor-date-error', async (page) => {
    await pickDate(page, 'Expires', '2025-03-05');
    await page.getByRole('radio', { name: 'Visa' }).scrollIntoViewIfNeeded();
    await press(page, 'Save');
  }),
  buildEditorScene('editor-long-text', (page) => press(page, 'Show number'), LONG_TEXT_FIELDS),
  buildEditorScene('editor-no-reminder-left', undefined, { expiryDate: addDays(PREVIEW_TODAY, 3) }),
  buildEditorScene('editor-attaching', openUnansweredCamera),
  buildEditorScene('editor-restored', async (page) => {
    await openUnansweredCamera(page);
    await page.getByText('Adding…').waitFor();
    await page.reload();
    await page.getByText('Your unsaved changes were restored.').waitFor();
  }),
  buildEditorScene('editor-full', async (page) => {
    const photo = await createSpecimenPhoto(page);
    await attachFiles(page, Array<SpecimenFile>(MAX_ATTACHMENT_COUNT).fill(photo));
    await page.getByText(/Remove one to add another/).scrollIntoViewIfNeeded();
  }),
  buildEditorScene('country', (page) => press(page, /^Issued by,/)),
  buildEditorScene('add-reminder', async (page) => {
    await press(page, 'Add reminder');
    await press(page, 'Add');
  }),
  buildEditorScene('attach', (page) => press(page, 'Add attachment')),
  buildEditorScene('attach-denied', async (page) => {
    await page.evaluate(() => {
      window.previewServices.pickers.isCameraDenied = true;
    });
    await press(page, 'Add attachment');
    await press(page, 'Take a photo');
  }),
  buildEditorScene('attach-rejected', (page) =>
    attachFiles(page, [
      createSpecimenPdf(),
      { ...createSpecimenPdf(), name: 'All pages.pdf', buffer: Buffer.alloc(MAX_ATTACHMENT_SIZE_BYTES + 1) },
      { name: 'Cover letter.txt', mimeType: 'text/plain', buffer: Buffer.from('Text') },
    ]),
  ),
  buildEditorScene('remove-attachment', async (page) => {
    await attachSpecimens(page);
    await press(page, 'Remove attachment 1');
  }),
  buildEditorScene('delete', (page) => press(page, 'Delete document')),
  buildEditorScene('save-error', async (page) => {
    await failDatabaseWrites(page);
    await press(page, 'Save');
  }),
  buildViewerScene('photo', createSpecimenPhoto),
  buildViewerScene('pdf', () => createSpecimenPdf()),
  buildViewerScene('password', () => createSpecimenPdf('/Encrypt 6 0 R')),
  buildViewerScene('damaged', () => ({ ...createSpecimenPdf(), buffer: Buffer.from('%PDF-1.4') })),
  {
    ...buildEditorScene('viewer-missing', (page) => press(page, /^Open attachment 1,/)),
    journal: { documents: [VISA], attachments: [buildAttachmentRow(VISA.id)] },
  },
];
