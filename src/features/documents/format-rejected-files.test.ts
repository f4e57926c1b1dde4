import { formatRejectedFiles } from './format-rejected-files';

test('names the files of each reason in one paragraph', () => {
  const text = formatRejectedFiles([
    { name: 'a.pdf', reason: 'too-large' },
    { name: 'b.gif', reason: 'unsupported-type' },
    { name: 'c.pdf', reason: 'too-large' },
  ]);

  expect(text).toEqual({
    title: '3 files weren’t attached',
    message: '“a.pdf” and “c.pdf”: larger than 15 MB.\n\n“b.gif”: not a JPEG, PNG, HEIC or PDF.',
  });
});

test('counts the files of a reason that has more than three', () => {
  const { message } = formatRejectedFiles(Array(40).fill({ name: 'scan.jpg', reason: 'too-many' }));

  expect(message).toBe('40 files: a document holds up to 10 files.');
});
