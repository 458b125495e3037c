import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useCurrentProject } from '@/features/currentProject/currentProject';
import { usePoints } from '@/features/data';
import { NotFoundScreen, QueryFallbackScreen } from '@/features/shell/MessageScreen';

import { PointEditor } from './editor/PointEditor';

/** Edits the point of the route, or adds one when `pointId` is `new`. */
export function PointScreen(): ReactElement {
  const { pointId } = useLocalSearchParams<{ pointId: string }>();
  const query = usePoints(useCurrentProject().id);
  if (!query.data) return <QueryFallbackScreen query={query} />;
  const point = query.data.findById(pointId);
  if (!point && pointId !== 'new') return <NotFoundScreen />;
  return <PointEditor key={pointId} point={point} points={query.data} />;
}
