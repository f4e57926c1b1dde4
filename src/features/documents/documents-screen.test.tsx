import { screen } from 'expo-router/testing-library';

import { buildDocument } from '../../../test/fakes/builders';
import { createTestServices } from '../../../test/node/create-test-services';
import { advanceTimers, launchApp, renderApp } from '../../../test/render-app';
import { press } from '../../../test/user-actions';

test('opens the editor from the empty state', async () => {
  await renderApp({ url: '/documents' });

  await press('Add a passport or visa');

  expect(screen.getByRole('heading', { name: 'New document' })).toBeOnTheScreen();
});

test('lists each document with its type, country, status and expiry, expiring first', async () => {
  const documents = [
    buildDocument({ title: 'Permit', kind: 'other', issuingCountry: '', expiryDate: '2026-09-16' }),
    buildDocument({ title: 'My passport' }),
    buildDocument({ title: 'My visa', kind: 'visa', issuingCountry: 'JP', expiryDate: '2027-02-20' }),
  ];

  await renderApp({ url: '/documents', documents });

  const [visa, passport, permit] = screen.getAllByRole('button', { name: /Valid|Expir/ });
  expect(visa).toHaveTextContent(/Visa · Japan.*Expiring · 40 days.*My visa.*Expires 20 Feb 2027/);
  expect(passport).toHaveTextContent(/Passport · United Kingdom.*Valid.*My passport.*No expiry date/);
  expect(permit).toHaveTextContent(/Other.*Expired.*Permit.*Expired 16 Sep 2026/);
});

test('masks the number', async () => {
  await renderApp({ url: '/documents', documents: [buildDocument({ number: 'XX0002290' })] });

  expect(screen.getByText('•••• 2290')).toBeOnTheScreen();
  expect(screen.queryByText(/XX000/)).toBeNull();
});

test('marks a document as expired after midnight', async () => {
  const { clock } = await renderApp({ url: '/documents', documents: [buildDocument({ expiryDate: '2027-01-11' })] });

  clock.advanceTo('2027-01-12', 0);
  await advanceTimers(60_000);

  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

test('mounts only the visible cards of a long list', async () => {
  await renderApp({ url: '/documents', documents: Array.from({ length: 200 }, () => buildDocument()) });

  expect(screen.getByText('200 documents')).toBeOnTheScreen();
  expect(screen.getAllByText('British passport').length).toBeLessThan(30);
});

test('shows the banner while reminders are off', async () => {
  const services = await createTestServices({ documents: [buildDocument({ expiryDate: '2027-02-20' })] });
  services.reminderScheduler.permissionStatus = 'denied';

  await launchApp(services, '/documents');

  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
});
