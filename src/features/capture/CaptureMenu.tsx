import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Globe from 'lucide-react-native/icons/globe';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Navigation from 'lucide-react-native/icons/navigation';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Telescope from 'lucide-react-native/icons/telescope';
import { type ReactElement, useState } from 'react';

import { listCheckReferences } from '@/application/measurement/checkShot';
import { reduceShot } from '@/application/measurement/planCapture';
import { t } from '@/core/message';
import { getSystemName } from '@/domain/geodesy/systemNames';
import { isObserved } from '@/domain/gnss/observedPoint';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute, type ProjectPath } from '@/features/currentProject/projectRoute';
import { useStore } from '@/features/data';
import { useActiveProfile } from '@/features/instruments/profiles';
import { ReceiverSheet } from '@/features/location/receiver/ReceiverSheet';
import { GpsSettingsSheet } from '@/features/measurement/GpsSettingsSheet';
import { useCaptureSettingsWriter } from '@/features/measurement/useCaptureSettingsWriter';
import { useMeasurement } from '@/features/measurement/useMeasurement';
import { PointPicker } from '@/features/points/PointPicker';
import { PoleHeightSheet } from '@/features/points/PoleHeightSheet';
import { type SurveyPoint } from '@/model/point';
import { MenuButton, type MenuItem } from '@/ui/MenuSheet';
import { showErrorToast } from '@/ui/overlay/toast';

import { type CheckShot, CheckShotSheet } from './CheckShotSheet';

type OpenSheet =
  | { kind: 'settings' | 'receiver' | 'picker' }
  | { kind: 'poleHeight'; points: SurveyPoint[] }
  | ({ kind: 'checkShot' } & CheckShot);

export function CaptureMenu(): ReactElement {
  const store = useStore();
  const project = useCurrentProject();
  const receiverName = useActiveProfile('receivers')?.name;
  const { measurePosition, disabledReason, sheet } = useMeasurement();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const writeSettings = useCaptureSettingsWriter();
  const closeSheet = (): void => setOpenSheet(null);
  const openRoute = (path: ProjectPath): void => router.navigate(getProjectRoute(project.id, path));

  async function takeCheckShot(): Promise<void> {
    const observation = await measurePosition();
    if (!observation) return;
    const shot = await reduceShot(project, observation);
    const references = listCheckReferences(shot, await store.getPoints(project.id));
    if (references.length > 0) setOpenSheet({ kind: 'checkShot', shot, references });
    else showErrorToast(t('A check shot needs E and N for both points'));
  }

  const emptyReason = project.pointCount === 0 ? t('This project has no points yet') : null;
  const items: MenuItem[] = [
    {
      label: t('GPS settings'),
      detail: t('Pole height, accuracy limit, averaging, quick capture'),
      icon: SlidersHorizontal,
      onPress: () => setOpenSheet({ kind: 'settings' }),
    },
    {
      label: t('GNSS receiver'),
      detail: receiverName ?? t('Connect by Bluetooth or cable'),
      icon: SatelliteDish,
      onPress: () => setOpenSheet({ kind: 'receiver' }),
    },
    {
      label: t('Check shot'),
      detail: t('Stand on a known point and compare'),
      icon: CircleCheck,
      disabledReason: (project.georeference.calibration ? null : emptyReason) ?? disabledReason,
      onPress: takeCheckShot,
    },
    {
      label: t('Correct pole height'),
      detail: t('For points already captured'),
      icon: MoveVertical,
      disabledReason: emptyReason,
      onPress: () => setOpenSheet({ kind: 'picker' }),
    },
    { label: t('Stake out'), icon: Navigation, onPress: () => openRoute('stakeout') },
    {
      label: t('Measure with a total station'),
      icon: Telescope,
      onPress: async () =>
        (await writeSettings({ instrument: 'totalStation' })) &&
        router.replace(getProjectRoute(project.id, 'total-station')),
    },
    {
      label: t('Site calibration'),
      detail: t('Fit heights to a benchmark, or positions to known marks'),
      icon: Crosshair,
      onPress: () => openRoute('calibration'),
    },
    {
      label: t('Coordinate system'),
      detail: getSystemName(project.georeference.system),
      icon: Globe,
      onPress: () => openRoute('coordinate-system'),
    },
  ];
  return (
    <>
      <MenuButton label={t('Capture menu')} title={t('GPS capture')} items={items} />
      {sheet}
      {openSheet?.kind === 'settings' && <GpsSettingsSheet onClose={closeSheet} />}
      {openSheet?.kind === 'receiver' && <ReceiverSheet onClose={closeSheet} />}
      {openSheet?.kind === 'checkShot' && <CheckShotSheet {...openSheet} onClose={closeSheet} />}
      {openSheet?.kind === 'picker' && (
        <PointPicker
          title={t('Points to correct')}
          mode="set"
          isEligible={isObserved}
          emptyMessage={t('Stand on a mark and tap Capture.')}
          onPick={(points) => setOpenSheet({ kind: 'poleHeight', points })}
          onClose={closeSheet}
        />
      )}
      {openSheet?.kind === 'poleHeight' && (
        <PoleHeightSheet points={openSheet.points} onClose={closeSheet} />
      )}
    </>
  );
}
