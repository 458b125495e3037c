import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { t } from '@/core/message';
import { type Accuracy, isLimitedByTransformation } from '@/domain/geodesy/coordinateAccuracy';
import { findShiftedGnssFrame } from '@/domain/geodesy/datumShift';
import type { AppliedGridError } from '@/domain/geodesy/grids/appliedGrids';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { formatAccuracy } from '@/features/location/formatAccuracy';
import { useLivePosition } from '@/features/location/useLivePosition';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { MAX_BAR_FONT_SCALE } from '@/ui/theme';

export function describeGridError({ name, reason }: AppliedGridError): string {
  if (reason === 'outside') return t('Outside {name}', { name });
  return reason === 'missing'
    ? t('{name} is not on this device', { name })
    : t('{name} is damaged', { name });
}

const CoordinateSystemButton = memo(function CoordinateSystemButton({
  label,
}: {
  label: string;
}): ReactElement {
  const { id } = useCurrentProject();
  return (
    <Button
      label={label}
      onPress={() => router.navigate(getProjectRoute(id, 'coordinate-system'))}
    />
  );
});

/** Says which of the project's grid files give no value, and offers to choose others. */
export function GridErrorNotice({
  errors,
}: {
  errors: readonly AppliedGridError[];
}): ReactElement | null {
  if (errors.length === 0) return null;
  return (
    <Notice
      status="danger"
      title={errors.map(describeGridError).join('\n')}
      message={t(
        'GPS has no {kind, select, shift {E and N} geoid {elevation} other {E, N or elevation}}. A captured point keeps its raw position until a grid covers it.',
        { kind: errors.length > 1 ? 'both' : errors[0].kind },
      )}
    >
      <CoordinateSystemButton label={t('Choose a grid file')} />
    </Notice>
  );
}

export function LiveGridErrorNotice(): ReactElement {
  const position = useLivePosition();
  const errors = position?.grid
    .listGridErrors(position.fix)
    .filter(({ kind }) => kind === 'shift' || position.heightReference === 'ellipsoid');
  return <GridErrorNotice errors={errors ?? []} />;
}

/** Offers the remedy for the first of `axes` that the datum shift or the geoid limits. */
export function AccuracyRemedy({
  axes,
}: {
  axes: readonly (keyof Accuracy)[];
}): ReactElement | null {
  const { units, georeference } = useCurrentProject();
  const position = useLivePosition();
  if (!position?.point) return null;
  const { fix, grid, accuracy, heightReference, elevation } = position;
  const receiverAccuracies = {
    horizontal: fix.horizontalAccuracy,
    vertical: elevation === null ? null : fix.verticalAccuracy,
  };
  const axis = axes.find((name) =>
    isLimitedByTransformation(receiverAccuracies[name], accuracy[name]),
  );
  const receiverAccuracy = axis && receiverAccuracies[axis];
  if (!receiverAccuracy) return null;

  function describeRemedy(values: { accuracy: string }): string {
    if (axis === 'horizontal' ? grid.isCalibrated : grid.calibrationFit.vertical[heightReference]) {
      return t(
        'Here the calibration is less accurate than the receiver ({accuracy}). Check its marks, or add one nearby.',
        values,
      );
    }
    if (axis === 'horizontal') {
      const frameName = findShiftedGnssFrame(georeference, fix);
      if (frameName)
        return t('If your corrections are in {frameName}, turn off the datum shift.', {
          frameName,
        });
      return grid.gridFiles.shift
        ? t('The shift grid limits E and N. Calibrate on control.')
        : t('The datum shift limits E and N. Add a shift grid or calibrate.');
    }
    return grid.gridFiles.geoid && heightReference === 'seaLevel'
      ? t('Receiver height {accuracy}. Your geoid needs it to send ellipsoidal heights.', values)
      : t('Receiver height {accuracy}. Add a height datum or a benchmark.', values);
  }
  return (
    <Row>
      <Column isExpanded>
        <Text variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {describeRemedy({ accuracy: formatAccuracy(receiverAccuracy, units) })}
        </Text>
      </Column>
      <CoordinateSystemButton label={t('Improve')} />
    </Row>
  );
}
