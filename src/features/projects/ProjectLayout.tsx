import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { CurrentProjectContext } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { PromptHost } from '@/features/currentProject/PromptHost';
import { usePoints, useProject, useSettings } from '@/features/data';
import { QueryFallbackScreen } from '@/features/shell/MessageScreen';
import { ScreenStack } from '@/features/shell/ScreenStack';
import { needsUpgrade, QUICK_PROJECT_ID } from '@/model/project';
import { ParentRouteContext } from '@/ui/Screen';

/** A constant element, so that a change to the project does not render the navigator again. */
const SCREEN_STACK = <ScreenStack />;

/** Starts loading the points, which most of a project's screens need. */
function PointLoader({ projectId }: { projectId: string }): null {
  usePoints(projectId);
  return null;
}

export function ProjectLayout(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const query = useProject(projectId);
  const { units } = useSettings();
  const { angleFormat } = units;
  const quickUnits = projectId === QUICK_PROJECT_ID ? units : null;
  const project = useMemo(() => {
    const storedProject = query.data;
    if (storedProject && quickUnits) return { ...storedProject, units: quickUnits };
    if (
      !storedProject ||
      storedProject.hasOwnAngleFormat ||
      storedProject.units.angleFormat === angleFormat
    )
      return storedProject;
    return { ...storedProject, units: { ...storedProject.units, angleFormat } };
  }, [query.data, angleFormat, quickUnits]);
  if (!project) return <QueryFallbackScreen query={query} />;
  if (needsUpgrade(project))
    return <Redirect href={{ pathname: '/upgrade', params: { upgradedId: projectId } }} />;
  return (
    <CurrentProjectContext value={project}>
      <PointLoader projectId={projectId} />
      <ParentRouteContext value={getProjectRoute(projectId)}>{SCREEN_STACK}</ParentRouteContext>
      <PromptHost />
    </CurrentProjectContext>
  );
}
