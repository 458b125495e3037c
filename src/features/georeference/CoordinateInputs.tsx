import MapPin from 'lucide-react-native/icons/map-pin';
import { Children, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { PointPicker } from '@/features/points/PointPicker';
import { useCurrentProject } from '@/features/projects/currentProject';
import type { PlottedPoint } from '@/model/point';
import { orderAxes } from '@/quantities/units';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { NumberField } from '@/ui/NumberField';

import type { CoordinateFields } from './useCoordinateFields';

/** Fits a seven-digit northing with its decimals at the default text size. */
const MIN_FIELD_WIDTH = 160;

/** Two fields, side by side where both fit and otherwise stacked. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row gap="md" isWrapping style={{ alignItems: 'flex-start' }}>
      {Children.map(children, (child) => (
        <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{child}</Column>
      ))}
    </Row>
  );
}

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
    <FieldPair>
      {axes.map(([key, label]) => (
        <NumberField
          key={key}
          label={label + labelSuffix}
          accessibilityLabel={label}
          {...fields.getFieldProps(key)}
        />
      ))}
    </FieldPair>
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
      <Button label="Choose a point" icon={MapPin} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PointPicker
          title="Choose a point"
          mode="single"
          onPick={([point]) => onPick(point)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
