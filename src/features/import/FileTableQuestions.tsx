import type { ReactElement } from 'react';

import { hasKnownArea, measureBoundsDistance } from '@/application/import/checkPositions';
import { convertPlanePoint } from '@/application/import/convertPoints';
import type { ImportPlan } from '@/application/import/planImport';
import { t } from '@/core/message';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { Question } from '@/features/tables/Question';
import { TableQuestions } from '@/features/tables/TableQuestions';
import type { FileContents } from '@/formats/import/fileContents';
import { parseCellNumber } from '@/formats/table/cellValues';
import type { PlanePoint } from '@/model/geometry';
import { formatFixed } from '@/quantities/formatNumber';
import { formatQuantity } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';

import { type AnswerProps, type PlanProps } from './questionProps';

/** Where `filePoint`, which is in the file's unit and on its grid, lands. */
function describeLocation(
  filePoint: PlanePoint,
  { converter, projectBounds }: ImportPlan,
  format: DisplayFormat,
): string[] {
  const lines: string[] = [];
  const point = convertPlanePoint(converter, filePoint);
  const position = point && converter.grid.convertToGeographic(point);
  if (position) {
    const [latitude, longitude] = [position.latitude, position.longitude].map(
      (value) => `${formatFixed(value, 4)}°`,
    );
    lines.push(t('Latitude {latitude}, longitude {longitude}', { latitude, longitude }));
  } else if (hasKnownArea(converter.georeference, converter.grid)) {
    lines.push(t('Outside the area of {gridName}', { gridName: converter.grid.name }));
  }
  if (point && projectBounds) {
    const value = measureBoundsDistance(projectBounds, point);
    const distance = formatQuantity({ kind: 'length', value }, { ...format, decimals: 0 });
    lines.push(t('{distance} from the project', { distance }));
  }
  return lines;
}

/** The questions of a table, with where each order of its coordinates would put the first point. */
export function FileTableQuestions({
  contents: { layout },
  plan,
  answers: { readOptions },
  onChange,
}: PlanProps): ReactElement | null {
  const format = useDisplayFormat();
  const { importAxisOrder } = useCurrentProject();
  if (!layout) return null;
  const { questions, isGeographic } = plan.converter.settings;
  return (
    <TableQuestions
      table={questions.includes('coordinateOrder') ? layout : { ...layout, unlabelledPair: null }}
      answers={readOptions}
      lastOrder={importAxisOrder}
      describeLocation={(...texts) => {
        const [e, n] = texts.map((text) => parseCellNumber(text, layout.decimalSeparator));
        return e === null || n === null || isGeographic
          ? []
          : describeLocation({ e, n }, plan, format);
      }}
      onChange={(change) => onChange({ readOptions: { ...readOptions, ...change } })}
    />
  );
}

export function SheetQuestion({
  sheets,
  answers,
  onChange,
}: AnswerProps & Pick<FileContents, 'sheets'>): ReactElement | null {
  if (sheets.length < 2) return null;
  return (
    <Question
      title={t('Which sheet has the points?')}
      options={sheets.map(({ name, rowCount, firstRow }) => ({
        label: name,
        detail: t('{rowCount, plural, one {# row} other {# rows}}: {firstRow}', {
          rowCount,
          firstRow,
        }),
        isSelected: name === answers.readOptions.sheetName,
        // The answers about one sheet's columns do not apply to another's.
        onSelect: () => onChange({ readOptions: { sheetName: name }, isGeographic: undefined }),
      }))}
    />
  );
}
