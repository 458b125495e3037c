import { router } from 'expo-router';
import { useFormik } from 'formik';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';

import { initializeSiteHeight } from '@/domain/geodesy/initializeGeoreference';
import { LeaveGuard } from '@/features/autosave/LeaveGuard';
import { useCurrentProject, useEntryFormat } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useCalculation } from '@/features/data';
import { reduceShot } from '@/features/measurement/observedPoint';
import type { ChangeSet } from '@/model/changeSet';
import { createPoint, isPlotted, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { findNextName, findSuffixedName } from '@/model/pointNames';
import type { Project } from '@/model/project';
import { Button, IconButton } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Screen, useGoBack } from '@/ui/Screen';

import { PointDetails } from './PointDetails';
import { PointFields } from './PointFields';
import {
  applyFormValues,
  getFormValues,
  type PointFormValues,
  validateCoordinates,
} from './pointForm';
import { useReopenToast } from './useReopenToast';

async function buildChanges(
  project: Project,
  original: SurveyPoint,
  point: SurveyPoint,
): Promise<ChangeSet> {
  if (!point.observation || point.observation === original.observation) {
    const georeference = initializeSiteHeight(project.georeference, [point]);
    return { project: { georeference }, points: { put: [point] } };
  }
  const { georeference, point: reduced } = await reduceShot(project, point.observation);
  const z = point.levelOrigin ? point.z : reduced.z;
  return {
    project: { georeference },
    points: { put: [{ ...point, e: reduced.e, n: reduced.n, z }] },
  };
}

/** Whether the calculation that gives the point its position also gives it an elevation. */
function useIsHeightComputed(point: SurveyPoint | undefined): boolean {
  const origin = point?.positionOrigin;
  const outputs = useCalculation(origin?.calculationId ?? null).data?.result?.report.points ?? [];
  return outputs.some(({ key, z }) => key === origin?.key && z !== null);
}

export function PointEditor({
  point,
  points,
}: {
  point?: SurveyPoint;
  points: PointList;
}): ReactElement {
  const project = useCurrentProject();
  const format = useEntryFormat();
  const writeChanges = useProjectWriter();
  const goBack = useGoBack();
  const isLeavingRef = useRef(false);
  const isHeightComputed = useIsHeightComputed(point);
  const isTaken = (name: string): boolean => (points.findByName(name) ?? point)?.id !== point?.id;
  const createBlankPoint = (previousName: string | null): SurveyPoint =>
    createPoint({
      projectId: project.id,
      name: findNextName(previousName, isTaken),
      e: null,
      n: null,
      source: 'typed',
      createdAt: Date.now(),
    });
  const validateName = (name: string): { name?: string } => {
    if (name === '') return { name: 'Enter a name' };
    return isTaken(name) ? { name: `${name} is already in this project` } : {};
  };

  const [firstBlankPoint] = useState(() => createBlankPoint(points.all.at(-1)?.name ?? null));
  const initialValues = getFormValues(point ?? firstBlankPoint, format);
  const form = useFormik<PointFormValues>({
    initialValues,
    enableReinitialize: point !== undefined,
    validate: (values) => ({
      ...validateName(values.name.trim()),
      ...validateCoordinates(values, format),
    }),
    onSubmit: (values) => {
      const original = point ?? createBlankPoint(null);
      const edited = applyFormValues(original, values, format, isHeightComputed);
      return writeChanges(() => buildChanges(project, original, edited), {
        undoMessage: `${edited.name} saved`,
      });
    },
  });
  useReopenToast(getProjectRoute(project.id, `point/${point?.id ?? 'new'}`), form, isLeavingRef);
  const savePoint = async (): Promise<boolean> =>
    !form.isSubmitting && Boolean(await form.submitForm());
  const leaveScreen = (): void => {
    isLeavingRef.current = true;
    goBack();
  };
  const saveAndContinue = async (): Promise<void> => {
    if (!(await savePoint())) return;
    const { name, code, mode, heightReference } = form.values;
    form.resetForm({
      values: {
        ...getFormValues(createBlankPoint(name.trim()), format),
        code,
        mode,
        heightReference,
      },
    });
  };
  const deletePoint = ({ id, name }: SurveyPoint): void => {
    leaveScreen();
    void writeChanges({ points: { removeIds: [id] } }, { undoMessage: `${name} deleted` });
  };
  const openRoute = (path: 'plan' | 'stakeout'): void =>
    router.push(getProjectRoute(project.id, `${path}?pointId=${point?.id}`));
  const offGridReason = point && !isPlotted(point) ? 'This point has no grid coordinates' : null;
  const isEdited = (key: 'e' | 'n' | 'z'): boolean => form.values[key] !== initialValues[key];
  const isDetached = isEdited('e') || isEdited('n') || (isHeightComputed && isEdited('z'));

  return (
    <Screen
      title={point ? `Point ${point.name}` : 'New point'}
      subtitle={project.name}
      headerActions={
        point && (
          <>
            <IconButton
              label="Show on the plan"
              icon={MapIcon}
              disabledReason={offGridReason}
              onPress={() => openRoute('plan')}
            />
            <IconButton label="Delete point" icon={Trash} onPress={() => deletePoint(point)} />
          </>
        )
      }
      actions={
        <>
          {point ? (
            <Button
              label="Stake out"
              icon={Navigation}
              disabledReason={form.dirty ? 'Save your changes first' : offGridReason}
              onPress={() => openRoute('stakeout')}
            />
          ) : (
            <Button label="Save and next" onPress={saveAndContinue} />
          )}
          <Button
            label="Save"
            variant="primary"
            isExpanded
            onPress={async () => (await savePoint()) && leaveScreen()}
          />
        </>
      }
    >
      <PointFields form={form} suffixedName={findSuffixedName(form.values.name.trim(), isTaken)} />
      {isDetached && (point?.observation || point?.positionOrigin) && (
        <Notice
          status="warning"
          message={`Once saved, this point no longer follows its ${point.observation ? 'latitude and longitude' : 'calculation'}.`}
        />
      )}
      {point && <PointDetails point={point} />}
      <LeaveGuard
        isActive={form.dirty}
        canLeave={async () => isLeavingRef.current}
        message="Your changes to this point have not been saved."
      />
    </Screen>
  );
}
