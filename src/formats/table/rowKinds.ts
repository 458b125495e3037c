import type { Rows } from './tableLayout';

const TOTAL_LABEL =
  /^((grand |sub-?)?total(e?s|e)?|sum|summe|gesamt|suma|soma|somme|toplam|итого|всего|合计|总计|Σ|average|promedio|moyenne|mittelwert|durchschnitt|ortalama|среднее|平均值?) ?[:=]?$/i;
/** These can also be names, so they count only at the end of a table. */
const STATISTIC_LABEL =
  /^(mean|avg|m[eé]dia|median|mittel|min|max|m[ií]nim(um|o)|m[aá]xim(um|o)|count|range|rmse?|st(an)?d(ard)?\.? ?(d?ev(iation)?)?)\.? ?[:=]?$/i;
const MAX_STATISTIC_ROW_COUNT = 8;
const COMMENT_MARK = /^(#|\/\/)/;
const UNIT_CELL =
  /^[([]? ?([cmk]?m[²³23]?|(us ?)?f(ee)?t[²2]?|met(er|re)s?|°|deg(rees)?|gon|dms|d+\.mmss|-)? ?[)\]]?$/i;

/** Whether `label` marks a spreadsheet's total or average. `remainingCount` rows follow its row. */
export function isSummaryLabel(label: string, remainingCount: number): boolean {
  return (
    TOTAL_LABEL.test(label) ||
    (remainingCount < MAX_STATISTIC_ROW_COUNT && STATISTIC_LABEL.test(label))
  );
}

/** Returns the test for a row that is commented out. A mark on every row of `sample` is part of a name. */
export function createCommentTest(sample: Rows): (cells: readonly string[]) => boolean {
  const hasMark = (cells: readonly string[]): boolean => COMMENT_MARK.test(cells[0]);
  return sample.every(hasMark) ? (): boolean => false : hasMark;
}

export function isUnitRow(cells: readonly string[]): boolean {
  return cells.every((cell) => UNIT_CELL.test(cell));
}

/** Joins a header with the row of units under it. */
export function mergeUnitRow(header: readonly string[], units: readonly string[]): string[] {
  return header.map((text, index) => `${text} ${units[index] ?? ''}`.trim());
}
