import { type ReactElement, useMemo } from 'react';

import { findLine } from '@/domain/geometry/blocks';
import { useDataset } from '@/features/data';
import { QueryFallbackScreen } from '@/features/shell/MessageScreen';
import type { Polyline } from '@/model/geometry';
import { Button } from '@/ui/Button';

import { getLineName, LineChooser } from './LineChooser';
import { LineStakeout } from './LineStakeout';
import { StakeoutFrame } from './StakeoutFrame';
import { selectTarget, type StakeParameters } from './stakeTarget';
import { SurfaceStakeout } from './SurfaceStakeout';
import { MISSING_TARGET_MESSAGE, TargetChooser } from './TargetChooser';

interface LineworkProps {
  name: string;
  polyline: Polyline;
  parameters: StakeParameters;
}

function VertexStakeout({ name, polyline: { vertices }, parameters }: LineworkProps): ReactElement {
  const { datasetId, lineIndex } = parameters;
  const index = Number(parameters.vertexIndex);
  if (!vertices[index]) return <TargetChooser problem={MISSING_TARGET_MESSAGE} />;
  const { e, n, z = null } = vertices[index];
  const createStepHandler = (vertexIndex: number): (() => void) | undefined =>
    vertices[vertexIndex] &&
    (() => selectTarget({ datasetId, lineIndex, vertexIndex: String(vertexIndex) }));
  return (
    <StakeoutFrame
      target={{ name: `${name} V${index + 1}`, design: { kind: 'point', point: { e, n, z } } }}
      subtitle={`Vertex ${index + 1} of ${vertices.length}`}
      stepper={{
        noun: 'vertex',
        onPrevious: createStepHandler(index - 1),
        onNext: createStepHandler(index + 1),
      }}
    >
      <Button
        label="Whole line"
        isExpanded
        onPress={() => selectTarget({ datasetId, lineIndex })}
      />
    </StakeoutFrame>
  );
}

function SegmentStakeout({ name, polyline, parameters }: LineworkProps): ReactElement {
  const index = Number(parameters.segmentIndex);
  const segment = useMemo(() => {
    const { vertices, isClosed } = polyline;
    const [start, end] = [
      vertices[index],
      vertices[isClosed ? (index + 1) % vertices.length : index + 1],
    ];
    return start && end ? { vertices: [start, end], isClosed: false } : null;
  }, [polyline, index]);
  if (!segment) return <TargetChooser problem={MISSING_TARGET_MESSAGE} />;
  return <LineStakeout name={`${name} S${index + 1}`} geometry={segment} />;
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
  if (dataset === null) return <TargetChooser problem={MISSING_TARGET_MESSAGE} />;
  if (dataset.kind === 'surface') return <SurfaceStakeout dataset={dataset} />;
  if (dataset.kind === 'alignment')
    return <LineStakeout name={dataset.name} geometry={dataset.content} />;

  const { lineIndex, vertexIndex, segmentIndex } = parameters;
  if (!lineIndex) return <LineChooser dataset={dataset} />;
  const polyline = findLine(dataset.content, Number(lineIndex));
  if (!polyline?.vertices.length) return <TargetChooser problem={MISSING_TARGET_MESSAGE} />;
  const props = { name: getLineName(polyline, Number(lineIndex)), polyline, parameters };
  if (vertexIndex) return <VertexStakeout {...props} />;
  if (segmentIndex) return <SegmentStakeout key={`${lineIndex} ${segmentIndex}`} {...props} />;
  return <LineStakeout key={lineIndex} name={props.name} geometry={polyline} />;
}
