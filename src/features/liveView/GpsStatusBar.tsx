import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { FixStatus } from '@/features/location/FixStatus';
import { getShortUnit } from '@/features/location/formatAccuracy';
import { LocationAccessNotice } from '@/features/location/LocationAccessNotice';
import { ReceiverNotice } from '@/features/location/receiver/ReceiverNotice';
import { SolutionStatus } from '@/features/location/receiver/SolutionStatus';
import { GpsSettingsSheet } from '@/features/measurement/GpsSettingsSheet';
import { formatTrimmed } from '@/quantities/formatNumber';
import { METRES_PER_UNIT } from '@/quantities/units';
import { Button } from '@/ui/Button';
import { useHasLargeText } from '@/ui/compactLayout';
import { Column, Row } from '@/ui/layout';

import {
  FarZoneNotice,
  HeightReferenceNotice,
  OffGridNotice,
  StaleCalibrationNotice,
} from './GpsNotices';
import { LiveGridErrorNotice } from './GridNotices';

/** In dp. In a narrower window the icon would wrap the status of an RTK fix. */
const MIN_WIDTH_FOR_ICON = 360;

/** The top of capture and stakeout: the state of the fix, the pole height, and what needs attention. */
export function GpsStatusBar({ hasSolution }: { hasSolution: boolean }): ReactElement {
  const { capture, units } = useCurrentProject();
  const unit = getShortUnit(units);
  const poleLabel = t('Pole {poleHeight} {unit}', {
    poleHeight: formatTrimmed(capture.poleHeight / METRES_PER_UNIT[unit], 3),
    unit,
  });
  const hasLargeText = useHasLargeText();
  const hasIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_ICON && !hasLargeText;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Row>
        <Column isExpanded>
          <FixStatus accuracyLimit={capture.accuracyLimit} />
        </Column>
        <Column style={styles.settings}>
          <Button
            label={poleLabel}
            accessibilityLabel={t('{poleLabel}, GPS settings', { poleLabel })}
            icon={hasIcon ? SlidersHorizontal : undefined}
            onPress={() => setIsEditing(true)}
          />
        </Column>
      </Row>
      {hasSolution && <SolutionStatus />}
      <ReceiverNotice />
      <LocationAccessNotice />
      <HeightReferenceNotice />
      <StaleCalibrationNotice />
      <FarZoneNotice />
      <OffGridNotice />
      <LiveGridErrorNotice />

      {isEditing && <GpsSettingsSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  settings: { maxWidth: '48%' },
});
