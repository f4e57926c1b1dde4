import type { FieldErrors } from '../validation/field-schemas';

export const MIN_PASSPHRASE_LENGTH = 8;

export interface PassphraseFields {
  passphrase: string;
  confirmation: string;
}

/** Keyboards differ in whether they compose accented letters. Whitespace is significant and is never trimmed. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFC');
}

export function validatePassphrase({ passphrase, confirmation }: PassphraseFields): FieldErrors<PassphraseFields> {
  const normalizedPassphrase = normalizePassphrase(passphrase);
  const codePointCount = [...normalizedPassphrase].length;
  if (codePointCount < MIN_PASSPHRASE_LENGTH)
    return { passphrase: `Use at least ${MIN_PASSPHRASE_LENGTH} characters.` };
  if (normalizePassphrase(confirmation) !== normalizedPassphrase)
    return { confirmation: 'The passphrases don’t match.' };
  return {};
}
