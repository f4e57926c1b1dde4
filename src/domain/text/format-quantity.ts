/** "2,000" */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 day" or "2,000 days" */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count)} ${pluralize(count, singular, plural)}`;
}

export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** "340 KB" or "1.2 MB" */
export function formatByteCount(byteCount: number): string {
  if (byteCount < BYTES_PER_MEGABYTE) return `${Math.ceil(byteCount / 1024)} KB`;
  return `${Number((byteCount / BYTES_PER_MEGABYTE).toFixed(1))} MB`;
}

/** "Italy", "Italy and Spain" or "France, Italy and Spain" */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
