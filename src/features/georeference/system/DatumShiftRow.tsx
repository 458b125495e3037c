import Globe from 'lucide-react-native/icons/globe';
import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { findShiftedGnssFrame, selectDatumShift } from '@/domain/geodesy/datumShift';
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
  if (system.isReceiverOnDatum) return t('None: the receiver is on this datum');
  if (shift) return `${shift.name}, ${describeShiftAccuracy(shift)}`;
  return system.datumShifts.length > 0
    ? t('Chosen by the location of the first observed point')
    : t('None known');
}

export function DatumShiftRow({ system, onChange }: DatumShiftRowProps): ReactElement {
  const coarsePosition = useCoarsePosition();
  const { georeference } = useCurrentProject();
  const { site, grids } = georeference;
  const position = site ?? coarsePosition;
  const [isOpen, setIsOpen] = useState(false);
  const { datumShifts } = system;
  const isReceiverOnDatum = system.isReceiverOnDatum && !grids?.shift;
  const selectedShift = grids?.shift ? null : selectDatumShift(system, position);
  const frameName = findShiftedGnssFrame(georeference, position);

  function changeDatum(title: string, change: Partial<ProjectedSystem>): void {
    setIsOpen(false);
    onChange({
      title,
      undoMessage: t('Datum shift changed'),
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
          changeDatum(t('Use {name}?', { name: shift.name }), {
            datumShiftId: shift.id,
            isReceiverOnDatum: false,
          })
        }
      >
        {position && shift.area && !containsPosition(shift.area, position) && (
          <Badge status="warning" label={t('For another area')} />
        )}
      </OptionRow>
    );
  }

  return (
    <>
      <ListRow
        icon={Globe}
        title={t('Datum shift')}
        detail={grids?.shift ? t('By the shift grid') : describeSelection(system, selectedShift)}
        onPress={() => setIsOpen(true)}
      >
        {frameName && (
          <Badge status="info" label={t('RTK in {frameName} needs none', { frameName })} />
        )}
      </ListRow>
      {isOpen && (
        <Sheet title={t('Datum shift')} onClose={() => setIsOpen(false)}>
          <Toggle
            label={t('Receiver is on this datum')}
            hint={t(
              'Network RTK gives positions on its own datum. If that is the datum of this grid, no shift is needed.',
            )}
            value={isReceiverOnDatum}
            onChange={(isOn) =>
              changeDatum(isOn ? t('Apply no datum shift?') : t('Treat positions as WGS 84?'), {
                isReceiverOnDatum: isOn,
              })
            }
          />
          {datumShifts.length > 0 && (
            <Column gap="none">
              <Text variant="label">
                {t(
                  'A shift takes WGS 84 positions to this grid. For better than its stated accuracy, calibrate on known marks.',
                )}
              </Text>
              {datumShifts.map(renderShift)}
            </Column>
          )}
        </Sheet>
      )}
    </>
  );
}
