import type { ReactElement, ReactNode } from 'react';

import { t } from '@/core/message';
import type { QuantityKind } from '@/core/quantity';
import type { CalibrationCheck } from '@/domain/geodesy/calibration/checkCalibration';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { formatFixed } from '@/quantities/formatNumber';
import { formatRichText } from '@/quantities/formatQuantity';
import { type LabelledValue, labelQuantity } from '@/ui/labelledValue';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Readout, ValueList } from '@/ui/Readout';

interface CalibrationSummaryProps {
  check: CalibrationCheck;
  /** The shift of a local grid is only its arbitrary origin, so it is not shown. */
  isLocalGrid: boolean;
  /** Shown at the foot of the readout. */
  children: ReactNode;
}

const FULL_WIDTH_STYLE = { width: '100%' } as const;

function describeMissingCheck(check: CalibrationCheck): string | null {
  const needsPosition = check.horizontal && check.maxHorizontalResidual === null;
  const needsHeight = check.vertical && check.maxVerticalResidual === null;
  if (needsPosition && needsHeight) {
    return t('Nothing checks the position or height yet. Add another mark if you have one.');
  }
  if (needsPosition) return t('Nothing checks the position yet. Add another mark if you have one.');
  return needsHeight ? t('Nothing checks the height yet. Add another mark if you have one.') : null;
}

export function CalibrationSummary({
  check,
  isLocalGrid,
  children,
}: CalibrationSummaryProps): ReactElement {
  const format = useDisplayFormat();
  const { horizontal, vertical } = check;
  const listValue = (label: string, kind: QuantityKind, value?: number | null): LabelledValue[] =>
    typeof value === 'number' ? [labelQuantity(label, { kind, value }, format)] : [];
  const shift = isLocalGrid ? null : horizontal?.shift;

  const headline = [
    ...listValue(t('Largest position residual'), 'length', check.maxHorizontalResidual),
    ...listValue(t('Largest height residual'), 'length', check.maxVerticalResidual),
    ...listValue(t('Position shift'), 'length', shift && Math.hypot(shift.e, shift.n)),
    ...listValue(t('Height shift'), 'length', vertical?.offset),
  ];
  const parameters = [
    ...listValue(t('Shift E'), 'length', shift?.e),
    ...listValue(t('Shift N'), 'length', shift?.n),
    ...listValue(
      t('Rotation'),
      'angle',
      horizontal?.model === 'shift' ? null : horizontal?.rotation,
    ),
    ...listValue(
      t('Scale'),
      'factor',
      horizontal?.model === 'similarity' ? horizontal.scale : null,
    ),
  ];
  if (vertical?.model === 'plane') {
    parameters.push({ label: t('Tilt'), value: formatFixed(vertical.tilt * 1e6, 0), unit: 'ppm' });
  }
  const fallback = {
    label: t('Calibration'),
    value: horizontal ? t('Fixed on one mark') : t('No mark is in use'),
  };
  const missingCheck = describeMissingCheck(check);
  return (
    <>
      <Readout values={headline.length > 0 ? headline : [fallback]}>
        <Row style={FULL_WIDTH_STYLE}>{children}</Row>
      </Readout>
      {check.warnings.map(({ code, message }) => (
        <Notice key={code} status="warning" message={formatRichText(message, format)} />
      ))}
      {missingCheck && <Notice status="info" message={missingCheck} />}
      {parameters.length > 0 && <ValueList values={parameters} />}
    </>
  );
}
