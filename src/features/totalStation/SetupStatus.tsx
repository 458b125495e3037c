import type { ReactElement } from 'react';

import { getSetupReduction, isBacksight } from '@/domain/fieldBook/reduceInstrumentSetup';
import { listSightChecks } from '@/domain/fieldBook/sightChecks';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import type { SetupRecords } from '@/model/fieldBook';
import type { PointList } from '@/model/pointList';
import { formatRichText } from '@/quantities/formatQuantity';
import { Column } from '@/ui/layout';
import { Badge } from '@/ui/Notice';

import { describeCheck } from './describeSight';

interface SetupStatusProps {
  records: SetupRecords;
  points: PointList;
  showsFailuresOnly?: boolean;
}

/** Why the setup gives no points, or else its latest check and any backsight that fails. */
export function SetupStatus({
  records,
  points,
  showsFailuresOnly,
}: SetupStatusProps): ReactElement | null {
  const { tolerances } = useCurrentProject();
  const format = useDisplayFormat();
  const reduction = getSetupReduction(records);
  if (!reduction.ok)
    return <Badge status="warning" label={formatRichText(reduction.errors[0].message, format)} />;
  const checks = listSightChecks(records, points, tolerances).filter(
    ({ pointing, isPassed }, index, { length }) =>
      index === length - 1 || (!isPassed && isBacksight(pointing)),
  );
  if (showsFailuresOnly && checks.every(({ isPassed }) => isPassed)) return null;
  return (
    <Column gap="xs">
      {checks.map((check) => (
        <Badge key={check.pointing.id} {...describeCheck(check, format)} />
      ))}
      {reduction.warnings.map(({ code, message }) => (
        <Badge key={code} status="warning" label={formatRichText(message, format)} />
      ))}
    </Column>
  );
}
