import type { BackupFailure } from '../../application/backup/backup-result';
import { MAX_RECORDS_SIZE_BYTES } from '../../domain/backup/backup-records';
import { formatByteCount } from '../../domain/text/format-quantity';

export interface FailureMessage {
  title: string;
  message: string;
}

const DECRYPTION_TITLE = 'Could not decrypt backup';
const NO_SPACE_TITLE = 'Not enough storage';
const RECORDS_LIMIT = formatByteCount(MAX_RECORDS_SIZE_BYTES);

export function describeExportFailure(failure: BackupFailure): FailureMessage {
  switch (failure) {
    case 'no-space':
      return { title: NO_SPACE_TITLE, message: 'Free up space on this phone, then export again.' };
    case 'too-large':
      return {
        title: 'Too much text for one backup',
        message: `A backup holds up to ${RECORDS_LIMIT} of text. Shorten your longest notes, then export again.`,
      };
    case 'unverified':
      return {
        title: 'Couldn’t verify the backup',
        message: 'The file didn’t read back correctly, so it wasn’t kept. Your journal is unchanged. Try again.',
      };
    default:
      return {
        title: 'Couldn’t create the backup',
        message: 'Your journal is unchanged. Check that your phone has free storage, then try again.',
      };
  }
}

export function describeImportFailure(failure: BackupFailure): FailureMessage {
  switch (failure) {
    case 'newer-version':
      return {
        title: 'Update the app to import',
        message: 'This backup is from a newer version of Daymark. Nothing was changed.',
      };
    case 'not-a-backup':
      return {
        title: DECRYPTION_TITLE,
        message: 'This file isn’t a Daymark backup, or it’s damaged. Nothing was changed.',
      };
    case 'undecryptable':
      return {
        title: DECRYPTION_TITLE,
        message: 'The passphrase is wrong, or the file is damaged or incomplete. Nothing was changed.',
      };
    case 'invalid-records':
      return {
        title: DECRYPTION_TITLE,
        message: 'Some of its records are damaged or past Daymark’s limits. Nothing was changed.',
      };
    case 'too-large':
      return {
        title: 'This backup is too large',
        message: `It holds more than ${RECORDS_LIMIT} of text. Nothing was changed.`,
      };
    case 'no-space':
      return { title: NO_SPACE_TITLE, message: 'Free up space on this phone, then try again. Nothing was changed.' };
    default:
      return {
        title: 'Couldn’t import the backup',
        message:
          'Nothing was changed. Check that the file is downloaded and your phone has free storage, then try again.',
      };
  }
}
