import { useMemo } from 'react';

import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useNotes, usePoints, useRecords } from '@/features/data';
import type { Photo } from '@/model/photo';
import { type LinkedPhoto, linkPhotos } from '@/model/photoLinks';

/** The photos of the current project in order of creation; undefined while they load. */
export function useLinkedPhotos(): LinkedPhoto[] | undefined {
  const projectId = useCurrentProject().id;
  const photos = useRecords(projectId, 'photos').data;
  const points = usePoints(projectId).data;
  const notes = useNotes(projectId).data;
  return useMemo(
    () => photos && points && notes && linkPhotos(photos, points, notes),
    [photos, points, notes],
  );
}

export function getPhotoTitle({ caption, image }: Photo): string {
  return caption || (image ? t('Photo') : t('Sketch'));
}

export function describePhotoOwner({ point, note }: LinkedPhoto): string {
  return (
    [point && t('Point {name}', { name: point.name }), note?.title].filter(Boolean).join(' · ') ||
    t('Not attached to a point')
  );
}
