import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Globe from 'lucide-react-native/icons/globe';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { getEditedCalibration } from '@/domain/geodesy/calibration/linkedPairs';
import { isCalibrationApplied } from '@/domain/geodesy/change/editGeoreference';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { getUtmEpsgCode } from '@/domain/geodesy/utmZone';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute, type ProjectPath } from '@/features/currentProject/projectRoute';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { usePoints } from '@/features/data';
import type { CoordinateSystem } from '@/model/georeference';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Badge } from '@/ui/Notice';
import { Readout } from '@/ui/Readout';
import { Screen } from '@/ui/Screen';
import { Spinner } from '@/ui/Spinner';

import { SystemPicker, type SystemPickerTab } from '../picker/SystemPicker';
import { createSystemRequest, useChangeReview } from '../review/useChangeReview';
import { DatumShiftRow } from './DatumShiftRow';
import { GridFileRow } from './GridFileRow';
import { GridGroundSection } from './GridGroundSection';
import { SystemNotices } from './SystemNotices';

function describeSystem(system: CoordinateSystem): string {
  if (system.kind === 'local') return t('Site or assumed coordinates');
  if (system.kind === 'utm') {
    return system.zone ? `WGS 84 · EPSG:${getUtmEpsgCode(system.zone)}` : 'WGS 84';
  }
  return system.epsgCode === null ? t('Pasted definition') : `EPSG:${system.epsgCode}`;
}

function describeCalibration({ calibrationFit }: ProjectGrid): string {
  const hasVertical = Object.values(calibrationFit.vertical).some(Boolean);
  if (calibrationFit.horizontal) {
    return hasVertical ? t('Position and height are calibrated') : t('Position is calibrated');
  }
  return hasVertical ? t('Height is calibrated') : t('Fit GPS to known marks or a benchmark');
}

export function CoordinateSystemScreen(): ReactElement {
  const { id: projectId, name: projectName, georeference, capture } = useCurrentProject();
  const { system } = georeference;
  const grid = useProjectGrid(georeference);
  const points = usePoints(projectId).data;
  const review = useChangeReview();
  const [pickerTab, setPickerTab] = useState<SystemPickerTab | null>(null);
  const openRoute = (path: ProjectPath): void => router.navigate(getProjectRoute(projectId, path));

  return (
    <Screen
      title={t('Coordinate system')}
      subtitle={projectName}
      actions={
        <Button
          label={t('Change system')}
          variant="primary"
          isExpanded
          onPress={() => setPickerTab('catalogue')}
        />
      }
    >
      {grid ? (
        <>
          <Readout
            values={[
              { label: describeSystem(system), value: grid.name },
              {
                label: t('GPS heights'),
                value: grid.getHeightDatumName(capture.receiverHeightReference ?? 'ellipsoid'),
              },
            ]}
          />
          <SystemNotices grid={grid} onCalibrate={() => openRoute('calibration')} />
          <Column gap="none">
            {system.kind === 'utm' && (
              <ListRow
                icon={Globe}
                title={t('UTM zone')}
                detail={
                  system.zone
                    ? t('Every point is held in one zone')
                    : t('The first observed point sets the zone')
                }
                onPress={() => setPickerTab('utm')}
              />
            )}
            {system.kind === 'projected' && (
              <DatumShiftRow system={system} onChange={review.reviewChange} />
            )}
            {system.kind === 'projected' && (
              <GridFileRow kind="shift" grid={grid} onChange={review.reviewChange} />
            )}
            <GridFileRow kind="geoid" grid={grid} onChange={review.reviewChange} />
            <ListRow
              icon={Crosshair}
              title={t('Site calibration')}
              detail={describeCalibration(grid)}
              onPress={() => openRoute('calibration')}
            >
              {!isCalibrationApplied(georeference, getEditedCalibration(georeference, points)) && (
                <Badge status="warning" label={t('Changes not applied')} />
              )}
            </ListRow>
            <ListRow
              icon={ScanSearch}
              title={t('Identify the grid')}
              detail={t('Stand on a known mark to find the system of a plan')}
              onPress={() => openRoute('identify-grid')}
            />
            <ListRow
              icon={ArrowLeftRight}
              title={t('Convert coordinates')}
              detail={t('Latitude and longitude, UTM and this grid')}
              onPress={() => openRoute('converter')}
            />
          </Column>
          <GridGroundSection grid={grid} points={points?.all} />
        </>
      ) : (
        <Spinner />
      )}
      {pickerTab && (
        <SystemPicker
          title={t('Choose a system')}
          initialTab={pickerTab}
          onPick={(pickedSystem) => review.reviewChange(createSystemRequest(pickedSystem))}
          onClose={() => setPickerTab(null)}
        />
      )}
      {review.sheet}
    </Screen>
  );
}
