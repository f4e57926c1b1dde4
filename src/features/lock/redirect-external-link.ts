const URL_SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/*/i;
const LINKABLE_PATH_PATTERN = /^(timeline|journey|documents|rules|stay\/new)\/?(\?.*)?$/;

/**
 * Limits links from other apps to the tabs and the new stay form. Any other link opens Home at launch, and leaves a
 * running app where it is. A `path` without a URL scheme comes from the app itself.
 */
export function redirectExternalLink({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!URL_SCHEME_PATTERN.test(path)) return path;
  const relativePath = path.replace(URL_SCHEME_PATTERN, '');
  if (LINKABLE_PATH_PATTERN.test(relativePath)) return `/${relativePath}`;
  return initial ? '/' : null;
}
