import { formatLabel, type Label, msg } from '@/core/message';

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

/** "P1, P2, P3, P4, P5 and 12 more". */
export function describeNameList(names: readonly string[], maxCount = 5): Label {
  const listedNames = names.slice(0, maxCount).join(', ');
  const omittedCount = names.length - maxCount;
  return omittedCount > 0
    ? msg('{listedNames} and {omittedCount} more', { listedNames, omittedCount })
    : listedNames;
}

export function formatNameList(names: readonly string[], maxCount?: number): string {
  return formatLabel(describeNameList(names, maxCount));
}

/** Never ends on half of a surrogate pair, which cannot be written as UTF-8. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/** "Points (first 200 of 350)" when only `maxRowCount` rows are shown, otherwise `title`. */
export function describeTableTitle(title: Label, rowCount: number, maxRowCount: number): Label {
  return rowCount > maxRowCount
    ? msg('{title} (first {maxRowCount} of {rowCount})', { title, maxRowCount, rowCount })
    : title;
}
