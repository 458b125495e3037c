import type { ReactElement } from 'react';

import { formatLabel, t } from '@/core/message';
import { translateLibraryText } from '@/domain/fieldCodes/defaultLibrary';
import { listCodeWarnings } from '@/domain/fieldCodes/drawingQueries';
import { parseCode } from '@/domain/fieldCodes/parseCode';
import { computeInvertLevels } from '@/domain/fieldCodes/pointFeatures';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import type { SurveyPoint } from '@/model/point';
import { formatQuantity } from '@/quantities/formatQuantity';
import { Notice } from '@/ui/Notice';
import { ValueList } from '@/ui/Readout';
import { Text } from '@/ui/Text';

import { useCodedDrawing } from './useCodedDrawing';

/** What the saved code of `point` draws, and each command of it that is ignored. */
export function PointCodeSummary({ point }: { point: SurveyPoint }): ReactElement | null {
  const format = useDisplayFormat();
  const drawing = useCodedDrawing();
  if (!drawing || !point.code) return null;
  const { entries, unknownCodes } = parseCode(drawing.library, point.code);
  const warnings = listCodeWarnings(drawing).filter((warning) => warning.point.id === point.id);
  const formatLength = (value: number): string => formatQuantity({ kind: 'length', value }, format);
  const values = entries.flatMap((entry) => {
    const { stringName, fieldCode, dimensions } = entry;
    const sizes = fieldCode.kind === 'tree' ? dimensions : [];
    const levels =
      point.z === null ? [] : computeInvertLevels(entry, point.z, drawing.metresPerUnit);
    return [
      { label: stringName, value: translateLibraryText(fieldCode.description) || fieldCode.layer },
      ...sizes.map((size, index) => ({
        label: index === 0 ? t('Trunk diameter') : t('Spread'),
        value: formatLength(size * drawing.metresPerUnit),
      })),
      ...levels.map((level, index) => ({
        label:
          levels.length > 1 ? t('Invert level {number}', { number: index + 1 }) : t('Invert level'),
        value: formatLength(level),
      })),
    ];
  });
  return (
    <>
      {warnings.map(({ message }, index) => (
        <Notice key={index} status="warning" message={formatLabel(message)} />
      ))}
      {unknownCodes.length > 0 && (
        <Text variant="label">
          {t('Not in the code library: {codes}', { codes: unknownCodes.join(', ') })}
        </Text>
      )}
      {values.length > 0 && <ValueList values={values} />}
    </>
  );
}
