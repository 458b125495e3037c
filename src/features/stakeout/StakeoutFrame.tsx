import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Satellite from 'lucide-react-native/icons/satellite';
import Telescope from 'lucide-react-native/icons/telescope';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/core/message';
import { findFixedTarget } from '@/domain/stakeout/design';
import { getPegName } from '@/domain/stakeout/pegName';
import type { StakeTarget } from '@/domain/stakeout/stakeTarget';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useRecords } from '@/features/data';
import { LiveGridQuestion } from '@/features/georeference/GridQuestion';
import { LiveMap, type TargetLine } from '@/features/map/LiveMap';
import { useCaptureSettingsWriter } from '@/features/measurement/useCaptureSettingsWriter';
import type { PlanePoint } from '@/model/geometry';
import { IconButton } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { MenuButton } from '@/ui/MenuSheet';
import { Screen } from '@/ui/Screen';
import { useIsWideLayout } from '@/ui/theme';

import { LiveGuidance } from './LiveGuidance';
import { SetupStakeout } from './SetupStakeout';
import { selectTarget } from './stakeParameters';
import { StoreGnssPegButton } from './StoreStakedButton';

/** Steps through a series of targets. A handler is omitted at that end of the series. */
interface TargetStepper {
  noun: string;
  onPrevious?: () => void;
  onNext?: () => void;
}

interface StakeoutFrameProps {
  target: StakeTarget;
  subtitle: string;
  /** Highlighted on the map. */
  targetLine?: TargetLine;
  stepper?: TargetStepper;
  /** Controls above the main action, between Previous and Next where there is a `stepper`. */
  children: ReactNode;
}

function selectPoint(pointId: string): void {
  selectTarget({ pointId });
}

/** The target for the map, with a stable identity; null when it moves with the pole. */
function useTargetPeg(target: StakeTarget): (PlanePoint & { name: string }) | null {
  const name = getPegName(target, null, useCurrentProject().units);
  const { e, n } = findFixedTarget(target.design) ?? {};
  return useMemo(() => (e === undefined || n === undefined ? null : { name, e, n }), [name, e, n]);
}

function StakeoutMenu(): ReactElement {
  const { id: projectId, capture } = useCurrentProject();
  const writeSettings = useCaptureSettingsWriter();
  const hasPegs = Boolean(useRecords(projectId, 'stakedPegs').data?.length);
  const items = [
    {
      label: t('Change target'),
      detail: t('A point, line, alignment or surface'),
      icon: MapPin,
      onPress: () => selectTarget({}),
    },
    capture.instrument === 'totalStation'
      ? {
          label: t('Stake with GPS'),
          icon: Satellite,
          onPress: () => writeSettings({ instrument: 'gnss' }),
        }
      : {
          label: t('Stake with a total station'),
          icon: Telescope,
          onPress: () => writeSettings({ instrument: 'totalStation' }),
        },
    {
      label: t('As-staked report'),

      icon: ClipboardList,
      disabledReason: hasPegs ? null : t('Store a point as staked first'),
      onPress: () => router.navigate(getProjectRoute(projectId, 'as-staked')),
    },
  ];
  return <MenuButton label={t('Stakeout menu')} title={t('Stakeout')} items={items} />;
}

/** The stakeout screen for any kind of target. */
export function StakeoutFrame({
  target,
  subtitle,
  targetLine,
  stepper,
  children,
}: StakeoutFrameProps): ReactElement {
  const [isMapShown, setIsMapShown] = useState(false);
  const { instrument } = useCurrentProject().capture;
  const { design, link } = target;
  const designPointId = link.kind === 'point' ? link.pointId : undefined;
  const targetPeg = useTargetPeg(target);
  const canToggleMap = !useIsWideLayout() && design.kind !== 'surface';
  const headerActions = (
    <>
      {canToggleMap && (
        <IconButton
          label={isMapShown ? t('Show arrow') : t('Show map')}
          icon={isMapShown ? Navigation : MapIcon}
          onPress={() => setIsMapShown(!isMapShown)}
        />
      )}
      <StakeoutMenu />
    </>
  );
  const controls = (
    <>
      {stepper && (
        <Row style={styles.stepper}>
          <IconButton
            label={t('Previous {noun}', { noun: stepper.noun })}
            icon={ChevronLeft}
            variant="secondary"
            disabledReason={
              stepper.onPrevious ? null : t('This is the first {noun}', { noun: stepper.noun })
            }
            onPress={() => stepper.onPrevious?.()}
          />
          <Row isExpanded>{children}</Row>
          <IconButton
            label={t('Next {noun}', { noun: stepper.noun })}
            icon={ChevronRight}
            variant="secondary"
            disabledReason={
              stepper.onNext ? null : t('This is the last {noun}', { noun: stepper.noun })
            }
            onPress={() => stepper.onNext?.()}
          />
        </Row>
      )}
      {!stepper && <Row style={styles.stepper}>{children}</Row>}
    </>
  );
  const title = t('Stake out {name}', { name: target.name });
  const onPointPress = designPointId ? selectPoint : undefined;
  if (instrument === 'totalStation') {
    return (
      <SetupStakeout
        target={target}
        title={title}
        subtitle={subtitle}
        menu={<StakeoutMenu />}
        controls={controls}
        onNext={stepper?.onNext}
        onPointPress={onPointPress}
      />
    );
  }
  const actions = (
    <>
      {controls}
      <StoreGnssPegButton target={target} onNext={stepper?.onNext} />
    </>
  );
  const map = (
    <LiveMap
      targetPointId={designPointId}
      targetPeg={designPointId ? null : targetPeg}
      targetLine={targetLine}
      onPointPress={onPointPress}
    />
  );
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      headerActions={headerActions}
      actions={actions}
      isFullBleed
    >
      <LiveGuidance target={target} map={map} isMapShown={isMapShown} />
      <LiveGridQuestion />
    </Screen>
  );
}

const styles = StyleSheet.create({ stepper: { width: '100%' } });
