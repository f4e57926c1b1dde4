import { screen } from 'expo-router/testing-library';

import { buildDocument } from '../../../test/fakes/builders';
import { readStoredJournal } from '../../../test/read-stored-journal';
import { renderApp } from '../../../test/render-app';
import { pickCountry, pickDate, press, typeText } from '../../../test/user-actions';

async function openNewDocument() {
  const services = await renderApp({ url: '/documents' });
  await press('Add document');
  return services;
}

async function openStoredDocument(overrides) {
  const services = await renderApp({ url: '/documents', documents: [buildDocument(overrides)] });
  await press(/British passport/);
  return services;
}

describe('saving', () => {
  test('stores every field', async () => {
    const services = await openNewDocument();
    await press('Visa', 'radio');
    await press(/^Issued by,/);
    await pickCountry('Japan');
    await typeText('Title', 'Work trip visa');
    await typeText('Number', 'XX0002290');
    await pickDate('Issued', '2026-02-20');
    await pickDate('Expires', '2027-02-20');
    await press('90 days', 'checkbox');
    await typeText('Notes', 'Multiple entry.');

    await press('Save');

    expect((await readStoredJournal(services)).documents).toMatchObject([
      {
        kind: 'visa',
        title: 'Work trip visa',
        issuingCountry: 'JP',
        number: 'XX0002290',
        issueDate: '2026-02-20',
        expiryDate: '2027-02-20',
        reminderOffsetsDays: [30, 7],
        notes: 'Multiple entry.',
      },
    ]);
  });

  test('lists a document without a typed title under the suggested one', async () => {
    await openNewDocument();
    await press(/^Issued by,/);
    await pickCountry('Canada');

    await press('Save');

    expect(screen.getByRole('button', { name: /Canada passport/ })).toBeOnTheScreen();
  });

  test('shows the errors of invalid fields and stores nothing', async () => {
    const services = await openNewDocument();
    await pickDate('Issued', '2027-03-10');
    await pickDate('Expires', '2027-03-05');

    await press('Save');

    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
    expect(screen.getByText('The expiry date is before the issue date.')).toBeOnTheScreen();
    expect((await readStoredJournal(services)).documents).toEqual([]);
  });

  test('keeps the form when the write fails', async () => {
    const services = await openNewDocument();
    await typeText('Title', 'Japan visa');
    services.databaseDriver.failingSqlPattern = /INSERT/;

    await press('Save');
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    await press('OK');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Japan visa');
  });
});

describe('leaving', () => {
  test('asks before discarding changes', async () => {
    await openStoredDocument();
    await typeText('Notes', 'Renew in spring.');

    await press('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('does not ask when a change was reverted', async () => {
    await openStoredDocument();
    await press('30 days', 'checkbox');
    await press('30 days', 'checkbox');

    await press('Back');

    expect(screen).toHavePathname('/documents');
  });
});

describe('number', () => {
  test('is masked until revealed', async () => {
    await openStoredDocument({ number: 'XX0002290' });
    expect(screen.queryByDisplayValue('XX0002290')).toBeNull();

    await press('Show number');

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('XX0002290');
  });

  test('is copied in full while masked', async () => {
    const { systemActions } = await openStoredDocument({ number: 'XX0002290' });

    await press('Copy number');

    expect(systemActions.clipboardText).toBe('XX0002290');
  });

  test('is excluded from keyboard learning and autofill', async () => {
    await openStoredDocument();

    await press(/^Edit number/);

    expect(screen.getByLabelText('Number').props).toMatchObject({
      autoComplete: 'off',
      autoCorrect: false,
      importantForAutofill: 'no',
      keyboardType: 'visible-password',
      textContentType: 'none',
    });
  });
});

describe('reminders', () => {
  test.each([
    ['2027-02-20', 'Next: 21 Jan and 13 Feb, around 9:00.'],
    ['2027-01-18', 'No reminder is left'],
    ['2027-01-10', 'This document has expired, so there are no reminders.'],
    [null, 'Set the expiry date to get reminders.'],
  ])('describes the expiry date %s at noon on 11 January as "%s"', async (expiryDate, expectedText) => {
    await openStoredDocument({ expiryDate });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('lists a reminder dated today before 09:00', async () => {
    const { clock } = await openStoredDocument();
    clock.advanceTo('2027-01-11', 8);

    await pickDate('Expires', '2027-01-18');

    expect(screen.getByText('Next: today, around 9:00.')).toBeOnTheScreen();
  });

  test('adds a typed offset', async () => {
    await openStoredDocument({ expiryDate: '2027-01-15' });
    await press('Add reminder');
    await typeText('Days before expiry', '2');

    await press('Add');

    expect(screen.getByText('Next: 13 Jan, around 9:00.')).toBeOnTheScreen();
  });

  test('rejects an offset over the limit', async () => {
    await openStoredDocument();
    await press('Add reminder');
    await typeText('Days before expiry', '3651');

    await press('Add');

    expect(screen.getByText('Enter a whole number from 0 to 3,650.')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('removes the document after confirmation', async () => {
    await openStoredDocument();
    await press('Delete document');

    await press('Delete');

    expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  });

  test('keeps the document when cancelled', async () => {
    const services = await openStoredDocument();
    await press('Delete document');

    await press('Cancel');

    expect((await readStoredJournal(services)).documents).toHaveLength(1);
  });

  test('explains a link to a deleted document', async () => {
    await renderApp({ url: '/document/deleted' });

    expect(screen.getByText('This document no longer exists')).toBeOnTheScreen();
  });
});
