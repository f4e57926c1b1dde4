import { screen } from 'expo-router/testing-library';

import { buildDocument } from '../../../test/fakes/builders';
import { renderApp } from '../../../test/render-app';
import { press } from '../../../test/user-actions';

test('opens an expiring document from Home', async () => {
  await renderApp({ documents: [buildDocument({ expiryDate: '2027-02-20' })] });

  await press(/British passport/);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('British passport');
});

test('is absent when every document is valid or expired long ago', async () => {
  await renderApp({ documents: ['2030-01-01', '2026-01-01', null].map((expiryDate) => buildDocument({ expiryDate })) });

  expect(screen.queryByText('Expiring soon')).toBeNull();
});

test('shows four documents and links to the rest', async () => {
  await renderApp({ documents: Array.from({ length: 25 }, () => buildDocument({ expiryDate: '2027-02-20' })) });
  expect(screen.getAllByText('Expires 20 Feb 2027')).toHaveLength(4);

  await press('21 more in Documents');

  expect(screen).toHavePathname('/documents');
});
