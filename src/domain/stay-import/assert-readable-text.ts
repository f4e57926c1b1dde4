import { MAX_IMPORT_BYTE_COUNT, TOO_LARGE_MESSAGE } from './import-limits';
import { ImportRefusalError } from './import-result';

const SIGNATURE_LENGTH = 4096;
const FORMAT_PATTERN = /^\s*(%PDF-|\{\\rtf|<(!doctype|\?xml|html|meta|table)|\{\s*"|\[\s*\{)/i;
/** A single control character can be a stray one in a cell. */
const BINARY_PATTERN = /([\0-\x08\x0e-\x19][^\0-\x08\x0e-\x19]*){4}/;
const BACKUP_PATTERN = /^\s*\{\s*"format"\s*:\s*"journal-backup"/;

/** Throws for text past the size limit, and for the decoded bytes of a workbook, a document or a backup. */
export function assertReadableText(text: string): void {
  if (text.length > MAX_IMPORT_BYTE_COUNT) throw new ImportRefusalError(TOO_LARGE_MESSAGE);
  const signature = text.slice(0, SIGNATURE_LENGTH);
  if (BACKUP_PATTERN.test(signature)) {
    throw new ImportRefusalError('This is a Daymark backup. To restore it, choose Import backup in Settings.');
  }
  if (BINARY_PATTERN.test(signature) || FORMAT_PATTERN.test(signature)) {
    throw new ImportRefusalError(
      'This is a workbook or another file that isn’t a plain table. Save it as CSV, or copy the cells and paste them here.',
    );
  }
}
