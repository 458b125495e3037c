import { router } from 'expo-router';
import Import from 'lucide-react-native/icons/import';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useEffect, useState } from 'react';

import { t } from '@/core/message';
import { CodeProblemNotice } from '@/features/codes/CodeProblemNotice';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute, type ProjectPath } from '@/features/currentProject/projectRoute';
import { usePoints } from '@/features/data';
import { UpdateNotice } from '@/features/updates/UpdateNotice';
import type { PointList } from '@/model/pointList';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { MenuSheet } from '@/ui/MenuSheet';
import { Spinner } from '@/ui/Spinner';

import { PointListView } from './PointListView';
import { PointSearchBar } from './PointSearchBar';
import { setSelection, useSelectionStore } from './selection';
import { usePointsCsvExport } from './usePointsCsvExport';
import { usePointSearch } from './usePointSearch';

function ProjectPoints({
  projectId,
  points,
}: {
  projectId: string;
  points: PointList;
}): ReactElement {
  const { selection } = useSelectionStore();
  const search = usePointSearch(points.all);

  useEffect(() => () => setSelection(null), []);
  return (
    <>
      <PointSearchBar search={search}>
        <Button
          label={selection ? t('Done') : t('Select')}
          onPress={() => setSelection(selection ? null : new Set())}
        />
      </PointSearchBar>
      <PointListView
        points={search.matches}
        selection={selection}
        header={
          <>
            <UpdateNotice />
            <CodeProblemNotice />
          </>
        }
        onSelect={setSelection}
        onOpen={({ id }) => router.navigate(getProjectRoute(projectId, `point/${id}`))}
      />
    </>
  );
}

export function PointsTab(): ReactElement {
  const projectId = useCurrentProject().id;
  const points = usePoints(projectId).data;
  if (!points) return <Spinner />;
  if (points.all.length > 0) return <ProjectPoints projectId={projectId} points={points} />;
  return (
    <EmptyState
      icon={MapPin}
      title={t('No points yet')}
      message={t(
        'Capture points with GPS, or tap Add to type or import them. Every calculator can use them.',
      )}
    />
  );
}

export function PointsActions(): ReactElement {
  const { id: projectId, pointCount } = useCurrentProject();
  const exportCsv = usePointsCsvExport();
  const [isAdding, setIsAdding] = useState(false);
  const openRoute = (path: ProjectPath): void => router.navigate(getProjectRoute(projectId, path));
  return (
    <>
      <Button label={t('Add')} isExpanded onPress={() => setIsAdding(true)} />
      {pointCount > 0 && (
        <Button
          label={t('Export')}
          isExpanded
          accessibilityLabel={t('Export CSV')}
          onPress={() => exportCsv()}
        />
      )}
      {isAdding && (
        <MenuSheet
          title={t('Add points')}
          items={[
            {
              label: t('Type a point'),
              detail: t('Grid coordinates, or latitude and longitude'),
              icon: Pencil,
              onPress: () => openRoute('point/new'),
            },
            {
              label: t('Import'),
              detail: t('CSV, DXF, LandXML, GeoJSON, KML or GPX'),
              icon: Import,
              onPress: () => openRoute('import'),
            },
          ]}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
