import type { ReactElement } from 'react';

import { planTypedCoordinates } from '@/application/measurement/planTypedCoordinates';
import { t } from '@/core/message';
import { type CoordinateInput } from '@/domain/geodesy/convertCoordinates';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { usePoints, useSettings, useStore } from '@/features/data';
import { PointNameSheet } from '@/features/points/PointNameSheet';
import { suggestPointName } from '@/model/crew';

interface StoreCoordinatesSheetProps {
  coordinates: CoordinateInput;
  elevation: number | null;
  onClose: () => void;
}

export function StoreCoordinatesSheet({
  coordinates,
  elevation,
  onClose,
}: StoreCoordinatesSheetProps): ReactElement | null {
  const store = useStore();
  const { crew } = useSettings();
  const projectId = useCurrentProject().id;
  const points = usePoints(projectId).data;
  const writeChanges = useProjectWriter();

  if (!points) return null;
  return (
    <PointNameSheet
      title={t('Store as point')}
      initialLabel={{
        name: suggestPointName(points, crew),
        code: null,
      }}
      recentCodes={[]}
      onSave={(label) =>
        writeChanges(
          () => planTypedCoordinates(store, projectId, { ...label, coordinates, elevation }),
          { undoMessage: t('{name} stored', { name: label.name }) },
        )
      }
      onClose={onClose}
    />
  );
}
