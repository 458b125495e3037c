import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { usePoints } from '@/features/data';
import { useCurrentProject, useDisplayFormat } from '@/features/projects/currentProject';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { Spinner } from '@/ui/Spinner';

import { PointRow } from './PointRow';

export function PointsTab(): ReactElement {
  const format = useDisplayFormat();
  const points = usePoints(useCurrentProject().id).data;
  if (!points) return <Spinner />;
  return (
    <List
      items={points.all}
      getKey={(point) => point.id}
      renderItem={(point) => <PointRow point={point} format={format} />}
      empty={<EmptyState icon={MapPin} title="No points yet" message="Capture points with GPS." />}
    />
  );
}

export function PointsActions(): ReactElement {
  const projectId = useCurrentProject().id;
  return (
    <Button
      label="Capture"
      icon={LocateFixed}
      variant="primary"
      isExpanded
      onPress={() => router.navigate(`/project/${projectId}/capture`)}
    />
  );
}
