import { type ReactElement, useState } from 'react';

import { formatCount } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Toggle } from '@/ui/Toggle';

import { LENGTH_UNIT_NAMES } from '../labels';
import { ConversionQuestion, RecomputationEffect, UnconvertibleNotice } from './ChangeEffects';
import type { ChangeAnswers, PreparedChange } from './prepareChange';

interface ChangeReviewSheetProps {
  change: PreparedChange;
  onApply: (answers: ChangeAnswers) => void;
  onClose: () => void;
}

export function ChangeReviewSheet({
  change,
  onApply,
  onClose,
}: ChangeReviewSheetProps): ReactElement {
  const { request, project, plan, changesSystem } = change;
  const { lengthUnit, axisOrder } = change.suggestedUnits;
  const canConvert = plan.conversion.points.length + plan.conversion.datasets.length > 0;
  // Either answer is common for a new system. A calibration normally fits GPS to the control.
  const [shouldConvert, setShouldConvert] = useState(canConvert && changesSystem ? null : false);
  const [acceptedUnits, setAcceptedUnits] = useState(change.suggestedUnits);

  const actions = (
    <>
      <Button label="Cancel" isExpanded onPress={onClose} />
      <Button
        label="Apply"
        variant="primary"
        isExpanded
        disabledReason={shouldConvert === null ? 'Choose Keep or Convert first' : null}
        onPress={() => onApply({ shouldConvert: shouldConvert === true, acceptedUnits })}
      />
    </>
  );
  return (
    <Sheet title={request.title} actions={actions} onClose={onClose}>
      {lengthUnit && (
        <Toggle
          label={`Work in ${LENGTH_UNIT_NAMES[lengthUnit]}`}
          hint={`With ${lengthUnit === 'm' ? 'hectares and cubic metres' : 'acres and cubic yards'}. The project is in ${LENGTH_UNIT_NAMES[project.units.lengthUnit]} now.`}
          value={Boolean(acceptedUnits.lengthUnit)}
          onChange={(isOn) =>
            setAcceptedUnits({ ...acceptedUnits, lengthUnit: isOn ? lengthUnit : null })
          }
        />
      )}
      {axisOrder && (
        <Toggle
          label={`Put the ${axisOrder === 'ne' ? 'northing' : 'easting'} first`}
          hint="In the order that you typed from the plan"
          value={Boolean(acceptedUnits.axisOrder)}
          onChange={(isOn) =>
            setAcceptedUnits({ ...acceptedUnits, axisOrder: isOn ? axisOrder : null })
          }
        />
      )}
      <RecomputationEffect recomputation={plan.recomputation} />
      {canConvert && (
        <ConversionQuestion
          conversion={plan.conversion}
          shouldConvert={shouldConvert}
          onChange={setShouldConvert}
        />
      )}
      {(changesSystem || shouldConvert) && <UnconvertibleNotice conversion={plan.conversion} />}
      {shouldConvert && project.calculationCount > 0 && (
        <Notice
          status="warning"
          message={`Coordinates and bearings typed into ${formatCount(project.calculationCount, 'saved calculation')} are not converted. Points stored from a calculation stop following it.`}
        />
      )}
      {changesSystem && change.endsCalibration && (
        <Notice
          status="info"
          message="The horizontal calibration belongs to the previous grid, so its marks are switched off. You can switch them on again in Site calibration."
        />
      )}
    </Sheet>
  );
}
