import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { type ReactElement, useMemo, useState } from 'react';

import { includeIf } from '@/core/lists';
import { t } from '@/core/message';
import { hasPendingCoordinates } from '@/domain/geodesy/change/recomputePoints';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { usePoints, useRecords, useStore } from '@/features/data';
import { useChangeReview } from '@/features/georeference/review/useChangeReview';
import { DEFAULT_GEOREFERENCE } from '@/model/georeference';
import { listPhotoBlobIds } from '@/model/photo';
import { formatNameList } from '@/quantities/formatText';
import { useServices } from '@/services/services';
import { ListRow } from '@/ui/ListRow';
import { MenuSheet } from '@/ui/MenuSheet';

import { useFileRecovery } from './useFileRecovery';

/** For each photo whose files the `BlobStore` lacks: its point's name, or else its caption. */
function useMissingPhotoNames(): string[] {
  const { blobStore } = useServices();
  const store = useStore();
  const projectId = useCurrentProject().id;
  const { data: namesById } = useQuery({
    queryKey: ['image', projectId, 'missing'],
    refetchOnMount: 'always',
    async queryFn() {
      // A blob is stored before its record, so the records are read first.
      const photos = await store.listRecords(projectId, 'photos');
      const blobIds = new Set(photos.length > 0 ? await blobStore.listBlobIds(projectId) : []);
      const missingPhotos = photos.filter(
        (photo) => !listPhotoBlobIds(photo).every((id) => blobIds.has(id)),
      );
      if (missingPhotos.length === 0) return null;
      const points = await store.getPoints(projectId);
      return new Map(
        missingPhotos.map(({ id, pointId, caption }) => [
          id,
          points.findById(pointId ?? '')?.name ?? caption,
        ]),
      );
    },
  });
  return useRecords(projectId, 'photos').data?.flatMap(({ id }) => namesById?.get(id) ?? []) ?? [];
}

function PendingCoordinatesRow({ grid }: { grid: ProjectGrid }): ReactElement {
  const points = usePoints(useCurrentProject().id).data;
  const review = useChangeReview();
  const isPending = useMemo(
    () => points && hasPendingCoordinates(points.all, grid),
    [grid, points],
  );
  const title = t('Compute coordinates');
  return (
    <>
      {isPending && (
        <ListRow
          icon={Grid3x3}
          title={title}
          detail={t('Some points were stored while a grid file was missing.')}
          onPress={() =>
            review.reviewChange({
              title,
              undoMessage: t('Coordinates computed'),
              edit: { kind: 'recompute' },
            })
          }
        />
      )}
      {review.sheet}
    </>
  );
}

/** Names the grids and photos of the current project that cannot be read, and opens the remedies. */
export function MissingFilesRow(): ReactElement | null {
  const { id: projectId, georeference } = useCurrentProject();
  const hasGridFiles = Boolean(georeference.grids?.shift ?? georeference.grids?.geoid);
  // The default loads no geoid or projection.
  const grid = useProjectGrid(hasGridFiles ? georeference : DEFAULT_GEOREFERENCE);
  const photoNames = useMissingPhotoNames();
  const recoverFiles = useFileRecovery();
  const [isOpen, setIsOpen] = useState(false);
  const gridNames = grid?.listGridErrors().map(({ name }) => name) ?? [];
  if (gridNames.length + photoNames.length === 0)
    return hasGridFiles && grid ? <PendingCoordinatesRow grid={grid} /> : null;

  const title = t('Files are missing');
  const photoCountText = t('{count, plural, one {# photo} other {# photos}}', {
    count: photoNames.length,
  });
  const ownerText = formatNameList([...new Set(photoNames)].filter(Boolean));
  const photoText = ownerText ? `${photoCountText} (${ownerText})` : photoCountText;
  const items = [
    {
      label: t('Get from a backup'),
      detail: t('Takes only these files. Your work stays as it is.'),
      icon: ArchiveRestore,
      onPress: recoverFiles,
    },
    ...includeIf(gridNames.length > 0, {
      label: t('Choose a grid file'),
      icon: Grid3x3,
      onPress: () => router.navigate(getProjectRoute(projectId, 'coordinate-system')),
    }),
  ];
  return (
    <>
      <ListRow
        icon={CircleAlert}
        title={title}
        detail={[...gridNames, ...includeIf(photoNames.length > 0, photoText)].join(', ')}
        isDestructive
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
