import { getLanguage } from '@/core/language';
import { formatLabel, type Label, msg } from '@/core/message';

const dateTimeFormats: Record<string, Intl.DateTimeFormat> = {};

/** The active language, with the device's region if the device is in that language. */
export function getDateLocale(): string {
  const { code } = getLanguage();
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return locale.startsWith(`${code}-`) ? locale : code;
}

function formatTimestamp(time: number, year: 'numeric' | undefined): string {
  const key = `${getLanguage().code} ${year}`;
  dateTimeFormats[key] ??= new Intl.DateTimeFormat(getDateLocale(), {
    day: 'numeric',
    month: 'short',
    year,
    hour: 'numeric',
    minute: '2-digit',
  });
  return dateTimeFormats[key].format(time);
}

/** Formats milliseconds since the Unix epoch in the device's time zone. */
export function formatDateTime(time: number): string {
  return formatTimestamp(time, 'numeric');
}

/** For a list row: omits the current year, and wraps as one word. */
export function formatShortDateTime(time: number): string {
  const isCurrentYear = new Date(time).getFullYear() === new Date().getFullYear();
  return formatTimestamp(time, isCurrentYear ? undefined : 'numeric').replaceAll(' ', '\u00a0');
}

/** "P1, P2, P3, P4, P5 and 12 more". */
export function describeNameList(names: readonly Label[], maxCount = 5): Label {
  const firstNames = names.slice(0, maxCount);
  const listedNames = firstNames.every((name) => typeof name === 'string')
    ? firstNames.join(', ')
    : firstNames.reduce((first, second) => msg('{first}, {second}', { first, second }));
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
