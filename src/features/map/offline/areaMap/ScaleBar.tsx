import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '@/core/message';
import { roundUpToPreferred } from '@/core/numbers';
import { computeMetresPerPixel, type MapCamera } from '@/domain/tiles/viewport';
import { formatTrimmed } from '@/quantities/formatNumber';
import type { LengthUnit } from '@/quantities/units';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createStyleHook, MAX_BAR_FONT_SCALE } from '@/ui/theme';

import { chooseDistanceUnit } from '../distanceUnit';

const MIN_BAR_WIDTH = 32;

interface ScaleBarProps {
  camera: MapCamera;
  lengthUnit: LengthUnit;
}

export function ScaleBar({ camera, lengthUnit }: ScaleBarProps): ReactElement {
  const styles = useStyles();
  const metresPerPixel = computeMetresPerPixel(camera);
  const { size, symbol } = chooseDistanceUnit(MIN_BAR_WIDTH * metresPerPixel, lengthUnit);
  const length = roundUpToPreferred((MIN_BAR_WIDTH * metresPerPixel) / size);
  const label = `${formatTrimmed(length, 3)} ${symbol}`;
  return (
    <Row accessible role="img" aria-label={t('Scale bar: {label}', { label })}>
      <View style={[styles.bar, { width: (length * size) / metresPerPixel }]} />
      <Text variant="strongLabel" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { height: 7, borderWidth: 2, borderTopWidth: 0, borderColor: colors.text },
}));
