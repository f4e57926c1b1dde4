import type { RejectedFile, RejectionReason } from '../../application/documents/stage-picked-files';
import { MAX_ATTACHMENT_COUNT, MAX_ATTACHMENT_SIZE_BYTES } from '../../domain/documents/attachment';
import { formatByteCount, formatCount, formatList, pluralize } from '../../domain/text/format-quantity';

const MAX_LISTED_NAME_COUNT = 3;

const REASON_TEXTS: Record<RejectionReason, string> = {
  'too-large': `larger than ${formatByteCount(MAX_ATTACHMENT_SIZE_BYTES)}.`,
  'too-many': `a document holds up to ${MAX_ATTACHMENT_COUNT} files.`,
  'unsupported-type': 'not a JPEG, PNG, HEIC or PDF.',
  empty: 'empty. Download it to this phone, then try again.',
  'copy-failed': 'couldn’t be copied. Check your free storage, then try again.',
};

/** Returns an error dialog's text, with one paragraph for each reason. */
export function formatRejectedFiles(rejectedFiles: readonly RejectedFile[]): { title: string; message: string } {
  const reasons = [...new Set(rejectedFiles.map(({ reason }) => reason))];
  const paragraphs = reasons.map((reason) => {
    const names = rejectedFiles.filter((file) => file.reason === reason).map(({ name }) => `“${name}”`);
    const subject = names.length > MAX_LISTED_NAME_COUNT ? formatCount(names.length, 'file') : formatList(names);
    return `${subject}: ${REASON_TEXTS[reason]}`;
  });
  const fileCount = rejectedFiles.length;
  return {
    title: `${formatCount(fileCount, 'file')} ${pluralize(fileCount, 'wasn’t', 'weren’t')} attached`,
    message: paragraphs.join('\n\n'),
  };
}
