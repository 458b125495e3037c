import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FixStatus } from '@/features/location/FixStatus';
import { LocationAccessNotice } from '@/features/location/LocationAccessNotice';
import { useCurrentProject, useEntryFormat } from '@/features/projects/currentProject';
import { describeEntry } from '@/quantities/formatEntry';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';

import { FarZoneNotice, HeightReferenceNotice, OffGridNotice } from './GpsNotices';
import { GpsSettingsSheet } from './GpsSettingsSheet';

/** The top of capture and stakeout: the state of the fix, the pole height, and what needs attention. */
export function GpsStatusBar(): ReactElement {
  const { poleHeight, accuracyLimit } = useCurrentProject().capture;
  const poleLabel = `Pole ${describeEntry(poleHeight, 'length', useEntryFormat())}`;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Row>
        <Column isExpanded>
          <FixStatus accuracyLimit={accuracyLimit} />
        </Column>
        <Column style={styles.settings}>
          <Button
            label={poleLabel}
            accessibilityLabel={`${poleLabel}, GPS settings`}
            icon={SlidersHorizontal}
            onPress={() => setIsEditing(true)}
          />
        </Column>
      </Row>
      <LocationAccessNotice />
      <HeightReferenceNotice />
      <FarZoneNotice />
      <OffGridNotice />
      {isEditing && <GpsSettingsSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  settings: { maxWidth: '48%' },
});
