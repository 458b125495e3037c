import type { DatumShift, ProjectedSystem } from '@/model/georeference';

import { containsPosition } from './geographicArea';
import type { GeographicPosition } from './projectGrid';

/** The system's selected shift, else the preferred one at `position`; null when none is known. */
export function selectDatumShift(
  { datumShifts, datumShiftId }: ProjectedSystem,
  position: GeographicPosition | null,
): DatumShift | null {
  const shift = datumShifts.find(({ id, area }) =>
    datumShiftId === null
      ? area === null || (position !== null && containsPosition(area, position))
      : id === datumShiftId,
  );
  return shift ?? null;
}
