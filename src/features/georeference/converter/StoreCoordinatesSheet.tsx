import type { ReactElement } from 'react';

import { readProject } from '@/application/readRecords';
import { requireValue } from '@/core/outcome';
import { type CoordinateInput, getInputPosition } from '@/domain/geodesy/convertCoordinates';
import { initializeSiteHeight } from '@/domain/geodesy/initializeGeoreference';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { usePoints, useStore } from '@/features/data';
import { type PointLabel, reduceShot } from '@/features/measurement/observedPoint';
import { PointNameSheet } from '@/features/points/PointNameSheet';
import type { ChangeSet } from '@/model/changeSet';
import { createTypedObservation } from '@/model/observation';
import { createPoint } from '@/model/point';
import { findNextName } from '@/model/pointNames';

interface StoreCoordinatesSheetProps {
  coordinates: CoordinateInput;
  elevation: number | null;
  onClose: () => void;
}

/** Stores the coordinates in the form in which they were typed, which then stays authoritative. */
export function StoreCoordinatesSheet({
  coordinates,
  elevation,
  onClose,
}: StoreCoordinatesSheetProps): ReactElement | null {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const points = usePoints(projectId).data;
  const writeChanges = useProjectWriter();

  async function buildChanges(label: PointLabel): Promise<ChangeSet> {
    const project = await readProject(store, projectId);
    if (coordinates.kind === 'grid') {
      const values = { ...coordinates.point, ...label, z: elevation, projectId };
      const point = createPoint({ ...values, source: 'typed', createdAt: Date.now() });
      const georeference = initializeSiteHeight(project.georeference, [point]);
      return { project: { georeference }, points: { put: [point] } };
    }
    const position = requireValue(getInputPosition(coordinates), 'position');
    const { georeference, point } = await reduceShot(
      project,
      createTypedObservation(position, elevation),
    );
    return {
      project: { georeference },
      points: { put: [{ ...point, ...label, source: 'typed' }] },
    };
  }

  if (!points) return null;
  return (
    <PointNameSheet
      title="Store as point"
      initialLabel={{
        name: findNextName(null, (name) => Boolean(points.findByName(name))),
        code: null,
      }}
      recentCodes={[]}
      onSave={(label) =>
        writeChanges(() => buildChanges(label), { undoMessage: `${label.name} stored` })
      }
      onClose={onClose}
    />
  );
}
