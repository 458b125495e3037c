import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/core/message';
import { getSystemName } from '@/domain/geodesy/systemNames';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { LivePanel, LiveValue, NO_VALUE } from '@/features/liveView/LivePanel';
import { formatAccuracy } from '@/features/location/formatAccuracy';
import { useLivePosition } from '@/features/location/useLivePosition';
import { formatValue } from '@/quantities/formatQuantity';
import { orderAxes } from '@/quantities/units';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { MAX_BAR_FONT_SCALE } from '@/ui/theme';

function CoordinateLine({
  label,
  note,
  value,
}: {
  label: string;
  note?: string;
  value: number | null;
}): ReactElement {
  return (
    <Row isWrapping gap="none" accessible testID={`readout-${label}`} style={styles.line}>
      <Text variant="strong" color="onReadoutMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
        {note ? (
          <Text
            variant="label"
            color="onReadoutMuted"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >{` ${note}`}</Text>
        ) : null}
      </Text>
      <LiveValue kind="length" value={value} />
    </Row>
  );
}

function DetailLine({ texts }: { texts: string[] }): ReactElement {
  return (
    <Row isWrapping gap="none" style={styles.line}>
      {texts.map((text, index) => (
        <Text
          key={index}
          variant="label"
          color="onReadoutMuted"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {text}
        </Text>
      ))}
    </Row>
  );
}

/** The live position. It is blank without a current fix, so an old value is never read off it. */
export function PositionReadout(): ReactElement {
  const { georeference } = useCurrentProject();
  const format = useDisplayFormat();
  const {
    fix,
    grid,
    point,
    elevation = null,
    heightReference = 'ellipsoid',
    accuracy,
  } = useLivePosition() ?? {};
  const formatDegrees = (value?: number): string =>
    value === undefined ? NO_VALUE : formatValue({ kind: 'degrees', value }, format);
  const verticalAccuracy = elevation === null ? null : (accuracy?.vertical ?? null);
  return (
    <LivePanel label={t('Position')}>
      <DetailLine
        texts={[
          grid?.isCalibrated
            ? t('{name}, calibrated', { name: grid?.name ?? getSystemName(georeference.system) })
            : (grid?.name ?? getSystemName(georeference.system)),
          ...(verticalAccuracy === null
            ? []
            : [t('Height {accuracy}', { accuracy: formatAccuracy(verticalAccuracy, format) })]),
        ]}
      />
      <Column gap="none">
        {orderAxes(
          format.axisOrder,
          <CoordinateLine key="e" label={t('E')} value={point?.e ?? null} />,
          <CoordinateLine key="n" label={t('N')} value={point?.n ?? null} />,
        )}
        <CoordinateLine
          label={t('Elevation')}
          note={grid?.getHeightDatumName(heightReference)}
          value={elevation}
        />
      </Column>
      <DetailLine
        texts={[
          t('Lat {degrees}', { degrees: formatDegrees(fix?.latitude) }),
          t('Lon {degrees}', { degrees: formatDegrees(fix?.longitude) }),
        ]}
      />
    </LivePanel>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'space-between', columnGap: 4 } });
