import type { ReactElement } from 'react';

import { readEntryTitles } from '@/application/dependencies/readDependencies';
import { restoreGivenValues } from '@/application/network/givenPoints';
import { formatLabel, type Label, msg, t } from '@/core/message';
import type { QuantityKind } from '@/core/quantity';
import type { Accuracy } from '@/domain/geodesy/coordinateAccuracy';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { useDerivedQuery } from '@/features/data';
import {
  FIX_TYPE_LABELS,
  listSolutionDetails,
} from '@/features/location/receiver/describeSolution';
import { useStaleness } from '@/features/updates/useStaleness';
import { isPlotted, type OutputLink, type SurveyPoint } from '@/model/point';
import { formatQuantity } from '@/quantities/formatQuantity';
import { formatDateTime } from '@/quantities/formatText';
import { Section } from '@/ui/layout';
import { ValueList } from '@/ui/Readout';

import { describePosition } from '../describePosition';

const SOURCE_LABELS: Record<SurveyPoint['source'], Label> = {
  gnss: msg('GPS'),
  typed: msg('Typed'),
  imported: msg('Imported'),
  computed: msg('Calculated'),
};

/** Where a point came from and how good it is. */
export function PointDetails({ point }: { point: SurveyPoint }): ReactElement {
  const format = useDisplayFormat();
  const grid = useProjectGrid(useCurrentProject().georeference);
  const originIds = [point.positionOrigin, point.levelOrigin].flatMap(
    (link) => link?.calculationId ?? [],
  );
  const titles = useDerivedQuery(
    point.projectId,
    `originTitles ${originIds.join()}`,
    (store, projectId) => readEntryTitles(store, projectId, originIds),
  ).data;
  const { observation } = point;
  const solution = observation?.solution;
  const position = observation ?? (isPlotted(point) ? grid?.convertToGeographic(point) : null);
  const givenPoint = grid ? restoreGivenValues(point, grid) : point;
  const isStale = useStaleness().pointIds.has(point.id);
  const describeOrigin = (link: OutputLink | null): string | null => {
    if (!link || !titles) return null;
    const title = formatLabel(titles.get(link.calculationId));
    if (title === undefined) return t('A deleted calculation');
    if (link.isDetached) return t('{title} (detached)', { title });
    return isStale ? t('{title} (stale)', { title }) : title;
  };
  const formatOptional = (kind: QuantityKind, value: number | null | undefined): string | null =>
    typeof value === 'number' ? formatQuantity({ kind, value }, format) : null;
  const accuracy = observation && grid?.getAccuracy(observation);
  const formatReceiverAccuracy = (axis: keyof Accuracy): string | null => {
    const value = observation?.[`${axis}Accuracy`];
    return value === accuracy?.[axis] ? null : formatOptional('length', value);
  };
  const lines: [string, string | null][] = [
    [
      t('Source'),
      observation?.mocked
        ? t("GPS, from a receiver's app")
        : formatLabel(SOURCE_LABELS[point.source]),
    ],
    [t('Position from'), describeOrigin(point.positionOrigin)],
    [t('Level from'), describeOrigin(point.levelOrigin)],
    [t('Before adjustment'), givenPoint === point ? null : describePosition(givenPoint, format)],
    [t('Added'), formatDateTime(point.createdAt)],
    [t('Latitude'), formatOptional('degrees', position?.latitude)],
    [t('Longitude'), formatOptional('degrees', position?.longitude)],
    [t('Fix type'), solution ? formatLabel(FIX_TYPE_LABELS[solution.fixType]) : null],
    [t('Solution'), solution ? listSolutionDetails(solution).join(' · ') : null],
    [t('Horizontal accuracy'), formatOptional('length', accuracy?.horizontal)],
    [t('Receiver alone, horizontal'), formatReceiverAccuracy('horizontal')],
    [t('Vertical accuracy'), formatOptional('length', accuracy?.vertical)],
    [t('Receiver alone, vertical'), formatReceiverAccuracy('vertical')],
    [t('Pole height'), formatOptional('length', observation?.poleHeight || null)],
    [
      t('Pole height as first recorded'),
      formatOptional('length', observation?.original?.poleHeight),
    ],
    [t('Antenna offset'), formatOptional('length', observation?.antennaOffset || null)],
    [
      t('Antenna offset as first recorded'),
      formatOptional('length', observation?.original?.antennaOffset),
    ],
    [
      t('Fixes averaged'),
      observation && observation.sampleCount > 1 ? String(observation.sampleCount) : null,
    ],
    [t('Spread'), formatOptional('length', observation?.spread)],
    [t('Offset from the pole'), formatOptional('length', observation?.offset?.distance)],
    [t('True bearing of the offset'), formatOptional('bearing', observation?.offset?.bearing)],
    [t('Height offset'), formatOptional('length', observation?.offset?.rise || null)],
  ];
  return (
    <Section title={t('Details')}>
      <ValueList values={lines.flatMap(([label, value]) => (value ? { label, value } : []))} />
    </Section>
  );
}
