import type { ReactElement } from 'react';

import { t } from '@/core/message';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { findLengthUnit } from '@/domain/geodesy/systemUnit';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { describeUnit, LENGTH_UNIT_NAMES } from '../labels';

interface SystemNoticesProps {
  grid: ProjectGrid;
  onCalibrate: () => void;
}

/** A PROJ string or a WKT with an axis that points west. */
const SOUTH_ORIENTED_DEFINITION = /\+axis=(wsu|swu)|South.Orientated|AXIS\[[^\]]*, ?west/i;

export function SystemNotices({ grid, onCalibrate }: SystemNoticesProps): ReactElement {
  const { georeference, units } = useCurrentProject();
  const system = georeference.system.kind === 'projected' ? georeference.system : null;
  return (
    <>
      {grid.needsCalibration && (
        <Notice
          status={system ? 'warning' : 'info'}
          title={t('GPS needs a calibration')}
          message={
            system
              ? t(
                  'No datum shift is known for this grid here. Calibrate on a known mark, or state under Datum shift that your receiver is already on its datum.',
                )
              : t(
                  'Captured points get E and N once you calibrate on a known mark. The calculators work without it.',
                )
          }
        >
          <Button label={t('Calibrate')} onPress={onCalibrate} />
        </Notice>
      )}
      {system && findLengthUnit(system.metresPerUnit) !== units.lengthUnit && (
        <Notice
          status="warning"
          message={t(
            'This system is published in {unit}, but the project reads and shows coordinates in {lengthUnitName}.',
            {
              unit: describeUnit(system.metresPerUnit),
              lengthUnitName: LENGTH_UNIT_NAMES[units.lengthUnit],
            },
          )}
        />
      )}
      {system && SOUTH_ORIENTED_DEFINITION.test(system.definition) && (
        <Notice
          status="info"
          title={t('South-oriented grid')}
          message={t(
            'E holds the westing (Y) and N the southing (X). Bearings count from south, as on its plans, and sketches have south at the top.',
          )}
        />
      )}
    </>
  );
}
