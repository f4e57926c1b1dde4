import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTimers } from './render-app';

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers();
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers();
}

/** Opens the date field whose label starts with `label`, and confirms `date` in the picker. */
export async function pickDate(label, date) {
  await press(new RegExp(`^${label},`));
  await typeText('Date', date);
  await press('Done');
}

/** Chooses `name` in the country list, which must be open. */
export async function pickCountry(name, role = 'radio') {
  await typeText('Search countries', name);
  await press(name, role);
}
