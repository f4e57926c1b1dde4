import { startPreviewSession } from '../../dev/automation/preview-session';

/** Starts one browser for the calling test file, and returns the function that opens the app in it. */
export function setUpPreviewSession() {
  let session;
  beforeAll(async () => {
    session = await startPreviewSession();
  });
  afterAll(() => session?.close());
  return (options) => session.openPage(options);
}
