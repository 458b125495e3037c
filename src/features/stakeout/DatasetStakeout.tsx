import { type ReactElement, useMemo } from 'react';

import { formatLabel, t } from '@/core/message';
import { findLine } from '@/domain/geometry/blocks';
import { getTemplatedRoad } from '@/domain/roads/roadSection';
import { findDatasetLine, findVertexTarget } from '@/domain/stakeout/stakeTarget';
import { useDataset } from '@/features/data';
import { QueryFallbackScreen } from '@/features/shell/MessageScreen';
import type { Dataset } from '@/model/dataset';
import { Button } from '@/ui/Button';

import { LineChooser } from './LineChooser';
import { LineStakeout } from './LineStakeout';
import { RoadStakeout } from './road/RoadStakeout';
import { StakeoutFrame } from './StakeoutFrame';
import { selectTarget, type StakeParameters } from './stakeParameters';
import { SurfaceStakeout } from './SurfaceStakeout';
import { MISSING_TARGET_MESSAGE, TargetChooser } from './TargetChooser';

interface DatasetProps {
  dataset: Dataset;
  parameters: StakeParameters;
}

function VertexStakeout({
  dataset,
  parameters,
}: DatasetProps & { dataset: { kind: 'linework' } }): ReactElement {
  const { datasetId, lineIndex } = parameters;
  const index = Number(parameters.vertexIndex);
  const target = findVertexTarget(dataset, {
    kind: 'vertex',
    datasetId: dataset.id,
    lineIndex: Number(lineIndex),
    vertexIndex: index,
  });
  if (!target) return <TargetChooser problem={formatLabel(MISSING_TARGET_MESSAGE)} />;
  const count = findLine(dataset.content, Number(lineIndex))?.vertices.length ?? 0;
  const createStepHandler = (vertexIndex: number): (() => void) | undefined =>
    vertexIndex >= 0 && vertexIndex < count
      ? () => selectTarget({ datasetId, lineIndex, vertexIndex: String(vertexIndex) })
      : undefined;
  return (
    <StakeoutFrame
      target={target}
      subtitle={t('Vertex {number} of {count}', { number: index + 1, count })}
      stepper={{
        noun: t('vertex'),
        onPrevious: createStepHandler(index - 1),
        onNext: createStepHandler(index + 1),
      }}
    >
      <Button
        label={t('Whole line')}
        isExpanded
        onPress={() => selectTarget({ datasetId, lineIndex })}
      />
    </StakeoutFrame>
  );
}

function DatasetLineStakeout({
  dataset,
  parameters: { lineIndex, segmentIndex },
}: DatasetProps): ReactElement {
  const linkedLine = useMemo(() => {
    const datasetId = dataset.id;
    if (dataset.kind === 'alignment')
      return findDatasetLine(dataset, { kind: 'alignment', datasetId });
    return findDatasetLine(dataset, {
      kind: 'linework',
      datasetId,
      lineIndex: Number(lineIndex),
      ...(segmentIndex && { segmentIndex: Number(segmentIndex) }),
    });
  }, [dataset, lineIndex, segmentIndex]);
  return linkedLine ? (
    <LineStakeout linkedLine={linkedLine} />
  ) : (
    <TargetChooser problem={formatLabel(MISSING_TARGET_MESSAGE)} />
  );
}

/** Stakes an alignment, a surface, or a line, segment or vertex of linework. */
export function DatasetStakeout({
  datasetId,
  parameters,
}: {
  datasetId: string;
  parameters: StakeParameters;
}): ReactElement {
  const query = useDataset(datasetId);
  const dataset = query.data;
  if (dataset === undefined) return <QueryFallbackScreen query={query} />;
  if (dataset === null) return <TargetChooser problem={formatLabel(MISSING_TARGET_MESSAGE)} />;
  if (dataset.kind === 'surface') return <SurfaceStakeout dataset={dataset} />;
  if (dataset.kind === 'alignment') {
    const road = getTemplatedRoad(dataset.content);
    if (road) return <RoadStakeout key={dataset.revision} dataset={dataset} road={road} />;
  }

  const { lineIndex, vertexIndex, segmentIndex } = parameters;
  if (dataset.kind === 'linework') {
    if (!lineIndex) return <LineChooser dataset={dataset} />;
    if (vertexIndex) return <VertexStakeout dataset={dataset} parameters={parameters} />;
  }
  return (
    <DatasetLineStakeout
      key={`${lineIndex} ${segmentIndex}`}
      dataset={dataset}
      parameters={parameters}
    />
  );
}
