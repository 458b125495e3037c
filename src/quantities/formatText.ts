let dateTimeFormat: Intl.DateTimeFormat | undefined;

/** Formats milliseconds since the Unix epoch in the device's locale and time zone. */
export function formatDateTime(time: number): string {
  dateTimeFormat ??= new Intl.DateTimeFormat(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return dateTimeFormat.format(time);
}

/** "1 point", "2 points". `noun` must form its plural with s. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "P1, P2, P3, P4, P5 and 12 more". */
export function formatNameList(names: readonly string[], maxCount = 5): string {
  const listed = names.slice(0, maxCount).join(', ');
  const omittedCount = names.length - maxCount;
  return omittedCount > 0 ? `${listed} and ${omittedCount} more` : listed;
}

/** Never ends on half of a surrogate pair, which cannot be written as UTF-8. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/** "Points (first 200 of 350)" when only `maxRowCount` rows are shown, otherwise `title`. */
export function formatTableTitle(title: string, rowCount: number, maxRowCount: number): string {
  return rowCount > maxRowCount ? `${title} (first ${maxRowCount} of ${rowCount})` : title;
}
