import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { PointPicker } from '@/features/points/PointPicker';
import type { PlottedPoint } from '@/model/point';
import { orderAxes } from '@/quantities/units';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/NumberField';
import { Pair } from '@/ui/Pair';

import type { CoordinateFields } from './useCoordinateFields';

/** Easting and northing, in the project's order. `labelSuffix` names a unit other than the project's. */
export function GridFields({
  fields,
  labelSuffix = '',
}: {
  fields: CoordinateFields;
  labelSuffix?: string;
}): ReactElement {
  const axes = orderAxes<['e' | 'n', string]>(
    useCurrentProject().units.axisOrder,
    ['e', 'E'],
    ['n', 'N'],
  );
  return (
    <Pair>
      {axes.map(([key, label]) => (
        <NumberField
          key={key}
          label={label + labelSuffix}
          accessibilityLabel={label}
          {...fields.getFieldProps(key)}
        />
      ))}
    </Pair>
  );
}

export function PickPointButton({
  onPick,
}: {
  onPick: (point: PlottedPoint) => void;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={t('Choose a point')} icon={MapPin} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PointPicker
          title={t('Choose a point')}
          mode="single"
          onPick={([point]) => onPick(point)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
