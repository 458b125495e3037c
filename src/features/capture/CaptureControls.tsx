import ListIcon from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  planCapture,
  type PointLabel,
  reduceShot,
  type Shot,
} from '@/application/measurement/planCapture';
import { t } from '@/core/message';
import { readCaptureHistory } from '@/domain/gnss/captureHistory';
import { isDoubleTap, type QuickTap } from '@/domain/gnss/doubleTap';
import { CodeBar } from '@/features/codes/coding/CodeBar';
import { useCoding } from '@/features/codes/coding/useCoding';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useSettings, useStore } from '@/features/data';
import { formatAccuracy } from '@/features/location/formatAccuracy';
import { useCaptureSettingsWriter } from '@/features/measurement/useCaptureSettingsWriter';
import { useMeasurement } from '@/features/measurement/useMeasurement';
import { describePosition } from '@/features/points/describePosition';
import { PointNameSheet } from '@/features/points/PointNameSheet';
import type { GnssObservation } from '@/model/observation';
import type { PointList } from '@/model/pointList';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

import { CapturedPointsSheet } from './CapturedPoints';
import { useShotOffset } from './useShotOffset';

function ShotSummary({ shot: { observation, grid, point } }: { shot: Shot }): ReactElement {
  const format = useDisplayFormat();
  const { sampleCount } = observation;
  const horizontalAccuracy = grid.getAccuracy(observation).horizontal;
  const details = [
    grid.name,
    horizontalAccuracy === null
      ? t('accuracy unknown')
      : formatAccuracy(horizontalAccuracy, format),
    sampleCount > 1 && t('average of {sampleCount} fixes', { sampleCount }),
  ];
  return (
    <Column gap="none">
      <Text variant="strongLabel">{describePosition(point, format)}</Text>
      <Text variant="label">{details.filter(Boolean).join(' · ')}</Text>
    </Column>
  );
}

/** The bottom bar of the capture screen, with the sheets that it opens. */
export function CaptureControls({ points }: { points: PointList }): ReactElement {
  const { haptics, getMonotonicTime } = useServices();
  const store = useStore();
  const project = useCurrentProject();
  const { id: projectId, capture } = project;
  const writeChanges = useProjectWriter();
  const writeSettings = useCaptureSettingsWriter();
  const { measurePosition, disabledReason, sheet } = useMeasurement();
  const [openSheet, setOpenSheet] = useState<'points' | 'nextLabel' | null>(null);
  const [pendingShot, setPendingShot] = useState<Shot | null>(null);
  const [chosenName, setChosenName] = useState<string | null>(null);
  const lastTapRef = useRef<QuickTap | null>(null);
  const quickQueueRef = useRef(Promise.resolve());

  const { crew } = useSettings();
  const history = useMemo(() => readCaptureHistory(points, crew), [points, crew]);
  const coding = useCoding(points, history.lastCapture?.code ?? null);
  const shotOffset = useShotOffset(coding, history.lastCapture);
  const nextLabel: PointLabel = {
    name: chosenName && !points.findByName(chosenName) ? chosenName : history.nextName,
    code: coding.code,
  };
  const recentCodes = [
    ...new Set([nextLabel.code ?? [], history.recentCodes.map(coding.getFollowingCode)].flat()),
  ];

  async function savePoint(observation: GnssObservation, label: PointLabel): Promise<boolean> {
    const attributes = coding.listAttributes(label.code);
    const isSaved = await writeChanges(
      () =>
        planCapture(store, projectId, {
          ...label,
          observation,
          ...(attributes.length > 0 && { attributes }),
        }),
      {
        onUndo: () => coding.setCode(label.code),
        undoMessage: label.code
          ? t('Captured {name} · {code}', { name: label.name, code: label.code })
          : t('Captured {name}', { name: label.name }),
      },
    );
    haptics.playFeedback(isSaved ? 'success' : 'error');
    if (!isSaved) return false;
    // The name is kept so that Undo offers it again, unless another was chosen during the write.
    setChosenName((current) => (current === chosenName ? label.name : current));
    coding.advanceCode(label.code);
    shotOffset.finishShot();
    return true;
  }

  /** A failed write opens the name dialog, so that the observation can be saved again. */
  async function saveQuickPoint(observation: GnssObservation): Promise<void> {
    const storedPoints = await store.getPoints(projectId);
    const name = storedPoints.findByName(nextLabel.name)
      ? readCaptureHistory(storedPoints, crew).nextName
      : nextLabel.name;
    if (await savePoint(observation, { ...nextLabel, name })) return;
    setPendingShot(await reduceShot(project, observation));
  }

  async function capturePoint(): Promise<void> {
    const poleObservation = await measurePosition();
    const observation = poleObservation && (await shotOffset.applyOffset(poleObservation));
    if (!observation) return;
    if (!capture.isQuickCapture) return setPendingShot(await reduceShot(project, observation));
    const tap = { observation, time: getMonotonicTime() };
    if (isDoubleTap(lastTapRef.current, tap)) return;
    lastTapRef.current = tap;
    // Each point is named only after the one before it has been stored.
    quickQueueRef.current = quickQueueRef.current.finally(() => saveQuickPoint(observation));
  }

  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <CodeBar coding={coding}>{shotOffset.key}</CodeBar>
      <Row style={styles.fullWidth}>
        <Button
          label={String(points.all.length)}
          accessibilityLabel={t('Points list, {count}', { count: points.all.length })}
          icon={ListIcon}
          onPress={() => setOpenSheet('points')}
        />
        {capture.isQuickCapture && (
          <Button
            label={t('Next name and code')}
            icon={Pencil}
            isIconOnly
            onPress={() => setOpenSheet('nextLabel')}
          />
        )}
        <Column isExpanded>
          <Button
            label={
              capture.isQuickCapture ? t('Capture {name}', { name: nextLabel.name }) : t('Capture')
            }
            icon={capture.averagingSeconds > 0 ? Timer : undefined}
            variant="primary"
            disabledReason={disabledReason}
            onPress={capturePoint}
          />
        </Column>
      </Row>
      {sheet}
      {pendingShot && (
        <PointNameSheet
          title={t('Name this point')}
          initialLabel={nextLabel}
          recentCodes={recentCodes}
          onSave={(label) => savePoint(pendingShot.observation, label)}
          onClose={() => setPendingShot(null)}
        >
          <ShotSummary shot={pendingShot} />
          <Toggle
            label={t('Quick capture')}
            hint={t('Skip this step from now on')}
            value={capture.isQuickCapture}
            onChange={(isQuickCapture) => writeSettings({ isQuickCapture })}
          />
        </PointNameSheet>
      )}
      {openSheet === 'nextLabel' && (
        <PointNameSheet
          title={t('Next point')}
          initialLabel={nextLabel}
          recentCodes={recentCodes}
          onSave={(label) => {
            setChosenName(label.name);
            coding.setCode(label.code);
            return true;
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'points' && <CapturedPointsSheet points={points} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({ fullWidth: { width: '100%', alignItems: 'stretch' } });
