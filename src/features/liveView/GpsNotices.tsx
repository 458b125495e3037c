import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { addProjectWithCodes } from '@/application/codes/addProjectWithCodes';
import { CALIBRATION_ID } from '@/application/dependencies/staleness';
import { t } from '@/core/message';
import { isFarOutsideProjectZone } from '@/domain/geodesy/initializeGeoreference';
import { getSystemName } from '@/domain/geodesy/systemNames';
import { isInUtmRange } from '@/domain/geodesy/utmZone';
import { needsHeightReference } from '@/domain/gnss/fix';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { ProjectNameSheet } from '@/features/currentProject/ProjectNameSheet';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useStore } from '@/features/data';
import { useLiveFixSelector } from '@/features/location/useLiveFix';
import { useLivePosition } from '@/features/location/useLivePosition';
import { HeightReferenceSheet } from '@/features/measurement/HeightReferenceSheet';
import { useEnsureCurrent } from '@/features/updates/useEnsureCurrent';
import { useStaleness } from '@/features/updates/useStaleness';
import { createProject } from '@/model/project';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

export function HeightReferenceNotice(): ReactElement {
  const { capture } = useCurrentProject();
  const isUnanswered = useLiveFixSelector(
    ({ fix }) => fix !== null && needsHeightReference(fix, capture),
  );
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      {isUnanswered && (
        <Notice
          status="warning"
          title={t('External receiver')}
          message={t('Elevations need the kind of height that it sends.')}
        >
          <Button label={t('Choose kind of height')} onPress={() => setIsAsking(true)} />
        </Notice>
      )}
      {isAsking && <HeightReferenceSheet onClose={() => setIsAsking(false)} />}
    </>
  );
}

export function FarZoneNotice(): ReactElement {
  const store = useStore();
  const { georeference, units, capture } = useCurrentProject();
  const isFarOutside = useLiveFixSelector(
    ({ fix }) => fix !== null && isFarOutsideProjectZone(georeference, fix),
  );
  const [isNaming, setIsNaming] = useState(false);

  async function startProject(name: string): Promise<void> {
    const project = { ...createProject(name, units, Date.now()), capture };
    await addProjectWithCodes(store, project);
    router.dismissTo('/');
    router.push(getProjectRoute(project.id, 'capture'));
  }

  return (
    <>
      {isFarOutside && (
        <Notice
          status="warning"
          title={t('Far outside {systemName}', { systemName: getSystemName(georeference.system) })}
          message={t("This project's grid is distorted here. A new project gets the right zone.")}
        >
          <Button label={t('New project')} onPress={() => setIsNaming(true)} />
        </Notice>
      )}
      {isNaming && (
        <ProjectNameSheet
          title={t('New project')}
          submitLabel={t('Create')}
          saveName={startProject}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}

/** Says why the current fix has no easting and northing, unless a grid file is the cause. */
export function OffGridNotice(): ReactElement | null {
  const { id, georeference } = useCurrentProject();
  const position = useLivePosition();
  if (!position || position.point || isFarOutsideProjectZone(georeference, position.fix))
    return null;
  if (position.grid.gridFiles.shift) return null;
  if (position.grid.needsCalibration) {
    return (
      <Notice
        status="warning"
        title={t('This grid needs a calibration')}
        message={t('GPS has no E and N until you calibrate. Points captured now get them then.')}
      >
        <Button
          label={t('Calibrate')}
          onPress={() => router.navigate(getProjectRoute(id, 'calibration'))}
        />
      </Notice>
    );
  }
  const isPolar = georeference.system.kind === 'utm' && !isInUtmRange(position.fix.latitude);
  return (
    <Notice
      status="warning"
      title={isPolar ? t('Outside UTM range') : t('Outside {name}', { name: position.grid.name })}
      message={t('Points here have latitude and longitude only.')}
    />
  );
}

/** Shown while a correction of a control point has not reached the calibration. */
export function StaleCalibrationNotice(): ReactElement | null {
  const ensureCurrent = useEnsureCurrent();
  if (!useStaleness().calculationIds.has(CALIBRATION_ID)) return null;
  return (
    <Notice
      status="danger"
      title={t('The calibration is out of date')}
      message={t('One of its control points has changed.')}
    >
      <Button
        label={t('Review update')}
        onPress={() => ensureCurrent({ calculationIds: [CALIBRATION_ID] })}
      />
    </Notice>
  );
}
