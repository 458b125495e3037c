import type { ReactElement } from 'react';

import { type GridChoice, listUsedMarks } from '@/application/merge/alignProject';
import type { MergeAnalysis } from '@/application/merge/analyseMerge';
import { includeIf } from '@/core/lists';
import { msg, t } from '@/core/message';
import { isHorizontalPair } from '@/domain/geodesy/calibration/fitCalibration';
import { getSystemName } from '@/domain/geodesy/systemNames';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { type Option, Question } from '@/features/tables/Question';
import type { Georeference } from '@/model/georeference';
import { formatRichText } from '@/quantities/formatQuantity';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

function describeGeoreference(georeference: Georeference): string {
  const { system, grids } = georeference;
  const count = listUsedMarks(georeference).length;
  const shift =
    system.kind === 'projected'
      ? system.datumShifts.find(({ id }) => id === system.datumShiftId)
      : null;
  return [
    getSystemName(system),
    (grids?.shift ?? shift)?.name,
    grids?.geoid?.name,
    t(
      '{count, plural, =0 {not calibrated} one {calibrated on # mark} other {calibrated on # marks}}',
      { count },
    ),
  ]
    .filter(Boolean)
    .join(' · ');
}

function isLocated({ system, calibration }: Georeference): boolean {
  return system.kind !== 'local' || Boolean(calibration?.pairs.some(isHorizontalPair));
}

interface GridQuestionProps {
  analysis: MergeAnalysis;
  onChange: (choice: GridChoice) => void;
}

export function MergeGridQuestion({ analysis, onChange }: GridQuestionProps): ReactElement | null {
  const format = useDisplayFormat();
  const { gridDifference, local, request, recomputation } = analysis;
  if (!gridDifference) return null;
  const georeferences = [local, request.contents].map(({ project }) => project.georeference);
  const [localText, incomingText] = georeferences.map(describeGeoreference);
  if (gridDifference === 'unset')
    return (
      <Notice status="info" title={t('This project takes their grid')} message={incomingText} />
    );

  const createOption = (choice: GridChoice, label: string, detail: string): Option => ({
    label,
    detail,
    isSelected: request.gridChoice === choice,
    onSelect: () => onChange(choice),
  });
  const options =
    gridDifference === 'system'
      ? [
          ...includeIf(
            georeferences.every(isLocated),
            createOption(
              'convert',
              t('Convert to my grid'),
              t('Their points keep their place on the ground'),
            ),
          ),
          createOption(
            'local',
            t('Keep their numbers'),
            t('Their coordinates are already on my grid. GPS points are recalculated.'),
          ),
        ]
      : [
          createOption('local', t('Use my calibration'), t('Their GPS points are recalculated')),
          createOption('incoming', t('Use their calibration'), t('My GPS points are recalculated')),
        ];
  return (
    <Question
      title={gridDifference === 'system' ? t('The grids differ') : t('The calibrations differ')}
      options={options}
    >
      <Text>{t('Mine: {description}', { description: localText })}</Text>
      <Text>{t('Theirs: {description}', { description: incomingText })}</Text>
      {recomputation.points.length > 0 && (
        <Notice
          status="warning"
          message={formatRichText(
            msg(
              '{count, plural, one {# GPS point changes} other {# GPS points change}} by up to {distance} in plan and {height} in elevation.',
              {
                count: recomputation.points.length,
                distance: { kind: 'length', value: recomputation.maxDistance },
                height: { kind: 'length', value: recomputation.maxElevationChange },
              },
            ),
            format,
          )}
        />
      )}
    </Question>
  );
}
