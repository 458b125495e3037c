import { type ReactElement, useState } from 'react';

import { runJob } from '@/core/job';
import { sortByKey } from '@/core/lists';
import { t } from '@/core/message';
import { type StringNode, type StringPath } from '@/domain/fieldCodes/codedDrawing';
import { listPathNodes, sortAlongLine } from '@/domain/fieldCodes/lineEditing';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { SketchView } from '@/features/sketch/SketchView';
import { type Shape, type Sketch } from '@/model/sketch';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { runAfterDismissal } from '@/ui/dialogQueue';
import { Row } from '@/ui/layout';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { Sheet } from '@/ui/Sheet';

interface ReorderSheetProps {
  path: StringPath;
  name: string;
  /** The point that is selected first. */
  initialNode: StringNode;
  /** Called after `onClose`. */
  onSave: (nodes: StringNode[]) => void;
  onClose: () => void;
}

/** The points of the sketch on each side of the selected one. */
const SKETCH_REACH = 6;

function sketchNeighbours(
  name: string,
  nodes: StringNode[],
  index: number,
  isClosed: boolean,
): Sketch {
  const points = nodes
    .slice(Math.max(0, index - SKETCH_REACH), index + SKETCH_REACH + 1)
    .map(({ point }) => point);
  const selectedPoint = nodes[index].point;
  const markers = sortByKey(points, (point) => Number(point !== selectedPoint)).map(
    ({ e, n, name: label }, rank): Shape => ({
      type: 'marker',
      role: rank === 0 ? 'error' : 'result',
      e,
      n,
      label,
    }),
  );
  const line: Shape = {
    type: 'path',
    role: 'result',
    vertices: points,
    isClosed: isClosed && points.length === nodes.length,
  };
  return { title: name, frame: { type: 'project' }, shapes: [...markers, line] };
}

/** Sorts the points of a line along it, or moves one at a time, with a sketch of the result. */
export function ReorderSheet({
  path,
  name,
  initialNode,
  onSave,
  onClose,
}: ReorderSheetProps): ReactElement {
  const format = useDisplayFormat();
  const [oldNodes] = useState(() => listPathNodes(path));
  const [nodes, setNodes] = useState(oldNodes);
  const [selectedNode, setSelectedNode] = useState(initialNode);
  const index = Math.max(0, nodes.indexOf(selectedNode));
  const startIndex = Math.max(0, index - SKETCH_REACH);

  function moveNode(step: number): void {
    const reorderedNodes = [...nodes];
    reorderedNodes.splice(index + step, 0, ...reorderedNodes.splice(index, 1));
    setSelectedNode(nodes[index]);
    setNodes(reorderedNodes);
  }
  async function sortNodes(): Promise<void> {
    const sortedNodes = await runWithProgress(t('Sorting'), (options) =>
      runJob(sortAlongLine(nodes, path.isClosed), options),
    );
    if (sortedNodes) setNodes(sortedNodes);
  }
  function saveOrder(): void {
    onClose();
    if (nodes.some((node, nodeIndex) => node !== oldNodes[nodeIndex]))
      runAfterDismissal(() => onSave(nodes));
  }

  const actions = (
    <>
      <Button label={t('Sort along the line')} onPress={sortNodes} />
      <Button label={t('Save')} variant="primary" isExpanded onPress={saveOrder} />
    </>
  );
  return (
    <Sheet title={t('Reorder {name}', { name })} actions={actions} onClose={onClose}>
      <SketchView format={format} sketch={sketchNeighbours(name, nodes, index, path.isClosed)} />
      <Choice
        label={t('Point {number} of {count}', { number: index + 1, count: nodes.length })}
        options={nodes
          .slice(startIndex, index + SKETCH_REACH + 1)
          .map(({ point }, offset) => ({ value: startIndex + offset, label: point.name }))}
        value={index}
        onChange={(nodeIndex) => setSelectedNode(nodes[nodeIndex])}
      />
      <Row>
        <Button
          label={t('Move earlier')}
          isExpanded
          disabledReason={index === 0 ? t('This is the first point') : null}
          onPress={() => moveNode(-1)}
        />
        <Button
          label={t('Move later')}
          isExpanded
          disabledReason={index === nodes.length - 1 ? t('This is the last point') : null}
          onPress={() => moveNode(1)}
        />
      </Row>
    </Sheet>
  );
}
