import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import type { ProjectState } from '@/calculators/propagation/dependencyGraph';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { getCalculatorIcon } from '@/features/report/calculatorIcons';
import { formatReportValues } from '@/features/report/formatReport';
import { ReportTableView } from '@/features/report/ReportTableView';
import type { Calculation } from '@/model/calculation';
import type { ChangeSet } from '@/model/changeSet';
import type { SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import type { ReportTable, ReportValue } from '@/model/report';
import { formatRichText } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Badge } from '@/ui/Notice';
import { Readout } from '@/ui/Readout';

function buildMovementTable(movedPoints: readonly SurveyPoint[], points: PointList): ReportTable {
  const rows = movedPoints.map((after) => {
    const before = points.findById(after.id);
    const [deltaE, deltaN, deltaZ] = (['e', 'n', 'z'] as const).map((axis) => {
      const [from, to] = [before?.[axis] ?? null, after[axis]];
      return from === null || to === null ? null : to - from;
    });
    return [after.name, Math.hypot(deltaE ?? 0, deltaN ?? 0, deltaZ ?? 0), deltaE, deltaN, deltaZ];
  });
  return {
    key: 'movements',
    title: 'Points that would move',
    columns: [
      { key: 'point', label: 'Point', kind: 'text' },
      { key: 'movement', label: 'Movement', kind: 'length' },
      { key: 'delta_e', label: 'ΔE', kind: 'easting' },
      { key: 'delta_n', label: 'ΔN', kind: 'northing' },
      { key: 'delta_z', label: 'ΔElevation', kind: 'length' },
    ],
    rows: rows.sort((first, second) => Number(second[1]) - Number(first[1])),
  };
}

function describeResultChange(
  before: Calculation | undefined,
  after: Calculation,
  format: DisplayFormat,
): string {
  const [oldValues, newValues] = [before, after].map((calculation) =>
    formatReportValues(calculation?.result?.report.headline ?? [], format),
  );
  const lines = newValues.flatMap(({ label, value, unit }) => {
    const oldValue = oldValues.find((item) => item.label === label)?.value ?? 'none';
    return oldValue === value ? [] : `${label}: ${oldValue} → ${value} ${unit}`;
  });
  return lines.join('\n') || 'Same answer';
}

/** What an update would move and recalculate, largest movement first. */
export function UpdateSummary({
  state,
  changes,
}: {
  state: ProjectState;
  changes: ChangeSet;
}): ReactElement {
  const format = useDisplayFormat();
  const calculations = changes.calculations?.put ?? [];
  const table = useMemo(
    () => buildMovementTable(changes.points?.put ?? [], state.points),
    [changes, state],
  );
  const headline: ReportValue[] = [
    {
      key: 'largest',
      label: 'Largest movement',
      kind: 'length',
      value: table.rows[0]?.[1] ?? null,
    },
    { key: 'calculations', label: 'Calculations', kind: 'count', value: calculations.length },
    { key: 'points', label: 'Points', kind: 'count', value: table.rows.length },
  ];
  const renderCalculation = (calculation: Calculation): ReactElement => {
    const before = state.calculations.find(({ id }) => id === calculation.id);
    const failedChecks = calculation.result?.report.checks.filter(({ isPassed }) => !isPassed);
    return (
      <ListRow
        key={calculation.id}
        title={calculation.title}
        icon={getCalculatorIcon(calculation.type)}
        detail={describeResultChange(before, calculation, format)}
      >
        {failedChecks?.map(({ key, label, detail }) => (
          <Badge
            key={key}
            status="danger"
            label={`${label} fails: ${formatRichText(detail, format)}`}
          />
        ))}
      </ListRow>
    );
  };
  return (
    <>
      <Readout values={formatReportValues(headline, format)} />
      {calculations.length > 0 && (
        <Section title="Calculations to run again">
          <View>{calculations.map(renderCalculation)}</View>
        </Section>
      )}
      {table.rows.length > 0 && <ReportTableView table={table} format={format} />}
    </>
  );
}
