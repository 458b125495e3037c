import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/core/message';
import { computePrismMove, computeStakeSight } from '@/domain/fieldBook/stakeSight';
import type { LinePosition } from '@/domain/stakeout/design';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { LivePanel } from '@/features/liveView/LivePanel';
import { formatQuantity, formatValue } from '@/quantities/formatQuantity';
import { type LabelledValue, labelQuantity } from '@/ui/labelledValue';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { MAX_BAR_FONT_SCALE, MAX_NUMERAL_FONT_SCALE } from '@/ui/theme';

interface PrismGuidanceProps {
  /** Null while the target has no one position. */
  stakeSight: ReturnType<typeof computeStakeSight> | null;
  /** The remaining values are null until there is a shot. */
  move: ReturnType<typeof computePrismMove> | null;
  cut: number | null;
  linePosition: LinePosition | null;
}

/** What to turn and measure, then how to move the prism. */
export function PrismGuidance({
  stakeSight,
  move,
  cut,
  linePosition,
}: PrismGuidanceProps): ReactElement {
  const format = useDisplayFormat();
  const labelSigned = (
    value: number,
    positiveLabel: string,
    negativeLabel: string,
  ): LabelledValue =>
    labelQuantity(
      value < 0 ? negativeLabel : positiveLabel,
      { kind: 'length', value: Math.abs(value) },
      format,
    );
  const rows = [
    stakeSight
      ? [
          labelQuantity(t('Turn to Hz'), { kind: 'angle', value: stakeSight.direction }, format),
          labelQuantity(
            t('Horizontal'),
            { kind: 'length', value: stakeSight.horizontalDistance },
            format,
          ),
        ]
      : [],
    [
      ...(move
        ? [labelSigned(move.out, t('Out'), t('In')), labelSigned(move.right, t('Right'), t('Left'))]
        : []),
      ...(cut === null ? [] : [labelSigned(cut, t('Cut'), t('Fill'))]),
    ],
  ].filter(({ length }) => length > 0);
  const hasShot = move !== null || cut !== null;
  const notes = [
    linePosition &&
      t('Ch {chainage}, offset {offset}', {
        chainage: formatValue({ kind: 'chainage', value: linePosition.station.chainage }, format),
        offset: formatValue({ kind: 'length', value: linePosition.offset }, format),
      }),
    move && t('As seen from the instrument'),
    !hasShot &&
      stakeSight?.zenith &&
      t('V {zenith} at design level', {
        zenith: formatQuantity({ kind: 'angle', value: stakeSight.zenith }, format),
      }),
    !hasShot && t('Shoot the prism'),
  ];
  return (
    <LivePanel label={t('Guidance')}>
      {rows.map((values, rowIndex) => (
        <Row key={rowIndex} isWrapping>
          {values.map(({ label, value, unit }, columnIndex) => (
            <Column key={columnIndex} accessible gap="none" style={styles.cell}>
              <Text
                variant="strongLabel"
                color="onReadoutMuted"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {unit ? `${label} (${unit})` : label}
              </Text>
              <Text
                variant="title"
                color="onReadout"
                maxFontSizeMultiplier={MAX_NUMERAL_FONT_SCALE}
              >
                {value}
              </Text>
            </Column>
          ))}
        </Row>
      ))}
      <Text variant="label" color="onReadoutMuted">
        {notes.filter(Boolean).join(' · ')}
      </Text>
    </LivePanel>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1 } });
