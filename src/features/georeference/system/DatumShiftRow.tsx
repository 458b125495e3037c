import Globe from 'lucide-react-native/icons/globe';
import { type ReactElement, useState } from 'react';

import { selectDatumShift } from '@/domain/geodesy/datumShift';
import { containsPosition } from '@/domain/geodesy/geographicArea';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useCoarsePosition } from '@/features/location/useCoarsePosition';
import type { DatumShift, ProjectedSystem } from '@/model/georeference';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Badge } from '@/ui/Notice';
import { OptionRow } from '@/ui/OptionRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

import { describeShiftAccuracy } from '../labels';
import type { ChangeRequest } from '../review/useChangeReview';

interface DatumShiftRowProps {
  system: ProjectedSystem;
  onChange: (request: ChangeRequest) => void;
}

function describeSelection(system: ProjectedSystem, shift: DatumShift | null): string {
  if (system.isReceiverOnDatum) return 'None: the receiver is on this datum';
  if (shift) return `${shift.name}, ${describeShiftAccuracy(shift)}`;
  return system.datumShifts.length > 0
    ? 'Chosen by the location of the first observed point'
    : 'None known';
}

export function DatumShiftRow({ system, onChange }: DatumShiftRowProps): ReactElement {
  const coarsePosition = useCoarsePosition();
  const position = useCurrentProject().georeference.site ?? coarsePosition;
  const [isOpen, setIsOpen] = useState(false);
  const { datumShifts, isReceiverOnDatum } = system;
  const selectedShift = selectDatumShift(system, position);

  function changeDatum(title: string, change: Partial<ProjectedSystem>): void {
    setIsOpen(false);
    onChange({
      title,
      undoMessage: 'Datum shift changed',
      edit: { kind: 'datumShift', values: change },
    });
  }

  function renderShift(shift: DatumShift): ReactElement {
    const isChecked = !isReceiverOnDatum && shift === selectedShift;
    return (
      <OptionRow
        key={shift.id}
        title={shift.name}
        detail={[shift.areaName, describeShiftAccuracy(shift)].filter(Boolean).join(' · ')}
        isChecked={isChecked}
        onPress={() =>
          changeDatum(`Use ${shift.name}?`, { datumShiftId: shift.id, isReceiverOnDatum: false })
        }
      >
        {position && shift.area && !containsPosition(shift.area, position) && (
          <Badge status="warning" label="For another area" />
        )}
      </OptionRow>
    );
  }

  return (
    <>
      <ListRow
        icon={Globe}
        title="Datum shift"
        detail={describeSelection(system, selectedShift)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Datum shift" onClose={() => setIsOpen(false)}>
          <Toggle
            label="Receiver is on this datum"
            hint="Network RTK gives positions on its own datum. If that is the datum of this grid, no shift is needed."
            value={isReceiverOnDatum}
            onChange={(isOn) =>
              changeDatum(isOn ? 'Apply no datum shift?' : 'Treat positions as WGS 84?', {
                isReceiverOnDatum: isOn,
              })
            }
          />
          {datumShifts.length > 0 && (
            <Column gap="none">
              <Text variant="label">
                A shift takes WGS 84 positions to this grid. For better than its stated accuracy,
                calibrate on known marks.
              </Text>
              {datumShifts.map(renderShift)}
            </Column>
          )}
        </Sheet>
      )}
    </>
  );
}
