import { router } from 'expo-router';
import { useFormik } from 'formik';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';

import { planPointEdit } from '@/application/points/planPointEdit';
import { t } from '@/core/message';
import { LeaveGuard } from '@/features/autosave/LeaveGuard';
import { PointCodeSummary } from '@/features/codes/PointCodeSummary';
import { useCurrentProject, useEntryFormat } from '@/features/currentProject/currentProject';
import { getMapRoute, getProjectRoute } from '@/features/currentProject/projectRoute';
import { useSettings, useStore } from '@/features/data';
import { UpdateNotice } from '@/features/updates/UpdateNotice';
import { useCorrectionWriter } from '@/features/updates/useCorrectionWriter';
import { useDeletion } from '@/features/updates/useDeletion';
import { useStaleness } from '@/features/updates/useStaleness';
import { suggestPointName } from '@/model/crew';
import { createPoint, getFollowedId, isPlotted, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { findSuffixedName } from '@/model/pointNames';
import { Button, IconButton } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Screen, useGoBack } from '@/ui/Screen';

import { PointAttachments } from './PointAttachments';
import { PointAttributes } from './PointAttributes';
import { PointDetails } from './PointDetails';
import { PointFields } from './PointFields';
import {
  getFormValues,
  type PointFormValues,
  readPointEdit,
  validateCoordinates,
} from './pointForm';
import { useReopenToast } from './useReopenToast';

export function PointEditor({
  point,
  points,
}: {
  point?: SurveyPoint;
  points: PointList;
}): ReactElement {
  const project = useCurrentProject();
  const format = useEntryFormat();
  const store = useStore();
  const { crew } = useSettings();
  const writeCorrection = useCorrectionWriter();
  const deleteRecords = useDeletion();
  const goBack = useGoBack();
  const isLeavingRef = useRef(false);
  const isStale = useStaleness().pointIds.has(point?.id ?? '');
  const isTaken = (name: string): boolean => (points.findByName(name) ?? point)?.id !== point?.id;
  const createBlankPoint = (previousName?: string): SurveyPoint =>
    createPoint({
      projectId: project.id,
      name: suggestPointName(points, crew, previousName),
      e: null,
      n: null,
      source: 'typed',
      createdAt: Date.now(),
    });
  const validateName = (name: string): { name?: string } => {
    if (name === '') return { name: t('Enter a name') };
    return isTaken(name) ? { name: t('{name} is already in this project', { name }) } : {};
  };

  const [firstBlankPoint] = useState(() => createBlankPoint());
  const initialValues = getFormValues(point ?? firstBlankPoint, format);
  const form = useFormik<PointFormValues>({
    initialValues,
    enableReinitialize: point !== undefined,
    validate: (values) => ({
      ...validateName(values.name.trim()),
      ...validateCoordinates(values, format),
    }),
    onSubmit: (values) => {
      const original = point ?? createBlankPoint();
      const edit = readPointEdit(original, values, format);
      return writeCorrection(() => planPointEdit(store, original, edit), {
        undoMessage: t('{name} saved', { name: values.name.trim() }),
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
  const deletePoint = ({ id, name }: SurveyPoint): Promise<boolean> =>
    deleteRecords({ pointIds: [id] }, { subject: name, onAccept: leaveScreen });
  const offGridReason = point && !isPlotted(point) ? t('This point has no grid coordinates') : null;
  const leaveReason = form.dirty ? t('Save your changes first') : offGridReason;
  const isEdited = (key: 'e' | 'n' | 'z'): boolean => form.values[key] !== initialValues[key];
  const isDetached = isEdited('e') || isEdited('n');

  return (
    <Screen
      title={point ? t('Point {name}', { name: point.name }) : t('New point')}
      subtitle={project.name}
      headerActions={
        point && (
          <>
            <IconButton
              label={t('Show on the map')}
              icon={MapIcon}
              disabledReason={leaveReason}
              onPress={() => router.dismissTo(getMapRoute(project.id, point.id))}
            />
            <IconButton label={t('Delete point')} icon={Trash} onPress={() => deletePoint(point)} />
          </>
        )
      }
      actions={
        <>
          {point ? (
            <Button
              label={t('Stake out')}
              icon={Navigation}
              disabledReason={leaveReason}
              onPress={() =>
                router.push(getProjectRoute(project.id, `stakeout?pointId=${point.id}`))
              }
            />
          ) : (
            <Button label={t('Save and next')} onPress={saveAndContinue} />
          )}
          <Button
            label={t('Save')}
            variant="primary"
            isExpanded
            onPress={async () => (await savePoint()) && leaveScreen()}
          />
        </>
      }
    >
      {isStale && <UpdateNotice />}
      <PointFields form={form} suffixedName={findSuffixedName(form.values.name.trim(), isTaken)} />
      {isDetached &&
        point &&
        (point.observation ||
          (getFollowedId(point.positionOrigin) && !point.positionOrigin?.givenPosition)) && (
          <Notice
            status="warning"
            message={
              point.observation
                ? t('Once saved, this point no longer follows its latitude and longitude.')
                : t('Once saved, this point no longer follows its calculation.')
            }
          />
        )}
      {point && <PointCodeSummary point={point} />}
      {point && (
        <PointAttachments pointId={point.id} saveEntry={form.dirty ? savePoint : undefined} />
      )}
      {point && <PointAttributes form={form} />}
      {point && <PointDetails point={point} />}
      <LeaveGuard
        isActive={form.dirty}
        canLeave={async () => isLeavingRef.current}
        message={t('Your changes to this point have not been saved.')}
      />
    </Screen>
  );
}
