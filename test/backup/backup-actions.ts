import { press, typeText } from '../user-actions';
import { PASSPHRASE, offerFile } from './backup-helpers';

/** Submits the form of the export screen, which must be open. */
export async function submitExport(passphrase = PASSPHRASE, confirmation = passphrase) {
  await typeText('Passphrase', passphrase);
  await typeText('Repeat passphrase', confirmation);
  await press('Create backup');
}

/** Picks a file with `content` on the import screen, which must be open. */
export async function chooseBackup(services, content) {
  offerFile(services, content);
  await press('Choose backup file');
}

export async function submitImportPassphrase(passphrase = PASSPHRASE) {
  await typeText('Passphrase', passphrase);
  await press('Open backup');
}
